name: Porto
countryCode: PT
region: europe
lat: 41.15
lon: -8.611
timezone: Europe/Lisbon
tier: wanderer
