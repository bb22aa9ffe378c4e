# Icelandic
- id: hello
  english: Hello
  local: Góðan daginn
- id: thanks
  english: Thank you
  local: Takk fyrir
- id: speak-english
  english: Do you speak English?
  local: Talar þú ensku?
- id: table-for-one
  english: A table for one, please
  local: Borð fyrir einn, takk
- id: sit-here
  english: May I sit here?
  local: Má ég sitja hér?
- id: recommend
  english: What do you recommend?
  local: Með hverju mælir þú?
- id: allergy
  english: I’m allergic to…
  local: Ég er með ofnæmi fyrir…
- id: bill
  english: The bill, please
  local: Reikninginn, takk
- id: how-much
  english: How much is it?
  local: Hvað kostar þetta?
- id: toilet
  english: Where is the toilet?
  local: Hvar er klósettið?
- id: on-my-own
  english: I’m fine on my own
  local: Mér líður vel einum (man) / Mér líður vel einni (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Viltu láta mig í friði
- id: help
  english: Help!
  local: Hjálp!
- id: call-police
  english: Call the police!
  local: Hringdu í lögregluna!
- id: doctor
  english: I need a doctor
  local: Ég þarf lækni
