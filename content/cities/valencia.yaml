name: Valencia
countryCode: ES
region: europe
lat: 39.47
lon: -0.377
timezone: Europe/Madrid
tier: wanderer
