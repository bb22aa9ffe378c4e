name: Cusco
countryCode: PE
region: south-america
lat: -13.523
lon: -71.967
timezone: America/Lima
tier: wanderer
