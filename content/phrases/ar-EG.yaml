# Egyptian Arabic. Only the romanised line labels the two forms: English words would scramble right-to-left text.
- id: hello
  english: Hello
  local: السلام عليكم
  romanised: Es-salaamu aleikum
- id: thanks
  english: Thank you
  local: شكراً
  romanised: Shukran
- id: speak-english
  english: Do you speak English?
  local: بتتكلم إنجليزي؟ / بتتكلمي إنجليزي؟
  romanised: Bititkallim ingilizi? (to a man) / Bititkallimi ingilizi? (to a woman)
- id: table-for-one
  english: A table for one, please
  local: ممكن ترابيزة لفرد واحد؟
  romanised: Mumkin tarabeiza li-fard waahid?
- id: sit-here
  english: May I sit here?
  local: ممكن أقعد هنا؟
  romanised: Mumkin a’ud hina?
- id: recommend
  english: What do you recommend?
  local: تنصحني بإيه؟ / تنصحيني بإيه؟
  romanised: Tinsahni bi-eih? (to a man) / Tinsahiini bi-eih? (to a woman)
- id: allergy
  english: I’m allergic to…
  local: عندي حساسية من…
  romanised: Andi hasasiyya min…
- id: bill
  english: The bill, please
  local: ممكن الحساب؟
  romanised: Mumkin el-hisaab?
- id: how-much
  english: How much is it?
  local: بكام ده؟
  romanised: Bikaam da?
- id: toilet
  english: Where is the toilet?
  local: فين الحمام؟
  romanised: Fein el-hammaam?
- id: on-my-own
  english: I’m fine on my own
  local: أنا مرتاح لوحدي / أنا مرتاحة لوحدي
  romanised: Ana mirtaah li-wahdi (man) / Ana mirtaaha li-wahdi (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: لو سمحت سيبني في حالي / لو سمحتي سيبيني في حالي
  romanised: Law samaht sibni fi haali (to a man) / Law samahti sibiini fi haali (to a woman)
- id: help
  english: Help!
  local: الحقوني!
  romanised: Ilha’uuni!
- id: call-police
  english: Call the police!
  local: اطلبوا البوليس!
  romanised: Utlubu el-buliis!
- id: doctor
  english: I need a doctor
  local: محتاج دكتور / محتاجة دكتور
  romanised: Mihtaag duktoor (man) / Mihtaaga duktoor (woman)
