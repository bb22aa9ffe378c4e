name: Brussels
countryCode: BE
region: europe
lat: 50.85
lon: 4.349
timezone: Europe/Brussels
tier: wanderer
