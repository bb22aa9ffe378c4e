name: Bangkok
otherNames: Krung Thep
countryCode: TH
region: asia
lat: 13.7420
lon: 100.5240
timezone: Asia/Bangkok
tier: free

places:
  - id: bangkok-wattana-panich
    name: Wattana Panich
    localName: วัฒนาพานิช
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 13.7342
    lon: 100.5876
    address: 336-338 Ekkamai Road, Watthana
    soloScore: 89
    socialScore: 22
    costLevel: 2
    costNote: A bowl is about double the street-stall rate, and the goat costs more than the beef.
    durationMin: 35
    hours: Daily 10:00-19:00
    bestTime: Eleven in the morning, ahead of the Ekkamai office crowd.
    whyAlone: The beef broth in the giant pan by the door has been topped up daily for decades. One bowl is a whole meal, and a lone diner fits on any spare steel stool.
    safetyNote: The way in squeezes past the simmering pan, so hold your bag close and mind the greasy floor.

  - id: bangkok-thipsamai
    name: Thipsamai
    localName: ทิพย์สมัย ผัดไทยประตูผี
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 13.7528
    lon: 100.5048
    address: 313-315 Maha Chai Road, Phra Nakhon
    soloScore: 82
    socialScore: 27
    costLevel: 2
    costNote: The bottled orange juice can cost more than the noodles, so look at the day's price first.
    durationMin: 50
    hours: Mon,Wed-Sun 09:00-24:00
    bestTime: About five, before the dinner queue stretches down Maha Chai Road.
    whyAlone: Pad thai is a one-plate dinner, so you miss nothing by having nobody to share with. The queue passes the charcoal woks where each portion is folded into egg.
    safetyNote: Skip the tuk-tuks waiting outside and walk ten minutes down the main road to Sam Yot MRT.

  - id: bangkok-nai-ek-roll-noodle
    name: Nai Ek Roll Noodle
    localName: ร้านก๋วยจั๊บนายเอ็ก
    categoryId: food
    interestIds: [street-food, noodles, shared-tables]
    lat: 13.7402
    lon: 100.5100
    address: 442 Yaowarat Road, Samphanthawong
    soloScore: 87
    socialScore: 36
    costLevel: 1
    costNote: Small notes cover a small bowl and a side of crisp pork belly.
    durationMin: 30
    hours: Daily 08:00-24:00
    bestTime: After dark, as the first stop on a graze along Yaowarat under the neon.
    whyAlone: Staff fill every stool in this Chinatown shophouse, so one person often gets their peppery rolled-noodle soup while groups are still on the pavement.
    safetyNote: Evening crowds spill into a live traffic lane here; stay inside the barriers with your bag in front.

  - id: bangkok-on-lok-yun
    name: On Lok Yun
    localName: ออน ล๊อก หยุ่น
    categoryId: food
    interestIds: [shared-tables, historic-cafes, local-classics]
    lat: 13.7468
    lon: 100.5005
    address: 72 Charoen Krung Road, Phra Nakhon
    soloScore: 83
    socialScore: 44
    costLevel: 1
    costNote: Eggs, sausage and milk tea together come to less than a latte in a mall.
    durationMin: 40
    hours: Daily 06:00-14:30
    bestTime: A weekday before eight, when the old regulars are in with their newspapers.
    whyAlone: This 1930s breakfast room is too small to give everyone a table, so your steamed bread and coconut custard may come with a neighbour.
    safetyNote: Nearly everything contains egg or condensed milk, so show any allergy written in Thai.

  - id: bangkok-gallery-drip-coffee
    name: Gallery Drip Coffee
    localName: แกลเลอรี่ กาแฟดริป
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: 13.7467
    lon: 100.5304
    address: Bangkok Art and Culture Centre, 939 Rama I Road
    soloScore: 88
    socialScore: 42
    costLevel: 2
    costNote: Beans from northern Thailand are the cheaper pour-overs on the list.
    durationMin: 40
    hours: Tue-Sun 10:30-19:30
    bestTime: Mid-afternoon on a weekday, when the heat has driven you off the skywalk.
    whyAlone: Two photographers started this tiny filter bar, and watching each cup poured by hand along the counter is occupation enough.
    safetyNote: The door opens on to a public atrium, so do not leave a phone behind to hold your seat.

  - id: bangkok-neilson-hays-library
    name: Neilson Hays Library
    localName: ห้องสมุดเนียลสัน เฮส์
    categoryId: coffee
    interestIds: [libraries, architecture, quiet-places]
    lat: 13.7272
    lon: 100.5232
    address: 195 Surawong Road, Bang Rak
    soloScore: 96
    socialScore: 12
    costLevel: 1
    costNote: Non-members pay a small day fee to sit and read.
    durationMin: 75
    hours: Tue-Sun 09:30-17:00
    bestTime: Weekday afternoons, since Saturday mornings belong to children's story time.
    whyAlone: English books stand in glass-fronted teak cases in a 1922 building put up as a widower's memorial. Everyone at the tables is reading by themselves.
    safetyNote: Surawong's pavement is broken and narrow on the walk from Chong Nonsi BTS, and motorbikes use it too.

  - id: bangkok-dasa-book-cafe
    name: Dasa Book Café
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 13.7288
    lon: 100.5716
    address: Sukhumvit Road, between Soi 26 and Soi 28
    soloScore: 93
    socialScore: 24
    costLevel: 1
    costNote: Used paperbacks go for well under the new price, and finished ones can be traded for credit.
    durationMin: 60
    hours: Daily 10:00-20:00
    bestTime: The day before a sleeper train, with last week's novel to swap.
    whyAlone: Three narrow floors of second-hand books are kept in strict order, with aisles one browser wide and coffee downstairs for the first chapter.
    safetyNote: The shophouse stairs are steep, so keep one hand free of books on the way down.

  - id: bangkok-teens-of-thailand
    name: Teens of Thailand
    categoryId: bars
    interestIds: [cocktails, local-bars]
    lat: 13.7398
    lon: 100.5141
    address: 76 Soi Nana, off Charoen Krung Road, Chinatown
    soloScore: 72
    socialScore: 66
    costLevel: 3
    costNote: One gin cocktail equals several street dinners round the corner.
    durationMin: 75
    hours: Daily 19:00-24:00
    bestTime: Soon after opening, while a stool at the bar is still to be had.
    whyAlone: Behind a carved wooden door is a gin bar so small that the bartender's account of tonight's Thai infusions takes in whoever sits next to you.
    safetyNote: Tell the driver Soi Nana in Chinatown, or you will be taken to the red-light street of the same name on Sukhumvit.

  - id: bangkok-mikkeller
    name: Mikkeller Bangkok
    categoryId: bars
    interestIds: [beer]
    lat: 13.7277
    lon: 100.5889
    address: 26 Ekkamai Soi 10, Yaek 2, Watthana
    soloScore: 67
    socialScore: 58
    costLevel: 3
    costNote: Import duty makes the draught dear, so work through the board in small pours.
    durationMin: 90
    hours: Daily 17:00-24:00
    bestTime: A cool-season evening, when the lawn is as comfortable as the air-conditioned bar.
    whyAlone: Thirty taps are fitted into a mid-century house with a garden. Ask for a taste at the counter and you will usually get a second opinion from the next stool.
    safetyNote: The residential lanes back to Ekkamai Road are dark and have no pavement; book a car to the gate.

  - id: bangkok-bamboo-bar
    name: The Bamboo Bar
    localName: เดอะ แบมบู บาร์
    categoryId: bars
    interestIds: [cocktails, jazz]
    lat: 13.7237
    lon: 100.5142
    address: Mandarin Oriental, 48 Oriental Avenue, Bang Rak
    soloScore: 78
    socialScore: 41
    costLevel: 4
    costNote: Service and tax are added to grand-hotel prices, and a minimum spend can apply.
    durationMin: 90
    hours: Daily 17:00-24:00
    bestTime: Take a counter seat by eight and keep it for the band's first set.
    whyAlone: Jazz has been played in this rattan room since 1953, and once the singer begins every chair turns the same way, accompanied or not.
    safetyNote: Shorts and flip-flops are refused at the door; when you leave, have the hotel call a metered taxi.

  - id: bangkok-saxophone-pub
    name: Saxophone Pub
    localName: แซ็กโซโฟน ผับ
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 13.7637
    lon: 100.5381
    address: 3/8 Phaya Thai Road, by Victory Monument
    soloScore: 81
    socialScore: 49
    costLevel: 2
    costNote: There is no cover charge; the bands are paid for through slightly dearer drinks.
    durationMin: 120
    hours: Daily 18:00-02:00
    bestTime: Nine o'clock, as the acoustic opener hands over to a full band.
    whyAlone: A drinks ledge wraps round the bandstand, so the single stools are the best seats in the house, an arm's length from the horn section.
    safetyNote: The Skytrain stops around midnight, well before the last set ends, so have a ride app ready.

  - id: bangkok-adhere-the-13th
    name: Adhere the 13th Blues Bar
    localName: แอดเฮียร์ 13 บลูส์บาร์
    categoryId: music
    interestIds: [live-music, jazz, local-bars]
    lat: 13.7630
    lon: 100.4988
    address: 13 Samsen Road, Banglamphu
    soloScore: 62
    socialScore: 78
    costLevel: 2
    costNote: Beer is ordinary bar price, and a tip for the band stands in for a ticket.
    durationMin: 120
    hours: Daily 18:00-24:00
    bestTime: Arrive by half past eight to get inside for the late set.
    whyAlone: The room is a corridor with the band against one wall, so you are wedged in at someone else's table and on first-name terms by the break.
    safetyNote: The overflow sits right on the kerb of Samsen Road, with buses passing very close.

  - id: bangkok-house-samyan
    name: House Samyan
    localName: เฮ้าส์ สามย่าน
    categoryId: music
    interestIds: [cinema]
    lat: 13.7342
    lon: 100.5282
    address: 5th floor, Samyan Mitrtown, 944 Rama IV Road
    soloScore: 94
    socialScore: 13
    costLevel: 2
    costNote: Seats undercut the big multiplexes at Siam.
    durationMin: 130
    hours: Daily 10:00-22:00
    bestTime: A weeknight showing, after checking that the listing says English subtitles.
    whyAlone: Bangkok's long-running art-house cinema draws students and film buffs who buy one ticket and sit through the credits.
    safetyNote: A tunnel from the mall's basement leads straight to Sam Yan MRT, which spares you crossing Rama IV Road.

  - id: bangkok-the-hop
    name: The Hop
    categoryId: music
    interestIds: [dancing, jazz]
    lat: 13.7258
    lon: 100.5250
    address: Silom Road, Bang Rak
    soloScore: 44
    socialScore: 93
    costLevel: 2
    costNote: The door charge on social nights is modest and usually covers the taster lesson.
    durationMin: 150
    bestTime: A social night with a beginners' taster; the studio posts each week's dates online.
    whyAlone: The city's lindy hop studio teaches in English and changes partners every song, so arriving without one is the norm.
    safetyNote: Walking back towards Sala Daeng takes you past Patpong, where touts' upstairs shows end in inflated bills.
    activityId: dancing
    difficulty: 1

  - id: bangkok-bacc
    name: Bangkok Art and Culture Centre
    localName: หอศิลปวัฒนธรรมแห่งกรุงเทพมหานคร
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 13.7467
    lon: 100.5302
    address: 939 Rama I Road, Pathum Wan
    soloScore: 91
    socialScore: 23
    costLevel: 1
    costNote: Nearly every exhibition on the spiral is free to walk into.
    durationMin: 100
    hours: Tue-Sun 10:00-20:00
    bestTime: During an afternoon downpour, since the Skytrain walkway runs to the door.
    whyAlone: A white ramp winds through three floors of new Thai art, and you can ride to the top and drift down at a pace nobody else sets.
    safetyNote: Larger bags go into lockers before the upper galleries, so keep your passport in a pocket.

  - id: bangkok-jim-thompson-house
    name: Jim Thompson House
    localName: พิพิธภัณฑ์บ้านจิม ทอมป์สัน
    categoryId: art
    interestIds: [museums, house-museums, design]
    lat: 13.7492
    lon: 100.5283
    address: 6 Soi Kasemsan 2, Rama I Road
    soloScore: 80
    socialScore: 34
    costLevel: 2
    costNote: The guided walk through the house comes with the ticket.
    durationMin: 75
    hours: Daily 10:00-17:00
    bestTime: The first tour of the day, before coach parties fill the garden.
    whyAlone: The vanished silk merchant's six teak houses are shown in small groups made up at the gate, and the jungle garden is yours afterwards.
    safetyNote: Anyone at the mouth of the lane who says the house is shut is steering you to a tailor or a gem shop.

  - id: bangkok-kathmandu-photo-gallery
    name: Kathmandu Photo Gallery
    localName: คัดมันดู โฟโต้ แกลเลอรี่
    categoryId: art
    interestIds: [galleries, photography]
    lat: 13.7236
    lon: 100.5232
    address: 87 Pan Road, Silom
    soloScore: 92
    socialScore: 26
    costLevel: 1
    costNote: Looking costs nothing; prints and photo books are on sale downstairs.
    durationMin: 30
    bestTime: A Saturday afternoon during a show, as it opens only a few days a week.
    whyAlone: You may well be the only visitor in the upstairs room of this green-walled shophouse, which makes a point of showing overlooked Thai photographers.
    safetyNote: Pan Road closes and packs solid for the Hindu temple's Navaratri procession each autumn.

  - id: bangkok-wat-pho
    name: Wat Pho
    localName: วัดโพธิ์
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 13.7465
    lon: 100.4930
    address: 2 Sanam Chai Road, Phra Nakhon
    soloScore: 84
    socialScore: 21
    costLevel: 2
    costNote: Foreign visitors buy a ticket, and a massage at the temple's school is charged on top.
    durationMin: 100
    hours: Daily 08:00-18:30
    bestTime: Eight sharp, when the reclining Buddha's hall is still quiet enough to hear coins drop.
    whyAlone: Groups see the reclining Buddha and leave. With no one hurrying you, the courtyards of porcelain-covered stupas behind it are close to empty.
    safetyNote: Pickpockets work the crush at the Buddha's feet while people have both hands on a camera.

  - id: bangkok-talat-noi
    name: Talat Noi
    localName: ตลาดน้อย
    categoryId: history
    interestIds: [old-streets, street-art, photography]
    lat: 13.7337
    lon: 100.5132
    address: Soi Wanit 2, off Charoen Krung Road
    soloScore: 86
    socialScore: 31
    costLevel: 1
    costNote: Wandering is free, though the old mansions expect you to buy a drink.
    durationMin: 90
    hours: Daily 08:00-18:00
    bestTime: A weekday morning, while the mechanics are at work among the engine heaps.
    whyAlone: The lanes between shrines, murals and stacks of salvaged gearboxes go single file anyway, and wrong turns tend to end at the river.
    safetyNote: Oil and metal shavings coat the alleys, so wear closed shoes and leave before the shutters come down.

  - id: bangkok-lumphini-park
    name: Lumphini Park
    localName: สวนลุมพินี
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 13.7306
    lon: 100.5417
    address: Rama IV Road, Pathum Wan
    soloScore: 85
    socialScore: 29
    costLevel: 1
    costNote: The gates are open to all, with cheap breakfast stalls on the Ratchadamri side.
    durationMin: 75
    hours: Daily 04:30-22:00
    bestTime: Seven in the morning for tai chi and fan dancers under the rain trees.
    whyAlone: Half of Silom comes to lap the lake alone after work, and any bench by the water has two-metre monitor lizards to watch.
    safetyNote: Give the monitors a few metres and never feed them; after dusk keep to the lit running loop.

  - id: bangkok-golden-mount
    name: Golden Mount
    localName: ภูเขาทอง วัดสระเกศ
    categoryId: nature
    interestIds: [viewpoints, sacred-sites]
    lat: 13.7539
    lon: 100.5067
    address: Wat Saket, Chakkraphatdiphong Road
    soloScore: 87
    socialScore: 17
    costLevel: 1
    costNote: The ticket is a fraction of one drink at any rooftop bar with a comparable view.
    durationMin: 50
    hours: Daily 07:00-19:00
    bestTime: Half an hour before sunset, arriving by the Saen Saep canal boat.
    whyAlone: Some 340 shallow steps curl past bells you may ring, up to a breezy terrace where people circle the stupa in silence above the old city.
    safetyNote: The last staircase to the roof is low and narrow, and the terrace has no shelter in a thunderstorm.

  - id: bangkok-co-van-kessel
    name: Co van Kessel bike tours
    categoryId: sport
    interestIds: [outdoors, cycling, boats]
    lat: 13.7304
    lon: 100.5134
    address: Charoen Krung Soi 24, beside River City
    soloScore: 61
    socialScore: 81
    costLevel: 3
    costNote: The five-hour ride includes the bike, the longtail boat and a meal.
    durationMin: 300
    hours: Daily 06:00-19:00
    bestTime: The seven o'clock departure, which threads Chinatown before the heat builds.
    whyAlone: A small group follows the yellow cap through market alleys, loads the bikes on a longtail and ends up round one lunch table in Thonburi's plantations.
    safetyNote: Some raised canal paths are a metre wide with no rail; get off and push if you wobble.
    activityId: cycling
    difficulty: 1

  - id: bangkok-rajadamnern-stadium
    name: Rajadamnern Stadium
    localName: สนามมวยราชดำเนิน
    categoryId: sport
    interestIds: [live-sport, martial-arts]
    lat: 13.7610
    lon: 100.5088
    address: Ratchadamnoen Nok Road, Pom Prap Sattru Phai
    soloScore: 74
    socialScore: 46
    costLevel: 4
    costNote: Even the top terrace is a big outlay by Bangkok standards, and ringside is over twice that.
    durationMin: 180
    hours: Daily 18:00-22:00
    bestTime: A traditional five-round card, for the live pipes and the full pre-fight dance.
    whyAlone: Thailand's oldest boxing stadium is a steep concrete bowl with unreserved terraces, so one person can slide along to wherever the shouting is best.
    safetyNote: Buy online or at the window, not from pavement sellers, and stay out of the betting in the stands.

  - id: bangkok-yunomori-onsen
    name: Yunomori Onsen & Spa
    localName: ยูโนะโมริ ออนเซ็น แอนด์ สปา
    categoryId: baths
    interestIds: [bathhouses]
    lat: 13.7205
    lon: 100.5670
    address: A Square, Sukhumvit Soi 26, Khlong Toei
    soloScore: 93
    socialScore: 14
    costLevel: 3
    costNote: One pass covers all the pools, a robe and towels; massages are extra.
    durationMin: 150
    hours: Daily 10:00-23:00
    bestTime: A weeknight after eight, at the end of a long day on your feet.
    whyAlone: Men and women bathe apart at this Japanese-style bathhouse, so even couples soak alone, then eat noodles in their yukata.
    safetyNote: Hot pools after a day of tropical sweating can make you faint, so drink water between them.

  - id: bangkok-wat-mahathat-meditation
    name: Wat Mahathat meditation centre
    localName: วัดมหาธาตุยุวราชรังสฤษฎิ์ คณะ 5
    categoryId: baths
    interestIds: [quiet-places, meditation]
    lat: 13.7550
    lon: 100.4908
    address: Section 5, Wat Mahathat, Maha Rat Road
    soloScore: 92
    socialScore: 28
    costLevel: 1
    costNote: Teaching is given freely, with a donation box by the office.
    durationMin: 180
    hours: Daily 13:00-16:00, 18:00-20:00
    bestTime: Just before the one o'clock session, when an English speaker is likeliest to be teaching.
    whyAlone: Turn up at Section 5 with no booking and you are shown slow walking and sitting practice from the first step, then left to get on with it.
    safetyNote: Cover shoulders and knees, and ask for a chair if sitting on the floor strains your joints.
    activityId: meditation
    difficulty: 1

  - id: bangkok-wat-pho-massage-school
    name: Wat Pho Thai Traditional Massage School
    localName: โรงเรียนแพทย์แผนโบราณวัดพระเชตุพน
    categoryId: markets
    interestIds: [workshops, bathhouses]
    lat: 13.7446
    lon: 100.4918
    address: Soi Pen Phat 1, Maha Rat Road, Phra Nakhon
    soloScore: 48
    socialScore: 86
    costLevel: 4
    costNote: The general course is paid in full on enrolment and runs over five days.
    durationMin: 420
    hours: Daily 08:00-17:00
    bestTime: Enrol first thing in the morning with your passport, at the start of a clear week.
    whyAlone: Students learn the sequence by taking turns as each other's patient, so by the first lunch break you know your Thai and foreign classmates well.
    safetyNote: Other novices will be pressing on you, so declare back trouble, pregnancy or high blood pressure.

  - id: bangkok-silom-thai-cooking-school
    name: Silom Thai Cooking School
    localName: โรงเรียนสอนทำอาหารไทยสีลม
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 13.7232
    lon: 100.5245
    address: 6/14 Decho Road, Bang Rak
    soloScore: 63
    socialScore: 87
    costLevel: 3
    costNote: The fee covers enough courses to replace both lunch and dinner.
    durationMin: 210
    hours: Daily 09:00-21:00
    bestTime: The morning class for the market walk, or six o'clock for company at dinner.
    whyAlone: The class sits in a circle to squeeze coconut milk and pound one curry paste between them, then lines up at a wok each and eats every dish together.
    safetyNote: Fish sauce, dried shrimp and peanuts run through the menu, so name allergies when you book.
    activityId: cooking
    difficulty: 1

  - id: bangkok-blue-elephant-cooking-school
    name: Blue Elephant Cooking School
    localName: โรงเรียนสอนทำอาหาร บลู เอเลเฟ่นท์
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 13.7187
    lon: 100.5215
    address: 233 South Sathon Road, by Surasak BTS
    soloScore: 62
    socialScore: 79
    costLevel: 4
    costNote: Reckon on about three times a backstreet class, with an apron and recipes to keep.
    durationMin: 240
    hours: Mon-Sat 08:30-17:00
    bestTime: Pick the day by its menu; only morning sessions go to Bang Rak market.
    whyAlone: You watch each royal Thai dish made once, then reproduce it at your own station, which rewards a practised cook. The class dines together in the 1903 mansion.
    safetyNote: Cross Sathon Road by the Skytrain bridge, as its traffic does not stop for people on foot.
    activityId: cooking
    difficulty: 2

  - id: bangkok-may-kaidee
    name: May Kaidee cooking school
    localName: หมายขายดี
    categoryId: markets
    interestIds: [workshops, cooking, plant-based]
    lat: 13.7582
    lon: 100.4993
    address: Tanao Road, Banglamphu
    soloScore: 59
    socialScore: 85
    costLevel: 3
    costNote: The short express class is the cheaper way in.
    durationMin: 240
    hours: Daily 09:00-17:00
    bestTime: Mornings, on an empty stomach, because the dishes keep coming.
    whyAlone: A vegetarian kitchen that began as a 1980s stall teaches Thai food with no fish sauce, in groups small enough that singing over the woks breaks the ice.
    safetyNote: The peanut sauce and soy are everywhere in this kitchen, which matters if you react to either.
    activityId: cooking
    difficulty: 1

  - id: bangkok-chatuchak
    name: Chatuchak Weekend Market
    localName: ตลาดนัดจตุจักร
    categoryId: markets
    interestIds: [local-markets, flea-markets, crafts]
    lat: 13.7999
    lon: 100.5505
    address: Kamphaeng Phet 2 Road, Chatuchak
    soloScore: 82
    socialScore: 38
    costLevel: 2
    costNote: Stallholders round down for two or three items, and most want cash.
    durationMin: 180
    hours: Sat,Sun 09:00-18:00
    bestTime: Saturday at nine, starting with the vintage sections by Kamphaeng Phet MRT.
    whyAlone: Companions spend the day losing each other among thousands of stalls. Alone, you can give an hour to the ceramics and steer by the clock tower.
    safetyNote: The covered alleys get dangerously hot by noon and bags are sometimes slit, so rest often and wear yours in front.

  - id: bangkok-pak-khlong-talat
    name: Pak Khlong Talat flower market
    localName: ปากคลองตลาด
    categoryId: markets
    interestIds: [local-markets, night-markets, photography]
    lat: 13.7417
    lon: 100.4963
    address: Chak Phet Road, Phra Nakhon
    soloScore: 81
    socialScore: 30
    costLevel: 1
    costNote: A jasmine garland takes only the coins in your pocket.
    durationMin: 45
    hours: Daily 05:00-23:00
    bestTime: Nine or ten at night, as the lorries start unloading and the MRT still runs.
    whyAlone: One person can tuck in beside a pillar and watch marigolds being threaded by the sackful without getting in the wholesalers' way.
    safetyNote: Porters run loaded trolleys over wet floors; leave by Sanam Chai MRT rather than the dim paths under Memorial Bridge.

  - id: bangkok-wongs-place
    name: Wong's Place
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 13.7213
    lon: 100.5468
    address: 27/3 Soi Si Bamphen, Sathon
    soloScore: 55
    socialScore: 82
    costLevel: 2
    costNote: Bottled beer comes straight from the fridge and is paid for in cash.
    durationMin: 90
    bestTime: Towards midnight on a Friday or Saturday; it opens late and not every night.
    whyAlone: This 1980s dive plays old music videos in one room papered with customers' snapshots, and it is too cramped for anyone to stay a stranger.
    safetyNote: It gets smoky and very drunk in the small hours, so hold on to your bottle and order a car from inside.

