name: Beijing
otherNames: Peking
countryCode: CN
region: asia
lat: 39.9240
lon: 116.4030
timezone: Asia/Shanghai
tier: wanderer

places:
  - id: beijing-yaoji-chaogan
    name: Yaoji Chaogan
    localName: 姚记炒肝店
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 39.9396
    lon: 116.3906
    address: 311 Gulou Dongdajie, Dongcheng
    soloScore: 83
    socialScore: 31
    costLevel: 1
    costNote: Pay at the till first, for very little, then carry the slip to the hatch.
    durationMin: 30
    hours: Daily 06:00-22:00
    bestTime: Before 08:00, when the customers are neighbours and not sightseers.
    whyAlone: Beijing dinners assume a round table, but this canteen by the Drum Tower deals in single bowls. Take pork buns and garlicky liver stew to any empty stool.
    safetyNote: Most dishes are offal, and people carry brimming hot bowls through the crowd.

  - id: beijing-jingshan-park
    name: Jingshan Park
    localName: 景山公园
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 39.9236
    lon: 116.3904
    address: 44 Jingshan Xijie, Xicheng
    soloScore: 84
    socialScore: 33
    costLevel: 1
    costNote: The ticket is cheaper than a subway ride; have your passport with you.
    durationMin: 75
    hours: Daily 06:30-20:00
    bestTime: Sunday morning for the amateur choirs, or a clear sunset for the view.
    whyAlone: One person can usually edge to the front of the hilltop pavilion, where the Forbidden City's roofs line up below. On the way down, drift between the singers and water calligraphers.
    safetyNote: Decline rickshaw rides and friendly invitations to tea at the gates, as both can end in a huge bill.

  - id: beijing-zhihua-temple
    name: Zhihua Temple
    localName: 智化寺
    categoryId: history
    interestIds: [architecture, sacred-sites, traditional-music]
    lat: 39.9162
    lon: 116.4261
    address: 5 Lumicang Hutong, Dongcheng
    soloScore: 91
    socialScore: 12
    costLevel: 1
    costNote: The modest ticket includes the short recital.
    durationMin: 60
    hours: Tue-Sun 09:00-16:30
    bestTime: Shortly before 10:00 or 15:00, when the musicians usually play.
    whyAlone: Tour groups miss this black-tiled Ming temple down a hutong. You sit on a stool a few feet from pipes and gongs playing music handed down here for over five centuries.
    safetyNote: The halls are unlit and their sills are shin-high, so let your eyes adjust before stepping in.

  - id: beijing-ucca
    name: UCCA Center for Contemporary Art
    localName: 尤伦斯当代艺术中心
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 39.9835
    lon: 116.4887
    address: 798 Art District, 4 Jiuxianqiao Lu, Chaoyang
    soloScore: 88
    socialScore: 18
    costLevel: 3
    costNote: Its ticket is steep for Beijing, but most other galleries in 798 charge nothing.
    durationMin: 120
    hours: Tue-Sun 10:00-19:00
    bestTime: A weekday late morning, leaving the afternoon for the neighbouring galleries.
    whyAlone: Everything in these former factory halls is captioned in good English, so you need no interpreter to get a grip on new Chinese art.
    safetyNote: The district is large and empties by evening; order a car by app instead of taking one touting at the gate.

  - id: beijing-sanlian-bookstore
    name: Sanlian Taofen Bookstore
    localName: 三联韬奋书店
    categoryId: coffee
    interestIds: [bookshops]
    lat: 39.9254
    lon: 116.4048
    address: 22 Meishuguan Dongjie, Dongcheng
    soloScore: 92
    socialScore: 9
    costLevel: 1
    costNote: Nobody presses you to buy, and Chinese art books are a bargain if you do.
    durationMin: 60
    hours: Daily 09:00-21:00
    bestTime: After supper, when readers settle in for the evening.
    whyAlone: Beijingers have long treated this shop as a reading room, perched wherever there is space. Its albums of painting, calligraphy and old city photographs need no Chinese.
    safetyNote: Electric scooters run silently and often unlit along the cycle lane outside.

  - id: beijing-the-hutong
    name: The Hutong
    categoryId: markets
    interestIds: [workshops, cooking, noodles]
    lat: 39.9378
    lon: 116.4150
    address: 1 Jiudaowan Zhongxiang, Dongcheng
    soloScore: 63
    socialScore: 88
    costLevel: 3
    costNote: Booking covers the lesson and the meal that comes of it.
    durationMin: 150
    bestTime: Pick an evening dumpling class from its calendar and reserve a place.
    whyAlone: Dumplings are a family job in Beijing, and this courtyard kitchen lends you the family. Everyone's lopsided efforts go into one pot and are eaten at one long table.
    safetyNote: The lane's name means nine bends and it is dim at night, so save the school's directions from Beixinqiao station.
    activityId: cooking
    difficulty: 1

  - id: beijing-paddy-osheas
    name: Paddy O'Shea's
    categoryId: bars
    interestIds: [beer, live-sport, games]
    lat: 39.9396
    lon: 116.4397
    address: 28 Dongzhimenwai Dajie, Chaoyang
    soloScore: 58
    socialScore: 77
    costLevel: 3
    costNote: Imported stout costs several times the local lager.
    durationMin: 120
    hours: Daily 11:00-02:00
    bestTime: The midweek quiz, arriving early to ask which team is short.
    whyAlone: Half the city's supporters' clubs meet along this long embassy-district bar. It is one of the few places in Beijing where talking to the next stool in English is expected.
    safetyNote: Unlicensed cabs wait outside late matches; Dongzhimen station is about fifteen minutes west until 23:00.

  - id: beijing-modernista
    name: Modernista
    localName: 老摩
    categoryId: music
    interestIds: [live-music, dancing, jazz]
    lat: 39.9425
    lon: 116.3953
    address: 44 Baochao Hutong, Dongcheng
    soloScore: 55
    socialScore: 78
    costLevel: 2
    costNote: Many nights have no door charge, with cocktails cheaper than in Sanlitun.
    durationMin: 120
    hours: Tue-Sun 18:00-02:00
    bestTime: Look at the week's programme for a swing or jam night and come at about 20:30.
    whyAlone: The chequered floor of this 1920s-style hutong bar is too small for bystanders. On dance nights regulars pull newcomers up, and the talk carries on in the lane.
    safetyNote: Baochao Hutong is narrow and shared with cars; walk south to Gulou Dongdajie to be picked up.

  - id: beijing-temple-of-heaven-park
    name: Temple of Heaven Park
    localName: 天坛公园
    categoryId: nature
    interestIds: [parks, architecture, martial-arts]
    lat: 39.8822
    lon: 116.4066
    address: Tiantan Donglu, Dongcheng
    soloScore: 82
    socialScore: 47
    costLevel: 1
    costNote: A park-only ticket is enough for the morning scene; the altars cost a little more.
    durationMin: 150
    hours: Daily 06:30-21:00
    bestTime: By 07:00 through the east gate, an hour before the monuments open.
    whyAlone: Pensioners practise tai chi and swing from the bars among the old cypresses. Someone watching alone is far likelier than a group to be kicked a shuttlecock.
    safetyNote: The outer groves are huge and dark after sunset, so keep to the main avenues then.
