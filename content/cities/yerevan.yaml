name: Yerevan
countryCode: AM
region: middle-east-caucasus
lat: 40.181
lon: 44.514
timezone: Asia/Yerevan
tier: wanderer

places:
  - id: yerevan-calumet
    name: Calumet
    localName: Կալյումե
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 40.1852
    lon: 44.5094
    address: 56A Pushkin Street
    soloScore: 55
    socialScore: 84
    costLevel: 2
    costNote: Local draught beer is cheap, and band nights sometimes add a small cover.
    durationMin: 120
    hours: Daily 18:00-01:00
    bestTime: Arrive by 21:00 for a cushion; dancing starts later.
    whyAlone: Seating in this basement is floor cushions round low tables, so you are in somebody's circle as soon as you sit. Diaspora Armenians keep the talk going in three languages.
    safetyNote: It gets very full with one stair to the street; order a GG or Yandex car rather than hailing one.

  - id: yerevan-in-vino
    name: In Vino
    localName: Ին Վինո
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 40.1870
    lon: 44.5088
    address: 6 Martiros Saryan Street
    soloScore: 58
    socialScore: 74
    costLevel: 2
    costNote: Bottles go at shop price plus corkage, and a few are open by the glass.
    durationMin: 90
    hours: Daily 11:00-24:00
    bestTime: Around 19:00, when the after-work regulars squeeze in.
    whyAlone: The shop that started Saryan's wine strip has a handful of tables wedged between the racks. Most people share a bottle, and asking about an Areni draws opinions from all sides.
    safetyNote: Wine tells sooner at 1,000 metres, and turning cars on Saryan do not always yield at the crossings.

  - id: yerevan-zhengyalov-hats
    name: Zhengyalov Hats
    localName: Ժենգյալով հաց
    categoryId: food
    interestIds: [local-classics, street-food, plant-based]
    lat: 40.1869
    lon: 44.5195
    address: 62 Teryan Street
    soloScore: 89
    socialScore: 17
    costLevel: 1
    costNote: One flatbread and a glass of tan is a student-budget meal.
    durationMin: 25
    hours: Daily 10:00-22:00
    bestTime: Spring, when the mix of wild greens is widest.
    whyAlone: The menu is one dish, a Karabakh flatbread stuffed with a dozen or more herbs and griddled to order, so there is nothing to share and nothing to translate.
    safetyNote: The greens change with the season and are not listed, which matters if you have a plant allergy.

  - id: yerevan-mirzoyan-library
    name: Mirzoyan Library
    localName: Միրզոյան գրադարան
    categoryId: coffee
    interestIds: [libraries, cafes, photography]
    lat: 40.1748
    lon: 44.5123
    address: 10 Mher Mkrtchyan Street
    soloScore: 88
    socialScore: 43
    costLevel: 2
    costNote: The books are free to read, and the café pays for their upkeep.
    durationMin: 90
    hours: Daily 12:00-23:00
    bestTime: Weekday afternoons for reading; evenings turn it into a bar.
    whyAlone: A photographer's collection of photo books, shelved in one of the last old balconied courtyards. Pictures need no Armenian, and you can leaf through them for hours.
    safetyNote: The way in is an easily missed archway, and the wooden stairs and balcony are worn.

  - id: yerevan-parajanov-museum
    name: Sergei Parajanov Museum
    localName: Սերգեյ Փարաջանովի թանգարան
    categoryId: art
    interestIds: [museums, house-museums, cinema]
    lat: 40.1787
    lon: 44.5000
    address: 15/16 Dzoragyugh 1st Street
    soloScore: 93
    socialScore: 14
    costLevel: 1
    costNote: Entry is slight; a guided tour in English costs several times more.
    durationMin: 75
    hours: Daily 10:30-17:00
    bestTime: At opening, ahead of the tour groups that fill its small rooms.
    whyAlone: The banned film-maker made collages from hairpins, dolls and prison bottle tops, and they repay the nose-to-the-glass looking that a companion would tire of.
    safetyNote: The house stands on the lip of the Hrazdan gorge; return by Mashtots Avenue, not the lonely paths below.

  - id: yerevan-cascade
    name: The Cascade
    localName: Կասկադ
    categoryId: nature
    interestIds: [viewpoints, contemporary-art, architecture]
    lat: 40.1911
    lon: 44.5155
    address: 10 Tamanyan Street
    soloScore: 82
    socialScore: 31
    costLevel: 1
    costNote: The steps, the sculptures and the indoor escalators all cost nothing.
    durationMin: 60
    hours: Daily 08:00-22:00
    bestTime: Early morning, before haze hides Ararat; the escalators stop at about 20:00.
    whyAlone: More than 500 limestone steps with sculpture on every terrace, climbed at whatever pace suits your lungs. People sit singly all the way up, facing the mountain.
    safetyNote: The stone ices over in winter, and the path round the building works at the top is badly lit.

  - id: yerevan-malkhas-jazz-club
    name: Malkhas Jazz Club
    localName: Մալխաս ջազ ակումբ
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 40.1844
    lon: 44.5106
    address: 52/1 Pushkin Street
    soloScore: 77
    socialScore: 39
    costLevel: 3
    costNote: A music charge is added to the bill, and aged brandy climbs steeply by the year.
    durationMin: 120
    hours: Daily 21:00-02:00
    bestTime: From 21:00, when the first set begins downstairs.
    whyAlone: A pianist's own club, where the bar downstairs puts you a few steps from the trio and one glass of Armenian brandy can decently last a set.
    safetyNote: Sets end long after the metro shuts at 23:00, so have a ride app ready.

  - id: yerevan-gum-market
    name: GUM Market
    localName: Գումի շուկա
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 40.1645
    lon: 44.5125
    address: 35 Movses Khorenatsi Street
    soloScore: 76
    socialScore: 49
    costLevel: 1
    costNote: Ask the rate per kilo before dried fruit is bagged; the front stalls charge most.
    durationMin: 50
    hours: Daily 09:00-17:00
    bestTime: Mid-morning, when the lavash is stacked fresh.
    whyAlone: One visitor on foot gets handed slices of walnut sujukh and stuffed peach from stall to stall, and the lavash sellers will part with a single sheet.
    safetyNote: Home-made fruit vodka is offered from unlabelled bottles of unknown strength; it is fine to refuse.

  - id: yerevan-free-walking-tour
    name: Walking tour from Republic Square
    localName: Հանրապետության հրապարակ
    categoryId: history
    interestIds: [guided-walks, architecture]
    lat: 40.1783
    lon: 44.5136
    address: Republic Square, by the History Museum; book with Yerevan Free Walking Tours
    soloScore: 65
    socialScore: 81
    costLevel: 2
    costNote: Free in name, though a proper tip in drams is expected.
    durationMin: 180
    bestTime: A late afternoon departure, as the pink tuff catches the low sun.
    whyAlone: Yerevan hides its older self in courtyards behind Soviet fronts, and this walk finds them. It is also where lone visitors meet others to split a taxi to Garni.
    safetyNote: The square has no shade and summer afternoons pass 35°C, so fill a bottle at the pulpulak fountains.
