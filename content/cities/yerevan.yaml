name: Yerevan
countryCode: AM
region: middle-east-caucasus
lat: 40.181
lon: 44.514
timezone: Asia/Yerevan
tier: wanderer
