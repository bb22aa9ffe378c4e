name: Kathmandu
countryCode: NP
region: asia
lat: 27.7120
lon: 85.3120
timezone: Asia/Kathmandu
tier: wanderer

places:
  - id: kathmandu-boudhanath
    name: Boudha Stupa
    localName: बौद्धनाथ स्तूप
    categoryId: history
    interestIds: [architecture, sacred-sites, meditation]
    lat: 27.7215
    lon: 85.3620
    address: Boudha Road
    soloScore: 91
    socialScore: 33
    costLevel: 1
    costNote: Foreigners buy a ticket at the gate; keep it in case you step out and return.
    durationMin: 100
    hours: Daily 05:00-21:00
    bestTime: Dusk, when the neighbourhood turns out to circle and the butter lamps are lit.
    whyAlone: Step into the clockwise current of people murmuring over their beads and you belong at once, for one lap or for ten.
    safetyNote: The monastery lanes behind are unlit, so leave by the main gate for a taxi.

  - id: kathmandu-yangling
    name: Yangling Tibetan Restaurant
    localName: याङलिङ तिब्बती रेस्टुरेन्ट
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 27.7159
    lon: 85.3073
    address: Kaldhara Marg, on the west edge of Thamel
    soloScore: 85
    socialScore: 32
    costLevel: 1
    costNote: A plate of momos costs less than a beer in Thamel; bring rupees.
    durationMin: 45
    hours: Mon-Fri,Sun 12:00-21:00
    bestTime: A cold evening before seven, with thenthuk soup to follow the dumplings.
    whyAlone: Ten momos make exactly one dinner, and this plain family dining room is used to trekkers coming in singly and hungry.
    safetyNote: Kaldhara is dimmer than central Thamel and roughly paved, so have a torch ready.

  - id: kathmandu-garden-of-dreams
    name: Garden of Dreams
    localName: स्वप्न बगैंचा
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 27.7142
    lon: 85.3146
    address: Tridevi Marg, Kaiser Mahal
    soloScore: 87
    socialScore: 16
    costLevel: 2
    costNote: The entry fee is modest, though the café within charges hotel prices.
    durationMin: 70
    hours: Daily 09:00-18:00
    bestTime: A weekday morning, before courting couples take all the benches.
    whyAlone: A high wall shuts out Thamel's horns and salesmen, leaving a field marshal's pavilions and a lawn where you can doze with a book.
    safetyNote: People outside who ask you to buy baby milk are running a resale trick with a nearby shop.

  - id: kathmandu-patan-museum
    name: Patan Museum
    localName: पाटन संग्रहालय
    categoryId: art
    interestIds: [museums, architecture, crafts]
    lat: 27.6734
    lon: 85.3253
    address: Patan Durbar Square, Lalitpur
    soloScore: 93
    socialScore: 13
    costLevel: 2
    costNote: It is covered by the ticket for Patan Durbar Square.
    durationMin: 120
    hours: Daily 10:30-17:30
    bestTime: Your first full day, as its labels explain the gods you will see everywhere else.
    whyAlone: Between the bronzes are cushioned window seats the size of one person, where you can watch the square through carved lattice unseen.
    safetyNote: Palace lintels are at forehead height and the wooden stairs are nearly ladders.

  - id: kathmandu-sams-bar
    name: Sam's Bar
    localName: स्याम्स बार
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 27.7163
    lon: 85.3099
    address: Chaksibari Marg, Thamel
    soloScore: 62
    socialScore: 82
    costLevel: 2
    costNote: Beer comes in big bottles with popcorn thrown in.
    durationMin: 100
    hours: Daily 16:00-23:00
    bestTime: From seven in October or April, when people are just down from the mountains.
    whyAlone: Trekkers have written over every wall of this upstairs bar, and "where have you walked?" starts a conversation at any table.
    safetyNote: Walk past the hashish whisperers and dance-bar touts below; both end in large bills or worse.

  - id: kathmandu-jazz-upstairs
    name: Jazz Upstairs
    localName: ज्याज अपस्टेयर्स
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 27.7228
    lon: 85.3206
    address: Lazimpat Road
    soloScore: 73
    socialScore: 66
    costLevel: 2
    costNote: A door charge applies only when a band is on.
    durationMin: 130
    hours: Daily 12:00-23:00
    bestTime: Wednesday or Saturday at about eight, the usual nights for live sets.
    whyAlone: Nepali players and whoever is passing through jam at arm's length from the tables, and listeners shuffle up to fit one more.
    safetyNote: Lazimpat goes quiet early, so book a ride by app instead of walking back past the palace wall.

  - id: kathmandu-pilgrims-book-house
    name: Pilgrims Book House
    localName: पिलग्रिम्स बुक हाउस
    categoryId: coffee
    interestIds: [bookshops]
    lat: 27.7137
    lon: 85.3100
    address: JP Road, Thamel
    soloScore: 92
    socialScore: 22
    costLevel: 2
    costNote: Prices are marked, which is a rest from haggling.
    durationMin: 45
    hours: Daily 09:00-20:00
    bestTime: The afternoon before a trek, for a map and a teahouse read.
    whyAlone: Shelves of Himalayan expedition memoirs and the shop's own reprints of forgotten travellers can swallow an hour that nobody else is counting.
    safetyNote: Motorbikes skim the doorstep, even in the parts of Thamel signed for walkers.

  - id: kathmandu-astrek-climbing-wall
    name: Astrek Climbing Wall
    localName: एस्ट्रेक क्लाइम्बिङ वाल
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 27.7177
    lon: 85.3128
    address: Bhagwan Bahal, Thamel
    soloScore: 72
    socialScore: 69
    costLevel: 2
    costNote: Bouldering alone is the cheapest ticket; gear and a belayer add to it.
    durationMin: 120
    hours: Daily 10:00-20:00
    bestTime: After four, when the local climbers turn up to train.
    whyAlone: Nepal's sport climbers treat this courtyard as their clubhouse, so it is the place to find a rope partner for the crags at Nagarjun.
    safetyNote: Look over hired harnesses for wear, and watch a stranger belay before you lead on their rope.
    activityId: climbing
    difficulty: 2

  - id: kathmandu-socialtours-cooking
    name: Socialtours cooking class
    localName: सोसल टुर्स
    categoryId: markets
    interestIds: [workshops, cooking, noodles]
    lat: 27.7137
    lon: 85.3124
    address: Off Tridevi Marg, Thamel
    soloScore: 65
    socialScore: 88
    costLevel: 3
    costNote: Ingredients and the meal are included; ask how payment works when you reserve.
    durationMin: 180
    bestTime: Book the Cook Like a Local session a day or two ahead, and skip breakfast.
    whyAlone: You shop for the filling together, then sit round one table pleating momos, and everyone's lopsided first attempts break the ice.
    safetyNote: The walk to the vegetable sellers is through motorbike traffic, so keep close to the wall.
    activityId: cooking
    difficulty: 1
