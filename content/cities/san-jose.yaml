name: San José
countryCode: CR
region: central-america-caribbean
lat: 9.933
lon: -84.083
timezone: America/Costa_Rica
tier: wanderer
