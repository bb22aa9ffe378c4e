# Uzbek
- id: hello
  english: Hello
  local: Assalomu alaykum
- id: thanks
  english: Thank you
  local: Rahmat
- id: speak-english
  english: Do you speak English?
  local: Inglizcha gapirasizmi?
- id: table-for-one
  english: A table for one, please
  local: Bir kishilik stol, iltimos
- id: sit-here
  english: May I sit here?
  local: Bu yerga oʻtirsam maylimi?
- id: recommend
  english: What do you recommend?
  local: Nimani tavsiya qilasiz?
- id: allergy
  english: I’m allergic to…
  local: Mening …ga allergiyam bor
- id: bill
  english: The bill, please
  local: Hisobni bering, iltimos
- id: how-much
  english: How much is it?
  local: Bu qancha turadi?
- id: toilet
  english: Where is the toilet?
  local: Hojatxona qayerda?
- id: on-my-own
  english: I’m fine on my own
  local: Yolgʻiz oʻzimga yaxshi
- id: leave-me-alone
  english: Please leave me alone
  local: Iltimos, meni tinch qoʻying
- id: help
  english: Help!
  local: Yordam bering!
- id: call-police
  english: Call the police!
  local: Politsiyani chaqiring!
- id: doctor
  english: I need a doctor
  local: Menga shifokor kerak
