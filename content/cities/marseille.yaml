name: Marseille
countryCode: FR
region: europe
lat: 43.2951
lon: 5.3744
timezone: Europe/Paris
tier: wanderer

places:
  - id: marseille-chez-yassine
    name: Chez Yassine
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 43.2953
    lon: 5.3790
    address: 8 rue d'Aubagne
    soloScore: 84
    socialScore: 43
    costLevel: 1
    costNote: A bowl of leblebi or an egg brik is about the cheapest hot meal in the centre.
    durationMin: 40
    hours: Tue-Sun 11:30-21:00
    bestTime: Just before noon, after a walk through the Noailles market.
    whyAlone: Market workers eat Tunisian ojja here quickly and by themselves, so one more person mopping a pan with bread draws no glance.
    safetyNote: Cigarette sellers and pickpockets crowd Noailles metro; walk down to the Vieux-Port stop instead.
  - id: marseille-bar-de-la-plaine
    name: Bar de la Plaine
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 43.2940
    lon: 5.3867
    address: 57 place Jean-Jaurès
    soloScore: 56
    socialScore: 79
    costLevel: 1
    costNote: Pastis is poured for loose change, and rounds are expected to be returned.
    durationMin: 75
    hours: Mon-Sat 11:00-01:00
    bestTime: Apéro, from 19:00, above all when OM are playing.
    whyAlone: Regulars stand elbow to elbow at a narrow counter arguing about football and the quarter, and a new face is soon asked for a view.
    safetyNote: The square gets boisterous after midnight; stick to the busy streets towards Cours Julien.
  - id: marseille-la-caravelle
    name: La Caravelle
    categoryId: music
    interestIds: [live-music, jazz, cocktails]
    lat: 43.2965
    lon: 5.3716
    address: 34 quai du Port
    soloScore: 76
    socialScore: 51
    costLevel: 2
    costNote: Drinks carry a harbour premium, softened by nibbles at apéro time.
    durationMin: 90
    hours: Daily 08:00-01:00
    bestTime: A jazz night in the cooler months, arriving by sunset.
    whyAlone: One person can usually be squeezed on to the tiny first-floor balcony, with the masts and Notre-Dame de la Garde straight ahead.
    safetyNote: The way in is by the hotel staircase; the quay opposite has no railing.
  - id: marseille-mucem
    name: Mucem
    categoryId: art
    interestIds: [museums, architecture, design]
    lat: 43.2967
    lon: 5.3610
    address: 1 esplanade du J4
    soloScore: 88
    socialScore: 18
    costLevel: 2
    costNote: The ramps, roof and fort gardens are open without an exhibition ticket.
    durationMin: 150
    hours: Wed-Mon 10:00-18:00
    bestTime: Late afternoon, when low sun comes through the lattice; it closes later in summer.
    whyAlone: A walkway winds up between the glass and a concrete net to loungers on the roof, where you can watch the Corsica ferries for an hour.
    safetyNote: The high footbridges catch the full mistral, so hold on to hats and phones.
  - id: marseille-sugiton
    name: Calanque de Sugiton
    categoryId: sport
    interestIds: [hiking, waterfronts, swimming]
    lat: 43.2122
    lon: 5.4545
    address: Trail from the Luminy campus, avenue de Luminy
    soloScore: 74
    socialScore: 31
    costLevel: 1
    costNote: A bus fare gets you there; the summer reservation is compulsory but costs nothing.
    durationMin: 240
    hours: Daily 08:00-17:00
    bestTime: A still morning in spring or autumn.
    whyAlone: This is the calanque you can reach by city bus, on a well-marked path with enough other walkers that going unaccompanied is ordinary.
    safetyNote: There is no water and little signal, the rock is polished, and fire risk can shut the massif.
    activityId: hiking
    difficulty: 2
  - id: marseille-velodrome
    name: Stade Vélodrome
    categoryId: sport
    interestIds: [live-sport]
    lat: 43.2698
    lon: 5.3959
    address: 3 boulevard Michelet
    soloScore: 53
    socialScore: 71
    costLevel: 3
    costNote: Side stands cost more than the ends; buy only through the club.
    durationMin: 180
    bestTime: An evening league match, inside an hour early for the banners.
    whyAlone: Single seats linger after pairs sell out, and once the two ends start calling to each other your neighbours will expect you to sing.
    safetyNote: Wear nothing in Paris colours, and expect flares and a crush at Rond-Point du Prado metro.
  - id: marseille-frioul
    name: Frioul islands ferry
    localName: Navette du Frioul
    categoryId: nature
    interestIds: [waterfronts, boats, wildlife]
    lat: 43.2942
    lon: 5.3738
    address: 1 quai de la Fraternité
    soloScore: 85
    socialScore: 26
    costLevel: 2
    costNote: The return fare rises if you add the stop at the Château d'If.
    durationMin: 240
    hours: Daily 07:00-18:30
    bestTime: An early weekday boat, before the ticket queue builds.
    whyAlone: Half an hour from the Vieux-Port are two bare, car-free islands where you can choose a cove and share it only with gulls.
    safetyNote: Strong wind cancels sailings and there is no shade, so confirm the boat back.
  - id: marseille-cite-radieuse
    name: Cité Radieuse
    localName: Unité d'Habitation
    categoryId: history
    interestIds: [architecture, design]
    lat: 43.2614
    lon: 5.3963
    address: 280 boulevard Michelet
    soloScore: 87
    socialScore: 20
    costLevel: 1
    costNote: The public floors cost nothing to see, unlike the booked tour of a flat.
    durationMin: 70
    hours: Daily 09:00-18:00
    bestTime: A clear afternoon, for the sea and hills from the roof.
    whyAlone: Le Corbusier's block is still lived in, and a lone visitor who signs in with the porter can ride the lift and roam its indoor street like a resident.
    safetyNote: Keep to the floors open to visitors, and avoid the boulevard as a match lets out.
  - id: marseille-petit-nice
    name: Au Petit Nice
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 43.2954
    lon: 5.3858
    address: 28 place Jean-Jaurès
    soloScore: 55
    socialScore: 70
    costLevel: 1
    costNote: Beer is at student rates; do not confuse it with the grand restaurant of the same name.
    durationMin: 90
    hours: Tue-Sat 11:00-02:00
    bestTime: Thursday at about 19:00, when the terrace is filling.
    whyAlone: Chairs on the big terrace get dragged from group to group all evening, and taking a spare one tends to come with the conversation.
    safetyNote: Loop your bag strap round your leg, as the terrace is open to the square.
