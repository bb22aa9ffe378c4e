name: Stockholm
countryCode: SE
region: europe
lat: 59.329
lon: 18.069
timezone: Europe/Stockholm
tier: wanderer
