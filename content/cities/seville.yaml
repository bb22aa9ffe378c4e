name: Seville
otherNames: Sevilla
countryCode: ES
region: europe
lat: 37.3886
lon: -5.9953
timezone: Europe/Madrid
tier: wanderer

places:
  - id: seville-rinconcillo
    name: El Rinconcillo
    categoryId: food
    interestIds: [local-classics, counter-dining, wine]
    lat: 37.3934
    lon: -5.9883
    address: Calle Gerona 40
    soloScore: 82
    socialScore: 61
    costLevel: 2
    costNote: Tapa sizes are served only to those standing; tables mean full plates.
    durationMin: 50
    hours: Wed-Mon 13:00-17:00, 20:00-00:30
    bestTime: On the stroke of 13:00, for a place at the mahogany.
    whyAlone: One body's width of bar is all you need for spinach with chickpeas, and the waiter chalks your bill on the wood in front of you.
    safetyNote: Buses swing close to the kerb by Santa Catalina church as you come out.
  - id: seville-bodega-santa-cruz
    name: Bodega Santa Cruz
    localName: Bodega Santa Cruz Las Columnas
    categoryId: bars
    interestIds: [local-bars, local-classics]
    lat: 37.3864
    lon: -5.9905
    address: Calle Rodrigo Caro 1
    soloScore: 59
    socialScore: 76
    costLevel: 1
    costNote: Montaditos stay cheap despite the cathedral being up the street.
    durationMin: 50
    hours: Daily 11:30-24:00
    bestTime: About 20:30, as the crowd gathers round the columns outside.
    whyAlone: You have to call your order over other people's shoulders, and whoever shares your ledge outside has just been through the same thing.
    safetyNote: Refuse the rosemary sprigs pressed on you near the Giralda; a demand for money follows.
  - id: seville-carboneria
    name: La Carbonería
    categoryId: music
    interestIds: [live-music, traditional-music, shared-tables]
    lat: 37.3880
    lon: -5.9872
    address: Calle Céspedes 21
    soloScore: 56
    socialScore: 73
    costLevel: 1
    costNote: Buying a drink, in cash, is usually all the flamenco costs.
    durationMin: 100
    hours: Daily 19:00-01:00
    bestTime: Soon after 20:00, to get a bench near the performers well before they start.
    whyAlone: An old coal yard where the audience is packed along communal benches, with long gaps between sets and jugs that get shared.
    safetyNote: The surrounding lanes are a silent maze at night; note the way to Santa María la Blanca.
  - id: seville-taller-andaluz
    name: Taller Andaluz de Cocina
    categoryId: markets
    interestIds: [workshops, cooking, local-markets]
    lat: 37.3857
    lon: -6.0035
    address: Mercado de Triana, Plaza del Altozano
    soloScore: 62
    socialScore: 88
    costLevel: 3
    costNote: One booking pays for the market tour, the lesson and a three-course lunch.
    durationMin: 210
    bestTime: A morning class, while the Triana stalls are trading.
    whyAlone: The kitchen is a unit inside Triana market, where you make salmorejo at a common bench and know everyone's name by the time the rice is done.
    safetyNote: Wear closed shoes, since there are sharp knives and hot oil at close quarters.
    activityId: cooking
    difficulty: 1
  - id: seville-aire
    name: Aire Ancient Baths
    localName: Aire de Sevilla
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 37.3874
    lon: -5.9892
    address: Calle Aire 15
    soloScore: 78
    socialScore: 9
    costLevel: 4
    costNote: Even the baths-only circuit is a splurge, and weekends cost more.
    durationMin: 100
    hours: Daily 10:00-22:00
    bestTime: An evening slot midweek, when your feet have had enough of cobbles.
    whyAlone: Numbers are capped in this candlelit Mudéjar mansion, and floating in the salt pool with your ears under water is solitary for everyone.
    safetyNote: After a day in Seville's heat, drink plenty of water before the steam room.
  - id: seville-bellas-artes
    name: Seville Museum of Fine Arts
    localName: Museo de Bellas Artes de Sevilla
    categoryId: art
    interestIds: [galleries, museums]
    lat: 37.3926
    lon: -5.9999
    address: Plaza del Museo 9
    soloScore: 92
    socialScore: 11
    costLevel: 1
    costNote: EU citizens go in free and everyone else pays a token sum.
    durationMin: 100
    hours: Tue-Sat 09:00-21:00; Sun 09:00-15:00
    bestTime: After 19:00, except in high summer, when it shuts in the afternoon.
    whyAlone: In the evening you can have the convent church full of Murillos almost to yourself, with three tiled cloisters to rest in.
    safetyNote: The streets towards Plaza de Armas bus station are scruffier at night; return by Alfonso XII.
  - id: seville-pilatos
    name: Casa de Pilatos
    categoryId: history
    interestIds: [architecture, house-museums]
    lat: 37.3901
    lon: -5.9871
    address: Plaza de Pilatos 1
    soloScore: 87
    socialScore: 16
    costLevel: 2
    costNote: The ground-floor ticket has the best tiles and both gardens.
    durationMin: 75
    hours: Daily 09:00-18:00
    bestTime: At 09:00, while the tour groups are queuing at the Alcázar.
    whyAlone: You can walk in on a whim and go panel by panel through some 150 patterns of sixteenth-century tile, at a pace nobody else would put up with.
    safetyNote: Shallow steps and water channels are easy to miss while you look at the ceilings.
  - id: seville-maria-luisa
    name: María Luisa Park
    localName: Parque de María Luisa
    categoryId: nature
    interestIds: [parks, architecture]
    lat: 37.3750
    lon: -5.9888
    address: Paseo de las Delicias
    soloScore: 81
    socialScore: 21
    costLevel: 1
    costNote: Walking in is free of charge, and the horse carriages are easily skipped.
    durationMin: 90
    hours: Daily 08:00-22:00
    bestTime: Before 10:00, especially in March when the orange trees flower.
    whyAlone: Its tiled arbours are dedicated to writers, and some still have the shelves that once lent books to people sitting there alone.
    safetyNote: Side paths are poorly lit, so keep to the main avenues from dusk.
