name: Bangkok
countryCode: TH
region: asia
lat: 13.754
lon: 100.501
timezone: Asia/Bangkok
tier: free
