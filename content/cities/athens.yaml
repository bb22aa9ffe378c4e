name: Athens
otherNames: Athina
countryCode: GR
region: europe
lat: 37.9765
lon: 23.7280
timezone: Europe/Athens
tier: wanderer

places:
  - id: athens-diporto
    name: Diporto
    localName: Δίπορτο
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 37.9807
    lon: 23.7257
    address: Sokratous 9, at Theatrou
    soloScore: 73
    socialScore: 72
    costLevel: 2
    costNote: There is no written menu, so ask what things cost and bring cash.
    durationMin: 60
    hours: Mon-Sat 08:00-18:00
    bestTime: Noon, while the chickpea pot is full and before the queue forms.
    whyAlone: A cellar under the market with a wall of retsina barrels and so few tables that a lone diner is simply put at someone else's.
    safetyNote: Two unsigned trapdoors lead to steep steps; the streets west of here see open drug use after the market shuts.

  - id: athens-brettos
    name: Brettos
    localName: Βρεττός
    categoryId: bars
    interestIds: [local-bars, local-spirits, wine]
    lat: 37.9720
    lon: 23.7307
    address: Kydathineon 41, Plaka
    soloScore: 62
    socialScore: 77
    costLevel: 2
    costNote: House ouzo by the glass is the bargain; guided tastings cost a good deal more.
    durationMin: 60
    hours: Daily 10:00-02:00
    bestTime: After dark, when the wall of coloured bottles is lit.
    whyAlone: A 1909 distillery bar with a short counter and shared high tables, filled mainly with other travellers who end up comparing glasses of mastiha and ouzo.
    safetyNote: If a chatty man near Syntagma offers to show you another bar, say no; it ends in a huge bill.

  - id: athens-greek-kitchen
    name: The Greek Kitchen
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 37.9790
    lon: 23.7268
    address: Athinas 36, Monastiraki
    soloScore: 65
    socialScore: 91
    costLevel: 3
    costNote: The class doubles as a large meal with wine.
    durationMin: 240
    hours: Daily 09:30-13:30, 15:00-19:00
    bestTime: Book the morning session, which begins in the Varvakios market.
    whyAlone: Everyone gets their own board at one long table, and comparing badly rolled dolmades breaks the ice well before the spinach pie comes out.
    safetyNote: Pickpockets work Monastiraki station, and the fish hall floor is wet, so zip your bag and wear closed shoes.
    activityId: cooking
    difficulty: 1

  - id: athens-cantina-social
    name: Cantina Social
    categoryId: bars
    interestIds: [local-bars, dancing, clubs]
    lat: 37.9777
    lon: 23.7221
    address: Leokoriou 6-8, Psyrri
    soloScore: 52
    socialScore: 76
    costLevel: 1
    costNote: No door charge, and beer is cheaper than on the rooftops nearby.
    durationMin: 120
    hours: Daily 19:00-03:00
    bestTime: Near midnight on a warm weekend, when the yard is dancing.
    whyAlone: A bare yard behind an arcade, with films thrown on the neighbouring wall and a standing crowd so mixed up that nobody can tell who came with whom.
    safetyNote: Leave by Ermou for Thissio or Monastiraki, rather than north through Psyrri's shuttered back streets.

  - id: athens-benaki-museum
    name: Benaki Museum of Greek Culture
    localName: Μουσείο Μπενάκη
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 37.9760
    lon: 23.7404
    address: Koumbari 1, Kolonaki
    soloScore: 91
    socialScore: 13
    costLevel: 2
    costNote: Temporary shows are ticketed apart from the main collection.
    durationMin: 120
    hours: Mon,Wed,Fri,Sat 10:00-18:00; Thu 10:00-24:00; Sun 10:00-16:00
    bestTime: Thursday night, when it stays open until midnight.
    whyAlone: One family's mansion takes you from Neolithic gold to panelled Macedonian parlours, and its late night gives you somewhere to be that is not a bar.
    safetyNote: Marches at Parliament can close Syntagma station at short notice; Evangelismos is as near.

  - id: athens-snfcc
    name: Stavros Niarchos Foundation Cultural Center
    localName: Κέντρο Πολιτισμού Ίδρυμα Σταύρος Νιάρχος
    categoryId: coffee
    interestIds: [libraries, parks, architecture]
    lat: 37.9398
    lon: 23.6918
    address: Leoforos Syngrou 364, Kallithea
    soloScore: 87
    socialScore: 27
    costLevel: 1
    costNote: The park, the roof and the library's public floors need no ticket.
    durationMin: 150
    hours: Daily 06:00-24:00
    bestTime: An hour before sunset; the library and, in winter, the park close earlier than the rest.
    whyAlone: A sloping olive garden carries you onto the roof of the National Library, where a glass reading room has the sea on one side and the Acropolis on the other.
    safetyNote: Fast roads hem in the site, so use the footbridge for the tram or take a bus up Syngrou.

  - id: athens-kerameikos
    name: Kerameikos
    localName: Κεραμεικός
    categoryId: history
    interestIds: [quiet-places, ruins, memorials]
    lat: 37.9782
    lon: 23.7178
    address: Ermou 148
    soloScore: 90
    socialScore: 9
    costLevel: 2
    costNote: Far cheaper than the Acropolis, with the small museum included.
    durationMin: 75
    hours: Daily 08:30-15:00
    bestTime: A spring morning, when tortoises are out; summer hours run into the evening.
    whyAlone: The ancient city's cemetery is skipped by the tours, leaving you the Street of Tombs and its carved farewells with only a stream for noise.
    safetyNote: Paths cross rough foundations with almost no shade, and this end of Ermou is lonely after dark.

  - id: athens-lake-vouliagmeni
    name: Lake Vouliagmeni
    localName: Λίμνη Βουλιαγμένης
    categoryId: baths
    interestIds: [bathhouses, swimming]
    lat: 37.8074
    lon: 23.7856
    address: Off Leoforos Poseidonos, Vouliagmeni
    soloScore: 82
    socialScore: 25
    costLevel: 3
    costNote: Weekday entry is lower, and the front-row loungers carry a supplement.
    durationMin: 180
    hours: Daily 08:00-17:00
    bestTime: Early on a weekday, in any season; it closes later in summer.
    whyAlone: A spring-warmed lake under a cliff, with lockers and lifeguards, which solves the lone swimmer's problem of who watches the bag. Small fish come to nibble your feet.
    safetyNote: The water is out of your depth straight off the ladders; stay inside the ropes, away from the caves.
    activityId: swimming
    difficulty: 2

  - id: athens-asty-cinema
    name: Asty cinema
    localName: Άστυ
    categoryId: music
    interestIds: [cinema]
    lat: 37.9798
    lon: 23.7322
    address: Korai 4
    soloScore: 94
    socialScore: 14
    costLevel: 2
    costNote: A seat costs less than one cocktail in the bars around it.
    durationMin: 120
    hours: Daily 17:00-23:30
    bestTime: Autumn to spring; it rests in high summer, when Athens watches films outdoors.
    whyAlone: A pre-war basement picture house whose regulars come singly for festival winners and reissues, always in the original language with Greek subtitles.
    safetyNote: Panepistimio metro is at the top of the square, which saves a late walk towards Omonia.
