name: Sarajevo
countryCode: BA
region: europe
lat: 43.859
lon: 18.425
timezone: Europe/Sarajevo
tier: wanderer

places:
  - id: sarajevo-zeljo
    name: Ćevabdžinica Željo
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: 43.8587
    lon: 18.4297
    address: Kundurdžiluk 19
    soloScore: 84
    socialScore: 37
    costLevel: 1
    costNote: Ten ćevapi and a glass of yoghurt leave change from a small note in marks.
    durationMin: 30
    hours: Daily 08:00-22:00
    bestTime: Mid-morning, as Sarajevans do, or after the evening rush at about 20:00.
    whyAlone: The only decision is five or ten, with kajmak or without. You take any gap on a bench and the tin plate lands within minutes.
    safetyNote: Pickpockets follow visitors through Baščaršija, so keep your bag on your lap at the street tables.

  - id: sarajevo-cajdzinica-dzirlo
    name: Čajdžinica Džirlo
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 43.8605
    lon: 18.4323
    address: Kovači 16
    soloScore: 83
    socialScore: 67
    costLevel: 2
    costNote: Salep or a pot of mountain tea costs a little more than coffee in the bazaar, cash only.
    durationMin: 60
    hours: Daily 10:00-20:00
    bestTime: Late afternoon, on the way up to the Yellow Bastion for sunset.
    whyAlone: Guests sit side by side on low cushioned benches in this tiny tea house, and the hosts have a habit of drawing them into one conversation.
    safetyNote: Kovači is steep and its rounded cobbles glaze over in winter.

  - id: sarajevo-gallery-11-07-95
    name: Gallery 11/07/95
    localName: Galerija 11/07/95
    categoryId: art
    interestIds: [galleries, photography, memorials]
    lat: 43.8593
    lon: 18.4258
    address: Trg fra Grge Martića 2
    soloScore: 92
    socialScore: 7
    costLevel: 2
    costNote: The audio guide is a small extra, and the photographs need it.
    durationMin: 110
    hours: Daily 10:00-20:00
    bestTime: A day with nothing planned straight afterwards.
    whyAlone: The portraits and testimony from Srebrenica are taken in silently, through headphones, and it helps to have nobody expecting you to speak at the end.
    safetyNote: The films show killings and exhumations; step out to the stairwell whenever you need to.

  - id: sarajevo-kino-bosna
    name: Kino Bosna
    categoryId: bars
    interestIds: [local-bars, traditional-music, local-spirits]
    lat: 43.8602
    lon: 18.4114
    address: Alipašina 19
    soloScore: 45
    socialScore: 83
    costLevel: 1
    costNote: Rakija is cheap, and it is customary to tip the musicians at your table.
    durationMin: 150
    hours: Mon 19:00-01:00
    bestTime: Monday is the sevdah night; be seated by 20:00.
    whyAlone: Accordionists work their way round a disused cinema so packed that every table is shared, and your neighbours will translate the sad parts between choruses.
    safetyNote: Cigarette smoke gets very heavy, which makes it a poor choice with asthma.

  - id: sarajevo-celtic-pub
    name: Celtic Pub
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 43.8584
    lon: 18.4233
    address: Ferhadija 12
    soloScore: 55
    socialScore: 70
    costLevel: 2
    costNote: Bosnian draught is about half the price of the imported stout.
    durationMin: 90
    hours: Daily 10:00-01:00
    bestTime: A match night, when the standing crowd has something to shout about together.
    whyAlone: Most Sarajevo bars seat friends at separate tables. This one has a real counter, where students and foreign residents stand and mix in English.
    safetyNote: Let others raise the war first, and don't ask which side anyone's family was on.

  - id: sarajevo-meeting-point
    name: Kino Meeting Point
    categoryId: music
    interestIds: [cinema, cafes]
    lat: 43.8556
    lon: 18.4182
    address: Hamdije Kreševljakovića 13
    soloScore: 90
    socialScore: 25
    costLevel: 1
    costNote: A film and an espresso together come to less than a restaurant main course.
    durationMin: 120
    hours: Daily 16:00-23:00
    bestTime: A smoggy winter evening, or August for the festival if you book early.
    whyAlone: The film festival opened this one-screen cinema just after the siege, and its café is an unhurried place to wait with a book until the doors open.
    safetyNote: The south bank is quiet at night; cross the looped footbridge to reach the trams.

  - id: sarajevo-trebevic-bobsleigh-track
    name: Olympic bobsleigh track on Trebević
    localName: Bob staza Trebević
    categoryId: sport
    interestIds: [hiking, street-art, ruins]
    lat: 43.8412
    lon: 18.4430
    address: Trebević, below the upper cable-car station
    soloScore: 78
    socialScore: 26
    costLevel: 3
    costNote: The track is unticketed, but foreigners pay a much higher cable-car fare.
    durationMin: 150
    hours: Daily 10:00-17:00
    bestTime: Late morning, after checking that the cable car is not stopped for servicing.
    whyAlone: The graffiti-covered chute from 1984 is about one walker wide and leads you down through the pines with no chance of losing the way.
    safetyNote: This was a mined front line, so keep to the concrete and marked paths, and ride the cable car back down.
    activityId: hiking
    difficulty: 1

  - id: sarajevo-meet-bosnia-walk
    name: Meet Bosnia walking tour
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 43.8594
    lon: 18.4277
    address: Velika avlija, by Gazi Husrev-begova
    soloScore: 61
    socialScore: 77
    costLevel: 1
    costNote: The city walk runs on tips, while the siege tours by van have a set price.
    durationMin: 110
    bestTime: The morning departure, with your name put down the day before.
    whyAlone: The guides grew up in the city and take frank questions about it, which tends to keep the group talking over Bosnian coffee well after the last stop.
    safetyNote: At the Latin Bridge stop the pavement is thin and trams run fast right behind you.

  - id: sarajevo-svrzo-house
    name: Svrzo's House
    localName: Svrzina kuća
    categoryId: history
    interestIds: [architecture, house-museums]
    lat: 43.8625
    lon: 18.4293
    address: Glođina 8
    soloScore: 88
    socialScore: 12
    costLevel: 1
    costNote: A few marks, handed over in cash at the courtyard gate.
    durationMin: 40
    hours: Mon-Fri 10:00-16:00; Sat 10:00-15:00
    bestTime: A sunny forenoon, when light comes through the wooden lattices.
    whyAlone: This Ottoman family home was built for privacy, and you are left to creak along its timber galleries unescorted, often as the only visitor.
    safetyNote: Lintels are low and the stairs almost ladders, so watch your head going down.
