name: Paris
countryCode: FR
region: europe
lat: 48.853
lon: 2.349
timezone: Europe/Paris
tier: wanderer

places:
  - id: paris-chartier
    name: Bouillon Chartier
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 48.8719
    lon: 2.3430
    address: 7 rue du Faubourg-Montmartre
    soloScore: 75
    socialScore: 69
    costLevel: 1
    costNote: Three courses cost what one does elsewhere, totted up on the paper tablecloth.
    durationMin: 60
    hours: Daily 11:30-24:00
    bestTime: Before 18:30, when the courtyard queue starts.
    whyAlone: Lone diners are pulled from the queue to fill the spare chair at someone else's table, as they have been in this hall since 1896.
    safetyNote: Put only your coat on the brass rack overhead and keep valuables on you.
  - id: paris-baron-rouge
    name: Le Baron Rouge
    categoryId: bars
    interestIds: [local-bars, wine, seafood]
    lat: 48.8495
    lon: 2.3774
    address: 1 rue Théophile-Roussel
    soloScore: 62
    socialScore: 80
    costLevel: 2
    costNote: Small glasses from the blackboard are among the cheapest in Paris.
    durationMin: 60
    hours: Mon 17:00-22:00; Tue-Fri 10:00-14:00, 17:00-22:00; Sat 10:00-22:00; Sun 10:00-16:00
    bestTime: A winter Sunday at noon, for oysters after the Aligre market.
    whyAlone: Drinkers share upturned barrels and window sills, and you cannot put down a glass without joining someone's circle.
    safetyNote: The crowd overflows into the road, which is still open to vans.
  - id: paris-caveau-huchette
    name: Caveau de la Huchette
    categoryId: music
    interestIds: [dancing, jazz, live-music]
    lat: 48.8528
    lon: 2.3463
    address: 5 rue de la Huchette
    soloScore: 49
    socialScore: 79
    costLevel: 2
    costNote: Pay at the door, a little more at weekends; drinks are optional.
    durationMin: 150
    hours: Sun-Thu 21:00-02:00; Fri,Sat 21:00-04:00
    bestTime: A Monday or Tuesday at opening, when there is room to swing out.
    whyAlone: Veteran swing dancers work their way along the cellar's benches inviting whoever is sitting there, with a live band every night.
    safetyNote: The cellar gets very hot and has narrow stone stairs; come up for air between sets.
    activityId: dancing
    difficulty: 2
  - id: paris-champo
    name: Le Champo
    categoryId: music
    interestIds: [cinema]
    lat: 48.8500
    lon: 2.3432
    address: 51 rue des Écoles
    soloScore: 96
    socialScore: 13
    costLevel: 2
    costNote: Seats are cheaper than at the chains and sold at the pavement window.
    durationMin: 120
    hours: Daily 12:00-23:30
    bestTime: Any evening with an English-language classic, which is never dubbed.
    whyAlone: Going to old films by yourself is a Latin Quarter habit, and the line on this corner has been made of people with a paperback since 1938.
    safetyNote: After the last show, Cluny–La Sorbonne metro is nearer and simpler than the Saint-Michel tunnels.
  - id: paris-mep
    name: Maison Européenne de la Photographie
    categoryId: art
    interestIds: [galleries, photography]
    lat: 48.8551
    lon: 2.3589
    address: 5–7 rue de Fourcy
    soloScore: 91
    socialScore: 16
    costLevel: 2
    costNote: A timed ticket covers every exhibition in the house.
    durationMin: 90
    hours: Wed,Fri 11:00-20:00; Thu 11:00-22:00; Sat,Sun 10:00-20:00
    bestTime: Thursday's late opening; it closes between exhibitions, so check the dates.
    whyAlone: The rooms of this Marais mansion are small and the prints ask for close looking, one viewer at a time.
    safetyNote: Ignore clipboard petitions around Saint-Paul metro, which are cover for theft.
  - id: paris-pere-lachaise
    name: Père Lachaise Cemetery
    localName: Cimetière du Père-Lachaise
    categoryId: history
    interestIds: [quiet-places, memorials]
    lat: 48.8611
    lon: 2.3935
    address: 16 rue du Repos
    soloScore: 89
    socialScore: 14
    costLevel: 1
    costNote: Photograph the plan at the gate and there is nothing at all to buy.
    durationMin: 120
    hours: Mon-Fri 08:00-17:30; Sat 08:30-17:30; Sun 09:00-17:30
    bestTime: Morning, entering from Gambetta so that the walk is all downhill.
    whyAlone: No two people want the same graves, and on your own you can pass over Jim Morrison to spend the time finding Colette or Chopin.
    safetyNote: Start for an exit when the wardens ring their bells, as the gates are far apart.
  - id: paris-butte-aux-cailles-pool
    name: Piscine de la Butte-aux-Cailles
    categoryId: baths
    interestIds: [bathhouses, swimming, architecture]
    lat: 48.8273
    lon: 2.3525
    address: 5 place Paul-Verlaine
    soloScore: 88
    socialScore: 20
    costLevel: 1
    costNote: It charges the municipal rate, and a machine sells the compulsory cap.
    durationMin: 75
    bestTime: A cold day, when the outdoor pool steams; public sessions shift with school terms.
    whyAlone: Parisians swim their lengths wordlessly under 1920s concrete arches, or outside in a pool that stays heated through winter.
    safetyNote: Lanes are crowded and overtaking is brisk; swimming shorts are not allowed.
    activityId: swimming
    difficulty: 2
  - id: paris-la-cuisine
    name: La Cuisine Paris
    categoryId: markets
    interestIds: [workshops, cooking, bakeries]
    lat: 48.8548
    lon: 2.3543
    address: 80 quai de l'Hôtel-de-Ville
    soloScore: 64
    socialScore: 86
    costLevel: 4
    costNote: A class costs as much as a smart dinner, and you leave with a box of pastries.
    durationMin: 180
    hours: Daily 09:30-18:00
    bestTime: The morning croissant class, which sells out weeks ahead.
    whyAlone: Teaching is in English round one worktop by the Seine, and laminating dough leaves plenty of resting time to get to know the others.
    safetyNote: Almond flour is used throughout the kitchens, so ask first if nuts are a risk.
    activityId: cooking
    difficulty: 2
  - id: paris-salle-ovale
    name: Oval Room, BnF Richelieu
    localName: Bibliothèque nationale de France – Richelieu
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: 48.8675
    lon: 2.3386
    address: 5 rue Vivienne
    soloScore: 97
    socialScore: 6
    costLevel: 1
    costNote: This reading room needs no pass; only the museum upstairs charges.
    durationMin: 90
    hours: Tue 10:00-20:00; Wed-Sun 10:00-18:00
    bestTime: Ten sharp on a weekday, before every lamp is taken.
    whyAlone: Anyone may take an armchair under the great glass oval and help themselves from thousands of comics, which need little French.
    safetyNote: Security turns away suitcases, so leave luggage at your lodging.
  - id: paris-enfants-rouges
    name: Marché des Enfants Rouges
    categoryId: markets
    interestIds: [local-markets, counter-dining]
    lat: 48.8629
    lon: 2.3620
    address: 39 rue de Bretagne
    soloScore: 82
    socialScore: 50
    costLevel: 2
    costNote: The couscous and bento stalls are modest, while the wine counter charges restaurant prices.
    durationMin: 60
    hours: Tue-Sat 08:30-20:30; Sun 08:30-17:00
    bestTime: Just before noon on a weekday, ahead of the Marais lunch crowd.
    whyAlone: Groups circle this small covered market hunting for a table while single stools keep coming free at the stalls.
    safetyNote: The aisles jam at lunch, which suits pickpockets, so wear your bag in front.
  - id: paris-gustave-moreau
    name: Musée Gustave Moreau
    categoryId: art
    interestIds: [museums, house-museums]
    lat: 48.8779
    lon: 2.3344
    address: 14 rue Catherine-de-La-Rochefoucauld
    soloScore: 94
    socialScore: 10
    costLevel: 1
    costNote: It is among the cheapest national museums, and the museum pass covers it.
    durationMin: 75
    hours: Mon,Wed-Sun 10:00-18:00
    bestTime: A weekday morning, when you can have the spiral staircase to yourself.
    whyAlone: Thousands of drawings hang in hinged panels under the studio windows, with a stool for one person to sit and turn them.
    safetyNote: There is no lift, and the iron stair to the top studio is tight and steep.
  - id: paris-shakespeare
    name: Shakespeare and Company
    categoryId: coffee
    interestIds: [bookshops, libraries]
    lat: 48.8526
    lon: 2.3471
    address: 37 rue de la Bûcherie
    soloScore: 86
    socialScore: 36
    costLevel: 1
    costNote: The books in the upstairs library are there to be read and are not for sale.
    durationMin: 60
    hours: Mon-Sat 10:00-20:00; Sun 12:00-19:00
    bestTime: The last hour of a weekday, when the line at the door has gone.
    whyAlone: Cameras are banned inside, so the reading room facing Notre-Dame belongs to whoever really wants to sit with a book.
    safetyNote: Large bags are refused, and thieves work the queue on the quay.
  - id: paris-buttes-chaumont
    name: Parc des Buttes-Chaumont
    categoryId: nature
    interestIds: [parks, viewpoints]
    lat: 48.8800
    lon: 2.3830
    address: 1 rue Botzaris
    soloScore: 84
    socialScore: 26
    costLevel: 1
    costNote: A picnic from the shops of Belleville is the only outlay.
    durationMin: 90
    hours: Daily 07:00-20:00
    bestTime: Late afternoon on the high lawns that face Sacré-Cœur; it closes later in summer.
    whyAlone: The old quarry's banks are so steep that everyone sits in rows as if at a theatre, many of them with only a novel.
    safetyNote: Parts of the cliffs and the island are fenced off against rockfalls, and the barriers mean it.
  - id: paris-aux-folies
    name: Aux Folies
    categoryId: bars
    interestIds: [local-bars, beer]
    lat: 48.8724
    lon: 2.3779
    address: 8 rue de Belleville
    soloScore: 56
    socialScore: 74
    costLevel: 1
    costNote: Beer and mint tea cost well under what they do in the centre.
    durationMin: 75
    hours: Daily 07:00-02:00
    bestTime: About seven, as the terrace fills for the apéro.
    whyAlone: The terrace chairs are packed in rows with no gap between parties, so borrowing one tends to draw you into the neighbours' evening.
    safetyNote: Don't leave a phone on the outer tables, which passers-by brush against.
  - id: paris-harrys
    name: Harry's New York Bar
    categoryId: bars
    interestIds: [cocktails, live-music]
    lat: 48.8692
    lon: 2.3322
    address: 5 rue Daunou
    soloScore: 79
    socialScore: 62
    costLevel: 3
    costNote: Cocktails are priced for the Opéra district, and a hot dog is the only ballast.
    durationMin: 60
    hours: Mon-Sat 12:00-01:00
    bestTime: Early evening for the mahogany bar, or late for the pianist downstairs.
    whyAlone: White-coated barmen have been looking after lone foreigners here since 1911, and the ground floor has no music to talk over.
    safetyNote: The classics are nearly all spirit, so count them before the last metro from Opéra.
  - id: paris-mosquee-tea
    name: Tea room of the Grande Mosquée
    localName: Grande Mosquée de Paris
    categoryId: coffee
    interestIds: [cafes, tea, architecture]
    lat: 48.8416
    lon: 2.3559
    address: 39 rue Geoffroy-Saint-Hilaire
    soloScore: 83
    socialScore: 28
    costLevel: 1
    costNote: Buy a pastry at the counter, then pay the waiter for tea by the glass.
    durationMin: 45
    hours: Daily 09:00-23:00
    bestTime: A weekday morning, after the Jardin des Plantes across the road.
    whyAlone: You sit wherever there is a brass tray free in the tiled courtyard and the tea comes round unasked, with sparrows for company.
    safetyNote: The mosque proper has a separate door and expects covered shoulders and knees.

meetups:
  - id: paris-rollers-coquillages
    title: Rollers & Coquillages Sunday skate
    type: other
    venue: Boulevard Bourdon, by Place de la Bastille
    lat: 48.8520
    lon: 2.3680
    rrule: FREQ=WEEKLY;BYDAY=SU
    startDate: 2026-01-04
    startLocal: 14:30
    durationMin: 180
    expectations: About 20 km of marshalled streets at a gentle pace, free to anyone on skates who can brake. Wet roads or a big demonstration cancel it, so look at the association's site at noon.
    active: true
