name: Belgrade
otherNames: Beograd
countryCode: RS
region: europe
lat: 44.816
lon: 20.46
timezone: Europe/Belgrade
tier: wanderer

places:
  - id: belgrade-pekara-trpkovic
    name: Trpković bakery
    localName: Пекара Трпковић
    categoryId: food
    interestIds: [street-food, bakeries]
    lat: 44.8036
    lon: 20.4648
    address: Nemanjina 32
    soloScore: 87
    socialScore: 18
    costLevel: 1
    costNote: A quarter of burek with drinking yoghurt is about the cheapest breakfast in town.
    durationMin: 20
    hours: Mon-Fri 06:00-20:30; Sat 06:00-16:00
    bestTime: Before 09:00; the queue looks long but moves in minutes.
    whyAlone: Commuters file through one by one and eat their burek on their feet. Saying sa sirom, with cheese, is all the Serbian it takes.
    safetyNote: Slavija roundabout, just uphill, has trams and trolleybuses coming from unexpected sides.

  - id: belgrade-kinoteka
    name: Yugoslav Film Archive
    localName: Југословенска кинотека
    categoryId: music
    interestIds: [cinema, museums]
    lat: 44.8203
    lon: 20.4560
    address: Uzun Mirkova 1
    soloScore: 94
    socialScore: 14
    costLevel: 1
    costNote: Archive screenings cost about as much as a coffee on Knez Mihailova.
    durationMin: 120
    hours: Tue-Sun 17:00-22:30
    bestTime: Half an hour before the first evening film, to see the early projectors on display.
    whyAlone: One of Europe's great film collections screens its holdings to students and retired regulars, nearly all of whom bought a single ticket.
    safetyNote: Knez Mihailova, one block over, stays busy late and is a better way back than the fortress park.

  - id: belgrade-kc-grad
    name: KC Grad
    localName: Културни центар Град
    categoryId: music
    interestIds: [live-music, clubs, contemporary-art]
    lat: 44.8137
    lon: 20.4503
    address: Braće Krsmanović 4
    soloScore: 63
    socialScore: 68
    costLevel: 1
    costNote: Openings and talks have no cover, and gigs ask a little at the door.
    durationMin: 120
    hours: Tue-Sun 14:00-24:00
    bestTime: An exhibition opening, when the gallery crowd drifts down to the bar.
    whyAlone: An 1884 warehouse where each night has a subject, be it a debate, a print fair or a band, so there is always something to ask the next person about.
    safetyNote: Building sites leave dark gaps in Savamala; return by Karađorđeva, where the trams run.

  - id: belgrade-cetinjska
    name: Cetinjska brewery yard
    localName: Цетињска 15
    categoryId: bars
    interestIds: [local-bars, beer, clubs]
    lat: 44.8175
    lon: 20.4654
    address: Cetinjska 15
    soloScore: 52
    socialScore: 73
    costLevel: 2
    costNote: Unlike the river clubs, these bars have no table minimums.
    durationMin: 130
    hours: Daily 17:00-24:00
    bestTime: Thursday to Saturday from 21:00.
    whyAlone: Small bars ring the car park of a dead brewery and their crowds run together outside, so you can try each doorway until one group takes you in.
    safetyNote: Cars still reverse through the yard at night, among people standing with drinks.

  - id: belgrade-ibike
    name: iBikeBelgrade tour
    categoryId: sport
    interestIds: [guided-walks, cycling, architecture]
    lat: 44.8168
    lon: 20.4497
    address: Karađorđeva 11
    soloScore: 62
    socialScore: 81
    costLevel: 3
    costNote: Bicycle hire is part of the fee; you buy your own drink at the river stop.
    durationMin: 220
    bestTime: An afternoon between April and October, reserved online.
    whyAlone: A small group pedals two abreast across the Sava to the concrete blocks of New Belgrade, then shares a table on a floating café halfway round.
    safetyNote: Cross the tram rails on Karađorđeva at a right angle so that they cannot trap a wheel.
    activityId: cycling
    difficulty: 1

  - id: belgrade-museum-of-contemporary-art
    name: Museum of Contemporary Art
    localName: Музеј савремене уметности
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: 44.8195
    lon: 20.4422
    address: Ušće 10
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: A single moderate ticket opens every level of the building.
    durationMin: 100
    hours: Mon,Wed,Fri,Sat,Sun 11:00-18:00; Thu 12:00-19:00
    bestTime: Mid-afternoon, when the sun is on the fortress across the river.
    whyAlone: Half-levels open into each other under six glass crystals with no set route, so you can wander through Yugoslav art without losing anyone.
    safetyNote: Ušće park is wide and empty after dark; leave by the main path to Branko's Bridge.

  - id: belgrade-kalemegdan
    name: Belgrade Fortress
    localName: Београдска тврђава
    categoryId: history
    interestIds: [viewpoints, ruins, parks]
    lat: 44.8233
    lon: 20.4503
    address: Kalemegdan, at the end of Knez Mihailova
    soloScore: 81
    socialScore: 29
    costLevel: 1
    costNote: Only the Roman Well, the towers and the museum charge for admission.
    durationMin: 90
    hours: Daily 07:00-21:00
    bestTime: Sunset by the Victor monument, above the meeting of the Sava and the Danube.
    whyAlone: You can stand over the pensioners' chess games as one more silent onlooker, then follow the walls to Ružica church and its chandeliers of spent bullets.
    safetyNote: Ramparts are unfenced and people have died falling from them, so stay on the lit paths at dusk.

  - id: belgrade-kalenic-market
    name: Kalenić Market
    localName: Каленић пијаца
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 44.8003
    lon: 20.4757
    address: Maksima Gorkog
    soloScore: 77
    socialScore: 45
    costLevel: 1
    costNote: Stalls want small dinar notes and will weigh out as little as a hundred grams.
    durationMin: 50
    hours: Daily 07:00-16:00
    bestTime: Saturday morning, above all in autumn when the ajvar peppers arrive.
    whyAlone: A shopper on their own gets handed slivers of young and old kajmak to compare, and can rummage through the Yugoslav bric-a-brac at leisure.
    safetyNote: Trolleybuses from the centre to Vračar are a pickpockets' haunt, so wear your bag in front.
