name: Dakar
countryCode: SN
region: africa
lat: 14.694
lon: -17.444
timezone: Africa/Dakar
tier: wanderer

places:
  - id: dakar-chez-loutcha
    name: Chez Loutcha
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: 14.6690
    lon: -17.4365
    address: 101 Rue Moussé Diop, Plateau
    soloScore: 75
    socialScore: 30
    costLevel: 2
    costNote: The dish of the day is the best value, and big enough to be your only meal.
    durationMin: 60
    hours: Mon-Sat 12:00-15:00, 19:00-23:00
    bestTime: Lunchtime for thieboudienne, or the evening for a calmer room.
    whyAlone: Plateau office workers eat by themselves in this Cape Verdean dining room, and its enormous menu, from cachupa to yassa, is reading matter until the plate lands.
    safetyNote: The Plateau's side streets go dark when the shops close, so take a taxi from the door after dinner.
  - id: dakar-goree-house-of-slaves
    name: House of Slaves, Gorée
    localName: Maison des Esclaves
    categoryId: history
    interestIds: [old-streets, memorials, boats]
    lat: 14.6677
    lon: -17.3973
    address: Rue Saint-Germain, Île de Gorée
    soloScore: 83
    socialScore: 27
    costLevel: 2
    costNote: The ferry, an island tax and the house are three separate payments.
    durationMin: 210
    hours: Tue-Sun 10:30-12:00, 15:00-18:00
    bestTime: A weekday morning boat, staying on in the lanes after the groups go to lunch.
    whyAlone: Let the guided party move upstairs and you can stand at the Door of No Return by yourself. The car-free island is too small to get lost on.
    safetyNote: You need your passport at the port, and friendly women on the ferry will hold you to visiting their stalls.
  - id: dakar-museum-of-black-civilisations
    name: Museum of Black Civilisations
    localName: Musée des Civilisations Noires
    categoryId: art
    interestIds: [museums, contemporary-art]
    lat: 14.6775
    lon: -17.4353
    address: Beside the Grand Théâtre, near Dakar railway station
    soloScore: 91
    socialScore: 12
    costLevel: 2
    costNote: An unguided ticket is modest; bring CFA francs in small notes.
    durationMin: 110
    hours: Tue-Sun 10:00-19:00
    bestTime: Mid-afternoon, on your way back from the Gorée boat.
    whyAlone: Round galleries circle a towering steel baobab and are rarely busy. Labels are mostly French, and nobody is waiting while you translate them.
    safetyNote: The motorway ends right outside, so approach from the station side.
  - id: dakar-institut-francais
    name: Institut Français de Dakar
    categoryId: music
    interestIds: [live-music, cinema, cafes]
    lat: 14.6675
    lon: -17.4355
    address: 89 Rue Joseph Gomis, Plateau
    soloScore: 82
    socialScore: 47
    costLevel: 2
    costNote: Films cost very little, open-air concerts more, and the garden nothing.
    durationMin: 130
    hours: Mon-Sat 10:00-22:00
    bestTime: A concert evening in the dry season, from November to June.
    whyAlone: Dakar's clubs start well after midnight, but here leading Senegalese musicians play at about nine, and you can dine first under the giant kapok tree.
    safetyNote: Hawkers and pickpockets work together between here and Sandaga; keep walking if someone tugs your trouser leg.
  - id: dakar-ngor-right
    name: Ngor Right, with Ngor Island Surf Camp
    localName: Île de Ngor
    categoryId: sport
    interestIds: [outdoors, surfing]
    lat: 14.7560
    lon: -17.5140
    address: Île de Ngor, by pirogue from Ngor beach
    soloScore: 56
    socialScore: 77
    costLevel: 3
    costNote: The pirogue is pocket change; arrange guiding and a board with the camp beforehand.
    durationMin: 200
    hours: Daily 09:00-18:00
    bestTime: November to March, when north-west swells wrap round the island.
    whyAlone: This is the reef from The Endless Summer. The camp's guides take out small parties of mostly lone travellers and show them where to sit.
    safetyNote: Two rocks break the surface on the inside and the reef is thick with urchins, so wear boots and go with a guide.
    activityId: surfing
    difficulty: 3
  - id: dakar-malika-surf-camp
    name: Malika Surf Camp
    categoryId: sport
    interestIds: [outdoors, surfing]
    lat: 14.7630
    lon: -17.4620
    address: Plage de Yoff, near the BCEAO estate
    soloScore: 59
    socialScore: 76
    costLevel: 2
    costNote: Joining a group class costs not much more than hiring the board alone.
    durationMin: 120
    hours: Daily 09:00-18:00
    bestTime: Summer and autumn mornings, when Yoff's waves are at their smallest.
    whyAlone: Yoff has the city's one long sand-bottomed break. Local instructors mix visitors with Dakar regulars, and the class lingers over grilled fish at the beach hut.
    safetyNote: Currents on this coast drown swimmers every year; go in only with the instructor and your board.
    activityId: surfing
    difficulty: 1
  - id: dakar-phare-des-mamelles
    name: Phare des Mamelles
    categoryId: bars
    interestIds: [cocktails, live-music, clubs]
    lat: 14.7241
    lon: -17.5042
    address: Route du Phare, Ouakam
    soloScore: 53
    socialScore: 72
    costLevel: 3
    costNote: Drinks are at Almadies prices, and late parties may charge at the gate.
    durationMin: 150
    hours: Tue-Sun 17:00-01:00
    bestTime: Friday from sunset, when a band plays before the DJs.
    whyAlone: The terrace of a working 1864 lighthouse becomes a standing party with the beam turning overhead, and Dakarois and newcomers mingle along the parapet.
    safetyNote: The road up the hill is unlit and walkers have been mugged on it; use the shuttle or a taxi both ways.
  - id: dakar-marche-kermel
    name: Marché Kermel
    categoryId: markets
    interestIds: [local-markets, architecture]
    lat: 14.6705
    lon: -17.4292
    address: Rue des Essarts, Plateau
    soloScore: 73
    socialScore: 42
    costLevel: 1
    costNote: Fruit and cashews have fairly steady prices, but the craft stalls outside start high.
    durationMin: 40
    hours: Mon-Sat 08:00-16:00
    bestTime: Before 10:00, while the fish slabs are still full.
    whyAlone: The stalls stand in rings under one round iron roof, which makes it the Dakar market that a newcomer can manage without a helper.
    safetyNote: A bracelet or carving pressed on you as a gift will be charged for, so keep your hands at your sides.
  - id: dakar-quatre-vents
    name: Librairie aux 4 Vents
    categoryId: coffee
    interestIds: [bookshops]
    lat: 14.6668
    lon: -17.4350
    address: 55 Rue Félix Faure, Plateau
    soloScore: 87
    socialScore: 16
    costLevel: 2
    costNote: Books published in Dakar are much cheaper than those shipped from Paris.
    durationMin: 35
    hours: Mon-Sat 09:00-12:30, 15:00-18:30
    bestTime: Any morning outside the back-to-school scrum of early October.
    whyAlone: It is a cool, orderly break from the street sellers, with Mariama Bâ, Sembène and Wolof phrasebooks to leaf through.
    safetyNote: Parked cars fill the pavements of Rue Félix Faure; carry your bag on the side away from the scooters.
