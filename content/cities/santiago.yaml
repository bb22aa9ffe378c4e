name: Santiago
countryCode: CL
region: south-america
lat: -33.457
lon: -70.648
timezone: America/Santiago
tier: wanderer
