name: Buenos Aires
countryCode: AR
region: south-america
lat: -34.613
lon: -58.377
timezone: America/Argentina/Buenos_Aires
tier: free
