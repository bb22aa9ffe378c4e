name: Ljubljana
countryCode: SI
region: europe
lat: 46.051
lon: 14.505
timezone: Europe/Ljubljana
tier: wanderer

places:
  - id: ljubljana-klobasarna
    name: Klobasarna
    categoryId: food
    interestIds: [local-classics, street-food]
    lat: 46.0505
    lon: 14.5080
    address: Ciril-Metodov trg 15
    soloScore: 86
    socialScore: 28
    costLevel: 1
    costNote: Half a sausage can be ordered, which leaves change for a bowl of barley stew.
    durationMin: 25
    hours: Mon-Sat 11:00-16:00; Sun 11:00-15:00
    bestTime: Late morning, straight after a lap of the Central Market.
    whyAlone: A former watchmaker's shop by the cathedral serves Carniolan sausage ready sliced with horseradish, in a room that barely fits a party of two.
    safetyNote: Bicycles and silent electric carts pass right beside the outdoor tables.

  - id: ljubljana-odprta-kuhna
    name: Open Kitchen
    localName: Odprta kuhna
    categoryId: markets
    interestIds: [local-markets, street-food, shared-tables]
    lat: 46.0512
    lon: 14.5076
    address: Pogačarjev trg
    soloScore: 73
    socialScore: 64
    costLevel: 2
    costNote: Restaurant stalls sell single plates for less than they charge indoors.
    durationMin: 75
    bestTime: Fridays only, from mid-March to October, and called off when it rains.
    whyAlone: Cooks from across Slovenia set up beside the cathedral, and one person with a plate can always find a gap on the steps or at a shared bench.
    safetyNote: Both hands will be full in a tight crowd, so zip your wallet away before you collect the food.

  - id: ljubljana-metelkova
    name: Metelkova
    localName: AKC Metelkova mesto
    categoryId: music
    interestIds: [live-music, clubs, street-art]
    lat: 46.0567
    lon: 14.5166
    address: Masarykova cesta 24
    soloScore: 49
    socialScore: 79
    costLevel: 1
    costNote: The yard costs nothing, and each club takes a little cash at its own door.
    durationMin: 150
    hours: Thu-Sat 20:00-03:00
    bestTime: Friday after 22:00; the yard is thinly peopled before then.
    whyAlone: Most of the night at this squatted barracks happens outdoors between the clubs, where people perch on the sculptures and ask each other which gig is worth it.
    safetyNote: Dealers and phone thieves hang about the edges; stay in the busy yard and leave along Masarykova.

  - id: ljubljana-kinoteka
    name: Slovenian Cinematheque
    localName: Slovenska kinoteka
    categoryId: music
    interestIds: [cinema]
    lat: 46.0560
    lon: 14.5082
    address: Miklošičeva cesta 28
    soloScore: 94
    socialScore: 18
    costLevel: 1
    costNote: State funding holds a ticket to roughly the cost of a glass of wine.
    durationMin: 115
    hours: Tue-Sat 17:00-23:00
    bestTime: September to June, as the hall takes a summer break.
    whyAlone: The single screen still runs 35 mm prints for an audience that works through whole retrospectives, mostly seated a polite chair apart.
    safetyNote: Turn south towards Prešeren Square afterwards; the station end of the street is bleaker at night.

  - id: ljubljana-plecnik-house
    name: Plečnik House
    localName: Plečnikova hiša
    categoryId: art
    interestIds: [house-museums, architecture, design]
    lat: 46.0424
    lon: 14.5022
    address: Karunova ulica 4–6
    soloScore: 84
    socialScore: 41
    costLevel: 2
    costNote: The guided visit to the private rooms comes with the ticket.
    durationMin: 70
    hours: Tue-Sun 10:00-18:00
    bestTime: Ten minutes before the hour, when the next tour is made up.
    whyAlone: The architect built this round-towered house for his own solitary life. Tours take only a handful of people, so a single place is the easiest to get.
    safetyNote: Doorways and the wooden stair are tight, so leave your backpack at the desk.

  - id: ljubljana-free-tour
    name: Ljubljana Free Tour
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 46.0516
    lon: 14.5061
    address: Prešernov trg, on the steps of the pink church
    soloScore: 59
    socialScore: 74
    costLevel: 1
    costNote: Guides are paid only in tips, so carry a euro note or two.
    durationMin: 135
    hours: Daily 11:00-13:15
    bestTime: Be on the church steps by 10:50, having confirmed the day online in winter.
    whyAlone: The loop over Plečnik's bridges is slow and chatty, and the centre is so small that you will run into the same people again by the river that night.
    safetyNote: Cyclists cross Prešeren Square from every direction while the group is gathering.

  - id: ljubljana-smarna-gora
    name: Šmarna gora
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 46.1298
    lon: 14.4637
    address: Trailhead at Tacen
    soloScore: 85
    socialScore: 42
    costLevel: 1
    costNote: You pay only for the city bus to Tacen and tea at the summit inn.
    durationMin: 150
    hours: Daily 07:00-17:00
    bestTime: A winter morning, when the top often stands above the city's fog.
    whyAlone: Locals march up this hill by themselves as daily exercise, greeting everyone they pass, then eat doughnuts at the top facing the Kamnik Alps.
    safetyNote: Roots and limestone ice over in cold spells; avoid the cabled Pogačnik route unless you are sure-footed.
    activityId: hiking
    difficulty: 1

  - id: ljubljana-cajna-hisa
    name: Čajna hiša
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 46.0480
    lon: 14.5062
    address: Stari trg 3
    soloScore: 87
    socialScore: 24
    costLevel: 2
    costNote: Tea is priced by the pot, and the shop next door sells the same leaves loose.
    durationMin: 50
    hours: Mon-Fri 08:00-20:00; Sat 08:00-15:00
    bestTime: Breakfast time on a weekday, before the old town wakes.
    whyAlone: The vaulted room has little tables that suit one teapot and one book, and a list of about a hundred teas to read through first.
    safetyNote: If you go on to the castle, the cobbled Reber lane nearby is steep and treacherous in frost.
