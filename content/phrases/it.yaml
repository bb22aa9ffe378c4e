# Italian
- id: hello
  english: Hello
  local: Buongiorno
- id: thanks
  english: Thank you
  local: Grazie
- id: speak-english
  english: Do you speak English?
  local: Parla inglese?
- id: table-for-one
  english: A table for one, please
  local: Un tavolo per una persona, per favore
- id: sit-here
  english: May I sit here?
  local: Posso sedermi qui?
- id: recommend
  english: What do you recommend?
  local: Che cosa mi consiglia?
- id: allergy
  english: I’m allergic to…
  local: Sono allergico a… (man) / Sono allergica a… (woman)
- id: bill
  english: The bill, please
  local: Il conto, per favore
- id: how-much
  english: How much is it?
  local: Quanto costa?
- id: toilet
  english: Where is the toilet?
  local: Dov’è il bagno?
- id: on-my-own
  english: I’m fine on my own
  local: Sto bene da solo (man) / Sto bene da sola (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Mi lasci in pace, per favore
- id: help
  english: Help!
  local: Aiuto!
- id: call-police
  english: Call the police!
  local: Chiamate la polizia!
- id: doctor
  english: I need a doctor
  local: Ho bisogno di un medico
