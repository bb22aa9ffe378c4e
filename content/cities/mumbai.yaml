name: Mumbai
otherNames: Bombay
countryCode: IN
region: asia
lat: 18.9330
lon: 72.8320
timezone: Asia/Kolkata
tier: wanderer

places:
  - id: mumbai-cafe-madras
    name: Café Madras
    localName: कॅफे मद्रास
    categoryId: food
    interestIds: [local-classics, shared-tables, plant-based]
    lat: 19.0277
    lon: 72.8551
    address: Bhaudaji Road, King's Circle, Matunga East
    soloScore: 85
    socialScore: 44
    costLevel: 1
    costNote: Idli, a dosa and filter coffee together come to less than a chain latte.
    durationMin: 35
    hours: Tue-Sun 07:00-14:30, 16:00-22:00
    bestTime: Weekday breakfast; on Sundays the wait can outlast the meal.
    whyAlone: Say "one" at the door and you are slotted into the spare place at someone's bench, past whole families waiting for their dosas.
    safetyNote: Trains to Matunga are dangerously full at rush hour, so travel outside it or take a metered taxi.

  - id: mumbai-kyani
    name: Kyani & Co.
    localName: कयानी अँड कंपनी
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 18.9440
    lon: 72.8284
    address: JSS Road, opposite Metro Cinema, Marine Lines
    soloScore: 86
    socialScore: 36
    costLevel: 1
    costNote: Bun maska and chai are priced for the college students round the corner.
    durationMin: 40
    hours: Mon-Sat 07:00-20:00; Sun 07:00-18:00
    bestTime: Eight in the morning, for kheema pav and fresh mawa cake.
    whyAlone: Regulars have sat singly on these bentwood chairs with a newspaper since 1904, and the Irani café's waiters expect nothing more of you.
    safetyNote: Use the pedestrian subway at the Metro junction, and mind the steep steps at the door.

  - id: mumbai-bhau-daji-lad-museum
    name: Dr. Bhau Daji Lad Museum
    localName: डॉ. भाऊ दाजी लाड संग्रहालय
    categoryId: art
    interestIds: [museums, design, contemporary-art]
    lat: 18.9790
    lon: 72.8348
    address: 91A Dr Babasaheb Ambedkar Road, Byculla East
    soloScore: 91
    socialScore: 14
    costLevel: 1
    costNote: Even the foreigners' rate is low, and the zoo next door is ticketed apart.
    durationMin: 80
    hours: Mon,Tue,Thu-Sun 10:00-17:30
    bestTime: Thursday or Friday morning, without the weekend overflow from the zoo.
    whyAlone: A green and gold Victorian hall of old maps and tiny clay Bombayites, small enough that you can read every label.
    safetyNote: The walk from Byculla station passes under a busy flyover; cross when the locals do.

  - id: mumbai-prithvi-theatre
    name: Prithvi Theatre
    localName: पृथ्वी थिएटर
    categoryId: music
    interestIds: [theatre, cafes, comedy]
    lat: 19.1062
    lon: 72.8258
    address: 20 Janki Kutir, Juhu Church Road
    soloScore: 84
    socialScore: 58
    costLevel: 2
    costNote: Seats cost about what a good cinema charges, and the café needs no ticket.
    durationMin: 150
    hours: Tue-Sun 13:00-22:30
    bestTime: An hour before the play, having checked whether it is in Hindi or English.
    whyAlone: Seating is unreserved on benches round a thrust stage, and the queue and lantern-lit café are full of actors happy to say what is worth seeing.
    safetyNote: Latecomers are refused and Juhu is over an hour from Colaba, so plan the cab both ways.

  - id: mumbai-marine-drive
    name: Marine Drive
    localName: मरीन ड्राइव्ह
    categoryId: nature
    interestIds: [waterfronts, architecture]
    lat: 18.9440
    lon: 72.8230
    address: Netaji Subhash Chandra Bose Road
    soloScore: 87
    socialScore: 31
    costLevel: 1
    costNote: A place on the sea wall is free, and tea comes by in flasks for coins.
    durationMin: 70
    hours: Daily 05:30-23:00
    bestTime: Sunset, staying until the lamps trace the whole curve of the bay.
    whyAlone: This is where a crowded city comes to be by itself, in a long row facing the sea with its back to the Art Deco flats.
    safetyNote: Never climb down on to the tetrapods, and keep away from the wall at monsoon high tides.

  - id: mumbai-reality-tours-dharavi
    name: Dharavi walk with Reality Tours
    localName: धारावी
    categoryId: history
    interestIds: [guided-walks, crafts]
    lat: 19.0407
    lon: 72.8470
    address: Mahim Junction station; the meeting point comes with your booking
    soloScore: 64
    socialScore: 85
    costLevel: 3
    costNote: The shared tour is priced per head, and most of the profit funds classes in the district.
    durationMin: 150
    bestTime: A weekday morning departure, when the recycling yards and potteries are at work.
    whyAlone: About six people follow a local guide through the workshops, and with cameras banned the group spends the time talking about what it sees.
    safetyNote: Wear closed shoes for metal scraps and open drains, and stay with the guide in the dark passages.

  - id: mumbai-totos-garage
    name: Toto's Garage
    localName: टोटोज गॅरेज
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 19.0631
    lon: 72.8296
    address: 30th Road, Pali Naka, Bandra West
    soloScore: 55
    socialScore: 74
    costLevel: 2
    costNote: Draught by the mug is cheap for Bandra, so skip the pitcher.
    durationMin: 90
    hours: Daily 18:00-00:30
    bestTime: Around eight midweek, while there is still elbow room at the bar.
    whyAlone: Most people have to stand, wedged under a hanging Beetle with waiters in overalls pushing by, and the old rock songs get strangers singing together.
    safetyNote: Autos at Pali Naka run on the meter but cannot go south of Bandra; for Colaba you need a taxi.

  - id: mumbai-kanheri-caves
    name: Kanheri Caves
    localName: कान्हेरी लेणी
    categoryId: history
    interestIds: [hiking, ruins, sacred-sites]
    lat: 19.2083
    lon: 72.9060
    address: Sanjay Gandhi National Park, Borivali East
    soloScore: 77
    socialScore: 21
    costLevel: 2
    costNote: You pay three times over, for the park, the shuttle bus and the caves.
    durationMin: 210
    hours: Tue-Sun 09:00-17:00
    bestTime: Just after the monsoon, when water still runs in the rock-cut channels.
    whyAlone: Many of the hundred caves were cut for a single monk, with a stone bed and a porch over the forest where you can still sit.
    safetyNote: Leopards live in the park, so keep to the road and the cave steps and leave with the last buses.

  - id: mumbai-yoga-institute
    name: The Yoga Institute
    localName: द योगा इन्स्टिट्यूट
    categoryId: baths
    interestIds: [quiet-places, yoga, meditation]
    lat: 19.0850
    lon: 72.8433
    address: Shri Yogendra Marg, Prabhat Colony, Santacruz East
    soloScore: 82
    socialScore: 47
    costLevel: 2
    costNote: Most classes are sold by the month, so ask the office for a single session or a day camp.
    durationMin: 90
    hours: Mon-Sat 07:00-19:00
    bestTime: An early class, arranged by phone the day before.
    whyAlone: Founded in 1918 to teach ordinary householders, it puts you on a mat among clerks and grandmothers with no studio fashion to live up to.
    safetyNote: Leave Santacruz station on the east side, and watch for buses swinging out of the depot.
    activityId: yoga
    difficulty: 1
