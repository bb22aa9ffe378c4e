name: Split
countryCode: HR
region: europe
lat: 43.509
lon: 16.439
timezone: Europe/Zagreb
tier: wanderer
