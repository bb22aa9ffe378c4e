name: Siem Reap
otherNames: Angkor
countryCode: KH
region: asia
lat: 13.3555
lon: 103.8555
timezone: Asia/Phnom_Penh
tier: wanderer

places:
  - id: siem-reap-preah-khan
    name: Preah Khan
    localName: ប្រាសាទព្រះខ័ន
    categoryId: history
    interestIds: [architecture, ruins, sacred-sites]
    lat: 13.4620
    lon: 103.8716
    address: Grand Circuit, Angkor Archaeological Park
    soloScore: 90
    socialScore: 16
    costLevel: 4
    costNote: You need the Angkor pass, which is not sold at the temple; three days cost less than two singles.
    durationMin: 100
    hours: Daily 07:30-17:30
    bestTime: Half past seven, while the sunrise crowd is at breakfast.
    whyAlone: Step off the long central corridor and you are alone among fallen galleries and tree roots. Have your driver drop you at the east gate and wait at the west.
    safetyNote: Do not climb the rubble or enter propped doorways, where a fall could go unseen for a long time.

  - id: siem-reap-phare-circus
    name: Phare, the Cambodian Circus
    localName: សៀកហ្វារ
    categoryId: music
    interestIds: [theatre, live-music]
    lat: 13.3539
    lon: 103.8390
    address: Ring Road, south of Sok San Road
    soloScore: 83
    socialScore: 31
    costLevel: 3
    costNote: Side benches are the cheapest, and the profits fund an arts school in Battambang.
    durationMin: 90
    hours: Daily 17:30-21:30
    bestTime: Be there by half past seven for the eight o'clock show.
    whyAlone: Acrobats tell modern Cambodian stories in a tent so small that every bench is close, and ushers can usually fit one more person near the front.
    safetyNote: The ring road is too dark to walk back along, so fix a return tuk-tuk before you go in.

  - id: siem-reap-angkor-national-museum
    name: Angkor National Museum
    localName: សារមន្ទីរជាតិអង្គរ
    categoryId: art
    interestIds: [museums, ruins]
    lat: 13.3667
    lon: 103.8602
    address: 968 Charles de Gaulle Road
    soloScore: 91
    socialScore: 10
    costLevel: 3
    costNote: Admission is steep for Cambodia, though less than a day with a private temple guide.
    durationMin: 110
    hours: Daily 08:30-18:00
    bestTime: The afternoon before your first day among the temples.
    whyAlone: With nobody to split a guide's fee, these cool galleries are the way to learn your Vishnu from your Shiva, starting in a room of a thousand Buddhas.
    safetyNote: Bags must be left at the cloakroom, so take out your cash and passport first.

  - id: siem-reap-haven
    name: Haven
    categoryId: food
    interestIds: [local-classics, plant-based]
    lat: 13.3497
    lon: 103.8608
    address: Chocolate Road, Wat Damnak
    soloScore: 76
    socialScore: 30
    costLevel: 2
    costNote: Mains are mid-range for the town and pay for the apprentices' training.
    durationMin: 70
    hours: Mon-Sat 11:30-14:30, 17:30-21:30
    bestTime: Lunch for a walk-in table, since high-season dinners book out.
    whyAlone: Young trainees serve fish amok in single portions in a shaded garden, and a guest on their own gets plenty of their careful attention.
    safetyNote: Lanes south of Wat Damnak have few lights and loose dogs, so ride back after dinner.

  - id: siem-reap-miss-wong
    name: Miss Wong
    categoryId: bars
    interestIds: [cocktails]
    lat: 13.3543
    lon: 103.8584
    address: Street 26, Wat Bo
    soloScore: 77
    socialScore: 54
    costLevel: 3
    costNote: House-infused cocktails are several times a Pub Street beer, and worth sipping.
    durationMin: 75
    hours: Daily 18:00-24:00
    bestTime: Eight or so, with a basket of dumplings at the counter.
    whyAlone: Red lacquer, lanterns and low music recall 1920s Shanghai, and it stays quiet enough to read or to talk to the bartender.
    safetyNote: In the tuk-tuk home, keep your bag between your feet and away from the open sides.

  - id: siem-reap-angkor-what-bar
    name: Angkor What? Bar
    categoryId: bars
    interestIds: [beer, clubs]
    lat: 13.3549
    lon: 103.8548
    address: Street 8 (Pub Street)
    soloScore: 41
    socialScore: 79
    costLevel: 2
    costNote: Draught beer is very cheap, and the buckets are priced for sharing.
    durationMin: 100
    hours: Daily 17:00-03:00
    bestTime: From nine, on a night with no temple sunrise to follow.
    whyAlone: The bar that started Pub Street in 1998 is covered in backpackers' graffiti, and its dancing spills into the road where anyone can join.
    safetyNote: Stick to drinks opened in front of you, and treat a stranger's sudden hug as an attempt on your pockets.

  - id: siem-reap-tigre-de-papier
    name: Le Tigre de Papier cooking class
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 13.3546
    lon: 103.8546
    address: Street 8 (Pub Street)
    soloScore: 62
    socialScore: 83
    costLevel: 2
    costNote: The lesson costs little more than ordering the same three courses downstairs.
    durationMin: 180
    hours: Daily 10:00-20:00
    bestTime: The one o'clock class, which fills the hours too hot for temples.
    whyAlone: Each person picks their own starter and main, walks round the Old Market with the group, and pounds lemongrass paste at a common bench before all eat together.
    safetyNote: The Old Market's fish aisle is wet underfoot, so leave smooth flip-flops behind.
    activityId: cooking
    difficulty: 1

  - id: siem-reap-artisans-angkor
    name: Artisans Angkor
    categoryId: markets
    interestIds: [workshops, crafts]
    lat: 13.3526
    lon: 103.8518
    address: Stung Thmey Street
    soloScore: 82
    socialScore: 33
    costLevel: 1
    costNote: Walking through the workshops is free; the showroom at the end has fixed, high prices.
    durationMin: 50
    hours: Daily 08:00-17:00
    bestTime: A weekday morning, when the most benches are occupied.
    whyAlone: Carvers and lacquer workers trained from the villages work in open rooms, and a lone visitor can stand at one elbow long enough to see a face come out of sandstone.
    safetyNote: Chips and dust fly in the stone room, so keep a step back if you wear contact lenses.

  - id: siem-reap-peace-cafe
    name: Peace Café
    categoryId: baths
    interestIds: [quiet-places, yoga, plant-based]
    lat: 13.3685
    lon: 103.8638
    address: River Road, east bank, near Wat Preah An Kau Saa
    soloScore: 89
    socialScore: 43
    costLevel: 2
    costNote: Yoga is paid class by class, at about the cost of lunch in the garden.
    durationMin: 120
    hours: Daily 07:30-20:00
    bestTime: The morning class on a rest day between temple circuits.
    whyAlone: A gentle drop-in class loosens legs stiff from temple stairs, and the vegetarian garden has deep chairs where people stay for hours unbothered.
    safetyNote: Mosquitoes come up from the river towards dusk, so cover your ankles.
    activityId: yoga
    difficulty: 1
