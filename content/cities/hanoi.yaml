name: Hanoi
countryCode: VN
region: asia
lat: 21.0310
lon: 105.8515
timezone: Asia/Ho_Chi_Minh
tier: wanderer

places:
  - id: hanoi-pho-gia-truyen
    name: Phở Gia Truyền Bát Đàn
    categoryId: food
    interestIds: [local-classics, noodles, shared-tables]
    lat: 21.0336
    lon: 105.8464
    address: 49 Bát Đàn, Hoàn Kiếm
    soloScore: 90
    socialScore: 26
    costLevel: 1
    costNote: Hand over cash at the chopping block before the bowl is filled.
    durationMin: 30
    hours: Daily 06:00-10:00, 18:00-20:30
    bestTime: Seven on a cold morning, in line with people on their way to work.
    whyAlone: You queue, name one of three beef soups and carry it to any free stool. There is no table service, so nobody ever asks how many you are.
    safetyNote: Spot your seat before lifting the bowl, which is scalding and filled to the brim.

  - id: hanoi-cafe-giang
    name: Café Giảng
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 21.0335
    lon: 105.8545
    address: 39 Nguyễn Hữu Huân, Hoàn Kiếm
    soloScore: 81
    socialScore: 42
    costLevel: 1
    costNote: Fame has barely moved the price; settle up downstairs as you leave.
    durationMin: 35
    hours: Daily 07:00-22:00
    bestTime: Before nine, when the food tours have yet to arrive.
    whyAlone: The family that invented egg coffee in 1946 serves it in a bowl of hot water at knee-high tables, where there is always a corner for one more stool.
    safetyNote: The yolk is whipped rather than cooked through, so choose plain coffee if you avoid raw egg.

  - id: hanoi-bia-hoi-corner
    name: Bia Hơi Corner
    localName: Ngã tư Tạ Hiện – Lương Ngọc Quyến
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 21.0347
    lon: 105.8521
    address: Tạ Hiện at Lương Ngọc Quyến, Hoàn Kiếm
    soloScore: 53
    socialScore: 83
    costLevel: 1
    costNote: Ask for bia hơi from the keg, as the bottles pushed by touts cost several times more.
    durationMin: 90
    hours: Daily 17:00-24:00
    bestTime: Six to eight, before the day's kegs run dry and the clubs turn up the volume.
    whyAlone: Plastic stools are set so tightly round this crossroads that there is no telling where one party ends, and you get counted into the next toast.
    safetyNote: Refuse laughing-gas balloons and unlabelled rice spirit, and keep your phone off the table.

  - id: hanoi-binh-minh-jazz-club
    name: Bình Minh Jazz Club
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 21.0240
    lon: 105.8587
    address: 1 Tràng Tiền, behind the Opera House
    soloScore: 82
    socialScore: 37
    costLevel: 3
    costNote: Drinks carry a surcharge once the band is on.
    durationMin: 120
    hours: Daily 17:00-24:00
    bestTime: Half past eight, to be seated for the nightly set at nine.
    whyAlone: The club that raised much of Vietnam's jazz scene is a sit-down listening room, where a small table facing the saxophones needs no second chair.
    safetyNote: The lane behind the Opera House is quiet by the last number, so wait for your ride at the door.

  - id: hanoi-womens-museum
    name: Vietnamese Women's Museum
    localName: Bảo tàng Phụ nữ Việt Nam
    categoryId: art
    interestIds: [museums, crafts]
    lat: 21.0235
    lon: 105.8516
    address: 36 Lý Thường Kiệt, Hoàn Kiếm
    soloScore: 93
    socialScore: 13
    costLevel: 1
    costNote: Adding the audio guide roughly doubles a very small admission.
    durationMin: 100
    hours: Daily 08:00-17:00
    bestTime: Over lunchtime, when school parties have gone and some other museums shut.
    whyAlone: Filmed interviews with street vendors and the belongings of wartime couriers are told one woman at a time, and are best taken in without conversation.
    safetyNote: Cross Lý Thường Kiệt at the lights and at a steady pace, as turning motorbikes keep coming on red.

  - id: hanoi-temple-of-literature
    name: Temple of Literature
    localName: Văn Miếu – Quốc Tử Giám
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 21.0285
    lon: 105.8356
    address: 58 Quốc Tử Giám, Đống Đa
    soloScore: 84
    socialScore: 24
    costLevel: 1
    costNote: Entry is about the price of a bowl of phở.
    durationMin: 75
    hours: Daily 08:00-17:00
    bestTime: The last hour of a weekday, after the graduation photo shoots.
    whyAlone: Five walled courtyards were laid out for solitary study, and the side paths past the scholars' stone tortoises stay calm while tours march up the middle.
    safetyNote: Cyclo riders at the gate are known for changing the fare, so agree the total in writing first.

  - id: hanoi-hoan-kiem-lake
    name: Hoàn Kiếm Lake
    localName: Hồ Hoàn Kiếm
    categoryId: nature
    interestIds: [waterfronts, parks]
    lat: 21.0288
    lon: 105.8525
    address: Đinh Tiên Hoàng, Hoàn Kiếm
    soloScore: 83
    socialScore: 64
    costLevel: 1
    costNote: Only the island temple across the red bridge needs a ticket.
    durationMin: 60
    hours: Daily 05:00-22:00
    bestTime: Six in the morning for the exercisers, or a weekend evening when traffic is shut out.
    whyAlone: Sit by yourself on a bench facing Turtle Tower and students will often ask to practise their English; keep walking and the lap is all yours.
    safetyNote: Shoe shiners and fruit sellers offering a photo with their baskets demand money afterwards, so decline early.

  - id: hanoi-apron-up
    name: Apron Up cooking class
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 21.0334
    lon: 105.8535
    address: 8 Gia Ngư, Hoàn Kiếm
    soloScore: 60
    socialScore: 87
    costLevel: 3
    costNote: Market shopping, the meal and a cookbook all come in the one fee.
    durationMin: 195
    hours: Daily 09:00-21:00
    bestTime: A morning slot, when the Old Quarter's wet market is fullest.
    whyAlone: A handful of strangers divide up the work for phở, bún chả and spring rolls round one table, so you are passing bowls and talking from the start.
    safetyNote: Motorbikes ride straight through the market lane, so stay in file behind the teacher.
    activityId: cooking
    difficulty: 1

  - id: hanoi-standing-bar
    name: Standing Bar
    categoryId: bars
    interestIds: [beer, comedy]
    lat: 21.0469
    lon: 105.8403
    address: 170 Trấn Vũ, Trúc Bạch
    soloScore: 69
    socialScore: 66
    costLevel: 3
    costNote: A craft pint is worth about ten glasses of street beer, and shows may be ticketed.
    durationMin: 100
    hours: Daily 16:00-24:00
    bestTime: Dusk on the balcony, on a night with stand-up listed upstairs.
    whyAlone: The ground floor borrows from Japanese standing bars, with taps from brewers across Vietnam, and the lake-view room above hosts comedy in English.
    safetyNote: The edge of Trúc Bạch Lake is uneven and poorly lit, so walk on the building side going home.
