# Romanian
- id: hello
  english: Hello
  local: Bună ziua
- id: thanks
  english: Thank you
  local: Mulțumesc
- id: speak-english
  english: Do you speak English?
  local: Vorbiți engleză?
- id: table-for-one
  english: A table for one, please
  local: O masă pentru o persoană, vă rog
- id: sit-here
  english: May I sit here?
  local: Pot să stau aici?
- id: recommend
  english: What do you recommend?
  local: Ce îmi recomandați?
- id: allergy
  english: I’m allergic to…
  local: Am alergie la…
- id: bill
  english: The bill, please
  local: Nota, vă rog
- id: how-much
  english: How much is it?
  local: Cât costă?
- id: toilet
  english: Where is the toilet?
  local: Unde este toaleta?
- id: on-my-own
  english: I’m fine on my own
  local: Mă simt bine singur (man) / Mă simt bine singură (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Vă rog, lăsați-mă în pace
- id: help
  english: Help!
  local: Ajutor!
- id: call-police
  english: Call the police!
  local: Chemați poliția!
- id: doctor
  english: I need a doctor
  local: Am nevoie de un medic
