name: Singapore
countryCode: SG
region: asia
lat: 1.29
lon: 103.85
timezone: Asia/Singapore
tier: wanderer

places:
  - id: singapore-maxwell-food-centre
    name: Maxwell Food Centre
    categoryId: food
    interestIds: [street-food, local-classics, shared-tables]
    lat: 1.2803
    lon: 103.8447
    address: 1 Kadayanallur Street
    soloScore: 89
    socialScore: 42
    costLevel: 1
    costNote: Bring small notes, since many stalls take only cash or local payment apps.
    durationMin: 45
    hours: Daily 08:00-22:00
    bestTime: Eleven in the morning or six in the evening, before the chicken rice sells out.
    whyAlone: Office workers eat chicken rice and fish porridge alone here all day, and a single stool comes free long before a table does.
    safetyNote: Hold your seat with a packet of tissues, never a phone, and return your tray, as leaving it can bring a fine.

  - id: singapore-national-gallery
    name: National Gallery Singapore
    categoryId: art
    interestIds: [galleries, architecture, contemporary-art]
    lat: 1.2903
    lon: 103.8519
    address: 1 St Andrew's Road
    soloScore: 92
    socialScore: 17
    costLevel: 2
    costNote: The collections need a ticket, while the atrium and roof deck do not.
    durationMin: 150
    hours: Daily 10:00-19:00
    bestTime: Mid-afternoon on a weekday, finishing on the roof above the Padang.
    whyAlone: The old Supreme Court wing is a maze of courtrooms and holding cells hung with Southeast Asian art, best taken with nobody to keep track of.
    safetyNote: The galleries are kept very cold, and road closures round the Padang can shift the exits on event days.

  - id: singapore-national-library
    name: National Library
    categoryId: coffee
    interestIds: [libraries, quiet-places]
    lat: 1.2976
    lon: 103.8543
    address: 100 Victoria Street
    soloScore: 96
    socialScore: 7
    costLevel: 1
    costNote: Anyone may read and see the exhibitions without paying or joining.
    durationMin: 90
    hours: Daily 10:00-21:00
    bestTime: Towards seven, as the skyline lights up beyond the reference floors.
    whyAlone: The upper reading rooms give you a silent desk, shelves of old Singapore and a glass wall with a view that rooftop bars charge for.
    safetyNote: Take valuables when you leave a desk; Bugis station is five minutes up Victoria Street at closing.

  - id: singapore-macritchie-treetop-walk
    name: MacRitchie TreeTop Walk
    categoryId: sport
    interestIds: [hiking, wildlife]
    lat: 1.3607
    lon: 103.8125
    address: Central Catchment Nature Reserve, on foot from Venus Drive
    soloScore: 82
    socialScore: 18
    costLevel: 1
    costNote: There is no charge and nothing to buy on the trail, so carry your own water.
    durationMin: 180
    hours: Tue-Fri 09:00-17:00; Sat,Sun 08:30-17:00
    bestTime: Leave Windsor Nature Park at eight to reach the bridge as its gate opens.
    whyAlone: The suspension bridge through the canopy is one-way and single file, and the signed forest loop to it needs no navigator.
    safetyNote: Turn back at the first thunder, since the bridge shuts for lightning, and give wild boar plenty of room.
    activityId: hiking
    difficulty: 1

  - id: singapore-food-playground
    name: Food Playground
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 1.2817
    lon: 103.8440
    address: 24A Sago Street
    soloScore: 62
    socialScore: 91
    costLevel: 4
    costNote: Reserve online; three hours of teaching and lunch cost about the same as a smart dinner.
    durationMin: 180
    hours: Mon-Fri 09:30-12:30
    bestTime: Early in your stay, so that you can read a hawker menu afterwards.
    whyAlone: Home cooks teach laksa and char kway teow in a shophouse kitchen, and they pair you with another guest at the stove.
    safetyNote: Shrimp paste and peanuts run through the menus, so declare allergies when you book.
    activityId: cooking
    difficulty: 1

  - id: singapore-cuba-libre
    name: Cuba Libre
    categoryId: music
    interestIds: [dancing, live-music, cocktails]
    lat: 1.2906
    lon: 103.8460
    address: Clarke Quay, River Valley Road
    soloScore: 47
    socialScore: 79
    costLevel: 3
    costNote: The band is paid for through the mojitos, with service and tax added to the menu price.
    durationMin: 120
    hours: Daily 18:00-02:00
    bestTime: After half past nine, when the Latin band is into its set.
    whyAlone: Salsa regulars come without partners and ask whoever is standing by the small floor in front of the band.
    safetyNote: Trains stop around midnight; after that use the Clarke Quay taxi stand and keep back from the river steps.
    activityId: dancing
    difficulty: 2

  - id: singapore-native
    name: Native
    categoryId: bars
    interestIds: [cocktails, local-spirits]
    lat: 1.2802
    lon: 103.8469
    address: 52A Amoy Street
    soloScore: 81
    socialScore: 66
    costLevel: 4
    costNote: One drink equals several hawker dinners, so come for two and linger.
    durationMin: 75
    hours: Mon-Sat 18:00-24:00
    bestTime: Early in the week at opening, for a stool and an unhurried bartender.
    whyAlone: Every spirit and leaf comes from the region, and at the counter each drink arrives with its story and often a sniff of the bottle.
    safetyNote: The shophouse stairs are steep on the way down; Telok Ayer station is a few minutes' walk.

  - id: singapore-botanic-gardens
    name: Singapore Botanic Gardens
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 1.3151
    lon: 103.8162
    address: 1 Cluny Road
    soloScore: 85
    socialScore: 16
    costLevel: 1
    costNote: Only the National Orchid Garden has a ticket gate.
    durationMin: 120
    hours: Daily 05:00-24:00
    bestTime: Seven in the morning, while the paths are cool and the junglefowl are out.
    whyAlone: With a station at each end you can drift one way through the ginger garden and a scrap of original rainforest, among lone joggers and birders.
    safetyNote: Keep to the lamplit main paths after dark, and stand well back if the otters have pups.

  - id: singapore-yunomori
    name: Yunomori Onsen & Spa
    categoryId: baths
    interestIds: [bathhouses]
    lat: 1.3030
    lon: 103.8733
    address: Kallang Wave Mall, 1 Stadium Place
    soloScore: 90
    socialScore: 13
    costLevel: 3
    costNote: The bath pass comes with a yukata and towels; massages are billed separately.
    durationMin: 120
    hours: Daily 10:00-23:00
    bestTime: The hours between checking out and a night flight from Changi.
    whyAlone: Men and women bathe apart, so even couples end up alone in the soda bath, and the café is full of people eating quietly in robes.
    safetyNote: After a day of sweating outdoors the hot pools can make you faint; drink water first.

meetups:
  - id: singapore-east-coast-park-parkrun
    title: East Coast Park parkrun
    type: run
    venue: East Coast Park, on the seafront path by Car Park B1
    lat: 1.2958
    lon: 103.8960
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 07:30
    durationMin: 60
    expectations: A flat, very humid 5 km beside the sea, run or walked, with many visitors. Register free online, bring your barcode and water, and come by 07:15 for the briefing.
    active: true

  - id: singapore-silat-road-langar
    title: Langar at Silat Road Sikh Temple
    type: dinner
    venue: Dining hall, Gurdwara Sahib Silat Road, 8 Jalan Bukit Merah
    lat: 1.2777
    lon: 103.8340
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 19:00
    durationMin: 60
    expectations: Volunteers cook a vegetarian supper for whoever comes, at no charge. Wear a head covering, arrive without alcohol or tobacco, and offer to help with the washing-up if you want to talk.
    active: true
