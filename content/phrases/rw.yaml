# Kinyarwanda
- id: hello
  english: Hello
  local: Muraho
- id: thanks
  english: Thank you
  local: Murakoze
- id: speak-english
  english: Do you speak English?
  local: Uvuga Icyongereza?
- id: table-for-one
  english: A table for one, please
  local: Ndashaka ameza y’umuntu umwe
- id: sit-here
  english: May I sit here?
  local: Nshobora kwicara hano?
- id: recommend
  english: What do you recommend?
  local: Wangira iyihe nama?
- id: allergy
  english: I’m allergic to…
  local: Ngira aleriji kuri…
- id: bill
  english: The bill, please
  local: Mumpe fagitire
- id: how-much
  english: How much is it?
  local: Ni angahe?
- id: toilet
  english: Where is the toilet?
  local: Ubwiherero buri he?
- id: on-my-own
  english: I’m fine on my own
  local: Meze neza ndi njyenyine
- id: leave-me-alone
  english: Please leave me alone
  local: Ndakwinginze, ndeka
- id: help
  english: Help!
  local: Mumfashe!
- id: call-police
  english: Call the police!
  local: Hamagara polisi!
- id: doctor
  english: I need a doctor
  local: Nkeneye muganga
