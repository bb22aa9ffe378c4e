name: Hanoi
countryCode: VN
region: asia
lat: 21.024
lon: 105.841
timezone: Asia/Ho_Chi_Minh
tier: wanderer
