# English as it is spoken in Britain
- id: hello
  english: Hello
  local: You all right?
- id: thanks
  english: Thank you
  local: Cheers
- id: table-for-one
  english: A table for one, please
  local: Have you got a table for one?
- id: sit-here
  english: May I sit here?
  local: Is anyone sitting here?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Could I see the allergen menu?
- id: takeaway
  english: I’d like to take it with me
  local: To take away, please
- id: tap-water
  english: Free drinking water, please
  local: Just tap water, please
- id: small-beer
  english: A small beer, please
  local: A half, please
- id: bill
  english: The bill, please
  local: Could I get the bill? Is service included?
- id: toilet
  english: Where is the toilet?
  local: Where’s the loo?
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m all right on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Ring 999 and ask for the police!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest A&E?
