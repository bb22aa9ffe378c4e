name: Hội An
countryCode: VN
region: asia
lat: 15.8775
lon: 108.3290
timezone: Asia/Ho_Chi_Minh
tier: wanderer

places:
  - id: hoi-an-banh-mi-phuong
    name: Bánh Mì Phượng
    categoryId: food
    interestIds: [street-food, bakeries]
    lat: 15.8785
    lon: 108.3320
    address: 2B Phan Châu Trinh
    soloScore: 85
    socialScore: 28
    costLevel: 1
    costNote: The mixed baguette with everything is still loose-change food.
    durationMin: 25
    hours: Daily 06:30-21:00
    bestTime: Before eight in the morning, for warm bread and hardly any line.
    whyAlone: You order by number, watch a row of hands build the sandwich in seconds and carry it two streets down to the river.
    safetyNote: The shop was shut for a time in 2023 after a salmonella outbreak; eat yours at once rather than saving it.

  - id: hoi-an-morning-glory
    name: Morning Glory Original
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 15.8766
    lon: 108.3277
    address: 106 Nguyễn Thái Học
    soloScore: 75
    socialScore: 27
    costLevel: 3
    costNote: Street dishes cost two or three times the market rate in return for a chair and a menu.
    durationMin: 60
    hours: Daily 11:00-22:00
    bestTime: After eight, as the day-trippers head back to Đà Nẵng.
    whyAlone: The kitchen stands in the middle of the ground floor, so a table for one comes with cooks to watch while your cao lầu and white rose dumplings are made.
    safetyNote: This street is among the first to flood in October and November; never wade to reach it.

  - id: hoi-an-reaching-out-teahouse
    name: Reaching Out Teahouse
    categoryId: coffee
    interestIds: [cafes, tea, quiet-places]
    lat: 15.8771
    lon: 108.3273
    address: 131 Trần Phú
    soloScore: 97
    socialScore: 9
    costLevel: 2
    costNote: A tasting set costs more than tea elsewhere and pays the wages of disabled staff and makers.
    durationMin: 60
    hours: Daily 08:30-20:00
    bestTime: Four in the afternoon, just when the street outside is at its loudest.
    whyAlone: The staff are deaf, you order with wooden word blocks, and the whole house keeps to a whisper. Having nobody to talk to is the point.
    safetyNote: Calling out will not bring help here, so wave or use the pencil and paper on the table.

  - id: hoi-an-precious-heritage
    name: Precious Heritage Museum
    localName: Bảo tàng Di sản Vô giá
    categoryId: art
    interestIds: [museums, photography, crafts]
    lat: 15.8772
    lon: 108.3342
    address: 26 Phan Bội Châu
    soloScore: 92
    socialScore: 14
    costLevel: 1
    costNote: Print sales fund it, so no ticket is needed, not even the old town pass.
    durationMin: 70
    hours: Daily 08:00-20:00
    bestTime: Midday, when the French quarter's pavements are too hot for strolling.
    whyAlone: Each portrait from Vietnam's 54 ethnic groups hangs beside a real costume and the story of the meeting, which makes for an hour of absorbed reading.
    safetyNote: The old house relies mostly on fans, so bring water in summer.

  - id: hoi-an-red-bridge-cooking-school
    name: Red Bridge Cooking School
    categoryId: markets
    interestIds: [workshops, cooking, boats]
    lat: 15.8737
    lon: 108.3589
    address: Thôn 4, Cẩm Thanh
    soloScore: 62
    socialScore: 85
    costLevel: 3
    costNote: The half day takes in the market, the river trip and the meal.
    durationMin: 270
    hours: Daily 08:00-17:00
    bestTime: The morning class, which meets in town and reaches the market while the fish is landing.
    whyAlone: The boat ride down the river introduces the group before anyone picks up a knife, and tearing your first sheet of fresh rice paper finishes the job.
    safetyNote: You board from a wet wooden jetty, so wear shoes with grip and take the offered hand.
    activityId: cooking
    difficulty: 1

  - id: hoi-an-cham-islands-boats
    name: Chàm Islands dive boats
    categoryId: sport
    interestIds: [outdoors, diving, boats]
    lat: 15.8770
    lon: 108.3879
    address: Cửa Đại pier; dive centres collect from town when you book
    soloScore: 59
    socialScore: 83
    costLevel: 4
    costNote: A try dive is about twice the price of snorkelling from the same boat.
    durationMin: 480
    bestTime: May to August; the boats do not run from about October to February.
    whyAlone: First-timers go down on shallow reefs with an instructor at their elbow, and divers and snorkellers share one long beach lunch on the Chàm Islands.
    safetyNote: Answer the medical form truthfully, above all on asthma, and expect rough seas to cancel at short notice.
    activityId: diving
    difficulty: 1

  - id: hoi-an-3-dragons
    name: 3 Dragons
    categoryId: bars
    interestIds: [beer, live-sport]
    lat: 15.8768
    lon: 108.3336
    address: Phan Bội Châu, east of the central market
    soloScore: 57
    socialScore: 73
    costLevel: 2
    costNote: Vietnamese lager is cheap, while the pies and burgers cost more than a local dinner.
    durationMin: 120
    hours: Daily 10:00-24:00
    bestTime: A weekend evening with Australian or English football on.
    whyAlone: Hội An's resident foreigners watch their home teams at this riverside sports bar, and asking for your own match tends to find you someone to watch it with.
    safetyNote: Turn down motorbike men offering lifts to all-you-can-drink bars, a known route to being robbed.

  - id: hoi-an-an-bang-beach
    name: An Bàng Beach
    localName: Bãi biển An Bàng
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: 15.9140
    lon: 108.3405
    address: North end of Hai Bà Trưng, Cẩm An
    soloScore: 78
    socialScore: 38
    costLevel: 1
    costNote: A lounger usually comes with a drink or lunch, and bicycle parking takes a small note.
    durationMin: 180
    hours: Daily 05:30-18:30
    bestTime: Sunrise between March and August, when the town comes for its swim.
    whyAlone: It is a flat twenty-minute pedal through rice fields, and ends with basket boats on the sand and the Chàm Islands to stare at over a book.
    safetyNote: Winter surf brings rips and eats away the sand, so swim only in the flagged stretch by the main entrance.

  - id: hoi-an-tan-ky-house
    name: Tấn Ký Old House
    localName: Nhà cổ Tấn Ký
    categoryId: history
    interestIds: [architecture, house-museums]
    lat: 15.8764
    lon: 108.3278
    address: 101 Nguyễn Thái Học
    soloScore: 80
    socialScore: 29
    costLevel: 1
    costNote: It uses up one of the sights on the old town ticket.
    durationMin: 25
    hours: Daily 08:30-17:30
    bestTime: The first half hour of the day, as a single tour party fills the house.
    whyAlone: One visitor can hang back between groups to find the poems written in mother-of-pearl birds and the flood heights marked up the back wall.
    safetyNote: Raised timber thresholds divide the dim rooms and are easy to trip on.
