name: Palermo
otherNames: Sicily
countryCode: IT
region: europe
lat: 38.1157
lon: 13.3615
timezone: Europe/Rome
tier: wanderer

places:
  - id: palermo-taverna-azzurra
    name: Taverna Azzurra
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 38.1176
    lon: 13.3635
    address: Via Maccherronai 15
    soloScore: 47
    socialScore: 84
    costLevel: 1
    costNote: Sweet zibibbo and sangue from the barrel cost loose change.
    durationMin: 90
    hours: Mon-Sat 10:00-02:00
    bestTime: About 21:00, before the Vucciria crowd gets too dense to talk in.
    whyAlone: The whole lane is the bar. Market men, students and travellers stand jammed together and end up singing the same old Italian hits.
    safetyNote: The barrel wines are stronger than they taste; leave by Via Roma and avoid the dark lanes towards the port.
  - id: palermo-moltivolti
    name: Moltivolti
    categoryId: food
    interestIds: [shared-tables, cafes, plant-based]
    lat: 38.1129
    lon: 13.3594
    address: Via Giuseppe Mario Puglia 21
    soloScore: 76
    socialScore: 68
    costLevel: 2
    costNote: Generous plates of mafé or couscous help pay for the community workspace.
    durationMin: 80
    hours: Daily 10:00-24:00
    bestTime: Early evening, when the people at the desks close their laptops and order.
    whyAlone: Half restaurant and half shared office for Ballarò's migrant projects, it is used to newcomers walking in alone and being asked where they are from.
    safetyNote: Ballarò has open drug dealing after the stalls close; come and go by Corso Vittorio Emanuele.
  - id: palermo-nni-franco-u-vastiddaru
    name: Nni Franco u' Vastiddaru
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 38.1186
    lon: 13.3683
    address: Via Vittorio Emanuele 102
    soloScore: 84
    socialScore: 35
    costLevel: 1
    costNote: A roll of chickpea fritters is dinner for the price of a bus ride or two.
    durationMin: 30
    hours: Daily 09:00-24:00
    bestTime: Dusk, after a look at the giant fig trees in Piazza Marina.
    whyAlone: You can face your first spleen sandwich without an audience, on a plastic chair among taxi drivers doing the same.
    safetyNote: The tables sit right on a traffic corner, so keep your bag on your lap.
  - id: palermo-cooking-with-the-duchess
    name: Cooking with the Duchess
    localName: Butera 28
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 38.1180
    lon: 13.3728
    address: Via Butera 28
    soloScore: 58
    socialScore: 91
    costLevel: 4
    costNote: One high fee covers the market trip, lesson, lunch with wine and a tour of the palace.
    durationMin: 360
    bestTime: Classes run on set mornings only, so write several weeks ahead.
    whyAlone: A small group shops at the Capo market, cooks in the last home of the author of The Leopard and lunches round one formal table.
    safetyNote: It is many hours on your feet near hot oil; wear closed shoes and mention allergies when booking.
    activityId: cooking
    difficulty: 1
  - id: palermo-palazzo-abatellis
    name: Palazzo Abatellis
    categoryId: art
    interestIds: [galleries, architecture]
    lat: 38.1167
    lon: 13.3711
    address: Via Alloro 4
    soloScore: 94
    socialScore: 8
    costLevel: 2
    costNote: The regional museum ticket is waived on the first Sunday of the month.
    durationMin: 80
    hours: Tue-Sat 09:00-18:30; Sun 09:00-13:00
    bestTime: A weekday afternoon, when attendants may outnumber visitors.
    whyAlone: Antonello's Annunciate Virgin is set at an angle to meet one person's eye, and the huge Triumph of Death can be studied again from a balcony.
    safetyNote: Via Alloro has no pavement to speak of; step into a doorway when a car comes.
  - id: palermo-orto-botanico
    name: Palermo Botanical Garden
    localName: Orto Botanico di Palermo
    categoryId: nature
    interestIds: [parks, science, quiet-places]
    lat: 38.1127
    lon: 13.3741
    address: Via Lincoln 2
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: The university charges a small fee and sets no limit on how long you stay.
    durationMin: 90
    hours: Daily 09:00-17:00
    bestTime: First thing, with parakeets loud in the avenue of bottle-shaped floss silk trees.
    whyAlone: After the shouting of the markets, you can vanish among the aerial roots of a fig tree planted in the 1840s.
    safetyNote: Mosquitoes breed around the lily pool from spring to late autumn, so bring repellent.
  - id: palermo-teatro-massimo
    name: Teatro Massimo
    categoryId: music
    interestIds: [theatre, classical, architecture]
    lat: 38.1202
    lon: 13.3572
    address: Piazza Giuseppe Verdi
    soloScore: 83
    socialScore: 27
    costLevel: 2
    costNote: A gallery seat for a concert can cost little more than the daytime tour.
    durationMin: 45
    hours: Daily 09:30-19:00
    bestTime: A late-morning tour, when you may overhear a rehearsal from the royal box.
    whyAlone: Tours of Italy's largest opera house take walk-ups, and the echo in the round Pompeian room only works for the one person standing at its centre.
    safetyNote: Agree a fare before boarding the carriages or three-wheelers that tout by the steps.
  - id: palermo-monte-pellegrino
    name: Monte Pellegrino pilgrims' path
    localName: Santuario di Santa Rosalia
    categoryId: sport
    interestIds: [hiking, viewpoints, sacred-sites]
    lat: 38.1681
    lon: 13.3515
    address: Via Pietro Bonanno
    soloScore: 79
    socialScore: 23
    costLevel: 1
    costNote: Buy a city bus ticket beforehand if you want to ride the 812 back down.
    durationMin: 180
    hours: Daily 08:00-17:00
    bestTime: Sunday morning outside summer, when local walkers are on the path.
    whyAlone: The cobbled zigzag from the foot of the mountain ends at a hermit's cave, and Palermitans have long climbed it singly to keep a vow.
    safetyNote: There is no water on the climb, and the mountain should be avoided on hot, windy days of fire risk.
    activityId: hiking
    difficulty: 2
  - id: palermo-santa-caterina
    name: Santa Caterina convent
    localName: Monastero di Santa Caterina d'Alessandria
    categoryId: history
    interestIds: [architecture, sacred-sites, bakeries]
    lat: 38.1154
    lon: 13.3629
    address: Piazza Bellini
    soloScore: 87
    socialScore: 20
    costLevel: 2
    costNote: Church, cells and roof are cheaper on the combined ticket; pastries are extra.
    durationMin: 75
    hours: Daily 10:00-18:00
    bestTime: Ten o'clock, before the queue for the convent bakery forms.
    whyAlone: You pass through the enclosed nuns' cells and grilled walkways, then eat a cannolo made to their recipe beside the tiled cloister fountain.
    safetyNote: The way to the roof is by narrow stairs with low beams and is no place for vertigo.
