name: Đà Nẵng
countryCode: VN
region: asia
lat: 16.068
lon: 108.221
timezone: Asia/Ho_Chi_Minh
tier: wanderer

places:
  - id: da-nang-mi-quang-1a
    name: Mì Quảng 1A
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 16.0723
    lon: 108.2190
    address: 1 Hải Phòng, Hải Châu
    soloScore: 88
    socialScore: 19
    costLevel: 1
    costNote: Prices are on the wall, and the special with every topping is only slightly more.
    durationMin: 30
    hours: Daily 06:30-21:00
    bestTime: Mid-morning, while the greens and sesame crackers are freshest.
    whyAlone: This plain tiled hall serves the region's turmeric noodles and little else, to workers who come in singly, crumble a rice cracker on top and are gone in a quarter of an hour.
    safetyNote: Crushed peanuts go on every bowl and shrimp is in most, so speak up before it is assembled.

  - id: da-nang-banh-xeo-ba-duong
    name: Bánh Xèo Bà Dưỡng
    categoryId: food
    interestIds: [street-food, shared-tables]
    lat: 16.0588
    lon: 108.2162
    address: K280/23 Hoàng Diệu, Hải Châu
    soloScore: 70
    socialScore: 43
    costLevel: 1
    costNote: Pork skewers arrive by the plateful, so say how many you want.
    durationMin: 45
    hours: Daily 09:30-21:30
    bestTime: Four in the afternoon, in the lull before families pack the place.
    whyAlone: At the very end of an alley you are slotted on to a steel table, where a neighbour will often show you how to roll the crisp pancake in rice paper.
    safetyNote: Scooters share the narrow approach with you; keep to the wall and walk past the lookalikes to the last door.

  - id: da-nang-cham-museum
    name: Museum of Cham Sculpture
    localName: Bảo tàng Điêu khắc Chăm
    categoryId: art
    interestIds: [museums, ruins]
    lat: 16.0604
    lon: 108.2233
    address: 2 Đường 2 Tháng 9, Hải Châu
    soloScore: 93
    socialScore: 11
    costLevel: 1
    costNote: Admission is small, and the audio guide plays on your own phone.
    durationMin: 80
    hours: Daily 07:30-17:00
    bestTime: The day before a trip to Mỹ Sơn, whose best altars are kept here.
    whyAlone: Sandstone dancers and gods stand without glass in airy French-built halls, and between coach parties you can have the Trà Kiệu pedestal to yourself.
    safetyNote: Traffic pours off the Dragon Bridge right outside, so cross well away from the ramp.

  - id: da-nang-marble-mountains
    name: Marble Mountains
    localName: Ngũ Hành Sơn
    categoryId: history
    interestIds: [viewpoints, sacred-sites]
    lat: 16.0038
    lon: 108.2635
    address: 81 Huyền Trân Công Chúa
    soloScore: 81
    socialScore: 22
    costLevel: 1
    costNote: The lift and Âm Phủ cave each need a small ticket of their own.
    durationMin: 150
    hours: Daily 07:00-17:30
    bestTime: Seven for empty paths, or late morning for the sunbeam in Huyền Không cave.
    whyAlone: Tours allow an hour and miss half the grottoes. By yourself you can wait in the great cave shrine until it empties and only the dripping is left.
    safetyNote: The marble steps are polished smooth, so skip the scramble through the cave roof when no one is around.

  - id: da-nang-my-khe-beach
    name: Mỹ Khê Beach
    localName: Bãi biển Mỹ Khê
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: 16.0620
    lon: 108.2470
    address: Võ Nguyên Giáp, Sơn Trà
    soloScore: 80
    socialScore: 39
    costLevel: 1
    costNote: Showers cost coins and deckchair rates are posted.
    durationMin: 120
    hours: Daily 05:00-18:30
    bestTime: Half past five in the morning, when thousands of residents swim before work.
    whyAlone: At dawn the sand is an open-air gym of people stretching, bobbing and burying their own legs, and one more lone swimmer goes unnoticed.
    safetyNote: Stay within the roped zones and heed the lifeguards' whistles, since rip channels shift along this shore.

  - id: da-nang-con-market
    name: Cồn Market
    localName: Chợ Cồn
    categoryId: markets
    interestIds: [local-markets, street-food, counter-dining]
    lat: 16.0680
    lon: 108.2144
    address: Hùng Vương at Ông Ích Khiêm, Hải Châu
    soloScore: 82
    socialScore: 45
    costLevel: 1
    costNote: Food counters show fixed prices, while dried goods and clothes need haggling.
    durationMin: 70
    hours: Daily 07:00-19:00
    bestTime: From three, when the outdoor snack lane sets up.
    whyAlone: The food hall is all benches at counters, with steamed rice cakes and avocado ice cream in portions small enough for one person to try five things.
    safetyNote: The cloth aisles are a tight maze, so note your gate and carry your bag on your chest.

  - id: da-nang-bamboo-2-bar
    name: Bamboo 2 Bar
    categoryId: bars
    interestIds: [local-bars, beer, live-sport]
    lat: 16.0650
    lon: 108.2241
    address: 216 Bạch Đằng, Hải Châu
    soloScore: 59
    socialScore: 77
    costLevel: 2
    costNote: Local bottles cost well below what the riverfront rooftops charge.
    durationMin: 90
    hours: Daily 13:00-01:00
    bestTime: A weekend evening, stepping out at nine to see the Dragon Bridge breathe fire.
    whyAlone: Customers have scribbled over every wall of this riverside corner bar, and the resident foreigners on the stools readily take on a newcomer at pool.
    safetyNote: Nearby streets close for the bridge show, so wait until they reopen to call a car.

  - id: da-nang-new-phuong-dong
    name: New Phương Đông
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 16.0825
    lon: 108.2212
    address: 20 Đống Đa, Hải Châu
    soloScore: 33
    socialScore: 56
    costLevel: 4
    costNote: Tables come with a bottle and a fruit platter on the bill, so ask for single drinks at the bar.
    durationMin: 120
    hours: Daily 21:00-02:00
    bestTime: About eleven at the weekend, when the singers give way to the DJ.
    whyAlone: The city's veteran nightclub is built for parties and takes nerve alone, but the stage show gives you somewhere to look and nearby tables are quick with a toast.
    safetyNote: The volume calls for earplugs, and any drink you have turned your back on is best abandoned.

  - id: da-nang-long-coffee
    name: Long Coffee
    localName: Cà phê Long
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 16.0745
    lon: 108.2200
    address: 123 Lê Lợi, Hải Châu
    soloScore: 84
    socialScore: 41
    costLevel: 1
    costNote: Few coffees in the centre are cheaper, and the tea alongside is thrown in.
    durationMin: 35
    hours: Daily 06:00-18:00
    bestTime: Seven in the morning, when every low chair on the corner is taken.
    whyAlone: The house roast lands in front of you seconds after you sit, among rows of regulars who have come to watch the crossroads and say little.
    safetyNote: The robusta is fierce on an empty stomach, and the air is thick with cigarette smoke.
