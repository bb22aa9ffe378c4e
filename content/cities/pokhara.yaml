name: Pokhara
countryCode: NP
region: asia
lat: 28.267
lon: 83.969
timezone: Asia/Kathmandu
tier: wanderer
