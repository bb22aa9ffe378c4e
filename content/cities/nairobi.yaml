name: Nairobi
countryCode: KE
region: africa
lat: -1.283
lon: 36.817
timezone: Africa/Nairobi
tier: wanderer
