name: Ubud
otherNames: Bali
countryCode: ID
region: asia
lat: -8.51
lon: 115.265
timezone: Asia/Makassar
tier: wanderer

places:
  - id: ubud-yoga-barn
    name: The Yoga Barn
    categoryId: baths
    interestIds: [quiet-places, yoga, meditation]
    lat: -8.5190
    lon: 115.2650
    address: Jalan Raya Pengosekan
    soloScore: 86
    socialScore: 67
    costLevel: 3
    costNote: A multi-class card brings down the drop-in rate if you stay a few days.
    durationMin: 110
    hours: Daily 07:00-21:00
    bestTime: The first class of the day, arriving half an hour early to register.
    whyAlone: Most of the mats belong to people travelling by themselves, and the garden café after class is where they find dinner company.
    safetyNote: Classes are too big for close correction, so tell the teacher about injuries beforehand.
    activityId: yoga
    difficulty: 1

  - id: ubud-campuhan-ridge-walk
    name: Campuhan Ridge Walk
    localName: Bukit Campuhan
    categoryId: nature
    interestIds: [viewpoints, hiking]
    lat: -8.5036
    lon: 115.2547
    address: Off Jalan Raya Campuhan, by Pura Gunung Lebah
    soloScore: 85
    socialScore: 22
    costLevel: 1
    costNote: Nobody collects a fee; bring change for a coconut in the village at the far end.
    durationMin: 80
    hours: Daily 06:00-18:00
    bestTime: By half past six, while mist still lies in the two river valleys.
    whyAlone: One paved path runs along a grassy spine and back, so you need no driver, guide or map to get out of Ubud's traffic.
    safetyNote: The ridge has neither shade nor lamps; be back at the temple before sunset.
    activityId: hiking
    difficulty: 1

  - id: ubud-warung-biah-biah
    name: Warung Biah Biah
    categoryId: food
    interestIds: [local-classics, shared-tables]
    lat: -8.5090
    lon: 115.2641
    address: Jalan Goutama 13
    soloScore: 84
    socialScore: 46
    costLevel: 1
    costNote: The little dishes cost so little that five still make a cheap supper.
    durationMin: 50
    hours: Daily 11:00-22:00
    bestTime: Six o'clock, before a line forms along Jalan Goutama.
    whyAlone: Balinese dishes come in banana-leaf boats of a few mouthfuls each, so one person can try lawar, sate lilit and urap at a single sitting.
    safetyNote: Scooters use this narrow lane as a short cut; look before you step off the porch.

  - id: ubud-seniman-coffee
    name: Seniman Coffee Studio
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: -8.5063
    lon: 115.2650
    address: Jalan Sriwedari 5
    soloScore: 88
    socialScore: 44
    costLevel: 2
    costNote: Filter coffee is served on a wooden paddle with water and a local sweet included.
    durationMin: 60
    hours: Daily 08:00-22:00
    bestTime: Mid-morning at the brew bar, or after dark for somewhere to read that is not a bar.
    whyAlone: Claim one of the plastic chairs remade as rockers and work through beans from Bali, Sumatra and Sulawesi at your own speed.
    safetyNote: The steps drop straight to a street with no pavement and get slippery in the rains.

  - id: ubud-casa-luna-cooking-school
    name: Casa Luna Cooking School
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: -8.5078
    lon: 115.2591
    address: Honeymoon Guesthouse, Jalan Bisma
    soloScore: 61
    socialScore: 87
    costLevel: 3
    costNote: Booking is needed, and the feast at the end will do as your main meal.
    durationMin: 240
    hours: Daily 08:00-13:30
    bestTime: Choose a morning that opens with the market tour.
    whyAlone: The class takes turns at the same stone mortars to make one spice paste, then sits down together in the guesthouse garden.
    safetyNote: Wash your hands after grinding the small chillies, above all if you wear contact lenses.
    activityId: cooking
    difficulty: 1

  - id: ubud-cp-lounge
    name: CP Lounge
    categoryId: bars
    interestIds: [local-bars, games, live-music]
    lat: -8.5108
    lon: 115.2618
    address: Jalan Monkey Forest
    soloScore: 51
    socialScore: 75
    costLevel: 2
    costNote: Bottled Bintang keeps the night cheap; cocktails and shisha do not.
    durationMin: 120
    hours: Daily 19:00-02:00
    bestTime: From ten, as the rest of the town shuts and everyone still awake drifts in.
    whyAlone: Ubud has few late bars, so lone travellers collect in this courtyard, and waiting for a turn at pool soon gets you into a game of doubles.
    safetyNote: Methanol in spirits is a risk across Bali, so choose sealed bottles and leave the scooter at your room.

  - id: ubud-neka-art-museum
    name: Neka Art Museum
    categoryId: art
    interestIds: [museums, galleries, photography]
    lat: -8.4925
    lon: 115.2535
    address: Jalan Raya Sanggingan
    soloScore: 92
    socialScore: 9
    costLevel: 2
    costNote: A single admission opens every pavilion, including the hall of kris daggers.
    durationMin: 100
    hours: Mon-Sat 09:00-17:00; Sun 12:00-17:00
    bestTime: A wet afternoon, when you may have whole pavilions to yourself.
    whyAlone: Batuan paintings hide dozens of tiny scenes in each frame, and here you can stand for ten minutes finding them with nobody at your shoulder.
    safetyNote: The pavement up the Sanggingan hill has holes over the drain; take a ride up and watch your feet down.

  - id: ubud-palace-dance
    name: Ubud Palace dance performance
    localName: Puri Saren Agung
    categoryId: music
    interestIds: [theatre, traditional-music]
    lat: -8.5068
    lon: 115.2626
    address: Jalan Raya Ubud, at Jalan Suweta
    soloScore: 83
    socialScore: 19
    costLevel: 2
    costNote: Sellers at the gate all charge the same printed price, in cash.
    durationMin: 90
    hours: Daily 19:00-21:00
    bestTime: Be in the courtyard by seven for the half past seven start.
    whyAlone: One person can usually squeeze on to the mat at the front, near enough to follow the legong dancers' eyes and feel the gamelan.
    safetyNote: The crossroads jams as the audience leaves; hold your phone on the side away from the traffic.

  - id: ubud-pondok-pekak
    name: Pondok Pekak Library
    categoryId: coffee
    interestIds: [libraries, workshops, crafts]
    lat: -8.5107
    lon: 115.2623
    address: Off Jalan Monkey Forest, east side of the football field
    soloScore: 82
    socialScore: 57
    costLevel: 2
    costNote: Lesson fees help to pay for the children's library.
    durationMin: 120
    hours: Daily 10:00-17:00
    bestTime: Call in a day ahead to fix a lesson, and browse the second-hand shelves then.
    whyAlone: This community library teaches gamelan, woodcarving and offering-making to very small groups, often just you and the teacher on the floor.
    safetyNote: Carving is done with the wood held close to your feet, so copy the teacher's grip exactly.