meetups:
  - id: bangkok-chess-club-friday
    title: Bangkok Chess Club Friday blitz
    type: games
    venue: Upstairs at The Royal Oak, Sukhumvit Soi 33/1
    lat: 13.7324
    lon: 100.5685
    rrule: FREQ=WEEKLY;BYDAY=FR
    startDate: 2026-01-02
    startLocal: 19:30
    durationMin: 180
    expectations: Casual games over a drink, then a blitz tournament that visitors can enter. Some regulars are very strong. Bring a little cash in case of an entry fee.
    active: true

  - id: bangkok-lumphini-aerobics
    title: Sunset aerobics in Lumphini Park
    type: other
    venue: Lumphini Park, inside the gate behind the King Rama VI statue
    lat: 13.7303
    lon: 100.5382
    rrule: FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA,SU
    startDate: 2026-01-01
    startLocal: 18:00
    durationMin: 60
    expectations: Stand still for the national anthem, then find a gap and copy the instructor along with a few hundred others. The calls are in Thai and there is nothing to pay or sign.
    active: true

  - id: bangkok-phahurat-langar
    title: Morning langar at the Sikh temple
    type: dinner
    venue: Gurdwara Siri Guru Singh Sabha, 571 Chak Phet Road, Phahurat
    lat: 13.7440
    lon: 100.5013
    rrule: FREQ=DAILY
    startDate: 2026-01-01
    startLocal: 08:30
    durationMin: 120
    expectations: Curry, chapatis and chai are given to anyone who comes upstairs, and eaten on the floor, men and women apart. Hand in your shoes, borrow a headscarf and do not wear shorts.
    active: true
