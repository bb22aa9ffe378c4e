# Mandarin (mainland China)
- id: hello
  english: Hello
  local: 你好
  romanised: Nǐ hǎo
- id: thanks
  english: Thank you
  local: 谢谢
  romanised: Xièxie
- id: speak-english
  english: Do you speak English?
  local: 你会说英语吗？
  romanised: Nǐ huì shuō Yīngyǔ ma?
- id: table-for-one
  english: A table for one, please
  local: 一位，谢谢
  romanised: Yí wèi, xièxie
- id: sit-here
  english: May I sit here?
  local: 我可以坐这里吗？
  romanised: Wǒ kěyǐ zuò zhèlǐ ma?
- id: recommend
  english: What do you recommend?
  local: 有什么推荐的？
  romanised: Yǒu shénme tuījiàn de?
- id: allergy
  english: I’m allergic to…
  local: 我对…过敏
  romanised: Wǒ duì … guòmǐn
- id: bill
  english: The bill, please
  local: 买单，谢谢
  romanised: Mǎidān, xièxie
- id: how-much
  english: How much is it?
  local: 多少钱？
  romanised: Duōshao qián?
- id: toilet
  english: Where is the toilet?
  local: 洗手间在哪里？
  romanised: Xǐshǒujiān zài nǎlǐ?
- id: on-my-own
  english: I’m fine on my own
  local: 我一个人挺好的
  romanised: Wǒ yí ge rén tǐng hǎo de
- id: leave-me-alone
  english: Please leave me alone
  local: 请不要打扰我
  romanised: Qǐng búyào dǎrǎo wǒ
- id: help
  english: Help!
  local: 救命！
  romanised: Jiùmìng!
- id: call-police
  english: Call the police!
  local: 快报警！
  romanised: Kuài bàojǐng!
- id: doctor
  english: I need a doctor
  local: 我需要看医生
  romanised: Wǒ xūyào kàn yīshēng
