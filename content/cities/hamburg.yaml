name: Hamburg
countryCode: DE
region: europe
lat: 53.551
lon: 9.993
timezone: Europe/Berlin
tier: wanderer

places:
  - id: hamburg-bruecke-10
    name: Brücke 10
    categoryId: food
    interestIds: [street-food, seafood, waterfronts]
    lat: 53.5455
    lon: 9.9650
    address: St. Pauli-Landungsbrücken, pontoon 10
    soloScore: 86
    socialScore: 36
    costLevel: 1
    costNote: Herring rolls are cheap, while North Sea shrimp follows the market and can cost triple.
    durationMin: 30
    hours: Daily 10:00-20:00
    bestTime: Late afternoon, with the sun on the dry docks opposite; winter closing can be earlier.
    whyAlone: A fish roll needs one hand and no table, and the far end of the floating pier has tugs and ferries to watch while you eat.
    safetyNote: The gangways are steep at low tide, and gulls will snatch an unguarded roll.

  - id: hamburg-groeninger
    name: Gröninger Privatbrauerei
    localName: Gröninger Brauhaus
    categoryId: food
    interestIds: [shared-tables, beer, local-classics]
    lat: 53.5463
    lon: 9.9961
    address: Willy-Brandt-Straße 47
    soloScore: 48
    socialScore: 72
    costLevel: 2
    costNote: Order pils by the glass and a plate from the counter, as the barrels and platters are priced for groups.
    durationMin: 100
    hours: Tue-Sat 17:00-23:00
    bestTime: Thursday evening, lively but not yet booked solid by parties.
    whyAlone: The brewery cellar seats people at long plank tables where groups tap their own oak barrel, and a neighbour with an empty glass gets noticed.
    safetyNote: A six-lane road runs past the door; use the signalled crossing on the way to Meßberg station.

  - id: hamburg-zum-silbersack
    name: Zum Silbersack
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 53.5487
    lon: 9.9594
    address: Silbersackstraße 9
    soloScore: 50
    socialScore: 83
    costLevel: 1
    costNote: Astra comes by the bottle at corner-pub prices; carry cash and coins for the jukebox.
    durationMin: 90
    hours: Daily 17:00-01:00
    bestTime: Around 20:00 on a weeknight, before the Reeperbahn overflows into it.
    whyAlone: This low St. Pauli pub has hardly changed since 1949, and when the jukebox plays Hans Albers whoever is next to you expects you to sway along.
    safetyNote: Ignore strip-club touts on the way, whose cheap offers end in huge bills; the Davidwache police are close by.

  - id: hamburg-elbphilharmonie-plaza
    name: Elbphilharmonie Plaza
    categoryId: nature
    interestIds: [viewpoints, architecture, classical]
    lat: 53.5413
    lon: 9.9842
    address: Platz der Deutschen Einheit 4
    soloScore: 81
    socialScore: 17
    costLevel: 1
    costNote: The viewing level needs only a timed Plaza ticket, which costs little or nothing.
    durationMin: 45
    hours: Daily 10:00-24:00
    bestTime: After 20:00, when the concert audience has gone in and the port is lit.
    whyAlone: A curved escalator lifts you to a balcony that runs right round the building, and the box office below sometimes has one returned seat for tonight.
    safetyNote: Gusts are fierce on the outer walkway, and storm tides can flood the quays below.

  - id: hamburg-metropolis-kino
    name: Metropolis Kino
    categoryId: music
    interestIds: [cinema]
    lat: 53.5564
    lon: 9.9888
    address: Kleine Theaterstraße 10
    soloScore: 94
    socialScore: 16
    costLevel: 2
    costNote: The city subsidises it, so seats undercut the commercial cinemas.
    durationMin: 120
    hours: Daily 16:30-23:00
    bestTime: The screening around 19:00, which is often introduced by a curator or guest.
    whyAlone: Hamburg's cinematheque rebuilt its 1950s auditorium deep underground, and shows old films in their own language to regulars who sit well apart.
    safetyNote: The lane behind the opera house is deserted late, but Gänsemarkt U-Bahn is round the corner.

  - id: hamburg-mkg
    name: Museum für Kunst und Gewerbe
    categoryId: art
    interestIds: [museums, design, photography]
    lat: 53.5511
    lon: 10.0095
    address: Steintorplatz
    soloScore: 91
    socialScore: 14
    costLevel: 2
    costNote: Admission drops on Thursday evenings.
    durationMin: 135
    hours: Tue,Wed 10:00-18:00; Thu 10:00-21:00; Fri-Sun 10:00-18:00
    bestTime: The Thursday late opening, or any long gap between trains.
    whyAlone: The collection rewards wandering on a whim, from a hall of harpsichords to a Japanese tea house to Der Spiegel's blazing orange 1969 canteen.
    safetyNote: An open drug scene gathers in the park just south; approach from the main station side.

  - id: hamburg-alter-elbtunnel
    name: Old Elbe Tunnel
    localName: Alter Elbtunnel
    categoryId: history
    interestIds: [architecture, viewpoints]
    lat: 53.5459
    lon: 9.9666
    address: Bei den St. Pauli-Landungsbrücken
    soloScore: 83
    socialScore: 12
    costLevel: 1
    costNote: Walkers and cyclists pay no toll, lifts included.
    durationMin: 45
    hours: Daily 07:00-20:00
    bestTime: Before 09:00, when you share it only with shipyard workers on bikes.
    whyAlone: You hear your own footsteps for 400 tiled metres under the river, past glazed fish and rats, and surface to the whole skyline from the far bank.
    safetyNote: It never closes, but the Steinwerder end is empty dockland after dark; cyclists pass fast, so keep to the kerb.

  - id: hamburg-holthusenbad
    name: Holthusenbad
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 53.5896
    lon: 9.9904
    address: Goernestraße 21
    soloScore: 85
    socialScore: 24
    costLevel: 2
    costNote: Pools, thermal bath and sauna are ticketed in rising steps, so buy only what you will use.
    durationMin: 150
    hours: Daily 09:00-22:00
    bestTime: A cold evening, when steam rises off the heated outdoor lanes.
    whyAlone: Eppendorf comes here singly after work to swim outside in all weathers, then thaw under the vault of Fritz Schumacher's 1914 brick bathhouse.
    safetyNote: Kellinghusenstraße U-Bahn is directly opposite, so there is no dark walk with wet hair.
    activityId: swimming
    difficulty: 1

  - id: hamburg-fischauktionshalle
    name: Sunday fish market and auction hall
    localName: Fischauktionshalle
    categoryId: markets
    interestIds: [local-markets, live-music, seafood]
    lat: 53.5448
    lon: 9.9518
    address: Große Elbstraße 9
    soloScore: 60
    socialScore: 76
    costLevel: 1
    costNote: The bands play to the floor for nothing; only the brunch on the gallery is expensive.
    durationMin: 120
    hours: Sun 07:00-11:00
    bestTime: By 08:00, as the stalls pack up at 09:30; from April to October it all starts at 05:00.
    whyAlone: Early risers and people who have not been to bed share beer benches and dance to a covers band at breakfast, and each asks which kind you are.
    safetyNote: Many in the crowd come drunk from the Reeperbahn and thieves follow them, so zip your pockets.
