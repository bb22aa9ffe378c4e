name: Colombo
countryCode: LK
region: asia
lat: 6.935
lon: 79.849
timezone: Asia/Colombo
tier: wanderer
