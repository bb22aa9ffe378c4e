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
  - id: dublin-chester-beatty
    name: Chester Beatty
    categoryId: art
    interestIds: [museums, libraries]
    lat: 53.3421
    lon: -6.2673
    address: Dublin Castle
    soloScore: 94
    socialScore: 12
    costLevel: 1
    costNote: There is only a donation box.
    durationMin: 90
    bestTime: A weekday morning; check first, as state events at the Castle can close it.
    whyAlone: The manuscripts lie in dim cases made for one pair of eyes at a time, and there is a roof garden for sitting afterwards.
    safetyNote: When the Castle's main gate is shut, the way in is by quiet Ship Street.
  - id: dublin-kilmainham
    name: Kilmainham Gaol
    categoryId: history
    interestIds: [guided-walks, memorials]
    lat: 53.3419
    lon: -6.3098
    address: Inchicore Road, Kilmainham
    soloScore: 80
    socialScore: 38
    costLevel: 1
    costNote: Tickets are cheap but must be booked online.
    durationMin: 100
    hours: Daily 09:30-17:15
    bestTime: Look for returns on the morning itself if it is sold out.
    whyAlone: Everyone goes round with a guide, and the odd ticket left on a full day is no use to a couple.
    safetyNote: The cell corridors are unheated and the limestone steps are hollowed with wear.
  - id: dublin-kavanaghs
    name: John Kavanagh, The Gravediggers
    localName: John Kavanagh
    categoryId: bars
    interestIds: [local-bars, beer, local-classics]
    lat: 53.3697
    lon: -6.2721
    address: 1 Prospect Square, Glasnevin
    soloScore: 63
    socialScore: 79
    costLevel: 1
    costNote: A pint costs noticeably less than in the centre.
    durationMin: 75
    hours: Mon-Sat 11:00-23:30; Sun 12:30-23:00
    bestTime: Mid-afternoon, after the cemetery next door and while the coddle lasts.
    whyAlone: The old bar has no television, music or singing, which leaves the people on its benches nothing to do but talk to you.
    safetyNote: The square is tucked behind unlit lanes; walk out by Prospect Avenue for the buses.
  - id: dublin-international-bar
    name: The International Bar
    categoryId: music
    interestIds: [local-bars, comedy]
    lat: 53.3431
    lon: -6.2617
    address: 23 Wicklow Street
    soloScore: 56
    socialScore: 74
    costLevel: 2
    costNote: The comedy upstairs has its own door charge, and the bar below has none.
    durationMin: 120
    hours: Mon-Sat 11:00-23:30; Sun 12:30-23:00
    bestTime: An evening show, joining the line on the stairs half an hour ahead.
    whyAlone: The room upstairs is so cramped that the compère gets everyone's name and country, and at the interval strangers pick up where he left off.
    safetyNote: One narrow staircase serves the whole audience, so take your time with a full glass.
  - id: dublin-botanic-gardens
    name: National Botanic Gardens
    categoryId: nature
    interestIds: [parks, architecture]
    lat: 53.3725
    lon: -6.2718
    address: Botanic Road, Glasnevin
    soloScore: 88
    socialScore: 14
    costLevel: 1
    costNote: The gardens and all the glasshouses are free.
    durationMin: 90
    hours: Daily 10:00-16:30
    bestTime: A showery morning, moving between the glasshouses; summer closing is later.
    whyAlone: The curved Victorian glasshouses are warm, dripping and nearly empty on weekdays, with a gate beyond them into Glasnevin Cemetery.
    safetyNote: The paths beside the Tolka flood after heavy rain.
  - id: dublin-hodges-figgis
    name: Hodges Figgis
    categoryId: coffee
    interestIds: [bookshops]
    lat: 53.3424
    lon: -6.2582
    address: 56–58 Dawson Street
    soloScore: 92
    socialScore: 20
    costLevel: 1
    costNote: The bargain tables are worth a look before you pay the cover price.
    durationMin: 50
    hours: Mon-Fri 09:00-19:00; Sat 09:00-18:00; Sun 12:00-18:00
    bestTime: Late afternoon, to choose something to take to a pub.
    whyAlone: The Irish shelves alone can absorb an hour, in a shop old enough to be mentioned in Ulysses.
    safetyNote: Trams run almost silently past the door, so look before you step off the kerb.
  - id: dublin-fumbally
    name: The Fumbally
    categoryId: food
    interestIds: [shared-tables, cafes, plant-based]
    lat: 53.3372
    lon: -6.2731
    address: Fumbally Lane
    soloScore: 81
    socialScore: 48
    costLevel: 2
    costNote: Eggs or a falafel plate cost about what any Dublin lunch does.
    durationMin: 50
    hours: Tue-Sat 09:00-15:00
    bestTime: Before half past twelve, when the nearby offices arrive.
    whyAlone: You order at the counter and take any mismatched chair at the big tables, among people sketching or typing on their own.
    safetyNote: Clanbrassil Street outside is a fast dual carriageway, so cross at the lights.
