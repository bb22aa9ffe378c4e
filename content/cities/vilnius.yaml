name: Vilnius
countryCode: LT
region: europe
lat: 54.6820
lon: 25.2870
timezone: Europe/Vilnius
tier: wanderer

places:
  - id: vilnius-snekutis
    name: Šnekutis
    categoryId: food
    interestIds: [local-classics, beer, shared-tables]
    lat: 54.6779
    lon: 25.2825
    address: Šv. Mikalojaus gatvė 15
    soloScore: 68
    socialScore: 63
    costLevel: 1
    costNote: One potato zeppelin is a cheap meal, and few people need the second.
    durationMin: 70
    hours: Daily 12:00-23:00
    bestTime: Six o'clock, before the kitchen runs out of cepelinai.
    whyAlone: The name means chatterbox. You order farmhouse ale and dumplings at the bar, then take whatever end of a wooden table is going.
    safetyNote: Some of the country beers are much stronger than they taste, so read the tap label.
  - id: vilnius-spunka
    name: Špunka
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 54.6806
    lon: 25.2953
    address: Užupio gatvė 9
    soloScore: 62
    socialScore: 80
    costLevel: 1
    costNote: Small-brewery pints and smoked cheese are priced for the neighbours.
    durationMin: 70
    hours: Mon 17:00-22:00; Tue-Sun 15:00-22:00
    bestTime: Any mild evening, or 1 April when Užupis celebrates its independence.
    whyAlone: Užupis's local is one tiny room near the angel statue, where artists, their dogs and visitors stand too close not to be introduced.
    safetyNote: Return by the street bridge, because the Vilnia's banks are unlit and unfenced.
  - id: vilnius-bukowski
    name: Bukowski Bar
    localName: Bukowski baras
    categoryId: bars
    interestIds: [local-bars, cocktails, dancing]
    lat: 54.6754
    lon: 25.2851
    address: Visų Šventųjų gatvė 7
    soloScore: 53
    socialScore: 74
    costLevel: 2
    costNote: Hot dogs and simple cocktails keep a whole evening affordable.
    durationMin: 100
    hours: Mon,Tue,Sun 13:00-24:00; Wed-Sat 13:00-02:00
    bestTime: Thursday about nine, lively but short of the weekend crush.
    whyAlone: A young, English-speaking crowd drifts between the bar and the courtyard all night, so nobody can tell who arrived with whom.
    safetyNote: The streets towards the railway station get seedy late; the Town Hall direction stays busier.
  - id: vilnius-mo-museum
    name: MO Museum
    localName: MO muziejus
    categoryId: art
    interestIds: [galleries, contemporary-art, photography]
    lat: 54.6794
    lon: 25.2775
    address: Pylimo gatvė 17
    soloScore: 90
    socialScore: 19
    costLevel: 3
    costNote: As a private museum it charges about double the state galleries.
    durationMin: 90
    hours: Mon,Wed-Sun 10:00-20:00
    bestTime: Monday, when nearly every other museum in town is shut.
    whyAlone: Libeskind's building holds one big themed show at a time, with English texts full enough to explain Soviet and 1990s Lithuania without a local friend.
    safetyNote: Trolleybuses pass very near the narrow pavements of Pylimo street.
  - id: vilnius-skalvija
    name: Skalvija Cinema
    localName: Skalvijos kino centras
    categoryId: music
    interestIds: [cinema]
    lat: 54.6908
    lon: 25.2772
    address: A. Goštauto gatvė 2
    soloScore: 93
    socialScore: 16
    costLevel: 1
    costNote: The city owns it and keeps seats among the cheapest in Vilnius.
    durationMin: 115
    hours: Daily 14:00-22:30
    bestTime: Early autumn, during its documentary festival.
    whyAlone: A single small hall by the Neris shows documentaries and European films to a popcorn-free audience, many of them in ones.
    safetyNote: Traffic is quick along the embankment, so cross at the Green Bridge lights.
  - id: vilnius-lukiskes-prison
    name: Lukiškės Prison
    localName: Lukiškių kalėjimas 2.0
    categoryId: history
    interestIds: [guided-walks, architecture, live-music]
    lat: 54.6915
    lon: 25.2664
    address: Lukiškių skersgatvis 6
    soloScore: 72
    socialScore: 54
    costLevel: 3
    costNote: The cell blocks are seen only on a paid tour, and concerts are ticketed apart.
    durationMin: 120
    bestTime: A late English tour in summer, when the yard bar is open afterwards.
    whyAlone: The prison held inmates until 2019, and two hours in its wings leaves a tour group wanting to talk it over in the courtyard.
    safetyNote: The blocks are unheated and the night tour is by torchlight on iron stairs.
  - id: vilnius-mint-vinetu
    name: Mint Vinetu
    categoryId: coffee
    interestIds: [bookshops, cafes, tea]
    lat: 54.6815
    lon: 25.2849
    address: Šv. Ignoto gatvė 16
    soloScore: 92
    socialScore: 31
    costLevel: 1
    costNote: A used English paperback costs about the same as a pot of tea.
    durationMin: 50
    hours: Daily 12:00-20:00
    bestTime: A rainy afternoon when you have just finished your last book.
    whyAlone: This second-hand bookshop tucks single armchairs between its shelves and lets you read half a novel before deciding.
    safetyNote: Cars squeeze round the blind corner outside, where the pavement almost disappears.
  - id: vilnius-hales-market
    name: Halė Market
    localName: Halės turgus
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 54.6739
    lon: 25.2858
    address: Pylimo gatvė 58
    soloScore: 79
    socialScore: 41
    costLevel: 1
    costNote: The older stalls want cash and are much cheaper than the new food counters.
    durationMin: 50
    hours: Tue-Sat 07:00-18:00; Sun 07:00-15:00
    bestTime: Mid-morning on Friday or Saturday, when the honey sellers come in from the country.
    whyAlone: In the 1906 iron hall you can buy three slices of smoked lard and one pickle without raising an eyebrow, then sit at a bagel counter.
    safetyNote: Ignore the men murmuring about cigarettes by the doors, as the packets are smuggled.
  - id: vilnius-three-crosses
    name: Hill of Three Crosses
    localName: Trys kryžiai
    categoryId: nature
    interestIds: [viewpoints, hiking, parks]
    lat: 54.6867
    lon: 25.2976
    address: Kalnų parkas
    soloScore: 85
    socialScore: 23
    costLevel: 1
    costNote: Unlike Gediminas' Tower below, this higher view has no ticket.
    durationMin: 70
    hours: Daily 07:00-19:00
    bestTime: Morning, with the sun behind you and on the baroque towers.
    whyAlone: A footbridge from the Bernardine Garden puts you in steep woodland within minutes, and at the top you can count church towers at your leisure.
    safetyNote: The wooden stairs are slippery and unlit; take the paved road down if dusk catches you.
    activityId: hiking
    difficulty: 1
