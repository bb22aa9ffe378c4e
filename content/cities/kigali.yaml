name: Kigali
countryCode: RW
region: africa
lat: -1.95
lon: 30.059
timezone: Africa/Kigali
tier: wanderer
