name: Dubai
countryCode: AE
region: middle-east-caucasus
lat: 25.077
lon: 55.309
timezone: Asia/Dubai
tier: wanderer
