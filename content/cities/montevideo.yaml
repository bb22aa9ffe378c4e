name: Montevideo
countryCode: UY
region: south-america
lat: -34.903
lon: -56.188
timezone: America/Montevideo
tier: wanderer
