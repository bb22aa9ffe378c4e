name: Nairobi
countryCode: KE
region: africa
lat: -1.283
lon: 36.817
timezone: Africa/Nairobi
tier: wanderer

places:
  - id: nairobi-karura-forest
    name: Karura Forest
    categoryId: nature
    interestIds: [parks, hiking, wildlife]
    lat: -1.2470
    lon: 36.8155
    address: Gate A, Limuru Road
    soloScore: 87
    socialScore: 20
    costLevel: 2
    costNote: The gates take no cash, so have M-Pesa or a card ready for the non-resident rate.
    durationMin: 150
    hours: Daily 06:00-18:00
    bestTime: Before 09:00, when duikers are on the tracks and colobus monkeys are feeding.
    whyAlone: The forest is fenced and every junction is numbered, so you can find the waterfall and caves without a guide, among Nairobians out running by themselves.
    safetyNote: Red clay turns slick after rain; note the scouts' phone number at the gate and be out before dusk.
    activityId: hiking
    difficulty: 1
  - id: nairobi-national-museum
    name: Nairobi National Museum
    categoryId: art
    interestIds: [museums, science]
    lat: -1.2740
    lon: 36.8145
    address: Museum Hill Road
    soloScore: 89
    socialScore: 17
    costLevel: 3
    costNote: Payment goes through the government's eCitizen system, and the snake park is extra.
    durationMin: 120
    hours: Daily 08:30-17:30
    bestTime: After 14:30, once the school buses have left.
    whyAlone: One small, dim room holds Turkana Boy and some of the oldest human skulls ever found, and between school parties you can be alone with them.
    safetyNote: Bags are snatched on the footpaths round the Museum Hill interchange, so ride to the door.
  - id: nairobi-nai-nami
    name: Nai Nami storytelling walk
    categoryId: history
    interestIds: [guided-walks]
    lat: -1.2853
    lon: 36.8247
    address: Moi Avenue, near Kencom House; the exact spot comes with the booking
    soloScore: 58
    socialScore: 89
    costLevel: 3
    costNote: The booking pays the guides' wages and usually ends with a canteen lunch.
    durationMin: 180
    bestTime: A morning slot on your first full day, to learn how downtown works.
    whyAlone: Guides who grew up on these streets walk one beside each guest or two and tell their own life story, so it is a three-hour conversation more than a tour.
    safetyNote: Leave jewellery behind, photograph only when the guide says so, and rebook if protests are called in the centre.
  - id: nairobi-alchemist
    name: The Alchemist
    categoryId: bars
    interestIds: [local-bars, clubs, live-music]
    lat: -1.2626
    lon: 36.8040
    address: Parklands Road, Westlands
    soloScore: 54
    socialScore: 79
    costLevel: 3
    costNote: Expect a gate charge on DJ nights, and pay each food counter separately.
    durationMin: 160
    hours: Tue-Sun 16:00-02:00
    bestTime: Midweek at about 20:00, while it is still possible to hear a name.
    whyAlone: An open yard of food stands, pallet seats and a stage keeps everyone circulating, so nobody can tell who arrived with whom.
    safetyNote: Drink spiking is a known problem in Westlands; hold on to your glass and leave alone in a booked car.
  - id: nairobi-kosewe
    name: K'Osewe Ranalo Foods
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: -1.2829
    lon: 36.8220
    address: Kimathi Street
    soloScore: 74
    socialScore: 43
    costLevel: 2
    costNote: Whole tilapia is priced by size, with ugali and greens added cheaply.
    durationMin: 55
    hours: Daily 10:00-22:00
    bestTime: Weekday lunch, a little before the offices empty at 13:00.
    whyAlone: Lawyers and clerks sit down singly to Lake Victoria fish and brown ugali here. Wash at the tap, eat with your right hand and copy the next table.
    safetyNote: Keep your phone pocketed on Kimathi Street, and do not walk on through the centre after dark.
  - id: nairobi-geco-cafe
    name: Geco Café
    categoryId: music
    interestIds: [live-music, jazz]
    lat: -1.2925
    lon: 36.7620
    address: Mbaazi Avenue, Lavington
    soloScore: 56
    socialScore: 73
    costLevel: 3
    costNote: The bands normally play without a cover, and the menu is priced to match.
    durationMin: 140
    hours: Daily 08:00-23:00
    bestTime: By 18:30 on a band night, before the last seats go.
    whyAlone: What began beside a car wash is now where Nairobi's jazz and Afro-soul players sit in, and it gets so full that sharing a table is assumed.
    safetyNote: Mbaazi Avenue is unlit and jammed with parked cars at night; wait by the guards for your ride.
  - id: nairobi-unseen
    name: Unseen Nairobi
    categoryId: music
    interestIds: [cinema]
    lat: -1.2905
    lon: 36.7905
    address: Wood Avenue Park Apartments, Wood Avenue, Kilimani
    soloScore: 88
    socialScore: 32
    costLevel: 2
    costNote: A film costs about the same as at a mall, and the few seats are best reserved.
    durationMin: 140
    hours: Tue-Sun 14:00-23:00
    bestTime: The evening show, after watching the sun go down from the terrace.
    whyAlone: A tiny rooftop cinema shows African and independent films to a few dozen people, with a bar outside the door where waiting alone looks natural.
    safetyNote: It is at the top of a block of flats with little signage; be dropped at the gate and ask the guard.
  - id: nairobi-climb-bluesky
    name: Climb BlueSky
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: -1.2585
    lon: 36.8185
    address: Diamond Plaza, Masari Road, Parklands
    soloScore: 70
    socialScore: 66
    costLevel: 2
    costNote: A day pass has no time limit, and shoe hire is a small addition.
    durationMin: 120
    hours: Tue-Fri 14:00-21:00; Sat,Sun 10:00-18:00
    bestTime: A weekday evening, followed by bhajias in the food court downstairs.
    whyAlone: Kenya's climbing scene is small enough to fit in this one top-floor gym, so a session on the boulders can bring an invitation to the crags at Lukenya.
    safetyNote: Nairobi's altitude tires the forearms early, so climb down instead of jumping on your first days.
    activityId: climbing
    difficulty: 1
  - id: nairobi-prestige-bookshop
    name: Prestige Bookshop
    categoryId: coffee
    interestIds: [bookshops]
    lat: -1.2855
    lon: 36.8232
    address: Mama Ngina Street
    soloScore: 86
    socialScore: 30
    costLevel: 1
    costNote: Kenyan editions of Ngũgĩ and Grace Ogot are the bargains of the shop.
    durationMin: 35
    hours: Mon-Sat 09:00-18:00
    bestTime: Mid-morning, when the staff are free to pull things off the high shelves.
    whyAlone: The aisles take one browser at a time, and the front table is as good a survey of new African writing as you will find in the region.
    safetyNote: Safari touts fall into step with visitors on this street; do not go with them to an office.
