name: Zürich
countryCode: CH
region: europe
lat: 47.3730
lon: 8.5411
timezone: Europe/Zurich
tier: wanderer

places:
  - id: zurich-haus-hiltl
    name: Haus Hiltl
    categoryId: food
    interestIds: [local-classics, plant-based]
    lat: 47.3733
    lon: 8.5367
    address: Sihlstrasse 28
    soloScore: 87
    socialScore: 24
    costLevel: 2
    costNote: The buffet is charged by weight, so heavy curries and potatoes raise the bill quickly.
    durationMin: 50
    hours: Mon-Fri 07:00-22:00; Sat 08:00-23:00; Sun 10:00-22:00
    bestTime: After 13:30, when the bank staff have gone back to their desks.
    whyAlone: Meat-free since 1898, it lets one person taste twenty dishes by the spoonful, and the self-service side needs no booking or waiter.
    safetyNote: Serving spoons wander between the buffet dishes, so order from the menu if you have a serious allergy.

  - id: zurich-zeughauskeller
    name: Zeughauskeller
    categoryId: food
    interestIds: [shared-tables, local-classics, beer]
    lat: 47.3704
    lon: 8.5399
    address: Bahnhofstrasse 28a
    soloScore: 57
    socialScore: 73
    costLevel: 3
    costNote: Sausage with potato salad is far kinder to the wallet than the sliced veal.
    durationMin: 80
    hours: Daily 11:30-23:00
    bestTime: Around 19:00, when the hall is full enough that sharing is certain.
    whyAlone: The staff of this 1487 armoury fill every chair, so a lone diner is put straight at a big table with whoever else has just walked in.
    safetyNote: Trams cross Paradeplatz from several directions and have priority over people on foot.

  - id: zurich-oepfelchammer
    name: Oepfelchammer
    localName: Öpfelchammer
    categoryId: bars
    interestIds: [shared-tables, wine, local-bars]
    lat: 47.3723
    lon: 8.5446
    address: Rindermarkt 12
    soloScore: 47
    socialScore: 80
    costLevel: 3
    costNote: A small carafe of Zürich wine in the Oeli room costs much less than dining across the landing.
    durationMin: 90
    hours: Tue-Fri 18:00-21:30; Sat 18:00-20:00
    bestTime: Thursday or Friday at about 19:30, when someone is likely to attempt the beam.
    whyAlone: Everyone shares the carved tables of the little wine room, and all of them cheer when a guest climbs through the rafters to drink a glass upside down.
    safetyNote: The beam climb is over a hard floor with no mat, so think twice after a few glasses.

  - id: zurich-filmpodium
    name: Filmpodium
    categoryId: music
    interestIds: [cinema, design]
    lat: 47.3716
    lon: 8.5367
    address: Nüschelerstrasse 11
    soloScore: 94
    socialScore: 15
    costLevel: 2
    costNote: Run by the city, it charges a little less than Zürich's first-run cinemas.
    durationMin: 120
    hours: Daily 15:00-23:00
    bestTime: The early evening film, after checking which language the subtitles are in.
    whyAlone: Retrospectives play in Studio 4, a 1949 auditorium by a Bauhaus-trained designer, to devotees who mostly buy one ticket at a time.
    safetyNote: The banking streets are lifeless after the last film; trams leave from Sihlstrasse, two minutes off.

  - id: zurich-museum-rietberg
    name: Museum Rietberg
    categoryId: art
    interestIds: [museums, parks]
    lat: 47.3590
    lon: 8.5303
    address: Gablerstrasse 15
    soloScore: 92
    socialScore: 11
    costLevel: 2
    costNote: The collection alone is cheaper than a ticket with the special exhibitions.
    durationMin: 120
    hours: Tue 10:00-17:00; Wed 10:00-20:00; Thu-Sun 10:00-17:00
    bestTime: A weekday afternoon, leaving daylight for the beeches of the Rieterpark.
    whyAlone: Buddhas and Noh masks fill a hilltop villa and the halls dug beneath it, and hardly anyone finds the open storeroom with its thousands of objects.
    safetyNote: Park paths are steep and dark on winter evenings, so go down Gablerstrasse to tram 7.

  - id: zurich-seebad-enge
    name: Seebad Enge
    categoryId: baths
    interestIds: [bathhouses, swimming, waterfronts]
    lat: 47.3617
    lon: 8.5367
    address: Mythenquai 9
    soloScore: 82
    socialScore: 45
    costLevel: 2
    costNote: A summer swim is cheap, whereas the winter sauna costs several times as much.
    durationMin: 120
    hours: Daily 10:00-20:00
    bestTime: A clear day with the Alps showing; in winter it is a sauna, for women only on Mondays.
    whyAlone: One towel's width of deck is always free on this floating bath, and in the cold months you climb from the sauna straight into the lake.
    safetyNote: There is no shallow end, so it suits confident swimmers only.
    activityId: swimming
    difficulty: 2

  - id: zurich-uetliberg
    name: Uetliberg ridge walk
    localName: Uetliberg
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 47.3496
    lon: 8.4914
    address: Uetliberg, at the end of the S10 line
    soloScore: 83
    socialScore: 21
    costLevel: 2
    costNote: The summit lies outside the city fare zone, so buy a day pass that covers the Albis zones.
    durationMin: 180
    hours: Daily 08:00-16:30
    bestTime: An autumn day when the city is under fog and the webcam shows sun on top.
    whyAlone: A scale model of the solar system paces out the broad path to the Felsenegg cable car, so there is always a next planet and no route to find.
    safetyNote: The steep short cuts to the city ice over in winter; stay on the ridge and check the last cable car.
    activityId: hiking
    difficulty: 1

  - id: zurich-cafe-odeon
    name: Café Odeon
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 47.3678
    lon: 8.5453
    address: Limmatquai 2
    soloScore: 80
    socialScore: 52
    costLevel: 2
    costNote: Coffee is ordinary Zürich money, and champagne by the glass is the house indulgence.
    durationMin: 45
    hours: Daily 09:00-24:00
    bestTime: Mid-morning for the newspapers, or 18:00 for company at the bar.
    whyAlone: Joyce, Lenin and Einstein all sat here as foreigners with time to fill, and the marble tables are still barely big enough for two.
    safetyNote: The lakefront beyond Bellevue sees drunken scuffles on summer weekend nights.

  - id: zurich-el-lokal
    name: El Lokal
    categoryId: bars
    interestIds: [local-bars, live-music, live-sport]
    lat: 47.3745
    lon: 8.5332
    address: Gessnerallee 11
    soloScore: 64
    socialScore: 69
    costLevel: 2
    costNote: Drinks are fair for the centre, and only concert nights have a door price.
    durationMin: 100
    hours: Daily 16:00-24:00
    bestTime: A concert night, often Sunday or Monday, when the rest of town is asleep.
    whyAlone: A giant skeleton hangs over this cluttered bar on the Sihl, where football romantics and songwriter fans are chattier than Zürich's reputation.
    safetyNote: Use Gessnerallee to reach the main station at night, not the sunken Schanzengraben walkway.
