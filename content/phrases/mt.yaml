# Maltese
- id: hello
  english: Hello
  local: Bonġu
- id: thanks
  english: Thank you
  local: Grazzi
- id: speak-english
  english: Do you speak English?
  local: Titkellem bl-Ingliż?
- id: table-for-one
  english: A table for one, please
  local: Mejda għal persuna waħda, jekk jogħġbok
- id: sit-here
  english: May I sit here?
  local: Nista’ noqgħod hawn?
- id: recommend
  english: What do you recommend?
  local: X’tirrakkomanda?
- id: allergy
  english: I’m allergic to…
  local: Jien allerġiku għal… (man) / Jien allerġika għal… (woman)
- id: bill
  english: The bill, please
  local: Il-kont, jekk jogħġbok
- id: how-much
  english: How much is it?
  local: Kemm jiswa?
- id: toilet
  english: Where is the toilet?
  local: Fejn hu t-tojlit?
- id: on-my-own
  english: I’m fine on my own
  local: Jien tajjeb waħdi (man) / Jien tajba waħdi (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Ħallini waħdi, jekk jogħġbok
- id: help
  english: Help!
  local: Ajjut!
- id: call-police
  english: Call the police!
  local: Ċempel lill-pulizija!
- id: doctor
  english: I need a doctor
  local: Għandi bżonn tabib
