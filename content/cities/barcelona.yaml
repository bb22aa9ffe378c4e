name: Barcelona
countryCode: ES
region: europe
lat: 41.389
lon: 2.159
timezone: Europe/Madrid
tier: wanderer
