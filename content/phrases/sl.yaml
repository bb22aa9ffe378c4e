# Slovene
- id: hello
  english: Hello
  local: Dober dan
- id: thanks
  english: Thank you
  local: Hvala
- id: speak-english
  english: Do you speak English?
  local: Govorite angleško?
- id: table-for-one
  english: A table for one, please
  local: Mizo za eno osebo, prosim
- id: sit-here
  english: May I sit here?
  local: Se lahko usedem sem?
- id: recommend
  english: What do you recommend?
  local: Kaj priporočate?
- id: allergy
  english: I’m allergic to…
  local: Alergičen sem na… (man) / Alergična sem na… (woman)
- id: bill
  english: The bill, please
  local: Račun, prosim
- id: how-much
  english: How much is it?
  local: Koliko stane?
- id: toilet
  english: Where is the toilet?
  local: Kje je stranišče?
- id: on-my-own
  english: I’m fine on my own
  local: Rad sem sam (man) / Rada sem sama (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Prosim, pustite me pri miru
- id: help
  english: Help!
  local: Na pomoč!
- id: call-police
  english: Call the police!
  local: Pokličite policijo!
- id: doctor
  english: I need a doctor
  local: Potrebujem zdravnika
