name: Sofia
countryCode: BG
region: europe
lat: 42.698
lon: 23.324
timezone: Europe/Sofia
tier: wanderer
