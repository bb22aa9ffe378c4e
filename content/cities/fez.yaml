name: Fez
otherNames: Fès
countryCode: MA
region: africa
lat: 34.0617
lon: -4.9840
timezone: Africa/Casablanca
tier: wanderer

places:
  - id: fez-cafe-clock
    name: Café Clock Fez
    categoryId: music
    interestIds: [live-music, traditional-music, cafes]
    lat: 34.0622
    lon: -4.9830
    address: 7 Derb el Magana, Talaa Kebira
    soloScore: 64
    socialScore: 80
    costLevel: 2
    costNote: A date milkshake buys you the evening, with a few coins more for a concert.
    durationMin: 120
    hours: Daily 09:00-22:00
    bestTime: Sunday at sunset, when a band plays in the well of the house.
    whyAlone: Students come to this tall old house to practise their English, and once the Issawa drums begin everybody on the balconies is clapping together.
    safetyNote: Its alley is dark but only a few steps long, and taxis wait at Bab Boujloud three minutes uphill.
  - id: fez-palais-amani-cooking
    name: Palais Amani cooking school
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 34.0685
    lon: -4.9715
    address: 12 Derb el Miter, Oued Zhoune
    soloScore: 57
    socialScore: 84
    costLevel: 4
    costNote: Ask for a shared session, as the private ones are priced for couples.
    durationMin: 240
    hours: Daily 09:30-19:00
    bestTime: The morning class on any day but Friday, when many stalls are shuttered.
    whyAlone: The group shops in the souk first, tasting bean soup and pancakes on the way, and so already knows each other when the chopping starts on the roof.
    safetyNote: Have the taxi set you down at the Oued Zhoune car park, and turn down anyone offering to lead you in.
    activityId: cooking
    difficulty: 1
  - id: fez-ruined-garden
    name: The Ruined Garden
    categoryId: food
    interestIds: [local-classics, plant-based]
    lat: 34.0622
    lon: -4.9785
    address: 15 Derb Idrissy, Sidi Ahmed Chaoui
    soloScore: 79
    socialScore: 27
    costLevel: 3
    costNote: Small plates at lunch come cheaper than the slow-cooked dinners.
    durationMin: 80
    hours: Daily 13:00-21:30
    bestTime: An early dinner, booked ahead, as the lanterns are lit among the papyrus.
    whyAlone: Tables are tucked singly into the greenery of a collapsed merchant's house, and the tapas-sized dishes let one diner taste more than a tagine.
    safetyNote: The turnings are hard to retrace at night; ask when booking for someone to walk you back to your riad.
  - id: fez-bou-inania
    name: Bou Inania Madrasa
    localName: المدرسة البوعنانية
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 34.0622
    lon: -4.9827
    address: Talaa Kebira
    soloScore: 86
    socialScore: 14
    costLevel: 1
    costNote: The doorkeeper takes a small fee in cash and seldom has change.
    durationMin: 35
    hours: Daily 09:00-17:00
    bestTime: First thing, since it is a working mosque and closes to visitors at prayer times.
    whyAlone: Tour parties stay ten minutes. Wait them out on the marble step and you get the carved cedar and stucco of the 1350s in silence.
    safetyNote: On the street outside, a shout of "balak" means a loaded mule or cart is right behind you.
  - id: fez-nejjarine-museum
    name: Nejjarine Museum of Wooden Arts and Crafts
    localName: فندق النجارين
    categoryId: art
    interestIds: [museums, crafts]
    lat: 34.0648
    lon: -4.9759
    address: Place Nejjarine
    soloScore: 90
    socialScore: 12
    costLevel: 1
    costNote: Admission is trifling and takes in the roof terrace.
    durationMin: 55
    hours: Daily 10:00-17:00
    bestTime: Early afternoon, when the lower medina is at its most exhausting.
    whyAlone: Travelling merchants once lodged one to a room in this inn. The rooms now hold lutes, chests and tools, and the galleries are seldom busy.
    safetyNote: Men in the square who offer a free tannery view will expect payment or a purchase afterwards.
  - id: fez-jnan-sbil
    name: Jnan Sbil Gardens
    localName: جنان السبيل
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 34.0592
    lon: -4.9880
    address: Avenue Moulay Hassan
    soloScore: 84
    socialScore: 23
    costLevel: 1
    costNote: Once a royal garden, it now charges nobody.
    durationMin: 50
    hours: Tue-Sun 08:00-18:00
    bestTime: A spring morning, when the orange trees are in blossom.
    whyAlone: Students revise alone on the benches by the lake and the bamboo, and it is the one spot near the medina where you can stand still without being offered directions.
    safetyNote: Wardens whistle everyone out before dusk; go back to Bab Boujloud along the main avenue.
  - id: fez-hammam-mernissi
    name: Hammam Mernissi
    localName: حمام المرنيسي
    categoryId: baths
    interestIds: [bathhouses]
    lat: 34.0617
    lon: -4.9834
    address: Derb Serrajine, by Bab Boujloud
    soloScore: 77
    socialScore: 33
    costLevel: 2
    costNote: Agree at the desk whether the price covers glove, soap, towel and massage.
    durationMin: 70
    hours: Daily 10:00-21:00
    bestTime: The end of a day spent climbing Talaa Kebira.
    whyAlone: It sits halfway between a public bath and a spa. The scrubbing on the marble slab is the real thing, but the staff are used to first-timers who bring nothing.
    safetyNote: The steam room is very hot and the glove is rough; say "shwiya" if you want it gentler.
  - id: fez-cremerie-la-place
    name: Crèmerie La Place
    categoryId: coffee
    interestIds: [cafes, tea, crafts]
    lat: 34.0641
    lon: -4.9726
    address: Place Seffarine
    soloScore: 82
    socialScore: 38
    costLevel: 1
    costNote: A glass of tea or orange juice is paid for in coins.
    durationMin: 35
    bestTime: Mid-morning from Saturday to Thursday, with all the hammers going.
    whyAlone: A few tiny tables look on to the square where coppersmiths beat out cauldrons under a plane tree. The din rules out conversation in any case.
    safetyNote: If you lose your bearings, Place R'cif and its taxis are five minutes downhill.
  - id: fez-mezzanine
    name: Mezzanine
    categoryId: bars
    interestIds: [cocktails, wine]
    lat: 34.0600
    lon: -4.9885
    address: 17 Kasbat Chams, opposite Jnan Sbil
    soloScore: 63
    socialScore: 47
    costLevel: 3
    costNote: Meknes wine by the glass is better value than the imported spirits.
    durationMin: 75
    hours: Daily 12:00-24:00
    bestTime: Sundown on the top terrace, as birds settle in the garden opposite.
    whyAlone: It is one of very few places by the old city where you can order a drink outside a hotel, and you reach it without entering the maze.
    safetyNote: The road along the ramparts empties at night, so have the doorman flag a red petit taxi.
