name: Tirana
countryCode: AL
region: europe
lat: 41.328
lon: 19.819
timezone: Europe/Tirane
tier: wanderer

places:
  - id: tirana-oda
    name: Oda
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 41.3315
    lon: 19.8246
    address: Just north of Pazari i Ri
    soloScore: 69
    socialScore: 51
    costLevel: 2
    costNote: Vegetable dishes are cheap enough to order two; pay in lek for the better rate.
    durationMin: 65
    hours: Daily 12:00-23:00
    bestTime: Before 19:00, when a single diner can still pick a corner.
    whyAlone: Benches run round the walls of an old Tirana house, so you face the room instead of an empty chair, and the stuffed aubergine comes sized for one.
    safetyNote: The mulberry raki offered afterwards is a good deal stronger than shop spirits.

  - id: tirana-komiteti
    name: Komiteti
    localName: Komiteti Kafe Muzeum
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 41.3233
    lon: 19.8226
    address: Rruga Fatmir Haxhiu
    soloScore: 74
    socialScore: 48
    costLevel: 2
    costNote: Raki is poured in small, inexpensive measures, so comparing a few is affordable.
    durationMin: 70
    hours: Daily 08:00-24:00
    bestTime: Early evening, while you can still walk round the rooms and look.
    whyAlone: Radios, sideboards and crockery from communist-era homes cover every wall, giving you plenty to study between a quince raki and a walnut one.
    safetyNote: Side streets behind the Pyramid have broken kerbs and the odd open drain, so light your way.

  - id: tirana-hemingway-bar
    name: Hemingway Bar
    categoryId: bars
    interestIds: [cocktails, jazz]
    lat: 41.3296
    lon: 19.8123
    address: Rruga Kont Urani
    soloScore: 60
    socialScore: 76
    costLevel: 3
    costNote: Classic cocktails are reasonable, but ask before choosing an aged rum from the top shelf.
    durationMin: 90
    hours: Daily 18:00-01:00
    bestTime: About 21:00, when the regulars have overflowed on to the pavement.
    whyAlone: This pocket-sized rum and jazz bar behaves like a private club that anyone may join, and with so few seats a newcomer is soon part of someone's table.
    safetyNote: It is on a residential back street, so have the staff ring a metered taxi if you stay late.

  - id: tirana-free-tour
    name: Tirana Free Tour
    categoryId: history
    interestIds: [guided-walks, architecture]
    lat: 41.3286
    lon: 19.8194
    address: Sheshi Skënderbej, on the Opera steps
    soloScore: 60
    socialScore: 78
    costLevel: 1
    costNote: No fee is set, and a tip in lek or euros is expected at the finish.
    durationMin: 130
    hours: Daily 10:00-12:15
    bestTime: The 10:00 walk, before the square heats up; later ones change with the season.
    whyAlone: Guides tell their own families' stories of the dictatorship, and the group is where people find others to share a minibus to Berat or Shkodër.
    safetyNote: Drivers often ignore zebra crossings, so cross the boulevard with the whole group.

  - id: tirana-house-of-leaves
    name: House of Leaves
    localName: Shtëpia me Gjethe
    categoryId: art
    interestIds: [museums, memorials]
    lat: 41.3266
    lon: 19.8165
    address: Rruga Ibrahim Rugova
    soloScore: 92
    socialScore: 9
    costLevel: 2
    costNote: Have lek with you for the ticket desk, which may not take cards.
    durationMin: 85
    hours: Tue-Sun 09:00-16:00
    bestTime: First thing, because the small rooms clog once a group comes in.
    whyAlone: The secret police's listening post is a warren of cramped rooms full of bugs and dense files, best read at one person's speed and in silence.
    safetyNote: One room lists torture methods in detail and can be walked past.

  - id: tirana-bunkart-1
    name: Bunk'Art 1
    categoryId: history
    interestIds: [museums, architecture]
    lat: 41.3520
    lon: 19.8610
    address: Rruga Fadil Deliu
    soloScore: 85
    socialScore: 14
    costLevel: 2
    costNote: The Linza bus from the centre costs coins, and a joint ticket adds Bunk'Art 2.
    durationMin: 120
    hours: Wed-Sun 09:30-16:00
    bestTime: Morning, leaving the afternoon for the Dajti cable car next door.
    whyAlone: Hoxha's five-level nuclear shelter does its work best when the corridor ahead is empty and your own footsteps are the only sound.
    safetyNote: The way in is a long road tunnel shared with cars, and the bunker itself is cold and confined.

  - id: tirana-grand-park
    name: Grand Park and lake
    localName: Parku i Madh
    categoryId: nature
    interestIds: [parks, waterfronts]
    lat: 41.3130
    lon: 19.8240
    address: South of Sheshi Nënë Tereza
    soloScore: 82
    socialScore: 27
    costLevel: 1
    costNote: A cob of grilled corn from a path-side seller is the only likely expense.
    durationMin: 80
    hours: Daily 06:00-21:00
    bestTime: The xhiro, the sunset stroll, along the top of the dam.
    whyAlone: Half the city walks to the lake each evening with no aim but walking, so you can fall in among the joggers and domino players unremarked.
    safetyNote: After dark keep to the paved main avenue, and give the stray dogs in the woods some room.

  - id: tirana-pazari-i-ri
    name: New Bazaar
    localName: Pazari i Ri
    categoryId: markets
    interestIds: [local-markets, street-food, flea-markets]
    lat: 41.3305
    lon: 19.8246
    address: Sheshi Avni Rustemi
    soloScore: 78
    socialScore: 40
    costLevel: 1
    costNote: Fruit has fixed prices, whereas rugs and old badges are open to an offer.
    durationMin: 45
    hours: Daily 08:00-18:00
    bestTime: Towards noon, when the qofte grills round the square are lit.
    whyAlone: Under the glass roof you can buy a handful of olives or one bunch of mountain tea, and the grills alongside sell their meatballs by the piece.
    safetyNote: Raki in reused water bottles is unregulated, so stick to labelled ones.

  - id: tirana-dajti
    name: Mount Dajti and Tujani peak
    localName: Maja e Tujanit
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 41.3685
    lon: 19.9056
    address: From the upper station of the Dajti Ekspres cable car
    soloScore: 71
    socialScore: 25
    costLevel: 3
    costNote: The return cable-car ride is dear by Tirana standards, and the trail adds nothing.
    durationMin: 240
    hours: Mon,Wed,Thu,Fri,Sat,Sun 09:00-17:30
    bestTime: A dry weekend morning, when other walkers are on the ridge.
    whyAlone: The cable car makes this the one Albanian summit that needs no driver or tour group, with a waymarked climb through beech forest from the top station.
    safetyNote: The path is steep and rocky, and the main summit is a military zone, so follow the blazes to Tujani only.
    activityId: hiking
    difficulty: 2
