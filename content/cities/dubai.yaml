name: Dubai
countryCode: AE
region: middle-east-caucasus
lat: 25.2048
lon: 55.2708
timezone: Asia/Dubai
tier: wanderer

places:
  - id: dubai-ravi
    name: Ravi Restaurant, Satwa
    localName: مطعم راوي
    categoryId: food
    interestIds: [local-classics]
    lat: 25.2337
    lon: 55.2790
    address: Al Satwa Road, Satwa
    soloScore: 83
    socialScore: 33
    costLevel: 1
    costNote: Dal, bread and tea come to less than a bottle of water in a hotel bar.
    durationMin: 45
    hours: Daily 05:00-02:00
    bestTime: A winter night at a pavement table; it pauses for Friday midday prayers.
    whyAlone: Taxi drivers have eaten alone at this Pakistani canteen since 1978. One curry and a hot naan is a normal order, and it arrives before you have opened your phone.
    safetyNote: Cross Satwa Road at the signals, as traffic is quick and jaywalking is fined.

  - id: dubai-smccu
    name: Sheikh Mohammed Centre for Cultural Understanding
    localName: مركز الشيخ محمد بن راشد للتواصل الحضاري
    categoryId: food
    interestIds: [shared-tables, local-classics, guided-walks]
    lat: 25.2638
    lon: 55.3003
    address: House 26, Al Mussallah Road, Al Fahidi
    soloScore: 67
    socialScore: 87
    costLevel: 3
    costNote: Meals are booked and paid for online, with breakfast the cheapest.
    durationMin: 90
    bestTime: Early in your stay; breakfasts, lunches and dinners fall on set days.
    whyAlone: Guests sit on cushions round one Emirati spread in a wind-tower house while a local host takes any question at all, from dress to dating.
    safetyNote: Cover shoulders and knees, and ask for a chair if ninety minutes on the floor would hurt.

  - id: dubai-frying-pan-adventures
    name: Frying Pan Adventures food walk
    categoryId: history
    interestIds: [guided-walks, street-food, shared-tables]
    lat: 25.2633
    lon: 55.3243
    address: Al Rigqa, Deira; the meeting point comes with your booking
    soloScore: 64
    socialScore: 89
    costLevel: 4
    costNote: As dear as a smart dinner, but every tasting on the route is included.
    durationMin: 240
    bestTime: The evening Middle Eastern walk, between November and March.
    whyAlone: A dozen or so people work through Deira's Palestinian, Iraqi and Lebanese kitchens together, tearing into platters that are never sold for one.
    safetyNote: You stand and walk for about four hours in humid air; send dietary limits when you book.

  - id: dubai-creek-abra
    name: Bur Dubai Abra Station
    localName: محطة عبرة بر دبي
    categoryId: nature
    interestIds: [waterfronts, boats]
    lat: 25.2650
    lon: 55.2918
    address: Dubai Creek, at the west end of the Old Souk
    soloScore: 88
    socialScore: 23
    costLevel: 1
    costNote: The fare is small change, handed to the boatman once you are afloat.
    durationMin: 20
    hours: Daily 06:00-24:00
    bestTime: Sundown, when the call to prayer carries over the water.
    whyAlone: The wooden boat leaves when its bench holds twenty, mostly shop workers going home, so you cross the Creek as one more passenger rather than a sightseer.
    safetyNote: There are no rails and the boats bump as they dock, so stay seated with your feet in.

  - id: dubai-cinema-akil
    name: Cinema Akil
    localName: سينما عقيل
    categoryId: music
    interestIds: [cinema, contemporary-art]
    lat: 25.1417
    lon: 55.2260
    address: Warehouse 68, Alserkal Avenue, Al Quoz
    soloScore: 92
    socialScore: 28
    costLevel: 2
    costNote: A ticket is on a par with the malls, and the galleries next door are free.
    durationMin: 130
    hours: Daily 16:00-23:00
    bestTime: Come before 18:00 to see Alserkal's galleries ahead of the film.
    whyAlone: The Gulf's first art-house cinema is a warehouse of mismatched armchairs, where you claim one for yourself and bring in a cup of karak chai.
    safetyNote: Al Quoz is an industrial estate with few pavements; order a taxi to the gate instead of walking to the metro.

  - id: dubai-jameel-arts-centre
    name: Jameel Arts Centre
    localName: مركز جميل للفنون
    categoryId: art
    interestIds: [galleries, contemporary-art, libraries]
    lat: 25.2292
    lon: 55.3404
    address: Jaddaf Waterfront
    soloScore: 91
    socialScore: 15
    costLevel: 1
    costNote: Galleries, library and sculpture park are all open without a ticket.
    durationMin: 100
    hours: Mon,Wed,Thu,Sat,Sun 10:00-20:00; Fri 12:00-20:00
    bestTime: Mid-afternoon indoors, then the creekside as it cools.
    whyAlone: White galleries alternate with small desert gardens, and the library lets anyone read at a desk, a rare Dubai seat where nothing is being sold to you.
    safetyNote: Al Jaddaf metro is a shadeless 20 minutes away past building sites, too far on foot in summer.

  - id: dubai-fibber-magees
    name: Fibber Magee's
    categoryId: bars
    interestIds: [beer, games, live-music]
    lat: 25.2222
    lon: 55.2808
    address: Behind Saeed Tower One, Sheikh Zayed Road
    soloScore: 61
    socialScore: 78
    costLevel: 3
    costNote: Happy hour takes some of the sting out of a Dubai pint.
    durationMin: 120
    hours: Daily 08:00-02:00
    bestTime: Quiz night or an Irish music night; ask the bar which team is short.
    whyAlone: A windowless Irish pub down a back alley, going since 1996, with no dress code or table minimum and a row of long-time expatriates who talk to whoever takes the next stool.
    safetyNote: You must be 21 with ID, and being drunk in the street is an offence, so leave by taxi.

  - id: dubai-coffee-museum
    name: Dubai Coffee Museum
    localName: متحف القهوة
    categoryId: coffee
    interestIds: [cafes, museums, specialty-coffee]
    lat: 25.2635
    lon: 55.3009
    address: Villa 44, Al Fahidi Historical Neighbourhood
    soloScore: 85
    socialScore: 36
    costLevel: 1
    costNote: Admission is less than a cappuccino, and drinks at the bar upstairs are extra.
    durationMin: 45
    hours: Mon-Thu 09:00-17:00; Sat,Sun 09:00-17:00
    bestTime: Soon after opening, before the walking tours crowd the courtyard.
    whyAlone: A collector's grinders and roasters fill rooms too small for a group, and upstairs a reading room and brew bar let you sit out the heat over one cup.
    safetyNote: Al Fahidi's sand-coloured lanes look identical and trap the midday heat, so save the pin and carry water.

  - id: dubai-deep-dive
    name: Deep Dive Dubai
    localName: ديب دايف دبي
    categoryId: sport
    interestIds: [drop-in-sport, diving]
    lat: 25.1277
    lon: 55.2951
    address: NAS Sports Complex, Nad Al Sheba 1
    soloScore: 79
    socialScore: 44
    costLevel: 4
    costNote: Several times the cost of a sea dive, with all equipment supplied.
    durationMin: 180
    hours: Tue-Sun 09:00-18:00
    bestTime: Book it for the start of your trip, well clear of your flight home.
    whyAlone: First-timers explore the top of a sunken city in a 60-metre-deep pool with an instructor at arm's length, so no buddy or licence is needed.
    safetyNote: Read the medical form before paying, and wait a day before flying or going up the Burj Khalifa.
    activityId: diving
    difficulty: 1

meetups:
  - id: dubai-guru-nanak-darbar-langar
    title: Evening langar at Guru Nanak Darbar
    type: dinner
    venue: Guru Nanak Darbar gurdwara, Jebel Ali Village
    lat: 25.0273
    lon: 55.1134
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 19:00
    durationMin: 75
    expectations: The Sikh community's free vegetarian meal, eaten side by side in rows by people of any faith or none. Leave your shoes at the door, borrow a head covering, and bring no tobacco or alcohol.
    active: true
