name: Hobart
countryCode: AU
region: oceania
lat: -42.879
lon: 147.329
timezone: Australia/Hobart
tier: wanderer
