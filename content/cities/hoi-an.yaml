name: Hội An
countryCode: VN
region: asia
lat: 15.879
lon: 108.335
timezone: Asia/Ho_Chi_Minh
tier: wanderer
