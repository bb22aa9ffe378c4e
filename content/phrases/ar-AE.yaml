# Gulf Arabic. Only the romanised line labels the two forms: English words would scramble right-to-left text.
- id: hello
  english: Hello
  local: السلام عليكم
  romanised: As-salaamu alaikum
- id: thanks
  english: Thank you
  local: شكراً
  romanised: Shukran
- id: speak-english
  english: Do you speak English?
  local: تتكلم إنجليزي؟ / تتكلمين إنجليزي؟
  romanised: Titkallam ingliizi? (to a man) / Titkallamiin ingliizi? (to a woman)
- id: table-for-one
  english: A table for one, please
  local: ممكن طاولة لشخص واحد؟
  romanised: Mumkin taawla li-shakhs waahid?
- id: sit-here
  english: May I sit here?
  local: ممكن أجلس هنا؟
  romanised: Mumkin ajlis hina?
- id: recommend
  english: What do you recommend?
  local: بإيش تنصحني؟ / بإيش تنصحيني؟
  romanised: Bi-eish tinsahni? (to a man) / Bi-eish tinsahiini? (to a woman)
- id: allergy
  english: I’m allergic to…
  local: عندي حساسية من…
  romanised: Indi hasaasiyya min…
- id: bill
  english: The bill, please
  local: ممكن الحساب؟
  romanised: Mumkin il-hisaab?
- id: how-much
  english: How much is it?
  local: بكم هذا؟
  romanised: Bikam haadha?
- id: toilet
  english: Where is the toilet?
  local: وين الحمام؟
  romanised: Wein il-hammaam?
- id: on-my-own
  english: I’m fine on my own
  local: أنا مرتاح بروحي / أنا مرتاحة بروحي
  romanised: Ana mirtaah b-ruuhi (man) / Ana mirtaaha b-ruuhi (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: لو سمحت خلني بحالي / لو سمحتي خليني بحالي
  romanised: Law samaht khallni b-haali (to a man) / Law samahti khalliini b-haali (to a woman)
- id: help
  english: Help!
  local: ساعدوني!
  romanised: Saa’iduuni!
- id: call-police
  english: Call the police!
  local: اتصلوا بالشرطة!
  romanised: Ittaslu bish-shurta!
- id: doctor
  english: I need a doctor
  local: أحتاج دكتور
  romanised: Ahtaaj diktoor
