name: São Paulo
countryCode: BR
region: south-america
lat: -23.5614
lon: -46.6559
timezone: America/Sao_Paulo
tier: wanderer

places:
  - id: sao-paulo-estadao
    name: Estadão Bar e Lanches
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: -23.5487
    lon: -46.6425
    address: Viaduto Nove de Julho 193
    soloScore: 91
    socialScore: 35
    costLevel: 1
    costNote: One roast pork sandwich is a full meal at snack-bar prices.
    durationMin: 30
    hours: Daily 00:00-24:00
    bestTime: Mid-afternoon, between the office lunch and the night shift.
    whyAlone: Taxi drivers, reporters and police officers eat pernil elbow to elbow at the counter, nearly all of them alone and served within two minutes.
    safetyNote: It never shuts, but after dark the centre is a place to reach by car, door to door.

  - id: sao-paulo-ims-paulista
    name: IMS Paulista
    localName: Instituto Moreira Salles
    categoryId: art
    interestIds: [galleries, photography, libraries]
    lat: -23.5560
    lon: -46.6620
    address: Avenida Paulista 2424
    soloScore: 94
    socialScore: 17
    costLevel: 1
    costNote: Exhibitions and the library are free, and only the cinema sells tickets.
    durationMin: 110
    hours: Tue-Sun 10:00-20:00
    bestTime: Around 18:00, to see the avenue's lights come on from the open terrace.
    whyAlone: Escalators lift you off Paulista into a glass tower of photography, with a library where you can pull photobooks off the shelves for hours.
    safetyNote: Cyclists snatch phones along the avenue, so finish with your map before going down.

  - id: sao-paulo-sesc-pompeia
    name: Sesc Pompeia
    categoryId: history
    interestIds: [architecture, design, libraries]
    lat: -23.5257
    lon: -46.6835
    address: Rua Clélia 93
    soloScore: 87
    socialScore: 41
    costLevel: 1
    costNote: Anyone may wander in, concerts are subsidised, and the pool is for members.
    durationMin: 100
    hours: Tue-Sat 10:00-21:00; Sun 10:00-18:00
    bestTime: Late on a weekday afternoon, staying on if there is a concert.
    whyAlone: Lina Bo Bardi turned a drum factory into a public living room with a hearth and an indoor stream. People read, doze and play chess with no need to buy anything.
    safetyNote: When Palmeiras play at home nearby the streets jam with fans and cars are hard to get.

  - id: sao-paulo-canto-da-ema
    name: Canto da Ema
    categoryId: music
    interestIds: [dancing, traditional-music, live-music]
    lat: -23.5627
    lon: -46.6963
    address: Avenida Brigadeiro Faria Lima 364, Pinheiros
    soloScore: 45
    socialScore: 88
    costLevel: 2
    costNote: The cover varies with the band, and dancers spend little at the bar.
    durationMin: 180
    hours: Wed,Thu 20:30-01:00; Fri,Sat 22:30-04:00; Sun 19:00-24:00
    bestTime: Sunday, which starts early enough to catch the metro home.
    whyAlone: Forró regulars turn up without partners and change with every few songs from the accordion trio. Standing at the edge of the floor counts as saying yes.
    safetyNote: Largo da Batata, between here and Faria Lima station, is known for phone theft late at night.
    activityId: dancing
    difficulty: 2

  - id: sao-paulo-ludus-luderia
    name: Ludus Luderia
    categoryId: bars
    interestIds: [local-bars, games]
    lat: -23.5612
    lon: -46.6461
    address: Rua Treze de Maio 972, Bixiga
    soloScore: 36
    socialScore: 72
    costLevel: 2
    costNote: A cover charge opens the whole games library, with food and drink on a tab.
    durationMin: 180
    hours: Wed-Fri 18:00-23:00; Sat 12:00-24:00; Sun 12:00-22:00
    bestTime: A midweek evening, when the staff have time to look for a table that needs a player.
    whyAlone: Staff teach the rules of hundreds of board games in this old Bixiga house. Most people come with friends, so ask to be put in a game that needs no Portuguese.
    safetyNote: The hill back to Brigadeiro metro is long and patchily lit; take a car instead.

  - id: sao-paulo-o-do-borogodo
    name: Ó do Borogodó
    categoryId: bars
    interestIds: [local-bars, live-music, traditional-music]
    lat: -23.5590
    lon: -46.6860
    address: Rua Horácio Lane 21, Pinheiros
    soloScore: 57
    socialScore: 79
    costLevel: 2
    costNote: The door money goes towards the band, and the beer comes in big bottles.
    durationMin: 150
    bestTime: About 22:00 on a night with a band announced; look at its listing first.
    whyAlone: Serious samba and choro players sit at a table in a bare brick room, with the crowd squeezed so close that nobody can tell who came with whom.
    safetyNote: The street runs along a cemetery wall with few passers-by, so wait inside for your ride.

  - id: sao-paulo-sala-sao-paulo
    name: Sala São Paulo
    categoryId: music
    interestIds: [live-music, classical, architecture]
    lat: -23.5342
    lon: -46.6398
    address: Praça Júlio Prestes 16
    soloScore: 88
    socialScore: 13
    costLevel: 3
    costNote: Sunday morning concerts are often free, though they must be reserved online.
    durationMin: 130
    bestTime: The state orchestra's Saturday afternoon concert, from March to December.
    whyAlone: The hall was built in the courtyard of a coffee-era railway station, under a ceiling that moves to suit the music. A lone seat in the choir faces the conductor.
    safetyNote: The streets outside have long had open drug use; arrive by car or the covered link from Luz station.

  - id: sao-paulo-ibirapuera
    name: Parque Ibirapuera
    categoryId: nature
    interestIds: [parks, architecture, cycling]
    lat: -23.5874
    lon: -46.6576
    address: Avenida Pedro Álvares Cabral
    soloScore: 83
    socialScore: 28
    costLevel: 1
    costNote: The park is free, while bike hire and the museums inside each charge.
    durationMin: 150
    hours: Daily 06:00-21:00
    bestTime: A weekday morning, with a coconut water by the lake.
    whyAlone: Niemeyer's white pavilions give a solitary walk something to aim for, and the main loop carries a steady stream of lone runners well into the evening.
    safetyNote: After sunset stick to the lit loop and meet your car at a staffed gate.

  - id: sao-paulo-benedito-calixto
    name: Praça Benedito Calixto fair
    localName: Feira da Praça Benedito Calixto
    categoryId: markets
    interestIds: [local-markets, flea-markets, traditional-music]
    lat: -23.5583
    lon: -46.6807
    address: Praça Benedito Calixto, Pinheiros
    soloScore: 78
    socialScore: 49
    costLevel: 1
    costNote: Record dealers know what rare pressings are worth, but looking and listening are free.
    durationMin: 90
    hours: Sat 09:00-18:00
    bestTime: Mid-afternoon, when choro players usually set up among the food stalls.
    whyAlone: Flicking through crates of Brazilian vinyl is a job for one, and the sellers will happily tell you which Jorge Ben album to start with.
    safetyNote: The aisles are shoulder-wide by 14:00; keep your wallet in a front pocket.

meetups:
  - id: sao-paulo-paulista-aberta
    title: Paulista Aberta car-free Sunday
    type: other
    venue: Avenida Paulista, in front of MASP
    lat: -23.5616
    lon: -46.6560
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 10:00
    durationMin: 360
    expectations: The avenue is handed to walkers, skaters, bands and dance circles, and you join wherever you like. It is sometimes suspended for elections and national exams.
    active: true
