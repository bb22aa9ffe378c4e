name: San Francisco
countryCode: US
region: north-america
lat: 37.775
lon: -122.419
timezone: America/Los_Angeles
tier: wanderer
