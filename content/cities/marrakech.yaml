name: Marrakech
countryCode: MA
region: africa
lat: 31.634
lon: -8.0
timezone: Africa/Casablanca
tier: wanderer
