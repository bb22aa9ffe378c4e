name: Lyon
countryCode: FR
region: europe
lat: 45.7640
lon: 4.8340
timezone: Europe/Paris
tier: wanderer

places:
  - id: lyon-halles
    name: Les Halles de Lyon Paul Bocuse
    categoryId: markets
    interestIds: [local-markets, counter-dining, seafood]
    lat: 45.7630
    lon: 4.8505
    address: 102 cours Lafayette
    soloScore: 82
    socialScore: 46
    costLevel: 3
    costNote: These are luxury traders, though a slice of praline tart is within any budget.
    durationMin: 75
    hours: Tue-Sat 07:30-19:00; Sun 07:30-13:00
    bestTime: Saturday at 11:00, when locals stop for oysters; many stalls shut for the early afternoon.
    whyAlone: The shellfish counters will open just six oysters for you, and the charcutiers cut pâté en croûte by the single slice.
    safetyNote: Be alert for pickpockets if you walk over from Part-Dieu station.
  - id: lyon-federations
    name: Café des Fédérations
    categoryId: food
    interestIds: [local-classics, wine]
    lat: 45.7664
    lon: 4.8320
    address: 8 rue Major-Martin
    soloScore: 54
    socialScore: 62
    costLevel: 3
    costNote: It is a set menu, cheaper at lunch, with wine by the thick-bottomed pot.
    durationMin: 110
    hours: Daily 12:00-14:00, 19:30-22:00
    bestTime: The first dinner sitting, booked, after a very light lunch.
    whyAlone: Checked tables nearly touch in this bouchon, and the starters arrive unordered, so neighbours end up asking each other what they are eating.
    safetyNote: Nearly everything involves pork or offal; state any restriction when you reserve.
  - id: lyon-la-triche
    name: Moi j'm'en fous, je triche
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 45.7696
    lon: 4.8326
    address: 8 rue René-Leynaud
    soloScore: 44
    socialScore: 87
    costLevel: 1
    costNote: A small membership, taken at the bar, opens the whole games library.
    durationMin: 150
    hours: Tue-Fri 19:00-24:00; Sat 15:00-24:00; Sun 15:00-19:00
    bestTime: Early in the evening, while tables are still forming.
    whyAlone: Volunteers have run this games café since 2003, and they will explain the rules and find you a table that needs another player.
    safetyNote: Dealers hang about the lower Croix-Rousse slopes at night; use streets, not the stair passages.
  - id: lyon-johnnys-kitchen
    name: Johnny's Kitchen
    categoryId: bars
    interestIds: [beer, live-music, live-sport]
    lat: 45.7577
    lon: 4.8250
    address: 48 rue Saint-Georges
    soloScore: 57
    socialScore: 73
    costLevel: 2
    costNote: Pints and burgers are at ordinary pub rates, and the music is thrown in.
    durationMin: 100
    hours: Daily 12:00-01:00
    bestTime: A rugby evening or a night when musicians are in.
    whyAlone: At this Irish pub in quiet Saint-Georges, French and English mix freely at the bar, so you can start in whichever you have.
    safetyNote: Go back along the street to Vieux Lyon metro, avoiding the unlit lower quay of the Saône.
  - id: lyon-institut-lumiere
    name: Institut Lumière
    categoryId: music
    interestIds: [cinema, museums, photography]
    lat: 45.7451
    lon: 4.8706
    address: 25 rue du Premier-Film
    soloScore: 95
    socialScore: 17
    costLevel: 2
    costNote: Screenings and the villa museum have separate tickets.
    durationMin: 150
    hours: Tue-Sun 10:00-22:30
    bestTime: See the villa by 17:00 and stay for an evening film.
    whyAlone: You enter the cinema through the factory shed seen in the Lumières' first film, among people who come several times a week by themselves.
    safetyNote: Monplaisir is asleep when the last film ends, but line D stops just across the garden.
  - id: lyon-lugdunum
    name: Roman theatres of Fourvière
    localName: Théâtre antique de Fourvière
    categoryId: history
    interestIds: [architecture, ruins, viewpoints]
    lat: 45.7597
    lon: 4.8197
    address: 17 rue Cléberg
    soloScore: 86
    socialScore: 19
    costLevel: 1
    costNote: The ruins are a public park; the museum buried beside them asks a small fee.
    durationMin: 75
    hours: Daily 07:00-19:00
    bestTime: Morning, outside June and July, when festival staging covers the floor.
    whyAlone: Students bring a sandwich and a book to the top tier, and with thousands of stone seats you can have a whole row facing the city.
    safetyNote: The Roman steps are high, uneven and without handrails.
  - id: lyon-beaux-arts
    name: Lyon Museum of Fine Arts
    localName: Musée des Beaux-Arts de Lyon
    categoryId: art
    interestIds: [galleries, museums]
    lat: 45.7669
    lon: 4.8336
    address: 20 place des Terreaux
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: The cloister garden with its Rodin bronzes can be visited without paying.
    durationMin: 130
    hours: Mon,Wed,Thu,Sat,Sun 10:00-18:00; Fri 10:30-18:00
    bestTime: After 14:00, since some rooms shut over lunch.
    whyAlone: Seventy rooms of a former abbey run from Egyptian temple doors to Monet, with so few visitors that you can sit before one picture undisturbed.
    safetyNote: Trolleybuses pass almost silently right outside the door on Terreaux.
  - id: lyon-tete-d-or
    name: Parc de la Tête d'Or
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 45.7772
    lon: 4.8530
    address: Place du Général-Leclerc
    soloScore: 83
    socialScore: 22
    costLevel: 1
    costNote: Even the zoo and the great glasshouses charge nothing.
    durationMin: 120
    hours: Daily 06:30-20:30
    bestTime: A weekday morning, or early June for the roses.
    whyAlone: You can fall in with the lone joggers round the lake, then look in on giraffes and palm houses as the mood takes you.
    safetyNote: The northern side empties at dusk; make for the gilded gate by the Rhône.
  - id: lyon-tony-bertrand
    name: Rhône open-air pool
    localName: Centre nautique Tony Bertrand
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 45.7543
    lon: 4.8381
    address: 8 quai Claude-Bernard
    soloScore: 87
    socialScore: 21
    costLevel: 2
    costNote: It is the dearest of the city's pools, particularly in summer.
    durationMin: 75
    bestTime: A winter lunchtime in the heated basin; check the season's timetable first.
    whyAlone: Fifty-metre lanes lie right on the riverbank under four space-age pylons, with Fourvière in view each time you turn to breathe.
    safetyNote: Heatwave afternoons bring long queues and frayed tempers; use a locker for everything.
    activityId: swimming
    difficulty: 2

meetups:
  - id: lyon-friday-skate
    title: Générations Roller Friday skate
    type: other
    venue: Place Bellecour
    lat: 45.7578
    lon: 4.8322
    rrule: FREQ=WEEKLY;BYDAY=FR
    startDate: 2026-01-09
    startLocal: 20:30
    durationMin: 120
    expectations: Volunteer marshals lead an easier loop of the city, then a faster one for strong skaters. Bring skates and pads, know how to stop, and expect it to be off if the streets are wet.
    active: true
