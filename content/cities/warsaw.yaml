name: Warsaw
otherNames: Warszawa
countryCode: PL
region: europe
lat: 52.23
lon: 21.012
timezone: Europe/Warsaw
tier: wanderer

places:
  - id: warsaw-bar-bambino
    name: Bar Bambino
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 52.2270
    lon: 21.0180
    address: Hoża 19
    soloScore: 90
    socialScore: 22
    costLevel: 1
    costNote: Two courses and a glass of kompot cost little more than a chain-café sandwich.
    durationMin: 30
    hours: Mon-Fri 09:00-19:00; Sat,Sun 10:00-17:00
    bestTime: About 15:00, once the ministry staff have gone back to their desks.
    whyAlone: This milk bar has fed Varsovians one plate at a time since 1959. Pass your receipt through the hatch and listen for your leniwe dumplings to be called.
    safetyNote: Dishes that look meatless may come topped with pork fat, so ask at the till if that matters.

  - id: warsaw-pawilony
    name: Pawilony
    localName: Pawilony Nowy Świat
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 52.2330
    lon: 21.0208
    address: Behind Nowy Świat 22
    soloScore: 48
    socialScore: 76
    costLevel: 1
    costNote: Beer is far cheaper than on Nowy Świat itself, just through the gateway.
    durationMin: 120
    hours: Daily 16:00-01:00
    bestTime: Thursday from 20:00, when students fill the huts but you can still get in.
    whyAlone: Some twenty former craftsmen's booths are now bars the size of a living room, too small for anyone's conversation to stay private.
    safetyNote: Sweet shots are sold by the tray and hide their strength; the passage turns rowdy after midnight.

  - id: warsaw-plan-b
    name: Plan B
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 52.2200
    lon: 21.0186
    address: Aleja Wyzwolenia 18
    soloScore: 53
    socialScore: 73
    costLevel: 2
    costNote: Pay drink by drink at the upstairs counter, with nothing to pay for the DJs.
    durationMin: 90
    hours: Daily 16:00-02:00
    bestTime: A mild Friday evening, when the whole bar moves downstairs.
    whyAlone: The crowd stands about under the colonnade of Plac Zbawiciela in loose, overlapping circles, where it is hard to tell who arrived with whom.
    safetyNote: Trams cut across the middle of the roundabout, a few steps from where people drink.

  - id: warsaw-iluzjon
    name: Kino Iluzjon
    categoryId: music
    interestIds: [cinema]
    lat: 52.2056
    lon: 21.0105
    address: Narbutta 50a
    soloScore: 95
    socialScore: 14
    costLevel: 1
    costNote: The national film archive runs it and keeps tickets among the cheapest in town.
    durationMin: 120
    hours: Daily 16:00-22:00
    bestTime: When a restored Polish classic is listed with English subtitles.
    whyAlone: Regulars come by themselves to this 1950s pavilion with its neon-topped rotunda, and they stay seated to the last line of the credits.
    safetyNote: Old Mokotów is asleep by the final screening; trams run on Aleja Niepodległości, a short walk west.

  - id: warsaw-fotoplastikon
    name: Warsaw Fotoplastikon
    localName: Fotoplastikon Warszawski
    categoryId: art
    interestIds: [museums, photography]
    lat: 52.2287
    lon: 21.0082
    address: Aleje Jerozolimskie 51
    soloScore: 96
    socialScore: 9
    costLevel: 1
    costNote: The ticket is small change beside those of the big museums.
    durationMin: 25
    hours: Wed-Sun 10:00-18:00
    bestTime: In a spare half-hour before a train from Centralna.
    whyAlone: Each stool faces its own pair of brass eyepieces, and 48 stereo photographs click past inside a wooden drum built over a century ago.
    safetyNote: Cross from the station at a marked crossing or subway, since police here do fine jaywalkers.

  - id: warsaw-polin
    name: POLIN Museum of the History of Polish Jews
    localName: Muzeum Historii Żydów Polskich POLIN
    categoryId: art
    interestIds: [museums, memorials, architecture]
    lat: 52.2495
    lon: 20.9931
    address: Anielewicza 6
    soloScore: 91
    socialScore: 12
    costLevel: 2
    costNote: The core exhibition waives its charge on Thursdays.
    durationMin: 200
    hours: Mon,Wed,Thu,Fri,Sun 10:00-18:00; Sat 10:00-20:00
    bestTime: At opening, because last entry is well before closing and you will want three hours.
    whyAlone: A thousand years take a lot of reading, and with the audio guide on you can linger under the painted Gwoździec synagogue roof with nobody waiting.
    safetyNote: Bags are X-rayed at the entrance, so leave the penknife at your lodgings.

  - id: warsaw-university-library-garden
    name: University Library garden
    localName: Ogród Biblioteki Uniwersyteckiej
    categoryId: nature
    interestIds: [parks, viewpoints, libraries]
    lat: 52.2426
    lon: 21.0248
    address: Dobra 56/66
    soloScore: 85
    socialScore: 20
    costLevel: 1
    costNote: The university asks nothing for either the lower garden or the roof.
    durationMin: 50
    hours: Daily 08:00-15:00
    bestTime: April to October, when the roof is open and the gates stay unlocked into the evening.
    whyAlone: Narrow footbridges wind over the planted roof in single file, with the Vistula on one side and readers visible through the skylights below.
    safetyNote: The steel walkways are slick after rain and exposed in a thunderstorm.

  - id: warsaw-polish-your-cooking
    name: Polish Your Cooking
    categoryId: markets
    interestIds: [workshops, cooking, noodles]
    lat: 52.2461
    lon: 21.0030
    address: Długa 44/50
    soloScore: 63
    socialScore: 88
    costLevel: 4
    costNote: Priced like a smart dinner, and you will not need another meal that day.
    durationMin: 180
    bestTime: Reserve a few days ahead for a pierogi class, which runs only on listed dates.
    whyAlone: The class is in English round one worktop, where comparing badly crimped pierogi does the introductions before the pot has boiled.
    safetyNote: Mention egg, gluten or dairy allergies when you book, as the dough and fillings use all three.
    activityId: cooking
    difficulty: 1

  - id: warsaw-wrzenie-swiata
    name: Wrzenie Świata
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 52.2349
    lon: 21.0195
    address: Gałczyńskiego 7
    soloScore: 88
    socialScore: 35
    costLevel: 2
    costNote: One coffee buys a long sit, and author evenings rarely carry a charge.
    durationMin: 70
    hours: Daily 10:00-22:00
    bestTime: After 18:00, when laptops give way to books and glasses of wine.
    whyAlone: Reporters founded this café-bookshop for non-fiction, and a person alone with a notebook is its most ordinary customer.
    safetyNote: It is hidden in a back street; after dark come by Foksal and skip the courtyard short cuts.

meetups:
  - id: warsaw-parkrun-praga
    title: Warszawa-Praga parkrun
    type: run
    venue: Park Skaryszewski, on the central avenue from Rondo Waszyngtona
    lat: 52.2415
    lon: 21.0545
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: Warsaw's oldest free Saturday 5 km makes a little over two laps of the park. The briefing is in Polish, so come by 08:45 and ask where the last turn is.
    active: true
