# Dutch
- id: hello
  english: Hello
  local: Hallo
- id: thanks
  english: Thank you
  local: Dank u wel
- id: speak-english
  english: Do you speak English?
  local: Spreekt u Engels?
- id: table-for-one
  english: A table for one, please
  local: Een tafel voor één persoon, alstublieft
- id: sit-here
  english: May I sit here?
  local: Mag ik hier zitten?
- id: recommend
  english: What do you recommend?
  local: Wat raadt u aan?
- id: allergy
  english: I’m allergic to…
  local: Ik ben allergisch voor…
- id: bill
  english: The bill, please
  local: De rekening, alstublieft
- id: how-much
  english: How much is it?
  local: Hoeveel kost het?
- id: toilet
  english: Where is the toilet?
  local: Waar is het toilet?
- id: on-my-own
  english: I’m fine on my own
  local: Ik red me prima alleen
- id: leave-me-alone
  english: Please leave me alone
  local: Laat me alstublieft met rust
- id: help
  english: Help!
  local: Help!
- id: call-police
  english: Call the police!
  local: Bel de politie!
- id: doctor
  english: I need a doctor
  local: Ik heb een dokter nodig
