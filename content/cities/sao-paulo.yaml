name: São Paulo
countryCode: BR
region: south-america
lat: -23.547
lon: -46.636
timezone: America/Sao_Paulo
tier: wanderer
