name: Madrid
countryCode: ES
region: europe
lat: 40.416
lon: -3.703
timezone: Europe/Madrid
tier: wanderer
