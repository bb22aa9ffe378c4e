name: Valletta
countryCode: MT
region: europe
lat: 35.899
lon: 14.514
timezone: Europe/Malta
tier: wanderer

places:
  - id: valletta-is-suq-tal-belt
    name: Is-Suq tal-Belt
    categoryId: food
    interestIds: [street-food, counter-dining]
    lat: 35.8979
    lon: 14.5147
    address: Merchants Street
    soloScore: 81
    socialScore: 32
    costLevel: 2
    costNote: The basement grocery makes up a cheaper lunch than the stalls above it.
    durationMin: 45
    hours: Daily 10:00-22:00
    bestTime: About 19:00, when restaurants nearby are holding their tables for couples.
    whyAlone: The Victorian iron market is now a food hall where you order at a stall and sit anywhere, the simplest unbooked dinner for one inside the walls.
    safetyNote: Take your bag with you when you collect your food instead of using it to hold a seat.

  - id: valletta-cafe-society
    name: Café Society
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 35.8964
    lon: 14.5131
    address: 13 St John Street
    soloScore: 60
    socialScore: 80
    costLevel: 2
    costNote: Cocktails are fairly priced for the capital, and a Cisk is cheaper still.
    durationMin: 100
    hours: Daily 18:00-01:00
    bestTime: From 20:00 on a dry night, when the steps are full.
    whyAlone: The bar is so small that its customers sit outside on the stepped street above the harbour, where one party runs into the next and there is always room for one more.
    safetyNote: The limestone steps are worn glassy, and worse after rain or a second drink.

  - id: valletta-bridge-bar
    name: Bridge Bar
    categoryId: music
    interestIds: [live-music, jazz, wine]
    lat: 35.8962
    lon: 14.5136
    address: 258 St Ursula Street
    soloScore: 58
    socialScore: 74
    costLevel: 2
    costNote: The jazz has no ticket, though a cushion comes with the duty to order.
    durationMin: 150
    hours: Fri 19:30-01:00
    bestTime: Fridays from about May to October; the outdoor sessions stop for winter.
    whyAlone: The band plays on a footbridge by Victoria Gate and listeners pack knee to knee on cushions up the stairs, passing each other's wine along the row.
    safetyNote: Most buses have finished before the last set, so book a cab to Victoria Gate, just below.

  - id: valletta-spazju-kreattiv
    name: Spazju Kreattiv
    categoryId: art
    interestIds: [galleries, cinema, contemporary-art]
    lat: 35.8957
    lon: 14.5103
    address: St James Cavalier, Castille Place
    soloScore: 92
    socialScore: 20
    costLevel: 1
    costNote: Exhibitions are free to walk into; only films and plays are ticketed.
    durationMin: 100
    hours: Tue-Fri 09:00-21:00; Sat,Sun 10:00-21:00
    bestTime: Around 18:30, seeing the galleries before the evening film.
    whyAlone: A Knights' gun platform hollowed into galleries and a small art-house cinema, still open hours after the city's other museums have locked up.
    safetyNote: Afterwards reach the buses through City Gate, since the ditch and bastion paths are deserted at night.

  - id: valletta-st-johns
    name: St John's Co-Cathedral
    localName: Kon-Katidral ta' San Ġwann
    categoryId: history
    interestIds: [architecture, sacred-sites, galleries]
    lat: 35.8978
    lon: 14.5126
    address: St John Street; visitors enter from Republic Street
    soloScore: 86
    socialScore: 8
    costLevel: 3
    costNote: The ticket takes in the audio guide and the Caravaggio oratory.
    durationMin: 75
    hours: Mon-Sat 09:00-16:45
    bestTime: First entry, on a day with no cruise ship in the harbour.
    whyAlone: Everyone goes round with a handset at their ear, so parties dissolve anyway, and you can outwait each tour group in front of Caravaggio's Beheading of St John.
    safetyNote: Narrow heels are barred from the inlaid tombs, and the entry queue is a known spot for pickpockets.

  - id: valletta-dghajsa
    name: Dgħajsa across the Grand Harbour
    localName: Dgħajsa tal-pass
    categoryId: nature
    interestIds: [waterfronts, boats]
    lat: 35.8938
    lon: 14.5132
    address: Lascaris Wharf, below the Barrakka Lift
    soloScore: 80
    socialScore: 42
    costLevel: 1
    costNote: A shared crossing is a few coins in cash; a harbour tour is priced separately.
    durationMin: 20
    hours: Daily 09:00-17:00
    bestTime: Morning, looking back at Valletta's bastions with the sun on them.
    whyAlone: These painted wooden water taxis take about six to Birgu, and a single passenger is often waved forward to fill the last place.
    safetyNote: Step into the middle of the boat with the boatman's hand; in a swell take the big ferry from the same quay.

  - id: valletta-lot-sixty-one
    name: Lot Sixty One
    localName: LOT61
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 35.8979
    lon: 14.5142
    address: 30 Old Theatre Street
    soloScore: 85
    socialScore: 37
    costLevel: 2
    costNote: A flat white costs a little more than at the kiosks and less than on the squares.
    durationMin: 30
    hours: Daily 08:00-17:00
    bestTime: Before 09:30, among people on their way to the law courts.
    whyAlone: A slot of a coffee bar pouring its own Malta-roasted beans, with a few perches on the sloping street that suit one cup and one notebook.
    safetyNote: Delivery vans use the pedestrian streets in the early morning and pass close to the stools.

  - id: valletta-hms-maori
    name: HMS Maori wreck
    categoryId: sport
    interestIds: [outdoors, diving]
    lat: 35.9026
    lon: 14.5153
    address: St Elmo Bay; go with a licensed dive centre
    soloScore: 56
    socialScore: 75
    costLevel: 3
    costNote: As a shore dive it has no boat fee; Sliema centres include the van ride.
    durationMin: 210
    hours: Daily 08:30-16:00
    bestTime: A calm morning with the wind in the south.
    whyAlone: A wartime destroyer lies about 15 metres down, a short swim from the bastions. Centres put lone divers in a small guided group, and kitting up on the quay does the introductions.
    safetyNote: The wreck is collapsing and sharp, so stay outside it, and send up a buoy because boats pass overhead.
    activityId: diving
    difficulty: 2

  - id: valletta-casa-rocca-piccola
    name: Casa Rocca Piccola
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 35.8999
    lon: 14.5155
    address: 74 Republic Street
    soloScore: 82
    socialScore: 36
    costLevel: 2
    costNote: One admission covers the house and the wartime shelters beneath it.
    durationMin: 60
    hours: Mon-Sat 10:00-17:00
    bestTime: Arrive just before the hour, when guided rounds set off.
    whyAlone: A noble family still lives in this 16th-century palazzo, and being shown past their photographs and sedan chair feels more like calling in than sightseeing.
    safetyNote: The rock-cut shelters are damp, low and down steep steps; you can skip them and wait in the garden.
