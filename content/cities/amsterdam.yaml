name: Amsterdam
countryCode: NL
region: europe
lat: 52.374
lon: 4.89
timezone: Europe/Amsterdam
tier: wanderer

places:
  - id: amsterdam-stubbes-haring
    name: Stubbe's Haring
    categoryId: food
    interestIds: [street-food, seafood, local-classics]
    lat: 52.3789
    lon: 4.8942
    address: Singel, at the Haarlemmersluis
    soloScore: 87
    socialScore: 32
    costLevel: 1
    costNote: A herring with onion and pickle is a snack-money lunch, a little more in a bun.
    durationMin: 15
    bestTime: Lunchtime in the second half of the week, above all in June when the new catch is in.
    whyAlone: The stall stands on a lock bridge, and everyone eats the same way, upright at the rail with a paper flag for a fork.
    safetyNote: A busy cycle route crosses the bridge, so look before stepping back from the counter.

  - id: amsterdam-hap-hmm
    name: Hap-Hmm
    categoryId: food
    interestIds: [local-classics]
    lat: 52.3637
    lon: 4.8763
    address: Eerste Helmersstraat 33
    soloScore: 78
    socialScore: 43
    costLevel: 2
    costNote: Mains arrive with potatoes and vegetables, for well under Leidseplein prices.
    durationMin: 60
    hours: Mon-Fri 17:00-21:15
    bestTime: At 17:00, the Dutch dinner hour, before the wait begins.
    whyAlone: It has fed meatballs and stew to neighbours who did not feel like cooking for one since 1935, in what still feels like a front room.
    safetyNote: Walk back by the Overtoom after dark instead of through the Vondelpark.

  - id: amsterdam-wynand-fockink
    name: Wynand Fockink
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 52.3723
    lon: 4.8954
    address: Pijlsteeg 31
    soloScore: 63
    socialScore: 81
    costLevel: 2
    costNote: Each tulip glass costs about as much as a beer, with aged jenevers a bit more.
    durationMin: 40
    hours: Daily 14:00-21:00
    bestTime: Around 17:00 on a weekday, when the bartender has time to talk you through the bottles.
    whyAlone: There are no seats, and the glass is filled so high that you must bow to the counter for the first sip while the whole room offers advice.
    safetyNote: The liqueurs hide their strength, and the alley leads into the red-light district, where pickpockets work.

  - id: amsterdam-mezrab
    name: Mezrab
    categoryId: music
    interestIds: [theatre, comedy, live-music]
    lat: 52.3761
    lon: 4.9275
    address: Veemkade 576
    soloScore: 62
    socialScore: 80
    costLevel: 1
    costNote: Story nights run on donations or a low ticket price, and the Persian soup is cheap.
    durationMin: 165
    hours: Wed-Sat 19:00-24:00
    bestTime: Friday's English storytelling night, arriving as the doors open.
    whyAlone: People sit knee to knee on rugs and stools to hear true stories and folk tales, and in the interval strangers start telling each other their own.
    safetyNote: The quay outside has an open edge; tram 26 stops on the landward side of the warehouses.

  - id: amsterdam-brouwerij-t-ij
    name: Brouwerij 't IJ
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 52.3667
    lon: 4.9264
    address: Funenkade 7
    soloScore: 57
    socialScore: 74
    costLevel: 2
    costNote: You pay at the bar for each glass, and cheese and ox sausage come in small cheap portions.
    durationMin: 80
    hours: Mon-Fri 14:00-22:00; Sat,Sun 12:00-22:00
    bestTime: A sunny weekday at 16:00, before the terrace is standing room only.
    whyAlone: The taproom is an old municipal bathhouse beside a windmill, and its long tables leave no choice but to sit in with other people.
    safetyNote: Zatte and Columbus are 8% or more, and cycling drunk is an offence, so take the tram back.

  - id: amsterdam-eye-filmmuseum
    name: Eye Filmmuseum
    categoryId: music
    interestIds: [cinema, architecture, boats]
    lat: 52.3843
    lon: 4.9008
    address: IJpromenade 1
    soloScore: 92
    socialScore: 18
    costLevel: 2
    costNote: The ferry over is free, while films and exhibitions are ticketed separately.
    durationMin: 150
    hours: Sun-Thu 10:00-22:00; Fri,Sat 10:00-23:00
    bestTime: Cross at dusk and watch the barges from the stepped foyer before an evening film.
    whyAlone: Four screens show restorations from the national archive, and the terraced bar faces the river like an auditorium, so one chair is all you need.
    safetyNote: The Buiksloterweg ferry runs all night; stand clear of the mopeds when its ramp drops.

  - id: amsterdam-huis-marseille
    name: Huis Marseille
    categoryId: art
    interestIds: [galleries, photography, house-museums]
    lat: 52.3676
    lon: 4.8849
    address: Keizersgracht 401
    soloScore: 94
    socialScore: 12
    costLevel: 2
    costNote: It costs about half as much as the Museumplein giants and needs no advance slot.
    durationMin: 75
    hours: Daily 10:00-18:00
    bestTime: A weekday morning, finishing in the garden house at the back.
    whyAlone: Photographs hang through two 17th-century canal houses in rooms so small and little visited that you usually have each one to yourself.
    safetyNote: The two houses join by steep stairs and odd half-steps, so watch your feet between pictures.

  - id: amsterdam-oba-oosterdok
    name: OBA Oosterdok library
    localName: OBA Oosterdok
    categoryId: coffee
    interestIds: [libraries, viewpoints]
    lat: 52.3760
    lon: 4.9083
    address: Oosterdokskade 143
    soloScore: 95
    socialScore: 14
    costLevel: 1
    costNote: Seats, foreign newspapers and the view are open to non-members at no charge.
    durationMin: 75
    hours: Mon-Fri 08:00-22:00; Sat,Sun 10:00-20:00
    bestTime: Sunset, from a south-facing window on one of the top floors.
    whyAlone: On a wet evening you can sit for hours above the spires of the old city without buying anything, five minutes from Centraal.
    safetyNote: Bags left to save a desk do get stolen here, so take yours to the shelves.

  - id: amsterdam-zuiderbad
    name: Zuiderbad
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 52.3586
    lon: 4.8862
    address: Hobbemastraat 26
    soloScore: 89
    socialScore: 19
    costLevel: 1
    costNote: It is a council pool, with a single swim paid for by card.
    durationMin: 60
    hours: Mon-Fri 07:00-09:00
    bestTime: The early lane session shown here; later ones vary by day, so consult the council timetable.
    whyAlone: A former cycling school beside the Rijksmuseum has been a tiled pool since 1912, with one-person cubicles along the water's edge.
    safetyNote: Lanes are sorted by speed, and one Sunday session is for nude swimming.
    activityId: swimming
    difficulty: 1
  - id: amsterdam-bimhuis
    name: Bimhuis
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 52.3783
    lon: 4.9130
    address: Piet Heinkade 3
    soloScore: 90
    socialScore: 28
    costLevel: 3
    costNote: Concerts are ticketed, but the weekly workshop and jam are usually free.
    durationMin: 130
    bestTime: An evening concert, early enough to choose from the unreserved seats.
    whyAlone: Behind the band is a wall of glass with trains sliding across the city, and the audience has come to listen and not to chat.
    safetyNote: The footbridge is exposed to the wind off the IJ; the tram stops at its far end.
  - id: amsterdam-ons-lieve-heer
    name: Our Lord in the Attic
    localName: Ons' Lieve Heer op Solder
    categoryId: art
    interestIds: [museums, house-museums, sacred-sites]
    lat: 52.3751
    lon: 4.8994
    address: Oudezijds Voorburgwal 38
    soloScore: 92
    socialScore: 10
    costLevel: 2
    costNote: Admission includes the audio guide, without which the rooms say little.
    durationMin: 70
    hours: Mon-Sat 10:00-18:00; Sun 13:00-18:00
    bestTime: Ten in the morning, while the district outside is asleep.
    whyAlone: You climb through a merchant's house in single file with a voice in your ear, and come out in a whole pink church under the roof.
    safetyNote: The stairs are almost ladders, and photographing the red-lit windows nearby causes real trouble.
  - id: amsterdam-cafe-chris
    name: Café Chris
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 52.3745
    lon: 4.8812
    address: Bloemstraat 42
    soloScore: 66
    socialScore: 70
    costLevel: 2
    costNote: Draught beer and jenever go at ordinary Jordaan prices.
    durationMin: 60
    hours: Mon-Thu 15:00-01:00; Fri,Sat 15:00-02:00; Sun 15:00-21:00
    bestTime: About five, when neighbours drop in on the way home.
    whyAlone: The bar of this tiny brown café takes up half of it, and whoever is on the next stool will want to show you how the lavatory flushes from outside.
    safetyNote: The canals on the way home have no railings, and cyclists often have no lights.
  - id: amsterdam-laurierboom
    name: Café de Laurierboom
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 52.3722
    lon: 4.8810
    address: Laurierstraat 76
    soloScore: 65
    socialScore: 82
    costLevel: 1
    costNote: The boards and clocks are lent for the price of a drink.
    durationMin: 90
    hours: Daily 15:00-01:00
    bestTime: Early evening, when regulars are looking for an opponent.
    whyAlone: It is the Jordaan's chess pub, where sitting down in front of a set is understood as an invitation.
    safetyNote: Some of the regulars are very strong players, so keep any game friendly and stake nothing.
  - id: amsterdam-hortus
    name: Hortus Botanicus
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 52.3668
    lon: 4.9080
    address: Plantage Middenlaan 2a
    soloScore: 89
    socialScore: 14
    costLevel: 2
    costNote: The national museum card is not accepted here.
    durationMin: 75
    hours: Daily 10:00-17:00
    bestTime: A cold, grey morning, for the warmth of the glasshouses.
    whyAlone: It is small enough to see slowly, and butterflies settle only on people who stand still with nobody to hurry them.
    safetyNote: The raised walkway in the tropical house drips and can be slick.
  - id: amsterdam-noordermarkt
    name: Noordermarkt
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 52.3795
    lon: 4.8864
    address: Noordermarkt, Jordaan
    soloScore: 80
    socialScore: 42
    costLevel: 1
    costNote: Cheese is offered to taste, and many stalls take only cards.
    durationMin: 60
    hours: Mon 09:00-13:00; Sat 09:00-16:00
    bestTime: Saturday for the farmers, or Monday at nine for old clothes and fabric.
    whyAlone: Rummaging goes better with no one waiting, and lunch is an oyster or a slice of apple pie eaten standing by the church.
    safetyNote: Bicycles come fast along the Prinsengracht edge of the square.
  - id: amsterdam-tuschinski
    name: Tuschinski Theatre
    localName: Koninklijk Theater Tuschinski
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 52.3665
    lon: 4.8947
    address: Reguliersbreestraat 26–34
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: An ordinary film ticket is the cheapest way to see the building.
    durationMin: 140
    hours: Daily 10:00-23:30
    bestTime: Whatever is showing in the Grote Zaal; films keep their own language.
    whyAlone: A single seat is nearly always left in the 1921 auditorium, and you can come early to stare at the ceiling.
    safetyNote: Rembrandtplein next door turns loud and drunk late at weekends, so leave towards Muntplein.

meetups:
  - id: amsterdam-friday-night-skate
    title: Friday Night Skate
    type: other
    venue: Vondelpark, at the round bench beside the Vondelparkpaviljoen
    lat: 52.3611
    lon: 4.8757
    rrule: FREQ=WEEKLY;BYDAY=FR
    startDate: 2026-01-09
    startLocal: 20:15
    durationMin: 135
    expectations: A free, marshalled skate of about 20 km that leaves at 20:30 sharp. Bring your own skates and be able to brake; it is called off when the streets are wet.
    active: true
