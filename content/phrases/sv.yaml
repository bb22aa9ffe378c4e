# Swedish
- id: hello
  english: Hello
  local: Hej
- id: thanks
  english: Thank you
  local: Tack
- id: speak-english
  english: Do you speak English?
  local: Pratar du engelska?
- id: table-for-one
  english: A table for one, please
  local: Ett bord för en, tack
- id: sit-here
  english: May I sit here?
  local: Får jag sitta här?
- id: recommend
  english: What do you recommend?
  local: Vad rekommenderar du?
- id: allergy
  english: I’m allergic to…
  local: Jag är allergisk mot…
- id: bill
  english: The bill, please
  local: Notan, tack
- id: how-much
  english: How much is it?
  local: Vad kostar det?
- id: toilet
  english: Where is the toilet?
  local: Var är toaletten?
- id: on-my-own
  english: I’m fine on my own
  local: Jag klarar mig bra själv
- id: leave-me-alone
  english: Please leave me alone
  local: Var snäll och lämna mig i fred
- id: help
  english: Help!
  local: Hjälp!
- id: call-police
  english: Call the police!
  local: Ring polisen!
- id: doctor
  english: I need a doctor
  local: Jag behöver en läkare
