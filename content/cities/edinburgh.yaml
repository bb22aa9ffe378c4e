name: Edinburgh
otherNames: Scotland
countryCode: GB
region: europe
lat: 55.952
lon: -3.196
timezone: Europe/London
tier: wanderer

places:
  - id: edinburgh-mosque-kitchen
    name: The Mosque Kitchen
    categoryId: food
    interestIds: [shared-tables, street-food, plant-based]
    lat: 55.9457
    lon: -3.1853
    address: 31 Nicolson Square
    soloScore: 86
    socialScore: 35
    costLevel: 1
    costNote: A heap of dal and rice is priced for the students of the university next door.
    durationMin: 30
    hours: Daily 11:30-22:00
    bestTime: Early evening; it pauses briefly for prayers at Friday lunchtime.
    whyAlone: You point at a curry, carry it to a canteen table and eat among lecturers, taxi drivers and students, most of them also on their own.
    safetyNote: Street drinkers use the garden in the square after dark, so wait for buses on Nicolson Street.

  - id: edinburgh-sandy-bells
    name: Sandy Bell's
    categoryId: bars
    interestIds: [local-bars, traditional-music, local-spirits]
    lat: 55.9460
    lon: -3.1913
    address: 25 Forrest Road
    soloScore: 63
    socialScore: 80
    costLevel: 2
    costNote: The sessions carry no cover charge, and the malt of the month is the thrifty dram.
    durationMin: 100
    hours: Mon-Sat 12:00-01:00; Sun 12:30-24:00
    bestTime: Arrive by 20:30 to be near the back table when the fiddles come out.
    whyAlone: Folk musicians have played in this narrow bar since the 1940s, and listeners stand so close that talk starts in every gap between tunes.
    safetyNote: Late at night go round the Meadows by road instead of crossing the grass.

  - id: edinburgh-royal-oak
    name: The Royal Oak
    categoryId: music
    interestIds: [live-music, traditional-music, local-bars]
    lat: 55.9479
    lon: -3.1858
    address: 1 Infirmary Street
    soloScore: 55
    socialScore: 84
    costLevel: 2
    costNote: The upstairs singing costs only your pint; concerts in the basement lounge are ticketed.
    durationMin: 120
    hours: Daily 15:00-02:00
    bestTime: After 22:00, when singers drift in from other pubs.
    whyAlone: The bar is the size of a living room and the songs go round it, so a newcomer is soon asked where they are from and whether they have one to sing.
    safetyNote: Leave by South Bridge, as the Cowgate below fills with drunk clubbers after midnight.

  - id: edinburgh-the-stand
    name: The Stand Comedy Club
    categoryId: music
    interestIds: [theatre, comedy]
    lat: 55.9559
    lon: -3.1923
    address: 5 York Place
    soloScore: 73
    socialScore: 46
    costLevel: 2
    costNote: The Red Raw newcomers' night costs a fraction of a weekend bill.
    durationMin: 135
    hours: Daily 19:30-23:00
    bestTime: Be there for doors opening, since seats are unreserved and latecomers stand.
    whyAlone: This basement turns away stag and hen parties and packs its stools round tiny shared tables, so nobody can tell who came with whom.
    safetyNote: The outside steps are steep, and trams run quietly along York Place at the top.

  - id: edinburgh-cameo
    name: The Cameo
    localName: Cameo Picturehouse
    categoryId: music
    interestIds: [cinema]
    lat: 55.9428
    lon: -3.2039
    address: 38 Home Street
    soloScore: 91
    socialScore: 22
    costLevel: 2
    costNote: Monday is usually the cheap day for tickets.
    durationMin: 130
    hours: Daily 12:00-23:00
    bestTime: A wet evening, for whatever is showing in Screen 1.
    whyAlone: The main screen keeps its 1914 plasterwork and columns, and the bar is full of people reading alone until they carry their glass in.
    safetyNote: Lothian Road gets boisterous on weekend nights; plenty of buses stop at Tollcross, by the door.

  - id: edinburgh-surgeons-hall
    name: Surgeons' Hall Museums
    categoryId: art
    interestIds: [museums, science]
    lat: 55.9467
    lon: -3.1850
    address: Nicolson Street
    soloScore: 89
    socialScore: 13
    costLevel: 2
    costNote: Unlike the national museums nearby, this one charges for entry.
    durationMin: 105
    hours: Daily 10:00-17:00
    bestTime: Mid-morning, and not straight after a meal.
    whyAlone: Photography is banned among the pathology jars, so people read in silence, and no squeamish friend will hurry you past the Burke and Hare case.
    safetyNote: Visitors do feel faint among the human specimens; sit down and tell an attendant if you do.

  - id: edinburgh-arthurs-seat
    name: Arthur's Seat
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 55.9441
    lon: -3.1618
    address: Holyrood Park, Queen's Drive
    soloScore: 84
    socialScore: 28
    costLevel: 1
    costNote: The climb starts at the foot of the Royal Mile, so there is not even a bus fare.
    durationMin: 120
    hours: Daily 08:30-16:00
    bestTime: A clear morning; the hours shown are winter daylight, and summer evenings are light until 21:00.
    whyAlone: An old volcano gives you a real hill walk with the city always in sight and a steady trickle of other walkers to follow to the top.
    safetyNote: The summit rock is polished and gusts are strong; keep back from the crags and be down before dusk.
    activityId: hiking
    difficulty: 1

  - id: edinburgh-poetry-library
    name: Scottish Poetry Library
    categoryId: coffee
    interestIds: [libraries, quiet-places]
    lat: 55.9514
    lon: -3.1781
    address: 5 Crichton's Close
    soloScore: 95
    socialScore: 17
    costLevel: 1
    costNote: Anyone may walk in and read without joining or paying.
    durationMin: 50
    hours: Tue-Fri 10:00-15:00
    bestTime: Late morning, as a pause on the way down the Canongate.
    whyAlone: A few steps off the Royal Mile is a light, oak-framed room holding nothing but poetry, where the librarians will find a poem from half a line.
    safetyNote: The close is easy to miss and its paving is slippery when wet; look for it opposite Canongate Kirk.

  - id: edinburgh-botanic-garden
    name: Royal Botanic Garden Edinburgh
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 55.9652
    lon: -3.2092
    address: Arboretum Place
    soloScore: 84
    socialScore: 15
    costLevel: 1
    costNote: The grounds ask only for a donation, with glasshouses and light shows ticketed apart.
    durationMin: 100
    hours: Daily 10:00-16:00
    bestTime: May for the rhododendrons; the gates close later from February to October and earlier in December.
    whyAlone: No dogs, bikes or ball games disturb the Chinese Hillside, and the benches by Inverleith House face the whole Old Town skyline.
    safetyNote: The gates shut at short notice in high winds, and the riverside path to Stockbridge is unlit.

meetups:
  - id: edinburgh-chess-club-night
    title: Edinburgh Chess Club night
    type: games
    venue: Edinburgh Chess Club, 1 Alva Street
    lat: 55.9506
    lon: -3.2100
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 19:30
    durationMin: 180
    expectations: Casual games in the rooms of a club founded in 1822, on the evening it suggests for visitors. Ring the bell and say you are passing through; summer is quieter.
    active: true
