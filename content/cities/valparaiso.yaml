name: Valparaíso
countryCode: CL
region: south-america
lat: -33.036
lon: -71.63
timezone: America/Santiago
tier: wanderer
