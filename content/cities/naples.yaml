name: Naples
countryCode: IT
region: europe
lat: 40.852
lon: 14.268
timezone: Europe/Rome
tier: wanderer
