name: Valencia
countryCode: ES
region: europe
lat: 39.47
lon: -0.377
timezone: Europe/Madrid
tier: wanderer

places:
  - id: valencia-central-bar
    name: Central Bar
    categoryId: food
    interestIds: [counter-dining, local-markets]
    lat: 39.4735
    lon: -0.3790
    address: Mercat Central, Plaça de la Ciutat de Bruges
    soloScore: 92
    socialScore: 44
    costLevel: 2
    costNote: The filled rolls are the bargain; daily seafood specials cost more.
    durationMin: 45
    hours: Mon-Sat 09:00-15:00
    bestTime: About 10:00, for the Valencian mid-morning esmorzaret.
    whyAlone: It is all stools, set among the stalls that supply it, and odd single seats often let you jump several couples in the line.
    safetyNote: Your back is to a busy aisle, so keep your bag between your knees.
  - id: valencia-casa-montana
    name: Casa Montaña
    categoryId: food
    interestIds: [local-classics, wine, seafood]
    lat: 39.4654
    lon: -0.3309
    address: Carrer de Josep Benlliure 69
    soloScore: 77
    socialScore: 58
    costLevel: 3
    costNote: Many wines come by the glass, and anchovies are sold by the fillet.
    durationMin: 75
    hours: Mon-Sat 13:00-16:00, 20:00-23:30; Sun 12:30-16:00
    bestTime: The start of evening service, in the front bar by the casks.
    whyAlone: The 1836 bodega keeps its front room for perching, where stewed broad beans and a glass at a time make a full dinner for one.
    safetyNote: Some Cabanyal blocks are half derelict and dark; walk to the tram by the wider streets.
  - id: valencia-radio-city
    name: Radio City
    categoryId: music
    interestIds: [live-music, dancing, clubs]
    lat: 39.4750
    lon: -0.3810
    address: Carrer de Santa Teresa 19
    soloScore: 53
    socialScore: 74
    costLevel: 2
    costNote: Flamenco and concerts are ticketed, while many club nights are not.
    durationMin: 150
    hours: Mon 23:00-03:30; Tue-Sun 22:00-03:30
    bestTime: Midweek, when it is one of the few full rooms in the old town.
    whyAlone: The painted front bar is where El Carmen's hostel guests and exchange students wash up, and groups dissolve on the small dance floor.
    safetyNote: Velluters, just south, has a red-light corner; head back by Plaça del Tossal.
  - id: valencia-tasca-angel
    name: Tasca Ángel
    categoryId: bars
    interestIds: [local-bars, seafood]
    lat: 39.4751
    lon: -0.3779
    address: Carrer de la Puríssima 1
    soloScore: 60
    socialScore: 75
    costLevel: 1
    costNote: A plate of sardines with a beer is one of the old town's cheapest stops.
    durationMin: 35
    hours: Mon-Sat 11:00-15:00, 19:30-23:00
    bestTime: Just before 20:00, while you can still get through the door.
    whyAlone: A dozen people fill it, mostly on their feet and sharing plates, and you will be passing bread and boned sardines along for your neighbours.
    safetyNote: Fish, snails and offal share one griddle, which matters if you have an allergy.
  - id: valencia-escuela-arroces
    name: Escuela de Arroces y Paella Valenciana
    categoryId: markets
    interestIds: [workshops, cooking, local-classics]
    lat: 39.4745
    lon: -0.3812
    address: Carrer del Bisbe En Jeroni 8
    soloScore: 55
    socialScore: 90
    costLevel: 3
    costNote: Tapas, wine and the paella itself are covered by the class fee.
    durationMin: 210
    bestTime: Book the morning course, which begins with shopping at the Mercat Central.
    whyAlone: Those who book singly are teamed up at a burner, and judging each other's rice crust at the table afterwards is half the lesson.
    safetyNote: The wide pans spit oil over open gas rings; keep loose sleeves rolled.
    activityId: cooking
    difficulty: 1
  - id: valencia-ubik
    name: Ubik Café
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 39.4606
    lon: -0.3738
    address: Carrer del Literat Azorín 13
    soloScore: 83
    socialScore: 57
    costLevel: 2
    costNote: Used books are cheap, and most events cost only what you drink.
    durationMin: 75
    hours: Mon,Tue 17:00-24:00; Wed-Sun 12:00-24:00
    bestTime: Late afternoon for reading, later for music and talk.
    whyAlone: Tables stand between the shelves of a Russafa bookshop, so you can pull down a novel with your wine and drop it if the evening gets going.
    safetyNote: Scooters use Russafa's cycle lanes fast and silently after dark.
  - id: valencia-cccc
    name: Centre del Carme
    localName: Centre del Carme Cultura Contemporània
    categoryId: art
    interestIds: [galleries, contemporary-art, design]
    lat: 39.4791
    lon: -0.3789
    address: Carrer del Museu 2
    soloScore: 90
    socialScore: 23
    costLevel: 1
    costNote: The regional government puts on every show here without a ticket.
    durationMin: 75
    hours: Tue-Sun 10:00-20:00
    bestTime: The last two hours, when the cloisters are in shade.
    whyAlone: Installations and illustration fill an old Carmelite convent, and people sit by themselves in its Gothic cloister between rooms.
    safetyNote: Cars squeeze down the kerbless lanes outside, so listen out while looking at the murals.
  - id: valencia-filmoteca
    name: La Filmoteca at the Rialto
    localName: Filmoteca de València – Edifici Rialto
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 39.4709
    lon: -0.3760
    address: Plaça de l'Ajuntament 17
    soloScore: 93
    socialScore: 13
    costLevel: 1
    costNote: A film here is cheaper than a glass of horchata with fartons.
    durationMin: 120
    hours: Tue-Sun 17:30-22:30
    bestTime: The 20:00 screening; in August the programme moves outdoors to the Turia gardens.
    whyAlone: Upstairs in an art deco tower, a small room of regulars works through one director at a time, in the original language.
    safetyNote: During Fallas in March the square outside is dangerously packed for the daily firecrackers.
  - id: valencia-turia
    name: Turia Gardens by bike
    localName: Jardí del Túria
    categoryId: sport
    interestIds: [parks, cycling]
    lat: 39.4803
    lon: -0.3755
    address: Ramp at Pont dels Serrans
    soloScore: 87
    socialScore: 24
    costLevel: 1
    costNote: Old-town shops rent bicycles by the hour for very little.
    durationMin: 120
    hours: Daily 07:00-21:00
    bestTime: Two hours before sunset, riding east to finish at the City of Arts.
    whyAlone: The drained riverbed runs for nine flat kilometres under the bridges with no cars, so you need neither a map nor someone to follow.
    safetyNote: Lock frame and wheel whenever you stop, and avoid the stretches under bridges late.
    activityId: cycling
    difficulty: 1
