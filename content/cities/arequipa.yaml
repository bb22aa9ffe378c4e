name: Arequipa
countryCode: PE
region: south-america
lat: -16.399
lon: -71.535
timezone: America/Lima
tier: wanderer
