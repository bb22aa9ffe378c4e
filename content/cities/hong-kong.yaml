name: Hong Kong
countryCode: HK
region: asia
lat: 22.2900
lon: 114.1650
timezone: Asia/Hong_Kong
tier: wanderer

places:
  - id: hong-kong-mak-man-kee
    name: Mak Man Kee
    localName: 麥文記麵家
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 22.3046
    lon: 114.1705
    address: 51 Parkes Street, Jordan
    soloScore: 87
    socialScore: 20
    costLevel: 1
    costNote: A bowl is small and inexpensive; settle up at the till by the door.
    durationMin: 25
    hours: Daily 12:00-00:30
    bestTime: After 21:00, as a late bite near Temple Street.
    whyAlone: Wonton noodles were invented as a snack for one, and here they land within two minutes. You will share a booth with a stranger, and custom says you ignore each other.
    safetyNote: Both wontons and broth are made with prawn or dried fish, with no way round it for an allergy.

  - id: hong-kong-sun-hing
    name: Sun Hing
    localName: 新興食家
    categoryId: food
    interestIds: [shared-tables, local-classics, noodles]
    lat: 22.2830
    lon: 114.1283
    address: 8 Smithfield, Kennedy Town
    soloScore: 54
    socialScore: 71
    costLevel: 1
    costNote: Each basket is marked on your card, and the cash total stays low.
    durationMin: 50
    hours: Daily 03:00-16:00
    bestTime: About 07:00, after the students have left and while the pensioners are in.
    whyAlone: You are put at a round table of regulars and must flag down dim sum as it leaves the kitchen. Someone usually takes pity, shows you how to rinse your cup and calls out the custard buns.
    safetyNote: Kettles and towers of steamers pass at head height, and the molten buns squirt.

  - id: hong-kong-star-ferry
    name: Star Ferry, Tsim Sha Tsui pier
    localName: 尖沙咀天星碼頭
    categoryId: nature
    interestIds: [waterfronts, boats, viewpoints]
    lat: 22.2937
    lon: 114.1686
    address: Salisbury Road, Tsim Sha Tsui
    soloScore: 86
    socialScore: 13
    costLevel: 1
    costNote: Tap an Octopus card for less than the train under the harbour.
    durationMin: 25
    hours: Daily 06:30-23:30
    bestTime: Sail towards Central just after dark, with the skyline ahead.
    whyAlone: Flip the wooden seat back to face the way you are going, as the commuters do, and you have ten minutes in which Hong Kong asks nothing of you.
    safetyNote: The gangway heaves with the harbour's wash, so hold the rail and wait until it is fully down.

  - id: hong-kong-dragons-back
    name: Dragon's Back
    localName: 龍脊
    categoryId: sport
    interestIds: [hiking, viewpoints, waterfronts]
    lat: 22.2358
    lon: 114.2436
    address: From To Tei Wan bus stop, Shek O Road
    soloScore: 80
    socialScore: 29
    costLevel: 1
    costNote: Your only outlay is the number 9 bus from Shau Kei Wan.
    durationMin: 180
    hours: Daily 07:00-17:30
    bestTime: A clear morning between November and March, finishing at Big Wave Bay for lunch.
    whyAlone: Half the bus gets off at the trailhead and numbered posts mark the way, so you can have a windy ridge above the sea without needing a partner or a map.
    safetyNote: The ridge has no shade or water, and people collapse on it in summer; stay off during hot-weather warnings.
    activityId: hiking
    difficulty: 2

  - id: hong-kong-broadway-cinematheque
    name: Broadway Cinematheque
    localName: 百老匯電影中心
    categoryId: music
    interestIds: [cinema, bookshops]
    lat: 22.3107
    lon: 114.1690
    address: Prosperous Garden, 3 Public Square Street, Yau Ma Tei
    soloScore: 94
    socialScore: 14
    costLevel: 2
    costNote: Morning shows are the cheapest of the day.
    durationMin: 140
    hours: Daily 11:30-22:30
    bestTime: An evening Cantonese film, which will nearly always carry English subtitles.
    whyAlone: The city's art-house crowd comes singly to these four screens in a housing estate, and waits for the film over a book in the Kubrick café next door.
    safetyNote: Go back to the MTR along Public Square Street, as lorries load at the fruit market to the north all night.

  - id: hong-kong-m-plus
    name: M+
    localName: M+博物館
    categoryId: art
    interestIds: [galleries, contemporary-art, design]
    lat: 22.3010
    lon: 114.1597
    address: 38 Museum Drive, West Kowloon
    soloScore: 89
    socialScore: 15
    costLevel: 3
    costNote: The galleries are ticketed, but the roof garden is not.
    durationMin: 180
    hours: Tue-Thu,Sat,Sun 10:00-18:00; Fri 10:00-22:00
    bestTime: Friday night, ending on the roof with the island lit across the water.
    whyAlone: With over thirty galleries, no two people would choose the same route. Go straight to the transplanted Tokyo sushi bar, or take a viewing booth in the Mediatheque.
    safetyNote: The route to Kowloon station runs by footbridge through a confusing mall, so allow twenty minutes.

  - id: hong-kong-the-wanch
    name: The Wanch
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 22.2785
    lon: 114.1718
    address: 1F, Henan Building, 90 Jaffe Road, Wan Chai
    soloScore: 60
    socialScore: 76
    costLevel: 2
    costNote: The bands have always played without a cover, so you pay only for drinks.
    durationMin: 120
    hours: Tue-Sun 17:00-01:00
    bestTime: From 21:00, when the first band has warmed the room.
    whyAlone: Local bands have played under this name since 1987, mostly to one another and their friends. Between sets they join you at the bar and want to know what you thought.
    safetyNote: Drink spiking and card fraud are reported in Wan Chai's hostess bars, so do not be coaxed behind a curtain.

  - id: hong-kong-happy-valley
    name: Happy Valley Racecourse
    localName: 跑馬地馬場
    categoryId: sport
    interestIds: [live-sport, beer]
    lat: 22.2727
    lon: 114.1808
    address: Wong Nai Chung Road, Happy Valley
    soloScore: 53
    socialScore: 74
    costLevel: 2
    costNote: The public enclosure is small change; beer and bets are what add up.
    durationMin: 180
    hours: Wed 17:30-23:00
    bestTime: Most Wednesday nights from September to mid-July; check the fixture list first.
    whyAlone: The trackside beer garden is a standing crowd with half an hour to fill between races. Asking how to mark the betting slip gets you a lesson and a tip.
    safetyNote: Decide your limit before the first race, and leave ahead of the last to miss the crush for the trams.

  - id: hong-kong-chi-lin-nunnery
    name: Chi Lin Nunnery
    localName: 志蓮淨苑
    categoryId: baths
    interestIds: [quiet-places, sacred-sites, architecture]
    lat: 22.3408
    lon: 114.2050
    address: 5 Chi Lin Drive, Diamond Hill
    soloScore: 92
    socialScore: 7
    costLevel: 1
    costNote: Neither the nunnery nor Nan Lian Garden across the bridge charges admission.
    durationMin: 80
    hours: Daily 09:00-16:30
    bestTime: First thing, while the water lilies are open and the cloisters empty.
    whyAlone: Attendants hush chatter in these nail-free timber cloisters, so arriving with nobody to talk to is an advantage. Tower blocks stand all round, yet you mostly hear water.
    safetyNote: The stone courtyard throws back fierce heat in summer; keep to the covered walks.

meetups:
  - id: hong-kong-kung-fu-corner
    title: Kung Fu Corner
    type: other
    venue: Sculpture Walk, Kowloon Park, Tsim Sha Tsui
    lat: 22.3003
    lon: 114.1710
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 14:30
    durationMin: 120
    expectations: Local schools show kung fu forms and lion dance for free, then invite onlookers up to try a few moves. It is outdoors, so rain can call it off.
    active: true
