# English as it is spoken in Australia
- id: hello
  english: Hello
  local: How ya going?
- id: thanks
  english: Thank you
  local: Ta
- id: table-for-one
  english: A table for one, please
  local: Just me. Have you got a spot at the bar?
- id: sit-here
  english: May I sit here?
  local: Mind if I grab this seat?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Could you check with the kitchen?
- id: takeaway
  english: I’d like to take it with me
  local: Takeaway, thanks
- id: coffee
  english: A black coffee, please
  local: A long black, thanks
- id: own-wine
  english: May I bring my own wine?
  local: Is it BYO?
- id: bill
  english: The bill, please
  local: Can I fix up the bill?
- id: toilet
  english: Where is the toilet?
  local: Where’s the loo?
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m right on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Call triple zero!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest emergency department?
