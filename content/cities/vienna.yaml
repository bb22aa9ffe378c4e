name: Vienna
countryCode: AT
region: europe
lat: 48.208
lon: 16.372
timezone: Europe/Vienna
tier: wanderer
