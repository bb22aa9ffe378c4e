name: Panama City
countryCode: PA
region: central-america-caribbean
lat: 8.994
lon: -79.52
timezone: America/Panama
tier: wanderer
