name: Chiang Mai
countryCode: TH
region: asia
lat: 18.79
lon: 98.985
timezone: Asia/Bangkok
tier: wanderer

places:
  - id: chiang-mai-khao-soi-khun-yai
    name: Khao Soi Khun Yai
    localName: ข้าวซอยคุณยาย
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 18.7954
    lon: 98.9832
    address: Sri Poom Road, next to Wat Monthian
    soloScore: 88
    socialScore: 37
    costLevel: 1
    costNote: Bowls are small and cheap enough that ordering a second is usual.
    durationMin: 30
    hours: Mon-Sat 10:00-14:00
    bestTime: Before half past eleven, because the pot often runs out ahead of closing.
    whyAlone: The main decision in this yard between two temples is which meat goes in your curry noodles, and a single seat under the tin roof frees up quickly.
    safetyNote: The gateway opens straight on to the fast one-way moat road, so look before stepping out.

  - id: chiang-mai-chang-phueak-market
    name: Chang Phueak Gate night market
    localName: ตลาดโต้รุ่งประตูช้างเผือก
    categoryId: food
    interestIds: [street-food, night-markets]
    lat: 18.7961
    lon: 98.9854
    address: Manee Nopparat Road, outside the north gate
    soloScore: 84
    socialScore: 35
    costLevel: 1
    costNote: Pay each stall in cash as you go; three stops still make a very cheap dinner.
    durationMin: 45
    hours: Daily 17:00-23:00
    bestTime: Around seven, leaving time to cross the moat for the jazz.
    whyAlone: Stewed pork leg on rice arrives within a minute of sitting down, and plenty of the other stools hold one commuter with a helmet beside the plate.
    safetyNote: Use the signalled crossing at the gate, and wait until the scooters have really stopped.

  - id: chiang-mai-north-gate-jazz
    name: North Gate Jazz Co-Op
    localName: นอร์ทเกต แจ๊ส
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 18.7952
    lon: 98.9870
    address: 91/1-2 Sri Poom Road
    soloScore: 64
    socialScore: 80
    costLevel: 2
    costNote: Buy a drink at the bar and put something in the musicians' box.
    durationMin: 120
    hours: Daily 19:30-24:00
    bestTime: Tuesday's open jam, when passing musicians sit in with the house players.
    whyAlone: The room holds a fraction of the audience, so most people stand on the pavement with a beer and fall into talk between numbers.
    safetyNote: The back of the crowd ends up in the carriageway; find a spot on the building's side of the kerb.

  - id: chiang-mai-asia-scenic
    name: Asia Scenic Thai Cooking School
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 18.7896
    lon: 98.9910
    address: 31 Rachadamnoen Soi 5
    soloScore: 61
    socialScore: 88
    costLevel: 3
    costNote: Pick-up near the old town, the market visit and a recipe book are part of the fee.
    durationMin: 240
    hours: Daily 09:00-21:00
    bestTime: The evening course in town, on a night when you would like a table of company.
    whyAlone: Everyone chooses different dishes, so after picking herbs in the kitchen garden the table spends the meal tasting one another's curries.
    safetyNote: Chilli flies out of the stone mortars, so shield your eyes with your free hand as you pound.
    activityId: cooking
    difficulty: 1

  - id: chiang-mai-wat-umong
    name: Wat Umong
    localName: วัดอุโมงค์
    categoryId: baths
    interestIds: [quiet-places, meditation, sacred-sites]
    lat: 18.7832
    lon: 98.9513
    address: 135 Moo 10, Suthep
    soloScore: 95
    socialScore: 14
    costLevel: 1
    costNote: A visit costs next to nothing, and retreatants pay a small daily sum for bed and meals.
    durationMin: 120
    hours: Daily 08:30-16:00
    bestTime: Half past eight, which is also when the meditation centre registers new arrivals.
    whyAlone: You can sit undisturbed in the brick tunnels or by the forest pond. The centre's stays of three days or more are largely self-directed and suit those who already practise.
    safetyNote: Daytime mosquitoes in these woods can carry dengue, so put on repellent before you sit still.
    activityId: meditation
    difficulty: 2

  - id: chiang-mai-monks-trail
    name: Monk's Trail to Wat Pha Lat
    localName: ทางเดินขึ้นวัดผาลาด
    categoryId: sport
    interestIds: [hiking, sacred-sites, viewpoints]
    lat: 18.7976
    lon: 98.9422
    address: Trailhead beyond the west end of Suthep Road
    soloScore: 80
    socialScore: 36
    costLevel: 1
    costNote: Carry cash for the ride out and for a national park fee at the trailhead.
    durationMin: 150
    hours: Daily 06:00-17:00
    bestTime: Start by seven between November and January, before the smoke season.
    whyAlone: A well-trodden 45-minute climb ends at a mossy temple beside a waterfall, where lone walkers sit on the rocks and look back at the city.
    safetyNote: The slabs by the waterfall are slick when wet, and the path is unlit, so be down well before dusk.
    activityId: hiking
    difficulty: 1

  - id: chiang-mai-akha-ama-phrasingh
    name: Akha Ama Coffee Phrasingh
    localName: อาข่า อ่ามา พระสิงห์
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 18.7884
    lon: 98.9833
    address: Rachadamnoen Road, near Wat Phra Singh
    soloScore: 87
    socialScore: 33
    costLevel: 2
    costNote: Cups are modestly priced for the quality, and the takings support the growers' village.
    durationMin: 50
    hours: Daily 08:00-17:30
    bestTime: Opening time, straight after an early look round Wat Phra Singh.
    whyAlone: The beans come from Akha family farms in the Chiang Rai hills, and the brick mezzanine has perches made for one cup and a notebook.
    safetyNote: The street closes to traffic for the market on Sunday afternoons, so move a parked scooter before then.

  - id: chiang-mai-maiiam
    name: MAIIAM Contemporary Art Museum
    localName: พิพิธภัณฑ์ศิลปะร่วมสมัยใหม่เอี่ยม
    categoryId: art
    interestIds: [museums, contemporary-art]
    lat: 18.7571
    lon: 99.0936
    address: 122 Moo 7, Ton Pao, San Kamphaeng
    soloScore: 92
    socialScore: 15
    costLevel: 2
    costNote: A taxi out costs more than admission; the white shared truck from Warorot Market is far less.
    durationMin: 90
    hours: Mon,Fri-Sun 10:00-18:00
    bestTime: A Friday or Monday afternoon, when the galleries are at their emptiest.
    whyAlone: Behind a wall of mirror tiles, a former warehouse shows political Thai art and long video pieces that you can watch to the end with nobody waiting.
    safetyNote: Cars are scarce this far out at closing time, so order yours before you leave the building.

  - id: chiang-mai-un-irish-pub
    name: U.N. Irish Pub
    categoryId: bars
    interestIds: [beer, games, live-sport]
    lat: 18.7909
    lon: 98.9915
    address: 24 Ratvithi Road
    soloScore: 56
    socialScore: 73
    costLevel: 2
    costNote: Thai lager is about half the price of the imported stout.
    durationMin: 120
    hours: Daily 10:00-23:30
    bestTime: Thursday evening, early enough to find a team for the quiz.
    whyAlone: Long-term residents have fought over the weekly quiz here for years, and a team that is a player short will usually pull up a chair.
    safetyNote: The cluster of clubs further along Ratvithi Road sees fights at closing time, so head home the other way.

meetups:
  - id: chiang-mai-monk-chat
    title: Monk Chat at Wat Suan Dok
    type: language
    venue: Monk Chat office, in the grounds of Wat Suan Dok, Suthep Road
    lat: 18.7872
    lon: 98.9680
    rrule: FREQ=WEEKLY;BYDAY=MO,WE,FR
    startDate: 2026-01-05
    startLocal: 17:00
    durationMin: 120
    expectations: Student monks practise their English and answer whatever you ask about their lives. Cover shoulders and knees; women should not touch a monk. It may pause on Buddhist holidays.
    active: true
