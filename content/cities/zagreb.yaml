name: Zagreb
countryCode: HR
region: europe
lat: 45.814
lon: 15.978
timezone: Europe/Zagreb
tier: wanderer
