name: Seoul
countryCode: KR
region: asia
lat: 37.566
lon: 126.978
timezone: Asia/Seoul
tier: wanderer

places:
  - id: seoul-myeongdong-kyoja
    name: Myeongdong Kyoja
    localName: 명동교자
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 37.5625
    lon: 126.9856
    address: 29 Myeongdong 10-gil, Jung-gu
    soloScore: 88
    socialScore: 12
    costLevel: 1
    costNote: You pay as you order, and the kimchi is topped up without charge.
    durationMin: 35
    hours: Daily 10:30-21:00
    bestTime: Between 15:00 and 17:00, when the queue barely reaches the door.
    whyAlone: In a city of two-portion minimums, this noodle house keeps partitioned seats for single diners. One bowl of kalguksu, with dumplings already in it, is a complete meal.
    safetyNote: The kimchi is fiercely garlicky, and Myeongdong's lanes jam with carts by evening, so close your bag.

  - id: seoul-gwangjang-market
    name: Gwangjang Market
    localName: 광장시장
    categoryId: markets
    interestIds: [local-markets, street-food, shared-tables]
    lat: 37.5701
    lon: 126.9996
    address: 88 Changgyeonggung-ro, Jongno-gu
    soloScore: 79
    socialScore: 58
    costLevel: 1
    costNote: Check the posted price and the portion before you nod, and bring cash for the stalls.
    durationMin: 75
    hours: Daily 09:00-22:30
    bestTime: Early evening on a weekday, when the rice wine comes out.
    whyAlone: There is always room for one more on a heated bench in front of the mung-bean griddles. You eat hip to hip with shoppers, who may have views on what you should order next.
    safetyNote: Hot oil spits at bench level, and the central crossing becomes a tight crush at weekends.

  - id: seoul-national-museum
    name: National Museum of Korea
    localName: 국립중앙박물관
    categoryId: art
    interestIds: [museums, quiet-places]
    lat: 37.5239
    lon: 126.9803
    address: 137 Seobinggo-ro, Yongsan-gu
    soloScore: 91
    socialScore: 10
    costLevel: 1
    costNote: The permanent galleries cost little or nothing; visiting exhibitions have their own tickets.
    durationMin: 150
    hours: Mon,Tue,Thu,Fri,Sun 10:00-17:30; Wed,Sat 10:00-21:00
    bestTime: Wednesday after 18:00, when the school parties and queues have gone.
    whyAlone: One dim, sloping room holds nothing but two bronze bodhisattvas lost in thought. You can circle them for as long as you like with nobody waiting at the exit.
    safetyNote: After a late opening, take the underpass to Ichon station instead of the dark garden paths.

  - id: seoul-bukhansan-baegundae
    name: Baegundae peak, Bukhansan
    localName: 백운대
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 37.6586
    lon: 126.9780
    address: Bukhansan National Park, from Bukhansan Ui station
    soloScore: 68
    socialScore: 49
    costLevel: 1
    costNote: The national park has no entry fee, and the city's hiking centre at Ui hires out boots cheaply.
    durationMin: 300
    hours: Daily 06:00-17:00
    bestTime: Start by 08:00 on a dry weekday, as weekend hikers queue for the summit cables.
    whyAlone: The trail is busy enough that you are rarely out of sight, and older Korean hikers often press cucumber or rice rolls on a lone foreigner at the top.
    safetyNote: The last stretch is bare granite climbed by steel cable; carry spikes in winter and turn back in rain.
    activityId: hiking
    difficulty: 3

  - id: seoul-hakrim-dabang
    name: Hakrim Dabang
    localName: 학림다방
    categoryId: coffee
    interestIds: [cafes, historic-cafes, classical]
    lat: 37.5819
    lon: 127.0017
    address: 119 Daehak-ro, Jongno-gu
    soloScore: 84
    socialScore: 18
    costLevel: 2
    costNote: The cream-topped Vienna coffee costs only a little more than a chain latte.
    durationMin: 60
    hours: Daily 10:00-22:30
    bestTime: A weekday morning, for a window booth over the plane trees.
    whyAlone: Poets and student dissidents have brooded in these worn booths since 1956. Classical records still play, and a notebook looks more at home than a laptop.
    safetyNote: Duck on the low mezzanine; Hyehwa station is a few steps from the foot of the stairs.

  - id: seoul-jogyesa
    name: Jogyesa
    localName: 조계사
    categoryId: history
    interestIds: [quiet-places, sacred-sites, meditation]
    lat: 37.5740
    lon: 126.9818
    address: 55 Ujeongguk-ro, Jongno-gu
    soloScore: 87
    socialScore: 19
    costLevel: 1
    costNote: No ticket is needed for the courtyard or the main hall.
    durationMin: 45
    hours: Daily 05:00-21:00
    bestTime: Towards 18:00, for the great drum and bell before evening chanting.
    whyAlone: Take a cushion from the stack and sit before the three gold Buddhas, among office workers who have each come in to bow on their own.
    safetyNote: Strangers nearby who invite you to a traditional ceremony elsewhere are usually sect recruiters wanting money.

  - id: seoul-bonita
    name: Bonita salsa club
    localName: 보니따
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 37.5577
    lon: 126.9225
    address: Donggyo-ro, near Hongik University station, Mapo-gu
    soloScore: 39
    socialScore: 86
    costLevel: 2
    costNote: The door charge comes with a drink, and few dancers buy a second.
    durationMin: 150
    hours: Thu-Sun 20:00-24:00
    bestTime: From 21:00 on Friday or Saturday, once the club classes give way to social dancing.
    whyAlone: Seoul's salsa and bachata dancers arrive separately and change partner with every song. If you know the basics, an offered hand does the work of speaking Korean.
    safetyNote: Taxis are scarce in Hongdae after the subway stops around midnight, so book one by app.
    activityId: dancing
    difficulty: 2

  - id: seoul-magpie-brewshop
    name: Magpie Brewing, Itaewon
    localName: 맥파이
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 37.5392
    lon: 126.9874
    address: 244-1 Noksapyeong-daero, Yongsan-gu
    soloScore: 67
    socialScore: 62
    costLevel: 2
    costNote: A pint is about double a Korean lager, paid at the counter as you go.
    durationMin: 75
    hours: Daily 15:00-23:00
    bestTime: A warm evening, when the front is open to the alley.
    whyAlone: Unlike most Korean pubs, this pocket taproom does not expect you to order a platter for the table. One porter and a stool will do, and English is common at the taps.
    safetyNote: Noksapyeong-daero is a fast multi-lane road, so cross to the station side only at a signal, bridge or underpass.

  - id: seoul-thursday-party-itaewon
    name: Thursday Party, Itaewon
    localName: 썰스데이파티
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 37.5350
    lon: 126.9955
    address: Itaewon-dong, Yongsan-gu
    soloScore: 36
    socialScore: 81
    costLevel: 2
    costNote: You walk in without a cover and buy each drink at the bar.
    durationMin: 120
    hours: Mon-Wed,Sun 19:00-02:00; Thu 20:00-03:00; Fri,Sat 18:00-05:00
    bestTime: Before 22:00, while you can still hear an answer; bring your passport for the door.
    whyAlone: Korean bars mostly keep each group to its own table. Here students and visitors stay on their feet, and darts and beer pong are forever short of a player.
    safetyNote: It becomes a packed pick-up bar late at night, so hold on to your drink and leave if the crowd tightens.
