name: Granada
countryCode: ES
region: europe
lat: 37.1765
lon: -3.5979
timezone: Europe/Madrid
tier: wanderer

places:
  - id: granada-los-diamantes
    name: Los Diamantes, Plaza Nueva
    localName: Bar Los Diamantes
    categoryId: food
    interestIds: [shared-tables, seafood]
    lat: 37.1768
    lon: -3.5958
    address: Plaza Nueva 13
    soloScore: 57
    socialScore: 73
    costLevel: 2
    costNote: Each drink brings a plate of fried fish, and half portions fill any gap.
    durationMin: 50
    hours: Daily 12:00-23:30
    bestTime: Just after noon or at about 19:30, ahead of the Spanish mealtimes.
    whyAlone: Waiters slot you into a gap at the long white tables, where comparing which free tapa each of you was dealt breaks the ice.
    safetyNote: Everything shares the fryer with prawns and wheat flour, so it is no place for those allergies.
  - id: granada-castaneda
    name: Bodegas Castañeda
    categoryId: bars
    interestIds: [local-bars, wine, local-classics]
    lat: 37.1769
    lon: -3.5971
    address: Calle Almireceros 1
    soloScore: 61
    socialScore: 78
    costLevel: 1
    costNote: Stay at the bar, where the tapa is included with your vermouth.
    durationMin: 60
    hours: Daily 11:30-16:30, 19:30-00:30
    bestTime: From 20:00, when the counter is two deep.
    whyAlone: Getting served under the hams and barrels takes the help of whoever is in front, and they will usually tell you to order a calicasas.
    safetyNote: That house mixture is much stronger than it tastes, and Calle Elvira gets rowdy late.
  - id: granada-la-tana
    name: Taberna La Tana
    categoryId: bars
    interestIds: [local-bars, wine]
    lat: 37.1727
    lon: -3.5962
    address: Placeta del Agua 3
    soloScore: 73
    socialScore: 66
    costLevel: 2
    costNote: Good local bottles are opened for a single glass, tapa included.
    durationMin: 60
    bestTime: Be at the door when the evening session starts, as it fills in minutes.
    whyAlone: In this tiny Realejo tavern you can taste your way through Granada's mountain vineyards a glass at a time, steered from behind the bar.
    safetyNote: Late on, return by busy Calle Navas instead of the upper Realejo lanes.
  - id: granada-hammam
    name: Hammam Al Ándalus Granada
    categoryId: baths
    interestIds: [bathhouses, quiet-places]
    lat: 37.1776
    lon: -3.5938
    address: Calle Santa Ana 16
    soloScore: 81
    socialScore: 8
    costLevel: 4
    costNote: It costs several nights of tapas, more with the kessa scrub.
    durationMin: 90
    hours: Daily 10:00-24:00
    bestTime: The evening after the Alhambra, when your calves need it.
    whyAlone: At the foot of the Alhambra hill you lie in warm water under star-shaped skylights, and attendants hush anyone who chats.
    safetyNote: Take the cold plunge gradually and skip it if you have heart trouble.
  - id: granada-alhambra
    name: The Alhambra
    localName: Alhambra
    categoryId: history
    interestIds: [architecture, parks]
    lat: 37.1769
    lon: -3.5899
    address: Calle Real de la Alhambra
    soloScore: 84
    socialScore: 18
    costLevel: 3
    costNote: Buy from the official site weeks ahead, since resellers add a great deal.
    durationMin: 210
    hours: Daily 08:30-18:00
    bestTime: The 08:30 slot for the Nasrid Palaces; the grounds close later from April to mid-October.
    whyAlone: A single returned ticket turns up when pairs do not, and inside you can hang back until a courtyard empties between groups.
    safetyNote: Your passport is checked at several gates, so keep it somewhere zipped.
  - id: granada-martires
    name: Carmen de los Mártires
    categoryId: nature
    interestIds: [parks, quiet-places, viewpoints]
    lat: 37.1724
    lon: -3.5867
    address: Paseo de los Mártires
    soloScore: 91
    socialScore: 10
    costLevel: 1
    costNote: The council opens these gardens for nothing.
    durationMin: 60
    hours: Mon-Fri 10:00-14:00; Sat,Sun 10:00-18:00
    bestTime: A weekday morning, since Saturdays bring wedding photographers.
    whyAlone: St John of the Cross wrote on this hillside, and its lake, palm garden and peacocks are missed by nearly everyone at the Alhambra next door.
    safetyNote: The wooded upper paths are unattended and loose underfoot.
  - id: granada-cahorros
    name: Los Cahorros gorge
    localName: Los Cahorros de Monachil
    categoryId: sport
    interestIds: [hiking, outdoors]
    lat: 37.1290
    lon: -3.5235
    address: Monachil
    soloScore: 72
    socialScore: 35
    costLevel: 1
    costNote: The suburban bus to Monachil is the only expense.
    durationMin: 240
    hours: Daily 09:00-17:30
    bestTime: A dry Saturday morning, when other walkers are on the loop.
    whyAlone: Hanging bridges and a slot canyon are half an hour from town by bus, and the river makes the route plain without a guide.
    safetyNote: You must crawl along a ledge using iron handholds; stay out of the gorge after storms.
    activityId: hiking
    difficulty: 2
  - id: granada-guerrero
    name: Centro José Guerrero
    categoryId: art
    interestIds: [galleries, contemporary-art, photography]
    lat: 37.1759
    lon: -3.5988
    address: Calle Oficios 8
    soloScore: 92
    socialScore: 12
    costLevel: 1
    costNote: The province funds it, so you simply walk in.
    durationMin: 45
    hours: Tue-Sat 10:30-14:00, 16:30-21:00; Sun 10:30-14:00
    bestTime: Dusk, in the empty hour before the tapas bars open.
    whyAlone: The top floor sets Guerrero's big abstracts beside a window level with the cathedral's stonework, and you are often the only one up there.
    safetyNote: Palm readers outside the Royal Chapel take hold of your hand and then want paying.
  - id: granada-lemon-rock
    name: Lemon Rock
    categoryId: music
    interestIds: [live-music, beer]
    lat: 37.1771
    lon: -3.6040
    address: Calle Montalbán 6
    soloScore: 56
    socialScore: 72
    costLevel: 2
    costNote: Many gigs have no cover, and drinks cost a little over the student norm.
    durationMin: 120
    hours: Tue-Sun 13:00-01:00
    bestTime: An evening with a jam session on the bill.
    whyAlone: A hostel occupies the floors above this old courtyard house, so the crowd in front of the band always includes others who arrived that day.
    safetyNote: Coats left on stools go missing on packed weekend nights.
