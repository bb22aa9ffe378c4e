name: New Orleans
otherNames: NOLA
countryCode: US
region: north-america
lat: 29.9575
lon: -90.0630
timezone: America/Chicago
tier: wanderer

places:
  - id: new-orleans-camellia-grill
    name: The Camellia Grill
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 29.9437
    lon: -90.1338
    address: 626 South Carrollton Avenue
    soloScore: 90
    socialScore: 57
    costLevel: 2
    costNote: Omelettes and burgers are at diner prices; leave room for pecan pie warmed on the griddle.
    durationMin: 45
    hours: Daily 08:00-20:00
    bestTime: A weekday mid-morning, at the end of a St Charles streetcar ride.
    whyAlone: Every seat is a stool at the winding counter, and the bow-tied waiters keep up a patter that takes in whoever sits down.
    safetyNote: Streetcars run both ways on the grassy median outside, so look twice before crossing.

  - id: new-orleans-cafe-du-monde
    name: Café du Monde
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 29.9575
    lon: -90.0618
    address: 800 Decatur Street
    soloScore: 79
    socialScore: 25
    costLevel: 1
    costNote: Three beignets and a chicory coffee are among the cheapest things in the Quarter.
    durationMin: 30
    hours: Daily 07:30-23:00
    bestTime: After 20:00, when the daytime queue has gone.
    whyAlone: You seat yourself at any little round table under the striped awning, and the buskers and mule carriages of Jackson Square supply the entertainment.
    safetyNote: Ignore anyone betting they know where you got your shoes, and leave the riverbank behind the café for daytime.

  - id: new-orleans-preservation-hall
    name: Preservation Hall
    categoryId: music
    interestIds: [live-music, jazz, traditional-music]
    lat: 29.9583
    lon: -90.0654
    address: 726 St Peter Street
    soloScore: 87
    socialScore: 27
    costLevel: 3
    costNote: Standing tickets are cheaper than bench seats, and both are sold online beforehand.
    durationMin: 60
    hours: Daily 17:00-22:00
    bestTime: An early set, before Bourbon Street gets going at the corner.
    whyAlone: With no bar, no phones and no amplifiers, there is nothing to do in this bare room for 45 minutes but listen from a few feet away.
    safetyNote: Leave towards Royal Street to miss the Bourbon Street crush, where pickpockets work.

  - id: new-orleans-rock-n-bowl
    name: Rock 'n' Bowl
    categoryId: music
    interestIds: [dancing, live-music, traditional-music]
    lat: 29.9612
    lon: -90.1159
    address: 3016 South Carrollton Avenue
    soloScore: 47
    socialScore: 82
    costLevel: 2
    costNote: The door charge pays for the band; lanes are hired separately.
    durationMin: 150
    hours: Wed,Thu 16:00-23:00; Fri,Sat 11:00-24:00
    bestTime: A zydeco or swing night, traditionally Thursday and Wednesday.
    whyAlone: Dancers beside the bowling lanes change partners with each song, and standing at the edge of the floor is taken as wanting to be asked.
    safetyNote: It stands among car parks and wide roads, so book a ride from the door.
    activityId: dancing
    difficulty: 2

  - id: new-orleans-bacchanal
    name: Bacchanal Wine
    categoryId: bars
    interestIds: [local-bars, wine, live-music]
    lat: 29.9598
    lon: -90.0332
    address: 600 Poland Avenue
    soloScore: 52
    socialScore: 68
    costLevel: 3
    costNote: The shop sells by the bottle; for a single glass go to the bar upstairs.
    durationMin: 120
    hours: Daily 12:00-22:00
    bestTime: Dusk on a dry weeknight, as the band starts in the yard.
    whyAlone: You walk through a corner wine shop into a back yard of mismatched chairs, where offering a glass from a bottle too big for one is an easy introduction.
    safetyNote: This far end of Bywater is dark and borders a disused naval site, so take a car both ways.

  - id: new-orleans-school-of-cooking
    name: New Orleans School of Cooking
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 29.9554
    lon: -90.0646
    address: 524 St Louis Street
    soloScore: 63
    socialScore: 86
    costLevel: 3
    costNote: The demonstration with lunch costs a fraction of the hands-on class.
    durationMin: 150
    hours: Daily 09:00-17:00
    bestTime: The morning class, booked ahead and on an empty stomach.
    whyAlone: You are seated with other visitors in an old molasses warehouse, and by the time the roux has darkened your table is passing gumbo and comparing plans.
    safetyNote: Shellfish and pecans run through the menus, so raise allergies before you pay.
    activityId: cooking
    difficulty: 1

  - id: new-orleans-pharmacy-museum
    name: New Orleans Pharmacy Museum
    categoryId: art
    interestIds: [museums, science]
    lat: 29.9560
    lon: -90.0649
    address: 514 Chartres Street
    soloScore: 89
    socialScore: 18
    costLevel: 1
    costNote: Self-guided entry costs less than a cocktail on the same block.
    durationMin: 50
    hours: Tue-Sat 10:00-17:00
    bestTime: Soon after opening, before the narrow shop fills.
    whyAlone: The pleasure of this 1823 apothecary is in the small print on leech jars and opium tonics, best read with nobody tugging you on to the next case.
    safetyNote: The curved stair to the upper floor is worn and uneven, so use the rail.

  - id: new-orleans-besthoff-sculpture-garden
    name: Sydney and Walda Besthoff Sculpture Garden
    categoryId: nature
    interestIds: [parks, contemporary-art]
    lat: 29.9863
    lon: -90.0952
    address: 1 Collins Diboll Circle, City Park
    soloScore: 88
    socialScore: 11
    costLevel: 1
    costNote: The garden is free even though the art museum next door is not.
    durationMin: 75
    hours: Daily 10:00-17:00
    bestTime: The first hour of the day, ahead of the heat.
    whyAlone: Paths loop under moss-hung oaks and along a walkway sunk to the level of the lagoon, with a sculpture to stop at every few steps and no order to follow.
    safetyNote: Summer thunderstorms build quickly, so shelter in the museum and not under the oaks.

  - id: new-orleans-bayou-st-john
    name: Bayou St John by kayak
    localName: Bayou St. John
    categoryId: sport
    interestIds: [outdoors, paddling, wildlife]
    lat: 29.9830
    lon: -90.0898
    address: Moss Street at Esplanade Avenue
    soloScore: 78
    socialScore: 46
    costLevel: 2
    costNote: Outfitters on the bank take bookings online, and a plain hire is cheaper than a guided trip.
    durationMin: 120
    bestTime: A spring or autumn morning, when turtles bask along the edge.
    whyAlone: The bayou has next to no current and no motor traffic, so a first-timer can manage a single kayak past Creole houses and herons.
    safetyNote: Alligators turn up now and then, so stay in the boat and give them room.
    activityId: paddling
    difficulty: 1

meetups:
  - id: new-orleans-sunday-feast
    title: Sunday feast on Esplanade Avenue
    type: dinner
    venue: Hare Krishna temple, 2936 Esplanade Avenue
    lat: 29.9783
    lon: -90.0825
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 18:00
    durationMin: 150
    expectations: Neighbours, students and devotees line up together for a free vegetarian dinner. The hosts are a religious community, and chanting and a talk come before the food.
    active: true
