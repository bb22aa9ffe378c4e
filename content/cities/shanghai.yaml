name: Shanghai
countryCode: CN
region: asia
lat: 31.2280
lon: 121.4680
timezone: Asia/Shanghai
tier: wanderer

places:
  - id: shanghai-jia-jia-tang-bao
    name: Jia Jia Tang Bao
    localName: 佳家汤包
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 31.2364
    lon: 121.4663
    address: Huanghe Lu, Huangpu
    soloScore: 85
    socialScore: 30
    costLevel: 1
    costNote: Pork dumplings are cheap, while pure crab roe costs several times as much.
    durationMin: 35
    hours: Daily 07:30-20:00
    bestTime: Around 10:00, before the lunch line forms and fillings sell out.
    whyAlone: A steamer of soup dumplings, pleated after you order, is exactly one person's lunch. Singles are waved into spare seats at other people's tables.
    safetyNote: Nip the skin and sip first, because the soup inside will burn your mouth.

  - id: shanghai-propaganda-poster-centre
    name: Propaganda Poster Art Centre
    localName: 上海杨培明宣传画收藏艺术馆
    categoryId: art
    interestIds: [museums, design]
    lat: 31.2176
    lon: 121.4290
    address: 7F, 726 Yan'an Xilu, Changning
    soloScore: 90
    socialScore: 16
    costLevel: 1
    costNote: Admission is modest; the shop's originals are collectors' items, so check what is a reprint.
    durationMin: 60
    hours: Tue-Sun 10:00-17:00
    bestTime: A wet weekday afternoon, when you can read every caption undisturbed.
    whyAlone: One collector's hoard of Mao-era posters hangs year by year, with the slogans translated. It is really an hour of reading, and that is done alone.
    safetyNote: It is inside an ordinary office tower with little signage, so show the lobby guard the Chinese name.

  - id: shanghai-library
    name: Shanghai Library
    localName: 上海图书馆
    categoryId: coffee
    interestIds: [libraries, quiet-places]
    lat: 31.2094
    lon: 121.4402
    address: 1555 Huaihai Zhonglu, Xuhui
    soloScore: 94
    socialScore: 5
    costLevel: 1
    costNote: Reading on the premises costs nothing, though you may be asked for a passport.
    durationMin: 75
    hours: Daily 08:30-20:30
    bestTime: Early evening, as students give up their desks for dinner.
    whyAlone: After a day under the French Concession's plane trees, this is somewhere to sit among hundreds of silent people with no drink to order and no app to scan for a menu.
    safetyNote: Bags are scanned at the door; the line 10 station of the same name is right outside.

  - id: shanghai-dongjin-ferry
    name: Huangpu River ferry, Jinling Road
    localName: 金陵东路渡口
    categoryId: nature
    interestIds: [waterfronts, boats, viewpoints]
    lat: 31.2344
    lon: 121.4889
    address: Zhongshan Dong'er Lu, Huangpu
    soloScore: 83
    socialScore: 19
    costLevel: 1
    costNote: It is priced like a bus, for much the same view as the river cruises.
    durationMin: 30
    hours: Daily 07:30-21:30
    bestTime: Just after dusk, once both banks have switched on their lights.
    whyAlone: When the gate slides back, one person can be at the rail before any group has gathered itself. The crossing puts the Bund behind you and Pudong's towers overhead.
    safetyNote: Boarding is a rush over a steel ramp, and sailings stop in fog and on crowded holidays.

  - id: shanghai-speak-low
    name: Speak Low
    localName: 彼楼
    categoryId: bars
    interestIds: [cocktails]
    lat: 31.2171
    lon: 121.4608
    address: 579 Fuxing Zhonglu, Huangpu
    soloScore: 76
    socialScore: 61
    costLevel: 4
    costNote: Drinks get dearer with each floor you climb.
    durationMin: 90
    hours: Daily 18:00-01:30
    bestTime: At opening on a weeknight, before a waiting list starts.
    whyAlone: Find the sliding shelf in the bar-tools shop and a single stool is often free while couples wait. Working out how to reach the next hidden floor gets neighbours talking.
    safetyNote: The stairs behind the bookcase are dark and steep, and worse after two cocktails.

  - id: shanghai-fuxing-park
    name: Ballroom dancing in Fuxing Park
    localName: 复兴公园
    categoryId: music
    interestIds: [dancing, parks]
    lat: 31.2190
    lon: 121.4645
    address: 516 Fuxing Zhonglu, Huangpu
    soloScore: 54
    socialScore: 72
    costLevel: 1
    costNote: The dancers bring their own loudspeaker and nobody collects money.
    durationMin: 75
    hours: Daily 06:00-18:00
    bestTime: A dry weekend morning from about 08:30, when most couples are out.
    whyAlone: Retired Shanghainese waltz and jitterbug under the plane trees, swapping partners freely. Stand at the edge by yourself and one of them is likely to take you in hand.
    safetyNote: The paving is uneven for turning on, and it is polite to ask before filming anyone.
    activityId: dancing
    difficulty: 1

  - id: shanghai-cages
    name: Cages, Jing'an
    categoryId: sport
    interestIds: [drop-in-sport, live-sport, games]
    lat: 31.2362
    lon: 121.4478
    address: 3F, 428 Jiangning Lu, Jing'an
    soloScore: 43
    socialScore: 71
    costLevel: 3
    costNote: Food and beer are at Western prices, and the batting cages are charged on top.
    durationMin: 120
    hours: Daily 11:00-24:00
    bestTime: A weeknight from 19:00, when the social leagues are in.
    whyAlone: A sports bar the size of a warehouse, with batting cages, darts, pool and table tennis. Nearly all of it needs an opponent, so asking for the next game is normal.
    safetyNote: Wear the helmet in the cages, and do your batting before your drinking.

  - id: shanghai-jewish-refugees-museum
    name: Shanghai Jewish Refugees Museum
    localName: 上海犹太难民纪念馆
    categoryId: history
    interestIds: [museums, memorials, old-streets]
    lat: 31.2562
    lon: 121.5047
    address: 62 Changyang Lu, Hongkou
    soloScore: 89
    socialScore: 14
    costLevel: 1
    costNote: One inexpensive ticket takes in the synagogue and all the exhibition halls.
    durationMin: 100
    hours: Tue-Sun 09:00-16:30
    bestTime: Morning, leaving time to walk Zhoushan Road's terraces afterwards.
    whyAlone: The story is told through single lives, in passports, letters and a wall of thousands of names. It is easier to take in when you do not have to say anything.
    safetyNote: Several lanes nearby are boarded up for redevelopment, so stay on the open streets to Tilanqiao station.
