name: Kotor
countryCode: ME
region: europe
lat: 42.425
lon: 18.771
timezone: Europe/Podgorica
tier: wanderer

places:
  - id: kotor-tanjga
    name: BBQ Tanjga
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 42.4220
    lon: 18.7704
    address: By the roundabout between the old town and the bus station
    soloScore: 80
    socialScore: 44
    costLevel: 2
    costNote: The mixed plate for one is far cheaper than dinner inside the walls and leaves leftovers.
    durationMin: 45
    hours: Daily 11:30-22:00
    bestTime: About 18:00, before the hostels come down for supper.
    whyAlone: You choose from a butcher's counter and they grill it while you find a place in the back yard, with none of the candlelit-table ceremony of the squares.
    safetyNote: Coaches swing through the roundabout at the door, and the pavement there is narrow.

  - id: kotor-ladder-of-kotor
    name: Ladder of Kotor
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 42.4268
    lon: 18.7745
    address: Tabačina, beyond the River Gate
    soloScore: 79
    socialScore: 28
    costLevel: 1
    costNote: Carry coins for the cheese and pomegranate juice sold at a house on the way up.
    durationMin: 300
    hours: Daily 07:00-16:00
    bestTime: Start by 08:00, while the mountain still shades the zigzags.
    whyAlone: The old mule road to Cetinje climbs some seventy bends with the bay always in sight, so you can turn back at whichever one you like with no debate.
    safetyNote: The upper half is lonely and has no water; tell your host when you expect to be down.
    activityId: hiking
    difficulty: 2

  - id: kotor-letrika
    name: Letrika
    categoryId: bars
    interestIds: [local-bars, cocktails]
    lat: 42.4252
    lon: 18.7716
    address: Stari grad
    soloScore: 53
    socialScore: 79
    costLevel: 2
    costNote: Drinks cost less than on the Square of Arms, and there is no cover.
    durationMin: 100
    hours: Daily 10:00-01:00
    bestTime: After 21:00 in the warm months, when a DJ sets up in the lane.
    whyAlone: The bar is one small room, so everybody stands in the crooked alley outside, and you cannot get to the counter without speaking to someone.
    safetyNote: Old-town lanes have few name signs, so remember which of the three gates is nearest your bed.

  - id: kotor-bandiera
    name: Bandiera
    localName: Authentic Pub Bandiera
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 42.4231
    lon: 18.7718
    address: Stari grad, on the lane to the Gurdić Gate
    soloScore: 57
    socialScore: 74
    costLevel: 1
    costNote: Nikšićko beer and grape brandy are priced for the people who live here.
    durationMin: 80
    hours: Mon-Thu 08:00-23:00; Fri,Sat 08:00-01:00; Sun 08:00-23:00
    bestTime: From 20:00, once the ships have sailed and the townspeople come out.
    whyAlone: Kotor's rock fans share this cramped stone bar with guests from the hostel up the lane, and an opinion on the record playing is enough of an introduction.
    safetyNote: Outside the Gurdić Gate the walkway runs beside deep water and is poorly lit.

  - id: kotor-maritime-museum
    name: Maritime Museum of Montenegro
    localName: Pomorski muzej Crne Gore
    categoryId: art
    interestIds: [museums]
    lat: 42.4251
    lon: 18.7714
    address: Trg Bokeljske mornarice 391
    soloScore: 87
    socialScore: 12
    costLevel: 2
    costNote: Entry is a fraction of the fee for climbing the town walls.
    durationMin: 50
    hours: Mon-Fri 09:00-17:00; Sat,Sun 09:00-12:00
    bestTime: One of Kotor's many wet days; summer opening runs later.
    whyAlone: Three floors of the Grgurina Palace hold ship models and captains' drawing rooms, with rigging fine enough to hold you longer than any companion would stay.
    safetyNote: The square's marble flags are very slippery in a downpour and can flood ankle-deep.

  - id: kotor-market
    name: Kotor town market
    localName: Gradska pijaca
    categoryId: markets
    interestIds: [local-markets]
    lat: 42.4238
    lon: 18.7703
    address: Under the town walls, south of the Sea Gate
    soloScore: 76
    socialScore: 41
    costLevel: 2
    costNote: Ask the price by weight before ham or figs are wrapped, as it rises on cruise days.
    durationMin: 30
    hours: Daily 07:00-14:00
    bestTime: Saturday at 08:00, when the hill villages bring in their produce.
    whyAlone: One short arcade supplies a walker's picnic, and the sellers will cut just a few slices of Njeguši ham after letting you try it.
    safetyNote: The coast road runs right past the stalls, so use the crossing by the Sea Gate.

  - id: kotor-our-lady-of-the-rocks
    name: Our Lady of the Rocks
    localName: Gospa od Škrpjela
    categoryId: history
    interestIds: [architecture, sacred-sites, boats]
    lat: 42.4867
    lon: 18.6888
    address: Off Perast, by boat from the waterfront
    soloScore: 75
    socialScore: 30
    costLevel: 2
    costNote: Shuttle boats charge by the seat, so turn down offers of a private trip.
    durationMin: 150
    hours: Daily 09:00-17:00
    bestTime: The first boats of the morning; in winter ask in Perast whether the church is unlocked.
    whyAlone: The local bus and a shared boat get one person here cheaply. Upstairs is an embroidery that a sailor's wife worked for 25 years, partly in her own hair.
    safetyNote: Agree a pick-up time with the boatman, as the islet has no railings and little shelter.

  - id: kotor-dobrota-waterfront
    name: Dobrota waterfront
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: 42.4370
    lon: 18.7670
    address: The shore lane north from Kotor's town beach
    soloScore: 84
    socialScore: 22
    costLevel: 1
    costNote: Many of the stone jetties can be used without hiring a sunbed.
    durationMin: 75
    hours: Daily 07:00-22:00
    bestTime: Dusk, turning back at St Matthew's church as the town walls light up.
    whyAlone: Residents take their evening walk along this level shore past the sea captains' houses, and each small jetty has room for one towel.
    safetyNote: Cars and scooters share the lane and the quay has no edge rail, so walk facing the traffic.

  - id: kotor-kino-boka
    name: Kino Boka
    categoryId: music
    interestIds: [cinema]
    lat: 42.4253
    lon: 18.7705
    address: Pjaca od kina, Stari grad
    soloScore: 86
    socialScore: 17
    costLevel: 1
    costNote: The municipal cultural centre runs it at small-town prices.
    durationMin: 115
    bestTime: A winter evening; the week's few showings are posted by the door.
    whyAlone: The walled town's only cinema shows foreign films with their own soundtrack, which fills an off-season night when most terraces are stacked away.
    safetyNote: Buses along the bay thin out by the time a film ends, so save a taxi number beforehand.
