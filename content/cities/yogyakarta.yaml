name: Yogyakarta
countryCode: ID
region: asia
lat: -7.801
lon: 110.365
timezone: Asia/Jakarta
tier: wanderer
