name: Ho Chi Minh City
otherNames: Saigon, HCMC
countryCode: VN
region: asia
lat: 10.7755
lon: 106.7005
timezone: Asia/Ho_Chi_Minh
tier: wanderer

places:
  - id: ho-chi-minh-city-pho-hoa-pasteur
    name: Phở Hòa Pasteur
    categoryId: food
    interestIds: [local-classics, noodles]
    lat: 10.7868
    lon: 106.6891
    address: 260C Pasteur, District 3
    soloScore: 88
    socialScore: 25
    costLevel: 2
    costNote: The dough sticks and leaf parcels on the table are charged only if you eat them.
    durationMin: 35
    hours: Daily 06:00-22:30
    bestTime: Breakfast, or after eight at night when the families have gone.
    whyAlone: Herbs, limes and sauces are already heaped on each steel table, so you point at a picture and season a big southern bowl exactly as you like it.
    safetyNote: The herb plates stay out between customers; push the leaves into the hot broth if your stomach is wary.

  - id: ho-chi-minh-city-cheo-leo
    name: Cheo Leo Café
    localName: Cà phê Cheo Leo
    categoryId: coffee
    interestIds: [cafes, historic-cafes]
    lat: 10.7669
    lon: 106.6798
    address: 109/36 Nguyễn Thiện Thuật, District 3
    soloScore: 86
    socialScore: 47
    costLevel: 1
    costNote: A glass with condensed milk is half what the chains ask.
    durationMin: 45
    hours: Daily 05:30-18:00
    bestTime: About seven, among the retired neighbours and the old ballads on the stereo.
    whyAlone: One family has strained coffee through cloth from clay pots here since 1938, and sitting alone facing the alley is how the regulars take it.
    safetyNote: Cars cannot enter the alley and scooters brush past the stools, so keep your feet and bag tucked in.

  - id: ho-chi-minh-city-war-remnants-museum
    name: War Remnants Museum
    localName: Bảo tàng Chứng tích Chiến tranh
    categoryId: art
    interestIds: [museums, photography, memorials]
    lat: 10.7794
    lon: 106.6921
    address: 28 Võ Văn Tần, District 3
    soloScore: 92
    socialScore: 8
    costLevel: 1
    costNote: The ticket is a token amount, less than the audio guide.
    durationMin: 120
    hours: Daily 07:30-17:30
    bestTime: As the doors open, working down from the top floor.
    whyAlone: The Requiem gallery shows the work of photographers killed in the war, and people go round it in silence whoever they came with.
    safetyNote: The Agent Orange rooms are very graphic, so plan something gentle afterwards.

  - id: ho-chi-minh-city-jade-emperor-pagoda
    name: Jade Emperor Pagoda
    localName: Chùa Ngọc Hoàng
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 10.7920
    lon: 106.6982
    address: 73 Mai Thị Lựu, Đa Kao
    soloScore: 87
    socialScore: 15
    costLevel: 1
    costNote: Nobody charges at the gate, whatever the incense sellers suggest.
    durationMin: 40
    hours: Daily 07:00-17:30
    bestTime: Mid-morning for shafts of light, avoiding the 1st and 15th of the lunar month.
    whyAlone: The side chambers, one lined with carvings of the ten hells, take only a few people at once, and many worshippers come by themselves to ask for love or a child.
    safetyNote: Book your ride from inside the courtyard, because phones get snatched from the kerb by passing riders.

  - id: ho-chi-minh-city-pasteur-street-brewing
    name: Pasteur Street Brewing Company
    categoryId: bars
    interestIds: [beer]
    lat: 10.7752
    lon: 106.7008
    address: 144 Pasteur, District 1
    soloScore: 74
    socialScore: 63
    costLevel: 3
    costNote: A tasting flight is the economical route through a list priced well above local lager.
    durationMin: 75
    hours: Daily 11:00-23:00
    bestTime: Just after offices close, when the counter fills with people stopping for one.
    whyAlone: The original taproom is a slim upstairs bar where most seats face the taps, and the jasmine IPA or chocolate stout gives neighbours something to compare.
    safetyNote: It is down an alley and up a tight staircase, worth remembering after the very strong stout.

  - id: ho-chi-minh-city-acoustic
    name: Acoustic Bar
    localName: Cà phê Acoustic
    categoryId: music
    interestIds: [live-music, local-bars]
    lat: 10.7812
    lon: 106.6898
    address: 6E1 Ngô Thời Nhiệm, District 3
    soloScore: 76
    socialScore: 44
    costLevel: 2
    costNote: Drinks are marked up to pay the band, and one can last the evening.
    durationMin: 120
    hours: Tue-Sat 19:00-23:30
    bestTime: Half past eight, before the stools near the stage are gone.
    whyAlone: Singers take turns at a few rock and pop covers each, and the young local crowd sits in rows facing them, so it never shows who came with whom.
    safetyNote: At the mouth of the alley, match the number plate to your app, as riders in borrowed company jackets tout for fares.

  - id: ho-chi-minh-city-bui-vien
    name: Bùi Viện walking street
    localName: Phố đi bộ Bùi Viện
    categoryId: bars
    interestIds: [beer, clubs]
    lat: 10.7673
    lon: 106.6935
    address: Bùi Viện, District 1
    soloScore: 45
    socialScore: 76
    costLevel: 2
    costNote: Pavement beer is cheap, but the loud clubs add charges for fruit and towels you did not order.
    durationMin: 90
    hours: Daily 19:00-02:00
    bestTime: Around eight, while it is still possible to hear the person beside you.
    whyAlone: At the small beer shops between the clubs, chairs are set in tight rows facing the street, and the spectacle gets travellers talking to whoever is alongside.
    safetyNote: Pickpocketing and drink spiking both happen here; bring little, watch your glass and leave by booked car.

  - id: ho-chi-minh-city-saigon-cooking-class
    name: Saigon Cooking Class by Hoa Túc
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 10.7782
    lon: 106.7040
    address: 74/7 Hai Bà Trưng, District 1
    soloScore: 63
    socialScore: 84
    costLevel: 3
    costNote: The version with a Bến Thành market tour costs a little more than the class alone.
    durationMin: 180
    hours: Tue-Sun 08:30-17:00
    bestTime: The morning session, which finishes as a three-course lunch.
    whyAlone: A small class works round one table by the courtyard of the old opium refinery, stopping to eat and talk after each dish.
    safetyNote: Confirm the meeting point when you book, and keep your wallet zipped away in the market's aisles.
    activityId: cooking
    difficulty: 1

  - id: ho-chi-minh-city-waterbus
    name: Saigon Waterbus
    localName: Ga tàu thủy Bạch Đằng
    categoryId: nature
    interestIds: [waterfronts, boats]
    lat: 10.7752
    lon: 106.7070
    address: Bạch Đằng pier, Tôn Đức Thắng, District 1
    soloScore: 85
    socialScore: 22
    costLevel: 1
    costNote: It is a flat public-transport fare, unlike the sightseeing boats at the same pier.
    durationMin: 100
    bestTime: Late afternoon, with the return seat bought in advance to see the skyline light up.
    whyAlone: The yellow commuter boat runs upriver past Landmark 81 to leafy Thanh Đa, and a last single seat is often left on sailings that pairs cannot get.
    safetyNote: Tôn Đức Thắng is among the hardest roads in town to cross; go to the push-button lights.
