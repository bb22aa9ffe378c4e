name: Toronto
countryCode: CA
region: north-america
lat: 43.7
lon: -79.416
timezone: America/Toronto
tier: wanderer
