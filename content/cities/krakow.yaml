name: Kraków
countryCode: PL
region: europe
lat: 50.061
lon: 19.937
timezone: Europe/Warsaw
tier: wanderer
