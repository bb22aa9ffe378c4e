name: Marrakech
otherNames: Marrakesh
countryCode: MA
region: africa
lat: 31.6258
lon: -7.9891
timezone: Africa/Casablanca
tier: wanderer

places:
  - id: marrakech-jemaa-el-fna-stalls
    name: Jemaa el-Fna food stalls
    localName: ساحة جامع الفناء
    categoryId: food
    interestIds: [street-food, shared-tables, night-markets]
    lat: 31.6258
    lon: -7.9891
    address: Place Jemaa el-Fna
    soloScore: 70
    socialScore: 62
    costLevel: 1
    costNote: Bread, olives and salads that arrive unasked go on the bill, so wave away what you do not want.
    durationMin: 75
    hours: Daily 18:00-24:00
    bestTime: Just after the sunset call to prayer, when the smoke rises and the drummers start.
    whyAlone: One person can slide on to any bench, so have harira at one stall, snails at the next and merguez at a third, picking those where Moroccans are eating.
    safetyNote: Pickpockets and gropers use the tight circles round the performers; watch from the outer edge.
  - id: marrakech-cafe-clock
    name: Café Clock Marrakech
    categoryId: music
    interestIds: [live-music, traditional-music, comedy]
    lat: 31.6130
    lon: -7.9873
    address: 224 Derb Chtouka, Kasbah
    soloScore: 63
    socialScore: 79
    costLevel: 2
    costNote: Concert nights may add a small cover to the price of a camel burger.
    durationMin: 120
    hours: Daily 09:00-22:00
    bestTime: Early evening on a storytelling or jam night; the week's list is posted at the door.
    whyAlone: In a former school, young Marrakchis tell the old square's tales in English, pass the drums round on jam nights and stay to chat with whoever came.
    safetyNote: Return up Rue de la Kasbah, which stays lit and busy, and refuse offers of a short cut.
  - id: marrakech-maison-arabe-cooking
    name: La Maison Arabe cooking school
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 31.6315
    lon: -7.9966
    address: 1 Derb Assehbi, Bab Doukkala
    soloScore: 60
    socialScore: 84
    costLevel: 4
    costNote: The shared half-day workshop is charged by the head and includes the meal that you cook.
    durationMin: 220
    hours: Daily 10:00-19:00
    bestTime: Reserve a morning early in your stay, so that later menus make sense.
    whyAlone: Everybody has a workstation and a tagine of their own, so no partner is needed. A dada, a traditional household cook, leads, and the class sits down together to compare results.
    safetyNote: Clay tagines hold their heat long after leaving the flame; lift the lid away from your face.
    activityId: cooking
    difficulty: 1
  - id: marrakech-maison-de-la-photographie
    name: Maison de la Photographie
    categoryId: art
    interestIds: [museums, photography]
    lat: 31.6320
    lon: -7.9843
    address: 46 Rue Ahl Fes
    soloScore: 92
    socialScore: 18
    costLevel: 2
    costNote: The ticket also admits you to one of the medina's highest roof cafés.
    durationMin: 75
    hours: Daily 09:30-19:00
    bestTime: Late on a winter afternoon, when the snow on the Atlas shows from the roof.
    whyAlone: Three hushed floors of early portraits and a 1957 colour film of the High Atlas make an hour in which no one tries to sell you anything.
    safetyNote: Youths nearby may say it is shut and offer the tanneries instead; walk on and see the door yourself.
  - id: marrakech-ben-youssef-madrasa
    name: Ben Youssef Madrasa
    localName: مدرسة ابن يوسف
    categoryId: history
    interestIds: [architecture, sacred-sites]
    lat: 31.6320
    lon: -7.9861
    address: Rue Assouel
    soloScore: 83
    socialScore: 16
    costLevel: 2
    costNote: Bring dirhams in small notes for the ticket window.
    durationMin: 55
    hours: Daily 09:00-19:00
    bestTime: The first twenty minutes of the day, before the courtyard becomes a photo shoot.
    whyAlone: Groups stay by the pool. Upstairs are over a hundred student cells, many just big enough for one person and a small cedar window.
    safetyNote: Mopeds come fast through the lanes outside, so keep to the right-hand wall.
  - id: marrakech-hammam-mouassine
    name: Hammam Mouassine
    localName: حمام المواسين
    categoryId: baths
    interestIds: [bathhouses]
    lat: 31.6294
    lon: -7.9899
    address: Derb el Hammam, Mouassine
    soloScore: 79
    socialScore: 37
    costLevel: 2
    costNote: Black soap and a scrub cost a fraction of a riad spa; tip the attendant.
    durationMin: 70
    hours: Daily 07:00-21:00
    bestTime: A weekday morning, avoiding the Thursday and Friday rush before prayers.
    whyAlone: At this sixteenth-century neighbourhood bath an attendant steers you by the arm from room to room, so you need neither a friend nor the language.
    safetyNote: Men and women use different doors; keep your underwear on and wear sandals on the soapy floor.
  - id: marrakech-cafe-des-epices
    name: Café des Épices
    categoryId: coffee
    interestIds: [cafes, tea]
    lat: 31.6290
    lon: -7.9872
    address: 75 Rahba Lakdima
    soloScore: 83
    socialScore: 35
    costLevel: 2
    costNote: Mint tea is dearer than in a workers' café, but nobody hurries the pot.
    durationMin: 50
    hours: Daily 09:00-23:00
    bestTime: Dusk on the roof, while the basket sellers below pack up.
    whyAlone: Low stools face straight on to the spice square, and a woman on her own with a notebook draws none of the looks she might in an all-male café.
    safetyNote: The souks shutter from about 21:00 and some gates close, so leave by Souk Semmarine before then.
  - id: marrakech-jardin-secret
    name: Le Jardin Secret
    localName: الحديقة السرية
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 31.6307
    lon: -7.9896
    address: 121 Rue Mouassine
    soloScore: 88
    socialScore: 13
    costLevel: 2
    costNote: Climbing the tower needs a second, smaller ticket.
    durationMin: 60
    hours: Daily 09:30-18:00
    bestTime: Midday, as a pause between two bouts of the souks.
    whyAlone: Unlike Majorelle it has no one-way route, so you can hold a bench under the olive trees and listen to the water channels as long as you like.
    safetyNote: Narrow open rills run down the tiled paths and are easy to step into.
  - id: marrakech-barometre
    name: Baromètre
    categoryId: bars
    interestIds: [cocktails]
    lat: 31.6330
    lon: -8.0155
    address: Rue Moulay Ali, Gueliz
    soloScore: 69
    socialScore: 57
    costLevel: 4
    costNote: One cocktail costs more than a whole dinner in the medina.
    durationMin: 80
    hours: Mon-Sat 18:30-01:00
    bestTime: About 19:30, before diners take over the basement.
    whyAlone: The counter is lined with apothecary jars of saffron, dates and herbs steeping in spirits, and a guest on a stool gets talked through them.
    safetyNote: Late taxis in Gueliz rarely use the meter; settle the fare and name the gate nearest your riad.
