# English as it is spoken in Ireland
- id: hello
  english: Hello
  local: Howya
- id: thanks
  english: Thank you
  local: Thanks a million
- id: table-for-one
  english: A table for one, please
  local: Would you have a table for one?
- id: sit-here
  english: May I sit here?
  local: Is anyone sitting here?
- id: whats-on
  english: What’s going on?
  local: What’s the craic?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Could I see the allergen list?
- id: small-beer
  english: A small beer, please
  local: A glass of…, please
- id: music
  english: Is there traditional music tonight?
  local: Is there a trad session on tonight?
- id: bill
  english: The bill, please
  local: Could I get the bill, please?
- id: toilet
  english: Where is the toilet?
  local: Where’s the jacks? (in a pub)
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m grand on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Ring the guards!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest A&E?
