name: Funchal
countryCode: PT
region: europe
lat: 32.666
lon: -16.925
timezone: Atlantic/Madeira
tier: wanderer
