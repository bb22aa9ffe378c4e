name: Medellín
countryCode: CO
region: south-america
lat: 6.2103
lon: -75.5709
timezone: America/Bogota
tier: wanderer

places:
  - id: medellin-versalles
    name: Salón Versalles
    categoryId: food
    interestIds: [local-classics, historic-cafes, bakeries]
    lat: 6.2519
    lon: -75.5652
    address: Pasaje Junín, Carrera 49 no. 53-39
    soloScore: 86
    socialScore: 28
    costLevel: 1
    costNote: An Argentine empanada with mandarin juice is small change, and the set lunch not much more.
    durationMin: 45
    hours: Mon-Sat 07:00-20:00; Sun 08:00-18:00
    bestTime: Just before noon, ahead of the office workers.
    whyAlone: Poets and footballers made this their canteen in the 1960s, and its waiters still serve a great many elderly regulars at tables for one.
    safetyNote: Junín is busy by day, but Parque Bolívar at its north end is no place to stop after dusk.

  - id: medellin-pergamino
    name: Pergamino Café
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 6.2083
    lon: -75.5667
    address: Carrera 37 no. 8A-37, El Poblado
    soloScore: 88
    socialScore: 38
    costLevel: 2
    costNote: A filter brew costs several street tintos, and bags of beans are cheaper than abroad.
    durationMin: 60
    hours: Mon-Sat 08:00-21:00; Sun 09:00-19:00
    bestTime: Soon after opening, for a place on the porch before the laptops arrive.
    whyAlone: The owners roast coffee from their own Antioquian farms, and the street-facing porch is lined with people drinking it by themselves.
    safetyNote: Keep phones back from the pavement edge, and skirt nearby Parque Lleras late at night.

  - id: medellin-salon-malaga
    name: Salón Málaga
    categoryId: bars
    interestIds: [local-bars, listening-bars, traditional-music]
    lat: 6.2467
    lon: -75.5699
    address: Carrera 51 no. 45-80
    soloScore: 81
    socialScore: 53
    costLevel: 1
    costNote: A tinto or a beer buys an afternoon of records; weekend tango shows add a cover.
    durationMin: 80
    hours: Mon-Sat 09:00-23:00; Sun 09:00-22:00
    bestTime: A weekday afternoon for the shellac, Saturday for live tango.
    whyAlone: Old men have sat singly here since the 1950s, listening to tangos and boleros from a collection of thousands of 78s among the jukeboxes.
    safetyNote: San Antonio metro is a few steps away; go straight there and do not explore the centre at night.

  - id: medellin-dancefree
    name: DanceFree
    categoryId: music
    interestIds: [dancing, workshops]
    lat: 6.2107
    lon: -75.5679
    address: Calle 10A no. 40-27, El Poblado
    soloScore: 54
    socialScore: 93
    costLevel: 2
    costNote: Evening group classes cost a small share of a private hour.
    durationMin: 120
    hours: Mon-Sat 09:00-22:00
    bestTime: A weeknight beginners' group, checking the timetable for salsa or bachata.
    whyAlone: Big classes split by level and rotate partners every few minutes, so you have met twenty Paisas and travellers before the social dancing starts.
    safetyNote: Druggings and robberies follow chance meetings in El Poblado; keep any after-class drink in a public place.
    activityId: dancing
    difficulty: 1

  - id: medellin-son-havana
    name: Son Havana
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 6.2503
    lon: -75.5915
    address: Carrera 73 no. 44-56, Laureles
    soloScore: 41
    socialScore: 82
    costLevel: 2
    costNote: There is a door charge when the orchestra plays, and rum is cheaper by the half bottle.
    durationMin: 180
    hours: Wed-Sat 20:00-03:00
    bestTime: Thursday for room to turn, Saturday after eleven for the live band.
    whyAlone: Serious salsa dancers fill the space between the tables, and standing near the bar is taken to mean that you would like to be asked.
    safetyNote: The side street is darker than nearby La 70, so check the number plate from the doorway before going out to a car.
    activityId: dancing
    difficulty: 2

  - id: medellin-mamm
    name: Museum of Modern Art (MAMM)
    localName: Museo de Arte Moderno de Medellín
    categoryId: art
    interestIds: [galleries, contemporary-art, cinema]
    lat: 6.2238
    lon: -75.5738
    address: Carrera 44 no. 19A-100, Ciudad del Río
    soloScore: 91
    socialScore: 19
    costLevel: 2
    costNote: Galleries and cinema have separate tickets, both moderate.
    durationMin: 100
    hours: Tue-Fri 11:00-19:00; Sat,Sun 11:00-18:00
    bestTime: Late afternoon, climbing the outside stairs for the valley at dusk.
    whyAlone: Débora Arango's once-banned paintings hang in an extended steelworks, with terraces between floors where you can sit and recover from them.
    safetyNote: The footbridge route to Industriales metro is lonely after dark; take a taxi from the plaza instead.

  - id: medellin-real-city-walk
    name: Real City Tours downtown walk
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 6.2429
    lon: -75.5714
    address: Starts near Alpujarra metro; the exact spot comes with your booking
    soloScore: 63
    socialScore: 79
    costLevel: 2
    costNote: You pay the guide what you think it was worth, in cash at the finish.
    durationMin: 220
    bestTime: Reserve online a day or two ahead for a weekday morning.
    whyAlone: Guides who grew up in the violent years learn everyone's name and sit the group down in the centre's squares to tell it, which gives you plenty to discuss after.
    safetyNote: The guide grades each street for pickpockets as you go; move your bag to the front when warned.

  - id: medellin-jardin-botanico
    name: Botanical Garden
    localName: Jardín Botánico de Medellín
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 6.2706
    lon: -75.5638
    address: Calle 73 no. 51D-14
    soloScore: 85
    socialScore: 18
    costLevel: 1
    costNote: It is free on ordinary days and ticketed for the August orchid show.
    durationMin: 90
    hours: Tue-Sun 09:00-16:00
    bestTime: A sunny weekday morning, when the iguanas come down to the lake.
    whyAlone: Under the wooden honeycomb of the Orquideorama, students read and nap on their own, in one of few gated green spaces in the city.
    safetyNote: Use Universidad metro beside the gate, as the blocks south towards the centre are rough.

meetups:
  - id: medellin-ciclovia
    title: Ciclovía on Avenida El Poblado
    type: other
    venue: Avenida El Poblado, at Parque de El Poblado
    lat: 6.2102
    lon: -75.5708
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-18
    startLocal: 07:00
    durationMin: 360
    expectations: Joggers, dog walkers and cyclists take over the avenue south to Envigado until one. There is no group start, and the juice stalls are where people stop to talk.
    active: true
