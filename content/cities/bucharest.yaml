name: Bucharest
countryCode: RO
region: europe
lat: 44.432
lon: 26.106
timezone: Europe/Bucharest
tier: wanderer
