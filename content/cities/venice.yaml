name: Venice
countryCode: IT
region: europe
lat: 45.437
lon: 12.333
timezone: Europe/Rome
tier: wanderer
