name: Riga
countryCode: LV
region: europe
lat: 56.946
lon: 24.106
timezone: Europe/Riga
tier: wanderer
