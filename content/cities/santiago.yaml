name: Santiago
countryCode: CL
region: south-america
lat: -33.4380
lon: -70.6412
timezone: America/Santiago
tier: wanderer

places:
  - id: santiago-antigua-fuente
    name: Antigua Fuente (Fuente Alemana)
    localName: Antigua Fuente
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: -33.4377
    lon: -70.6360
    address: Avenida Libertador Bernardo O'Higgins 58
    soloScore: 94
    socialScore: 32
    costLevel: 2
    costNote: Dear for a sandwich until you see the size of the lomito.
    durationMin: 35
    hours: Mon-Sat 10:00-21:00
    bestTime: Noon or about 17:00, when you need not wait behind someone's stool.
    whyAlone: Stools ring a central griddle where cooks in white pile up pork and avocado. Groups have to split up to sit, and you take the first place that frees.
    safetyNote: Plaza Italia next door is where protests gather; leave the area if a crowd is forming.

  - id: santiago-la-piojera
    name: La Piojera
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: -33.4336
    lon: -70.6521
    address: Aillavilú 1030
    soloScore: 50
    socialScore: 81
    costLevel: 1
    costNote: One cheap terremoto is all that most people need.
    durationMin: 70
    hours: Mon-Sat 12:00-21:00
    bestTime: Friday about 17:00, for the guitars and a walk out in daylight.
    whyAlone: Builders, students and pensioners share tables over young wine topped with pineapple ice cream, and a foreigner is toasted and questioned within minutes.
    safetyNote: The drink hits late and the Mapocho blocks are rough at night; the metro entrance is steps away.

  - id: santiago-maestra-vida
    name: Maestra Vida
    categoryId: music
    interestIds: [dancing, live-music, clubs]
    lat: -33.4310
    lon: -70.6361
    address: Pío Nono 380, Bellavista
    soloScore: 42
    socialScore: 87
    costLevel: 2
    costNote: Expect a small cover, higher when an orchestra plays.
    durationMin: 180
    hours: Tue-Sat 21:00-03:00
    bestTime: A midweek night that opens with a class, so you know faces before the floor fills.
    whyAlone: This corner salsa club has run since the 1980s with no dress code and no showing off. People of every age ask strangers to dance.
    safetyNote: Pío Nono sees fights and muggings in the small hours, so have a car collect you at the door.
    activityId: dancing
    difficulty: 2

  - id: santiago-bocanariz
    name: Bocanáriz
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: -33.4383
    lon: -70.6412
    address: José Victorino Lastarria 276
    soloScore: 79
    socialScore: 40
    costLevel: 3
    costNote: A flight of three small pours costs little more than one good glass.
    durationMin: 80
    hours: Mon-Sat 12:30-23:00
    bestTime: Before 19:30, after which the tables are all reserved.
    whyAlone: Themed flights arrive with a note under each glass, so you can work from the Itata valley to the coast without anyone to split a bottle.
    safetyNote: Bag thieves cruise Lastarria's terraces; sit inside or loop the strap round your leg.

  - id: santiago-museo-de-la-memoria
    name: Museo de la Memoria y los Derechos Humanos
    categoryId: art
    interestIds: [museums, memorials]
    lat: -33.4397
    lon: -70.6794
    address: Matucana 501
    soloScore: 95
    socialScore: 8
    costLevel: 1
    costNote: There is no entry charge; bring earphones for the English audio guide.
    durationMin: 150
    hours: Tue-Sun 10:00-18:00
    bestTime: A morning with nothing planned straight afterwards.
    whyAlone: The record of the dictatorship is heard largely through headphones, one testimony at a time, and the glass balcony facing the wall of portraits is no place for talk.
    safetyNote: Quinta Normal metro is right beside it; the section on torture is graphic and can be bypassed.

  - id: santiago-cafe-literario-bustamante
    name: Café Literario Parque Bustamante
    categoryId: coffee
    interestIds: [libraries, parks]
    lat: -33.4400
    lon: -70.6322
    address: General Bustamante 50, Providencia
    soloScore: 92
    socialScore: 15
    costLevel: 1
    costNote: Seats and wifi come courtesy of the borough, with no card needed to read.
    durationMin: 75
    hours: Mon-Fri 09:00-19:45; Sat,Sun 10:00-19:45
    bestTime: Before 11:00, while desks by the windows are still going.
    whyAlone: A glass-sided public library beside a shallow pool, filled with people working quietly on their own and a good place to plan the next leg.
    safetyNote: Take your laptop with you even for a minute away from the desk.

  - id: santiago-la-vega-central
    name: La Vega Central
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: -33.4295
    lon: -70.6494
    address: Dávila Baeza 700, Recoleta
    soloScore: 76
    socialScore: 45
    costLevel: 1
    costNote: A set lunch here is a fraction of one at the Mercado Central over the river.
    durationMin: 80
    hours: Mon-Sat 06:00-18:00; Sun 06:00-15:00
    bestTime: Late morning, in time for a bowl of cazuela.
    whyAlone: One person slips between the porters' trolleys more easily than two, and stallholders will cut you a slice of chirimoya if you look curious.
    safetyNote: Wear no chain or watch, and be gone before the stalls start closing.

  - id: santiago-cerro-san-cristobal
    name: Cerro San Cristóbal
    categoryId: nature
    interestIds: [viewpoints, hiking, parks]
    lat: -33.4254
    lon: -70.6331
    address: Pío Nono 450, Parque Metropolitano
    soloScore: 77
    socialScore: 31
    costLevel: 1
    costNote: Going on foot is free, with the funicular or cable car as a paid way down.
    durationMin: 150
    hours: Daily 08:00-19:00
    bestTime: Sunday morning after rain, when the smog lifts off the Andes.
    whyAlone: At weekends half the city climbs it at their own pace, and everyone ends up on the same summit steps with a cup of mote con huesillo.
    safetyNote: Lone walkers have been robbed on the side paths; keep to the main route at busy hours.
    activityId: hiking
    difficulty: 1

meetups:
  - id: santiago-ciclorecreovia
    title: CicloRecreoVía car-free Sunday
    type: other
    venue: Avenida Andrés Bello, from Plaza Italia eastwards
    lat: -33.4358
    lon: -70.6335
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 09:00
    durationMin: 300
    expectations: The riverside avenue closes to cars for runners, cyclists and skaters. There is no sign-up or group start, and it pauses on election days.
    active: true

  - id: santiago-cicletada-primer-martes
    title: Cicletada del Primer Martes
    type: other
    venue: Plaza Italia, by the Teatro Universidad de Chile
    lat: -33.4372
    lon: -70.6337
    rrule: FREQ=MONTHLY;BYDAY=1TU
    startDate: 2026-01-06
    startLocal: 20:00
    durationMin: 180
    expectations: The Furiosos Ciclistas have led this mass evening ride since the 1990s. It leaves about 20:30 on a route announced on the spot; bring a bike, helmet and lights.
    active: true
