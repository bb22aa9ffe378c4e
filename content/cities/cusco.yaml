name: Cusco
otherNames: Cuzco
countryCode: PE
region: south-america
lat: -13.5168
lon: -71.9788
timezone: America/Lima
tier: wanderer

places:
  - id: cusco-mercado-san-pedro
    name: Mercado de San Pedro
    categoryId: markets
    interestIds: [local-markets, street-food, counter-dining]
    lat: -13.5211
    lon: -71.9825
    address: Calle Túpac Amaru, facing San Pedro church
    soloScore: 83
    socialScore: 47
    costLevel: 1
    costNote: Juice sellers top up your glass from the jug at no extra charge.
    durationMin: 60
    hours: Mon-Sat 06:00-18:00; Sun 06:00-16:00
    bestTime: About 08:00, for hen soup with the stallholders.
    whyAlone: Each kitchen has one narrow bench, and diners shuffle along to fit one more. The juice row even lends you the day's newspaper.
    safetyNote: Choose what is boiling or peeled, and watch for bag slashers at the doors.

  - id: cusco-green-point
    name: Green Point
    categoryId: food
    interestIds: [cafes, plant-based]
    lat: -13.5158
    lon: -71.9738
    address: Carmen Bajo 235, San Blas
    soloScore: 81
    socialScore: 37
    costLevel: 2
    costNote: Portions are large enough that a main course alone will do.
    durationMin: 70
    hours: Daily 08:00-22:00
    bestTime: An early supper on your first night at altitude, when something light sits best.
    whyAlone: Small tables are tucked among the plants of a hidden garden, many taken by one trekker with a journal and a vegan version of a Peruvian classic.
    safetyNote: San Blas pavements are one foot wide, so step into a doorway when taxis pass.

  - id: cusco-museo-de-arte-precolombino
    name: Museo de Arte Precolombino
    categoryId: art
    interestIds: [museums, galleries, design]
    lat: -13.5150
    lon: -71.9774
    address: Plaza de las Nazarenas 231
    soloScore: 93
    socialScore: 10
    costLevel: 2
    costNote: It sells its own ticket and is not on the boleto turístico.
    durationMin: 75
    hours: Daily 09:00-22:00
    bestTime: After 19:00, when the other museums have shut and the rooms are empty.
    whyAlone: Shell, silver and pottery are spotlit piece by piece in dark rooms, as art rather than archaeology. It is the calmest way to spend an evening in Cusco.
    safetyNote: The polished cobbles down to the Plaza de Armas are treacherous in rain.

  - id: cusco-marcelo-batata
    name: Marcelo Batata cooking class
    localName: Marcelo Batata
    categoryId: markets
    interestIds: [workshops, cooking, local-spirits]
    lat: -13.5159
    lon: -71.9768
    address: Calle Palacio
    soloScore: 60
    socialScore: 89
    costLevel: 4
    costNote: It is priced like a tasting menu, and you will not need another meal that day.
    durationMin: 240
    bestTime: An afternoon class, booked ahead for when your appetite has caught up with the altitude.
    whyAlone: A small group tastes its way through a pantry of Andean fruit and potatoes, shakes pisco sours and cheers each other's flaming lomo saltado.
    safetyNote: The wok flares high, so tie back hair and leave the fleece on its hook.
    activityId: cooking
    difficulty: 1

  - id: cusco-paddys
    name: Paddy's Irish Pub
    categoryId: bars
    interestIds: [beer, live-sport]
    lat: -13.5167
    lon: -71.9776
    address: Calle Triunfo 124
    soloScore: 63
    socialScore: 80
    costLevel: 2
    costNote: Local draught is reasonable, while imported stout has travelled a long way.
    durationMin: 100
    hours: Daily 15:00-23:00
    bestTime: Around 20:00, as the trekking groups get back into town.
    whyAlone: Everyone in this small upstairs room is just off a trail or about to start one, so asking which gets you an hour's talk and sometimes a walking partner.
    safetyNote: Alcohol works faster at 3,400 metres; walk past the club touts on the square below.

  - id: cusco-sacsayhuaman
    name: Sacsayhuamán
    localName: Saqsaywaman
    categoryId: history
    interestIds: [architecture, ruins, viewpoints]
    lat: -13.5080
    lon: -71.9820
    address: Above the city, by way of Calle Pumacurco
    soloScore: 84
    socialScore: 25
    costLevel: 3
    costNote: Entry is only with the multi-site boleto turístico, best paid for in cash.
    durationMin: 150
    hours: Daily 07:00-17:30
    bestTime: Before 09:00, hours ahead of the afternoon coach circuit.
    whyAlone: Tours get forty minutes here. Walk up on your own and you have the zigzag walls, the rock slides and the grazing alpacas for a whole morning.
    safetyNote: Leave the climb until you have acclimatised, and be down before dusk, when the path sees robberies.

  - id: cusco-planetarium
    name: Planetarium Cusco
    localName: Planetario Cusco
    categoryId: art
    interestIds: [museums, science]
    lat: -13.5068
    lon: -71.9862
    address: Fundo Llaullipata, near Sacsayhuamán
    soloScore: 76
    socialScore: 55
    costLevel: 3
    costNote: The reservation includes a minibus from town and back.
    durationMin: 120
    hours: Daily 18:00-20:00
    bestTime: A moonless night between May and September.
    whyAlone: A family shows the Incas' dark constellations in a small adobe dome, then hands out blankets while the group takes turns at the telescopes.
    safetyNote: Use their transport, as the hill road is unlit, and dress for near freezing.

  - id: cusco-healing-house
    name: Healing House
    categoryId: baths
    interestIds: [quiet-places, yoga, meditation]
    lat: -13.5142
    lon: -71.9760
    address: Qanchipata 555, San Blas
    soloScore: 82
    socialScore: 60
    costLevel: 2
    costNote: Drop-in yoga is paid by the class, with massages charged separately.
    durationMin: 90
    bestTime: A morning class the day after a trek; see the current timetable first.
    whyAlone: Classes in this garden house are taught in English to people who nearly all came alone, and some stay on in the sun afterwards.
    safetyNote: Thin air makes inversions and fast breathing dizzying in your first days.
    activityId: yoga
    difficulty: 1

  - id: cusco-centro-qosqo
    name: Centro Qosqo de Arte Nativo
    categoryId: music
    interestIds: [theatre, traditional-music]
    lat: -13.5219
    lon: -71.9749
    address: Avenida El Sol
    soloScore: 80
    socialScore: 18
    costLevel: 1
    costNote: The show is already paid for if you hold the full boleto turístico.
    durationMin: 80
    hours: Daily 18:30-20:30
    bestTime: Queue from 18:15, because seats are unnumbered.
    whyAlone: A company founded in 1924 runs through the region's village dances with a live band of harps and quenas, and a single seat near the front is easy to find.
    safetyNote: Avenida El Sol is lit all the way back to the plaza; avoid flagging down unmarked cabs outside.
