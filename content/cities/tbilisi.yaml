name: Tbilisi
countryCode: GE
region: middle-east-caucasus
lat: 41.694
lon: 44.834
timezone: Asia/Tbilisi
tier: wanderer
