# Vietnamese
- id: hello
  english: Hello
  local: Xin chào
- id: thanks
  english: Thank you
  local: Cảm ơn
- id: speak-english
  english: Do you speak English?
  local: Bạn có nói tiếng Anh không?
- id: table-for-one
  english: A table for one, please
  local: Cho tôi bàn một người
- id: sit-here
  english: May I sit here?
  local: Tôi ngồi đây được không?
- id: recommend
  english: What do you recommend?
  local: Bạn gợi ý món nào?
- id: allergy
  english: I’m allergic to…
  local: Tôi bị dị ứng với…
- id: bill
  english: The bill, please
  local: Làm ơn tính tiền
- id: how-much
  english: How much is it?
  local: Bao nhiêu tiền?
- id: toilet
  english: Where is the toilet?
  local: Nhà vệ sinh ở đâu?
- id: on-my-own
  english: I’m fine on my own
  local: Tôi ở một mình cũng được
- id: leave-me-alone
  english: Please leave me alone
  local: Làm ơn để tôi yên
- id: help
  english: Help!
  local: Cứu tôi với!
- id: call-police
  english: Call the police!
  local: Gọi công an đi!
- id: doctor
  english: I need a doctor
  local: Tôi cần bác sĩ
