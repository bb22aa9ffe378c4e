name: Amman
countryCode: JO
region: middle-east-caucasus
lat: 31.955
lon: 35.945
timezone: Asia/Amman
tier: wanderer
