name: Helsinki
countryCode: FI
region: europe
lat: 60.17
lon: 24.935
timezone: Europe/Helsinki
tier: wanderer
