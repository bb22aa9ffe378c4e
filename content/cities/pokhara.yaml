name: Pokhara
countryCode: NP
region: asia
lat: 28.2130
lon: 83.9590
timezone: Asia/Kathmandu
tier: wanderer

places:
  - id: pokhara-movie-garden
    name: Movie Garden
    localName: मुभी गार्डेन
    categoryId: music
    interestIds: [cinema]
    lat: 28.2196
    lon: 83.9589
    address: Off Lakeside Road, Khahare
    soloScore: 86
    socialScore: 43
    costLevel: 2
    costNote: The ticket is cheap; pizza and drinks are what add up.
    durationMin: 150
    hours: Daily 18:00-22:30
    bestTime: A dry evening, half an hour before the film, having looked up the week's programme.
    whyAlone: Terraced seats among the bamboo face one outdoor screen above the lake, an easy night out when your legs are done and you have no wish to talk.
    safetyNote: The path up from the road is steep and dark, so come down with the rest of the audience.

  - id: pokhara-busy-bee
    name: Busy Bee Café
    localName: बिजी बी क्याफे
    categoryId: bars
    interestIds: [local-bars, live-music, games]
    lat: 28.2110
    lon: 83.9570
    address: Lakeside Road, Baidam
    soloScore: 54
    socialScore: 77
    costLevel: 3
    costNote: Drinks are at the top of the Lakeside range, which pays for the band.
    durationMin: 120
    hours: Daily 12:00-24:00
    bestTime: About half past eight, once the rock covers have started.
    whyAlone: Guides, paraglider pilots and trekkers all mark the end of a trip here, and the pool table and dance floor mix them up quickly.
    safetyNote: Go home by the main road, not the lake path, and ask your guesthouse when it locks its gate.

  - id: pokhara-international-mountain-museum
    name: International Mountain Museum
    localName: अन्तर्राष्ट्रिय पर्वतीय संग्रहालय
    categoryId: art
    interestIds: [museums, science, photography]
    lat: 28.1906
    lon: 83.9814
    address: Ratopahiro, Ghari Patan
    soloScore: 89
    socialScore: 14
    costLevel: 2
    costNote: Tickets are tiered by nationality, and the taxi from Lakeside costs about as much again.
    durationMin: 110
    hours: Daily 09:00-17:00
    bestTime: A cloudy day, when the real peaks are hidden anyway.
    whyAlone: It is a reader's museum, a hangar of first-ascent stories, old boots and glacier photographs that repays going at your own pace.
    safetyNote: The roads there are dusty and lack pavements, so ride instead of walking.

  - id: pokhara-world-peace-pagoda
    name: World Peace Pagoda
    localName: विश्व शान्ति स्तूप
    categoryId: nature
    interestIds: [viewpoints, hiking, boats]
    lat: 28.2011
    lon: 83.9447
    address: Anadu Hill, south shore of Phewa Lake
    soloScore: 80
    socialScore: 24
    costLevel: 2
    costNote: The stupa asks nothing, but the rowing boat across is hired whole.
    durationMin: 180
    hours: Daily 06:00-17:30
    bestTime: Early, before cloud builds over the Annapurnas at about ten.
    whyAlone: Silence is the rule on the white terraces, so after an hour of stone steps everybody looks at Machhapuchhre as though they had come alone.
    safetyNote: Lone walkers have been robbed on the forest route from Damside; take the boat and the main steps.
    activityId: hiking
    difficulty: 1

  - id: pokhara-ganden-yiga-chozin
    name: Ganden Yiga Chozin Buddhist Centre
    localName: गान्देन यिगा छोजिन
    categoryId: baths
    interestIds: [quiet-places, meditation, yoga]
    lat: 28.2220
    lon: 83.9580
    address: Khahare, north Lakeside
    soloScore: 88
    socialScore: 54
    costLevel: 2
    costNote: The weekend course is priced with a bed and vegetarian meals.
    durationMin: 90
    bestTime: Ask early in the week about drop-in sittings and the course that starts on Friday.
    whyAlone: Nearly everyone arrives unaccompanied at this small Tibetan Buddhist garden, and the teaching assumes you have never sat before.
    safetyNote: Long sittings are hard on knees fresh from a trek, so ask for a chair.
    activityId: meditation
    difficulty: 1

  - id: pokhara-paddle-nepal
    name: Paddle Nepal
    localName: प्याडल नेपाल
    categoryId: sport
    interestIds: [outdoors, paddling]
    lat: 28.2122
    lon: 83.9574
    address: Centre Point, Lakeside Road
    soloScore: 56
    socialScore: 89
    costLevel: 4
    costNote: Trips are sold by the seat with kit and transport, but need enough bookings to run.
    durationMin: 210
    hours: Daily 09:00-19:00
    bestTime: October to December for the Upper Seti; call at the office a day or two before.
    whyAlone: You are put in a raft crew that has to paddle in time through the Seti's back-to-back rapids, and nobody is a stranger on the bus home.
    safetyNote: The river is cold and continuous; be honest about your swimming and check that your insurance covers rafting.
    activityId: paddling
    difficulty: 2

  - id: pokhara-old-bazaar
    name: Old Bazaar and Bindhyabasini Temple
    localName: विन्ध्यवासिनी मन्दिर
    categoryId: history
    interestIds: [old-streets, sacred-sites]
    lat: 28.2378
    lon: 83.9842
    address: Bhimsen Tol to Bindhyabasini, north Pokhara
    soloScore: 78
    socialScore: 34
    costLevel: 1
    costNote: A local bus from Lakeside is the only expense unless you buy an offering.
    durationMin: 90
    hours: Daily 06:00-18:00
    bestTime: Soon after sunrise, with worshippers on the hill and snow peaks behind them.
    whyAlone: Among the brick Newar shopfronts below the temple nobody sells treks, so you can stroll through the old trading town unpestered.
    safetyNote: Buses fill the narrow street, and animals are sometimes sacrificed at the temple on Saturdays.

  - id: pokhara-or2k
    name: OR2K
    localName: ओआरटुके
    categoryId: food
    interestIds: [cafes, plant-based]
    lat: 28.2137
    lon: 83.9572
    address: Lakeside Road, Baidam
    soloScore: 79
    socialScore: 47
    costLevel: 3
    costNote: It costs a few times what dal bhat does, though one mezze platter is a full dinner.
    durationMin: 75
    hours: Daily 08:00-22:00
    bestTime: Just before sundown, on the side that faces the water.
    whyAlone: Floor cushions and a lake view make it normal to sprawl for hours over hummus and a journal.
    safetyNote: Sesame is in much of the menu, so speak up about an allergy.
