name: Tallinn
countryCode: EE
region: europe
lat: 59.437
lon: 24.754
timezone: Europe/Tallinn
tier: wanderer
