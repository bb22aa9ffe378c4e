name: Cape Town
countryCode: ZA
region: africa
lat: -33.926
lon: 18.423
timezone: Africa/Johannesburg
tier: free
