name: Innsbruck
countryCode: AT
region: europe
lat: 47.263
lon: 11.395
timezone: Europe/Vienna
tier: wanderer
