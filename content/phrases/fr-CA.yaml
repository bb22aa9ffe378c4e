# French (Québec)
- id: hello
  english: Hello
  local: Bonjour
- id: thanks
  english: Thank you
  local: Merci
- id: speak-english
  english: Do you speak English?
  local: Parlez-vous anglais?
- id: table-for-one
  english: A table for one, please
  local: Une table pour une personne, s’il vous plaît
- id: sit-here
  english: May I sit here?
  local: Est-ce que je peux m’asseoir ici?
- id: recommend
  english: What do you recommend?
  local: Qu’est-ce que vous me suggérez?
- id: allergy
  english: I’m allergic to…
  local: Je suis allergique à…
- id: bill
  english: The bill, please
  local: La facture, s’il vous plaît
- id: how-much
  english: How much is it?
  local: Combien ça coûte?
- id: toilet
  english: Where is the toilet?
  local: Où sont les toilettes?
- id: on-my-own
  english: I’m fine on my own
  local: Je suis bien tout seul (man) / Je suis bien toute seule (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Laissez-moi tranquille, s’il vous plaît
- id: help
  english: Help!
  local: À l’aide!
- id: call-police
  english: Call the police!
  local: Appelez la police!
- id: doctor
  english: I need a doctor
  local: J’ai besoin d’un médecin
