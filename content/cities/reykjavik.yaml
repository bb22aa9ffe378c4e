name: Reykjavík
countryCode: IS
region: europe
lat: 64.135
lon: -21.895
timezone: Atlantic/Reykjavik
tier: wanderer
