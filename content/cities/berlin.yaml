name: Berlin
countryCode: DE
region: europe
lat: 52.524
lon: 13.411
timezone: Europe/Berlin
tier: free
