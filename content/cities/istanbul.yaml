name: Istanbul
countryCode: TR
region: middle-east-caucasus
lat: 41.014
lon: 28.95
timezone: Europe/Istanbul
tier: free
