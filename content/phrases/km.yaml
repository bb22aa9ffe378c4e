# Khmer
- id: hello
  english: Hello
  local: ជម្រាបសួរ
  romanised: Chum reap suor
- id: thanks
  english: Thank you
  local: អរគុណ
  romanised: Orkun
- id: speak-english
  english: Do you speak English?
  local: តើអ្នកចេះនិយាយភាសាអង់គ្លេសទេ?
  romanised: Tae neak cheh niyeay pheasaa anglais te?
- id: table-for-one
  english: A table for one, please
  local: សុំតុសម្រាប់ម្នាក់
  romanised: Som tok samrap mneak
- id: sit-here
  english: May I sit here?
  local: ខ្ញុំអង្គុយនៅទីនេះបានទេ?
  romanised: Khnhom angkuy nov ti nih baan te?
- id: recommend
  english: What do you recommend?
  local: តើអ្នកណែនាំអ្វី?
  romanised: Tae neak nae-noam avei?
- id: allergy
  english: I’m allergic to…
  local: ខ្ញុំមានប្រតិកម្មនឹង…
  romanised: Khnhom mean protekam neung…
- id: bill
  english: The bill, please
  local: សូមគិតលុយ
  romanised: Som kit luy
- id: how-much
  english: How much is it?
  local: ថ្លៃប៉ុន្មាន?
  romanised: Thlai ponmaan?
- id: toilet
  english: Where is the toilet?
  local: បន្ទប់ទឹកនៅឯណា?
  romanised: Bantup teuk nov ae naa?
- id: on-my-own
  english: I’m fine on my own
  local: ខ្ញុំនៅម្នាក់ឯងមិនអីទេ
  romanised: Khnhom nov mneak aeng min ei te
- id: leave-me-alone
  english: Please leave me alone
  local: សូមកុំរំខានខ្ញុំ
  romanised: Som kom romkhaan khnhom
- id: help
  english: Help!
  local: ជួយផង!
  romanised: Chuoy phong!
- id: call-police
  english: Call the police!
  local: ជួយហៅប៉ូលិសផង!
  romanised: Chuoy hav polis phong!
- id: doctor
  english: I need a doctor
  local: ខ្ញុំត្រូវការគ្រូពេទ្យ
  romanised: Khnhom trov kaa kru pet
