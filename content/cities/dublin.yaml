name: Dublin
countryCode: IE
region: europe
lat: 53.3455
lon: -6.2635
timezone: Europe/Dublin
tier: wanderer

places:
  - id: dublin-cornucopia
    name: Cornucopia
    categoryId: food
    interestIds: [counter-dining, plant-based]
    lat: 53.3431
    lon: -6.2612
    address: 19-20 Wicklow Street
    soloScore: 88
    socialScore: 29
    costLevel: 2
    costNote: A main comes with salads heaped beside it, so one plate is dinner.
    durationMin: 45
    hours: Mon-Sat 09:00-21:00; Sun 12:00-20:00
    bestTime: After 18:00, when the shoppers have gone and the Georgian rooms upstairs are calm.
    whyAlone: Dubliners have carried a tray and a newspaper to the small tables of this vegetarian canteen since 1986, and nobody asks how many you are.
    safetyNote: Dishes are labelled for allergens, but nuts and seeds are all over the counter, so say if it matters.

  - id: dublin-cobblestone
    name: The Cobblestone
    categoryId: music
    interestIds: [live-music, traditional-music, local-bars]
    lat: 53.3498
    lon: -6.2779
    address: 77 King Street North
    soloScore: 62
    socialScore: 78
    costLevel: 2
    costNote: Front-bar sessions have no door charge, and pints are cheaper than in Temple Bar.
    durationMin: 120
    hours: Mon-Thu 16:00-23:30; Fri,Sat 14:00-00:30; Sun 14:00-23:00
    bestTime: Around 19:00 early in the week, while you can still get near the players.
    whyAlone: Pipers and fiddlers play for each other in the window corner. Keep quiet at that end, then move down the bar, where everyone is standing and talking.
    safetyNote: Smithfield's side streets are empty late; walk straight down the lit square to the Luas.

  - id: dublin-grogans
    name: Grogan's
    localName: Grogan's Castle Lounge
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 53.3422
    lon: -6.2628
    address: 15 South William Street
    soloScore: 72
    socialScore: 77
    costLevel: 2
    costNote: The ham and cheese toastie is the only meal and costs less than the pint.
    durationMin: 75
    hours: Mon-Thu 10:30-23:30; Fri,Sat 10:30-00:30; Sun 12:30-23:00
    bestTime: A weekday at about 16:00, when the talkers are in and there are still seats.
    whyAlone: There is no television or music, tables are shared as a matter of course, and the customers' paintings on the walls give you something to argue about.
    safetyNote: Phones get lifted from the outside tables on Castle Market, so do not leave yours lying there.

  - id: dublin-literary-pub-crawl
    name: Dublin Literary Pub Crawl
    categoryId: history
    interestIds: [guided-walks, comedy, local-bars]
    lat: 53.3419
    lon: -6.2588
    address: The Duke, 9 Duke Street
    soloScore: 61
    socialScore: 82
    costLevel: 2
    costNote: The ticket pays for the actors, and drinks at each stop are up to you.
    durationMin: 135
    hours: Thu-Sun 19:00-22:00
    bestTime: Book ahead and be upstairs at The Duke by 19:15; in summer it runs every night.
    whyAlone: Two actors perform Joyce, Beckett and Behan between pubs, and the twenty-minute stops and closing quiz get the group comparing notes.
    safetyNote: Four pubs in two hours is a quick pace, and nobody minds if you skip a round.

  - id: dublin-marshs-library
    name: Marsh's Library
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 53.3391
    lon: -6.2706
    address: St Patrick's Close
    soloScore: 92
    socialScore: 25
    costLevel: 1
    costNote: Entry is a small fraction of what Trinity asks for its Long Room.
    durationMin: 40
    hours: Tue-Fri 09:30-17:00; Sat 10:00-17:00
    bestTime: Just after opening, when you may be the only visitor.
    whyAlone: Two oak galleries have hardly changed since 1707, and end in the cages where solitary readers were locked in with the rare books.
    safetyNote: The only way in is up worn stone steps from a small gate behind the cathedral.

  - id: dublin-national-gallery
    name: National Gallery of Ireland
    categoryId: art
    interestIds: [galleries, museums]
    lat: 53.3409
    lon: -6.2525
    address: Merrion Square West
    soloScore: 91
    socialScore: 14
    costLevel: 1
    costNote: The Caravaggio, the Vermeer and the rest of the permanent collection need no ticket.
    durationMin: 105
    hours: Mon,Sun 11:00-17:30; Tue,Wed,Fri,Sat 09:15-17:30; Thu 09:15-20:30
    bestTime: Thursday evening, or any day in January, the one month when the Turner watercolours are shown.
    whyAlone: Jack Yeats's late canvases take several minutes each to resolve into figures, which is easier with no one waiting at the door.
    safetyNote: Merrion Square is locked at dusk and its streets go quiet, so leave by the Clare Street door.

  - id: dublin-forty-foot
    name: The Forty Foot
    categoryId: baths
    interestIds: [waterfronts, swimming]
    lat: 53.2895
    lon: -6.1137
    address: Sandycove Point
    soloScore: 74
    socialScore: 64
    costLevel: 1
    costNote: Your only outlay is the DART to Sandycove; bring a towel, as nothing is hired out.
    durationMin: 45
    hours: Daily 08:00-16:30
    bestTime: A calm morning near high tide, when the year-round swimmers are in.
    whyAlone: Regulars of every age change on the same rocks below Joyce's tower, and they will tell a newcomer which steps to use and how cold it is today.
    safetyNote: The sea is deep and cold with no lifeguard; go in only when others are swimming, and never in a swell.
    activityId: swimming
    difficulty: 3

  - id: dublin-howth-cliff-walk
    name: Howth Cliff Walk
    categoryId: sport
    interestIds: [hiking, viewpoints, wildlife]
    lat: 53.3857
    lon: -6.0535
    address: Balscadden Road, Howth
    soloScore: 82
    socialScore: 23
    costLevel: 1
    costNote: Howth is within the ordinary Leap card fare, leaving money for chowder on the pier.
    durationMin: 150
    hours: Daily 08:30-16:00
    bestTime: A bright morning in May or June, when the gorse is out and seabirds crowd the ledges.
    whyAlone: Coloured arrows lead from the station round the headland and back, so you need no map, and seals often wait in the harbour at the end.
    safetyNote: The cliff path is unfenced, so turn back in fog or gales; for the Coast Guard ring 112.
    activityId: hiking
    difficulty: 2

  - id: dublin-irish-film-institute
    name: Irish Film Institute
    categoryId: music
    interestIds: [cinema, cafes]
    lat: 53.3446
    lon: -6.2650
    address: 6 Eustace Street
    soloScore: 93
    socialScore: 21
    costLevel: 2
    costNote: Afternoon shows are cheaper than evening ones.
    durationMin: 125
    hours: Daily 12:30-23:00
    bestTime: The show around 18:00, with supper in the café bar first.
    whyAlone: A former Quaker meeting house round a glass-roofed yard, it is the one spot in Temple Bar where an evening alone with a glass of wine is the norm.
    safetyNote: Turn towards Dame Street when you leave, away from the late-night crowds on the cobbles.
