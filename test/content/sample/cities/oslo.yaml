name: Oslo
countryCode: NO
region: europe
lat: 59.913
lon: 10.746
timezone: Europe/Oslo
tier: wanderer
