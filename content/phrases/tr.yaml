# Turkish
- id: hello
  english: Hello
  local: Merhaba
- id: thanks
  english: Thank you
  local: Teşekkür ederim
- id: speak-english
  english: Do you speak English?
  local: İngilizce biliyor musunuz?
- id: table-for-one
  english: A table for one, please
  local: Tek kişilik bir masa, lütfen
- id: sit-here
  english: May I sit here?
  local: Buraya oturabilir miyim?
- id: recommend
  english: What do you recommend?
  local: Ne tavsiye edersiniz?
- id: allergy
  english: I’m allergic to…
  local: … alerjim var
- id: bill
  english: The bill, please
  local: Hesap, lütfen
- id: how-much
  english: How much is it?
  local: Ne kadar?
- id: toilet
  english: Where is the toilet?
  local: Tuvalet nerede?
- id: on-my-own
  english: I’m fine on my own
  local: Tek başıma iyiyim
- id: leave-me-alone
  english: Please leave me alone
  local: Lütfen beni rahat bırakın
- id: help
  english: Help!
  local: İmdat!
- id: call-police
  english: Call the police!
  local: Polis çağırın!
- id: doctor
  english: I need a doctor
  local: Doktora ihtiyacım var
