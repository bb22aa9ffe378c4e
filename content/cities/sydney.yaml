name: Sydney
countryCode: AU
region: oceania
lat: -33.868
lon: 151.207
timezone: Australia/Sydney
tier: wanderer

places:
  - id: sydney-spice-alley
    name: Spice Alley
    categoryId: food
    interestIds: [street-food, noodles]
    lat: -33.8853
    lon: 151.2025
    address: Kensington Street, Chippendale
    soloScore: 82
    socialScore: 37
    costLevel: 2
    costNote: The stalls take cards only, and a laksa or plate of char kway teow undercuts most city restaurants.
    durationMin: 40
    hours: Daily 11:00-21:30
    bestTime: Just before 18:00, as the lanterns come on and stools are still free.
    whyAlone: Hawker kitchens fill the back yards of a row of workers' cottages. You order at a hatch and need just one spare stool, while groups circle for a table.
    safetyNote: For Central station, follow Broadway to Railway Square and avoid Belmore Park after dark.

  - id: sydney-golden-age
    name: Golden Age Cinema and Bar
    categoryId: music
    interestIds: [cinema, cocktails]
    lat: -33.8794
    lon: 151.2110
    address: 80 Commonwealth Street, Surry Hills
    soloScore: 90
    socialScore: 28
    costLevel: 2
    costNote: Seats are priced like a multiplex's, and the bands in the bar usually play for nothing.
    durationMin: 150
    hours: Tue-Fri 17:00-23:30; Sat,Sun 14:30-23:30
    bestTime: The earlier weeknight film, booked ahead because the room is tiny.
    whyAlone: Paramount's old basement screening room has fewer than sixty seats, and the odd single one is often the last to sell. You can carry your martini in with you.
    safetyNote: Commonwealth Street is quiet after the late session; Museum station is about five minutes north.

  - id: sydney-hero-of-waterloo
    name: The Hero of Waterloo
    categoryId: bars
    interestIds: [local-bars, traditional-music, beer]
    lat: -33.8579
    lon: 151.2059
    address: 81 Lower Fort Street, Millers Point
    soloScore: 59
    socialScore: 77
    costLevel: 2
    costNote: The weekend bands come with the price of a schooner.
    durationMin: 90
    hours: Mon-Sat 11:00-23:00; Sun 11:00-22:00
    bestTime: A weekend evening, when folk and Irish players squeeze into the corner.
    whyAlone: The wedge-shaped sandstone bar from the 1840s is too tight for separate parties once the singing starts. Ask about the tunnel in the cellar and several people will answer.
    safetyNote: Millers Point's stairways are empty at night, so return to Circular Quay along Argyle Street.

  - id: sydney-white-rabbit
    name: White Rabbit Gallery
    categoryId: art
    interestIds: [galleries, contemporary-art, tea]
    lat: -33.8865
    lon: 151.2003
    address: 30 Balfour Street, Chippendale
    soloScore: 93
    socialScore: 19
    costLevel: 1
    costNote: A private collector foots the bill, leaving you only the tea and dumplings to pay for.
    durationMin: 80
    hours: Wed-Sun 10:00-17:00
    bestTime: A weekday morning, after checking that it is not shut for one of its twice-yearly rehangs.
    whyAlone: Four floors of Chinese art made since 2000 are about as much as one mind can take in. The tea house beneath the hanging birdcages serves by the single pot.
    safetyNote: Some installations are pitch dark or graphic, and attendants will warn you if you ask.

  - id: sydney-rocks-walk
    name: I'm Free evening walk of The Rocks
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: -33.8589
    lon: 151.2092
    address: Outside Cadmans Cottage, 110 George Street, The Rocks
    soloScore: 66
    socialScore: 73
    costLevel: 1
    costNote: There is no set fee, and the guides live on what walkers choose to give.
    durationMin: 90
    hours: Daily 18:00-19:30
    bestTime: Winter, when the 18:00 start means the convict lanes are already lamplit.
    whyAlone: It takes you down passages such as the Suez Canal that you might not try by yourself at dusk, and ends among old pubs with a group who have no dinner plans either.
    safetyNote: Worn sandstone steps and cobbles make up much of the route, so wear shoes that grip.

  - id: sydney-manly-ferry
    name: Manly Ferry
    categoryId: nature
    interestIds: [waterfronts, boats, viewpoints]
    lat: -33.8607
    lon: 151.2112
    address: Wharf 3, Circular Quay
    soloScore: 86
    socialScore: 22
    costLevel: 1
    costNote: Tap a bank card at the gate; the crossing counts towards the daily public transport cap.
    durationMin: 75
    hours: Daily 06:30-23:30
    bestTime: Go out in late afternoon and come back after sunset, towards the lit Opera House.
    whyAlone: Commuters ride it by themselves every day, and there is nearly always room for one more on the outside bench as the harbour slides past.
    safetyNote: The boat rolls hard as it crosses the Heads in a swell, so sit down and hold on to your phone.

  - id: sydney-lets-go-surfing
    name: Let's Go Surfing
    categoryId: sport
    interestIds: [outdoors, surfing]
    lat: -33.8899
    lon: 151.2828
    address: 128 Ramsgate Avenue, North Bondi
    soloScore: 61
    socialScore: 81
    costLevel: 3
    costNote: Board and wetsuit come with the group lesson, which is far cheaper than a private one.
    durationMin: 120
    hours: Daily 09:00-17:00
    bestTime: The first lesson of the morning, before the north-easterly roughens the water.
    whyAlone: Beginners go out in small groups at Bondi's gentler north end, carrying boards in pairs and cheering whoever stands up first.
    safetyNote: Bondi's southern end has a strong rip, so do not paddle out there alone after one lesson.
    activityId: surfing
    difficulty: 1

  - id: sydney-manly-surf
    name: Manly Beach
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: -33.7912
    lon: 151.2877
    address: North Steyne, Manly
    soloScore: 78
    socialScore: 39
    costLevel: 2
    costNote: Shops behind the promenade hire boards by the hour, with half a day costing little more.
    durationMin: 150
    hours: Daily 07:00-18:00
    bestTime: An autumn morning with a westerly blowing offshore.
    whyAlone: If you can already catch a green wave, you can come by ferry with nothing, hire a board and pick your own sandbank between South Steyne and Queenscliff.
    safetyNote: Boards must stay outside the red and yellow flags; ask the lifeguards where the rips are running today.
    activityId: surfing
    difficulty: 2

  - id: sydney-icebergs
    name: Bondi Icebergs Pool
    categoryId: baths
    interestIds: [bathhouses, swimming, waterfronts]
    lat: -33.8951
    lon: 151.2745
    address: 1 Notts Avenue, Bondi Beach
    soloScore: 88
    socialScore: 36
    costLevel: 1
    costNote: Casual entry takes in the sauna too, and towels are extra.
    durationMin: 75
    hours: Mon-Wed,Fri 06:00-18:30; Sat,Sun 06:30-18:30
    bestTime: Friday at sunrise, the day after the pool is usually drained and scrubbed.
    whyAlone: Fifty metres of unheated seawater, swum mostly by locals counting their own laps. Afterwards the sauna window gives you the surf to look at.
    safetyNote: At high tide waves break into the outer lanes and can shove you across the ropes.
    activityId: swimming
    difficulty: 2

meetups:
  - id: sydney-bold-and-beautiful
    title: Bold and Beautiful ocean swim
    type: other
    venue: Outside Manly Life Saving Club, South Steyne
    lat: -33.7998
    lon: 151.2906
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 07:00
    durationMin: 60
    expectations: A crowd in pink caps swims to Shelly Beach and back, 1.5 km in all; newcomers sign in beforehand. It has no safety cover, so come only if you are confident in open sea.
    active: true
