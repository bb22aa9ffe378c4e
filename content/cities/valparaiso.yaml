name: Valparaíso
countryCode: CL
region: south-america
lat: -33.0425
lon: -71.6262
timezone: America/Santiago
tier: wanderer

places:
  - id: valparaiso-mercado-cardonal
    name: Mercado El Cardonal
    categoryId: food
    interestIds: [local-classics, seafood, local-markets]
    lat: -33.0444
    lon: -71.6078
    address: Avenida Brasil and Uruguay
    soloScore: 79
    socialScore: 39
    costLevel: 1
    costNote: Fried hake upstairs is about half what the hill restaurants charge.
    durationMin: 60
    hours: Daily 07:00-17:00
    bestTime: Just before 13:00, when the kitchens are ready and the porters not yet in.
    whyAlone: Above the fruit stalls and their cats, plain kitchens serve paila marina to market workers eating by themselves, a relief in the home of the shared chorrillana.
    safetyNote: The pavements around it are crowded with hawkers and thieves; keep the camera packed.

  - id: valparaiso-bar-liberty
    name: Bar Liberty
    categoryId: bars
    interestIds: [local-bars, traditional-music]
    lat: -33.0365
    lon: -71.6305
    address: Plaza Echaurren, Barrio Puerto
    soloScore: 56
    socialScore: 80
    costLevel: 1
    costNote: Wine comes by the tumbler at dockers' prices, so take small cash.
    durationMin: 90
    hours: Mon-Sat 11:00-22:00
    bestTime: Thursday evening, when singers gather to trade cuecas.
    whyAlone: Open since 1897 and hung with customers' caps, it is a bar where retired seamen and students tell a newcomer the history of the port unasked.
    safetyNote: Muggings are frequent around Plaza Echaurren; take a taxi to and from the door, even early.

  - id: valparaiso-insomnia
    name: Insomnia Teatro Condell
    categoryId: music
    interestIds: [cinema]
    lat: -33.0464
    lon: -71.6208
    address: Condell 1585
    soloScore: 91
    socialScore: 23
    costLevel: 1
    costNote: Tickets are priced for students and some seasons are free.
    durationMin: 120
    hours: Tue-Sat 16:00-22:00
    bestTime: The early evening show, which lets out while the buses are still frequent.
    whyAlone: Film lovers rescued this old theatre at the back of an arcade for cult horror, anime and Chilean documentaries, and many of them attend alone.
    safetyNote: Condell is shuttered by 21:00, so ride back up the hill instead of taking the stairways.

  - id: valparaiso-la-sebastiana
    name: La Sebastiana
    categoryId: art
    interestIds: [museums, house-museums, viewpoints]
    lat: -33.0535
    lon: -71.6226
    address: Ferrari 692, Cerro Florida
    soloScore: 90
    socialScore: 14
    costLevel: 2
    costNote: The audio guide is part of the ticket.
    durationMin: 70
    hours: Tue-Sun 10:00-18:00
    bestTime: At opening, since entry is first come, first served and numbers are capped.
    whyAlone: Neruda's house is five narrow floors joined by ship's stairs, toured in single file with a handset at your ear and the bay in every window.
    safetyNote: Come by bus along Avenida Alemania; the stairways directly below are known for robberies.

  - id: valparaiso-palacio-baburizza
    name: Palacio Baburizza
    localName: Museo Municipal de Bellas Artes
    categoryId: art
    interestIds: [galleries, architecture]
    lat: -33.0404
    lon: -71.6289
    address: Paseo Yugoslavo 176, Cerro Alegre
    soloScore: 88
    socialScore: 12
    costLevel: 1
    costNote: Foreigners pay a little more than Chileans, and it is still small change.
    durationMin: 60
    hours: Tue-Sun 10:00-18:00
    bestTime: A foggy morning, while the viewpoints have nothing to show.
    whyAlone: The crowds stay on the terrace outside, leaving you a nitrate baron's art nouveau rooms, his marble shower and paintings of the harbour under sail.
    safetyNote: Use the El Peral lift from Plaza de la Justicia in preference to the steps beside it.

  - id: valparaiso-tours-4-tips
    name: Tours 4 Tips walk
    categoryId: history
    interestIds: [guided-walks, street-art, old-streets]
    lat: -33.0385
    lon: -71.6286
    address: Plaza Sotomayor
    soloScore: 62
    socialScore: 79
    costLevel: 2
    costNote: You tip in cash at the end, roughly what you would spend on lunch.
    durationMin: 180
    hours: Daily 10:00-13:00, 15:00-18:00
    bestTime: Your first day, after confirming the departure online.
    whyAlone: Guides in red-and-white stripes take a group of mostly lone travellers up the lifts and past the murals, and tell you frankly which hills to leave alone.
    safetyNote: Stragglers taking photographs are the ones thieves pick, so keep up with the group.

  - id: valparaiso-chilean-cuisine
    name: Chilean Cuisine cooking class
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: -33.0412
    lon: -71.6275
    address: Cerro Concepción; the meeting point comes with your booking
    soloScore: 58
    socialScore: 91
    costLevel: 4
    costNote: The fee takes in the market shopping, several courses, pisco sour and wine.
    durationMin: 300
    bestTime: The lunch class, asking when you book for a day that already has others on it.
    whyAlone: A handful of strangers agree a menu, go down to the market together and come back to fold empanadas, then sit down to eat it all.
    safetyNote: Raw fish and clams often feature, so declare allergies before the menu is chosen.
    activityId: cooking
    difficulty: 1

  - id: valparaiso-parque-cultural
    name: Parque Cultural de Valparaíso
    categoryId: nature
    interestIds: [parks, contemporary-art, memorials]
    lat: -33.0463
    lon: -71.6275
    address: Cárcel 471, Cerro Cárcel
    soloScore: 83
    socialScore: 34
    costLevel: 1
    costNote: The lawns and gallery are open to all, with tickets only for some performances.
    durationMin: 70
    hours: Tue-Sun 10:00-18:00
    bestTime: A weekend afternoon, when jugglers and dancers rehearse on the grass.
    whyAlone: The old prison yard is almost the only flat lawn in the hills, walled and gated, where you can lie down with a book between climbs.
    safetyNote: Walk up by Cumming, the main street, and skip the short cuts past the cemeteries.
