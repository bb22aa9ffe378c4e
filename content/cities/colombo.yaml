name: Colombo
countryCode: LK
region: asia
lat: 6.9220
lon: 79.8500
timezone: Asia/Colombo
tier: wanderer

places:
  - id: colombo-galle-face-green
    name: Galle Face Green
    localName: ගාලු මුවදොර පිටිය
    categoryId: nature
    interestIds: [waterfronts, street-food]
    lat: 6.9250
    lon: 79.8445
    address: Galle Road, Colombo 3
    soloScore: 79
    socialScore: 38
    costLevel: 1
    costNote: Prawn fritters from the carts cost coins; ask the price of grilled seafood first.
    durationMin: 70
    hours: Daily 06:00-22:00
    bestTime: Sunday at sundown, under a sky full of kites.
    whyAlone: Supper is eaten walking here, an isso vade at a time along the sea wall, with half the city's families to watch.
    safetyNote: The surf is not for swimming, and a stranger with news of an elephant festival is setting up a tuk-tuk scam.

  - id: colombo-hotel-de-pilawoos
    name: Hotel de Pilawoos
    localName: හොටෙල් ද පිලවූස්
    categoryId: food
    interestIds: [local-classics, street-food]
    lat: 6.9003
    lon: 79.8535
    address: 417 Galle Road, Colombo 3
    soloScore: 82
    socialScore: 28
    costLevel: 1
    costNote: Adding cheese lifts the price, and one portion is more than most can finish.
    durationMin: 35
    hours: Daily 11:00-24:00
    bestTime: After eight, when the clatter of the kottu blades carries down the street.
    whyAlone: Groups tend to eat in their parked cars, which leaves the bare tables to single diners with a cheese kottu and an iced Milo.
    safetyNote: Buses race along this stretch of Galle Road; call a metered ride by app to the kerb outside.

  - id: colombo-number-11
    name: Number 11, Geoffrey Bawa's house
    localName: ජෙෆ්රි බාවා නිවස
    categoryId: art
    interestIds: [architecture, house-museums, design]
    lat: 6.9003
    lon: 79.8567
    address: 11, 33rd Lane, Bagatelle Road, Colombo 3
    soloScore: 84
    socialScore: 35
    costLevel: 3
    costNote: The short tour is dear by local standards and must be reserved.
    durationMin: 50
    bestTime: The morning tour, when sun falls down the light wells; visits are at fixed times only.
    whyAlone: The architect knocked four cottages into a home for one, and its white passages and pocket courtyards are walked in hushed single file.
    safetyNote: The curling white stair to the roof is narrow and smooth underfoot.

  - id: colombo-barefoot
    name: Barefoot
    localName: බෙයාෆුට්
    categoryId: coffee
    interestIds: [cafes, bookshops, jazz]
    lat: 6.8961
    lon: 79.8548
    address: 704 Galle Road, Colombo 3
    soloScore: 85
    socialScore: 51
    costLevel: 2
    costNote: A lime soda buys a long sit; the handloom cloth in the shop is the costly part.
    durationMin: 80
    hours: Mon-Sat 10:00-18:00; Sun 11:00-16:00
    bestTime: Weekday afternoons for quiet, or Sunday lunch for jazz and a crowd.
    whyAlone: Pick a Sri Lankan novel in the bookshop and carry it to the frangipani courtyard behind, where lingering is the habit.
    safetyNote: Dengue mosquitoes bite by day in Colombo's gardens, so put repellent on your ankles.

  - id: colombo-seema-malaka
    name: Seema Malaka
    localName: සීමා මාලකය
    categoryId: baths
    interestIds: [quiet-places, sacred-sites, architecture]
    lat: 6.9172
    lon: 79.8536
    address: Sir James Pieris Mawatha, Beira Lake
    soloScore: 90
    socialScore: 10
    costLevel: 1
    costNote: Ask whether your ticket also admits you to Gangaramaya Temple round the corner.
    durationMin: 35
    hours: Daily 06:00-20:00
    bestTime: Twilight, as the towers light up behind the rows of Buddhas.
    whyAlone: Three platforms on the lake were built for monks to sit still on, and the slatted hall catches a breeze while you do the same.
    safetyNote: Cover any Buddha tattoo and never pose with your back to a statue; both have led to arrests in Sri Lanka.

  - id: colombo-pettah-market
    name: Pettah Market
    localName: පිටකොටුව
    categoryId: markets
    interestIds: [local-markets, old-streets]
    lat: 6.9368
    lon: 79.8510
    address: Main Street and the Cross Streets, Colombo 11
    soloScore: 75
    socialScore: 44
    costLevel: 1
    costNote: These are wholesale streets, so tea and spices cost a fraction of gift-shop prices.
    durationMin: 100
    hours: Mon-Sat 09:00-18:00
    bestTime: About ten, once the shutters are up and before the worst heat.
    whyAlone: Two people cannot stay side by side in these lanes anyway. Steer by the striped Red Mosque and follow one trade into the next.
    safetyNote: Porters with loaded handcarts cannot stop, so jump aside when you hear a shout.

  - id: colombo-ministry-of-crab
    name: Ministry of Crab
    localName: මිනිස්ට්‍රි ඔෆ් ක්‍රැබ්
    categoryId: food
    interestIds: [local-classics, seafood]
    lat: 6.9334
    lon: 79.8436
    address: Old Dutch Hospital, Fort
    soloScore: 61
    socialScore: 22
    costLevel: 4
    costNote: Crabs are priced by weight, and the half-kilo size is the one for a single appetite.
    durationMin: 90
    hours: Daily 12:00-15:00, 18:00-22:30
    bestTime: Lunch, when a table is easier to book and the smaller crabs are still in stock.
    whyAlone: Cracking a pepper crab takes both hands and all your attention, and the open kitchen gives you something to face.
    safetyNote: Shellfish touches everything in this kitchen, and Fort's office streets are empty by the end of dinner.

  - id: colombo-city-walk
    name: Colombo Walks from the Old Dutch Hospital
    localName: පැරණි ලන්දේසි රෝහල
    categoryId: history
    interestIds: [guided-walks, architecture]
    lat: 6.9335
    lon: 79.8436
    address: Entrance of the Old Dutch Hospital, Hospital Street, Fort
    soloScore: 63
    socialScore: 81
    costLevel: 3
    costNote: Reserve ahead and ask for a shared departure, which is charged by the head.
    durationMin: 180
    bestTime: The late afternoon walk, as the heat goes out of the pavements.
    whyAlone: Fort spent years behind checkpoints and explains little of itself, so three hours with a resident and a few other walkers turn into one long conversation.
    safetyNote: Ask the guide before raising a camera near the President's House or any naval post.

  - id: colombo-in-on-the-green
    name: In… on the Green
    localName: ඉන් ඔන් ද ග්‍රීන්
    categoryId: bars
    interestIds: [local-bars, beer, live-sport]
    lat: 6.9202
    lon: 79.8465
    address: Galle Face Hotel, 2 Galle Road, Colombo 3
    soloScore: 56
    socialScore: 72
    costLevel: 3
    costNote: Local Lion is the cheapest thing to drink, and hotel tax and service go on at the end.
    durationMin: 100
    hours: Daily 17:00-24:00
    bestTime: A Friday or a cricket night, but never a full-moon Poya day, when no alcohol is sold.
    whyAlone: Most Colombo drinking is done at closed tables of friends. This is a real pub with regulars at the counter, where an opinion on the batting gets you included.
    safetyNote: Lion Stout is nearly twice as strong as the lager, and the tuk-tuks parked outside seldom use a meter.
