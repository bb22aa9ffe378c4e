name: Thessaloniki
countryCode: GR
region: europe
lat: 40.6330
lon: 22.9420
timezone: Europe/Athens
tier: wanderer

places:
  - id: thessaloniki-bougatsa-bantis
    name: Bougatsa Bantis
    localName: Μπουγάτσα Μπαντής
    categoryId: food
    interestIds: [local-classics, bakeries]
    lat: 40.6440
    lon: 22.9370
    address: Panagias Faneromenis 33
    soloScore: 88
    socialScore: 35
    costLevel: 1
    costNote: A portion costs about the same as a coffee.
    durationMin: 25
    hours: Mon-Sat 06:30-15:00; Sun 06:30-13:00
    bestTime: Before 10:00, while all the fillings are still on the counter.
    whyAlone: One of the last shops to throw its own filo by hand. Your bougatsa is chopped into bites, and they will do half cheese, half custard so that one person tries both.
    safetyNote: It is in a plain residential quarter above Vardaris, where parked cars push you to walk in the road.

  - id: thessaloniki-olympion
    name: Olympion
    localName: Ολύμπιον
    categoryId: music
    interestIds: [cinema]
    lat: 40.6327
    lon: 22.9415
    address: Plateia Aristotelous 10
    soloScore: 93
    socialScore: 19
    costLevel: 2
    costNote: Ordinary screenings are modestly priced, even in the grand main hall.
    durationMin: 130
    hours: Daily 17:30-23:30
    bestTime: The November and March festivals; the programme pauses in high summer.
    whyAlone: The film festival's red-velvet home shows subtitled art-house releases between festivals, to a city that thinks going to the pictures alone is a mark of seriousness.
    safetyNote: On the square, walk on if someone tries to tie a free bracelet to your wrist; a demand for money follows.

  - id: thessaloniki-museum-of-photography
    name: Thessaloniki Museum of Photography
    localName: MOMus – Μουσείο Φωτογραφίας Θεσσαλονίκης
    categoryId: art
    interestIds: [galleries, photography]
    lat: 40.6330
    lon: 22.9354
    address: Warehouse A, Pier 1, Port of Thessaloniki
    soloScore: 90
    socialScore: 15
    costLevel: 1
    costNote: One of the cheapest museum tickets in town.
    durationMin: 60
    hours: Tue,Wed,Fri,Sat,Sun 11:00-19:00; Thu 12:00-20:00
    bestTime: The last hour, then sunset on the pier; it shuts between exhibitions.
    whyAlone: One upper floor of a dock warehouse, about an hour's quiet looking. Afterwards join the students sitting along the quay edge, facing Olympus.
    safetyNote: The quay has no railing, and old crane tracks in the paving catch heels.

  - id: thessaloniki-vlatadon
    name: Vlatadon Monastery
    localName: Μονή Βλατάδων
    categoryId: history
    interestIds: [old-streets, sacred-sites, viewpoints]
    lat: 40.6418
    lon: 22.9545
    address: Eptapyrgiou 64, Ano Poli
    soloScore: 87
    socialScore: 12
    costLevel: 1
    costNote: The grounds are open to all, and a coin for a candle is the custom.
    durationMin: 60
    hours: Daily 08:00-18:00
    bestTime: Morning, when the frescoed church itself is most likely to be unlocked.
    whyAlone: A working 14th-century monastery under the city walls, with peacocks and a pine-shaded ledge above the gulf. From it any lane downhill leads through the old upper town.
    safetyNote: Ride bus 23 up and walk down by daylight, as the stepped lanes are slick when wet.

  - id: thessaloniki-kapani-market
    name: Kapani Market
    localName: Αγορά Καπάνι
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 40.6358
    lon: 22.9423
    address: Vlali and Menexe streets, off Aristotelous
    soloScore: 78
    socialScore: 43
    costLevel: 1
    costNote: Olives and halva are sold by the hundred grams, for less than in Modiano next door.
    durationMin: 45
    hours: Mon-Sat 08:00-15:00
    bestTime: Saturday about 10:00, when the fishmongers are loudest.
    whyAlone: The city's oldest market still serves pensioners shopping for one, so no stallholder minds weighing out six olives and a sliver of cheese.
    safetyNote: Wear your bag in front in the butchers' lane and at the Egnatia bus stops.

  - id: thessaloniki-nea-paralia
    name: Nea Paralia and the Umbrellas
    localName: Ομπρέλες Ζογγολόπουλου
    categoryId: nature
    interestIds: [waterfronts, cycling]
    lat: 40.6218
    lon: 22.9513
    address: Leoforos Megalou Alexandrou
    soloScore: 84
    socialScore: 28
    costLevel: 1
    costNote: Bikes are hired by the hour near the White Tower for very little.
    durationMin: 75
    hours: Daily 07:00-23:00
    bestTime: The evening volta, when half the city is out strolling.
    whyAlone: Three flat, car-free kilometres run from the White Tower to the concert hall past a string of themed gardens, with the sea on one side so you cannot lose the way.
    safetyNote: Walkers stray into the cycle lane and the sea edge is unfenced, so ride slowly after dusk.
    activityId: cycling
    difficulty: 1

  - id: thessaloniki-prigkipessa
    name: Prigkipessa
    localName: Πριγκηπέσσα
    categoryId: music
    interestIds: [live-music, traditional-music, local-spirits]
    lat: 40.6278
    lon: 22.9497
    address: Filikis Etaireias 5
    soloScore: 51
    socialScore: 72
    costLevel: 2
    costNote: The music is paid for through the drinks, and tsipouro comes in small carafes.
    durationMin: 150
    bestTime: After 22:00 from autumn to spring; ring to check who is playing.
    whyAlone: A small rebetiko room where the players sit almost among the tables. Everyone else knows the words, and a foreigner who has found the place soon gets them translated.
    safetyNote: The singing goes on past the last buses; taxis pass the White Tower, two minutes away.

  - id: thessaloniki-hoppy-pub
    name: The Hoppy Pub
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 40.6279
    lon: 22.9489
    address: Nikiforou Foka 6
    soloScore: 72
    socialScore: 69
    costLevel: 2
    costNote: Small measures let you try several Greek microbrews for the cost of two pints.
    durationMin: 90
    hours: Tue-Sun 17:30-01:30
    bestTime: Early evening, when there is time behind the bar to talk you through the taps.
    whyAlone: In a city of table service this is a real sit-at-the-bar pub, where asking for something brewed in the north starts a discussion along the counter.
    safetyNote: Some taps are above 9%, so read the board; walk home by the seafront rather than through the park.

  - id: thessaloniki-rover-bar
    name: The Rover Bar
    categoryId: bars
    interestIds: [local-bars, live-music, beer]
    lat: 40.6357
    lon: 22.9360
    address: Salaminos 6, Ladadika
    soloScore: 58
    socialScore: 74
    costLevel: 2
    costNote: The bar itself has no cover, and gigs charge little when they charge at all.
    durationMin: 120
    hours: Daily 18:00-03:00
    bestTime: A gig night, from about 21:30.
    whyAlone: Most of Ladadika is tavernas laid for parties of six. This rock pub on its edge is where backpackers, exchange students and the night's band end up standing at the same counter.
    safetyNote: The blocks towards the port and the law courts are empty at night, so leave eastwards along Tsimiski.
