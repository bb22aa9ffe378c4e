name: Busan
otherNames: Pusan
countryCode: KR
region: asia
lat: 35.1500
lon: 129.0900
timezone: Asia/Seoul
tier: wanderer

places:
  - id: busan-songjeong-samdae-gukbap
    name: Songjeong Samdae Gukbap
    localName: 송정3대국밥
    categoryId: food
    interestIds: [local-classics]
    lat: 35.1557
    lon: 129.0585
    address: 33 Seomyeon-ro 68beon-gil, Busanjin-gu
    soloScore: 87
    socialScore: 22
    costLevel: 1
    costNote: One low price brings soup, rice and the whole tray of side dishes.
    durationMin: 35
    hours: Daily 06:00-24:00
    bestTime: Breakfast, when the cauldrons at the door fog the alley.
    whyAlone: Pork and rice soup is Busan's meal for one, and this house has ladled it since 1946. You season your own bowl with chives and salted shrimp, like the lone workers round you.
    safetyNote: The earthenware arrives scalding, and the little pink relish is shellfish.

  - id: busan-spa-land
    name: Spa Land Centum City
    localName: 스파랜드
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 35.1686
    lon: 129.1295
    address: Shinsegae Centum City, 35 Centumnam-daero, Haeundae-gu
    soloScore: 86
    socialScore: 15
    costLevel: 3
    costNote: A ticket buys about four hours, and snacks and scrubs go on your locker key.
    durationMin: 210
    hours: Daily 09:00-22:00
    bestTime: A weekday evening; it shuts about one day a month along with the store.
    whyAlone: Everyone wears the same cotton pyjamas and dozes through a dozen themed saunas, so nobody can tell who came with whom. The recliners upstairs are strictly one apiece.
    safetyNote: The pools are nude and single-sex; drink water between saunas and do not fall asleep in the hottest.

  - id: busan-cinema-center
    name: Busan Cinema Center
    localName: 영화의전당
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 35.1711
    lon: 129.1271
    address: 120 Suyeonggangbyeon-daero, Haeundae-gu
    soloScore: 93
    socialScore: 11
    costLevel: 1
    costNote: Cinematheque seats undercut the multiplex next door by a wide margin.
    durationMin: 140
    hours: Daily 09:00-21:00
    bestTime: An evening film in a language you know, as subtitles are usually Korean.
    whyAlone: Outside festival week the cinematheque belongs to solitary film lovers who stay through the credits. You come out beneath a vast cantilevered roof rippling with light.
    safetyNote: The office blocks are deserted after the last show, and Centum City station is a ten-minute walk.

  - id: busan-igidae
    name: Igidae coastal walk
    localName: 이기대
    categoryId: sport
    interestIds: [hiking, waterfronts, viewpoints]
    lat: 35.1318
    lon: 129.1206
    address: Dongsaengmal trailhead, Yongho-dong, Nam-gu
    soloScore: 81
    socialScore: 24
    costLevel: 1
    costNote: You spend nothing but the bus fare back from Oryukdo.
    durationMin: 150
    hours: Daily 07:00-17:30
    bestTime: Morning, when the east-facing cliffs have the sun.
    whyAlone: The cliff boardwalks and small suspension bridges are single file for much of the way. Keep the sea on your left heading south and you cannot get lost.
    safetyNote: There are many stairs and few exits; stay off the rock shelves when there is a swell.
    activityId: hiking
    difficulty: 2

  - id: busan-songjeong-surf
    name: Surf lessons at Songjeong Beach
    localName: 송정해수욕장
    categoryId: sport
    interestIds: [outdoors, surfing, waterfronts]
    lat: 35.1786
    lon: 129.1997
    address: Songjeonghaebyeon-ro, Haeundae-gu
    soloScore: 58
    socialScore: 74
    costLevel: 3
    costNote: Group lessons include the board, but ask whether the wetsuit is extra.
    durationMin: 180
    hours: Daily 09:00-18:00
    bestTime: September or October, when the sea is still warm and the bathers have left.
    whyAlone: The seafront schools put single bookings into small groups, who take turns being pushed into gentle, waist-deep waves and cheer whoever stands up first.
    safetyNote: Loose boards are the main hazard in the crowded surf zone, so cover your head as you surface.
    activityId: surfing
    difficulty: 1

  - id: busan-ol-55
    name: Ol'55
    categoryId: music
    interestIds: [live-music, local-bars]
    lat: 35.1366
    lon: 129.1005
    address: Daeyeon-dong, near Kyungsung University station, Nam-gu
    soloScore: 57
    socialScore: 77
    costLevel: 2
    costNote: Jam nights generally cost only your beer, while booked bands may carry a door charge.
    durationMin: 120
    bestTime: An open-mic or jam night, which seldom gets going before 21:30.
    whyAlone: Korean and foreign musicians have swapped places on this basement stage for years. Half the audience is waiting to play, and a word about someone's set is always welcome.
    safetyNote: Only a low sign marks the stairs, and the student streets above get rowdy after midnight.

  - id: busan-thursday-party-gwangalli
    name: Thursday Party, Gwangalli
    localName: 썰스데이파티
    categoryId: bars
    interestIds: [beer, games]
    lat: 35.1546
    lon: 129.1200
    address: Gwanganhaebyeon-ro, Suyeong-gu
    soloScore: 46
    socialScore: 78
    costLevel: 2
    costNote: Draught beer is cheap for the seafront, and no food order is required.
    durationMin: 100
    hours: Daily 18:00-02:00
    bestTime: Saturday, as the crowd drifts in from the drone show over the bay.
    whyAlone: This Busan-born pub faces the lit Gwangan Bridge, and locals come meaning to practise their English. Hover near the dartboard and you will be put on a team.
    safetyNote: Stay out of the sea after drinking; the metro is fifteen minutes inland and stops about midnight.

  - id: busan-bosu-book-street
    name: Bosu-dong Book Street
    localName: 보수동 책방골목
    categoryId: coffee
    interestIds: [bookshops, old-streets]
    lat: 35.1032
    lon: 129.0265
    address: Chaekbanggolmok-gil, Jung-gu
    soloScore: 89
    socialScore: 28
    costLevel: 1
    costNote: Used paperbacks go for small change, and a polite haggle is accepted on a pile.
    durationMin: 60
    hours: Daily 10:00-19:00
    bestTime: Early afternoon on any day but Tuesday, when many shops take turns to close.
    whyAlone: War refugees began this alley by selling their own books. The gaps between the stacks fit one browser, and digging out the English shelves can take an hour.
    safetyNote: The stairways up the hill behind are very steep and poorly lit once the shutters come down.

  - id: busan-bupyeong-night-market
    name: Bupyeong Kkangtong Night Market
    localName: 부평깡통시장
    categoryId: markets
    interestIds: [street-food, night-markets]
    lat: 35.1016
    lon: 129.0260
    address: 48 Bupyeong 1-gil, Jung-gu
    soloScore: 78
    socialScore: 36
    costLevel: 1
    costNote: Three or four snacks add up to a cheap dinner; the carts prefer cash.
    durationMin: 60
    hours: Daily 19:30-23:30
    bestTime: At 19:30, to see the carts wheeled into the arcade in a line.
    whyAlone: The crowd shuffles up one side of the carts and down the other, too narrow for walking abreast. Fishcakes and seed-filled hotteok come in portions for one hand.
    safetyNote: Keep to the right with the flow and watch for skewers at elbow height.
