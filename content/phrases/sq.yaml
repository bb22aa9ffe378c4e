# Albanian
- id: hello
  english: Hello
  local: Përshëndetje
- id: thanks
  english: Thank you
  local: Faleminderit
- id: speak-english
  english: Do you speak English?
  local: A flisni anglisht?
- id: table-for-one
  english: A table for one, please
  local: Një tavolinë për një person, ju lutem
- id: sit-here
  english: May I sit here?
  local: A mund të ulem këtu?
- id: recommend
  english: What do you recommend?
  local: Çfarë më rekomandoni?
- id: allergy
  english: I’m allergic to…
  local: Kam alergji nga…
- id: bill
  english: The bill, please
  local: Faturën, ju lutem
- id: how-much
  english: How much is it?
  local: Sa kushton?
- id: toilet
  english: Where is the toilet?
  local: Ku është tualeti?
- id: on-my-own
  english: I’m fine on my own
  local: Jam mirë vetëm
- id: leave-me-alone
  english: Please leave me alone
  local: Ju lutem, më lini rehat
- id: help
  english: Help!
  local: Ndihmë!
- id: call-police
  english: Call the police!
  local: Thirrni policinë!
- id: doctor
  english: I need a doctor
  local: Kam nevojë për një mjek
