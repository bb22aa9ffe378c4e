# German
- id: hello
  english: Hello
  local: Hallo
- id: thanks
  english: Thank you
  local: Danke
- id: speak-english
  english: Do you speak English?
  local: Sprechen Sie Englisch?
- id: table-for-one
  english: A table for one, please
  local: Einen Tisch für eine Person, bitte
- id: sit-here
  english: May I sit here?
  local: Darf ich mich hierhin setzen?
- id: recommend
  english: What do you recommend?
  local: Was können Sie empfehlen?
- id: allergy
  english: I’m allergic to…
  local: Ich bin allergisch gegen…
- id: bill
  english: The bill, please
  local: Die Rechnung, bitte
- id: how-much
  english: How much is it?
  local: Wie viel kostet das?
- id: toilet
  english: Where is the toilet?
  local: Wo ist die Toilette?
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
