# Malay
- id: hello
  english: Hello
  local: Helo
- id: thanks
  english: Thank you
  local: Terima kasih
- id: speak-english
  english: Do you speak English?
  local: Boleh cakap bahasa Inggeris?
- id: table-for-one
  english: A table for one, please
  local: Minta meja untuk seorang
- id: sit-here
  english: May I sit here?
  local: Boleh saya duduk di sini?
- id: recommend
  english: What do you recommend?
  local: Apa yang anda cadangkan?
- id: allergy
  english: I’m allergic to…
  local: Saya alah kepada…
- id: bill
  english: The bill, please
  local: Boleh minta bil?
- id: how-much
  english: How much is it?
  local: Berapa harganya?
- id: toilet
  english: Where is the toilet?
  local: Tandas di mana?
- id: on-my-own
  english: I’m fine on my own
  local: Saya okey seorang diri
- id: leave-me-alone
  english: Please leave me alone
  local: Tolong jangan ganggu saya
- id: help
  english: Help!
  local: Tolong!
- id: call-police
  english: Call the police!
  local: Panggil polis!
- id: doctor
  english: I need a doctor
  local: Saya perlukan doktor
