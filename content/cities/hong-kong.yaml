name: Hong Kong
countryCode: HK
region: asia
lat: 22.278
lon: 114.175
timezone: Asia/Hong_Kong
tier: wanderer
