# English as it is spoken in Singapore
- id: hello
  english: Hello
  local: Hello, auntie / Hello, uncle (to someone older)
- id: table-for-one
  english: A table for one, please
  local: One pax, please
- id: sit-here
  english: May I sit here?
  local: Anybody sitting here?
- id: reserved
  english: Has someone reserved this seat?
  local: This seat chope already?
- id: allergy
  english: I’m allergic to…
  local: I’m allergic to… Cannot eat at all
- id: takeaway
  english: I’d like to take it with me
  local: Dabao, please
- id: coffee
  english: A black coffee without sugar
  local: Kopi-o kosong
- id: less-spicy
  english: Could you make it less spicy?
  local: Less chilli, can?
- id: delicious
  english: That was delicious
  local: Shiok!
- id: bill
  english: The bill, please
  local: Bill, please
- id: pharmacy
  english: Where is a pharmacy?
  local: Got pharmacy nearby?
- id: on-my-own
  english: I’m fine on my own
  local: No need, I’m okay by myself
- id: leave-me-alone
  english: Please leave me alone
  local: Please don’t disturb me
- id: call-police
  english: Call the police!
  local: Call 999!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest A&E?
