# Spanish (Latin America)
- id: hello
  english: Hello
  local: Hola
- id: thanks
  english: Thank you
  local: Gracias
- id: speak-english
  english: Do you speak English?
  local: ¿Habla inglés?
- id: table-for-one
  english: A table for one, please
  local: Una mesa para una persona, por favor
- id: sit-here
  english: May I sit here?
  local: ¿Me puedo sentar aquí?
- id: recommend
  english: What do you recommend?
  local: ¿Qué me recomienda?
- id: allergy
  english: I’m allergic to…
  local: Tengo alergia a…
- id: bill
  english: The bill, please
  local: La cuenta, por favor
- id: how-much
  english: How much is it?
  local: ¿Cuánto cuesta?
- id: toilet
  english: Where is the toilet?
  local: ¿Dónde está el baño?
- id: on-my-own
  english: I’m fine on my own
  local: Estoy bien solo (man) / Estoy bien sola (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Déjeme en paz, por favor
- id: help
  english: Help!
  local: ¡Auxilio!
- id: call-police
  english: Call the police!
  local: ¡Llame a la policía!
- id: doctor
  english: I need a doctor
  local: Necesito un médico
