name: Montréal
countryCode: CA
region: north-america
lat: 45.509
lon: -73.588
timezone: America/Toronto
tier: wanderer
