name: Milan
otherNames: Milano
countryCode: IT
region: europe
lat: 45.464
lon: 9.19
timezone: Europe/Rome
tier: wanderer

places:
  - id: milan-balera-dell-ortica
    name: La Balera dell'Ortica
    categoryId: music
    interestIds: [dancing, shared-tables]
    lat: 45.4707
    lon: 9.2385
    address: Via Giovanni Antonio Amadeo 78
    soloScore: 42
    socialScore: 86
    costLevel: 2
    costNote: Most of what you spend goes on lamb skewers and carafe wine from the trattoria.
    durationMin: 180
    hours: Tue-Sun 19:00-24:00
    bestTime: A summer swing or ballroom night on the open-air floor; check the week's programme.
    whyAlone: At this old railway workers' club, pensioners and lindy hoppers share one dance floor, and standing at its edge is taken as wanting to be asked.
    safetyNote: Ortica is hemmed in by railway underpasses and far from the metro, so book a taxi home.
    activityId: dancing
    difficulty: 1
  - id: milan-ostello-bello
    name: Ostello Bello
    categoryId: bars
    interestIds: [local-bars, live-music, games]
    lat: 45.4604
    lon: 9.1816
    address: Via Medici 4
    soloScore: 62
    socialScore: 85
    costLevel: 2
    costNote: Drinks are modestly priced for somewhere ten minutes from the Duomo.
    durationMin: 120
    hours: Daily 10:00-01:00
    bestTime: Aperitivo hour on a night with a jam session or quiz.
    whyAlone: The hostel's ground-floor bar is open to anyone and Milanese really use it, so lone arrivals get pulled into a board game or a shared table.
    safetyNote: Phone snatching is common late around the Colonne di San Lorenzo nearby; trams run along Via Torino.
  - id: milan-ravioleria-sarpi
    name: Ravioleria Sarpi
    categoryId: food
    interestIds: [street-food, noodles]
    lat: 45.4813
    lon: 9.1759
    address: Via Paolo Sarpi 27
    soloScore: 87
    socialScore: 25
    costLevel: 1
    costNote: A tray of dumplings is among the cheapest hot meals in Milan.
    durationMin: 20
    hours: Daily 10:00-15:00, 16:00-21:30
    bestTime: A weekday evening, as the weekend queue runs far down the street.
    whyAlone: It is only a hatch in Chinatown. You watch your dumplings being folded with meat from the old butcher next door and eat them as you walk.
    safetyNote: The street looks pedestrian, but delivery bikes ride down the middle at speed.
  - id: milan-cantine-isola
    name: Cantine Isola
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 45.4815
    lon: 9.1742
    address: Via Paolo Sarpi 30
    soloScore: 63
    socialScore: 79
    costLevel: 2
    costNote: Serious bottles are opened for a single glass, so ask the price before nodding.
    durationMin: 60
    hours: Tue-Sun 10:00-22:00
    bestTime: Tuesday evening, when by tradition someone reads poetry aloud.
    whyAlone: Drinkers stand shoulder to shoulder between shelves hung with handwritten notes, and your neighbours will have opinions on what you should try next.
    safetyNote: There is nowhere to put a bag down and only nibbles to eat, so come light and fed.
  - id: milan-hangarbicocca
    name: Pirelli HangarBicocca
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 45.5207
    lon: 9.2193
    address: Via Chiese 2
    soloScore: 94
    socialScore: 13
    costLevel: 1
    costNote: Pirelli funds the admission; reserving a slot online just saves you queuing.
    durationMin: 100
    hours: Thu-Sun 10:30-20:30
    bestTime: The last two hours on a Thursday or Friday, when the halls echo.
    whyAlone: Kiefer's seven concrete towers lean in the half-dark of a former locomotive works, and their scale hits harder with nobody beside you.
    safetyNote: Ponale metro is fifteen minutes away past offices that empty at night; bus 51 covers the gap.
  - id: milan-villa-necchi-campiglio
    name: Villa Necchi Campiglio
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 45.4685
    lon: 9.2018
    address: Via Mozart 14
    soloScore: 86
    socialScore: 29
    costLevel: 2
    costNote: National Trust members should bring their card, which the Italian owners honour.
    durationMin: 80
    hours: Wed-Sun 10:00-18:00
    bestTime: A bright morning, for the light in the green veranda.
    whyAlone: Portaluppi's 1930s house is all details, from sliding nickel doors to radiator grilles, and the volunteers gladly show them to one attentive visitor.
    safetyNote: The garden pool is unfenced, and the paving round it gets slippery with leaves.
  - id: milan-cimitero-monumentale
    name: Monumental Cemetery
    localName: Cimitero Monumentale
    categoryId: history
    interestIds: [architecture, memorials, quiet-places]
    lat: 45.4858
    lon: 9.1790
    address: Piazzale Cimitero Monumentale
    soloScore: 93
    socialScore: 5
    costLevel: 1
    costNote: It is a working municipal cemetery, so there is nothing to pay.
    durationMin: 90
    hours: Tue-Sun 08:00-18:00
    bestTime: A foggy autumn morning, starting from Manzoni's tomb in the Famedio.
    whyAlone: Milan's industrial dynasties competed in sculpture here, and hunting down the Campari family's bronze Last Supper makes a good private quest.
    safetyNote: The far avenues are a long walk from the gate; turn back half an hour before closing.
  - id: milan-la-scala
    name: La Scala
    localName: Teatro alla Scala
    categoryId: music
    interestIds: [theatre, classical]
    lat: 45.4675
    lon: 9.1893
    address: Via Filodrammatici 2
    soloScore: 84
    socialScore: 38
    costLevel: 4
    costNote: Stalls and boxes are very dear, but restricted-view gallery places cost little.
    durationMin: 200
    bestTime: A midweek performance well into a run, when gallery seats are easier to get.
    whyAlone: The top galleries belong to the loggionisti, devotees who mostly come singly and deliver their verdict on the tenor at the interval.
    safetyNote: Ignore touts under the portico, as resold tickets can be refused at the door.
  - id: milan-bagni-misteriosi
    name: Bagni Misteriosi
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 45.4541
    lon: 9.2064
    address: Via Carlo Botta 18
    soloScore: 71
    socialScore: 36
    costLevel: 3
    costNote: Timed sessions cost more than a municipal pool, most of all at weekends.
    durationMin: 150
    bestTime: A weekday from June to early September; there is no swimming in the colder months.
    whyAlone: The theatre next door restored this 1930s lido, and on weekdays its wooden decks fill with people reading between slow lengths.
    safetyNote: Shade is scarce on the decks, and valuables belong in a locker while you swim.
    activityId: swimming
    difficulty: 1
