name: Funchal
otherNames: Madeira
countryCode: PT
region: europe
lat: 32.6482
lon: -16.9084
timezone: Atlantic/Madeira
tier: wanderer

places:
  - id: funchal-rei-da-poncha
    name: Rei da Poncha
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 32.6478
    lon: -16.9062
    address: Rua da Alfândega
    soloScore: 55
    socialScore: 76
    costLevel: 1
    costNote: Each small glass is cheap and comes with something salty to nibble.
    durationMin: 60
    hours: Daily 12:00-02:00
    bestTime: From 21:00, when the crowd spills across the lane.
    whyAlone: Islanders and hikers stand about outside with rum, honey and lemon, and which poncha is the proper one is an argument anybody may join.
    safetyNote: Poncha tastes like juice and is mostly cane spirit; two is plenty.
  - id: funchal-venda-velha
    name: Venda Velha
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 32.6478
    lon: -16.9008
    address: Rua de Santa Maria 170
    soloScore: 52
    socialScore: 73
    costLevel: 2
    costNote: Old-town prices, a little above a village bar, with peanuts thrown in.
    durationMin: 90
    hours: Sun-Thu 15:00-24:00; Fri,Sat 15:00-01:00
    bestTime: Late on Friday, when the street outside becomes the party.
    whyAlone: It is fitted out as an old Madeiran grocery, with so few seats that most people drink on their feet in one mixed crowd.
    safetyNote: Walk back along the lit seafront once the restaurants on Rua de Santa Maria have shut.
  - id: funchal-bela-5
    name: Snack Bar Bela 5
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: 32.6486
    lon: -16.9005
    address: Rua Bela de São Tiago 5
    soloScore: 78
    socialScore: 39
    costLevel: 2
    costNote: Fish plates undercut the restaurants one street nearer the sea.
    durationMin: 55
    bestTime: Early for lunch or dinner, as there are only a few tables.
    whyAlone: A small family dining room above the tourist strip, where scabbardfish or tuna comes as a full plate for one and nobody waves a menu at you.
    safetyNote: The street has hardly any pavement, so wait for your table close to the wall.
  - id: funchal-golden-gate
    name: Golden Gate Grand Café
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 32.6477
    lon: -16.9095
    address: Avenida Arriaga 29
    soloScore: 83
    socialScore: 25
    costLevel: 3
    costNote: You pay for the corner; coffee and cake are better value than a meal.
    durationMin: 50
    hours: Daily 09:00-23:00
    bestTime: Early evening, once the cruise passengers have gone back aboard.
    whyAlone: Travellers off the ships have sat at this corner since 1841 to watch the avenue, and a wicker chair facing outwards is all the occupation you need.
    safetyNote: Fallen jacaranda flowers make the mosaic pavement slippery in spring.
  - id: funchal-lavradores
    name: Mercado dos Lavradores
    categoryId: markets
    interestIds: [local-markets, seafood]
    lat: 32.6487
    lon: -16.9038
    address: Largo dos Lavradores
    soloScore: 77
    socialScore: 42
    costLevel: 2
    costNote: Exotic fruit upstairs is very dear; ask the price per kilo before it is bagged.
    durationMin: 45
    hours: Mon-Fri 07:00-19:00; Sat 07:00-14:00
    bestTime: Friday at 08:00, when growers come in and the fish hall is busy.
    whyAlone: From the stairs above the fish hall you can watch tuna and black scabbardfish being cut for as long as you please without being in the way.
    safetyNote: Free tastings lead to a hard sell, and you are entitled to walk off.
  - id: funchal-monte-palace
    name: Monte Palace Tropical Garden
    localName: Jardim Tropical Monte Palace
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 32.6742
    lon: -16.9015
    address: Caminho do Monte 174
    soloScore: 86
    socialScore: 16
    costLevel: 3
    costNote: The cable car is a separate ticket, and the town bus is much cheaper.
    durationMin: 150
    hours: Daily 09:30-18:00
    bestTime: At opening, before cloud settles on Monte.
    whyAlone: Paths fork endlessly down a ravine of cycads, koi ponds and old tile panels, which suits someone who need not agree on the next turn.
    safetyNote: Pebbled slopes stay damp all day, and the way out is a stiff climb.
  - id: funchal-pico-do-areeiro
    name: Pico do Areeiro ridge path
    localName: Pico do Areeiro
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 32.7355
    lon: -16.9287
    address: PR1 trailhead, Pico do Areeiro
    soloScore: 71
    socialScore: 38
    costLevel: 2
    costNote: Allow for a trail fee, booked online, and a seat in a hikers' minibus.
    durationMin: 300
    hours: Daily 08:00-17:00
    bestTime: First light on a settled day, after checking which sections are open.
    whyAlone: Shared transfers mean you need no car, and the stairways along the ridge are walked by enough people that you are seldom out of sight.
    safetyNote: Sheer drops, rockfall and sudden fog are real here; carry a torch and never pass a closed gate.
    activityId: hiking
    difficulty: 3
  - id: funchal-barreirinha
    name: Barreirinha sea baths
    localName: Complexo Balnear da Barreirinha
    categoryId: baths
    interestIds: [waterfronts, swimming]
    lat: 32.6470
    lon: -16.8972
    address: Largo do Socorro
    soloScore: 82
    socialScore: 37
    costLevel: 1
    costNote: Admission is pocket change, with loungers hired separately.
    durationMin: 90
    hours: Daily 09:00-18:00
    bestTime: Morning, when the old-town regulars take their daily dip.
    whyAlone: Ladders drop from concrete decks straight into deep Atlantic water, and many of the bathers are pensioners who come down by themselves all year.
    safetyNote: You are out of your depth at once, and swell makes the ladders hard; heed the flag.
    activityId: swimming
    difficulty: 2
  - id: funchal-ventura
    name: Ventura do Mar Desertas trip
    localName: Ventura Nature Emotions
    categoryId: nature
    interestIds: [outdoors, wildlife, boats]
    lat: 32.6457
    lon: -16.9103
    address: Marina do Funchal
    soloScore: 62
    socialScore: 81
    costLevel: 4
    costNote: The full-day sail is a splurge, with lunch on board included.
    durationMin: 540
    bestTime: A calm day between May and October; sailings are few, so reserve.
    whyAlone: A day on a small yacht to the monk seal reserve turns a dozen strangers into lookouts, calling dolphins and shearwaters to one another.
    safetyNote: The crossing is hours of open sea, so take any seasickness tablet before boarding.
