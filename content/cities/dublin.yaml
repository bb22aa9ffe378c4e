name: Dublin
countryCode: IE
region: europe
lat: 53.333
lon: -6.249
timezone: Europe/Dublin
tier: wanderer
