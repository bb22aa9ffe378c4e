name: Prague
otherNames: Praha
countryCode: CZ
region: europe
lat: 50.088
lon: 14.421
timezone: Europe/Prague
tier: wanderer

places:
  - id: prague-havelska-koruna
    name: Havelská Koruna
    categoryId: food
    interestIds: [local-classics]
    lat: 50.0853
    lon: 14.4219
    address: Havelská 23
    soloScore: 89
    socialScore: 23
    costLevel: 1
    costNote: Canteen prices survive here, with dumplings and cabbage charged apart from the meat.
    durationMin: 35
    hours: Daily 10:00-20:00
    bestTime: Just after 11:00, while the svíčková is fresh and the office queue has yet to form.
    whyAlone: You slide a tray along the hatches, point at goulash or fruit dumplings, and sit among pensioners and clerks who are each eating by themselves.
    safetyNote: Hold on to the paper slip handed to you at the door, because losing it means a penalty at the till.

  - id: prague-u-zlateho-tygra
    name: U Zlatého tygra
    categoryId: bars
    interestIds: [beer, shared-tables]
    lat: 50.0859
    lon: 14.4180
    address: Husova 17
    soloScore: 54
    socialScore: 76
    costLevel: 2
    costNote: Each Pilsner is pencilled on your slip; bring koruna to settle up.
    durationMin: 90
    hours: Daily 15:00-23:00
    bestTime: Join the queue a little before 15:00, ahead of the regulars' standing reservations.
    whyAlone: Groups are turned away from Hrabal's old pub, while one person gets wedged on to a bench and is clinking glasses with the table by the second round.
    safetyNote: Fresh half-litres arrive unasked until you say stop, so keep your own count.

  - id: prague-vzorkovna
    name: Vzorkovna (Dog Bar)
    categoryId: bars
    interestIds: [local-bars, games, live-music]
    lat: 50.0817
    lon: 14.4160
    address: Národní 11
    soloScore: 47
    socialScore: 81
    costLevel: 2
    costNote: You load credit on to a chip at the door and spend it at the bars below.
    durationMin: 120
    hours: Daily 18:00-03:00
    bestTime: Around 21:00 midweek, when a band is on and the stairs are not yet jammed.
    whyAlone: The cellar's table-football games are always short of a fourth, and the bunks and swings that serve as seats are shared with whoever climbs up next.
    safetyNote: The tunnels are dark and phone signal is weak, so note the way out and keep your drink in your hand.

  - id: prague-kino-svetozor
    name: Kino Světozor
    categoryId: music
    interestIds: [cinema]
    lat: 50.0819
    lon: 14.4252
    address: Vodičkova 41
    soloScore: 93
    socialScore: 17
    costLevel: 2
    costNote: Seats undercut the multiplexes, and the foyer bar charges pub rates.
    durationMin: 125
    hours: Daily 13:00-23:00
    bestTime: Any evening show marked English friendly on the programme.
    whyAlone: This basement art house puts English subtitles on new Czech films, so you can follow what the city is arguing about with no friend to translate.
    safetyNote: After a late film take the tram from Vodičkova and avoid the strip-club touts on Wenceslas Square.

  - id: prague-dox
    name: DOX Centre for Contemporary Art
    localName: Centrum současného umění DOX
    categoryId: art
    interestIds: [galleries, contemporary-art, design]
    lat: 50.1068
    lon: 14.4474
    address: Poupětova 1
    soloScore: 90
    socialScore: 19
    costLevel: 2
    costNote: One admission covers the exhibitions and the airship on the roof.
    durationMin: 120
    hours: Tue-Sun 11:00-19:00
    bestTime: A dry weekday afternoon, as the rooftop can close in bad weather.
    whyAlone: The shows in this Holešovice factory are heavy on wall text and reward slow reading. Afterwards you can sit inside Gulliver, the timber airship, for as long as you like.
    safetyNote: The airship is reached by open metal stairs that are unnerving if you dislike heights.

  - id: prague-dobra-cajovna
    name: Dobrá čajovna
    categoryId: coffee
    interestIds: [tea, quiet-places]
    lat: 50.0830
    lon: 14.4240
    address: Václavské náměstí 14
    soloScore: 91
    socialScore: 21
    costLevel: 2
    costNote: An oolong stands several infusions, so a single pot stretches over an hour.
    durationMin: 70
    hours: Mon-Fri 10:00-21:30; Sat,Sun 14:00-21:30
    bestTime: Early evening, when the square outside is at its loudest.
    whyAlone: You are given a tea menu as thick as a novel and a small bell. Until you ring it, nobody in this courtyard tea room disturbs you.
    safetyNote: Refuse anyone offering to change money on the square outside; they pass off worthless foreign notes.

  - id: prague-vysehrad
    name: Vyšehrad
    categoryId: history
    interestIds: [viewpoints, memorials, architecture]
    lat: 50.0644
    lon: 14.4190
    address: V Pevnosti 5b
    soloScore: 86
    socialScore: 14
    costLevel: 1
    costNote: Ramparts and cemetery need no ticket; the casemates and the basilica do.
    durationMin: 100
    hours: Daily 08:00-18:00
    bestTime: Mid-afternoon, seeing the cemetery first because its gates shut at 17:00 in winter.
    whyAlone: Hunting out the graves of Dvořák, Mucha and Čapek is absorbing work for one, and the walls give you the Vltava without the castle's crowds.
    safetyNote: The brick parapets above the river are low and the drop is sheer, so don't perch on them.

  - id: prague-smichoff
    name: SmíchOFF climbing centre
    localName: Lezecké centrum SmíchOFF
    categoryId: sport
    interestIds: [climbing, drop-in-sport]
    lat: 50.0578
    lon: 14.4051
    address: Křížová 6
    soloScore: 68
    socialScore: 58
    costLevel: 2
    costNote: Entry is cheaper before mid-afternoon, and shoes and harness are hired separately.
    durationMin: 120
    hours: Mon-Fri 07:00-22:00; Sat,Sun 09:00-22:00
    bestTime: Weekday evenings if you hope to find a belayer, mornings for empty walls.
    whyAlone: Auto-belays and a bouldering area let you climb this tall hall behind Smíchov station without a partner, and the bar is where odd ones out pair up.
    safetyNote: With no partner to check you, tug the auto-belay clip before every single route.
    activityId: climbing
    difficulty: 2

  - id: prague-chefparade
    name: Chefparade cookery school
    localName: Chefparade
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 50.0993
    lon: 14.4460
    address: Holešovická tržnice, Bubenské nábřeží 13
    soloScore: 61
    socialScore: 86
    costLevel: 4
    costNote: The fee is paid on booking and includes the meal that you cook.
    durationMin: 180
    bestTime: Book a date when the Czech cookery class is taught in English, as most others are not.
    whyAlone: Single bookings are put at a shared hob, so you roll dumplings with your bench-mates and then sit down to eat the lot together.
    safetyNote: The old market grounds go quiet at night; leave by the main riverside gate, where the trams stop.
    activityId: cooking
    difficulty: 1
