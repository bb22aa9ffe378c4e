# Thai
- id: hello
  english: Hello
  local: สวัสดีครับ (man) / สวัสดีค่ะ (woman)
  romanised: Sawatdee khrap (man) / Sawatdee kha (woman)
- id: thanks
  english: Thank you
  local: ขอบคุณครับ (man) / ขอบคุณค่ะ (woman)
  romanised: Khop khun khrap (man) / Khop khun kha (woman)
- id: speak-english
  english: Do you speak English?
  local: พูดภาษาอังกฤษได้ไหมครับ (man) / พูดภาษาอังกฤษได้ไหมคะ (woman)
  romanised: Phuut phasaa angkrit dai mai khrap? (man) / Phuut phasaa angkrit dai mai kha? (woman)
- id: table-for-one
  english: A table for one, please
  local: ขอโต๊ะสำหรับหนึ่งคนครับ (man) / ขอโต๊ะสำหรับหนึ่งคนค่ะ (woman)
  romanised: Khor to samrap neung khon khrap (man) / Khor to samrap neung khon kha (woman)
- id: sit-here
  english: May I sit here?
  local: นั่งตรงนี้ได้ไหมครับ (man) / นั่งตรงนี้ได้ไหมคะ (woman)
  romanised: Nang trong nee dai mai khrap? (man) / Nang trong nee dai mai kha? (woman)
- id: recommend
  english: What do you recommend?
  local: มีอะไรแนะนำไหมครับ (man) / มีอะไรแนะนำไหมคะ (woman)
  romanised: Mee arai nae-nam mai khrap? (man) / Mee arai nae-nam mai kha? (woman)
- id: allergy
  english: I’m allergic to…
  local: ผมแพ้… (man) / ฉันแพ้… (woman)
  romanised: Phom phae… (man) / Chan phae… (woman)
- id: bill
  english: The bill, please
  local: เช็กบิลด้วยครับ (man) / เช็กบิลด้วยค่ะ (woman)
  romanised: Chek bin duay khrap (man) / Chek bin duay kha (woman)
- id: how-much
  english: How much is it?
  local: เท่าไหร่ครับ (man) / เท่าไหร่คะ (woman)
  romanised: Thao rai khrap? (man) / Thao rai kha? (woman)
- id: toilet
  english: Where is the toilet?
  local: ห้องน้ำอยู่ที่ไหนครับ (man) / ห้องน้ำอยู่ที่ไหนคะ (woman)
  romanised: Hong nam yuu thee nai khrap? (man) / Hong nam yuu thee nai kha? (woman)
- id: on-my-own
  english: I’m fine on my own
  local: อยู่คนเดียวได้ครับ (man) / อยู่คนเดียวได้ค่ะ (woman)
  romanised: Yuu khon diao dai khrap (man) / Yuu khon diao dai kha (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: กรุณาอย่ามายุ่งกับผม (man) / กรุณาอย่ามายุ่งกับฉัน (woman)
  romanised: Karunaa yaa maa yung kap phom (man) / Karunaa yaa maa yung kap chan (woman)
- id: help
  english: Help!
  local: ช่วยด้วย!
  romanised: Chuay duay!
- id: call-police
  english: Call the police!
  local: เรียกตำรวจให้หน่อย!
  romanised: Riak tamruat hai noi!
- id: doctor
  english: I need a doctor
  local: ต้องการพบหมอครับ (man) / ต้องการพบหมอค่ะ (woman)
  romanised: Tong kaan phop mor khrap (man) / Tong kaan phop mor kha (woman)
