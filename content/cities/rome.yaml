name: Rome
otherNames: Roma
countryCode: IT
region: europe
lat: 41.8959
lon: 12.4823
timezone: Europe/Rome
tier: wanderer

places:
  - id: rome-suppli-roma
    name: Supplì Roma
    localName: I Supplì
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 41.8882
    lon: 12.4710
    address: Via di San Francesco a Ripa 137
    soloScore: 88
    socialScore: 31
    costLevel: 1
    costNote: Rice croquettes go by the piece and pizza by weight, so coins can cover a meal.
    durationMin: 20
    hours: Mon-Sat 10:00-21:00
    bestTime: Around noon, when batches leave the fryer faster than they can cool.
    whyAlone: You point at a supplì and a strip of marinara in this seatless fry shop, then eat on the Trastevere pavement like everyone else.
    safetyNote: The queue spills into a lane used by scooters and vans, so eat with your back to the wall.
  - id: rome-centrale-montemartini
    name: Centrale Montemartini
    categoryId: art
    interestIds: [museums, architecture]
    lat: 41.8669
    lon: 12.4781
    address: Via Ostiense 106
    soloScore: 94
    socialScore: 11
    costLevel: 2
    costNote: The ticket is cheaper than for its parent, the Capitoline Museums.
    durationMin: 90
    hours: Tue-Sun 09:00-19:00
    bestTime: A weekday after lunch, once the school parties have left the engine hall.
    whyAlone: White Roman marbles stand against the black diesel engines of an old power station, and you can often circle a statue with nobody else in the room.
    safetyNote: Via Ostiense is wide and fast; coming from Garbatella metro, take the footbridge and cross at the lights.
  - id: rome-ma-che-siete-venuti-a-fa
    name: Ma Che Siete Venuti a Fà
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 41.8917
    lon: 12.4692
    address: Via Benedetta 25
    soloScore: 61
    socialScore: 81
    costLevel: 2
    costNote: Small pours let you try several Italian breweries without a large bill.
    durationMin: 75
    hours: Daily 11:00-02:00
    bestTime: About 19:00, while there is still room to ask what is on the taps.
    whyAlone: The pub is so narrow that most drinkers end up in the lane, where asking what is in a neighbour's glass leads to beer talk and then football.
    safetyNote: Piazza Trilussa, round the corner, turns rowdy after midnight; tram stops and taxis are on Viale di Trastevere.
  - id: rome-bar-san-calisto
    name: Bar San Calisto
    categoryId: bars
    interestIds: [local-bars, cafes]
    lat: 41.8889
    lon: 12.4708
    address: Piazza di San Calisto 3
    soloScore: 58
    socialScore: 77
    costLevel: 1
    costNote: Pay at the till first for some of the cheapest bottled beer in central Rome.
    durationMin: 60
    hours: Daily 06:30-01:30
    bestTime: Early evening, as the card players hand the terrace over to the students.
    whyAlone: Chairs are too scarce for anyone to keep a table private, so pensioners, painters and students sit wherever one comes free and talk across it.
    safetyNote: Pickpockets work the standing crowd in the square at night, so keep your phone off the table.
  - id: rome-cinema-troisi
    name: Cinema Troisi
    categoryId: music
    interestIds: [cinema]
    lat: 41.8845
    lon: 12.4722
    address: Via Girolamo Induno 1
    soloScore: 91
    socialScore: 27
    costLevel: 2
    costNote: Seats cost no more than at an ordinary Roman cinema, with reductions for the young.
    durationMin: 130
    hours: Daily 11:00-24:00
    bestTime: The screening before dinner, leaving time for Testaccio across the bridge.
    whyAlone: Films run in their original language in a 1930s building revived by young Romans, and the study room upstairs keeps the foyer full of people on their own.
    safetyNote: After a late film head for Viale di Trastevere, since the Porta Portese side is shuttered and dark.
  - id: rome-non-catholic-cemetery
    name: Non-Catholic Cemetery
    localName: Cimitero Acattolico
    categoryId: history
    interestIds: [quiet-places, memorials]
    lat: 41.8763
    lon: 12.4795
    address: Via Caio Cestio 6
    soloScore: 96
    socialScore: 7
    costLevel: 1
    costNote: A small contribution towards the upkeep is asked for at the gate.
    durationMin: 60
    hours: Mon-Sat 09:00-17:00; Sun 09:00-13:00
    bestTime: An April morning, with wisteria on the walls and daisies in the old section.
    whyAlone: A bench faces Keats's grave with the Pyramid of Cestius behind it, and the only company likely to join you is one of the resident cats.
    safetyNote: The terraces are steep and gravelled, and the junction by Piramide station needs care on foot.
  - id: rome-appian-way
    name: Appian Way by bike
    localName: Centro Servizi Appia Antica
    categoryId: sport
    interestIds: [outdoors, cycling, ruins]
    lat: 41.8675
    lon: 12.5030
    address: Via Appia Antica 58
    soloScore: 84
    socialScore: 22
    costLevel: 2
    costNote: The road has no ticket; the park's visitor centre hires bikes by the hour or day.
    durationMin: 210
    hours: Daily 09:30-17:00
    bestTime: Sunday morning, when traffic on the first stretch is restricted.
    whyAlone: Past the tomb of Cecilia Metella the cars fall away, and you can stop at every broken monument under the pines without holding anyone up.
    safetyNote: The first two kilometres are walled and shared with cars; further on, walk the bike over the ancient basalt slabs.
    activityId: cycling
    difficulty: 2
  - id: rome-testaccio-market
    name: Testaccio Market
    localName: Mercato di Testaccio
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 41.8777
    lon: 12.4738
    address: Via Beniamino Franklin
    soloScore: 81
    socialScore: 47
    costLevel: 1
    costNote: A roll filled with braised beef costs a fraction of the same dish in a trattoria.
    durationMin: 60
    hours: Mon-Sat 07:00-15:30
    bestTime: Half past eleven, ahead of the architecture students' lunch break.
    whyAlone: Stalls put the old slaughterhouse district's stews and tripe into rolls, so one person can taste three Roman classics at the common tables in the middle.
    safetyNote: Don't hold a seat in the central court with your bag while you queue for food.
  - id: rome-stadio-olimpico
    name: Stadio Olimpico
    categoryId: sport
    interestIds: [live-sport]
    lat: 41.9340
    lon: 12.4547
    address: Viale dei Gladiatori
    soloScore: 63
    socialScore: 56
    costLevel: 3
    costNote: Corner seats in the Distinti are far cheaper than the side stands, and the ticket must match your passport.
    durationMin: 180
    bestTime: A Roma or Lazio home match, seated early enough for the anthem.
    whyAlone: Odd single seats remain between season-ticket holders after pairs have sold out, and a Roma goal gets you hugged by whoever owns the next one.
    safetyNote: Wear no club colours on derby day, when rival groups clash around Ponte Milvio and Ponte Duca d'Aosta.
  - id: rome-sant-eustachio
    name: Sant'Eustachio il Caffè
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 41.8982
    lon: 12.4754
    address: Piazza di Sant'Eustachio 82
    soloScore: 88
    socialScore: 30
    costLevel: 1
    costNote: Pay at the till and drink standing, since the tables outside cost a good deal more.
    durationMin: 15
    hours: Daily 07:30-24:00
    bestTime: Before nine, with the Senate's staff instead of the Pantheon's crowds.
    whyAlone: Coffee here is a three-minute ritual for one, whipped up behind a screen and sugared unless you say otherwise.
    safetyNote: Keep a hand on your wallet in the crush between the till and the bar.
  - id: rome-palazzo-massimo
    name: Palazzo Massimo alle Terme
    categoryId: art
    interestIds: [museums, ruins]
    lat: 41.9013
    lon: 12.4983
    address: Largo di Villa Peretti 2
    soloScore: 93
    socialScore: 10
    costLevel: 2
    costNote: The same ticket admits you to the National Roman Museum's other sites.
    durationMin: 120
    hours: Tue-Sun 09:30-19:00
    bestTime: Late afternoon, starting on the top floor.
    whyAlone: You can often sit quite alone inside Livia's painted garden room, a few hundred metres from the busiest station in Italy.
    safetyNote: The pavements around Termini are the city's worst for pickpockets and get rougher after dark.
  - id: rome-san-clemente
    name: Basilica di San Clemente
    categoryId: history
    interestIds: [architecture, sacred-sites, ruins]
    lat: 41.8893
    lon: 12.4976
    address: Via Labicana 95
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: The church is free, and the excavations take a timed ticket bought online.
    durationMin: 60
    hours: Mon-Sat 09:00-12:30, 14:00-18:00; Sun 12:00-18:00
    bestTime: The first slot of the day, before guided parties block the passages.
    whyAlone: The Roman alleys two churches down are one person wide, and you need silence to follow the sound of the buried stream.
    safetyNote: The lowest level is damp, dim and uneven, with no quick way out.
  - id: rome-il-goccetto
    name: Il Goccetto
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 41.8974
    lon: 12.4676
    address: Via dei Banchi Vecchi 14
    soloScore: 59
    socialScore: 76
    costLevel: 2
    costNote: Dozens of wines are chalked up by the glass, so you need never buy a bottle.
    durationMin: 75
    hours: Mon 17:00-24:00; Tue-Sat 12:00-24:00
    bestTime: From seven, when the crowd spreads out of the door.
    whyAlone: There are so few tables that most people drink on the step among the parked scooters, where one group runs into the next.
    safetyNote: Taxis squeeze down this lane right behind the drinkers' heels.
  - id: rome-giardino-aranci
    name: Giardino degli Aranci
    categoryId: nature
    interestIds: [viewpoints, parks]
    lat: 41.8851
    lon: 12.4805
    address: Piazza Pietro d'Illiria
    soloScore: 85
    socialScore: 18
    costLevel: 1
    costNote: The garden and Santa Sabina next door both cost nothing.
    durationMin: 40
    hours: Daily 07:00-18:00
    bestTime: Early morning, with the sun on St Peter's dome; the gates close later in summer.
    whyAlone: Couples take the terrace at sunset, but at breakfast time the benches under the pines belong to readers and dog walkers.
    safetyNote: The cobbled Clivo di Rocca Savella down to the river is slippery and often deserted.
  - id: rome-da-remo
    name: Pizzeria Da Remo
    categoryId: food
    interestIds: [local-classics]
    lat: 41.8806
    lon: 12.4754
    address: Piazza di Santa Maria Liberatrice 44
    soloScore: 58
    socialScore: 48
    costLevel: 1
    costNote: A pizza, a supplì and a small beer make one of the cheapest sit-down dinners in Rome.
    durationMin: 50
    hours: Mon-Sat 19:00-24:00
    bestTime: On the stroke of seven, the only time that a table for one is easy.
    whyAlone: You tick your order on a paper slip and the wafer-thin pizza is sized for one, so neither Italian nor a companion is needed.
    safetyNote: Testaccio's clubs get rowdy much later; Via Marmorata is the lit way to Piramide metro.
  - id: rome-freni
    name: Freni e Frizioni
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 41.8912
    lon: 12.4712
    address: Via del Politeama 4
    soloScore: 50
    socialScore: 75
    costLevel: 2
    costNote: At aperitivo time a cocktail comes with enough food to put off dinner.
    durationMin: 90
    hours: Daily 18:30-02:00
    bestTime: A warm evening from half past seven.
    whyAlone: This former garage empties onto a small raised square where everybody perches on one wall, visitors and students mixed together.
    safetyNote: Go home along the upper embankment, not the unlit towpath below it.
