name: Belgrade
countryCode: RS
region: europe
lat: 44.804
lon: 20.465
timezone: Europe/Belgrade
tier: wanderer
