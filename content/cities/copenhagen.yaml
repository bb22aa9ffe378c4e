name: Copenhagen
otherNames: København
countryCode: DK
region: europe
lat: 55.6786
lon: 12.5790
timezone: Europe/Copenhagen
tier: wanderer

places:
  - id: copenhagen-absalon
    name: Absalon
    localName: Folkehuset Absalon
    categoryId: food
    interestIds: [shared-tables, games, workshops]
    lat: 55.6654
    lon: 12.5503
    address: Sønder Boulevard 73
    soloScore: 57
    socialScore: 94
    costLevel: 1
    costNote: The set supper is about the cheapest sit-down meal in the city and sells out online.
    durationMin: 150
    hours: Daily 07:30-24:00
    bestTime: The 18:00 dinner, staying on for table tennis, bingo or a quiz.
    whyAlone: In this brightly painted former church you are seated with strangers, and someone from each table fetches the dishes for everyone to pass round.
    safetyNote: The station end of Istedgade has an open drug scene at night; Enghave Plads metro is closer anyway.
  - id: copenhagen-bastard-cafe
    name: Bastard Café
    categoryId: bars
    interestIds: [cafes, games, beer]
    lat: 55.6765
    lon: 12.5749
    address: Rådhusstræde 13
    soloScore: 41
    socialScore: 78
    costLevel: 2
    costNote: Many games cost nothing to borrow, and a small fee opens the rest of the shelves.
    durationMin: 150
    hours: Daily 12:00-24:00
    bestTime: A weeknight with an open gaming event on the calendar.
    whyAlone: Thousands of board games fill the rooms of Huset, and its volunteer gurus will teach you one or point out a table that is a player short.
    safetyNote: Coats and bags get buried in the warren of rooms, so keep valuables on you when changing tables.
  - id: copenhagen-cinemateket
    name: Cinemateket
    categoryId: music
    interestIds: [cinema]
    lat: 55.6833
    lon: 12.5787
    address: Gothersgade 55
    soloScore: 93
    socialScore: 17
    costLevel: 2
    costNote: Non-members pay a little more, yet still less than at the commercial screens.
    durationMin: 120
    hours: Tue-Fri 09:30-22:00; Sat 10:00-22:00; Sun 10:00-19:30
    bestTime: Look for the Sunday showings of Danish films with English subtitles.
    whyAlone: The Danish Film Institute's three screens draw regulars who book one seat, and the King's Garden is across the road for thinking it over.
    safetyNote: The lower end of Gothersgade is a drunken bar strip on weekend nights; walk up to Nørreport instead.
  - id: copenhagen-david-collection
    name: The David Collection
    localName: Davids Samling
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 55.6843
    lon: 12.5824
    address: Kronprinsessegade 30
    soloScore: 95
    socialScore: 7
    costLevel: 1
    costNote: The founder's endowment pays for everyone's admission.
    durationMin: 90
    hours: Tue,Thu-Sun 10:00-17:00; Wed 10:00-21:00
    bestTime: Wednesday evening, starting on the top floor with the Islamic art.
    whyAlone: Persian miniatures lie in dim cabinets made for one pair of eyes, and a room of Hammershøi's empty interiors waits downstairs.
    safetyNote: The galleries are kept very dark and the two town houses meet at odd steps.
  - id: copenhagen-la-banchina
    name: La Banchina
    categoryId: baths
    interestIds: [bathhouses, swimming, wine]
    lat: 55.6893
    lon: 12.6107
    address: Refshalevej 141
    soloScore: 68
    socialScore: 64
    costLevel: 3
    costNote: The jetty is open to all, while the sauna and the natural wine are priced as treats.
    durationMin: 120
    bestTime: A cold, clear morning, with a sauna place reserved.
    whyAlone: The wood-fired sauna by this old boat shed holds only a handful, who soon egg each other on down the ladder into the harbour.
    safetyNote: The water is deep and has no lifeguard; in winter stay within reach of the ladder and dip before you drink.
    activityId: swimming
    difficulty: 2
  - id: copenhagen-assistens-cemetery
    name: Assistens Cemetery
    localName: Assistens Kirkegård
    categoryId: nature
    interestIds: [parks, memorials, quiet-places]
    lat: 55.6910
    lon: 12.5497
    address: Kapelvej 4
    soloScore: 91
    socialScore: 14
    costLevel: 1
    costNote: Budget only for a pastry from Jægersborggade, across the road.
    durationMin: 60
    hours: Daily 07:00-19:00
    bestTime: A May afternoon, when the poplar avenue is in new leaf.
    whyAlone: Nørrebro treats it as a garden for reading in, and signposts lead to Kierkegaard, the city's great advocate of walking by yourself.
    safetyNote: Cyclists commute along the central avenue, and the side paths are unlit on winter afternoons.
  - id: copenhagen-copenhill
    name: CopenHill
    localName: Amager Bakke
    categoryId: sport
    interestIds: [outdoors, skiing, viewpoints]
    lat: 55.6845
    lon: 12.6206
    address: Vindmøllevej 6
    soloScore: 77
    socialScore: 37
    costLevel: 3
    costNote: Skiing is charged by the hour with kit on top; walking to the summit is not.
    durationMin: 120
    hours: Mon-Fri 12:00-19:00; Sat,Sun 10:00-18:00
    bestTime: A still, clear weekday, when you can see Sweden from the top.
    whyAlone: You lap a dry ski slope on the roof of a waste-burning power station, riding drag lifts that take one person at a time.
    safetyNote: The plastic matting burns skin in a fall, so wear gloves, long sleeves and a helmet.
    activityId: skiing
    difficulty: 2
  - id: copenhagen-torvehallerne
    name: Torvehallerne
    categoryId: markets
    interestIds: [local-markets, counter-dining, specialty-coffee]
    lat: 55.6838
    lon: 12.5695
    address: Frederiksborggade 21
    soloScore: 83
    socialScore: 36
    costLevel: 3
    costNote: Two open sandwiches and a coffee come to a restaurant lunch elsewhere in Europe.
    durationMin: 50
    hours: Mon-Fri 10:00-19:00; Sat,Sun 10:00-18:00
    bestTime: Eleven on a weekday, while the smørrebrød display is complete.
    whyAlone: Stools along the stalls in the two glass halls let you try smørrebrød a piece at a time, without the booking a lunch restaurant needs.
    safetyNote: Bag thieves drift over from Nørreport station, so hang nothing on the back of your stool.
  - id: copenhagen-studenterhuset
    name: Studenterhuset
    categoryId: music
    interestIds: [dancing, live-music, cafes]
    lat: 55.6811
    lon: 12.5762
    address: Købmagergade 52
    soloScore: 60
    socialScore: 80
    costLevel: 1
    costNote: Students get a discount, but the full price is still low for the old town.
    durationMin: 120
    hours: Mon 12:00-18:00; Tue-Sat 12:00-23:00
    bestTime: Tuesday evening in term, the long-standing night for swing dancing.
    whyAlone: Volunteers from many countries run this café beside the Round Tower. You need not be a student, and on swing nights partners change with every song.
    safetyNote: Købmagergade is deserted once the shops shut, though Nørreport is only five minutes up it.

meetups:
  - id: copenhagen-absalon-dinner
    title: Communal dinner at Absalon
    type: dinner
    venue: Folkehuset Absalon, Sønder Boulevard 73
    lat: 55.6654
    lon: 12.5503
    rrule: FREQ=DAILY
    startDate: 2026-01-05
    startLocal: 18:00
    durationMin: 90
    expectations: One set meal for about two hundred people, passed along long tables. Buy a ticket online, come early and tell the host you are on your own.
    active: true
  - id: copenhagen-kanalhuset-dinner
    title: Long-table supper at Kanalhuset
    type: dinner
    venue: Kanalhuset, Overgaden Oven Vandet, Christianshavn
    lat: 55.6744
    lon: 12.5950
    rrule: FREQ=DAILY
    startDate: 2026-01-05
    startLocal: 19:00
    durationMin: 105
    expectations: Neighbours and hotel guests gather in the bar and go in together to share the dish of the day. Reserve a seat, and say then if you are vegetarian.
    active: true
