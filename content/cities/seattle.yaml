name: Seattle
countryCode: US
region: north-america
lat: 47.606
lon: -122.332
timezone: America/Los_Angeles
tier: wanderer
