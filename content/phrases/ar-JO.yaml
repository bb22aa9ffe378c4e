# Jordanian Arabic. Only the romanised line labels the two forms: English words would scramble right-to-left text.
- id: hello
  english: Hello
  local: مرحبا
  romanised: Marhaba
- id: thanks
  english: Thank you
  local: شكراً
  romanised: Shukran
- id: speak-english
  english: Do you speak English?
  local: بتحكي إنجليزي؟
  romanised: Btihki ingliizi?
- id: table-for-one
  english: A table for one, please
  local: ممكن طاولة لشخص واحد؟
  romanised: Mumkin taawle la-shakhs waahad?
- id: sit-here
  english: May I sit here?
  local: ممكن أقعد هون؟
  romanised: Mumkin ag’ud hoon?
- id: recommend
  english: What do you recommend?
  local: شو بتنصحني؟ / شو بتنصحيني؟
  romanised: Shu btinsahni? (to a man) / Shu btinsahiini? (to a woman)
- id: allergy
  english: I’m allergic to…
  local: عندي حساسية من…
  romanised: Indi hasaasiyye min…
- id: bill
  english: The bill, please
  local: ممكن الحساب؟
  romanised: Mumkin il-hsaab?
- id: how-much
  english: How much is it?
  local: قديش حقه؟
  romanised: Gaddeish haggo?
- id: toilet
  english: Where is the toilet?
  local: وين الحمام؟
  romanised: Wein il-hammaam?
- id: on-my-own
  english: I’m fine on my own
  local: أنا مرتاح لحالي / أنا مرتاحة لحالي
  romanised: Ana mirtaah la-haali (man) / Ana mirtaaha la-haali (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: لو سمحت اتركني بحالي / لو سمحتي اتركيني بحالي
  romanised: Law samaht itrikni b-haali (to a man) / Law samahti itrikiini b-haali (to a woman)
- id: help
  english: Help!
  local: ساعدوني!
  romanised: Saa’duuni!
- id: call-police
  english: Call the police!
  local: اتصلوا بالشرطة!
  romanised: Ittaslu bish-shurta!
- id: doctor
  english: I need a doctor
  local: بدي دكتور
  romanised: Biddi daktoor
