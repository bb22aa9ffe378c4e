name: Fukuoka
countryCode: JP
region: asia
lat: 33.5902
lon: 130.4040
timezone: Asia/Tokyo
tier: wanderer

places:
  - id: fukuoka-ichiran
    name: Ichiran head shop
    localName: 一蘭 本社総本店
    categoryId: food
    interestIds: [counter-dining, noodles, local-classics]
    lat: 33.5932
    lon: 130.4046
    address: 5-3-2 Nakasu, Hakata
    soloScore: 99
    socialScore: 2
    costLevel: 2
    costNote: It is dearer than most Hakata ramen, and a refill of noodles is charged on top.
    durationMin: 35
    hours: Daily 00:00-24:00
    bestTime: Mid-morning, the one stretch of the day with hardly a queue.
    whyAlone: This is the home of the one-person ramen booth. You tick your preferences on a form, a pair of hands delivers the bowl, and the bamboo blind comes down.
    safetyNote: Southern Nakasu is a red-light district; Nakasu-Kawabata station is a minute from the door.

  - id: fukuoka-yatai-mamichan
    name: Yatai Mamichan
    localName: 屋台 まみちゃん
    categoryId: food
    interestIds: [street-food, shared-tables, counter-dining]
    lat: 33.5921
    lon: 130.3972
    address: Showa-dori side of 2-13-1 Tenjin, Chuo
    soloScore: 66
    socialScore: 84
    costLevel: 2
    costNote: Prices are posted on the cart, and a drink with two dishes makes an ordinary supper bill.
    durationMin: 60
    hours: Mon-Sat 18:30-00:30
    bestTime: Soon after the cart is set up, at about 19:00; stalls stay away in heavy rain.
    whyAlone: A dozen people share benches round a pavement cart, and everyone shuffles along to fit one more. You will be asked where you are from before the gyoza are done.
    safetyNote: The cart has no toilet and backs on to a main road, so keep your bag between your feet.

  - id: fukuoka-chez-remy
    name: Yatai Chez Rémy
    localName: レミさんち
    categoryId: food
    interestIds: [street-food, shared-tables, wine]
    lat: 33.5870
    lon: 130.4016
    address: 4-9 Watanabe-dori, Chuo
    soloScore: 61
    socialScore: 86
    costLevel: 2
    costNote: Snails, gnocchi and a glass of wine cost well under what a bistro would ask.
    durationMin: 60
    hours: Tue-Sat 18:00-23:30
    bestTime: Right at 18:00, or expect to stand in line for a place on the bench.
    whyAlone: A French kitchen in a Fukuoka street cart, where the banter runs in three languages and newcomers are drawn into it. A single seat opens up far sooner than two.
    safetyNote: You sit inches from hot pans, with bicycles passing behind; it may not open in stormy weather.

  - id: fukuoka-asian-art-museum
    name: Fukuoka Asian Art Museum
    localName: 福岡アジア美術館
    categoryId: art
    interestIds: [galleries, contemporary-art, libraries]
    lat: 33.5951
    lon: 130.4058
    address: Riverain Center Building 7F, 3-1 Shimokawabatamachi, Hakata
    soloScore: 91
    socialScore: 15
    costLevel: 1
    costNote: The collection ticket is about the same as one subway ride.
    durationMin: 90
    hours: Mon,Tue,Thu,Sun 09:30-18:00; Fri,Sat 09:30-20:00
    bestTime: Friday evening, filling the gap before the food carts get going.
    whyAlone: Rickshaw painting from Dhaka hangs near Mongolian and Chinese modern work in rooms that are seldom busy. The café has thousands of art and travel books to read at your table.
    safetyNote: Lifts go straight down to the subway, so there is no need to cross Nakasu after a late visit.

  - id: fukuoka-ohori-park
    name: Ohori Park
    localName: 大濠公園
    categoryId: nature
    interestIds: [parks, waterfronts]
    lat: 33.5861
    lon: 130.3764
    address: Ohorikoen, Chuo
    soloScore: 84
    socialScore: 22
    costLevel: 1
    costNote: Only the walled Japanese garden at the south end asks for a ticket.
    durationMin: 75
    hours: Daily 06:00-21:00
    bestTime: The hour before sunset, crossing the islands from north to south.
    whyAlone: The two-kilometre loop round the old castle moat is where the city goes to run or think by itself. A chain of bridges takes you out across the middle of the water.
    safetyNote: Walkers, runners and bikes each have a lane; the castle ruins next door are unlit at night.

  - id: fukuoka-tochoji
    name: Tocho-ji
    localName: 東長寺
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 33.5952
    lon: 130.4142
    address: 2-4 Gokushomachi, Hakata
    soloScore: 86
    socialScore: 11
    costLevel: 1
    costNote: A small coin buys incense and a candle on the way in to the Great Buddha.
    durationMin: 35
    hours: Daily 09:00-16:45
    bestTime: At 09:00, before the cruise-ship coaches pull up.
    whyAlone: A pitch-black passage winds beneath the huge wooden Buddha, from paintings of hell out to paradise. Feeling your way through with nobody to cling to is the point.
    safetyNote: Keep your left hand on the rail in the tunnel, and skip it if you dislike confined dark spaces.

  - id: fukuoka-coffee-bimi
    name: Coffee Bimi
    localName: 珈琲美美
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 33.5813
    lon: 130.3841
    address: 2-6-27 Akasaka, Chuo
    soloScore: 92
    socialScore: 20
    costLevel: 2
    costNote: A cup is a little above café rates, and the fruit cake is worth adding.
    durationMin: 45
    hours: Wed-Sun 12:00-17:00
    bestTime: Noon on a weekday, before the few upstairs seats are taken.
    whyAlone: Coffee is dripped through flannel almost bead by bead, in a hushed upstairs room level with the zelkova trees. People lower their voices or bring none.
    safetyNote: You may have to wait on the narrow stairs, so leave large luggage behind.

  - id: fukuoka-hakata-machiya
    name: Hakata Machiya Folk Museum
    localName: 博多町家ふるさと館
    categoryId: markets
    interestIds: [workshops, crafts, museums]
    lat: 33.5936
    lon: 130.4115
    address: 6-10 Reisenmachi, Hakata
    soloScore: 77
    socialScore: 52
    costLevel: 2
    costNote: Entry is small change, and painting a doll or spinning top is paid for separately.
    durationMin: 90
    hours: Daily 10:00-18:00
    bestTime: Late morning, while the day's artisan is at work; it closes one Monday a month.
    whyAlone: A different Hakata craft is demonstrated each day, and you can sit down beside the maker to paint your own piece. With one pupil, gestures do for a shared language.
    safetyNote: The old weaver's house has high thresholds and low beams to watch for.

  - id: fukuoka-todoroki-yakuin
    name: Todoroki Saketen Yakuin Stand
    localName: とどろき酒店 薬院stand!
    categoryId: bars
    interestIds: [local-bars, wine, local-spirits]
    lat: 33.5801
    lon: 130.3990
    address: 3-7-30 Yakuin, Chuo
    soloScore: 76
    socialScore: 67
    costLevel: 2
    costNote: Glasses are poured at close to shop prices, since that is what the place is.
    durationMin: 50
    hours: Tue-Sun 14:00-21:00
    bestTime: Around 18:00, as people look in for one glass on their way home.
    whyAlone: Drinking on your feet in a bottle shop is an old northern Kyushu habit, done here with local sake and natural wine. What is in your neighbour's glass is a ready subject.
    safetyNote: There are only snacks to eat, and sake is stronger than wine, so count your tastes.
