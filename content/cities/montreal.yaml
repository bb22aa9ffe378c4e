name: Montréal
countryCode: CA
region: north-america
lat: 45.5088
lon: -73.5673
timezone: America/Toronto
tier: wanderer

places:
  - id: montreal-schwartzs
    name: Schwartz's
    categoryId: food
    interestIds: [local-classics, counter-dining, shared-tables]
    lat: 45.5163
    lon: -73.5777
    address: 3895 boulevard Saint-Laurent
    soloScore: 84
    socialScore: 52
    costLevel: 2
    costNote: The sandwich is reasonable, with pickle, chips and cherry cola each charged apart.
    durationMin: 35
    hours: Daily 10:00-23:00
    bestTime: After 20:30, when the line on the Main has gone.
    whyAlone: Tell the door you are one and you may be waved past the queue to the counter, right beside the person slicing smoked brisket by hand.
    safetyNote: Winter queueing is bitterly cold, so dress for it; the 55 bus stops nearby.

  - id: montreal-grande-bibliotheque
    name: Grande Bibliothèque
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 45.5155
    lon: -73.5624
    address: 475 boulevard De Maisonneuve Est
    soloScore: 95
    socialScore: 7
    costLevel: 1
    costNote: Visitors can read, use the wifi and see the exhibitions without paying.
    durationMin: 80
    hours: Mon-Thu 09:00-21:00; Fri 09:00-19:00; Sat,Sun 09:00-18:00
    bestTime: A freezing weekday evening, since you can arrive without going outdoors.
    whyAlone: Terraces of desks rise behind slatted yellow-birch walls, and the shelves of Québec comics are good company even with little French.
    safetyNote: Use the indoor passage to Berri-UQAM métro at night, as there is open drug use around place Émilie-Gamelin.

  - id: montreal-dieu-du-ciel
    name: Dieu du Ciel!
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 45.5227
    lon: -73.5933
    address: Avenue Laurier Ouest at rue Clark
    soloScore: 72
    socialScore: 63
    costLevel: 2
    costNote: Tasting glasses let you try several beers for the price of a pint.
    durationMin: 80
    hours: Daily 12:00-01:00
    bestTime: Just before the after-work cinq à sept, while there are seats at the bar.
    whyAlone: Beer pilgrims come to this Mile End brewpub on their own, and asking a neighbour about the hibiscus wheat or the coffee stout works in either language.
    safetyNote: Several of the beers are as strong as wine, so read the percentages before a second round.

  - id: montreal-ateliers-et-saveurs
    name: Ateliers & Saveurs, Old Montréal
    categoryId: markets
    interestIds: [workshops, cooking, shared-tables]
    lat: 45.5032
    lon: -73.5566
    address: 444 rue Saint-François-Xavier
    soloScore: 55
    socialScore: 86
    costLevel: 3
    costNote: Cocktail workshops cost less than the cookery classes, which include dinner.
    durationMin: 150
    bestTime: A weeknight class, noting when you book whether it is taught in French or English.
    whyAlone: The class cooks one menu between them behind the glass walls of an Old Montréal kitchen, then shares a table where the talk slides between two languages.
    safetyNote: The old town's cobbles ice over in winter; Place-d'Armes métro is a short walk up the street.
    activityId: cooking
    difficulty: 1

  - id: montreal-randolph
    name: Randolph Pub Ludique, Quartier Latin
    localName: Randolph Pub Ludique
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 45.5163
    lon: -73.5653
    address: 2041 rue Saint-Denis
    soloScore: 38
    socialScore: 69
    costLevel: 2
    costNote: A flat entry fee opens the whole games library, with drinks on top.
    durationMin: 150
    hours: Mon-Fri 16:00-24:00; Sat,Sun 12:00-24:00
    bestTime: A quiz or event night, when teams are most likely to want another player.
    whyAlone: Roving hosts choose and teach the games here, so they know which table is a player short. Most people come in groups, so tell a host you would like to join one.
    safetyNote: Late in the evening Sherbrooke métro, up the hill, is a calmer walk than Berri-UQAM.

  - id: montreal-cca
    name: Canadian Centre for Architecture
    localName: Centre Canadien d'Architecture
    categoryId: art
    interestIds: [museums, architecture, design]
    lat: 45.4910
    lon: -73.5786
    address: 1920 rue Baile
    soloScore: 92
    socialScore: 12
    costLevel: 1
    costNote: Admission is low and is waived on Thursday evenings.
    durationMin: 80
    hours: Wed,Fri,Sat,Sun 11:00-18:00; Thu 11:00-21:00
    bestTime: Thursday from 17:00, leaving time for the bookshop.
    whyAlone: The shows are essays made of drawings and documents, meant to be read, and the conservatory of the Victorian mansion within is usually empty.
    safetyNote: Rue Baile is deserted at night; go up to Sainte-Catherine and east to Guy-Concordia métro.

  - id: montreal-bota-bota
    name: Bota Bota
    localName: Bota Bota, spa-sur-l'eau
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 45.4996
    lon: -73.5515
    address: Rue de la Commune Ouest at rue McGill, Old Port
    soloScore: 88
    socialScore: 5
    costLevel: 4
    costNote: The water circuit is cheaper at off-peak hours early in the week.
    durationMin: 180
    hours: Daily 10:00-22:00
    bestTime: A snowy weeknight, when steam rolls off the deck pools.
    whyAlone: Silence is required aboard this converted ferry, so couples have no advantage, and the cushioned portholes fit exactly one curled-up reader.
    safetyNote: Outdoor decks and stairs get slick in frost, so keep your sandals on.

  - id: montreal-kondiaronk
    name: Kondiaronk Lookout, Mount Royal
    localName: Belvédère Kondiaronk
    categoryId: nature
    interestIds: [viewpoints, parks]
    lat: 45.5037
    lon: -73.5871
    address: 1196 voie Camillien-Houde
    soloScore: 83
    socialScore: 22
    costLevel: 1
    costNote: The terrace and the heated chalet behind it are open to all at no cost.
    durationMin: 90
    hours: Daily 07:00-20:00
    bestTime: An October morning, when the maples below the terrace are red.
    whyAlone: Montrealers climb the stairs from rue Peel singly as their daily exercise, so you fall in with them and get the towers and the St Lawrence as a reward.
    safetyNote: When the steps are icy or the light is going, descend by the broad Olmsted path and skip the woodland shortcuts.

  - id: montreal-lachine-canal
    name: Lachine Canal ride from Ma Bicyclette
    localName: Ma Bicyclette
    categoryId: sport
    interestIds: [waterfronts, cycling]
    lat: 45.4782
    lon: -73.5742
    address: 2985 rue Saint-Patrick
    soloScore: 87
    socialScore: 20
    costLevel: 2
    costNote: A half-day hire with lock and helmet is enough for the return trip.
    durationMin: 180
    bestTime: A weekday between May and October, with a picnic from Atwater Market.
    whyAlone: A level towpath runs past locks and brick mills to a sculpture park on Lac Saint-Louis, with no navigating to do and nobody's pace to match.
    safetyNote: The underpasses have blind bends and fast commuters, so keep right and ring your bell.
    activityId: cycling
    difficulty: 1

meetups:
  - id: montreal-tam-tams
    title: Tam-Tams drum circle
    type: other
    venue: George-Étienne Cartier monument, avenue du Parc
    lat: 45.5142
    lon: -73.5852
    rrule: FREQ=WEEKLY;BYDAY=SU;BYMONTH=5,6,7,8,9
    startDate: 2026-05-03
    startLocal: 13:00
    durationMin: 240
    expectations: Drummers, dancers and picnickers gather at the foot of Mount Royal on fine Sundays, with no organiser. Join in or sit on the grass, and expect cannabis smoke.
    active: true
