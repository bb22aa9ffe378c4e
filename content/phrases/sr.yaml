# Serbian
- id: hello
  english: Hello
  local: Добар дан
  romanised: Dobar dan
- id: thanks
  english: Thank you
  local: Хвала
  romanised: Hvala
- id: speak-english
  english: Do you speak English?
  local: Да ли говорите енглески?
  romanised: Da li govorite engleski?
- id: table-for-one
  english: A table for one, please
  local: Сто за једну особу, молим вас
  romanised: Sto za jednu osobu, molim vas
- id: sit-here
  english: May I sit here?
  local: Могу ли да седнем овде?
  romanised: Mogu li da sednem ovde?
- id: recommend
  english: What do you recommend?
  local: Шта препоручујете?
  romanised: Šta preporučujete?
- id: allergy
  english: I’m allergic to…
  local: Имам алергију на…
  romanised: Imam alergiju na…
- id: bill
  english: The bill, please
  local: Рачун, молим вас
  romanised: Račun, molim vas
- id: how-much
  english: How much is it?
  local: Колико кошта?
  romanised: Koliko košta?
- id: toilet
  english: Where is the toilet?
  local: Где је тоалет?
  romanised: Gde je toalet?
- id: on-my-own
  english: I’m fine on my own
  local: Добро ми је самом (man) / Добро ми је самој (woman)
  romanised: Dobro mi je samom (man) / Dobro mi je samoj (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Молим вас, оставите ме на миру
  romanised: Molim vas, ostavite me na miru
- id: help
  english: Help!
  local: Упомоћ!
  romanised: Upomoć!
- id: call-police
  english: Call the police!
  local: Зовите полицију!
  romanised: Zovite policiju!
- id: doctor
  english: I need a doctor
  local: Треба ми лекар
  romanised: Treba mi lekar
