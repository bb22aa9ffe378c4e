name: Seoul
countryCode: KR
region: asia
lat: 37.566
lon: 126.978
timezone: Asia/Seoul
tier: wanderer
