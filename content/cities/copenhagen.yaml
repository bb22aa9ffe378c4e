name: Copenhagen
countryCode: DK
region: europe
lat: 55.676
lon: 12.566
timezone: Europe/Copenhagen
tier: wanderer
