name: Vancouver
countryCode: CA
region: north-america
lat: 49.25
lon: -123.119
timezone: America/Vancouver
tier: wanderer
