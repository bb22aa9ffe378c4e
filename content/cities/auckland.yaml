name: Auckland
countryCode: NZ
region: oceania
lat: -36.849
lon: 174.763
timezone: Pacific/Auckland
tier: wanderer
