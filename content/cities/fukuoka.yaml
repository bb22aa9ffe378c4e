name: Fukuoka
countryCode: JP
region: asia
lat: 33.6
lon: 130.417
timezone: Asia/Tokyo
tier: wanderer
