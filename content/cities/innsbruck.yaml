name: Innsbruck
countryCode: AT
region: europe
lat: 47.2672
lon: 11.3937
timezone: Europe/Vienna
tier: wanderer

places:
  - id: innsbruck-nordkette-skiing
    name: Nordkette ski area
    localName: Seegrubenbahn
    categoryId: sport
    interestIds: [outdoors, skiing, viewpoints]
    lat: 47.2861
    lon: 11.3991
    address: Hungerburg cable car station, Höhenstraße 145
    soloScore: 68
    socialScore: 55
    costLevel: 4
    costNote: The ski pass includes the funicular from town, with equipment hire on top.
    durationMin: 240
    hours: Daily 08:30-16:30
    bestTime: A clear morning from January to March, before the sun softens the south-facing snow.
    whyAlone: Students ride up from the old town by themselves for a few steep runs between lectures, with the rooftops straight below their ski tips.
    safetyNote: The Hafelekar gullies are ungroomed and very steep; read the avalanche report and never go off-piste alone.
    activityId: skiing
    difficulty: 3

  - id: innsbruck-muttereralm
    name: Muttereralm ski area
    localName: Muttereralmbahn
    categoryId: sport
    interestIds: [outdoors, skiing]
    lat: 47.2225
    lon: 11.3663
    address: Nockhofweg 40, Mutters
    soloScore: 72
    socialScore: 41
    costLevel: 3
    costNote: Part-day passes keep a first attempt affordable, and lessons are booked separately.
    durationMin: 240
    hours: Daily 09:00-16:00
    bestTime: A term-time weekday from late December to mid-March; the lifts rest in spring and late autumn.
    whyAlone: A few wide, mostly gentle runs through the forest lead back to the same gondola, so a novice with no guide can hardly get lost.
    safetyNote: Piste rescue is billed in Austria, so make sure your insurance covers skiing.
    activityId: skiing
    difficulty: 1

  - id: innsbruck-stiftskeller
    name: Stiftskeller
    categoryId: food
    interestIds: [shared-tables, local-classics, beer]
    lat: 47.2683
    lon: 11.3949
    address: Stiftgasse 1
    soloScore: 55
    socialScore: 71
    costLevel: 2
    costNote: Gröstl or dumpling soup fills you up for less than most old-town menus.
    durationMin: 80
    hours: Daily 10:00-23:00
    bestTime: From 18:00, as people come off the mountain hungry.
    whyAlone: The halls beside the Hofkirche are furnished with big tables that strangers share, and asking where your neighbours skied or walked today is enough.
    safetyNote: The old town's cobbles ice over at night, and poles leaning on walls warn of snow sliding off roofs.

  - id: innsbruck-tribaun
    name: Tribaun
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 47.2675
    lon: 11.3959
    address: Museumstraße 5
    soloScore: 60
    socialScore: 76
    costLevel: 2
    costNote: Small pours let you work along the taps without paying for a full glass of each.
    durationMin: 90
    hours: Mon-Thu 18:00-01:00; Fri,Sat 18:00-02:00
    bestTime: Thursday at about 21:00, with a place at the bar.
    whyAlone: Season workers and exchange students use this craft-beer cellar as their common room, so English is spoken and most people are new in town too.
    safetyNote: The bars under the railway arches, where many go on to, see fights in the small hours.

  - id: innsbruck-leokino
    name: Leokino
    categoryId: music
    interestIds: [cinema]
    lat: 47.2638
    lon: 11.3897
    address: Anichstraße 36
    soloScore: 92
    socialScore: 20
    costLevel: 2
    costNote: A non-profit association runs it and keeps seats below multiplex rates.
    durationMin: 120
    hours: Daily 17:00-23:00
    bestTime: An evening when your legs are finished; OmU on the listing means original sound.
    whyAlone: In a town that dubs most films, this two-screen art house plays them as they were made, to university people who often come unaccompanied.
    safetyNote: Trams run close to the kerb on Anichstraße, so look before you cross with your hood up.

  - id: innsbruck-volkskunstmuseum
    name: Museum of Tyrolean Folk Art
    localName: Tiroler Volkskunstmuseum
    categoryId: art
    interestIds: [museums, crafts, sacred-sites]
    lat: 47.2686
    lon: 11.3957
    address: Universitätsstraße 2
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: A combined ticket adds the Hofkirche and its bronze statues next door.
    durationMin: 100
    hours: Daily 09:00-17:00
    bestTime: A morning when cloud hides the peaks.
    whyAlone: You step into whole panelled parlours taken from Tyrolean farms, and with nobody else there you notice the creak and the smell of old pine.
    safetyNote: The parlours have low lintels and raised thresholds, so duck and lift your feet.

  - id: innsbruck-cafe-central
    name: Café Central
    categoryId: coffee
    interestIds: [cafes, historic-cafes, bakeries]
    lat: 47.2658
    lon: 11.3962
    address: Gilmstraße 5
    soloScore: 89
    socialScore: 22
    costLevel: 2
    costNote: The weekday set lunch is better value than coffee and cake ordered apart.
    durationMin: 60
    hours: Mon-Sat 07:00-20:00
    bestTime: Late afternoon, once the chandeliers are on.
    whyAlone: Innsbruck's one grand coffee house in the Viennese manner keeps newspapers on wooden frames, and half its marble tables hold a single reader.
    safetyNote: It is a short walk from the main station, whose forecourt attracts drinkers late in the evening.

  - id: innsbruck-dampfbad-salurner-strasse
    name: Salurner Straße steam baths
    localName: Dampfbad Salurner Straße
    categoryId: baths
    interestIds: [bathhouses, architecture]
    lat: 47.2622
    lon: 11.3981
    address: Salurner Straße 6
    soloScore: 86
    socialScore: 29
    costLevel: 2
    costNote: The city utility runs it, so entry is well below a hotel spa's day rate.
    durationMin: 150
    bestTime: After a day on the snow, having checked the timetable for women's days and the summer closure.
    whyAlone: A small art nouveau bathhouse of the 1920s, with warm pools, steam and resting cabins, where locals come singly and speak in murmurs.
    safetyNote: Bathing is nude, and steam after a day at altitude dehydrates fast, so drink between rounds.

  - id: innsbruck-alpenzoo
    name: Alpenzoo
    categoryId: nature
    interestIds: [viewpoints, wildlife]
    lat: 47.2808
    lon: 11.3980
    address: Weiherburggasse 37a
    soloScore: 77
    socialScore: 19
    costLevel: 2
    costNote: A joint ticket with the Hungerburg funicular saves money and the climb.
    durationMin: 120
    hours: Daily 09:00-17:00
    bestTime: A cold morning, when the wolves and otters are most active.
    whyAlone: It keeps only Alpine animals, and the lynx shows itself to whoever can stand still for ten minutes, which families never can.
    safetyNote: The whole zoo is on a steep slope that needs shoes with grip in winter.
