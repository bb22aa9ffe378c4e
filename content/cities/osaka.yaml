name: Osaka
countryCode: JP
region: asia
lat: 34.6780
lon: 135.5010
timezone: Asia/Tokyo
tier: wanderer

places:
  - id: osaka-yaekatsu
    name: Yaekatsu
    localName: 八重勝
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 34.6499
    lon: 135.5060
    address: Janjan Yokocho, 3-4-13 Ebisuhigashi, Naniwa
    soloScore: 87
    socialScore: 38
    costLevel: 2
    costNote: The bill is counted from your empty skewers, and the raw cabbage is on the house.
    durationMin: 45
    hours: Mon-Wed,Fri-Sun 10:30-20:30
    bestTime: A weekday around 15:00, when the line down the arcade disappears.
    whyAlone: Every seat is at the counter, facing the fryers and a pan of beef tendon bubbling in miso. Order a couple of skewers at a time and stop when you like.
    safetyNote: The arcade shutters early, and the streets south of the railway are rougher at night; use Dobutsuen-mae station.

  - id: osaka-izakaya-toyo
    name: Izakaya Toyo
    localName: 居酒屋 とよ
    categoryId: food
    interestIds: [street-food, shared-tables, seafood]
    lat: 34.6974
    lon: 135.5352
    address: 3-2-26 Higashinodamachi, Miyakojima
    soloScore: 55
    socialScore: 76
    costLevel: 2
    costNote: Tuna and salmon roe come in heaps for the money, so ask for half portions.
    durationMin: 75
    hours: Tue,Wed,Fri 13:00-19:00; Sat 12:00-18:00
    bestTime: Join the queue before it opens, because the best cuts run out.
    whyAlone: You eat standing at steel tables in the open air while tuna cheeks are seared with a blowtorch. The long wait and the flames give strangers plenty to talk about.
    safetyNote: Stand well back from the torch, and bring water in summer, as the queue has no shade.

  - id: osaka-space-station
    name: Video Game Bar Space Station
    localName: スペースステーション
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 34.6707
    lon: 135.4981
    address: 2-13-3 Nishishinsaibashi, Chuo
    soloScore: 64
    socialScore: 83
    costLevel: 2
    costNote: The consoles cost nothing to play as long as you have a drink going.
    durationMin: 120
    hours: Daily 20:00-01:00
    bestTime: About 21:00, when there are enough people for four-player games but still a seat.
    whyAlone: Old consoles line the counter and somebody always needs a fourth for Mario Kart. Being handed a controller saves you from thinking of an opening line.
    safetyNote: Amerikamura is full of club touts late on; Midosuji, two blocks east, is the brighter way to Namba.

  - id: osaka-cinquecento
    name: Cinquecento
    localName: チンクエチェント
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 34.6715
    lon: 135.5045
    address: 2-1-10 Higashishinsaibashi, Chuo
    soloScore: 59
    socialScore: 80
    costLevel: 2
    costNote: It built its name on cheap martinis with no seat charge.
    durationMin: 90
    hours: Daily 20:00-04:00
    bestTime: After 22:00, as language teachers and bar staff come off work.
    whyAlone: The counter bends so that drinkers look at one another, and the mix of Osakans and foreign residents switches language to bring in whoever has just sat down.
    safetyNote: The martinis are strong, and the way back passes Soemoncho's host-club touts; take Sakaisuji instead.

  - id: osaka-oriental-ceramics
    name: Museum of Oriental Ceramics, Osaka
    localName: 大阪市立東洋陶磁美術館
    categoryId: art
    interestIds: [museums, crafts, design]
    lat: 34.6934
    lon: 135.5055
    address: 1-1-26 Nakanoshima, Kita
    soloScore: 93
    socialScore: 8
    costLevel: 2
    costNote: Admission changes with the special exhibition and covers the collection too.
    durationMin: 90
    hours: Tue-Sun 09:30-17:00
    bestTime: A bright morning, when the skylit cases work best; it closes for spells between shows.
    whyAlone: Song celadon is shown under natural light, and its colour shifts if you wait for a cloud to pass. That sort of looking is hard to do with someone at your elbow.
    safetyNote: Cyclists move quickly along Nakanoshima's riverside paths, so look both ways as you leave.

  - id: osaka-bunraku-theatre
    name: National Bunraku Theatre
    localName: 国立文楽劇場
    categoryId: music
    interestIds: [theatre, traditional-music]
    lat: 34.6675
    lon: 135.5087
    address: 1-12-10 Nippombashi, Chuo
    soloScore: 90
    socialScore: 14
    costLevel: 3
    costNote: Single-act seats, when offered, are far cheaper than a full programme.
    durationMin: 180
    bestTime: During a run, usually in January, April, June, high summer and November.
    whyAlone: Three puppeteers work each figure while a single chanter weeps every part, and you will be too busy following to talk. Regulars eat a boxed lunch alone in the foyer at the interval.
    safetyNote: Nippombashi station's exit 7 is a minute away and spares you the love-hotel blocks behind the theatre.

  - id: osaka-minoh-falls
    name: Minoh Falls trail
    localName: 箕面大滝
    categoryId: sport
    interestIds: [hiking, parks, wildlife]
    lat: 34.8539
    lon: 135.4720
    address: Minoh Park, uphill from Hankyu Minoh station
    soloScore: 82
    socialScore: 23
    costLevel: 1
    costNote: Beyond the Hankyu fare, the only temptation is a bag of fried maple leaves.
    durationMin: 150
    hours: Daily 08:00-17:00
    bestTime: A weekday morning, above all in late November when the maples turn.
    whyAlone: One paved path follows the stream from the station to the waterfall, so there is no map to read and other walkers are always in view.
    safetyNote: Keep food out of sight of the wild macaques, and heed rockfall closures after heavy rain.
    activityId: hiking
    difficulty: 1

  - id: osaka-naniwa-no-yu
    name: Naniwa no Yu
    localName: 天然温泉 なにわの湯
    categoryId: baths
    interestIds: [bathhouses]
    lat: 34.7160
    lon: 135.5147
    address: 1-7-31 Nagaranishi, Kita
    soloScore: 88
    socialScore: 17
    costLevel: 2
    costNote: Entry has no time limit, with towels hired separately from the ticket machine.
    durationMin: 100
    hours: Mon-Fri 10:00-01:00; Sat,Sun 08:00-01:00
    bestTime: After dark, when the lights of planes bound for Itami pass overhead.
    whyAlone: Hot spring water is pumped to a roof eight floors up, where a row of ceramic pot baths each holds exactly one person.
    safetyNote: Tattooed bathers are turned away, and the ten-minute walk to Tenjimbashisuji 6-chome is quiet late on.

  - id: osaka-sumiyoshi-taisha
    name: Sumiyoshi Taisha
    localName: 住吉大社
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 34.6124
    lon: 135.4931
    address: 2-9-89 Sumiyoshi
    soloScore: 84
    socialScore: 16
    costLevel: 1
    costNote: The shrine has no admission charge, and the old Hankai tram there is a flat fare.
    durationMin: 75
    hours: Daily 06:30-17:00
    bestTime: Before 09:00, while the gravel is being swept; the first days of January are a crush.
    whyAlone: Behind the straight-roofed halls, people reach through a stone fence to sift for three pebbles inked with lucky characters. It is an absorbing, private sort of hunt.
    safetyNote: The arched red bridge is as steep as a ladder at each end, so use its rail in the wet.

meetups:
  - id: osaka-tsurumi-ryokuchi-parkrun
    title: Tsurumi Ryokuchi parkrun
    type: run
    venue: Tsurumi Ryokuchi park, about 200 m from Tsurumi-ryokuchi metro station
    lat: 34.7118
    lon: 135.5787
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-10
    startLocal: 08:00
    durationMin: 75
    expectations: A free 5 km run or walk round the old flower expo grounds, with volunteers used to visitors. Get a parkrun barcode online first, and come early, as it starts on the dot.
    active: true
