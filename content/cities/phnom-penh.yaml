name: Phnom Penh
countryCode: KH
region: asia
lat: 11.5640
lon: 104.9285
timezone: Asia/Phnom_Penh
tier: wanderer

places:
  - id: phnom-penh-tuol-sleng
    name: Tuol Sleng Genocide Museum
    localName: សារមន្ទីរឧក្រិដ្ឋកម្មប្រល័យពូជសាសន៍ទួលស្លែង
    categoryId: history
    interestIds: [museums, memorials]
    lat: 11.5494
    lon: 104.9177
    address: Street 113, at Street 350
    soloScore: 91
    socialScore: 6
    costLevel: 2
    costNote: The audio guide doubles the entry fee and should not be skipped.
    durationMin: 150
    hours: Daily 08:00-17:00
    bestTime: First thing, with nothing demanding planned for the afternoon.
    whyAlone: Everyone walks through the school that became the S-21 prison in headphones, and the courtyard benches let you stop for as long as you need.
    safetyNote: The testimony and photographs are harrowing; the narration warns you before the worst rooms.

  - id: phnom-penh-national-museum
    name: National Museum of Cambodia
    localName: សារមន្ទីរជាតិ
    categoryId: art
    interestIds: [museums, architecture]
    lat: 11.5657
    lon: 104.9291
    address: Street 13, at Street 178
    soloScore: 90
    socialScore: 14
    costLevel: 2
    costNote: Foreign adults pay a flat rate, with guides hired separately at the door.
    durationMin: 90
    hours: Daily 08:00-17:00
    bestTime: Before ten, as the open galleries have no air conditioning.
    whyAlone: Four red pavilions of Angkor's finest statues open on to lotus ponds, so you can alternate ten minutes of looking with ten of sitting.
    safetyNote: Walk on if a friendly stranger nearby invites you home to meet a relative; it leads to a rigged card game.

  - id: phnom-penh-davids-noodles
    name: David's Homemade Noodles
    categoryId: food
    interestIds: [street-food, noodles]
    lat: 11.5668
    lon: 104.9293
    address: Street 13, near Wat Ounalom
    soloScore: 84
    socialScore: 32
    costLevel: 2
    costNote: Soup and a plate of dumplings come to less than one main on the quay.
    durationMin: 40
    hours: Daily 10:00-22:00
    bestTime: Early evening, after a walk along the river.
    whyAlone: Your noodles are swung and pulled by hand at the front of the shop, so a pavement table comes with its own show while you wait.
    safetyNote: At the outside tables, keep your phone in a pocket and out of reach of passing motorbikes.

  - id: phnom-penh-bassac-lane
    name: Bassac Lane
    localName: ផ្លូវបាសាក់ឡេន
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 11.5530
    lon: 104.9298
    address: Off Street 308, Tonle Bassac
    soloScore: 58
    socialScore: 78
    costLevel: 3
    costNote: Cocktails are at the city's upper end unless you catch an early happy hour.
    durationMin: 120
    hours: Daily 17:00-24:00
    bestTime: Thursday or Friday at about eight, when the after-work crowd fills the alley.
    whyAlone: The bars in this alley are each about the size of a bedroom, so drinkers overflow into one shared lane and groups mix without trying.
    safetyNote: Order a tuk-tuk by app from Street 308 instead of walking, as bag snatchers work the boulevards late.

  - id: phnom-penh-russian-market
    name: Russian Market
    localName: ផ្សារទួលទំពូង
    categoryId: markets
    interestIds: [local-markets, street-food, crafts]
    lat: 11.5406
    lon: 104.9148
    address: Street 163, at Street 444, Toul Tom Poung
    soloScore: 79
    socialScore: 42
    costLevel: 1
    costNote: Bargain gently for silk and factory overruns, and expect change in riel.
    durationMin: 75
    hours: Daily 06:00-17:00
    bestTime: Eight, for noodles and iced coffee before the tin roof heats up.
    whyAlone: The aisles run from carvings to motorbike parts and are too tight for two abreast, with a row of one-stool-at-a-time food counters in the middle.
    safetyNote: Check any dollar notes you are handed, since torn ones are refused everywhere else.

  - id: phnom-penh-olympic-stadium
    name: Olympic Stadium
    localName: ពហុកីឡដ្ឋានជាតិអូឡាំពិក
    categoryId: sport
    interestIds: [drop-in-sport, architecture]
    lat: 11.5583
    lon: 104.9121
    address: Sihanouk Boulevard, at Monireth Boulevard
    soloScore: 78
    socialScore: 52
    costLevel: 1
    costNote: Aerobics leaders collect a small riel note from whoever joins the line.
    durationMin: 75
    bestTime: Five in the afternoon, when the sound systems start along the top of the terraces.
    whyAlone: The rim of this 1960s modernist bowl turns into a string of open-air dance workouts at sunset, and you join one simply by standing at the back.
    safetyNote: There are no lockers and the outer grounds are dark, so bring little and leave with the crowd.

  - id: phnom-penh-la-table-khmere
    name: La Table Khmère cooking class
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 11.5548
    lon: 104.9250
    address: 11E Street 278, Boeung Keng Kang
    soloScore: 62
    socialScore: 84
    costLevel: 3
    costNote: Afternoon classes leave out the market and are slightly cheaper.
    durationMin: 210
    hours: Daily 09:00-18:00
    bestTime: Nine in the morning, to shop for the ingredients with the chef.
    whyAlone: Folding a banana-leaf cup for fish amok defeats most people at first, and the class is laughing together well before it sits down to eat.
    safetyNote: Fermented fish and shrimp paste hide in the base of most dishes, so flag allergies in advance.
    activityId: cooking
    difficulty: 1

  - id: phnom-penh-bophana-center
    name: Bophana Center
    localName: មជ្ឈមណ្ឌលបុប្ផាណា
    categoryId: music
    interestIds: [cinema, libraries]
    lat: 11.5620
    lon: 104.9215
    address: 64 Street 200
    soloScore: 95
    socialScore: 18
    costLevel: 1
    costNote: Anyone may use the archive without paying.
    durationMin: 90
    hours: Mon-Fri 08:00-12:00, 14:00-18:00; Sat 14:00-18:00
    bestTime: Saturday afternoon, when there is often a public screening as well.
    whyAlone: You get a screen and headphones to roam what survives of Cambodia's films, newsreels and 1960s pop, following your own curiosity.
    safetyNote: Parked cars block the pavements of Street 200, so walk facing the traffic with your bag on the wall side.

  - id: phnom-penh-wat-langka
    name: Wat Langka
    localName: វត្តលង្កា
    categoryId: baths
    interestIds: [quiet-places, meditation, sacred-sites]
    lat: 11.5556
    lon: 104.9272
    address: Street 51, at Sihanouk Boulevard
    soloScore: 96
    socialScore: 17
    costLevel: 1
    costNote: Sittings are free of charge, and cushions are laid out for you.
    durationMin: 60
    hours: Mon,Thu,Sat 18:00-19:00; Sun 08:30-09:30
    bestTime: Ten minutes before an evening sitting, to settle while it is still light.
    whyAlone: The upstairs hall opens four times a week for an hour of silent, mostly unguided meditation, which is easiest if you have sat before.
    safetyNote: Keep valuables beside your cushion, not with your shoes on the steps.
    activityId: meditation
    difficulty: 2
