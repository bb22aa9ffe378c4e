name: Zagreb
countryCode: HR
region: europe
lat: 45.814
lon: 15.978
timezone: Europe/Zagreb
tier: wanderer

places:
  - id: zagreb-la-struk
    name: La Štruk
    categoryId: food
    interestIds: [local-classics, bakeries]
    lat: 45.8149
    lon: 15.9768
    address: Skalinska 5
    soloScore: 77
    socialScore: 24
    costLevel: 2
    costNote: One baked dish is a full meal at the price of a pizza.
    durationMin: 50
    hours: Daily 11:00-22:00
    bestTime: Around 16:00, the only lull in the queue.
    whyAlone: The kitchen makes nothing but štrukli, each baked in its own earthenware dish, so no part of the menu assumes a second fork.
    safetyNote: The dish comes straight from the oven and the cheese stays scalding for several minutes.

  - id: zagreb-broken-relationships
    name: Museum of Broken Relationships
    localName: Muzej prekinutih veza
    categoryId: art
    interestIds: [museums]
    lat: 45.8150
    lon: 15.9735
    address: Ćirilometodska 2
    soloScore: 95
    socialScore: 16
    costLevel: 2
    costNote: It is privately run, with a ticket close to those of the city's own museums.
    durationMin: 70
    hours: Daily 10:00-21:00
    bestTime: After 19:00, when the Upper Town's gas lamps are lit and the rooms thin out.
    whyAlone: Each donated object comes with a stranger's account of how love ended. They are easier to laugh or cry over without someone reading beside you.
    safetyNote: The Upper Town is deserted late; Radićeva is a busier way down than the stairways.

  - id: zagreb-dolac
    name: Dolac Market
    localName: Tržnica Dolac
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 45.8143
    lon: 15.9773
    address: Dolac 9
    soloScore: 79
    socialScore: 43
    costLevel: 1
    costNote: Coins are enough for cornbread, fresh cheese and a bag of fruit.
    durationMin: 45
    hours: Mon-Sat 07:00-14:00; Sun 07:00-13:00
    bestTime: Friday or Saturday by 09:00; follow the signs if building work has moved the stalls.
    whyAlone: The kumice, women who bring cheese and cream in from the villages, will sell a single helping and often press a taste on you first.
    safetyNote: Have small change ready so that your wallet stays put on the crowded steps from the main square.

  - id: zagreb-booksa
    name: Booksa
    categoryId: coffee
    interestIds: [cafes, libraries]
    lat: 45.8123
    lon: 15.9862
    address: Martićeva 14d
    soloScore: 90
    socialScore: 39
    costLevel: 1
    costNote: It is a club, so expect a token membership fee on top of your first tea.
    durationMin: 75
    hours: Tue-Sun 11:00-20:00
    bestTime: Weekday afternoons, outside its long summer closure.
    whyAlone: In a city where coffee means company, this literary club is the room where people come to read, with shelves of regional writing to borrow from.
    safetyNote: Some façades along Martićeva still shed plaster since the earthquake, so heed taped-off pavements.

  - id: zagreb-krivi-put
    name: Krivi put
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 45.8048
    lon: 15.9656
    address: Savska cesta 14
    soloScore: 51
    socialScore: 72
    costLevel: 1
    costNote: Half-litres are priced for students and fetched from the bar.
    durationMin: 100
    hours: Daily 12:00-24:00
    bestTime: A warm evening from 20:00, once the benches have filled.
    whyAlone: The big yard gets so full of students and gig-goers that asking for the end of a bench is routine, and the talk switches to English readily.
    safetyNote: Smoking is the norm here, and the covered parts get thick with it in winter.

  - id: zagreb-swanky-monkey-garden
    name: Swanky Monkey Garden
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 45.8137
    lon: 15.9685
    address: Ilica 50
    soloScore: 58
    socialScore: 78
    costLevel: 2
    costNote: Non-guests walk in for nothing and pay ordinary city-centre bar prices.
    durationMin: 110
    hours: Daily 12:00-24:00
    bestTime: Evenings with a DJ, usually towards the weekend.
    whyAlone: The terraces of this old dry-cleaning works belong to a hostel, so people travelling by themselves mix with locals and introductions are expected.
    safetyNote: Trams on Ilica pass within an arm's length of the narrow pavement as you come out.

  - id: zagreb-kinoteka
    name: Kino Kinoteka
    categoryId: music
    interestIds: [cinema]
    lat: 45.8116
    lon: 15.9622
    address: Kordunska 1
    soloScore: 92
    socialScore: 19
    costLevel: 1
    costNote: Tickets are a good deal cheaper than at the shopping-centre cinemas.
    durationMin: 120
    hours: Daily 16:00-22:30
    bestTime: A weeknight, picking a film whose original language you know.
    whyAlone: Croatia subtitles rather than dubs, so this one-screen neighbourhood art house just off Ilica gives you an evening among locals with no Croatian needed.
    safetyNote: Kordunska is a sleepy side street; walk up to Ilica for a tram when the film ends.

  - id: zagreb-sljeme
    name: Sljeme by the Leustek trail
    localName: Sljeme
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 45.8994
    lon: 15.9475
    address: Medvednica Nature Park, from the Dolje tram terminus
    soloScore: 76
    socialScore: 44
    costLevel: 1
    costNote: Walking up costs a tram fare; the cable car down is the dearer part.
    durationMin: 270
    hours: Daily 08:00-16:00
    bestTime: Sunday morning, when half of Zagreb is on the path.
    whyAlone: A tram takes you to the foot of the mountain, red-and-white blazes lead to the top, and bean stew is eaten at common tables in the huts.
    safetyNote: Wind can stop the cable car, so keep enough daylight to walk down, and check for ticks from spring.
    activityId: hiking
    difficulty: 2

  - id: zagreb-maksimir
    name: Maksimir Park
    localName: Park Maksimir
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 45.8260
    lon: 16.0180
    address: Maksimirski perivoj
    soloScore: 83
    socialScore: 18
    costLevel: 1
    costNote: Only the zoo in the southern corner sells tickets.
    durationMin: 100
    hours: Daily 07:00-19:00
    bestTime: Spring mornings, when the woodpeckers are drumming.
    whyAlone: Past the belvedere the lawns give way to old oak forest and lakes, where one quiet walker sees far more terrapins and birds than a family does.
    safetyNote: Dinamo's stadium faces the main gate, so avoid the tram stop around big matches.
