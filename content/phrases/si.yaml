# Sinhala
- id: hello
  english: Hello
  local: ආයුබෝවන්
  romanised: Aayubowan
- id: thanks
  english: Thank you
  local: ස්තුතියි
  romanised: Sthuthiyi
- id: speak-english
  english: Do you speak English?
  local: ඔයා ඉංග්‍රීසි කතා කරනවද?
  romanised: Oyaa ingreesi kathaa karanawada?
- id: table-for-one
  english: A table for one, please
  local: එක්කෙනෙකුට මේසයක් ඕනේ
  romanised: Ekkenekuta mesayak one
- id: sit-here
  english: May I sit here?
  local: මම මෙතන වාඩි වෙන්නද?
  romanised: Mama methana waadi wennada?
- id: recommend
  english: What do you recommend?
  local: මෙහේ හොඳම දේ මොකක්ද?
  romanised: Mehe hondama de mokakda?
- id: allergy
  english: I’m allergic to…
  local: මට … ඇලජික්
  romanised: Mata … alajik
- id: bill
  english: The bill, please
  local: කරුණාකරලා බිල දෙන්න
  romanised: Karunaakaralaa bila denna
- id: how-much
  english: How much is it?
  local: මේක කීයද?
  romanised: Meka keeyada?
- id: toilet
  english: Where is the toilet?
  local: වැසිකිළිය කොහෙද?
  romanised: Wesikiliya koheda?
- id: on-my-own
  english: I’m fine on my own
  local: මට තනියම ඉන්න පුළුවන්
  romanised: Mata thaniyama inna puluwan
- id: leave-me-alone
  english: Please leave me alone
  local: කරුණාකරලා මට කරදර කරන්න එපා
  romanised: Karunaakaralaa mata karadara karanna epaa
- id: help
  english: Help!
  local: උදව් කරන්න!
  romanised: Udaw karanna!
- id: call-police
  english: Call the police!
  local: පොලීසියට කතා කරන්න!
  romanised: Poleesiyata kathaa karanna!
- id: doctor
  english: I need a doctor
  local: මට දොස්තර කෙනෙක් ඕනේ
  romanised: Mata dosthara kenek one
