name: Naples
otherNames: Napoli
countryCode: IT
region: europe
lat: 40.8476
lon: 14.2520
timezone: Europe/Rome
tier: wanderer

places:
  - id: naples-da-michele
    name: L'Antica Pizzeria da Michele
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 40.8498
    lon: 14.2633
    address: Via Cesare Sersale 1
    soloScore: 73
    socialScore: 57
    costLevel: 1
    costNote: The handful of pizzas on the menu all cost about as little as a sandwich further north.
    durationMin: 75
    hours: Daily 11:00-22:30
    bestTime: At opening, when the numbered tickets move in minutes instead of hours.
    whyAlone: A pizza is one person's portion here, and single diners are used to fill spare chairs at the marble tables.
    safetyNote: Forcella's lanes are best skipped late; Corso Umberto, a few steps away, leads to Duomo metro.
  - id: naples-cammarota-spritz
    name: Cammarota Spritz
    categoryId: bars
    interestIds: [local-bars]
    lat: 40.8420
    lon: 14.2479
    address: Vico Lungo Teatro Nuovo 31
    soloScore: 48
    socialScore: 82
    costLevel: 1
    costNote: Spritz comes in a plastic cup for roughly what a coffee costs.
    durationMin: 60
    hours: Mon-Sat 16:00-24:00
    bestTime: Around 19:30 in term time, when the alley is full but you can still move.
    whyAlone: Students and backpackers stand packed in a Spanish Quarter alley around a few crates, too close together for anyone to stay a stranger.
    safetyNote: Scooters push straight through the crowd; hold your phone close and leave downhill by Via Toledo.
  - id: naples-piazza-bellini
    name: Piazza Bellini
    categoryId: bars
    interestIds: [local-bars, old-streets]
    lat: 40.8500
    lon: 14.2521
    address: Piazza Vincenzo Bellini
    soloScore: 54
    socialScore: 75
    costLevel: 1
    costNote: A drink carried from the corner bars is far cheaper than one on the leafy terraces.
    durationMin: 90
    hours: Daily 18:00-01:00
    bestTime: After 21:00 from Thursday on, when conservatoire students bring instruments.
    whyAlone: The night is spent standing around a pit of ancient Greek walls, with no tables to divide people into groups and circles that open easily.
    safetyNote: Drugs are offered and fights flare in the small hours; Dante metro is through Port'Alba, but check its last train.
  - id: naples-gallerie-d-italia
    name: Gallerie d'Italia
    categoryId: art
    interestIds: [galleries, museums]
    lat: 40.8404
    lon: 14.2488
    address: Via Toledo 177
    soloScore: 91
    socialScore: 10
    costLevel: 2
    costNote: One moderate ticket covers the paintings, the Greek vases and the current show.
    durationMin: 80
    hours: Tue-Fri 10:00-18:00; Sat,Sun 10:00-20:00
    bestTime: Mid-afternoon, when the noise of Via Toledo has worn you down.
    whyAlone: Caravaggio's last painting hangs upstairs in a hushed former bank headquarters, where you can have minutes in front of it undisturbed.
    safetyNote: You step out into the thickest shopping crowd in town, so put your wallet away while still in the lobby.
  - id: naples-san-gennaro-catacombs
    name: Catacombs of San Gennaro
    localName: Catacombe di San Gennaro
    categoryId: history
    interestIds: [guided-walks, ruins, sacred-sites]
    lat: 40.8651
    lon: 14.2471
    address: Via Capodimonte 13
    soloScore: 77
    socialScore: 46
    costLevel: 2
    costNote: The guided ticket also admits you to the San Gaudioso catacombs down the hill.
    durationMin: 75
    hours: Mon,Tue,Thu-Sun 10:00-17:00
    bestTime: A morning tour in English, booked ahead, followed by lunch in the Sanità.
    whyAlone: Everyone joins a group led by the Sanità's own youth cooperative, whose guides talk as readily about their neighbourhood as about the frescoes.
    safetyNote: Expect about a hundred steps and cool, damp tufa underfoot, even in August.
  - id: naples-teatro-di-san-carlo
    name: Teatro di San Carlo
    categoryId: music
    interestIds: [theatre, classical]
    lat: 40.8375
    lon: 14.2496
    address: Via San Carlo 98
    soloScore: 82
    socialScore: 32
    costLevel: 4
    costNote: Opera stalls are a splurge, while concerts and the top tiers cost much less.
    durationMin: 180
    bestTime: An opera night between December and June, arriving in time to see the house lit.
    whyAlone: Boxes in this 1737 opera house are sold by the chair, so one person can often get a front place that a couple could not use.
    safetyNote: Long operas outlast the metro; use the official taxi rank in Piazza Trieste e Trento.
  - id: naples-gambrinus
    name: Gran Caffè Gambrinus
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 40.8369
    lon: 14.2484
    address: Via Chiaia 1
    soloScore: 85
    socialScore: 30
    costLevel: 2
    costNote: Standing at the bar costs about a third of being served in the gilded rooms.
    durationMin: 25
    hours: Daily 07:00-24:00
    bestTime: After dinner, when the cruise parties have sailed and the counter is clear.
    whyAlone: Coffee at this belle époque counter is a ritual for one. Drink the water first, mind the scalding cup, and add a sfogliatella.
    safetyNote: Watch thieves target the streets around Via Chiaia, so leave a good one at your hotel.
  - id: naples-pignasecca-market
    name: Pignasecca Market
    localName: Mercato della Pignasecca
    categoryId: markets
    interestIds: [local-markets, street-food, seafood]
    lat: 40.8459
    lon: 14.2476
    address: Via Pignasecca
    soloScore: 76
    socialScore: 43
    costLevel: 1
    costNote: Fried snacks are sold singly and small change is welcome.
    durationMin: 45
    hours: Mon-Sat 08:00-14:00
    bestTime: About ten, with the fish still on ice and the fryers just lit.
    whyAlone: The street is too tight to walk two abreast anyway, and tripe with lemon or a cone of fried anchovies is eaten on the move.
    safetyNote: Ambulances for the Pellegrini hospital use this same lane; wear your bag on the side away from traffic.
  - id: naples-gaiola
    name: Gaiola Underwater Park
    localName: Parco Sommerso di Gaiola
    categoryId: sport
    interestIds: [waterfronts, diving, ruins]
    lat: 40.7930
    lon: 14.1872
    address: Discesa Gaiola
    soloScore: 66
    socialScore: 58
    costLevel: 3
    costNote: Bathing needs only a reservation, but the guided snorkel is paid for.
    durationMin: 150
    bestTime: A calm morning from June to September, reserved several days before.
    whyAlone: The reserve's guides take small groups snorkelling over sunken Roman fish ponds, so you need bring no buddy to see them.
    safetyNote: The rocks are slick and the lane back up to the Posillipo bus is long, steep and without shade.
    activityId: diving
    difficulty: 1
