name: Busan
countryCode: KR
region: asia
lat: 35.102
lon: 129.03
timezone: Asia/Seoul
tier: wanderer
