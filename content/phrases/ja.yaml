# Japanese
- id: hello
  english: Hello
  local: こんにちは
  romanised: Konnichiwa
- id: thanks
  english: Thank you
  local: ありがとうございます
  romanised: Arigatō gozaimasu
- id: speak-english
  english: Do you speak English?
  local: 英語を話せますか？
  romanised: Eigo o hanasemasu ka?
- id: table-for-one
  english: A table for one, please
  local: 一人です。入れますか？
  romanised: Hitori desu. Hairemasu ka?
- id: sit-here
  english: May I sit here?
  local: ここに座ってもいいですか？
  romanised: Koko ni suwatte mo ii desu ka?
- id: recommend
  english: What do you recommend?
  local: おすすめは何ですか？
  romanised: Osusume wa nan desu ka?
- id: allergy
  english: I’m allergic to…
  local: …アレルギーがあります
  romanised: … arerugī ga arimasu
- id: bill
  english: The bill, please
  local: お会計をお願いします
  romanised: O-kaikei o onegai shimasu
- id: how-much
  english: How much is it?
  local: いくらですか？
  romanised: Ikura desu ka?
- id: toilet
  english: Where is the toilet?
  local: トイレはどこですか？
  romanised: Toire wa doko desu ka?
- id: on-my-own
  english: I’m fine on my own
  local: 一人で大丈夫です
  romanised: Hitori de daijōbu desu
- id: leave-me-alone
  english: Please leave me alone
  local: 放っておいてください
  romanised: Hōtte oite kudasai
- id: help
  english: Help!
  local: 助けて！
  romanised: Tasukete!
- id: call-police
  english: Call the police!
  local: 警察を呼んでください！
  romanised: Keisatsu o yonde kudasai!
- id: doctor
  english: I need a doctor
  local: 医者に診てもらいたいです
  romanised: Isha ni mite moraitai desu
