# Georgian
- id: hello
  english: Hello
  local: გამარჯობა
  romanised: Gamarjoba
- id: thanks
  english: Thank you
  local: გმადლობთ
  romanised: Gmadlobt
- id: speak-english
  english: Do you speak English?
  local: ინგლისურად ლაპარაკობთ?
  romanised: Inglisurad laparakobt?
- id: table-for-one
  english: A table for one, please
  local: მაგიდა ერთი ადამიანისთვის, თუ შეიძლება
  romanised: Magida erti adamianistvis, tu sheidzleba
- id: sit-here
  english: May I sit here?
  local: შეიძლება აქ დავჯდე?
  romanised: Sheidzleba ak davjde?
- id: recommend
  english: What do you recommend?
  local: რას მირჩევთ?
  romanised: Ras mirchevt?
- id: allergy
  english: I’m allergic to…
  local: ალერგია მაქვს …-ზე
  romanised: Alergia makvs …-ze
- id: bill
  english: The bill, please
  local: ანგარიში, თუ შეიძლება
  romanised: Angarishi, tu sheidzleba
- id: how-much
  english: How much is it?
  local: რა ღირს?
  romanised: Ra ghirs?
- id: toilet
  english: Where is the toilet?
  local: სად არის ტუალეტი?
  romanised: Sad aris tualeti?
- id: on-my-own
  english: I’m fine on my own
  local: მარტო კარგად ვარ
  romanised: Marto kargad var
- id: leave-me-alone
  english: Please leave me alone
  local: გთხოვთ, თავი დამანებეთ
  romanised: Gtkhovt, tavi damanebet
- id: help
  english: Help!
  local: მიშველეთ!
  romanised: Mishvelet!
- id: call-police
  english: Call the police!
  local: გამოიძახეთ პოლიცია!
  romanised: Gamoidzakhet politsia!
- id: doctor
  english: I need a doctor
  local: ექიმი მჭირდება
  romanised: Ekimi mchirdeba
