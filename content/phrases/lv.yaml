# Latvian
- id: hello
  english: Hello
  local: Labdien
- id: thanks
  english: Thank you
  local: Paldies
- id: speak-english
  english: Do you speak English?
  local: Vai jūs runājat angliski?
- id: table-for-one
  english: A table for one, please
  local: Galdiņu vienai personai, lūdzu
- id: sit-here
  english: May I sit here?
  local: Vai drīkstu šeit apsēsties?
- id: recommend
  english: What do you recommend?
  local: Ko jūs ieteiktu?
- id: allergy
  english: I’m allergic to…
  local: Man ir alerģija pret…
- id: bill
  english: The bill, please
  local: Rēķinu, lūdzu
- id: how-much
  english: How much is it?
  local: Cik tas maksā?
- id: toilet
  english: Where is the toilet?
  local: Kur ir tualete?
- id: on-my-own
  english: I’m fine on my own
  local: Man ir labi vienatnē
- id: leave-me-alone
  english: Please leave me alone
  local: Lūdzu, lieciet mani mierā
- id: help
  english: Help!
  local: Palīgā!
- id: call-police
  english: Call the police!
  local: Izsauciet policiju!
- id: doctor
  english: I need a doctor
  local: Man vajag ārstu
