name: Salvador
countryCode: BR
region: south-america
lat: -12.971
lon: -38.511
timezone: America/Bahia
tier: wanderer

places:
  - id: salvador-acaraje-da-dinha
    name: Acarajé da Dinha
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: -13.0116
    lon: -38.4917
    address: Largo de Santana, Rio Vermelho
    soloScore: 82
    socialScore: 50
    costLevel: 1
    costNote: Dried prawns add a little to the price of a fritter that does for dinner.
    durationMin: 40
    hours: Daily 17:00-22:00
    bestTime: Around 18:00, when the oil is fresh and the queue short.
    whyAlone: You queue at the tray, choose your fillings and eat from the paper in the square like everyone else. Saying yes to quente means chilli, not temperature.
    safetyNote: The vatapá contains prawn, peanut and cashew even if you decline the prawns on top.

  - id: salvador-o-cravinho
    name: O Cravinho
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: -12.9733
    lon: -38.5096
    address: Largo Terreiro de Jesus 3
    soloScore: 61
    socialScore: 77
    costLevel: 1
    costNote: A small cup from the barrel costs about as much as a bus ride.
    durationMin: 60
    hours: Daily 11:00-21:30
    bestTime: Tuesday from 18:00, when the Pelourinho has its weekly night out.
    whyAlone: Clove-steeped cachaça is tapped from casks in a room so cramped that drinkers share barrel tops and argue over which infusion you should try next.
    safetyNote: The infusions are stronger than they taste, and the lanes off the main squares are risky after dark.

  - id: salvador-mestre-bimba
    name: Associação de Capoeira Mestre Bimba
    categoryId: sport
    interestIds: [drop-in-sport, martial-arts]
    lat: -12.9731
    lon: -38.5091
    address: Rua das Laranjeiras 1, Pelourinho
    soloScore: 49
    socialScore: 86
    costLevel: 2
    costNote: Single lessons are sold to visitors, with a lower rate for a run of them.
    durationMin: 75
    bestTime: Call in on a weekday morning to ask the time of the next beginners' lesson.
    whyAlone: Capoeira is played in pairs inside a singing circle, so the school hands you partners from the first drill. It is well used to foreigners who have never tried.
    safetyNote: The floor blisters bare feet quickly; bring thin shoes and mention any bad knee or wrist.
    activityId: martial-arts
    difficulty: 1

  - id: salvador-cine-glauber-rocha
    name: Cine Glauber Rocha
    categoryId: music
    interestIds: [cinema, viewpoints]
    lat: -12.9773
    lon: -38.5143
    address: Praça Castro Alves 5
    soloScore: 92
    socialScore: 19
    costLevel: 2
    costNote: Midweek showings are the cheapest of the week.
    durationMin: 140
    hours: Daily 13:30-22:00
    bestTime: Sunset on the roof terrace, followed by the early evening film.
    whyAlone: One of the last street cinemas in the old centre, strong on Bahian film, with a roof over the Bay of All Saints where nobody tries to sell you anything.
    safetyNote: The square is deserted when the last film ends, so stay in the foyer until your car arrives.

  - id: salvador-casa-do-rio-vermelho
    name: Casa do Rio Vermelho
    categoryId: art
    interestIds: [museums, house-museums]
    lat: -13.0090
    lon: -38.4857
    address: Rua Alagoinhas 33, Rio Vermelho
    soloScore: 90
    socialScore: 16
    costLevel: 1
    costNote: The city waives its small admission fee on Wednesdays.
    durationMin: 90
    hours: Tue-Sun 10:00-17:00
    bestTime: Mid-afternoon, then down the hill for acarajé.
    whyAlone: Jorge Amado and Zélia Gattai's home is full of drawers of letters to open, and you can sit as long as you like in the garden where their ashes lie.
    safetyNote: The house is up a steep street of high walls with few walkers; ride to the gate.

  - id: salvador-porto-da-barra
    name: Porto da Barra Beach
    localName: Praia do Porto da Barra
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: -13.0035
    lon: -38.5328
    address: Avenida Sete de Setembro, Barra
    soloScore: 71
    socialScore: 58
    costLevel: 1
    costNote: Agree the price of a chair and umbrella before you sit down.
    durationMin: 150
    hours: Daily 06:00-18:00
    bestTime: Early on a weekday to swim, or late for a sunset that gets applause.
    whyAlone: A short cove of calm water between two forts, where locals swim lengths each morning and the chairs are set close enough to start a conversation.
    safetyNote: Bring nothing you cannot take into the water, and avoid the Sunday crush.
    activityId: swimming
    difficulty: 1

  - id: salvador-bonfim
    name: Church of Nosso Senhor do Bonfim
    localName: Basílica do Senhor do Bonfim
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: -12.9237
    lon: -38.5080
    address: Largo do Bonfim
    soloScore: 84
    socialScore: 25
    costLevel: 1
    costNote: The church is free, but a ribbon tied on as a gift ends in a request for money.
    durationMin: 50
    hours: Daily 07:00-18:00
    bestTime: Friday morning, when worshippers come dressed in white.
    whyAlone: People come one at a time to knot a ribbon to the railings with three private wishes. The side room hung with wax limbs and photographs deserves slow reading.
    safetyNote: It is a long way through the lower city, so go by car rather than on foot.

  - id: salvador-solar-do-unhao
    name: Museum of Modern Art of Bahia
    localName: Museu de Arte Moderna da Bahia, Solar do Unhão
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: -12.9826
    lon: -38.5207
    address: Avenida Lafayete Coutinho
    soloScore: 85
    socialScore: 30
    costLevel: 1
    costNote: The galleries cost nothing, unlike the café on the pier.
    durationMin: 80
    hours: Tue-Sun 10:00-18:00
    bestTime: From 16:00, finishing on the quay as the sun drops behind Itaparica.
    whyAlone: An old sugar wharf at the water's edge, with Lina Bo Bardi's pegged wooden staircase inside and a sea wall made for sitting on by yourself.
    safetyNote: Walkers are regularly robbed on the avenue above; use a taxi even from the Mercado Modelo.

meetups:
  - id: salvador-terca-da-bencao
    title: Terça da Bênção drum Mass
    type: other
    venue: Igreja de Nossa Senhora do Rosário dos Pretos, Largo do Pelourinho
    lat: -12.9709
    lon: -38.5080
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 18:00
    durationMin: 120
    expectations: A Catholic Mass sung to Afro-Brazilian drums, with bread shared out and visitors welcome. Come half an hour early for a pew and dress for church.
    active: true
