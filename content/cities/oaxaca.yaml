name: Oaxaca
countryCode: MX
region: north-america
lat: 17.065
lon: -96.724
timezone: America/Mexico_City
tier: wanderer
