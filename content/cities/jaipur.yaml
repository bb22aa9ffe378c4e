name: Jaipur
countryCode: IN
region: asia
lat: 26.9190
lon: 75.8170
timezone: Asia/Kolkata
tier: wanderer

places:
  - id: jaipur-rawat-mishthan-bhandar
    name: Rawat Mishthan Bhandar
    localName: रावत मिष्ठान भंडार
    categoryId: food
    interestIds: [street-food, bakeries, plant-based]
    lat: 26.9213
    lon: 75.7968
    address: Station Road, near Polo Victory, Sindhi Camp
    soloScore: 86
    socialScore: 25
    costLevel: 1
    costNote: Buy a token for the snack counter, which is far cheaper than the dining room.
    durationMin: 25
    hours: Daily 06:00-22:30
    bestTime: Morning, when onion kachoris leave the pan as fast as they sell.
    whyAlone: Half the customers are between a bus and a train, eating one hot pyaaz kachori on their feet, and one is close to a meal.
    safetyNote: Hotel touts and pickpockets work the bus stand nearby, so put your change away at the till.

  - id: jaipur-raj-mandir
    name: Raj Mandir Cinema
    localName: राज मंदिर सिनेमा
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 26.9155
    lon: 75.8099
    address: Bhagwan Das Road, near Panch Batti
    soloScore: 83
    socialScore: 32
    costLevel: 2
    costNote: Seat classes are named after gems, and even the top one is an everyday price.
    durationMin: 190
    hours: Daily 12:00-24:00
    bestTime: The early evening show in a big film's first week.
    whyAlone: There are no subtitles, but a thousand people cheering the hero in a hall like a pink meringue will tell you what is going on.
    safetyNote: The last show lets out after midnight on to a shuttered MI Road, so prefer the one before it.

  - id: jaipur-anokhi-museum
    name: Anokhi Museum of Hand Printing
    localName: अनोखी संग्रहालय
    categoryId: art
    interestIds: [museums, crafts, design]
    lat: 26.9925
    lon: 75.8508
    address: Kheri Gate, Amber
    soloScore: 90
    socialScore: 39
    costLevel: 1
    costNote: The small entry charge covers the printing and block-carving demonstrations.
    durationMin: 80
    hours: Tue-Sat 10:30-17:00; Sun 11:00-16:30
    bestTime: Straight after Amber Fort; it closes for some weeks in the hottest part of summer.
    whyAlone: Coach parties never reach this haveli, and the printer upstairs will often hand a lone visitor the block to try.
    safetyNote: Autos seldom pass Kheri Gate, so walk back by the stepwell in daylight.

  - id: jaipur-jantar-mantar
    name: Jantar Mantar
    localName: जंतर मंतर
    categoryId: history
    interestIds: [architecture, science]
    lat: 26.9248
    lon: 75.8246
    address: Gangori Bazaar, beside the City Palace
    soloScore: 82
    socialScore: 18
    costLevel: 2
    costNote: Ask about the composite ticket if you also plan on Amber Fort and Hawa Mahal.
    durationMin: 75
    hours: Daily 09:00-16:30
    bestTime: Near noon on a clear day, since the instruments need sharp shadows.
    whyAlone: You can wait as long as you like by the giant sundial to watch its shadow creep a hand's breadth a minute.
    safetyNote: The stone yard has almost no shade; refuse any new friend outside who mentions exporting gems.

  - id: jaipur-tapri-central
    name: Tapri Central
    localName: टपरी सेंट्रल
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 26.9054
    lon: 75.8105
    address: B4-E Prithviraj Road, C-Scheme
    soloScore: 76
    socialScore: 37
    costLevel: 2
    costNote: Chai comes by the half glass, so tasting a few kinds stays affordable.
    durationMin: 60
    hours: Daily 07:30-22:00
    bestTime: Breakfast after a lap of Central Park, since the terrace has a waiting list by sunset.
    whyAlone: Roadside tea-stall food moved to a rooftop over the park, with a young crowd among whom a woman alone with a book is an ordinary sight.
    safetyNote: The park opposite empties after dark, so ride round it instead of cutting across.

  - id: jaipur-chokhi-dhani
    name: Chokhi Dhani
    localName: चोखी ढाणी
    categoryId: food
    interestIds: [shared-tables, traditional-music, local-classics]
    lat: 26.7670
    lon: 75.8360
    address: 12 Mile, Tonk Road
    soloScore: 44
    socialScore: 68
    costLevel: 3
    costNote: Entry includes the thali, but carry small notes for the sideshows.
    durationMin: 180
    hours: Daily 17:30-23:00
    bestTime: Arrive by seven and eat before the big family parties sit down at nine.
    whyAlone: It is a mock village fair built for families, but you dine in a row on the floor beside them and the folk dancers pull onlookers in.
    safetyNote: It lies 20 km south on the highway, so fix your return ride first; give the animal rides a miss.

  - id: jaipur-cyclin-jaipur
    name: Cyclin' Jaipur morning ride
    localName: साइक्लिन जयपुर
    categoryId: sport
    interestIds: [outdoors, cycling, old-streets]
    lat: 26.9160
    lon: 75.8190
    address: Old city; the meeting point comes with your booking
    soloScore: 65
    socialScore: 85
    costLevel: 4
    costNote: Bike, helmet and the tastings on the way are all in the fare.
    durationMin: 180
    bestTime: Rides leave at about dawn, before the bazaars fill with traffic.
    whyAlone: A small line of riders stops together for chai, the vegetable market and a temple's morning prayers, and has made friends by breakfast.
    safetyNote: Cows and scooters come from either side, so hold your place between the lead and rear guides.
    activityId: cycling
    difficulty: 1

  - id: jaipur-jawahar-kala-kendra
    name: Jawahar Kala Kendra
    localName: जवाहर कला केंद्र
    categoryId: art
    interestIds: [galleries, contemporary-art, theatre]
    lat: 26.8765
    lon: 75.8090
    address: Jawaharlal Nehru Marg
    soloScore: 85
    socialScore: 48
    costLevel: 1
    costNote: Exhibitions are mostly unticketed, and plays cost very little.
    durationMin: 100
    hours: Daily 10:00-19:00
    bestTime: About five, when drama students take over the Indian Coffee House inside.
    whyAlone: Charles Correa laid out this arts centre as nine squares, like the old city, and it is a puzzle best solved by wandering without a plan.
    safetyNote: Traffic on JLN Marg is fast, so get picked up at the gate and do not cross for an auto.

  - id: jaipur-nahargarh-fort
    name: Nahargarh Fort
    localName: नाहरगढ़ किला
    categoryId: nature
    interestIds: [viewpoints, architecture]
    lat: 26.9373
    lon: 75.8155
    address: Nahargarh Road, Brahampuri
    soloScore: 71
    socialScore: 33
    costLevel: 2
    costNote: The sunset terrace charges on top of the fort ticket.
    durationMin: 110
    hours: Daily 10:00-17:30
    bestTime: Late on a winter afternoon, when kites rise from the roofs below.
    whyAlone: Nine matching queens' apartments lead up to a roof where you can sit and hear the whole city's horns and temple bells drift up.
    safetyNote: The footpath and forest road are lonely towards dusk; go by car and have it wait.
