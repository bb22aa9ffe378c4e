name: Cartagena
countryCode: CO
region: south-america
lat: 10.4230
lon: -75.5492
timezone: America/Bogota
tier: wanderer

places:
  - id: cartagena-la-cevicheria
    name: La Cevichería
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: 10.4280
    lon: -75.5477
    address: Calle Stuart 7-14, San Diego
    soloScore: 74
    socialScore: 34
    costLevel: 3
    costNote: Fame has pushed prices up, but one ceviche with coconut rice is enough for a meal.
    durationMin: 60
    hours: Wed-Mon 13:00-22:00
    bestTime: About four, in the lull between the lunch and dinner queues.
    whyAlone: No bookings are taken, so you have the same chance as any couple at the little pavement tables facing the old Santa Clara convent wall.
    safetyNote: Street rappers perform at lone diners and then demand payment; a prompt, polite no works best.

  - id: cartagena-abaco
    name: Ábaco Libros y Café
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 10.4250
    lon: -75.5513
    address: Calle de la Iglesia, at Calle de la Mantilla, Centro
    soloScore: 93
    socialScore: 26
    costLevel: 2
    costNote: Iced coffee is fairly priced for the walled city, while books in English are dear.
    durationMin: 60
    hours: Mon-Sat 09:00-21:00; Sun 10:00-21:00
    bestTime: Two in the afternoon, when the streets are too hot to walk.
    whyAlone: A few small tables stand under brick arches stacked with books, the right place to begin García Márquez a few streets from his house.
    safetyNote: Horse carriages and taxis take this blind corner tightly, so pause on the step as you leave.

  - id: cartagena-donde-fidel
    name: Donde Fidel
    categoryId: bars
    interestIds: [local-bars, listening-bars, dancing]
    lat: 10.4226
    lon: -75.5497
    address: Portal de los Dulces, Plaza de los Coches
    soloScore: 58
    socialScore: 76
    costLevel: 1
    costNote: Cold bottled beer costs less here than almost anywhere else inside the walls.
    durationMin: 80
    hours: Daily 12:00-23:00
    bestTime: Seven to nine, inside by the speakers instead of on the terrace.
    whyAlone: Classic salsa plays in a tiny room papered with photographs of musicians, where regulars dance in the aisle and clink bottles with whoever is nearest.
    safetyNote: The square outside draws hustlers and sex trade late on; leave by eleven and turn down offers of another venue.

  - id: cartagena-cafe-havana
    name: Café Havana
    categoryId: music
    interestIds: [live-music, dancing]
    lat: 10.4222
    lon: -75.5453
    address: Calle de la Media Luna, at Calle del Guerrero, Getsemaní
    soloScore: 47
    socialScore: 78
    costLevel: 3
    costNote: The cover is high by Colombian standards and the mojitos match it.
    durationMin: 150
    hours: Thu-Sat 21:00-03:00
    bestTime: Come by ten for a stool; the band starts nearer eleven.
    whyAlone: A horseshoe bar takes up most of the room, so once the brass section starts, everybody dances with whoever is beside them in the gap around it.
    safetyNote: Media Luna is thick with dealers and pickpockets at closing; have the doorman get your taxi.

  - id: cartagena-plaza-de-la-trinidad
    name: Plaza de la Trinidad
    categoryId: history
    interestIds: [old-streets, street-food, street-art]
    lat: 10.4206
    lon: -75.5454
    address: Calle del Guerrero, Getsemaní
    soloScore: 63
    socialScore: 80
    costLevel: 1
    costNote: A corner-shop beer and a loaded patacón from a cart make the cheapest night in town.
    durationMin: 90
    hours: Daily 16:00-24:00
    bestTime: Sunday around eight, when a mass dance workout often fills the square.
    whyAlone: Neighbours and backpackers sit hip to hip on the church steps and curved benches, watching buskers and chess games, and talk starts as soon as you squeeze in.
    safetyNote: Police do search visitors here, so carry a passport copy and buy nothing from those who whisper.

  - id: cartagena-murallas
    name: The walls from Baluarte de Santo Domingo
    localName: Baluarte de Santo Domingo
    categoryId: nature
    interestIds: [viewpoints, waterfronts, old-streets]
    lat: 10.4247
    lon: -75.5538
    address: Baluarte de Santo Domingo, Centro
    soloScore: 83
    socialScore: 27
    costLevel: 1
    costNote: The ramparts have no ticket, and vendors sell cold cans for far less than the terraces.
    durationMin: 60
    hours: Daily 06:00-19:00
    bestTime: Half past five, walking north-east to Las Bóvedas with the trade wind.
    whyAlone: The top of the sea wall is a ready-made route above the street sellers, with cannon openings just wide enough to seat one.
    safetyNote: There are no railings on the coral stone, and the far stretches attract thieves after dark.

  - id: cartagena-castillo-san-felipe
    name: Castillo San Felipe de Barajas
    categoryId: history
    interestIds: [architecture, viewpoints, ruins]
    lat: 10.4225
    lon: -75.5392
    address: Avenida Antonio de Arévalo, Pie del Cerro
    soloScore: 81
    socialScore: 18
    costLevel: 2
    costNote: Buy at the official window; guides at the gate set their own fees.
    durationMin: 100
    hours: Daily 09:00-18:00
    bestTime: As early as you can, before the cruise parties and the glare.
    whyAlone: The tunnels were cut to carry the sound of a single approaching footstep, an effect you only hear when you go down by yourself.
    safetyNote: The lower passages are steep, dark and sometimes flooded, so turn round where the bulbs end.

  - id: cartagena-museo-del-oro-zenu
    name: Museo del Oro Zenú
    categoryId: art
    interestIds: [museums]
    lat: 10.4229
    lon: -75.5508
    address: Plaza de Bolívar, Centro
    soloScore: 89
    socialScore: 10
    costLevel: 1
    costNote: Like the central bank's other regional museums, it asks no admission.
    durationMin: 45
    hours: Tue-Sat 09:00-17:00; Sun 10:00-15:00
    bestTime: Midday, for the coldest air on the square.
    whyAlone: A few hushed rooms show Zenú filigree earrings and the canal system their makers dug, small enough to read every label.
    safetyNote: The fruit sellers in bright dresses outside charge for photographs, so agree before raising a camera.

  - id: cartagena-diving-planet
    name: Diving Planet
    categoryId: sport
    interestIds: [outdoors, diving, boats]
    lat: 10.4260
    lon: -75.5499
    address: Calle Estanco del Aguardiente 5-09, Centro
    soloScore: 60
    socialScore: 77
    costLevel: 4
    costNote: A two-tank day includes the boat to the Rosario Islands; ask whether park and dock fees are extra.
    durationMin: 480
    bestTime: Book a day ahead, ideally outside the windy months of January to March.
    whyAlone: Certified divers who come singly are given a buddy on the boat, and the surface interval and island lunch are spent with the same few people.
    safetyNote: The afternoon crossing slams hard on a bad back, and you should leave a full day before flying.
    activityId: diving
    difficulty: 2
