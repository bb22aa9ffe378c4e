name: Salvador
countryCode: BR
region: south-america
lat: -12.971
lon: -38.511
timezone: America/Bahia
tier: wanderer
