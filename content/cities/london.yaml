name: London
countryCode: GB
region: europe
lat: 51.509
lon: -0.126
timezone: Europe/London
tier: wanderer
