# Bosnian
- id: hello
  english: Hello
  local: Dobar dan
- id: thanks
  english: Thank you
  local: Hvala
- id: speak-english
  english: Do you speak English?
  local: Govorite li engleski?
- id: table-for-one
  english: A table for one, please
  local: Sto za jednu osobu, molim
- id: sit-here
  english: May I sit here?
  local: Mogu li sjesti ovdje?
- id: recommend
  english: What do you recommend?
  local: Šta preporučujete?
- id: allergy
  english: I’m allergic to…
  local: Alergičan sam na… (man) / Alergična sam na… (woman)
- id: bill
  english: The bill, please
  local: Račun, molim
- id: how-much
  english: How much is it?
  local: Koliko košta?
- id: toilet
  english: Where is the toilet?
  local: Gdje je toalet?
- id: on-my-own
  english: I’m fine on my own
  local: Dobro mi je samom (man) / Dobro mi je samoj (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Molim vas, ostavite me na miru
- id: help
  english: Help!
  local: Upomoć!
- id: call-police
  english: Call the police!
  local: Zovite policiju!
- id: doctor
  english: I need a doctor
  local: Treba mi doktor
