name: Medellín
countryCode: CO
region: south-america
lat: 6.252
lon: -75.564
timezone: America/Bogota
tier: wanderer
