# Catalan
- id: hello
  english: Hello
  local: Hola
- id: thanks
  english: Thank you
  local: Gràcies
- id: speak-english
  english: Do you speak English?
  local: Parla anglès?
- id: table-for-one
  english: A table for one, please
  local: Una taula per a una persona, si us plau
- id: sit-here
  english: May I sit here?
  local: Puc seure aquí?
- id: recommend
  english: What do you recommend?
  local: Què em recomana?
- id: allergy
  english: I’m allergic to…
  local: Tinc al·lèrgia a…
- id: bill
  english: The bill, please
  local: El compte, si us plau
- id: how-much
  english: How much is it?
  local: Quant costa?
- id: toilet
  english: Where is the toilet?
  local: On és el lavabo?
- id: on-my-own
  english: I’m fine on my own
  local: Ja estic bé sol (man) / Ja estic bé sola (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Deixi’m en pau, si us plau
- id: help
  english: Help!
  local: Ajuda!
- id: call-police
  english: Call the police!
  local: Truqui a la policia!
- id: doctor
  english: I need a doctor
  local: Necessito un metge
