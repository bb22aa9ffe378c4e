name: Istanbul
countryCode: TR
region: middle-east-caucasus
lat: 41.0225
lon: 28.9745
timezone: Europe/Istanbul
tier: free

places:
  - id: istanbul-ciya-sofrasi
    name: Çiya Sofrası
    categoryId: food
    interestIds: [local-classics, plant-based]
    lat: 40.9893
    lon: 29.0244
    address: Güneşlibahçe Sokak 43, Kadıköy
    soloScore: 84
    socialScore: 27
    costLevel: 2
    costNote: Cold dishes are charged by weight, so a heaped plate can cost more than a stew.
    durationMin: 60
    hours: Daily 11:30-22:00
    bestTime: Soon after noon, while every pot on the range is still full.
    whyAlone: You point at the Anatolian stews you want and ask for half portions, so one person can try three regions in a sitting. Plenty of the cold table is meat-free.
    safetyNote: Check the last ferry before you sit down; if you miss it, the Marmaray train from Ayrılık Çeşmesi runs to about midnight.

  - id: istanbul-zubeyir-ocakbasi
    name: Zübeyir Ocakbaşı
    categoryId: food
    interestIds: [counter-dining, local-classics, local-spirits]
    lat: 41.0364
    lon: 28.9822
    address: Bekar Sokak 28, Beyoğlu
    soloScore: 78
    socialScore: 58
    costLevel: 3
    costNote: Meze and rakı lift the bill faster than the kebabs do.
    durationMin: 90
    hours: Daily 12:00-24:00
    bestTime: Around 18:00, or ring ahead and ask for a chair at the grill.
    whyAlone: The best seats ring the copper-hooded charcoal grill, where you watch your own skewer turn and sit elbow to elbow with the regulars.
    safetyNote: Leave towards İstiklal; the other end of the lane drops to Tarlabaşı, which is a poor place to wander at night.

  - id: istanbul-karakoy-gulluoglu
    name: Karaköy Güllüoğlu
    categoryId: food
    interestIds: [local-classics, bakeries]
    lat: 41.0229
    lon: 28.9784
    address: Kemankeş Caddesi, Karaköy
    soloScore: 87
    socialScore: 21
    costLevel: 2
    costNote: Walnut baklava is cheaper than pistachio, and clotted cream is extra.
    durationMin: 25
    hours: Daily 08:00-24:00
    bestTime: After dinner, when the cruise passengers have gone back aboard.
    whyAlone: A self-service baklava hall where two pieces and a glass of tea on a tray is a complete order, eaten in ten minutes with no waiter hovering.
    safetyNote: The crush at the tills is where a phone goes missing; nearly everything here has touched nuts.

  - id: istanbul-mandabatmaz
    name: Mandabatmaz
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 41.0327
    lon: 28.9761
    address: Olivya Geçidi 1, Beyoğlu
    soloScore: 86
    socialScore: 41
    costLevel: 1
    costNote: A cup is cheaper than a latte at the chains round the corner.
    durationMin: 25
    hours: Daily 09:30-23:00
    bestTime: Mid-morning, when you can take your pick of the stools in the alley.
    whyAlone: Thick Turkish coffee has been made a cup at a time in this passage since 1967. Say how sweet you want it, take a low stool and watch İstiklal go by the end of the lane.
    safetyNote: On İstiklal, turn down any friendly stranger who suggests a bar; lone men are the target of an inflated-bill scam.

  - id: istanbul-salt-galata
    name: Salt Galata
    categoryId: coffee
    interestIds: [libraries, bookshops, design]
    lat: 41.0239
    lon: 28.9735
    address: Bankalar Caddesi 11, Karaköy
    soloScore: 94
    socialScore: 14
    costLevel: 1
    costNote: The library, the exhibitions and the bank museum ask no entry fee.
    durationMin: 90
    hours: Tue-Sat 11:00-19:00; Sun 11:00-18:00
    bestTime: Opening time on a weekday, before students take the library desks.
    whyAlone: The marble headquarters of the Ottoman Bank now holds an art and design library of solitary readers, with a bookshop upstairs and walk-in vaults below.
    safetyNote: Bankalar Caddesi has narrow pavements and goes dead when its lighting shops shut; Karaköy tram is three minutes down.

  - id: istanbul-corlulu-ali-pasa
    name: Çorlulu Ali Paşa Medresesi
    localName: Erenler Nargile
    categoryId: coffee
    interestIds: [cafes, tea, historic-cafes]
    lat: 41.0090
    lon: 28.9684
    address: Yeniçeriler Caddesi, Beyazıt
    soloScore: 72
    socialScore: 68
    costLevel: 1
    costNote: Each glass you accept from the passing tray goes on your tab; a water pipe costs far more.
    durationMin: 60
    hours: Daily 09:00-24:00
    bestTime: Just after the Grand Bazaar shuts, when its traders come in to smoke.
    whyAlone: Waiters fit you onto a shared bench under the lamps of an 18th-century school courtyard, and a pipe lasts long enough for the next person to ask where you are from.
    safetyNote: The air is thick with tobacco and hot coals are carried between the benches, so skip it if you have asthma.

  - id: istanbul-arkaoda
    name: Arkaoda
    categoryId: bars
    interestIds: [local-bars, listening-bars, clubs]
    lat: 40.9866
    lon: 29.0266
    address: Kadife Sokak 18, Kadıköy
    soloScore: 57
    socialScore: 73
    costLevel: 2
    costNote: The bar has no cover on most nights, though gigs upstairs are ticketed.
    durationMin: 120
    hours: Daily 13:00-02:00
    bestTime: From 21:00 late in the week, once the DJ has started.
    whyAlone: Kadıköy's record collectors have taken turns at these decks since 1999. The back garden is too tight for private tables, and asking what is playing is a normal opener.
    safetyNote: Ferries stop well before the bar does; yellow dolmuş minibuses run from near the pier to Taksim through the night.

  - id: istanbul-james-joyce
    name: James Joyce Irish Pub
    categoryId: bars
    interestIds: [beer, live-sport]
    lat: 41.0351
    lon: 28.9784
    address: Balo Sokak 26, Beyoğlu
    soloScore: 58
    socialScore: 76
    costLevel: 3
    costNote: Imported stout is heavily taxed; the local lager is much gentler on the wallet.
    durationMin: 120
    hours: Daily 12:00-02:00
    bestTime: An evening with a big football or rugby match on the screens.
    whyAlone: English teachers and other long-stay foreigners have used this as their living room since the 1990s, so you can join the match talk without a word of Turkish.
    safetyNote: Ignore the club touts on Balo Sokak and walk straight back up to İstiklal when you leave.

  - id: istanbul-solera
    name: Solera Winery
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 41.0319
    lon: 28.9783
    address: Yeni Çarşı Caddesi 44, Beyoğlu
    soloScore: 71
    socialScore: 56
    costLevel: 2
    costNote: A long list is poured by the glass, so there is no need to buy a bottle.
    durationMin: 75
    hours: Daily 12:00-24:00
    bestTime: Before 19:00, after which the little room fills with bookings.
    whyAlone: A corridor of a wine bar where the staff will walk one curious drinker through Öküzgözü, Boğazkere and Narince, and the tables almost touch.
    safetyNote: The door opens on a steep street with fast taxis and little pavement; Galatasaray Square is just uphill.

  - id: istanbul-nardis
    name: Nardis Jazz Club
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 41.0252
    lon: 28.9737
    address: Galata Kulesi Sokak 8, Galata
    soloScore: 83
    socialScore: 33
    costLevel: 3
    costNote: There is a music charge at the door, higher at weekends, with drinks on top.
    durationMin: 150
    hours: Mon-Sat 20:30-00:30
    bestTime: A weeknight first set; reserve, as the brick room is small.
    whyAlone: Musicians run this club below the Galata Tower and the audience keeps quiet while the band plays, so a companion would have nothing to do but listen too.
    safetyNote: The cobbles down to Karaköy are steep and dim after the last set; go up past the tower for lights and taxis.

  - id: istanbul-sureyya-opera
    name: Süreyya Opera House
    localName: Süreyya Operası
    categoryId: music
    interestIds: [theatre, classical]
    lat: 40.9879
    lon: 29.0290
    address: General Asım Gündüz (Bahariye) Caddesi 29, Kadıköy
    soloScore: 88
    socialScore: 15
    costLevel: 2
    costNote: State subsidy keeps a good seat near the cost of a modest dinner.
    durationMin: 150
    bestTime: October to May; Monday evenings are usually chamber music.
    whyAlone: This frescoed 1927 house has fewer than 600 seats and sells out quickly, and what is left is usually the odd single in the stalls.
    safetyNote: The Moda tram runs quietly down the middle of the pedestrian street right outside the doors.

  - id: istanbul-kadikoy-sinemasi
    name: Kadıköy Cinema
    localName: Kadıköy Sineması
    categoryId: music
    interestIds: [cinema]
    lat: 40.9884
    lon: 29.0290
    address: General Asım Gündüz (Bahariye) Caddesi 25, Kadıköy
    soloScore: 93
    socialScore: 13
    costLevel: 2
    costNote: Seats generally undercut the shopping-centre multiplexes.
    durationMin: 130
    hours: Daily 11:00-23:00
    bestTime: The early evening show; foreign films keep their own sound, with Turkish subtitles.
    whyAlone: A 1960s art-house cinema at the back of an arcade, with a ribbed ceiling like the inside of a whale and an audience that often comes one by one.
    safetyNote: The arcade shops are shuttered after the late film; follow the tram rails downhill to reach the metro.

  - id: istanbul-museum-of-innocence
    name: Museum of Innocence
    localName: Masumiyet Müzesi
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 41.0309
    lon: 28.9798
    address: Dalgıç Çıkmazı 2, Çukurcuma
    soloScore: 96
    socialScore: 8
    costLevel: 2
    costNote: The novel has a ticket printed in its last chapter; bring a copy and have it stamped.
    durationMin: 80
    hours: Tue-Sun 10:00-18:00
    bestTime: A weekday morning, when you can have a landing to yourself.
    whyAlone: A narrow house of cabinets about one man's obsession, beginning with 4,213 cigarette ends. Each case has room for one viewer, and the audio guide does the talking.
    safetyNote: The wooden stairs are tight and the lighting is kept low, so take the headphones off to descend.

  - id: istanbul-modern
    name: Istanbul Modern
    categoryId: art
    interestIds: [galleries, contemporary-art, photography]
    lat: 41.0259
    lon: 28.9830
    address: Tophane İskele Caddesi 1, Karaköy
    soloScore: 90
    socialScore: 18
    costLevel: 3
    costNote: Visitors from abroad pay a higher rate, and the state museum pass is not accepted.
    durationMin: 120
    hours: Tue-Thu 10:00-18:00; Fri 10:00-20:00; Sat,Sun 10:00-18:00
    bestTime: Late on Friday, finishing on the roof as the light goes.
    whyAlone: Turkish art since 1945 is laid out in order with English labels, and the roof is a sheet of water where you can stand as long as you like among the gulls.
    safetyNote: Bags are scanned on the way in; Tophane tram stop is across a busy road, so use the lights.

  - id: istanbul-rahmi-koc
    name: Rahmi M. Koç Museum
    localName: Rahmi M. Koç Müzesi
    categoryId: art
    interestIds: [museums, science]
    lat: 41.0423
    lon: 28.9490
    address: Hasköy Caddesi 5, Hasköy
    soloScore: 82
    socialScore: 19
    costLevel: 2
    costNote: Going aboard the submarine needs a second, timed ticket.
    durationMin: 180
    hours: Tue-Fri 09:30-17:00; Sat,Sun 10:00-18:00
    bestTime: Weekday afternoons, once the school coaches have left.
    whyAlone: An Ottoman anchor foundry and dockyard crammed with engines, trams and astrolabes. Nobody will be tapping a foot while you watch the olive press turn a third time.
    safetyNote: Hasköy has no metro; come by Golden Horn ferry or bus and note the return time, as boats are roughly hourly.

  - id: istanbul-suleymaniye
    name: Süleymaniye Mosque
    localName: Süleymaniye Camii
    categoryId: history
    interestIds: [architecture, sacred-sites, quiet-places]
    lat: 41.0162
    lon: 28.9640
    address: Prof. Sıddık Sami Onar Caddesi, Fatih
    soloScore: 89
    socialScore: 32
    costLevel: 1
    costNote: Nothing is charged, and headscarves are lent at the visitors' door.
    durationMin: 75
    hours: Mon-Thu 09:00-17:00; Fri 14:30-17:00; Sat,Sun 09:00-17:00
    bestTime: Between 09:00 and the midday prayer; visits pause whenever the call sounds.
    whyAlone: You can sit on the carpet under Sinan's dome undisturbed, then take the terrace over the Golden Horn. Volunteers by the rail answer questions if you want company.
    safetyNote: The half-demolished lanes on the Unkapanı side are deserted at dusk; return by Beyazıt or Vezneciler metro.

  - id: istanbul-culinary-backstreets
    name: Culinary Backstreets market walk
    categoryId: history
    interestIds: [guided-walks, street-food, local-markets]
    lat: 41.0222
    lon: 28.9742
    address: Starts in Karaköy; the exact meeting point comes with your booking
    soloScore: 64
    socialScore: 88
    costLevel: 4
    costNote: Priced in dollars, with the ferry and more food than you can finish included.
    durationMin: 330
    bestTime: Your first morning in town, booked ahead and on an empty stomach.
    whyAlone: The Two Markets, Two Continents walk takes about seven people from a shared breakfast in Karaköy to Kadıköy's stalls, splitting dishes no one could order alone.
    safetyNote: It means five hours on uneven streets and ends on the Asian side, so carry a topped-up travel card.

  - id: istanbul-kuzguncuk
    name: Kuzguncuk
    categoryId: history
    interestIds: [old-streets, sacred-sites]
    lat: 41.0362
    lon: 29.0304
    address: İcadiye Caddesi, Üsküdar
    soloScore: 81
    socialScore: 31
    costLevel: 1
    costNote: The ferry to Üsküdar and a short bus ride are all you need pay for.
    durationMin: 100
    hours: Daily 09:00-20:00
    bestTime: A weekday, since weekends bring queues of wedding photographers.
    whyAlone: One plane-shaded street runs up from the Bosphorus past a synagogue, a Greek church and shared allotments, so you can drift among the wooden houses without a map.
    safetyNote: Residents are weary of cameras on their doorsteps; heed the signs, and take the bus rather than walk the coast road.

  - id: istanbul-kadikoy-ferry
    name: Karaköy to Kadıköy ferry
    localName: Karaköy İskelesi
    categoryId: nature
    interestIds: [viewpoints, boats]
    lat: 41.0216
    lon: 28.9768
    address: Rıhtım Caddesi, Karaköy
    soloScore: 92
    socialScore: 20
    costLevel: 1
    costNote: One tap of an İstanbulkart, plus coins for tea.
    durationMin: 25
    hours: Daily 07:00-23:00
    bestTime: Sunset, on the right-hand side going out, for the Topkapı skyline.
    whyAlone: Commuters make this crossing between continents alone every day, tea glass on the rail and half a simit for the gulls. Do the same and you pass for one of them.
    safetyNote: Wait for the gangway even when locals jump the gap; fog and southerly gales can cancel sailings.

  - id: istanbul-yildiz-park
    name: Yıldız Park
    localName: Yıldız Parkı
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 41.0490
    lon: 29.0150
    address: Çırağan Caddesi, Beşiktaş
    soloScore: 80
    socialScore: 16
    costLevel: 1
    costNote: Walkers go in without paying; only the pavilion cafés cost anything.
    durationMin: 90
    hours: Daily 08:00-19:00
    bestTime: April mornings, for tulips and Judas trees in flower.
    whyAlone: The sultans' wooded hillside shuts out the traffic within a hundred steps, and someone walking quietly gets close to its squirrels and parakeets.
    safetyNote: Cars share the steep main drive and stray dogs doze on the side paths; be out before dark.

  - id: istanbul-buyukada
    name: Büyükada by bicycle
    localName: Büyükada İskelesi
    categoryId: sport
    interestIds: [outdoors, cycling, boats]
    lat: 40.8757
    lon: 29.1283
    address: Hire shops by the clock tower, above Büyükada pier
    soloScore: 81
    socialScore: 22
    costLevel: 2
    costNote: The island ferry is a higher fare than a city crossing, and bikes go by the hour or the day.
    durationMin: 300
    hours: Daily 09:00-18:00
    bestTime: A spring or autumn weekday; summer Sundays are a crush from the pier onwards.
    whyAlone: A single road loops the island past wooden mansions and pine woods, with no private cars and nobody to see you get off and push on the hills.
    safetyNote: Test the brakes before the long descents, listen for electric buses, and note the last boat back.
    activityId: cycling
    difficulty: 2

  - id: istanbul-belgrad-forest
    name: Neşet Suyu Nature Park
    localName: Neşet Suyu Tabiat Parkı
    categoryId: sport
    interestIds: [hiking, parks]
    lat: 41.1883
    lon: 28.9694
    address: Belgrad Forest, Bahçeköy, Sarıyer
    soloScore: 79
    socialScore: 24
    costLevel: 1
    costNote: The gate fee is small for anyone arriving on foot.
    durationMin: 150
    hours: Daily 08:00-18:00
    bestTime: A weekend morning in November, when the oaks and beeches have turned.
    whyAlone: A six-kilometre earth track circles an Ottoman reservoir with distance posts all the way and a steady trickle of runners, so there is no route to find.
    safetyNote: Keep to the loop, as phone signal fades and dogs roam in packs on the deeper tracks.
    activityId: hiking
    difficulty: 1

  - id: istanbul-besiktas-stadium
    name: Beşiktaş Stadium
    localName: Beşiktaş Stadyumu
    categoryId: sport
    interestIds: [live-sport]
    lat: 41.0394
    lon: 28.9945
    address: Dolmabahçe Caddesi, Beşiktaş
    soloScore: 53
    socialScore: 71
    costLevel: 3
    costNote: You need a Passolig fan pass as well as the ticket; arrange both a few days ahead.
    durationMin: 180
    bestTime: An ordinary league match, walking down with the crowd from Beşiktaş market.
    whyAlone: Whole stands link shoulders and bounce through the chants beside the Bosphorus. Wear black and white and the people next to you will see that you learn one.
    safetyNote: Never wear a rival's colours, avoid derbies on a first visit, and expect coins and power banks to be taken at the gate.

  - id: istanbul-kilic-ali-pasa-hamam
    name: Kılıç Ali Paşa Hamamı
    categoryId: baths
    interestIds: [bathhouses, architecture]
    lat: 41.0261
    lon: 28.9806
    address: Hamam Sokak 1, Tophane
    soloScore: 92
    socialScore: 12
    costLevel: 4
    costNote: One set fee covers the scrub, foam wash and towels; bring cash to tip your attendant.
    durationMin: 90
    hours: Daily 08:00-16:00, 16:45-23:30
    bestTime: Women bathe until 16:00 and men in the evening; reserve some days ahead.
    whyAlone: One attendant leads you through each step under Sinan's 1580s dome, so there is no etiquette to guess. Men and women come at different hours, which splits up many couples anyway.
    safetyNote: Mention pregnancy, heart trouble or blood pressure when booking, and take the offered arm on wet marble.

  - id: istanbul-cinili-hamam-uskudar
    name: Çinili Hamam, Üsküdar
    localName: Çinili Hamamı
    categoryId: baths
    interestIds: [bathhouses]
    lat: 41.0198
    lon: 29.0282
    address: Çavuşdere Caddesi, Üsküdar
    soloScore: 76
    socialScore: 42
    costLevel: 2
    costNote: A fraction of what the Sultanahmet baths ask, with the scrub paid separately in cash.
    durationMin: 90
    hours: Daily 08:00-19:00
    bestTime: Late morning on a weekday; the men's side stays open into the evening.
    whyAlone: A working neighbourhood bath from 1640, with separate doors for women and men. You can wash at your own basin at your own pace while regulars mime what comes next.
    safetyNote: Little English is spoken, so agree the services first; tell a taxi Üsküdar, as a Zeyrek bath has the same name.

  - id: istanbul-cooking-alaturka
    name: Cooking Alaturka
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 41.0040
    lon: 28.9787
    address: Akbıyık Caddesi 72A, Sultanahmet
    soloScore: 63
    socialScore: 89
    costLevel: 4
    costNote: The fee includes the five-course meal you make.
    durationMin: 240
    hours: Mon-Sat 10:30-14:30, 16:30-20:30
    bestTime: Book the late afternoon class, which ends as dinner.
    whyAlone: About ten people roll vine leaves and stuff aubergines round one worktop, then eat together. Jobs are handed out singly, so no one needs a partner.
    safetyNote: Declare allergies when you book, as nuts go into several courses; carpet touts work the walk back to the tram.
    activityId: cooking
    difficulty: 1

  - id: istanbul-caferaga-medresesi
    name: Caferağa Medrese
    localName: Caferağa Medresesi
    categoryId: markets
    interestIds: [workshops, crafts]
    lat: 41.0096
    lon: 28.9788
    address: Caferiye Sokak, Soğukkuyu Çıkmazı, Sultanahmet
    soloScore: 74
    socialScore: 61
    costLevel: 2
    costNote: Materials come with a lesson, and looking round the courtyard costs only a tea.
    durationMin: 120
    hours: Tue-Sun 09:00-18:00
    bestTime: Write a few days ahead to ask for a morning paper-marbling lesson.
    whyAlone: The old student cells of this Sinan school are now tiny studios for marbling and calligraphy, where a teacher will guide a single beginner's hand.
    safetyNote: The entrance is down a dead-end lane behind Hagia Sophia, and the cell doorways are low enough to crack a head.

  - id: istanbul-ferikoy-antique-market
    name: Feriköy Antique Market
    localName: Feriköy Antika Pazarı
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 41.0590
    lon: 28.9820
    address: Lala Şahin Sokak, Bomonti
    soloScore: 83
    socialScore: 44
    costLevel: 1
    costNote: Postcards and old singles go for small change, and mild haggling is expected.
    durationMin: 90
    hours: Sun 09:00-18:00
    bestTime: Before 11:00 on Sunday, with a gözleme from the griddle for breakfast.
    whyAlone: A covered car park fills with Anatolian rock records, film cameras and strangers' family albums, and flicking through a whole crate is slow work best done unaccompanied.
    safetyNote: Taking real antiquities out of Türkiye is a crime, so leave old coins and anything excavated on the table.

  - id: istanbul-cookistan
    name: Cookistan
    categoryId: markets
    interestIds: [workshops, cooking, guided-walks]
    lat: 41.0530
    lon: 28.9872
    address: Kurtuluş, near Osmanbey metro; the meeting point comes with your booking
    soloScore: 62
    socialScore: 91
    costLevel: 4
    costNote: One payment covers the neighbourhood walk, the lesson and a long lunch.
    durationMin: 330
    bestTime: The morning class, reserved a week or so ahead.
    whyAlone: A small group tours Kurtuluş's pickle and pastry-sheet shops first, so you know everyone's name before you start cooking Ottoman home dishes together.
    safetyNote: There is no shopfront to find, so save the host's number and the directions before you set out.
    activityId: cooking
    difficulty: 1

  - id: istanbul-bomontiada
    name: Bomontiada
    categoryId: bars
    interestIds: [beer, live-music]
    lat: 41.0583
    lon: 28.9806
    address: Birahane Sokak 1, Bomonti
    soloScore: 58
    socialScore: 51
    costLevel: 3
    costNote: Courtyard concerts and films are often free, but the craft beer is dear.
    durationMin: 150
    hours: Daily 12:00-24:00
    bestTime: A warm evening when a band or a film is on in the courtyard.
    whyAlone: Most come to the old Bomonti brewery in groups, but its bars spill into one standing courtyard, where it is easy to drift into the crowd waiting for a gig at Babylon.
    safetyNote: Osmanbey metro is a hilly 15 minutes through back streets; late on, order a taxi to the gate by app.

  - id: istanbul-vefa-bozacisi
    name: Vefa Bozacısı
    categoryId: food
    interestIds: [local-classics, historic-cafes]
    lat: 41.0153
    lon: 28.9584
    address: Vefa Caddesi 66, Fatih
    soloScore: 85
    socialScore: 29
    costLevel: 1
    costNote: A glass is small change, as is the bag of roasted chickpeas from the shop opposite.
    durationMin: 20
    hours: Daily 08:00-22:00
    bestTime: A cold evening between October and April, which is boza season.
    whyAlone: Glasses of tart millet boza stand ready on the marble counter of this 1876 shop. People drop in singly, spoon one down on the bench beneath Atatürk's own glass and go.
    safetyNote: Come and go by Vezneciler metro, as the streets downhill from the shop are derelict in places.

  - id: istanbul-nevizade
    name: Nevizade Street
    localName: Nevizade Sokak
    categoryId: bars
    interestIds: [local-bars, local-spirits, traditional-music]
    lat: 41.0349
    lon: 28.9781
    address: Nevizade Sokak, Beyoğlu
    soloScore: 43
    socialScore: 69
    costLevel: 3
    costNote: Ask for a priced menu before choosing from the meze tray, and tip musicians who play at your table.
    durationMin: 120
    hours: Daily 16:00-01:00
    bestTime: Friday from about 20:30, when the roaming clarinet bands get people singing.
    whyAlone: Meyhane tables are jammed so close along this lane that a lone rakı drinker tends to be toasted by the party next door. It takes nerve, since nearly everyone else came in a group.
    safetyNote: Send back dishes you did not order, read the bill line by line, and don't move on to a club with new friends.

meetups:
  - id: istanbul-armada-milonga
    title: Monday milonga at the Armada
    type: other
    venue: Armada Hotel, Ahırkapı Sokak 24, Sultanahmet
    lat: 41.0030
    lon: 28.9806
    rrule: FREQ=WEEKLY;BYDAY=MO
    startDate: 2026-01-05
    startLocal: 21:00
    durationMin: 210
    expectations: One of the city's oldest tango socials. Partners change every few songs, so come alone if you know the basics, or just watch. Pay at the door, and ring the hotel first to confirm the night.
    active: true

  - id: istanbul-critical-mass
    title: Critical Mass Istanbul
    type: other
    venue: Göztepe 60. Yıl Park, Bağdat Caddesi, Kadıköy
    lat: 40.9712
    lon: 29.0577
    rrule: FREQ=MONTHLY;BYDAY=-1SA
    startDate: 2026-01-31
    startLocal: 17:00
    durationMin: 120
    expectations: A leaderless, free ride along the Asian side's main roads. Bring your own bike, and go only if the group's page announces that month's ride, as the start can slip by an hour.
    active: true
