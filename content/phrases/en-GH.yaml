# English as it is spoken in Ghana, with the Twi that is mixed into it
- id: hello
  english: Hello
  local: "Ɛte sɛn? (Twi: “eh-teh sen”)"
- id: thanks
  english: Thank you
  local: "Medaase (Twi: “meh-daa-see”)"
- id: please
  english: Please
  local: "Mepa wo kyɛw (Twi: “meh-paa-cho”)"
- id: table-for-one
  english: A table for one, please
  local: Please, a table for one person
- id: sit-here
  english: May I sit here?
  local: Please, is somebody here?
- id: allergy
  english: I’m allergic to…
  local: Please, I’m allergic to… I can’t eat it at all
- id: how-much
  english: How much is it?
  local: "Ɛyɛ sɛn? (Twi: “eh-yeh sen”)"
- id: eatery
  english: Where is a good local place to eat?
  local: Where is a good chop bar?
- id: minibus
  english: I’d like to get off the minibus here
  local: Mate, bus stop!
- id: toilet
  english: Where is the toilet?
  local: Please, where is the washroom?
- id: on-my-own
  english: I’m fine on my own
  local: Please, I’m okay by myself
- id: leave-me-alone
  english: Please leave me alone
  local: "Gyae me (Twi: “jai mee”)"
- id: help
  english: Help!
  local: "Boa me! (Twi: “bwa mee”)"
- id: call-police
  english: Call the police!
  local: "Frɛ polisi! (Twi: “freh po-lee-see”)"
- id: hospital
  english: I need emergency care
  local: Please, take me to the hospital
