name: Mexico City
otherNames: Ciudad de México, CDMX
countryCode: MX
region: north-america
lat: 19.4270
lon: -99.1560
timezone: America/Mexico_City
tier: free

places:
  - id: mexico-city-el-vilsito
    name: El Vilsito
    categoryId: food
    interestIds: [street-food, counter-dining]
    lat: 19.3893
    lon: -99.1528
    address: Petén 248, at Avenida Universidad, Narvarte
    soloScore: 88
    socialScore: 41
    costLevel: 1
    costNote: Tacos are counted up when you leave, and four make a cheap supper.
    durationMin: 40
    hours: Daily 20:00-03:00
    bestTime: Around nine, when the cars have gone and the pastor spits are at their fattest.
    whyAlone: A car workshop by day, it carves pork al pastor at night for a crowd that eats standing on the pavement, so there is no table to ask for.
    safetyNote: Narvarte is residential and still after midnight; order your ride from under the forecourt lights.

  - id: mexico-city-fonda-margarita
    name: Fonda Margarita
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 19.3796
    lon: -99.1725
    address: Adolfo Prieto 1364, Tlacoquemécatl del Valle
    soloScore: 66
    socialScore: 68
    costLevel: 1
    costNote: A stew, tortillas and café de olla come to a working person's breakfast budget; carry pesos.
    durationMin: 50
    hours: Tue-Sun 06:30-11:30
    bestTime: Before eight, as the clay pots are not refilled once they are scraped clean.
    whyAlone: Breakfast is served at long common tables, and a single diner is often pulled from the queue to plug a gap between taxi drivers and office workers.
    safetyNote: The queue forms in the dark in winter, so come by car to the door if you want the first sitting.

  - id: mexico-city-contramar
    name: Contramar
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 19.4196
    lon: -99.1672
    address: Durango 200, Roma Norte
    soloScore: 73
    socialScore: 52
    costLevel: 4
    costNote: The red and green grilled fish is sized for sharing; tuna tostadas and a ceviche keep the bill lower.
    durationMin: 90
    hours: Mon-Fri 12:00-20:00; Sat,Sun 11:00-20:00
    bestTime: Be at the door when it opens, or try after five once the long lunches break up.
    whyAlone: Groups wait hours for this seafood lunch, while one person can often take a stool at the small bar and watch the whole blue-and-white room at work.
    safetyNote: Much of the menu is raw fish or shellfish, so name any allergy before the first tostada.

  - id: mexico-city-el-moro
    name: Churrería El Moro
    categoryId: food
    interestIds: [local-classics, bakeries]
    lat: 19.4317
    lon: -99.1413
    address: Eje Central Lázaro Cárdenas 42, Centro
    soloScore: 83
    socialScore: 22
    costLevel: 1
    costNote: Four churros with a cup of chocolate is the usual order, at snack money.
    durationMin: 30
    hours: Daily 00:00-24:00
    bestTime: Straight after a performance at Bellas Artes, four blocks up the avenue.
    whyAlone: The tiled 1935 original has always fed shift workers one at a time, and the frying of the long coils by the window gives you something to watch.
    safetyNote: It never shuts, but the shops on Eje Central do; after ten, wait inside for a car instead of walking.

  - id: mexico-city-los-cocuyos
    name: Los Cocuyos
    localName: Taquería Los Cocuyos
    categoryId: food
    interestIds: [street-food]
    lat: 19.4304
    lon: -99.1387
    address: Bolívar 57, Centro
    soloScore: 90
    socialScore: 36
    costLevel: 1
    costNote: Each taco is tiny and costs coins, which makes tongue or cheek a small gamble.
    durationMin: 25
    hours: Daily 10:00-05:00
    bestTime: Early evening, before the cantinas on Bolívar empty into the queue.
    whyAlone: Suadero and every part of the cow's head simmer in one pan at a hatch. You order two at a time and eat them where you stand.
    safetyNote: The pavement is tight and both hands will be full, so zip your phone away before ordering.

  - id: mexico-city-biblioteca-vasconcelos
    name: Biblioteca Vasconcelos
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 19.4474
    lon: -99.1508
    address: Eje 1 Norte Mosqueta, Buenavista
    soloScore: 96
    socialScore: 9
    costLevel: 1
    costNote: No card or ticket is needed to walk the stacks or take a desk.
    durationMin: 75
    hours: Daily 08:30-19:30
    bestTime: A weekday morning, when sun comes through the side louvres and the top deck is empty.
    whyAlone: Steel bookshelves hang from the roof around a whale skeleton, with single chairs tucked along the balconies over the garden.
    safetyNote: The upper walkways have glass floors that test vertigo; Buenavista station next door is a pickpocket crush at rush hour.

  - id: mexico-city-el-pendulo-roma
    name: Cafebrería El Péndulo Roma
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 19.4184
    lon: -99.1585
    address: Álvaro Obregón 86, Roma Norte
    soloScore: 91
    socialScore: 24
    costLevel: 2
    costNote: Coffee and chilaquiles run a little above the neighbourhood average, and browsing costs nothing.
    durationMin: 75
    hours: Daily 08:00-22:00
    bestTime: A wet evening, when the brunch crowd is long gone and the balcony tables are free.
    whyAlone: Tables stand between the shelves on several levels, so a full dinner with only a book for company is what the place was designed for.
    safetyNote: Browsers pass close behind your chair; use the bag stand at your table and keep it in view.

  - id: mexico-city-cafe-la-habana
    name: Café La Habana
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 19.4319
    lon: -99.1516
    address: Avenida Morelos 62, at Bucareli, Juárez
    soloScore: 87
    socialScore: 27
    costLevel: 2
    costNote: One café lechero rents a table for as long as the newspaper lasts.
    durationMin: 50
    hours: Mon-Sat 08:00-22:00; Sun 08:00-20:00
    bestTime: Mid-morning on a weekday, among the regulars from the newspaper offices on Bucareli.
    whyAlone: Reporters and poets have sat alone in this high brown room since the 1950s, and Bolaño put it in The Savage Detectives as Café Quito.
    safetyNote: Protests at the nearby Interior Ministry often close Bucareli; approach from Reforma along Morelos.

  - id: mexico-city-las-duelistas
    name: Pulquería Las Duelistas
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 19.4307
    lon: -99.1431
    address: Aranda 28, Centro
    soloScore: 54
    socialScore: 81
    costLevel: 1
    costNote: Plain pulque is the cheapest drink in the centre, and the fruit curados are barely more.
    durationMin: 60
    hours: Mon-Sat 10:00-21:00
    bestTime: About five, while the day's oat, celery and guava batches are all still on.
    whyAlone: There are too few tables under the psychedelic Aztec murals for anyone to keep one, so you are wedged in with students who will tell you which flavour to try.
    safetyNote: Pulque is still fermenting and can upset a new stomach; the market streets outside are shuttered by eight.

  - id: mexico-city-bosforo
    name: Bósforo
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 19.4333
    lon: -99.1454
    address: Luis Moya 31, Centro
    soloScore: 58
    socialScore: 76
    costLevel: 2
    costNote: Wild agaves cost well above espadín, so ask for the smaller pour when exploring.
    durationMin: 80
    hours: Wed 19:00-23:00; Thu-Sat 19:00-01:30
    bestTime: Eight on a Thursday, early enough to get an elbow on the bar.
    whyAlone: The mezcal comes from plain village bottles in a narrow candlelit room, and working out what to order turns into a conference with whoever is beside you.
    safetyNote: These spirits often pass 48% and hit harder at this altitude; Luis Moya is dim, so book a car from inside.

  - id: mexico-city-limantour
    name: Licorería Limantour
    categoryId: bars
    interestIds: [cocktails]
    lat: 19.4182
    lon: -99.1594
    address: Álvaro Obregón 106, Roma Norte
    soloScore: 74
    socialScore: 62
    costLevel: 3
    costNote: One cocktail costs about as much as a whole taco dinner, before the tip.
    durationMin: 75
    hours: Daily 18:00-24:00
    bestTime: The first hour on a weeknight, before the door starts a waiting list.
    whyAlone: A stool at the ground-floor counter puts you in front of the making of the Margarita al Pastor, usually next to another visitor who came for the same drink.
    safetyNote: Álvaro Obregón stays busy late, but phones get snatched at the kerb while people look for their driver.

  - id: mexico-city-salon-tenampa
    name: Salón Tenampa
    categoryId: bars
    interestIds: [local-bars, traditional-music, local-spirits]
    lat: 19.4411
    lon: -99.1392
    address: Plaza Garibaldi 12, Centro
    soloScore: 42
    socialScore: 66
    costLevel: 3
    costNote: Mariachis charge by the song, so agree the fee first or enjoy what the next table has paid for.
    durationMin: 90
    hours: Sun-Thu 13:00-01:00; Fri,Sat 13:00-02:00
    bestTime: From seven to ten, when families are celebrating and several bands play at once.
    whyAlone: Mariachis have worked this cantina since 1925. Birthday parties sing at the tops of their voices and tend to draw a lone neighbour into the chorus.
    safetyNote: Garibaldi borders Tepito and Lagunilla; come and go by app car on Eje Central and refuse touts for other bars.

  - id: mexico-city-cineteca-nacional
    name: Cineteca Nacional
    categoryId: music
    interestIds: [cinema]
    lat: 19.3607
    lon: -99.1644
    address: Avenida México Coyoacán 389, Xoco
    soloScore: 95
    socialScore: 21
    costLevel: 1
    costNote: Seats undercut the chains and drop further midweek; the box office shuts at about nine.
    durationMin: 150
    hours: Daily 12:00-23:00
    bestTime: A weekday screening around six, leaving time for the bookshops and the lawn.
    whyAlone: Ten screens show films in their own language with Spanish subtitles, and the grass under the perforated canopy is full of people waiting by themselves.
    safetyNote: The ten-minute walk to Coyoacán metro skirts a cemetery wall; leave with the crowd after the last film.

  - id: mexico-city-salon-los-angeles
    name: Salón Los Ángeles
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 19.4497
    lon: -99.1420
    address: Lerdo 206, Guerrero
    soloScore: 39
    socialScore: 84
    costLevel: 2
    costNote: A modest door charge covers the live orchestras; anniversary balls cost several times more.
    durationMin: 180
    hours: Tue,Sun 17:00-22:00
    bestTime: Tuesday for danzón and the zoot-suited pachucos, Sunday for salsa and son.
    whyAlone: Regulars have come to this 1937 ballroom without partners for decades. An offered hand lasts one number, and knowing the danzón box step keeps you on the floor.
    safetyNote: Guerrero is not a district to cross on foot after dark, so have a car collect you at the marquee.
    activityId: dancing
    difficulty: 2

  - id: mexico-city-mama-rumba
    name: Mama Rumba
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 19.4140
    lon: -99.1648
    address: Querétaro 230, at Medellín, Roma Norte
    soloScore: 44
    socialScore: 86
    costLevel: 2
    costNote: The cover pays for the Cuban band, and standing saves you from reserving a table.
    durationMin: 180
    hours: Thu-Sat 21:00-03:00
    bestTime: Thursday at opening, when a basic lesson usually comes before the band.
    whyAlone: The floor is too packed for showy turns, which suits a salsa beginner, and strangers ask one another to dance from the first song.
    safetyNote: Finish your mojito before you dance and order a fresh one afterwards.
    activityId: dancing
    difficulty: 1

  - id: mexico-city-patrick-miller
    name: Patrick Miller
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 19.4241
    lon: -99.1581
    address: Mérida 17, Roma Norte
    soloScore: 55
    socialScore: 73
    costLevel: 2
    costNote: Entry is cheap for a club, and the bar sells little besides beer and water.
    durationMin: 180
    hours: Fri 22:00-03:00
    bestTime: Near midnight on a Hi-NRG night; the decade on the decks changes from week to week.
    whyAlone: The warehouse crowd forms rings round duelling dancers of every age, and anyone who joins a ring to cheer is part of it.
    safetyNote: Pickpockets work the tight edges of the dance circles, so bring little and keep it in a front pocket.

  - id: mexico-city-zinco
    name: Zinco Jazz Club
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 19.4344
    lon: -99.1373
    address: Motolinía 20, Centro
    soloScore: 82
    socialScore: 34
    costLevel: 3
    costNote: The music charge changes with the act and comes on top of drinks.
    durationMin: 130
    hours: Wed-Sat 20:00-02:00
    bestTime: Book the first set and ask for a place at the bar.
    whyAlone: It fills the basement of a former bank, vault doors included, and the room is dark and small enough that every stool feels close to the red curtain.
    safetyNote: Motolinía is pedestrian and empty after the show; set your pick-up on the corner of 5 de Mayo.

  - id: mexico-city-sala-nezahualcoyotl
    name: Sala Nezahualcóyotl
    categoryId: music
    interestIds: [live-music, classical]
    lat: 19.3140
    lon: -99.1846
    address: Insurgentes Sur 3000, Centro Cultural Universitario
    soloScore: 92
    socialScore: 12
    costLevel: 2
    costNote: The university subsidises its philharmonic, so even the stalls are within an everyday budget.
    durationMin: 120
    bestTime: Saturday at eight or Sunday at noon during the orchestra's seasons.
    whyAlone: The seats wrap right round the platform, and an odd one in the choir lets you face the conductor as the players do.
    safetyNote: The campus is vast and unlit in parts; follow the audience to the Metrobús stop on Insurgentes.

  - id: mexico-city-antropologia
    name: National Museum of Anthropology
    localName: Museo Nacional de Antropología
    categoryId: art
    interestIds: [museums, architecture]
    lat: 19.4260
    lon: -99.1863
    address: Paseo de la Reforma and Calzada Gandhi, Chapultepec
    soloScore: 93
    socialScore: 14
    costLevel: 2
    costNote: Foreign visitors pay every day, as the Sunday waiver is only for nationals and residents.
    durationMin: 210
    hours: Tue-Sun 09:00-18:00
    bestTime: At nine, going straight to the Mexica hall at the far end before the tours reach it.
    whyAlone: Nobody finishes its twenty-odd halls, and alone you can give the Maya rooms two hours and slip into the gardens behind them without negotiating.
    safetyNote: Leave along Reforma at closing time, since the wooded paths behind the building empty quickly.

  - id: mexico-city-casa-barragan
    name: Casa Luis Barragán
    categoryId: art
    interestIds: [architecture, house-museums, design]
    lat: 19.4110
    lon: -99.1924
    address: General Francisco Ramírez 12, Ampliación Daniel Garza
    soloScore: 84
    socialScore: 33
    costLevel: 3
    costNote: Tickets are sold online only and cost several times those of a state museum.
    durationMin: 75
    hours: Mon-Fri 11:00-17:00; Sat 11:00-14:00
    bestTime: Book weeks ahead for a slot near midday, when light falls on the gold panel above the stairs.
    whyAlone: Barragán built the house for living by himself, with blank walls to the street and one huge window on the garden, and it is best understood in silence.
    safetyNote: Avenida Constituyentes has fast traffic; use the metro exit on the house's side rather than crossing it.

  - id: mexico-city-centro-de-la-imagen
    name: Centro de la Imagen
    categoryId: art
    interestIds: [galleries, photography]
    lat: 19.4290
    lon: -99.1493
    address: Plaza de la Ciudadela 2, Centro
    soloScore: 92
    socialScore: 13
    costLevel: 1
    costNote: The national photography centre charges nothing for its exhibitions.
    durationMin: 60
    hours: Wed-Sun 11:00-18:00
    bestTime: Saturday, so that you come out to the danzón in the square.
    whyAlone: Mexican photography hangs in the thick-walled bays of a colonial tobacco factory, where you will often have a whole series to yourself.
    safetyNote: Stalls narrow the pavement up from Balderas metro, so wear your bag in front along that block.

  - id: mexico-city-tlatelolco
    name: Tlatelolco ruins
    localName: Zona Arqueológica Tlatelolco
    categoryId: history
    interestIds: [architecture, ruins, memorials]
    lat: 19.4509
    lon: -99.1375
    address: Eje Central Lázaro Cárdenas, at Ricardo Flores Magón
    soloScore: 85
    socialScore: 11
    costLevel: 2
    costNote: The ruins take a federal site ticket, while the church and the square are open to all.
    durationMin: 80
    hours: Daily 09:00-17:00
    bestTime: Morning, since the walkway between the platforms has no shade.
    whyAlone: One path leads past the Aztec temples to a church built from their stones and the memorial to the students shot in 1968. It is a place for not talking.
    safetyNote: Arrive from Eje Central in daylight and do not walk on south-east, which leads into Tepito.

  - id: mexico-city-estacion-mexico-walk
    name: Estación México walk of the historic centre
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 19.4337
    lon: -99.1332
    address: In front of the Metropolitan Cathedral, Zócalo
    soloScore: 61
    socialScore: 78
    costLevel: 1
    costNote: The guides live on tips, so bring a banknote for the end.
    durationMin: 160
    bestTime: Your first morning in town; reserve online to get the day's start time and exact corner.
    whyAlone: Guides in pink gather a group made up largely of lone new arrivals, and the stops between the cathedral and Bellas Artes leave time to find someone for lunch.
    safetyNote: A group looking up at façades is easy work for pickpockets, above all on crowded Madero.

  - id: mexico-city-viveros
    name: Viveros de Coyoacán
    categoryId: nature
    interestIds: [parks, drop-in-sport]
    lat: 19.3538
    lon: -99.1720
    address: Avenida Progreso, Coyoacán
    soloScore: 89
    socialScore: 19
    costLevel: 1
    costNote: The gates are open without charge, and juice sellers wait outside them.
    durationMin: 60
    hours: Daily 06:00-18:00
    bestTime: Between seven and nine, when the air is cleanest and the circuit is full of runners.
    whyAlone: The city's tree nursery has a soft two-kilometre loop that nearly everyone runs or walks singly, crossed by avenues each planted with one species.
    safetyNote: The squirrels are bold and will bite a hand with food in it; run gently until you are used to 2,240 metres.

  - id: mexico-city-torre-latino
    name: Torre Latinoamericana viewpoint
    localName: Mirador Torre Latino
    categoryId: nature
    interestIds: [viewpoints, architecture]
    lat: 19.4339
    lon: -99.1406
    address: Eje Central Lázaro Cárdenas 2, Centro
    soloScore: 79
    socialScore: 20
    costLevel: 2
    costNote: One wristband covers the viewing floors and the small exhibition on the tower's earthquakes.
    durationMin: 60
    hours: Daily 09:00-22:00
    bestTime: Sunset after a windy or rainy day, the best chance of seeing the volcanoes.
    whyAlone: From the caged terrace on the 44th floor you can take as long as you like to match the avenues to your map and finally grasp the size of the valley.
    safetyNote: If the seismic alarm sounds, stay on your floor, keep away from the glass and follow the staff.

  - id: mexico-city-arena-mexico
    name: Arena México
    categoryId: sport
    interestIds: [live-sport]
    lat: 19.4246
    lon: -99.1520
    address: Doctor Lavista 189, Doctores
    soloScore: 64
    socialScore: 57
    costLevel: 2
    costNote: The box office is far cheaper than a lucha tour, and Tuesdays cost least.
    durationMin: 140
    hours: Tue 19:30-22:00; Fri 20:30-23:00; Sun 17:00-19:30
    bestTime: Friday brings the top of the bill and the loudest house.
    whyAlone: Odd single seats near the ring survive until the night, and the family next to you will make it clear which masked wrestler to boo.
    safetyNote: Ignore touts who say the box office is shut, and leave west with the crowd to Avenida Cuauhtémoc, not deeper into Doctores.

  - id: mexico-city-desierto-de-los-leones
    name: Desierto de los Leones
    localName: Ex Convento del Desierto de los Leones
    categoryId: sport
    interestIds: [hiking, sacred-sites]
    lat: 19.3130
    lon: -99.3075
    address: Carretera México–Desierto de los Leones, Cuajimalpa
    soloScore: 66
    socialScore: 23
    costLevel: 2
    costNote: The monastery asks small change; the car there and back is the real expense.
    durationMin: 240
    hours: Tue-Sun 09:00-17:00
    bestTime: A weekend morning, when other walkers are on the trails and the quesadilla kitchens are lit.
    whyAlone: Carmelite friars chose this fir forest for solitude, and the paths that climb from their monastery still give it, an hour from Reforma.
    safetyNote: Signal fails at 3,000 metres and remote trails have seen robberies; keep to busy paths and fix your ride back first.
    activityId: hiking
    difficulty: 2

  - id: mexico-city-audiorama
    name: Audiorama
    categoryId: baths
    interestIds: [quiet-places, parks]
    lat: 19.4195
    lon: -99.1814
    address: Bosque de Chapultepec, first section, behind the Tribuna Monumental
    soloScore: 97
    socialScore: 6
    costLevel: 1
    costNote: Neither the benches nor the books lent at the gate cost anything.
    durationMin: 45
    hours: Tue-Sun 09:00-16:00
    bestTime: Late on a weekday morning, between the castle and the museums.
    whyAlone: Reclining benches stand in a hollow under the castle rock, music plays softly from the trees, and conversation is discouraged.
    safetyNote: It is easy to doze off here, so loop a bag strap round your arm first.

  - id: mexico-city-centro-budista
    name: Centro Budista de la Ciudad de México
    categoryId: baths
    interestIds: [quiet-places, meditation, yoga]
    lat: 19.4188
    lon: -99.1607
    address: Jalapa 94, Roma Norte
    soloScore: 86
    socialScore: 44
    costLevel: 1
    costNote: Open meditations run on donations, and yoga is paid by the class.
    durationMin: 75
    bestTime: Pick an introductory sitting from the week's calendar and arrive ten minutes before it.
    whyAlone: People come singly to this old Roma house for guided breathing practice, led in Spanish slow enough for a learner to follow.
    safetyNote: Shoes stay outside the shrine room, but take your phone and wallet in with you, switched to silent.
    activityId: meditation
    difficulty: 1

  - id: mexico-city-casa-jacaranda
    name: Casa Jacaranda cooking class
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 19.4105
    lon: -99.1634
    address: Around Mercado de Medellín, Roma Sur; the meeting point is sent when you book
    soloScore: 58
    socialScore: 92
    costLevel: 4
    costNote: It is priced like a tasting menu, and covers the market visit, lunch and drinks.
    durationMin: 360
    bestTime: Reserve a date early in your stay and plan no dinner for it.
    whyAlone: A small group shops at Mercado de Medellín, divides up the mole and the tortillas, then sits down to a long lunch at one table.
    safetyNote: Mole hides nuts, seeds and sesame, so declare allergies with the booking.
    activityId: cooking
    difficulty: 1

  - id: mexico-city-el-chopo
    name: Tianguis Cultural del Chopo
    categoryId: markets
    interestIds: [local-markets, flea-markets, live-music]
    lat: 19.4487
    lon: -99.1497
    address: Calle Aldama, Buenavista
    soloScore: 76
    socialScore: 58
    costLevel: 1
    costNote: The bands play for nothing, and records can still be swapped as well as bought.
    durationMin: 90
    hours: Sat 11:00-17:00
    bestTime: About one, when the stage at the far end is going.
    whyAlone: Punks, goths and metal fans have met at this market since 1980, and the traders at the back will talk to anyone who has an opinion about a record.
    safetyNote: Walk past anyone offering drugs on the approach, as police search people just outside the market.

  - id: mexico-city-mercado-jamaica
    name: Mercado de Jamaica
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: 19.4080
    lon: -99.1235
    address: Avenida Morelos, at Congreso de la Unión, Jamaica
    soloScore: 81
    socialScore: 38
    costLevel: 1
    costNote: Flowers go at wholesale rates, and a huarache from the food aisle is a cheap lunch.
    durationMin: 75
    hours: Daily 07:00-19:00
    bestTime: Any morning, or the last week of October for lorry-loads of marigolds.
    whyAlone: The aisles of the flower market are one person wide between walls of roses, and florists building funeral wreaths rarely mind a single onlooker.
    safetyNote: Porters whistle instead of braking, so step aside; use Jamaica metro at the corner and skip the streets around.

meetups:
  - id: mexico-city-muevete-en-bici
    title: Muévete en Bici car-free Sunday
    type: other
    venue: Paseo de la Reforma, at the Ángel de la Independencia
    lat: 19.4270
    lon: -99.1677
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-11
    startLocal: 08:00
    durationMin: 360
    expectations: Reforma is handed to cyclists, skaters and runners until two. Join anywhere, with no sign-up; a big race or parade cancels the odd Sunday.
    active: true

  - id: mexico-city-danzon-ciudadela
    title: Saturday danzón at La Ciudadela
    type: other
    venue: Plaza del Danzón, Plaza de la Ciudadela, near Balderas metro
    lat: 19.4301
    lon: -99.1497
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-10
    startLocal: 12:00
    durationMin: 300
    expectations: Open-air dancing led by older regulars in their best shoes. Teachers round the edge take beginners without partners for a small contribution.
    active: true
