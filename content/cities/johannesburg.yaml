name: Johannesburg
otherNames: Joburg
countryCode: ZA
region: africa
lat: -26.1700
lon: 28.0350
timezone: Africa/Johannesburg
tier: wanderer

places:
  - id: johannesburg-apartheid-museum
    name: Apartheid Museum
    categoryId: art
    interestIds: [museums, memorials, photography]
    lat: -26.2376
    lon: 28.0090
    address: Corner of Northern Parkway and Gold Reef Road, Ormonde
    soloScore: 93
    socialScore: 12
    costLevel: 2
    costNote: The standard ticket is enough, as the panels explain more than a guide has time to.
    durationMin: 180
    hours: Wed-Sun 09:00-17:00
    bestTime: Arrive by 10:00, because the last rooms deserve as much energy as the first.
    whyAlone: Your ticket assigns you a race and a gate, splitting companions up anyway. What follows is hours of reading, newsreel and Ernest Cole's photographs.
    safetyNote: It stands among motorways and mine dumps with no walking route, so call a ride from inside the gates.
  - id: johannesburg-constitution-hill
    name: Constitution Hill
    categoryId: history
    interestIds: [guided-walks, memorials, architecture]
    lat: -26.1895
    lon: 28.0425
    address: 11 Kotze Street, Braamfontein
    soloScore: 82
    socialScore: 38
    costLevel: 2
    costNote: The two-hour tour, which adds the Women's Jail, costs a little more than the short one.
    durationMin: 130
    hours: Daily 09:00-17:00
    bestTime: A weekday morning, when you may find the Constitutional Court sitting.
    whyAlone: Join the next tour of the Number Four prison, then stay behind in a courtroom built with old cell-block bricks, whose public gallery is open to anyone.
    safetyNote: Hillbrow starts across the road; do not wander out on that side or walk here from Park Station.
  - id: johannesburg-lebos-soweto
    name: Lebo's Soweto Backpackers bicycle tours
    categoryId: sport
    interestIds: [outdoors, cycling, guided-walks]
    lat: -26.2275
    lon: 27.9070
    address: 10823A Pooe Street, Orlando West, Soweto
    soloScore: 57
    socialScore: 86
    costLevel: 3
    costNote: Bike, helmet, guide and an outdoor lunch are all in the tour price.
    durationMin: 240
    hours: Daily 09:00-17:00
    bestTime: Book the morning ride, as summer afternoons bring thunderstorms.
    whyAlone: Guides who grew up here lead a mixed group through Orlando West to Vilakazi Street, and the riders eat from the same fire-blackened pots afterwards.
    safetyNote: Minibus taxis stop without warning, and the hills feel steeper at 1,600 metres; ride behind the guide.
    activityId: cycling
    difficulty: 1
  - id: johannesburg-bioscope
    name: The Bioscope
    categoryId: music
    interestIds: [cinema, comedy]
    lat: -26.1851
    lon: 28.0187
    address: 44 Stanley Avenue, Milpark
    soloScore: 89
    socialScore: 31
    costLevel: 2
    costNote: Buy online, since the doors open only for what is on the programme.
    durationMin: 130
    bestTime: An evening documentary, after an early supper in the courtyards of 44 Stanley.
    whyAlone: This one-screen independent shows the South African films that the malls pass over, and you can take a pizza and a beer to your seat.
    safetyNote: The complex has guards but the roads under the flyover do not; meet your driver at its entrance.
  - id: johannesburg-exclusive-books-rosebank
    name: Exclusive Books, Rosebank
    categoryId: coffee
    interestIds: [bookshops]
    lat: -26.1463
    lon: 28.0414
    address: Rosebank Mall, 50 Bath Avenue
    soloScore: 87
    socialScore: 17
    costLevel: 1
    costNote: Browsing is all most people do, and South African imprints are the better value.
    durationMin: 50
    hours: Daily 09:00-21:00
    bestTime: After dinner, when little else in Rosebank is both open and quiet.
    whyAlone: In a city with few evening strolls, its long shelves of South African politics and fiction are where a person staying in Rosebank can idle away an hour.
    safetyNote: The Gautrain stops running in mid-evening, and phones are grabbed from people waiting on Oxford Road.
  - id: johannesburg-marble
    name: Marble
    categoryId: food
    interestIds: [local-classics, cocktails, wine]
    lat: -26.1437
    lon: 28.0362
    address: Trumpet on Keyes, 19 Keyes Avenue, Rosebank
    soloScore: 59
    socialScore: 39
    costLevel: 4
    costNote: Steaks are among the city's dearest; the bar gives you the same view for one drink.
    durationMin: 100
    hours: Daily 12:00-22:00
    bestTime: Sunset, in late October if you can, when the suburbs below turn jacaranda purple.
    whyAlone: This is the braai as fine dining. Ask for a seat facing the open wood-fired grill and the cooks are your entertainment.
    safetyNote: Keyes Avenue goes quiet once the galleries close, so take a car even to a Rosebank hotel.
  - id: johannesburg-jolly-roger
    name: The Jolly Roger
    categoryId: bars
    interestIds: [local-bars, beer, live-sport]
    lat: -26.1412
    lon: 28.0187
    address: 4th Avenue, Parkhurst
    soloScore: 54
    socialScore: 73
    costLevel: 2
    costNote: A thin pizza and a draught make the cheapest supper on a smart street.
    durationMin: 110
    hours: Daily 12:00-24:00
    bestTime: Sunday from late afternoon, or whenever the Springboks are playing.
    whyAlone: The worn corner pub of Parkhurst has a counter of talkative regulars downstairs and a balcony where people share tables when it fills.
    safetyNote: Stay on the lit restaurant strip of 4th Avenue; the walled streets on either side are empty at night.
  - id: johannesburg-the-wilds
    name: The Wilds
    categoryId: nature
    interestIds: [parks, viewpoints, street-art]
    lat: -26.1730
    lon: 28.0520
    address: Houghton Drive, Houghton
    soloScore: 71
    socialScore: 29
    costLevel: 1
    costNote: The city charges nothing for the reserve or its guarded car park.
    durationMin: 80
    hours: Daily 08:00-17:00
    bestTime: Saturday or Sunday morning, when families and volunteers are on the paths.
    whyAlone: Stone steps climb two rocky ridges of aloes and cycads to a skyline view, and hunting for the bright steel animals hidden in the trees gives the walk a purpose.
    safetyNote: The far corners are lonely on weekdays; go when it is busy and use only the Houghton Drive gate.
  - id: johannesburg-rosebank-sunday-market
    name: Rosebank Sunday Market
    categoryId: markets
    interestIds: [local-markets, crafts, flea-markets]
    lat: -26.1460
    lon: 28.0406
    address: Rosebank Mall rooftop, 50 Bath Avenue
    soloScore: 77
    socialScore: 45
    costLevel: 2
    costNote: Bric-a-brac dealers will come down a little, while makers mostly hold their prices.
    durationMin: 90
    hours: Sun 09:00-16:00
    bestTime: Late morning, so that you finish at the food stalls for lunch.
    whyAlone: A parking deck fills with beadwork, old records and cooks from across the continent, and it is one of few outings here that needs no car.
    safetyNote: Walk from Rosebank Gautrain station through the pedestrian precinct, with your bag zipped in the aisles.

meetups:
  - id: johannesburg-delta-parkrun
    title: Delta parkrun
    type: run
    venue: Delta Park, near the Environmental Centre, Road No. 3, Victory Park
    lat: -26.1268
    lon: 28.0105
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 08:00
    durationMin: 60
    expectations: South Africa's first parkrun sends hundreds round 5 km of grass and dirt, and the altitude makes the climb back harder than it looks. It is free with a barcode. Leave the park when the crowd does.
    active: true
