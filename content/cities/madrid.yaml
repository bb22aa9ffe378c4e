name: Madrid
countryCode: ES
region: europe
lat: 40.416
lon: -3.703
timezone: Europe/Madrid
tier: wanderer

places:
  - id: madrid-cine-dore
    name: Cine Doré
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 40.4117
    lon: -3.6990
    address: Calle de Santa Isabel 3
    soloScore: 95
    socialScore: 15
    costLevel: 1
    costNote: The national film archive charges about the price of a caña and a tapa.
    durationMin: 120
    hours: Tue-Sun 17:00-23:00
    bestTime: The second session of the evening, in the blue-and-gold main hall.
    whyAlone: Films run undubbed behind a 1920s salmon-pink front, and the Filmoteca's regulars sit one to a row with the month's programme on their knee.
    safetyNote: Antón Martín metro is at the corner, which saves a late walk down through Lavapiés.
  - id: madrid-la-venencia
    name: La Venencia
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 40.4157
    lon: -3.6995
    address: Calle de Echegaray 7
    soloScore: 84
    socialScore: 67
    costLevel: 1
    costNote: Your modest tab is chalked on the bar, and tips are refused.
    durationMin: 45
    hours: Daily 12:30-15:30, 19:30-01:00
    bestTime: As it reopens for the evening, while there is elbow room.
    whyAlone: It pours only sherry and forbids photographs, so people put their phones away and either contemplate the barrels or talk to the next drinker.
    safetyNote: Fino is stronger than table wine; order the olives or mojama with it.
  - id: madrid-ardosa
    name: Bodega de la Ardosa
    categoryId: food
    interestIds: [local-classics, counter-dining, beer]
    lat: 40.4238
    lon: -3.7018
    address: Calle de Colón 13
    soloScore: 76
    socialScore: 64
    costLevel: 2
    costNote: A wedge of tortilla and a vermouth make a cheap supper; larger plates cost more.
    durationMin: 45
    hours: Mon-Fri 09:00-02:00; Sat,Sun 11:45-02:00
    bestTime: Noon, when a fresh tortilla comes out and the barrels are still unclaimed.
    whyAlone: The runny tortilla is sold by the slice and eaten at a shared barrel, and one person can duck under the counter to the back room.
    safetyNote: Do not put a bag on the floor in the evening crush.
  - id: madrid-el-tigre
    name: El Tigre
    localName: Sidrería El Tigre
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 40.4203
    lon: -3.6981
    address: Calle de las Infantas 30
    soloScore: 46
    socialScore: 77
    costLevel: 1
    costNote: You pay for the drink and a heaped plate of tapas arrives unasked.
    durationMin: 60
    hours: Daily 12:00-01:00
    bestTime: About 20:00, before it is too full to reach a ledge.
    whyAlone: Exchange students and backpackers stand jammed together with more patatas than they can finish, and offering yours round is an introduction.
    safetyNote: The floor gets slippery with napkins and cider, and the squeeze suits pickpockets.
  - id: madrid-j-and-j
    name: J&J Books and Coffee
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 40.4259
    lon: -3.7065
    address: Calle del Espíritu Santo 47
    soloScore: 81
    socialScore: 62
    costLevel: 1
    costNote: Second-hand paperbacks cost little more than the coffee.
    durationMin: 60
    bestTime: Saturday around midday, when the little bar has its regulars in.
    whyAlone: There is a cellar of used English books to hide in, and a counter upstairs where long-term foreigners hand out advice on Madrid.
    safetyNote: The stairs to the book cellar are tight, so leave your cup at the top.
  - id: madrid-azucar
    name: Azúcar
    localName: Discoteca Azúcar
    categoryId: music
    interestIds: [dancing, clubs]
    lat: 40.4105
    lon: -3.6951
    address: Calle de Atocha 107
    soloScore: 41
    socialScore: 85
    costLevel: 2
    costNote: The entrance ticket normally includes a first drink.
    durationMin: 180
    hours: Thu-Sat 23:00-05:00
    bestTime: The first hour, when there is space to turn.
    whyAlone: Madrid's veteran salsa club runs on asking strangers for one song at a time, so basic steps count for more than Spanish or friends.
    safetyNote: The metro stops at 01:30; taxis pass constantly at the Atocha end of the street.
    activityId: dancing
    difficulty: 2
  - id: madrid-cerralbo
    name: Museo Cerralbo
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 40.4237
    lon: -3.7146
    address: Calle de Ventura Rodríguez 17
    soloScore: 91
    socialScore: 10
    costLevel: 1
    costNote: The small state-museum fee is waived on Thursday evenings and Sundays.
    durationMin: 75
    hours: Tue,Wed,Fri,Sat 09:30-15:00; Thu 09:30-15:00, 17:00-20:00; Sun 10:00-15:00
    bestTime: Tuesday at opening, for the mirrored ballroom with nobody in it.
    whyAlone: A marquis's mansion is left crammed with armour, clocks and paintings, and the route through it is single file.
    safetyNote: Bags must go in the lockers, since objects stand unprotected at elbow height.
  - id: madrid-hammam
    name: Hammam Al Ándalus Madrid
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 40.4141
    lon: -3.7043
    address: Calle de Atocha 14
    soloScore: 79
    socialScore: 8
    costLevel: 4
    costNote: Sessions are booked ahead, and a scrub or massage raises the price sharply.
    durationMin: 90
    hours: Daily 10:00-24:00
    bestTime: A weekday morning slot, which has the fewest couples.
    whyAlone: Silence is asked for under the brick vaults, so moving between the three pools with a glass of mint tea needs no partner.
    safetyNote: Lighting is by lantern and the steps are wet; rise slowly from the hot pool.
  - id: madrid-san-fernando
    name: Mercado de San Fernando
    categoryId: markets
    interestIds: [local-markets, shared-tables, beer]
    lat: 40.4076
    lon: -3.7038
    address: Calle de Embajadores 41
    soloScore: 58
    socialScore: 73
    costLevel: 1
    costNote: Stalls charge Lavapiés prices, far below those at San Miguel.
    durationMin: 90
    hours: Tue-Thu 09:00-21:00; Fri,Sat 09:00-23:00; Sun 11:00-17:00
    bestTime: Sunday after the Rastro, when the aisles turn into one big bar.
    whyAlone: Neighbours carry beer and plates from different stalls to the same few ledges, and making room for each other starts the talk.
    safetyNote: Wear your bag in front if you come through the Rastro crowds.
  - id: madrid-reina-sofia
    name: Museo Reina Sofía
    categoryId: art
    interestIds: [galleries, contemporary-art]
    lat: 40.4080
    lon: -3.6945
    address: Calle de Santa Isabel 52
    soloScore: 90
    socialScore: 14
    costLevel: 2
    costNote: The last two hours of most evenings are free, with a queue to match.
    durationMin: 150
    hours: Mon,Wed-Sat 10:00-21:00; Sun 10:00-14:30
    bestTime: Two in the afternoon, when Madrid is at lunch.
    whyAlone: On your own you can edge to the front of Guernica and stay through three tour groups, then recover in the old hospital's cloister.
    safetyNote: Atocha's forecourt and underpasses attract bag thieves.
  - id: madrid-san-gines
    name: Chocolatería San Ginés
    categoryId: coffee
    interestIds: [cafes, bakeries, historic-cafes]
    lat: 40.4168
    lon: -3.7069
    address: Pasadizo de San Ginés 5
    soloScore: 80
    socialScore: 30
    costLevel: 1
    costNote: Pay at the till first and hand the slip to a waiter.
    durationMin: 30
    hours: Daily 08:00-23:30
    bestTime: Early on a weekday, or very late at the weekend, when it stays open.
    whyAlone: The standard order of a cup and six churros is a portion for one, served at green-panelled tables that turn over in minutes.
    safetyNote: The passage fills with people leaving the nightclub next door in the small hours.
  - id: madrid-retiro
    name: El Retiro Park
    localName: Parque del Retiro
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 40.4153
    lon: -3.6845
    address: Plaza de la Independencia 7
    soloScore: 86
    socialScore: 24
    costLevel: 1
    costNote: Only the rowing boats and the terrace cafés cost anything.
    durationMin: 90
    hours: Daily 06:00-22:00
    bestTime: The evening stroll, entering past the bookstalls of the Cuesta de Moyano.
    whyAlone: Madrileños come here by themselves to run, skate and read, and the steps of the lakeside monument seat hundreds facing the sunset.
    safetyNote: The gates are shut at short notice in high wind, because the old trees drop branches.
  - id: madrid-rastro
    name: El Rastro
    categoryId: markets
    interestIds: [local-markets, flea-markets]
    lat: 40.4087
    lon: -3.7073
    address: Calle de la Ribera de Curtidores
    soloScore: 78
    socialScore: 44
    costLevel: 1
    costNote: Haggle gently in the side streets, where the real junk is, and carry small notes.
    durationMin: 120
    hours: Sun 09:00-15:00
    bestTime: Nine o'clock, ending with a sardine or a toast at a standing bar.
    whyAlone: By eleven the hill is too packed for two people to stay together, so you might as well start without anyone to lose.
    safetyNote: This is Madrid's best-known hunting ground for pickpockets; bring nothing in a back pocket.
  - id: madrid-casa-labra
    name: Casa Labra
    categoryId: food
    interestIds: [counter-dining, local-classics]
    lat: 40.4172
    lon: -3.7046
    address: Calle de Tetuán 12
    soloScore: 84
    socialScore: 46
    costLevel: 1
    costNote: Cod and croquettes are sold by the piece at one counter and drinks at the other.
    durationMin: 25
    hours: Daily 11:30-15:30, 18:30-22:30
    bestTime: Just as it reopens in the evening, when the batter is freshest.
    whyAlone: Everyone eats on their feet from a saucer, as shoppers off the Puerta del Sol have since 1860, and one piece is a normal order.
    safetyNote: Don't set a phone down on the high tables in the street.
  - id: madrid-via-lactea
    name: La Vía Láctea
    categoryId: bars
    interestIds: [local-bars, games]
    lat: 40.4268
    lon: -3.7028
    address: Calle de Velarde 18
    soloScore: 50
    socialScore: 72
    costLevel: 2
    costNote: Entry is free early on, and later includes a drink.
    durationMin: 90
    hours: Daily 20:00-03:00
    bestTime: Before eleven, while you can still hear and reach the pool table.
    whyAlone: Waiting for a turn at pool is the way into this poster-lined survivor of the Movida, where the winner needs someone to play.
    safetyNote: Turn down cans and anything else sold on Plaza del Dos de Mayo, where street drinking is fined.
  - id: madrid-debod
    name: Temple of Debod
    localName: Templo de Debod
    categoryId: history
    interestIds: [viewpoints, ruins]
    lat: 40.4240
    lon: -3.7178
    address: Calle de Ferraz 1
    soloScore: 83
    socialScore: 26
    costLevel: 1
    costNote: The terrace is free, and so is the small interior if you reserve.
    durationMin: 45
    hours: Tue-Sun 10:00-19:30
    bestTime: Sunset, from the railing behind the temple; the park stays open after it shuts.
    whyAlone: The chambers of this Egyptian temple admit a handful of people at once, and a single free slot is the easiest kind to find.
    safetyNote: Don't wander down into the Parque del Oeste once the sunset crowd has left.

meetups:
  - id: madrid-bicicritica
    title: Bicicrítica bike ride
    type: other
    venue: Plaza de Cibeles, in front of the city hall
    lat: 40.4188
    lon: -3.6927
    rrule: FREQ=MONTHLY;BYDAY=-1TH
    startDate: 2026-01-29
    startLocal: 20:00
    durationMin: 120
    expectations: Madrid's mass ride has left Cibeles monthly since 2004, with no organiser and no fee. Turn up on a bike or skates and stay with the pack at junctions.
    active: true
