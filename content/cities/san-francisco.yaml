name: San Francisco
otherNames: SF
countryCode: US
region: north-america
lat: 37.7880
lon: -122.4075
timezone: America/Los_Angeles
tier: wanderer

places:
  - id: san-francisco-swan-oyster-depot
    name: Swan Oyster Depot
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 37.7909
    lon: -122.4209
    address: 1517 Polk Street
    soloScore: 90
    socialScore: 63
    costLevel: 3
    costNote: It takes cash only, and crab with a few oysters runs to a dinner-sized bill.
    durationMin: 90
    hours: Mon-Sat 08:00-14:30
    bestTime: Before 10:00, when the pavement queue is shortest.
    whyAlone: There are no tables, only stools along a marble counter dating from 1912, and the people cracking your crab talk the whole time.
    safetyNote: Come along California Street, as Polk gets rougher south towards the Tenderloin.

  - id: san-francisco-city-lights
    name: City Lights Bookstore
    categoryId: coffee
    interestIds: [bookshops]
    lat: 37.7976
    lon: -122.4066
    address: 261 Columbus Avenue
    soloScore: 95
    socialScore: 17
    costLevel: 1
    costNote: The shop's own Pocket Poets editions make a cheap, light souvenir.
    durationMin: 60
    hours: Daily 10:00-22:00
    bestTime: After dinner, when the upstairs room is often empty.
    whyAlone: Hand-lettered signs tell you to sit down and read, and the poetry room above the Beats' old shop has a chair by the window for doing just that.
    safetyNote: Strip-club touts work Broadway at the corner; Columbus Avenue is the brighter way back downtown.

  - id: san-francisco-zeitgeist
    name: Zeitgeist
    categoryId: bars
    interestIds: [beer, shared-tables, local-bars]
    lat: 37.7700
    lon: -122.4221
    address: 199 Valencia Street
    soloScore: 55
    socialScore: 76
    costLevel: 2
    costNote: Local draught beer and grill food are at ordinary Mission prices.
    durationMin: 90
    hours: Mon-Wed 14:00-23:00; Thu 14:00-24:00; Fri 14:00-01:00; Sat 12:00-01:00; Sun 12:00-21:30
    bestTime: A sunny Friday from about 17:00, with a jacket for when the fog arrives.
    whyAlone: Nobody gets a picnic table to themselves in this old bike messengers' yard, so you wedge in wherever there is a gap and meet whoever is there.
    safetyNote: The blocks under the freeway are bleak at night; leave southwards along Valencia Street.

  - id: san-francisco-18-reasons
    name: 18 Reasons
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 37.7616
    lon: -122.4256
    address: 3674 18th Street
    soloScore: 60
    socialScore: 91
    costLevel: 4
    costNote: Class fees are high, cover the meal and help fund free cookery lessons across the Bay Area.
    durationMin: 210
    bestTime: A hands-on evening class, reserved well before you travel.
    whyAlone: This non-profit kitchen splits a small class into teams, one to a dish, then seats everybody at the same long wooden table to eat the results.
    safetyNote: Classes end after dark, so keep to 18th Street's shopfronts instead of cutting through Dolores Park.
    activityId: cooking
    difficulty: 1

  - id: san-francisco-exploratorium
    name: Exploratorium
    categoryId: art
    interestIds: [museums, science]
    lat: 37.8014
    lon: -122.3977
    address: Pier 15, The Embarcadero
    soloScore: 72
    socialScore: 54
    costLevel: 3
    costNote: The Thursday evening ticket is markedly cheaper than daytime entry.
    durationMin: 180
    hours: Tue,Wed,Fri,Sat 10:00-17:00; Thu 10:00-17:00, 18:00-22:00; Sun 12:00-17:00
    bestTime: Thursday night, which is for adults only.
    whyAlone: You can fiddle with one pendulum or prism for as long as you like, and the perception experiments built for two give you a reason to recruit a passer-by.
    safetyNote: Look both ways for bikes and scooters on the promenade; the F streetcar stops opposite.

  - id: san-francisco-lands-end
    name: Lands End Trail
    categoryId: nature
    interestIds: [hiking, viewpoints, ruins]
    lat: 37.7799
    lon: -122.5116
    address: 680 Point Lobos Avenue
    soloScore: 87
    socialScore: 15
    costLevel: 1
    costNote: All you pay is the fare on the 38 Geary bus.
    durationMin: 110
    hours: Daily 07:00-17:30
    bestTime: Early afternoon, once the fog has had time to lift off the bridge.
    whyAlone: From the ruined Sutro Baths a single clear path runs through cypresses towards the Golden Gate, wild in feel yet needing no map or companion.
    safetyNote: The cliffs crumble and people have died beyond the warning signs, so stay on the main trail.
    activityId: hiking
    difficulty: 1

  - id: san-francisco-kabuki-springs
    name: Kabuki Springs & Spa
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 37.7847
    lon: -122.4327
    address: 1750 Geary Boulevard
    soloScore: 96
    socialScore: 6
    costLevel: 3
    costNote: The baths alone cost far less than a massage, with tea and salt scrub included.
    durationMin: 120
    hours: Tue-Sun 10:00-21:30
    bestTime: A weekday evening, after checking whether that day is for women, men or everyone.
    whyAlone: Silence is the rule in these Japantown baths, and there is a gong to tap if anyone chats. A companion would only be someone to ignore.
    safetyNote: Cool down fully before leaving, and take the Geary bus back rather than walking east through the Tenderloin.

  - id: san-francisco-ocean-beach
    name: Ocean Beach
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: 37.7594
    lon: -122.5107
    address: Great Highway at Judah Street
    soloScore: 62
    socialScore: 26
    costLevel: 2
    costNote: The waves are free, but you will need to hire a board and a thick wetsuit.
    durationMin: 150
    hours: Daily 07:00-17:00
    bestTime: An autumn morning with an east wind, near slack tide.
    whyAlone: Seasoned surfers spread out over three miles of shifting sandbars, so a capable stranger has no tight local pack to break into.
    safetyNote: Rips here drown even waders; experts only, within sight of other surfers, and tell someone when you will be out.
    activityId: surfing
    difficulty: 3

  - id: san-francisco-plough-and-stars
    name: The Plough and the Stars
    categoryId: music
    interestIds: [live-music, traditional-music, local-bars]
    lat: 37.7833
    lon: -122.4606
    address: 116 Clement Street
    soloScore: 69
    socialScore: 73
    costLevel: 2
    costNote: Sessions need only the price of a pint, while weekend bands carry a small cover.
    durationMin: 120
    hours: Tue-Sun 16:00-24:00
    bestTime: From about 21:00 on a session night.
    whyAlone: Fiddlers and pipers have gathered at this Richmond pub since the 1970s, and listeners share the long tables beside them and talk between tunes.
    safetyNote: Clement Street shuts early; late buses downtown run on Geary, one block south.

meetups:
  - id: san-francisco-lindy-in-the-park
    title: Lindy in the Park
    type: other
    venue: JFK Promenade in Golden Gate Park, just east of the de Young Museum
    lat: 37.7722
    lon: -122.4671
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 11:00
    durationMin: 180
    expectations: Free outdoor swing dancing, with a half-hour beginners' lesson at noon that needs no partner. Wear trainers for the asphalt. Rain cancels it.
    active: true

  - id: san-francisco-critical-mass
    title: San Francisco Critical Mass
    type: other
    venue: Embarcadero Plaza, at the foot of Market Street
    lat: 37.7946
    lon: -122.3946
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 17:30
    durationMin: 180
    expectations: The original leaderless bike ride gathers slowly and rolls out some time after 18:00. Numbers vary a lot; take lights and a warm layer.
    active: true
