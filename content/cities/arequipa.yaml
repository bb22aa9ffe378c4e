name: Arequipa
countryCode: PE
region: south-america
lat: -16.399
lon: -71.535
timezone: America/Lima
tier: wanderer

places:
  - id: arequipa-santa-catalina
    name: Monastery of Santa Catalina
    localName: Monasterio de Santa Catalina
    categoryId: history
    interestIds: [old-streets, sacred-sites, architecture]
    lat: -16.3952
    lon: -71.5367
    address: Calle Santa Catalina 301
    soloScore: 94
    socialScore: 15
    costLevel: 3
    costNote: It is the dearest ticket in town, and a guide is an optional extra.
    durationMin: 150
    hours: Daily 09:00-17:00
    bestTime: On the stroke of nine, with low sun on the red and blue walls.
    whyAlone: This walled town was built for solitude. Let a tour pass and you have a nun's cell, her sooty kitchen and a lane of geraniums entirely to yourself.
    safetyNote: Doorways are low, and the steps to the roof are steep and worn.

  - id: arequipa-la-capitana
    name: Picantería La Capitana
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: -16.3866
    lon: -71.5506
    address: Calle Los Arces 209, Cayma
    soloScore: 62
    socialScore: 78
    costLevel: 2
    costNote: A mixed plate gives you several of the day's stews for the price of one.
    durationMin: 75
    hours: Fri-Wed 12:00-17:00
    bestTime: Soon after noon, before that day's soup runs out.
    whyAlone: You are seated wherever the long benches have room, and your neighbours will explain the rocoto relleno and how to lift the huge glass of chicha.
    safetyNote: Rocoto looks like a sweet pepper and is fiercely hot, so try a corner first.

  - id: arequipa-mercado-san-camilo
    name: Mercado San Camilo
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: -16.4031
    lon: -71.5349
    address: Calle San Camilo and Calle Piérola
    soloScore: 81
    socialScore: 43
    costLevel: 1
    costNote: Coins cover a stuffed potato and a cup of queso helado.
    durationMin: 60
    hours: Daily 07:00-17:00
    bestTime: Mid-morning, while the salteñas are still warm.
    whyAlone: Take a stool below the banks of fruit, name one you have never heard of and watch the aisles while it goes through the blender.
    safetyNote: The shopping streets south of the market have more pickpockets than the hall itself.

  - id: arequipa-museo-santuarios-andinos
    name: Andean Sanctuaries Museum
    localName: Museo Santuarios Andinos
    categoryId: art
    interestIds: [museums, science]
    lat: -16.3999
    lon: -71.5378
    address: Calle La Merced 110
    soloScore: 85
    socialScore: 22
    costLevel: 2
    costNote: Allow a tip for the student guide on top of admission.
    durationMin: 60
    hours: Tue-Sat 09:00-18:00; Sun 09:00-15:00
    bestTime: Early afternoon, asking at the desk whether the mummy herself is on show.
    whyAlone: Phones are put away and voices drop for the story of Juanita, the Inca girl found frozen on Ampato, told through the tiny offerings buried with her.
    safetyNote: The rooms are kept cold and very dim, so bring a layer and mind the thresholds.

  - id: arequipa-peruvian-cooking-experience
    name: Peruvian Cooking Experience
    localName: Casa de Ávila
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: -16.4048
    lon: -71.5418
    address: Avenida San Martín 116, Vallecito
    soloScore: 57
    socialScore: 90
    costLevel: 3
    costNote: Lunch is what you cook; the market visit and pisco lesson are add-ons.
    durationMin: 180
    bestTime: The late-morning class, reserved at least a day before.
    whyAlone: Jobs are shared out round an open-air kitchen in a hotel garden, so you are chopping for a stranger's ceviche before you have learnt their name.
    safetyNote: Chilli stays on the fingers for hours, so put contact lenses in beforehand.
    activityId: cooking
    difficulty: 1

  - id: arequipa-deja-vu
    name: Déjà Vu
    categoryId: bars
    interestIds: [local-bars, dancing, clubs]
    lat: -16.3950
    lon: -71.5350
    address: Calle San Francisco 319
    soloScore: 48
    socialScore: 74
    costLevel: 2
    costNote: Cocktail offers run through the early evening.
    durationMin: 120
    hours: Tue-Sat 19:00-02:00
    bestTime: Start on the roof about 20:00 and ask if there is a salsa class that night.
    whyAlone: Students and travellers back from the Colca Canyon mix on the roof terrace, then move down to a dance floor too small for anyone to stay a stranger.
    safetyNote: Robberies by bogus taxis are a known problem in Arequipa; order by app and check the plate.

  - id: arequipa-crepisimo
    name: Crepísimo
    categoryId: coffee
    interestIds: [cafes, bakeries]
    lat: -16.3963
    lon: -71.5366
    address: Calle Santa Catalina 208
    soloScore: 86
    socialScore: 27
    costLevel: 2
    costNote: A savoury crêpe makes a light supper for less than the plaza's balconies ask.
    durationMin: 60
    hours: Daily 08:00-22:00
    bestTime: After sunset, when the temperature drops and the vaulted rooms feel snug.
    whyAlone: Set in the stone courtyard house of the Alliance Française, it has magazines to borrow and language students lingering singly over their homework.
    safetyNote: Santa Catalina stays busy down to the plaza until about 22:00, unlike the streets towards the river.

  - id: arequipa-yanahuara
    name: Mirador de Yanahuara
    categoryId: nature
    interestIds: [viewpoints, old-streets]
    lat: -16.3875
    lon: -71.5417
    address: Plaza de Yanahuara
    soloScore: 80
    socialScore: 29
    costLevel: 1
    costNote: The arches stand on a public square, with nothing to pay.
    durationMin: 50
    hours: Daily 07:00-19:00
    bestTime: Late afternoon in the dry months, when Misti turns pink.
    whyAlone: A half-hour walk through white stone lanes ends at arches carved with local poets' lines, and you can work out the Spanish with the volcano behind it.
    safetyNote: Cross Puente Grau on foot only in daylight, and wear a hat against the extreme sun.
