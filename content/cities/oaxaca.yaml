name: Oaxaca
countryCode: MX
region: north-america
lat: 17.065
lon: -96.724
timezone: America/Mexico_City
tier: wanderer

places:
  - id: oaxaca-mercado-20-de-noviembre
    name: Mercado 20 de Noviembre
    categoryId: food
    interestIds: [counter-dining, local-classics, local-markets]
    lat: 17.0579
    lon: -96.7273
    address: Calle 20 de Noviembre, at Aldama, Centro
    soloScore: 82
    socialScore: 43
    costLevel: 1
    costNote: The grill passage bills meat, tortillas and salsas separately; the fonda counters are simpler for one.
    durationMin: 50
    hours: Daily 07:00-21:00
    bestTime: Breakfast, for a bowl of hot chocolate with egg-yolk bread to dip.
    whyAlone: Each family kitchen has its own row of stools, so you can have black mole at one today and red at its neighbour tomorrow.
    safetyNote: The blocks west towards the Central de Abastos turn rough after dusk; walk back north to the Zócalo.

  - id: oaxaca-iago
    name: IAGO art library
    localName: Instituto de Artes Gráficas de Oaxaca
    categoryId: coffee
    interestIds: [libraries, galleries, design]
    lat: 17.0667
    lon: -96.7237
    address: Macedonio Alcalá 507, Centro
    soloScore: 95
    socialScore: 17
    costLevel: 1
    costNote: Francisco Toledo gave the house and its books to the public, and nobody pays to read them.
    durationMin: 70
    hours: Mon-Sat 09:30-20:00
    bestTime: The hot hours after lunch, at a table under the courtyard vine.
    whyAlone: Room after room of art books can be taken from the shelf and read beside printmaking students who are doing the same in silence.
    safetyNote: Bags are left at the desk, so keep your passport and money in a pocket.

  - id: oaxaca-mezcaloteca
    name: Mezcaloteca
    categoryId: bars
    interestIds: [workshops, local-spirits]
    lat: 17.0661
    lon: -96.7213
    address: Reforma 506, Centro
    soloScore: 64
    socialScore: 82
    costLevel: 3
    costNote: Tastings are reserved ahead and priced by the number of pours.
    durationMin: 70
    hours: Mon-Sat 17:00-21:00
    bestTime: Your first evening, so that every later mezcal list makes sense.
    whyAlone: A handful of strangers sit along one library-lamp counter and are asked in turn what they taste, which has everyone comparing cups by the second agave.
    safetyNote: No meal is served and the pours are near 50%, so eat before your slot.

  - id: oaxaca-txalaparta
    name: Txalaparta
    categoryId: bars
    interestIds: [local-bars, clubs]
    lat: 17.0644
    lon: -96.7262
    address: Mariano Matamoros, between García Vigil and Tinoco y Palacios, Centro
    soloScore: 49
    socialScore: 74
    costLevel: 2
    costNote: Beer and house mezcal are ordinary bar prices, with a cover on some music nights.
    durationMin: 120
    hours: Daily 14:00-02:00
    bestTime: The roof around nine for talking, downstairs after eleven for cumbia.
    whyAlone: Students and hostel guests all end up in this rambling house, drifting between its rooms and roof, so nobody can tell who arrived with whom.
    safetyNote: Phones go missing on the packed dance floor, and the streets are deserted at closing, so take a taxi.

  - id: oaxaca-casa-crespo
    name: Casa Crespo cooking class
    localName: Casa Crespo
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 17.0693
    lon: -96.7206
    address: Calle Reforma, Centro; confirm the door when you book
    soloScore: 59
    socialScore: 89
    costLevel: 4
    costNote: The fee takes in the market shopping and a lunch of several courses.
    durationMin: 240
    hours: Tue-Sun 10:00-14:00
    bestTime: Reserve a morning class a few days ahead and go light on breakfast.
    whyAlone: The class agrees its own menu over coffee before walking to market, so you are debating moles with the others within ten minutes.
    safetyNote: Toasting dried chillies stings the eyes and chest; stand back from the comal if you have asthma.
    activityId: cooking
    difficulty: 1

  - id: oaxaca-monte-alban
    name: Monte Albán
    categoryId: history
    interestIds: [viewpoints, ruins]
    lat: 17.0439
    lon: -96.7676
    address: Carretera a Monte Albán
    soloScore: 87
    socialScore: 21
    costLevel: 2
    costNote: A return shuttle from the centre plus the site ticket comes to much less than a tour.
    durationMin: 180
    hours: Daily 08:00-17:00
    bestTime: The first shuttle up, before the heat and the coaches.
    whyAlone: The Zapotec capital covers a levelled mountain top, and without a group you can sit on the South Platform until the great plaza empties below you.
    safetyNote: Ride up, because the footpaths from town cross lonely hillside; the platform stairs are steep and shadeless.

  - id: oaxaca-museo-textil
    name: Museo Textil de Oaxaca
    categoryId: art
    interestIds: [museums, crafts, design]
    lat: 17.0607
    lon: -96.7228
    address: Hidalgo 917, Centro
    soloScore: 90
    socialScore: 18
    costLevel: 1
    costNote: A foundation pays for admission, though the weavers' shop may undo the saving.
    durationMin: 50
    hours: Mon-Sat 10:00-20:00; Sun 10:00-18:00
    bestTime: Before you go rug shopping in the villages, to train your eye.
    whyAlone: Only a few rooms of huipiles and cochineal-dyed cloth are shown at a time, and they reward the close, slow looking that bores a companion.
    safetyNote: Hidalgo's pavement is narrow and buses pass close at the corners, so do not step back for a photograph.

  - id: oaxaca-zocalo
    name: The Zócalo
    localName: Zócalo
    categoryId: history
    interestIds: [old-streets, traditional-music]
    lat: 17.0606
    lon: -96.7254
    address: Plaza de la Constitución, Centro
    soloScore: 80
    socialScore: 42
    costLevel: 1
    costNote: A seat on a planter wall is free, whereas the arcade cafés charge for the view.
    durationMin: 60
    hours: Daily 07:00-23:00
    bestTime: Wednesday at dusk, when a band usually plays danzón under the laurels.
    whyAlone: Sitting and watching is the whole activity here, with marimba players, balloon sellers and shoe shiners circling the bandstand until late.
    safetyNote: Protest camps sometimes fill the south side; walk round them and ask before taking pictures.

  - id: oaxaca-jardin-etnobotanico
    name: Ethnobotanical Garden
    localName: Jardín Etnobotánico de Oaxaca
    categoryId: nature
    interestIds: [parks, guided-walks]
    lat: 17.0665
    lon: -96.7222
    address: Reforma, at Constitución, Centro
    soloScore: 71
    socialScore: 40
    costLevel: 1
    costNote: Pay a small fee in cash at the gate for an escorted visit.
    durationMin: 70
    bestTime: Read the day's tour times on the gate and queue early, as places are few.
    whyAlone: Everyone enters with a guide, so one person is never out of place among the organ-pipe cacti and wild ancestors of maize behind Santo Domingo.
    safetyNote: Spines lean over the narrow gravel paths and the walls trap heat; wear closed shoes and a hat.
