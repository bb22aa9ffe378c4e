name: Cartagena
countryCode: CO
region: south-america
lat: 10.4
lon: -75.514
timezone: America/Bogota
tier: wanderer
