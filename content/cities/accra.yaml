name: Accra
countryCode: GH
region: africa
lat: 5.556
lon: -0.197
timezone: Africa/Accra
tier: wanderer
