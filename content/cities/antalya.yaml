name: Antalya
countryCode: TR
region: middle-east-caucasus
lat: 36.908
lon: 30.696
timezone: Europe/Istanbul
tier: wanderer
