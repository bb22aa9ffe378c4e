# Mandarin (Taiwan)
- id: hello
  english: Hello
  local: 你好
  romanised: Nǐ hǎo
- id: thanks
  english: Thank you
  local: 謝謝
  romanised: Xièxie
- id: speak-english
  english: Do you speak English?
  local: 你會說英文嗎？
  romanised: Nǐ huì shuō Yīngwén ma?
- id: table-for-one
  english: A table for one, please
  local: 一位，謝謝
  romanised: Yí wèi, xièxie
- id: sit-here
  english: May I sit here?
  local: 我可以坐這裡嗎？
  romanised: Wǒ kěyǐ zuò zhèlǐ ma?
- id: recommend
  english: What do you recommend?
  local: 有什麼推薦的嗎？
  romanised: Yǒu shénme tuījiàn de ma?
- id: allergy
  english: I’m allergic to…
  local: 我對…過敏
  romanised: Wǒ duì … guòmǐn
- id: bill
  english: The bill, please
  local: 麻煩結帳
  romanised: Máfan jiézhàng
- id: how-much
  english: How much is it?
  local: 多少錢？
  romanised: Duōshǎo qián?
- id: toilet
  english: Where is the toilet?
  local: 洗手間在哪裡？
  romanised: Xǐshǒujiān zài nǎlǐ?
- id: on-my-own
  english: I’m fine on my own
  local: 我一個人就好
  romanised: Wǒ yí ge rén jiù hǎo
- id: leave-me-alone
  english: Please leave me alone
  local: 請不要打擾我
  romanised: Qǐng búyào dǎrǎo wǒ
- id: help
  english: Help!
  local: 救命！
  romanised: Jiùmìng!
- id: call-police
  english: Call the police!
  local: 快報警！
  romanised: Kuài bàojǐng!
- id: doctor
  english: I need a doctor
  local: 我需要看醫生
  romanised: Wǒ xūyào kàn yīshēng
