name: Mérida
countryCode: MX
region: north-america
lat: 20.975
lon: -89.617
timezone: America/Merida
tier: wanderer
