name: George Town
countryCode: MY
region: asia
lat: 5.411
lon: 100.335
timezone: Asia/Kuala_Lumpur
tier: wanderer
