name: Kyoto
countryCode: JP
region: asia
lat: 35.021
lon: 135.754
timezone: Asia/Tokyo
tier: wanderer
