name: Boston
countryCode: US
region: north-america
lat: 42.358
lon: -71.06
timezone: America/New_York
tier: wanderer

places:
  - id: boston-neptune-oyster
    name: Neptune Oyster
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 42.3632
    lon: -71.0560
    address: 63 Salem Street
    soloScore: 85
    socialScore: 51
    costLevel: 4
    costNote: The lobster roll is at market price, so ask before ordering.
    durationMin: 70
    hours: Daily 11:00-21:30
    bestTime: Join the line a quarter of an hour before it opens.
    whyAlone: Couples can wait hours for this tiny tiled room, while an odd stool at the marble bar tends to come up much sooner.
    safetyNote: North End pavements are narrow and icy in winter; Haymarket station is just over the Greenway.

  - id: boston-yume-wo-katare
    name: Yume Wo Katare
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 42.3894
    lon: -71.1197
    address: 1923 Massachusetts Avenue, Cambridge
    soloScore: 86
    socialScore: 67
    costLevel: 2
    costNote: There is one dish, paid for up front, and the regular size is already enormous.
    durationMin: 45
    hours: Tue-Sat 17:00-21:00
    bestTime: At the start of dinner service, having skipped lunch.
    whyAlone: Diners sit in rows facing the kitchen like a class. After the pork ramen you may stand and tell the room your dream, and strangers applaud.
    safetyNote: The queue is outdoors in all weathers; Porter station is a couple of minutes down the avenue.

  - id: boston-public-library
    name: Boston Public Library
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 42.3494
    lon: -71.0781
    address: 700 Boylston Street
    soloScore: 96
    socialScore: 8
    costLevel: 1
    costNote: You need no card or ticket for the reading room, murals or courtyard.
    durationMin: 75
    hours: Mon-Thu 09:00-20:00; Fri,Sat 09:00-17:00; Sun 11:00-17:00
    bestTime: A weekday morning, before students claim the lamps.
    whyAlone: Bates Hall gives each reader an oak chair and a share of a green lamp, and the Sargent murals on the top floor are often unvisited.
    safetyNote: Unattended bags do go missing, so take yours when you wander off to the courtyard.

  - id: boston-brattle
    name: Brattle Theatre
    categoryId: music
    interestIds: [cinema]
    lat: 42.3736
    lon: -71.1213
    address: 40 Brattle Street, Cambridge
    soloScore: 94
    socialScore: 15
    costLevel: 2
    costNote: A double bill costs only a little more than one film.
    durationMin: 120
    hours: Daily 14:00-23:00
    bestTime: The early evening show, from the front of the balcony.
    whyAlone: Harvard students have slipped away alone to this one-screen cinema since 1953, for Bogart and whatever else is thrown from behind the screen that night.
    safetyNote: The Red Line stops running soon after midnight, so check the length of a late film.

  - id: boston-havana-club
    name: Havana Club
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 42.3646
    lon: -71.1043
    address: 288 Green Street, Cambridge
    soloScore: 42
    socialScore: 93
    costLevel: 2
    costNote: The cover includes the salsa or bachata lesson that opens the night.
    durationMin: 180
    hours: Mon-Thu 20:00-24:00; Fri,Sat 21:00-02:00; Sun 19:00-24:00
    bestTime: As doors open, because the lesson is where you meet people.
    whyAlone: Beginners are taught in a big circle that moves on one partner every minute or so, which leaves you with dozens of familiar faces to ask later.
    safetyNote: Green Street is a dim back road; go up one block to Massachusetts Avenue for the train or a car.
    activityId: dancing
    difficulty: 1

  - id: boston-harpoon-beer-hall
    name: Harpoon Brewery Beer Hall
    localName: Harpoon Brewery
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 42.3471
    lon: -71.0343
    address: 306 Northern Avenue
    soloScore: 56
    socialScore: 73
    costLevel: 2
    costNote: A pint and a house pretzel cost less than most things in the Seaport.
    durationMin: 90
    hours: Mon-Wed 12:00-19:00; Thu-Sat 12:00-21:00; Sun 12:00-19:00
    bestTime: Thursday or Friday after work, when the benches fill.
    whyAlone: The hall above the kegging line is all long oak tables, so parties run into one another and comparing tasting flights is a ready opening.
    safetyNote: Lorries use these dock roads and few people walk them at night; the Silver Line stops close by.

  - id: boston-gardner-museum
    name: Isabella Stewart Gardner Museum
    categoryId: art
    interestIds: [galleries, house-museums]
    lat: 42.3382
    lon: -71.0991
    address: 25 Evans Way
    soloScore: 90
    socialScore: 14
    costLevel: 2
    costNote: Timed tickets sell out, and anyone named Isabella gets in free.
    durationMin: 110
    hours: Mon,Wed,Fri 11:00-17:00; Thu 11:00-21:00; Sat,Sun 10:00-17:00
    bestTime: A winter weekday, when the flowering courtyard is most welcome.
    whyAlone: Gardner hung her palazzo without labels so that visitors would make up their own minds. Finding the empty frames left by the 1990 theft is a quiet private hunt.
    safetyNote: After a Thursday evening visit, head for Huntington Avenue and keep out of the Fens.

  - id: boston-mount-auburn
    name: Mount Auburn Cemetery
    categoryId: history
    interestIds: [parks, memorials, wildlife]
    lat: 42.3752
    lon: -71.1449
    address: 580 Mount Auburn Street, Cambridge
    soloScore: 93
    socialScore: 12
    costLevel: 1
    costNote: There is no charge for the grounds or for climbing Washington Tower.
    durationMin: 120
    hours: Daily 08:00-17:00
    bestTime: Mid-May, for blossom and migrating birds together.
    whyAlone: Laid out in 1831 for solitary reflection, its dells and ponds are kept clear of joggers and ball games, so a slow walker sets the pace.
    safetyNote: Photograph the map at the Egyptian gate, as the hilly paths look alike near closing time.

  - id: boston-paddle-kendall
    name: Paddle Boston, Kendall Square
    categoryId: sport
    interestIds: [outdoors, paddling]
    lat: 42.3629
    lon: -71.0822
    address: 15 Broad Canal Way, Cambridge
    soloScore: 80
    socialScore: 24
    costLevel: 2
    costNote: Hiring a single kayak is much cheaper than joining the skyline tour.
    durationMin: 90
    bestTime: A windless morning in the season, which runs from about May to October.
    whyAlone: Dock staff steady the boat and push you off into a sheltered canal, where you can find your stroke unobserved before the Charles opens out below Beacon Hill.
    safetyNote: Rowers face backwards and duck boats turn slowly, so keep near the bank.
    activityId: paddling
    difficulty: 1

meetups:
  - id: boston-november-project
    title: November Project stadium steps
    type: run
    venue: Harvard Stadium, North Harvard Street, Allston
    lat: 42.3668
    lon: -71.1267
    rrule: FREQ=WEEKLY;BYDAY=WE
    startDate: 2026-01-07
    startLocal: 06:30
    durationMin: 50
    expectations: Run or walk as many sections of the concrete stands as you can, for free, with the group that began the movement. Check its latest post in winter, when snow can shut the stadium.
    active: true
