name: New York
otherNames: New York City, NYC
countryCode: US
region: north-america
lat: 40.7359
lon: -73.9911
timezone: America/New_York
tier: free

places:
  - id: new-york-grand-central-oyster-bar
    name: Grand Central Oyster Bar
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 40.7524
    lon: -73.9774
    address: Grand Central Terminal, lower level, 89 East 42nd Street
    soloScore: 89
    socialScore: 42
    costLevel: 3
    costNote: Oysters are charged by the piece and add up; a bowl of chowder keeps the bill modest.
    durationMin: 60
    hours: Mon-Fri 11:30-21:30
    bestTime: Mid-afternoon, between the office lunches and the commuters.
    whyAlone: People with a train to catch have eaten singly under these tiled vaults since 1913. Take a stool by the steam kettles and watch your pan roast being made.
    safetyNote: The subway is inside the same building; keep luggage between your feet at the low counters.

  - id: new-york-b-and-h-dairy
    name: B&H Dairy
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 40.7284
    lon: -73.9882
    address: 127 Second Avenue
    soloScore: 91
    socialScore: 56
    costLevel: 1
    costNote: Soup comes with thick slices of buttered challah and does for a whole meal.
    durationMin: 35
    hours: Tue-Sun 08:00-22:00
    bestTime: A weekday around 11:00, when there are stools to spare.
    whyAlone: This meatless lunch counter is so narrow that a group barely fits. One person slides on to a stool an arm's length from the griddle and gets drawn into the cooks' banter.
    safetyNote: The aisle is one person wide, so hold your bag on your lap as others squeeze past.

  - id: new-york-ichiran-midtown
    name: Ichiran Midtown
    localName: Ichiran
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 40.7482
    lon: -73.9904
    address: 132 West 31st Street
    soloScore: 98
    socialScore: 4
    costLevel: 2
    costNote: The basic bowl is dear for ramen, and the egg and second helping of noodles are extra.
    durationMin: 35
    hours: Daily 11:00-22:00
    bestTime: An evening when nothing is on at Madison Square Garden.
    whyAlone: Each diner gets a partitioned booth, ticks boxes on a form and receives tonkotsu ramen from behind a bamboo blind. You need not say a word in Midtown for half an hour.
    safetyNote: Side streets near Penn Station are shuttered at night, so walk back along Sixth or Seventh Avenue.

  - id: new-york-rose-reading-room
    name: New York Public Library
    localName: Stephen A. Schwarzman Building
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 40.7532
    lon: -73.9822
    address: 476 Fifth Avenue
    soloScore: 96
    socialScore: 7
    costLevel: 1
    costNote: Neither a desk nor the Treasures exhibition downstairs costs anything.
    durationMin: 90
    hours: Mon,Thu,Fri,Sat 10:00-18:00; Tue,Wed 10:00-20:00
    bestTime: At opening, with something to read or write.
    whyAlone: Sightseers are mostly held at the door of the Rose Main Reading Room, but someone who has come to work quietly can sit for hours beneath its painted clouds.
    safetyNote: Bags are searched on the way in, and nobody will watch a laptop left on the long tables.

  - id: new-york-strand
    name: Strand Bookstore
    categoryId: coffee
    interestIds: [bookshops]
    lat: 40.7333
    lon: -73.9909
    address: 828 Broadway
    soloScore: 92
    socialScore: 21
    costLevel: 1
    costNote: The carts on the pavement hold the cheapest second-hand books.
    durationMin: 60
    hours: Daily 10:00-21:00
    bestTime: After 19:00 on a weeknight, when the front tables clear.
    whyAlone: The tall fiction stacks have room for one browser at a time, and nobody is waiting by the tote bags while you lose an hour among the art books upstairs.
    safetyNote: Zip up your bag in the crush near the tills; Union Square station is two blocks north.

  - id: new-york-caffe-reggio
    name: Caffe Reggio
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 40.7303
    lon: -74.0004
    address: 119 MacDougal Street
    soloScore: 84
    socialScore: 29
    costLevel: 2
    costNote: It is table service, so allow for a tip on top of the cappuccino.
    durationMin: 50
    hours: Daily 09:00-03:00
    bestTime: Late on a weeknight, when you want somewhere to sit that is not a bar.
    whyAlone: Tiny marble tables, dark Italian paintings and a 1902 espresso machine have kept Village readers company since 1927, and it stays open long after other cafés shut.
    safetyNote: MacDougal Street is thick with drinkers at weekends; go round Washington Square rather than across it late on.

  - id: new-york-mcsorleys
    name: McSorley's Old Ale House
    categoryId: bars
    interestIds: [beer, shared-tables, local-bars]
    lat: 40.7288
    lon: -73.9897
    address: 15 East 7th Street
    soloScore: 58
    socialScore: 83
    costLevel: 2
    costNote: Bring cash; one order buys two small mugs of light or dark.
    durationMin: 75
    hours: Mon-Sat 11:00-01:00; Sun 12:00-01:00
    bestTime: Around 17:00 midweek, when the tables are full but you can still hear.
    whyAlone: The waiters fill every chair at the round tables by the stove, so you are put in with strangers whether you ask or not.
    safetyNote: Mugs arrive by the fistful and tables buy rounds, so keep your own count.

  - id: new-york-maries-crisis
    name: Marie's Crisis Café
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 40.7332
    lon: -74.0034
    address: 59 Grove Street
    soloScore: 61
    socialScore: 84
    costLevel: 2
    costNote: Carry small notes for plain mixed drinks and the pianist's tip jar.
    durationMin: 120
    hours: Daily 17:00-02:00
    bestTime: Before 20:00, to get a place near the piano without queueing.
    whyAlone: The whole basement of this gay piano bar sings show tunes together, with no microphone. By the second chorus it is hard to tell who arrived with whom.
    safetyNote: The stairs are steep and the room gets very tight; Christopher Street station is just across Seventh Avenue.

  - id: new-york-attaboy
    name: Attaboy
    categoryId: bars
    interestIds: [cocktails]
    lat: 40.7189
    lon: -73.9914
    address: 134 Eldridge Street
    soloScore: 78
    socialScore: 62
    costLevel: 3
    costNote: Two cocktails and a tip cost about as much as dinner nearby.
    durationMin: 70
    hours: Daily 17:00-03:00
    bestTime: Knock soon after opening, before the waiting list builds.
    whyAlone: There is no menu, so each drink starts as a conversation across the steel counter, and a lone stool often comes free while pairs are still waiting outside.
    safetyNote: The door is barely marked on a dim block; wait for your turn somewhere on busier Delancey Street.

  - id: new-york-chess-forum
    name: Chess Forum
    categoryId: sport
    interestIds: [drop-in-sport, games]
    lat: 40.7290
    lon: -73.9990
    address: 219 Thompson Street
    soloScore: 57
    socialScore: 77
    costLevel: 1
    costNote: A board in the back room is hired by the hour for about the cost of a coffee.
    durationMin: 75
    hours: Daily 11:00-24:00
    bestTime: Early evening, when regulars drop in looking for an opponent.
    whyAlone: Walk past the cabinets of carved sets and say you would like a game. The back room of this Village shop runs on strangers sitting down opposite each other.
    safetyNote: Players in nearby Washington Square expect money for a game, so agree terms first if you carry on there.

  - id: new-york-village-vanguard
    name: Village Vanguard
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 40.7360
    lon: -74.0017
    address: 178 Seventh Avenue South
    soloScore: 88
    socialScore: 24
    costLevel: 3
    costNote: A ticket covers one set, with a one-drink minimum on top.
    durationMin: 100
    hours: Daily 19:00-23:30
    bestTime: Monday's first set, when the house big band plays; book ahead.
    whyAlone: Talk and phones are forbidden in this wedge-shaped cellar once the band starts, and an odd seat near the front often goes to whoever came alone.
    safetyNote: Take the narrow red staircase slowly; 14th Street station is three short blocks up the avenue.

  - id: new-york-film-forum
    name: Film Forum
    categoryId: music
    interestIds: [cinema]
    lat: 40.7284
    lon: -74.0044
    address: 209 West Houston Street
    soloScore: 95
    socialScore: 14
    costLevel: 2
    costNote: Tickets are a little cheaper than at Manhattan's multiplexes.
    durationMin: 120
    hours: Daily 12:00-22:30
    bestTime: A weeknight showing in whichever retrospective is running.
    whyAlone: This non-profit's four small screens are full of regulars who come singly for restored noir and new documentaries, often with a slice of cake from the lobby.
    safetyNote: The office blocks to the west empty at night; the 1 train stops at the corner of Varick Street.

  - id: new-york-comedy-cellar
    name: Comedy Cellar
    categoryId: music
    interestIds: [theatre, comedy]
    lat: 40.7302
    lon: -74.0006
    address: 117 MacDougal Street
    soloScore: 71
    socialScore: 36
    costLevel: 3
    costNote: Expect a cover charge and a minimum of two items from the menu.
    durationMin: 100
    hours: Daily 18:30-01:00
    bestTime: Reserve a weeknight show, when well-known comics try out new material.
    whyAlone: Phones are sealed in pouches and the tables touch, so everyone simply faces the brick wall. Ask for a seat further back if you would rather not be part of the act.
    safetyNote: You cannot use your phone during the show, so send any check-in message before going down.

  - id: new-york-you-should-be-dancing
    name: You Should Be Dancing
    categoryId: music
    interestIds: [dancing]
    lat: 40.7447
    lon: -73.9901
    address: 37 West 26th Street, second floor
    soloScore: 41
    socialScore: 92
    costLevel: 2
    costNote: Entry to a social usually includes the introductory lesson.
    durationMin: 180
    bestTime: A swing or salsa party night; check the calendar and arrive for the lesson.
    whyAlone: The studio's parties open with a class in which partners rotate every few minutes, so you have met much of the floor before the social starts.
    safetyNote: The street door can be locked at night, so get the entry code from the listing rather than wait on the pavement.
    activityId: dancing
    difficulty: 1

  - id: new-york-noguchi-museum
    name: The Noguchi Museum
    categoryId: art
    interestIds: [museums, design, quiet-places]
    lat: 40.7669
    lon: -73.9381
    address: 9-01 33rd Road, Long Island City, Queens
    soloScore: 94
    socialScore: 9
    costLevel: 2
    costNote: Admission is roughly half that of the big Manhattan museums.
    durationMin: 80
    hours: Wed-Sun 11:00-18:00
    bestTime: Late morning on a dry weekday, since the first galleries are open to the air.
    whyAlone: The sculptor placed these stones himself and left the walls almost free of labels. The bench in the walled garden is a place to look without having to comment.
    safetyNote: The subway is a 15-minute walk past warehouses; the Astoria ferry landing is closer.

  - id: new-york-morgan-library
    name: The Morgan Library & Museum
    categoryId: art
    interestIds: [museums, libraries, house-museums]
    lat: 40.7492
    lon: -73.9814
    address: 225 Madison Avenue
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: Friday evenings cost nothing if you reserve a slot in advance.
    durationMin: 90
    hours: Tue,Wed,Thu,Sat,Sun 10:30-17:00; Fri 10:30-20:00
    bestTime: Go straight to the three-tiered East Room at opening.
    whyAlone: The draw is handwriting, from composers' scores to novelists' drafts, shown in cases that only one person can lean over at a time.
    safetyNote: Large bags must go in the cloakroom, and this stretch of Madison Avenue goes quiet after office hours.

  - id: new-york-icp
    name: International Center of Photography
    categoryId: art
    interestIds: [galleries, photography]
    lat: 40.7180
    lon: -73.9891
    address: 84 Ludlow Street
    soloScore: 87
    socialScore: 19
    costLevel: 2
    costNote: Entry drops sharply during the late opening on Thursdays.
    durationMin: 75
    hours: Mon,Wed,Fri,Sat,Sun 10:30-18:30; Thu 10:30-20:00
    bestTime: Thursday after work, once you have checked that it is not between exhibitions.
    whyAlone: Documentary series here come with long captions that reward reading at your own speed, and the photobook shop downstairs has a café to think them over in.
    safetyNote: Bridge traffic on Delancey Street is fast and the crossing is long, so wait for a fresh signal.

  - id: new-york-tenement-museum
    name: Lower East Side Tenement Museum
    localName: Tenement Museum
    categoryId: history
    interestIds: [guided-walks, house-museums]
    lat: 40.7188
    lon: -73.9900
    address: 103 Orchard Street
    soloScore: 76
    socialScore: 58
    costLevel: 3
    costNote: Each apartment tour is ticketed separately, and there is no general admission.
    durationMin: 75
    hours: Daily 10:00-17:30
    bestTime: A weekday morning tour, booked several days ahead.
    whyAlone: Everyone visits in a small guided group, standing in one immigrant family's kitchen, and people soon start offering their own families' stories.
    safetyNote: The old staircases are dim and steep, and the rooms are stuffy in summer.

  - id: new-york-green-wood
    name: Green-Wood Cemetery
    categoryId: history
    interestIds: [parks, memorials, wildlife]
    lat: 40.6582
    lon: -73.9945
    address: 500 25th Street, Brooklyn
    soloScore: 91
    socialScore: 8
    costLevel: 1
    costNote: Walking in and the map at the gate are free; trolley tours are ticketed.
    durationMin: 120
    hours: Daily 08:00-17:00
    bestTime: A clear morning in late October, when the old trees turn.
    whyAlone: Wild parakeets nest in the Gothic gate, and beyond it you can walk to Battle Hill and its view of the harbour while meeting hardly anyone.
    safetyNote: The winding paths are disorienting and side gates shut early, so head back well before closing.

  - id: new-york-bushwick-collective
    name: The Bushwick Collective
    categoryId: history
    interestIds: [old-streets, street-art]
    lat: 40.7075
    lon: -73.9220
    address: Troutman Street at St Nicholas Avenue, Brooklyn
    soloScore: 81
    socialScore: 31
    costLevel: 1
    costNote: The murals are on public streets, so the L train fare is the only outlay.
    durationMin: 60
    bestTime: Sunday morning, when painted shutters are down and few lorries block the walls.
    whyAlone: The warehouse walls round Troutman Street are repainted every year and follow no route, so you can double back for whichever catches your eye.
    safetyNote: Forklifts cross the pavements on weekdays, and the industrial blocks to the north are deserted after dark.

  - id: new-york-staten-island-ferry
    name: Staten Island Ferry
    localName: Whitehall Terminal
    categoryId: nature
    interestIds: [viewpoints, boats]
    lat: 40.7013
    lon: -74.0131
    address: 4 Whitehall Street
    soloScore: 86
    socialScore: 18
    costLevel: 1
    costNote: The crossing is free, whatever the ticket sellers outside the terminal tell you.
    durationMin: 70
    hours: Daily 06:00-23:00
    bestTime: Leave just before sunset and come back towards the lit skyline.
    whyAlone: Most passengers are commuters on their own. Find one body's width of rail on the right-hand side going out and the Statue of Liberty slides past.
    safetyNote: Boats run all night but the terminals thin out late; everyone must get off at St George and board again.

  - id: new-york-ramble
    name: The Ramble, Central Park
    localName: The Ramble
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 40.7777
    lon: -73.9697
    address: Central Park, between 73rd and 79th Streets
    soloScore: 85
    socialScore: 38
    costLevel: 1
    costNote: The woods cost nothing to enter, though you will want your own binoculars.
    durationMin: 90
    hours: Daily 07:00-17:00
    bestTime: Early on a May morning, at the height of the warbler migration.
    whyAlone: Birders work these tangled paths singly. Stop where a few are staring up at the same branch and one will usually whisper what it is.
    safetyNote: Sight lines are short and it is no place to wander after dusk; lamp-post numbers give the nearest cross street.

  - id: new-york-brooklyn-heights-promenade
    name: Brooklyn Heights Promenade
    categoryId: nature
    interestIds: [viewpoints, waterfronts, old-streets]
    lat: 40.6973
    lon: -73.9970
    address: Montague Street at Pierrepont Place, Brooklyn
    soloScore: 83
    socialScore: 17
    costLevel: 1
    costNote: This skyline comes without an observation-deck ticket.
    durationMin: 40
    hours: Daily 06:00-22:00
    bestTime: The half hour after sundown, as the office lights come on over the river.
    whyAlone: A long row of benches faces Lower Manhattan, many taken by one neighbour and a book or a dog. The brownstone streets behind make a slow way back.
    safetyNote: Dog walkers are about until late evening; leave by Montague Street, where the shops and trains are.

  - id: new-york-vital-brooklyn
    name: VITAL Climbing Gym Brooklyn
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 40.7227
    lon: -73.9546
    address: 221 North 14th Street, Brooklyn
    soloScore: 79
    socialScore: 64
    costLevel: 3
    costNote: A day pass is dear for an hour but fair if you also use the sauna and roof.
    durationMin: 120
    hours: Daily 09:00-22:00
    bestTime: A weekday afternoon for empty beginner problems, or after 18:00 for company.
    whyAlone: It is all bouldering, so nobody has to hold a rope for you, and the rooftop walls gather small knots of people puzzling over the same moves.
    safetyNote: Ask for the briefing on falling, and never walk beneath someone on the wall.
    activityId: climbing
    difficulty: 1

  - id: new-york-rat-rock
    name: Rat Rock
    categoryId: sport
    interestIds: [outdoors, climbing]
    lat: 40.7694
    lon: -73.9778
    address: Central Park, beside Heckscher Playground, near West 62nd Street
    soloScore: 66
    socialScore: 63
    costLevel: 1
    costNote: There is no fee and nothing for hire, so bring shoes and a pad.
    durationMin: 120
    hours: Daily 08:00-18:00
    bestTime: A cool, dry autumn weekend, when the schist grips and regulars are out.
    whyAlone: Local boulderers have worked these polished crimps and traverses for decades, and will often show a capable visitor which holds are off limits on each problem.
    safetyNote: Landings are hard and nobody supervises; stay on the low traverses unless you have a pad and a spotter.
    activityId: climbing
    difficulty: 3

  - id: new-york-yankee-stadium-bleachers
    name: Yankee Stadium bleachers
    categoryId: sport
    interestIds: [live-sport]
    lat: 40.8296
    lon: -73.9262
    address: 1 East 161st Street, the Bronx
    soloScore: 56
    socialScore: 74
    costLevel: 2
    costNote: Bench seats are among the cheapest in the ground, and a beer can cost nearly as much.
    durationMin: 200
    bestTime: An evening home game from April to September, seated before the first pitch.
    whyAlone: The regulars in section 203 chant each fielder's name until he waves, and on backless benches your neighbours will expect you to join in.
    safetyNote: Rival colours draw real heckling here; leave with the crowd for the 4 or D train.

  - id: new-york-russian-turkish-baths
    name: Russian & Turkish Baths
    categoryId: baths
    interestIds: [bathhouses]
    lat: 40.7283
    lon: -73.9837
    address: 268 East 10th Street
    soloScore: 80
    socialScore: 61
    costLevel: 3
    costNote: The day pass covers robe, towels and slippers, while an oak-leaf platza is extra.
    durationMin: 150
    hours: Mon-Fri 12:00-21:30; Sat 09:00-21:30; Sun 09:00-21:00
    bestTime: A weekday afternoon, after checking which sessions are men-only or women-only.
    whyAlone: Regulars have come here by themselves since 1892, and tipping a bucket of icy water over your head in the stone hot room tends to get a comment.
    safetyNote: The Russian room is fiercely hot, so sit low and leave early; decline any treatment you did not ask for.

  - id: new-york-integral-yoga
    name: Integral Yoga Institute
    categoryId: baths
    interestIds: [quiet-places, yoga, meditation]
    lat: 40.7387
    lon: -74.0014
    address: 227 West 13th Street
    soloScore: 88
    socialScore: 32
    costLevel: 2
    costNote: Single classes are sold without membership, for less than boutique studios charge.
    durationMin: 90
    bestTime: A Level 1 class, making sure the timetable marks it as in person.
    whyAlone: This Village house has taught the same gentle sequence since 1970, ending in deep relaxation and breathing. Eyes stay mostly closed, so nobody compares.
    safetyNote: Mention injuries or a long flight to the teacher before the class begins.
    activityId: yoga
    difficulty: 1

  - id: new-york-union-square-greenmarket
    name: Union Square Greenmarket
    categoryId: markets
    interestIds: [local-markets, bakeries]
    lat: 40.7368
    lon: -73.9903
    address: East 17th Street at Union Square West
    soloScore: 82
    socialScore: 41
    costLevel: 1
    costNote: An apple, a cider doughnut and a hot drink come to pocket change.
    durationMin: 45
    hours: Mon,Wed,Fri,Sat 08:00-18:00
    bestTime: Wednesday before 10:00, when restaurant cooks do their shopping.
    whyAlone: Hudson Valley growers will sell you a single pear or one small cheese, so you can put together lunch for one without a kitchen.
    safetyNote: Saturday's crowd is dense, so keep your wallet in front and walk past anyone pressing a CD on you.

  - id: new-york-brooklyn-brainery
    name: Brooklyn Brainery
    categoryId: markets
    interestIds: [workshops, crafts]
    lat: 40.6753
    lon: -73.9664
    address: 190 Underhill Avenue, Brooklyn
    soloScore: 64
    socialScore: 82
    costLevel: 2
    costNote: Lectures are cheap, and craft classes cost more because materials are included.
    durationMin: 120
    bestTime: A weeknight hands-on class, booked a week or two ahead.
    whyAlone: Neighbours teach one-off evenings on anything from block printing to the city's history, in a shopfront where the class shares tables and tools.
    safetyNote: Underhill Avenue is residential and quiet after class; Grand Army Plaza station is under ten minutes' walk.

  - id: new-york-home-cooking
    name: Home Cooking New York
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 40.7202
    lon: -73.9985
    address: 158 Grand Street
    soloScore: 59
    socialScore: 90
    costLevel: 4
    costNote: The fee matches a smart restaurant bill and includes the dinner you make.
    durationMin: 150
    hours: Daily 18:30-21:00
    bestTime: A one-off evening class, which must be booked in advance.
    whyAlone: About ten students cook one menu together and then sit down to eat it, which is as near as a visitor gets to a SoHo dinner party.
    safetyNote: Declare allergies when you book, and wear closed shoes for the knife work.
    activityId: cooking
    difficulty: 1

  - id: new-york-bohemian-hall
    name: Bohemian Hall & Beer Garden
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 40.7729
    lon: -73.9158
    address: 29-19 24th Avenue, Astoria, Queens
    soloScore: 53
    socialScore: 71
    costLevel: 2
    costNote: Czech lager and sausages cost less here than across the river.
    durationMin: 100
    hours: Mon-Thu 17:00-24:00; Fri 15:00-02:00; Sat 12:00-02:00; Sun 12:00-24:00
    bestTime: A warm weekend afternoon, when the benches are full enough that sharing is the rule.
    whyAlone: A Czech and Slovak society has run this walled garden for over a century. Seating is at long picnic tables, and asking for the end of one is how talk starts.
    safetyNote: Bring your passport for the age check; the Astoria Boulevard trains are a few minutes away on 31st Street.

meetups:
  - id: new-york-november-project
    title: November Project dawn workout
    type: run
    venue: Carl Schurz Park, at the flagpole by the river near East 86th Street
    lat: 40.7750
    lon: -73.9432
    rrule: FREQ=WEEKLY;BYDAY=WE
    startDate: 2026-01-07
    startLocal: 06:28
    durationMin: 50
    expectations: Free laps and bodyweight circuits in any weather, at your own pace, with a loud welcome for newcomers. The group sometimes moves for a week, so check its latest post.
    active: true

  - id: new-york-wednesday-night-skate
    title: Wednesday Night Skate
    type: other
    venue: Union Square, on the south steps at 14th Street
    lat: 40.7351
    lon: -73.9908
    rrule: FREQ=WEEKLY;BYDAY=WE;BYMONTH=4,5,6,7,8,9,10
    startDate: 2026-04-01
    startLocal: 19:45
    durationMin: 135
    expectations: Volunteers lead a free street skate in traffic, leaving at 20:00 on dry nights. You need skates, a helmet, wrist guards and a reliable way of stopping.
    active: true
