name: Hamburg
countryCode: DE
region: europe
lat: 53.551
lon: 9.993
timezone: Europe/Berlin
tier: wanderer
