name: Sarajevo
countryCode: BA
region: europe
lat: 43.849
lon: 18.356
timezone: Europe/Sarajevo
tier: wanderer
