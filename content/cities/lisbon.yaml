name: Lisbon
otherNames: Lisboa
countryCode: PT
region: europe
lat: 38.7139
lon: -9.1394
timezone: Europe/Lisbon
tier: free

places:
  - id: lisbon-galeto
    name: Galeto
    categoryId: food
    interestIds: [counter-dining, local-classics, design]
    lat: 38.7355
    lon: -9.1449
    address: Avenida da República 14
    soloScore: 95
    socialScore: 33
    costLevel: 2
    costNote: Sandwiches and soups are modest, and prices step up late at night.
    durationMin: 50
    hours: Daily 07:30-03:00
    bestTime: After 22:00, when theatregoers and shift workers take the stools.
    whyAlone: The whole 1960s dining room is one winding counter, so everybody eats side by side and a single stool comes free long before a pair.
    safetyNote: Saldanha metro shuts at about 01:00, before the kitchen does; order a car from your stool.
  - id: lisbon-gambrinus
    name: Gambrinus
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 38.7154
    lon: -9.1397
    address: Rua das Portas de Santo Antão 23
    soloScore: 91
    socialScore: 42
    costLevel: 4
    costNote: Shellfish is priced by the kilo; croquettes and a beer at the bar keep the bill in hand.
    durationMin: 60
    hours: Daily 12:00-24:00
    bestTime: Around 18:00, in the gap between the long lunches and dinner.
    whyAlone: Regulars skip the formal rooms for the polished bar, where one croquette with mustard is served with the same ceremony as a lobster.
    safetyNote: Touts for other restaurants work this street; keep walking to the wooden door at number 23.
  - id: lisbon-bifanas-do-afonso
    name: As Bifanas do Afonso
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 38.7115
    lon: -9.1355
    address: Rua da Madalena 146
    soloScore: 87
    socialScore: 36
    costLevel: 1
    costNote: A pork roll and a small beer can be paid for in coins.
    durationMin: 30
    hours: Mon-Fri 08:00-18:30; Sat 09:00-13:30
    bestTime: Before 11:00, while the queue is still short.
    whyAlone: There are no tables to ask for. The pork is forked from the pan into a roll, and you eat it on the little square outside with everyone else.
    safetyNote: The queue stands on a narrow pavement beside passing buses, so stay against the wall.
  - id: lisbon-ze-dos-cornos
    name: Zé dos Cornos
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 38.7142
    lon: -9.1361
    address: Beco dos Surradores 5
    soloScore: 58
    socialScore: 74
    costLevel: 2
    costNote: Ask for a half portion of the ribs, and bring cash.
    durationMin: 60
    hours: Mon-Wed 12:00-16:00; Thu,Fri 12:00-16:00, 19:00-22:00; Sat 12:00-16:00
    bestTime: Noon on a weekday, ahead of the line down the steps.
    whyAlone: You are put on whichever stool is free at the shared tables, and it is hard to stay formal with neighbours who are also eating ribs by hand.
    safetyNote: It is up a stepped alley from Martim Moniz, where pickpockets watch the tram queue.
  - id: lisbon-ler-devagar
    name: Ler Devagar
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 38.7025
    lon: -9.1783
    address: LX Factory, Rua Rodrigues de Faria 103
    soloScore: 88
    socialScore: 29
    costLevel: 1
    costNote: Browsing costs nothing, and one coffee buys a table among the shelves.
    durationMin: 60
    hours: Daily 11:00-21:00
    bestTime: A weekday evening, once the people taking photographs have gone.
    whyAlone: Books climb to the roof of an old print works, and you can read for an hour on the gantry of the rotary press without being moved on.
    safetyNote: The metal stairs are steep; zip your bag for the crowded 15E tram back.
  - id: lisbon-palacio-galveias
    name: Palácio Galveias Library
    localName: Biblioteca Palácio Galveias
    categoryId: coffee
    interestIds: [libraries, quiet-places]
    lat: 38.7413
    lon: -9.1438
    address: Campo Pequeno
    soloScore: 96
    socialScore: 11
    costLevel: 1
    costNote: It is a municipal library, so a seat needs neither card nor ticket.
    durationMin: 90
    hours: Mon-Sat 10:00-18:00
    bestTime: Opening time, before students claim the desks by the windows.
    whyAlone: A seventeenth-century palace where each reader gets a desk under painted ceilings, with peacocks in the walled garden for the break.
    safetyNote: Take your laptop with you when you go out to the garden kiosk.
  - id: lisbon-versailles
    name: Pastelaria Versailles
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 38.7356
    lon: -9.1456
    address: Avenida da República 15A
    soloScore: 86
    socialScore: 27
    costLevel: 2
    costNote: Coffee and cake cost less standing at the counter than seated.
    durationMin: 40
    hours: Daily 07:30-22:00
    bestTime: About 17:00, when the neighbourhood comes in for tea and toast.
    whyAlone: Elderly regulars have taken their tea singly under these mirrors since 1922, and the long glass counter lets you order by pointing.
    safetyNote: A cycle lane runs along the avenue; look both ways as you leave the pavement.
  - id: lisbon-ginjinha-sem-rival
    name: Ginjinha Sem Rival
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 38.7151
    lon: -9.1394
    address: Rua das Portas de Santo Antão 7
    soloScore: 78
    socialScore: 62
    costLevel: 1
    costNote: A glass costs small change, with or without the cherries.
    durationMin: 15
    hours: Daily 09:00-24:00
    bestTime: Just after offices close, when a knot of drinkers forms at the door.
    whyAlone: The shop is barely wider than its marble counter, so you carry your sour-cherry liqueur into the street and sip it beside whoever was served before you.
    safetyNote: Men around Rossio mutter offers of drugs; a flat no without stopping ends it.
  - id: lisbon-pavilhao-chines
    name: Pavilhão Chinês
    categoryId: bars
    interestIds: [cocktails, games]
    lat: 38.7158
    lon: -9.1465
    address: Rua Dom Pedro V 89
    soloScore: 74
    socialScore: 41
    costLevel: 3
    costNote: Cocktails are at hotel-bar prices; a pot of tea is the thrifty order.
    durationMin: 75
    hours: Mon-Sat 18:00-02:00; Sun 21:00-02:00
    bestTime: Soon after opening, when you can walk through all five rooms.
    whyAlone: Cabinets of toy soldiers, helmets and model planes fill every wall of this former grocery, which gives a lone drinker a full hour of looking.
    safetyNote: The door stays shut, so ring the bell; Rato metro is ten minutes along a lit main street.
  - id: lisbon-duque-brewpub
    name: Duque Brewpub
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 38.7134
    lon: -9.1422
    address: Calçada do Duque 51
    soloScore: 72
    socialScore: 68
    costLevel: 2
    costNote: Dearer than an ordinary imperial, with small pours for working along the taps.
    durationMin: 75
    hours: Daily 16:00-24:00
    bestTime: Dusk, when drinkers move out on to the steps and the castle lights up.
    whyAlone: The taps are all Portuguese and the room is tiny, so asking what to try next usually draws an opinion from the next stool too.
    safetyNote: The long stairway down to Rossio is polished limestone and slick after rain.
  - id: lisbon-cinemateca
    name: Cinemateca Portuguesa
    localName: Cinemateca Portuguesa – Museu do Cinema
    categoryId: music
    interestIds: [cinema]
    lat: 38.7209
    lon: -9.1488
    address: Rua Barata Salgueiro 39
    soloScore: 94
    socialScore: 16
    costLevel: 1
    costNote: A ticket costs about half of a multiplex seat.
    durationMin: 120
    hours: Mon-Sat 14:30-23:30
    bestTime: The early evening screening, after a look round the bookshop upstairs.
    whyAlone: Half the room came alone for the archive print, and nobody talks until the lights are up.
    safetyNote: The office streets empty after the late film; Avenida metro is five minutes downhill.
  - id: lisbon-tasca-do-chico
    name: A Tasca do Chico
    categoryId: music
    interestIds: [live-music, traditional-music, shared-tables]
    lat: 38.7116
    lon: -9.1442
    address: Rua do Diário de Notícias 39
    soloScore: 59
    socialScore: 76
    costLevel: 2
    costNote: No set dinner as in the grand fado houses, but expect a minimum spend in cash.
    durationMin: 90
    hours: Daily 19:00-02:00
    bestTime: Queue before the door opens to get a bench for the first singers.
    whyAlone: Strangers are wedged together on the benches, hushed for three fados and then left to talk until the lights dip for the next singer.
    safetyNote: Bairro Alto's lanes are packed by midnight; carry your phone in a front pocket.
  - id: lisbon-b-leza
    name: B.Leza
    categoryId: music
    interestIds: [dancing, live-music, clubs]
    lat: 38.7055
    lon: -9.1474
    address: Cais da Ribeira Nova, Armazém B
    soloScore: 43
    socialScore: 84
    costLevel: 2
    costNote: The door charge varies with the band, and drinks are extra.
    durationMin: 180
    hours: Thu-Sat 22:30-04:00; Sun 19:00-01:00
    bestTime: Sunday, which usually opens early with a kizomba class.
    whyAlone: At Lisbon's Cape Verdean dance hall people change partners with each song, and standing near the floor is taken as willingness to be asked.
    safetyNote: The quay behind the railway is dark and unfenced; have a car meet you at the door.
    activityId: dancing
    difficulty: 2
  - id: lisbon-tejo-bar
    name: Tejo Bar
    categoryId: music
    interestIds: [live-music, local-bars, traditional-music]
    lat: 38.7129
    lon: -9.1269
    address: Beco do Vigário 1
    soloScore: 61
    socialScore: 83
    costLevel: 2
    costNote: Drinks are simply priced; keep a note back for the musicians.
    durationMin: 120
    hours: Daily 22:00-02:00
    bestTime: Towards midnight, when players drop in after their restaurant sets.
    whyAlone: A guitar goes round a room the size of a kitchen, knees touch, and someone will show you how to applaud by rubbing your hands so the neighbours can sleep.
    safetyNote: Alfama's alleys confuse phone maps; go downhill to Santa Apolónia for a taxi.
  - id: lisbon-gulbenkian-cam
    name: Gulbenkian Modern Art Centre
    localName: Centro de Arte Moderna Gulbenkian
    categoryId: art
    interestIds: [galleries, contemporary-art, parks]
    lat: 38.7358
    lon: -9.1541
    address: Rua Marquês de Fronteira 2
    soloScore: 92
    socialScore: 17
    costLevel: 2
    costNote: Exhibitions are ticketed, while the garden around them is open to all.
    durationMin: 150
    hours: Mon,Wed,Thu,Fri,Sun 10:00-18:00; Sat 10:00-21:00
    bestTime: The late opening on Saturday, after an hour among the ponds.
    whyAlone: You can alternate Portuguese modernists with a garden of concrete paths that end in hidden benches, and take as long over either as you like.
    safetyNote: The garden gates shut around sunset, so leave by the São Sebastião side after dark.
  - id: lisbon-casa-fernando-pessoa
    name: Casa Fernando Pessoa
    categoryId: art
    interestIds: [museums, house-museums, libraries]
    lat: 38.7168
    lon: -9.1626
    address: Rua Coelho da Rocha 16
    soloScore: 93
    socialScore: 14
    costLevel: 2
    costNote: One of the cheaper museum tickets in town, covering all three floors.
    durationMin: 75
    hours: Tue-Sun 10:00-18:00
    bestTime: Late morning, with lunch afterwards in Campo de Ourique market.
    whyAlone: The last home of a poet who invented his own company is mostly things to read, down to the notes in his books, and that is done best unhurried.
    safetyNote: Tram 28 stops nearby and is the city's best-known pickpocket route; the 25 is calmer.
  - id: lisbon-mude
    name: MUDE Design Museum
    localName: MUDE – Museu do Design
    categoryId: art
    interestIds: [museums, design]
    lat: 38.7090
    lon: -9.1369
    address: Rua Augusta 24
    soloScore: 89
    socialScore: 15
    costLevel: 2
    costNote: The long-term display and the temporary shows can be bought separately.
    durationMin: 90
    hours: Tue-Sun 10:00-18:00
    bestTime: A wet afternoon, when the rest of the Baixa is sheltering in shops.
    whyAlone: Chairs and couture stand in the stripped concrete shell of a bank, and you may have a whole floor to yourself a few steps from the busiest street in town.
    safetyNote: Crowds that stop for buskers on Rua Augusta attract bag-dippers.
  - id: lisbon-walker
    name: Lisbon Walker
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 38.7081
    lon: -9.1378
    address: Praça do Comércio, at the corner of Rua do Arsenal
    soloScore: 62
    socialScore: 78
    costLevel: 2
    costNote: Walks have a fixed fee, so there is no haggling over tips at the end.
    durationMin: 180
    bestTime: Your first morning; book ahead, as the theme and departures change by day.
    whyAlone: Three hours of climbing through the Baixa and Alfama with a history-minded guide sorts out the hills and often leaves you with company for lunch.
    safetyNote: The route is cobbles and stairs throughout, so wear soles that grip.
  - id: lisbon-prazeres
    name: Prazeres Cemetery
    localName: Cemitério dos Prazeres
    categoryId: history
    interestIds: [architecture, memorials, quiet-places]
    lat: 38.7140
    lon: -9.1703
    address: Praça São João Bosco
    soloScore: 92
    socialScore: 5
    costLevel: 1
    costNote: Nothing is charged at the gate, where the 28 tram ends.
    durationMin: 70
    hours: Daily 09:00-16:30
    bestTime: A clear morning, for the view of the bridge from the far wall.
    whyAlone: Numbered streets of little stone houses, some with lace curtains, run under old cypresses, and the only other walkers are cats.
    safetyNote: Outer rows are deserted and some vaults are crumbling; do not step inside them.
  - id: lisbon-carmo
    name: Carmo Convent
    localName: Convento do Carmo
    categoryId: history
    interestIds: [architecture, ruins, museums]
    lat: 38.7121
    lon: -9.1404
    address: Largo do Carmo
    soloScore: 83
    socialScore: 19
    costLevel: 2
    costNote: The ticket takes in the archaeology rooms in the apse.
    durationMin: 50
    hours: Mon-Sat 10:00-18:00
    bestTime: The first half hour, when the nave is nearly empty.
    whyAlone: The 1755 earthquake left the arches holding up only sky, and the entrance steps are a good place to sit and look at them for longer than a companion would allow.
    safetyNote: With no roof there is neither shade nor shelter, and the worn steps get greasy when wet.
  - id: lisbon-senhora-do-monte
    name: Miradouro da Senhora do Monte
    categoryId: nature
    interestIds: [viewpoints]
    lat: 38.7192
    lon: -9.1328
    address: Largo do Monte, Graça
    soloScore: 79
    socialScore: 44
    costLevel: 1
    costNote: The view costs only the climb; settle any tuk-tuk fare before getting in.
    durationMin: 40
    hours: Daily 07:00-22:00
    bestTime: Early morning for quiet, or sunset for buskers and a crowd.
    whyAlone: One person can always find a gap at the railing, and the tiled panel lets you work out every hill and dome you have walked that day.
    safetyNote: After dark go down through Largo da Graça, not by the empty stairways towards Intendente.
  - id: lisbon-cacilhas-ferry
    name: Cacilhas ferry
    localName: Terminal Fluvial do Cais do Sodré
    categoryId: nature
    interestIds: [waterfronts, boats, viewpoints]
    lat: 38.7050
    lon: -9.1455
    address: Cais do Sodré ferry terminal
    soloScore: 87
    socialScore: 18
    costLevel: 1
    costNote: It is an ordinary commuter fare, loaded on the same card as the metro.
    durationMin: 60
    hours: Daily 06:00-24:00
    bestTime: Cross before sunset and come back as the city lights come on.
    whyAlone: Ten minutes among commuters gazing out of the windows gives you the whole of Lisbon from the Tagus, with no commentary and no couples' cruise.
    safetyNote: The old Ginjal quay on the far bank has unguarded edges and building works; obey the barriers.
  - id: lisbon-estufa-fria
    name: Estufa Fria
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 38.7290
    lon: -9.1553
    address: Parque Eduardo VII
    soloScore: 90
    socialScore: 12
    costLevel: 1
    costNote: A small municipal ticket admits you to the cold, warm and cactus houses.
    durationMin: 60
    hours: Tue-Sun 10:00-17:00
    bestTime: Midday in summer, when the slatted roof keeps it cool.
    whyAlone: Tree ferns fill an old quarry, and its stepping stones and grotto paths are only wide enough for one anyway.
    safetyNote: The park around it is best left before nightfall, when its paths empty.
  - id: lisbon-vertigo
    name: Vertigo Climbing Center
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 38.7398
    lon: -9.1017
    address: Avenida Infante Dom Henrique, Edifício Beira Rio, Marvila
    soloScore: 81
    socialScore: 66
    costLevel: 2
    costNote: Buy a day pass at the desk and add shoe hire.
    durationMin: 120
    hours: Mon-Fri 10:00-22:00; Sat,Sun 10:00-20:00
    bestTime: Weekday evenings for company, early afternoon for empty walls.
    whyAlone: Bouldering in this Marvila warehouse needs no belayer, and people resting on the mats swap advice in Portuguese and English alike.
    safetyNote: The dockside avenue has fast lorries and few walkers at night, so take a bus or car back.
    activityId: climbing
    difficulty: 1
  - id: lisbon-guia-crag
    name: Guia sea cliffs
    localName: Farol da Guia
    categoryId: sport
    interestIds: [outdoors, climbing]
    lat: 38.6953
    lon: -9.4460
    address: Avenida Nossa Senhora do Cabo, Cascais
    soloScore: 31
    socialScore: 63
    costLevel: 1
    costNote: The crag costs just the train to Cascais, unless you hire a guide to belay.
    durationMin: 240
    hours: Daily 09:00-17:30
    bestTime: A dry winter weekend, when the south-facing rock is warm and local climbers are out.
    whyAlone: The bolted limestone under the lighthouse is Lisbon's home crag. Routes are close together, so an experienced climber with gear can ask to join a rope.
    safetyNote: Never climb unroped; salt corrodes bolts, and a big swell reaches the foot of the cliff.
    activityId: climbing
    difficulty: 3
  - id: lisbon-carcavelos
    name: Carcavelos surf schools
    localName: Praia de Carcavelos
    categoryId: sport
    interestIds: [outdoors, surfing, waterfronts]
    lat: 38.6792
    lon: -9.3360
    address: Avenida Marginal, Carcavelos
    soloScore: 60
    socialScore: 79
    costLevel: 3
    costNote: Group lessons include board and wetsuit and cost far less than private ones.
    durationMin: 180
    hours: Daily 09:00-18:00
    bestTime: Spring and autumn mornings, for waves small enough to learn on.
    whyAlone: The schools under the promenade put single bookings into groups, and falling off in a row makes for easy talk on the train back to Cais do Sodré.
    safetyNote: Winter swells break hard and lifeguard cover is thinner then; stay by your instructor.
    activityId: surfing
    difficulty: 1
  - id: lisbon-piscina-oceanica
    name: Oeiras ocean pool
    localName: Piscina Oceânica de Oeiras
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 38.6774
    lon: -9.3185
    address: Estrada Marginal, Praia da Torre, Oeiras
    soloScore: 73
    socialScore: 28
    costLevel: 2
    costNote: Half-day and weekday tickets are the cheaper ones.
    durationMin: 180
    bestTime: Weekday mornings in summer; it is shut from autumn until late spring.
    whyAlone: Seawater, diving boards and a lounger for one make a day by the Atlantic without the surf, with the boats of Oeiras marina to watch between swims.
    safetyNote: The breeze off the estuary hides how strong the sun is; keep clear of the water under the boards.
    activityId: swimming
    difficulty: 1
  - id: lisbon-sao-domingos
    name: Church of São Domingos
    localName: Igreja de São Domingos
    categoryId: baths
    interestIds: [quiet-places, sacred-sites]
    lat: 38.7147
    lon: -9.1383
    address: Largo de São Domingos
    soloScore: 91
    socialScore: 6
    costLevel: 1
    costNote: There is no ticket desk, only a box for candles.
    durationMin: 25
    hours: Daily 07:30-19:00
    bestTime: Early afternoon, between the Masses.
    whyAlone: The pillars were left cracked and scorched after the fire of 1959, and people slip in from Rossio one at a time to sit among them.
    safetyNote: Keep your bag on your lap in the back pews, where sightseers pass constantly.
  - id: lisbon-amoreiras-reservoir
    name: Mãe d'Água reservoir
    localName: Reservatório da Mãe d'Água das Amoreiras
    categoryId: baths
    interestIds: [quiet-places, architecture, science]
    lat: 38.7213
    lon: -9.1557
    address: Praça das Amoreiras 10
    soloScore: 89
    socialScore: 9
    costLevel: 1
    costNote: The plain morning visit is cheap; the projection shows later on are sold apart.
    durationMin: 40
    hours: Tue-Sun 10:00-13:30
    bestTime: Morning, before the hall is darkened for light shows.
    whyAlone: The aqueduct ends in a vaulted stone hall with a deep, clear tank, and without conversation you hear nothing but the water trickling in.
    safetyNote: The stair to the roof terrace is narrow, low and dimly lit.
  - id: lisbon-feira-da-ladra
    name: Feira da Ladra
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 38.7153
    lon: -9.1257
    address: Campo de Santa Clara
    soloScore: 82
    socialScore: 45
    costLevel: 1
    costNote: Sellers on blankets want small notes and will come down a little.
    durationMin: 90
    hours: Tue,Sat 09:00-17:00
    bestTime: Tuesday before 11:00, as many pack up after lunch.
    whyAlone: Sifting boxes of fado records and colonial postcards behind the Pantheon is slow work, and here nobody is waiting for you to finish.
    safetyNote: Old wall tiles on sale may have been prised off buildings; leave them, and watch your pockets.
  - id: lisbon-cooking-lisbon
    name: Cooking Lisbon
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 38.7272
    lon: -9.1413
    address: Rua Bernardim Ribeiro 9
    soloScore: 57
    socialScore: 91
    costLevel: 4
    costNote: The class is booked per head and includes the meal and its wine.
    durationMin: 210
    bestTime: An evening class early in your stay, reserved a few days ahead.
    whyAlone: The salt cod and the chopping are divided among a small group, who then sit down to eat what they made with a few bottles open.
    safetyNote: Mention allergies when booking, since shellfish, egg and pork turn up in most menus.
    activityId: cooking
    difficulty: 1
  - id: lisbon-campo-de-ourique-market
    name: Mercado de Campo de Ourique
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 38.7160
    lon: -9.1668
    address: Rua Coelho da Rocha 104
    soloScore: 77
    socialScore: 46
    costLevel: 2
    costNote: You pay stall by stall, generally less than at the big riverside food hall.
    durationMin: 60
    hours: Daily 10:00-23:00
    bestTime: Before 13:00, while the fishmongers and fruit sellers are still trading.
    whyAlone: It is small enough to fetch a plate and still find a seat without someone to hold it, and the people around you mostly live in the next streets.
    safetyNote: No metro serves the district and trams thin out at night, so plan on a bus or taxi.

meetups:
  - id: lisbon-correr-lisboa
    title: Correr Lisboa Tuesday run
    type: run
    venue: Cidade Universitária, by the Estádio Universitário
    lat: 38.7528
    lon: -9.1600
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 19:15
    durationMin: 75
    expectations: A free club run with no sign-up, away by about half past seven. Our pin marks the campus and not the spot, so get the meeting point from the club's page before you go.
    active: true
  - id: lisbon-massa-critica
    title: Massa Crítica bike ride
    type: other
    venue: Marquês de Pombal, at the foot of Parque Eduardo VII
    lat: 38.7262
    lon: -9.1505
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 19:00
    durationMin: 120
    expectations: Cyclists gather above the roundabout and ride slowly through Lisbon by a route agreed on the spot. You need your own bike and lights, and winter turnouts are small.
    active: true

  - id: lisbon-shortcutz
    title: Shortcutz short film night
    type: other
    venue: Sociedade de Instrução Guilherme Cossoul, Rua Nova da Piedade 66
    lat: 38.7141
    lon: -9.1531
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 21:30
    durationMin: 105
    expectations: Three short films are shown free, often with their makers there to talk in Portuguese. It has moved more than once since 2010, so look at its page first, above all in summer.
    active: true
