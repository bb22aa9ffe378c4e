# Cantonese, romanised in the Yale system
- id: hello
  english: Hello
  local: 你好
  romanised: Néih hóu
- id: thanks
  english: Thank you
  local: 唔該
  romanised: M̀h-gōi
- id: speak-english
  english: Do you speak English?
  local: 你識唔識講英文呀？
  romanised: Néih sīk-m̀h-sīk góng Yīngmán a?
- id: table-for-one
  english: A table for one, please
  local: 一位，唔該
  romanised: Yāt wái, m̀h-gōi
- id: sit-here
  english: May I sit here?
  local: 我可唔可以坐呢度呀？
  romanised: Ngóh hó-m̀h-hóyíh chóh nīdouh a?
- id: recommend
  english: What do you recommend?
  local: 有咩好介紹呀？
  romanised: Yáuh mē hóu gaaisiuh a?
- id: allergy
  english: I’m allergic to…
  local: 我對…敏感
  romanised: Ngóh deui … máhngám
- id: bill
  english: The bill, please
  local: 唔該埋單
  romanised: M̀h-gōi màaihdāan
- id: how-much
  english: How much is it?
  local: 幾多錢呀？
  romanised: Géidō chín a?
- id: toilet
  english: Where is the toilet?
  local: 洗手間喺邊度呀？
  romanised: Sáisáugāan hái bīndouh a?
- id: on-my-own
  english: I’m fine on my own
  local: 我一個人得㗎喇
  romanised: Ngóh yāt go yàhn dāk ga la
- id: leave-me-alone
  english: Please leave me alone
  local: 唔該唔好騷擾我
  romanised: M̀h-gōi m̀h-hóu sōuyíu ngóh
- id: help
  english: Help!
  local: 救命呀！
  romanised: Gau mehng a!
- id: call-police
  english: Call the police!
  local: 快啲報警！
  romanised: Faai dī bougíng!
- id: doctor
  english: I need a doctor
  local: 我要睇醫生
  romanised: Ngóh yiu tái yīsāng
