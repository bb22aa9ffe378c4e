name: Auckland
countryCode: NZ
region: oceania
lat: -36.849
lon: 174.763
timezone: Pacific/Auckland
tier: wanderer

places:
  - id: auckland-depot
    name: Depot Eatery
    categoryId: food
    interestIds: [counter-dining, seafood, shared-tables]
    lat: -36.8490
    lon: 174.7626
    address: 86 Federal Street
    soloScore: 85
    socialScore: 59
    costLevel: 3
    costNote: Oysters and clams are sold singly, so you can keep the bill in hand.
    durationMin: 60
    hours: Daily 11:00-21:30
    bestTime: Around 17:00, since it takes no bookings and the list grows quickly.
    whyAlone: A spare stool by the raw bar comes up long before a table does. Watch the shucking, order the fish sliders, and expect to be elbow to elbow with someone.
    safetyNote: The casino across the street draws a mixed late crowd, but also keeps taxis waiting close by.

  - id: auckland-art-gallery
    name: Auckland Art Gallery Toi o Tāmaki
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: -36.8514
    lon: 174.7663
    address: Corner of Kitchener Street and Wellesley Street East
    soloScore: 92
    socialScore: 17
    costLevel: 1
    costNote: The New Zealand collection is open without charge, unlike the visiting exhibitions.
    durationMin: 100
    hours: Daily 10:00-17:00
    bestTime: A weekday morning, or whenever one of Auckland's sudden showers hits.
    whyAlone: The Lindauer and Goldie portraits of Māori elders are treated as living ancestors, and are best met one face at a time. Rest afterwards under the kauri canopy.
    safetyNote: Albert Park, directly behind, is pleasant at lunchtime but has a record of assaults after dark.

  - id: auckland-academy-cinemas
    name: Academy Cinemas
    categoryId: music
    interestIds: [cinema]
    lat: -36.8517
    lon: 174.7652
    address: 44 Lorne Street, beneath the Central Library
    soloScore: 93
    socialScore: 19
    costLevel: 1
    costNote: Wednesday tickets are cut to a fraction of the usual price.
    durationMin: 125
    hours: Daily 12:00-22:30
    bestTime: An evening revival of a cult film, booked online if it falls on a Wednesday.
    whyAlone: The basement under the city library shows restorations and festival strays to students and film obsessives, many of whom sit one to a row.
    safetyNote: People bed down around the library at night; Queen Street's buses are one short block downhill.

  - id: auckland-bunker
    name: The Bunker
    localName: Devonport Folk Music Club
    categoryId: music
    interestIds: [live-music, traditional-music]
    lat: -36.8262
    lon: 174.7997
    address: Takarunga / Mount Victoria, off Kerr Street, Devonport
    soloScore: 62
    socialScore: 81
    costLevel: 1
    costNote: Club nights ask a few dollars in cash, and guest concerts somewhat more.
    durationMin: 150
    hours: Mon 19:30-22:30
    bestTime: A Monday singers' night, after checking the club's calendar for its summer break.
    whyAlone: Devonport's folk club has met in this old army command post for half a century. It holds only a few dozen, so a new face is noticed and talked to at the tea break.
    safetyNote: Bring a torch for the hill road, and know the time of the last ferry to the city.

  - id: auckland-galbraiths
    name: Galbraith's Alehouse
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -36.8654
    lon: 174.7612
    address: 2 Mount Eden Road
    soloScore: 76
    socialScore: 53
    costLevel: 2
    costNote: The cask ales brewed on site are better value than the guest taps.
    durationMin: 75
    hours: Tue-Sun 12:00-22:00
    bestTime: Sunday afternoon, for the roast and a slow pint of bitter.
    whyAlone: It was built as a public library and a book still looks right here. Hand-pulled ale and no blaring screens make the bar a place for low-key talk.
    safetyNote: Walking back means crossing the motorway on upper Symonds Street, so take one of the frequent buses.

  - id: auckland-maungawhau
    name: Maungawhau / Mount Eden
    categoryId: nature
    interestIds: [viewpoints, parks, sacred-sites]
    lat: -36.8775
    lon: 174.7643
    address: 250 Mount Eden Road
    soloScore: 84
    socialScore: 20
    costLevel: 1
    costNote: The bus fare from town is all that the highest natural view on the isthmus costs.
    durationMin: 70
    hours: Daily 07:00-19:00
    bestTime: Your first clear morning, to fix both harbours and the other volcanoes in your head.
    whyAlone: Locals climb it by themselves before work. A boardwalk circles the grassy crater and the terraces of the old pā, so there is no route to work out.
    safetyNote: The crater is sacred and must not be entered, and the summit paths have no lighting.

  - id: auckland-sea-kayaks
    name: Auckland Sea Kayaks
    categoryId: sport
    interestIds: [outdoors, paddling, hiking]
    lat: -36.8508
    lon: 174.8554
    address: St Heliers Bay, Tamaki Drive
    soloScore: 56
    socialScore: 86
    costLevel: 4
    costNote: The Rangitoto trip is a real splurge, though a cooked meal is part of it.
    durationMin: 390
    bestTime: The sunset crossing on a calm day; departure times come with your booking.
    whyAlone: You share a double kayak across the channel to Rangitoto, climb the volcano with the same few people and eat together before paddling home towards the city lights.
    safetyNote: It is over an hour of open water each way, so be honest with the guide about your fitness.
    activityId: paddling
    difficulty: 2

  - id: auckland-tepid-baths
    name: Tepid Baths
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: -36.8439
    lon: 174.7630
    address: 100 Customs Street West
    soloScore: 89
    socialScore: 29
    costLevel: 1
    costNote: One council admission gets you the pools, spa, sauna and steam room.
    durationMin: 70
    hours: Mon-Fri 05:30-21:00; Sat,Sun 07:00-18:00
    bestTime: The evening you land, to soak out a long flight.
    whyAlone: The Teps have been downtown's indoor pool since 1914. It is mostly adults doing lengths under the old roof trusses, then sitting quietly in the steam.
    safetyNote: Jet lag and the sauna can make you faint, so drink water and get up slowly.
    activityId: swimming
    difficulty: 1

  - id: auckland-otara-market
    name: Ōtara Market
    categoryId: markets
    interestIds: [local-markets, street-food, flea-markets]
    lat: -36.9606
    lon: 174.8730
    address: Newbury Street car park, Ōtara
    soloScore: 74
    socialScore: 46
    costLevel: 1
    costNote: Take some cash for pork buns and panikeke, which cost far less than anything in town.
    durationMin: 75
    hours: Sat 06:00-12:00
    bestTime: About 08:30, with every stall up and the music playing.
    whyAlone: This is Pacific Auckland doing its Saturday shop for taro, woven fans and lavalava. One curious visitor gets more patient answers than a tour party would.
    safetyNote: The town centre empties soon after the stalls go, so catch your bus from the interchange by midday.

meetups:
  - id: auckland-cornwall-park-parkrun
    title: Cornwall Park parkrun
    type: run
    venue: By the band rotunda, Cornwall Park, off Green Lane West
    lat: -36.8965
    lon: 174.7868
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 08:00
    durationMin: 60
    expectations: A gently rolling 5 km past sheep paddocks below Maungakiekie, with no entry fee. Be there ten minutes early for the visitors' briefing.
    active: true
