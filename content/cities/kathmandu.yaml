name: Kathmandu
countryCode: NP
region: asia
lat: 27.702
lon: 85.321
timezone: Asia/Kathmandu
tier: wanderer
