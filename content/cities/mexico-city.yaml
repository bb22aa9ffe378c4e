name: Mexico City
countryCode: MX
region: north-america
lat: 19.428
lon: -99.128
timezone: America/Mexico_City
tier: free
