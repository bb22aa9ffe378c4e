name: Montevideo
countryCode: UY
region: south-america
lat: -34.9062
lon: -56.1960
timezone: America/Montevideo
tier: wanderer

places:
  - id: montevideo-mercado-del-puerto
    name: Mercado del Puerto
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: -34.9057
    lon: -56.2117
    address: Piedras and Pérez Castellano
    soloScore: 86
    socialScore: 52
    costLevel: 3
    costNote: Prices are set for cruise passengers; one cut and a chorizo beat the mixed grill for two.
    durationMin: 70
    hours: Daily 11:00-17:00
    bestTime: Saturday lunch, when locals come for a glass of medio y medio.
    whyAlone: The best seats are the stools facing the wood fires, where you point at what you want and the grill cook slides it across.
    safetyNote: Return along pedestrian Pérez Castellano and Sarandí, since the port streets empty after lunch.

  - id: montevideo-cinemateca
    name: Cinemateca Uruguaya
    categoryId: music
    interestIds: [cinema]
    lat: -34.9088
    lon: -56.2003
    address: Bartolomé Mitre 1236
    soloScore: 95
    socialScore: 18
    costLevel: 2
    costNote: It runs on memberships, but anyone can buy a single seat.
    durationMin: 120
    hours: Daily 16:00-23:00
    bestTime: A screening around 19:00 on a day when the wind drives you off the Rambla.
    whyAlone: Members of this film archive, founded in 1952, drop into its three screens on their own the way other people switch on the television.
    safetyNote: After the last film go up past the Teatro Solís to Plaza Independencia, not deeper into the old town.

  - id: montevideo-wine-experience
    name: Montevideo Wine Experience
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: -34.9055
    lon: -56.2104
    address: Piedras 300
    soloScore: 64
    socialScore: 80
    costLevel: 2
    costNote: Plenty of Uruguayan bottles are open by the glass, for much less than a winery trip.
    durationMin: 90
    hours: Wed-Sun 13:00-22:00
    bestTime: Early evening towards the weekend; check that day's hours, which follow the season.
    whyAlone: The room is so narrow that a question about Tannat turns into a conversation with everyone in it, in English as often as Spanish.
    safetyNote: This end of the Ciudad Vieja is deserted after dark, so come and go by taxi.

  - id: montevideo-free-walking-tour
    name: Free Walking Tour Montevideo
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: -34.9066
    lon: -56.1997
    address: Plaza Independencia, by the Artigas statue
    soloScore: 62
    socialScore: 78
    costLevel: 1
    costNote: The guide is paid from what walkers hand over at the finish, so carry pesos.
    durationMin: 150
    bestTime: A weekday morning, after confirming the start and that an English-speaking guide is on.
    whyAlone: Small groups pass under the citadel gate and down Sarandí, with enough talk of mate and the 1950 World Cup to set the Brazilians among them arguing.
    safetyNote: Ciudad Vieja empties when its offices shut, so note the way back along Sarandí and take it by day.

  - id: montevideo-escaramuza
    name: Escaramuza
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: -34.9068
    lon: -56.1700
    address: Pablo de María 1185
    soloScore: 90
    socialScore: 26
    costLevel: 2
    costNote: Coffee and cake are ordinary for this expensive city; imported books are not.
    durationMin: 75
    hours: Mon-Sat 09:00-20:00
    bestTime: Before noon, while the patio tables are not yet wanted for lunch.
    whyAlone: You pass ladders of books under a stained-glass skylight to reach a leafy patio, where starting your purchase over coffee is the done thing.
    safetyNote: Cordón's pavements are badly lifted by plane-tree roots and dimly lit in winter.

  - id: montevideo-museo-andes-1972
    name: Museo Andes 1972
    categoryId: art
    interestIds: [museums, memorials]
    lat: -34.9057
    lon: -56.2021
    address: Rincón 619
    soloScore: 92
    socialScore: 24
    costLevel: 2
    costNote: Being private, it charges more than the state museums nearby.
    durationMin: 90
    hours: Mon-Fri 10:00-17:00; Sat 10:00-15:00
    bestTime: A morning with no cruise ship in port, as the rooms are tight.
    whyAlone: The story of the rugby team's 72 days on a glacier is told in long bilingual panels and improvised snow goggles. It takes close reading and leaves people quiet.
    safetyNote: Rincón is busy in banking hours and bare by Saturday afternoon.

  - id: montevideo-tristan-narvaja
    name: Feria de Tristán Narvaja
    categoryId: markets
    interestIds: [local-markets, flea-markets, bookshops]
    lat: -34.9005
    lon: -56.1778
    address: Tristán Narvaja, from Avenida 18 de Julio
    soloScore: 81
    socialScore: 42
    costLevel: 1
    costNote: Bring small peso notes for records, old keys and tortas fritas.
    durationMin: 120
    hours: Sun 09:00-15:00
    bestTime: By 10:00, turning off the vegetable stalls into the side streets for the oddities.
    whyAlone: It sprawls over dozens of blocks too crowded for two people to stay together, with a whole street given to second-hand books.
    safetyNote: Thieves work the tightest stretch near the university, so carry nothing in a back pocket.

  - id: montevideo-rambla-pocitos
    name: Rambla at Pocitos
    localName: Playa de los Pocitos
    categoryId: nature
    interestIds: [waterfronts, viewpoints]
    lat: -34.9125
    lon: -56.1450
    address: Rambla República del Perú
    soloScore: 84
    socialScore: 29
    costLevel: 1
    costNote: A city bus fare from the centre is the whole expense.
    durationMin: 75
    hours: Daily 07:00-21:00
    bestTime: The hour before sunset, ending at the Montevideo sign above the bay.
    whyAlone: Sitting on the river wall with a flask under one arm, looking at nothing, is the national pastime, and plenty of people practise it unaccompanied.
    safetyNote: A red flag with a green cross means algae or pollution; keep out of the water when it flies.

  - id: montevideo-estadio-centenario
    name: Estadio Centenario
    categoryId: sport
    interestIds: [live-sport, museums]
    lat: -34.8944
    lon: -56.1527
    address: Avenida Ricaldoni, Parque Batlle
    soloScore: 80
    socialScore: 28
    costLevel: 1
    costNote: The football museum's ticket lets you out on to the terraces too.
    durationMin: 70
    hours: Mon-Fri 10:00-17:00
    bestTime: A weekday with no match, after checking that rebuilding work has not closed the stand.
    whyAlone: From the trophy rooms a stair leads into the ground built for the first World Cup, where you can be the only person in the whole stand.
    safetyNote: Parque Batlle around it is poorly lit, so cross it only by day.
