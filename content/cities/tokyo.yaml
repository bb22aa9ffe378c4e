name: Tokyo
countryCode: JP
region: asia
lat: 35.6812
lon: 139.7400
timezone: Asia/Tokyo
tier: free

places:
  - id: tokyo-fuunji
    name: Fuunji
    localName: 風雲児
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 35.6869
    lon: 139.6967
    address: 2-14-3 Yoyogi, Shibuya
    soloScore: 96
    socialScore: 11
    costLevel: 1
    costNote: Buy a ticket from the machine by the door; it is an office worker's lunch money.
    durationMin: 45
    hours: Daily 11:00-15:00, 17:00-21:00
    bestTime: Just before the evening shift opens, when the queue is at its shortest.
    whyAlone: Stools come free one at a time, so a party of one fits the rhythm. Everyone faces the kitchen and gives the thick chicken-and-fish dipping broth their full attention.
    safetyNote: The queue jumps the lane to the far side, so watch for vans; the broth contains fish as well as chicken.

  - id: tokyo-tonki
    name: Tonkatsu Tonki
    localName: とんかつ とんき
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 35.6336
    lon: 139.7143
    address: 1-1-2 Shimomeguro, Meguro
    soloScore: 92
    socialScore: 18
    costLevel: 2
    costNote: The set includes rice and pork miso soup, and more cabbage arrives when yours runs low.
    durationMin: 60
    hours: Mon,Wed-Sun 16:00-21:00
    bestTime: Before 18:00, ahead of the office crowd; it also shuts on the third Monday of the month.
    whyAlone: The scrubbed cypress counter wraps round a bright open kitchen where each cook has one job. Watching your cutlet pass from hand to hand is all the company dinner needs.
    safetyNote: The walk back to Meguro station is short but uphill, on a lane with little pavement.

  - id: tokyo-ts-tantan
    name: T's Tantan, Tokyo Station
    localName: T'sたんたん
    categoryId: food
    interestIds: [counter-dining, plant-based, noodles]
    lat: 35.6797
    lon: 139.7675
    address: Keiyo Street, Tokyo Station, 1-9-1 Marunouchi, Chiyoda
    soloScore: 88
    socialScore: 12
    costLevel: 1
    costNote: Cheap for a full meal, but it is inside the JR gates, so you need a fare or a platform ticket.
    durationMin: 30
    hours: Daily 10:00-22:00
    bestTime: Between trains after 14:00, once the lunch line has cleared.
    whyAlone: Most customers are lone commuters with a bag at their feet. Every bowl is vegan, so you need no Japanese-speaking friend to ask what is in the stock.
    safetyNote: The signature broth is built on sesame and peanut, which matters if you have an allergy.

  - id: tokyo-lion
    name: Meikyoku Kissa Lion
    localName: 名曲喫茶ライオン
    categoryId: coffee
    interestIds: [cafes, historic-cafes, classical]
    lat: 35.6590
    lon: 139.6959
    address: 2-19-13 Dogenzaka, Shibuya
    soloScore: 98
    socialScore: 3
    costLevel: 1
    costNote: One coffee, paid in cash, holds your seat for a whole symphony.
    durationMin: 75
    hours: Daily 13:00-20:00
    bestTime: At 15:00 or 19:00, when the day's printed programme of records is played.
    whyAlone: The velvet seats all face two-storey wooden speakers, like pews, and conversation and photographs are both ruled out. A companion would be wasted here.
    safetyNote: It stands among Hyakkendana's love hotels and adult clubs; Dogenzaka's main road is a minute downhill.

  - id: tokyo-cafe-de-lambre
    name: Café de l'Ambre
    localName: カフェ・ド・ランブル
    categoryId: coffee
    interestIds: [cafes, specialty-coffee, historic-cafes]
    lat: 35.6679
    lon: 139.7623
    address: 8-10-15 Ginza, Chuo
    soloScore: 89
    socialScore: 31
    costLevel: 2
    costNote: The house blend is modest for Ginza, while the aged single origins cost noticeably more.
    durationMin: 40
    hours: Tue-Sat 12:00-20:00; Sun 12:00-18:00
    bestTime: Early on a weekday afternoon, for a stool within sight of the kettle.
    whyAlone: It has served coffee and nothing else since 1948. Singles get the swivel stools at the counter, a hand's width from the cloth filter as each cup is poured.
    safetyNote: The back lane is easy to miss and shared with taxis; Shimbashi is the closest station.

  - id: tokyo-daikanyama-tsutaya
    name: Daikanyama Tsutaya Books
    localName: 代官山 蔦屋書店
    categoryId: coffee
    interestIds: [bookshops, design]
    lat: 35.6490
    lon: 139.6998
    address: 17-5 Sarugakucho, Shibuya
    soloScore: 91
    socialScore: 14
    costLevel: 1
    costNote: Browsing costs nothing; the upstairs lounge charges by the hour.
    durationMin: 90
    hours: Daily 09:00-22:00
    bestTime: After dinner on a weeknight, when the three pavilions glow and chairs come free.
    whyAlone: A corridor of magazines runs through all three buildings, with side rooms for cars, cooking and photography. You can lose an evening in the picture books without reading Japanese.
    safetyNote: Only local trains stop at Daikanyama, and the lanes to it are residential and quiet by closing time.

  - id: tokyo-albatross
    name: Albatross, Golden Gai
    localName: アルバトロス
    categoryId: bars
    interestIds: [local-bars, cocktails]
    lat: 35.6941
    lon: 139.7048
    address: Golden Gai 5th Street, 1-1-7 Kabukicho, Shinjuku
    soloScore: 62
    socialScore: 84
    costLevel: 2
    costNote: A seat charge is added to your first drink, as at most Golden Gai bars.
    durationMin: 75
    hours: Daily 19:00-02:00
    bestTime: Around 20:00, while a ground-floor stool can still be had.
    whyAlone: One person can squeeze in under the chandeliers when groups are sent upstairs or away. The red counter is so short that any conversation along it includes you.
    safetyNote: Drink spiking and padded bills are reported in Kabukicho bars that use touts, so refuse every street invitation.

  - id: tokyo-kamiya-bar
    name: Kamiya Bar
    localName: 神谷バー
    categoryId: bars
    interestIds: [local-bars, shared-tables, local-spirits]
    lat: 35.7110
    lon: 139.7975
    address: 1-1-1 Asakusa, Taito
    soloScore: 68
    socialScore: 64
    costLevel: 1
    costNote: A glass of the house Denki Bran is cheaper than a coffee nearby.
    durationMin: 60
    hours: Mon,Wed-Sun 11:00-20:00
    bestTime: Late afternoon, when Asakusa's retired regulars are in; some Mondays are closed too.
    whyAlone: The ground floor of this 1880 bar works like a canteen, with lone drinkers fitted in beside one another. Order the brandy with a beer chaser and a neighbour may well nod approval.
    safetyNote: Denki Bran tastes sweet but is 30 or 40 per cent alcohol; drink the iced water that comes with it.

  - id: tokyo-buri
    name: Buri
    localName: 立喰酒場 buri
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 35.6484
    lon: 139.7077
    address: 1-14-1 Ebisunishi, Shibuya
    soloScore: 63
    socialScore: 79
    costLevel: 2
    costNote: Sake comes by the single jar and skewers by the stick, so a short stop stays cheap.
    durationMin: 75
    hours: Daily 17:00-24:00
    bestTime: From 20:00 late in the week, once the counter is shoulder to shoulder.
    whyAlone: People drink on their feet round a horseshoe counter, beneath a wall of one-cup sake jars. Asking the next person which half-frozen cup they chose is the usual way in.
    safetyNote: The slushy sake goes down faster than it should, and Ebisu's last trains leave soon after midnight.

  - id: tokyo-ebisu-yokocho
    name: Ebisu Yokocho
    localName: 恵比寿横丁
    categoryId: bars
    interestIds: [local-bars, shared-tables]
    lat: 35.6483
    lon: 139.7109
    address: 1-7-4 Ebisu, Shibuya
    soloScore: 44
    socialScore: 82
    costLevel: 2
    costNote: Each stall bills separately and adds a small starter that you did not order.
    durationMin: 120
    hours: Daily 18:00-02:00
    bestTime: About 19:00 on a weeknight; by 21:00 on Friday you can hardly get down the aisle.
    whyAlone: Some twenty stalls share one old market passage, with stools so close that tables merge. Young Tokyo comes here expressly to talk to strangers, so do not expect to be left alone.
    safetyNote: It is a known pick-up spot and approaches get pushier late on; keep your glass in sight and tell the stall staff.

  - id: tokyo-bar-martha
    name: Bar Martha
    localName: バー マーサ
    categoryId: bars
    interestIds: [cocktails, listening-bars]
    lat: 35.6469
    lon: 139.7139
    address: 1-22-23 Ebisu, Shibuya
    soloScore: 90
    socialScore: 13
    costLevel: 3
    costNote: A cover charge brings jars of snacks, and whisky is priced as in a good hotel.
    durationMin: 90
    hours: Daily 19:00-02:00
    bestTime: The first hour, to claim a counter seat between the two Tannoy speakers.
    whyAlone: Loud talkers are told off and cameras are banned, which leaves a lone listener as the ideal customer. Records come off the wall one track at a time, with no requests.
    safetyNote: The door is barely marked, so save the pin, and plan on a taxi if you stay beyond the last Yamanote train.

  - id: tokyo-pit-inn
    name: Shinjuku Pit Inn
    localName: 新宿ピットイン
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 35.6899
    lon: 139.7076
    address: Accord Building B1, 2-12-4 Shinjuku
    soloScore: 91
    socialScore: 22
    costLevel: 3
    costNote: Admission includes a drink, and afternoon sets by younger players are about half the evening rate.
    durationMin: 150
    hours: Daily 13:30-16:30, 19:00-22:00
    bestTime: Be at the door by 19:00 for the evening's two sets.
    whyAlone: Chairs stand in rows facing the band, with no dinner tables to fill. Tokyo's jazz devotees have been coming singly, straight from work, since the 1960s.
    safetyNote: The club is down a basement stair at the edge of Ni-chome; Shinjuku-sanchome station is two minutes off.

  - id: tokyo-el-cafe-latino
    name: El Cafe Latino
    localName: エル カフェ ラティーノ
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 35.6629
    lon: 139.7350
    address: 3-15-24 Roppongi, Minato
    soloScore: 41
    socialScore: 90
    costLevel: 2
    costNote: The early lesson has its own small fee, paid at the door.
    durationMin: 150
    hours: Tue-Sun 19:00-24:00
    bestTime: Come for the class that opens the night, and check whether it is salsa or bachata.
    whyAlone: Roppongi's long-serving salsa bar starts with a lesson in which partners rotate. By the time the little floor opens up, you have already danced with half the room.
    safetyNote: Roppongi's street touts lead to bars known for card fraud; walk past them on Gaien-higashi-dori without stopping.
    activityId: dancing
    difficulty: 1

  - id: tokyo-national-film-archive
    name: National Film Archive of Japan
    localName: 国立映画アーカイブ
    categoryId: music
    interestIds: [cinema, museums]
    lat: 35.6755
    lon: 139.7706
    address: 3-7-6 Kyobashi, Chuo
    soloScore: 95
    socialScore: 8
    costLevel: 1
    costNote: A screening is a fraction of a commercial ticket, and the gallery is less again.
    durationMin: 150
    hours: Tue-Sun 11:00-18:30
    bestTime: An afternoon when the calendar lists English subtitles; evening films run past the gallery's hours.
    whyAlone: The audience is mostly lone regulars who sit silent to the last frame. Upstairs, early cameras and scraps of silent film tell the story of Japanese cinema at your pace.
    safetyNote: Latecomers are not let in once a film starts, so leave time to find Kyobashi station's exit 1.

  - id: tokyo-photographic-art-museum
    name: Tokyo Photographic Art Museum
    localName: 東京都写真美術館
    categoryId: art
    interestIds: [galleries, photography]
    lat: 35.6417
    lon: 139.7132
    address: Yebisu Garden Place, 1-13-3 Mita, Meguro
    soloScore: 93
    socialScore: 10
    costLevel: 2
    costNote: Each floor's show is ticketed on its own, so pay only for the one you want.
    durationMin: 100
    hours: Tue,Wed,Sat,Sun 10:00-18:00; Thu,Fri 10:00-20:00
    bestTime: Thursday or Friday after 18:00, when you may have a whole floor to yourself.
    whyAlone: Small prints are seen by one person at a time anyway. Afterwards the fourth-floor library will fetch out-of-print Japanese photobooks to your desk.
    safetyNote: A covered moving walkway links Garden Place to Ebisu station, which helps in rain or after dark.

  - id: tokyo-asakura-museum
    name: Asakura Museum of Sculpture
    localName: 朝倉彫塑館
    categoryId: art
    interestIds: [museums, house-museums, architecture]
    lat: 35.7268
    lon: 139.7685
    address: 7-18-10 Yanaka, Taito
    soloScore: 92
    socialScore: 9
    costLevel: 1
    costNote: The ward runs it, and admission is little more than a metro return.
    durationMin: 60
    hours: Tue,Wed,Fri-Sun 09:30-16:30
    bestTime: A dry morning, since the roof garden shuts in bad weather.
    whyAlone: You pad through a sculptor's home in your socks, along corridors one person wide, past his bronze cats to tatami rooms that look on to a pond.
    safetyNote: Socks are required, and they slide on the steep polished stairs.

  - id: tokyo-mori-art-museum
    name: Mori Art Museum
    localName: 森美術館
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 35.6604
    lon: 139.7292
    address: Mori Tower 53F, 6-10-1 Roppongi, Minato
    soloScore: 84
    socialScore: 17
    costLevel: 3
    costNote: Weekday and online tickets are cheaper, and the observation deck is sold separately.
    durationMin: 120
    hours: Mon,Wed-Sun 10:00-22:00; Tue 10:00-17:00
    bestTime: After 19:30, having checked that it is not closed between exhibitions.
    whyAlone: A gallery 53 floors up that stays open until ten gives you a night out with no bar involved, and time to sit through the video works that others walk past.
    safetyNote: An indoor concourse runs to the Hibiya line, so you can skip Roppongi's bar streets altogether.

  - id: tokyo-yanaka-cemetery
    name: Yanaka Cemetery
    localName: 谷中霊園
    categoryId: history
    interestIds: [old-streets, memorials, quiet-places]
    lat: 35.7251
    lon: 139.7714
    address: 7-5-24 Yanaka, Taito
    soloScore: 88
    socialScore: 12
    costLevel: 1
    costNote: There is no gate or ticket, and the office hands out a map of notable graves.
    durationMin: 75
    hours: Daily 08:30-17:00
    bestTime: Mid-afternoon, so that you reach the Yanaka Ginza steps as the sun drops.
    whyAlone: Hunting for the last shogun's tomb among the cats and cherry trees is a slow, wandering job. The side paths let out into temple lanes that the war largely missed.
    safetyNote: Only the central avenue is properly lit, and roots have lifted the paving on the smaller paths.

  - id: tokyo-fukagawa-fudodo
    name: Fukagawa Fudo-do
    localName: 深川不動堂
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 35.6729
    lon: 139.7984
    address: 1-17-13 Tomioka, Koto
    soloScore: 87
    socialScore: 15
    costLevel: 1
    costNote: Anyone may sit in on the fire ritual without paying; prayer sticks are extra.
    durationMin: 60
    hours: Daily 08:00-18:00
    bestTime: Ten minutes before a fire ritual, held every two hours from 09:00 to 17:00.
    whyAlone: Slip on to a bench while priests feed the flames and beat drums that you feel in your ribs. Then walk the corridor of nearly ten thousand crystal figures in single file.
    safetyNote: The drumming is very loud and the hall smoky, so sit at the back if either troubles you.

  - id: tokyo-sgg-asakusa-walk
    name: Volunteer walk from Asakusa Culture Tourist Information Center
    localName: 浅草文化観光センター
    categoryId: history
    interestIds: [guided-walks, old-streets, sacred-sites]
    lat: 35.7107
    lon: 139.7965
    address: 2-18-9 Kaminarimon, Taito
    soloScore: 63
    socialScore: 81
    costLevel: 1
    costNote: The Tokyo SGG Club's guides are volunteers who take neither fee nor tip.
    durationMin: 90
    bestTime: Weekend mornings are the usual slot; confirm the day's departures at the ground-floor desk.
    whyAlone: Local volunteers lead a handful of visitors up Nakamise to Senso-ji, partly for the pleasure of speaking English. They ask about your home as much as you ask about theirs.
    safetyNote: It is easy to lose the group in the Nakamise crush, so ask where the walk will finish.

  - id: tokyo-kiyosumi-garden
    name: Kiyosumi Garden
    localName: 清澄庭園
    categoryId: nature
    interestIds: [parks, quiet-places, wildlife]
    lat: 35.6800
    lon: 139.7977
    address: 3-3-9 Kiyosumi, Koto
    soloScore: 89
    socialScore: 11
    costLevel: 1
    costNote: Entry is about the price of a vending-machine tea.
    durationMin: 60
    hours: Daily 09:00-17:00
    bestTime: At opening, followed by one of the coffee roasters in the streets to the east.
    whyAlone: The stepping stones across the pond's edge take one walker at a time. Stop halfway and the turtles and carp come over, while herons ignore you from the islands.
    safetyNote: Those stones have no rail and turn slick after a shower.

  - id: tokyo-metropolitan-government-observatory
    name: Tokyo Metropolitan Government Building observatory
    localName: 東京都庁展望室
    categoryId: nature
    interestIds: [viewpoints, architecture]
    lat: 35.6894
    lon: 139.6918
    address: 2-8-1 Nishi-Shinjuku, Shinjuku
    soloScore: 81
    socialScore: 21
    costLevel: 1
    costNote: The city charges nothing for the lift to the 45th floor.
    durationMin: 50
    hours: Daily 09:30-21:30
    bestTime: A clear winter morning for Mount Fuji; on some Tuesdays the late-opening south deck is shut.
    whyAlone: With no slot to book, you can go up on a whim when the sky clears. Visitors take turns on a yellow polka-dot piano while you work your way round the windows.
    safetyNote: Bags are searched at the lift, and the office district empties at night; Tochomae station is in the basement.

  - id: tokyo-b-pump-ogikubo
    name: B-Pump Ogikubo
    localName: B-PUMP 荻窪店
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 35.7054
    lon: 139.6180
    address: 1-10-12 Kamiogi, Suginami
    soloScore: 82
    socialScore: 56
    costLevel: 3
    costNote: A first visit adds a registration fee to the day pass.
    durationMin: 180
    hours: Mon-Fri 12:00-22:00; Sat,Sun 11:00-21:00
    bestTime: Weekday afternoons for space, or evenings to watch competition climbers train.
    whyAlone: World Cup boulderers practise on these famously stiff problems, and everyone else falls off together. A shout of "gamba" from the mats is often how the talk starts.
    safetyNote: Grades run far harder than elsewhere and many moves are jumps, so begin well below your usual level.
    activityId: climbing
    difficulty: 3

  - id: tokyo-b-pump-akihabara
    name: B-Pump Tokyo Akihabara
    localName: B-PUMP TOKYO 秋葉原
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 35.7001
    lon: 139.7683
    address: 1-1-8 Yushima, Bunkyo
    soloScore: 79
    socialScore: 61
    costLevel: 2
    costNote: Ask for the first-timer's package, which is cheaper than paying for entry and shoes apart.
    durationMin: 120
    hours: Mon-Fri 12:00-22:00; Sat,Sun 11:00-21:00
    bestTime: Before 18:00 on a weekday, when the easy walls are clear of the after-work rush.
    whyAlone: Staff brief newcomers, then colour-coded routes lead you up through several floors with no rope partner needed. Plenty of the regulars are foreign residents who will show you a move.
    safetyNote: The floors are compact and crowded at night; look up before crossing the mats.
    activityId: climbing
    difficulty: 1

  - id: tokyo-jingu-stadium
    name: Meiji Jingu Stadium
    localName: 明治神宮野球場
    categoryId: sport
    interestIds: [live-sport, beer]
    lat: 35.6745
    lon: 139.7171
    address: 3-1 Kasumigaokamachi, Shinjuku
    soloScore: 73
    socialScore: 63
    costLevel: 2
    costNote: Outfield seats are the cheap ones, and single tickets often remain when pairs have gone.
    durationMin: 200
    bestTime: A Swallows night game, usually at 18:00, between April and September.
    whyAlone: When the Swallows score, the whole right-field stand bobs tiny umbrellas and sings. Turn up without one and the fan beside you may lend you a spare.
    safetyNote: Whistles mean a foul ball is coming your way; away colours are barred from the home cheering seats.

  - id: tokyo-kosugiyu
    name: Kosugiyu
    localName: 小杉湯
    categoryId: baths
    interestIds: [bathhouses]
    lat: 35.7078
    lon: 139.6481
    address: 3-32-2 Koenjikita, Suginami
    soloScore: 88
    socialScore: 34
    costLevel: 1
    costNote: The fee is the city's fixed public-bath rate, with soap and shampoo laid on.
    durationMin: 60
    hours: Mon-Wed,Fri 15:30-01:00; Sat,Sun 08:00-01:00
    bestTime: Late on a weeknight, after eating under the Koenji railway tracks.
    whyAlone: Koenji's residents drop in singly to shuttle between the milk bath and the cold plunge, under a 1933 roof. A wall of manga in the lounge is there for cooling off.
    safetyNote: Bathing is nude and split by sex, with tattoos accepted; stand up slowly after the hottest tub.

  - id: tokyo-chokokuji-zazen
    name: Monday zazen at Chokoku-ji
    localName: 長谷寺
    categoryId: baths
    interestIds: [quiet-places, meditation, sacred-sites]
    lat: 35.6606
    lon: 139.7196
    address: 2-21-34 Nishi-Azabu, Minato
    soloScore: 91
    socialScore: 16
    costLevel: 1
    costNote: The temple asks only a token offering, so bring coins.
    durationMin: 120
    hours: Mon 18:30-20:30
    bestTime: Sign in by 18:15, and check the dates first, as the required induction for newcomers is not held every week.
    whyAlone: This is Eihei-ji's Tokyo training monastery, and lay sitters face the wall just as its monks do. Guidance is in Japanese, so it suits someone who has sat before.
    safetyNote: Sittings are long and formal; mention any knee or back trouble before you enter the hall.
    activityId: meditation
    difficulty: 2

  - id: tokyo-oi-flea-market
    name: Tokyo City Flea Market, Oi Racecourse
    localName: 大井競馬場
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 35.5953
    lon: 139.7445
    address: 2-1-2 Katsushima, Shinagawa
    soloScore: 80
    socialScore: 43
    costLevel: 1
    costNote: Sellers want small notes and coins, and knock prices down as they pack up.
    durationMin: 120
    hours: Sat,Sun 09:00-14:30
    bestTime: Soon after 09:00, once you have checked the calendar, as it skips some weekends.
    whyAlone: Hundreds of households and dealers unload in the racecourse car park. Digging through a tarpaulin of old kimono or film cameras takes more patience than any companion has.
    safetyNote: Cars start moving between the pitches near closing, and the covered deck is bitter in winter.

  - id: tokyo-tsukiji-cooking
    name: Tsukiji Cooking
    localName: 築地クッキング
    categoryId: markets
    interestIds: [workshops, cooking, seafood]
    lat: 35.6643
    lon: 139.7722
    address: Tsukiji 6-chome, Chuo
    soloScore: 62
    socialScore: 86
    costLevel: 4
    costNote: The fee covers ingredients and the lunch you make, and the market walk adds to it.
    durationMin: 180
    bestTime: Reserve a morning class that begins among the outer market's stalls.
    whyAlone: A small group shops in Tsukiji's lanes, then cooks round one worktop and sits down to the result. You are passing dashi to a stranger within the hour.
    safetyNote: Declare fish or soy allergies when booking, since both are in almost every dish.
    activityId: cooking
    difficulty: 1

  - id: tokyo-hoppy-street
    name: Hoppy Street
    localName: ホッピー通り
    categoryId: food
    interestIds: [shared-tables, street-food, local-bars]
    lat: 35.7137
    lon: 139.7940
    address: Asakusa 2-chome, Taito
    soloScore: 56
    socialScore: 74
    costLevel: 2
    costNote: Every customer is expected to order a drink, and some stalls add a seat fee.
    durationMin: 90
    hours: Daily 12:00-22:00
    bestTime: A weekend afternoon with the horse racing on, running into lantern-lighting time.
    whyAlone: You are wedged on to the end of someone's trestle with a bowl of beef-tendon stew. Looking puzzled at your bottle of Hoppy and glass of shochu tends to bring a demonstration.
    safetyNote: Staff call you in from the street, so ask about charges before sitting; the shochu refills are strong.

  - id: tokyo-daitoryo
    name: Motsuyaki Daitoryo
    localName: もつ焼 大統領
    categoryId: food
    interestIds: [shared-tables, local-classics, local-bars]
    lat: 35.7103
    lon: 139.7750
    address: 6-10-14 Ueno, Taito
    soloScore: 72
    socialScore: 73
    costLevel: 1
    costNote: Skewers and stew are among the cheapest in central Tokyo; carry cash.
    durationMin: 60
    hours: Daily 10:00-23:00
    bestTime: About 16:00, between the day drinkers and the office workers.
    whyAlone: Under the Ueno tracks, singles are slotted into gaps round the grill while groups wait. Elbows touch, trains drown out any shyness, and the chilli pot has to be passed.
    safetyNote: The house stew is horse offal; keep your bag on your lap, as the seats spill into a packed lane.

  - id: tokyo-mickey-house
    name: Mickey House Language Cafe
    localName: ミッキーハウス
    categoryId: coffee
    interestIds: [cafes, shared-tables]
    lat: 35.7130
    lon: 139.7062
    address: Yashiro Building 4F, 2-14-4 Takadanobaba, Shinjuku
    soloScore: 47
    socialScore: 96
    costLevel: 2
    costNote: One entry fee covers the session and your tea, with no membership to take out.
    durationMin: 120
    hours: Mon-Fri 18:00-22:00
    bestTime: From 19:00, after checking which language tables are running that night.
    whyAlone: A conversation café running since the 1980s, where you are shown to a table by language and nearly everyone walked in alone. Sitting silent is the only thing that does not work.
    safetyNote: It is on the fourth floor of a plain building on Waseda-dori, so look for the small sign at street level.

