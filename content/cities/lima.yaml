name: Lima
countryCode: PE
region: south-america
lat: -12.1211
lon: -77.0297
timezone: America/Lima
tier: wanderer

places:
  - id: lima-al-toke-pez
    name: Al Toke Pez
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: -12.1133
    lon: -77.0222
    address: Avenida Angamos Este 886, Surquillo
    soloScore: 92
    socialScore: 51
    costLevel: 1
    costNote: The combinado puts ceviche, seafood rice and fried squid on one cheap plate.
    durationMin: 45
    hours: Tue-Sun 11:30-15:30
    bestTime: Be in the queue before it opens.
    whyAlone: A handful of stools face the flaming woks and come free one at a time, which favours the person who needs only one.
    safetyNote: Hold your phone on the side away from the road while you wait outside.

  - id: lima-museo-larco
    name: Museo Larco
    categoryId: art
    interestIds: [museums, parks]
    lat: -12.0725
    lon: -77.0708
    address: Avenida Simón Bolívar 1515, Pueblo Libre
    soloScore: 91
    socialScore: 13
    costLevel: 3
    costNote: Booking online takes a little off one of Lima's dearer museum tickets.
    durationMin: 120
    hours: Daily 09:00-19:00
    bestTime: From 16:30, coming out as the bougainvillea garden is lit.
    whyAlone: Tours skip the open storerooms, so you can stand alone among floor-to-ceiling shelves of Moche portrait pots, each one a different face.
    safetyNote: Book a car by app and keep bags off the seat, as windows get smashed in slow traffic.

  - id: lima-huaca-pucllana
    name: Huaca Pucllana
    categoryId: history
    interestIds: [guided-walks, ruins]
    lat: -12.1111
    lon: -77.0334
    address: Calle General Borgoño, block 8, Miraflores
    soloScore: 73
    socialScore: 44
    costLevel: 1
    costNote: A guide in English or Spanish comes with the entry fee.
    durationMin: 75
    hours: Wed-Mon 09:00-16:30
    bestTime: The first English tour of the day, before the glare.
    whyAlone: Everyone is put in a group at the gate to climb this pyramid of bricks stacked like books, so a lone visitor gets a guide without hiring one.
    safetyNote: The sun burns even through Lima's grey cloud, and the top has no cover.

  - id: lima-juanito
    name: Juanito de Barranco
    categoryId: bars
    interestIds: [local-bars, local-spirits, local-classics]
    lat: -12.1494
    lon: -77.0208
    address: Avenida Grau 270, Barranco
    soloScore: 59
    socialScore: 75
    costLevel: 2
    costNote: A chilcano and a ham sandwich cost less than one cocktail up the street.
    durationMin: 90
    hours: Mon-Sat 12:00-01:00; Sun 12:00-23:00
    bestTime: Thursday about 20:00, busy but not yet standing room only.
    whyAlone: Barranco's painters and poets have drunk in this narrow bodega since 1937. The tables nearly touch, and talk and passing guitarists spill from one to the next.
    safetyNote: Drinks do get spiked in Barranco; watch yours and decline invitations to a second bar.

  - id: lima-don-porfirio
    name: Peña Don Porfirio
    categoryId: music
    interestIds: [live-music, traditional-music, dancing]
    lat: -12.1402
    lon: -77.0195
    address: Calle Manuel Segura 115, Barranco
    soloScore: 41
    socialScore: 78
    costLevel: 3
    costNote: There is a cover for the band, with food and pisco on top.
    durationMin: 210
    bestTime: Friday from about 22:00, with a seat reserved beforehand.
    whyAlone: A family-run house of criollo and Afro-Peruvian music where the audience is the floor show. Once the cajón starts, neighbouring tables will not let you stay seated.
    safetyNote: It ends very late on a residential street; ask the doorman to see you into a booked taxi.

  - id: lima-playa-makaha
    name: Playa Makaha
    categoryId: sport
    interestIds: [outdoors, surfing, waterfronts]
    lat: -12.1275
    lon: -77.0370
    address: Circuito de Playas, Miraflores
    soloScore: 67
    socialScore: 61
    costLevel: 2
    costNote: Lessons include board and wetsuit, and rates vary from tent to tent.
    durationMin: 120
    hours: Daily 06:00-18:00
    bestTime: Mornings from December to April, when the swell is gentlest.
    whyAlone: Surf schools line the shore below Miraflores and take single walk-ups, minding your bag while an instructor pushes you into long, slow waves.
    safetyNote: The shore break throws cobbles at your ankles, so ask for boots and pick a licensed school.
    activityId: surfing
    difficulty: 1

  - id: lima-malecon
    name: Malecón de Miraflores
    localName: Parque del Amor
    categoryId: nature
    interestIds: [waterfronts, viewpoints, parks]
    lat: -12.1270
    lon: -77.0366
    address: Malecón Cisneros, Miraflores
    soloScore: 84
    socialScore: 24
    costLevel: 1
    costNote: The clifftop parks cost nothing unless a paraglider tempts you.
    durationMin: 90
    hours: Daily 06:00-21:30
    bestTime: Set off north towards the lighthouse at about 17:30.
    whyAlone: Several kilometres of linked gardens run above the Pacific with hardly a road to cross, the one long walk in Lima where you can stop thinking about traffic.
    safetyNote: Stay on the upper path after dark; the stairs down to the beach road are lonely.

  - id: lima-el-virrey
    name: Librería El Virrey
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: -12.1232
    lon: -77.0352
    address: Calle Bolognesi 510, Miraflores
    soloScore: 93
    socialScore: 20
    costLevel: 1
    costNote: Peruvian editions are far cheaper than those shipped from Spain.
    durationMin: 50
    hours: Mon-Sat 10:00-20:00; Sun 11:00-19:00
    bestTime: A drizzly winter afternoon.
    whyAlone: Lima's best-loved independent has dark shelves of Andean history, armchairs that are meant to be used and booksellers who leave you be.
    safetyNote: Drivers rarely give way at the roundabout outside, whatever the road markings say.

  - id: lima-circuito-magico
    name: Circuito Mágico del Agua
    localName: Parque de la Reserva
    categoryId: nature
    interestIds: [parks]
    lat: -12.0705
    lon: -77.0335
    address: Jirón Madre de Dios, Parque de la Reserva
    soloScore: 72
    socialScore: 26
    costLevel: 1
    costNote: The gate price is kept low enough for large Lima families.
    durationMin: 80
    hours: Tue-Sun 15:00-22:00
    bestTime: Just after dark on a weeknight, in time for the projection on the long fountain.
    whyAlone: An evening out that involves no bar and no table, only a stroll round a dozen lit fountains among grandparents and soaked children.
    safetyNote: Avoid match nights at the national stadium next door, and arrange your ride before leaving the gate.

meetups:
  - id: lima-ciclodia
    title: Car-free Sunday on Avenida Arequipa
    type: other
    venue: Avenida Arequipa, at the Óvalo de Miraflores end
    lat: -12.1185
    lon: -77.0291
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 07:00
    durationMin: 360
    expectations: Some fifty blocks are closed to traffic for anyone who wants to jog, skate or pedal towards the centre. Start when you like and mind the cross streets, which stay open.
    active: true
