name: Bologna
countryCode: IT
region: europe
lat: 44.494
lon: 11.339
timezone: Europe/Rome
tier: wanderer
