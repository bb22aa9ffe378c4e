name: Stockholm
countryCode: SE
region: europe
lat: 59.329
lon: 18.069
timezone: Europe/Stockholm
tier: wanderer

places:
  - id: stockholm-kajsas-fisk
    name: Kajsas Fisk
    categoryId: food
    interestIds: [local-classics, counter-dining, seafood]
    lat: 59.3343
    lon: 18.0628
    address: Hötorgshallen, Hötorget
    soloScore: 86
    socialScore: 37
    costLevel: 2
    costNote: Bread and salad come with the fish soup, making it a full lunch.
    durationMin: 35
    hours: Mon-Fri 11:00-18:00; Sat 11:00-16:00
    bestTime: After 13:30, once the office queue has gone back upstairs.
    whyAlone: You order at the pot in a basement market hall, take a dollop of aioli and squeeze in among other people lunching by themselves.
    safetyNote: The soup is full of shellfish, and the escalators from the square are a known spot for pickpockets.
  - id: stockholm-fotografiska
    name: Fotografiska
    categoryId: art
    interestIds: [galleries, photography]
    lat: 59.3179
    lon: 18.0853
    address: Stadsgårdshamnen 22
    soloScore: 91
    socialScore: 24
    costLevel: 3
    costNote: It is privately run and dearer than the state museums, especially at weekends.
    durationMin: 110
    hours: Daily 10:00-23:00
    bestTime: After 20:00 early in the week, ending at the top-floor windows.
    whyAlone: The old customs house keeps its darkened galleries open late, giving you a night out that needs neither a table nor a companion.
    safetyNote: The quay back to Slussen is windy and shared with fast cyclists; stay on the footway side of the line.
  - id: stockholm-stampen
    name: Stampen
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 59.3250
    lon: 18.0674
    address: Stora Nygatan 5
    soloScore: 67
    socialScore: 69
    costLevel: 2
    costNote: Some evenings have a door charge, but the afternoon jam usually does not.
    durationMin: 120
    hours: Tue-Fri 17:00-01:00; Sat 14:00-01:00
    bestTime: Saturday afternoon for the blues jam.
    whyAlone: Junk from its pawnshop days hangs from the ceiling, and the audience stands so near the band that regulars talk to you between numbers.
    safetyNote: Old Town cobbles ice over in winter; Gamla stan metro is four minutes away on the level.
  - id: stockholm-wirstroms
    name: Wirströms Pub
    categoryId: bars
    interestIds: [local-bars, beer, games]
    lat: 59.3245
    lon: 18.0683
    address: Stora Nygatan 13
    soloScore: 59
    socialScore: 76
    costLevel: 2
    costNote: Pints are at ordinary Stockholm prices and you pay as you go.
    durationMin: 100
    hours: Mon-Sat 12:00-01:00; Sun 12:00-24:00
    bestTime: Quiz night or a big match, when small teams welcome another head.
    whyAlone: Swedes seldom chat to strangers in bars, but this cramped Irish pub over medieval vaults is where the city's newcomers go to do just that.
    safetyNote: The cellar stairs are steep, the arches low and the phone signal weak down there.
  - id: stockholm-chicago-swing
    name: Chicago Swing Dance Studio
    categoryId: music
    interestIds: [dancing, jazz]
    lat: 59.3173
    lon: 18.0530
    address: Hornsgatan 75
    soloScore: 43
    socialScore: 89
    costLevel: 2
    costNote: Entry to a social is modest and rises when a live band plays.
    durationMin: 180
    bestTime: Wednesday is the traditional lindy hop social; confirm it on the studio's calendar.
    whyAlone: Stockholm led the lindy hop revival, and at its Södermalm clubhouse people arrive without partners and ask whoever is nearest.
    safetyNote: Bring clean indoor shoes, since street grit and slush make the wooden floor treacherous.
    activityId: dancing
    difficulty: 2
  - id: stockholm-hellasgarden
    name: Hellasgården
    categoryId: baths
    interestIds: [bathhouses, swimming, outdoors]
    lat: 59.2897
    lon: 18.1601
    address: Ältavägen 101, Nacka
    soloScore: 81
    socialScore: 52
    costLevel: 2
    costNote: The sauna costs far less than a city spa; bring a towel and a padlock.
    durationMin: 150
    hours: Mon-Fri 10:00-20:30; Sat,Sun 10:00-17:30
    bestTime: A February weekday, when a hole is kept open in the lake ice.
    whyAlone: Twenty minutes by bus from Slussen, regulars come singly to the men's and women's saunas and will coach a first-timer into Lake Källtorp.
    safetyNote: Enter the ice hole only when others are on the jetty, and keep your head above water.
    activityId: swimming
    difficulty: 2
  - id: stockholm-skogskyrkogarden
    name: Woodland Cemetery
    localName: Skogskyrkogården
    categoryId: history
    interestIds: [architecture, memorials, quiet-places]
    lat: 59.2756
    lon: 18.0994
    address: Sockenvägen, Enskede
    soloScore: 96
    socialScore: 4
    costLevel: 1
    costNote: A metro fare on the green line is all it takes.
    durationMin: 100
    hours: Daily 08:00-18:00
    bestTime: Low afternoon sun, or All Saints' weekend when thousands of candles are lit.
    whyAlone: Asplund and Lewerentz laid out the elm-crowned hill and the long path through the pines to shape one mourner's thoughts, step by step.
    safetyNote: The forest is large and barely lit, and in December daylight is gone by three.
  - id: stockholm-vete-katten
    name: Vete-Katten
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 59.3341
    lon: 18.0583
    address: Kungsgatan 55
    soloScore: 88
    socialScore: 19
    costLevel: 2
    costNote: Filter coffee includes a refill, which you pour yourself.
    durationMin: 45
    hours: Mon-Fri 07:30-20:00; Sat,Sun 09:00-19:00
    bestTime: Mid-morning between January and Easter, the season for cream-filled semlor.
    whyAlone: This 1928 konditori rambles through small back parlours where elderly Stockholmers sit one to a table with a bun and the newspaper.
    safetyNote: Take your bag along to the coffee table, as your seat will be out of sight.
  - id: stockholm-langholmen-kajak
    name: Långholmen Kajak
    categoryId: sport
    interestIds: [outdoors, paddling, waterfronts]
    lat: 59.3201
    lon: 18.0350
    address: Alstaviksvägen 3
    soloScore: 80
    socialScore: 28
    costLevel: 3
    costNote: Two hours' hire, with buoyancy aid, is enough to circle the nearest islands.
    durationMin: 120
    bestTime: A windless morning between May and September, booked online.
    whyAlone: A single kayak slips down the canal of varnished wooden boats beside the old prison island and comes out facing City Hall.
    safetyNote: Ferries cross Riddarfjärden quickly, so hug the shore and tell the staff your route.
    activityId: paddling
    difficulty: 2

meetups:
  - id: stockholm-haga-parkrun
    title: Haga parkrun
    type: run
    venue: Tingshusslätten, the first lawn past the car park at the south end of Hagaparken
    lat: 59.3549
    lon: 18.0390
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:30
    durationMin: 75
    expectations: Two rolling laps of the royal park make 5 km, run or walked, with fika afterwards. Register once with parkrun if you want a time.
    active: true
