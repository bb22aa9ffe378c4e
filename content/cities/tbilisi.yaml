name: Tbilisi
countryCode: GE
region: middle-east-caucasus
lat: 41.6970
lon: 44.8010
timezone: Asia/Tbilisi
tier: wanderer

places:
  - id: tbilisi-fabrika
    name: Fabrika
    localName: ფაბრიკა
    categoryId: bars
    interestIds: [local-bars, street-art]
    lat: 41.7095
    lon: 44.8028
    address: 8 Egnate Ninoshvili Street
    soloScore: 63
    socialScore: 81
    costLevel: 2
    costNote: Sitting in the yard is free, and drinks run a little above the neighbourhood rate.
    durationMin: 120
    hours: Daily 11:00-01:00
    bestTime: Dry evenings from 20:00, when the seats run out and people share.
    whyAlone: A Soviet sewing factory whose bars all open on one courtyard. The hostel upstairs sends down a nightly supply of people who also know nobody.
    safetyNote: Pavements on the way to Marjanishvili metro are broken and dim, and trains stop at midnight.

  - id: tbilisi-warszawa
    name: Warszawa
    localName: ვარშავა
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 41.6950
    lon: 44.8025
    address: 19 Aleksandr Pushkin Street
    soloScore: 57
    socialScore: 83
    costLevel: 1
    costNote: Shots, house wine and herring are all pocket change.
    durationMin: 75
    hours: Daily 18:00-02:00
    bestTime: About 21:00, as the crowd starts to overflow onto the pavement.
    whyAlone: A Polish-style shot bar papered in old newsprint, a step from Freedom Square. There is hardly anywhere to sit, so everyone stands in the same conversation.
    safetyNote: Chacha can top 50%, and if a new acquaintance or dating match picks the next bar, suspect a padded-bill scam.

  - id: tbilisi-mapshalia
    name: Mapshalia
    localName: მაფშალია
    categoryId: food
    interestIds: [local-classics]
    lat: 41.7133
    lon: 44.7950
    address: 137 Davit Aghmashenebeli Avenue
    soloScore: 82
    socialScore: 34
    costLevel: 1
    costNote: Among the cheapest hot meals in the centre; carry small notes.
    durationMin: 45
    hours: Daily 10:00-22:00
    bestTime: Lunchtime, before the elarji sells out.
    whyAlone: Georgian menus usually assume a feast, but this Megrelian canteen serves walnut kharcho and cheesy cornmeal in portions for one, beneath a Soviet plaster relief.
    safetyNote: Ground walnut thickens most of the sauces, and the staff speak little English, so bring any allergy in writing.

  - id: tbilisi-prosperos-books
    name: Prospero's Books
    localName: პროსპეროს წიგნები
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 41.7016
    lon: 44.7940
    address: 34 Shota Rustaveli Avenue
    soloScore: 90
    socialScore: 29
    costLevel: 2
    costNote: Imported paperbacks are dear, while a coffee rents a chair for the afternoon.
    durationMin: 60
    hours: Daily 10:00-20:00
    bestTime: Mid-afternoon, as a break from the Rustaveli museums.
    whyAlone: An English-language bookshop with a deep Caucasus shelf and its own coffee house, in a courtyard where most tables hold one reader.
    safetyNote: Demonstrations gather at Parliament down the avenue; keep clear, as foreigners standing nearby have been fined.

  - id: tbilisi-chreli-abano
    name: Chreli Abano (Orbeliani Baths)
    localName: ჭრელი აბანო
    categoryId: baths
    interestIds: [bathhouses, architecture]
    lat: 41.6875
    lon: 44.8107
    address: 2 Abano Street, Abanotubani
    soloScore: 85
    socialScore: 7
    costLevel: 3
    costNote: Rooms are let by the hour, so reserve the smallest; the scrub is paid to the attendant.
    durationMin: 75
    hours: Daily 09:00-23:00
    bestTime: A cold evening, booked several days ahead as the small rooms go first.
    whyAlone: Behind the blue-tiled front you get a private room and a pool of hot sulphur water to yourself, with one knock at the door if you ordered the kisa scrub.
    safetyNote: Nobody is watching you in a private room, so leave the water every ten minutes and save the wine for later.

  - id: tbilisi-botanical-garden
    name: National Botanical Garden of Georgia
    localName: საქართველოს ეროვნული ბოტანიკური ბაღი
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 41.6866
    lon: 44.8060
    address: 1 Botanikuri Street
    soloScore: 84
    socialScore: 13
    costLevel: 1
    costNote: The ticket is about the cost of a khachapuri from a bakery hatch.
    durationMin: 120
    hours: Daily 09:00-17:30
    bestTime: Spring mornings, when the waterfall is at its fullest.
    whyAlone: A whole wooded gorge lies hidden behind Narikala fortress, and once past the waterfall you can walk for an hour meeting only gardeners.
    safetyNote: The upper paths are steep, loose and poorly signed; photograph the map at the gate.

  - id: tbilisi-dry-bridge-market
    name: Dry Bridge Market
    localName: მშრალი ხიდის ბაზრობა
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 41.7008
    lon: 44.8031
    address: Dry Bridge, by Dedaena Park
    soloScore: 80
    socialScore: 46
    costLevel: 1
    costNote: Opening prices are pitched at tourists, and only cash will do.
    durationMin: 75
    hours: Daily 10:00-17:00
    bestTime: A fine Saturday from 11:00; few sellers come out in rain.
    whyAlone: Pensioners lay out Soviet cameras, medals and drinking horns on blankets, and a lone browser who lingers is often told whose they were.
    safetyNote: Paintings, icons and daggers may need an export permit, so ask before you pay.

  - id: tbilisi-free-walking-tour
    name: Old town walking tour from Freedom Square
    localName: თავისუფლების მოედანი
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: 41.6934
    lon: 44.8015
    address: Freedom Square; confirm the corner with Tbilisi Free Walking Tours
    soloScore: 66
    socialScore: 82
    costLevel: 1
    costNote: The guide is paid only in tips, handed over in lari at the end.
    durationMin: 180
    hours: Daily 12:00-15:00
    bestTime: The noon departure on your first day, after signing up online.
    whyAlone: A guide takes you into Sololaki's painted stairwells and shared courtyards, which feel like trespassing on your own, and the group often goes on for khinkali.
    safetyNote: Some of the old houses are propped up with girders; don't lean on balcony rails.

  - id: tbilisi-turtle-lake-trail
    name: Turtle Lake trail
    localName: კუს ტბა
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: 41.7003
    lon: 44.7545
    address: Turtle Lake, above Vake Park
    soloScore: 78
    socialScore: 18
    costLevel: 1
    costNote: You pay only for the ride up to the lake and the funicular down.
    durationMin: 150
    hours: Daily 08:00-17:00
    bestTime: A clear weekend morning, when Kazbek may show and other walkers are about.
    whyAlone: A ridge walk to Mtatsminda with the city in sight most of the way and the television tower to steer by. It ends at a funicular, so it needs neither a car nor a map reader.
    safetyNote: There is no water and little shade on the ridge; in summer keep out of long grass, where snakes lie.
    activityId: hiking
    difficulty: 1
