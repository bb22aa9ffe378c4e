name: Rome
countryCode: IT
region: europe
lat: 41.892
lon: 12.511
timezone: Europe/Rome
tier: wanderer
