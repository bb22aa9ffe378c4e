name: Brisbane
countryCode: AU
region: oceania
lat: -27.468
lon: 153.028
timezone: Australia/Brisbane
tier: wanderer
