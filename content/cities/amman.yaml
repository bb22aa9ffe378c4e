name: Amman
countryCode: JO
region: middle-east-caucasus
lat: 31.9525
lon: 35.9315
timezone: Asia/Amman
tier: wanderer

places:
  - id: amman-hashem
    name: Hashem Restaurant
    localName: مطعم هاشم
    categoryId: food
    interestIds: [local-classics, street-food, plant-based]
    lat: 31.9524
    lon: 35.9326
    address: King Faisal Street, Downtown
    soloScore: 84
    socialScore: 41
    costLevel: 1
    costNote: A full spread costs less than a coffee in west Amman; pay cash at the desk as you leave.
    durationMin: 35
    hours: Daily 00:00-24:00
    bestTime: About 21:00, when families fill the alley and the falafel never sits.
    whyAlone: There is no menu to puzzle over. A waiter points you to a plastic chair in the alley, and hummus, fuul, falafel and mint tea follow in bowls sized for one.
    safetyNote: Downtown turns mostly male after about 23:00; book a Careem or Uber rather than climb the stairways home.

  - id: amman-beit-sitti
    name: Beit Sitti
    localName: بيت ستي
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 31.9562
    lon: 35.9270
    address: 16 Mohammad Ali Al Saadi Street, Jabal al-Weibdeh
    soloScore: 61
    socialScore: 90
    costLevel: 4
    costNote: Ask to join an existing group, which is cheaper than a class arranged for one.
    durationMin: 180
    hours: Daily 10:00-21:00
    bestTime: The dinner class, by reservation only, eaten on the terrace in warm months.
    whyAlone: Three sisters turned their grandmother's house into a kitchen where strangers char aubergines together, cheer the flipping of the maqluba and sit down as one table.
    safetyNote: Drivers often miss the side street, so share the map pin; tahini and nuts are all over the worktop.
    activityId: cooking
    difficulty: 1

  - id: amman-jadal
    name: Jadal
    localName: جدل للمعرفة والثقافة
    categoryId: coffee
    interestIds: [cafes, workshops, traditional-music]
    lat: 31.9527
    lon: 35.9319
    address: Al Kalha Stairs, between Downtown and Jabal al-Weibdeh
    soloScore: 63
    socialScore: 79
    costLevel: 1
    costNote: Tea is cheap, and events ask a modest contribution.
    durationMin: 120
    hours: Daily 14:00-22:00
    bestTime: An evening with a language exchange or an oud session on the programme.
    whyAlone: An old courtyard house run as a commons, where young Jordanians and students of Arabic come for discussions and music and expect to pull up a chair for a newcomer.
    safetyNote: The Kalha stairs are uneven and patchily lit; going down brings you to busy streets soonest.

  - id: amman-darat-al-funun
    name: Darat al Funun
    localName: دارة الفنون
    categoryId: art
    interestIds: [galleries, contemporary-art, ruins]
    lat: 31.9542
    lon: 35.9305
    address: 13 Nadeem Al Mallah Street, Jabal al-Weibdeh
    soloScore: 93
    socialScore: 21
    costLevel: 1
    costNote: A foundation pays for it all, so only the garden café takes money.
    durationMin: 90
    hours: Mon-Thu 10:00-19:00; Sat,Sun 10:00-19:00
    bestTime: Late afternoon in any month but August, when it usually closes.
    whyAlone: Arab contemporary art is spread through hillside villas round a ruined Byzantine church, with an art library and a fountain terrace made for sitting by yourself.
    safetyNote: The houses are linked by long stone stairs; start at the top gate and work down.

  - id: amman-citadel
    name: Amman Citadel
    localName: جبل القلعة
    categoryId: history
    interestIds: [viewpoints, ruins]
    lat: 31.9543
    lon: 35.9355
    address: King Ali bin Al Hussein Street, Jabal al-Qala'a
    soloScore: 83
    socialScore: 24
    costLevel: 1
    costNote: Covered by the Jordan Pass, and inexpensive without it.
    durationMin: 100
    hours: Daily 08:00-16:00
    bestTime: In time for the afternoon call to prayer; the gates stay open later in summer.
    whyAlone: Walk past the Temple of Hercules to the Umayyad palace, where the groups thin out, and listen to the call to prayer roll in from every hill at once.
    safetyNote: Cisterns and trenches are only partly fenced, and taxis at the gate tend to refuse the meter.

  - id: amman-al-pasha-turkish-bath
    name: Al Pasha Turkish Bath
    localName: حمام الباشا
    categoryId: baths
    interestIds: [bathhouses]
    lat: 31.9480
    lon: 35.9290
    address: Mahmoud Taha Street, Jabal Amman
    soloScore: 86
    socialScore: 25
    costLevel: 3
    costNote: Steam, scrub and olive-oil massage are sold together as one circuit.
    durationMin: 120
    hours: Daily 10:00-22:00
    bestTime: The evening you get back from Petra; ring first for the women's and men's times.
    whyAlone: Staff call bathers one at a time from steam room to slab, with iced hibiscus in between, and leave you to recover in a lounge crowded with antiques.
    safetyNote: The steam room is fiercely hot, so step out before you are called if you feel faint; bring swimwear.

  - id: amman-books-at-cafe
    name: Books@Cafe
    localName: بوكس آت كافيه
    categoryId: bars
    interestIds: [local-bars, bookshops]
    lat: 31.9482
    lon: 35.9318
    address: Omar bin Al Khattab Street, Jabal Amman
    soloScore: 76
    socialScore: 59
    costLevel: 3
    costNote: Tax and service go on top of the menu, and alcohol is dear throughout Jordan.
    durationMin: 90
    hours: Daily 10:00-24:00
    bestTime: Dusk on the terrace, as the green minaret lights come on.
    whyAlone: Buy a paperback downstairs and carry it up to the terrace bar, a liberal haunt since 1997 where a woman with a beer and a book is an ordinary sight.
    safetyNote: The easy manners end at the gate; Rainbow Street is jammed with cruising cars on Thursday nights.

  - id: amman-dukes-diwan
    name: The Duke's Diwan
    localName: ديوان الدوق
    categoryId: history
    interestIds: [architecture, house-museums]
    lat: 31.9519
    lon: 35.9334
    address: 12 King Faisal Street, Downtown
    soloScore: 79
    socialScore: 57
    costLevel: 1
    costNote: The door is simply left open, with no ticket to buy.
    durationMin: 35
    bestTime: Late morning on any day but Friday, when the balcony catches the street at its busiest.
    whyAlone: A 1924 post office kept as an open drawing room of old radios and photographs. Sit down on your own and there is a fair chance of tea and a talk with whoever has dropped in.
    safetyNote: The doorway is easy to miss between shopfronts, and one long, steep flight leads up from it.

meetups:
  - id: amman-shoman-tuesday-film
    title: Tuesday film and discussion at Shoman
    type: other
    venue: Abdul Hameed Shoman Foundation, between First and Second Circles, Jabal Amman
    lat: 31.9511
    lon: 35.9197
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 18:30
    durationMin: 150
    expectations: A free world-cinema screening, held since 1989, after which the audience stays to argue about it, mostly in Arabic. The foundation's calendar gives the subtitles and any change of time in Ramadan.
    active: true
