name: Ljubljana
countryCode: SI
region: europe
lat: 46.051
lon: 14.505
timezone: Europe/Ljubljana
tier: wanderer
