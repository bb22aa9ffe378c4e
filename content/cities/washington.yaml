name: Washington
otherNames: DC
countryCode: US
region: north-america
lat: 38.895
lon: -77.036
timezone: America/New_York
tier: wanderer

places:
  - id: washington-bens-chili-bowl
    name: Ben's Chili Bowl
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 38.9171
    lon: -77.0288
    address: 1213 U Street NW
    soloScore: 86
    socialScore: 45
    costLevel: 1
    costNote: A chilli half-smoke is one of the cheaper hot meals in the district.
    durationMin: 30
    hours: Daily 11:00-21:00
    bestTime: About 14:30, after the school coach parties.
    whyAlone: The counter that fed civil rights marchers is still the place to sit, facing the grill with the jukebox behind you, and lone regulars line it all day.
    safetyNote: U Street gets unruly late at weekends; the Metro entrance is directly opposite.

  - id: washington-kramers
    name: Kramers
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 38.9108
    lon: -77.0437
    address: 1517 Connecticut Avenue NW
    soloScore: 88
    socialScore: 40
    costLevel: 2
    costNote: Books are full price, and pie at the bar is cheaper than a meal in the restaurant.
    durationMin: 60
    hours: Daily 09:00-22:00
    bestTime: Mid-evening, when the museums have long since shut.
    whyAlone: This Dupont Circle bookshop has its own bar, so you can buy a political memoir and start it over a drink ten steps away without looking odd.
    safetyNote: The Q Street Metro entrance is across the avenue; hold the rail on its very long escalator.

  - id: washington-phillips-collection
    name: The Phillips Collection
    categoryId: art
    interestIds: [galleries, house-museums]
    lat: 38.9115
    lon: -77.0469
    address: 1600 21st Street NW
    soloScore: 93
    socialScore: 11
    costLevel: 2
    costNote: Unlike the Smithsonian museums it charges, which keeps the crowds down.
    durationMin: 90
    hours: Tue-Sun 10:00-17:00
    bestTime: Late morning midweek, starting with the Rothkos.
    whyAlone: The Rothko Room holds four paintings and one bench, and admits only a handful of people. Wait a few minutes and it may be yours.
    safetyNote: Turning traffic on Massachusetts Avenue comes from odd angles, so cross at the signals.

  - id: washington-lincoln-memorial
    name: Lincoln Memorial
    categoryId: history
    interestIds: [architecture, memorials, viewpoints]
    lat: 38.8893
    lon: -77.0502
    address: 2 Lincoln Memorial Circle NW
    soloScore: 84
    socialScore: 18
    costLevel: 1
    costNote: Climbing the steps and questioning the rangers both cost nothing.
    durationMin: 50
    hours: Daily 06:00-22:00
    bestTime: Just after dark, when it is floodlit and still well visited.
    whyAlone: Read the Second Inaugural on the north wall through to the end, then sit on the steps above the Reflecting Pool among others doing the same in silence.
    safetyNote: The Metro is 20 minutes away; go up 23rd Street to Foggy Bottom and avoid the Mall's darker side paths.

  - id: washington-glen-echo-ballroom
    name: Spanish Ballroom at Glen Echo Park
    localName: Spanish Ballroom
    categoryId: music
    interestIds: [dancing, traditional-music, live-music]
    lat: 38.9660
    lon: -77.1389
    address: 7300 MacArthur Boulevard, Glen Echo, Maryland
    soloScore: 44
    socialScore: 95
    costLevel: 2
    costNote: One modest ticket pays for the lesson and a live band; the ride out costs more.
    durationMin: 200
    hours: Fri,Sat 19:00-23:00; Sun 19:00-22:00
    bestTime: Friday's contra dance, arriving for the newcomers' lesson.
    whyAlone: In a contra line you dance with every person in turn while a caller tells you what to do, and the custom in this old amusement park is a new partner each time.
    safetyNote: There is no Metro and late buses are sparse, so arrange the trip back before the last waltz.
    activityId: dancing
    difficulty: 1

  - id: washington-dacha
    name: Dacha Beer Garden
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 38.9113
    lon: -77.0222
    address: 1600 7th Street NW
    soloScore: 51
    socialScore: 72
    costLevel: 2
    costNote: Weekday happy hour takes the edge off the imported beer prices.
    durationMin: 80
    hours: Mon-Thu 16:00-22:30; Fri 16:00-24:00; Sat 12:00-24:00; Sun 12:00-22:30
    bestTime: A mild evening around 18:00; check it is open in the coldest months.
    whyAlone: Beneath a three-storey mural of Elizabeth Taylor, Shaw's after-work crowd packs on to shared benches, and this is a city that opens by asking what you do.
    safetyNote: Put your phone away for the short walk up 7th Street to Shaw station.

  - id: washington-eastern-market
    name: Eastern Market
    categoryId: markets
    interestIds: [local-markets, flea-markets, shared-tables]
    lat: 38.8865
    lon: -76.9965
    address: 225 7th Street SE
    soloScore: 77
    socialScore: 53
    costLevel: 1
    costNote: Blueberry buckwheat pancakes at the lunch stall make an inexpensive breakfast.
    durationMin: 75
    hours: Tue-Sat 08:00-18:00; Sun 09:00-17:00
    bestTime: A weekend morning, when the outdoor stalls are up.
    whyAlone: Breakfast in the 1873 brick hall is eaten along one long table, where a single diner slots in between Capitol Hill neighbours.
    safetyNote: The brick pavements outside are lifted by tree roots, so watch your step between stalls.

  - id: washington-roosevelt-island
    name: Theodore Roosevelt Island
    categoryId: nature
    interestIds: [parks, wildlife, memorials]
    lat: 38.8972
    lon: -77.0642
    address: Footbridge from the Mount Vernon Trail, near Rosslyn
    soloScore: 87
    socialScore: 9
    costLevel: 1
    costNote: The park service asks no fee for the island.
    durationMin: 70
    hours: Daily 07:00-17:00
    bestTime: Morning, when herons feed beside the swamp boardwalk.
    whyAlone: No cars or bikes cross the footbridge, and the presidential statue stands in a woodland clearing that you may have entirely to yourself.
    safetyNote: There is one way off and no lighting, so be back over the bridge by dusk.

  - id: washington-billy-goat-trail
    name: Billy Goat Trail, Section A
    categoryId: sport
    interestIds: [hiking, outdoors]
    lat: 38.9937
    lon: -77.2455
    address: 11710 MacArthur Boulevard, Potomac, Maryland
    soloScore: 71
    socialScore: 34
    costLevel: 2
    costNote: There is a park entrance fee, and you will need a car or taxi to get there.
    durationMin: 180
    hours: Daily 08:00-16:30
    bestTime: A dry weekend morning, after checking that high water has not closed it.
    whyAlone: The scramble above Mather Gorge takes both hands and all your attention, and it is popular enough that someone is usually on the rocks just behind you.
    safetyNote: Never enter the Potomac here, however calm it looks, and book your ride back before the signal fades.
    activityId: hiking
    difficulty: 2

meetups:
  - id: washington-fletchers-cove-parkrun
    title: Fletcher's Cove parkrun
    type: run
    venue: C&O Canal towpath by Fletcher's Boathouse, 4940 Canal Road NW
    lat: 38.9190
    lon: -77.1019
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: A flat 5 km out and back beside the canal, run or walked, then coffee on MacArthur Boulevard. Look at the event page for towpath closures before setting out.
    active: true
