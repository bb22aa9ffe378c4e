# Polish
- id: hello
  english: Hello
  local: Dzień dobry
- id: thanks
  english: Thank you
  local: Dziękuję
- id: speak-english
  english: Do you speak English?
  local: Czy mówi pan po angielsku? (to a man) / Czy mówi pani po angielsku? (to a woman)
- id: table-for-one
  english: A table for one, please
  local: Poproszę stolik dla jednej osoby
- id: sit-here
  english: May I sit here?
  local: Czy mogę tu usiąść?
- id: recommend
  english: What do you recommend?
  local: Co państwo polecają?
- id: allergy
  english: I’m allergic to…
  local: Mam alergię na…
- id: bill
  english: The bill, please
  local: Poproszę rachunek
- id: how-much
  english: How much is it?
  local: Ile to kosztuje?
- id: toilet
  english: Where is the toilet?
  local: Gdzie jest toaleta?
- id: on-my-own
  english: I’m fine on my own
  local: Dobrze mi samemu (man) / Dobrze mi samej (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Proszę zostawić mnie w spokoju
- id: help
  english: Help!
  local: Pomocy!
- id: call-police
  english: Call the police!
  local: Proszę wezwać policję!
- id: doctor
  english: I need a doctor
  local: Potrzebuję lekarza
