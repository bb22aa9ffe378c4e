# English as it is spoken in Canada
- id: hello
  english: Hello
  local: Hi, how’s it going?
- id: thanks
  english: Thank you
  local: Thanks so much
- id: table-for-one
  english: A table for one, please
  local: Just one. Can I eat at the bar?
- id: sit-here
  english: May I sit here?
  local: Sorry, is this seat taken?
- id: allergy
  english: I’m allergic to…
  local: I have a … allergy. Could you tell the kitchen?
- id: takeaway
  english: I’d like to take it with me
  local: To go, please
- id: coffee
  english: A coffee with two creams and two sugars
  local: A double-double
- id: card
  english: I’d like to pay by card
  local: Could I get the machine?
- id: bill
  english: The bill, please
  local: Could I get the bill?
- id: toilet
  english: Where is the toilet?
  local: Where’s the washroom?
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest drugstore?
- id: on-my-own
  english: I’m fine on my own
  local: I’m good on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Please back off
- id: call-police
  english: Call the police!
  local: Call 911!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest emergency room?
