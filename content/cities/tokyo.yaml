name: Tokyo
countryCode: JP
region: asia
lat: 35.69
lon: 139.692
timezone: Asia/Tokyo
tier: free
