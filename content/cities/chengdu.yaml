name: Chengdu
countryCode: CN
region: asia
lat: 30.6598
lon: 104.0633
timezone: Asia/Shanghai
tier: wanderer

places:
  - id: chengdu-heming-teahouse
    name: Heming Teahouse
    localName: 鹤鸣茶社
    categoryId: coffee
    interestIds: [cafes, tea, parks]
    lat: 30.6590
    lon: 104.0560
    address: People's Park, 12 Shaocheng Lu, Qingyang
    soloScore: 79
    socialScore: 52
    costLevel: 1
    costNote: You pay once for the leaves and get a whole flask of hot water for refills.
    durationMin: 100
    hours: Daily 07:00-20:00
    bestTime: Before 09:00, while the bamboo chairs still belong to pensioners.
    whyAlone: Doing nothing by the lake for hours has been respectable here since the 1920s. Tables get shared as it fills, and a neighbour may show you how to hold the lidded cup.
    safetyNote: The roving ear cleaners reuse their tools, so feel free to wave them on.

  - id: chengdu-zhang-laoer
    name: Dongzikou Zhang Lao'er Liangfen
    localName: 洞子口张老二凉粉
    categoryId: food
    interestIds: [street-food, noodles, local-classics]
    lat: 30.6766
    lon: 104.0699
    address: 39 Wenshuyuan Jie, Qingyang
    soloScore: 86
    socialScore: 29
    costLevel: 1
    costNote: Each little bowl is pocket change, so order two or three.
    durationMin: 25
    hours: Daily 10:00-18:00
    bestTime: By 11:00, ahead of the crowd leaving the monastery opposite.
    whyAlone: The bowls are so small that one person can try both the chewy sweet-water noodles and the cold pea jelly, a range that Sichuan food normally saves for groups.
    safetyNote: The sauces carry sesame, chilli and numbing pepper, and may include peanut.

  - id: chengdu-wenshu-monastery
    name: Wenshu Monastery
    localName: 文殊院
    categoryId: history
    interestIds: [quiet-places, sacred-sites, plant-based]
    lat: 30.6780
    lon: 104.0698
    address: 66 Wenshuyuan Jie, Qingyang
    soloScore: 89
    socialScore: 17
    costLevel: 1
    costNote: The monastery sells no tickets, and its vegetarian restaurant is moderately priced.
    durationMin: 90
    hours: Daily 08:00-17:00
    bestTime: Soon after the gates open, when old men hang their birdcages in the grove.
    whyAlone: Worshippers circle the iron pagoda one behind another, each counting their own laps, and you can simply fall in. The wooded garden behind has benches out of everyone's way.
    safetyNote: Fortune-tellers and false monks work the street outside; do not accept an amulet put into your hand.

  - id: chengdu-museum
    name: Chengdu Museum
    localName: 成都博物馆
    categoryId: art
    interestIds: [museums, crafts]
    lat: 30.6598
    lon: 104.0612
    address: 1 Xiaohe Jie, Qingyang
    soloScore: 88
    socialScore: 11
    costLevel: 1
    costNote: There is no charge, but you need a passport and may need a same-day reservation.
    durationMin: 120
    hours: Tue-Thu,Sun 09:00-17:00; Fri,Sat 09:00-20:30
    bestTime: Friday's late opening, working down from the top floor.
    whyAlone: Most visitors tire before the fifth floor, which leaves you its backlit cases of leather shadow puppets. Each is cut finely enough to deserve minutes up close.
    safetyNote: Police check documents round Tianfu Square, and lighters are taken at the museum's scanner.

  - id: chengdu-shufeng-yayun
    name: Shufeng Yayun Sichuan opera
    localName: 蜀风雅韵
    categoryId: music
    interestIds: [theatre, traditional-music, tea]
    lat: 30.6620
    lon: 104.0430
    address: Culture Park, 23 Qintai Lu, Qingyang
    soloScore: 80
    socialScore: 21
    costLevel: 3
    costNote: Seats are priced by row, and all come with tea.
    durationMin: 100
    hours: Daily 19:30-21:30
    bestTime: Half an hour before the 20:00 show, to watch the cast paint their faces.
    whyAlone: Hand shadows, puppets and face-changing need no translating by a friend. An odd bamboo chair near the stage is often left when the tour parties have been seated.
    safetyNote: Fire is spat close to the front row; leave with the crowd by Qintai Road and not through the park.

  - id: chengdu-panda-base
    name: Chengdu Research Base of Giant Panda Breeding
    localName: 成都大熊猫繁育研究基地
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 30.7386
    lon: 104.1419
    address: 1375 Xiongmao Dadao, Chenghua
    soloScore: 77
    socialScore: 26
    costLevel: 2
    costNote: Tickets are booked ahead against your passport, and the shuttle inside is extra.
    durationMin: 210
    hours: Daily 08:00-17:00
    bestTime: Be at the gate before it opens, since the pandas are asleep by late morning.
    whyAlone: Walking fast and unaccompanied, you can outpace the flag-led groups to the far enclosures and watch a panda strip bamboo with hardly anyone about.
    safetyNote: Ignore drivers and ticket touts at the metro exit, and use the official shuttle bus.

  - id: chengdu-little-bar
    name: Little Bar, Yulin
    localName: 小酒馆
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 30.6287
    lon: 104.0517
    address: 55 Yulin Xilu, Wuhou
    soloScore: 66
    socialScore: 57
    costLevel: 2
    costNote: Fame has pushed its beer a little above the other bars on the street.
    durationMin: 60
    hours: Daily 18:00-02:00
    bestTime: Late on a weeknight, once the people photographing the sign have gone.
    whyAlone: The cradle of Chengdu rock was named in a ballad all China knows, and young travellers make the trip to it alone. The room is so small that you will probably share a table with one.
    safetyNote: The crowd outside spills into the road at weekends, so watch for scooters as you leave.

  - id: chengdu-peoples-park-dancing
    name: Dancing in People's Park
    localName: 人民公园
    categoryId: music
    interestIds: [dancing, parks]
    lat: 30.6595
    lon: 104.0548
    address: 12 Shaocheng Lu, Qingyang
    soloScore: 52
    socialScore: 69
    costLevel: 1
    costNote: The regulars chip in for their speaker, and a passing guest dances for nothing.
    durationMin: 60
    hours: Daily 08:00-21:00
    bestTime: Weekend afternoons have the most groups, and a few return after supper in dry weather.
    whyAlone: Line, ballroom and Tibetan circle dancers each hold a patch of paving. Tag on at the back by yourself and some retired expert will probably set about correcting your arms.
    safetyNote: Leave nothing on the benches while you dance, and stay on the lit squares after dark.

  - id: chengdu-flipflop-hostel-bar
    name: Flipflop Hostel bar
    localName: 拖板鞋青年旅舍
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 30.6527
    lon: 104.0790
    address: 98 Dongsheng Jie, Jinjiang
    soloScore: 59
    socialScore: 81
    costLevel: 1
    costNote: Beer is at backpacker rates, well under those of Taikoo Li up the road.
    durationMin: 100
    hours: Daily 18:00-23:00
    bestTime: About 19:00; ask at reception whether non-residents can join that night's group meal or outing.
    whyAlone: Travellers heading for western Sichuan compare routes in this hostel's lounge. It is the likeliest place in town to find the three other people that a hotpot needs.
    safetyNote: It is down a side street that drivers miss, so walk from Chunxi Road station with the Chinese name to hand.
