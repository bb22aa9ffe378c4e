# Lao
- id: hello
  english: Hello
  local: ສະບາຍດີ
  romanised: Sabaidee
- id: thanks
  english: Thank you
  local: ຂອບໃຈ
  romanised: Khop jai
- id: speak-english
  english: Do you speak English?
  local: ເຈົ້າເວົ້າພາສາອັງກິດໄດ້ບໍ່?
  romanised: Jao wao phasaa angkit dai bor?
- id: table-for-one
  english: A table for one, please
  local: ຂໍໂຕະສຳລັບຄົນດຽວແດ່
  romanised: Khor to samlap khon diao dae
- id: sit-here
  english: May I sit here?
  local: ຂ້ອຍນັ່ງບ່ອນນີ້ໄດ້ບໍ່?
  romanised: Khoy nang bon nee dai bor?
- id: recommend
  english: What do you recommend?
  local: ມີຫຍັງແນະນຳບໍ່?
  romanised: Mee nyang nae-nam bor?
- id: allergy
  english: I’m allergic to…
  local: ຂ້ອຍແພ້…
  romanised: Khoy phae…
- id: bill
  english: The bill, please
  local: ໄລ່ເງິນແດ່
  romanised: Lai ngern dae
- id: how-much
  english: How much is it?
  local: ລາຄາເທົ່າໃດ?
  romanised: Lakhaa thao dai?
- id: toilet
  english: Where is the toilet?
  local: ຫ້ອງນ້ຳຢູ່ໃສ?
  romanised: Hong nam yuu sai?
- id: on-my-own
  english: I’m fine on my own
  local: ຂ້ອຍຢູ່ຄົນດຽວໄດ້
  romanised: Khoy yuu khon diao dai
- id: leave-me-alone
  english: Please leave me alone
  local: ກະລຸນາຢ່າລົບກວນຂ້ອຍ
  romanised: Kalunaa yaa lop kuan khoy
- id: help
  english: Help!
  local: ຊ່ວຍແດ່!
  romanised: Suay dae!
- id: call-police
  english: Call the police!
  local: ເອີ້ນຕຳຫຼວດໃຫ້ແດ່!
  romanised: Ern tamluat hai dae!
- id: doctor
  english: I need a doctor
  local: ຂ້ອຍຕ້ອງການທ່ານໝໍ
  romanised: Khoy tong kaan thaan mor
