# English as it is spoken in Scotland
- id: hello
  english: Hello
  local: Hiya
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
  local: To carry out, please
- id: whisky
  english: A small whisky, please
  local: A wee dram, please
- id: fish-and-chips
  english: Fish and chips, please
  local: A fish supper, please
- id: bill
  english: The bill, please
  local: Could I get the bill? Is service included?
- id: alley
  english: Where does this alley lead?
  local: Where does this close go?
- id: pharmacy
  english: Where is a pharmacy?
  local: Where’s the nearest chemist?
- id: on-my-own
  english: I’m fine on my own
  local: I’m fine by myself, thanks
- id: leave-me-alone
  english: Please leave me alone
  local: I’m not interested. Leave me alone, please
- id: call-police
  english: Call the police!
  local: Phone 999 and ask for the police!
- id: hospital
  english: I need emergency care
  local: Where’s the nearest A&E?
