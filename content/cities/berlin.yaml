name: Berlin
countryCode: DE
region: europe
lat: 52.524
lon: 13.411
timezone: Europe/Berlin
tier: free

places:
  - id: berlin-konnopkes-imbiss
    name: Konnopke's Imbiss
    localName: Konnopke's Imbiß
    categoryId: food
    interestIds: [street-food, local-classics]
    lat: 52.5404
    lon: 13.4122
    address: Schönhauser Allee 44b
    soloScore: 88
    socialScore: 27
    costLevel: 1
    costNote: Currywurst and chips is about the cheapest hot lunch in Prenzlauer Berg.
    durationMin: 20
    hours: Tue-Fri 11:00-18:00; Sat 12:00-19:00
    bestTime: A weekday around 15:00, once the builders and the food tours have eaten.
    whyAlone: The family has sold sausages on this junction since 1930. You order at the hatch and eat with a tiny fork while the U2 rumbles overhead.
    safetyNote: The kiosk stands on an island between tram tracks and fast cycle lanes, so cross at the lights.

  - id: berlin-cocolo-ramen
    name: Cocolo Ramen Mitte
    localName: Cocolo Ramenbar
    categoryId: food
    interestIds: [counter-dining, noodles]
    lat: 52.5272
    lon: 13.3994
    address: Gipsstraße 3
    soloScore: 91
    socialScore: 28
    costLevel: 2
    costNote: One bowl of tonkotsu is a full dinner, and modest by the standards of Mitte.
    durationMin: 40
    hours: Tue-Sat 18:00-23:00; Sun 18:00-22:00
    bestTime: As the evening service starts, before the pavement queue forms.
    whyAlone: The stools face the stockpots in a room hardly wider than its counter, and a lone seat comes free long before two together do.
    safetyNote: Gipsstraße is a hushed side street at night; the U8 at Weinmeisterstraße is five minutes east.

  - id: berlin-nobelhart-schmutzig
    name: Nobelhart & Schmutzig
    categoryId: food
    interestIds: [counter-dining, wine]
    lat: 52.5054
    lon: 13.3905
    address: Friedrichstraße 218
    soloScore: 83
    socialScore: 59
    costLevel: 4
    costNote: There is one set menu, booked ahead, and the wines can easily double the bill.
    durationMin: 165
    hours: Tue-Sat 18:30-23:30
    bestTime: Midweek, when a single place at the counter is easiest to reserve.
    whyAlone: Nearly everyone sits side by side round the kitchen, where the cooks hand over each plate and tell you which farm near Berlin grew it.
    safetyNote: The door is locked and you ring; this end of Friedrichstraße is bare late on, so leave by Kochstraße station.

  - id: berlin-prater-garten
    name: Prater Garten
    categoryId: food
    interestIds: [shared-tables, beer]
    lat: 52.5400
    lon: 13.4096
    address: Kastanienallee 7-9
    soloScore: 55
    socialScore: 71
    costLevel: 2
    costNote: You fetch your own pils and bratwurst from the huts and pay as you go.
    durationMin: 90
    bestTime: A dry evening from April to September; the garden shuts for winter and in bad weather.
    whyAlone: Berlin's oldest beer garden has only long yellow benches under the chestnuts, so asking whether a place is free is how everybody sits down.
    safetyNote: Take your bag with you to the beer hatch instead of using it to hold your bench.

  - id: berlin-dussmann
    name: Dussmann das KulturKaufhaus
    categoryId: coffee
    interestIds: [bookshops, classical]
    lat: 52.5182
    lon: 13.3890
    address: Friedrichstraße 90
    soloScore: 93
    socialScore: 12
    costLevel: 1
    costNote: German books sell at a fixed price everywhere, so an evening's browsing carries no mark-up.
    durationMin: 75
    hours: Mon-Fri 09:00-24:00; Sat 09:00-23:30
    bestTime: After 21:00, when the reading chairs are free and other shops are long shut.
    whyAlone: Five floors of books and records stay open until about midnight, with a separate English shop and a huge classical department to get lost in.
    safetyNote: Pickpockets work the stairs of Friedrichstraße station, two minutes north of the door.

  - id: berlin-staatsbibliothek
    name: State Library, Unter den Linden
    localName: Staatsbibliothek zu Berlin
    categoryId: coffee
    interestIds: [libraries, architecture, quiet-places]
    lat: 52.5178
    lon: 13.3917
    address: Unter den Linden 8
    soloScore: 96
    socialScore: 7
    costLevel: 1
    costNote: A reader's card is issued without charge; bring your passport and ask about proof of address.
    durationMin: 90
    hours: Mon-Sat 08:00-22:00; Sun 10:00-18:00
    bestTime: Register by day, then come back in the evening when the students give up their desks.
    whyAlone: Past the creeper-covered fountain court, a grand staircase climbs to a glass cube with an orange carpet, where hundreds of people sit alone in silence.
    safetyNote: Coats and bags go in the lockers, and a laptop left on a desk is your own risk.

  - id: berlin-tadshikische-teestube
    name: Tajik Tea Room
    localName: Tadshikische Teestube
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 52.5249
    lon: 13.3957
    address: KunstHof, Oranienburger Straße 27
    soloScore: 68
    socialScore: 38
    costLevel: 2
    costNote: A single pot is far cheaper than the full samovar ceremony with sweets and vodka.
    durationMin: 75
    hours: Mon 16:00-21:00; Tue-Fri 16:00-22:00; Sat 12:00-22:00; Sun 12:00-21:00
    bestTime: A dark weekday afternoon, before the evening bookings claim the cushions.
    whyAlone: Shoes come off and you lounge on floor cushions among carved pillars made for a 1970s Leipzig trade fair. A book and one pot last a good hour.
    safetyNote: It hides at the back of a courtyard; the police on the street guard the synagogue next door.

  - id: berlin-buck-and-breck
    name: Buck and Breck
    categoryId: bars
    interestIds: [cocktails]
    lat: 52.5322
    lon: 13.3988
    address: Brunnenstraße 177
    soloScore: 77
    socialScore: 61
    costLevel: 3
    costNote: Short classic cocktails are priced like those in a grand hotel bar.
    durationMin: 75
    hours: Daily 19:00-02:00
    bestTime: Ring the bell in the first hour, since nobody is let in once the seats are taken.
    whyAlone: Fourteen or so guests sit round the black table on which the drinks are made. Phones are unwelcome, and one person gets in when four cannot.
    safetyNote: The drinks are nearly all spirit and the room is very dark, so eat first and count your rounds.

  - id: berlin-eschenbraeu
    name: Eschenbräu
    categoryId: bars
    interestIds: [beer, shared-tables, local-spirits]
    lat: 52.5435
    lon: 13.3597
    address: Triftstraße 67
    soloScore: 54
    socialScore: 73
    costLevel: 1
    costNote: The unfiltered house beer is priced for students, and you may bring your own food.
    durationMin: 100
    hours: Daily 17:00-24:00
    bestTime: Around 19:00, in the cellar in winter or under the courtyard oak in summer.
    whyAlone: A brewery under a student block in Wedding, where old neighbours and new arrivals budge up along the same benches and unpack their suppers.
    safetyNote: The entrance is across a dim back courtyard, so find it before dark on a first visit.

  - id: berlin-weinerei-forum
    name: Weinerei Forum
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 52.5335
    lon: 13.4030
    address: Fehrbelliner Straße 57
    soloScore: 66
    socialScore: 62
    costLevel: 2
    costNote: Wine by the glass is inexpensive; ask at the counter how paying works that evening.
    durationMin: 90
    hours: Daily 10:00-23:00
    bestTime: Around 20:00, as the laptops close and the bottles come out.
    whyAlone: A corner café below the Zionskirche that turns into a wine bar after dark, with too few battered sofas for anyone to keep one to themselves.
    safetyNote: Trams come quickly down Veteranenstraße right outside; look both ways as you leave.

  - id: berlin-monster-ronsons
    name: Monster Ronson's Ichiban Karaoke
    categoryId: bars
    interestIds: [local-bars, live-music]
    lat: 52.5052
    lon: 13.4485
    address: Warschauer Straße 34
    soloScore: 38
    socialScore: 84
    costLevel: 2
    costNote: The main stage comes with the door charge, while private booths are hired by the hour.
    durationMin: 150
    hours: Daily 19:00-04:00
    bestTime: Hand in your song early, because the stage list is long by midnight.
    whyAlone: A queer-run karaoke bar where drag hosts coax strangers on to the stage and the room sings the chorus for anyone who falters.
    safetyNote: Dealers and pickpockets gather on Warschauer bridge at night; walk on and refuse hugs from strangers.

  - id: berlin-claerchens-ballhaus
    name: Clärchens Ballhaus
    categoryId: music
    interestIds: [dancing, architecture]
    lat: 52.5266
    lon: 13.3969
    address: Auguststraße 24
    soloScore: 42
    socialScore: 82
    costLevel: 2
    costNote: Dances are ticketed one by one and cost much less than dinner in the restaurant downstairs.
    durationMin: 180
    bestTime: Only some dates have dancing, so pick a swing or tango night with a lesson from the calendar.
    whyAlone: Berliners have asked strangers to dance here since 1913, and the war-scarred mirror hall upstairs still mixes pensioners with students.
    safetyNote: The old parquet is slick and the staircase dim, so wear shoes that stay on.
    activityId: dancing
    difficulty: 1

  - id: berlin-soda-club-salsa
    name: Salsa nights at Soda Club
    localName: Soda Club
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 52.5394
    lon: 13.4135
    address: Kulturbrauerei, Schönhauser Allee 36
    soloScore: 41
    socialScore: 87
    costLevel: 2
    costNote: The opening lesson is covered by the entry fee, which is low for a Berlin club.
    durationMin: 180
    hours: Thu,Sun 19:00-02:00
    bestTime: Sunday, in time for the class that opens the night.
    whyAlone: Salsa, bachata and kizomba each get a floor in the old Schultheiss brewery, and partners change with every song, so most dancers turn up without one.
    safetyNote: Use the cloakroom, and buy a fresh drink if yours stood unwatched through a dance.
    activityId: dancing
    difficulty: 2

  - id: berlin-babylon
    name: Babylon cinema
    localName: Babylon
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 52.5259
    lon: 13.4116
    address: Rosa-Luxemburg-Straße 30
    soloScore: 92
    socialScore: 15
    costLevel: 2
    costNote: Ordinary screenings are cheap; silents with the house orchestra cost as much as a concert.
    durationMin: 120
    hours: Daily 17:00-24:00
    bestTime: Whenever a silent film is billed with the organ, often at midnight on Saturday.
    whyAlone: This 1929 picture house still has its original cinema organ, and a silent film needs neither German nor a companion.
    safetyNote: The U2 stops at the corner, which spares you a walk across Alexanderplatz after a late show.

  - id: berlin-philharmonie
    name: Berliner Philharmonie
    categoryId: music
    interestIds: [live-music, classical, architecture]
    lat: 52.5100
    lon: 13.3698
    address: Herbert-von-Karajan-Straße 1
    soloScore: 89
    socialScore: 17
    costLevel: 3
    costNote: Standing places and the benches behind the orchestra, when sold, are a fraction of a front block.
    durationMin: 135
    bestTime: Most concerts start at 19:00 or 20:00, from late August to June.
    whyAlone: Scharoun's terraces wrap right round the stage, so the odd single seat left at a sold-out concert may put you face to face with the conductor.
    safetyNote: Follow the audience to Potsdamer Platz afterwards and skip the dark short cut through the Tiergarten.

  - id: berlin-gemaeldegalerie
    name: Gemäldegalerie
    categoryId: art
    interestIds: [galleries, museums]
    lat: 52.5085
    lon: 13.3650
    address: Matthäikirchplatz
    soloScore: 95
    socialScore: 9
    costLevel: 2
    costNote: The three-day Museum Pass Berlin covers the permanent collection.
    durationMin: 150
    hours: Tue-Sun 10:00-18:00
    bestTime: A weekday morning, starting with the octagonal Rembrandt room.
    whyAlone: The crowds stay on Museum Island, which leaves you two Vermeers and Bruegel's Proverbs with often only an attendant for company.
    safetyNote: The sloping granite forecourt turns slippery in rain and frost.

  - id: berlin-co-berlin
    name: C/O Berlin
    categoryId: art
    interestIds: [galleries, photography]
    lat: 52.5068
    lon: 13.3305
    address: Amerika Haus, Hardenbergstraße 22-24
    soloScore: 90
    socialScore: 19
    costLevel: 2
    costNote: One ticket admits you to all the shows running in the house.
    durationMin: 90
    hours: Daily 11:00-20:00
    bestTime: Monday, when most of the state museums are closed.
    whyAlone: The Cold War Amerika Haus now hangs photography in long sequences with plenty to read, best taken at a pace nobody else sets.
    safetyNote: The streets behind Zoo station can feel rough after dark; come and go along Hardenbergstraße.

  - id: berlin-naturkunde
    name: Natural History Museum
    localName: Museum für Naturkunde
    categoryId: art
    interestIds: [museums, science]
    lat: 52.5303
    lon: 13.3793
    address: Invalidenstraße 43
    soloScore: 82
    socialScore: 16
    costLevel: 2
    costNote: Timed tickets are sold online, where closures for the long rebuilding are also posted.
    durationMin: 120
    hours: Tue-Fri 09:30-18:00; Sat,Sun 10:00-18:00
    bestTime: After 15:00 on a school day, when the classes have gone home.
    whyAlone: Families stop at the giant dinosaur. Alone, you can give the Archaeopteryx its due and circle the glowing wall of specimen jars twice.
    safetyNote: The wet collection is kept cold and dim, so carry a layer and let your eyes adjust.

  - id: berlin-wall-memorial
    name: Berlin Wall Memorial
    localName: Gedenkstätte Berliner Mauer
    categoryId: history
    interestIds: [old-streets, memorials, museums]
    lat: 52.5351
    lon: 13.3902
    address: Bernauer Straße 111
    soloScore: 91
    socialScore: 11
    costLevel: 1
    costNote: Neither the grounds nor the documentation centre and its tower charge admission.
    durationMin: 105
    hours: Daily 08:00-22:00
    bestTime: Between 10:00 and 18:00, any day but Monday, when the viewing tower is open too.
    whyAlone: Listening posts along the old border strip tell what happened at each house on Bernauer Straße. It is a walk on which few people want to talk.
    safetyNote: The lawns have little lighting, so after dusk keep to the pavement beside the M10 tram.

  - id: berlin-unterwelten
    name: Berliner Unterwelten
    categoryId: history
    interestIds: [guided-walks, ruins]
    lat: 52.5479
    lon: 13.3893
    address: Brunnenstraße 105
    soloScore: 76
    socialScore: 44
    costLevel: 2
    costNote: Each tour has its own ticket, and the English ones sell out online.
    durationMin: 90
    hours: Daily 10:00-16:00
    bestTime: A late-morning Dark Worlds tour, leaving daylight for the flak tower in the park opposite.
    whyAlone: A plain door in Gesundbrunnen station opens on a wartime shelter that can only be seen with a guide, so everyone is part of the same group.
    safetyNote: The rooms are low, chilly and without phone signal; tell the guide if tight spaces trouble you.

  - id: berlin-haus-schwarzenberg
    name: Haus Schwarzenberg
    categoryId: history
    interestIds: [old-streets, street-art, museums]
    lat: 52.5243
    lon: 13.4024
    address: Rosenthaler Straße 39
    soloScore: 81
    socialScore: 32
    costLevel: 1
    costNote: The painted yard and Otto Weidt's workshop museum both cost nothing to enter.
    durationMin: 45
    hours: Daily 10:00-18:00
    bestTime: Before 11:00, while the alley is still clear of tour groups.
    whyAlone: One unrenovated alley is pasted several layers deep in street art, and upstairs is the small brush workshop where blind Jewish workers were shielded.
    safetyNote: The passage jams with people looking up at the walls, which suits bag thieves.

  - id: berlin-tempelhofer-feld
    name: Tempelhofer Feld
    categoryId: nature
    interestIds: [parks, cycling]
    lat: 52.4745
    lon: 13.4030
    address: Tempelhofer Damm
    soloScore: 84
    socialScore: 31
    costLevel: 1
    costNote: Walking in costs nothing, and shared bikes wait outside the main gates.
    durationMin: 90
    hours: Daily 07:30-17:00
    bestTime: The hour before sunset; these are the midwinter hours, and in June the gates stay open past 22:00.
    whyAlone: You can pedal straight down the runway of a closed airport with no traffic and nobody to keep up with, under skylarks in spring.
    safetyNote: The field has no lamps and hardly any shelter; turnstiles let you out once the gates are locked.
    activityId: cycling
    difficulty: 1

  - id: berlin-pfaueninsel
    name: Peacock Island
    localName: Pfaueninsel
    categoryId: nature
    interestIds: [parks, wildlife, boats]
    lat: 52.4342
    lon: 13.1283
    address: Nikolskoer Weg
    soloScore: 83
    socialScore: 12
    costLevel: 1
    costNote: The small ferry fare is also your admission, and city transport tickets do not cover it.
    durationMin: 150
    hours: Daily 10:00-16:00
    bestTime: A May morning, when the peacocks display; the ferry runs later from spring to autumn.
    whyAlone: A one-minute ferry lands you on a Havel island without cars, bikes or dogs, where peacocks stroll past a king's mock ruin.
    safetyNote: Note the last ferry and the last bus to Wannsee, as the road back runs through unlit forest.

  - id: berlin-ostbloc
    name: Ostbloc
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: 52.4916
    lon: 13.4907
    address: Hauptstraße 13, Rummelsburg
    soloScore: 78
    socialScore: 63
    costLevel: 2
    costNote: A day ticket and hired shoes are all that bouldering here takes.
    durationMin: 120
    hours: Daily 10:00-22:00
    bestTime: Weekday evenings for advice from the mats, or late morning for empty walls.
    whyAlone: No rope means no partner. The easiest colour circuit in this hall by Rummelsburg bay is little harder than a ladder, and regulars offer hints.
    safetyNote: Climb down instead of jumping, and check the tram times, because this industrial road is empty at night.
    activityId: climbing
    difficulty: 1

  - id: berlin-humboldthain-flak-tower
    name: Humboldthain flak tower wall
    localName: Flakturm Humboldthain
    categoryId: sport
    interestIds: [outdoors, climbing, viewpoints]
    lat: 52.5473
    lon: 13.3850
    address: Volkspark Humboldthain, Hochstraße side
    soloScore: 32
    socialScore: 66
    costLevel: 2
    costNote: The wall belongs to the Berlin Alpine Club (DAV), so ask about membership and a permit before you go.
    durationMin: 180
    hours: Daily 09:00-16:00
    bestTime: Regulars gather on Thursdays from 17:00 in the light months; the hours shown are winter daylight.
    whyAlone: Berlin's hardest outdoor routes follow shell scars up a wartime bunker. You need a belayer, and the small band of regulars is where to ask for one.
    safetyNote: The wall is unsupervised lead climbing; wear a helmet, vet any new belayer and leave the park before dark.
    activityId: climbing
    difficulty: 3

  - id: berlin-vabali
    name: Vabali Spa
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 52.5277
    lon: 13.3597
    address: Seydlitzstraße 6
    soloScore: 84
    socialScore: 18
    costLevel: 3
    costNote: Entry is by the block of hours or the day, with robe and towel hire on top.
    durationMin: 240
    hours: Daily 09:00-24:00
    bestTime: A weekday morning, as couples fill the loungers at weekends.
    whyAlone: Phones stay in the locker, and a timetable of sauna infusions gives shape to a whole day in a Balinese-style garden near the main station.
    safetyNote: Saunas and pools are nude and mixed; wear a robe between them and report staring to the staff.

  - id: berlin-liquidrom
    name: Liquidrom
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 52.5011
    lon: 13.3815
    address: Möckernstraße 10
    soloScore: 79
    socialScore: 21
    costLevel: 3
    costNote: The two-hour ticket is enough for the pool and one sauna round, and overstaying is charged.
    durationMin: 120
    hours: Daily 09:00-24:00
    bestTime: Late on a Monday or Tuesday, when there is room to drift.
    whyAlone: You float in warm salt water under a dark concrete dome, and the music is only properly heard with your ears below the surface.
    safetyNote: Swimwear is worn in the dome but not in the mixed saunas, so bring a large towel.

  - id: berlin-stadtbad-neukoelln
    name: Stadtbad Neukölln
    categoryId: baths
    interestIds: [bathhouses, swimming, architecture]
    lat: 52.4792
    lon: 13.4397
    address: Ganghoferstraße 3
    soloScore: 87
    socialScore: 22
    costLevel: 1
    costNote: You pay the ordinary municipal pool rate for the columns and mosaics.
    durationMin: 75
    bestTime: Public sessions shift around school lessons and the summer break, so look up the day's timetable.
    whyAlone: Lengths are a solitary business anyway, and here you swim them down the nave of a 1914 hall built like a Roman basilica.
    safetyNote: Some sessions are naturist or for women only, and valuables belong in a locker.
    activityId: swimming
    difficulty: 1

  - id: berlin-markthalle-neun
    name: Street Food Thursday at Markthalle Neun
    localName: Markthalle Neun
    categoryId: markets
    interestIds: [street-food, night-markets, shared-tables]
    lat: 52.5021
    lon: 13.4317
    address: Eisenbahnstraße 42-43
    soloScore: 74
    socialScore: 67
    costLevel: 2
    costNote: Portions are snack-sized, and three of them add up to a restaurant main course.
    durationMin: 90
    hours: Thu 17:00-22:00
    bestTime: Be there by 18:00 to see the stalls before the aisles clog.
    whyAlone: Groups lose each other in the queues of this 1891 iron hall, while one person with one plate can squeeze on to any bench.
    safetyNote: Wear your bag in front in the crush, and avoid crossing Görlitzer Park on the way home.

  - id: berlin-mauerpark-flea-market
    name: Mauerpark flea market
    localName: Flohmarkt im Mauerpark
    categoryId: markets
    interestIds: [local-markets, flea-markets, live-music]
    lat: 52.5414
    lon: 13.4022
    address: Bernauer Straße 63-64
    soloScore: 75
    socialScore: 48
    costLevel: 1
    costNote: House-clearance stalls will haggle, and most want coins and small notes.
    durationMin: 150
    hours: Sun 10:00-17:00
    bestTime: Late morning for the stalls, then the amphitheatre karaoke on fine summer afternoons.
    whyAlone: Dig through crates of East German crockery and records for as long as you like, then drift between the buskers on the former death strip.
    safetyNote: The narrow rows are a known spot for pickpockets, and the grass bank hides broken glass.

  - id: berlin-goldhahn-und-sampson
    name: Goldhahn und Sampson
    categoryId: markets
    interestIds: [workshops, cooking, bookshops]
    lat: 52.5430
    lon: 13.4213
    address: Dunckerstraße 9
    soloScore: 58
    socialScore: 89
    costLevel: 4
    costNote: A class is paid for in advance and includes the dinner you cook and wine with it.
    durationMin: 240
    bestTime: Book an evening course some weeks ahead, and check which language it is taught in.
    whyAlone: About a dozen people split the courses between them in the kitchen behind this Helmholtzplatz cookbook shop, then eat the lot at one table.
    safetyNote: Send word of allergies when you book, since everyone cooks the same menu on shared boards.
    activityId: cooking
    difficulty: 2

  - id: berlin-spielwiese
    name: Spielwiese
    categoryId: coffee
    interestIds: [cafes, games]
    lat: 52.5105
    lon: 13.4541
    address: Kopernikusstraße 24
    soloScore: 37
    socialScore: 73
    costLevel: 1
    costNote: A small playing fee opens the whole wall of games.
    durationMin: 150
    hours: Mon 17:00-23:00; Fri 18:00-24:00; Sat 15:00-24:00
    bestTime: Monday evening, when game designers bring prototypes and need extra players.
    whyAlone: This one-room Friedrichshain games library is where Berlin's designers try out unpublished ideas, and a spare player is just what they lack.
    safetyNote: The bar strip on Simon-Dach-Straße gets rowdy late; the M10 tram stops at the Warschauer Straße corner.

