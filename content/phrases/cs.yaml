# Czech
- id: hello
  english: Hello
  local: Dobrý den
- id: thanks
  english: Thank you
  local: Děkuji
- id: speak-english
  english: Do you speak English?
  local: Mluvíte anglicky?
- id: table-for-one
  english: A table for one, please
  local: Stůl pro jednoho, prosím
- id: sit-here
  english: May I sit here?
  local: Můžu si sem sednout?
- id: recommend
  english: What do you recommend?
  local: Co doporučujete?
- id: allergy
  english: I’m allergic to…
  local: Mám alergii na…
- id: bill
  english: The bill, please
  local: Účet, prosím
- id: how-much
  english: How much is it?
  local: Kolik to stojí?
- id: toilet
  english: Where is the toilet?
  local: Kde je toaleta?
- id: on-my-own
  english: I’m fine on my own
  local: Jsem rád sám (man) / Jsem ráda sama (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Nechte mě prosím být
- id: help
  english: Help!
  local: Pomoc!
- id: call-police
  english: Call the police!
  local: Zavolejte policii!
- id: doctor
  english: I need a doctor
  local: Potřebuji lékaře
