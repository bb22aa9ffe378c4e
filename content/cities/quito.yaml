name: Quito
countryCode: EC
region: south-america
lat: -0.2201
lon: -78.5121
timezone: America/Guayaquil
tier: wanderer

places:
  - id: quito-mercado-central
    name: Mercado Central
    categoryId: food
    interestIds: [local-classics, local-markets, seafood]
    lat: -0.2198
    lon: -78.5069
    address: Avenida Pichincha, between Esmeraldas and Manabí
    soloScore: 81
    socialScore: 42
    costLevel: 1
    costNote: Bring coins and small notes, since no stall will break a twenty.
    durationMin: 45
    hours: Mon-Sat 07:00-16:00; Sun 07:00-15:00
    bestTime: Half past eleven, before the lunch tables fill.
    whyAlone: Fried corvina comes with potatoes and its own bowl of ceviche as a plate for one, eaten at whichever steel table has a space.
    safetyNote: La Marín bus interchange just south is notorious for bag slashing; come down from Plaza del Teatro.

  - id: quito-ocho-y-medio
    name: Ochoymedio
    categoryId: music
    interestIds: [cinema, cafes]
    lat: -0.2089
    lon: -78.4838
    address: Valladolid N24-353, at Vizcaya, La Floresta
    soloScore: 93
    socialScore: 27
    costLevel: 2
    costNote: A film and a glass of wine together cost less than dinner nearby.
    durationMin: 140
    hours: Tue-Sun 12:00-21:30
    bestTime: Walk La Floresta's murals by daylight, then stay for the first evening film.
    whyAlone: The city's independent cinema is entered through a café of mismatched armchairs, where waiting alone with the programme is the normal thing.
    safetyNote: The residential streets are silent by nine, so wait for your car in the café.

  - id: quito-bandido-brewing
    name: Bandido Brewing
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -0.2189
    lon: -78.5053
    address: Olmedo E1-136, at Pedro Fermín Cevallos, La Tola
    soloScore: 57
    socialScore: 75
    costLevel: 2
    costNote: Early-evening offers bring a pint down close to the price of bottled lager.
    durationMin: 90
    hours: Mon-Sat 16:00-23:00
    bestTime: Around seven, as the San Blas hostels come down the hill.
    whyAlone: The taproom includes an old chapel, altar and all, and its few tables get shared among people comparing plans for Cotopaxi and the Galápagos.
    safetyNote: Muggings happen on these blocks at night; take a taxi even if your bed is five minutes off.

  - id: quito-secret-garden-terrace
    name: The Secret Garden terrace
    localName: The Secret Garden
    categoryId: food
    interestIds: [shared-tables, viewpoints]
    lat: -0.2174
    lon: -78.5044
    address: José de Antepara E4-60, San Blas
    soloScore: 55
    socialScore: 85
    costLevel: 2
    costNote: Dinner is at hostel prices, and you need not be sleeping there to order it.
    durationMin: 110
    hours: Daily 07:30-22:00
    bestTime: Sunset, asking on arrival about a place for that night's dinner.
    whyAlone: Five floors up, a hostel roof seats travellers along common tables facing the floodlit old town, and most of them also arrived alone.
    safetyNote: The stairs leave newcomers breathless at 2,850 metres; have reception ring a cab when you go.

  - id: quito-community-walk
    name: Community Hostel old town walk
    localName: Community Hostel
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: -0.2195
    lon: -78.5058
    address: Pedro Fermín Cevallos N6-78, at Olmedo
    soloScore: 62
    socialScore: 80
    costLevel: 1
    costNote: The walk runs on tips, with a few coins more for juice and sweets on the way.
    durationMin: 180
    bestTime: Reserve a morning departure, which finishes before the usual afternoon rain.
    whyAlone: It begins with unfamiliar juices in the market next door and goes on through sweet shops and squares, with a group that often stays together for lunch.
    safetyNote: If something is squirted on your coat, keep walking and refuse help, as it is an old-town theft routine.

  - id: quito-casa-del-alabado
    name: Casa del Alabado Museum of Pre-Columbian Art
    localName: Casa del Alabado
    categoryId: art
    interestIds: [museums, design]
    lat: -0.2213
    lon: -78.5158
    address: Cuenca N1-41, between Bolívar and Rocafuerte
    soloScore: 94
    socialScore: 9
    costLevel: 2
    costNote: As a private collection it charges a little more than the city's own museums.
    durationMin: 75
    hours: Wed-Sun 09:00-17:00
    bestTime: When the afternoon rain clears Plaza San Francisco, half a block away.
    whyAlone: Valdivia stone figures and Jama-Coaque shamans are lit one by one in a whitewashed 17th-century house, arranged by idea and meant for silent looking.
    safetyNote: Do not carry on south to climb the Panecillo steps, where walkers are regularly robbed.

  - id: quito-basilica
    name: Basílica del Voto Nacional
    categoryId: history
    interestIds: [architecture, viewpoints, sacred-sites]
    lat: -0.2147
    lon: -78.5073
    address: Carchi, at Venezuela
    soloScore: 82
    socialScore: 25
    costLevel: 1
    costNote: The nave and the towers each take their own small ticket.
    durationMin: 75
    hours: Daily 09:00-16:30
    bestTime: First thing, when the sky is clearest and nobody is coming down the ladders.
    whyAlone: A plank walk above the vaults and open steel ladders lead up the spire in single file, past gargoyles carved as tortoises and iguanas.
    safetyNote: The last ladders are exposed and nearly vertical; skip them in rain or thunder.

  - id: quito-rucu-pichincha
    name: Rucu Pichincha from the TelefériQo
    localName: TelefériQo
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: -0.1920
    lon: -78.5190
    address: Arnulfo Araujo, off Avenida Mariscal Sucre
    soloScore: 52
    socialScore: 47
    costLevel: 2
    costNote: The cable car is the only charge; keep the stub for the way down.
    durationMin: 360
    hours: Daily 09:00-18:00
    bestTime: The first cabin on a clear weekend, after several days at altitude.
    whyAlone: Six-seat cabins drop walkers at about 4,000 metres, and on weekend mornings it is easy to fall in with others for the ridge path to the summit.
    safetyNote: Fog and lightning have killed on the final scramble; do not attempt it unaccompanied, and turn back by noon.
    activityId: hiking
    difficulty: 3

  - id: quito-jardin-botanico
    name: Quito Botanical Garden
    localName: Jardín Botánico de Quito
    categoryId: nature
    interestIds: [parks, wildlife, quiet-places]
    lat: -0.1865
    lon: -78.4856
    address: Parque La Carolina, Pasaje Rumipamba
    soloScore: 88
    socialScore: 13
    costLevel: 1
    costNote: The orchid houses and bonsai pavilion are covered by one low entry fee.
    durationMin: 80
    hours: Daily 10:00-15:00
    bestTime: Mid-morning, when hummingbirds work the salvias.
    whyAlone: Short loops pass from cloud forest to páramo, and many of the orchids are so minute that finding them is a private game.
    safetyNote: La Carolina park around it sees phone thefts and should not be crossed after sunset.

meetups:
  - id: quito-paseo-dominical
    title: Paseo Dominical (Ciclopaseo)
    type: other
    venue: Avenida Amazonas, beside Parque La Carolina
    lat: -0.1838
    lon: -78.4868
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-18
    startLocal: 08:00
    durationMin: 360
    expectations: A marshalled car-free route runs the length of the city, flat in the north and steep through the old town. Elections and unrest can suspend it.
    active: true
