name: Đà Nẵng
countryCode: VN
region: asia
lat: 16.068
lon: 108.221
timezone: Asia/Ho_Chi_Minh
tier: wanderer
