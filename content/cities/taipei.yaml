name: Taipei
countryCode: TW
region: asia
lat: 25.048
lon: 121.532
timezone: Asia/Taipei
tier: wanderer
