name: Kyoto
countryCode: JP
region: asia
lat: 35.0050
lon: 135.7680
timezone: Asia/Tokyo
tier: wanderer

places:
  - id: kyoto-daiichi-asahi
    name: Honke Daiichi Asahi
    localName: 本家 第一旭
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 34.9868
    lon: 135.7626
    address: 845 Higashishiokoji Mukaihatacho, Shimogyo
    soloScore: 89
    socialScore: 19
    costLevel: 1
    costNote: Even the special, buried in sliced pork, is a budget meal.
    durationMin: 45
    hours: Mon-Wed,Fri-Sun 06:00-01:00
    bestTime: Before 07:30 for a ramen breakfast, or late at night straight off the train.
    whyAlone: Taxi drivers and night-bus passengers have eaten soy ramen here by themselves since 1947. You take whichever chair is empty, and nobody looks up from their spring onions.
    safetyNote: The queue stands beside the ramp of a road bridge, so keep in from the kerb.

  - id: kyoto-shunkoin
    name: Shunko-in meditation class
    localName: 春光院
    categoryId: baths
    interestIds: [quiet-places, meditation, sacred-sites]
    lat: 35.0243
    lon: 135.7193
    address: 42 Hanazono Myoshinjicho, Ukyo
    soloScore: 86
    socialScore: 44
    costLevel: 3
    costNote: It costs a good deal more than temple admission, as you are paying for a taught class.
    durationMin: 90
    bestTime: Mornings on the dates in the temple's calendar; it is closed to anyone without a booking.
    whyAlone: Zen is explained in fluent English, with short sittings and room for questions, in a Myoshin-ji sub-temple that sightseers cannot enter. Nobody minds if you need a chair.
    safetyNote: The walled lanes of Myoshin-ji all look alike, so allow fifteen minutes to find the gate.
    activityId: meditation
    difficulty: 1

  - id: kyoto-funaoka-onsen
    name: Funaoka Onsen
    localName: 船岡温泉
    categoryId: baths
    interestIds: [bathhouses, architecture]
    lat: 35.0369
    lon: 135.7446
    address: 82-1 Murasakino Minamifunaokacho, Kita
    soloScore: 87
    socialScore: 32
    costLevel: 1
    costNote: For all its carving it charges the same as any Kyoto bathhouse; bring a towel and soap.
    durationMin: 75
    hours: Mon,Wed-Sat 15:00-23:30; Sun 08:00-23:30
    bestTime: Dusk, with legs tired from the gardens of nearby Daitoku-ji.
    whyAlone: You undress beneath 1920s wood carvings and cross a stone bridge, past majolica tiles, to the tubs. The Nishijin neighbours come one by one with their own wash baskets.
    safetyNote: One tub carries an electric current; avoid it if you have a pacemaker or a heart condition.

  - id: kyoto-kawai-kanjiro-house
    name: Kawai Kanjiro's House
    localName: 河井寛次郎記念館
    categoryId: art
    interestIds: [museums, house-museums, crafts]
    lat: 34.9938
    lon: 135.7743
    address: 569 Kaneicho, Gojozaka, Higashiyama
    soloScore: 94
    socialScore: 12
    costLevel: 2
    costNote: The potter's family runs it, for a ticket about twice that of a temple.
    durationMin: 60
    hours: Tue-Sun 10:00-17:00
    bestTime: Midday, when Kiyomizu-dera up the hill is at its most crowded.
    whyAlone: You may sit in the chairs the potter designed, by his hearth or at his desk, and often have the room to yourself. His great climbing kiln still stands out at the back.
    safetyNote: House slippers are loose on the steep box staircase, so hold on going down.

  - id: kyoto-daimonji
    name: Mount Daimonji
    localName: 大文字山
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 35.0275
    lon: 135.8000
    address: Trailhead behind Ginkaku-ji, Sakyo
    soloScore: 83
    socialScore: 31
    costLevel: 1
    costNote: The path skirts the Silver Pavilion's grounds, so no temple ticket is needed.
    durationMin: 110
    hours: Daily 07:00-16:30
    bestTime: Morning, with the sun behind you and the city's grid lit up below.
    whyAlone: Forty minutes of forest steps lead to the fire beds of the August bonfire and all Kyoto at your feet. Retired locals climb it daily on their own and greet each walker.
    safetyNote: The trail is unlit, with boar about and occasional bear warnings; come down the way you went up, in daylight.
    activityId: hiking
    difficulty: 1

  - id: kyoto-rokuyosha
    name: Rokuyosha
    localName: 六曜社珈琲店
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 35.0085
    lon: 135.7692
    address: Kawaramachi-dori, just south of Sanjo, Nakagyo
    soloScore: 91
    socialScore: 29
    costLevel: 1
    costNote: Coffee and a home-made doughnut come to very little, in cash.
    durationMin: 40
    hours: Mon,Tue,Thu-Sun 12:00-22:00
    bestTime: Early afternoon in the basement, before the doughnuts sell out and it turns into a bar.
    whyAlone: The narrow basement counter, all dark wood and green tiles, has been a place for students and writers to read alone since the 1950s.
    safetyNote: The stair down is tight and steep, and you may meet tobacco smoke at the bottom.

  - id: kyoto-ing
    name: Rocking Bar ING
    localName: ロッキングバー イング
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 35.0067
    lon: 135.7709
    address: Off Kiyamachi-dori, north of Takoyakushi, Nakagyo
    soloScore: 61
    socialScore: 81
    costLevel: 2
    costNote: Big bottles of beer and plates of fried noodles are cheap for Kiyamachi.
    durationMin: 100
    hours: Mon-Sat 19:00-02:00; Sun 19:00-24:00
    bestTime: From about 21:00, when the few tables begin to talk across each other.
    whyAlone: A dim upstairs room papered with Rolling Stones posters, where you can ask for a song. Travellers and regulars get squeezed in together, and your request is your introduction.
    safetyNote: Ignore the hostess-bar touts along Kiyamachi, and mind the unfenced canal on your way out.

  - id: kyoto-brewing-taproom
    name: Kyoto Brewing Co. taproom
    localName: 京都醸造
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 34.9731
    lon: 135.7498
    address: 25-1 Nishikujo Takahatacho, Minami
    soloScore: 60
    socialScore: 75
    costLevel: 2
    costNote: Small pours let you try several for less than the same beers cost in town.
    durationMin: 90
    hours: Sat,Sun 12:00-18:00
    bestTime: A fine Saturday afternoon, after a look at the brewery's opening calendar.
    whyAlone: Drinkers stand about the brewery's forecourt sharing barrels and ledges. Everyone made the same odd trip south of the station for Belgian-style ale, which is enough to start on.
    safetyNote: The streets round it are workshops and houses with few taxis; Kintetsu Jujo station is the nearest.

  - id: kyoto-cooking-sun
    name: Cooking Sun
    localName: クッキングサン
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 35.0007
    lon: 135.7546
    address: 679 Funayacho, Shimogyo
    soloScore: 64
    socialScore: 87
    costLevel: 3
    costNote: You pay per person, with the meal and the recipes included.
    durationMin: 180
    hours: Daily 09:30-17:00
    bestTime: Book the afternoon izakaya class and it doubles as an early dinner.
    whyAlone: A few travellers work round one table in a wooden townhouse, comparing their attempts at a rolled omelette, and then eat together.
    safetyNote: Say in advance if you avoid fish, because bonito stock goes into most of the recipes.
    activityId: cooking
    difficulty: 1
  - id: kyoto-sanjusangendo
    name: Sanjusangen-do
    localName: 三十三間堂
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 34.9879
    lon: 135.7717
    address: 657 Sanjusangendo Mawari-cho, Higashiyama-ku
    soloScore: 93
    socialScore: 8
    costLevel: 1
    costNote: One small ticket covers the hall and its garden.
    durationMin: 50
    hours: Daily 09:00-16:00
    bestTime: At opening, before the school parties; summer hours are a little longer.
    whyAlone: Photography is forbidden, so you pad in your socks past a thousand gilded figures with nothing to do but look for the face said to resemble someone you miss.
    safetyNote: The bare floor is bitterly cold in winter, so wear thick socks.
  - id: kyoto-manga-museum
    name: Kyoto International Manga Museum
    localName: 京都国際マンガミュージアム
    categoryId: coffee
    interestIds: [libraries, museums]
    lat: 35.0119
    lon: 135.7594
    address: Karasuma-Oike, Nakagyo-ku
    soloScore: 95
    socialScore: 12
    costLevel: 2
    costNote: The ticket lets you leave for lunch and come back.
    durationMin: 120
    hours: Mon,Thu-Sun 10:00-17:00
    bestTime: A fine afternoon, when you may carry books out to the lawn.
    whyAlone: Hundreds of people sit apart in the corridors of an old primary school, each deep in a series, and a section near the door is in translation.
    safetyNote: The creaking wooden stairs have readers sitting on them, so watch your feet.
  - id: kyoto-honen-in
    name: Honen-in
    localName: 法然院
    categoryId: baths
    interestIds: [quiet-places, sacred-sites, parks]
    lat: 35.0240
    lon: 135.7974
    address: 30 Shishigatani Goshonodan-cho, Sakyo-ku
    soloScore: 95
    socialScore: 6
    costLevel: 1
    costNote: The grounds are free; the hall opens, for a fee, only briefly in spring and autumn.
    durationMin: 30
    hours: Daily 06:00-16:00
    bestTime: Seven in the morning after rain, before the Philosopher's Path wakes.
    whyAlone: You pass a mossy thatched gate and two raked banks of sand into a wood where even a whisper feels too loud.
    safetyNote: The worn stone steps are greasy when wet, and boar come down this hillside at dusk.
  - id: kyoto-fushimi-inari
    name: Fushimi Inari Taisha
    localName: 伏見稲荷大社
    categoryId: sport
    interestIds: [hiking, sacred-sites]
    lat: 34.9671
    lon: 135.7727
    address: 68 Fukakusa Yabunouchi-cho, Fushimi-ku
    soloScore: 85
    socialScore: 22
    costLevel: 1
    costNote: There is no charge, though drinks get dearer with every stage of the climb.
    durationMin: 150
    hours: Daily 00:00-24:00
    bestTime: Dawn, going on past the Yotsutsuji viewpoint where most people turn back.
    whyAlone: The stairs under the vermilion gates sort everyone by pace anyway, and the loop round the summit is often empty.
    safetyNote: The upper paths are poorly lit at night and have warnings about boar and monkeys.
    activityId: hiking
    difficulty: 1
  - id: kyoto-ippodo
    name: Ippodo Tea
    localName: 一保堂茶舗
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 35.0144
    lon: 135.7674
    address: Teramachi-dori, north of Nijo, Nakagyo-ku
    soloScore: 90
    socialScore: 34
    costLevel: 2
    costNote: A pot comes with a sweet and is good for several infusions.
    durationMin: 45
    hours: Daily 10:00-17:00
    bestTime: Mid-morning, ahead of the waiting list for the tea room.
    whyAlone: The staff show you once how to time and pour your own gyokuro, then leave you with the clock and the kettle.
    safetyNote: Thick matcha and gyokuro are very strong on an empty stomach.
  - id: kyoto-jittoku
    name: Jittoku
    localName: 拾得
    categoryId: music
    interestIds: [live-music, local-bars]
    lat: 35.0195
    lon: 135.7486
    address: Omiya-dori, south of Shimodachiuri, Kamigyo-ku
    soloScore: 78
    socialScore: 52
    costLevel: 2
    costNote: The door charge depends on the band, and the set meals are cheap.
    durationMin: 150
    hours: Daily 17:30-22:30
    bestTime: Come by half past six to eat, as the music ends around nine.
    whyAlone: Bands have played this sake storehouse since the early 1970s, to listeners who share barrel tables and a strip of tatami.
    safetyNote: It is in dark residential lanes north of Nijo Castle, so note the way back to the Horikawa buses.
  - id: kyoto-pig-and-whistle
    name: Pig & Whistle
    localName: ピッグ&ホイッスル
    categoryId: bars
    interestIds: [local-bars, beer, games]
    lat: 35.0093
    lon: 135.7727
    address: By Sanjo Keihan station, Higashiyama-ku
    soloScore: 58
    socialScore: 76
    costLevel: 2
    costNote: You pay at the bar for each drink, with no seating charge.
    durationMin: 90
    hours: Daily 17:00-24:00
    bestTime: A Friday or Saturday after nine.
    whyAlone: Foreign residents and locals who want to use their English have met round the dartboards of this upstairs pub since the 1980s.
    safetyNote: The last trains from Sanjo leave at about midnight.
