name: Oslo
countryCode: NO
region: europe
lat: 59.913
lon: 10.746
timezone: Europe/Oslo
tier: wanderer

places:
  - id: oslo-deichman-bjorvika
    name: Deichman Bjørvika
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 59.9088
    lon: 10.7527
    address: Anne-Cath. Vestlys plass 1
    soloScore: 96
    socialScore: 22
    costLevel: 1
    costNote: It is one of the few warm seats in Oslo that requires no purchase.
    durationMin: 90
    hours: Mon-Fri 08:00-22:00; Sat,Sun 10:00-18:00
    bestTime: A weekday evening, when students give up the chairs facing the fjord.
    whyAlone: On the top floor you can step shoeless into the Future Library, a small wooden room holding manuscripts that nobody may read until 2114.
    safetyNote: Trams run quietly along the avenue between the library and the station, so cross at the signals.
  - id: oslo-badstuforening-sukkerbiten
    name: Sukkerbiten floating saunas
    localName: Oslo Badstuforening Sukkerbiten
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 59.9050
    lon: 10.7526
    address: Nylandsveien 28
    soloScore: 62
    socialScore: 79
    costLevel: 2
    costNote: Book one place in a shared session, at a fraction of hiring a whole raft.
    durationMin: 90
    hours: Daily 07:00-22:00
    bestTime: After dark in winter, with the Opera House lit across the water.
    whyAlone: Shared sessions put a dozen strangers knee to knee on a raft, and Norwegian reserve rarely survives the first joint jump into the fjord.
    safetyNote: Decks freeze in winter, and the harbour is best not swum for a day after heavy rain.
  - id: oslo-good-knight
    name: The Good Knight
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 59.9162
    lon: 10.7510
    address: Badstugata
    soloScore: 56
    socialScore: 82
    costLevel: 2
    costNote: Boards and clocks come with the price of a drink.
    durationMin: 120
    hours: Mon-Thu 15:00-00:30; Fri 15:00-02:30; Sat 13:00-02:30
    bestTime: A midweek evening, when casual players outnumber the parties.
    whyAlone: Chessboards are built into the tables of this pub, and sitting behind one with the pieces set up is understood as an invitation.
    safetyNote: Go back by Torggata, as the corner of Storgata and Brugata has an open drug scene.
  - id: oslo-syverkiosken
    name: Syverkiosken
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 59.9285
    lon: 10.7510
    address: Maridalsveien 45
    soloScore: 87
    socialScore: 39
    costLevel: 1
    costNote: A sausage in a potato pancake is as cheap as hot food gets in Norway.
    durationMin: 15
    hours: Mon-Fri 09:00-23:00; Sat,Sun 11:00-23:00
    bestTime: Halfway through a walk along the Akerselva, a few minutes to the east.
    whyAlone: One of Oslo's last hot-dog kiosks serves one customer at a time through a hatch, with advice on the home-made mustards.
    safetyNote: The river path nearby is dim at night; buses for the centre stop on Alexander Kiellands plass.
  - id: oslo-mathallen
    name: Mathallen
    localName: Mathallen Oslo
    categoryId: markets
    interestIds: [local-markets, counter-dining, seafood]
    lat: 59.9222
    lon: 10.7520
    address: Vulkan 5
    soloScore: 79
    socialScore: 42
    costLevel: 3
    costNote: Stall dishes undercut restaurants, but wine by the glass soon closes the gap.
    durationMin: 60
    hours: Tue-Sat 11:00-20:00; Sun 11:00-18:00
    bestTime: A late weekday lunch, when the cheesemongers have time to offer tastes.
    whyAlone: Counters in this former iron foundry let you try brown cheese, reindeer sausage and fish soup in amounts that suit one.
    safetyNote: Damstredet, the pretty way back to town, is steep cobble and glazes over in frost.
  - id: oslo-emanuel-vigeland-museum
    name: Emanuel Vigeland Museum
    categoryId: art
    interestIds: [museums, memorials, quiet-places]
    lat: 59.9470
    lon: 10.6927
    address: Grimelundsveien 8
    soloScore: 97
    socialScore: 3
    costLevel: 2
    costNote: Timed tickets are few and should be bought online beforehand.
    durationMin: 45
    hours: Sun 11:00-16:00
    bestTime: The first Sunday slot, allowing ten minutes for your eyes to adjust.
    whyAlone: The frescoed mausoleum echoes so long that talking is impossible, so everyone inside is effectively on their own.
    safetyNote: You must stoop under the artist's urn to get in, and the room beyond is almost black.
  - id: oslo-bla
    name: Blå
    categoryId: music
    interestIds: [live-music, jazz, clubs]
    lat: 59.9201
    lon: 10.7528
    address: Brenneriveien 9c
    soloScore: 65
    socialScore: 63
    costLevel: 2
    costNote: Door prices vary by act and stay below those of the big concert halls.
    durationMin: 150
    bestTime: A Sunday, when the lane outside holds a craft market before the music.
    whyAlone: Gigs in this graffiti-covered riverside warehouse are standing only, and the terrace benches under the willows get shared between sets.
    safetyNote: Dealers wait along the river south of here after dark, so leave by Møllergata.
  - id: oslo-vettakollen
    name: Vettakollen
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 59.9600
    lon: 10.6954
    address: Trail from Vettakollen metro station, by Skådalsveien
    soloScore: 86
    socialScore: 26
    costLevel: 1
    costNote: The trailhead lies within the metro's central fare zone.
    durationMin: 100
    hours: Daily 08:00-18:00
    bestTime: A clear September day, with a flask for the rocks at the top.
    whyAlone: Half an hour uphill from a metro platform, the whole fjord opens out, and Osloites run up alone after work as a matter of routine.
    safetyNote: Roots and slabs are sheet ice from November to April, when you need spikes and an early start.
    activityId: hiking
    difficulty: 1
  - id: oslo-hovedoya
    name: Hovedøya
    categoryId: nature
    interestIds: [waterfronts, boats, ruins]
    lat: 59.8955
    lon: 10.7310
    address: Hovedøya, by ferry from Rådhusbrygge 4
    soloScore: 89
    socialScore: 16
    costLevel: 1
    costNote: The island ferry takes an ordinary city transport ticket.
    durationMin: 150
    hours: Daily 08:00-18:00
    bestTime: A June weekday morning, before the picnic crowds land.
    whyAlone: Minutes from City Hall you can have the ruins of a Cistercian abbey to yourself, on an island too small to get lost on.
    safetyNote: Winter sailings are sparse, so photograph the return timetable at the pier.

meetups:
  - id: oslo-toyen-parkrun
    title: Tøyen parkrun
    type: run
    venue: Tøyenparken, below the Tøyenbadet pool
    lat: 59.9184
    lon: 10.7777
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:30
    durationMin: 75
    expectations: Norway's first parkrun is a hilly 5 km in laps, and walkers are welcome. Wear grips in winter and follow the others to coffee at the finish.
    active: true
