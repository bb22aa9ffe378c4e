name: Thessaloniki
countryCode: GR
region: europe
lat: 40.644
lon: 22.931
timezone: Europe/Athens
tier: wanderer
