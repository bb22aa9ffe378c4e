name: Ubud
countryCode: ID
region: asia
lat: -8.51
lon: 115.265
timezone: Asia/Makassar
tier: wanderer
