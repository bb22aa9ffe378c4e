name: Johannesburg
countryCode: ZA
region: africa
lat: -26.202
lon: 28.044
timezone: Africa/Johannesburg
tier: wanderer
