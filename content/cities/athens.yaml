name: Athens
countryCode: GR
region: europe
lat: 37.984
lon: 23.728
timezone: Europe/Athens
tier: wanderer
