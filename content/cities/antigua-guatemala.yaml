name: Antigua Guatemala
countryCode: GT
region: central-america-caribbean
lat: 14.561
lon: -90.734
timezone: America/Guatemala
tier: wanderer
