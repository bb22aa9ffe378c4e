# Moroccan Arabic (Darija). Only the romanised line labels the two forms: English words would scramble right-to-left text.
- id: hello
  english: Hello
  local: السلام عليكم
  romanised: Salaam alikum
- id: thanks
  english: Thank you
  local: شكراً
  romanised: Shukran
- id: speak-english
  english: Do you speak English?
  local: واش كتهضر بالنكليزية؟ / واش كتهضري بالنكليزية؟
  romanised: Wash kat-hder b-negliziya? (to a man) / Wash kat-hedri b-negliziya? (to a woman)
- id: table-for-one
  english: A table for one, please
  local: طبلة ديال واحد، عافاك
  romanised: Tabla dyal wahed, afak
- id: sit-here
  english: May I sit here?
  local: واش ممكن نجلس هنا؟
  romanised: Wash mumkin ngles hna?
- id: recommend
  english: What do you recommend?
  local: باش كتنصحني؟ / باش كتنصحيني؟
  romanised: Bash katnsahni? (to a man) / Bash katnsahini? (to a woman)
- id: allergy
  english: I’m allergic to…
  local: عندي حساسية من…
  romanised: Andi hasasiya men…
- id: bill
  english: The bill, please
  local: الحساب، عافاك
  romanised: L-hsab, afak
- id: how-much
  english: How much is it?
  local: بشحال هادا؟
  romanised: Bsh-hal hada?
- id: toilet
  english: Where is the toilet?
  local: فين كاينة الطواليط؟
  romanised: Fin kayna t-twalet?
- id: on-my-own
  english: I’m fine on my own
  local: أنا مرتاح بوحدي / أنا مرتاحة بوحدي
  romanised: Ana mertah bu-hdi (man) / Ana mertaha bu-hdi (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: خليني فحالي، عافاك
  romanised: Khallini f-hali, afak
- id: help
  english: Help!
  local: عتقوني!
  romanised: Atquni!
- id: call-police
  english: Call the police!
  local: عيطو للبوليس!
  romanised: Ayytu l-bulis!
- id: doctor
  english: I need a doctor
  local: خاصني طبيب
  romanised: Khassni tbib
