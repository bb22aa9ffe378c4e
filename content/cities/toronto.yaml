name: Toronto
countryCode: CA
region: north-america
lat: 43.6525
lon: -79.3839
timezone: America/Toronto
tier: wanderer

places:
  - id: toronto-st-lawrence-market
    name: St Lawrence Market
    categoryId: markets
    interestIds: [local-markets, local-classics]
    lat: 43.6487
    lon: -79.3715
    address: 93 Front Street East
    soloScore: 81
    socialScore: 38
    costLevel: 1
    costNote: A peameal bacon sandwich and a butter tart make a cheap lunch for downtown.
    durationMin: 60
    hours: Tue-Fri 09:00-19:00; Sat 07:00-17:00; Sun 10:00-17:00
    bestTime: Saturday before 09:00, when the farmers are set up across the road.
    whyAlone: The local speciality is handed over in foil and eaten on your feet, and the mustard and cheese sellers offer tastes to anyone who lingers.
    safetyNote: The aisles jam at Saturday lunchtime, so wear your bag in front.

  - id: toronto-sansotei
    name: Sansotei Ramen, Dundas Street
    localName: Sansotei Ramen
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 43.6550
    lon: -79.3865
    address: 179 Dundas Street West
    soloScore: 86
    socialScore: 16
    costLevel: 2
    costNote: One bowl is a full dinner at an everyday price.
    durationMin: 35
    hours: Daily 11:30-21:00
    bestTime: About 14:30, once the hospital and office workers have eaten.
    whyAlone: The narrow first shop of this Toronto chain turns its seats over fast, and many go to one person in a hurry for the black-garlic tonkotsu.
    safetyNote: Check that cars have stopped before stepping out to a Dundas streetcar; St Patrick station is a block west.

  - id: toronto-reference-library
    name: Toronto Reference Library
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 43.6718
    lon: -79.3867
    address: 789 Yonge Street
    soloScore: 96
    socialScore: 9
    costLevel: 1
    costNote: Every floor is open without a library card or a fee.
    durationMin: 75
    hours: Mon-Fri 09:00-20:30; Sat 09:00-17:00; Sun 13:30-17:00
    bestTime: A weekday afternoon, while the special collections are staffed.
    whyAlone: Ride the glass lift up the curving atrium to the fifth floor, where the Conan Doyle collection is kept in a small room furnished like Holmes's study.
    safetyNote: Pack up your laptop whenever you leave a desk; Bloor-Yonge station is a block south.

  - id: toronto-rex
    name: The Rex
    localName: The Rex Hotel Jazz & Blues Bar
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 43.6506
    lon: -79.3884
    address: 194 Queen Street West
    soloScore: 83
    socialScore: 43
    costLevel: 2
    costNote: Early sets are usually cheapest, and the later band has a cover.
    durationMin: 100
    hours: Daily 16:00-24:00
    bestTime: The early evening set, staying on if you like the next band's soundcheck.
    whyAlone: It is a worn tavern rather than a date-night club, where jazz students and off-duty players sit by themselves with a pint to hear who is on.
    safetyNote: Osgoode station is a block east along Queen Street, which stays busy until late.

  - id: toronto-lula-lounge
    name: Lula Lounge
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 43.6497
    lon: -79.4347
    address: 1585 Dundas Street West
    soloScore: 45
    socialScore: 86
    costLevel: 3
    costNote: Skip the dinner package, as general entry covers both the lesson and the band.
    durationMin: 200
    hours: Fri,Sat 19:00-02:00
    bestTime: Friday or Saturday, before the beginners' salsa lesson starts.
    whyAlone: The lesson pulls the whole room on to the floor before a big Cuban band comes on, and having no table to return to keeps you among the dancers.
    safetyNote: The subway is not close, so track the 505 streetcar from indoors before leaving.
    activityId: dancing
    difficulty: 1

  - id: toronto-snakes-and-lattes
    name: Snakes & Lattes College
    categoryId: bars
    interestIds: [cafes, games]
    lat: 43.6559
    lon: -79.4098
    address: 489 College Street
    soloScore: 39
    socialScore: 67
    costLevel: 2
    costNote: There is a per-person charge to play, separate from food and beer.
    durationMin: 150
    hours: Mon-Fri 17:00-23:00; Sat,Sun 12:00-23:00
    bestTime: An organised social or designers' night, as other evenings are mostly private groups.
    whyAlone: Toronto's pioneering board-game café has staff whose job is teaching rules, and on event nights a spare player is exactly what a table needs.
    safetyNote: Little Italy gets boisterous on weekend nights; streetcars stop at Bathurst, just to the east.

  - id: toronto-aga-khan-museum
    name: Aga Khan Museum
    categoryId: art
    interestIds: [museums, architecture]
    lat: 43.7253
    lon: -79.3322
    address: 77 Wynford Drive
    soloScore: 91
    socialScore: 13
    costLevel: 2
    costNote: Wednesday evenings are usually free of charge.
    durationMin: 110
    hours: Tue,Thu,Fri,Sat,Sun 10:00-17:30; Wed 10:00-20:00
    bestTime: A sunny midday, when the courtyard screens cast patterns across the floor.
    whyAlone: Persian miniatures need a nose almost on the glass and several minutes each, and the museum is far enough out that nobody is waiting for your spot.
    safetyNote: The walk from transit crosses wide roads near a motorway ramp, so use the signalled crossings.

  - id: toronto-wards-island
    name: Ward's Island
    categoryId: nature
    interestIds: [waterfronts, boats, parks]
    lat: 43.6310
    lon: -79.3565
    address: Ferry from Jack Layton Ferry Terminal, 9 Queens Quay West
    soloScore: 85
    socialScore: 19
    costLevel: 1
    costNote: The ferry ticket is a return, and there is nothing else you have to buy.
    durationMin: 180
    hours: Daily 07:00-19:00
    bestTime: A weekday afternoon, sailing back as the skyline lights up.
    whyAlone: Families head for Centre Island, leaving this end's car-free cottage lanes and lakeside boardwalk to residents and people out for a think.
    safetyNote: Photograph the return timetable at the dock, because winter boats are infrequent and shelter is scarce.

  - id: toronto-tommy-thompson-park
    name: Tommy Thompson Park
    categoryId: sport
    interestIds: [outdoors, cycling, wildlife]
    lat: 43.6314
    lon: -79.3264
    address: 1 Leslie Street
    soloScore: 84
    socialScore: 14
    costLevel: 1
    costNote: Entry is free, but there are no docks along the spit, so mind the clock on a shared bike.
    durationMin: 150
    hours: Mon-Fri 16:00-19:00; Sat,Sun 07:00-19:00
    bestTime: A weekend morning in May, when the cormorant colony is nesting.
    whyAlone: Five car-free kilometres of rubble turned wilderness run out into Lake Ontario to a small lighthouse, a ride for settling into your own rhythm against the wind.
    safetyNote: It is unlit, and a puncture at the tip means an hour's walk, so turn back well before sunset.
    activityId: cycling
    difficulty: 2

meetups:
  - id: toronto-sunday-feast
    title: Sunday feast on Avenue Road
    type: dinner
    venue: Hare Krishna temple, 243 Avenue Road
    lat: 43.6770
    lon: -79.3971
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 18:00
    durationMin: 150
    expectations: Sung worship in a converted stone church is followed by a vegetarian meal, free to anyone. Dress modestly and leave your shoes in the entrance hall.
    active: true