meetups:
  - id: tokyo-futakotamagawa-parkrun
    title: Futakotamagawa parkrun
    type: run
    venue: Tama riverbank below Futakotamagawa Park, Setagaya
    lat: 35.6068
    lon: 139.6322
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-10
    startLocal: 08:00
    durationMin: 75
    expectations: A free, flat 5 km by the river, with walkers welcome and many visitors. Register online for a barcode, and check for cancellation in great heat or after floods.
    active: true

  - id: tokyo-sunday-chinese-corner
    title: Sunday Chinese and Japanese corner
    type: language
    venue: Nishi-Ikebukuro Park, west of Ikebukuro station
    lat: 35.7296
    lon: 139.7062
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-11
    startLocal: 14:00
    durationMin: 180
    expectations: Open-air conversation in Mandarin and Japanese, held since 2007, with no fee or booking. Newcomers introduce themselves briefly, so bring a little of either language.
    active: true

  - id: tokyo-tsukiji-hongwanji-english-service
    title: Buddhist talk in English at Tsukiji Hongwanji
    type: other
    venue: Tsukiji Hongwanji, 3-15-1 Tsukiji, Chuo
    lat: 35.6665
    lon: 139.7723
    rrule: FREQ=MONTHLY;BYDAY=-1SA
    startDate: 2026-01-31
    startLocal: 17:30
    durationMin: 90
    expectations: A short service and a talk in plain English, usually with time to chat afterwards. You need not be Buddhist. The date sometimes moves, so look at the temple's notices.
    active: true
