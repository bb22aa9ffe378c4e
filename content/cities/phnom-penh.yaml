name: Phnom Penh
countryCode: KH
region: asia
lat: 11.562
lon: 104.916
timezone: Asia/Phnom_Penh
tier: wanderer
