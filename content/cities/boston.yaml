name: Boston
countryCode: US
region: north-america
lat: 42.358
lon: -71.06
timezone: America/New_York
tier: wanderer
