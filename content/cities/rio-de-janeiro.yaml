name: Rio de Janeiro
countryCode: BR
region: south-america
lat: -22.9519
lon: -43.1840
timezone: America/Sao_Paulo
tier: wanderer

places:
  - id: rio-de-janeiro-adega-perola
    name: Adega Pérola
    categoryId: food
    interestIds: [counter-dining, seafood, local-bars]
    lat: -22.9662
    lon: -43.1873
    address: Rua Siqueira Campos 138, Copacabana
    soloScore: 85
    socialScore: 54
    costLevel: 2
    costNote: Small portions add up quickly once the octopus is involved.
    durationMin: 60
    hours: Mon-Sat 11:00-24:00
    bestTime: Towards 18:00, just ahead of the after-work rush.
    whyAlone: Dozens of marinated things sit behind a long glass counter, so you dine by pointing and escape Rio's usual platters for two.
    safetyNote: Siqueira Campos metro is about a block away; go there directly and leave the beach for daytime.

  - id: rio-de-janeiro-bip-bip
    name: Bip Bip
    categoryId: bars
    interestIds: [local-bars, traditional-music, live-music]
    lat: -22.9799
    lon: -43.1905
    address: Rua Almirante Gonçalves 50, Copacabana
    soloScore: 86
    socialScore: 47
    costLevel: 1
    costNote: Take cans from the fridge yourself, give your name for the tally and settle on leaving.
    durationMin: 100
    hours: Tue-Thu,Sun 19:30-24:00
    bestTime: Tuesday for choro, or Thursday and Sunday for samba.
    whyAlone: The musicians fill the tiny bar and listeners stand on the pavement. Chatter is shushed and applause is a snap of the fingers, so company would be wasted.
    safetyNote: You will be standing in the street, so film briefly and put the phone away.

  - id: rio-de-janeiro-clube-dos-democraticos
    name: Clube dos Democráticos
    categoryId: music
    interestIds: [dancing, live-music, traditional-music]
    lat: -22.9146
    lon: -43.1847
    address: Rua do Riachuelo 91, Lapa
    soloScore: 43
    socialScore: 84
    costLevel: 2
    costNote: Entry is lower than at Lapa's showpiece samba houses.
    durationMin: 180
    bestTime: A forró night, traditionally Wednesday from about 22:00; check the week's listing.
    whyAlone: In the ballroom of a carnival society founded in 1867, strangers ask each other to dance and move on after a song or two. Knowing the basic step helps.
    safetyNote: Take a car to the door and back, as robberies are common on Lapa's side streets.
    activityId: dancing
    difficulty: 2

  - id: rio-de-janeiro-feira-de-sao-cristovao
    name: Feira de São Cristóvão
    localName: Centro Luiz Gonzaga de Tradições Nordestinas
    categoryId: markets
    interestIds: [local-markets, dancing, night-markets]
    lat: -22.8976
    lon: -43.2205
    address: Campo de São Cristóvão
    soloScore: 53
    socialScore: 75
    costLevel: 2
    costNote: There is a small turnstile fee at weekends; ask for a half portion of carne de sol.
    durationMin: 180
    hours: Tue-Thu 10:00-18:00; Fri,Sat 10:00-04:00; Sun 10:00-20:00
    bestTime: Saturday evening, since most stalls and both stages are idle midweek.
    whyAlone: Rio's north-easterners come here to dance forró and sing karaoke. Anyone standing by a stage tapping a foot is soon pulled in.
    safetyNote: The roads round the pavilion are bleak at night; call your ride from inside the gates.

  - id: rio-de-janeiro-bar-urca
    name: Bar Urca
    categoryId: bars
    interestIds: [local-bars, waterfronts, beer]
    lat: -22.9437
    lon: -43.1607
    address: Rua Cândido Gaffrée 205, Urca
    soloScore: 75
    socialScore: 66
    costLevel: 2
    costNote: The street counter is a good deal cheaper than the restaurant upstairs.
    durationMin: 90
    hours: Daily 09:00-21:00
    bestTime: An hour before sunset, as the light goes behind Corcovado.
    whyAlone: There are no tables to claim. You carry a beer and a prawn pastel across the road and take the next gap on the sea wall.
    safetyNote: The wall drops straight on to rocks, which is worth remembering by the second bottle.

  - id: rio-de-janeiro-real-gabinete
    name: Real Gabinete Português de Leitura
    categoryId: coffee
    interestIds: [libraries, architecture]
    lat: -22.9054
    lon: -43.1822
    address: Rua Luís de Camões 30, Centro
    soloScore: 88
    socialScore: 8
    costLevel: 1
    costNote: The reading room asks nothing of visitors but silence.
    durationMin: 30
    hours: Mon-Fri 10:00-17:00
    bestTime: Right at opening, before the line for photographs builds.
    whyAlone: Three storeys of old Portuguese books rise to a coloured skylight, in a single hushed room where all there is to do is stand and look up.
    safetyNote: Visit while Centro's offices are open, and keep valuables hidden around Praça Tiradentes.

  - id: rio-de-janeiro-jardim-botanico
    name: Rio de Janeiro Botanical Garden
    localName: Jardim Botânico do Rio de Janeiro
    categoryId: nature
    interestIds: [parks, wildlife, quiet-places]
    lat: -22.9676
    lon: -43.2239
    address: Rua Jardim Botânico 1008
    soloScore: 89
    socialScore: 14
    costLevel: 2
    costNote: Overseas visitors pay several times the residents' rate.
    durationMin: 150
    hours: Thu-Tue 08:00-17:00; Wed 11:00-17:00
    bestTime: At 08:00, when toucans and capuchins are feeding.
    whyAlone: Gated and staffed, it is a stretch of Rio's greenery where one person can dawdle with binoculars under the imperial palms.
    safetyNote: Do not linger beneath the jackfruit trees or offer food to the monkeys.

  - id: rio-de-janeiro-morro-da-urca
    name: Morro da Urca trail
    localName: Pista Cláudio Coutinho
    categoryId: sport
    interestIds: [hiking, viewpoints, wildlife]
    lat: -22.9532
    lon: -43.1605
    address: Pista Cláudio Coutinho, Praia Vermelha
    soloScore: 79
    socialScore: 33
    costLevel: 1
    costNote: Walking up and down is free; riding the cable car any stage is not.
    durationMin: 120
    hours: Daily 06:00-18:00
    bestTime: Before 09:00, while the forest is cool and the marmosets are out.
    whyAlone: Many of Rio's trails call for a group. This one starts beside an army school, is seldom empty and reaches Sugarloaf's middle station in forty minutes.
    safetyNote: The clay steps turn slick after rain, and the bottom gate is locked at 18:00.
    activityId: hiking
    difficulty: 1

  - id: rio-de-janeiro-arpoador
    name: Praia do Arpoador
    categoryId: sport
    interestIds: [waterfronts, surfing, viewpoints]
    lat: -22.9888
    lon: -43.1928
    address: Avenida Francisco Bhering, Ipanema
    soloScore: 76
    socialScore: 42
    costLevel: 1
    costNote: Watching from the rock is free, and tents on the sand hire boards by the hour.
    durationMin: 120
    hours: Daily 06:00-19:00
    bestTime: First light on a weekday for the waves, or sunset for the view.
    whyAlone: A left-hander peels off the rock a short walk from the metro. One patient visitor is tolerated in the tight local line-up far sooner than a group.
    safetyNote: The take-off is close to the rocks, and anything left on the sand while you surf will be gone.
    activityId: surfing
    difficulty: 2

meetups:
  - id: rio-de-janeiro-pedra-do-sal
    title: Monday samba circle at Pedra do Sal
    type: other
    venue: Pedra do Sal, Largo João da Baiana, Saúde
    lat: -22.8980
    lon: -43.1854
    rrule: FREQ=WEEKLY;BYDAY=MO
    startDate: 2026-01-05
    startLocal: 19:00
    durationMin: 240
    expectations: Free street samba at the foot of the rock, unless it pours. It gets tightly packed and phones are stolen, so come early, carry little and leave by car.
    active: true

  - id: rio-de-janeiro-samba-do-trabalhador
    title: Samba do Trabalhador
    type: other
    venue: Renascença Clube, Rua Barão de São Francisco 54, Andaraí
    lat: -22.9243
    lon: -43.2487
    rrule: FREQ=WEEKLY;BYDAY=MO
    startDate: 2026-01-05
    startLocal: 16:30
    durationMin: 300
    expectations: Musicians spend their day off playing round a table in a historic Black social club, and the whole yard sings. Pay at the gate, and order a car home from inside.
    active: true
