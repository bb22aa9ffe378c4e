name: Havana
countryCode: CU
region: central-america-caribbean
lat: 23.133
lon: -82.383
timezone: America/Havana
tier: wanderer
