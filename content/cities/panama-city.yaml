name: Panama City
countryCode: PA
region: central-america-caribbean
lat: 8.9526
lon: -79.5347
timezone: America/Panama
tier: wanderer

places:
  - id: panama-city-mercado-de-mariscos
    name: Mercado de Mariscos
    categoryId: food
    interestIds: [street-food, seafood, local-markets]
    lat: 8.9590
    lon: -79.5365
    address: Avenida Balboa, at the entrance to Casco Viejo
    soloScore: 78
    socialScore: 44
    costLevel: 1
    costNote: Ceviche by the cup is pocket change; ask the price of a whole fried fish before it is cooked.
    durationMin: 45
    hours: Daily 06:00-17:00
    bestTime: Late morning, while the catch is fresh and the loudspeakers are still off.
    whyAlone: Corvina ceviche is ladled into a cup for one, which you can carry to the quay and eat while pelicans mob the fishing boats.
    safetyNote: Come along the waterfront path, not through the inland blocks of Santa Ana or Calidonia.

  - id: panama-city-cafe-coca-cola
    name: Café Coca Cola
    categoryId: coffee
    interestIds: [cafes, historic-cafes, local-classics]
    lat: 8.9539
    lon: -79.5387
    address: Avenida Central, at Calle 12, Santa Ana
    soloScore: 84
    socialScore: 35
    costLevel: 1
    costNote: Sancocho and milky coffee cost a fraction of what Casco Viejo charges three streets away.
    durationMin: 45
    hours: Daily 07:30-22:00
    bestTime: Breakfast, when pensioners argue over the papers.
    whyAlone: The city's oldest café is a plain, cold, strip-lit room where half the tables hold one regular and a view of the television.
    safetyNote: El Chorrillo begins just to the west and should not be entered on foot; always leave east towards the Casco.

  - id: panama-city-la-rana-dorada
    name: La Rana Dorada, Casco Viejo
    localName: La Rana Dorada
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 8.9544
    lon: -79.5366
    address: Avenida Eloy Alfaro, Casco Viejo
    soloScore: 56
    socialScore: 72
    costLevel: 2
    costNote: Pints are discounted in the afternoon and cost far less than on the rooftops nearby.
    durationMin: 80
    hours: Daily 12:00-24:00
    bestTime: Between five and eight, when offices let out.
    whyAlone: Newcomers are brought a little wooden boat of samples, and the corner pub is tight enough that the after-work crowd at the bar weighs in on your choice.
    safetyNote: This is the edge of the restored quarter, so turn back towards the cathedral when you leave.

  - id: panama-city-tantalo
    name: Tántalo rooftop
    localName: Tántalo
    categoryId: bars
    interestIds: [cocktails, shared-tables, clubs]
    lat: 8.9536
    lon: -79.5352
    address: Avenida B, at Calle 8, Casco Viejo
    soloScore: 45
    socialScore: 71
    costLevel: 3
    costNote: The roof may charge a cover at weekends, and a tip is often already on the bill.
    durationMin: 110
    hours: Daily 17:00-02:00
    bestTime: Go up at sunset and stay as the DJ begins.
    whyAlone: Long tables downstairs and a standing crowd on the roof mix visitors with Panamanians, all lined up along the rail that faces the towers across the bay.
    safetyNote: Yellow taxis have no meters and may pick up others on the way; use an app for the ride home.

  - id: panama-city-biomuseo
    name: Biomuseo
    categoryId: art
    interestIds: [museums, science, architecture]
    lat: 8.9320
    lon: -79.5448
    address: Calzada de Amador 136
    soloScore: 88
    socialScore: 17
    costLevel: 3
    costNote: The non-resident ticket is steep, but the atrium and garden are open without one.
    durationMin: 100
    hours: Tue-Fri 09:00-15:00; Sat,Sun 10:00-15:00
    bestTime: Around one on a weekday, after the school parties have left.
    whyAlone: Under Frank Gehry's crumpled coloured roofs, one sequence of rooms and an audio guide explain how the isthmus rose and split an ocean.
    safetyNote: Buses along Amador are infrequent and the stop is exposed, so carry water for the wait.

  - id: panama-city-amador-causeway
    name: Amador Causeway by bike
    localName: Calzada de Amador
    categoryId: sport
    interestIds: [waterfronts, cycling]
    lat: 8.9235
    lon: -79.5385
    address: Calzada de Amador
    soloScore: 86
    socialScore: 21
    costLevel: 2
    costNote: Hire stands charge by the hour and hold an identity document as deposit.
    durationMin: 90
    hours: Daily 09:00-18:00
    bestTime: After four, with the sun dropping behind the Bridge of the Americas.
    whyAlone: A flat cycle path runs out to three islands on rock dug from the canal, with queuing ships on one side, the skyline on the other and no turning to miss.
    safetyNote: There is no shelter from lightning out on the causeway; turn back when clouds build.
    activityId: cycling
    difficulty: 1

  - id: panama-city-parque-metropolitano
    name: Metropolitan Natural Park
    localName: Parque Natural Metropolitano
    categoryId: nature
    interestIds: [hiking, wildlife, viewpoints]
    lat: 8.9862
    lon: -79.5463
    address: Avenida Juan Pablo II, Ancón
    soloScore: 85
    socialScore: 24
    costLevel: 1
    costNote: A small fee at the visitor centre covers every trail.
    durationMin: 140
    hours: Daily 07:00-16:30
    bestTime: As the gate opens, when toucans and tamarins are moving.
    whyAlone: One quiet walker sees far more sloths and agoutis than a chatting pair, and the marked loop to the Cerro Cedro lookout never leaves the city limits.
    safetyNote: Sign in with the rangers, wear repellent and keep out of the leaf litter, where snakes lie.
    activityId: hiking
    difficulty: 1

  - id: panama-city-panama-viejo
    name: Panamá Viejo
    categoryId: history
    interestIds: [museums, ruins, viewpoints]
    lat: 9.0066
    lon: -79.4853
    address: Vía Cincuentenario
    soloScore: 84
    socialScore: 13
    costLevel: 3
    costNote: Admission takes in the museum, the tower and the shuttle from the gate.
    durationMin: 120
    hours: Tue-Sun 08:30-16:30
    bestTime: Early, saving the cooled museum for last.
    whyAlone: The town that Henry Morgan sacked in 1671 is spread so widely that you can stand alone in a convent nave with glass towers showing through its windows.
    safetyNote: Stay within the fenced site and get picked up at the visitor entrance, not in the housing behind it.

  - id: panama-city-miraflores
    name: Miraflores Locks
    localName: Esclusas de Miraflores
    categoryId: history
    interestIds: [viewpoints, boats, science]
    lat: 8.9970
    lon: -79.5906
    address: Miraflores Visitor Centre, off Avenida Omar Torrijos Herrera
    soloScore: 76
    socialScore: 32
    costLevel: 3
    costNote: The ticket includes the film, and the city bus from Albrook saves a long taxi fare.
    durationMin: 150
    hours: Daily 08:00-18:00
    bestTime: Look up the day's transit times first, as hours can pass around midday with no ship.
    whyAlone: A ship takes a good half hour to sink through the chamber, and one person can slide into a gap at the rail and stay for the next.
    safetyNote: Drivers waiting at the exit quote inflated fares; settle the figure before the door closes.
