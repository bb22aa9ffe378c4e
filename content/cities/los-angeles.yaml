name: Los Angeles
countryCode: US
region: north-america
lat: 34.052
lon: -118.244
timezone: America/Los_Angeles
tier: wanderer
