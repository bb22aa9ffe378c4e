name: Chengdu
countryCode: CN
region: asia
lat: 30.667
lon: 104.067
timezone: Asia/Shanghai
tier: wanderer
