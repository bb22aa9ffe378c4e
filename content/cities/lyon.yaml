name: Lyon
countryCode: FR
region: europe
lat: 45.748
lon: 4.847
timezone: Europe/Paris
tier: wanderer
