name: Muscat
countryCode: OM
region: middle-east-caucasus
lat: 23.584
lon: 58.408
timezone: Asia/Muscat
tier: wanderer
