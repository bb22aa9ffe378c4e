name: Zanzibar
otherNames: Stone Town
countryCode: TZ
region: africa
lat: -6.1622
lon: 39.1905
timezone: Africa/Dar_es_Salaam
tier: wanderer

places:
  - id: zanzibar-lukmaan
    name: Lukmaan Restaurant
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: -6.1634
    lon: 39.1914
    address: New Mkunazini Road, Stone Town
    soloScore: 82
    socialScore: 41
    costLevel: 1
    costNote: Dishes from the counter are cheap, while grilled seafood is charged by the piece.
    durationMin: 45
    hours: Daily 07:00-21:00
    bestTime: Half past twelve, when the biryani and octopus curry have just come out.
    whyAlone: You point at pots behind glass and get a spoonful of each on one plate, then eat it under the baobab that grows through the courtyard.
    safetyNote: The trays sit for hours, so late in the day choose something cooked to order.
  - id: zanzibar-jaws-corner
    name: Jaws Corner
    categoryId: coffee
    interestIds: [cafes, games, old-streets]
    lat: -6.1632
    lon: 39.1899
    address: Soko Muhogo Street, Stone Town
    soloScore: 61
    socialScore: 82
    costLevel: 1
    costNote: A thimble of black coffee from the charcoal kettle takes one coin.
    durationMin: 40
    hours: Daily 06:00-19:00
    bestTime: After the afternoon prayer, when the dominoes start slamming.
    whyAlone: Four alleys meet at stone benches where the town's men argue football and news. Sit down with a cup and you will be asked your opinion.
    safetyNote: It is a political meeting spot, so ask before taking pictures and stay away around elections.
  - id: zanzibar-emerson-hurumzi
    name: Emerson on Hurumzi Tea House
    categoryId: food
    interestIds: [shared-tables, traditional-music, viewpoints]
    lat: -6.1612
    lon: 39.1907
    address: 236 Hurumzi Street, Stone Town
    soloScore: 51
    socialScore: 72
    costLevel: 4
    costNote: The set dinner needs a reservation and a deposit, and drinks are extra.
    durationMin: 180
    hours: Daily 12:00-16:00, 18:00-22:00
    bestTime: The single evening sitting, which opens with sunset and the calls to prayer.
    whyAlone: Guests take off their shoes and sit side by side on cushions round one small roof, so the Swahili feast and the taarab players are shared with your neighbours.
    safetyNote: The wooden stairs are nearly as steep as a ladder; afterwards ask the desk for an escort through the lanes.
  - id: zanzibar-forodhani
    name: Forodhani Gardens night market
    categoryId: markets
    interestIds: [street-food, night-markets]
    lat: -6.1608
    lon: 39.1887
    address: Mizingani Road, Stone Town
    soloScore: 72
    socialScore: 60
    costLevel: 1
    costNote: Fix the price of every skewer before it goes on the grill.
    durationMin: 70
    hours: Daily 18:00-23:00
    bestTime: Come for sunset on the sea wall and eat as the lamps are lit.
    whyAlone: Carry a bowl of urojo soup and a sugar-cane juice to the harbour wall, where families and students sit in a row and someone usually tries out their English.
    safetyNote: The displayed seafood may be yesterday's; follow residents to the soup and Zanzibar pizza stands.
  - id: zanzibar-dhow-countries-music-academy
    name: Dhow Countries Music Academy
    categoryId: music
    interestIds: [live-music, traditional-music, workshops]
    lat: -6.1660
    lon: 39.1900
    address: Culture Musical Club building, Vuga, Stone Town
    soloScore: 80
    socialScore: 55
    costLevel: 2
    costNote: Concert takings fund the students' tuition, and a private drum lesson is affordable.
    durationMin: 90
    bestTime: A taarab concert night; the week's programme is on posters round town.
    whyAlone: Teachers and pupils play qanun, oud and violin to a few rows of chairs, and by day they will give a single visitor an hour's lesson.
    safetyNote: Power cuts black out the alleys without warning, so carry a torch for the walk home.
  - id: zanzibar-slave-market-memorial
    name: Old Slave Market memorial
    categoryId: history
    interestIds: [museums, memorials, sacred-sites]
    lat: -6.1629
    lon: 39.1926
    address: Christ Church Cathedral, Mkunazini, Stone Town
    soloScore: 87
    socialScore: 19
    costLevel: 2
    costNote: A site guide comes with the ticket, though a tip is customary.
    durationMin: 80
    hours: Daily 09:00-18:00
    bestTime: Late afternoon, and not on Sunday morning, when the cathedral holds services.
    whyAlone: Town tours hurry past the exhibition on the East African slave trade. By yourself you can read all of it before facing the chained figures in the pit.
    safetyNote: The cellars are low, hot and airless, so mind your head and skip them if tight spaces trouble you.
  - id: zanzibar-mrembo-spa
    name: Mrembo Spa
    categoryId: baths
    interestIds: [bathhouses, crafts]
    lat: -6.1630
    lon: 39.1893
    address: Cathedral Street, Stone Town
    soloScore: 88
    socialScore: 24
    costLevel: 3
    costNote: Treatments cost less than at a beach resort, and henna least of all.
    durationMin: 80
    hours: Daily 10:00-18:00
    bestTime: The stifling hours after lunch, booked a day before.
    whyAlone: In an old shop with taarab on the stereo, you are scrubbed with the cloves, rose and sandalwood that prepare a Swahili bride or groom.
    safetyNote: The clove scrub heats the skin sharply and should not go on sunburn.
  - id: zanzibar-one-ocean
    name: One Ocean Dive Centre
    categoryId: sport
    interestIds: [outdoors, diving]
    lat: -6.1617
    lon: 39.1872
    address: Shangani seafront, Stone Town
    soloScore: 56
    socialScore: 79
    costLevel: 4
    costNote: Ask whether the two-dive rate includes gear and the marine conservation fee.
    durationMin: 330
    hours: Daily 08:00-18:00
    bestTime: January to March or October, between the monsoon winds.
    whyAlone: The crew pairs you with a buddy for the reefs and wrecks off Bawe, and the hour between dives is lunch together on deck.
    safetyNote: Bring your certification and dive insurance, and leave a full day before any flight off the island.
    activityId: diving
    difficulty: 2
  - id: zanzibar-coffee-house
    name: Zanzibar Coffee House
    categoryId: coffee
    interestIds: [cafes, specialty-coffee, viewpoints]
    lat: -6.1617
    lon: 39.1926
    address: Mkunazini Street, Stone Town
    soloScore: 85
    socialScore: 28
    costLevel: 2
    costNote: The roof terrace may carry a minimum order, which coffee and cake will meet.
    durationMin: 50
    hours: Daily 08:00-18:00
    bestTime: Mid-morning, after the din of Darajani market round the corner.
    whyAlone: Beans from the southern Tanzanian highlands are brewed in an 1880s Arab house, whose little tower is a place to read above the tin roofs.
    safetyNote: Scooters take the blind corners outside at speed, with only a beep for warning.
