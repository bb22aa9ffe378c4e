name: Los Angeles
otherNames: LA
countryCode: US
region: north-america
lat: 34.052
lon: -118.244
timezone: America/Los_Angeles
tier: wanderer

places:
  - id: los-angeles-apple-pan
    name: The Apple Pan
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 34.0407
    lon: -118.4279
    address: 10801 West Pico Boulevard
    soloScore: 93
    socialScore: 33
    costLevel: 2
    costNote: A hickory burger and pie cost about twice a fast-food meal.
    durationMin: 35
    hours: Daily 11:00-23:00
    bestTime: Around 15:00 or after 20:30, when nobody is waiting behind your stool.
    whyAlone: One U-shaped counter has been the whole dining room since 1947. With no host or list, a person alone takes the first red stool that empties.
    safetyNote: The E Line at Westwood/Rancho Park is a short walk south along Westwood Boulevard.

  - id: los-angeles-last-bookstore
    name: The Last Bookstore
    categoryId: coffee
    interestIds: [bookshops]
    lat: 34.0477
    lon: -118.2498
    address: 453 South Spring Street
    soloScore: 89
    socialScore: 19
    costLevel: 1
    costNote: Used paperbacks and records are the bargains here.
    durationMin: 60
    hours: Daily 11:00-20:00
    bestTime: Weekday opening time, before people queue to pose in the book tunnel.
    whyAlone: The upstairs maze in this former bank runs in single file, past a vault of crime and horror, and worn armchairs wait among the columns below.
    safetyNote: Skid Row begins a couple of blocks east, so arrive and leave by Pershing Square to the west.

  - id: los-angeles-new-beverly
    name: New Beverly Cinema
    categoryId: music
    interestIds: [cinema]
    lat: 34.0763
    lon: -118.3457
    address: 7165 Beverly Boulevard
    soloScore: 94
    socialScore: 28
    costLevel: 1
    costNote: One ticket buys both films, and the popcorn is unusually cheap.
    durationMin: 240
    hours: Daily 18:30-23:30
    bestTime: Book online and queue half an hour early, as seats are unreserved.
    whyAlone: Everything is projected from film, with vintage trailers, for an audience of devotees who mostly come singly and would not dream of whispering.
    safetyNote: Double bills finish near midnight, when buses are scarce, so order a car under the marquee.

  - id: los-angeles-lindygroove
    name: LindyGroove
    localName: Pasadena Masonic Temple
    categoryId: music
    interestIds: [dancing]
    lat: 34.1425
    lon: -118.1427
    address: 200 South Euclid Avenue, Pasadena
    soloScore: 43
    socialScore: 92
    costLevel: 2
    costNote: Class and dance together cost about as much as a cinema seat.
    durationMin: 180
    hours: Thu 19:30-23:30
    bestTime: Thursday, in time for the beginners' class before the floor opens.
    whyAlone: This weekly swing night fills a Masonic ballroom with people who came without partners, and the class rotates until you have danced with most of them.
    safetyNote: Euclid Avenue is deserted by the end; check the last A Line train from Del Mar before you go.
    activityId: dancing
    difficulty: 1

  - id: los-angeles-tiki-ti
    name: Tiki-Ti
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 34.0974
    lon: -118.2857
    address: 4427 Sunset Boulevard
    soloScore: 65
    socialScore: 82
    costLevel: 2
    costNote: Drinks are priced like any cocktail in town but poured far stronger.
    durationMin: 75
    hours: Wed-Sat 18:00-24:00
    bestTime: Wednesday evening, for the weekly toast to the founder.
    whyAlone: A dozen stools and a standing crowd share a room the size of a garage, and everyone chants together when a certain drink sends a toy bull down the bar.
    safetyNote: Two of these rum drinks are plenty, so do not plan to drive afterwards.

  - id: los-angeles-jurassic-technology
    name: Museum of Jurassic Technology
    categoryId: art
    interestIds: [museums, science, tea]
    lat: 34.0259
    lon: -118.3950
    address: 9341 Venice Boulevard
    soloScore: 95
    socialScore: 13
    costLevel: 2
    costNote: Admission, reserved ahead, includes tea from the samovar upstairs.
    durationMin: 100
    hours: Thu,Fri 14:00-20:00; Sat,Sun 12:00-18:00
    bestTime: Thursday afternoon, leaving daylight for the doves in the roof garden.
    whyAlone: Exhibits are met through one eyepiece or one telephone receiver at a time, and deciding which of them are true is best done without help.
    safetyNote: The rooms are very dark, so let your eyes adjust before trying the stairs.

  - id: los-angeles-griffith-observatory
    name: Griffith Observatory
    categoryId: nature
    interestIds: [viewpoints, science]
    lat: 34.1184
    lon: -118.3004
    address: 2800 East Observatory Road
    soloScore: 82
    socialScore: 32
    costLevel: 1
    costNote: The building and telescopes are free; only planetarium shows and parking are charged.
    durationMin: 130
    hours: Tue-Fri 12:00-22:00; Sat,Sun 10:00-22:00
    bestTime: An hour before sunset on a clear weekday.
    whyAlone: It is a rare Los Angeles night view that comes with crowds, staff and a bus, and everyone takes their turn at the Zeiss telescope one by one.
    safetyNote: The trails are unlit, so ride the DASH bus down to Vermont/Sunset station after dark.

  - id: los-angeles-wi-spa
    name: Wi Spa
    categoryId: baths
    interestIds: [bathhouses]
    lat: 34.0610
    lon: -118.2827
    address: 2700 Wilshire Boulevard
    soloScore: 87
    socialScore: 21
    costLevel: 2
    costNote: Entry covers every sauna, with surcharges for a scrub or for staying overnight.
    durationMin: 180
    hours: Daily 00:00-24:00
    bestTime: A weeknight, while the rush-hour traffic clears outside.
    whyAlone: Everyone on the mixed floor of this Korean bathhouse wears the same T-shirt and shorts, and dozing by yourself on the heated floor is the main activity.
    safetyNote: MacArthur Park, a few blocks east, is best avoided on foot at night, so come and go by car.

  - id: los-angeles-el-porto
    name: El Porto
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: 33.9025
    lon: -118.4215
    address: The Strand at 45th Street, Manhattan Beach
    soloScore: 79
    socialScore: 35
    costLevel: 2
    costNote: Shops up on Highland Avenue hire boards and wetsuits, and the car park is metered.
    durationMin: 150
    hours: Daily 06:00-18:00
    bestTime: Early on a winter morning, before the onshore wind.
    whyAlone: Most people here are fitting in a surf alone before work, and an offshore canyon feeds enough separate peaks for a competent visitor to find one.
    safetyNote: Surf near a staffed lifeguard tower, and stay out of the water for three days after rain.
    activityId: surfing
    difficulty: 2
