name: Chicago
countryCode: US
region: north-america
lat: 41.85
lon: -87.65
timezone: America/Chicago
tier: wanderer
