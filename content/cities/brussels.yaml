name: Brussels
otherNames: Bruxelles, Brussel
countryCode: BE
region: europe
lat: 50.85
lon: 4.349
timezone: Europe/Brussels
tier: wanderer

places:
  - id: brussels-noordzee
    name: Noordzee
    localName: Noordzee – Mer du Nord
    categoryId: food
    interestIds: [counter-dining, seafood, street-food]
    lat: 50.8502
    lon: 4.3473
    address: Rue Sainte-Catherine 45
    soloScore: 85
    socialScore: 58
    costLevel: 2
    costNote: Fish soup with bread is the bargain, and shrimp croquettes are the treat.
    durationMin: 35
    hours: Tue-Sun 11:00-18:00
    bestTime: Just before noon, while there is elbow room at the steel counter.
    whyAlone: This fishmonger cooks on the pavement and bellows your first name when the plate is ready, so everyone at the standing tables already knows it.
    safetyNote: Keep your bag on your shoulder when you go up to collect, as the tables are out in the open square.

  - id: brussels-fin-de-siecle
    name: Fin de Siècle
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 50.8489
    lon: 4.3468
    address: Rue des Chartreux 9
    soloScore: 55
    socialScore: 71
    costLevel: 2
    costNote: The carbonnade and stoemp come in portions that make a starter pointless.
    durationMin: 75
    hours: Daily 12:00-24:00
    bestTime: Before 18:30, since the queue is out of the door by seven.
    whyAlone: Diners are fitted in elbow to elbow along shared tables, and deciphering the chalkboard usually means asking your neighbour what they are eating.
    safetyNote: Pickpockets work the Saint-Géry terraces and the Bourse late on, often by pretending to dance with you.

  - id: brussels-moeder-lambic-fontainas
    name: Moeder Lambic Fontainas
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 50.8448
    lon: 4.3466
    address: Place Fontainas 8
    soloScore: 74
    socialScore: 63
    costLevel: 2
    costNote: Draught beers come in small glasses at fair prices, but ask before ordering a cellar bottle.
    durationMin: 80
    hours: Daily 16:00-24:00
    bestTime: Early on a weeknight, when the staff can spend time on you.
    whyAlone: Take a stool facing the forty or so taps, say what you usually like, and the bartender will lead you glass by glass towards lambic.
    safetyNote: The boulevard south towards Anneessens gets rougher at night, so head north for transport.

  - id: brussels-cantillon
    name: Cantillon brewery
    localName: Brasserie Cantillon
    categoryId: markets
    interestIds: [beer, crafts, museums]
    lat: 50.8414
    lon: 4.3355
    address: Rue Gheude 56, Anderlecht
    soloScore: 61
    socialScore: 78
    costLevel: 2
    costNote: Admission includes tastings, and further beer is mostly sold by the large bottle.
    durationMin: 105
    hours: Mon,Tue,Thu-Sat 10:00-17:00
    bestTime: A morning from November to March, the only months cold enough for brewing.
    whyAlone: After the walk through cobwebbed barrel lofts, visitors gather in the bar, where rare bottles are too big for one and are routinely split with strangers.
    safetyNote: The streets between here and Gare du Midi see frequent thefts; learn the route and put your phone away.

  - id: brussels-cinematek
    name: Cinematek
    categoryId: music
    interestIds: [cinema]
    lat: 50.8441
    lon: 4.3605
    address: Rue Baron Horta 9
    soloScore: 96
    socialScore: 13
    costLevel: 1
    costNote: A seat at the royal film archive costs less than two beers.
    durationMin: 110
    hours: Mon-Wed,Fri 17:30-22:30; Thu,Sun 14:30-22:30; Sat 16:30-22:30
    bestTime: Any evening with a silent film, booked ahead as the small room fills.
    whyAlone: Silent films are still shown with a live pianist in a basement room of about thirty seats, nearly all taken by people who came on their own.
    safetyNote: Go down to Gare Centrale afterwards and stay out of the Parc de Bruxelles after dark.

  - id: brussels-archiduc
    name: L'Archiduc
    categoryId: bars
    interestIds: [cocktails, jazz, architecture]
    lat: 50.8492
    lon: 4.3477
    address: Rue Antoine Dansaert 6
    soloScore: 67
    socialScore: 64
    costLevel: 3
    costNote: Cocktails are dear for Brussels, which the Saturday afternoon jazz makes up for.
    durationMin: 80
    hours: Daily 16:00-05:00
    bestTime: About 17:00 at a weekend from autumn to spring, when the piano is in use.
    whyAlone: Ring the bell of this 1937 art deco bar and choose your evening, watching unseen from the horseshoe balcony or joining the night owls at the counter.
    safetyNote: It outlasts the metro by hours, so order a licensed taxi from inside.

  - id: brussels-horta-museum
    name: Horta Museum
    localName: Musée Horta
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 50.8242
    lon: 4.3554
    address: Rue Américaine 27, Saint-Gilles
    soloScore: 91
    socialScore: 12
    costLevel: 2
    costNote: Timed slots are sold online, and a single one is often left when pairs have gone.
    durationMin: 60
    hours: Tue-Fri 14:00-17:30; Sat,Sun 11:00-17:30
    bestTime: The first slot on a sunny day, when the stairwell skylight turns the house gold.
    whyAlone: Horta drew every hinge and door handle in his own home, and the staircase narrows as it rises until there is only room for one.
    safetyNote: There are many steps and no lift, and bags have to be left in the cloakroom.

  - id: brussels-jeu-de-balle
    name: Jeu de Balle flea market
    localName: Place du Jeu de Balle
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 50.8371
    lon: 4.3456
    address: Place du Jeu de Balle
    soloScore: 81
    socialScore: 41
    costLevel: 1
    costNote: Prices tumble in the last hour, when dealers would sooner sell than repack.
    durationMin: 75
    hours: Mon-Fri 09:00-14:00; Sat,Sun 09:00-15:00
    bestTime: Thursday or Friday morning, for fresh stock without the weekend crush.
    whyAlone: Whole households are tipped on to the Marolles cobbles every day, and going through a stranger's postcards box by box is not a team sport.
    safetyNote: Rummage carefully, because the cartons hold broken glass and loose kitchen knives.

  - id: brussels-tropismes
    name: Tropismes
    categoryId: coffee
    interestIds: [bookshops, architecture]
    lat: 50.8481
    lon: 4.3549
    address: Galerie des Princes 11
    soloScore: 89
    socialScore: 16
    costLevel: 1
    costNote: French pocket editions are the inexpensive souvenir, and looking costs nothing.
    durationMin: 35
    hours: Mon-Fri 10:00-18:30; Sat 10:30-19:00; Sun 13:30-18:30
    bestTime: A rainy weekday morning, reached under the glass roof of the royal galleries.
    whyAlone: A former dance hall keeps its mirrors and stucco above the book tables, and the art and comics shelves need no French.
    safetyNote: The side exit opens among restaurants with pushy touts, whose set-menu offers are best ignored.

meetups:
  - id: brussels-critical-mass
    title: Critical Mass Brussels
    type: other
    venue: Place du Trône
    lat: 50.8406
    lon: 4.3650
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 18:00
    durationMin: 120
    expectations: An easy-paced, free ride round the boulevards with music and a mix of French, Dutch and English. Any bike is fine; stay inside the pack at junctions.
    active: true
