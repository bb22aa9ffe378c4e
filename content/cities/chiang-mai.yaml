name: Chiang Mai
countryCode: TH
region: asia
lat: 18.79
lon: 98.985
timezone: Asia/Bangkok
tier: wanderer
