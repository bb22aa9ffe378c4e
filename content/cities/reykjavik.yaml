name: Reykjavík
countryCode: IS
region: europe
lat: 64.1466
lon: -21.9350
timezone: Atlantic/Reykjavik
tier: wanderer

places:
  - id: reykjavik-vesturbaejarlaug
    name: Vesturbæjarlaug
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 64.1445
    lon: -21.9627
    address: Hofsvallagata
    soloScore: 86
    socialScore: 66
    costLevel: 1
    costNote: A municipal ticket is around a tenth of what the famous lagoons charge.
    durationMin: 90
    hours: Mon-Fri 06:30-22:00; Sat,Sun 09:00-22:00
    bestTime: About 20:00 in falling snow, when the neighbourhood comes for its soak.
    whyAlone: The round hot pots are the west side's village square. Close your eyes and you are left be; remark on the weather and you are in the debate.
    safetyNote: You must shower naked before going in, and the walk between pots can be icy.
    activityId: swimming
    difficulty: 1
  - id: reykjavik-saegreifinn
    name: The Sea Baron
    localName: Sægreifinn
    categoryId: food
    interestIds: [shared-tables, seafood, local-classics]
    lat: 64.1511
    lon: -21.9444
    address: Geirsgata 8
    soloScore: 76
    socialScore: 58
    costLevel: 2
    costNote: Langoustine soup with bread is a cheap supper by Icelandic standards.
    durationMin: 45
    hours: Daily 11:30-22:00
    bestTime: Late afternoon, between the returns of the whale-watching boats.
    whyAlone: You pick a fish skewer from the fridge and perch on a barrel at a narrow common table in an old harbour shed.
    safetyNote: Gusts on the open piers behind the shed can knock you off balance.
  - id: reykjavik-bio-paradis
    name: Bíó Paradís
    categoryId: music
    interestIds: [cinema]
    lat: 64.1457
    lon: -21.9259
    address: Hverfisgata 54
    soloScore: 91
    socialScore: 28
    costLevel: 2
    costNote: The foyer bar's happy hour is among the kinder ones in town.
    durationMin: 120
    hours: Daily 16:30-23:00
    bestTime: The night your northern lights trip is cancelled.
    whyAlone: The city's art-house cinema often shows Icelandic films with English subtitles, and you can carry a beer to your seat.
    safetyNote: Hverfisgata's cycle lane is level with the pavement and easy to step into on the way out.
  - id: reykjavik-loft
    name: Loft
    localName: Loft HI Hostel
    categoryId: bars
    interestIds: [local-bars, games, live-music]
    lat: 64.1471
    lon: -21.9345
    address: Bankastræti 7
    soloScore: 63
    socialScore: 81
    costLevel: 2
    costNote: Come in the early-evening happy hour, as beer is steep afterwards.
    durationMin: 100
    hours: Daily 16:00-23:00
    bestTime: An evening with a quiz, karaoke or a drawing session on the board.
    whyAlone: This fourth-floor hostel bar is where lone travellers compare road conditions and find people to split a hire car, with locals sharing the roof terrace.
    safetyNote: Before accepting a lift from someone you meet, tell a friend the route and check the road forecast.
  - id: reykjavik-kaffibarinn
    name: Kaffibarinn
    categoryId: bars
    interestIds: [local-bars, clubs]
    lat: 64.1459
    lon: -21.9315
    address: Bergstaðastræti 1
    soloScore: 52
    socialScore: 77
    costLevel: 3
    costNote: Drinks climb steeply once the afternoon offers end, which is why locals arrive late.
    durationMin: 100
    hours: Mon-Thu,Sun 15:00-01:00; Fri,Sat 15:00-04:30
    bestTime: About ten on a Thursday, after the DJ starts and before there is a queue.
    whyAlone: The little corrugated-iron house with the London Underground sign has too few tables to go round, so musicians and visitors share candles and talk.
    safetyNote: The weekend crush is intense and coats vanish in it, a serious loss on an Icelandic night.
  - id: reykjavik-einar-jonsson-museum
    name: Einar Jónsson Museum
    localName: Listasafn Einars Jónssonar
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 64.1415
    lon: -21.9290
    address: Eiríksgata 3
    soloScore: 93
    socialScore: 9
    costLevel: 2
    costNote: The house is ticketed, while the sculpture garden behind it is always open to walk into.
    durationMin: 50
    hours: Tue-Sun 12:00-17:00
    bestTime: Early afternoon, while the crowd queues for the church tower opposite.
    whyAlone: Brooding plaster giants fill the coloured rooms, and a spiral stair one person wide climbs to the sculptor's tiny penthouse.
    safetyNote: Wind accelerates around Hallgrímskirkja, and the hilltop paving is often glazed.
  - id: reykjavik-mokka-kaffi
    name: Mokka Kaffi
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 64.1463
    lon: -21.9325
    address: Skólavörðustígur 3a
    soloScore: 89
    socialScore: 27
    costLevel: 2
    costNote: A waffle with jam and cream costs less than most slices of cake nearby.
    durationMin: 40
    hours: Daily 09:00-18:00
    bestTime: Nine on a winter morning, two hours before the sun.
    whyAlone: The brown booths have hardly changed since 1958 and no music plays, which is why writers still come here with a notebook.
    safetyNote: The rainbow-painted street outside is slick when wet and full of people walking backwards for photos.
  - id: reykjavik-grotta
    name: Grótta lighthouse
    localName: Gróttuviti
    categoryId: nature
    interestIds: [waterfronts, wildlife, viewpoints]
    lat: 64.1647
    lon: -22.0218
    address: Norðurströnd, Seltjarnarnes
    soloScore: 88
    socialScore: 20
    costLevel: 1
    costNote: Bus 11 gets you close, saving the price of an aurora coach.
    durationMin: 100
    hours: Daily 08:00-23:00
    bestTime: Low tide near sunset; the islet itself is closed for nesting from May to July.
    whyAlone: The shore path ends among eider ducks with Snæfellsjökull on the horizon, passing a warm footbath carved in a rock just big enough for one.
    safetyNote: The causeway floods fast, so read the posted tide table and stay on the mainland side after dark.
  - id: reykjavik-esja
    name: Mount Esja trail
    localName: Esjustofa
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 64.2089
    lon: -21.7130
    address: Mógilsá, off Route 1
    soloScore: 74
    socialScore: 30
    costLevel: 1
    costNote: The mountain asks only the fare for the infrequent bus 57.
    durationMin: 240
    hours: Daily 08:00-18:00
    bestTime: A settled day from June to September, when locals use it as their gym.
    whyAlone: The marked path to the Steinn boulder is a real Icelandic mountain walk that needs no car and seldom leaves you out of sight of others.
    safetyNote: Turn round at Steinn, and stay off in snow, when avalanches have killed walkers here.
    activityId: hiking
    difficulty: 2

meetups:
  - id: reykjavik-tuesday-chess
    title: Tuesday rapid chess
    type: games
    venue: Taflfélag Reykjavíkur (Reykjavík Chess Club), Faxafen 12
    lat: 64.1287
    lon: -21.8660
    rrule: FREQ=WEEKLY;BYDAY=TU;BYMONTH=1,2,3,4,5,9,10,11,12
    startDate: 2026-01-06
    startLocal: 19:30
    durationMin: 180
    expectations: A few rated rapid rounds at a club founded in 1900, open to anyone for a small fee. Arrive early to be entered, as clocks start on time. There is no play in Christmas week.
    active: true
