name: Riga
countryCode: LV
region: europe
lat: 56.9500
lon: 24.1100
timezone: Europe/Riga
tier: wanderer

places:
  - id: riga-folkklubs-ala
    name: Folkklubs Ala Pagrabs
    categoryId: music
    interestIds: [dancing, traditional-music, beer]
    lat: 56.9461
    lon: 24.1078
    address: Peldu iela 19
    soloScore: 51
    socialScore: 86
    costLevel: 2
    costNote: Latvian draught beer and a bowl of grey peas with bacon leave change from a modest budget.
    durationMin: 150
    hours: Daily 16:00-24:00
    bestTime: Wednesday, the customary night for called folk dances.
    whyAlone: On dance nights in this long brick cellar the steps are shown first and the circles swap partners, so anyone standing nearby gets pulled in.
    safetyNote: Decline if a new acquaintance suggests another Old Town bar, as padded-bill scams start that way.
    activityId: dancing
    difficulty: 1
  - id: riga-kanepes-kulturas-centrs
    name: Kaņepe Culture Centre
    localName: Kaņepes Kultūras centrs
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 56.9583
    lon: 24.1187
    address: Skolas iela 15
    soloScore: 57
    socialScore: 75
    costLevel: 2
    costNote: Many talks and gigs run on donations, leaving just the bar to pay.
    durationMin: 120
    hours: Wed-Sat 16:00-24:00
    bestTime: A summer evening, when the yard is fuller than the house.
    whyAlone: Art students and activists share mismatched benches in the yard of a peeling old house, and the night's debate or concert gives you something to ask about.
    safetyNote: Side streets here are dim with broken paving; Brīvības iela, two blocks off, has the transport.
  - id: riga-central-market
    name: Riga Central Market
    localName: Rīgas Centrāltirgus
    categoryId: markets
    interestIds: [local-markets, street-food, seafood]
    lat: 56.9440
    lon: 24.1150
    address: Nēģu iela 7
    soloScore: 82
    socialScore: 39
    costLevel: 1
    costNote: Rye bread, smoked sprats and pickles are sold in any amount, cash preferred.
    durationMin: 80
    hours: Daily 08:00-17:00
    bestTime: Saturday before eleven, beginning in the fish pavilion.
    whyAlone: Under the roofs of old Zeppelin hangars, the sauerkraut sellers hold out forkfuls to anyone who slows down, and lunch assembles itself.
    safetyNote: Pickpockets use the tunnels to the bus station, and the district behind is bleak after closing.
  - id: riga-lido-vermanitis
    name: Lido Vērmanītis
    categoryId: food
    interestIds: [local-classics]
    lat: 56.9528
    lon: 24.1199
    address: Elizabetes iela 65
    soloScore: 86
    socialScore: 17
    costLevel: 1
    costNote: Each item on the tray is rung up separately, down to the sauce.
    durationMin: 35
    hours: Daily 11:00-21:00
    bestTime: Just after the office lunch rush, while the pans are still being refilled.
    whyAlone: In this mock-farmhouse canteen you point at cold beetroot soup and dill potatoes, then carry your tray to a nook, with no waiter or Latvian needed.
    safetyNote: Dishes are only briefly labelled and sit side by side, which matters if you have an allergy.
  - id: riga-national-library
    name: National Library of Latvia
    localName: Latvijas Nacionālā bibliotēka
    categoryId: coffee
    interestIds: [libraries, architecture, viewpoints]
    lat: 56.9412
    lon: 24.0967
    address: Mūkusalas iela 3
    soloScore: 94
    socialScore: 12
    costLevel: 1
    costNote: Reception hands out visitor passes; keep a coin for the compulsory locker.
    durationMin: 70
    hours: Mon-Fri 10:00-19:00; Sat 10:00-17:00
    bestTime: Late afternoon, when the sun falls on the spires across the Daugava.
    whyAlone: The Castle of Light rises past a wall of books given by ordinary Latvians, to quiet desks with the best view of the old skyline.
    safetyNote: The Stone Bridge is bitterly exposed in winter, and any tram across it saves the walk.
  - id: riga-splendid-palace
    name: Splendid Palace
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 56.9535
    lon: 24.1196
    address: Elizabetes iela 61
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: An everyday film ticket buys a room as gilded as an opera house.
    durationMin: 120
    hours: Daily 12:00-22:00
    bestTime: Whichever screening is in the Lielā zāle, the large hall.
    whyAlone: The neo-rococo ceiling of 1923 gives you plenty to look at before the film, which plays in its own language with subtitles.
    safetyNote: The entrance is set back in a courtyard; afterwards go round Vērmane Garden instead of through it.
  - id: riga-art-nouveau-museum
    name: Riga Art Nouveau Museum
    localName: Rīgas Jūgendstila centrs
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 56.9596
    lon: 24.1082
    address: Alberta iela 12
    soloScore: 87
    socialScore: 22
    costLevel: 2
    costNote: Admission drops outside the summer season.
    durationMin: 60
    hours: Tue-Sun 10:00-18:00
    bestTime: Opening time, before coach parties reach Alberta iela.
    whyAlone: An architect's 1903 flat is small enough to feel like paying a call, and nobody hurries you from under its painted spiral staircase.
    safetyNote: During a thaw, icicles drop from the ornate façades, so respect any taped-off pavement.
  - id: riga-corner-house
    name: The Corner House
    localName: Stūra māja
    categoryId: history
    interestIds: [guided-walks, museums, memorials]
    lat: 56.9577
    lon: 24.1240
    address: Brīvības iela 61
    soloScore: 84
    socialScore: 26
    costLevel: 2
    costNote: The ground-floor display is by donation, and the cells need a tour ticket.
    durationMin: 90
    hours: Daily 10:30-17:30
    bestTime: The morning English tour, with nothing planned straight after.
    whyAlone: A guide leads you through the KGB's cells and exercise yard, left much as they were, and most people want silence when it ends.
    safetyNote: The basement is cramped and the route includes an execution room; tell the guide if you need to step out.
  - id: riga-labietis
    name: Labietis
    categoryId: bars
    interestIds: [beer]
    lat: 56.9653
    lon: 24.1304
    address: Aristida Briāna iela 9a
    soloScore: 71
    socialScore: 64
    costLevel: 2
    costNote: Small glasses make it affordable to work along the colour-coded taps.
    durationMin: 75
    hours: Mon 16:00-22:00; Tue-Sun 15:00-23:00
    bestTime: Early on a weeknight, when the bar staff can talk you through the herbs.
    whyAlone: The brewery flavours its beer with yarrow, juniper and meadowsweet, so everyone at the counter is guessing and comparing.
    safetyNote: It lies at the back of a rough-surfaced factory yard; trams run on Miera iela close by.
