name: Munich
countryCode: DE
region: europe
lat: 48.137
lon: 11.575
timezone: Europe/Berlin
tier: wanderer
