# Nepali
- id: hello
  english: Hello
  local: नमस्ते
  romanised: Namaste
- id: thanks
  english: Thank you
  local: धन्यवाद
  romanised: Dhanyabaad
- id: speak-english
  english: Do you speak English?
  local: तपाईं अङ्ग्रेजी बोल्नुहुन्छ?
  romanised: Tapaai angreji bolnuhunchha?
- id: table-for-one
  english: A table for one, please
  local: एक जनाको लागि टेबल दिनुहोस्
  romanised: Ek janaako laagi tebal dinuhos
- id: sit-here
  english: May I sit here?
  local: म यहाँ बस्न सक्छु?
  romanised: Ma yahaa basna sakchhu?
- id: recommend
  english: What do you recommend?
  local: तपाईं के सुझाव दिनुहुन्छ?
  romanised: Tapaai ke sujhaab dinuhunchha?
- id: allergy
  english: I’m allergic to…
  local: मलाई … को एलर्जी छ
  romanised: Malaai … ko elarji chha
- id: bill
  english: The bill, please
  local: बिल दिनुहोस्
  romanised: Bil dinuhos
- id: how-much
  english: How much is it?
  local: यसको कति पर्छ?
  romanised: Yasko kati parchha?
- id: toilet
  english: Where is the toilet?
  local: शौचालय कहाँ छ?
  romanised: Shauchaalaya kahaa chha?
- id: on-my-own
  english: I’m fine on my own
  local: म एक्लै ठीक छु
  romanised: Ma eklai thik chhu
- id: leave-me-alone
  english: Please leave me alone
  local: कृपया मलाई एक्लै छोडिदिनुहोस्
  romanised: Kripayaa malaai eklai chhodidinuhos
- id: help
  english: Help!
  local: गुहार!
  romanised: Guhaar!
- id: call-police
  english: Call the police!
  local: प्रहरी बोलाउनुहोस्!
  romanised: Prahari bolaaunuhos!
- id: doctor
  english: I need a doctor
  local: मलाई डाक्टर चाहियो
  romanised: Malaai daaktar chaahiyo
