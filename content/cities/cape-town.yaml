name: Cape Town
countryCode: ZA
region: africa
lat: -33.926
lon: 18.423
timezone: Africa/Johannesburg
tier: free

places:
  - id: cape-town-eastern-food-bazaar
    name: Eastern Food Bazaar
    categoryId: food
    interestIds: [street-food, plant-based]
    lat: -33.9244
    lon: 18.4223
    address: 96 Longmarket Street
    soloScore: 85
    socialScore: 28
    costLevel: 1
    costNote: One bunny chow or masala dosa is a full meal for the cost of a café sandwich.
    durationMin: 40
    hours: Mon-Sat 11:00-22:00
    bestTime: About 14:30, when the office queue at the tills has cleared.
    whyAlone: You pay at a till, carry the slip to whichever counter in the arcade you chose and take any seat. Half the tables hold one clerk and one curry.
    safetyNote: The Grand Parade side is deserted once the shops shut, so wait inside for your ride in the evening.
  - id: cape-town-kalkys
    name: Kalky's
    categoryId: food
    interestIds: [local-classics, shared-tables, seafood]
    lat: -34.1290
    lon: 18.4493
    address: Kalk Bay Harbour, off Main Road
    soloScore: 73
    socialScore: 49
    costLevel: 2
    costNote: Snoek and hake are the cheap fish; carry notes in case cards are refused.
    durationMin: 50
    hours: Daily 10:00-19:00
    bestTime: A weekday noon, as the line boats land their catch on the quay.
    whyAlone: Order fish and chips at the hatch, squeeze on to a bench among Cape families and listen for your number to be yelled across the harbour.
    safetyNote: The fur seals lying on the quay bite, and some on this coast carry rabies, so stay well back.
  - id: cape-town-reverie-social-table
    name: Reverie Social Table
    categoryId: food
    interestIds: [shared-tables, wine]
    lat: -33.9343
    lon: 18.4672
    address: 226A Lower Main Road, Observatory
    soloScore: 47
    socialScore: 95
    costLevel: 4
    costNote: A set price covers five courses and their wines, and the seat has to be booked.
    durationMin: 210
    bestTime: Dinners run on selected evenings only; choose one at which a winemaker joins the table.
    whyAlone: The restaurant has a single table of eighteen seats, so a booking for one puts you in the middle of a dinner party at which everybody is a stranger.
    safetyNote: This end of Lower Main Road is empty at night, and there is wine with each course; go both ways by cab.
  - id: cape-town-book-lounge
    name: The Book Lounge
    categoryId: coffee
    interestIds: [bookshops]
    lat: -33.9290
    lon: 18.4214
    address: 71 Roeland Street
    soloScore: 89
    socialScore: 37
    costLevel: 1
    costNote: Launches cost nothing to attend, and local paperbacks undercut the imports.
    durationMin: 50
    hours: Mon-Fri 09:00-18:00; Sat 09:00-16:00
    bestTime: Late on a weekday afternoon when an author is due to speak afterwards.
    whyAlone: Ask for one novel that explains South Africa, carry the resulting pile down to the basement sofas and read first chapters undisturbed.
    safetyNote: Buitenkant Street thins out after office hours; after a launch, order a car from the shop door.
  - id: cape-town-truth-coffee
    name: Truth Coffee Roasting
    categoryId: coffee
    interestIds: [cafes, specialty-coffee, design]
    lat: -33.9282
    lon: 18.4227
    address: 36 Buitenkant Street
    soloScore: 78
    socialScore: 42
    costLevel: 2
    costNote: The coffee is a little over the city's usual rate, and the brunch well over it.
    durationMin: 50
    hours: Mon-Sat 07:00-18:00; Sun 08:00-16:00
    bestTime: Before 09:00, ahead of the people who come to photograph the room.
    whyAlone: A cast-iron roaster and a warehouse full of pipes and cogs give you plenty to look at, and one person can be slotted in at the very long central table.
    safetyNote: Phones left on the pavement tables are within reach of anybody walking past.
  - id: cape-town-firemans-arms
    name: Fireman's Arms
    categoryId: bars
    interestIds: [beer, live-sport, games]
    lat: -33.9166
    lon: 18.4210
    address: Corner of Buitengracht and Mechau Street
    soloScore: 55
    socialScore: 75
    costLevel: 2
    costNote: A pint and a pie come to less than a main course at the Waterfront nearby.
    durationMin: 120
    hours: Mon-Sat 11:00-23:00
    bestTime: An hour before any Springbok or Stormers kick-off, to get a stool.
    whyAlone: In this 1864 pub a rugby match packs the counter three deep, and asking a neighbour why the referee blew is enough to be adopted for the second half.
    safetyNote: Buitengracht is a fast, many-laned road among dark offices; have your driver stop in Mechau Street.
  - id: cape-town-house-of-machines
    name: The House of Machines
    categoryId: bars
    interestIds: [cocktails, live-music]
    lat: -33.9212
    lon: 18.4187
    address: 84 Shortmarket Street
    soloScore: 58
    socialScore: 78
    costLevel: 2
    costNote: Most nights the band is covered by what you spend at the bar.
    durationMin: 120
    hours: Mon-Sat 16:00-24:00
    bestTime: Around 20:00 midweek, as the first act plugs in.
    whyAlone: The room is barely bigger than a motorcycle workshop, so drinkers stand elbow to elbow by the band and then spill into the lane to talk.
    safetyNote: Pickpockets and card-machine tricksters work Long Street, a block away; never follow anyone to a cashpoint.
  - id: cape-town-gin-bar
    name: The Gin Bar
    categoryId: bars
    interestIds: [cocktails, local-spirits]
    lat: -33.9228
    lon: 18.4170
    address: 64A Wale Street
    soloScore: 67
    socialScore: 56
    costLevel: 3
    costNote: The short list of house gin cocktails costs less than the rarer bottles with tonic.
    durationMin: 70
    hours: Mon-Sat 17:00-24:00
    bestTime: Just after opening, while the bartenders have time to talk about fynbos.
    whyAlone: Walk through a chocolate café to a small hidden courtyard, where one stool and some curiosity about Cape botanicals will fill an hour.
    safetyNote: Upper Wale Street is quiet late on, so stay in the courtyard until your car is outside.
  - id: cape-town-labia-theatre
    name: Labia Theatre
    categoryId: music
    interestIds: [cinema]
    lat: -33.9301
    lon: 18.4124
    address: 68 Orange Street, Gardens
    soloScore: 93
    socialScore: 21
    costLevel: 1
    costNote: A ticket and a glass of wine together cost about what a mall cinema asks for the seat.
    durationMin: 130
    hours: Daily 11:30-22:30
    bestTime: The screening at about 18:00, with half an hour on the garden terrace first.
    whyAlone: A former ballroom with four small screens and a wooden ticket booth, where regulars come singly and carry their drink in with them.
    safetyNote: Do not walk home along Government Avenue after the film; cars can pull up right by the terrace.
  - id: cape-town-baxter-theatre
    name: Baxter Theatre Centre
    categoryId: music
    interestIds: [theatre, comedy, classical]
    lat: -33.9572
    lon: 18.4707
    address: Main Road, Rondebosch
    soloScore: 85
    socialScore: 24
    costLevel: 2
    costNote: Previews and student recitals are the cheapest seats in the building.
    durationMin: 140
    bestTime: An evening when a new South African play is on; times follow the programme.
    whyAlone: It played to mixed audiences through apartheid and still stages the country's arguments. The stepped brick foyer under orange lamps is an easy place to spend an interval unaccompanied.
    safetyNote: Trains stop before the curtain falls and Main Road is no place to wait, so book a ride from the foyer.
  - id: cape-town-artscape
    name: Artscape Theatre Centre
    categoryId: music
    interestIds: [theatre, classical]
    lat: -33.9197
    lon: 18.4297
    address: D. F. Malan Street, Foreshore
    soloScore: 82
    socialScore: 15
    costLevel: 3
    costNote: Balcony seats for opera and ballet are far cheaper than the touring musicals.
    durationMin: 170
    bestTime: Whenever Cape Town Opera is in season, for the chorus above all.
    whyAlone: The opera house has long unbroken rows, and the stray single seats left in the middle of them are the best in the hall.
    safetyNote: The Foreshore's plazas and underpasses are abandoned at night; leave by car even for a nearby hotel.
  - id: cape-town-zeitz-mocaa
    name: Zeitz MOCAA
    localName: Zeitz Museum of Contemporary Art Africa
    categoryId: art
    interestIds: [galleries, contemporary-art, architecture]
    lat: -33.9084
    lon: 18.4230
    address: Silo District, South Arm Road, V&A Waterfront
    soloScore: 91
    socialScore: 14
    costLevel: 3
    costNote: It has the dearest museum ticket in town, so allow time for every floor.
    durationMin: 120
    hours: Daily 10:00-18:00
    bestTime: A day when the south-easter closes the mountain and sandblasts the beaches.
    whyAlone: Ride the glass lift up a sliced-open grain tube and spiral down at your own speed, sitting through the long video works that a companion would skip.
    safetyNote: The spiral stairs look straight down the atrium; use the lifts if heights unsettle you.
  - id: cape-town-district-six-museum
    name: District Six Museum
    categoryId: art
    interestIds: [museums, memorials]
    lat: -33.9278
    lon: 18.4237
    address: 25A Buitenkant Street
    soloScore: 84
    socialScore: 46
    costLevel: 1
    costNote: Going round with a former resident adds a small supplement to the ticket.
    durationMin: 80
    hours: Mon-Sat 09:00-16:00
    bestTime: Mid-morning, when an ex-resident is most likely to be leading a group.
    whyAlone: Evicted families have inked their homes on to a street map that covers the floor. Reading it is slow, private work, and the guides once lived there.
    safetyNote: The cleared land of the district itself is open and unwatched; see it on the museum's site walk.
  - id: cape-town-norval-foundation
    name: Norval Foundation
    categoryId: art
    interestIds: [galleries, contemporary-art, parks]
    lat: -34.0782
    lon: 18.4290
    address: 4 Steenberg Road, Tokai
    soloScore: 89
    socialScore: 11
    costLevel: 3
    costNote: Add the half-hour ride each way, which will cost more than admission.
    durationMin: 110
    hours: Mon,Wed-Sat 09:00-17:00; Sun 10:00-16:00
    bestTime: A weekday morning, taking the sculpture garden before the sun is high.
    whyAlone: Paths loop past sculptures round a wetland kept for leopard toads, and on working days you can have a whole hall of South African modernists to yourself.
    safetyNote: Steenberg Road carries fast traffic to the mountain pass, so get dropped inside the gate.
  - id: cape-town-free-walking-tours
    name: Cape Town Free Walking Tours
    categoryId: history
    interestIds: [guided-walks, old-streets]
    lat: -33.9241
    lon: 18.4196
    address: Mandela Rhodes Place, St George's Mall at Wale Street
    soloScore: 60
    socialScore: 77
    costLevel: 1
    costNote: The guides live on tips, so bring rand notes for the end.
    durationMin: 95
    hours: Daily 11:00-18:00
    bestTime: The 11:00 history walk on your first day; confirm the meeting point that morning.
    whyAlone: The groups that gather at the green umbrellas are largely people travelling singly, and those who stay on for the Bo-Kaap walk tend to have lunch together.
    safetyNote: Ignore anybody in a bib who says you need a permit to walk down a street; it is a card scam.
  - id: cape-town-robben-island
    name: Robben Island ferry and prison tour
    categoryId: history
    interestIds: [guided-walks, memorials, boats]
    lat: -33.9066
    lon: 18.4224
    address: Nelson Mandela Gateway, Clock Tower Precinct, V&A Waterfront
    soloScore: 74
    socialScore: 41
    costLevel: 4
    costNote: Foreign visitors pay a higher fare, which takes in the boat, bus and prison.
    durationMin: 240
    hours: Daily 08:30-17:00
    bestTime: The 09:00 sailing, early in your stay in case wind cancels it.
    whyAlone: Everyone is put in the same bus and led through the cells, often by a former political prisoner, and the crossing back gives you time to take it in.
    safetyNote: Table Bay can be rough even in sunshine, so take a seasickness tablet before boarding.
  - id: cape-town-kirstenbosch
    name: Kirstenbosch National Botanical Garden
    categoryId: nature
    interestIds: [parks, wildlife, quiet-places]
    lat: -33.9881
    lon: 18.4326
    address: Rhodes Drive, Newlands
    soloScore: 87
    socialScore: 20
    costLevel: 2
    costNote: The canopy walkway comes with admission, but summer concerts are ticketed apart.
    durationMin: 180
    hours: Daily 08:00-18:00
    bestTime: At opening in late winter or spring, when sunbirds feed on the proteas.
    whyAlone: Sugarbirds and spotted eagle-owls let one quiet person come close, and early on the swaying Boomslang walkway is all yours.
    safetyNote: The upper paths lead unfenced on to Table Mountain, where lone walkers have been robbed; stay in the garden.
  - id: cape-town-sea-point-promenade
    name: Sea Point Promenade
    categoryId: nature
    interestIds: [waterfronts, cycling]
    lat: -33.9130
    lon: 18.3880
    address: Beach Road, Sea Point
    soloScore: 86
    socialScore: 31
    costLevel: 1
    costNote: You pay only if you hire one of the orange bicycles by the pavilion.
    durationMin: 75
    hours: Daily 07:00-19:00
    bestTime: The last hour of sun, when the whole neighbourhood turns out.
    whyAlone: This flat sea wall is where Capetonians themselves go out unaccompanied, to walk, jog or pedal past the kelp beds, sometimes with dolphins offshore.
    safetyNote: Leave when the crowd does at dusk, and keep off the railings when winter swells break over the wall.
    activityId: cycling
    difficulty: 1
  - id: cape-town-boulders-beach
    name: Boulders Beach
    categoryId: nature
    interestIds: [waterfronts, wildlife, swimming]
    lat: -34.1974
    lon: 18.4513
    address: Kleintuin Road, Simon's Town
    soloScore: 77
    socialScore: 25
    costLevel: 2
    costNote: Keep the conservation-fee receipt, as it opens both the boardwalk and the cove.
    durationMin: 110
    hours: Daily 08:00-17:00
    bestTime: A morning low tide, when the cove has some sand to sit on.
    whyAlone: Sit still on the granite in the sheltered bathing cove and African penguins will waddle or swim past within a few metres.
    safetyNote: Penguin beaks cut deeply, and a rising tide can close the gaps you crawled through between the rocks.
    activityId: swimming
    difficulty: 1
  - id: cape-town-surf-emporium
    name: Surf Emporium, Muizenberg
    categoryId: sport
    interestIds: [outdoors, surfing]
    lat: -34.1081
    lon: 18.4702
    address: Surfers Corner, Beach Road, Muizenberg
    soloScore: 58
    socialScore: 76
    costLevel: 2
    costNote: A group lesson comes with board and wetsuit and costs well under a private one.
    durationMin: 120
    hours: Daily 07:00-18:00
    bestTime: A morning class, before the onshore wind chops up False Bay.
    whyAlone: Muizenberg's slow waves roll in over waist-deep sand. Beginners are put into small classes, and cheering each other's first ride breaks the ice.
    safetyNote: Learn the Shark Spotters flags first, and leave the water at once for a white flag or the siren.
    activityId: surfing
    difficulty: 1
  - id: cape-town-llandudno-beach
    name: Llandudno Beach
    categoryId: sport
    interestIds: [waterfronts, surfing]
    lat: -34.0077
    lon: 18.3413
    address: Llandudno Road, Llandudno
    soloScore: 72
    socialScore: 30
    costLevel: 1
    costNote: There are no shops or hire stands, so bring board, thick wetsuit and lunch.
    durationMin: 150
    hours: Daily 07:00-18:00
    bestTime: Summer days when the south-easter blows offshore and hollows out the waves.
    whyAlone: Short, heavy barrels wedge off granite boulders here. One capable visitor who waits their turn fits into the tight line-up better than a carload.
    safetyNote: The rips are fierce, the water can be near 10°C and lifeguards are seasonal; paddle out only when others are in.
    activityId: surfing
    difficulty: 3
  - id: cape-town-lions-head
    name: Lion's Head trail
    categoryId: sport
    interestIds: [hiking, viewpoints]
    lat: -33.9368
    lon: 18.3949
    address: Trailhead on Signal Hill Road
    soloScore: 62
    socialScore: 48
    costLevel: 1
    costNote: No permit is needed, and a place in a guided group is a modest extra.
    durationMin: 170
    hours: Daily 07:00-17:00
    bestTime: A clear, windless weekend morning, when the path is at its busiest.
    whyAlone: The path corkscrews round the peak in a steady file of walkers, and the wait at the ladders and chains gets people comparing nerves.
    safetyNote: There are sheer drops and there have been muggings; climb in daylight and keep within sight of other parties.
    activityId: hiking
    difficulty: 2
  - id: cape-town-cityrock
    name: CityROCK Cape Town
    categoryId: sport
    interestIds: [drop-in-sport, climbing]
    lat: -33.9110
    lon: 18.4740
    address: Milner Road, Paarden Eiland
    soloScore: 75
    socialScore: 64
    costLevel: 2
    costNote: Shoes and harness are hired on top of the day pass.
    durationMin: 130
    hours: Mon-Fri 09:00-21:00; Sat,Sun 09:00-18:00
    bestTime: Weekday evenings, when regulars are making plans for the weekend's crags.
    whyAlone: Auto-belays and a big bouldering floor mean you need no partner, and it is the likeliest place in town to find one for Silvermine or Rocklands.
    safetyNote: Paarden Eiland is an industrial estate with nobody about after work, so do not leave on foot.
    activityId: climbing
    difficulty: 2
  - id: cape-town-kaskazi-kayaks
    name: Kaskazi Kayaks
    categoryId: sport
    interestIds: [outdoors, paddling, wildlife]
    lat: -33.9055
    lon: 18.3985
    address: 179 Beach Road, Three Anchor Bay
    soloScore: 51
    socialScore: 80
    costLevel: 3
    costNote: Trips are charged by the seat, with guide and gear, not by the boat.
    durationMin: 120
    bestTime: The earliest launch on a calm day; departures are confirmed by the forecast.
    whyAlone: The sea kayaks are doubles, so you are paired with a guide or another single paddler and spend the outing looking for Heaviside's dolphins together.
    safetyNote: Fog and swell build quickly on this cold coast; tell the guide beforehand if you swim poorly.
    activityId: paddling
    difficulty: 1
  - id: cape-town-sea-point-pavilion
    name: Sea Point Pavilion
    categoryId: baths
    interestIds: [drop-in-sport, swimming]
    lat: -33.9194
    lon: 18.3833
    address: Beach Road, Sea Point
    soloScore: 86
    socialScore: 36
    costLevel: 1
    costNote: It is a municipal pool, and entry is about the price of a coffee.
    durationMin: 80
    hours: Daily 09:00-17:00
    bestTime: Weekday mornings in term time; the gates open earlier and shut later in summer.
    whyAlone: Fifty unheated metres of seawater lie just above the Atlantic, with Lion's Head in view at each breath and a band of regulars doing silent lengths.
    safetyNote: The lawns are crammed in the December holidays, and a bag left on them may not be there after your swim.
    activityId: swimming
    difficulty: 2
  - id: cape-town-dalebrook-tidal-pool
    name: Dalebrook Tidal Pool
    categoryId: baths
    interestIds: [waterfronts, swimming]
    lat: -34.1240
    lon: 18.4530
    address: Main Road at Dalebrook Road, Kalk Bay
    soloScore: 82
    socialScore: 52
    costLevel: 1
    costNote: There is no gate and no charge, only a cold shower for afterwards.
    durationMin: 45
    hours: Daily 07:00-18:00
    bestTime: Soon after sunrise, when the daily dippers are in and the light comes across the bay.
    whyAlone: Duck under the railway to a walled pool of False Bay water, where neighbours arrive one by one in towelling robes and tell newcomers how cold it is.
    safetyNote: At spring high tide waves sweep the outer wall, and there are urchins among the rocks.
    activityId: swimming
    difficulty: 1
  - id: cape-town-st-georges-cathedral
    name: St George's Cathedral
    categoryId: baths
    interestIds: [quiet-places, sacred-sites]
    lat: -33.9251
    lon: 18.4194
    address: 5 Wale Street
    soloScore: 90
    socialScore: 13
    costLevel: 1
    costNote: A donation towards the roof is all that is asked.
    durationMin: 30
    hours: Mon-Fri 09:00-13:00
    bestTime: A weekday morning between services, with sun in the great north window.
    whyAlone: Desmond Tutu's ashes lie before the altar of the church that sheltered anti-apartheid marchers. Ask for the courtyard labyrinth, which is walked one person at a time.
    safetyNote: Begging can be insistent at the Company's Garden gate beside the porch; decline and keep moving.
  - id: cape-town-neighbourgoods-market
    name: Neighbourgoods Market at the Old Biscuit Mill
    categoryId: markets
    interestIds: [local-markets, street-food, design]
    lat: -33.9274
    lon: 18.4575
    address: 373 Albert Road, Woodstock
    soloScore: 74
    socialScore: 57
    costLevel: 2
    costNote: Nothing is charged at the gate, and nearly every stall takes cards.
    durationMin: 100
    hours: Sat 09:00-17:00; Sun 10:00-17:00
    bestTime: Saturday by 10:00, before the music is turned up and the aisles jam.
    whyAlone: You graze stall by stall in an old factory yard, then carry your plate to long trestles where a gap for one always opens up.
    safetyNote: The side streets off Albert Road see regular muggings, so ride to the mill gate and back.
  - id: cape-town-bo-kaap-cooking-tour
    name: Bo-Kaap Cooking Tour
    categoryId: markets
    interestIds: [workshops, cooking]
    lat: -33.9202
    lon: 18.4160
    address: Rose Street, Bo-Kaap
    soloScore: 56
    socialScore: 87
    costLevel: 3
    costNote: The fee, paid on booking, includes the spice shop visit and the lunch you make.
    durationMin: 180
    hours: Tue-Sat 10:00-14:00
    bestTime: Reserve a scheduled group class a few days ahead, and skip breakfast.
    whyAlone: You fold samoosas and stretch rotis round one table in a Cape Malay kitchen, then everybody sits down to the curry together.
    safetyNote: Phones get snatched from people photographing the painted houses, more so on the higher streets.
    activityId: cooking
    difficulty: 1
  - id: cape-town-blue-bird-garage
    name: Blue Bird Garage Market
    categoryId: markets
    interestIds: [shared-tables, night-markets]
    lat: -34.1035
    lon: 18.4697
    address: 39 Albertyn Road, Muizenberg
    soloScore: 70
    socialScore: 64
    costLevel: 2
    costNote: Supper from a stall and a glass of wine cost less than at the city-centre markets.
    durationMin: 100
    hours: Thu,Fri 16:00-21:00
    bestTime: Friday at about 18:00, straight from an afternoon in the surf.
    whyAlone: Muizenberg eats its end-of-week supper in this old hangar. Seats are scarce and the tables long, so you end up wedged among surfers and their neighbours.
    safetyNote: The lanes by the railway crossing are badly lit; be collected at the hangar door.
  - id: cape-town-foresters-arms
    name: Foresters Arms
    categoryId: bars
    interestIds: [local-bars, beer, live-sport]
    lat: -33.9715
    lon: 18.4538
    address: 52 Newlands Avenue, Newlands
    soloScore: 56
    socialScore: 53
    costLevel: 2
    costNote: Draught lager and pizza are ordinary pub money, and the Sunday carvery is a step up.
    durationMin: 100
    hours: Mon-Sat 11:00-22:00; Sun 11:00-21:00
    bestTime: Saturday afternoon with a match on, after a morning at Kirstenbosch.
    whyAlone: Students and old rugby men have shared the garden benches at Forries for generations. Most come in gangs, but on match days they shuffle up for one more.
    safetyNote: Newlands Avenue is dark under its oaks and the pavement comes and goes, so leave by car.

