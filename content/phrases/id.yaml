# Indonesian
- id: hello
  english: Hello
  local: Halo
- id: thanks
  english: Thank you
  local: Terima kasih
- id: speak-english
  english: Do you speak English?
  local: Bisa bahasa Inggris?
- id: table-for-one
  english: A table for one, please
  local: Minta meja untuk satu orang
- id: sit-here
  english: May I sit here?
  local: Boleh saya duduk di sini?
- id: recommend
  english: What do you recommend?
  local: Apa yang Anda rekomendasikan?
- id: allergy
  english: I’m allergic to…
  local: Saya alergi…
- id: bill
  english: The bill, please
  local: Minta bonnya, ya
- id: how-much
  english: How much is it?
  local: Berapa harganya?
- id: toilet
  english: Where is the toilet?
  local: Toiletnya di mana?
- id: on-my-own
  english: I’m fine on my own
  local: Saya tidak apa-apa sendiri
- id: leave-me-alone
  english: Please leave me alone
  local: Tolong jangan ganggu saya
- id: help
  english: Help!
  local: Tolong!
- id: call-police
  english: Call the police!
  local: Panggil polisi!
- id: doctor
  english: I need a doctor
  local: Saya perlu dokter
