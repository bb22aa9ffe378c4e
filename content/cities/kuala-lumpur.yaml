name: Kuala Lumpur
otherNames: KL
countryCode: MY
region: asia
lat: 3.1460
lon: 101.7000
timezone: Asia/Kuala_Lumpur
tier: wanderer

places:
  - id: kuala-lumpur-yut-kee
    name: Yut Kee
    localName: 镒记
    categoryId: food
    interestIds: [local-classics, shared-tables, historic-cafes]
    lat: 3.1565
    lon: 101.7002
    address: 1 Jalan Kamunting
    soloScore: 83
    socialScore: 52
    costLevel: 2
    costNote: Kaya toast and kopi take small change; the rolled roast pork is the dearest thing to order.
    durationMin: 45
    hours: Tue-Sun 08:00-15:00
    bestTime: A weekday before nine, ahead of the waiting list at the door.
    whyAlone: This Hainanese coffee shop has been filling odd seats since 1928, so one person often gets a corner of a marble table while families wait.
    safetyNote: The queue stands in a narrow street where cars reverse out of the parking bays.

  - id: kuala-lumpur-lot-10-hutong
    name: Lot 10 Hutong
    localName: 十号胡同
    categoryId: food
    interestIds: [street-food, noodles]
    lat: 3.1464
    lon: 101.7120
    address: Lower ground floor, Lot 10, 50 Jalan Sultan Ismail
    soloScore: 87
    socialScore: 21
    costLevel: 2
    costNote: Bowls run a little above the same stalls' street prices, which pays for the air conditioning.
    durationMin: 40
    hours: Daily 10:00-22:00
    bestTime: During the afternoon downpour, or by eight while every wok is still lit.
    whyAlone: Old hawker names from across the city share one basement, so Hokkien mee and beef noodles come in single bowls without a taxi ride between them.
    safetyNote: Carry your bag round the stalls with you; the winding layout hides your table from view.

  - id: kuala-lumpur-islamic-arts-museum
    name: Islamic Arts Museum Malaysia
    localName: Muzium Kesenian Islam Malaysia
    categoryId: art
    interestIds: [museums, design, architecture]
    lat: 3.1416
    lon: 101.6898
    address: Jalan Lembah Perdana
    soloScore: 93
    socialScore: 11
    costLevel: 2
    costNote: One modest ticket covers both gallery floors, with a reduction for students.
    durationMin: 120
    hours: Daily 10:00-18:00
    bestTime: The hot hours after lunch, except Fridays, when the National Mosque fills the roads.
    whyAlone: The room of scale-model mosques and the cases of miniature Qurans reward the slow, close looking that a companion would cut short.
    safetyNote: Fast roads cut it off from Chinatown; cross by the walkway from Pasar Seni through the old railway station.

  - id: kuala-lumpur-lazat-cooking-class
    name: LaZat Cooking Class
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 3.1386
    lon: 101.6289
    address: Starts at Taman Tun Dr Ismail market; the kitchen is in Penchala Hills
    soloScore: 63
    socialScore: 88
    costLevel: 4
    costNote: Book and pay ahead; the fee includes the lunch you cook.
    durationMin: 300
    hours: Mon-Sat 08:30-14:00
    bestTime: Pick the day by its menu, and join the early walk round the Taman Tun wet market.
    whyAlone: Everyone pounds their own spice paste at a separate stove in a hillside Malay house, then the class compares results over lunch.
    safetyNote: The market floor is wet and slippery; confirm the meeting point, as the house is hard to find unaided.
    activityId: cooking
    difficulty: 1

  - id: kuala-lumpur-taps-beer-bar
    name: Taps Beer Bar
    categoryId: bars
    interestIds: [beer, live-music]
    lat: 3.1495
    lon: 101.7090
    address: One Residency, 1 Jalan Nagasari
    soloScore: 72
    socialScore: 63
    costLevel: 3
    costNote: Import duty makes craft beer dear here, so small pours are the way to try several.
    durationMin: 90
    hours: Daily 17:00-24:00
    bestTime: Soon after the offices close, when regulars come to see what has changed on the board.
    whyAlone: The city's small craft beer crowd has gathered round these rotating taps since 2011, and asking what a neighbour is drinking is opening enough.
    safetyNote: Bag snatchers on motorbikes work the Changkat side streets; wait for your ride indoors.

  - id: kuala-lumpur-havana
    name: Havana Bar & Grill
    categoryId: bars
    interestIds: [dancing, cocktails, clubs]
    lat: 3.1478
    lon: 101.7068
    address: Changkat Bukit Bintang
    soloScore: 46
    socialScore: 76
    costLevel: 3
    costNote: Mojitos cost noticeably less in the early evening than after the music starts.
    durationMin: 120
    hours: Daily 17:00-01:00
    bestTime: Friday or Saturday from ten, once the dance floor upstairs fills.
    whyAlone: Travellers and residents stand shoulder to shoulder on the terrace at the top of Changkat, and groups dissolve once the dancing starts upstairs.
    safetyNote: Drink spiking is reported on this strip, so take your glass from the bartender and keep hold of it.

  - id: kuala-lumpur-kampung-baru
    name: Kampung Baru
    categoryId: history
    interestIds: [old-streets, street-food]
    lat: 3.1634
    lon: 101.7050
    address: Jalan Raja Muda Musa
    soloScore: 78
    socialScore: 37
    costLevel: 1
    costNote: Wandering costs nothing, and the nasi lemak stalls charge by what you add to the rice.
    durationMin: 90
    hours: Daily 07:00-22:00
    bestTime: An hour before dusk, leaving over the Saloma footbridge as it lights up.
    whyAlone: One walker draws little notice among the stilt houses and banana trees of this Malay village, which holds out right under the Petronas Towers.
    safetyNote: The lanes have open drains and no pavements; cover shoulders and knees near the mosque.

  - id: kuala-lumpur-dewan-filharmonik-petronas
    name: Petronas Philharmonic Hall
    localName: Dewan Filharmonik Petronas
    categoryId: music
    interestIds: [live-music, classical]
    lat: 3.1580
    lon: 101.7115
    address: Petronas Twin Towers, KLCC
    soloScore: 86
    socialScore: 14
    costLevel: 3
    costNote: Classical programmes are usually cheaper than the film-score and pop nights.
    durationMin: 130
    bestTime: Saturday evenings in the orchestra's season; read the dress code when you book.
    whyAlone: A timber hall of about 900 seats hidden between the twin towers, where a stray single seat near the Malaysian Philharmonic is often left late.
    safetyNote: Ignore the phone and photo touts by the fountains afterwards and follow the signs to KLCC station.

  - id: kuala-lumpur-camp5
    name: Camp5 1 Utama
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 3.1502
    lon: 101.6164
    address: 5th floor, 1 Utama Shopping Centre, Petaling Jaya
    soloScore: 76
    socialScore: 64
    costLevel: 2
    costNote: Sticking to the boulders saves you the harness hire.
    durationMin: 150
    hours: Mon-Fri 14:00-22:00; Sat,Sun 10:00-20:00
    bestTime: Weeknights from seven, when the bouldering mats are full of people swapping advice.
    whyAlone: Boulders and auto-belays on top of a shopping centre mean no partner is needed, and strong local climbers come here to train for Batu Caves.
    safetyNote: Staff must check your belaying before you use the ropes, and look twice that an auto-belay is clipped.
    activityId: climbing
    difficulty: 2

meetups:
  - id: kuala-lumpur-car-free-morning
    title: KL Car Free Morning
    type: other
    venue: Dataran DBKL, Jalan Raja Laut
    lat: 3.1522
    lon: 101.6945
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-11
    startLocal: 07:00
    durationMin: 120
    expectations: Walkers, runners, skaters and cyclists set off together round a loop of closed city streets. It can pause for Ramadan and public holidays, so check that week's notice.
    active: true
