# Swahili
- id: hello
  english: Hello
  local: Habari
- id: thanks
  english: Thank you
  local: Asante
- id: speak-english
  english: Do you speak English?
  local: Unazungumza Kiingereza?
- id: table-for-one
  english: A table for one, please
  local: Naomba meza ya mtu mmoja
- id: sit-here
  english: May I sit here?
  local: Naweza kukaa hapa?
- id: recommend
  english: What do you recommend?
  local: Unapendekeza nini?
- id: allergy
  english: I’m allergic to…
  local: Nina mzio wa…
- id: bill
  english: The bill, please
  local: Naomba bili
- id: how-much
  english: How much is it?
  local: Ni bei gani?
- id: toilet
  english: Where is the toilet?
  local: Choo kiko wapi?
- id: on-my-own
  english: I’m fine on my own
  local: Niko sawa peke yangu
- id: leave-me-alone
  english: Please leave me alone
  local: Tafadhali niache
- id: help
  english: Help!
  local: Nisaidie!
- id: call-police
  english: Call the police!
  local: Ita polisi!
- id: doctor
  english: I need a doctor
  local: Nahitaji daktari
