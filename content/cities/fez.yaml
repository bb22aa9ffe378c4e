name: Fez
countryCode: MA
region: africa
lat: 34.033
lon: -5.0
timezone: Africa/Casablanca
tier: wanderer
