# English as it is spoken in the United States
- id: hello
  english: Hello
  local: Hi, how’s it going?
- id: thanks
  english: Thank you
  local: Thanks, I appreciate it
- id: table-for-one
  english: A table for one, please
  local: Just one. Can I eat at the bar?
- id: sit-here
  english: May I sit here?
  local: Is this seat taken?
- id: allergy
  english: I’m allergic to…
  local: I have a … allergy. Could you tell the kitchen?
- id: takeaway
  english: I’d like to take it with me
  local: To go, please
- id: leftovers
  english: May I take the rest with me?
  local: Could I get a box?
- id: tab
  english: I’d like to pay for my drinks
  local: I’d like to close out my tab
- id: bill
  english: The bill, please
  local: Check, please
- id: toilet
  english: Where is the toilet?
  local: Where’s the restroom?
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
  local: Where’s the nearest ER?
