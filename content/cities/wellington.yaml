name: Wellington
countryCode: NZ
region: oceania
lat: -41.287
lon: 174.776
timezone: Pacific/Auckland
tier: wanderer
