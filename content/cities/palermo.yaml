name: Palermo
countryCode: IT
region: europe
lat: 38.132
lon: 13.336
timezone: Europe/Rome
tier: wanderer
