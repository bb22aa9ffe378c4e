name: New York
countryCode: US
region: north-america
lat: 40.714
lon: -74.006
timezone: America/New_York
tier: free
