name: Kotor
countryCode: ME
region: europe
lat: 42.425
lon: 18.771
timezone: Europe/Podgorica
tier: wanderer
