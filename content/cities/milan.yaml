name: Milan
countryCode: IT
region: europe
lat: 45.464
lon: 9.19
timezone: Europe/Rome
tier: wanderer
