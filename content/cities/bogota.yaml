name: Bogotá
countryCode: CO
region: south-america
lat: 4.6018
lon: -74.0721
timezone: America/Bogota
tier: wanderer

places:
  - id: bogota-la-puerta-falsa
    name: La Puerta Falsa
    categoryId: food
    interestIds: [local-classics, counter-dining, bakeries]
    lat: 4.5977
    lon: -74.0749
    address: Calle 11 no. 6-50, La Candelaria
    soloScore: 84
    socialScore: 33
    costLevel: 1
    costNote: A tamal with chocolate, bread and cheese is a whole meal for little; take cash.
    durationMin: 40
    hours: Daily 07:00-19:00
    bestTime: Before nine, or mid-afternoon when the rain sets in.
    whyAlone: Open since 1816, it is so narrow that many seats are stools at a mirrored ledge, and those come free first for a party of one.
    safetyNote: The streets round Plaza de Bolívar empty once the ministries close, so do not linger after dusk.

  - id: bogota-luis-angel-arango
    name: Biblioteca Luis Ángel Arango
    categoryId: coffee
    interestIds: [libraries, classical]
    lat: 4.5968
    lon: -74.0728
    address: Calle 11 no. 4-14, La Candelaria
    soloScore: 95
    socialScore: 11
    costLevel: 1
    costNote: The central bank keeps the reading rooms free and the chamber concerts cheap.
    durationMin: 90
    hours: Mon-Sat 08:00-20:00; Sun 08:00-16:00
    bestTime: Pair it with the Botero Museum across the street on a wet afternoon.
    whyAlone: Thousands come here singly each day to read, and the oval timber-roofed concert hall inside is worth a ticket whatever is playing.
    safetyNote: Take your laptop whenever you leave a desk, and avoid walking uphill from here in the evening.

  - id: bogota-cinemateca
    name: Cinemateca de Bogotá
    categoryId: music
    interestIds: [cinema]
    lat: 4.6034
    lon: -74.0676
    address: Carrera 3 no. 19-10
    soloScore: 94
    socialScore: 20
    costLevel: 1
    costNote: The city runs it, and a seat costs about the same as a cappuccino.
    durationMin: 120
    hours: Tue-Sun 14:00-21:30
    bestTime: The five o'clock programme, when the university quarter is still lively on leaving.
    whyAlone: Students drop in by themselves between lectures for Colombian documentaries and restorations, often with the director there to answer questions.
    safetyNote: Calle 19 changes character after dark; call a car from the lobby and keep your phone off the street.

  - id: bogota-museo-del-oro
    name: Gold Museum
    localName: Museo del Oro
    categoryId: art
    interestIds: [museums]
    lat: 4.6018
    lon: -74.0720
    address: Carrera 6 no. 15-88, Parque Santander
    soloScore: 92
    socialScore: 14
    costLevel: 1
    costNote: Admission is slight and is waived on Sundays, when the queue is longest.
    durationMin: 130
    hours: Tue-Sat 09:00-19:00; Sun 10:00-17:00
    bestTime: After three on a weekday, once the schools have gone.
    whyAlone: The Muisca raft is the size of a hand and best seen with nobody waiting for you, and the last room shuts you in darkness before the gold lights up.
    safetyNote: People posing as plain-clothes police ask to inspect money near here; hand over nothing and walk back inside.

  - id: bogota-tejo-la-embajada
    name: Tejo La Embajada
    categoryId: bars
    interestIds: [beer, games, drop-in-sport]
    lat: 4.6666
    lon: -74.0660
    address: Carrera 24 no. 76-20, San Felipe
    soloScore: 38
    socialScore: 75
    costLevel: 3
    costNote: Lanes are hired by the hour, so joining others makes it much cheaper.
    durationMin: 120
    hours: Tue-Sat 15:00-23:00
    bestTime: Thursday or Friday about seven, when there are teams short of a player.
    whyAlone: You lob iron weights at gunpowder packets set in clay, after a lesson from the staff, and any bang earns cheers from the neighbouring lanes.
    safetyNote: Never cross a lane while someone is throwing, and leave this workshop district by car.

  - id: bogota-theatron
    name: Theatron
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 4.6451
    lon: -74.0638
    address: Calle 58 no. 10-32, Chapinero
    soloScore: 48
    socialScore: 77
    costLevel: 3
    costNote: Saturday's cover usually comes with a cup that is refilled with house spirits until the small hours.
    durationMin: 240
    hours: Fri,Sat 21:00-05:00
    bestTime: Saturday by half past ten, when all the rooms are open; bring identification.
    whyAlone: This vast LGBTQ club in an old cinema has more than a dozen rooms round a mock village square on the roof, where people who have lost their friends make new ones.
    safetyNote: Drink spiking is a real risk in Bogotá; accept nothing from strangers and go home without new acquaintances.

  - id: bogota-bike-tours
    name: Bogotá Bike Tours
    categoryId: sport
    interestIds: [guided-walks, cycling, street-art]
    lat: 4.5972
    lon: -74.0708
    address: Carrera 3 no. 12-72, La Candelaria
    soloScore: 62
    socialScore: 83
    costLevel: 2
    costNote: The bike, helmet and fruit tasting are in the fee, and the guide's tip is not.
    durationMin: 270
    hours: Daily 09:00-17:00
    bestTime: The mid-morning departure, which has the better chance of staying dry.
    whyAlone: The group rides through central districts you should not wander by yourself, stopping at a coffee roaster and a market where strange fruit is passed round.
    safetyNote: Parts of the route are in traffic at 2,600 metres; test the brakes and put the camera away when told to.
    activityId: cycling
    difficulty: 2

  - id: bogota-paloquemao
    name: Paloquemao market
    localName: Plaza de Mercado de Paloquemao
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 4.6159
    lon: -74.0841
    address: Avenida Calle 19 no. 25-04
    soloScore: 80
    socialScore: 45
    costLevel: 1
    costNote: Sellers will weigh a single lulo or granadilla, so a tasting costs coins.
    durationMin: 90
    hours: Mon-Sat 04:30-16:30; Sun 05:00-14:30
    bestTime: Friday or Saturday by eight, while the flower sellers fill the car park.
    whyAlone: Fruit sellers readily cut something open for one curious customer, and the lechona and soup counters seat you among the porters.
    safetyNote: It looks walkable from the centre, but the way crosses Santa Fe and Los Mártires; take a car.

  - id: bogota-monserrate
    name: Monserrate
    categoryId: nature
    interestIds: [viewpoints, sacred-sites]
    lat: 4.6057
    lon: -74.0563
    address: Cable car and funicular from Carrera 2 Este no. 21-48
    soloScore: 78
    socialScore: 23
    costLevel: 2
    costNote: You pay only for the ride up, which is reduced on Sundays.
    durationMin: 130
    hours: Mon-Sat 06:30-22:00; Sun 05:30-17:00
    bestTime: Go up at five on a clear weekday and watch the lights come on.
    whyAlone: Pilgrims come to the sanctuary on their own as a matter of course, and its terrace shows the entire plateau from 3,150 metres.
    safetyNote: Robberies occur on the walk between the lower station and La Candelaria, so ride that stretch.

meetups:
  - id: bogota-ciclovia
    title: Ciclovía
    type: other
    venue: Carrera Séptima, at the Parque Nacional
    lat: 4.6243
    lon: -74.0655
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-11
    startLocal: 07:00
    durationMin: 420
    expectations: More than 120 km of road close to cars, a custom begun in 1974. Walk, run or ride, and join the open-air aerobics in the park.
    active: true

  - id: bogota-gringo-tuesdays
    title: Gringo Tuesdays language exchange
    type: language
    venue: Vintrash, Calle 85 no. 11-53, Zona Rosa
    lat: 4.6687
    lon: -74.0521
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-13
    startLocal: 17:00
    durationMin: 180
    expectations: Hosts seat you at a table by language and level, mostly among Colombians. Bring ID; it turns into a club night afterwards, so watch your glass.
    active: true
