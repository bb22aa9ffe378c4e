name: Phuket
countryCode: TH
region: asia
lat: 7.8848
lon: 98.3890
timezone: Asia/Bangkok
tier: wanderer

places:
  - id: phuket-mee-ton-poe
    name: Mee Ton Poe
    localName: หมี่ต้นโพธิ์
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 7.8800
    lon: 98.3921
    address: Phuket Road, at the clock tower roundabout
    soloScore: 87
    socialScore: 23
    costLevel: 1
    costNote: Townspeople's prices apply, about a third of what noodles fetch by the beaches.
    durationMin: 35
    hours: Daily 10:00-18:00
    bestTime: Half past one, once the office lunch rush has cleared.
    whyAlone: Hokkien noodles have been fried by this roundabout since the 1940s, a plate at a time, with a soft egg on top and no need to order anything else.
    safetyNote: Scooters cut the roundabout from every side, so cross a little way up one of the approach roads.

  - id: phuket-go-benz
    name: Go Benz
    localName: โกเบนซ์ ข้าวต้มแห้ง
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 7.8845
    lon: 98.3822
    address: Krabi Road, at the corner of Patiphat Road
    soloScore: 83
    socialScore: 30
    costLevel: 1
    costNote: Even with an extra plate of crackling the bill stays in small-note territory.
    durationMin: 50
    hours: Daily 19:00-00:30
    bestTime: Early in the evening, before the crisp pork goes; it shuts on Buddhist holy days.
    whyAlone: The town's favourite late supper is a bowl of dry rice porridge with peppery pork broth on the side, built for one and eaten without ceremony.
    safetyNote: The queue stands at the edge of a busy junction, and Krabi Road is dim on the walk back to the old town.

  - id: phuket-tiger-muay-thai
    name: Tiger Muay Thai
    localName: ไทเกอร์ มวยไทย
    categoryId: sport
    interestIds: [drop-in-sport, martial-arts]
    lat: 7.8562
    lon: 98.3432
    address: 7/35 Moo 5, Soi Ta-iad, Chalong
    soloScore: 63
    socialScore: 81
    costLevel: 3
    costNote: A weekly pass soon beats drop-in rates, and you will need gloves and wraps.
    durationMin: 120
    hours: Mon-Sat 07:00-19:00
    bestTime: The morning session, when the open-sided rings are coolest.
    whyAlone: Most of this huge camp came alone, and drills pair you off at once. Classes are split by level, and those with the basics already get the most from the sparring.
    safetyNote: Wash and cover every graze straight after class, as skin infections spread fast on tropical mats.
    activityId: martial-arts
    difficulty: 2

  - id: phuket-sea-bees-diving
    name: Sea Bees Diving
    categoryId: sport
    interestIds: [outdoors, diving, boats]
    lat: 7.8222
    lon: 98.3415
    address: 1/3 Moo 9, Viset Road, Chalong
    soloScore: 58
    socialScore: 86
    costLevel: 4
    costNote: Day boats include meals and tanks, with kit hire added separately.
    durationMin: 540
    hours: Daily 08:00-18:00
    bestTime: November to April, on a day the boat goes to Shark Point and the King Cruiser wreck.
    whyAlone: Certified divers without a buddy are matched by experience, and the long run out from Chalong on the yellow boat is spent round a shared breakfast.
    safetyNote: Currents at the wreck can be strong; be honest about your logbook and leave a full day before flying.
    activityId: diving
    difficulty: 2

  - id: phuket-thai-hua-museum
    name: Phuket Thai Hua Museum
    localName: พิพิธภัณฑ์ภูเก็ตไทยหัว
    categoryId: art
    interestIds: [museums, architecture]
    lat: 7.8854
    lon: 98.3866
    address: 28 Krabi Road, Phuket Town
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: Foreigners pay a higher rate than Thais, roughly that of a café lunch.
    durationMin: 60
    hours: Daily 09:00-17:00
    bestTime: Before walking the old town, since it explains the shophouses you are about to see.
    whyAlone: The classrooms of a 1930s Chinese school tell how tin brought Hokkien migrants here, mostly through panels and films that reward an unhurried reader.
    safetyNote: The covered walkways outside change level at nearly every doorway, so watch your feet.

  - id: phuket-lard-yai
    name: Lard Yai Sunday walking street
    localName: หลาดใหญ่
    categoryId: markets
    interestIds: [local-markets, night-markets, street-food]
    lat: 7.8848
    lon: 98.3893
    address: Thalang Road, Phuket Town
    soloScore: 79
    socialScore: 40
    costLevel: 1
    costNote: Snacks are sold by the piece, so a pocket of small change goes a long way.
    durationMin: 90
    hours: Sun 16:00-22:00
    bestTime: Five o'clock, to see the façades in daylight and then lit up.
    whyAlone: Dinner is eaten on the move between two rows of tin-boom shophouses, and one person slips through the crowd to the buskers far faster than a pair.
    safetyNote: By seven the street is shoulder to shoulder; Soi Romanee is the quickest way out of the crush.

  - id: phuket-nai-harn-beach
    name: Nai Harn Beach
    localName: หาดในหาน
    categoryId: nature
    interestIds: [waterfronts, swimming]
    lat: 7.7755
    lon: 98.3058
    address: Nai Harn, Rawai
    soloScore: 77
    socialScore: 28
    costLevel: 1
    costNote: Shade under the casuarinas is free, and the blue bus from town costs far less than a taxi.
    durationMin: 180
    hours: Daily 07:00-18:30
    bestTime: Mornings from December to March, when the bay lies flat.
    whyAlone: A monastery holds much of the land behind the sand, which has kept the bar strips away and left a shore quiet enough for a whole novel.
    safetyNote: Rip currents drown people here from May to October, so never go in when the red flags are up.

  - id: phuket-sinbi-muay-thai
    name: Sinbi Muay Thai
    localName: สินบีมวยไทย
    categoryId: sport
    interestIds: [drop-in-sport, martial-arts]
    lat: 7.7968
    lon: 98.3295
    address: Off Sai Yuan Road, Rawai
    soloScore: 62
    socialScore: 78
    costLevel: 2
    costNote: You can pay for one class before deciding on a week of them.
    durationMin: 100
    hours: Mon-Sat 07:30-18:00
    bestTime: Early in your stay, so that sore shins get a beach day afterwards.
    whyAlone: This Rawai camp starts newcomers on stance and guard, with a Thai trainer holding the pads, so you need bring neither a partner nor any experience.
    safetyNote: The gym is open to the heat, so take electrolytes and sit out a round at the first dizziness.
    activityId: martial-arts
    difficulty: 1

  - id: phuket-timber-hut
    name: Timber Hut
    localName: ทิมเบอร์ ฮัท
    categoryId: music
    interestIds: [live-music, local-bars]
    lat: 7.8876
    lon: 98.3876
    address: 118/1 Yaowarat Road, Phuket Town
    soloScore: 47
    socialScore: 72
    costLevel: 2
    costNote: Locals split a bottle of whisky, but beer is sold singly and there is no door charge.
    durationMin: 120
    hours: Daily 20:00-02:00
    bestTime: After ten, once the house band has the room singing Thai rock.
    whyAlone: Townspeople have packed this two-storey wooden pub since 1990, standing so close that the next table tends to clink glasses with a lone foreigner.
    safetyNote: The hill roads back to the beaches are deadly on a scooter at night, so take a car or sleep in town.
