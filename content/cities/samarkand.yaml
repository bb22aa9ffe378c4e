name: Samarkand
countryCode: UZ
region: asia
lat: 39.6545
lon: 66.9740
timezone: Asia/Samarkand
tier: wanderer

places:
  - id: samarkand-registan
    name: Registan
    localName: Registon maydoni
    categoryId: history
    interestIds: [architecture, photography]
    lat: 39.6548
    lon: 66.9757
    address: Registon ko'chasi
    soloScore: 82
    socialScore: 49
    costLevel: 2
    costNote: The courtyards need a ticket, while the view from the steps costs nothing.
    durationMin: 120
    hours: Daily 08:00-22:00
    bestTime: An hour before sunset, staying for the floodlights; the gates shut earlier in winter.
    whyAlone: Tour groups get ten minutes under the gold ceiling of Tilya-Kori. You can outwait them, then sit on the steps where students come to try their English.
    safetyNote: Decline unofficial offers to climb a minaret, whose stairs are unlit and broken.

  - id: samarkand-shah-i-zinda
    name: Shah-i-Zinda
    localName: Shohi Zinda
    categoryId: history
    interestIds: [architecture, sacred-sites, memorials]
    lat: 39.6627
    lon: 66.9879
    address: Shohi Zinda ko'chasi
    soloScore: 90
    socialScore: 20
    costLevel: 2
    costNote: Have som in hand for the ticket window, as foreign cards can fail.
    durationMin: 80
    hours: Daily 07:00-19:00
    bestTime: At opening, when only pilgrims and sweepers are in the avenue.
    whyAlone: The tiled tombs are so small that one person can have a whole blue chamber to themselves while the crowd passes the door.
    safetyNote: The entrance stairs are tall and ice over in winter; dress for a working shrine.

  - id: samarkand-siab-bazaar
    name: Siyob Bazaar
    localName: Siyob bozori
    categoryId: markets
    interestIds: [local-markets, bakeries]
    lat: 39.6620
    lon: 66.9798
    address: Beside Bibi-Khanym Mosque
    soloScore: 78
    socialScore: 47
    costLevel: 1
    costNote: Nuts and halva get cheaper the further you go from the mosque gate.
    durationMin: 60
    hours: Tue-Sun 07:00-18:00
    bestTime: Before nine, as the glossy round loaves arrive warm under blankets.
    whyAlone: Sellers press apricot kernels and salty cheese balls on anyone who slows down, so a single shopper is half fed before buying anything.
    safetyNote: Banknotes carry many zeros, so count your change slowly, and wash fruit in bottled water.

  - id: samarkand-afrasiab-museum
    name: Afrasiab Museum
    localName: Afrosiyob muzeyi
    categoryId: art
    interestIds: [museums, ruins]
    lat: 39.6694
    lon: 66.9934
    address: Toshkent yo'li
    soloScore: 88
    socialScore: 12
    costLevel: 2
    costNote: A guide costs extra, but the short film explains the murals well enough.
    durationMin: 70
    hours: Daily 09:00-17:00
    bestTime: Midday, between Shah-i-Zinda and Ulugh Beg's observatory further up the road.
    whyAlone: The seventh-century ambassadors on the palace walls are so faded that they appear only after some minutes of patient staring.
    safetyNote: The mounds behind have unfenced trenches and herders' dogs, so stay within sight of the building.

  - id: samarkand-bibikhanum-teahouse
    name: Bibikhanum Teahouse
    localName: Bibixonim choyxonasi
    categoryId: food
    interestIds: [local-classics, tea, noodles]
    lat: 39.6597
    lon: 66.9803
    address: Islom Karimov ko'chasi, by Bibi-Khanym Mosque
    soloScore: 77
    socialScore: 31
    costLevel: 2
    costNote: Bread, tea and service each appear on the bill as small extras.
    durationMin: 60
    hours: Daily 10:00-22:00
    bestTime: Early evening, after the coach parties have had their lunch and gone.
    whyAlone: A bowl of lagman and a pot of green tea earn you a cushioned daybed beside the great mosque, with no banquet music to sit through.
    safetyNote: Electric buggies run almost silently along the pedestrian street back to the Registan.

  - id: samarkand-meros-paper-mill
    name: Meros Paper Mill
    localName: Meros qog'oz fabrikasi
    categoryId: markets
    interestIds: [workshops, crafts]
    lat: 39.6655
    lon: 67.0345
    address: Konigil village
    soloScore: 76
    socialScore: 45
    costLevel: 1
    costNote: The tour costs little, and a postcard is the cheapest way to take the paper home.
    durationMin: 70
    hours: Daily 09:00-17:00
    bestTime: A hot afternoon, since the stream and its trees keep the yard cool.
    whyAlone: Come between groups and you may be allowed to strip mulberry bark and polish a sheet with a shell, to the thud of the water mill.
    safetyNote: The millrace has no fence, and taxis rarely pass, so order one by app before you finish.

  - id: samarkand-el-merosi
    name: El Merosi Theatre of Historical Costume
    localName: El Merosi
    categoryId: music
    interestIds: [theatre, design]
    lat: 39.6530
    lon: 66.9560
    address: Alisher Navoiy ko'chasi 27
    soloScore: 81
    socialScore: 18
    costLevel: 3
    costNote: A seat costs more than a monument ticket and is bought at the door.
    durationMin: 70
    bestTime: Early evening in spring or autumn; ask that morning whether a show is on.
    whyAlone: Shows are put on for tour groups and one extra is easily fitted in, for an hour of Sogdian and Timurid dress danced without a word.
    safetyNote: Deep open gutters line the streets of the Russian quarter and are hard to see afterwards.

  - id: samarkand-khovrenko-winery
    name: Khovrenko Winery tasting
    localName: Xovrenko vino zavodi
    categoryId: bars
    interestIds: [museums, wine, local-spirits]
    lat: 39.6535
    lon: 66.9510
    address: Mahmud Qoshg'ariy ko'chasi 58
    soloScore: 53
    socialScore: 72
    costLevel: 3
    costNote: The flight is charged per person, but sessions may need a minimum number.
    durationMin: 75
    hours: Mon-Sat 10:00-18:00
    bestTime: Late afternoon, after having your hotel ring to add you to a group.
    whyAlone: Everyone sits at one long table behind ten small glasses, and reserve has gone by the time the sweet wines give way to brandy.
    safetyNote: The last glasses are full-strength spirits, so eat lunch first.

  - id: samarkand-karimbek
    name: Karimbek
    localName: Ресторан «Карим-бек»
    categoryId: food
    interestIds: [local-classics, dancing]
    lat: 39.6471
    lon: 66.9367
    address: Gagarin ko'chasi 194
    soloScore: 39
    socialScore: 61
    costLevel: 2
    costNote: Shashlik is sold by the skewer; wave away any salad on the tray that you don't want to pay for.
    durationMin: 100
    hours: Daily 11:00-23:00
    bestTime: From eight, when the music goes up and the birthday tables get to their feet.
    whyAlone: You will be the only table for one, but families dance between courses here, and a stranger who claps along tends to be waved into the circle.
    safetyNote: Vodka toasts may come your way, and a hand on the heart declines politely; take an app taxi back.
