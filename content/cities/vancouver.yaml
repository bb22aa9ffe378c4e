name: Vancouver
countryCode: CA
region: north-america
lat: 49.2827
lon: -123.1207
timezone: America/Vancouver
tier: wanderer

places:
  - id: vancouver-guu-thurlow
    name: Guu Original Thurlow
    categoryId: food
    interestIds: [counter-dining]
    lat: 49.2840
    lon: -123.1254
    address: 838 Thurlow Street
    soloScore: 82
    socialScore: 55
    costLevel: 2
    costNote: Three small plates are enough for one and keep the bill moderate.
    durationMin: 60
    hours: Daily 17:30-22:00
    bestTime: As dinner service opens, to get a seat facing the cooks.
    whyAlone: The entire kitchen shouts a welcome as you walk in, and from the counter of this little izakaya you can order by pointing at whatever was just plated.
    safetyNote: Robson Street at the corner stays busy late and is an easier walk than the Granville bar strip.

  - id: vancouver-cinematheque
    name: The Cinematheque
    categoryId: music
    interestIds: [cinema]
    lat: 49.2786
    lon: -123.1257
    address: 1131 Howe Street
    soloScore: 95
    socialScore: 14
    costLevel: 2
    costNote: Seats are cheaper than at the multiplex up the road.
    durationMin: 120
    hours: Mon,Thu,Fri,Sat,Sun 18:00-23:00
    bestTime: The first screening on a rainy night.
    whyAlone: One plain auditorium shows directors' complete works and British Columbian rarities to people who sit a seat apart and read the programme notes.
    safetyNote: Granville Street's clubs are a block away and get rowdy at weekends, so leave along Howe or Davie.

  - id: vancouver-alibi-room
    name: Alibi Room
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 49.2843
    lon: -123.1003
    address: 157 Alexander Street
    soloScore: 57
    socialScore: 74
    costLevel: 2
    costNote: A paddle of small pours is the thrifty way through the long tap list.
    durationMin: 90
    hours: Daily 17:00-23:00
    bestTime: Around 18:00, as the long tables fill after work.
    whyAlone: Staff seat you elbow to elbow with others at long wooden tables, and dozens of British Columbian taps give everyone something to consult a neighbour about.
    safetyNote: Main and Hastings, a few blocks south, is the centre of the city's drug crisis; walk back west by Water Street.

  - id: vancouver-dirty-apron
    name: The Dirty Apron Cooking School
    localName: The Dirty Apron
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 49.2805
    lon: -123.1092
    address: 540 Beatty Street
    soloScore: 66
    socialScore: 87
    costLevel: 4
    costNote: It is a splurge, though the fee takes in several courses and wine.
    durationMin: 240
    hours: Mon-Sat 17:30-21:30
    bestTime: An evening seafood class, booked weeks in advance.
    whyAlone: Each student has a stove of their own, so no partner is needed, and after every course the class carries its plates to one dining table.
    safetyNote: Pan handles come out of the oven scalding; Stadium-Chinatown SkyTrain is at the end of the block afterwards.
    activityId: cooking
    difficulty: 2

  - id: vancouver-museum-of-anthropology
    name: Museum of Anthropology
    categoryId: art
    interestIds: [museums, architecture, crafts]
    lat: 49.2695
    lon: -123.2595
    address: 6393 NW Marine Drive
    soloScore: 91
    socialScore: 15
    costLevel: 2
    costNote: Tickets are reduced after 17:00 on Thursdays.
    durationMin: 140
    hours: Tue,Wed,Fri,Sat,Sun 10:00-17:00; Thu 10:00-21:00
    bestTime: Early afternoon, when daylight fills the Great Hall.
    whyAlone: Beyond the Northwest Coast poles are ranks of drawers you may open yourself, holding thousands of objects, a rummage no companion would wait out.
    safetyNote: The bus exchange is 15 minutes across a campus that is quiet at night, so keep to the lit main malls.

  - id: vancouver-sun-yat-sen-garden
    name: Dr. Sun Yat-Sen Classical Chinese Garden
    categoryId: baths
    interestIds: [quiet-places, parks]
    lat: 49.2796
    lon: -123.1039
    address: 578 Carrall Street
    soloScore: 90
    socialScore: 18
    costLevel: 2
    costNote: The walled garden is ticketed, while the public park across the pond is not.
    durationMin: 50
    hours: Wed-Sun 10:00-15:00
    bestTime: In light rain, when water falls from the roof tiles like a bead curtain.
    whyAlone: It copies a Ming scholar's private retreat, with zigzag corridors built to slow one person down and a different view through each lattice window.
    safetyNote: Approach by Keefer Street from the SkyTrain, because East Hastings to the north can be distressing.

  - id: vancouver-stanley-park-seawall
    name: Stanley Park Seawall
    categoryId: nature
    interestIds: [waterfronts, parks, cycling]
    lat: 49.2960
    lon: -123.1355
    address: West Georgia Street at Stanley Park Drive
    soloScore: 88
    socialScore: 13
    costLevel: 2
    costNote: Hire shops on Denman Street charge by the hour, and two hours is ample.
    durationMin: 100
    hours: Daily 07:00-18:00
    bestTime: Before 10:00, ahead of the wobbling tandems.
    whyAlone: The cycle lane is one-way and mostly single file, so everyone rides it alone, under Lions Gate Bridge and round to Siwash Rock.
    safetyNote: Ride anticlockwise only, dismount at the gates and respect closures after storms.
    activityId: cycling
    difficulty: 1

  - id: vancouver-deep-cove-kayak
    name: Deep Cove Kayak Centre
    categoryId: sport
    interestIds: [outdoors, paddling, wildlife]
    lat: 49.3259
    lon: -122.9481
    address: 2156 Banbury Road, North Vancouver
    soloScore: 75
    socialScore: 37
    costLevel: 3
    costNote: Hire starts at two hours and must be reserved in summer.
    durationMin: 180
    bestTime: A weekday morning from April to October, before the inflow wind rises.
    whyAlone: A city bus takes you to the mouth of a fjord, and harbour seals on Indian Arm will often surface behind one quiet kayak.
    safetyNote: The water is cold all year; tell the desk your route, and join a tour if you cannot get back into a capsized boat.
    activityId: paddling
    difficulty: 2

  - id: vancouver-grouse-grind
    name: Grouse Grind
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 49.3712
    lon: -123.0984
    address: 6400 Nancy Greene Way, North Vancouver
    soloScore: 86
    socialScore: 31
    costLevel: 2
    costNote: Going up is free, but descending the trail is banned, so budget for the gondola.
    durationMin: 150
    bestTime: Early on a summer weekday; the gate is locked through the snow season.
    whyAlone: Locals climb these 800 vertical metres of steps against their own best time, too breathless to talk, and you are seldom out of sight of one.
    safetyNote: There is no water on the way and rescues are frequent, so carry a litre and start hours before dusk.
    activityId: hiking
    difficulty: 3
