# Bulgarian
- id: hello
  english: Hello
  local: Здравейте
  romanised: Zdraveyte
- id: thanks
  english: Thank you
  local: Благодаря
  romanised: Blagodarya
- id: speak-english
  english: Do you speak English?
  local: Говорите ли английски?
  romanised: Govorite li angliyski?
- id: table-for-one
  english: A table for one, please
  local: Маса за един човек, моля
  romanised: Masa za edin chovek, molya
- id: sit-here
  english: May I sit here?
  local: Може ли да седна тук?
  romanised: Mozhe li da sedna tuk?
- id: recommend
  english: What do you recommend?
  local: Какво ще ми препоръчате?
  romanised: Kakvo shte mi preporachate?
- id: allergy
  english: I’m allergic to…
  local: Имам алергия към…
  romanised: Imam alergiya kam…
- id: bill
  english: The bill, please
  local: Сметката, моля
  romanised: Smetkata, molya
- id: how-much
  english: How much is it?
  local: Колко струва?
  romanised: Kolko struva?
- id: toilet
  english: Where is the toilet?
  local: Къде е тоалетната?
  romanised: Kade e toaletnata?
- id: on-my-own
  english: I’m fine on my own
  local: Добре съм си сам (man) / Добре съм си сама (woman)
  romanised: Dobre sam si sam (man) / Dobre sam si sama (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Моля, оставете ме на мира
  romanised: Molya, ostavete me na mira
- id: help
  english: Help!
  local: Помощ!
  romanised: Pomosht!
- id: call-police
  english: Call the police!
  local: Извикайте полиция!
  romanised: Izvikayte politsiya!
- id: doctor
  english: I need a doctor
  local: Трябва ми лекар
  romanised: Tryabva mi lekar
