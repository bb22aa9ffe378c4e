name: London
otherNames: England
countryCode: GB
region: europe
lat: 51.509
lon: -0.126
timezone: Europe/London
tier: wanderer

places:
  - id: london-koya-soho
    name: Koya Soho
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 51.5136
    lon: -0.1318
    address: 50 Frith Street
    soloScore: 93
    socialScore: 27
    costLevel: 2
    costNote: A bowl of udon is one of Soho's cheaper sit-down meals, though the blackboard plates add up.
    durationMin: 40
    hours: Daily 10:00-22:00
    bestTime: Before noon for the bacon and egg udon, when there is seldom a queue.
    whyAlone: The room is one wooden counter facing the noodle boilers, with no bookings, and a single diner is often waved past the waiting pairs.
    safetyNote: Thieves on e-bikes snatch phones in Soho, so keep yours pocketed while you queue on the pavement.

  - id: london-french-house
    name: The French House
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 51.5127
    lon: -0.1318
    address: 49 Dean Street
    soloScore: 59
    socialScore: 79
    costLevel: 2
    costNote: Beer is served only in halves, and wine or Breton cider is the better buy.
    durationMin: 60
    hours: Mon-Sat 12:00-23:00; Sun 12:00-22:30
    bestTime: Late afternoon on a weekday, when the old Soho regulars hold the bar.
    whyAlone: With no music, no television and a rule against phones, the actors and writers wedged into this tiny bar have nothing to do but talk to you.
    safetyNote: Drinkers spill on to Dean Street, where a bag put down by your feet may vanish.

  - id: london-cecil-sharp-house
    name: Ceilidhs at Cecil Sharp House
    localName: Cecil Sharp House
    categoryId: music
    interestIds: [dancing, traditional-music]
    lat: 51.5381
    lon: -0.1493
    address: 2 Regent's Park Road
    soloScore: 43
    socialScore: 92
    costLevel: 2
    costNote: Tickets cover the live band and caller and usually sell out online beforehand.
    durationMin: 180
    bestTime: Ceilidh Club takes the main hall on many Friday evenings but not all, so check the date.
    whyAlone: At the home of English folk dance a caller walks everyone through each figure, and the dances themselves pass you from partner to partner.
    safetyNote: Wear flat shoes for the spinning, and return to Camden Town by Parkway instead of the canal.
    activityId: dancing
    difficulty: 1

  - id: london-bfi-southbank
    name: BFI Southbank
    categoryId: music
    interestIds: [cinema, libraries]
    lat: 51.5069
    lon: -0.1152
    address: Belvedere Road
    soloScore: 95
    socialScore: 19
    costLevel: 2
    costNote: Films cost less than in Leicester Square, and the Mediatheque booths cost nothing.
    durationMin: 135
    hours: Daily 11:00-23:00
    bestTime: A film around 18:00, then the view from Waterloo Bridge overhead.
    whyAlone: People sit reading the printed programme notes before the film, and the Mediatheque gives you a private screen and the national archive to browse.
    safetyNote: The underpasses round the IMAX are lonely at night; reach Waterloo past the Festival Hall instead.

  - id: london-soane-museum
    name: Sir John Soane's Museum
    categoryId: art
    interestIds: [museums, house-museums, architecture]
    lat: 51.5170
    lon: -0.1174
    address: 13 Lincoln's Inn Fields
    soloScore: 92
    socialScore: 31
    costLevel: 1
    costNote: Soane left the house to the nation on terms that still keep it free to enter.
    durationMin: 75
    hours: Wed-Sun 10:00-17:00
    bestTime: At opening on a bright day, and ask when the Picture Room walls will be unfolded.
    whyAlone: The architect's passages are so crammed with casts and mirrors that visitors go in single file anyway, down to a pharaoh's sarcophagus in the cellar.
    safetyNote: The stairs are narrow and dimly lit, and suitcases cannot be brought in or stored.

  - id: london-daunt-books
    name: Daunt Books Marylebone
    localName: Daunt Books
    categoryId: coffee
    interestIds: [bookshops]
    lat: 51.5204
    lon: -0.1520
    address: 83-84 Marylebone High Street
    soloScore: 90
    socialScore: 18
    costLevel: 1
    costNote: Books go at cover price, and nobody hurries a browser into buying.
    durationMin: 45
    hours: Mon-Sat 09:00-19:30; Sun 11:00-18:00
    bestTime: Soon after 09:00, ahead of the people who come to photograph the gallery.
    whyAlone: The Edwardian oak gallery shelves novels, history and maps together by country, so you can plan the next trip by walking along it.
    safetyNote: The balcony steps are steep and tight; take your rucksack off before going up.

  - id: london-parliament-hill-lido
    name: Parliament Hill Lido
    categoryId: baths
    interestIds: [outdoors, swimming]
    lat: 51.5563
    lon: -0.1513
    address: Gordon House Road, Hampstead Heath
    soloScore: 83
    socialScore: 54
    costLevel: 1
    costNote: A single swim costs about the same as a coffee and a bun.
    durationMin: 60
    hours: Daily 07:00-12:30
    bestTime: Mornings all year; summer adds afternoon and evening sessions that need booking.
    whyAlone: Regulars come singly to this unheated, steel-lined 60-metre pool, and in winter the day's water temperature starts a conversation with anyone.
    safetyNote: The water falls below 5°C in winter, so get in slowly, stay only minutes and tell a lifeguard if you are new.
    activityId: swimming
    difficulty: 2

  - id: london-bread-ahead
    name: Bread Ahead Bakery School
    localName: Bread Ahead
    categoryId: markets
    interestIds: [workshops, cooking, bakeries]
    lat: 51.5058
    lon: -0.0904
    address: Borough Market, Cathedral Street
    soloScore: 64
    socialScore: 81
    costLevel: 4
    costNote: A half-day workshop is a splurge, but you leave with everything you baked.
    durationMin: 180
    bestTime: Book a morning workshop and come out into Borough Market for lunch.
    whyAlone: Everyone kneads at one long bench and compares results, and you finish with more doughnuts than one person can eat, which makes friends quickly.
    safetyNote: Flour hangs in the air of the classroom, so it is no place for coeliacs or anyone with a wheat allergy.
    activityId: cooking
    difficulty: 1

  - id: london-highgate-cemetery
    name: Highgate Cemetery
    categoryId: history
    interestIds: [guided-walks, memorials, quiet-places]
    lat: 51.5669
    lon: -0.1471
    address: Swain's Lane
    soloScore: 88
    socialScore: 24
    costLevel: 2
    costNote: One ticket covers both sides, and the guided tour costs more but opens the catacombs.
    durationMin: 135
    hours: Daily 10:00-16:00
    bestTime: A misty weekday morning; it stays open an hour longer from March to October.
    whyAlone: Beyond Marx's tomb the visitors thin out, and the ivy-choked Egyptian Avenue on the west side has more effect when nobody is chatting.
    safetyNote: Stay on the paths, because old vaults and leaning monuments are hidden in the undergrowth.
  - id: london-pellicci
    name: E. Pellicci
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 51.5265
    lon: -0.0634
    address: 332 Bethnal Green Road
    soloScore: 68
    socialScore: 88
    costLevel: 1
    costNote: A full breakfast is enough for the day; take cash to be sure.
    durationMin: 50
    hours: Mon-Sat 08:00-15:30
    bestTime: Mid-morning on a weekday, when the pavement queue is shortest.
    whyAlone: The family puts you at a table that is already half full, asks where you are from and then tells the whole panelled room.
    safetyNote: The tables are so close that a big rucksack has nowhere to go but your lap.
  - id: london-wellcome
    name: Wellcome Collection
    categoryId: art
    interestIds: [museums, libraries, science]
    lat: 51.5259
    lon: -0.1339
    address: 183 Euston Road
    soloScore: 94
    socialScore: 22
    costLevel: 1
    costNote: The exhibitions and the Reading Room ask for no ticket.
    durationMin: 120
    hours: Tue,Wed,Fri-Sun 10:00-18:00; Thu 10:00-20:00
    bestTime: A wet Thursday, when it stays open into the evening.
    whyAlone: Upstairs from the shows on medicine and the body is a room where you can take any book down and read it lying on the cushioned staircase.
    safetyNote: Phones get snatched by passing cyclists on Euston Road, so check your route before you step outside.
  - id: london-castle
    name: The Castle Climbing Centre
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 51.5653
    lon: -0.0925
    address: Green Lanes, Stoke Newington
    soloScore: 76
    socialScore: 62
    costLevel: 2
    costNote: Day entry has no time limit, and shoe hire is extra.
    durationMin: 120
    hours: Mon-Fri 12:00-22:00; Sat,Sun 09:00-19:00
    bestTime: Weekday afternoons for space, or after work for people to puzzle over a problem with.
    whyAlone: The boulders spread over several floors of a turreted Victorian pumping station, so you need no rope partner to fill an evening.
    safetyNote: You must pass the desk's safety questions to climb unsupervised; novices should book an induction.
    activityId: climbing
    difficulty: 2
  - id: london-southampton-arms
    name: The Southampton Arms
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 51.5563
    lon: -0.1462
    address: 139 Highgate Road
    soloScore: 74
    socialScore: 64
    costLevel: 2
    costNote: A half of cask ale and a slice of pork pie make a cheap supper.
    durationMin: 75
    hours: Daily 12:00-23:00
    bestTime: Dusk, coming down off Hampstead Heath, with luck on a piano night.
    whyAlone: It is one narrow room with a fire, a record player and benches, and other people's dogs make most of the introductions.
    safetyNote: Leave by the lit main road to Gospel Oak or Kentish Town, since the Heath has no lamps.
  - id: london-cafe-oto
    name: Cafe OTO
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 51.5469
    lon: -0.0747
    address: 18–22 Ashwin Street, Dalston
    soloScore: 89
    socialScore: 38
    costLevel: 2
    costNote: Advance tickets are a little cheaper than the door.
    durationMin: 150
    bestTime: Arrive as the doors open, because the chairs are unreserved and run out.
    whyAlone: Few friends will come to two hours of improvised music, so much of this audience arrives singly and listens in complete silence.
    safetyNote: Sets swing from a whisper to painfully loud, so carry earplugs.
  - id: london-globe
    name: Shakespeare's Globe
    categoryId: music
    interestIds: [theatre, architecture]
    lat: 51.5081
    lon: -0.0972
    address: 21 New Globe Walk, Bankside
    soloScore: 85
    socialScore: 40
    costLevel: 1
    costNote: Standing in the yard is about the cheapest theatre ticket in town.
    durationMin: 180
    bestTime: A summer evening; from late autumn to spring only the candlelit indoor playhouse runs.
    whyAlone: One groundling can slip through the yard to lean on the stage itself, where a pair would never find room.
    safetyNote: You may not sit down or open an umbrella in the yard, and people do faint at hot matinées.
  - id: london-primrose-hill
    name: Primrose Hill
    categoryId: nature
    interestIds: [viewpoints, parks]
    lat: 51.5396
    lon: -0.1608
    address: Primrose Hill Road
    soloScore: 82
    socialScore: 24
    costLevel: 1
    costNote: The skyline that the towers charge for is free from here.
    durationMin: 45
    hours: Daily 06:00-22:00
    bestTime: The half hour after sunset, as the City's lights come on.
    whyAlone: Everyone on the summit faces the same way, so nobody can tell who came with whom.
    safetyNote: The slopes are dim beyond the lamp-lit paths; take the eastern one down towards Chalk Farm station.

meetups:
  - id: london-bushy-parkrun
    title: Bushy parkrun
    type: run
    venue: Bushy Park, beside the Diana Fountain car park
    lat: 51.4107
    lon: -0.3345
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: The original parkrun takes well over a thousand people on a flat, free 5 km lap among the deer. Come 15 minutes early for the first-timers' briefing.
    active: true
