name: Shanghai
countryCode: CN
region: asia
lat: 31.222
lon: 121.458
timezone: Asia/Shanghai
tier: wanderer
