name: Bucharest
otherNames: București
countryCode: RO
region: europe
lat: 44.432
lon: 26.106
timezone: Europe/Bucharest
tier: wanderer

places:
  - id: bucharest-terasa-obor
    name: Terasa Obor
    categoryId: food
    interestIds: [street-food, shared-tables, local-markets]
    lat: 44.4507
    lon: 26.1285
    address: Piața Obor
    soloScore: 80
    socialScore: 52
    costLevel: 1
    costNote: Mici are sold by the piece, and three with bread make a lunch.
    durationMin: 40
    hours: Daily 09:00-18:00
    bestTime: A weekday at 11:00, as the Saturday line can take half an hour.
    whyAlone: Porters and lawyers eat grilled mici off cardboard with toothpicks at the same tables, and one more elbow always fits.
    safetyNote: Keep your phone off the table and out of back pockets in the crush between here and Obor metro.

  - id: bucharest-carturesti-verona
    name: Cărturești Verona
    categoryId: coffee
    interestIds: [bookshops, tea]
    lat: 44.4433
    lon: 26.0988
    address: Strada Pictor Arthur Verona 13–15
    soloScore: 92
    socialScore: 20
    costLevel: 1
    costNote: Browsing is unhurried and costs nothing, though English imports carry a mark-up.
    durationMin: 60
    hours: Daily 10:00-21:00
    bestTime: After 19:00, when the upper rooms are nearly deserted.
    whyAlone: The photographers go to the Carusel branch, which leaves this creaking nineteenth-century house to readers, room after room up to the attic.
    safetyNote: On Magheru outside, old blocks drop plaster, and a red disc marks those at risk in an earthquake.

  - id: bucharest-athenaeum
    name: Romanian Athenaeum
    localName: Ateneul Român
    categoryId: music
    interestIds: [live-music, classical, architecture]
    lat: 44.4413
    lon: 26.0973
    address: Strada Benjamin Franklin 1–3
    soloScore: 89
    socialScore: 15
    costLevel: 3
    costNote: A Philharmonic seat is a treat locally yet well below western European prices.
    durationMin: 130
    hours: Thu,Fri 18:00-21:30
    bestTime: The 19:00 symphony concerts, from autumn to June.
    whyAlone: The round hall sells out to subscribers, but odd single seats are the last to go, and the fresco of Romanian history fills the interval.
    safetyNote: Taxis waiting after concerts may refuse the meter; check the rate on the door or use an app.

  - id: bucharest-control-club
    name: Control Club
    categoryId: music
    interestIds: [live-music, clubs, local-bars]
    lat: 44.4356
    lon: 26.0970
    address: Strada Constantin Mille 4
    soloScore: 55
    socialScore: 73
    costLevel: 2
    costNote: The bar and terrace are open to all, with tickets needed for the concert room.
    durationMin: 150
    hours: Daily 16:00-03:00
    bestTime: An hour before a gig, when its audience gathers in the courtyard.
    whyAlone: The city's indie crowd stands packed along the long bar and terrace between sets, speaks easy English and is curious why a visitor skipped the Old Town.
    safetyNote: The metro stops at about 23:00, long before the dancing does, so plan on a booked ride.

  - id: bucharest-fabrica
    name: Fabrica
    categoryId: bars
    interestIds: [local-bars, games, street-art]
    lat: 44.4206
    lon: 26.0949
    address: Strada 11 Iunie 50
    soloScore: 50
    socialScore: 67
    costLevel: 1
    costNote: Beer and grill plates are priced for skaters and art students.
    durationMin: 110
    hours: Daily 12:00-02:00
    bestTime: A Friday from 20:00, in the yard if the weather allows.
    whyAlone: Most come to this painted former sock factory in groups, but the long benches and the table football give a newcomer two ways into them.
    safetyNote: Walk back north towards Piața Unirii by the street and leave Carol Park for daytime.

  - id: bucharest-walkabout-tour
    name: Walkabout city walk
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 44.4295
    lon: 26.1022
    address: Near Piața Unirii; the exact spot is given on booking
    soloScore: 60
    socialScore: 76
    costLevel: 1
    costNote: Bring lei for the guide, who earns only what the group gives.
    durationMin: 140
    hours: Daily 10:30-13:00
    bestTime: The 10:30 departure, early in your stay.
    whyAlone: The churches that were rolled behind tower blocks on rails are hard to find unaided, and tales of the 1989 revolution get a group of strangers talking.
    safetyNote: Roadworks keep shifting the crossings on Piața Unirii, so allow time and wait for the lights.

  - id: bucharest-zambaccian-museum
    name: Zambaccian Museum
    localName: Muzeul Zambaccian
    categoryId: art
    interestIds: [galleries, house-museums]
    lat: 44.4609
    lon: 26.0910
    address: Strada Muzeul Zambaccian 21A
    soloScore: 93
    socialScore: 11
    costLevel: 1
    costNote: Admission is slight for a house holding a Cézanne and a Matisse.
    durationMin: 55
    hours: Wed-Sun 11:00-18:00
    bestTime: A weekday afternoon, with a walk among the Dorobanți villas to follow.
    whyAlone: An Armenian merchant built this house around his paintings, and it gets so few callers that you see them much as he did, by yourself in the study.
    safetyNote: Parked cars block the pavements nearby, forcing you into the road at blind corners.

  - id: bucharest-therme
    name: Therme București
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 44.6046
    lon: 26.0825
    address: Calea București 1K, Balotești
    soloScore: 73
    socialScore: 31
    costLevel: 4
    costNote: You pay by time and zone, and towels, food and overstays all go on the wristband.
    durationMin: 270
    hours: Daily 10:00-23:00
    bestTime: A weekday morning outside school holidays.
    whyAlone: Couples keep to the palm pool, while the timetable of sauna rituals in the Elysium zone gives a lone bather something to turn up for every half-hour.
    safetyNote: It is beyond the airport, so look up the last bus back before you lock your phone away.

  - id: bucharest-vacaresti
    name: Văcărești Nature Park
    localName: Parcul Natural Văcărești
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 44.3995
    lon: 26.1335
    address: Between Calea Văcărești and Splaiul Unirii
    soloScore: 77
    socialScore: 13
    costLevel: 1
    costNote: There is no gate and nothing to buy inside, so bring your own water.
    durationMin: 100
    hours: Daily 08:00-17:00
    bestTime: A weekend morning in May, when terns are nesting and birdwatchers are about.
    whyAlone: Ceaușescu's unfinished reservoir has turned into a marsh ringed by tower blocks, where herons let a single still figure get surprisingly close.
    safetyNote: It is unlit and stray dogs roam the reeds, so stay on the marked trail and leave well before dusk.
