# Hungarian
- id: hello
  english: Hello
  local: Jó napot
- id: thanks
  english: Thank you
  local: Köszönöm
- id: speak-english
  english: Do you speak English?
  local: Beszél angolul?
- id: table-for-one
  english: A table for one, please
  local: Egy főre kérek asztalt
- id: sit-here
  english: May I sit here?
  local: Leülhetek ide?
- id: recommend
  english: What do you recommend?
  local: Mit ajánl?
- id: allergy
  english: I’m allergic to…
  local: "Allergiás vagyok erre: …"
- id: bill
  english: The bill, please
  local: A számlát kérem
- id: how-much
  english: How much is it?
  local: Mennyibe kerül?
- id: toilet
  english: Where is the toilet?
  local: Hol van a mosdó?
- id: on-my-own
  english: I’m fine on my own
  local: Jól megvagyok egyedül
- id: leave-me-alone
  english: Please leave me alone
  local: Kérem, hagyjon békén
- id: help
  english: Help!
  local: Segítség!
- id: call-police
  english: Call the police!
  local: Hívja a rendőrséget!
- id: doctor
  english: I need a doctor
  local: Orvosra van szükségem
