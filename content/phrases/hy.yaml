# Armenian
- id: hello
  english: Hello
  local: Բարև ձեզ
  romanised: Barev dzez
- id: thanks
  english: Thank you
  local: Շնորհակալություն
  romanised: Shnorhakalutyun
- id: speak-english
  english: Do you speak English?
  local: Անգլերեն խոսո՞ւմ եք
  romanised: Angleren khosum ek?
- id: table-for-one
  english: A table for one, please
  local: Սեղան մեկ հոգու համար, խնդրում եմ
  romanised: Seghan mek hogu hamar, khndrum em
- id: sit-here
  english: May I sit here?
  local: Կարո՞ղ եմ այստեղ նստել
  romanised: Karogh em aystegh nstel?
- id: recommend
  english: What do you recommend?
  local: Ի՞նչ խորհուրդ կտաք
  romanised: Inch khorhurd ktak?
- id: allergy
  english: I’m allergic to…
  local: Ես ալերգիա ունեմ …-ից
  romanised: Yes alergia unem …-its
- id: bill
  english: The bill, please
  local: Հաշիվը, խնդրում եմ
  romanised: Hashivë, khndrum em
- id: how-much
  english: How much is it?
  local: Ի՞նչ արժե
  romanised: Inch arzhe?
- id: toilet
  english: Where is the toilet?
  local: Որտե՞ղ է զուգարանը
  romanised: Vortegh e zugaranë?
- id: on-my-own
  english: I’m fine on my own
  local: Ինձ մենակ լավ է
  romanised: Indz menak lav e
- id: leave-me-alone
  english: Please leave me alone
  local: Խնդրում եմ, ինձ հանգիստ թողեք
  romanised: Khndrum em, indz hangist toghek
- id: help
  english: Help!
  local: Օգնեցե՛ք
  romanised: Ognetsek!
- id: call-police
  english: Call the police!
  local: Ոստիկանությո՛ւն կանչեք
  romanised: Vostikanutyun kanchek!
- id: doctor
  english: I need a doctor
  local: Ինձ բժիշկ է պետք
  romanised: Indz bzhishk e petk
