name: Luxor
countryCode: EG
region: africa
lat: 25.699
lon: 32.642
timezone: Africa/Cairo
tier: wanderer
