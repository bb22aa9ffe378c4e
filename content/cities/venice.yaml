name: Venice
otherNames: Venezia
countryCode: IT
region: europe
lat: 45.4380
lon: 12.3359
timezone: Europe/Rome
tier: wanderer

places:
  - id: venice-paradiso-perduto
    name: Paradiso Perduto
    categoryId: food
    interestIds: [shared-tables, seafood, live-music]
    lat: 45.4446
    lon: 12.3321
    address: Fondamenta della Misericordia, Cannaregio 2540
    soloScore: 52
    socialScore: 79
    costLevel: 3
    costNote: Fish platters are large and dear; a plate from the front counter suits one appetite.
    durationMin: 110
    hours: Mon,Thu-Sun 11:00-24:00
    bestTime: Monday night, the usual evening for a band.
    whyAlone: Diners are squeezed together down long wooden tables, and once the musicians start up the jugs of wine stop belonging to anyone in particular.
    safetyNote: The quay outside has no railing and gets crowded, so walk on the house side after a few glasses.
  - id: venice-al-merca
    name: Al Mercà
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 45.4390
    lon: 12.3350
    address: Campo Bella Vienna, San Polo 213
    soloScore: 59
    socialScore: 76
    costLevel: 1
    costNote: A spritz and a tiny filled roll cost less than a cover charge by the bridge.
    durationMin: 40
    hours: Mon-Sat 10:00-14:30, 18:00-21:00
    bestTime: Half past six, when Venetians stop by on the way home.
    whyAlone: The bar is the size of a cupboard, so all its customers stand in one loose crowd on the square by the Rialto market, glass in hand.
    safetyNote: Gulls dive for rolls held in the open, and pickpockets wait on the Rialto steps.
  - id: venice-cantine-del-vino-schiavi
    name: Cantine del Vino già Schiavi
    categoryId: food
    interestIds: [counter-dining, local-classics, wine]
    lat: 45.4309
    lon: 12.3266
    address: Fondamenta Nani, Dorsoduro 992
    soloScore: 82
    socialScore: 61
    costLevel: 1
    costNote: Cicchetti are charged by the piece, and five or six make lunch.
    durationMin: 40
    hours: Mon-Sat 08:30-20:30
    bestTime: Before noon, when the glass case is full and the counter is not.
    whyAlone: Nobody gets a seat in this family wine shop. You point at salt cod or tuna with cocoa and eat at the counter, just up the canal from the gondola yard.
    safetyNote: Don't sit on the bridge steps to eat, since the city fines people for it.
  - id: venice-querini-stampalia
    name: Querini Stampalia
    localName: Fondazione Querini Stampalia
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 45.4365
    lon: 12.3411
    address: Campo Santa Maria Formosa, Castello 5252
    soloScore: 93
    socialScore: 12
    costLevel: 2
    costNote: The house, the Scarpa rooms and the garden come on a single ticket.
    durationMin: 90
    hours: Tue-Sun 10:00-18:00
    bestTime: Near high tide, when the canal slips in through Scarpa's water gate.
    whyAlone: Five minutes from St Mark's, you can sit alone with a Bellini and then follow a thread of water through Carlo Scarpa's walled garden.
    safetyNote: The ground floor has open water channels and changes of level with no handrail.
  - id: venice-san-michele
    name: San Michele cemetery island
    localName: Cimitero di San Michele
    categoryId: history
    interestIds: [quiet-places, memorials, boats]
    lat: 45.4485
    lon: 12.3466
    address: Isola di San Michele
    soloScore: 95
    socialScore: 4
    costLevel: 1
    costNote: The only expense is the one-stop vaporetto from Fondamente Nove.
    durationMin: 75
    hours: Daily 07:30-16:30
    bestTime: Morning, breaking the journey to Murano.
    whyAlone: Almost nobody gets off the Murano boat here, leaving you the cypress walks and the ballet shoes piled on Diaghilev's grave.
    safetyNote: Funerals take place daily and photography is forbidden; return boats can arrive full in the afternoon.
  - id: venice-jazz-club
    name: Venice Jazz Club
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 45.4333
    lon: 12.3242
    address: Ponte dei Pugni, Dorsoduro 3102
    soloScore: 78
    socialScore: 39
    costLevel: 3
    costNote: There is a concert charge on top of anything you eat; bring cash.
    durationMin: 120
    hours: Mon,Tue,Wed,Fri,Sat 19:00-23:00
    bestTime: Reserve, and arrive by 20:30 for the resident quartet's first set.
    whyAlone: In a city that shuts early, this one small room gives you an evening where every chair faces the piano and no one expects you to talk.
    safetyNote: Lanes are deserted when the set ends and some stop at water; Ca' Rezzonico is the nearest boat stop.
  - id: venice-row-venice
    name: Row Venice
    categoryId: sport
    interestIds: [outdoors, paddling, boats]
    lat: 45.4455
    lon: 12.3350
    address: Sacca della Misericordia marina, Fondamenta Gasparo Contarini
    soloScore: 68
    socialScore: 85
    costLevel: 4
    costNote: Lessons are priced by the boat, so one rower pays about what two would.
    durationMin: 90
    bestTime: Book the first lesson of the day, before motorboats chop up the lagoon.
    whyAlone: You learn to row standing up from one of the women who race these boats, and alone you get the oar and her stories for the whole lesson.
    safetyNote: Wear flat shoes and keep your knees soft, as passing wakes rock the batela without warning.
    activityId: paddling
    difficulty: 1
  - id: venice-zattere
    name: Zattere promenade
    localName: Fondamenta delle Zattere
    categoryId: nature
    interestIds: [waterfronts, viewpoints]
    lat: 45.4292
    lon: 12.3272
    address: Fondamenta Zattere ai Gesuati, Dorsoduro
    soloScore: 88
    socialScore: 19
    costLevel: 1
    costNote: A gianduiotto ice to take away is about half the price of one on a terrace.
    durationMin: 60
    hours: Daily 07:00-22:00
    bestTime: The hour before sunset, walking east to the point of the Dogana.
    whyAlone: This is the rare Venetian walk where you cannot get lost, a broad south-facing quay where residents come singly to sit in the winter sun.
    safetyNote: Stay off the green steps at the water's edge, which are as slippery as ice.
  - id: venice-ca-macana
    name: Ca' Macana mask workshop
    localName: Ca' Macana
    categoryId: markets
    interestIds: [workshops, crafts]
    lat: 45.4337
    lon: 12.3252
    address: Calle de le Botteghe, Dorsoduro 3172
    soloScore: 69
    socialScore: 55
    costLevel: 3
    costNote: The class fee includes the handmade mask you take away.
    durationMin: 75
    hours: Daily 10:00-18:30
    bestTime: January, in time to wear your work at Carnival; reserve a group slot.
    whyAlone: You choose a blank papier-mâché face and paint it at a common bench, where passing the gold leaf is as much talk as you need make.
    safetyNote: The acrylics do not wash out of clothes, so take the apron and roll up your sleeves.
