name: Amsterdam
countryCode: NL
region: europe
lat: 52.374
lon: 4.89
timezone: Europe/Amsterdam
tier: wanderer
