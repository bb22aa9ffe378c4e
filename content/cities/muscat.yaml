name: Muscat
countryCode: OM
region: middle-east-caucasus
lat: 23.6205
lon: 58.5650
timezone: Asia/Muscat
tier: wanderer

places:
  - id: muscat-bait-al-luban
    name: Bait Al Luban
    localName: بيت اللبان
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: 23.6252
    lon: 58.5612
    address: Al Mina Street, Mutrah
    soloScore: 71
    socialScore: 22
    costLevel: 3
    costNote: Mains are big enough to skip a starter, and leftovers are boxed willingly.
    durationMin: 75
    hours: Daily 12:00-23:00
    bestTime: Just before sunset, asking for the balcony over the harbour.
    whyAlone: Shuwa is normally a whole animal buried for a village feast. This old harbour guesthouse serves it by the plate, with frankincense water and staff who explain each dish.
    safetyNote: Street taxis outside may not use a meter; settle the fare first or book through Otaxi.

  - id: muscat-mutrah-souq
    name: Mutrah Souq
    localName: سوق مطرح
    categoryId: markets
    interestIds: [local-markets, crafts, night-markets]
    lat: 23.6202
    lon: 58.5645
    address: Mutrah Corniche
    soloScore: 79
    socialScore: 45
    costLevel: 1
    costNote: A bag of frankincense costs little, while silver is sold by weight and open to bargaining.
    durationMin: 75
    hours: Mon-Thu 09:00-13:00, 16:00-22:00; Fri 16:00-22:00; Sat,Sun 09:00-13:00, 16:00-22:00
    bestTime: After 18:00, when Omani families shop and the ship excursions have left.
    whyAlone: One person can slip off the pashmina-lined main aisle into lanes barely a shoulder wide, where Omanis buy embroidered caps and incense.
    safetyNote: The main lane is a watercourse and floods fast in rain; if lost, head downhill to the corniche.

  - id: muscat-grand-mosque
    name: Sultan Qaboos Grand Mosque
    localName: جامع السلطان قابوس الأكبر
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 23.5838
    lon: 58.3888
    address: Sultan Qaboos Street, Al Ghubrah
    soloScore: 84
    socialScore: 47
    costLevel: 2
    costNote: Check the current visitor fee, and dress properly to avoid paying to hire a robe.
    durationMin: 90
    hours: Mon-Thu 08:00-11:00; Sat,Sun 08:00-11:00
    bestTime: On the stroke of 08:00, an hour ahead of the coaches.
    whyAlone: The long arcades of tiled niches stay empty while groups queue for the chandelier, and volunteers at the information centre pour coffee for anyone who wants to talk.
    safetyNote: Women must cover hair, wrists and ankles, and men need long trousers; the marble glare calls for sunglasses.

  - id: muscat-national-museum
    name: National Museum of Oman
    localName: المتحف الوطني
    categoryId: art
    interestIds: [museums]
    lat: 23.6113
    lon: 58.5930
    address: Al Saidiya Street, Old Muscat
    soloScore: 91
    socialScore: 11
    costLevel: 2
    costNote: Tourists pay more than residents, and the desk prefers a card.
    durationMin: 120
    hours: Mon-Thu 10:00-17:00; Fri 14:00-18:00; Sat,Sun 10:00-17:00
    bestTime: Between 13:00 and 16:00, while the souq is shut and the streets bake.
    whyAlone: Cool, hushed halls of ship models, forts and falaj channels, so fully labelled in English that you can plan a trip into the interior without a guide.
    safetyNote: Old Muscat empties when the ministries close, so book your ride before you step outside.

  - id: muscat-royal-opera-house
    name: Royal Opera House Muscat
    localName: دار الأوبرا السلطانية مسقط
    categoryId: music
    interestIds: [theatre, classical]
    lat: 23.6141
    lon: 58.4678
    address: Al Kharjiyah Street, Shatti Al Qurum
    soloScore: 86
    socialScore: 16
    costLevel: 3
    costNote: Upper-tier seats can cost little more than the daytime tour.
    durationMin: 180
    bestTime: A performance night between September and May, usually starting at 19:00.
    whyAlone: Every seat in the carved teak auditorium has its own subtitle screen, and it makes a full evening out in a city where most nightlife is in hotel bars.
    safetyNote: Jeans, T-shirts and bare shoulders can get you turned away at the door.

  - id: muscat-mutrah-geotrek
    name: Riyam to Mutrah trail (C38)
    localName: مسار ريام مطرح
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 23.6205
    lon: 58.5790
    address: Behind Riyam Park, Al Bahri Road
    soloScore: 70
    socialScore: 17
    costLevel: 1
    costNote: No permit or transport is needed, since it loops back to the corniche.
    durationMin: 120
    hours: Daily 06:30-16:00
    bestTime: Straight after sunrise from November to March, and not at all in summer.
    whyAlone: The old footpath to Mutrah is marked with painted flags and climbs into bare, silent rock within ten minutes, a taste of the Hajar with no four-wheel drive to hire.
    safetyNote: The wadi needs hands-on scrambling and has patchy signal; tell someone, carry two litres and never go if rain is due.
    activityId: hiking
    difficulty: 2

  - id: muscat-daymaniyat-boats
    name: Daymaniyat dive boats, Al Mouj Marina
    localName: مرسى الموج
    categoryId: sport
    interestIds: [outdoors, diving, wildlife]
    lat: 23.6315
    lon: 58.2670
    address: Al Mouj Marina, Seeb
    soloScore: 62
    socialScore: 83
    costLevel: 4
    costNote: Ask whether the reserve permit and kit hire are in the two-dive rate.
    durationMin: 360
    hours: Daily 08:00-15:00
    bestTime: September and October, for calm water and a chance of whale sharks.
    whyAlone: SeaOman and the other marina operators pair certified divers with a buddy, and the long ride out to the turtle reefs leaves the whole boat acquainted.
    safetyNote: The islands are about an hour from help and currents vary; carry a marker buoy and insurance that covers diving.
    activityId: diving
    difficulty: 2

  - id: muscat-omalleys
    name: O'Malley's Irish Pub
    categoryId: bars
    interestIds: [beer, live-sport]
    lat: 23.5893
    lon: 58.4122
    address: Radisson Blu Hotel, Al Kuleiah Street, Al Khuwair
    soloScore: 55
    socialScore: 72
    costLevel: 3
    costNote: Oman taxes alcohol heavily, so ask when happy hour runs before ordering a pint.
    durationMin: 120
    hours: Daily 18:00-24:00
    bestTime: A Thursday or a rugby night, outside Ramadan, when hotel bars shut.
    whyAlone: With pubs found only in hotels, Muscat's foreign residents treat this one as their local, and a match on the screens draws in whoever is at the counter.
    safetyNote: Being drunk in public is an offence in Oman and drivers are allowed no alcohol, so leave by taxi from the lobby.
