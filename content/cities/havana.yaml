name: Havana
otherNames: La Habana
countryCode: CU
region: central-america-caribbean
lat: 23.1375
lon: -82.3587
timezone: America/Havana
tier: wanderer

places:
  - id: havana-el-chanchullero
    name: El Chanchullero
    categoryId: food
    interestIds: [local-classics, local-bars]
    lat: 23.1356
    lon: -82.3559
    address: Teniente Rey 457A, Plaza del Cristo, Habana Vieja
    soloScore: 68
    socialScore: 64
    costLevel: 2
    costNote: Plates are large for the money; bring cash and ask which exchange rate the bill uses.
    durationMin: 60
    hours: Mon-Sat 13:00-24:00
    bestTime: Before seven, ahead of the line at the door.
    whyAlone: The graffitied rooms are so cramped that your prawns and avocado arrive almost on the next diner's table, under a sign boasting that Hemingway never came.
    safetyNote: Touts outside may claim it is shut to lead you elsewhere; try the door yourself.

  - id: havana-fabrica-de-arte
    name: Fábrica de Arte Cubano
    categoryId: art
    interestIds: [galleries, contemporary-art, live-music]
    lat: 23.1272
    lon: -82.4099
    address: Calle 26, at Calle 11, Vedado
    soloScore: 79
    socialScore: 69
    costLevel: 2
    costNote: Drinks are stamped on a card and paid at the exit, with a heavy fine for losing it.
    durationMin: 180
    hours: Thu-Sat 20:00-02:00
    bestTime: At opening, after confirming it is on, since it shuts for rehangs and power shortages.
    whyAlone: Everyone roams this old cooking-oil factory between photographs, films and bands, so you are never seen standing without company.
    safetyNote: Fuel shortages make late taxis scarce; arrange the return with the driver who brings you.

  - id: havana-bellas-artes
    name: Museum of Fine Arts, Cuban collection
    localName: Museo Nacional de Bellas Artes
    categoryId: art
    interestIds: [galleries, museums]
    lat: 23.1403
    lon: -82.3572
    address: Trocadero, between Zulueta and Monserrate
    soloScore: 93
    socialScore: 12
    costLevel: 1
    costNote: Entry is paid in pesos, and the international collection is in a separate building.
    durationMin: 120
    bestTime: A morning late in the week, as opening days shrink when electricity is rationed.
    whyAlone: The rooms of Wifredo Lam and Amelia Peláez are among the few places in central Havana where nobody will approach you for two hours.
    safetyNote: Bags must go in the cloakroom, so move your cash to a pocket beforehand.

  - id: havana-casa-del-son
    name: La Casa del Son
    categoryId: markets
    interestIds: [workshops, dancing]
    lat: 23.1399
    lon: -82.3549
    address: Empedrado 411, Habana Vieja
    soloScore: 66
    socialScore: 86
    costLevel: 3
    costNote: Lessons are charged by the hour, with the teacher as your partner at no extra cost.
    durationMin: 90
    hours: Mon-Sat 09:00-19:00
    bestTime: A morning early in your stay, before the heat and before your first night out.
    whyAlone: The school pairs each pupil with a Cuban dancer in the rooms of an old house, and teachers and students often agree where to go dancing that night.
    safetyNote: Fans stop in a power cut, so bring your own bottled water and rest between songs.
    activityId: dancing
    difficulty: 1

  - id: havana-jardines-1830
    name: Jardines del 1830
    localName: Restaurante 1830
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 23.1320
    lon: -82.4097
    address: Malecón, at Calle 20, Vedado
    soloScore: 37
    socialScore: 85
    costLevel: 2
    costNote: The gate charge is low, though some skilled partners expect a drink or a fee.
    durationMin: 180
    hours: Thu,Sun 19:00-24:00
    bestTime: Sunday in dry weather; ask a dance teacher that day whether it is running.
    whyAlone: Havana's best casino dancers meet on this terrace at the river mouth, changing partners every song and forming fast ruedas that anyone who knows the calls can enter.
    safetyNote: There is nowhere to leave a bag, and sudden romance on this floor usually comes with a request for money.
    activityId: dancing
    difficulty: 3

  - id: havana-callejon-de-hamel
    name: Callejón de Hamel
    categoryId: music
    interestIds: [live-music, traditional-music, street-art]
    lat: 23.1396
    lon: -82.3759
    address: Between Aramburu and Hospital, Centro Habana
    soloScore: 53
    socialScore: 74
    costLevel: 1
    costNote: A hat goes round for the drummers, so have small notes ready.
    durationMin: 90
    hours: Sun 12:00-15:00
    bestTime: A little before the Sunday rumba starts, to find shade near the drums.
    whyAlone: The alley of murals and bathtub benches is shoulder to shoulder for the rumba, and somebody will start explaining the orishas whether or not you ask.
    safetyNote: Self-appointed guides want paying and pickpockets use the crush; carry only what you mean to spend.

  - id: havana-hotel-nacional-terrace
    name: Hotel Nacional garden terrace
    localName: Hotel Nacional de Cuba
    categoryId: bars
    interestIds: [cocktails, viewpoints, architecture]
    lat: 23.1433
    lon: -82.3806
    address: Calle 21, at Calle O, Vedado
    soloScore: 82
    socialScore: 28
    costLevel: 3
    costNote: Non-guests need only buy a drink, but ask first whether cash or a card is accepted.
    durationMin: 75
    hours: Daily 10:00-23:00
    bestTime: The hour either side of sunset, facing the Morro lighthouse.
    whyAlone: A wicker chair on the bluff gives you the Malecón, a trio and the odd peacock, without the sales talk that follows a lone walker on the sea wall.
    safetyNote: The hotel has generators and the streets around do not, so bring a torch for the broken pavements.

  - id: havana-cementerio-colon
    name: Colón Cemetery
    localName: Cementerio de Cristóbal Colón
    categoryId: history
    interestIds: [architecture, memorials, quiet-places]
    lat: 23.1230
    lon: -82.3986
    address: Calzada de Zapata, at Calle 12, Vedado
    soloScore: 89
    socialScore: 10
    costLevel: 2
    costNote: Foreign visitors buy a ticket at the north arch, where a plan is also sold.
    durationMin: 100
    hours: Daily 08:00-17:00
    bestTime: Before ten, while the white marble is still bearable to look at.
    whyAlone: Its grid of marble avenues is easy to follow unguided, and you can wait quietly at La Milagrosa's tomb to see petitioners knock and walk away backwards.
    safetyNote: Outer sections are deserted and some vault lids are broken; keep to the main avenues.

  - id: havana-cristo-casablanca
    name: Cristo de La Habana
    categoryId: nature
    interestIds: [viewpoints, boats]
    lat: 23.1444
    lon: -82.3445
    address: Loma de La Cabaña, Casablanca
    soloScore: 80
    socialScore: 26
    costLevel: 1
    costNote: The commuter launch across the harbour costs a few coins.
    durationMin: 100
    hours: Daily 09:00-18:00
    bestTime: Morning, with the sun behind you and full on the old city.
    whyAlone: You cross the bay standing among commuters and bicycles, then climb ten minutes to a wall where all of Havana lies opposite.
    safetyNote: The launch stops without notice when fuel is short; return in daylight and keep taxi money for the tunnel.
