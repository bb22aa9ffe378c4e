name: Delhi
otherNames: New Delhi
countryCode: IN
region: asia
lat: 28.6315
lon: 77.2167
timezone: Asia/Kolkata
tier: wanderer

places:
  - id: delhi-andhra-bhavan-canteen
    name: Andhra Bhavan Canteen
    localName: आंध्र भवन कैंटीन
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 28.6173
    lon: 77.2255
    address: 1 Ashoka Road
    soloScore: 84
    socialScore: 41
    costLevel: 1
    costNote: Pay first for a thali with refills; mutton fry and other meat sides are extra.
    durationMin: 40
    hours: Daily 08:00-10:30, 12:00-15:00, 19:30-22:00
    bestTime: The start of dinner service, or Sunday lunch if you will queue for biryani.
    whyAlone: The floor manager shouts token numbers and fills every empty chair, so a lone diner is soon eating among civil servants.
    safetyNote: The government avenues around it are deserted by nine; order a cab from inside the gate.

  - id: delhi-bangla-sahib-kitchen
    name: Gurdwara Bangla Sahib kitchen
    localName: गुरुद्वारा बंगला साहिब
    categoryId: history
    interestIds: [shared-tables, sacred-sites]
    lat: 28.6264
    lon: 77.2091
    address: Ashoka Road, at Baba Kharak Singh Marg
    soloScore: 63
    socialScore: 81
    costLevel: 1
    costNote: Nothing is asked for the shoe store, the headscarf or the meal.
    durationMin: 100
    hours: Daily 09:00-21:00
    bestTime: Late afternoon, to help with dinner and then see the dome lit over the pool.
    whyAlone: Ask to do seva and you are handed a rolling pin and a place at the low chapati table, where your neighbours will correct your circles.
    safetyNote: You work barefoot near griddles and wet marble; tobacco must not be brought into the grounds.

  - id: delhi-salaam-baalak-city-walk
    name: Salaam Baalak Trust City Walk
    localName: सलाम बालक ट्रस्ट
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 28.6398
    lon: 77.2180
    address: Chelmsford Road, Paharganj; the meeting point comes with your booking
    soloScore: 67
    socialScore: 86
    costLevel: 2
    costNote: The set donation goes to the trust's shelters for street children.
    durationMin: 120
    hours: Mon-Sat 10:00-12:00
    bestTime: Reserve it for your first morning, to learn how the lanes by the station work.
    whyAlone: Guides who once lived on these streets lead a few people through Paharganj, tell their own story and want your questions.
    safetyNote: Touts near New Delhi station claim that things are cancelled or closed; ring the trust and believe nobody else.

  - id: delhi-sunder-nursery
    name: Sunder Nursery
    localName: सुंदर नर्सरी
    categoryId: nature
    interestIds: [parks, ruins, wildlife]
    lat: 28.5965
    lon: 77.2453
    address: Bharat Scouts and Guides Marg, Nizamuddin
    soloScore: 88
    socialScore: 19
    costLevel: 1
    costNote: The ticket is a fraction of the one for Humayun's Tomb across the road.
    durationMin: 110
    hours: Daily 07:00-18:00
    bestTime: A February afternoon, when the flower beds are at their fullest.
    whyAlone: A ticket gate keeps the hawkers out, making this one of the few places in Delhi to read undisturbed beside a Mughal tomb, with peacocks passing.
    safetyNote: Check the air quality from November to January, and leave the wooded back section before dusk.

  - id: delhi-crafts-museum
    name: National Crafts Museum
    localName: राष्ट्रीय शिल्प संग्रहालय
    categoryId: art
    interestIds: [museums, crafts, design]
    lat: 28.6137
    lon: 77.2421
    address: Bhairon Marg, Pragati Maidan
    soloScore: 90
    socialScore: 34
    costLevel: 2
    costNote: Visiting artisans sell their own work in the yard, with no middleman's mark-up.
    durationMin: 120
    hours: Tue-Sun 10:00-18:00
    bestTime: Late morning, ending with lunch at Café Lota by the entrance.
    whyAlone: You can duck in and out of full-size village huts and a carved Gujarati house, then study the saris with nobody trying to sell you one.
    safetyNote: Bhairon Marg is a highway with few crossings, so take an auto from Supreme Court metro.

  - id: delhi-piano-man
    name: The Piano Man Jazz Club
    localName: द पियानो मैन जैज़ क्लब
    categoryId: music
    interestIds: [live-music, jazz, cocktails]
    lat: 28.5626
    lon: 77.1957
    address: B-6 Market, Safdarjung Enclave
    soloScore: 79
    socialScore: 43
    costLevel: 4
    costNote: Expect a cover on many nights and hotel-level prices for drinks.
    durationMin: 140
    hours: Daily 19:00-00:30
    bestTime: Half past eight, to get a bar stool before the main set.
    whyAlone: The house asks for quiet while the band plays and even halts service for one song, so having nobody to talk to is the correct behaviour.
    safetyNote: No metro is within an easy night walk; match the plate of your cab at the door.

  - id: delhi-bahrisons
    name: Bahrisons Booksellers
    localName: बाहरीसन्स
    categoryId: coffee
    interestIds: [bookshops]
    lat: 28.6005
    lon: 77.2265
    address: Khan Market, opposite the main gate
    soloScore: 91
    socialScore: 26
    costLevel: 2
    costNote: Indian editions sell for much less than the same books abroad.
    durationMin: 45
    hours: Mon-Sat 10:30-19:30; Sun 11:30-19:30
    bestTime: A weekday before noon, when you can turn round between the stacks.
    whyAlone: The aisles of this 1953 shop fit one reader at a time, and the booksellers can pull any book on Delhi from the piles by memory.
    safetyNote: Cars shunt constantly along the front of the market; stay under the arcade on the way to the metro.

  - id: delhi-dilli-haat
    name: Dilli Haat INA
    localName: दिल्ली हाट
    categoryId: markets
    interestIds: [local-markets, crafts, street-food]
    lat: 28.5731
    lon: 77.2076
    address: Sri Aurobindo Marg, opposite INA Market
    soloScore: 78
    socialScore: 42
    costLevel: 2
    costNote: There is a small gate fee, and stallholders expect gentle bargaining.
    durationMin: 100
    hours: Daily 10:30-22:00
    bestTime: Dusk, browsing first and then eating momos at one of the north-eastern kitchens.
    whyAlone: An enclosed, traffic-free bazaar with a metro exit at its gate, where you can eat your way round the states after dark without the usual crush.
    safetyNote: Some drivers deliver tourists to private shops with similar names; the real one adjoins INA station.

  - id: delhi-lodhi-art-district
    name: Lodhi Art District
    localName: लोधी आर्ट डिस्ट्रिक्ट
    categoryId: art
    interestIds: [galleries, street-art, photography]
    lat: 28.5843
    lon: 77.2235
    address: Lodhi Colony, between Khanna Market and Meherchand Market
    soloScore: 83
    socialScore: 24
    costLevel: 1
    costNote: The murals are on public streets, so chai at Khanna Market is the only outlay.
    durationMin: 75
    hours: Daily 07:00-18:00
    bestTime: Sunday morning, with soft light and little traffic in front of the walls.
    whyAlone: Dozens of house-high murals cover a grid of civil servants' flats with real pavements, a rare part of Delhi made for aimless walking.
    safetyNote: Look behind you before backing into the road for a picture, and let sleeping street dogs lie.

meetups:
  - id: delhi-bangla-sahib-langar
    title: Evening langar at Bangla Sahib
    type: dinner
    venue: Langar hall, Gurdwara Bangla Sahib, Ashoka Road
    lat: 28.6264
    lon: 77.2091
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 19:30
    durationMin: 60
    expectations: Dal and chapatis are served free to people of any faith, seated in rows on the floor, one sitting after another. Leave your shoes, cover your head and take the bread with both hands.
    active: true
