name: Dakar
countryCode: SN
region: africa
lat: 14.694
lon: -17.444
timezone: Africa/Dakar
tier: wanderer
