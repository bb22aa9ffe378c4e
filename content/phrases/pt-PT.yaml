# Portuguese (Portugal)
- id: hello
  english: Hello
  local: Olá
- id: thanks
  english: Thank you
  local: Obrigado (man) / Obrigada (woman)
- id: speak-english
  english: Do you speak English?
  local: Fala inglês?
- id: table-for-one
  english: A table for one, please
  local: Uma mesa para uma pessoa, por favor
- id: sit-here
  english: May I sit here?
  local: Posso sentar-me aqui?
- id: recommend
  english: What do you recommend?
  local: O que é que recomenda?
- id: allergy
  english: I’m allergic to…
  local: Sou alérgico a… (man) / Sou alérgica a… (woman)
- id: bill
  english: The bill, please
  local: A conta, por favor
- id: how-much
  english: How much is it?
  local: Quanto custa?
- id: toilet
  english: Where is the toilet?
  local: Onde é a casa de banho?
- id: on-my-own
  english: I’m fine on my own
  local: Estou bem sozinho (man) / Estou bem sozinha (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Deixe-me em paz, por favor
- id: help
  english: Help!
  local: Socorro!
- id: call-police
  english: Call the police!
  local: Chame a polícia!
- id: doctor
  english: I need a doctor
  local: Preciso de um médico
