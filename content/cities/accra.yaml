name: Accra
countryCode: GH
region: africa
lat: 5.556
lon: -0.197
timezone: Africa/Accra
tier: wanderer

places:
  - id: accra-republic-bar
    name: The Republic Bar & Grill
    categoryId: bars
    interestIds: [local-bars, local-spirits, live-music]
    lat: 5.5645
    lon: -0.1818
    address: Asafoatse Tempong Street, Osu
    soloScore: 56
    socialScore: 83
    costLevel: 2
    costNote: Cocktails made with local akpeteshie cost far less than anything imported.
    durationMin: 130
    hours: Daily 16:00-24:00
    bestTime: Wednesday for karaoke, or Friday once the chairs have spread across the road.
    whyAlone: The bar is tiny, so the night happens in the street, where plastic chairs get passed between tables and a hibiscus kokroko is a ready opening line.
    safetyNote: Thieves on motorbikes snatch phones at the edge of the crowd; order your ride from beside the bar.
  - id: accra-233-jazz-bar
    name: +233 Jazz Bar & Grill
    categoryId: music
    interestIds: [live-music, jazz]
    lat: 5.5735
    lon: -0.1965
    address: Dr Isert Road, North Ridge
    soloScore: 73
    socialScore: 54
    costLevel: 3
    costNote: There is a gate fee when a known band plays, and the kebabs are extra.
    durationMin: 150
    hours: Tue-Sun 17:00-24:00
    bestTime: From 20:30, on a night when a highlife band has the stage.
    whyAlone: Every seat in the garden faces the horn section, and the older crowd has come to listen, so a table for one is left in peace until the dancing begins.
    safetyNote: North Ridge is all walls and offices at night, with no passing taxis; book one before the last set ends.
  - id: accra-afrikiko-salsa
    name: Salsa night at Afrikiko
    categoryId: music
    interestIds: [dancing]
    lat: 5.5765
    lon: -0.1905
    address: Liberation Road, near Jubilee House
    soloScore: 42
    socialScore: 88
    costLevel: 1
    costNote: The dancing has long been open to all for the price of a drink.
    durationMin: 150
    hours: Wed 19:00-23:00
    bestTime: Confirm that week with the venue, then come at the start, when newcomers are shown the basic steps.
    whyAlone: Accra's salsa regulars change partners every song on an open-air floor, and the huge line dances in between need no partner at all.
    safetyNote: The presidential compound is just up the road, so take no photographs outside the gate.
    activityId: dancing
    difficulty: 1
  - id: accra-buka
    name: Buka Restaurant
    categoryId: food
    interestIds: [local-classics]
    lat: 5.5665
    lon: -0.1795
    address: 10th Street, Osu
    soloScore: 72
    socialScore: 27
    costLevel: 3
    costNote: You pay several times the chop-bar rate, for portions that make supper unnecessary.
    durationMin: 65
    hours: Daily 12:00-21:30
    bestTime: After 14:30, when the business lunches have ended.
    whyAlone: On this latticed upstairs terrace the waiters explain which soup goes with fufu and which with banku, so you can learn to eat them without an audience.
    safetyNote: Groundnut and dried shrimp turn up in many sauces, shito included, so mention any allergy.
  - id: accra-gallery-1957
    name: Gallery 1957
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 5.5545
    lon: -0.1975
    address: Kempinski Hotel and Galleria Mall, Gamel Abdul Nasser Avenue
    soloScore: 90
    socialScore: 16
    costLevel: 1
    costNote: No ticket is needed, despite the five-star lobby that you cross to get there.
    durationMin: 50
    hours: Tue-Sat 11:00-19:00
    bestTime: The hottest part of the day; ask for the further rooms upstairs in the mall.
    whyAlone: Ghanaian painters who go on to show in London and Venice often fill these cold, quiet rooms first, and you are frequently the only viewer.
    safetyNote: The ministries district around the hotel is deserted after office hours, so do not leave on foot.
  - id: accra-nkrumah-memorial-park
    name: Kwame Nkrumah Mausoleum and Memorial Park
    categoryId: history
    interestIds: [architecture, memorials, museums]
    lat: 5.5446
    lon: -0.2027
    address: John Evans Atta Mills High Street
    soloScore: 81
    socialScore: 29
    costLevel: 2
    costNote: The non-Ghanaian rate is higher, and covers the museum and a short guided round.
    durationMin: 70
    hours: Daily 10:00-19:00
    bestTime: After 16:00, when the marble stops glaring.
    whyAlone: The tomb stands on the old polo ground where independence was declared. Tag on to a guide's round, then go back alone to his books and student furniture.
    safetyNote: Do not cut down to the beach behind the park, where lone visitors have been robbed.
  - id: accra-makola-market
    name: Makola Market
    categoryId: markets
    interestIds: [local-markets, crafts]
    lat: 5.5478
    lon: -0.2069
    address: Kojo Thompson Road
    soloScore: 67
    socialScore: 48
    costLevel: 1
    costNote: Wax print is sold by the yard, and Ghanaian-made cloth costs more than the copies.
    durationMin: 90
    hours: Mon-Sat 08:00-17:30
    bestTime: About 09:00 midweek, before the heat and the thickest crush.
    whyAlone: The cloth alleys are single file, so company would only get lost. Greet the traders first and they will pass you from stall to stall.
    safetyNote: Wear your bag in front, give way to head porters and never photograph a seller unasked.
  - id: accra-legon-botanical-gardens
    name: Legon Botanical Gardens
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 5.6599
    lon: -0.1876
    address: Haatso-Atomic Road, University of Ghana
    soloScore: 77
    socialScore: 22
    costLevel: 1
    costNote: The gate fee is low, with the canopy walk and canoes paid for one by one.
    durationMin: 110
    hours: Daily 08:00-17:00
    bestTime: A weekday morning, as weekends bring picnics with loudspeakers.
    whyAlone: Egrets and cormorants crowd the trees round the lake, and a slow lap with binoculars is about the only silence to be had in Accra.
    safetyNote: Keep to the open tracks near the lake, and wear repellent, as malaria is present all year.
  - id: accra-mr-brights-surf
    name: Mr Brights Surf School
    categoryId: sport
    interestIds: [outdoors, surfing]
    lat: 5.4955
    lon: -0.3655
    address: Kokrobite Beach, by Big Milly's Backyard
    soloScore: 58
    socialScore: 74
    costLevel: 3
    costNote: The taxi out from Accra can cost more than the lesson and board.
    durationMin: 150
    bestTime: Saturday morning, setting out before the Kasoa road clogs.
    whyAlone: Village surfers push you into warm, forgiving waves between the fishing canoes, and the day's pupils drift to the same beach bar afterwards.
    safetyNote: Take nothing valuable on to the sand, and do not walk along the beach away from the lodges.
    activityId: surfing
    difficulty: 1
