name: Jaipur
countryCode: IN
region: asia
lat: 26.92
lon: 75.788
timezone: Asia/Kolkata
tier: wanderer
