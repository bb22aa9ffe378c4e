# What every city of a country shares. `language` names a file in phrases/, and `cities` lists exceptions to it.
# Emergency services: general, police, ambulance, fire and tourist (police).

AE:
  name: United Arab Emirates
  currency: AED
  language: ar-AE
  emergency: { police: 999, ambulance: 998, fire: 997 }

AL:
  name: Albania
  currency: ALL
  language: sq
  emergency: { general: 112, police: 129, ambulance: 127, fire: 128 }

AM:
  name: Armenia
  currency: AMD
  language: hy
  emergency: { general: 911, police: 102, ambulance: 103, fire: 101 }

AR:
  name: Argentina
  currency: ARS
  language: es-AR
  emergency: { general: 911, ambulance: 107, fire: 100 }

AT:
  name: Austria
  currency: EUR
  language: de
  emergency: { general: 112, police: 133, ambulance: 144, fire: 122 }

AU:
  name: Australia
  currency: AUD
  language: en-AU
  emergency: { general: 000 }

BA:
  name: Bosnia and Herzegovina
  currency: BAM
  language: bs
  emergency: { police: 122, ambulance: 124, fire: 123 }

BE:
  name: Belgium
  currency: EUR
  language: fr
  emergency: { general: 112, police: 101 }

BG:
  name: Bulgaria
  currency: EUR
  language: bg
  emergency: { general: 112 }

BR:
  name: Brazil
  currency: BRL
  language: pt-BR
  emergency: { police: 190, ambulance: 192, fire: 193 }

CA:
  name: Canada
  currency: CAD
  language: en-CA
  emergency: { general: 911 }
  cities:
    montreal: { language: fr-CA }

CH:
  name: Switzerland
  currency: CHF
  language: de-CH
  emergency: { general: 112, police: 117, ambulance: 144, fire: 118 }

CL:
  name: Chile
  currency: CLP
  language: es-419
  emergency: { police: 133, ambulance: 131, fire: 132 }

CN:
  name: China
  currency: CNY
  language: zh-CN
  emergency: { police: 110, ambulance: 120, fire: 119 }

CO:
  name: Colombia
  currency: COP
  language: es-419
  emergency: { general: 123 }

CR:
  name: Costa Rica
  currency: CRC
  language: es-419
  emergency: { general: 911 }

CU:
  name: Cuba
  currency: CUP
  language: es-419
  emergency: { police: 106, ambulance: 104, fire: 105 }

CZ:
  name: Czechia
  currency: CZK
  language: cs
  emergency: { general: 112 }

DE:
  name: Germany
  currency: EUR
  language: de
  emergency: { police: 110, ambulance: 112, fire: 112 }

DK:
  name: Denmark
  currency: DKK
  language: da
  emergency: { general: 112 }

EC:
  name: Ecuador
  currency: USD
  language: es-419
  emergency: { general: 911 }

EE:
  name: Estonia
  currency: EUR
  language: et
  emergency: { general: 112 }

EG:
  name: Egypt
  currency: EGP
  language: ar-EG
  emergency: { police: 122, ambulance: 123, fire: 180, tourist: 126 }

ES:
  name: Spain
  currency: EUR
  language: es-ES
  emergency: { general: 112 }
  cities:
    barcelona: { language: ca }

FI:
  name: Finland
  currency: EUR
  language: fi
  emergency: { general: 112 }

FR:
  name: France
  currency: EUR
  language: fr
  emergency: { general: 112, police: 17, ambulance: 15, fire: 18 }

GB:
  name: United Kingdom
  currency: GBP
  language: en-GB
  emergency: { general: 999 }
  cities:
    edinburgh: { language: en-GB-scotland }

GE:
  name: Georgia
  currency: GEL
  language: ka
  emergency: { general: 112 }

GH:
  name: Ghana
  currency: GHS
  language: en-GH
  emergency: { general: 112, police: 191, ambulance: 193, fire: 192 }

GR:
  name: Greece
  currency: EUR
  language: el
  emergency: { general: 112 }

GT:
  name: Guatemala
  currency: GTQ
  language: es-419
  emergency: { police: 110, ambulance: 123, fire: 122 }

HK:
  name: Hong Kong
  currency: HKD
  language: yue-HK
  emergency: { general: 999 }

HR:
  name: Croatia
  currency: EUR
  language: hr
  emergency: { general: 112 }

HU:
  name: Hungary
  currency: HUF
  language: hu
  emergency: { general: 112 }

ID:
  name: Indonesia
  currency: IDR
  language: id
  emergency: { police: 110, ambulance: 119, fire: 113 }

IE:
  name: Ireland
  currency: EUR
  language: en-IE
  emergency: { general: 112 }

IN:
  name: India
  currency: INR
  language: hi
  emergency: { general: 112 }

IS:
  name: Iceland
  currency: ISK
  language: is
  emergency: { general: 112 }

