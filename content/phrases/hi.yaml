# Hindi
- id: hello
  english: Hello
  local: नमस्ते
  romanised: Namaste
- id: thanks
  english: Thank you
  local: धन्यवाद
  romanised: Dhanyavaad
- id: speak-english
  english: Do you speak English?
  local: क्या आपको अंग्रेज़ी आती है?
  romanised: Kya aapko angrezi aati hai?
- id: table-for-one
  english: A table for one, please
  local: एक व्यक्ति के लिए टेबल चाहिए
  romanised: Ek vyakti ke liye tebal chaahiye
- id: sit-here
  english: May I sit here?
  local: क्या मैं यहाँ बैठ सकता हूँ? (man) / क्या मैं यहाँ बैठ सकती हूँ? (woman)
  romanised: Kya main yahaan baith sakta hoon? (man) / Kya main yahaan baith sakti hoon? (woman)
- id: recommend
  english: What do you recommend?
  local: आपके हिसाब से क्या अच्छा है?
  romanised: Aapke hisaab se kya achchha hai?
- id: allergy
  english: I’m allergic to…
  local: मुझे … से एलर्जी है
  romanised: Mujhe … se elarji hai
- id: bill
  english: The bill, please
  local: बिल दे दीजिए
  romanised: Bil de deejiye
- id: how-much
  english: How much is it?
  local: यह कितने का है?
  romanised: Yeh kitne ka hai?
- id: toilet
  english: Where is the toilet?
  local: टॉयलेट कहाँ है?
  romanised: Toilet kahaan hai?
- id: on-my-own
  english: I’m fine on my own
  local: मैं अकेला ठीक हूँ (man) / मैं अकेली ठीक हूँ (woman)
  romanised: Main akela theek hoon (man) / Main akeli theek hoon (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: कृपया मुझे परेशान मत कीजिए
  romanised: Kripya mujhe pareshaan mat keejiye
- id: help
  english: Help!
  local: बचाओ!
  romanised: Bachao!
- id: call-police
  english: Call the police!
  local: पुलिस को बुलाइए!
  romanised: Pulis ko bulaaiye!
- id: doctor
  english: I need a doctor
  local: मुझे डॉक्टर की ज़रूरत है
  romanised: Mujhe doktar ki zaroorat hai
