name: Lisbon
countryCode: PT
region: europe
lat: 38.717
lon: -9.133
timezone: Europe/Lisbon
tier: free
