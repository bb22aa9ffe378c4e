name: Quito
countryCode: EC
region: south-america
lat: -0.23
lon: -78.525
timezone: America/Guayaquil
tier: wanderer
