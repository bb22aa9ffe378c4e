name: Siem Reap
countryCode: KH
region: asia
lat: 13.362
lon: 103.861
timezone: Asia/Phnom_Penh
tier: wanderer
