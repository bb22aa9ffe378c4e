name: Porto
otherNames: Oporto
countryCode: PT
region: europe
lat: 41.1466
lon: -8.6111
timezone: Europe/Lisbon
tier: wanderer

places:
  - id: porto-gazela
    name: Cervejaria Gazela
    categoryId: food
    interestIds: [counter-dining, local-classics, beer]
    lat: 41.1446
    lon: -8.6066
    address: Travessa do Cimo de Vila 4
    soloScore: 92
    socialScore: 53
    costLevel: 1
    costNote: Two cachorrinhos and a fino still come to less than a restaurant main.
    durationMin: 35
    hours: Mon-Sat 12:00-22:30
    bestTime: Mid-afternoon, the only lull at the counter.
    whyAlone: Stools ring the grill where thin, spicy hot dogs are pressed and chopped into bites, and a party of one slips in while groups wait.
    safetyNote: Rua do Cimo de Vila turns seedy late; leave by Praça da Batalha.
  - id: porto-adega-sports
    name: Adega Sports Bar
    categoryId: bars
    interestIds: [beer, live-sport, games]
    lat: 41.1497
    lon: -8.6139
    address: Rua de José Falcão
    soloScore: 54
    socialScore: 75
    costLevel: 2
    costNote: Big beers are priced for backpackers, with nothing to pay for the match.
    durationMin: 120
    hours: Daily 17:00-02:00
    bestTime: Half an hour before an FC Porto kick-off.
    whyAlone: Travellers come in singly to find their own team on one of the screens, and end up shouting at it with whoever else did.
    safetyNote: Pub crawls pass through later on, so keep your glass in sight.
  - id: porto-piolho
    name: Café Piolho
    localName: Café Âncora d'Ouro (Piolho)
    categoryId: bars
    interestIds: [local-bars, historic-cafes, shared-tables]
    lat: 41.1469
    lon: -8.6166
    address: Praça de Parada Leitão 45
    soloScore: 57
    socialScore: 74
    costLevel: 1
    costNote: Draught beer is kept at what students will pay.
    durationMin: 75
    hours: Mon-Sat 08:00-02:00
    bestTime: Thursday night in term time, when the square fills with people standing about.
    whyAlone: Tables are pushed into long rows beneath plaques left by graduating medics, so you sit down in the middle of somebody's conversation.
    safetyNote: Go round the Cordoaria garden after midnight instead of cutting through it.
  - id: porto-batalha
    name: Batalha Centro de Cinema
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 41.1454
    lon: -8.6068
    address: Praça da Batalha 47
    soloScore: 94
    socialScore: 18
    costLevel: 1
    costNote: The city runs it, and seats are well under commercial prices.
    durationMin: 130
    hours: Wed-Sun 15:00-23:00
    bestTime: Arrive early for an evening film to see the uncovered Júlio Pomar frescoes.
    whyAlone: A restored 1940s picture house whose retrospectives draw lone regulars, with a film library upstairs for the wait.
    safetyNote: People sleep rough around the square; São Bento station is five minutes down Rua 31 de Janeiro.
  - id: porto-photography-centre
    name: Portuguese Centre of Photography
    localName: Centro Português de Fotografia
    categoryId: art
    interestIds: [museums, photography]
    lat: 41.1447
    lon: -8.6158
    address: Largo Amor de Perdição
    soloScore: 91
    socialScore: 12
    costLevel: 1
    costNote: Both the exhibitions and the camera collection are without charge.
    durationMin: 60
    hours: Tue-Fri 10:00-18:00; Sat,Sun 15:00-19:00
    bestTime: A weekday morning, while the queues are all at the Clérigos tower.
    whyAlone: Prints hang in the granite cells of the old prison, and you can stand by yourself at the barred window where Camilo Castelo Branco wrote.
    safetyNote: Iron gates have raised sills that catch the foot, and the building is cold in winter.
  - id: porto-grahams
    name: Graham's Port Lodge
    categoryId: history
    interestIds: [guided-walks, wine]
    lat: 41.1372
    lon: -8.6240
    address: Rua do Agro 141, Vila Nova de Gaia
    soloScore: 67
    socialScore: 55
    costLevel: 3
    costNote: Tours are by reservation, priced by the age of the ports you choose to taste.
    durationMin: 120
    hours: Daily 10:00-17:30
    bestTime: The first tour after lunch, so that you taste on a full stomach.
    whyAlone: You walk the working 1890 lodge in a small group and get your own row of glasses afterwards, with neighbours to compare tawnies with.
    safetyNote: Port is about twenty per cent alcohol and the cobbled lane back to the river is steep.
  - id: porto-palacio-de-cristal
    name: Crystal Palace Gardens
    localName: Jardins do Palácio de Cristal
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 41.1474
    lon: -8.6257
    address: Rua de Dom Manuel II
    soloScore: 84
    socialScore: 20
    costLevel: 1
    costNote: Only the climb over the pavilion's dome needs a ticket.
    durationMin: 75
    hours: Daily 08:00-19:00
    bestTime: Late afternoon, with the sun over the river mouth; gates shut later in summer.
    whyAlone: Terraces step down towards the Douro, each with a bench or turret that fits one, and peacocks wander past while you read.
    safetyNote: Some terrace walls are only knee-high above long drops.
  - id: porto-bolhao
    name: Mercado do Bolhão
    categoryId: markets
    interestIds: [local-markets, seafood, wine]
    lat: 41.1493
    lon: -8.6070
    address: Rua Formosa 322
    soloScore: 80
    socialScore: 47
    costLevel: 2
    costNote: Oysters by the piece and wine by the glass add up faster than you expect.
    durationMin: 60
    hours: Mon-Fri 08:00-20:00; Sat 08:00-18:00
    bestTime: About 10:00, when the fish stalls are full and the aisles are not.
    whyAlone: Stalls sell cheese, tinned fish and shellfish in single helpings, so one person can graze a whole lunch with a glass in hand.
    safetyNote: Thieves favour the crush at the metro exit on the Santa Catarina side.
  - id: porto-matosinhos-surf
    name: Matosinhos surf schools
    localName: Praia de Matosinhos
    categoryId: sport
    interestIds: [outdoors, surfing, waterfronts]
    lat: 41.1765
    lon: -8.6930
    address: Avenida General Norton de Matos, Matosinhos
    soloScore: 61
    socialScore: 78
    costLevel: 3
    costNote: A shared lesson comes with a thick wetsuit, and packs of several cut the rate.
    durationMin: 150
    hours: Daily 09:00-18:00
    bestTime: A morning lesson, followed by sardines from the street grills by the harbour.
    whyAlone: You can reach this wide, sheltered break by metro, and the schools send beginners down the sand in pairs, carrying two boards between them.
    safetyNote: Water quality drops beside the port after heavy rain; read the notices before going in.
    activityId: surfing
    difficulty: 1
