name: Hobart
otherNames: Tasmania
countryCode: AU
region: oceania
lat: -42.879
lon: 147.329
timezone: Australia/Hobart
tier: wanderer

places:
  - id: hobart-templo
    name: Templo
    categoryId: food
    interestIds: [shared-tables, counter-dining, wine]
    lat: -42.8804
    lon: 147.3188
    address: 98 Patrick Street
    soloScore: 72
    socialScore: 68
    costLevel: 4
    costNote: Dinner is a set menu, so you know the sum in advance apart from the wine.
    durationMin: 120
    hours: Thu-Mon 18:00-22:30
    bestTime: The early sitting, reserved well ahead in summer.
    whyAlone: The room is no bigger than a lounge, and a lone booking is usually given a bar stool or a place at the shared round table. By the gnocchetti you tend to know your neighbours.
    safetyNote: It is on a quiet residential hill; Harrington Street is the plainest way back down to the centre.

  - id: hobart-jackman-mcross
    name: Jackman & McRoss
    categoryId: coffee
    interestIds: [cafes, bakeries, old-streets]
    lat: -42.8897
    lon: 147.3331
    address: 57 Hampden Road, Battery Point
    soloScore: 83
    socialScore: 24
    costLevel: 2
    costNote: A pie in a bag from the counter is cheaper than the same one at a table.
    durationMin: 45
    hours: Daily 07:00-15:00
    bestTime: A weekday before 09:00, while the cabinets are full.
    whyAlone: The old corner bakery has small tables where Battery Point residents read the paper over breakfast. Try the scallop pie, then walk round the cottages of Arthur Circus.
    safetyNote: Kelly's Steps, the short cut from Salamanca, are steep, worn and icy on winter mornings.

  - id: hobart-new-sydney-hotel
    name: New Sydney Hotel
    categoryId: bars
    interestIds: [local-bars, beer, traditional-music]
    lat: -42.8812
    lon: 147.3251
    address: 87 Bathurst Street
    soloScore: 61
    socialScore: 78
    costLevel: 2
    costNote: Order a ten-ounce, the local small glass, to try more Tasmanian taps for your money.
    durationMin: 90
    hours: Mon-Sat 12:00-23:00; Sun 16:00-21:00
    bestTime: Saturday afternoon, when Irish musicians usually gather.
    whyAlone: On a cold Hobart night the whole pub edges towards one open fire, and standing with your back to it puts you in whatever conversation is going.
    safetyNote: The Elizabeth Street bus mall nearby can be unpleasant late, so call a cab to the pub door.

  - id: hobart-preachers
    name: Preachers
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -42.8880
    lon: 147.3305
    address: 5 Knopwood Street, Battery Point
    soloScore: 55
    socialScore: 74
    costLevel: 2
    costNote: Tap prices rise with the strength of the beer, so read the board before you point.
    durationMin: 90
    hours: Daily 15:00-23:00
    bestTime: A long summer evening, when the garden is too full for anyone to keep a bench private.
    whyAlone: An old city bus is parked in the beer garden with tables fitted inside. Taking a seat on it means sharing with whoever boarded first.
    safetyNote: The walk down passes Salamanca's late bars, which turn boisterous on Friday and Saturday nights.

  - id: hobart-mona
    name: Museum of Old and New Art
    localName: Mona
    categoryId: art
    interestIds: [museums, contemporary-art, boats]
    lat: -42.8127
    lon: 147.2612
    address: 655 Main Road, Berriedale
    soloScore: 94
    socialScore: 27
    costLevel: 3
    costNote: Entry and the ferry are booked separately, and a few artworks carry their own ticket.
    durationMin: 270
    hours: Thu-Mon 10:00-17:00
    bestTime: The first ferry from Brooke Street Pier, to reach the lowest level before the crowd.
    whyAlone: The galleries are a dark maze cut into sandstone, with no labels and no route. Couples lose each other within minutes, so you only start as they end up.
    safetyNote: Some works deal bluntly with sex and death, and there are 99 steps up from the jetty.

  - id: hobart-state-cinema
    name: State Cinema
    categoryId: music
    interestIds: [cinema]
    lat: -42.8725
    lon: 147.3148
    address: 375 Elizabeth Street, North Hobart
    soloScore: 91
    socialScore: 14
    costLevel: 2
    costNote: A film and a glass of Tasmanian pinot together cost less than dinner on the strip outside.
    durationMin: 130
    hours: Daily 10:00-22:30
    bestTime: A wet Sunday or Monday night, when most of Hobart has shut.
    whyAlone: Films have been shown here since 1913, and several of today's screens are hardly bigger than a sitting room, with armchair seats to match.
    safetyNote: Evening buses are sparse; the walk to town is twenty minutes straight down Elizabeth Street.

  - id: hobart-organ-pipes
    name: Organ Pipes walk from The Springs
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: -42.9143
    lon: 147.2467
    address: Pinnacle Road, kunanyi / Mount Wellington
    soloScore: 77
    socialScore: 21
    costLevel: 1
    costNote: No parks pass is needed on the mountain, so you pay only for getting there.
    durationMin: 210
    hours: Daily 08:00-17:00
    bestTime: A clear weekend morning, when other walkers are about and the sun is on the cliffs.
    whyAlone: A signed track leads beneath dolerite columns with the city in view below. It is a taste of Tasmanian high country that does not call for a party or a tent.
    safetyNote: Snow and fog can come in any month; carry a warm waterproof layer and tell someone when you will be down.
    activityId: hiking
    difficulty: 2

  - id: hobart-female-factory
    name: Cascades Female Factory
    categoryId: history
    interestIds: [guided-walks, ruins, memorials]
    lat: -42.8938
    lon: 147.2993
    address: 16 Degraves Street, South Hobart
    soloScore: 84
    socialScore: 32
    costLevel: 2
    costNote: The guided tour adds a little to the entry fee and makes sense of the bare yards.
    durationMin: 90
    hours: Daily 09:30-16:30
    bestTime: Late morning, once the sun has cleared the hill and reached the valley floor.
    whyAlone: Little remains but the walls that held thousands of convict women. Their names and records take quiet attention, and you may not feel like talking afterwards.
    safetyNote: The rivulet path from town is lovely by day but unlit, so take the Cascade Road bus if dusk is near.

  - id: hobart-farm-gate-market
    name: Farm Gate Market
    categoryId: markets
    interestIds: [local-markets, street-food, seafood]
    lat: -42.8817
    lon: 147.3245
    address: Bathurst Street, between Murray Street and Elizabeth Street
    soloScore: 80
    socialScore: 49
    costLevel: 2
    costNote: Apples and cherries are cheap in season, while the cooked stalls charge café prices.
    durationMin: 60
    hours: Sun 08:30-13:00
    bestTime: As the opening bell rings, before the doughnut queue forms.
    whyAlone: Stallholders must have grown or made what they sell, so a question about a Bruny Island oyster gets a first-hand answer. Breakfast is eaten on the kerb.
    safetyNote: Only this block is closed to cars, and traffic still runs across both ends of it.

meetups:
  - id: hobart-queens-domain-parkrun
    title: Queens Domain parkrun
    type: run
    venue: Western end of the Max Cherry joggers' loop, Queens Domain
    lat: -42.8655
    lon: 147.3240
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: An out-and-back 5 km round the wooded hill above the Derwent, with a barcode needed only if you want a time. Many visitors carry on to Salamanca Market.
    active: true
