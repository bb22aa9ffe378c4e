# Portuguese (Brazil)
- id: hello
  english: Hello
  local: Olá
- id: thanks
  english: Thank you
  local: Obrigado (man) / Obrigada (woman)
- id: speak-english
  english: Do you speak English?
  local: Você fala inglês?
- id: table-for-one
  english: A table for one, please
  local: Uma mesa para uma pessoa, por favor
- id: sit-here
  english: May I sit here?
  local: Posso sentar aqui?
- id: recommend
  english: What do you recommend?
  local: O que você recomenda?
- id: allergy
  english: I’m allergic to…
  local: Tenho alergia a…
- id: bill
  english: The bill, please
  local: A conta, por favor
- id: how-much
  english: How much is it?
  local: Quanto custa?
- id: toilet
  english: Where is the toilet?
  local: Onde fica o banheiro?
- id: on-my-own
  english: I’m fine on my own
  local: Estou bem sozinho (man) / Estou bem sozinha (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Por favor, me deixe em paz
- id: help
  english: Help!
  local: Socorro!
- id: call-police
  english: Call the police!
  local: Chame a polícia!
- id: doctor
  english: I need a doctor
  local: Preciso de um médico
