# English as it is spoken in New Zealand
- id: hello
  english: Hello
  local: Kia ora
- id: thanks
  english: Thank you
  local: Cheers
- id: table-for-one
  english: A table for one, please
  local: Just me. Have you got a table?
- id: sit-here
  english: May I sit here?
  local: Mind if I grab this seat?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Could you check with the kitchen?
- id: takeaway
  english: I’d like to take it with me
  local: Takeaway, thanks
- id: shop
  english: Where is the nearest corner shop?
  local: Where’s the nearest dairy?
- id: hike
  english: Is this hike suitable for one person?
  local: Is this track OK to tramp alone?
- id: bill
  english: The bill, please
  local: Do I pay at the counter?
- id: toilet
  english: Where is the toilet?
  local: Where’s the loo? (signed Wharepaku)
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m all good on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Call one-one-one!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest emergency department?
