name: Mérida
countryCode: MX
region: north-america
lat: 20.9700
lon: -89.6228
timezone: America/Merida
tier: wanderer

places:
  - id: merida-mercado-santiago
    name: Mercado de Santiago
    categoryId: food
    interestIds: [street-food, local-classics, local-markets]
    lat: 20.9706
    lon: -89.6310
    address: Calle 57, between 70 and 72, Santiago
    soloScore: 84
    socialScore: 37
    costLevel: 1
    costNote: Salbutes and panuchos are sold by the piece, for loose change.
    durationMin: 45
    hours: Daily 07:00-14:00
    bestTime: Sunday before nine, while there is still cochinita pibil.
    whyAlone: Kitchens such as La Lupita open on to the church square and serve Yucatán's dishes a tortilla at a time, so one appetite can cover most of the menu.
    safetyNote: The pale sauce on the table is raw habanero; test a drop before you spoon it on.

  - id: merida-sorbeteria-colon
    name: Dulcería y Sorbetería Colón
    categoryId: food
    interestIds: [local-classics, bakeries, historic-cafes]
    lat: 20.9677
    lon: -89.6238
    address: Calle 61, between 60 and 62, Plaza Grande
    soloScore: 85
    socialScore: 23
    costLevel: 1
    costNote: A glass dish of sorbet is the cheapest way to get a chair on the main square.
    durationMin: 30
    hours: Daily 09:00-23:00
    bestTime: After dark, when the heat lifts and the cathedral is lit.
    whyAlone: Since 1907 people have taken a little wire chair under the arcade for mamey or coconut sorbet, all facing the plaza instead of each other.
    safetyNote: Friendly strangers on the square who mention a Maya co-operative are steering you to overpriced hammocks.

  - id: merida-la-negrita
    name: La Negrita Cantina
    categoryId: bars
    interestIds: [local-bars, live-music, dancing]
    lat: 20.9757
    lon: -89.6224
    address: Calle 62, at Calle 49, Centro
    soloScore: 51
    socialScore: 79
    costLevel: 2
    costNote: Small plates of botanas arrive unasked with the drinks and are not charged.
    durationMin: 110
    hours: Tue-Sun 13:00-22:00
    bestTime: Six or so, as the band starts and before the queue reaches the corner.
    whyAlone: Behind the swing doors a Cuban band plays to a yard so full that tables get shared, and dancing breaks out in the gaps between them.
    safetyNote: Buses brush the thin pavement on Calle 62, so look before you step out of the doors.

  - id: merida-remembranzas
    name: Tuesday dance in Parque de Santiago
    localName: Remembranzas Musicales
    categoryId: music
    interestIds: [dancing, live-music]
    lat: 20.9700
    lon: -89.6310
    address: Calle 72, at Calle 59, Santiago
    soloScore: 66
    socialScore: 54
    costLevel: 1
    costNote: The city pays the band and puts out the chairs.
    durationMin: 90
    hours: Tue 20:00-22:00
    bestTime: A little before eight, while some of the seats round the floor are unclaimed.
    whyAlone: The municipal orchestra plays danzón and mambo to hundreds of neighbours. Most dance in pairs, but as many only watch, and a willing visitor may be asked up.
    safetyNote: Regulars hold their chairs with a fan or a comb; do the same and keep your bag on you.
    activityId: dancing
    difficulty: 1

  - id: merida-los-dos
    name: Los Dos cooking school
    localName: Los Dos
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 20.9654
    lon: -89.6300
    address: Calle 68, between 65 and 67, Centro
    soloScore: 57
    socialScore: 88
    costLevel: 4
    costNote: It is among the dearest days out in town, with breakfast and a late lunch included.
    durationMin: 360
    bestTime: Book a winter date, when the market walk is bearable and classes fill enough to run.
    whyAlone: A few guests grind achiote and wrap pork in banana leaves round the tiled kitchen of a colonial house, then eat together in its dining room.
    safetyNote: Lucas de Gálvez market is hot and maze-like, so carry water and keep the group in sight.
    activityId: cooking
    difficulty: 1

  - id: merida-mundo-maya
    name: Gran Museo del Mundo Maya
    categoryId: art
    interestIds: [museums]
    lat: 21.0345
    lon: -89.6295
    address: Calle 60 Norte 299E, Unidad Revolución
    soloScore: 90
    socialScore: 12
    costLevel: 2
    costNote: Foreigners pay a higher rate, and the ride north from the centre adds about as much again.
    durationMin: 130
    hours: Wed-Mon 09:00-17:00
    bestTime: Early afternoon, when air conditioning matters most.
    whyAlone: The galleries run backwards from living Maya villages to the ancient cities, with enough English text to prepare you for Uxmal without a guide.
    safetyNote: It stands on the fast Progreso road; have a driver set you down on the museum's own side.

  - id: merida-paseo-de-montejo
    name: Paseo de Montejo
    categoryId: history
    interestIds: [architecture, old-streets]
    lat: 20.9830
    lon: -89.6187
    address: Paseo de Montejo, from Calle 47 to the Monumento a la Patria
    soloScore: 83
    socialScore: 22
    costLevel: 1
    costNote: The stroll costs only the marquesita you will buy from a cart on the way.
    durationMin: 70
    hours: Daily 06:00-23:00
    bestTime: From sunset, when the mansions are floodlit and families come out.
    whyAlone: The sisal barons' avenue is straight, broad and lit, an evening walk past French-style mansions that needs neither a map nor company.
    safetyNote: The monument sits in a busy roundabout with no easy crossing, and tree roots lift the paving slabs.

  - id: merida-palacio-de-la-musica
    name: Palacio de la Música
    categoryId: art
    interestIds: [museums, traditional-music]
    lat: 20.9689
    lon: -89.6217
    address: Calle 58, at Calle 59, Centro
    soloScore: 92
    socialScore: 14
    costLevel: 2
    costNote: The basement museum and the concerts upstairs are ticketed separately.
    durationMin: 90
    hours: Wed-Sun 10:00-16:00
    bestTime: A Thursday, before hearing trova played live at Santa Lucía that night.
    whyAlone: The museum is mostly listening posts with one pair of headphones each, running from Maya drums to boleros.
    safetyNote: The galleries are dark and chilled, so give your eyes a moment before meeting the traffic on Calle 58.

meetups:
  - id: merida-biciruta
    title: BiciRuta Sunday ride
    type: other
    venue: Remate de Paseo de Montejo, at Calle 47
    lat: 20.9762
    lon: -89.6197
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-11
    startLocal: 08:00
    durationMin: 240
    expectations: One side of the avenue closes to cars for a flat, slow family ride. Stalls along it hire bikes by the hour against an identity card.
    active: true
