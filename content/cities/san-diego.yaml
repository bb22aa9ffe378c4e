name: San Diego
countryCode: US
region: north-america
lat: 32.716
lon: -117.165
timezone: America/Los_Angeles
tier: wanderer

places:
  - id: san-diego-tacos-el-gordo
    name: Tacos El Gordo, Chula Vista
    localName: Tacos El Gordo
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 32.6295
    lon: -117.0890
    address: 556 Broadway, Chula Vista
    soloScore: 83
    socialScore: 26
    costLevel: 1
    costNote: Tacos are small and sold singly, and you pay at the till after collecting them.
    durationMin: 40
    hours: Daily 10:00-02:00
    bestTime: Mid-afternoon on a weekday, when the adobada line is short.
    whyAlone: Each meat has its own queue at this Tijuana-style taqueria, so groups have to split up anyway and you deal directly with whoever is carving the spit.
    safetyNote: Broadway is a wide strip of motels and car lots, so take a car back at night instead of walking to the trolley.

  - id: san-diego-central-library
    name: San Diego Central Library
    categoryId: coffee
    interestIds: [libraries, architecture, viewpoints]
    lat: 32.7089
    lon: -117.1541
    address: 330 Park Boulevard
    soloScore: 92
    socialScore: 10
    costLevel: 1
    costNote: The rooftop terraces and gallery are open to anyone without charge.
    durationMin: 60
    hours: Mon,Tue 11:30-20:00; Wed-Sat 09:30-18:00
    bestTime: Late afternoon, when low sun comes through the lattice dome.
    whyAlone: The three-storey glass reading room under the dome has armchairs facing the Coronado Bridge, and nobody expects you to order anything.
    safetyNote: Many people sleep rough on the blocks to the east; the trolley and the ballpark side are busier ways to come.

  - id: san-diego-mingei
    name: Mingei International Museum
    categoryId: art
    interestIds: [museums, design, crafts]
    lat: 32.7310
    lon: -117.1510
    address: 1439 El Prado, Balboa Park
    soloScore: 89
    socialScore: 16
    costLevel: 2
    costNote: The ground floor is free, and a ticket is needed only for the galleries above.
    durationMin: 70
    hours: Tue-Sun 10:00-17:00
    bestTime: A weekday morning, followed by a wander through the Alcazar Garden next door.
    whyAlone: Bowls, baskets and toys by mostly unnamed makers ask for close, slow looking, in the calmest of Balboa Park's museums.
    safetyNote: Leave the park by El Prado and the Cabrillo Bridge, as the canyon trails are isolated.

  - id: san-diego-tango-del-rey
    name: Tango Del Rey
    categoryId: music
    interestIds: [dancing]
    lat: 32.8057
    lon: -117.2163
    address: 3567 Del Rey Street
    soloScore: 40
    socialScore: 90
    costLevel: 2
    costNote: The class before a social is normally part of the door price.
    durationMin: 180
    bestTime: A salsa and bachata night from the calendar, in time for the opening class.
    whyAlone: Socials in this ornate Spanish-style hall begin with a lesson in rotation, and the crowd comes to dance with many people instead of drinking with a few.
    safetyNote: It is tucked on a side street by the freeway, so wait inside until your ride arrives.
    activityId: dancing
    difficulty: 1

  - id: san-diego-lamplighter
    name: The Lamplighter
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 32.7497
    lon: -117.1709
    address: 817 West Washington Street
    soloScore: 48
    socialScore: 79
    costLevel: 1
    costNote: Drinks are dive-bar cheap, and it is polite to tip the karaoke host.
    durationMin: 120
    hours: Daily 12:00-02:00
    bestTime: Around 21:00 on a weeknight, while the list of singers is short.
    whyAlone: Karaoke at this Mission Hills dive is in front of the whole bar, which sings along, so one song earns you a roomful of acquaintances.
    safetyNote: Pours are heavy, and your glass should go with you when your name is called.

  - id: san-diego-tourmaline
    name: Tourmaline Surfing Park
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: 32.8052
    lon: -117.2623
    address: West end of Tourmaline Street, Pacific Beach
    soloScore: 76
    socialScore: 58
    costLevel: 2
    costNote: Hire a foam longboard in Pacific Beach first, since nothing is rented at the break.
    durationMin: 150
    hours: Daily 06:00-18:00
    bestTime: A small-swell weekday morning.
    whyAlone: The waves roll in slowly and forgive mistakes, and the veteran longboarders who hold court in the car park are free with advice for a polite beginner.
    safetyNote: Shuffle your feet to warn stingrays, and take a lesson first if you have never surfed.
    activityId: surfing
    difficulty: 1

  - id: san-diego-la-jolla-kayak
    name: La Jolla Kayak
    categoryId: sport
    interestIds: [outdoors, paddling, wildlife]
    lat: 32.8540
    lon: -117.2562
    address: 2199 Avenida de la Playa, La Jolla
    soloScore: 58
    socialScore: 74
    costLevel: 3
    costNote: A single kayak costs more a head than a tandem, and wetsuits and lockers are extra.
    durationMin: 120
    hours: Daily 09:00-16:00
    bestTime: The first tour on a late-summer day, when leopard sharks gather in the shallows.
    whyAlone: The sea caves are visited in a guided group that walks to the beach together, gets soaked in the same surf and rafts up hand to hand over the kelp.
    safetyNote: Most capsizes happen on landing, so never stand between your kayak and the shore.
    activityId: paddling
    difficulty: 1

  - id: san-diego-torrey-pines
    name: Torrey Pines State Natural Reserve
    categoryId: nature
    interestIds: [hiking, viewpoints, wildlife]
    lat: 32.9210
    lon: -117.2532
    address: 12600 North Torrey Pines Road
    soloScore: 86
    socialScore: 17
    costLevel: 1
    costNote: Only vehicles are charged, so arriving by bus and walking in is free.
    durationMin: 150
    hours: Daily 07:15-17:00
    bestTime: A winter morning, when grey whales pass offshore.
    whyAlone: Short signed loops among rare wind-bent pines all return to one road, so you can add another or stop without consulting anyone.
    safetyNote: Check the tide before returning along the beach, and keep well out from the foot of the cliffs.
    activityId: hiking
    difficulty: 1

  - id: san-diego-pilgrimage-yoga
    name: Pilgrimage of the Heart Yoga
    categoryId: baths
    interestIds: [quiet-places, yoga, meditation]
    lat: 32.7633
    lon: -117.1226
    address: Adams Avenue, Normal Heights
    soloScore: 85
    socialScore: 36
    costLevel: 2
    costNote: Pay for one drop-in class, or ask about the newcomer pass if you are staying a week.
    durationMin: 75
    bestTime: An early evening flow class, chosen by level from the timetable.
    whyAlone: Neighbours of all ages walk to this Normal Heights studio with a mat under one arm, and meditation is taken as seriously as the postures.
    safetyNote: Wait for the bus on Adams Avenue, where cafés stay lit, as the side streets have few lamps.
    activityId: yoga
    difficulty: 2
