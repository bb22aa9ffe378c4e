name: Kuala Lumpur
countryCode: MY
region: asia
lat: 3.141
lon: 101.687
timezone: Asia/Kuala_Lumpur
tier: wanderer
