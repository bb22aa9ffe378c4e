name: Luxor
countryCode: EG
region: africa
lat: 25.699
lon: 32.642
timezone: Africa/Cairo
tier: wanderer

places:
  - id: luxor-museum
    name: Luxor Museum
    localName: متحف الأقصر
    categoryId: art
    interestIds: [museums]
    lat: 25.7077
    lon: 32.6445
    address: Corniche el-Nil
    soloScore: 93
    socialScore: 10
    costLevel: 3
    costNote: The ticket is steep for two floors, though the Luxor Pass covers it.
    durationMin: 90
    hours: Daily 09:00-13:00, 17:00-20:00
    bestTime: The evening session, when the cruise passengers are at dinner.
    whyAlone: A small number of flawless statues stand spotlit in dark rooms with proper labels, so for once in Luxor you need no guide and none follows you.
    safetyNote: Carriage drivers trail lone walkers along the Corniche; one firm "la, shukran" works better than a chat.
  - id: luxor-temple
    name: Luxor Temple
    localName: معبد الأقصر
    categoryId: history
    interestIds: [architecture, ruins]
    lat: 25.6996
    lon: 32.6391
    address: Maabad el-Karnak Street
    soloScore: 82
    socialScore: 21
    costLevel: 3
    costNote: Tickets are sold by card only, and the window shuts an hour before the site.
    durationMin: 90
    hours: Daily 06:00-21:00
    bestTime: Enter at dusk and stay while the floodlights come up on the colonnade.
    whyAlone: It stands in the middle of town, so it is the one great temple that you can walk to after dark with no driver waiting on you.
    safetyNote: Do not follow an attendant who beckons you behind a barrier; it ends in a demand for money out of sight.
  - id: luxor-medinet-habu
    name: Medinet Habu, Temple of Ramesses III
    localName: مدينة هابو
    categoryId: history
    interestIds: [architecture, ruins, quiet-places]
    lat: 25.7197
    lon: 32.6010
    address: Kom Lolah, West Bank
    soloScore: 89
    socialScore: 13
    costLevel: 2
    costNote: Ask at the West Bank's main ticket office on the way, as the gate may not sell entry.
    durationMin: 90
    hours: Daily 06:00-17:00
    bestTime: About 15:00, when low sun fills the deep-cut reliefs.
    whyAlone: Most tours skip the temple of Ramesses III, so you can stand under ceilings that still hold their paint and hear only sparrows.
    safetyNote: The courts have almost no shade and pass 40°C in summer; carry more water than seems needed.
  - id: luxor-sofra
    name: Sofra Restaurant & Café
    localName: مطعم سفرة
    categoryId: food
    interestIds: [local-classics]
    lat: 25.6950
    lon: 32.6425
    address: 90 Mohamed Farid Street, Al-Manshiya
    soloScore: 75
    socialScore: 26
    costLevel: 2
    costNote: The menu has fixed, printed prices, a relief after a day of haggling.
    durationMin: 70
    hours: Daily 11:00-23:00
    bestTime: About 19:00, on the roof terrace, ahead of the booked groups.
    whyAlone: In this 1930s house the round brass tray tables suit one, and a stuffed pigeon or a clay-pot stew is a single portion by nature.
    safetyNote: It is on a dim residential street; save the route beforehand and ignore anyone who says it has moved.
  - id: luxor-kings-head
    name: King's Head Pub
    categoryId: bars
    interestIds: [local-bars, beer, games]
    lat: 25.6877
    lon: 32.6321
    address: Khaled Ibn al-Walid Street
    soloScore: 53
    socialScore: 69
    costLevel: 2
    costNote: Egyptian lager is much cheaper here than in the big hotels along the street.
    durationMin: 90
    hours: Daily 12:00-24:00
    bestTime: A winter evening with English football on the television.
    whyAlone: The sign shows Akhenaten dressed as Henry VIII, and the pool table upstairs is the simplest way in town to meet wintering foreigners and off-duty guides.
    safetyNote: A man outside who claims to be the cook from your hotel is opening a well-worn con.
  - id: luxor-public-ferry
    name: Luxor public ferry
    localName: معدية الأهالي
    categoryId: nature
    interestIds: [waterfronts, boats]
    lat: 25.7012
    lon: 32.6385
    address: Corniche el-Nil, behind Luxor Temple
    soloScore: 79
    socialScore: 44
    costLevel: 1
    costNote: Foreigners pay more than villagers, yet still far less than for a motorboat.
    durationMin: 30
    hours: Daily 06:00-22:00
    bestTime: Just after sunrise, on the top deck, with balloons over the Theban hills.
    whyAlone: You cross the Nile among schoolchildren and farmers at a fare per head, with no boatman to bargain with or be alone with.
    safetyNote: Touts will say that it is not running; carry on down the steps, and mind the gap at the pontoon.
  - id: luxor-balloon-field
    name: West Bank balloon flights
    localName: مطار البالون
    categoryId: sport
    interestIds: [outdoors, viewpoints]
    lat: 25.7300
    lon: 32.6200
    address: Balloon launch field, Al-Qurna, West Bank
    soloScore: 54
    socialScore: 70
    costLevel: 4
    costNote: Seats are sold singly with hotel pick-up, and the first lift-off costs most.
    durationMin: 180
    hours: Daily 05:00-08:30
    bestTime: Book for your first dawn, leaving spare mornings in case wind grounds the fleet.
    whyAlone: You share a minibus, a long wait in the dark and then one compartment of a basket with the same few people, who often split a taxi to the tombs afterwards.
    safetyNote: There have been fatal accidents here; check the operator's licence and your insurance, and learn the landing position.
  - id: luxor-souk
    name: Luxor Souk
    localName: سوق الأقصر
    categoryId: markets
    interestIds: [local-markets, night-markets]
    lat: 25.7012
    lon: 32.6423
    address: El-Souk Street
    soloScore: 55
    socialScore: 47
    costLevel: 2
    costNote: Opening prices under the trellis are several times what the seller expects.
    durationMin: 60
    hours: Daily 10:00-22:00
    bestTime: After sunset, when Luxor's families do their own shopping.
    whyAlone: Push on north past the alabaster and scarves, where a lone visitor gets every pitch, and it turns into a street of dates, bread and live pigeons that ignores you.
    safetyNote: Turn down invitations to a back room or an upstairs store, particularly if you are a woman alone.
  - id: luxor-aboudi-bookstore
    name: Aboudi Bookstore
    localName: مكتبة عبودي
    categoryId: coffee
    interestIds: [bookshops]
    lat: 25.6985
    lon: 32.6398
    address: Maabad el-Karnak Street, behind Luxor Temple
    soloScore: 85
    socialScore: 25
    costLevel: 2
    costNote: Books and old-style postcards carry marked prices, so there is nothing to negotiate.
    durationMin: 35
    hours: Daily 09:00-21:00
    bestTime: The evening before the West Bank, to choose which tombs to pay for.
    whyAlone: The same family has sold Egyptology here for over a century, and a tomb plan from its shelves is what lets you do without a guide.
    safetyNote: Minibuses and horse carriages swing round the temple without slowing, so cross with care.
