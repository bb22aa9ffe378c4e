# German (Switzerland)
- id: hello
  english: Hello
  local: Grüezi
- id: thanks
  english: Thank you
  local: Merci vielmal
- id: speak-english
  english: Do you speak English?
  local: Sprechen Sie Englisch?
- id: table-for-one
  english: A table for one, please
  local: Einen Tisch für eine Person, bitte
- id: sit-here
  english: May I sit here?
  local: Ist hier noch frei?
- id: recommend
  english: What do you recommend?
  local: Was können Sie empfehlen?
- id: allergy
  english: I’m allergic to…
  local: Ich bin allergisch auf…
- id: bill
  english: The bill, please
  local: Zahlen, bitte
- id: how-much
  english: How much is it?
  local: Was kostet das?
- id: toilet
  english: Where is the toilet?
  local: Wo ist das WC?
- id: on-my-own
  english: I’m fine on my own
  local: Ich komme gut allein zurecht
- id: leave-me-alone
  english: Please leave me alone
  local: Lassen Sie mich bitte in Ruhe
- id: help
  english: Help!
  local: Hilfe!
- id: call-police
  english: Call the police!
  local: Rufen Sie die Polizei!
- id: doctor
  english: I need a doctor
  local: Ich brauche einen Arzt
