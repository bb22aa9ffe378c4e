name: Ho Chi Minh City
countryCode: VN
region: asia
lat: 10.823
lon: 106.63
timezone: Asia/Ho_Chi_Minh
tier: wanderer
