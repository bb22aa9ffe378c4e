name: Lima
countryCode: PE
region: south-america
lat: -12.043
lon: -77.028
timezone: America/Lima
tier: wanderer
