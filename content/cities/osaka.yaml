name: Osaka
countryCode: JP
region: asia
lat: 34.694
lon: 135.502
timezone: Asia/Tokyo
tier: wanderer
