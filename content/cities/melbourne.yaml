name: Melbourne
countryCode: AU
region: oceania
lat: -37.814
lon: 144.963
timezone: Australia/Melbourne
tier: free

places:
  - id: melbourne-pellegrinis
    name: Pellegrini's Espresso Bar
    categoryId: food
    interestIds: [counter-dining, shared-tables, historic-cafes]
    lat: -37.8117
    lon: 144.9712
    address: 66 Bourke Street
    soloScore: 91
    socialScore: 58
    costLevel: 2
    costNote: The wooden menu board shows no prices; pasta comes with bread and costs less than a pub main.
    durationMin: 40
    hours: Mon-Thu 08:00-21:00; Fri,Sat 08:00-22:00
    bestTime: Mid-afternoon, for a plate of gnocchi and a watermelon granita with no wait for a stool.
    whyAlone: People have eaten spaghetti by themselves on these red stools since the 1950s. If you want company, walk through to the one big table in the kitchen.
    safetyNote: The aisle behind the stools is one person wide, so put your bag at your feet.

  - id: melbourne-supernormal
    name: Supernormal
    categoryId: food
    interestIds: [counter-dining, seafood, noodles]
    lat: -37.8160
    lon: 144.9684
    address: 180 Flinders Lane
    soloScore: 82
    socialScore: 34
    costLevel: 4
    costNote: The plates are small and the bill climbs quickly once you order a second lobster roll.
    durationMin: 75
    hours: Daily 12:00-22:00
    bestTime: Around 17:30, ahead of the theatre and after-work bookings.
    whyAlone: A counter runs almost the length of the room, so one diner often gets in while groups wait. Oysters, buns and dumplings come in amounts that one can finish.
    safetyNote: Flinders Lane has narrow footpaths and steady taxi traffic; the station is a block and a half away.

  - id: melbourne-shanghai-village
    name: Shanghai Village
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: -37.8116
    lon: 144.9690
    address: 112 Little Bourke Street
    soloScore: 73
    socialScore: 27
    costLevel: 1
    costNote: One plate of dumplings makes a whole dinner, and is among the cheapest in the city centre.
    durationMin: 35
    hours: Daily 11:30-15:00, 17:00-21:30
    bestTime: A weeknight before 18:30, when the student tables have yet to arrive with their own wine.
    whyAlone: The pink-walled dining room is so loud and quick that a table for one passes unnoticed. You can be seated, fed fried pork dumplings and out in half an hour.
    safetyNote: Chinatown's main strip stays busy late, but several of its side lanes end at bins and loading docks.

  - id: melbourne-vegie-bar
    name: Vegie Bar
    categoryId: food
    interestIds: [shared-tables, plant-based]
    lat: -37.7957
    lon: 144.9790
    address: 380 Brunswick Street, Fitzroy
    soloScore: 74
    socialScore: 46
    costLevel: 2
    costNote: Bowls and stir-fries are large enough that you can skip a starter.
    durationMin: 55
    hours: Daily 12:00-21:00
    bestTime: Early evening, before a wander down Brunswick Street.
    whyAlone: This brick warehouse has fed Fitzroy without meat for over thirty years, and a lone walk-in is usually slotted in at a shared table or the window.
    safetyNote: Many dishes rely on cashews or peanuts, so mention an allergy before you order.

  - id: melbourne-state-library
    name: State Library Victoria
    categoryId: coffee
    interestIds: [libraries, architecture, quiet-places]
    lat: -37.8098
    lon: 144.9652
    address: 328 Swanston Street
    soloScore: 97
    socialScore: 11
    costLevel: 1
    costNote: Desks, wifi and the exhibitions, Ned Kelly's armour included, cost nothing.
    durationMin: 90
    hours: Daily 10:00-18:00
    bestTime: At opening, before students claim every chair under the dome.
    whyAlone: The domed reading room gives each reader an oak chair and a green lamp, on desks laid out like spokes. Ride up to the sixth floor afterwards and look down on your seat.
    safetyNote: Laptops left to hold a desk do go missing; take yours or hire a locker.

  - id: melbourne-readings-carlton
    name: Readings Carlton
    categoryId: coffee
    interestIds: [bookshops]
    lat: -37.7980
    lon: 144.9672
    address: 309 Lygon Street, Carlton
    soloScore: 92
    socialScore: 23
    costLevel: 1
    costNote: New books are dear in Australia, so start at the bargain table.
    durationMin: 45
    hours: Mon-Sat 09:00-22:00; Sun 10:00-21:00
    bestTime: After dinner, when it is one of the few lit rooms on Lygon Street where nobody hands you a menu.
    whyAlone: Browsing here at night is a Carlton habit. The Australian fiction shelves are a quick way to find a novel set in the streets you have just walked.
    safetyNote: Trams to the city leave from the Elgin Street corner, which saves crossing Carlton Gardens in the dark.

  - id: melbourne-patricia
    name: Patricia Coffee Brewers
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: -37.8146
    lon: 144.9583
    address: Corner of Little Bourke Street and Little William Street
    soloScore: 88
    socialScore: 41
    costLevel: 1
    costNote: A cup is priced like any other in town, with sparkling water poured alongside.
    durationMin: 15
    hours: Mon-Fri 07:00-16:00
    bestTime: After 10:30, once the barristers have gone into court.
    whyAlone: There are no tables to look lonely at. Choose black, white or filter, then stand at the marble ledge or take a milk crate in the lane.
    safetyNote: Delivery vans use the lane where everyone sits, so keep your feet tucked in.

  - id: melbourne-heartbreaker
    name: Heartbreaker
    categoryId: bars
    interestIds: [local-bars, cocktails, games]
    lat: -37.8109
    lon: 144.9674
    address: 234A Russell Street
    soloScore: 54
    socialScore: 77
    costLevel: 2
    costNote: Tap beer keeps the night modest; the bottled cocktails cost about double.
    durationMin: 90
    hours: Mon,Tue,Sun 17:00-01:00; Wed 17:00-03:00; Thu-Sat 15:00-03:00
    bestTime: About 21:00 on a Thursday, full enough for a singalong but short of a queue.
    whyAlone: The jukebox holds only old rock, and the red-lit room ends up shouting the same choruses. Ask for the next game of pool and you have an opponent.
    safetyNote: Russell Street gets rowdy after midnight at weekends; order your ride from inside the door.

  - id: melbourne-mitre-tavern
    name: Mitre Tavern
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -37.8168
    lon: 144.9604
    address: 5 Bank Place
    soloScore: 57
    socialScore: 56
    costLevel: 2
    costNote: Ask for a pot, Victoria's half-pint, if you want to stay a while on little.
    durationMin: 60
    hours: Mon-Fri 11:00-22:00
    bestTime: Thursday or Friday from 17:00, when the nearby offices empty into the lane.
    whyAlone: Most of the after-work crowd at this gabled old pub drinks standing in the beer garden, where circles overlap and a question about football gets a long answer.
    safetyNote: The legal quarter is deserted once the pub shuts, so leave by Collins Street and its trams.

  - id: melbourne-drunken-poet
    name: The Drunken Poet
    categoryId: bars
    interestIds: [local-bars, traditional-music, live-music]
    lat: -37.8067
    lon: 144.9556
    address: 65 Peel Street, West Melbourne
    soloScore: 65
    socialScore: 82
    costLevel: 2
    costNote: The music has no door charge, so a pint of stout and a toastie is the whole outlay.
    durationMin: 105
    hours: Tue-Sat 12:00-01:00; Sun 12:00-23:00
    bestTime: Friday from about 18:00, for the Irish session.
    whyAlone: One small room under portraits of Irish writers, with too few tables for anyone to keep one to themselves. Between tunes the regulars ask where you have come from.
    safetyNote: The market sheds opposite are dark most nights; follow Peel Street to the tram and skip Flagstaff Gardens.

  - id: melbourne-astor-theatre
    name: The Astor Theatre
    categoryId: music
    interestIds: [cinema, architecture]
    lat: -37.8581
    lon: 144.9919
    address: 1 Chapel Street, St Kilda
    soloScore: 93
    socialScore: 17
    costLevel: 2
    costNote: One ticket covers both halves of a double bill.
    durationMin: 180
    hours: Mon-Fri 18:30-23:00; Sat,Sun 13:00-23:00
    bestTime: Any night with a 70 mm print; come early enough for a choc-top in the upstairs foyer.
    whyAlone: A single-screen picture palace from 1936 with a dress circle so large that you can often have a row to yourself when the gold curtains part.
    safetyNote: Double features finish late, so look up the last train from Windsor before the second film.

  - id: melbourne-night-cat
    name: The Night Cat
    categoryId: music
    interestIds: [dancing, live-music, clubs]
    lat: -37.7983
    lon: 144.9794
    address: 137-141 Johnston Street, Fitzroy
    soloScore: 44
    socialScore: 85
    costLevel: 2
    costNote: Sunday's Latin night has a modest door charge, while touring bands are ticketed separately.
    durationMin: 180
    hours: Fri,Sat 20:00-03:00; Sun 19:00-01:00
    bestTime: Sunday, in time for the salsa class that comes before the band.
    whyAlone: The stage stands in the middle of the floor and the dancing goes round it. On Sundays people come without partners and ask whoever is nearest.
    safetyNote: You cannot hold a glass and salsa, so finish each drink before you go back on the floor.
    activityId: dancing
    difficulty: 1

  - id: melbourne-paris-cat
    name: Paris Cat Jazz Club
    categoryId: music
    interestIds: [live-music, jazz]
    lat: -37.8134
    lon: 144.9607
    address: 6 Goldie Place
    soloScore: 81
    socialScore: 29
    costLevel: 3
    costNote: Each show has its own ticket, so staying for the late band means paying again.
    durationMin: 105
    hours: Wed-Sun 18:00-23:00
    bestTime: The first show of the night, arriving as doors open to pick your chair.
    whyAlone: The seats in the brick basement all face the band and the audience keeps quiet, so there is little to do with a companion anyway.
    safetyNote: Goldie Place is a dim lane; Hardware Lane and its restaurant tables are one turning east.

  - id: melbourne-ngv-international
    name: NGV International
    categoryId: art
    interestIds: [galleries, design, contemporary-art]
    lat: -37.8226
    lon: 144.9689
    address: 180 St Kilda Road
    soloScore: 92
    socialScore: 18
    costLevel: 1
    costNote: Only the big summer and winter shows need a ticket; the collection floors do not.
    durationMin: 150
    hours: Daily 10:00-17:00
    bestTime: A weekday morning, working down from the design rooms on the top floor.
    whyAlone: Lying on the carpet of the Great Hall to stare at the stained-glass ceiling is accepted behaviour, and easier with nobody waiting for you to get up.
    safetyNote: A fast cycle lane runs between the entrance and the tram platform, so cross at the lights.

  - id: melbourne-acmi
    name: ACMI
    categoryId: art
    interestIds: [museums, cinema, games]
    lat: -37.8175
    lon: 144.9686
    address: Federation Square, Flinders Street
    soloScore: 87
    socialScore: 24
    costLevel: 1
    costNote: The permanent screen-culture exhibition has no admission fee, though the cinemas upstairs charge.
    durationMin: 100
    hours: Daily 10:00-17:00
    bestTime: After 14:30 in term time, when school parties give the consoles back.
    whyAlone: The editing tables and playable games mostly take one person at a time. Tap the cardboard disc on whatever you like and read up on it later in bed.
    safetyNote: Several displays flash or strobe, and the front desk can tell you which rooms to avoid.

  - id: melbourne-heide
    name: Heide Museum of Modern Art
    categoryId: art
    interestIds: [galleries, house-museums, parks]
    lat: -37.7590
    lon: 145.0832
    address: 7 Templestowe Road, Bulleen
    soloScore: 89
    socialScore: 15
    costLevel: 2
    costNote: You pay for the houses and galleries, but not for the sculpture park around them.
    durationMin: 180
    hours: Tue-Sun 10:00-17:00
    bestTime: A dry spring weekday, when the kitchen gardens are in flower.
    whyAlone: Sidney Nolan painted Ned Kelly on the dining table of this farmhouse. Its rooms and those of the limestone house below are home-sized, and you often have them to yourself.
    safetyNote: The trip back is a bus to Heidelberg and then a train; note the bus times, which thin out on Sundays.

  - id: melbourne-shrine
    name: Shrine of Remembrance
    categoryId: history
    interestIds: [architecture, memorials, viewpoints]
    lat: -37.8305
    lon: 144.9734
    address: Birdwood Avenue
    soloScore: 86
    socialScore: 14
    costLevel: 1
    costNote: The sanctuary, crypt and balcony ask only for a donation.
    durationMin: 60
    hours: Daily 10:00-17:00
    bestTime: On the hour or half hour, when a beam of light is passed across the Stone of Remembrance.
    whyAlone: Visitors go silent in the sanctuary whoever they came with. Below it, the brick-pillared galleries hold letters and kit that reward slow reading.
    safetyNote: The surrounding parkland is poorly lit after closing, so take a tram from St Kilda Road.

  - id: melbourne-hosier-lane
    name: Hosier Lane
    categoryId: history
    interestIds: [old-streets, street-art, photography]
    lat: -37.8164
    lon: 144.9691
    address: Hosier Lane, off Flinders Street
    soloScore: 79
    socialScore: 26
    costLevel: 1
    costNote: It is a public lane, and the paint changes weekly at no cost to you.
    durationMin: 20
    hours: Daily 07:00-19:00
    bestTime: Before 09:00, when you can photograph a whole wall with nobody posing against it.
    whyAlone: Tour groups give it five minutes. By yourself you can hunt out the tiny paste-ups above the door frames, or watch a new piece go over last week's.
    safetyNote: The bluestone is slick in rain, and the Rutledge Lane loop is hidden from the street, so keep it for daylight.

  - id: melbourne-im-free-walk
    name: I'm Free Walking Tours Melbourne
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: -37.8101
    lon: 144.9644
    address: Sir Redmond Barry statue, outside 328 Swanston Street
    soloScore: 64
    socialScore: 79
    costLevel: 1
    costNote: You pay the guide what you think the walk was worth at the end.
    durationMin: 165
    hours: Daily 10:30-13:30
    bestTime: Your first morning in town; register online and look for the green T-shirt.
    whyAlone: Many in the group landed yesterday and know nobody either. Nearly three hours of arcades and laneways is long enough to find someone for lunch.
    safetyNote: Keeping up with a group makes it easy to step in front of a tram, and they run very quietly.

  - id: melbourne-botanic-gardens
    name: Royal Botanic Gardens
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: -37.8302
    lon: 144.9801
    address: Birdwood Avenue, South Yarra
    soloScore: 88
    socialScore: 13
    costLevel: 1
    costNote: The gates are open to all, with a fee only for the lake punts and guided Aboriginal heritage walk.
    durationMin: 120
    hours: Daily 07:30-17:30
    bestTime: A hot morning, when Fern Gully is several degrees cooler than the streets.
    whyAlone: The paths were drawn to curve out of sight of one another, and Fern Gully has tucked-away seats where the loudest thing is a bellbird.
    safetyNote: Gates are locked at closing, and old trees can drop limbs on days of hot north wind.

  - id: melbourne-st-kilda-pier
    name: St Kilda Pier
    categoryId: nature
    interestIds: [waterfronts, wildlife, viewpoints]
    lat: -37.8644
    lon: 144.9683
    address: Pier Road, St Kilda
    soloScore: 80
    socialScore: 33
    costLevel: 1
    costNote: Walking out costs nothing, but the evening penguin platform needs a ticket reserved in advance.
    durationMin: 75
    hours: Daily 06:00-22:00
    bestTime: Sunset, as the little penguins come back to the breakwater soon afterwards.
    whyAlone: The long walk out gives you the whole skyline across the bay, and at the end everyone waits in a hush for the penguins, shoulder to shoulder.
    safetyNote: Fitzroy Street can be edgy late, so catch tram 96 on the Esplanade instead of walking up it.

  - id: melbourne-hardrock
    name: Hardrock Climbing
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: -37.8075
    lon: 144.9626
    address: 501 Swanston Street
    soloScore: 61
    socialScore: 63
    costLevel: 2
    costNote: Harness and shoes are hired on top of the day pass.
    durationMin: 120
    hours: Mon-Fri 12:00-22:00; Sat,Sun 11:00-19:00
    bestTime: A weekday afternoon, when staff have time for the first-visit induction.
    whyAlone: Auto-belays let a beginner go up tall roped walls with no partner, behind a glass front that looks down on the Swanston Street trams.
    safetyNote: Nobody checks your clip on an auto-belay, so tug it before every climb.
    activityId: climbing
    difficulty: 1

  - id: melbourne-burnley-bouldering
    name: Burnley Bouldering Wall
    categoryId: sport
    interestIds: [outdoors, climbing]
    lat: -37.8322
    lon: 145.0035
    address: Main Yarra Trail, by Burnley Harbour, Richmond
    soloScore: 76
    socialScore: 57
    costLevel: 1
    costNote: Volunteers maintain the walls and charge nothing, but there are no shoes to hire.
    durationMin: 90
    hours: Daily 07:00-19:00
    bestTime: After work in summer, when regulars are there to point out the colour-coded routes.
    whyAlone: Three long traverse walls sit under the freeway beside the Yarra, steep enough to test strong climbers. You go sideways, so no belayer is needed.
    safetyNote: It is unstaffed and out of sight of any street, so leave before the river path gets dark.
    activityId: climbing
    difficulty: 3

  - id: melbourne-kayak
    name: Kayak Melbourne
    categoryId: sport
    interestIds: [outdoors, paddling]
    lat: -37.8200
    lon: 144.9400
    address: Community Hub at The Dock, 912 Collins Street, Docklands
    soloScore: 57
    socialScore: 83
    costLevel: 4
    costNote: The evening paddle is the dearest trip, and its price covers the boat, guide and gear.
    durationMin: 150
    bestTime: The moonlight tour, whose start moves with sunset, so take the time from your booking.
    whyAlone: The kayaks are doubles, so booking for one gets you a crewmate for the paddle under the Bolte Bridge and up the Yarra as the towers light up.
    safetyNote: You finish damp and after dark; pack dry trousers and ask the guide for the nearest tram stop.
    activityId: paddling
    difficulty: 1

  - id: melbourne-fitzroy-bowls
    name: Fitzroy Victoria Bowling and Sports Club
    categoryId: sport
    interestIds: [drop-in-sport, local-bars]
    lat: -37.7881
    lon: 144.9808
    address: 578 Brunswick Street, Fitzroy North
    soloScore: 42
    socialScore: 71
    costLevel: 2
    costNote: The green fee includes a set of bowls, and the bar pours at club prices.
    durationMin: 120
    bestTime: A warm Friday evening or Sunday afternoon; ring first in case a party has booked the greens.
    whyAlone: Barefoot bowls takes two minutes to learn and needs an opponent. The rinks beside Edinburgh Gardens lie side by side, so ask a group with odd numbers.
    safetyNote: The greens have little shade, and bare feet burn as fast as faces under the summer sun.

  - id: melbourne-mcg
    name: Melbourne Cricket Ground
    categoryId: sport
    interestIds: [live-sport]
    lat: -37.8199
    lon: 144.9834
    address: Brunton Avenue, Yarra Park
    soloScore: 72
    socialScore: 59
    costLevel: 2
    costNote: General admission to the top deck for an ordinary football round is close to the price of a film.
    durationMin: 180
    bestTime: A Friday night match between March and August, or a day of the Boxing Day Test.
    whyAlone: Rival fans sit mixed together at Australian football. Admit that it is your first game and a neighbour will usually explain holding the ball, at length.
    safetyNote: After the siren, stay with the crowd to Richmond or Jolimont station, and expect a crush on the ramps.

  - id: melbourne-city-baths
    name: Melbourne City Baths
    categoryId: baths
    interestIds: [bathhouses, swimming, architecture]
    lat: -37.8071
    lon: 144.9632
    address: 420 Swanston Street
    soloScore: 90
    socialScore: 21
    costLevel: 1
    costNote: A casual swim is council-priced, with a little more for the sauna and spa.
    durationMin: 70
    hours: Mon-Thu 06:00-22:00; Fri 06:00-20:00; Sat,Sun 08:00-18:00
    bestTime: After 19:30 early in the week, when the office swimmers have gone home.
    whyAlone: You change in your own wooden cubicle at the edge of a 1904 pool, then swim laps beneath an iron balcony with nobody expecting a word.
    safetyNote: Lanes are signed by speed and circle to the left; valuables belong in a locker, not the cubicle.
    activityId: swimming
    difficulty: 1

  - id: melbourne-brighton-baths
    name: Brighton Baths
    categoryId: baths
    interestIds: [bathhouses, swimming, waterfronts]
    lat: -37.9099
    lon: 144.9853
    address: 251 Esplanade, Brighton
    soloScore: 83
    socialScore: 52
    costLevel: 2
    costNote: Ask for the casual sea-bath and steam pass, since the gym is priced for members.
    durationMin: 75
    hours: Mon-Fri 06:00-19:00; Sat,Sun 07:00-18:00
    bestTime: Early morning, when the year-round swimmers thaw out and compare water temperatures.
    whyAlone: A timber boardwalk fences off a piece of Port Phillip Bay, where regulars swim their cold lengths singly and then thaw side by side in the steam room.
    safetyNote: The bay falls to about 10°C in winter; go in only when others are swimming, and keep a first swim short.
    activityId: swimming
    difficulty: 2

  - id: melbourne-queen-victoria-market
    name: Queen Victoria Market
    categoryId: markets
    interestIds: [local-markets, street-food, night-markets]
    lat: -37.8074
    lon: 144.9572
    address: Corner of Elizabeth Street and Victoria Street
    soloScore: 81
    socialScore: 43
    costLevel: 1
    costNote: A börek from the Dairy Hall and hot jam doughnuts from the van make a very cheap lunch.
    durationMin: 90
    hours: Tue,Thu,Fri 06:00-15:00; Sat 06:00-16:00; Sun 09:00-16:00
    bestTime: Thursday morning, or a Wednesday evening during the summer and winter night-market seasons.
    whyAlone: The marble deli counters will cut cheese and salami for one, and the best food here is eaten on your feet from a paper bag.
    safetyNote: Forklifts move through the sheds as stalls pack up, so leave your earphones out near closing.

  - id: melbourne-camberwell-market
    name: Camberwell Sunday Market
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: -37.8297
    lon: 145.0580
    address: Market Place, Camberwell
    soloScore: 84
    socialScore: 47
    costLevel: 1
    costNote: Rotary volunteers collect a coin at the entrance, and sellers slash prices near noon.
    durationMin: 100
    hours: Sun 07:00-12:30
    bestTime: By 08:00 if you care about records or old cameras.
    whyAlone: Hundreds of households empty their wardrobes and sheds into one car park. Digging through a crate for twenty minutes is a pleasure nobody else has to share.
    safetyNote: Carry small notes in a front pocket, as both hands will be busy in the racks.

  - id: melbourne-ceres
    name: CERES Community Environment Park
    categoryId: markets
    interestIds: [workshops, cooking, crafts]
    lat: -37.7657
    lon: 144.9830
    address: Corner of Roberts Street and Stewart Street, Brunswick East
    soloScore: 63
    socialScore: 81
    costLevel: 3
    costNote: Workshops are booked and paid for ahead, while the farm itself is open to wander.
    durationMin: 240
    hours: Daily 09:00-16:00
    bestTime: A weekend with a sourdough, cheese or basket-weaving class on the calendar.
    whyAlone: On this former tip beside Merri Creek, classes put a dozen locals round one bench for half a day. Talk comes easily when everybody's hands are in the dough.
    safetyNote: The creek trail below the farm is secluded; reach tram 96 along Stewart Street instead.
    activityId: cooking
    difficulty: 1

  - id: melbourne-otao-kitchen
    name: Otao Kitchen
    categoryId: markets
    interestIds: [workshops, cooking, noodles]
    lat: -37.8106
    lon: 145.0003
    address: 360 Victoria Street, Richmond
    soloScore: 58
    socialScore: 87
    costLevel: 4
    costNote: A class costs as much as a smart dinner out, and you do eat everything you make.
    durationMin: 150
    bestTime: A dumpling class, booked a few days ahead, since the kitchen opens only for scheduled sessions.
    whyAlone: The school sits among the Vietnamese grocers of Victoria Street. You pleat and fry beside strangers, then all sit down to judge whose dumplings held.
    safetyNote: Street drug use is visible around Lennox Street; trams 12 and 109 carry you past it to the city.
    activityId: cooking
    difficulty: 1

