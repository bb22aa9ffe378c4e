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
