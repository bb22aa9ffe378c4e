name: Zürich
countryCode: CH
region: europe
lat: 47.367
lon: 8.55
timezone: Europe/Zurich
tier: wanderer
