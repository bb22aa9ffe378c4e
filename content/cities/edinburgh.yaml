name: Edinburgh
countryCode: GB
region: europe
lat: 55.952
lon: -3.196
timezone: Europe/London
tier: wanderer