meetups:
  - id: berlin-hasenheide-parkrun
    title: Hasenheide parkrun
    type: run
    venue: Hasenschänke kiosk, in the middle of Volkspark Hasenheide
    lat: 52.4838
    lon: 13.4165
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 09:00
    durationMin: 60
    expectations: A free 5 km run or walk with one sharp rubble hill and plenty of English spoken. Register online once if you want a time, and stay for coffee.
    active: true

  - id: berlin-critical-mass
    title: Critical Mass Berlin
    type: other
    venue: Mariannenplatz, Kreuzberg, by the fountain
    lat: 52.5030
    lon: 13.4250
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 20:00
    durationMin: 150
    expectations: Hundreds of cyclists, thousands in summer, set off to a din of bells with no leader or set route. A hire bike with lights will do; you may finish far from the start.
    active: true

  - id: berlin-weisse-dame-chess
    title: Friday chess at Weisse Dame
    type: games
    venue: Haus am Lietzensee, Herbartstraße 25, Charlottenburg
    lat: 52.5041
    lon: 13.2874
    rrule: FREQ=WEEKLY;BYDAY=FR
    startDate: 2026-01-02
    startLocal: 19:00
    durationMin: 180
    expectations: The weekly evening of a club of some two hundred players, where guests can ask for a casual game. Its calendar shows the open blitz nights and any holiday break.
    active: true