meetups:
  - id: melbourne-albert-parkrun
    title: Albert Melbourne parkrun
    type: run
    venue: Coot Picnic Area, Aughtie Drive, Albert Park
    lat: -37.8427
    lon: 144.9654
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 08:00
    durationMin: 60
    expectations: One flat 5 km lap of the lake, run or walked; register online for a barcode. It pauses while the Grand Prix takes over the park, so check first in early autumn.
    active: true

  - id: melbourne-chess-allegro
    title: Saturday allegro at Melbourne Chess Club
    type: games
    venue: Melbourne Chess Club, 66 Leicester Street, Fitzroy
    lat: -37.7951
    lon: 144.9780
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-10
    startLocal: 14:00
    durationMin: 240
    expectations: Seven quick games against players of about your strength, at a club founded in 1866. Visitors pay a small entry fee and should arrive early to be paired.
    active: true

  - id: melbourne-sunday-feast
    title: Sunday feast at the Hare Krishna temple
    type: dinner
    venue: Upstairs dining hall, 197 Danks Street, Albert Park
    lat: -37.8490
    lon: 144.9553
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 18:00
    durationMin: 90
    expectations: A free vegetarian dinner shared by worshippers, students and travellers. This is a working temple, so leave your shoes outside; joining the chanting is up to you.
    active: true
