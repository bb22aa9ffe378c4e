name: Budapest
countryCode: HU
region: europe
lat: 47.498
lon: 19.04
timezone: Europe/Budapest
tier: wanderer
