name: Warsaw
countryCode: PL
region: europe
lat: 52.23
lon: 21.012
timezone: Europe/Warsaw
tier: wanderer
