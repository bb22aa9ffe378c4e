name: Queenstown
countryCode: NZ
region: oceania
lat: -45.031
lon: 168.663
timezone: Pacific/Auckland
tier: wanderer

places:
  - id: queenstown-fergburger
    name: Fergburger
    categoryId: food
    interestIds: [local-classics, street-food]
    lat: -45.0318
    lon: 168.6595
    address: 42 Shotover Street
    soloScore: 81
    socialScore: 42
    costLevel: 2
    costNote: One burger is a full meal in an expensive town, and you will not need the chips.
    durationMin: 45
    hours: Daily 08:00-02:30
    bestTime: Before 11:00, the only time that the pavement queue is short.
    whyAlone: Hardly anyone gets a table, so eating alone is no different from eating in company. Take your number, then carry the bag two minutes to the lake wall.
    safetyNote: The queue stands close to Shotover Street traffic and is mostly drunk after midnight.

  - id: queenstown-atlas
    name: Atlas Beer Cafe
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: -45.0333
    lon: 168.6577
    address: Steamer Wharf, 88 Beach Street
    soloScore: 61
    socialScore: 77
    costLevel: 2
    costNote: The house rump steak is a bargain by lakefront standards.
    durationMin: 80
    hours: Daily 12:00-24:00
    bestTime: Early evening, as riders come down from the bike park.
    whyAlone: The town's mountain bikers treat this narrow wharf bar as their clubroom. Tables get shared of necessity, and asking what someone rode today starts things off.
    safetyNote: The wharf edge is open and the lake is cold enough to disable a swimmer, so walk home on the street side.

  - id: queenstown-pog-mahones
    name: Pōg Mahones
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: -45.0326
    lon: 168.6599
    address: 14 Rees Street
    soloScore: 54
    socialScore: 73
    costLevel: 2
    costNote: You pay a little extra on each pint for the lakefront and nothing for the musicians.
    durationMin: 90
    hours: Daily 12:00-24:00
    bestTime: From about 21:00, when diners leave and the guitar comes out.
    whyAlone: Seasonal workers far from home gather round the fire of this Irish pub, and most of them arrived in town knowing nobody too.
    safetyNote: Door staff accept a passport but not a foreign driving licence, so carry yours somewhere that zips.

  - id: queenstown-dorothy-browns
    name: Dorothy Browns Cinema
    categoryId: music
    interestIds: [cinema, bookshops]
    lat: -44.9384
    lon: 168.8312
    address: 18 Buckingham Street, Arrowtown
    soloScore: 88
    socialScore: 25
    costLevel: 2
    costNote: The ticket is ordinary; it is the interval cheese board and wine that add up.
    durationMin: 150
    hours: Daily 12:00-22:00
    bestTime: A late-afternoon film on a day when the weather has closed the mountains.
    whyAlone: Up a staircase off an Arrowtown lane are wide armchairs, chandeliers and a small bookshop to browse at the interval. It is the antidote to adrenaline.
    safetyNote: Buses back to Queenstown are infrequent at night and a taxi is costly, so check the timetable first.

  - id: queenstown-chinese-settlement
    name: Arrowtown Chinese Settlement
    categoryId: history
    interestIds: [old-streets, ruins]
    lat: -44.9376
    lon: 168.8281
    address: Buckingham Street, Arrowtown
    soloScore: 86
    socialScore: 14
    costLevel: 1
    costNote: The conservation department keeps the site open with no gate or fee.
    durationMin: 45
    hours: Daily 08:00-18:00
    bestTime: Late April before 10:00, with the poplars gold and the coaches still on the road.
    whyAlone: The gold miners' huts by Bush Creek are so small that only one person can stoop inside at a time, which is how many of their owners lived.
    safetyNote: Door lintels are very low, and the shaded path holds ice all day in winter.

  - id: queenstown-ben-lomond
    name: Ben Lomond Track
    categoryId: nature
    interestIds: [hiking, viewpoints]
    lat: -45.0264
    lon: 168.6490
    address: From the top of the Skyline gondola, Brecon Street
    soloScore: 71
    socialScore: 35
    costLevel: 1
    costNote: Climbing from town by the Tiki Trail saves the steep gondola fare and adds an hour.
    durationMin: 390
    hours: Daily 07:00-18:00
    bestTime: A settled day between December and April, setting off by 08:00.
    whyAlone: The way to the 1,748-metre summit starts from town, so you need no car or lift-share, and in summer there are usually other walkers in sight on the ridge.
    safetyNote: There is no water, and above the saddle winter calls for ice axe and crampons; leave your plans with someone.
    activityId: hiking
    difficulty: 3

  - id: queenstown-coronet-peak
    name: Coronet Peak
    categoryId: sport
    interestIds: [outdoors, skiing]
    lat: -44.9270
    lon: 168.7361
    address: Coronet Peak Road
    soloScore: 76
    socialScore: 52
    costLevel: 4
    costNote: Pass, gear and bus are all separate, and a night-ski ticket is the cheapest way on to the snow.
    durationMin: 360
    bestTime: Mid-June to September only; take the first chair, before the groomed runs are scraped.
    whyAlone: Its rolling blue and red runs all drain back to one base, and the singles line gets you on the chair quickly, beside someone new each lap.
    safetyNote: The access road ices over, so ride the ski bus from town instead of driving a hire car.
    activityId: skiing
    difficulty: 2

  - id: queenstown-remarkables
    name: The Remarkables Ski Area
    categoryId: sport
    interestIds: [outdoors, skiing]
    lat: -45.0540
    lon: 168.8143
    address: Remarkables Ski Field Access Road, off State Highway 6
    soloScore: 62
    socialScore: 78
    costLevel: 4
    costNote: A first-timer package bundles lessons, hire and the learner lifts for less than buying each.
    durationMin: 390
    bestTime: August weekdays, clear of the July school holidays; the season runs from about mid-June to early October.
    whyAlone: The learner slopes lie in a sunny bowl right outside the base building, and a group lesson gives you the same few people to fall over with all day.
    safetyNote: Glare at this height burns skin and eyes quickly, so wear goggles and sunblock as well as a helmet.
    activityId: skiing
    difficulty: 1

  - id: queenstown-onsen
    name: Onsen Hot Pools
    categoryId: baths
    interestIds: [bathhouses, viewpoints]
    lat: -44.9848
    lon: 168.6800
    address: 160 Arthurs Point Road
    soloScore: 68
    socialScore: 5
    costLevel: 4
    costNote: You hire the whole room, so one bather pays much more a head than a couple.
    durationMin: 75
    hours: Daily 09:00-23:00
    bestTime: Dusk after a day on the hill, booked weeks ahead.
    whyAlone: Each cedar tub has its own room, with a wall that rolls up over the Shotover canyon. For an hour nobody can see you or speak to you.
    safetyNote: Ask about the rule for bathing unaccompanied when you book, and get out at once if you feel dizzy.

meetups:
  - id: queenstown-parkrun-summer
    title: Queenstown parkrun
    type: run
    venue: Beachfront path at the entrance to Queenstown Gardens, Marine Parade
    lat: -45.0347
    lon: 168.6616
    rrule: FREQ=WEEKLY;BYDAY=SA;BYMONTH=1,2,3,10,11,12
    startDate: 2026-01-03
    startLocal: 08:00
    durationMin: 60
    expectations: A 5 km run or walk through the lakeside gardens, with many visitors in the field and coffee afterwards. Outside daylight saving it starts at 09:00, and it skips marathon day in November.
    active: true
