name: Beijing
countryCode: CN
region: asia
lat: 39.907
lon: 116.397
timezone: Asia/Shanghai
tier: wanderer
