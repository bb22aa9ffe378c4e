name: Antalya
countryCode: TR
region: middle-east-caucasus
lat: 36.8853
lon: 30.7056
timezone: Europe/Istanbul
tier: wanderer

places:
  - id: antalya-termessos
    name: Termessos
    categoryId: history
    interestIds: [hiking, ruins]
    lat: 36.9825
    lon: 30.4646
    address: Güllük Dağı National Park, off the Korkuteli road
    soloScore: 74
    socialScore: 14
    costLevel: 3
    costNote: Entry is cheap; the expense is a taxi that waits, since buses stop nine kilometres below.
    durationMin: 270
    hours: Daily 08:30-17:00
    bestTime: A dry morning in spring or autumn; last entry is well before closing.
    whyAlone: The mountain city that Alexander gave up on is too steep for coach parties, so you may have its cliff-edge theatre and tumbled tombs entirely to yourself.
    safetyNote: Open cisterns lie beside the rubble paths and signal is weak; carry water and give your driver a return time.
    activityId: hiking
    difficulty: 2

  - id: antalya-topcu-kebap
    name: Topçu Kebap
    categoryId: food
    interestIds: [local-classics]
    lat: 36.8878
    lon: 30.7053
    address: Kazım Özalp Caddesi 21, Muratpaşa
    soloScore: 81
    socialScore: 22
    costLevel: 2
    costNote: Köfte and piyaz is the standard order, and the pumpkin dessert adds little.
    durationMin: 45
    hours: Daily 11:00-21:00
    bestTime: After 14:00, when the shopkeepers' lunch rush is over.
    whyAlone: A brisk grill house dating from 1885 where market traders eat by themselves. Antalya's tahini-dressed bean salad lands within minutes of your sitting down.
    safetyNote: The piyaz is full of sesame and topped with egg; mind the tram when crossing back to the clock tower.

  - id: antalya-sefa-hamam
    name: Sefa Hamam
    localName: Sefa Hamamı
    categoryId: baths
    interestIds: [bathhouses]
    lat: 36.8849
    lon: 30.7074
    address: Kocatepe Sokak 32, Kaleiçi
    soloScore: 87
    socialScore: 23
    costLevel: 2
    costNote: Packages are often quoted in euros, and the oil massage is the part you can drop.
    durationMin: 90
    hours: Daily 10:00-21:00
    bestTime: At the start of your stay, since the scrub takes a tan off with it.
    whyAlone: A small medieval bath inside the old town, where you are passed from hot stone to scrub to tea without needing to say a thing.
    safetyNote: Sessions can be mixed, so ask beforehand if you want an attendant of your own sex.

  - id: antalya-kaleici-museum
    name: Suna and İnan Kıraç Kaleiçi Museum
    localName: Suna ve İnan Kıraç Kaleiçi Müzesi
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 36.8843
    lon: 30.7078
    address: Kocatepe Sokak 25, Kaleiçi
    soloScore: 91
    socialScore: 9
    costLevel: 1
    costNote: Admission is a token sum by the standards of the old town.
    durationMin: 45
    hours: Mon,Tue 09:00-18:00; Thu-Sun 09:00-18:00
    bestTime: The heat of early afternoon, when the stone church stays cool.
    whyAlone: You may well be the only visitor to this Ottoman house and the Greek church hidden in its garden, which is lined with eccentric Çanakkale pottery.
    safetyNote: The pebble-mosaic floor and polished stairs are awkward in flip-flops.

  - id: antalya-karaalioglu-park
    name: Karaalioğlu Park
    localName: Karaalioğlu Parkı
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 36.8792
    lon: 30.7062
    address: Park Sokak, Kılınçarslan
    soloScore: 83
    socialScore: 26
    costLevel: 1
    costNote: There are no gates or tickets, just carts selling corn and tea.
    durationMin: 60
    hours: Daily 07:00-22:00
    bestTime: The half hour before the sun drops behind the Bey Mountains.
    whyAlone: Three clifftop terraces face the mountains across the gulf, and at dusk the wall is lined with people who have come simply to stare, each with a park cat nearby.
    safetyNote: Stay behind the wall, as the cliff edge is soft rock with a 30-metre drop.

  - id: antalya-geyikbayiri
    name: Geyikbayırı crags and JoSiTo camp
    localName: JoSiTo
    categoryId: sport
    interestIds: [outdoors, climbing]
    lat: 36.8750
    lon: 30.4870
    address: Geyikbayırı, Konyaaltı
    soloScore: 48
    socialScore: 86
    costLevel: 2
    costNote: The rock costs nothing; allow for the guidebook, the ride up and a bed or pitch.
    durationMin: 420
    hours: Daily 08:00-18:00
    bestTime: October to April; the camps largely shut in the summer heat.
    whyAlone: More than a thousand bolted limestone routes, at their best on steep tufas. Climbers turn up singly at the camp and pair off over breakfast.
    safetyNote: Watch a new partner belay on something easy first, wear a helmet, and fix your ride back as buses are scarce.
    activityId: climbing
    difficulty: 3

  - id: antalya-konyaalti-beach
    name: Konyaaltı Beach
    localName: Konyaaltı Plajı
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: 36.8625
    lon: 30.6464
    address: Akdeniz Bulvarı, Konyaaltı
    soloScore: 77
    socialScore: 30
    costLevel: 1
    costNote: The shingle and the showers are public, so you pay only if you want a lounger.
    durationMin: 120
    hours: Daily 07:00-19:00
    bestTime: Before 09:00, ahead of the sea breeze; the water stays warm into November.
    whyAlone: Residents cross the road for a solitary morning swim under the mountains, and with kilometres of pebbles there is always a stretch away from the family picnics.
    safetyNote: The bottom drops away within a few steps, so swim near a staffed lifeguard tower and leave valuables behind.
    activityId: swimming
    difficulty: 2

  - id: antalya-edinburgh-social-house
    name: Edinburgh Social House
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 36.8824
    lon: 30.7056
    address: Kaleiçi, near the Şehzade Korkut Mosque
    soloScore: 54
    socialScore: 70
    costLevel: 3
    costNote: Turkish draught is far cheaper than the imported bottles.
    durationMin: 90
    hours: Daily 12:00-02:00
    bestTime: Around 20:00, before the music drowns out talk.
    whyAlone: A British-style pub among the old town's couples-and-candles restaurants. The crowd is young locals and foreign residents, sitting close enough for one pint to turn into a conversation.
    safetyNote: Pay as you go, and decline any invitation to carry on at a nightclub you have not chosen.
