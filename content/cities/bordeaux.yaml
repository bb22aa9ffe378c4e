name: Bordeaux
countryCode: FR
region: europe
lat: 44.84
lon: -0.581
timezone: Europe/Paris
tier: wanderer
