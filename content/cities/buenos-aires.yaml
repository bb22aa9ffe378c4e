name: Buenos Aires
countryCode: AR
region: south-america
lat: -34.5995
lon: -58.3930
timezone: America/Argentina/Buenos_Aires
tier: free

places:
  - id: buenos-aires-guerrin
    name: Pizzería Güerrín
    localName: Güerrín
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: -34.6041
    lon: -58.3860
    address: Avenida Corrientes 1368
    soloScore: 93
    socialScore: 36
    costLevel: 1
    costNote: Slices eaten standing come cheaper than a table in the rooms behind.
    durationMin: 25
    hours: Sun-Thu 11:00-01:00; Fri,Sat 11:00-02:00
    bestTime: Around 19:00, before the Corrientes theatres send in their audiences.
    whyAlone: Groups queue on the pavement for tables while you pay at the till, hand over your ticket and eat fugazzeta upright at the ledge, as office workers have since 1932.
    safetyNote: The crush by the till suits pickpockets, so swing your bag to the front before you order.

  - id: buenos-aires-el-sanjuanino
    name: El Sanjuanino
    categoryId: food
    interestIds: [local-classics]
    lat: -34.5873
    lon: -58.3874
    address: Posadas 1515
    soloScore: 78
    socialScore: 31
    costLevel: 2
    costNote: Empanadas are sold singly, which keeps the bill modest for Recoleta.
    durationMin: 50
    hours: Tue-Sun 12:00-16:00, 19:00-23:00
    bestTime: As the doors reopen at 19:00, two hours ahead of the neighbours.
    whyAlone: In a city of steaks cut for two, here is a dinner sized for one. Two empanadas and a bowl of locro fit the small tables exactly.
    safetyNote: Keep to Posadas and its lit hotel fronts; the parks just below it are dark and better walked around.

  - id: buenos-aires-argentine-experience
    name: The Argentine Experience
    categoryId: food
    interestIds: [shared-tables, cooking, wine]
    lat: -34.5907
    lon: -58.4295
    address: Gorriti, Palermo Soho; the exact address comes with your booking
    soloScore: 55
    socialScore: 93
    costLevel: 4
    costNote: One prepaid booking covers the steak, the wine and everything you make.
    durationMin: 190
    bestTime: Your first night in town, booked a few days ahead, so the mate lesson gets some use.
    whyAlone: Everyone sits at a long table in matching aprons, crimping empanadas and passing the mate. The hosts make the introductions for you.
    safetyNote: Go by the address on your booking, and order the car home from indoors after all that Malbec.
    activityId: cooking
    difficulty: 1

  - id: buenos-aires-el-ateneo
    name: El Ateneo Grand Splendid
    categoryId: coffee
    interestIds: [bookshops, architecture, cafes]
    lat: -34.5960
    lon: -58.3942
    address: Avenida Santa Fe 1860
    soloScore: 89
    socialScore: 14
    costLevel: 1
    costNote: Browsing costs nothing; the café on the stage charges for its setting.
    durationMin: 60
    hours: Mon-Sat 09:00-21:00; Sun 12:00-21:00
    bestTime: The last hour on a weekday, when the coach parties have gone.
    whyAlone: The shelves fill a 1919 theatre, and the upper circles are nearly empty. You can read under the painted dome with nobody waiting for you at the door.
    safetyNote: Bags go missing while their owners photograph the ceiling; keep yours on your shoulder.

  - id: buenos-aires-biblioteca-nacional
    name: Biblioteca Nacional Mariano Moreno
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: -34.5844
    lon: -58.3980
    address: Agüero 2502
    soloScore: 96
    socialScore: 9
    costLevel: 1
    costNote: There is no charge, but the front desk wants to see a passport.
    durationMin: 90
    hours: Mon-Fri 09:00-21:00; Sat,Sun 12:00-19:00
    bestTime: Late afternoon for the light on the river; hours are cut back in January.
    whyAlone: The reading rooms sit on top of four concrete legs, looking over the treetops to the Río de la Plata. Bring your own book and join the students.
    safetyNote: After dark leave by Las Heras rather than down the ramps and gardens towards Libertador.

  - id: buenos-aires-las-violetas
    name: Las Violetas
    localName: Confitería Las Violetas
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: -34.6112
    lon: -58.4210
    address: Avenida Rivadavia 3899
    soloScore: 82
    socialScore: 19
    costLevel: 2
    costNote: Order coffee and medialunas; the famous tea platter is priced and sized for three.
    durationMin: 60
    hours: Daily 07:00-23:00
    bestTime: A weekday morning, since weekend teatime brings a queue round the corner.
    whyAlone: Almagro pensioners sit singly under the stained glass with a newspaper, and the white-jacketed waiters let one cortado last an hour.
    safetyNote: Castro Barros station on Line A is at the door; put your phone away before the stairs.

  - id: buenos-aires-cafe-san-bernardo
    name: Café San Bernardo
    categoryId: bars
    interestIds: [local-bars, games]
    lat: -34.5982
    lon: -58.4413
    address: Avenida Corrientes 5436
    soloScore: 52
    socialScore: 77
    costLevel: 2
    costNote: Tables for ping-pong and pool are hired by time, on top of cheap beer.
    durationMin: 120
    hours: Daily 12:00-03:00
    bestTime: Tuesday from about 22:00, the traditional ping-pong night.
    whyAlone: This long, strip-lit games hall dates from 1912, and every game in it needs an opponent. Hovering by the ping-pong tables usually gets you a bat.
    safetyNote: The subte shuts well before the bar does, so plan on a bus or a booked car along Corrientes.

  - id: buenos-aires-boliche-de-roberto
    name: El Boliche de Roberto
    categoryId: bars
    interestIds: [local-bars, traditional-music, live-music]
    lat: -34.6070
    lon: -58.4186
    address: Bulnes 331
    soloScore: 63
    socialScore: 81
    costLevel: 1
    costNote: Carry small notes for the hat that goes round after each singer.
    durationMin: 120
    hours: Sun-Thu 18:00-01:00; Fri,Sat 19:00-02:00
    bestTime: Be inside by 21:00 to be within earshot when the singing starts.
    whyAlone: Tango is sung without microphones in a room so small that every table is shared. The crowd hushes for each song and picks up talking with whoever is nearest.
    safetyNote: Plaza Almagro opposite is deserted late on; wait for your ride among the smokers at the door.

  - id: buenos-aires-floreria-atlantico
    name: Florería Atlántico
    categoryId: bars
    interestIds: [cocktails, local-spirits]
    lat: -34.5918
    lon: -58.3794
    address: Arroyo 872
    soloScore: 76
    socialScore: 64
    costLevel: 3
    costNote: A cocktail here costs what a main course does in a neighbourhood bodegón.
    durationMin: 75
    hours: Daily 19:00-02:00
    bestTime: Before 20:00 midweek, while there are stools free.
    whyAlone: Through the florist's fridge door is a cellar that is mostly counter. A single stool turns up long before a table, and the bartenders talk you through the yerba mate gin.
    safetyNote: Head uphill towards Santa Fe when you leave, away from Retiro's stations.

  - id: buenos-aires-pain-et-vin
    name: Pain et Vin
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: -34.5885
    lon: -58.4326
    address: Gorriti 5132
    soloScore: 74
    socialScore: 57
    costLevel: 3
    costNote: A flight lets you try small producers without paying for whole bottles.
    durationMin: 75
    bestTime: Early evening; message first to ask about opening and a place at a tasting.
    whyAlone: A small wine shop that pours by the glass and bakes its own sourdough, so one person can taste from Salta down to Patagonia and call it supper.
    safetyNote: Phones are snatched from motorbikes in Palermo, so check your route before stepping on to Gorriti.

  - id: buenos-aires-la-viruta
    name: La Viruta
    localName: La Viruta Tango Club
    categoryId: music
    interestIds: [dancing, workshops]
    lat: -34.5916
    lon: -58.4309
    address: Armenia 1366
    soloScore: 46
    socialScore: 94
    costLevel: 2
    costNote: The door ticket generally covers both the class and the milonga after it.
    durationMin: 180
    hours: Wed,Sun 19:00-02:00; Fri,Sat 19:00-04:00
    bestTime: The first class of the evening; the timetable shifts, so look at that week's programme.
    whyAlone: In the basement of the Armenian cultural centre the crowd is split by level and partners change every song or two. Total beginners are the biggest group.
    safetyNote: Leave bags at the cloakroom, and know that a plain gracias ends a dance you are not enjoying.
    activityId: dancing
    difficulty: 1

  - id: buenos-aires-el-beso
    name: El Beso
    categoryId: music
    interestIds: [dancing, traditional-music]
    lat: -34.6041
    lon: -58.3940
    address: Riobamba 416
    soloScore: 48
    socialScore: 79
    costLevel: 2
    costNote: Afternoon and night milongas have separate organisers and separate cash tickets.
    durationMin: 180
    hours: Daily 15:00-01:00
    bestTime: An afternoon session first, so that regulars have seen you dance before the night.
    whyAlone: Dancers arrive singly, are seated round the small floor by the host and invite each other by a nod. You need a sure close embrace and good floorcraft.
    safetyNote: The blocks towards Congreso and Once empty at night; find your taxi on Corrientes, a few steps away.
    activityId: dancing
    difficulty: 3

  - id: buenos-aires-la-catedral
    name: La Catedral
    localName: La Catedral Club
    categoryId: music
    interestIds: [dancing, live-music, plant-based]
    lat: -34.6050
    lon: -58.4213
    address: Sarmiento 4006
    soloScore: 54
    socialScore: 86
    costLevel: 2
    costNote: The lesson is a small extra on the entry, with vegetarian food bought at the bar.
    durationMin: 150
    hours: Tue-Sun 19:00-01:00
    bestTime: Come for the early lesson and stay while the floor is still mostly learners.
    whyAlone: A dim old warehouse with a giant red heart overhead, where people learn tango in trainers. The class pairs you up and the gloom hides mistakes.
    safetyNote: The floorboards are uneven enough to catch a heel, so dance in flat shoes.
    activityId: dancing
    difficulty: 1

  - id: buenos-aires-sala-lugones
    name: Sala Leopoldo Lugones
    localName: Teatro San Martín
    categoryId: music
    interestIds: [cinema]
    lat: -34.6044
    lon: -58.3885
    address: Avenida Corrientes 1530, tenth floor
    soloScore: 95
    socialScore: 13
    costLevel: 1
    costNote: The city subsidises seats to a fraction of what the chains ask.
    durationMin: 120
    hours: Tue-Sun 14:30-23:00
    bestTime: An evening screening from March to December, as the programme pauses in high summer.
    whyAlone: A lift takes you ten floors up the Teatro San Martín to the city's retrospective cinema, where regulars come by themselves and leave a seat between them.
    safetyNote: You come out among the late bookshops of Corrientes; stay on the avenue, as its side streets are dead.

  - id: buenos-aires-teatro-colon
    name: Teatro Colón
    categoryId: music
    interestIds: [theatre, classical, architecture]
    lat: -34.6011
    lon: -58.3831
    address: Cerrito 628
    soloScore: 84
    socialScore: 22
    costLevel: 3
    costNote: Standing places in the top tiers go for a sliver of the price of the stalls.
    durationMin: 180
    bestTime: A weeknight performance in the March to December season; tours run by day.
    whyAlone: Odd single seats survive after the pairs have sold, and the standing rail high in the paraíso, where the sound is best, is lined with lone devotees.
    safetyNote: Taxis are scarce as the house empties; book one to the Libertad side and skip crossing Plaza Lavalle.

  - id: buenos-aires-bomba-de-tiempo
    name: La Bomba de Tiempo at Konex
    localName: Ciudad Cultural Konex
    categoryId: music
    interestIds: [live-music, clubs]
    lat: -34.6062
    lon: -58.4104
    address: Sarmiento 3131
    soloScore: 56
    socialScore: 76
    costLevel: 2
    costNote: Buying online beforehand is cheaper than paying at the gate.
    durationMin: 180
    hours: Mon 19:00-22:00
    bestTime: Monday at 19:00, to mingle in the yard for the hour before the main drummers.
    whyAlone: Percussionists improvise to hand signals in a former oil factory, and the whole yard dances without partners. Half the city's backpackers are in the beer queue.
    safetyNote: Phones vanish in the crowd by the stage, and the streets towards Once are no place to wander afterwards.

  - id: buenos-aires-bellas-artes
    name: Museo Nacional de Bellas Artes
    categoryId: art
    interestIds: [galleries, museums]
    lat: -34.5839
    lon: -58.3929
    address: Avenida del Libertador 1473
    soloScore: 90
    socialScore: 15
    costLevel: 1
    costNote: A voluntary contribution is invited at the entrance.
    durationMin: 110
    hours: Tue-Fri 11:00-19:30; Sat,Sun 10:00-19:30
    bestTime: After 17:00 on a weekday, once the school groups have left.
    whyAlone: Cándido López's battle panoramas hold hundreds of tiny soldiers, painted left-handed after he lost his right. They repay more time than a companion would give you.
    safetyNote: Libertador is very wide and fast here; cross only at the lights.

  - id: buenos-aires-xul-solar
    name: Museo Xul Solar
    categoryId: art
    interestIds: [museums, house-museums, architecture]
    lat: -34.5947
    lon: -58.4079
    address: Laprida 1212
    soloScore: 92
    socialScore: 12
    costLevel: 1
    costNote: Admission is about the price of a coffee and a pastry.
    durationMin: 60
    hours: Tue-Fri 12:00-20:00; Sat 12:00-19:00
    bestTime: Midweek afternoons, checking first in summer when it takes a break.
    whyAlone: Borges's friend invented languages, a tarot and his own form of chess. His small watercolours are made for one viewer at a time, on concrete landings you may have to yourself.
    safetyNote: The split levels are joined by open stairs, easy to miss while you look at the walls.

  - id: buenos-aires-palacio-barolo
    name: Palacio Barolo
    categoryId: history
    interestIds: [architecture, guided-walks, viewpoints]
    lat: -34.6096
    lon: -58.3858
    address: Avenida de Mayo 1370
    soloScore: 68
    socialScore: 58
    costLevel: 3
    costNote: The tower is by booked tour only, and evening ones with wine cost more.
    durationMin: 90
    bestTime: The tour nearest sunset, for the dome of Congress against the light.
    whyAlone: The tour climbs a tower modelled on Dante's Comedy and ends with your small group knee to knee inside the lighthouse, taking each other's photographs.
    safetyNote: The last floors are a tight, low spiral stair, hard going if you dislike heights or small spaces.

  - id: buenos-aires-chacarita-cemetery
    name: Chacarita Cemetery
    localName: Cementerio de la Chacarita
    categoryId: history
    interestIds: [architecture, memorials]
    lat: -34.5890
    lon: -58.4560
    address: Avenida Guzmán 680
    soloScore: 85
    socialScore: 8
    costLevel: 1
    costNote: Unlike Recoleta's cemetery, it charges foreign visitors nothing.
    durationMin: 90
    hours: Daily 08:00-17:00
    bestTime: Mid-morning, when caretakers are about and sun reaches the sunken galleries.
    whyAlone: Whole streets of tombs lie silent here. Find Gardel's statue, often with a cigarette left in its fingers, then look down into the modernist underground pantheon.
    safetyNote: The far sections and lower galleries are deserted; keep to the avenues near the main gate.

  - id: buenos-aires-parque-de-la-memoria
    name: Parque de la Memoria
    categoryId: history
    interestIds: [waterfronts, memorials, contemporary-art]
    lat: -34.5420
    lon: -58.4380
    address: Avenida Costanera Rafael Obligado 6745
    soloScore: 91
    socialScore: 7
    costLevel: 1
    costNote: Both the monument and its exhibition hall are open without a ticket.
    durationMin: 75
    hours: Daily 10:00-18:00
    bestTime: A cool or cloudy morning, because the site has almost no shade.
    whyAlone: Four walls carry the names and ages of the dictatorship's victims down to the river into which many were thrown. It is a walk most people want to make in silence.
    safetyNote: It lies beyond the airport on a fast road, so arrive and leave by bus or taxi.

  - id: buenos-aires-costanera-sur
    name: Costanera Sur Ecological Reserve
    localName: Reserva Ecológica Costanera Sur
    categoryId: nature
    interestIds: [parks, wildlife, waterfronts]
    lat: -34.6168
    lon: -58.3560
    address: Avenida Tristán Achával Rodríguez 1550
    soloScore: 83
    socialScore: 21
    costLevel: 1
    costNote: Your only outlay is a choripán from the grills outside the gate.
    durationMin: 150
    hours: Tue-Sun 09:00-18:00
    bestTime: Soon after opening for the birds; the gates stay shut in heavy rain.
    whyAlone: One quiet walker sees the coypus, tegu lizards and herons that chatting groups scare off, all in sight of the Puerto Madero towers.
    safetyNote: Wear repellent in the dengue months and keep to the broad tracks that the runners use.

  - id: buenos-aires-jardin-botanico
    name: Jardín Botánico Carlos Thays
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: -34.5828
    lon: -58.4173
    address: Avenida Santa Fe 3951
    soloScore: 87
    socialScore: 16
    costLevel: 1
    costNote: Residents walk in for nothing, while visitors from abroad may be asked for a small fee.
    durationMin: 60
    hours: Tue-Fri 08:00-17:45; Sat,Sun 09:30-17:45
    bestTime: A sunny late morning, when the butterfly garden is busiest.
    whyAlone: Ball games and bicycles are kept out, which leaves the red paths and the art nouveau glasshouse to people sketching or reading, one to a bench.
    safetyNote: The bus stops at Plaza Italia outside are worked by pickpockets.

  - id: buenos-aires-hipodromo-palermo
    name: Hipódromo Argentino de Palermo
    categoryId: sport
    interestIds: [live-sport, architecture]
    lat: -34.5685
    lon: -58.4260
    address: Avenida del Libertador 4101
    soloScore: 77
    socialScore: 44
    costLevel: 1
    costNote: Ordinary race days are free to watch and the minimum bet is loose change.
    durationMin: 150
    bestTime: Late afternoon on a race day; there are two or three a week, so check the calendar.
    whyAlone: The old hands come by themselves with a folded form guide and drift between paddock and rail every half hour. Do the same below the Belle Époque stand.
    safetyNote: Pocket any winnings at the window, and avoid the park behind the track once it is dark.

  - id: buenos-aires-biking-buenos-aires
    name: Biking Buenos Aires
    categoryId: sport
    interestIds: [outdoors, cycling, street-art]
    lat: -34.6195
    lon: -58.3745
    address: Perú 988
    soloScore: 61
    socialScore: 84
    costLevel: 4
    costNote: Tours are priced in dollars, with bicycle, helmet and guide included.
    durationMin: 270
    hours: Daily 09:00-18:00
    bestTime: A morning departure early in your stay, reserved the day before.
    whyAlone: Small groups ride the flat cycle lanes out to La Boca, which is awkward to explore on your own, and stop to share a mate from one gourd.
    safetyNote: Turning drivers often ignore the two-way cycle lanes; cross junctions with the guide.
    activityId: cycling
    difficulty: 1

  - id: buenos-aires-la-glorieta
    name: La Glorieta de Belgrano
    localName: Glorieta de Barrancas de Belgrano
    categoryId: music
    interestIds: [dancing, parks]
    lat: -34.5601
    lon: -58.4503
    address: Echeverría and 11 de Septiembre
    soloScore: 57
    socialScore: 80
    costLevel: 1
    costNote: Dancers keep it going by dropping what they can in a hat.
    durationMin: 120
    hours: Sat,Sun 19:00-22:00
    bestTime: Dusk on a warm, dry Sunday.
    whyAlone: Neighbours of all ages dance tango in a 1910 bandstand. With no tables to divide people, you lean on the rail with everyone else until somebody catches your eye.
    safetyNote: Bags are simply left in a heap, so bring only what fits a zipped pocket.
    activityId: dancing
    difficulty: 2

  - id: buenos-aires-jardin-japones
    name: Jardín Japonés
    categoryId: baths
    interestIds: [quiet-places, parks, tea]
    lat: -34.5752
    lon: -58.4094
    address: Avenida Casares 3450
    soloScore: 81
    socialScore: 14
    costLevel: 2
    costNote: Non-residents pay a higher gate price, and the tea house is extra.
    durationMin: 60
    hours: Daily 10:00-18:45
    bestTime: At 10:00 on a weekday, before a queue forms for the red bridge.
    whyAlone: The path round the carp pond is single file for much of the way, and the city's Japanese community laid it out to be taken slowly.
    safetyNote: The surrounding Palermo woods change character at dusk; walk out by Casares to Libertador.

  - id: buenos-aires-santa-catalina
    name: Santa Catalina de Siena cloister
    localName: Monasterio Santa Catalina de Siena
    categoryId: baths
    interestIds: [quiet-places, sacred-sites]
    lat: -34.5995
    lon: -58.3737
    address: San Martín 705
    soloScore: 94
    socialScore: 11
    costLevel: 1
    costNote: Sitting in the church or its courtyard is free, with a box for donations.
    durationMin: 30
    hours: Mon-Fri 09:00-17:00
    bestTime: Mid-morning, ahead of the bank clerks and their lunches.
    whyAlone: Thick convent walls from 1745 shut out the financial district. Office workers slip in one by one for ten minutes under the courtyard trees.
    safetyNote: Ignore the money changers calling out on Florida, a block away.

  - id: buenos-aires-mercado-san-telmo
    name: Mercado de San Telmo
    categoryId: markets
    interestIds: [local-markets, counter-dining, flea-markets]
    lat: -34.6194
    lon: -58.3726
    address: Bolívar 970
    soloScore: 80
    socialScore: 48
    costLevel: 2
    costNote: The food counters charge visitor prices; the greengrocers in the middle do not.
    durationMin: 75
    hours: Daily 09:00-20:00
    bestTime: A weekday lunch, as on Sundays the street fair makes the aisles impassable.
    whyAlone: Most stalls under the 1897 iron roof serve at stools, so you can take the one gap at a counter and then leaf through boxes of old postcards.
    safetyNote: If a stranger offers to wipe a stain off your clothes nearby, hold your bag and keep walking.

  - id: buenos-aires-feria-de-mataderos
    name: Feria de Mataderos
    categoryId: markets
    interestIds: [local-markets, crafts, traditional-music]
    lat: -34.6620
    lon: -58.5005
    address: Avenida Lisandro de la Torre and Avenida de los Corrales
    soloScore: 71
    socialScore: 62
    costLevel: 1
    costNote: Leather, knives and mate gourds sell for less than in the centre, mostly for cash.
    durationMin: 180
    hours: Sun 11:00-18:00
    bestTime: Sunday lunchtime from March to December; the daytime fair stops for the summer.
    whyAlone: Families from the provinces dance the chacarera in the road and eat tamales at shared trestles. Clap along at the edge and you may be handed a handkerchief.
    safetyNote: It is an hour from the centre; stay within the fair and start back in daylight.

  - id: buenos-aires-mercado-de-las-pulgas
    name: Mercado de las Pulgas
    categoryId: markets
    interestIds: [local-markets, flea-markets, design]
    lat: -34.5832
    lon: -58.4435
    address: Avenida Dorrego 1650
    soloScore: 82
    socialScore: 37
    costLevel: 1
    costNote: Little is labelled, and a cash offer usually brings the figure down.
    durationMin: 60
    hours: Tue-Sun 11:00-18:00
    bestTime: Saturday afternoon, when the fewest stalls are shuttered.
    whyAlone: A hangar of soda siphons, chandeliers and enamel signs, where the dealers carry on sanding furniture and let you rummage for as long as you like.
    safetyNote: Stock is piled high in narrow aisles, so carry a rucksack in your hand.

  - id: buenos-aires-malba
    name: MALBA
    localName: Museo de Arte Latinoamericano de Buenos Aires
    categoryId: art
    interestIds: [galleries, contemporary-art, cinema]
    lat: -34.5772
    lon: -58.4035
    address: Avenida Figueroa Alcorta 3415
    soloScore: 88
    socialScore: 20
    costLevel: 2
    costNote: Admission drops on Wednesdays, and films are ticketed separately.
    durationMin: 100
    hours: Wed-Mon 12:00-20:00
    bestTime: About 17:30, leaving time for an evening film downstairs.
    whyAlone: One floor takes you from Tarsila's Abaporu to kinetic machines, and the art-house cinema in the same building turns it into a whole evening for one.
    safetyNote: The embassy streets behind are very quiet at closing time, and the nearest subte is a long walk.

meetups:
  - id: buenos-aires-plaza-dorrego-milonga
    title: Open-air milonga in Plaza Dorrego
    type: other
    venue: Plaza Dorrego, at Defensa and Humberto Primo, San Telmo
    lat: -34.6205
    lon: -58.3718
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 19:30
    durationMin: 150
    expectations: Once the antique stalls are packed away, locals dance tango in the square. Watch or join in, and put something in the hat. Rain calls it off.
    active: true

  - id: buenos-aires-madres-ronda
    title: Thursday walk with the Mothers of Plaza de Mayo
    type: other
    venue: Pirámide de Mayo, in the middle of Plaza de Mayo
    lat: -34.6084
    lon: -58.3722
    rrule: FREQ=WEEKLY;BYDAY=TH
    startDate: 2026-01-01
    startLocal: 15:30
    durationMin: 60
    expectations: Mothers of the dictatorship's disappeared have circled the square since 1977, even in rain, and anyone may walk behind them. It is a political act, with speeches in Spanish.
    active: true
