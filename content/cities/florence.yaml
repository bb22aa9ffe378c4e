name: Florence
countryCode: IT
region: europe
lat: 43.779
lon: 11.246
timezone: Europe/Rome
tier: wanderer
