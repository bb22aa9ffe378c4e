name: Vienna
otherNames: Wien
countryCode: AT
region: europe
lat: 48.208
lon: 16.372
timezone: Europe/Vienna
tier: wanderer

places:
  - id: vienna-trzesniewski
    name: Trzesniewski
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 48.2080
    lon: 16.3698
    address: Dorotheergasse 1
    soloScore: 90
    socialScore: 30
    costLevel: 1
    costNote: Every little sandwich costs the same, and four or five make a lunch.
    durationMin: 20
    hours: Mon-Fri 08:30-19:30; Sat 09:00-17:00; Sun 10:00-17:00
    bestTime: About 11:00, with the trays full and the office queue yet to come.
    whyAlone: You point at finger-sized slices of rye, take a Pfiff of beer no bigger than a few mouthfuls, and stand to eat as Viennese have for over a century.
    safetyNote: Most spreads contain egg or fish even when they look plain, so ask for the allergen list.

  - id: vienna-cafe-sperl
    name: Café Sperl
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 48.1999
    lon: 16.3610
    address: Gumpendorfer Straße 11
    soloScore: 95
    socialScore: 18
    costLevel: 2
    costNote: One Melange rents the table for as long as you care to stay; have cash with you.
    durationMin: 90
    hours: Mon-Sat 07:00-22:00
    bestTime: A weekday morning, when a window booth can still be had.
    whyAlone: The day's papers are laid out on a billiard table in a room little altered since 1880, and the waiters regard leaving you alone as good service.
    safetyNote: The coat stands are out of your sight, so empty the pockets before hanging yours up.

  - id: vienna-staatsoper-standing-room
    name: State Opera standing room
    localName: Wiener Staatsoper
    categoryId: music
    interestIds: [theatre, classical]
    lat: 48.2031
    lon: 16.3691
    address: Opernring 2
    soloScore: 88
    socialScore: 47
    costLevel: 2
    costNote: A standing place costs about as much as a cinema seat and is sold on the day.
    durationMin: 210
    hours: Daily 17:00-22:30
    bestTime: Any night from September to June, well before the curtain, which is usually at 19:00.
    whyAlone: Hundreds of places at the rails go mostly to people who came by themselves, each with a subtitle screen, and you can slip away at the interval.
    safetyNote: The gallery gets hot and people do faint, so eat first and sit down in every break.

  - id: vienna-schweizerhaus
    name: Schweizerhaus
    categoryId: food
    interestIds: [shared-tables, beer, local-classics]
    lat: 48.2138
    lon: 16.4021
    address: Prater 116
    soloScore: 46
    socialScore: 72
    costLevel: 2
    costNote: Pork knuckle is sold by weight and feeds two, so goulash or potato pancakes suit one better.
    durationMin: 100
    bestTime: A warm evening between 15 March and 31 October; it is shut for the rest of the year.
    whyAlone: The huge garden is divided into areas named after Vienna's districts, and when it is full you join someone's table and get their views with your Budvar.
    safetyNote: Return through the lit funfair, and do not linger round Praterstern station late at night.

  - id: vienna-brot-und-spiele
    name: Brot & Spiele
    categoryId: bars
    interestIds: [local-bars, games, beer]
    lat: 48.2134
    lon: 16.3493
    address: Laudongasse 22
    soloScore: 39
    socialScore: 66
    costLevel: 2
    costNote: The games shelf comes with ordinary pub prices for beer and burgers.
    durationMin: 150
    hours: Daily 18:00-02:00
    bestTime: About 19:30, while tables are still choosing a game and can add a player.
    whyAlone: Hundreds of board games line this Josefstadt student pub, and many play better with one more, so asking to join is a reasonable request.
    safetyNote: The district is residential and still by midnight; the U-Bahn runs all night only at weekends.

  - id: vienna-tanzschule-elmayer
    name: Elmayer dance school
    localName: Tanzschule Elmayer
    categoryId: music
    interestIds: [dancing, workshops]
    lat: 48.2073
    lon: 16.3675
    address: Bräunerstraße 13
    soloScore: 44
    socialScore: 85
    costLevel: 4
    costNote: A private lesson is charged by the session, whether one person takes it or two.
    durationMin: 50
    bestTime: Lessons are by appointment; take one in January or February and try the steps at a ball that week.
    whyAlone: Vienna's debutantes have learnt to waltz here since 1919, and in a private lesson the teacher is your partner and your guide to ball manners.
    safetyNote: The Viennese waltz makes beginners giddy, so ask for a pause and wear closed, smooth-soled shoes.
    activityId: dancing
    difficulty: 1

  - id: vienna-loos-bar
    name: Loos American Bar
    categoryId: bars
    interestIds: [cocktails, design, architecture]
    lat: 48.2072
    lon: 16.3712
    address: Kärntner Durchgang 10
    soloScore: 60
    socialScore: 76
    costLevel: 3
    costNote: Classic cocktails carry first-district prices, and you must order to see inside.
    durationMin: 60
    hours: Daily 12:00-04:00
    bestTime: Around 19:00, when it is full enough for talk but you can still reach the bar.
    whyAlone: Mirrors make Adolf Loos's 1908 bar look large, but it measures some 27 square metres, and nobody stands that close to a stranger in silence for long.
    safetyNote: In the late crush keep a hand on your glass; Stephansplatz U-Bahn is two minutes away.

  - id: vienna-kunsthistorisches-museum
    name: Kunsthistorisches Museum
    categoryId: art
    interestIds: [galleries, museums]
    lat: 48.2038
    lon: 16.3617
    address: Maria-Theresien-Platz
    soloScore: 91
    socialScore: 12
    costLevel: 3
    costNote: Booking online trims a steep ticket, which also covers the Kunstkammer.
    durationMin: 180
    hours: Tue,Wed 10:00-18:00; Thu 10:00-21:00; Fri-Sun 10:00-18:00
    bestTime: Thursday after 18:00, once the river-cruise groups have left.
    whyAlone: Deep sofas face the largest group of Bruegels anywhere, and counting the games in just one of them can take a happy half hour.
    safetyNote: Costumed touts on the square sell overpriced concerts, and a firm no is enough.

  - id: vienna-amalienbad
    name: Amalienbad
    categoryId: baths
    interestIds: [bathhouses, swimming, architecture]
    lat: 48.1743
    lon: 16.3793
    address: Reumannplatz 23
    soloScore: 87
    socialScore: 26
    costLevel: 1
    costNote: Built for the workers of Favoriten, it still charges the plain municipal rate.
    durationMin: 100
    hours: Tue 09:00-18:00; Wed,Fri 09:00-21:30; Thu 07:00-21:30; Sat 07:00-20:00; Sun 07:00-18:00
    bestTime: A weekday about noon; the sauna has separate times for women, men and both.
    whyAlone: You swim beneath tiers of cabins and an arched glass roof from 1926, then soak in a round mosaic pool among pensioners who come alone every week.
    safetyNote: Reumannplatz has had trouble after dark; the U1 entrance is only steps from the door.
    activityId: swimming
    difficulty: 1
  - id: vienna-filmmuseum
    name: Austrian Film Museum
    localName: Österreichisches Filmmuseum
    categoryId: music
    interestIds: [cinema]
    lat: 48.2046
    lon: 16.3686
    address: Augustinerstraße 1
    soloScore: 96
    socialScore: 12
    costLevel: 2
    costNote: A day membership is added to the ticket for visitors.
    durationMin: 120
    bestTime: The early evening screening; it takes a break in high summer.
    whyAlone: The auditorium under the Albertina is black from floor to ceiling so that nothing exists but the screen, your neighbours included.
    safetyNote: Horse cabs and taxis share the corner outside, and the cobbles are slippery after rain.
  - id: vienna-bitzinger
    name: Bitzinger sausage stand
    localName: Bitzinger Würstelstand
    categoryId: food
    interestIds: [street-food, counter-dining]
    lat: 48.2043
    lon: 16.3689
    address: Albertinaplatz
    soloScore: 84
    socialScore: 54
    costLevel: 1
    costNote: A Käsekrainer with bread and mustard is a cheap supper, unless you add champagne.
    durationMin: 20
    hours: Daily 08:00-04:00
    bestTime: Just after the opera ends, when evening dress joins the queue.
    whyAlone: Taxi drivers and opera-goers eat side by side at the same steel ledge, and hardly anyone has company.
    safetyNote: The melted cheese inside the sausage is scalding, so have it sliced.
  - id: vienna-zentralfriedhof
    name: Central Cemetery
    localName: Wiener Zentralfriedhof
    categoryId: history
    interestIds: [quiet-places, memorials]
    lat: 48.1527
    lon: 16.4400
    address: Simmeringer Hauptstraße 234
    soloScore: 91
    socialScore: 8
    costLevel: 1
    costNote: Only the tram fare and an optional audio guide cost anything.
    durationMin: 150
    hours: Daily 08:00-17:00
    bestTime: An autumn morning, entering at Gate 2 for the composers.
    whyAlone: Past Beethoven and Schubert the avenues empty completely, and deer graze in the old Jewish section for anyone quiet enough.
    safetyNote: It is over two square kilometres, so leave half an hour to reach a gate before closing.
  - id: vienna-phil
    name: phil
    categoryId: coffee
    interestIds: [cafes, bookshops]
    lat: 48.2003
    lon: 16.3612
    address: Gumpendorfer Straße 10–12
    soloScore: 88
    socialScore: 36
    costLevel: 2
    costNote: Coffee costs less than in the grand cafés, and the books are for sale.
    durationMin: 75
    hours: Tue-Sun 09:00-21:00
    bestTime: Late afternoon on a weekday, avoiding weekend brunch.
    whyAlone: It is a bookshop furnished like a 1960s living room, where taking something off the shelf to read over a drink is the whole idea.
    safetyNote: The 57A bus passes very close to the narrow pavement.
  - id: vienna-musikverein
    name: Musikverein
    categoryId: music
    interestIds: [live-music, classical, architecture]
    lat: 48.2005
    lon: 16.3726
    address: Musikvereinsplatz 1
    soloScore: 88
    socialScore: 24
    costLevel: 1
    costNote: Standing places at the back of the Golden Hall cost a fraction of a seat.
    durationMin: 130
    bestTime: A visiting orchestra or the Symphoniker, and not the costumed Mozart shows.
    whyAlone: One person who is quick up the stairs gets the front rail of the standing area, with the same sound as the stalls.
    safetyNote: The standing area gets hot and airless, and coats must go to the cloakroom.
  - id: vienna-naschmarkt-flea
    name: Naschmarkt flea market
    localName: Flohmarkt am Naschmarkt
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 48.1963
    lon: 16.3569
    address: Linke Wienzeile, at Kettenbrückengasse
    soloScore: 79
    socialScore: 42
    costLevel: 1
    costNote: Prices fall sharply as the dealers start to pack; they want cash.
    durationMin: 75
    hours: Sat 06:30-14:00
    bestTime: Before nine, with Otto Wagner's tiled houses catching the sun.
    whyAlone: Boxes of old postcards, records and coffee-house spoons reward someone with the patience to go through every one.
    safetyNote: Pickpockets work the bottleneck by the U-Bahn exit.
  - id: vienna-kahlenberg
    name: Stadtwanderweg 1 to the Kahlenberg
    localName: Kahlenberg
    categoryId: sport
    interestIds: [hiking, viewpoints, wine]
    lat: 48.2760
    lon: 16.3340
    address: Am Kahlenberg
    soloScore: 83
    socialScore: 34
    costLevel: 1
    costNote: A city transport ticket covers the tram to Nussdorf and the bus back from the top.
    durationMin: 210
    hours: Daily 00:00-24:00
    bestTime: A clear autumn weekend, when the vineyard taverns put benches out.
    whyAlone: The city's own signposts lead you up through woods and vines with no map needed, and there is a bus at the summit if you have had enough.
    safetyNote: The lanes down through the vineyards are steep and unlit, so set off well before dusk.
    activityId: hiking
    difficulty: 1