meetups:
  - id: cape-town-green-point-parkrun
    title: Green Point parkrun
    type: run
    venue: Green Point Common, by the athletics stadium off Vlei Road
    lat: -33.9055
    lon: 18.4075
    rrule: FREQ=WEEKLY;BYDAY=SA
    startDate: 2026-01-03
    startLocal: 08:00
    durationMin: 60
    expectations: A free, timed 5 km with as many walkers as runners. Register online for a barcode, and look at the event page the day before, since stadium fixtures cancel it several times a year.
    active: true
  - id: cape-town-first-thursdays
    title: First Thursdays gallery night
    type: other
    venue: Church Street, starting from the AVA Gallery at number 35
    lat: -33.9233
    lon: 18.4194
    rrule: FREQ=MONTHLY;BYDAY=1TH
    startDate: 2026-02-05
    startLocal: 17:00
    durationMin: 240
    expectations: Central galleries stay open until nine and the crowd drifts between them, with no ticket and no guide. Keep to the busy blocks of Church and Bree Streets, watch your phone and take a cab home.
    active: true
  - id: cape-town-observatory-open-night
    title: Observatory open night
    type: other
    venue: South African Astronomical Observatory, Observatory Road
    lat: -33.9345
    lon: 18.4773
    rrule: FREQ=MONTHLY;BYDAY=2SA,4SA
    startDate: 2026-01-10
    startLocal: 20:00
    durationMin: 120
    expectations: An astronomer's talk, a tour of the old instruments and, under a clear sky, turns at the telescopes. Book on the observatory's website, as tickets go quickly and a date is occasionally moved.
    active: true
