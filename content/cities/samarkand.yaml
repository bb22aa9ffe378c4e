name: Samarkand
countryCode: UZ
region: asia
lat: 39.654
lon: 66.96
timezone: Asia/Samarkand
tier: wanderer
