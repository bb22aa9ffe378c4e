name: Kigali
countryCode: RW
region: africa
lat: -1.9500
lon: 30.0750
timezone: Africa/Kigali
tier: wanderer

places:
  - id: kigali-genocide-memorial
    name: Kigali Genocide Memorial
    categoryId: history
    interestIds: [museums, memorials]
    lat: -1.9306
    lon: 30.0606
    address: KG 14 Avenue, Gisozi
    soloScore: 90
    socialScore: 8
    costLevel: 1
    costNote: Entry is by donation, and hiring the audio guide supports the upkeep.
    durationMin: 150
    hours: Daily 09:00-17:00
    bestTime: A morning with nothing planned after it, but not the month's last Saturday, when it opens late.
    whyAlone: People go through in silence whoever they came with. On your own you can stop when you need to, and sit in the gardens by the graves for as long as it takes.
    safetyNote: The children's room upstairs overwhelms many visitors; staff are used to it and will find you somewhere to sit.
  - id: kigali-nyamirambo-womens-center
    name: Nyamirambo Women's Center
    categoryId: markets
    interestIds: [workshops, guided-walks, cooking]
    lat: -1.9790
    lon: 30.0460
    address: KN 7 Avenue, Nyamirambo
    soloScore: 60
    socialScore: 85
    costLevel: 3
    costNote: Lunch is a small addition to the walk, and the profit funds literacy and sewing classes.
    durationMin: 200
    hours: Daily 09:00-17:00
    bestTime: The morning walk, so that it finishes with the home-cooked meal.
    whyAlone: A neighbour takes a handful of visitors to a milk bar, a hair salon and a yard where you pound cassava leaves, then all eat together in a member's front room.
    safetyNote: The lanes are steep, with deep open drains, and residents expect to be asked before a photograph.
  - id: kigali-inema-arts-center
    name: Inema Arts Center
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: -1.9440
    lon: 30.0910
    address: KG 563 Street, Kacyiru
    soloScore: 80
    socialScore: 58
    costLevel: 1
    costNote: Looking round costs nothing, and the beadwork is the affordable thing to take home.
    durationMin: 55
    hours: Daily 09:00-18:00
    bestTime: A weekday afternoon, when the resident painters are at their canvases.
    whyAlone: It is a working studio as much as a gallery, and a single visitor is often shown round by the person who made the pictures.
    safetyNote: If you leave by moto-taxi, make the rider wait until your helmet strap is fastened.
  - id: kigali-question-coffee
    name: Question Coffee
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: -1.9530
    lon: 30.1000
    address: KG 8 Avenue, Gishushu
    soloScore: 85
    socialScore: 42
    costLevel: 2
    costNote: A pour-over is everyday money, while the tasting class is booked and paid separately.
    durationMin: 55
    hours: Daily 08:00-17:00
    bestTime: Early on a weekday, before laptops claim the garden.
    whyAlone: The beans come from Rwandan women's cooperatives, and from a seat at the brew bar you will hear which hill yours grew on.
    safetyNote: Motorbikes stream past Gishushu junction and seldom stop at the zebra crossings.
  - id: kigali-public-library
    name: Kigali Public Library
    categoryId: coffee
    interestIds: [libraries, quiet-places]
    lat: -1.9347
    lon: 30.0790
    address: KN 8 Avenue, Kacyiru
    soloScore: 92
    socialScore: 18
    costLevel: 1
    costNote: Anyone may read inside without paying; only borrowing needs a membership.
    durationMin: 75
    hours: Mon-Fri 08:00-20:00; Sat 09:00-17:00
    bestTime: During an afternoon downpour in the rainy months.
    whyAlone: Rwanda's first public library has long desks of silent students, shelves on the country's history and a rooftop café facing the hills.
    safetyNote: The American embassy is next door, and its guards object to cameras pointed that way.
  - id: kigali-repub-lounge
    name: Repub Lounge
    categoryId: food
    interestIds: [local-classics, cocktails]
    lat: -1.9570
    lon: 30.0850
    address: KG 674 Street, Kimihurura
    soloScore: 65
    socialScore: 46
    costLevel: 3
    costNote: Stews come in pots meant for sharing, so ask for the smaller size.
    durationMin: 90
    hours: Mon-Sat 18:00-23:00
    bestTime: Just after dark, as the opposite hillside lights up.
    whyAlone: A goat brochette and a heap of tiny fried Lake Kivu sambaza make a dinner for one at the bar, with a deck over the valley to look at while you wait.
    safetyNote: Kimihurura's cobbled streets have unfenced gutters that are hard to see at night.
  - id: kigali-sundowner
    name: Sundowner
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: -1.9590
    lon: 30.0830
    address: Kimihurura
    soloScore: 52
    socialScore: 71
    costLevel: 2
    costNote: A big Mützig and brochettes cost less than at the rooftop lounges nearby.
    durationMin: 120
    hours: Daily 17:00-24:00
    bestTime: Friday from 20:00, when the garden fills and the music starts.
    whyAlone: Rwandans and long-stay foreigners mix round the pool table and the grill, and putting your name down for a frame is introduction enough.
    safetyNote: Take a metered car home after drinking, not the back of a motorbike.
  - id: kigali-mille-collines-pool-bar
    name: Pool bar at the Hôtel des Mille Collines
    categoryId: bars
    interestIds: [cocktails, beer]
    lat: -1.9469
    lon: 30.0619
    address: KN 6 Avenue, Kiyovu
    soloScore: 77
    socialScore: 33
    costLevel: 3
    costNote: A local beer costs a good deal more than in town, but no room key is needed to order one.
    durationMin: 75
    hours: Daily 11:00-22:00
    bestTime: Dusk on a weeknight, when the swimmers have gone and the garden cools.
    whyAlone: More than a thousand people sheltered here in 1994 and drank from this pool. The tables beside it are now taken by lone business travellers, and a book looks at home.
    safetyNote: The streets of Kiyovu are steep and nearly empty after dark, so have reception call a taxi.

meetups:
  - id: kigali-car-free-day
    title: Kigali Car Free Day
    type: other
    venue: The closed road at the Kigali Convention Centre roundabout
    lat: -1.9535
    lon: 30.0925
    rrule: FREQ=MONTHLY;BYDAY=1SU,3SU
    startDate: 2026-01-18
    startLocal: 07:00
    durationMin: 180
    expectations: Main roads close and thousands walk, jog or cycle along them to free mass workouts. There is no sign-up, so fall in with the crowd. The city sometimes calls it off, notably in April, so check its notices.
    active: true
