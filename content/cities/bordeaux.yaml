name: Bordeaux
countryCode: FR
region: europe
lat: 44.8412
lon: -0.5745
timezone: Europe/Paris
tier: wanderer

places:
  - id: bordeaux-bar-a-vin
    name: Le Bar à Vin
    localName: Bar à Vin du CIVB
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 44.8437
    lon: -0.5745
    address: 3 cours du XXX-Juillet
    soloScore: 85
    socialScore: 38
    costLevel: 1
    costNote: The wine council runs it, so good glasses go for far less than in a restaurant.
    durationMin: 60
    hours: Mon-Sat 11:30-22:00
    bestTime: Mid-afternoon, before the line forms on the steps.
    whyAlone: Everything is sold by the glass and comes with a card on the wine, so one person can compare both banks without buying a bottle.
    safetyNote: Trams cross just outside with no kerb to warn you, which matters after three glasses.
  - id: bordeaux-utopia
    name: Cinéma Utopia
    categoryId: music
    interestIds: [cinema, cafes]
    lat: 44.8390
    lon: -0.5724
    address: 5 place Camille-Jullian
    soloScore: 94
    socialScore: 21
    costLevel: 2
    costNote: The first screening of the day is sold at a reduced rate.
    durationMin: 130
    hours: Daily 11:00-23:00
    bestTime: Come early for an evening film, since latecomers are not let in.
    whyAlone: Five screens are fitted into a former church, with no adverts, no dubbing and a café where people read the house gazette over supper.
    safetyNote: Rue Sainte-Catherine feels rougher once the shops shut; the tram stop is two minutes away.
  - id: bordeaux-chez-jean-mi
    name: Chez Jean-Mi
    categoryId: food
    interestIds: [counter-dining, seafood, local-markets]
    lat: 44.8307
    lon: -0.5679
    address: Marché des Capucins, place des Capucins
    soloScore: 78
    socialScore: 63
    costLevel: 2
    costNote: Six oysters with bread and a glass of white is the good-value order.
    durationMin: 45
    hours: Tue-Fri 07:00-13:30; Sat 07:00-14:30; Sun 09:00-14:30
    bestTime: Saturday by 10:00, before the wait for a seat.
    whyAlone: Oysters for breakfast are normal at this corner of the Capucins market, and there is often room for one at the counter among the traders.
    safetyNote: Cours de la Marne, towards the station, has persistent hustlers; come by Saint-Michel.
  - id: bordeaux-connemara
    name: The Connemara Irish Pub
    categoryId: bars
    interestIds: [beer, live-sport, games]
    lat: 44.8383
    lon: -0.5815
    address: 18 cours d'Albret
    soloScore: 58
    socialScore: 75
    costLevel: 2
    costNote: Pints drop in price during the early evening happy hour.
    durationMin: 110
    hours: Daily 12:00-02:00
    bestTime: An open-mic or quiz night, or whenever Bordeaux-Bègles are on.
    whyAlone: The city's old Irish pub is where newcomers go first, and darts, pool and rugby each give you a reason to speak to someone.
    safetyNote: The Mériadeck walkways behind it are deserted at night, so leave by the cathedral side.
  - id: bordeaux-chez-alriq
    name: La Guinguette Chez Alriq
    categoryId: music
    interestIds: [live-music, dancing, shared-tables]
    lat: 44.8503
    lon: -0.5622
    address: Quai des Queyries
    soloScore: 52
    socialScore: 77
    costLevel: 2
    costNote: Concerts have a small gate charge, with food and wine bought at the huts.
    durationMin: 180
    bestTime: Sunday afternoon from May to September; it shuts for the cold months.
    whyAlone: Under the trees on the right bank you share a long table, and when the swing or cumbia band starts all ages get up together.
    safetyNote: The riverside park is dark afterwards and the Garonne runs fast; follow the road to the bridge.
    activityId: dancing
    difficulty: 1
  - id: bordeaux-ecole-du-vin
    name: Bordeaux Wine School
    localName: École du Vin de Bordeaux
    categoryId: markets
    interestIds: [workshops, wine]
    lat: 44.8438
    lon: -0.5747
    address: 3 cours du XXX-Juillet
    soloScore: 63
    socialScore: 81
    costLevel: 3
    costNote: A short workshop costs much less than a day's château tour.
    durationMin: 120
    bestTime: Before any vineyard trip; reserve, and check which sessions are in English.
    whyAlone: The class sniffs, guesses and disagrees aloud over the same glasses, and the wine bar downstairs is the obvious place to carry on.
    safetyNote: Use the spittoon as the tutors do, and eat something beforehand.
  - id: bordeaux-mollat
    name: Librairie Mollat
    categoryId: coffee
    interestIds: [bookshops]
    lat: 44.8408
    lon: -0.5786
    address: 15 rue Vital-Carles
    soloScore: 92
    socialScore: 19
    costLevel: 1
    costNote: The frequent author talks cost no more than the browsing does.
    durationMin: 50
    hours: Mon-Sat 10:00-19:30
    bestTime: A rainy weekday morning.
    whyAlone: Room opens into room on the site of Montesquieu's house, with booksellers' handwritten notes to follow and nobody to lose among the shelves.
    safetyNote: Line B trams run close along the narrow pavement by the blue shopfronts.
  - id: bordeaux-capc
    name: CAPC Museum of Contemporary Art
    localName: CAPC Musée d'art contemporain
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 44.8484
    lon: -0.5720
    address: 7 rue Ferrère
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: Admission is dropped on the first Sunday of most months.
    durationMin: 80
    hours: Tue-Sun 11:00-18:00
    bestTime: Weekday lunchtime, when the nave is at its emptiest.
    whyAlone: One artist at a time is given the huge stone nave of a colonial goods warehouse, and its scale tells most when yours are the only footsteps.
    safetyNote: Some installations are very dark, with cables and works at floor level.
  - id: bordeaux-jardin-public
    name: Jardin Public
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 44.8487
    lon: -0.5780
    address: Cours de Verdun
    soloScore: 82
    socialScore: 24
    costLevel: 1
    costNote: The lawns and botanical beds are open to all; bring a canelé from outside.
    durationMin: 60
    hours: Daily 07:00-18:00
    bestTime: Early afternoon; the gates stay open until 21:00 at midsummer.
    whyAlone: Iron footbridges lead over the pond to benches under old magnolias, where Chartrons office workers each take a lunch hour to themselves.
    safetyNote: The gardens are closed in high winds because the old trees drop branches.
