name: Munich
otherNames: München
countryCode: DE
region: europe
lat: 48.137
lon: 11.575
timezone: Europe/Berlin
tier: wanderer

places:
  - id: munich-augustiner-braeustuben
    name: Augustiner Bräustuben
    categoryId: food
    interestIds: [shared-tables, local-classics, beer]
    lat: 48.1391
    lon: 11.5456
    address: Landsberger Straße 19
    soloScore: 56
    socialScore: 81
    costLevel: 2
    costNote: Roast pork and a Helles cost clearly less here than around Marienplatz.
    durationMin: 100
    hours: Daily 10:00-24:00
    bestTime: About 18:00, while the long tables still have gaps.
    whyAlone: In the brewery's former stables the waiters slot you into any gap on a bench, and your neighbours will clink glasses with each new round.
    safetyNote: Edelstoff is stronger than it tastes; trams 18 and 19 run back to the centre from Holzapfelstraße.

  - id: munich-cafe-frischhut
    name: Café Frischhut
    categoryId: coffee
    interestIds: [cafes, bakeries, local-classics]
    lat: 48.1346
    lon: 11.5749
    address: Prälat-Zistl-Straße 8
    soloScore: 85
    socialScore: 33
    costLevel: 1
    costNote: A Schmalznudel and a coffee take only loose change, so bring some.
    durationMin: 30
    hours: Mon-Sat 09:00-18:00
    bestTime: First thing, before a turn round the Viktualienmarkt next door.
    whyAlone: There are only a handful of things to order, and watching the dough being stretched and fried in the window fills the time a companion would.
    safetyNote: The pastries arrive straight from the hot fat, so give yours a minute.

  - id: munich-alte-pinakothek
    name: Alte Pinakothek
    categoryId: art
    interestIds: [galleries, museums]
    lat: 48.1483
    lon: 11.5700
    address: Barer Straße 27
    soloScore: 93
    socialScore: 11
    costLevel: 2
    costNote: Sunday admission has long been a token sum.
    durationMin: 120
    hours: Tue,Wed 10:00-20:00; Thu-Sun 10:00-18:00
    bestTime: The late opening on Tuesday or Wednesday, when the Rubens hall is nearly empty.
    whyAlone: The upper rooms run in one straight line, so you need no plan, and Dürer's self-portrait of 1500 is best stared down one to one.
    safetyNote: The twin staircases are very long; ask at the cloakroom for the lift.

  - id: munich-muellersches-volksbad
    name: Müller'sches Volksbad
    categoryId: baths
    interestIds: [bathhouses, swimming, architecture]
    lat: 48.1320
    lon: 11.5884
    address: Rosenheimer Straße 1
    soloScore: 90
    socialScore: 20
    costLevel: 1
    costNote: A swim is charged at the city pool tariff, and the Roman-Irish steam bath is a dearer ticket.
    durationMin: 90
    hours: Daily 07:30-23:00
    bestTime: After 20:30, when the lamps are lit under the vault and the lanes thin out.
    whyAlone: You get a wooden changing cabin of your own beside an art nouveau pool of 1901, and backstroke gives the best view of the stucco.
    safetyNote: Leave by the Ludwigsbrücke trams at night, since the Isar path behind the baths is poorly lit.
    activityId: swimming
    difficulty: 1

  - id: munich-unterfahrt
    name: Jazzclub Unterfahrt
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 48.1357
    lon: 11.6005
    address: Einsteinstraße 42
    soloScore: 84
    socialScore: 42
    costLevel: 3
    costNote: Touring bands carry a proper concert price, while the Sunday jam is cheap.
    durationMin: 150
    hours: Daily 19:30-01:00
    bestTime: Come when the doors open to claim a stool at the bar.
    whyAlone: The audience in this old Haidhausen beer cellar falls silent for the sets, so sitting by yourself looks just like sitting with friends.
    safetyNote: The way in is through a courtyard and down a long cellar passage; Max-Weber-Platz U-Bahn is close.

  - id: munich-hofbraeuhaus
    name: Hofbräuhaus
    localName: Hofbräuhaus am Platzl
    categoryId: bars
    interestIds: [beer, shared-tables, traditional-music]
    lat: 48.1376
    lon: 11.5799
    address: Platzl 9
    soloScore: 51
    socialScore: 83
    costLevel: 2
    costNote: The band costs nothing, but pretzels from the roaming sellers are paid for separately.
    durationMin: 90
    hours: Daily 11:00-24:00
    bestTime: A weeknight, when the brass band plays and the stag parties are fewer.
    whyAlone: The ground-floor hall takes no bookings, so every table is a mix of strangers from several countries. Just avoid those signed Stammtisch.
    safetyNote: Evening beer comes by the litre, which makes it easy to drink twice what you meant to.

  - id: munich-nymphenburg-park
    name: Nymphenburg Palace Park
    localName: Schlosspark Nymphenburg
    categoryId: nature
    interestIds: [parks, wildlife, architecture]
    lat: 48.1582
    lon: 11.5015
    address: Schloss Nymphenburg 1
    soloScore: 84
    socialScore: 13
    costLevel: 1
    costNote: Only the palace and the four garden pavilions need tickets.
    durationMin: 120
    hours: Daily 06:00-18:00
    bestTime: Early, for the roe deer; the gates close later than this from spring to autumn.
    whyAlone: Bicycles are banned, and a quiet walker in the woods behind the Amalienburg stands a fair chance of deer and a roosting tawny owl.
    safetyNote: The park is walled and its side gates are locked before the main one, so read the board going in.

  - id: munich-boulderwelt-ost
    name: Boulderwelt München Ost
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 48.1258
    lon: 11.6110
    address: Hanne-Hiob-Straße 4
    soloScore: 76
    socialScore: 62
    costLevel: 2
    costNote: Coming early on a weekday earns a lower day rate; shoes are hired separately.
    durationMin: 120
    hours: Daily 07:00-23:00
    bestTime: A weekday afternoon, before the after-work rush from the Werksviertel.
    whyAlone: Munich's weekend alpinists train here midweek, and trying the same problem as someone else is the usual way into a talk about the mountains.
    safetyNote: The mats get crowded in the evening, so look up before walking under an overhang.
    activityId: climbing
    difficulty: 2

  - id: munich-deutsches-museum
    name: Deutsches Museum
    categoryId: art
    interestIds: [museums, science]
    lat: 48.1299
    lon: 11.5834
    address: Museumsinsel 1
    soloScore: 86
    socialScore: 23
    costLevel: 2
    costNote: The day ticket includes most of the live demonstrations.
    durationMin: 210
    hours: Daily 09:00-17:00
    bestTime: A sunny weekday, because rain sends every family in Munich here.
    whyAlone: No two people want the same halls on this island of machines. By yourself you can skip the aircraft and give an hour to the cipher devices.
    safetyNote: Rebuilding has moved the entrance to the Corneliusbrücke end, so follow the signs over any old map.
