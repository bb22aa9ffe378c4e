name: Vilnius
countryCode: LT
region: europe
lat: 54.689
lon: 25.28
timezone: Europe/Vilnius
tier: wanderer
