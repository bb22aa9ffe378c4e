name: Split
countryCode: HR
region: europe
lat: 43.509
lon: 16.439
timezone: Europe/Zagreb
tier: wanderer

places:
  - id: split-villa-spiza
    name: Villa Spiza
    categoryId: food
    interestIds: [counter-dining, seafood, local-classics]
    lat: 43.5095
    lon: 16.4395
    address: Kružićeva 3
    soloScore: 86
    socialScore: 61
    costLevel: 3
    costNote: Fish follows the morning's market price; take cash in case cards are refused.
    durationMin: 60
    hours: Mon-Sat 13:00-22:00
    bestTime: At opening, before dishes get crossed off the handwritten menu.
    whyAlone: A few stools face straight on to the stove, and a lone diner often gets one while couples are still waiting in the alley.
    safetyNote: Shellfish and everything else share one tiny kitchen, so state an allergy before you sit.

  - id: split-kantun-paulina
    name: Kantun Paulina
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 43.5102
    lon: 16.4369
    address: Matošića 1
    soloScore: 85
    socialScore: 19
    costLevel: 1
    costNote: Among the last cheap hot meals in the centre, paid for in cash.
    durationMin: 20
    hours: Mon-Sat 09:00-23:00; Sun 10:00-23:00
    bestTime: About 20:00, to eat on the Riva during the evening stroll.
    whyAlone: This corner hatch has no dining room to feel awkward in. Say how many ćevapi, nod to the ajvar and onion, and walk off with supper in a bun.
    safetyNote: The polished paving of Marmontova, round the corner, is like ice in the rain.

  - id: split-charlies-bar
    name: Charlie's Bar
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 43.5095
    lon: 16.4394
    address: Kružićeva 5
    soloScore: 52
    socialScore: 84
    costLevel: 2
    costNote: Big mixed drinks are pitched at hostel budgets.
    durationMin: 100
    hours: Daily 18:00-02:00
    bestTime: From 21:00 between May and October; out of season it may be quiet or shut.
    whyAlone: Backpackers overflow from one small room into the lane, and most arrived that day by ferry or bus knowing nobody either.
    safetyNote: Keep your drink at the bar, because the city levies heavy fines for drinking around the old town's streets.

  - id: split-ghetto-club
    name: Ghetto
    localName: Academia Club Ghetto
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 43.5079
    lon: 16.4391
    address: Dosud 10
    soloScore: 64
    socialScore: 59
    costLevel: 2
    costNote: Beer and rakija are fair for the palace, the cocktails less so.
    durationMin: 80
    hours: Daily 18:00-24:00
    bestTime: Dusk, when the courtyard lamps come on.
    whyAlone: The town's artists drink in this courtyard inside the palace walls, where there are murals and odd furniture enough to look at until someone shares your sofa.
    safetyNote: The stepped lanes of Dosud are dim and confuse phone maps, so learn the way down to the Riva by daylight.

  - id: split-marjan
    name: Marjan Forest Park
    localName: Park-šuma Marjan
    categoryId: nature
    interestIds: [parks, viewpoints, hiking]
    lat: 43.5088
    lon: 16.4180
    address: Marjanske skale, above Varoš
    soloScore: 87
    socialScore: 17
    costLevel: 1
    costNote: The whole peninsula is open without charge, swimming coves included.
    durationMin: 150
    hours: Daily 07:00-19:00
    bestTime: Early, while the steps to the Telegrin summit are still in shade.
    whyAlone: Ten minutes of stairs from the Riva put you among pines and cliffside hermitages, built by people who also came up here to be by themselves.
    safetyNote: Taps are scarce and summer fire risk is high, so carry water and light nothing.
    activityId: hiking
    difficulty: 1

  - id: split-mestrovic-gallery
    name: Meštrović Gallery
    localName: Galerija Meštrović
    categoryId: art
    interestIds: [galleries, house-museums]
    lat: 43.5049
    lon: 16.4178
    address: Šetalište Ivana Meštrovića 46
    soloScore: 91
    socialScore: 11
    costLevel: 2
    costNote: Keep the ticket and ask whether it also opens the Kaštilac chapel down the road.
    durationMin: 85
    hours: Tue-Sun 09:00-17:00
    bestTime: Midday when cruise ships are in, as few passengers come this far.
    whyAlone: The sculptor's seaside villa is often so empty that you can circle the bronze Job as many times as you need, then sit in the garden facing the islands.
    safetyNote: The coastal walk here has little shade in summer; bus 12 stops outside.

  - id: split-palace-cellars
    name: Cellars of Diocletian's Palace
    localName: Dioklecijanovi podrumi
    categoryId: history
    interestIds: [architecture, ruins]
    lat: 43.5075
    lon: 16.4398
    address: Obala Hrvatskog narodnog preporoda, by the Bronze Gate
    soloScore: 82
    socialScore: 15
    costLevel: 2
    costNote: The central passage is a public way; only the side halls are ticketed.
    durationMin: 45
    hours: Daily 09:00-17:00
    bestTime: The first half-hour of the day, before guided groups fill the vaults.
    whyAlone: These halls copy the plan of the emperor's lost apartments above, and the far western rooms are quiet enough to hear water drip.
    safetyNote: Floors are damp and uneven, with Roman thresholds that catch a toe in the low light.

  - id: split-red-adventures-kayak
    name: Red Adventures sea kayaking
    categoryId: sport
    interestIds: [outdoors, paddling]
    lat: 43.5095
    lon: 16.4393
    address: Kružićeva; the launch point is given on booking
    soloScore: 58
    socialScore: 82
    costLevel: 3
    costNote: Boat, buoyancy aid and guide come in one half-day price.
    durationMin: 240
    bestTime: A morning trip from May to October, before the afternoon maestral blows.
    whyAlone: Coming alone usually means sharing a double kayak, so you round the Marjan peninsula with a partner you met on the beach.
    safetyNote: Any cliff jump at the swimming stop is optional; tell the guide first if you are a weak swimmer.
    activityId: paddling
    difficulty: 1

  - id: split-bacvice-picigin
    name: Picigin at Bačvice beach
    localName: Plaža Bačvice
    categoryId: sport
    interestIds: [waterfronts, drop-in-sport, swimming]
    lat: 43.5022
    lon: 16.4468
    address: Šetalište Petra Preradovića
    soloScore: 66
    socialScore: 57
    costLevel: 1
    costNote: Sand and games are there for anyone, and only loungers are rented out.
    durationMin: 90
    hours: Daily 08:00-19:00
    bestTime: Late morning, when the old hands play, even in January.
    whyAlone: Split's own game, keeping a bald tennis ball out of ankle-deep water, is played here in rings of five, and a ring that is one short may wave you in.
    safetyNote: Bags vanish from the sand while their owners are in the water, so bring nothing you would miss.