IT:
  name: Italy
  currency: EUR
  language: it
  emergency: { general: 112, ambulance: 118, fire: 115 }

JO:
  name: Jordan
  currency: JOD
  language: ar-JO
  emergency: { general: 911 }

JP:
  name: Japan
  currency: JPY
  language: ja
  emergency: { police: 110, ambulance: 119, fire: 119 }

KE:
  name: Kenya
  currency: KES
  language: sw
  emergency: { general: 999 }

KH:
  name: Cambodia
  currency: KHR
  language: km
  emergency: { police: 117, ambulance: 119, fire: 118 }

KR:
  name: South Korea
  currency: KRW
  language: ko
  emergency: { police: 112, ambulance: 119, fire: 119 }

LA:
  name: Laos
  currency: LAK
  language: lo
  emergency: { police: 1191, ambulance: 1195, fire: 1190 }

LK:
  name: Sri Lanka
  currency: LKR
  language: si
  emergency: { police: 119, ambulance: 1990, fire: 110 }

LT:
  name: Lithuania
  currency: EUR
  language: lt
  emergency: { general: 112 }

LV:
  name: Latvia
  currency: EUR
  language: lv
  emergency: { general: 112, police: 110, ambulance: 113 }

MA:
  name: Morocco
  currency: MAD
  language: ar-MA
  emergency: { police: 19, ambulance: 15, fire: 15 }

ME:
  name: Montenegro
  currency: EUR
  language: sr-Latn-ME
  emergency: { general: 112, police: 122, ambulance: 124, fire: 123 }

MT:
  name: Malta
  currency: EUR
  language: mt
  emergency: { general: 112 }

MX:
  name: Mexico
  currency: MXN
  language: es-419
  emergency: { general: 911 }

MY:
  name: Malaysia
  currency: MYR
  language: ms
  emergency: { general: 999 }

NL:
  name: Netherlands
  currency: EUR
  language: nl
  emergency: { general: 112 }

NO:
  name: Norway
  currency: NOK
  language: nb
  emergency: { police: 112, ambulance: 113, fire: 110 }

NP:
  name: Nepal
  currency: NPR
  language: ne
  emergency: { police: 100, ambulance: 102, fire: 101, tourist: 1144 }

NZ:
  name: New Zealand
  currency: NZD
  language: en-NZ
  emergency: { general: 111 }

OM:
  name: Oman
  currency: OMR
  language: ar-AE
  emergency: { general: 9999 }

PA:
  name: Panama
  currency: USD
  language: es-419
  emergency: { general: 911, police: 104, fire: 103 }

PE:
  name: Peru
  currency: PEN
  language: es-419
  emergency: { police: 105, ambulance: 106, fire: 116 }

PL:
  name: Poland
  currency: PLN
  language: pl
  emergency: { general: 112, police: 997, ambulance: 999, fire: 998 }

PT:
  name: Portugal
  currency: EUR
  language: pt-PT
  emergency: { general: 112 }

RO:
  name: Romania
  currency: RON
  language: ro
  emergency: { general: 112 }

RS:
  name: Serbia
  currency: RSD
  language: sr
  emergency: { police: 192, ambulance: 194, fire: 193 }

RW:
  name: Rwanda
  currency: RWF
  language: rw
  emergency: { general: 112 }

SE:
  name: Sweden
  currency: SEK
  language: sv
  emergency: { general: 112 }

SG:
  name: Singapore
  currency: SGD
  language: en-SG
  emergency: { police: 999, ambulance: 995, fire: 995 }

SI:
  name: Slovenia
  currency: EUR
  language: sl
  emergency: { general: 112, police: 113 }

SN:
  name: Senegal
  currency: XOF
  language: fr
  emergency: { police: 17, ambulance: 15, fire: 18 }

TH:
  name: Thailand
  currency: THB
  language: th
  emergency: { police: 191, ambulance: 1669, fire: 199, tourist: 1155 }

TR:
  name: Türkiye
  currency: TRY
  language: tr
  emergency: { general: 112 }

TW:
  name: Taiwan
  currency: TWD
  language: zh-TW
  emergency: { police: 110, ambulance: 119, fire: 119 }

TZ:
  name: Tanzania
  currency: TZS
  language: sw
  emergency: { general: 112 }

US:
  name: United States
  currency: USD
  language: en-US
  emergency: { general: 911 }

UY:
  name: Uruguay
  currency: UYU
  language: es-AR
  emergency: { general: 911 }

UZ:
  name: Uzbekistan
  currency: UZS
  language: uz
  emergency: { police: 102, ambulance: 103, fire: 101 }

VN:
  name: Vietnam
  currency: VND
  language: vi
  emergency: { police: 113, ambulance: 115, fire: 114 }

ZA:
  name: South Africa
  currency: ZAR
  language: en-ZA
  emergency: { general: 112, police: 10111, ambulance: 10177, fire: 10177 }
