name: Cairo
countryCode: EG
region: africa
lat: 30.063
lon: 31.25
timezone: Africa/Cairo
tier: wanderer
