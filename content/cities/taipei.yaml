name: Taipei
countryCode: TW
region: asia
lat: 25.048
lon: 121.532
timezone: Asia/Taipei
tier: wanderer

places:
  - id: taipei-lin-dong-fang
    name: Lin Dong Fang Beef Noodles
    localName: 林東芳牛肉麵
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 25.0472
    lon: 121.5431
    address: 322 Bade Road Section 2, Zhongshan
    soloScore: 86
    socialScore: 17
    costLevel: 2
    costNote: The small bowl is plenty for one, and payment is in cash.
    durationMin: 40
    hours: Daily 11:00-03:00
    bestTime: After 21:00, between the dinner queue and the post-karaoke one.
    whyAlone: Taxi drivers and night workers eat here singly into the small hours. Taste the herbal broth plain, then melt in a spoon of the chilli beef fat from the pot on the table.
    safetyNote: Scooters cut close to the kerb on Bade Road, and the metro closes well before the kitchen does.

  - id: taipei-ningxia-night-market
    name: Ningxia Night Market
    localName: 寧夏夜市
    categoryId: markets
    interestIds: [street-food, night-markets]
    lat: 25.0560
    lon: 121.5153
    address: Ningxia Road, Datong
    soloScore: 81
    socialScore: 42
    costLevel: 1
    costNote: Dishes are small and cheap, so a pocket of coins covers several stalls.
    durationMin: 75
    hours: Daily 17:30-24:00
    bestTime: About 18:00 midweek, heading first to the taro-ball queue.
    whyAlone: It is one short street of almost nothing but food, with an aisle too tight for company. Spare stools behind the stalls turn up one at a time.
    safetyNote: Peanut powder and oysters appear in many dishes, so show any allergy written in Chinese.

  - id: taipei-beitou-library
    name: Taipei Public Library, Beitou Branch
    localName: 臺北市立圖書館北投分館
    categoryId: coffee
    interestIds: [libraries, architecture, quiet-places]
    lat: 25.1364
    lon: 121.5063
    address: 251 Guangming Road, Beitou
    soloScore: 95
    socialScore: 6
    costLevel: 1
    costNote: It is a public branch library, open to anyone without a card.
    durationMin: 60
    hours: Tue-Sat 08:30-21:00; Sun,Mon 09:00-17:00
    bestTime: A rainy weekday, except the first Thursday of the month, when it is closed.
    whyAlone: Built of timber like a ship in the trees, it has balcony seats above a park with a steaming stream. Read there until you are ready for one of Beitou's hot baths.
    safetyNote: The park's stone paths grow mossy and slippery; Xinbeitou station is five minutes down the road.

  - id: taipei-elephant-mountain
    name: Elephant Mountain trail
    localName: 象山步道
    categoryId: sport
    interestIds: [hiking, viewpoints, photography]
    lat: 25.0274
    lon: 121.5707
    address: Lane 150, Xinyi Road Section 5, Xinyi
    soloScore: 80
    socialScore: 39
    costLevel: 1
    costNote: The trail has no gate or fee, but buy water before the steps.
    durationMin: 90
    hours: Daily 06:00-21:00
    bestTime: Set off an hour before sunset and watch Taipei 101 light up.
    whyAlone: Twenty minutes of stairs go best at your own speed. At the boulders people queue to photograph each other, so you will get your picture without bringing anyone.
    safetyNote: Keep to the lit main stairway after dusk, as the side trails are dark and have snakes.
    activityId: hiking
    difficulty: 1

  - id: taipei-longshan-temple
    name: Longshan Temple
    localName: 艋舺龍山寺
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 25.0372
    lon: 121.4999
    address: 211 Guangzhou Street, Wanhua
    soloScore: 85
    socialScore: 23
    costLevel: 1
    costNote: Neither entry nor drawing a fortune slip costs anything.
    durationMin: 45
    hours: Daily 06:00-21:30
    bestTime: Around 08:00, when the courtyard fills with chanting.
    whyAlone: People come by themselves to put a private question to the gods, dropping red moon blocks for a yes or no. You can stand by a dragon pillar unnoticed, or ask your own.
    safetyNote: Many people sleep rough in the park opposite and some lanes nearby are red-light; the metro is two minutes off.

  - id: taipei-spot-film-house
    name: SPOT Taipei Film House
    localName: 光點台北
    categoryId: music
    interestIds: [cinema, cafes]
    lat: 25.0532
    lon: 121.5222
    address: 18 Zhongshan North Road Section 2, Zhongshan
    soloScore: 92
    socialScore: 13
    costLevel: 2
    costNote: A seat is a little cheaper than at the big cinemas, and the garden is open to all.
    durationMin: 130
    hours: Tue-Sun 11:00-22:00
    bestTime: An early evening show, after asking the box office which prints have English subtitles.
    whyAlone: The old American ambassador's garage is now an 88-seat art cinema, where single tickets are the norm. The white villa's veranda is the place to think the film over.
    safetyNote: Turning traffic crosses Zhongshan North Road on the walk signal, so keep looking on the way to the metro.

  - id: taipei-revolver
    name: Revolver
    categoryId: bars
    interestIds: [local-bars, live-music, beer]
    lat: 25.0343
    lon: 121.5174
    address: 1-2 Roosevelt Road Section 1, Zhongzheng
    soloScore: 57
    socialScore: 80
    costLevel: 2
    costNote: The downstairs bar has no cover, and gigs upstairs are ticketed at the stairs.
    durationMin: 120
    hours: Daily 18:30-02:00
    bestTime: Come for the bands at about 20:00 and stay when they come down to drink.
    whyAlone: The bar is so small that students, musicians and travellers spill on to the pavement with their pints. Whatever you just heard upstairs gives you something to say.
    safetyNote: The gig room is extremely loud, so take earplugs; Chiang Kai-shek Memorial Hall station is two minutes away.

  - id: taipei-on-tap
    name: On Tap
    categoryId: bars
    interestIds: [beer, live-sport, games]
    lat: 25.0406
    lon: 121.5537
    address: Alley 11, Lane 216, Zhongxiao East Road Section 4, Da'an
    soloScore: 56
    socialScore: 72
    costLevel: 3
    costNote: Pints are dear by Taipei standards outside the early-evening happy hour.
    durationMin: 120
    hours: Daily 17:00-01:00
    bestTime: A Premier League Saturday, when English afternoon kick-offs fall late in the evening.
    whyAlone: Taipei's amateur football and rugby sides treat this British pub as their clubhouse. Stand under the screen showing your match and you have company until full time.
    safetyNote: The alley has no pavement, only a painted strip, and delivery scooters use it all night.

  - id: taipei-cookinn
    name: CookInn Taiwan
    localName: 旅人料理教室
    categoryId: markets
    interestIds: [workshops, cooking, noodles]
    lat: 25.0522
    lon: 121.5172
    address: 2F, 66 Chengde Road Section 1, Datong
    soloScore: 65
    socialScore: 86
    costLevel: 4
    costNote: A class costs many times a dumpling lunch, though you eat everything you make.
    durationMin: 210
    bestTime: Reserve the morning soup-dumpling class a few days ahead.
    whyAlone: Nobody manages eighteen pleats on a first xiaolongbao, and the shared failure loosens up the table quickly. The class then sits down together over the steamers.
    safetyNote: The filling is set with pork jelly and comes out scalding; ask beforehand for a meat-free version.
    activityId: cooking
    difficulty: 1
