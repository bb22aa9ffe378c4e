# Korean
- id: hello
  english: Hello
  local: 안녕하세요
  romanised: Annyeonghaseyo
- id: thanks
  english: Thank you
  local: 감사합니다
  romanised: Gamsahamnida
- id: speak-english
  english: Do you speak English?
  local: 영어 할 줄 아세요?
  romanised: Yeongeo hal jul aseyo?
- id: table-for-one
  english: A table for one, please
  local: 한 명인데 자리 있어요?
  romanised: Han myeong-inde jari isseoyo?
- id: sit-here
  english: May I sit here?
  local: 여기 앉아도 돼요?
  romanised: Yeogi anjado dwaeyo?
- id: recommend
  english: What do you recommend?
  local: 뭘 추천하세요?
  romanised: Mwol chucheonhaseyo?
- id: allergy
  english: I’m allergic to…
  local: … 알레르기가 있어요
  romanised: … allereugiga isseoyo
- id: bill
  english: The bill, please
  local: 계산해 주세요
  romanised: Gyesanhae juseyo
- id: how-much
  english: How much is it?
  local: 얼마예요?
  romanised: Eolmayeyo?
- id: toilet
  english: Where is the toilet?
  local: 화장실이 어디예요?
  romanised: Hwajangsiri eodiyeyo?
- id: on-my-own
  english: I’m fine on my own
  local: 혼자 있어도 괜찮아요
  romanised: Honja isseodo gwaenchanayo
- id: leave-me-alone
  english: Please leave me alone
  local: 저 좀 내버려 두세요
  romanised: Jeo jom naebeoryeo duseyo
- id: help
  english: Help!
  local: 도와주세요!
  romanised: Dowajuseyo!
- id: call-police
  english: Call the police!
  local: 경찰을 불러 주세요!
  romanised: Gyeongchareul bulleo juseyo!
- id: doctor
  english: I need a doctor
  local: 의사가 필요해요
  romanised: Uisaga piryohaeyo
