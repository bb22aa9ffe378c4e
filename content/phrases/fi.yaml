# Finnish
- id: hello
  english: Hello
  local: Hei
- id: thanks
  english: Thank you
  local: Kiitos
- id: speak-english
  english: Do you speak English?
  local: Puhutko englantia?
- id: table-for-one
  english: A table for one, please
  local: Pöytä yhdelle, kiitos
- id: sit-here
  english: May I sit here?
  local: Saanko istua tähän?
- id: recommend
  english: What do you recommend?
  local: Mitä suosittelet?
- id: allergy
  english: I’m allergic to…
  local: "Minulla on allergia: …"
- id: bill
  english: The bill, please
  local: Lasku, kiitos
- id: how-much
  english: How much is it?
  local: Paljonko tämä maksaa?
- id: toilet
  english: Where is the toilet?
  local: Missä on vessa?
- id: on-my-own
  english: I’m fine on my own
  local: Viihdyn hyvin yksin
- id: leave-me-alone
  english: Please leave me alone
  local: Jätä minut rauhaan, kiitos
- id: help
  english: Help!
  local: Apua!
- id: call-police
  english: Call the police!
  local: Soittakaa poliisille!
- id: doctor
  english: I need a doctor
  local: Tarvitsen lääkäriä
