name: Sofia
countryCode: BG
region: europe
lat: 42.698
lon: 23.324
timezone: Europe/Sofia
tier: wanderer

places:
  - id: sofia-supa-star
    name: Supa Star
    localName: Супа Стар
    categoryId: food
    interestIds: [local-classics, counter-dining]
    lat: 42.6927
    lon: 23.3311
    address: ulitsa Tsar Ivan Shishman 8
    soloScore: 90
    socialScore: 21
    costLevel: 1
    costNote: A bowl with bread costs about the same as a flat white on this street.
    durationMin: 25
    hours: Mon-Fri 11:30-19:00; Sat,Sun 12:00-19:00
    bestTime: Noon, while all of the day's pots are still full.
    whyAlone: Soup is a meal for one by nature, and here you point at tarator or tripe and carry the bowl to a perch among office workers doing the same.
    safetyNote: Loose paving slabs on Shishman tip underfoot, and in a thaw ice falls from the eaves.

  - id: sofia-free-sofia-tour
    name: Free Sofia Tour
    categoryId: history
    interestIds: [guided-walks, ruins, sacred-sites]
    lat: 42.6955
    lon: 23.3205
    address: Palace of Justice (Съдебна палата), bulevard Vitosha 2
    soloScore: 61
    socialScore: 77
    costLevel: 1
    costNote: A non-profit association runs it on whatever walkers choose to donate.
    durationMin: 130
    hours: Daily 11:00-13:15, 18:00-20:15
    bestTime: Be at the lions just before 18:00, for the walk that ends at dinner time.
    whyAlone: Guides cast members of the group as tsars and conspirators to act out the history, so you know several names well before the cathedral.
    safetyNote: Trams run along Alabin right beside the meeting corner, where the crowd tends to spill off the kerb.

  - id: sofia-balkan-bites
    name: Balkan Bites food walk
    categoryId: food
    interestIds: [guided-walks, local-classics]
    lat: 42.6948
    lon: 23.3291
    address: Crystal Garden (Градина „Кристал“), by the Stefan Stambolov monument
    soloScore: 59
    socialScore: 84
    costLevel: 2
    costNote: It has long run on tips, but read the current terms when you reserve.
    durationMin: 120
    hours: Daily 14:00-16:00
    bestTime: Ten minutes before the 14:00 start, after only a light lunch.
    whyAlone: Banitsa and lyutenitsa are passed round a standing circle at each stop, which lets you taste more than one person could order and starts the talk for you.
    safetyNote: Yoghurt, white cheese and walnuts are in most samples, so tell the guide about allergies at the start.

  - id: sofia-hambara
    name: Hambara
    localName: Хамбара
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 42.6902
    lon: 23.3255
    address: ulitsa 6-ti Septemvri 22
    soloScore: 54
    socialScore: 71
    costLevel: 2
    costNote: The drinks are simple and paid for in cash.
    durationMin: 90
    hours: Daily 20:00-02:00
    bestTime: Around 21:30, when the candles are all lit and the loft has begun to fill.
    whyAlone: An unmarked barn lit only by candles, with rough benches that strangers share. Everyone has a story about how they found the door.
    safetyNote: The passage in is unlit, and open flames stand by the wooden stairs, so mind scarves and note the exit.

  - id: sofia-kanaal
    name: Kanaal
    localName: Канал
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 42.6959
    lon: 23.3473
    address: bulevard Madrid 2
    soloScore: 72
    socialScore: 60
    costLevel: 3
    costNote: Bulgarian craft taps are the better value; the imported bottles add up fast.
    durationMin: 80
    hours: Mon-Sat 17:00-01:00
    bestTime: Straight after work on a weekday, when the bartenders have time to pour tasters.
    whyAlone: The long counter is where Sofia's beer obsessives sit, and asking what is new from the local brewers usually gets more than one answer.
    safetyNote: Some taxis copy the logos of reputable firms at several times the rate, so order yours by app.

  - id: sofia-dom-na-kinoto
    name: Dom na Kinoto
    localName: Дом на киното
    categoryId: music
    interestIds: [cinema]
    lat: 42.7003
    lon: 23.3246
    address: ulitsa Ekzarh Yosif 37
    soloScore: 93
    socialScore: 18
    costLevel: 2
    costNote: Cheaper than the mall screens, even during festivals.
    durationMin: 120
    hours: Daily 13:00-22:30
    bestTime: Festival weeks, such as the big one in March, when English subtitles are common.
    whyAlone: The film-makers' union's own cinema programmes documentaries and European premieres for people who come for the film and not for the date.
    safetyNote: Head south to Serdika metro afterwards; the streets towards Lions' Bridge are rougher at night.

  - id: sofia-kvadrat-500
    name: National Gallery Kvadrat 500
    localName: Квадрат 500
    categoryId: art
    interestIds: [galleries, museums]
    lat: 42.6962
    lon: 23.3348
    address: ulitsa 19-ti Fevruari 1
    soloScore: 91
    socialScore: 8
    costLevel: 2
    costNote: One ticket covers all 28 halls, though not the gallery's other branches.
    durationMin: 140
    hours: Tue-Sun 10:00-18:00
    bestTime: Any weekday, straight after the cathedral across the square.
    whyAlone: Bulgarian painters hang beside Japanese prints and Goan carvings in a maze so little visited that you may cross several halls without meeting anybody.
    safetyNote: The yellow cobbles in this part of town are notoriously slick when wet.

  - id: sofia-boyana-waterfall
    name: Boyana Waterfall
    localName: Боянски водопад
    categoryId: sport
    interestIds: [hiking, outdoors]
    lat: 42.6296
    lon: 23.2543
    address: Vitosha Nature Park, by the trail above Boyana Church
    soloScore: 74
    socialScore: 29
    costLevel: 1
    costNote: A city bus reaches the trailhead, and the park has no entry fee.
    durationMin: 220
    hours: Daily 08:00-16:00
    bestTime: A weekend in April or May, with snowmelt in the falls and company on the path.
    whyAlone: You get a real mountain climb without needing a car-share, and can go up the steep river path and return by the gentler one past the lake.
    safetyNote: The river route becomes sheet ice in winter, and mountain rescue is billed to the uninsured.
    activityId: hiking
    difficulty: 2

  - id: sofia-zhenski-pazar
    name: Women's Market
    localName: Женски пазар
    categoryId: markets
    interestIds: [local-markets, crafts]
    lat: 42.7025
    lon: 23.3188
    address: bulevard Stefan Stambolov
    soloScore: 75
    socialScore: 36
    costLevel: 1
    costNote: Troyan pottery sells here for far less than in the souvenir shops.
    durationMin: 45
    hours: Daily 08:00-18:00
    bestTime: Before 11:00, when the Middle Eastern bakeries in the side streets have hot flatbread.
    whyAlone: The city's oldest market is one long street of people shopping singly with trolleys, so you pass for a local buying a single pink tomato.
    safetyNote: Ignore the whispered offers of cigarettes, and be gone when the stalls shut and the street empties.
