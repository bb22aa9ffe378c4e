name: Yogyakarta
otherNames: Jogja, Java
countryCode: ID
region: asia
lat: -7.801
lon: 110.365
timezone: Asia/Jakarta
tier: wanderer

places:
  - id: yogyakarta-gudeg-yu-djum
    name: Gudeg Yu Djum
    categoryId: food
    interestIds: [local-classics]
    lat: -7.8046
    lon: 110.3667
    address: Jalan Wijilan 167
    soloScore: 85
    socialScore: 24
    costLevel: 1
    costNote: The plate is priced by its topping, from a plain egg up to a chicken thigh.
    durationMin: 35
    hours: Daily 06:00-22:00
    bestTime: Breakfast, as locals eat it, on your way to the Kraton.
    whyAlone: The city's sweet jackfruit stew is dished up as a complete meal for one on a banana leaf, within a minute or two of your pointing at it.
    safetyNote: Whole bird's-eye chillies hide in the orange krecek, and that side dish is cattle skin, not tofu.

  - id: yogyakarta-alun-alun-kidul
    name: Alun-Alun Kidul
    categoryId: markets
    interestIds: [street-food, night-markets]
    lat: -7.8119
    lon: 110.3632
    address: Jalan Alun-Alun Kidul, Kraton
    soloScore: 52
    socialScore: 71
    costLevel: 1
    costNote: A blindfold and a bowl of ginger ronde cost coins; the neon pedal cars are hired whole.
    durationMin: 75
    hours: Daily 17:00-23:00
    bestTime: Saturday about eight, when students and families cover the grass.
    whyAlone: The custom is to walk blindfold between the two banyan trees. You will need a stranger to watch your path, and onlookers enjoy the job.
    safetyNote: Zip your phone away and wear your bag in front before you cover your eyes.

  - id: yogyakarta-viavia
    name: ViaVia Jogja tours and courses
    localName: ViaVia
    categoryId: markets
    interestIds: [workshops, guided-walks, cycling]
    lat: -7.8194
    lon: 110.3715
    address: Jalan Prawirotaman 30
    soloScore: 66
    socialScore: 85
    costLevel: 3
    costNote: Ask to join an outing that is already booked, which can cost less than going as the only guest.
    durationMin: 240
    hours: Daily 08:00-17:00
    bestTime: Sign up the day before for a morning ride through the rice villages.
    whyAlone: This café's travel desk puts you in a small group with a young local guide for batik, cooking or a bike ride past tempeh and brick makers.
    safetyNote: Rides begin in town traffic, so test the brakes and ask for a helmet.
    activityId: cycling
    difficulty: 1

  - id: yogyakarta-sonobudoyo
    name: Sonobudoyo Museum
    localName: Museum Sonobudoyo
    categoryId: art
    interestIds: [museums, traditional-music, crafts]
    lat: -7.8023
    lon: 110.3640
    address: Jalan Pangurakan 6
    soloScore: 89
    socialScore: 23
    costLevel: 1
    costNote: Evening performances have their own inexpensive ticket.
    durationMin: 120
    hours: Tue-Sun 08:00-21:00
    bestTime: Early evening, asking at the desk whether shadow puppets or masked dance follow.
    whyAlone: Its masks, puppets and krises stay on view after dark, which gives you a calm evening indoors a few steps from the crush of Malioboro.
    safetyNote: Friendly men outside who say it is shut are steering you to a batik showroom.

  - id: yogyakarta-affandi-museum
    name: Affandi Museum
    localName: Museum Affandi
    categoryId: art
    interestIds: [galleries, house-museums]
    lat: -7.7827
    lon: 110.3963
    address: Jalan Laksda Adisucipto 167
    soloScore: 90
    socialScore: 15
    costLevel: 2
    costNote: Foreign visitors pay a higher rate, and using a camera can cost extra.
    durationMin: 80
    hours: Mon-Sat 09:00-16:00
    bestTime: Opening time, before the galleries warm up under their leaf-shaped roofs.
    whyAlone: The painter's riverside home is rarely busy, leaving you face to face with decades of self-portraits squeezed straight from the tube.
    safetyNote: It stands on the fast Solo road, so have your driver stop on the museum's side.

  - id: yogyakarta-taman-sari
    name: Taman Sari
    categoryId: history
    interestIds: [old-streets, ruins, architecture]
    lat: -7.8100
    lon: 110.3594
    address: Jalan Tamanan, Patehan
    soloScore: 76
    socialScore: 35
    costLevel: 1
    costNote: Entry is cheap, but anyone who starts guiding you will expect a tip.
    durationMin: 90
    hours: Daily 09:00-15:00
    bestTime: Nine sharp, ahead of the photo shoots round the bathing pools.
    whyAlone: The sultan's water garden lies scattered through a living neighbourhood, and getting lost in its tunnels and painted alleys is the best of it.
    safetyNote: Doorways are very low and the ruined upper levels lack railings.

  - id: yogyakarta-ramayana-ballet-purawisata
    name: Ramayana Ballet Purawisata
    categoryId: music
    interestIds: [theatre, traditional-music]
    lat: -7.8085
    lon: 110.3697
    address: Jalan Brigjen Katamso
    soloScore: 81
    socialScore: 17
    costLevel: 4
    costNote: Ask for the show-only ticket unless you want the buffet as well.
    durationMin: 90
    bestTime: Shows start at eight; confirm that there is one on your night.
    whyAlone: The story is danced without dialogue in a small amphitheatre, and unlike the Prambanan show it leaves you no long ride home by yourself.
    safetyNote: Hanuman's scene uses real fire, so sit a few rows back if smoke troubles you.

  - id: yogyakarta-nglanggeran
    name: Nglanggeran Ancient Volcano
    localName: Gunung Api Purba Nglanggeran
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: -7.8426
    lon: 110.5380
    address: Nglanggeran, Patuk, Gunungkidul
    soloScore: 72
    socialScore: 36
    costLevel: 2
    costNote: The village charges little; the real expense is a driver for the hour each way.
    durationMin: 180
    hours: Daily 06:00-17:00
    bestTime: A dry-season morning, when Merapi shows across the plain.
    whyAlone: Villagers have signed and roped the hour's climb, which squeezes through rock clefts just one body wide, so no guide is needed.
    safetyNote: The summit boulders are unfenced and greasy when wet; ask your driver to wait, as app rides are scarce.
    activityId: hiking
    difficulty: 2

  - id: yogyakarta-klinik-kopi
    name: Klinik Kopi
    categoryId: coffee
    interestIds: [cafes, specialty-coffee]
    lat: -7.7366
    lon: 110.3925
    address: Gang Madukoro, Jalan Kaliurang km 7.5
    soloScore: 82
    socialScore: 73
    costLevel: 2
    costNote: You pay for one hand-poured cup, with no milk or sugar on offer.
    durationMin: 60
    bestTime: A weekday, after checking that day's opening times, which are short.
    whyAlone: Guests are seen in turn like patients, asked what they like and told who grew the beans, so the conversation comes with the cup.
    safetyNote: It is a house up a residential alley far north of the centre; book your ride back before leaving the garden.

meetups:
  - id: yogyakarta-last-friday-ride
    title: Jogja Last Friday Ride
    type: other
    venue: Outside Kridosono Stadium, Kotabaru
    lat: -7.7878
    lon: 110.3742
    rrule: FREQ=MONTHLY;BYDAY=-1FR
    startDate: 2026-01-30
    startLocal: 19:00
    durationMin: 150
    expectations: Hundreds of cyclists, sometimes thousands, gather after sunset prayers and roll slowly through the centre with no leader or sign-up. Bring a bike with lights, as the roads stay open to traffic.
    active: true
