name: Melbourne
countryCode: AU
region: oceania
lat: -37.814
lon: 144.963
timezone: Australia/Melbourne
tier: free
