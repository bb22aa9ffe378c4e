name: San José
countryCode: CR
region: central-america-caribbean
lat: 9.9335
lon: -84.0770
timezone: America/Costa_Rica
tier: wanderer

places:
  - id: san-jose-mercado-central
    name: Central Market
    localName: Mercado Central
    categoryId: food
    interestIds: [counter-dining, local-classics, local-markets]
    lat: 9.9346
    lon: -84.0819
    address: Avenida Central, between Calles 6 and 8
    soloScore: 85
    socialScore: 39
    costLevel: 1
    costNote: A casado at a soda counter is about the cheapest full meal in an expensive country.
    durationMin: 60
    hours: Mon-Sat 06:30-18:00
    bestTime: Before the noon rush, finishing with the cinnamon sorbet at Lolo Mora.
    whyAlone: The sodas in this 1880s warren are mostly stools round a stove, where clerks eat gallo pinto one by one.
    safetyNote: Leave eastwards along the pedestrian avenue; the Coca-Cola bus district to the west is known for thefts.

  - id: san-jose-cine-magaly
    name: Cine Magaly
    categoryId: music
    interestIds: [cinema]
    lat: 9.9331
    lon: -84.0678
    address: Calle 23, between Avenidas Central and 1, La California
    soloScore: 93
    socialScore: 16
    costLevel: 2
    costNote: Tickets are in line with the mall cinemas, and embassy festivals are sometimes cheaper.
    durationMin: 130
    hours: Daily 13:00-22:30
    bestTime: The early evening film, followed by dinner in Barrio Escalante.
    whyAlone: The city's surviving 1970s picture house shows festival films with subtitles in one big auditorium, where you can have a row to yourself.
    safetyNote: La California's bar strip gets rowdy and sometimes violent late at weekends, so order a car from the foyer.

  - id: san-jose-museo-del-jade
    name: Jade Museum
    localName: Museo del Jade
    categoryId: art
    interestIds: [museums]
    lat: 9.9331
    lon: -84.0728
    address: Avenida Central, at Calle 13
    soloScore: 91
    socialScore: 11
    costLevel: 3
    costNote: Non-residents pay roughly three times the local rate.
    durationMin: 110
    hours: Daily 08:00-17:00
    bestTime: After lunch in the wet season, when the downpour is due.
    whyAlone: Five dim floors of backlit pendants, most no longer than a finger, are made for one face at the glass at a time.
    safetyNote: The stepped plaza next door empties at dusk; stay on Avenida Central when you come out.

  - id: san-jose-teatro-nacional
    name: National Theatre
    localName: Teatro Nacional de Costa Rica
    categoryId: history
    interestIds: [architecture, theatre, historic-cafes]
    lat: 9.9332
    lon: -84.0770
    address: Avenida 2, between Calles 3 and 5
    soloScore: 82
    socialScore: 29
    costLevel: 2
    costNote: The tour is ticketed, but the marble lobby and the café can be seen for the price of a coffee.
    durationMin: 70
    hours: Daily 09:00-17:00
    bestTime: A morning tour, asking at the box office about that night's concert as you leave.
    whyAlone: Costumed actors lead whoever turns up through the opera house that coffee paid for, and its painted café is a dignified place to sit by yourself.
    safetyNote: Bag snatchers watch the pigeon-feeding crowd on Plaza de la Cultura alongside.

  - id: san-jose-feria-verde
    name: Feria Verde de Aranjuez
    categoryId: markets
    interestIds: [local-markets, shared-tables, plant-based]
    lat: 9.9412
    lon: -84.0683
    address: Polideportivo de Aranjuez, Barrio Aranjuez
    soloScore: 77
    socialScore: 59
    costLevel: 2
    costNote: Organic produce costs more than at ordinary ferias, though tastes are handed out freely.
    durationMin: 90
    hours: Sat 07:00-12:30
    bestTime: Eight o'clock, for sock-filtered coffee and a cheese tortilla before the queues.
    whyAlone: Growers run their own stalls under the trees by the river, and breakfast is eaten at common tables with neighbours and their dogs.
    safetyNote: The steps down to the sports ground are slick after rain; do not follow the riverbank beyond the stalls.

  - id: san-jose-free-walking-tour
    name: San José Free Walking Tour
    categoryId: history
    interestIds: [guided-walks, street-art]
    lat: 9.9355
    lon: -84.0753
    address: Around Parque Morazán; the meeting point comes with your booking
    soloScore: 61
    socialScore: 78
    costLevel: 1
    costNote: It runs on donations, and a suggested amount arrives with the confirmation.
    durationMin: 150
    bestTime: The morning after you land, reserved online the night before.
    whyAlone: Most people give the capital a single day, so the group is full of travellers about to take the same buses to the coast and glad to compare plans.
    safetyNote: Downtown gutters are deep and often uncovered; look down before you step back for a photograph.

  - id: san-jose-castros
    name: Castro's
    localName: Castro's Bar
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 9.9413
    lon: -84.0872
    address: Avenida 13, at Calle 22, Barrio México
    soloScore: 36
    socialScore: 76
    costLevel: 2
    costNote: Expect a small weekend cover, then neighbourhood prices for beer and bocas.
    durationMin: 150
    hours: Thu-Sun 19:00-02:00
    bestTime: Friday from nine, once the older couples have warmed up the floor.
    whyAlone: This mirrored old dance hall is where to see swing criollo, the hopping local way with cumbia, and anyone with basic salsa will be asked up.
    safetyNote: Barrio México is risky on foot at night; travel door to door and wait by the doormen.
    activityId: dancing
    difficulty: 2

  - id: san-jose-la-sabana
    name: La Sabana park
    localName: Parque Metropolitano La Sabana
    categoryId: nature
    interestIds: [parks, drop-in-sport]
    lat: 9.9356
    lon: -84.1040
    address: West end of Paseo Colón
    soloScore: 79
    socialScore: 33
    costLevel: 1
    costNote: Both the park and the art museum in its old air terminal are free of charge.
    durationMin: 90
    hours: Daily 06:00-17:30
    bestTime: Sunday morning, when every pitch has a match on.
    whyAlone: The former airport is flat and open enough for a run round the lake without a route, with pick-up football to watch when you stop.
    safetyNote: Muggings happen among the trees once the light goes, so be out by half past five.
