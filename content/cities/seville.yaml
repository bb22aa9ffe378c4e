name: Seville
countryCode: ES
region: europe
lat: 37.383
lon: -5.973
timezone: Europe/Madrid
tier: wanderer
