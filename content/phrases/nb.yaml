# Norwegian
- id: hello
  english: Hello
  local: Hei
- id: thanks
  english: Thank you
  local: Takk
- id: speak-english
  english: Do you speak English?
  local: Snakker du engelsk?
- id: table-for-one
  english: A table for one, please
  local: Et bord til én, takk
- id: sit-here
  english: May I sit here?
  local: Kan jeg sitte her?
- id: recommend
  english: What do you recommend?
  local: Hva anbefaler du?
- id: allergy
  english: I’m allergic to…
  local: Jeg er allergisk mot…
- id: bill
  english: The bill, please
  local: Kan jeg få regningen?
- id: how-much
  english: How much is it?
  local: Hva koster det?
- id: toilet
  english: Where is the toilet?
  local: Hvor er toalettet?
- id: on-my-own
  english: I’m fine on my own
  local: Jeg har det fint alene
- id: leave-me-alone
  english: Please leave me alone
  local: Vær så snill å la meg være i fred
- id: help
  english: Help!
  local: Hjelp!
- id: call-police
  english: Call the police!
  local: Ring politiet!
- id: doctor
  english: I need a doctor
  local: Jeg trenger en lege
