name: Wellington
countryCode: NZ
region: oceania
lat: -41.287
lon: 174.776
timezone: Pacific/Auckland
tier: wanderer

places:
  - id: wellington-little-penang
    name: Little Penang
    categoryId: food
    interestIds: [street-food, noodles]
    lat: -41.2932
    lon: 174.7735
    address: 175 Victoria Street, Te Aro
    soloScore: 82
    socialScore: 26
    costLevel: 1
    costNote: The daily special is one of the cheapest proper meals in the Cuba Street quarter.
    durationMin: 40
    bestTime: Just after the weekday lunch rush, while some kuih are left.
    whyAlone: Penang hawker food comes one plate to a person, so you miss nothing by having no one to share with. The char koay teow arrives within minutes.
    safetyNote: Shrimp paste and peanuts turn up even in the vegetable dishes, so say if you must avoid either.

  - id: wellington-unity-books
    name: Unity Books
    categoryId: coffee
    interestIds: [bookshops]
    lat: -41.2877
    lon: 174.7757
    address: 57 Willis Street
    soloScore: 91
    socialScore: 31
    costLevel: 2
    costNote: A slim volume of local poetry is the affordable buy, as imported books carry a long freight bill.
    durationMin: 40
    hours: Mon-Fri 09:00-18:00; Sat 10:00-18:00; Sun 10:00-17:00
    bestTime: Lunchtime or early evening on the day of a launch, which anyone may attend.
    whyAlone: The capital's writers have shopped here since 1967. Tell the staff where you are travelling next and they will find the New Zealand novel that goes with it.
    safetyNote: Buses pass very close to the Willis Street kerb, so look both ways and wait for the signal.

  - id: wellington-welsh-dragon
    name: Welsh Dragon Bar
    categoryId: bars
    interestIds: [local-bars, live-music, beer]
    lat: -41.2939
    lon: 174.7839
    address: Cambridge Terrace, at Courtenay Place
    soloScore: 60
    socialScore: 82
    costLevel: 2
    costNote: Pints are at ordinary pub prices and nobody charges for the music.
    durationMin: 80
    hours: Tue-Sun 16:00-24:00
    bestTime: A night with a band in, or whenever Wales are playing rugby.
    whyAlone: A Welsh pub in a former public lavatory, hung with flags that visitors have signed. It is so small that the person behind the bar tends to introduce people.
    safetyNote: It stands on an island between two busy roads, so use the crossing when you leave.

  - id: wellington-counter-culture
    name: Counter Culture
    categoryId: bars
    interestIds: [cafes, games]
    lat: -41.2942
    lon: 174.7728
    address: 211 Victoria Street, Te Aro
    soloScore: 39
    socialScore: 74
    costLevel: 2
    costNote: A small playing fee opens the whole games library, with food and drink on top.
    durationMin: 150
    hours: Mon-Fri 12:00-22:00; Sat,Sun 10:00-22:00
    bestTime: One of the social or quiz nights on its calendar, since other evenings are mostly booked groups.
    whyAlone: Hundreds of board games line the wall and the staff teach the rules. On event nights, say that you came alone and ask which table could use another player.
    safetyNote: Upper Victoria Street has few people on foot at closing; Cuba Street, a block east, has plenty.

  - id: wellington-embassy-theatre
    name: Embassy Theatre
    categoryId: music
    interestIds: [cinema, architecture]
    lat: -41.2943
    lon: 174.7841
    address: 10 Kent Terrace
    soloScore: 90
    socialScore: 13
    costLevel: 2
    costNote: A standard seat in the grand auditorium is cheaper than the small deluxe screens downstairs.
    durationMin: 140
    hours: Daily 10:30-23:00
    bestTime: A night when a southerly is blowing, for whatever is on the big screen.
    whyAlone: The 1924 picture palace was restored for the premiere of The Return of the King. Climb the marble stairs early and watch Courtenay Place from the foyer window.
    safetyNote: Courtenay Place is the city's heaviest drinking strip after 23:00 at weekends, so arrange a ride from a late film.

  - id: wellington-te-papa
    name: Museum of New Zealand Te Papa Tongarewa
    categoryId: art
    interestIds: [museums, science, galleries]
    lat: -41.2905
    lon: 174.7821
    address: 55 Cable Street
    soloScore: 89
    socialScore: 21
    costLevel: 2
    costNote: Overseas visitors pay for entry, while people who live in New Zealand do not.
    durationMin: 180
    hours: Daily 10:00-18:00
    bestTime: After 15:00, when cruise passengers have returned to their ships.
    whyAlone: The giant figures of the Gallipoli rooms leave most people unable to chat. Upstairs, you can sit in front of the carved meeting house for as long as you like.
    safetyNote: If an earthquake is long or strong, follow the staff, since the waterfront is a tsunami zone.

  - id: wellington-zealandia
    name: Zealandia Te Māra a Tāne
    categoryId: nature
    interestIds: [parks, wildlife, guided-walks]
    lat: -41.2902
    lon: 174.7535
    address: 53 Waiapu Road, Karori
    soloScore: 91
    socialScore: 33
    costLevel: 2
    costNote: Day admission is moderate, but the guided night search for kiwi costs several times as much.
    durationMin: 180
    hours: Daily 09:00-17:00
    bestTime: A still, sunny morning, when tuatara bask outside their burrows.
    whyAlone: Birds come closer to one quiet walker than to any pair. In this fenced valley, that means kākā overhead and robins inspecting your bootlaces.
    safetyNote: The upper tracks are rough and phone signal fades, so allow an hour to get back before the gate shuts.

  - id: wellington-makara-peak
    name: Mākara Peak Mountain Bike Park
    categoryId: sport
    interestIds: [outdoors, cycling, viewpoints]
    lat: -41.2970
    lon: 174.7222
    address: 116 South Karori Road, Karori
    soloScore: 73
    socialScore: 38
    costLevel: 3
    costNote: The trails are open to all, so the expense is hiring a proper mountain bike.
    durationMin: 180
    hours: Daily 07:00-18:00
    bestTime: A calm weekend morning, when other riders are on the hill and the South Island shows.
    whyAlone: Volunteer-built singletrack is signed and graded at every junction, so a rider with some practice can reach the summit and pick a descent without a local to follow.
    safetyNote: Gusts on the top can knock you off the bike; ride a grade below your best and share your route.
    activityId: cycling
    difficulty: 2

  - id: wellington-harbourside-market
    name: Harbourside Market
    categoryId: markets
    interestIds: [local-markets, street-food]
    lat: -41.2914
    lon: 174.7836
    address: Corner of Cable Street and Barnett Street
    soloScore: 79
    socialScore: 40
    costLevel: 1
    costNote: Fruit and vegetables go for well under supermarket prices, handy for a hostel kitchen.
    durationMin: 50
    hours: Sun 07:30-13:00
    bestTime: Mid-morning, once the food trucks have their grills hot.
    whyAlone: Half the city turns up on Sunday with a shopping bag. Buy a roti or dumplings and eat on the wharf steps, facing the harbour like everyone else.
    safetyNote: The quay has no railing in places, so stay back from the edge in a northerly gale.
