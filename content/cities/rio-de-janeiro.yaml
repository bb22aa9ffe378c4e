name: Rio de Janeiro
countryCode: BR
region: south-america
lat: -22.906
lon: -43.182
timezone: America/Sao_Paulo
tier: wanderer
