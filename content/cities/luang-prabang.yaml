name: Luang Prabang
countryCode: LA
region: asia
lat: 19.886
lon: 102.135
timezone: Asia/Vientiane
tier: wanderer
