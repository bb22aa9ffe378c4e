# The places and the meetup are made up for the tests.
name: Hobart
countryCode: AU
region: oceania
lat: -42.879
lon: 147.329
timezone: Australia/Hobart
tier: wanderer

places:
  - id: hobart-cinema
    name: Harbour Cinémathèque
    categoryId: music
    interestIds: [cinema]
    lat: -42.8712
    lon: 147.3145
    address: 12 Wharf Street
    soloScore: 94 # ask again after the refit
    socialScore: 16
    costLevel: 2
    costNote: Matinées are cheaper.
    durationMin: 120
    hours: Mon-Sat 09:00-23:30
    bestTime: The early screening.
    whyAlone: >-
      Half the room came alone for the archive print,
      and nobody talks.
    safetyNote: The wharf empties late.

  # Reopened in a new hall.
  - id: hobart-wall
    name: Rivulet Bouldering
    localName: The Shed
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: -42.8803
    lon: 147.3262
    address: Mill Lane
    soloScore: 55
    socialScore: 75
    costLevel: 2
    costNote: Shoes are extra.
    durationMin: 90
    bestTime: After work.
    whyAlone: No partner is needed to belay.
    safetyNote: Keep off the mats below climbers.
    activityId: climbing
    difficulty: 1
    checkedAt: 2026-11-02

# Winter dates differ.
meetups:
  - id: hobart-chess
    title: Chess night
    type: games
    venue: The town hall
    lat: -42.8826
    lon: 147.3309
    rrule: FREQ=WEEKLY;BYDAY=TU
    startDate: 2026-01-06
    startLocal: 19:30
    durationMin: 120
    expectations: Boards are provided.
    active: true
