name: Antigua Guatemala
countryCode: GT
region: central-america-caribbean
lat: 14.5569
lon: -90.7337
timezone: America/Guatemala
tier: wanderer

places:
  - id: antigua-guatemala-rincon-tipico
    name: Rincón Típico
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 14.5556
    lon: -90.7318
    address: 3a Avenida Sur 3
    soloScore: 78
    socialScore: 46
    costLevel: 1
    costNote: The set plate comes with tortillas and a drink for less than a cocktail elsewhere in town.
    durationMin: 45
    hours: Daily 08:00-20:00
    bestTime: Noon, as the first chickens come off the wood fire.
    whyAlone: The choice is little more than chicken or pork, the tortillas are patted out in front of you, and a lone luncher is fitted on to the end of a bench.
    safetyNote: Smoke from the open grill drifts across the nearest tables; sit further in if your chest is sensitive.

  - id: antigua-guatemala-dona-luisa
    name: Doña Luisa Xicotencatl
    categoryId: coffee
    interestIds: [cafes, bakeries]
    lat: 14.5573
    lon: -90.7314
    address: 4a Calle Oriente 12
    soloScore: 87
    socialScore: 25
    costLevel: 1
    costNote: A loaf from the bakery door is cheap enough to buy for tomorrow's bus as well.
    durationMin: 50
    hours: Daily 07:00-21:00
    bestTime: About two, when the banana bread comes out warm.
    whyAlone: Spanish students have done their homework on the upstairs gallery of this colonial house since the 1970s, and nobody hurries a table of one.
    safetyNote: Iron window sills jut out at head height along 4a Calle, easy to hit when reading a phone.

  - id: antigua-guatemala-cafe-no-se
    name: Café No Sé
    categoryId: bars
    interestIds: [local-bars, local-spirits, live-music]
    lat: 14.5554
    lon: -90.7294
    address: 1a Avenida Sur 11C
    soloScore: 61
    socialScore: 83
    costLevel: 2
    costNote: Beer is cheap, but the aged house mezcal adds up fast.
    durationMin: 110
    hours: Daily 15:00-01:00
    bestTime: From eight, when a guitarist sets up in the front room.
    whyAlone: You stoop through a half-height door into a candlelit mezcal bar so small that there is only ever one conversation going.
    safetyNote: Late walkers have been mugged on the quiet blocks nearby; call a car even for a short way home.

  - id: antigua-guatemala-la-tortilla
    name: La Tortilla Cooking School
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 14.5582
    lon: -90.7375
    address: 3a Calle Poniente 25
    soloScore: 60
    socialScore: 87
    costLevel: 3
    costNote: The class doubles as dinner, and the market tour is a paid extra.
    durationMin: 180
    hours: Daily 10:00-19:30
    bestTime: Reserve the late afternoon class, which ends at the supper table.
    whyAlone: One pot of pepián is made between the whole class, and everyone's first hand-patted tortilla is bad enough to break the ice.
    safetyNote: The sauce is thickened with sesame and pumpkin seeds; raise any allergy before the grinding begins.
    activityId: cooking
    difficulty: 1

  - id: antigua-guatemala-capuchinas
    name: Las Capuchinas convent
    localName: Iglesia y Convento de las Capuchinas
    categoryId: history
    interestIds: [architecture, ruins, sacred-sites]
    lat: 14.5599
    lon: -90.7311
    address: 2a Avenida Norte, at 2a Calle Oriente
    soloScore: 91
    socialScore: 12
    costLevel: 2
    costNote: Visitors from abroad pay a higher rate, in quetzales at the door.
    durationMin: 60
    hours: Daily 09:00-17:00
    bestTime: A weekday at opening, since weddings take over the cloister on Saturdays.
    whyAlone: Eighteen nuns' cells open on to a circular court, and beneath it is a round cellar whose echo you will only dare to test with nobody listening.
    safetyNote: In a tremor, leave the vaults for the open garden; the cellar steps are worn and dim.

  - id: antigua-guatemala-casa-santo-domingo
    name: Casa Santo Domingo museums
    localName: Casa Santo Domingo
    categoryId: art
    interestIds: [museums, ruins]
    lat: 14.5592
    lon: -90.7272
    address: 3a Calle Oriente 28A
    soloScore: 88
    socialScore: 15
    costLevel: 2
    costNote: A single ticket opens the crypts and all the small museums in the hotel grounds.
    durationMin: 100
    hours: Mon-Sat 09:00-18:00; Sun 11:00-18:00
    bestTime: Late afternoon, staying on as candles are lit along the corridors.
    whyAlone: There is no set route through the ruined monastery, so you find the crypts, the candle workshop and the Maya pots paired with modern glass by wandering.
    safetyNote: Crypt doorways are low, and the macaws in the garden bite fingers.

  - id: antigua-guatemala-cerro-de-la-cruz
    name: Cerro de la Cruz
    categoryId: nature
    interestIds: [viewpoints, hiking]
    lat: 14.5668
    lon: -90.7309
    address: Steps from the north end of 1a Avenida Norte
    soloScore: 77
    socialScore: 31
    costLevel: 1
    costNote: Climbing the steps is free, and a tuk-tuk will take you up for a small fare.
    durationMin: 70
    hours: Daily 08:00-17:00
    bestTime: Soon after eight, before cloud covers Volcán de Agua.
    whyAlone: Twenty minutes of paved steps through pines give you the whole street grid with a volcano behind it, the one local climb that needs no guide.
    safetyNote: Keep to the main stairway in the hours when police patrol it, as the side trails have a history of robberies.
    activityId: hiking
    difficulty: 1

  - id: antigua-guatemala-acatenango
    name: Acatenango overnight climb
    localName: Volcán Acatenango
    categoryId: sport
    interestIds: [hiking, outdoors]
    lat: 14.5008
    lon: -90.8758
    address: Trailhead at La Soledad; guided groups leave from Antigua
    soloScore: 46
    socialScore: 90
    costLevel: 4
    costNote: Operators bundle transport, meals and a bunk; park fees and a porter are usually on top.
    durationMin: 1440
    bestTime: November to March, for the best odds of a clear night facing Fuego.
    whyAlone: You book one place in a group, climb 1,500 metres of ash together and share a fire and a hut opposite an active volcano.
    safetyNote: People have died of cold near the 3,976-metre top; go guided, take winter layers and decline the side trip on to Fuego.
    activityId: hiking
    difficulty: 3
