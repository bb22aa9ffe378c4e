name: Cairo
countryCode: EG
region: africa
lat: 30.0478
lon: 31.2386
timezone: Africa/Cairo
tier: wanderer

places:
  - id: cairo-abou-tarek
    name: Koshary Abou Tarek
    localName: كشري أبو طارق
    categoryId: food
    interestIds: [local-classics, plant-based]
    lat: 30.0503
    lon: 31.2378
    address: 16 Maarouf Street, at Champollion Street
    soloScore: 86
    socialScore: 27
    costLevel: 1
    costNote: Even the large bowl with rice pudding after it is small change.
    durationMin: 30
    hours: Daily 08:00-23:00
    bestTime: Around noon, before Cairo's late lunch fills every floor.
    whyAlone: There is one dish, so the only question is the size. A waiter dresses your lentils and macaroni with garlic vinegar, and you are fed in five minutes.
    safetyNote: Car repair shops take up the pavement on Champollion Street, so you walk in the traffic; face it.
  - id: cairo-el-horreya
    name: El Horreya Café
    localName: مقهى الحرية
    categoryId: bars
    interestIds: [local-bars, historic-cafes, games]
    lat: 30.0451
    lon: 31.2403
    address: Midan Falaki, Bab al-Louq
    soloScore: 59
    socialScore: 81
    costLevel: 1
    costNote: Bottles of Stella keep coming unasked and the empties are the bill, so say when to stop.
    durationMin: 100
    hours: Daily 14:00-02:00
    bestTime: Thursday after 20:00, outside Ramadan, when no beer is served.
    whyAlone: The waiter plants you at any table with a spare chair, among painters, students and pensioners, while chess goes on over tea on the dry side of the hall.
    safetyNote: The room is mostly men, and politics is a risky subject with strangers anywhere in Egypt.
  - id: cairo-makan
    name: Makan, Egyptian Centre for Culture and Arts
    localName: مكان
    categoryId: music
    interestIds: [live-music, traditional-music]
    lat: 30.0372
    lon: 31.2385
    address: 1 Saad Zaghloul Street, El Dawaween
    soloScore: 82
    socialScore: 48
    costLevel: 2
    costNote: Reserve a ticket ahead; hibiscus tea in the interval comes with it.
    durationMin: 100
    hours: Tue,Wed 19:30-22:30
    bestTime: Wednesday, the usual night for the Mazaher ensemble's zar drumming.
    whyAlone: You sit almost knee to knee with women singing the old healing rite in a bare former print shop, and the drums leave no room for small talk.
    safetyNote: Ministries and guard posts surround it, so keep your camera away on the short walk to Saad Zaghloul metro.
  - id: cairo-jazz-club
    name: Cairo Jazz Club
    localName: كايرو جاز كلوب
    categoryId: music
    interestIds: [live-music, clubs, jazz]
    lat: 30.0621
    lon: 31.2119
    address: 197 26th of July Street, Agouza
    soloScore: 43
    socialScore: 71
    costLevel: 4
    costNote: Imported spirits are punishingly taxed, so local beer keeps the bill in check.
    durationMin: 180
    hours: Daily 20:00-03:00
    bestTime: Come early with a confirmed reservation, as the door often refuses unbooked men on their own.
    whyAlone: Egypt's independent bands play to a small standing room where most people speak English and a new face at the bar gets asked where it is from.
    safetyNote: It opens on to a slip road under the 15th of May Bridge; check the number plate before getting into your ride.
  - id: cairo-ibn-tulun
    name: Mosque of Ibn Tulun
    localName: مسجد أحمد بن طولون
    categoryId: history
    interestIds: [architecture, sacred-sites, quiet-places]
    lat: 30.0287
    lon: 31.2495
    address: Ahmed Ibn Tulun Square, Sayyida Zeinab
    soloScore: 92
    socialScore: 9
    costLevel: 1
    costNote: Keep small notes for the man who ties covers over your shoes.
    durationMin: 60
    hours: Daily 09:00-16:00
    bestTime: Soon after opening on any day except Friday.
    whyAlone: A double wall shuts out the horns, and the ninth-century courtyard is so vast that you may be the only person in its arcades.
    safetyNote: The minaret's stair winds up the outside with a low parapet; cover shoulders and knees to enter.
  - id: cairo-museum-of-islamic-art
    name: Museum of Islamic Art
    localName: متحف الفن الإسلامي
    categoryId: art
    interestIds: [museums, design, science]
    lat: 30.0446
    lon: 31.2527
    address: Port Said Street, Bab al-Khalq
    soloScore: 91
    socialScore: 11
    costLevel: 2
    costNote: The ticket office expects a bank card, as at most state museums now.
    durationMin: 110
    hours: Sat-Thu 09:00-17:00; Fri 09:00-11:30, 13:30-17:00
    bestTime: The heat of the afternoon, before walking up to Bab Zuweila.
    whyAlone: The coaches all go to the pharaohs, which leaves these cool rooms of astrolabes, enamelled lamps and inlaid doors to a few slow readers of labels.
    safetyNote: Port Said Street has no gaps in its traffic; cross alongside a local, at their pace.
  - id: cairo-diwan-zamalek
    name: Diwan Bookstore
    localName: مكتبة ديوان
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 30.0593
    lon: 31.2239
    address: 159 26th of July Street, Zamalek
    soloScore: 89
    socialScore: 22
    costLevel: 2
    costNote: Translations printed in Cairo cost less than the imported paperbacks beside them.
    durationMin: 50
    hours: Daily 09:00-23:00
    bestTime: After dinner in Zamalek, when you want an hour without noise.
    whyAlone: Founded by women in 2002, it has shelves of Egyptian novels in English and a coffee corner in which to begin a Mahfouz unbothered.
    safetyNote: The pavement under the flyover is broken and dim, so watch your footing towards Safaa Hegazy metro.
  - id: cairo-al-azhar-park
    name: Al-Azhar Park
    localName: حديقة الأزهر
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 30.0408
    lon: 31.2650
    address: Salah Salem Street
    soloScore: 78
    socialScore: 28
    costLevel: 1
    costNote: The small gate fee rises a little at weekends and on feast days.
    durationMin: 90
    hours: Daily 09:00-22:00
    bestTime: Be on the northern hill for the sunset call to prayer from a hundred minarets.
    whyAlone: Laid out on five centuries of rubble, it is the rare place in Cairo where you can walk for half an hour without dodging a car or a salesman.
    safetyNote: After dark use the main gate on Salah Salem and a booked car, not the lanes of Darb al-Ahmar.
  - id: cairo-tentmakers-street
    name: Street of the Tentmakers
    localName: الخيامية
    categoryId: markets
    interestIds: [local-markets, crafts, old-streets]
    lat: 30.0418
    lon: 31.2574
    address: Al-Khayamiya Street, south of Bab Zuweila
    soloScore: 76
    socialScore: 53
    costLevel: 2
    costNote: Hand-stitched appliqué costs many times the printed cloth, so look at the back.
    durationMin: 55
    hours: Mon-Sat 10:00-19:00
    bestTime: Late morning, when daylight drops through the holes in the wooden roof.
    whyAlone: Men sew cross-legged in booths with room for one guest, and will explain a lotus pattern over tea with far less push than in Khan el-Khalili.
    safetyNote: Tuk-tuks and motorbikes squeeze through the covered lane, so step up into a shop when you hear one.
