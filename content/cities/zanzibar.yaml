name: Zanzibar
countryCode: TZ
region: africa
lat: -6.164
lon: 39.198
timezone: Africa/Dar_es_Salaam
tier: wanderer
