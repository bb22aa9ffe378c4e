name: Phuket
countryCode: TH
region: asia
lat: 7.891
lon: 98.398
timezone: Asia/Bangkok
tier: wanderer
