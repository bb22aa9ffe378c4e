name: Sydney
countryCode: AU
region: oceania
lat: -33.868
lon: 151.207
timezone: Australia/Sydney
tier: wanderer
