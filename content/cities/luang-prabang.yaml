name: Luang Prabang
countryCode: LA
region: asia
lat: 19.8910
lon: 102.1365
timezone: Asia/Vientiane
tier: wanderer

places:
  - id: luang-prabang-xieng-thong-noodle-shop
    name: Xieng Thong Noodle Shop
    categoryId: food
    interestIds: [local-classics, noodles, shared-tables]
    lat: 19.8965
    lon: 102.1435
    address: Sakkaline Road, near Wat Xieng Thong
    soloScore: 88
    socialScore: 34
    costLevel: 1
    costNote: Pay in kip, adding a trifle for each dried rice cake you take.
    durationMin: 30
    hours: Mon-Sat 07:00-13:00
    bestTime: Straight after the dawn alms round, since it closes when the pot is empty.
    whyAlone: There is one dish, thick rice noodles under fried garlic with pork or egg, and a few tables where you take whichever place is free.
    safetyNote: The chilli paste on the table is far hotter than it looks, so begin with the tip of a spoon.

  - id: luang-prabang-wat-xieng-thong
    name: Wat Xieng Thong
    localName: ວັດຊຽງທອງ
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 19.8974
    lon: 102.1431
    address: Khem Khong Road, at the tip of the peninsula
    soloScore: 89
    socialScore: 19
    costLevel: 1
    costNote: A small cash ticket is sold at each gate, where wraps can be hired for bare knees.
    durationMin: 60
    hours: Daily 08:00-17:00
    bestTime: After four, when low sun catches the gilded carriage house.
    whyAlone: The pink chapels are covered in tiny glass scenes of village life that take slow, close looking, more than most companions have patience for.
    safetyNote: The long staircase down to the Mekong is slimy near the waterline.

  - id: luang-prabang-taec
    name: Traditional Arts and Ethnology Centre
    localName: ສູນສິລະປະພື້ນເມືອງ ແລະ ຊົນເຜົ່າວິທະຍາ
    categoryId: art
    interestIds: [museums, crafts, design]
    lat: 19.8886
    lon: 102.1352
    address: Ban Khamyong, at the foot of Phousi
    soloScore: 91
    socialScore: 20
    costLevel: 1
    costNote: Entry is modest, and the shop returns a good share to village makers.
    durationMin: 60
    hours: Tue-Sun 09:00-17:00
    bestTime: Your first afternoon, so you can tell handwork from imports at the night market.
    whyAlone: A few well-captioned rooms explain Akha, Hmong and Kmhmu dress, and the café terrace is a good spot to write up the day.
    safetyNote: The short lane up from Dara Market is steep and slippery after rain.

  - id: luang-prabang-night-market
    name: Luang Prabang Night Market
    localName: ຕະຫຼາດມືດ
    categoryId: markets
    interestIds: [local-markets, night-markets, street-food]
    lat: 19.8900
    lon: 102.1345
    address: Sisavangvong Road
    soloScore: 81
    socialScore: 39
    costLevel: 1
    costNote: Prices are tapped out on a calculator; count the zeros on your kip before handing it over.
    durationMin: 75
    hours: Daily 17:00-22:00
    bestTime: About seven, once the sunset crowd has come down from Phousi and dispersed.
    whyAlone: Sellers sit quietly by their textiles and almost never call out, so you can browse the whole street with a leaf cup of coconut pancakes and no pressure.
    safetyNote: Choose food grilled to order over buffet trays that have been standing since dusk.

  - id: luang-prabang-saffron-coffee
    name: Saffron Coffee
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 19.8945
    lon: 102.1380
    address: Khem Khong Road, Ban Wat Nong
    soloScore: 87
    socialScore: 29
    costLevel: 2
    costNote: It is dearer than a street coffee, with profits going back to hill farmers.
    durationMin: 50
    hours: Daily 07:00-17:00
    bestTime: Early, while mist still lies on the far bank.
    whyAlone: The terrace across the road has seats that face the Mekong instead of each other, with slow boats to watch over a pot of locally grown arabica.
    safetyNote: The bank drops steeply below the terrace, and the current is much too strong for a paddle.

  - id: luang-prabang-kuang-si-falls
    name: Kuang Si Falls
    localName: ນ້ຳຕົກຕາດກວາງຊີ
    categoryId: nature
    interestIds: [parks, swimming, wildlife]
    lat: 19.7492
    lon: 101.9918
    address: Ban Thapene, 29 km south-west of town
    soloScore: 73
    socialScore: 51
    costLevel: 2
    costNote: A seat in a shared minivan is far cheaper for one than chartering a tuk-tuk.
    durationMin: 270
    hours: Daily 08:00-17:30
    bestTime: Opening time from December to April, when the water runs turquoise.
    whyAlone: The shared van supplies company for the road, and then the path leads past rescued moon bears to tiers of pools where you can pick your own.
    safetyNote: Cloudy water hides rocks, so never jump in; the potholed road out injures many scooter riders.
    activityId: swimming
    difficulty: 1

  - id: luang-prabang-tamarind-cooking-school
    name: Tamarind cooking school
    localName: ຮ້ານອາຫານໝາກຂາມ
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 19.8947
    lon: 102.1416
    address: Meets at Tamarind restaurant, Kingkitsarath Road
    soloScore: 61
    socialScore: 87
    costLevel: 3
    costNote: The evening class has no market stop, one dish fewer and a lower fee.
    durationMin: 300
    hours: Mon-Sat 08:30-14:30, 16:00-20:30
    bestTime: The day class, which begins among the stalls of Phosi market.
    whyAlone: The group rides out together to a pavilion by lily ponds, stuffs lemongrass over charcoal, and eats with its fingers from the sticky-rice baskets.
    safetyNote: The clay braziers stay hot long after the flames die, so mind bare legs around them.
    activityId: cooking
    difficulty: 1

  - id: luang-prabang-icon-klub
    name: Icon Klub
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 19.8933
    lon: 102.1409
    address: Off Sisavangvong Road, Ban Xieng Mouane
    soloScore: 64
    socialScore: 83
    costLevel: 3
    costNote: Cocktails made with imported spirits are a treat by Lao standards.
    durationMin: 90
    hours: Daily 18:00-23:00
    bestTime: About eight, as the town winds down well before midnight.
    whyAlone: This poetry-strewn bar is the size of a sitting room, and whoever comes through the door is soon part of its one conversation.
    safetyNote: Methanol has killed travellers in Laos, so refuse free shots or home-made spirits wherever you go on to.

  - id: luang-prabang-garavek
    name: Garavek Storytelling Theatre
    localName: ກາລະເວກ
    categoryId: music
    interestIds: [theatre, traditional-music, comedy]
    lat: 19.8962
    lon: 102.1406
    address: Khem Khong Road
    soloScore: 88
    socialScore: 25
    costLevel: 2
    costNote: Tickets are sold for cash at the door from six.
    durationMin: 60
    hours: Daily 18:00-19:30
    bestTime: The half past six show on your first night, before you climb the hills in the tales.
    whyAlone: One storyteller and one khene player give the legends of the town's rivers and mountains in English to about thirty seats, like being read to.
    safetyNote: The river road has gaps in its paving and few lamps, so use a torch when you come out.

meetups:
  - id: luang-prabang-big-brother-mouse
    title: English conversation at Big Brother Mouse
    type: language
    venue: Big Brother Mouse, Phayameungchan Road, near Wat Nong
    lat: 19.8950
    lon: 102.1411
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 17:00
    durationMin: 120
    expectations: Drop in and talk with Lao students and novice monks who want to practise English. No teaching experience or booking is needed, and photos from home make a good opener.
    active: true
