name: Barcelona
countryCode: ES
region: europe
lat: 41.3870
lon: 2.1701
timezone: Europe/Madrid
tier: wanderer

places:
  - id: barcelona-cal-pep
    name: Cal Pep
    categoryId: food
    interestIds: [counter-dining, seafood]
    lat: 41.3839
    lon: 2.1834
    address: Plaça de les Olles 8
    soloScore: 88
    socialScore: 56
    costLevel: 4
    costNote: Letting the cooks choose runs up a bill, so say how many plates you want.
    durationMin: 70
    hours: Mon 19:30-23:30; Tue-Sat 13:00-15:45, 19:30-23:30
    bestTime: Fifteen minutes before the shutter rises, for the first sitting.
    whyAlone: Twenty stools face the pans, and you are asked what you like instead of handed a menu; clams and tortilla follow at your own pace.
    safetyNote: Watches and phones get snatched in the Born's lanes at night; keep both covered.
  - id: barcelona-can-paixano
    name: Can Paixano
    localName: Can Paixano (La Xampanyeria)
    categoryId: bars
    interestIds: [local-bars, wine, street-food]
    lat: 41.3818
    lon: 2.1835
    address: Carrer de la Reina Cristina 7
    soloScore: 57
    socialScore: 81
    costLevel: 1
    costNote: Pink fizz is very cheap, but must be ordered with food.
    durationMin: 50
    hours: Tue-Sat 12:00-22:00
    bestTime: Around 18:00, full enough to be fun and still possible to enter.
    whyAlone: There is not one chair, and sandwiches and coupes of cava are passed back over heads, so you depend on strangers from the first order.
    safetyNote: You will be pressed against others throughout; bring nothing that needs a back pocket.
  - id: barcelona-ovella-negra
    name: L'Ovella Negra
    categoryId: bars
    interestIds: [beer, games, shared-tables]
    lat: 41.3843
    lon: 2.1691
    address: Carrer de les Sitges 5
    soloScore: 47
    socialScore: 78
    costLevel: 1
    costNote: Beer comes by the glass as well as by the student-priced jug.
    durationMin: 100
    hours: Daily 17:00-02:30
    bestTime: About 21:00 midweek, when the benches fill but you can still be heard.
    whyAlone: This stone tavern seats everyone at heavy shared tables, and the table football is forever one player short.
    safetyNote: Leave towards Plaça de Catalunya, and step away from anyone who tries to hug or dance with you.
  - id: barcelona-filmoteca
    name: Filmoteca de Catalunya
    categoryId: music
    interestIds: [cinema]
    lat: 41.3786
    lon: 2.1712
    address: Plaça de Salvador Seguí 1
    soloScore: 93
    socialScore: 17
    costLevel: 1
    costNote: Public funding keeps a seat cheaper than a drink on the Rambla.
    durationMin: 120
    hours: Tue-Sun 16:00-22:30
    bestTime: The early evening showing; subtitles are in Catalan or Spanish, so pick a language you know.
    whyAlone: Two basement screens show classics in the original to an audience that comes singly, brings no popcorn and stays for the credits.
    safetyNote: Carrer d'en Robador alongside has street dealing; use Carrer de Sant Pau to reach Liceu metro.
  - id: barcelona-miro
    name: Fundació Joan Miró
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: 41.3686
    lon: 2.1599
    address: Parc de Montjuïc
    soloScore: 89
    socialScore: 14
    costLevel: 2
    costNote: It is part of the Articket pass, worth having for three museums or more.
    durationMin: 120
    hours: Tue-Sun 10:00-19:00
    bestTime: After 15:00, once school parties have left.
    whyAlone: Sert's white rooms include an alcove for three canvases, each crossed by one line, that Miró painted for the cell of a recluse.
    safetyNote: Montjuïc's garden paths are lonely after dusk, so ride the funicular or bus down.
  - id: barcelona-pedralbes
    name: Pedralbes Monastery
    localName: Monestir de Pedralbes
    categoryId: history
    interestIds: [architecture, sacred-sites, quiet-places]
    lat: 41.3956
    lon: 2.1122
    address: Baixada del Monestir 9
    soloScore: 94
    socialScore: 7
    costLevel: 1
    costNote: Entry is a fraction of what any Gaudí house asks.
    durationMin: 90
    hours: Tue-Fri 10:00-14:00; Sat,Sun 10:00-17:00
    bestTime: A weekday at 10:00; afternoons are added from April to September.
    whyAlone: The three-storey cloister is lined with day cells where each nun withdrew by herself, and it is still quiet enough to hear the fountain.
    safetyNote: The approach is laid with rough stones that can turn an ankle.
  - id: barcelona-aigues
    name: Carretera de les Aigües
    categoryId: sport
    interestIds: [hiking, viewpoints, cycling]
    lat: 41.4113
    lon: 2.1085
    address: Carretera de les Aigües stop, Vallvidrera funicular
    soloScore: 86
    socialScore: 19
    costLevel: 1
    costNote: One city transport ticket covers both the train and the funicular.
    durationMin: 120
    hours: Daily 08:00-18:00
    bestTime: A bright winter morning; press the button, as the funicular stops on request.
    whyAlone: A level dirt track follows the Collserola hillside with the whole city below, used mainly by people running or walking on their own.
    safetyNote: Bikes come quickly round the bends, and wild boar should be given room and no food.
    activityId: hiking
    difficulty: 1
  - id: barcelona-cook-and-taste
    name: Cook & Taste
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: 41.3832
    lon: 2.1771
    address: Carrer del Paradís 3
    soloScore: 59
    socialScore: 89
    costLevel: 3
    costNote: Lunch and wine are in the price, and the Boqueria visit is an add-on.
    durationMin: 240
    bestTime: The morning class with the market walk, reserved in advance.
    whyAlone: Each course is handed to two or three volunteers, and it ends with a proper paella, which restaurants seldom cook for one.
    safetyNote: The stock is often shellfish, so declare an allergy before the day.
    activityId: cooking
    difficulty: 1
  - id: barcelona-central-raval
    name: La Central del Raval
    categoryId: coffee
    interestIds: [bookshops, cafes]
    lat: 41.3835
    lon: 2.1690
    address: Carrer d'Elisabets 6
    soloScore: 90
    socialScore: 22
    costLevel: 2
    costNote: Imported books carry a mark-up; the garden café is mid-priced.
    durationMin: 60
    hours: Mon-Sat 10:00-21:00
    bestTime: Late morning, when the courtyard has sun and spare tables.
    whyAlone: The shelves fill a former chapel, with a good run in English, and behind it is a walled garden for starting what you bought.
    safetyNote: In the garden, never leave a phone on the table where a leaflet could be laid over it.
  - id: barcelona-quimet
    name: Quimet & Quimet
    categoryId: food
    interestIds: [counter-dining, local-classics, wine]
    lat: 41.3740
    lon: 2.1656
    address: Carrer del Poeta Cabanyes 25
    soloScore: 80
    socialScore: 66
    costLevel: 2
    costNote: Each montadito is cheap, but the fine tinned seafood adds up quickly.
    durationMin: 45
    hours: Mon-Fri 12:00-16:00, 19:00-22:30
    bestTime: Noon sharp; it closes for weekends and August.
    whyAlone: There are no chairs, only an elbow of counter from which you order one mouthful at a time by pointing at your neighbour's.
    safetyNote: Hold your bag between your feet, because the room is too tight to watch it.
  - id: barcelona-boadas
    name: Boadas
    categoryId: bars
    interestIds: [cocktails]
    lat: 41.3847
    lon: 2.1704
    address: Carrer dels Tallers 1
    soloScore: 85
    socialScore: 50
    costLevel: 3
    costNote: The drinks are small, strong and dearer than a vermouth elsewhere.
    durationMin: 45
    hours: Mon-Sat 17:00-01:00
    bestTime: Before eight, while a stool is still free.
    whyAlone: The triangular room from 1933 is nearly all bar, and watching a martini thrown from tin to tin is occupation enough.
    safetyNote: You step straight out onto the top of La Rambla, so put your phone away first.
  - id: barcelona-sant-pau
    name: Sant Pau Art Nouveau Site
    localName: Recinte Modernista de Sant Pau
    categoryId: history
    interestIds: [architecture, museums]
    lat: 41.4116
    lon: 2.1744
    address: Carrer de Sant Antoni Maria Claret 167
    soloScore: 89
    socialScore: 12
    costLevel: 2
    costNote: It costs much less than the Gaudí houses and seldom sells out.
    durationMin: 100
    hours: Mon-Sat 10:00-16:30; Sun 10:00-14:30
    bestTime: Opening time, when the tiled domes catch the low sun; summer hours run later.
    whyAlone: The old hospital's pavilions stand in a garden laid out for convalescents, and you wander it with no timed route or crowd behind you.
    safetyNote: The metro one stop down at Sagrada Família is a favourite with pickpockets.
  - id: barcelona-bar-marsella
    name: Bar Marsella
    categoryId: bars
    interestIds: [local-bars, local-spirits]
    lat: 41.3783
    lon: 2.1711
    address: Carrer de Sant Pau 65
    soloScore: 50
    socialScore: 76
    costLevel: 2
    costNote: One absinthe, with its sugar and water, lasts most people an hour.
    durationMin: 75
    bestTime: Soon after it opens in the evening, before the tables are gone.
    whyAlone: Nobody knows what to do with the fork and the sugar cube, and asking the next marble table is how most conversations here begin.
    safetyNote: The side streets of this corner of the Raval see muggings late; leave by the Rambla del Raval and take a taxi.
  - id: barcelona-laberint
    name: Parc del Laberint d'Horta
    categoryId: nature
    interestIds: [parks, quiet-places]
    lat: 41.4402
    lon: 2.1457
    address: Passeig dels Castanyers 1
    soloScore: 88
    socialScore: 10
    costLevel: 1
    costNote: Entry is small change, and waived on some days of the week.
    durationMin: 75
    hours: Daily 10:00-18:00
    bestTime: A weekday morning; the maze itself shuts at times for replanting.
    whyAlone: Visitor numbers are capped, so the canals and little temples of the city's oldest garden stay quiet enough to hear the water.
    safetyNote: The walk from Mundet metro crosses a campus that is empty at weekends.
  - id: barcelona-picornell
    name: Piscines Bernat Picornell
    categoryId: baths
    interestIds: [drop-in-sport, swimming]
    lat: 41.3661
    lon: 2.1509
    address: Avinguda de l'Estadi 30
    soloScore: 89
    socialScore: 16
    costLevel: 2
    costNote: A day ticket includes the sauna, and you must bring or buy a cap.
    durationMin: 90
    hours: Mon-Fri 07:00-22:00; Sat 07:00-21:00; Sun 07:30-16:00
    bestTime: A sunny late morning, in the heated outdoor pool.
    whyAlone: You can have a fifty-metre lane of the 1992 Olympic pool, under the empty grandstand, with nobody waiting for you to finish.
    safetyNote: Montjuïc's roads and stairways are deserted after dark, so come down by bus.
    activityId: swimming
    difficulty: 2
  - id: barcelona-harlem
    name: Harlem Jazz Club
    categoryId: music
    interestIds: [live-music, jazz, dancing]
    lat: 41.3807
    lon: 2.1787
    address: Carrer de la Comtessa de Sobradiel 8
    soloScore: 72
    socialScore: 56
    costLevel: 2
    costNote: The door charge is modest and often includes a drink.
    durationMin: 120
    bestTime: A blues or swing night; bands seldom start before ten.
    whyAlone: The room is so small that you are either on a stool by the band or in the middle of the dancing, and both suit one.
    safetyNote: Head for Via Laietana afterwards instead of cutting through the Gothic Quarter's alleys.

meetups:
  - id: barcelona-sardanes
    title: Sunday sardanes at the cathedral
    type: other
    venue: Pla de la Seu, below the cathedral steps
    lat: 41.3845
    lon: 2.1757
    rrule: FREQ=WEEKLY;BYDAY=SU;BYMONTH=3,4,5,6,7,9,10
    startDate: 2026-03-01
    startLocal: 11:15
    durationMin: 105
    expectations: A cobla band plays while circles of mostly older dancers form round their bags. Anyone may join a relaxed circle, though never between a couple; rain or a city event can cancel it.
    active: true
