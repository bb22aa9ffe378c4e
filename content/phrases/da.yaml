# Danish
- id: hello
  english: Hello
  local: Hej
- id: thanks
  english: Thank you
  local: Tak
- id: speak-english
  english: Do you speak English?
  local: Taler du engelsk?
- id: table-for-one
  english: A table for one, please
  local: Et bord til én, tak
- id: sit-here
  english: May I sit here?
  local: Må jeg sidde her?
- id: recommend
  english: What do you recommend?
  local: Hvad kan du anbefale?
- id: allergy
  english: I’m allergic to…
  local: Jeg er allergisk over for…
- id: bill
  english: The bill, please
  local: Må jeg bede om regningen?
- id: how-much
  english: How much is it?
  local: Hvad koster det?
- id: toilet
  english: Where is the toilet?
  local: Hvor er toilettet?
- id: on-my-own
  english: I’m fine on my own
  local: Jeg har det fint alene
- id: leave-me-alone
  english: Please leave me alone
  local: Vær sød at lade mig være i fred
- id: help
  english: Help!
  local: Hjælp!
- id: call-police
  english: Call the police!
  local: Ring til politiet!
- id: doctor
  english: I need a doctor
  local: Jeg har brug for en læge
