name: Perth
countryCode: AU
region: oceania
lat: -31.952
lon: 115.861
timezone: Australia/Perth
tier: wanderer

places:
  - id: perth-nao-ramen
    name: Nao Japanese Restaurant
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: -31.9549
    lon: 115.8619
    address: Equus Arcade, 580 Hay Street
    soloScore: 86
    socialScore: 17
    costLevel: 2
    costNote: A bowl is good value by Perth's steep standards, with toppings charged one by one.
    durationMin: 35
    bestTime: A weekday just before noon, ahead of the office queue.
    whyAlone: One of Perth's first ramen shops, where you choose plain, spinach or chilli noodles made on the premises. Lunch here is quick and mostly eaten alone.
    safetyNote: The Hay Street shops shut early and the mall is bleak afterwards, so make this a daytime meal.

  - id: perth-alfreds-kitchen
    name: Alfred's Kitchen
    categoryId: food
    interestIds: [local-classics, street-food]
    lat: -31.8993
    lon: 115.9727
    address: Corner of James Street and Meadow Street, Guildford
    soloScore: 77
    socialScore: 61
    costLevel: 1
    costNote: A cup of pea and ham soup is pocket change, and the plain burgers are not much more.
    durationMin: 45
    hours: Daily 17:00-23:00
    bestTime: A cold winter night, when the fire is the point.
    whyAlone: This roadside burger stand has traded since 1946. Everyone waits for their number on benches round one wood fire, bikers and grandparents alike.
    safetyNote: Guildford's platform is lonely at night, so stay by the fire until your Midland line train is nearly due.

  - id: perth-mustang-bar
    name: The Mustang Bar
    categoryId: music
    interestIds: [live-music, dancing, local-bars]
    lat: -31.9469
    lon: 115.8576
    address: 46 Lake Street, Northbridge
    soloScore: 48
    socialScore: 78
    costLevel: 2
    costNote: Come early and you normally hear the band without paying at the door.
    durationMin: 120
    hours: Wed-Sun 18:00-01:00
    bestTime: Early on Friday or Saturday evening, when the swing and rockabilly bands play.
    whyAlone: Perth's rock-and-roll dancers take the floor for the early band and will often give a newcomer a turn. Backpackers fill the room later on.
    safetyNote: Northbridge sees street fights after midnight at weekends, so leave by taxi if you stay that long.

  - id: perth-little-creatures
    name: Little Creatures Brewery
    categoryId: bars
    interestIds: [beer, guided-walks]
    lat: -32.0593
    lon: 115.7445
    address: 40 Mews Road, Fremantle
    soloScore: 56
    socialScore: 72
    costLevel: 3
    costNote: Pints are dear, which makes the brewery tour with its tasting fair value.
    durationMin: 105
    hours: Daily 11:00-22:00
    bestTime: An afternoon tour, then the harbour deck as the sun goes down.
    whyAlone: The tour of this former crocodile farm ends with a small group tasting pale ale together, an easy way into a hall that is otherwise full of big tables.
    safetyNote: The Esplanade park is dark between here and the station; go round it by Marine Terrace.

  - id: perth-boola-bardip
    name: WA Museum Boola Bardip
    categoryId: art
    interestIds: [museums, science]
    lat: -31.9497
    lon: 115.8624
    address: Perth Cultural Centre, James Street
    soloScore: 90
    socialScore: 16
    costLevel: 2
    costNote: General admission covers the permanent galleries, and touring shows are added on top.
    durationMin: 150
    hours: Daily 09:30-17:00
    bestTime: A term-time afternoon when it is too hot to be outside.
    whyAlone: Much of it is told through recorded Aboriginal voices that deserve hearing to the end. Leave time for the meteorites and the blue whale hung in Hackett Hall.
    safetyNote: The Cultural Centre plaza attracts some aggressive drinkers after closing; the footbridge leads straight to the station.

  - id: perth-luna-leederville
    name: Luna Leederville
    categoryId: music
    interestIds: [cinema]
    lat: -31.9362
    lon: 115.8411
    address: 155 Oxford Street, Leederville
    soloScore: 92
    socialScore: 15
    costLevel: 2
    costNote: Look for the midweek discount day and the Monday double features.
    durationMin: 130
    hours: Daily 10:30-23:00
    bestTime: A summer night, when the outdoor screen at the back is running.
    whyAlone: The art deco corner cinema is where Perth goes for subtitled and odd films, the sort that people see alone because their friends would not come.
    safetyNote: Leederville station sits in the freeway median at the end of a long footbridge, so time your walk to the train.

  - id: perth-kings-park
    name: Kings Park and Botanic Garden
    categoryId: nature
    interestIds: [parks, viewpoints, memorials]
    lat: -31.9606
    lon: 115.8432
    address: Fraser Avenue
    soloScore: 84
    socialScore: 23
    costLevel: 1
    costNote: Neither the garden nor the daily walks led by volunteers cost anything.
    durationMin: 120
    hours: Daily 06:00-19:00
    bestTime: September for the wildflowers, or any morning as the sun rises over the Swan.
    whyAlone: A loop from the war memorial passes a giant boab trucked from the Kimberley and crosses a glass bridge in the treetops, with river-facing benches all the way.
    safetyNote: Two thirds of the park is unlit bush; near dusk, keep to Fraser Avenue and the lawns.

  - id: perth-trigg-beach
    name: Trigg Beach
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: -31.8765
    lon: 115.7522
    address: West Coast Drive, Trigg
    soloScore: 75
    socialScore: 31
    costLevel: 1
    costNote: The waves cost nothing if you have a board; the nearest hire is at Scarborough.
    durationMin: 120
    hours: Daily 06:00-18:00
    bestTime: Early on a winter swell, with an easterly wind and before the sea breeze arrives.
    whyAlone: The point is the city's most reliable right-hander and has a firm pecking order. One capable visitor who waits their turn is tolerated far better than a carload.
    safetyNote: The Blue Hole rip beside the rocks has drowned people; check shark alerts and never be the only one out.
    activityId: surfing
    difficulty: 3

  - id: perth-fremantle-prison-tunnels
    name: Fremantle Prison
    categoryId: history
    interestIds: [guided-walks, architecture, outdoors]
    lat: -32.0551
    lon: 115.7535
    address: 1 The Terrace, Fremantle
    soloScore: 67
    socialScore: 54
    costLevel: 3
    costNote: The cell blocks are seen only by paid tour, and the tunnels cost about three times the standard one.
    durationMin: 150
    hours: Daily 09:00-17:00
    bestTime: Whenever you can get a place on the tunnels tour, which takes few people and sells out.
    whyAlone: Convicts built it and it held prisoners until 1991. On the tunnels trip a small party climbs 20 metres down and paddles flooded passages, helping one another along.
    safetyNote: Going underground means long ladders, low roofs and a breath test, so skip the lunchtime beer.

meetups:
  - id: perth-poetry-club
    title: Perth Poetry Club
    type: other
    venue: Back room of The Moon café, 323 William Street, Northbridge
    lat: -31.9457
    lon: 115.8617
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-17
    startLocal: 14:00
    durationMin: 120
    expectations: A guest poet reads, and anyone may take a few minutes at the open mic or simply listen. Look at the club's listings first around Christmas and New Year.
    active: true
