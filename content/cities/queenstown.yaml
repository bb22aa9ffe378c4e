name: Queenstown
countryCode: NZ
region: oceania
lat: -45.031
lon: 168.663
timezone: Pacific/Auckland
tier: wanderer
