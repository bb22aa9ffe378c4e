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
