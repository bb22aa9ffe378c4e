# Estonian
- id: hello
  english: Hello
  local: Tere
- id: thanks
  english: Thank you
  local: Aitäh
- id: speak-english
  english: Do you speak English?
  local: Kas te räägite inglise keelt?
- id: table-for-one
  english: A table for one, please
  local: Laud ühele, palun
- id: sit-here
  english: May I sit here?
  local: Kas ma võin siia istuda?
- id: recommend
  english: What do you recommend?
  local: Mida te soovitate?
- id: allergy
  english: I’m allergic to…
  local: Mul on allergia … vastu
- id: bill
  english: The bill, please
  local: Arve, palun
- id: how-much
  english: How much is it?
  local: Kui palju see maksab?
- id: toilet
  english: Where is the toilet?
  local: Kus on tualett?
- id: on-my-own
  english: I’m fine on my own
  local: Mul on üksi hea olla
- id: leave-me-alone
  english: Please leave me alone
  local: Palun jätke mind rahule
- id: help
  english: Help!
  local: Appi!
- id: call-police
  english: Call the police!
  local: Kutsuge politsei!
- id: doctor
  english: I need a doctor
  local: Mul on arsti vaja
