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
