name: New Orleans
countryCode: US
region: north-america
lat: 29.955
lon: -90.075
timezone: America/Chicago
tier: wanderer
