name: San Diego
countryCode: US
region: north-america
lat: 32.716
lon: -117.165
timezone: America/Los_Angeles
tier: wanderer
