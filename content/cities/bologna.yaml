name: Bologna
countryCode: IT
region: europe
lat: 44.4938
lon: 11.3431
timezone: Europe/Rome
tier: wanderer

places:
  - id: bologna-osteria-del-sole
    name: Osteria del Sole
    categoryId: bars
    interestIds: [local-bars, shared-tables, wine]
    lat: 44.4940
    lon: 11.3445
    address: Vicolo Ranocchi 1d
    soloScore: 60
    socialScore: 84
    costLevel: 1
    costNote: You pay only for wine and bring your own food from the market lanes.
    durationMin: 75
    hours: Mon-Sat 11:00-21:30
    bestTime: About 18:00, with a paper parcel of mortadella bought round the corner.
    whyAlone: It has poured wine since 1465 and has no kitchen, so strangers unwrap picnics along the same long tables and soon start offering them round.
    safetyNote: The doorway is barely marked and the alley jams at aperitivo time; carry your bag in front.
  - id: bologna-osteria-dell-orsa
    name: Osteria dell'Orsa
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 44.4971
    lon: 11.3475
    address: Via Mentana 1f
    soloScore: 69
    socialScore: 66
    costLevel: 2
    costNote: Tagliatelle al ragù and a small jug of house wine fit a student budget.
    durationMin: 60
    hours: Daily 12:15-22:30
    bestTime: Mid-afternoon or before 19:00, as the kitchen runs straight through.
    whyAlone: One diner is slotted into the next gap on a communal bench, often ahead of the groups waiting outside, and lands among students and other travellers.
    safetyNote: Piazza Verdi, a few streets east, attracts drug dealing late; Via Oberdan leads straight back to the towers.
  - id: bologna-cinema-modernissimo
    name: Cinema Modernissimo
    categoryId: music
    interestIds: [cinema]
    lat: 44.4944
    lon: 11.3440
    address: Piazza Re Enzo
    soloScore: 95
    socialScore: 15
    costLevel: 1
    costNote: Daytime screenings are the cheapest, and evenings still undercut a multiplex.
    durationMin: 120
    hours: Daily 10:00-23:30
    bestTime: Any evening with a print restored by the Cineteca's own laboratory.
    whyAlone: The Cineteca's underground art nouveau hall shows classics in their original language, and each red seat bears a film-maker's name, so you choose your company.
    safetyNote: The stairs come up beside Via Rizzoli, where buses pass close to the kerb; a taxi rank is on the square.
  - id: bologna-salaborsa
    name: Salaborsa Library
    localName: Biblioteca Salaborsa
    categoryId: coffee
    interestIds: [libraries, ruins, architecture]
    lat: 44.4947
    lon: 11.3420
    address: Piazza del Nettuno 3
    soloScore: 91
    socialScore: 21
    costLevel: 1
    costNote: Both the reading rooms and the excavations beneath them are open without a ticket.
    durationMin: 60
    hours: Mon 14:30-20:00; Tue-Fri 10:00-20:00; Sat 10:00-19:00
    bestTime: A wet weekday morning, when the walkway through the Roman remains is empty.
    whyAlone: You can read foreign newspapers on the balconies of the old stock exchange, above a glass floor that shows the Roman town below.
    safetyNote: The covered court is a public thoroughfare, and phones left charging on desks do go missing.
  - id: bologna-portico-di-san-luca
    name: Portico walk to San Luca
    localName: Portico di San Luca
    categoryId: sport
    interestIds: [hiking, architecture, sacred-sites]
    lat: 44.4901
    lon: 11.3108
    address: Via di San Luca, from Arco del Meloncello
    soloScore: 89
    socialScore: 24
    costLevel: 1
    costNote: Only the terrace by the sanctuary's dome needs a ticket.
    durationMin: 150
    hours: Daily 07:00-18:00
    bestTime: Early on Sunday, when half the city climbs it as exercise.
    whyAlone: Numbered arches lead all the way up the hill, so there is no map to read, and lone runners and pilgrims keep you loose company.
    safetyNote: The upper arcade has few exits and empties after dark; carry water and come down in daylight.
    activityId: hiking
    difficulty: 1
  - id: bologna-palazzo-poggi
    name: Palazzo Poggi Museum
    localName: Museo di Palazzo Poggi
    categoryId: art
    interestIds: [museums, science]
    lat: 44.4969
    lon: 11.3524
    address: Via Zamboni 33
    soloScore: 92
    socialScore: 10
    costLevel: 2
    costNote: The university keeps the ticket modest; its observatory tower is booked separately.
    durationMin: 90
    hours: Tue-Fri 10:00-16:00; Sat,Sun 10:00-18:00
    bestTime: Weekday lunchtime, when the frescoed rooms are nearly deserted.
    whyAlone: Eighteenth-century anatomical waxes and Aldrovandi's cabinet of specimens reward the kind of long stare that a squeamish companion would cut short.
    safetyNote: The obstetric models are graphic, and bicycles come fast along Via Zamboni outside.
  - id: bologna-mercato-ritrovato
    name: Mercato Ritrovato
    categoryId: markets
    interestIds: [local-markets, street-food, shared-tables]
    lat: 44.5022
    lon: 11.3349
    address: Piazzetta Pier Paolo Pasolini, Via Azzo Gardino 65
    soloScore: 74
    socialScore: 62
    costLevel: 2
    costNote: Growers sell direct, and a cone of fried Adriatic fish makes an inexpensive lunch.
    durationMin: 75
    hours: Sat 09:00-14:00
    bestTime: Noon on a Saturday from September to June, as it pauses in high summer.
    whyAlone: The people behind the stalls made the cheese or beer themselves, and lunch is eaten at trestles in the Cineteca's courtyards beside local families.
    safetyNote: Leave by Via delle Lame if the small park next door looks empty, as dealers sometimes use it.
  - id: bologna-mutenye
    name: Mutenye
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 44.4956
    lon: 11.3320
    address: Via del Pratello 44
    soloScore: 55
    socialScore: 73
    costLevel: 2
    costNote: Draught beer is at neighbourhood prices, with Belgian bottles a step up.
    durationMin: 80
    hours: Daily 17:30-02:00
    bestTime: Straight after work, when the Pratello regulars gather under the arcade.
    whyAlone: This wood-lined pub is a fixture of the city's most talkative street, with big worn tables that are shared as a matter of course.
    safetyNote: Via del Pratello is loud and littered with glass by closing time; taxis wait at Piazza Malpighi.
  - id: bologna-santo-stefano
    name: Santo Stefano
    localName: Basilica di Santo Stefano
    categoryId: history
    interestIds: [architecture, sacred-sites, quiet-places]
    lat: 44.4921
    lon: 11.3488
    address: Via Santo Stefano 24
    soloScore: 90
    socialScore: 9
    costLevel: 1
    costNote: The friars leave an offering box in place of a ticket desk.
    durationMin: 45
    hours: Tue-Sun 09:30-12:30, 14:30-19:00
    bestTime: As it reopens after lunch, with sun in the two-storey cloister.
    whyAlone: One brick church opens into another and then into courtyards, a small maze best taken slowly and without conversation.
    safetyNote: The square is paved with round river pebbles; follow the flat stone strips to spare your ankles.
