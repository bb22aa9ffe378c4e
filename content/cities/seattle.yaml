name: Seattle
countryCode: US
region: north-america
lat: 47.606
lon: -122.332
timezone: America/Los_Angeles
tier: wanderer

places:
  - id: seattle-walrus-and-carpenter
    name: The Walrus and the Carpenter
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 47.6635
    lon: -122.3801
    address: 4743 Ballard Avenue NW
    soloScore: 84
    socialScore: 52
    costLevel: 4
    costNote: Small plates mount up quickly; look for a service charge before adding a tip.
    durationMin: 75
    hours: Daily 16:00-21:00
    bestTime: Be at the door for 16:00, since the room fills at once.
    whyAlone: The best seats face wire baskets of Puget Sound oysters, and you can order one of each and have the shucker explain which inlet it came from.
    safetyNote: This end of Ballard Avenue is industrial, so walk north-west towards the bars to wait for a ride.

  - id: seattle-elliott-bay
    name: Elliott Bay Book Company
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 47.6146
    lon: -122.3198
    address: 1521 10th Avenue
    soloScore: 94
    socialScore: 23
    costLevel: 1
    costNote: Most author readings in the shop need no ticket.
    durationMin: 70
    hours: Daily 10:00-22:00
    bestTime: A wet evening with a reading on, usually at 19:00.
    whyAlone: Handwritten staff notes hang from the cedar shelves like advice from a friend, and it is a calm place to spend an evening amid Capitol Hill's bars.
    safetyNote: Reach the light rail by Broadway after dark instead of through Cal Anderson Park.

  - id: seattle-fremont-brewing
    name: Fremont Brewing Urban Beer Garden
    localName: Fremont Brewing
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 47.6491
    lon: -122.3444
    address: 1050 North 34th Street
    soloScore: 59
    socialScore: 66
    costLevel: 2
    costNote: You may bring your own food, so the beer is all you need to buy.
    durationMin: 80
    hours: Daily 11:00-21:00
    bestTime: After work on a dry day, when cyclists pull in off the Burke-Gilman Trail.
    whyAlone: Long shared tables and tiered benches put you next to someone, and in a reserved city the dogs underneath do most of the introducing.
    safetyNote: Bikes come fast along 34th Street, so check the cycle lane as you step out.

  - id: seattle-little-red-hen
    name: Little Red Hen
    categoryId: music
    interestIds: [dancing, live-music, local-bars]
    lat: 47.6802
    lon: -122.3247
    address: 7115 Woodlawn Avenue NE
    soloScore: 46
    socialScore: 87
    costLevel: 2
    costNote: Lessons cost little or nothing, and there is a small cover when a band plays.
    durationMin: 150
    hours: Daily 16:00-02:00
    bestTime: A lesson night, arriving by 19:30.
    whyAlone: Line dancing at this Green Lake honky-tonk needs no partner, and once the country band starts the regulars take newcomers round for a two-step.
    safetyNote: Finish your drink before you dance, and use the streets to Roosevelt station rather than the unlit lake path.
    activityId: dancing
    difficulty: 1

  - id: seattle-hot-stove-society
    name: Hot Stove Society
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 47.6134
    lon: -122.3402
    address: 2000 4th Avenue
    soloScore: 57
    socialScore: 85
    costLevel: 4
    costNote: Watching a demonstration is cheaper than cooking, and both feed you.
    durationMin: 150
    bestTime: An evening class on salmon or dumplings, reserved online.
    whyAlone: The teaching kitchen upstairs in Hotel Ändra puts several people to each worktop, so a single booking simply joins a team and eats with it.
    safetyNote: Walk back along 4th or 5th Avenue, since 3rd around Pike and Pine has open drug dealing.
    activityId: cooking
    difficulty: 1

  - id: seattle-frye
    name: Frye Art Museum
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 47.6071
    lon: -122.3241
    address: 704 Terry Avenue
    soloScore: 92
    socialScore: 10
    costLevel: 1
    costNote: The founders' will requires that admission is always free.
    durationMin: 60
    hours: Wed-Sun 11:00-17:00
    bestTime: A weekday lunchtime, when the salon benches are empty.
    whyAlone: A meat packer's gilt-framed German paintings share a few hushed rooms with new art, few enough to see properly in an unhurried hour.
    safetyNote: First Hill is a stiff, slippery climb in rain; a bus up Madison Street saves it.

  - id: seattle-bainbridge-ferry
    name: Bainbridge Island ferry
    localName: Colman Dock
    categoryId: nature
    interestIds: [viewpoints, boats]
    lat: 47.6026
    lon: -122.3385
    address: Pier 52, 801 Alaskan Way
    soloScore: 89
    socialScore: 22
    costLevel: 1
    costNote: Foot passengers pay on the way out and ride back for nothing.
    durationMin: 110
    hours: Daily 06:00-22:00
    bestTime: A clear late afternoon, with Mount Rainier showing to the south.
    whyAlone: Commuters take a window booth each for the 35-minute crossing, and there is often a half-done jigsaw on a table for whoever sits down next.
    safetyNote: Evening sailings are far apart and sometimes cancelled, so check the return before leaving the terminal.

  - id: seattle-northwest-outdoor-center
    name: Northwest Outdoor Center
    categoryId: sport
    interestIds: [outdoors, paddling]
    lat: 47.6375
    lon: -122.3399
    address: 2100 Westlake Avenue North
    soloScore: 82
    socialScore: 28
    costLevel: 2
    costNote: Single sea kayaks go by the hour, with paddle and buoyancy aid included.
    durationMin: 120
    hours: Wed-Sun 10:00-17:00
    bestTime: A still morning, before the motorboats are out; ring first in winter.
    whyAlone: A single kayak lets you nose along Lake Union's lanes of floating homes at your own pace and carry on to Gas Works Park if your arms allow.
    safetyNote: Seaplanes land down the middle of the lake, so follow the shoreline.
    activityId: paddling
    difficulty: 2

  - id: seattle-underground-tour
    name: Bill Speidel's Underground Tour
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 47.6024
    lon: -122.3337
    address: 614 1st Avenue
    soloScore: 73
    socialScore: 43
    costLevel: 2
    costNote: One ticket covers the whole walk, and guides hope for a tip.
    durationMin: 75
    hours: Daily 10:00-17:00
    bestTime: The first departure, which tends to have the smallest group.
    whyAlone: The pavements buried after the 1889 fire can only be seen in a group, and a running string of sewer jokes means nobody notices who came with whom.
    safetyNote: The boardwalks below are uneven, and Pioneer Square is much emptier once the shops close.
