name: Helsinki
countryCode: FI
region: europe
lat: 60.1690
lon: 24.9430
timezone: Europe/Helsinki
tier: wanderer

places:
  - id: helsinki-oodi
    name: Oodi Central Library
    localName: Helsingin keskustakirjasto Oodi
    categoryId: coffee
    interestIds: [libraries, architecture, design]
    lat: 60.1740
    lon: 24.9381
    address: Töölönlahdenkatu 4
    soloScore: 95
    socialScore: 33
    costLevel: 1
    costNote: Even the sewing machines and 3D printers cost only their materials.
    durationMin: 90
    hours: Mon-Fri 08:00-21:00; Sat,Sun 10:00-20:00
    bestTime: The blue hour of a winter afternoon, from the sloping end of the top floor.
    whyAlone: Single armchairs stand among live trees under a rippling white ceiling, and the chessboards downstairs are there if you want an opponent.
    safetyNote: The squares either side of the railway station get rough late on weekend evenings.
  - id: helsinki-kotiharjun-sauna
    name: Kotiharju Sauna
    localName: Kotiharjun Sauna
    categoryId: baths
    interestIds: [bathhouses]
    lat: 60.1865
    lon: 24.9573
    address: Harjutorinkatu 1
    soloScore: 80
    socialScore: 71
    costLevel: 2
    costNote: Towel hire and a birch whisk are small extras, and you may bring your own drink.
    durationMin: 100
    hours: Tue-Sun 14:00-20:00
    bestTime: Around five on a weekday, with the after-work regulars.
    whyAlone: Between rounds in the 1928 wood-fired sauna, bathers sit on the pavement wall in towels, which is where Finns turn talkative.
    safetyNote: The top bench is fiercely hot; start low and ask before throwing water on the stove.
  - id: helsinki-sompasauna
    name: Sompasauna
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 60.1797
    lon: 24.9972
    address: South shore of Mustikkamaa, east of the beach
    soloScore: 58
    socialScore: 86
    costLevel: 1
    costNote: Volunteers built it and take no fee, though sawing some firewood is appreciated.
    durationMin: 120
    hours: Daily 09:00-22:00
    bestTime: A light summer evening, when someone usually has a guitar out.
    whyAlone: With no staff, bathers have to feed the stoves and carry the water together, so you are handed a job and a conversation at once.
    safetyNote: It is mixed, mostly nude and has no lockers, showers or lifeguard; leave valuables behind and go before the late drinking.
  - id: helsinki-erottaja-karaoke
    name: Karaoke Bar Erottaja
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 60.1659
    lon: 24.9442
    address: Erottajankatu 15
    soloScore: 44
    socialScore: 78
    costLevel: 2
    costNote: Singing costs nothing, but expect a cloakroom fee at weekends.
    durationMin: 120
    hours: Daily 20:00-04:00
    bestTime: Before 22:00, while the wait for the microphone is a few songs long.
    whyAlone: Finns who would not meet your eye on the tram sing mournful tangos here, and a foreigner who takes a turn is cheered and adopted.
    safetyNote: Drinking gets heavy after midnight; take your glass with you when you go up to sing.
  - id: helsinki-old-market-hall
    name: Old Market Hall
    localName: Vanha kauppahalli
    categoryId: food
    interestIds: [local-classics, local-markets, seafood]
    lat: 60.1662
    lon: 24.9528
    address: Eteläranta
    soloScore: 82
    socialScore: 34
    costLevel: 2
    costNote: Salmon soup with rye bread is good value; tinned bear is for tourists.
    durationMin: 45
    hours: Mon-Sat 08:00-18:00
    bestTime: Eleven o'clock, which is when Finns start lunch.
    whyAlone: The carved wooden stalls of 1889 have only a few seats each, and a lone soup eater gets one long before a family does.
    safetyNote: Eat indoors, because the harbour gulls take food straight out of people's hands.
  - id: helsinki-cinema-orion
    name: Cinema Orion
    categoryId: music
    interestIds: [cinema]
    lat: 60.1666
    lon: 24.9337
    address: Eerikinkatu 15
    soloScore: 92
    socialScore: 14
    costLevel: 2
    costNote: Tickets run a little below the chain cinemas in Kamppi.
    durationMin: 120
    hours: Daily 15:00-22:30
    bestTime: A dark evening, after checking which language the subtitles are in.
    whyAlone: This 1920s art deco hall housed the national film archive's screenings for decades, and its audience still sits in silence to the last credit.
    safetyNote: Eerikinkatu's bars spill out late at weekends; Kamppi metro is two blocks north.
  - id: helsinki-suomenlinna
    name: Suomenlinna
    categoryId: history
    interestIds: [architecture, waterfronts, boats]
    lat: 60.1454
    lon: 24.9881
    address: Suomenlinna, by ferry from the Market Square
    soloScore: 87
    socialScore: 18
    costLevel: 1
    costNote: The fortress has no gate fee and its ferry counts as city transport.
    durationMin: 210
    hours: Daily 08:00-20:00
    bestTime: An early boat in February, crunching through the sea ice.
    whyAlone: Blue signs lead across the fortress islands to the King's Gate, with grassy ramparts on the way where you can watch ships in solitude.
    safetyNote: The walls have unfenced drops and the tunnels are unlit, so carry a torch and keep to the paths.
  - id: helsinki-aalto-house
    name: The Aalto House
    localName: Alvar Aallon kotitalo
    categoryId: art
    interestIds: [architecture, house-museums, design]
    lat: 60.1968
    lon: 24.8764
    address: Riihitie 20
    soloScore: 83
    socialScore: 36
    costLevel: 3
    costNote: Entry is by guided tour only and costs more than the big museums.
    durationMin: 60
    hours: Tue-Sun 12:00-16:00
    bestTime: Reserve a tour that lets you see Aalto's nearby studio on the same trip.
    whyAlone: A small group pads round Aino and Alvar Aalto's home like house guests, with time afterwards to linger by his corner drawing desk.
    safetyNote: The door opens only at tour times, so dress for a wait in the street.
  - id: helsinki-lammassaari
    name: Lammassaari boardwalk
    localName: Lammassaari
    categoryId: nature
    interestIds: [hiking, wildlife]
    lat: 60.2075
    lon: 24.9985
    address: Pornaistenniemi, from Jokisuuntie
    soloScore: 90
    socialScore: 21
    costLevel: 1
    costNote: The hides and bird tower are maintained by the city for anyone to use.
    durationMin: 110
    hours: Daily 07:00-19:00
    bestTime: Early on a May morning, at the height of the migration.
    whyAlone: A plank path runs through reeds taller than you are, and one quiet walker hears bitterns and bearded tits that a chatting pair would miss.
    safetyNote: Check for ticks afterwards, and never step off the boards onto the bay's thin ice.
    activityId: hiking
    difficulty: 1

meetups:
  - id: helsinki-tokoinranta-parkrun
    title: Tokoinranta parkrun
    type: run
    venue: Tokoinranta park, on the shore path near Hakaniemi
    lat: 60.1803
    lon: 24.9432
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:30
    durationMin: 75
    expectations: An out-and-back 5 km round Töölönlahti bay at any pace, with a briefing in English. The slopes of the railway bridge are slippery in frost.
    active: true
