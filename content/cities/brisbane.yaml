name: Brisbane
countryCode: AU
region: oceania
lat: -27.468
lon: 153.028
timezone: Australia/Brisbane
tier: wanderer

places:
  - id: brisbane-taros-ramen
    name: Taro's Ramen
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: -27.4645
    lon: 153.0310
    address: 480 Queen Street
    soloScore: 88
    socialScore: 18
    costLevel: 2
    costNote: A refill of noodles for your leftover broth costs far less than a side dish.
    durationMin: 35
    hours: Mon-Fri 11:30-15:00, 17:00-20:30
    bestTime: Just after 13:30, when the tower's office workers have gone back upstairs.
    whyAlone: The noodles are made in-house and the tonkotsu is simmered from Bangalow pork. Much of the weekday trade is one person, one bowl and a phone.
    safetyNote: This end of Queen Street empties after office hours, so head back towards the mall on the main road.

  - id: brisbane-state-library
    name: State Library of Queensland
    categoryId: coffee
    interestIds: [libraries, quiet-places, architecture]
    lat: -27.4712
    lon: 153.0181
    address: Stanley Place, South Brisbane
    soloScore: 95
    socialScore: 12
    costLevel: 1
    costNote: Air conditioning, wifi and a river view are yours without buying so much as a coffee.
    durationMin: 75
    hours: Mon-Thu 10:00-20:00; Fri-Sun 10:00-17:00
    bestTime: The sticky middle of a summer day.
    whyAlone: The Red Box is a glass-ended room of timber steps jutting towards the river, where people sit apart in silence and watch the ferries.
    safetyNote: Summer storms arrive fast with hail; wait them out here before crossing the exposed Kurilpa Bridge.

  - id: brisbane-goma
    name: Gallery of Modern Art
    localName: GOMA
    categoryId: art
    interestIds: [galleries, contemporary-art, cinema]
    lat: -27.4706
    lon: 153.0171
    address: Stanley Place, South Brisbane
    soloScore: 92
    socialScore: 16
    costLevel: 1
    costNote: Most exhibitions and many of the cinematheque's films need no ticket.
    durationMin: 120
    hours: Daily 10:00-17:00
    bestTime: A weekend with a matinee on, above all a silent film with the Wurlitzer organ.
    whyAlone: Its Asian and Pacific works are often room-sized and slow to unfold, and the in-house cinema lets you turn a visit into a film on a whim.
    safetyNote: Backpacks have to be cloaked, so keep your passport and phone in a pocket.

  - id: brisbane-cloudland
    name: Cloudland
    categoryId: music
    interestIds: [dancing, clubs, cocktails]
    lat: -27.4590
    lon: 153.0343
    address: 641 Ann Street, Fortitude Valley
    soloScore: 41
    socialScore: 82
    costLevel: 3
    costNote: Cocktails are at nightclub prices, and weekends can add a cover charge.
    durationMin: 150
    hours: Thu 18:00-24:00; Fri,Sat 17:00-03:00
    bestTime: Thursday's Latin night, from the beginners' lesson on; Fridays and Saturdays are ordinary club nights.
    whyAlone: Under a sliding roof and a wall of plants, Thursday's salsa crowd swaps partners every song, so arriving without one is normal.
    safetyNote: Valley venues scan ID late at night, so bring your passport and zip it away; use a marshalled taxi rank home.
    activityId: dancing
    difficulty: 1

  - id: brisbane-netherworld
    name: Netherworld
    categoryId: bars
    interestIds: [beer, games, plant-based]
    lat: -27.4554
    lon: 153.0318
    address: Brunswick Street, Fortitude Valley
    soloScore: 74
    socialScore: 66
    costLevel: 2
    costNote: Machines run on cheap tokens, and the board games and old consoles are lent for nothing.
    durationMin: 105
    hours: Tue-Sun 12:00-24:00
    bestTime: A midweek tournament night, when novices are drawn against regulars.
    whyAlone: A row of pinball tables gives you something to do from the moment you walk in, and a four-player cabinet is an easy thing to join. The diner is all vegan.
    safetyNote: Brunswick Street around the station gets rough in the small hours of the weekend.

  - id: brisbane-riverlife
    name: Riverlife Adventure Centre
    categoryId: sport
    interestIds: [outdoors, paddling, climbing]
    lat: -27.4743
    lon: 153.0345
    address: Naval Stores, Lower River Terrace, Kangaroo Point
    soloScore: 58
    socialScore: 76
    costLevel: 3
    costNote: Guided paddles include all the kit, and those that end with food and drinks cost the most.
    durationMin: 120
    hours: Mon-Thu,Sun 09:00-17:00; Fri,Sat 09:00-21:00
    bestTime: A Friday or Saturday twilight paddle, reserved ahead.
    whyAlone: Guides keep the kayaks in a talkative bunch below the floodlit Kangaroo Point cliffs, and weekend trips finish with everyone eating on the riverbank.
    safetyNote: CityCat ferries throw a sharp wake and the tide runs hard, so stay on the guide's side of the river.
    activityId: paddling
    difficulty: 1

  - id: brisbane-streets-beach
    name: Streets Beach
    categoryId: baths
    interestIds: [waterfronts, swimming]
    lat: -27.4783
    lon: 153.0235
    address: South Bank Parklands, Stanley Street Plaza
    soloScore: 76
    socialScore: 27
    costLevel: 1
    costNote: The lagoon and showers are public, so a locker is your only expense.
    durationMin: 60
    hours: Daily 07:00-21:00
    bestTime: A summer evening, after the families leave and the towers light up across the river.
    whyAlone: A sand-edged lagoon with no surf or stingers, ten minutes' walk from the centre. You can float for half an hour without making a day trip of it.
    safetyNote: Lifeguard hours shorten outside summer, so see that someone is on duty before you get in.
    activityId: swimming
    difficulty: 1

  - id: brisbane-greeters
    name: Brisbane Greeters
    categoryId: history
    interestIds: [guided-walks, architecture]
    lat: -27.4688
    lon: 153.0236
    address: Brisbane City Hall, King George Square
    soloScore: 65
    socialScore: 86
    costLevel: 1
    costNote: The council runs the scheme and its volunteers take no payment.
    durationMin: 150
    bestTime: A morning walk booked online, which also confirms where your greeter will be waiting.
    whyAlone: A resident volunteer takes only a handful of people round the parts of town they care about, so it is a conversation from the first corner.
    safetyNote: King George Square and the bridges have no shade, and the sun here burns by mid-morning.

  - id: brisbane-davies-park-market
    name: West End Markets
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: -27.4781
    lon: 153.0054
    address: Davies Park, Montague Road and Jane Street, West End
    soloScore: 79
    socialScore: 45
    costLevel: 1
    costNote: Growers sell mangoes and other fruit off by the bowl in the last hour.
    durationMin: 75
    hours: Sat 06:00-14:00
    bestTime: About 08:00, while it is still cool beneath the figs.
    whyAlone: Stalls run under a line of huge fig trees by the river. Carry breakfast to the grass by the buskers, where everybody is sitting on the ground anyway.
    safetyNote: Fig roots buckle the path, and cyclists come quickly along Riverside Drive behind the stalls.

meetups:
  - id: brisbane-new-farm-parkrun
    title: New Farm parkrun
    type: run
    venue: Riverside path by Brisbane Powerhouse, New Farm Park
    lat: -27.4686
    lon: 153.0540
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 07:00
    durationMin: 60
    expectations: Several hundred people run or walk 5 km beside the river, starting early to beat the Queensland heat. Sign up once on the parkrun site and carry water.
    active: true
