- { id: local-classics, categoryId: food, name: Local classics, insiderOnly: false }
- { id: street-food, categoryId: food, name: Street food, insiderOnly: false }
- { id: counter-dining, categoryId: food, name: Counter dining, insiderOnly: false }
- { id: shared-tables, categoryId: food, name: Shared tables, insiderOnly: false }
- { id: noodles, categoryId: food, name: Noodles & dumplings, insiderOnly: true }
- { id: seafood, categoryId: food, name: Seafood, insiderOnly: true }
- { id: plant-based, categoryId: food, name: Plant-based, insiderOnly: true }
- { id: bakeries, categoryId: food, name: Bakeries & sweets, insiderOnly: true }

- { id: cafes, categoryId: coffee, name: Cafés, insiderOnly: false }
- { id: bookshops, categoryId: coffee, name: Bookshops, insiderOnly: false }
- { id: libraries, categoryId: coffee, name: Libraries, insiderOnly: false }
- { id: specialty-coffee, categoryId: coffee, name: Specialty coffee, insiderOnly: true }
- { id: tea, categoryId: coffee, name: Tea houses, insiderOnly: true }
- { id: historic-cafes, categoryId: coffee, name: Historic cafés, insiderOnly: true }

- { id: local-bars, categoryId: bars, name: Neighbourhood bars, insiderOnly: false }
- { id: cocktails, categoryId: bars, name: Cocktails, insiderOnly: false }
- { id: beer, categoryId: bars, name: Beer, insiderOnly: false }
- { id: wine, categoryId: bars, name: Wine, insiderOnly: true }
- { id: local-spirits, categoryId: bars, name: Local spirits, insiderOnly: true }
- { id: listening-bars, categoryId: bars, name: Listening bars, insiderOnly: true }
- { id: games, categoryId: bars, name: Games & quizzes, insiderOnly: true }

- { id: live-music, categoryId: music, name: Live music, insiderOnly: false }
- { id: cinema, categoryId: music, name: Cinema, insiderOnly: false }
- { id: dancing, categoryId: music, name: Dancing, insiderOnly: false }
- { id: theatre, categoryId: music, name: Theatre & opera, insiderOnly: false }
- { id: jazz, categoryId: music, name: Jazz & blues, insiderOnly: true }
- { id: traditional-music, categoryId: music, name: Traditional music, insiderOnly: true }
- { id: classical, categoryId: music, name: Classical music, insiderOnly: true }
- { id: clubs, categoryId: music, name: Club nights, insiderOnly: true }
- { id: comedy, categoryId: music, name: Comedy & spoken word, insiderOnly: true }

- { id: galleries, categoryId: art, name: Art galleries, insiderOnly: false }
- { id: museums, categoryId: art, name: Museums, insiderOnly: false }
- { id: contemporary-art, categoryId: art, name: Contemporary art, insiderOnly: true }
- { id: photography, categoryId: art, name: Photography, insiderOnly: true }
- { id: design, categoryId: art, name: Design, insiderOnly: true }
- { id: house-museums, categoryId: art, name: House museums, insiderOnly: true }
- { id: science, categoryId: art, name: Science, insiderOnly: true }

- { id: old-streets, categoryId: history, name: Old streets, insiderOnly: false }
- { id: architecture, categoryId: history, name: Architecture, insiderOnly: false }
- { id: guided-walks, categoryId: history, name: Guided walks, insiderOnly: false }
- { id: sacred-sites, categoryId: history, name: Sacred sites, insiderOnly: true }
- { id: ruins, categoryId: history, name: Ruins, insiderOnly: true }
- { id: street-art, categoryId: history, name: Street art, insiderOnly: true }
- { id: memorials, categoryId: history, name: Memorials & cemeteries, insiderOnly: true }

- { id: parks, categoryId: nature, name: Parks & gardens, insiderOnly: false }
- { id: viewpoints, categoryId: nature, name: Viewpoints, insiderOnly: false }
- { id: waterfronts, categoryId: nature, name: Beaches & waterfronts, insiderOnly: false }
- { id: wildlife, categoryId: nature, name: Wildlife, insiderOnly: true }
- { id: boats, categoryId: nature, name: Ferries & boats, insiderOnly: true }

- { id: hiking, categoryId: sport, name: Hiking, insiderOnly: false }
- { id: outdoors, categoryId: sport, name: Outdoor adventure, insiderOnly: false }
- { id: drop-in-sport, categoryId: sport, name: Drop-in sport, insiderOnly: false }
- { id: live-sport, categoryId: sport, name: Watching sport, insiderOnly: false }
- { id: climbing, categoryId: sport, name: Climbing, insiderOnly: true }
- { id: surfing, categoryId: sport, name: Surfing, insiderOnly: true }
- { id: cycling, categoryId: sport, name: Cycling, insiderOnly: true }
- { id: paddling, categoryId: sport, name: Kayaking & paddling, insiderOnly: true }
- { id: diving, categoryId: sport, name: Diving & snorkelling, insiderOnly: true }
- { id: skiing, categoryId: sport, name: Skiing, insiderOnly: true }
- { id: martial-arts, categoryId: sport, name: Martial arts, insiderOnly: true }

- { id: bathhouses, categoryId: baths, name: Baths & spas, insiderOnly: false }
- { id: quiet-places, categoryId: baths, name: Quiet places, insiderOnly: false }
- { id: swimming, categoryId: baths, name: Swimming, insiderOnly: true }
- { id: yoga, categoryId: baths, name: Yoga, insiderOnly: true }
- { id: meditation, categoryId: baths, name: Meditation, insiderOnly: true }

- { id: local-markets, categoryId: markets, name: Local markets, insiderOnly: false }
- { id: workshops, categoryId: markets, name: Classes & workshops, insiderOnly: false }
- { id: flea-markets, categoryId: markets, name: Flea markets, insiderOnly: true }
- { id: night-markets, categoryId: markets, name: Night markets, insiderOnly: true }
- { id: cooking, categoryId: markets, name: Cooking classes, insiderOnly: true }
- { id: crafts, categoryId: markets, name: Crafts, insiderOnly: true }
