- { id: cinema, categoryId: music, name: Cinema, insiderOnly: false } # the most chosen

- { id: drop-in-sport, categoryId: sport, name: Drop-in sport, insiderOnly: false }
- { id: climbing, categoryId: sport, name: Climbing, insiderOnly: true }
