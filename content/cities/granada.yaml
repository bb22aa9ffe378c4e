name: Granada
countryCode: ES
region: europe
lat: 37.188
lon: -3.607
timezone: Europe/Madrid
tier: wanderer
