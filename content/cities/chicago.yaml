name: Chicago
countryCode: US
region: north-america
lat: 41.8837
lon: -87.6289
timezone: America/Chicago
tier: wanderer

places:
  - id: chicago-lou-mitchells
    name: Lou Mitchell's
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 41.8779
    lon: -87.6422
    address: 565 West Jackson Boulevard
    soloScore: 88
    socialScore: 44
    costLevel: 2
    costNote: One skillet omelette is enough to let you skip lunch.
    durationMin: 45
    hours: Wed-Fri 06:00-14:00; Sat,Sun 07:00-14:00
    bestTime: About 09:00 on a weekday, once the commuters have gone to work.
    whyAlone: Rail passengers have breakfasted by themselves here since 1923. You are offered a doughnut hole at the door and can head for the counter while families wait for booths.
    safetyNote: The office blocks round Union Station are deserted early at weekends, so stick to Jackson Boulevard.

  - id: chicago-green-mill
    name: Green Mill
    categoryId: music
    interestIds: [live-music, jazz, cocktails]
    lat: 41.9692
    lon: -87.6599
    address: 4802 North Broadway
    soloScore: 85
    socialScore: 39
    costLevel: 2
    costNote: Both the cover and the bar are cash only.
    durationMin: 120
    hours: Daily 16:00-24:00
    bestTime: An hour before the 20:00 set, to get a stool on the curve of the bar.
    whyAlone: Staff hush the room for the band in this Prohibition-era lounge, so having nobody to talk to makes you the ideal customer.
    safetyNote: Uptown is patchy late at night; ride in the front car of the Red Line or order a cab from inside.

  - id: chicago-music-box
    name: Music Box Theatre
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 41.9500
    lon: -87.6638
    address: 3733 North Southport Avenue
    soloScore: 93
    socialScore: 20
    costLevel: 2
    costNote: Ordinary screenings undercut the chains, and 70mm presentations cost a little more.
    durationMin: 130
    hours: Mon-Fri 16:00-23:00; Sat,Sun 11:00-23:30
    bestTime: A weekend show in the main house, when the organist often plays first.
    whyAlone: Stars twinkle in the ceiling of this 1929 picture palace, which gives you something better than a phone to look at until the red curtain rises.
    safetyNote: Cubs crowds spill over from Wrigley Field on game nights; Southport station is ten minutes straight down the avenue.

  - id: chicago-old-town-school
    name: Old Town School of Folk Music
    categoryId: markets
    interestIds: [workshops, traditional-music, live-music]
    lat: 41.9641
    lon: -87.6861
    address: 4544 North Lincoln Avenue
    soloScore: 58
    socialScore: 85
    costLevel: 2
    costNote: Open jams are free or by donation, and one-off workshops have a modest fee.
    durationMin: 110
    hours: Mon-Thu 09:30-22:00; Fri-Sun 09:30-17:00
    bestTime: A midweek jam or single workshop from the calendar, since most courses run for weeks.
    whyAlone: The school has taught by playing in a circle since 1957. At a jam you share a songbook with the next chair, and three chords or a willing voice is enough.
    safetyNote: Walk up Lincoln Avenue to the Western stop on the Brown Line, leaving Welles Park for daylight.

  - id: chicago-old-town-ale-house
    name: Old Town Ale House
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 41.9110
    lon: -87.6356
    address: 219 West North Avenue
    soloScore: 74
    socialScore: 77
    costLevel: 1
    costNote: Drinks are cheap for the area, and cards are not taken.
    durationMin: 75
    hours: Daily 15:00-04:00
    bestTime: When the show at Second City, over the road, lets out.
    whyAlone: The walls are crowded with portraits of regulars and rude ones of politicians. Ask the next stool who is who and you may end up being dared to try Malört.
    safetyNote: It fills with people turned out of other bars after 02:00, which is a good cue to call a car.

  - id: chicago-chopping-block
    name: The Chopping Block
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 41.9680
    lon: -87.6876
    address: 4747 North Lincoln Avenue
    soloScore: 54
    socialScore: 88
    costLevel: 4
    costNote: Hands-on classes include the meal, with wine charged separately.
    durationMin: 150
    bestTime: A weeknight skills class, avoiding those billed as date nights.
    whyAlone: Students at this Lincoln Square school share a hob in small teams, so you have divided up the onions with strangers before names are even settled.
    safetyNote: The knives are much sharper than a hostel's, so leave the wine until the chopping is done.
    activityId: cooking
    difficulty: 1

  - id: chicago-mocp
    name: Museum of Contemporary Photography
    categoryId: art
    interestIds: [galleries, photography, contemporary-art]
    lat: 41.8742
    lon: -87.6247
    address: 600 South Michigan Avenue
    soloScore: 91
    socialScore: 12
    costLevel: 1
    costNote: Columbia College runs it and charges no admission.
    durationMin: 45
    hours: Mon,Tue,Wed,Fri,Sat 10:00-17:00; Thu 10:00-20:00
    bestTime: A weekday in term time, as it closes between shows.
    whyAlone: One exhibition fills a few small rooms and a staircase, often with nobody else in them, a ten-minute walk from the Art Institute's crowds.
    safetyNote: After dusk use the built-up side of Michigan Avenue and skip the paths in Grant Park.

  - id: chicago-architecture-center
    name: Chicago Architecture Center
    categoryId: history
    interestIds: [guided-walks, architecture, design]
    lat: 41.8878
    lon: -87.6234
    address: 111 East Wacker Drive
    soloScore: 77
    socialScore: 55
    costLevel: 3
    costNote: A walking tour costs less than the river cruise and includes the galleries.
    durationMin: 120
    hours: Daily 10:00-17:00
    bestTime: A weekday walk, when the office lobbies on the route are open.
    whyAlone: Volunteer guides take small groups into skyscraper lobbies you might not enter by yourself, and the walks between buildings leave time for questions.
    safetyNote: In winter take the falling-ice signs seriously, and stay on Upper Wacker rather than the roads beneath it.

  - id: chicago-lakefront-trail
    name: Lakefront Trail to Promontory Point
    localName: Promontory Point
    categoryId: sport
    interestIds: [waterfronts, cycling]
    lat: 41.7960
    lon: -87.5770
    address: 5491 South DuSable Lake Shore Drive
    soloScore: 89
    socialScore: 16
    costLevel: 2
    costNote: A Divvy day pass is better value than paying by the minute for this distance.
    durationMin: 150
    hours: Daily 06:00-19:00
    bestTime: A calm morning between May and October.
    whyAlone: With the lake always on one side you cannot get lost on the flat, car-free ride south from downtown, and the limestone steps at the end look back at the whole skyline.
    safetyNote: Waves wash over the path in strong winds, and the southern stretch is lonely after dark.
    activityId: cycling
    difficulty: 1

meetups:
  - id: chicago-critical-mass
    title: Chicago Critical Mass
    type: other
    venue: Daley Plaza, under the Picasso sculpture
    lat: 41.8837
    lon: -87.6300
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 18:00
    durationMin: 180
    expectations: A free, easy-paced bike parade with sound systems, huge in summer and down to a hardy few in winter. It can finish far from the Loop, so know your way back.
    active: true
