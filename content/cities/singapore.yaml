name: Singapore
countryCode: SG
region: asia
lat: 1.29
lon: 103.85
timezone: Asia/Singapore
tier: wanderer
