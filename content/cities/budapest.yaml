name: Budapest
countryCode: HU
region: europe
lat: 47.498
lon: 19.055
timezone: Europe/Budapest
tier: wanderer

places:
  - id: budapest-belvarosi-disznotoros
    name: Belvárosi Disznótoros
    categoryId: food
    interestIds: [local-classics, counter-dining]
    lat: 47.4915
    lon: 19.0578
    address: Károlyi utca 17
    soloScore: 87
    socialScore: 31
    costLevel: 2
    costNote: Meat goes by weight, and each pickle, slice of bread and blob of mustard is extra.
    durationMin: 30
    hours: Mon-Fri 11:00-18:00; Sat 11:00-17:00
    bestTime: Half past eleven, ahead of the lunch rush from the law faculty.
    whyAlone: It follows the Hungarian butcher's-lunch custom of pointing at a sausage and eating it at a high counter, so there is no table to ask for.
    safetyNote: The round pickled apple peppers look mild and are often fierce, so nibble first.

  - id: budapest-veli-bej
    name: Veli Bej Baths
    localName: Irgalmasok Veli Bej fürdője
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 47.5191
    lon: 19.0370
    address: Árpád fejedelem útja 7
    soloScore: 89
    socialScore: 22
    costLevel: 2
    costNote: A three-hour ticket costs much less than a day at Széchenyi; bring a towel.
    durationMin: 150
    hours: Daily 15:00-21:00
    bestTime: A weekday at 18:00, since numbers are capped and weekends mean a wait.
    whyAlone: Hidden behind a hospital, this Ottoman bath draws people who want to soak in silence under the dome, and the party groups never find it.
    safetyNote: The central pool is hot enough to make you faint on standing, so get out slowly and drink water.

  - id: budapest-szimpla-kert
    name: Szimpla Kert
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 47.4970
    lon: 19.0633
    address: Kazinczy utca 14
    soloScore: 56
    socialScore: 78
    costLevel: 2
    costNote: There is no door charge, though drinks cost more than in the pubs a few streets out.
    durationMin: 110
    hours: Mon-Fri 15:00-04:00; Sat 12:00-04:00; Sun 09:00-04:00
    bestTime: Arrive by 20:00, before the queue stretches down Kazinczy utca.
    whyAlone: Everyone roams the original ruin pub glass in hand, staring at the junk, and seats round the courtyard Trabant go to whoever squeezes in.
    safetyNote: Decline if a new acquaintance suggests another bar they know, the usual opening of an inflated-bill scam.

  - id: budapest-fono
    name: Fonó music house
    localName: Fonó Budai Zeneház
    categoryId: music
    interestIds: [dancing, traditional-music, live-music]
    lat: 47.4600
    lon: 19.0433
    address: Sztregova utca 3
    soloScore: 46
    socialScore: 87
    costLevel: 2
    costNote: The dance-house ticket is modest and covers the teaching as well as the bands.
    durationMin: 180
    hours: Wed 19:00-24:00
    bestTime: Wednesday's táncház, autumn to late spring; concerts on other nights follow the programme.
    whyAlone: Moldavian circle dances need no partner. Someone takes each of your hands, a teacher shows the step, and the band speeds up from there.
    safetyNote: It stands among workshops in south Buda, so check the last tram from Fehérvári út before you start dancing.
    activityId: dancing
    difficulty: 1

  - id: budapest-szabo-ervin-library
    name: Ervin Szabó Library
    localName: Fővárosi Szabó Ervin Könyvtár
    categoryId: coffee
    interestIds: [libraries, architecture, quiet-places]
    lat: 47.4895
    lon: 19.0644
    address: Szabó Ervin tér 1
    soloScore: 96
    socialScore: 8
    costLevel: 1
    costNote: Non-members buy a visitor's ticket at the ground-floor desk.
    durationMin: 60
    hours: Mon-Fri 10:00-20:00; Sat 10:00-16:00
    bestTime: Mornings outside the January and May exam seasons.
    whyAlone: The fourth floor keeps the ballroom and smoking room of the Wenckheim Palace as reading rooms, where one visitor with a book passes for a student.
    safetyNote: Coats and large bags go in the cloakroom, so move your passport to a pocket first.

  - id: budapest-mai-mano-house
    name: Mai Manó House
    localName: Mai Manó Ház
    categoryId: art
    interestIds: [galleries, photography]
    lat: 47.5036
    lon: 19.0600
    address: Nagymező utca 20
    soloScore: 90
    socialScore: 16
    costLevel: 2
    costNote: Admission is about the price of coffee and cake on nearby Andrássy út.
    durationMin: 55
    hours: Tue-Sun 12:00-19:00
    bestTime: Soon after noon, while daylight still fills the glass-walled studio.
    whyAlone: A court photographer's narrow town house shows one exhibition at a time, in rooms small enough that you often have a whole floor of prints to yourself.
    safetyNote: The galleries are up several flights of worn stairs that get slippery under wet shoes.

  - id: budapest-tasting-table
    name: Tasting Table
    categoryId: bars
    interestIds: [wine, shared-tables]
    lat: 47.4926
    lon: 19.0648
    address: Bródy Sándor utca 9
    soloScore: 64
    socialScore: 80
    costLevel: 4
    costNote: The prepaid tasting includes enough cheese and charcuterie to pass for supper.
    durationMin: 120
    hours: Mon-Sat 15:00-20:00
    bestTime: The 18:00 sitting, reserved a day or two beforehand.
    whyAlone: Places in this brick cellar are sold one by one, and the sommelier has the room comparing notes from the first dry furmint to the last Tokaji aszú.
    safetyNote: The pours add up to most of a bottle, so use the spittoon if you are walking home.

  - id: budapest-janos-hill
    name: János Hill and Elizabeth Lookout
    localName: Erzsébet-kilátó
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 47.5182
    lon: 18.9592
    address: Jánoshegyi út
    soloScore: 82
    socialScore: 21
    costLevel: 1
    costNote: A city bus ticket gets you to Normafa; the chairlift down has its own fare.
    durationMin: 160
    hours: Daily 08:00-17:00
    bestTime: A clear morning after wind or rain has washed the haze off Pest.
    whyAlone: The beech-wood path from Normafa to the city's highest point is broad and well signed, so it takes no map-reading companion to reach the tower.
    safetyNote: Wild boar come out on the side trails at dusk, and the chairlift stops early in winter.
    activityId: hiking
    difficulty: 1

  - id: budapest-kisuzem
    name: Kisüzem
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 47.4997
    lon: 19.0626
    address: Kis Diófa utca 2
    soloScore: 74
    socialScore: 66
    costLevel: 2
    costNote: A fröccs is cheap; the long shelf of rums is where bills climb.
    durationMin: 80
    hours: Daily 12:00-01:00
    bestTime: Early on a weeknight, while there are still stools at the counter.
    whyAlone: Painters and musicians from around Klauzál tér drop in singly to this bare-brick corner bar, and asking which pálinka to try tends to start a debate.
    safetyNote: Book a taxi by app when you leave, as cars hailed in the party district often overcharge.
