name: Mendoza
countryCode: AR
region: south-america
lat: -32.8897
lon: -68.8446
timezone: America/Argentina/Mendoza
tier: wanderer

places:
  - id: mendoza-mercado-central
    name: Mercado Central
    categoryId: food
    interestIds: [counter-dining, local-markets, local-classics]
    lat: -32.8851
    lon: -68.8417
    address: Avenida Las Heras 279
    soloScore: 84
    socialScore: 38
    costLevel: 1
    costNote: A few empanadas here undercut any terrace on the Sarmiento pedestrian street.
    durationMin: 45
    hours: Mon-Sat 09:00-13:30, 17:00-21:00
    bestTime: About 12:30, before the produce stalls close for the siesta.
    whyAlone: Shoppers stop singly for a slice or an empanada between the olive and ham stalls, a quick meal in a town that otherwise lunches for three hours.
    safetyNote: Open irrigation channels run along the pavements outside, deep enough to break an ankle.

  - id: mendoza-aristides
    name: Arístides bar street
    localName: Avenida Arístides Villanueva
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -32.8917
    lon: -68.8562
    address: Avenida Arístides Villanueva
    soloScore: 51
    socialScore: 69
    costLevel: 2
    costNote: Most of the taprooms discount pints in the first hours of the evening.
    durationMin: 150
    hours: Daily 18:00-02:00
    bestTime: Thursday to Saturday from 21:30, when the heat has eased and the pavements fill.
    whyAlone: Locals come in groups, but the brewery benches run into each other for six blocks and the street's hostels supply plenty of people comparing wineries.
    safetyNote: Never leave a phone on an outside table, and do not carry on into the park at the top end at night.

  - id: mendoza-maipu-by-bicycle
    name: Maipú bodegas by bicycle
    categoryId: sport
    interestIds: [outdoors, cycling, wine]
    lat: -32.9698
    lon: -68.7538
    address: Hire yards on Urquiza, Coquimbito, Maipú
    soloScore: 60
    socialScore: 82
    costLevel: 2
    costNote: The day's hire is cheap; each winery then charges for its own tasting.
    durationMin: 360
    hours: Mon-Sat 10:00-18:00
    bestTime: Collect a bike by 10:30, when the other riders are setting off.
    whyAlone: Everyone leaves the hire yards with much the same map of Maipú's bodegas, so you meet the same faces at each tasting and tend to ride back as a pack.
    safetyNote: Lorries use Urquiza and the cycle lane runs out; spit or skip tastings while you still have to ride.
    activityId: cycling
    difficulty: 1

  - id: mendoza-cine-universidad
    name: Cine Universidad
    localName: Nave UNCUYO
    categoryId: music
    interestIds: [cinema]
    lat: -32.8779
    lon: -68.8395
    address: Maza 250
    soloScore: 93
    socialScore: 17
    costLevel: 1
    costNote: The university keeps tickets well below those of the shopping-centre screens.
    durationMin: 120
    hours: Thu-Sun 18:00-23:30
    bestTime: The earlier of the evening films; look at the listings in January, when the university is on holiday.
    whyAlone: New Argentine films play in a converted railway shed to students and retired lecturers, a fine way to fill the long wait for a Mendoza dinner.
    safetyNote: Parque Central next door thins out late, so take Avenida España or a taxi back.

  - id: mendoza-teatro-independencia
    name: Teatro Independencia
    categoryId: music
    interestIds: [theatre, classical]
    lat: -32.8885
    lon: -68.8460
    address: Chile 1184
    soloScore: 83
    socialScore: 21
    costLevel: 2
    costNote: Philharmonic nights are cheaper than the touring acts from Buenos Aires.
    durationMin: 120
    bestTime: A concert by the provincial orchestra, between April and November.
    whyAlone: The 1925 horseshoe is small enough that a leftover single seat is still close to the stage, and the orchestra's nights ask for no Spanish.
    safetyNote: Shows end late; go round the lit edge of Plaza Independencia instead of through the middle.

  - id: mendoza-cerro-arco
    name: Cerro Arco
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: -32.8380
    lon: -68.9350
    address: Puerta de la Quebrada, El Challao
    soloScore: 78
    socialScore: 36
    costLevel: 1
    costNote: Budget for a taxi each way to the trailhead and little else.
    durationMin: 210
    hours: Daily 07:00-18:00
    bestTime: Early on a weekend, when local runners are on the track and paragliders on the top.
    whyAlone: A jeep road zigzags all the way to the masts, so this is one Andean foothill you can climb with no guide and no route-finding.
    safetyNote: There is no shade or water, and walkers have been robbed at quiet times; stay off it in a Zonda wind.
    activityId: hiking
    difficulty: 2

  - id: mendoza-termas-cacheuta
    name: Cacheuta Spa
    localName: Termas Cacheuta
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: -33.0213
    lon: -69.1170
    address: Ruta Provincial 82, km 38, Cacheuta
    soloScore: 72
    socialScore: 43
    costLevel: 4
    costNote: The hotel's spa day includes a buffet lunch; the family water park nearby is far cheaper.
    durationMin: 360
    hours: Daily 10:00-18:00
    bestTime: A cool weekday, reserved well ahead together with the transfer from town.
    whyAlone: Stone pools step down towards the Mendoza river in a bare gorge. The round of mud, sun and soaking fills a day without any need for company.
    safetyNote: Hot water and dry mountain air bring on dizziness, so drink between pools and stand up slowly.

  - id: mendoza-parque-san-martin
    name: General San Martín Park
    localName: Parque General San Martín
    categoryId: nature
    interestIds: [parks, waterfronts]
    lat: -32.8925
    lon: -68.8690
    address: Avenida Emilio Civit and Avenida Boulogne Sur Mer
    soloScore: 82
    socialScore: 27
    costLevel: 1
    costNote: Nothing to pay beyond an ice cream from the carts by the lake.
    durationMin: 90
    hours: Daily 08:00-19:30
    bestTime: After the siesta, when the town turns out with its flasks of mate.
    whyAlone: Every tree here is watered by a ditch from the Andes. The lap of the rowing lake and rose garden is where Mendocinos go to walk by themselves.
    safetyNote: Stay near the lake; the lonely roads up to Cerro de la Gloria have seen muggings.

  - id: mendoza-area-fundacional
    name: Museo del Área Fundacional
    categoryId: art
    interestIds: [museums, ruins]
    lat: -32.8798
    lon: -68.8277
    address: Plaza Pedro del Castillo, Videla Castillo
    soloScore: 87
    socialScore: 18
    costLevel: 1
    costNote: A token municipal ticket, which also covers the fountain chamber under the square.
    durationMin: 60
    hours: Tue-Sat 10:00-18:00
    bestTime: The hot middle of the day, while the shops are shut.
    whyAlone: Walkways cross the dug-out floors of the town that the 1861 earthquake flattened. So few people come that you can puzzle out the layers undisturbed.
    safetyNote: The old quarter's streets are empty during the siesta, so a taxi beats the half-hour walk.
