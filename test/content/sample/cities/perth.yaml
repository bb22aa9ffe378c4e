name: Perth
countryCode: AU
region: oceania
lat: -31.952
lon: 115.861
timezone: Australia/Perth
tier: wanderer
