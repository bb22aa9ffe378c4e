name: George Town
otherNames: Penang
countryCode: MY
region: asia
lat: 5.4175
lon: 100.3365
timezone: Asia/Kuala_Lumpur
tier: wanderer

places:
  - id: george-town-hameediyah
    name: Hameediyah
    categoryId: food
    interestIds: [local-classics]
    lat: 5.4186
    lon: 100.3326
    address: 164 Lebuh Campbell
    soloScore: 86
    socialScore: 29
    costLevel: 2
    costNote: Each piece on the rice is counted, and prawns or lamb shank can double the bill.
    durationMin: 45
    hours: Daily 10:00-22:00
    bestTime: Around five, between the lunch and dinner queues; it pauses for Friday prayers.
    whyAlone: Nasi kandar is built a plate at a time, and this 1907 shop will flood yours with several curries, so one eater tastes as much as a table.
    safetyNote: The line runs along Campbell Street in full sun, so bring water or an umbrella.

  - id: george-town-hin-bus-depot
    name: Hin Bus Depot
    categoryId: art
    interestIds: [galleries, street-art, crafts]
    lat: 5.4123
    lon: 100.3281
    address: 31A Jalan Gurdwara
    soloScore: 79
    socialScore: 56
    costLevel: 1
    costNote: The gallery and the murals ask for no ticket; spending is at the makers' stalls.
    durationMin: 80
    hours: Mon-Fri 12:00-19:00; Sat,Sun 11:00-19:00
    bestTime: Weekend afternoons, when the market sets up round the lawn.
    whyAlone: In this old bus garage the printmakers and potters mind their own stalls, and they have time for a visitor who stops to ask how a thing was made.
    safetyNote: The junction between here and Komtar has several fast lanes; wait for the lights.

  - id: george-town-blue-mansion
    name: Cheong Fatt Tze Mansion
    localName: The Blue Mansion
    categoryId: history
    interestIds: [architecture, house-museums, guided-walks]
    lat: 5.4214
    lon: 100.3349
    address: 14 Lebuh Leith
    soloScore: 81
    socialScore: 33
    costLevel: 2
    costNote: The guided visit costs about as much as a café lunch and sells out online.
    durationMin: 60
    hours: Daily 11:00-18:00
    bestTime: The late morning tour, with the sun dropping straight into the main courtyard.
    whyAlone: You slip into a tour and simply listen, as the guide reads the indigo house through its feng shui and the merchant's favourite seventh wife.
    safetyNote: Rain falls into the courtyards by design, leaving the granite and tiles slick.

  - id: george-town-gerakbudaya
    name: Gerakbudaya Bookshop
    categoryId: coffee
    interestIds: [bookshops]
    lat: 5.4138
    lon: 100.3381
    address: Hikayat, Lebuh Pantai
    soloScore: 91
    socialScore: 34
    costLevel: 2
    costNote: Titles from Malaysian presses cost far less than the imports beside them.
    durationMin: 40
    bestTime: Early afternoon, as a cool pause between temples.
    whyAlone: A hushed shophouse packed with Penang history and Southeast Asian fiction, the place to find a book to take to dinner.
    safetyNote: The covered walkway outside changes level at every shopfront.

  - id: george-town-penang-national-park
    name: Penang National Park
    localName: Taman Negara Pulau Pinang
    categoryId: sport
    interestIds: [hiking, wildlife, waterfronts]
    lat: 5.4599
    lon: 100.2059
    address: Jalan Hassan Abas, Teluk Bahang
    soloScore: 71
    socialScore: 27
    costLevel: 3
    costNote: Foreign visitors pay an entry fee, and boats back are priced by the boat, so look for others to share.
    durationMin: 270
    hours: Daily 08:00-17:00
    bestTime: Catch an early 101 bus and be on the trail to Pantai Kerachut by nine.
    whyAlone: Walking quietly over the ridge to the turtle beach, you are far likelier to see dusky leaf monkeys and monitor lizards than a chatting group is.
    safetyNote: Sign in and out at the gate, ask which trails are open, and stay out of the sea at Kerachut, which has currents and jellyfish.
    activityId: hiking
    difficulty: 2

  - id: george-town-tropical-spice-garden-cooking-school
    name: Tropical Spice Garden Cooking School
    categoryId: markets
    interestIds: [workshops, cooking, parks]
    lat: 5.4634
    lon: 100.2292
    address: Jalan Teluk Bahang
    soloScore: 64
    socialScore: 86
    costLevel: 4
    costNote: A class must be reserved, and its price takes in the garden walk and the meal.
    durationMin: 240
    hours: Tue-Sun 09:00-13:30
    bestTime: A morning with a Nyonya menu, leaving the afternoon for the terraces.
    whyAlone: A handful of learners sniff their way round the torch ginger and nutmeg together before cooking, so you know everyone by the time lunch is served.
    safetyNote: Mosquitoes are thick under the trees, and the bus stops on a bend of the coast road.
    activityId: cooking
    difficulty: 1

  - id: george-town-antarabangsa-enterprise
    name: Antarabangsa Enterprise
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 5.4187
    lon: 100.3381
    address: 21 Lorong Stewart
    soloScore: 57
    socialScore: 84
    costLevel: 1
    costNote: You pay shop prices can by can, well under the bars of Love Lane.
    durationMin: 90
    hours: Daily 15:00-24:00
    bestTime: From nine, when the plastic stools have spread along the lane.
    whyAlone: It is an off-licence with stools outside. Take a can from the fridge, join whichever table has a gap, and local uncles and backpackers do the rest.
    safetyNote: Scooters pass inches from the seats, and some of the cheapest lagers are double strength.

  - id: george-town-chinahouse
    name: ChinaHouse
    categoryId: coffee
    interestIds: [cafes, bakeries, live-music]
    lat: 5.4147
    lon: 100.3390
    address: 153 Lebuh Pantai
    soloScore: 77
    socialScore: 38
    costLevel: 3
    costNote: A slice costs as much as two hawker meals and is nearly as filling.
    durationMin: 70
    hours: Daily 09:30-24:00
    bestTime: After dinner on a weeknight, when the day trippers have left the cake table.
    whyAlone: Three joined shophouses hold a long table of cakes, a gallery and a music bar, and the crayons and paper tablecloths keep your hands busy.
    safetyNote: It has doors on two streets, both quiet late, so tell your driver whether you are on Beach or Victoria.

  - id: george-town-botanic-gardens
    name: Penang Botanic Gardens
    localName: Taman Botani Pulau Pinang
    categoryId: nature
    interestIds: [parks, wildlife]
    lat: 5.4379
    lon: 100.2907
    address: Jalan Kebun Bunga
    soloScore: 84
    socialScore: 23
    costLevel: 1
    costNote: Only the buggy ride is charged for; the loop on foot is open to all.
    durationMin: 90
    hours: Daily 07:00-19:00
    bestTime: Just after sunrise, with the tai chi groups under the rain trees.
    whyAlone: Penangites lap this jungle-walled valley on their own every morning, and you fall in behind them past the cannonball trees and the lily pond.
    safetyNote: Macaques grab anything in a plastic bag, so bring no food and avoid staring at them.
