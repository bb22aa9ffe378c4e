name: Mumbai
countryCode: IN
region: asia
lat: 19.073
lon: 72.883
timezone: Asia/Kolkata
tier: wanderer
