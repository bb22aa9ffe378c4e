# Lithuanian
- id: hello
  english: Hello
  local: Laba diena
- id: thanks
  english: Thank you
  local: Ačiū
- id: speak-english
  english: Do you speak English?
  local: Ar kalbate angliškai?
- id: table-for-one
  english: A table for one, please
  local: Prašau staliuko vienam
- id: sit-here
  english: May I sit here?
  local: Ar galiu čia atsisėsti?
- id: recommend
  english: What do you recommend?
  local: Ką rekomenduotumėte?
- id: allergy
  english: I’m allergic to…
  local: Esu alergiškas… (man) / Esu alergiška… (woman)
- id: bill
  english: The bill, please
  local: Sąskaitą, prašau
- id: how-much
  english: How much is it?
  local: Kiek kainuoja?
- id: toilet
  english: Where is the toilet?
  local: Kur yra tualetas?
- id: on-my-own
  english: I’m fine on my own
  local: Man gerai vienam (man) / Man gerai vienai (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Prašau palikti mane ramybėje
- id: help
  english: Help!
  local: Padėkite!
- id: call-police
  english: Call the police!
  local: Kvieskite policiją!
- id: doctor
  english: I need a doctor
  local: Man reikia gydytojo
