name: Prague
countryCode: CZ
region: europe
lat: 50.088
lon: 14.421
timezone: Europe/Prague
tier: wanderer
