name: Mendoza
countryCode: AR
region: south-america
lat: -32.891
lon: -68.827
timezone: America/Argentina/Mendoza
tier: wanderer
