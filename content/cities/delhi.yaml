name: Delhi
countryCode: IN
region: asia
lat: 28.652
lon: 77.231
timezone: Asia/Kolkata
tier: wanderer
