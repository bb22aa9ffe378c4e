name: Paris
countryCode: FR
region: europe
lat: 48.853
lon: 2.349
timezone: Europe/Paris
tier: wanderer
