name: Valletta
countryCode: MT
region: europe
lat: 35.899
lon: 14.514
timezone: Europe/Malta
tier: wanderer
