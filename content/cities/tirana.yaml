name: Tirana
countryCode: AL
region: europe
lat: 41.328
lon: 19.819
timezone: Europe/Tirane
tier: wanderer
