AU:
  name: Australia
  currency: AUD
  language: en-AU
  emergency: { general: 000 }

NO:
  name: Norway
  currency: NOK
  language: nb
  emergency: { police: 112, ambulance: 113, fire: 110 }
