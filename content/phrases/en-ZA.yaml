# English as it is spoken in South Africa
- id: hello
  english: Hello
  local: Howzit
- id: thanks
  english: Thank you
  local: Dankie (Afrikaans) / Ngiyabonga (Zulu) / Enkosi (Xhosa)
- id: table-for-one
  english: A table for one, please
  local: Just me. Do you have a table?
- id: sit-here
  english: May I sit here?
  local: Is anyone sitting here?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Could you check with the kitchen?
- id: delicious
  english: That was delicious
  local: That was lekker
- id: soon
  english: Do you mean soon, or later on?
  local: Now-now, or just now?
- id: bill
  english: The bill, please
  local: Could I get the bill and the card machine?
- id: traffic-lights
  english: Please stop at the traffic lights
  local: Please stop at the robot
- id: toilet
  english: Where is the toilet?
  local: Where’s the bathroom?
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m sharp on my own, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Call ten triple one!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest casualty?
