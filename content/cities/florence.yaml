name: Florence
otherNames: Firenze
countryCode: IT
region: europe
lat: 43.7714
lon: 11.2542
timezone: Europe/Rome
tier: wanderer

places:
  - id: florence-trattoria-mario
    name: Trattoria Mario
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 43.7766
    lon: 11.2545
    address: Via Rosina 2r
    soloScore: 64
    socialScore: 80
    costLevel: 2
    costNote: Soups and roasts are priced for market workers; only the steak, sold by weight, runs high.
    durationMin: 60
    hours: Mon-Sat 12:00-15:00
    bestTime: Just before noon, to make the first sitting while the ribollita lasts.
    whyAlone: Every stool gets filled regardless of who came with whom, so you lunch elbow to elbow with strangers and share their bread basket.
    safetyNote: Bags have to go under the stool; zip yours before you push back out through the leather stalls.
  - id: florence-oblate-library
    name: Oblate Library
    localName: Biblioteca delle Oblate
    categoryId: coffee
    interestIds: [libraries, cafes, viewpoints]
    lat: 43.7722
    lon: 11.2602
    address: Via dell'Oriuolo 24
    soloScore: 93
    socialScore: 26
    costLevel: 1
    costNote: No card is needed to walk in, and the top-floor café charges student prices.
    durationMin: 75
    hours: Mon 14:00-19:00; Tue 09:00-20:00; Wed-Fri 09:00-22:00; Sat 10:00-22:00
    bestTime: Dusk, when the cathedral dome is lit and desks on the loggia come free.
    whyAlone: The top loggia of this former convent looks straight at Brunelleschi's dome, and everyone around you is bent over a book of their own.
    safetyNote: Anyone can wander in from the street, so take your laptop with you when you fetch a coffee.
  - id: florence-san-marco-museum
    name: San Marco Museum
    localName: Museo di San Marco
    categoryId: art
    interestIds: [museums, sacred-sites, quiet-places]
    lat: 43.7783
    lon: 11.2592
    address: Piazza San Marco 3
    soloScore: 97
    socialScore: 6
    costLevel: 2
    costNote: Admission is well under half of what the Uffizi asks.
    durationMin: 80
    hours: Tue-Sat 08:30-13:50
    bestTime: At opening, going straight upstairs to the dormitory before the cloister.
    whyAlone: Fra Angelico painted each cell's fresco for one friar to look at in silence, and the doorways still only fit one viewer.
    safetyNote: Buses and trams swing through the square from several sides; look both ways as you leave.
  - id: florence-volume
    name: Volume
    categoryId: bars
    interestIds: [local-bars, cocktails, live-music]
    lat: 43.7665
    lon: 11.2478
    address: Piazza Santo Spirito 5r
    soloScore: 56
    socialScore: 72
    costLevel: 2
    costNote: A Negroni here costs clearly less than one on the cathedral side of the river.
    durationMin: 90
    hours: Daily 17:30-01:00
    bestTime: From 19:00 on a warm evening, when the whole square is out for aperitivo.
    whyAlone: Hat blocks and chisels still line this old woodcarver's shop, and the crowd at its door blurs into the square's, where students and Oltrarno locals mix freely.
    safetyNote: Late at weekends the square draws dealers and the odd scuffle; Via Maggio is the better-lit way to the bridge.
  - id: florence-mama-florence
    name: MaMa Florence Cooking School
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 43.7636
    lon: 11.2400
    address: Viale Francesco Petrarca 12
    soloScore: 60
    socialScore: 88
    costLevel: 4
    costNote: Classes are booked and paid for ahead, with the meal and its wine included.
    durationMin: 210
    bestTime: A fresh pasta class early in your stay, so you can swap plans with the others.
    whyAlone: You roll pasta at a common worktop with the rest of the class, then everyone sits down together to eat what the group has made.
    safetyNote: The school is on the ring road outside the old walls; cross at the signals near Porta Romana or Piazza Tasso.
    activityId: cooking
    difficulty: 1
  - id: florence-odeon
    name: Giunti Odeon
    localName: Giunti Odeon Libreria e Cinema
    categoryId: music
    interestIds: [cinema, bookshops]
    lat: 43.7710
    lon: 11.2526
    address: Piazza degli Strozzi
    soloScore: 90
    socialScore: 18
    costLevel: 2
    costNote: Sitting in the balcony costs nothing by day; the evening film is ticketed.
    durationMin: 130
    hours: Daily 08:30-23:00
    bestTime: Browse at about 20:00 and stay for the original-language screening.
    whyAlone: The stalls of a 1920s picture palace are now a bookshop, and lone readers fill the gold balcony seats under its glass cupola until the film begins.
    safetyNote: The balcony steps are steep and dim once the screen is on, so settle before the lights drop.
  - id: florence-san-miniato-al-monte
    name: San Miniato al Monte
    localName: Basilica di San Miniato al Monte
    categoryId: history
    interestIds: [architecture, sacred-sites, viewpoints]
    lat: 43.7595
    lon: 11.2650
    address: Via delle Porte Sante 34
    soloScore: 92
    socialScore: 12
    costLevel: 1
    costNote: The monks charge nothing, though their shop sells biscuits and honey.
    durationMin: 75
    hours: Daily 09:30-13:00, 15:00-19:00
    bestTime: Late afternoon, for the view from the steps and then chanted vespers.
    whyAlone: Five minutes above the couples on Piazzale Michelangelo, you get a wider view and a dark crypt where sitting by yourself is the point.
    safetyNote: The stairway down to San Niccolò is poorly lit after dusk; buses 12 and 13 stop on the avenue below.
  - id: florence-il-santino
    name: Il Santino
    categoryId: food
    interestIds: [counter-dining, wine]
    lat: 43.7690
    lon: 11.2470
    address: Via di Santo Spirito 60r
    soloScore: 78
    socialScore: 67
    costLevel: 3
    costNote: Crostini and cheeses are small and add up to the price of a full dinner.
    durationMin: 70
    hours: Daily 17:30-23:00
    bestTime: Around 18:00, before people waiting for the restaurant next door take the stools.
    whyAlone: A stool by the meat slicer in this tiny brick vault gets you supper a plate at a time, with Tuscan wines by the glass.
    safetyNote: Drinkers overflow onto a very thin pavement with taxis passing at arm's length.
  - id: florence-sant-ambrogio-market
    name: Sant'Ambrogio Market
    localName: Mercato di Sant'Ambrogio
    categoryId: markets
    interestIds: [local-markets, local-classics]
    lat: 43.7705
    lon: 11.2668
    address: Piazza Lorenzo Ghiberti
    soloScore: 79
    socialScore: 48
    costLevel: 1
    costNote: Stalls price for residents and will cut a single portion of pecorino.
    durationMin: 50
    hours: Mon-Sat 07:00-14:00
    bestTime: Late morning, finishing with lunch in a booth at Da Rocco inside.
    whyAlone: Florentines still do their daily shop in this iron hall, mostly alone, and the butchers have time to explain a cut or offer a slice of finocchiona.
    safetyNote: Vans reverse in and the floor is hosed down towards closing, so watch your footing then.
