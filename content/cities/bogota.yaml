name: Bogotá
countryCode: CO
region: south-america
lat: 4.61
lon: -74.082
timezone: America/Bogota
tier: wanderer
