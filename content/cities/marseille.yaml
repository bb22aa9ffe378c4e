name: Marseille
countryCode: FR
region: europe
lat: 43.297
lon: 5.381
timezone: Europe/Paris
tier: wanderer
