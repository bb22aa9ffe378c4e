name: Kraków
otherNames: Cracow
countryCode: PL
region: europe
lat: 50.061
lon: 19.937
timezone: Europe/Warsaw
tier: wanderer

places:
  - id: krakow-pod-temida
    name: Pod Temidą milk bar
    localName: Bar Mleczny Pod Temidą
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 50.0577
    lon: 19.9381
    address: Grodzka 43
    soloScore: 88
    socialScore: 24
    costLevel: 1
    costNote: Soup and pierogi together come to less than a starter on the Rynek.
    durationMin: 30
    hours: Daily 09:00-20:00
    bestTime: Before noon, since popular dishes are struck off the board as the day goes on.
    whyAlone: Order at the till, collect from the hatch and return your own plate, as the law students from across Grodzka do between lectures.
    safetyNote: Carry your bag to the hatch with you, because the door opens straight on to the busy Royal Route.

  - id: krakow-massolit
    name: Massolit Books & Café
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 50.0585
    lon: 19.9296
    address: Felicjanek 4
    soloScore: 94
    socialScore: 36
    costLevel: 1
    costNote: Most stock is second-hand, and they may take your finished paperback for credit.
    durationMin: 75
    hours: Daily 10:00-20:00
    bestTime: A wet weekday morning, when the back rooms are empty.
    whyAlone: The English-language shelves run on through an old flat, with single armchairs tucked between Polish history and Central European fiction.
    safetyNote: Staff cannot see the rear rooms, so take your laptop along when you go for more cake.

  - id: krakow-alchemia
    name: Alchemia
    categoryId: bars
    interestIds: [local-bars, jazz, live-music]
    lat: 50.0522
    lon: 19.9449
    address: Estery 5
    soloScore: 72
    socialScore: 63
    costLevel: 2
    costNote: Drinks are at usual Kazimierz rates; cellar concerts are ticketed on top.
    durationMin: 100
    hours: Daily 10:00-02:00
    bestTime: From 19:00 on a night when improvised jazz is billed downstairs.
    whyAlone: Candlelight makes a lone drinker inconspicuous, and the room through the wardrobe door is tight enough that tables end up shared.
    safetyNote: Plac Nowy gets drunken after midnight at weekends; order a car by app rather than taking one that idles there.

  - id: krakow-pijalnia-wodki-i-piwa
    name: Pijalnia Wódki i Piwa
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 50.0628
    lon: 19.9341
    address: Szewska 20
    soloScore: 55
    socialScore: 77
    costLevel: 1
    costNote: Shots and small beers go for student money, as do the herring and tartare.
    durationMin: 50
    hours: Daily 11:00-03:00
    bestTime: Between 19:00 and 21:00, before the pub crawls pile in.
    whyAlone: People stand three deep in this newspaper-lined vodka bar, and hesitating over the flavoured shots brings advice from both elbows.
    safetyNote: Never follow the promoters outside to a strip club; visitors have been drugged and had cards emptied.

  - id: krakow-kino-pod-baranami
    name: Kino Pod Baranami
    categoryId: music
    interestIds: [cinema]
    lat: 50.0615
    lon: 19.9353
    address: Rynek Główny 27
    soloScore: 92
    socialScore: 15
    costLevel: 2
    costNote: A seat costs about as much as a cocktail on the square below.
    durationMin: 120
    hours: Daily 11:00-22:30
    bestTime: The 20:00 slot, after checking which language the subtitles are in.
    whyAlone: Three small screens up the staircase of a palace show films in their original language to a hushed audience, one floor above the din of the main square.
    safetyNote: Going home late, keep to Szewska or Świętej Anny instead of the dimmer stretches of the Planty.

  - id: krakow-mufo-rakowicka
    name: MuFo Museum of Photography
    localName: MuFo Rakowicka
    categoryId: art
    interestIds: [museums, photography]
    lat: 50.0704
    lon: 19.9535
    address: Rakowicka 22A
    soloScore: 89
    socialScore: 13
    costLevel: 2
    costNote: The main display and the temporary shows can be paid for separately or together.
    durationMin: 90
    hours: Tue-Fri 10:00-18:00; Sat,Sun 11:00-19:00
    bestTime: Early afternoon, leaving daylight for Rakowicki Cemetery up the road.
    whyAlone: Old cameras and strangers' family portraits fill a former Austrian armoury, most of them small enough that only one person can look at a time.
    safetyNote: Trams share Rakowicka with cars, so check both ways when stepping off at the stop.

  - id: krakow-walkative-old-town
    name: Walkative Old Town walk
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 50.0652
    lon: 19.9415
    address: Between St Florian's Gate and the Barbican
    soloScore: 60
    socialScore: 75
    costLevel: 2
    costNote: Reserve online and give the guide what you think it was worth at the end.
    durationMin: 150
    bestTime: Your first morning in town; departure times come with the booking.
    whyAlone: Many of those under the yellow umbrella turned up by themselves, and the long stroll down to Wawel gives you time to find someone for lunch.
    safetyNote: Pickpockets work the crowd that gazes up for the bugle call at St Mary's.

  - id: krakow-krakus-mound
    name: Krakus Mound
    localName: Kopiec Krakusa
    categoryId: nature
    interestIds: [viewpoints, parks]
    lat: 50.0381
    lon: 19.9584
    address: Franciszka Maryewskiego
    soloScore: 83
    socialScore: 27
    costLevel: 1
    costNote: Unlike the Kościuszko Mound, this one has no gate and no ticket.
    durationMin: 60
    hours: Daily 07:00-19:00
    bestTime: An hour before sunset on a day without smog.
    whyAlone: People sit singly round the top of this prehistoric mound, with Wawel on one side and the rusting kilns of the Liban quarry on the other.
    safetyNote: The paths are unlit and the quarry cliff is close, so be down before dark.

  - id: krakow-hala-targowa-sausage-van
    name: Blue van sausages at Hala Targowa
    localName: Kiełbaski z Niebieskiej Nyski
    categoryId: food
    interestIds: [street-food, shared-tables]
    lat: 50.0587
    lon: 19.9486
    address: Grzegórzecka, outside Hala Targowa
    soloScore: 81
    socialScore: 56
    costLevel: 1
    costNote: A small banknote buys the whole menu of sausage, roll and orangeade.
    durationMin: 25
    hours: Mon-Sat 20:00-02:00
    bestTime: Soon after the fire is lit, as the queue doubles when the bars empty.
    whyAlone: Kiełbasa is grilled over logs beside a communist-era van, and you eat it standing at one folding table with taxi drivers and students.
    safetyNote: The queue runs along the kerb of a main road, so stand on the inner side.

meetups:
  - id: krakow-parkrun
    title: Kraków parkrun
    type: run
    venue: Błonia meadow, north-west corner, by the Cichy Kącik tram stop
    lat: 50.0622
    lon: 19.9035
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: A level 5 km round the city's great meadow, with walkers welcome. It costs nothing; bring a parkrun barcode if you want your time recorded.
    active: true
