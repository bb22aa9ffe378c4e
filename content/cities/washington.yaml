name: Washington
countryCode: US
region: north-america
lat: 38.895
lon: -77.036
timezone: America/New_York
tier: wanderer
