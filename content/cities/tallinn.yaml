name: Tallinn
countryCode: EE
region: europe
lat: 59.4373
lon: 24.7452
timezone: Europe/Tallinn
tier: wanderer

places:
  - id: tallinn-iii-draakon
    name: III Draakon
    categoryId: food
    interestIds: [shared-tables, local-classics]
    lat: 59.4371
    lon: 24.7456
    address: Raekoja plats 1
    soloScore: 70
    socialScore: 62
    costLevel: 1
    costNote: Elk soup and a pie cost far less than anything else on the square.
    durationMin: 35
    hours: Daily 11:00-23:00
    bestTime: After six, when the day trippers have gone for the Helsinki boat.
    whyAlone: In a candlelit corner of the Town Hall you drink soup from the bowl and spear gherkins from a barrel, and being scolded by the innkeeper unites the benches.
    safetyNote: It is truly dark inside, with uneven flagstones and open flames at sleeve height.
  - id: tallinn-valli-baar
    name: Valli Baar
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 59.4349
    lon: 24.7457
    address: Müürivahe 14
    soloScore: 64
    socialScore: 82
    costLevel: 1
    costNote: Prices are set for its pensioner regulars, the house shot included.
    durationMin: 50
    hours: Daily 12:00-24:00
    bestTime: An evening when the accordion comes out.
    whyAlone: Everyone faces everyone round a Soviet-era horseshoe counter, and ordering the peppery millimallikas shot gets you the regulars' full attention.
    safetyNote: That shot is tequila and sambuca, and people will buy you more; decide your limit first.
  - id: tallinn-hell-hunt
    name: Hell Hunt
    categoryId: bars
    interestIds: [beer, local-bars]
    lat: 59.4398
    lon: 24.7468
    address: Pikk 39
    soloScore: 56
    socialScore: 71
    costLevel: 2
    costNote: The pub's own light and dark beers are the best value on a long list.
    durationMin: 90
    hours: Daily 12:00-24:00
    bestTime: Friday from seven, when lack of space forces people to share tables.
    whyAlone: The Gentle Wolf has mixed Estonians with resident foreigners since 1993, so English is already being spoken at the bar and joining in is easy.
    safetyNote: Taxis waiting in the Old Town set their own high tariffs; order one by app.
  - id: tallinn-kino-soprus
    name: Sõprus Cinema
    localName: Kino Sõprus
    categoryId: music
    interestIds: [cinema, architecture]
    lat: 59.4351
    lon: 24.7456
    address: Vana-Posti 8
    soloScore: 92
    socialScore: 15
    costLevel: 2
    costNote: Afternoon seats are reduced, and none is expensive by Nordic measures.
    durationMin: 120
    hours: Daily 14:00-23:00
    bestTime: November, when the Black Nights festival brings English subtitles.
    whyAlone: Behind a Stalinist colonnade is an art-house cinema that never dubs its films and whose audience comes to watch, not to snack.
    safetyNote: Suur-Karja, one street over, is where stag parties fight at night; leave towards Freedom Square.
  - id: tallinn-kumu
    name: Kumu Art Museum
    localName: Kumu kunstimuuseum
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: 59.4364
    lon: 24.7964
    address: Valge 1
    soloScore: 93
    socialScore: 11
    costLevel: 3
    costNote: It is one of the dearer museum tickets here but covers every floor.
    durationMin: 140
    hours: Tue,Wed,Fri-Sun 10:00-18:00; Thu 10:00-20:00
    bestTime: Thursday's late opening, walking up through Kadriorg Park first.
    whyAlone: The Soviet-era floor takes slow reading, and the room crammed with murmuring portrait busts is eeriest when yours is the only living head.
    safetyNote: After dark follow lit Weizenbergi street to the tram and skip the short cuts through the park.
  - id: tallinn-balti-jaama-turg
    name: Baltic Station Market
    localName: Balti Jaama Turg
    categoryId: markets
    interestIds: [local-markets, flea-markets, street-food]
    lat: 59.4411
    lon: 24.7350
    address: Kopli 1
    soloScore: 81
    socialScore: 38
    costLevel: 1
    costNote: Street food is cheap, and the antique dealers upstairs will come down a little.
    durationMin: 75
    hours: Mon-Sat 09:00-19:00; Sun 09:00-17:00
    bestTime: Saturday morning in late summer, for chanterelles and bilberries.
    whyAlone: You can rummage through Soviet badges and cameras on the top floor for as long as you like, then eat dumplings at a counter below.
    safetyNote: The station underpass and tram stop collect drinkers in the evening.
  - id: tallinn-paaskula-bog
    name: Pääsküla bog trail
    localName: Pääsküla raba
    categoryId: nature
    interestIds: [hiking, wildlife]
    lat: 59.3635
    lon: 24.6650
    address: Hiiu tänav, Nõmme
    soloScore: 87
    socialScore: 10
    costLevel: 1
    costNote: A suburban train to Hiiu replaces the paid bog tours sold in town.
    durationMin: 120
    hours: Daily 08:00-18:00
    bestTime: A misty September morning, climbing the lookout tower halfway.
    whyAlone: Estonians go to a bog to be by themselves, and this one has boardwalks and signposts inside the city limits.
    safetyNote: Adders bask beside the planks in summer, and ticks here can carry encephalitis.
    activityId: hiking
    difficulty: 1
  - id: tallinn-fotografiska
    name: Fotografiska Tallinn
    categoryId: art
    interestIds: [galleries, photography, street-art]
    lat: 59.4388
    lon: 24.7290
    address: Telliskivi 60a
    soloScore: 88
    socialScore: 25
    costLevel: 3
    costNote: The exhibitions are priced as a treat, but the murals all round Telliskivi are a bonus.
    durationMin: 90
    hours: Mon,Tue 10:00-21:00; Wed-Sat 10:00-22:00; Sun 10:00-18:00
    bestTime: Towards sunset, going up to the roof for the Old Town spires afterwards.
    whyAlone: A few spotlit photography shows in a red-brick railway works fill the hours after other museums shut, with a café where people sit alone over laptops.
    safetyNote: Use the marked crossings over the tracks between Telliskivi and the Old Town.
