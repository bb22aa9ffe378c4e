# Greek
- id: hello
  english: Hello
  local: Γεια σας
  romanised: Yia sas
- id: thanks
  english: Thank you
  local: Ευχαριστώ
  romanised: Efharistó
- id: speak-english
  english: Do you speak English?
  local: Μιλάτε αγγλικά;
  romanised: Miláte angliká?
- id: table-for-one
  english: A table for one, please
  local: Ένα τραπέζι για ένα άτομο, παρακαλώ
  romanised: Éna trapézi yia éna átomo, parakaló
- id: sit-here
  english: May I sit here?
  local: Μπορώ να καθίσω εδώ;
  romanised: Boró na kathíso edó?
- id: recommend
  english: What do you recommend?
  local: Τι προτείνετε;
  romanised: Ti protínete?
- id: allergy
  english: I’m allergic to…
  local: Έχω αλλεργία σε…
  romanised: Ého alleryía se…
- id: bill
  english: The bill, please
  local: Τον λογαριασμό, παρακαλώ
  romanised: Ton logariasmó, parakaló
- id: how-much
  english: How much is it?
  local: Πόσο κάνει;
  romanised: Póso káni?
- id: toilet
  english: Where is the toilet?
  local: Πού είναι η τουαλέτα;
  romanised: Pou íne i toualéta?
- id: on-my-own
  english: I’m fine on my own
  local: Είμαι καλά μόνος μου (man) / Είμαι καλά μόνη μου (woman)
  romanised: Íme kalá mónos mou (man) / Íme kalá móni mou (woman)
- id: leave-me-alone
  english: Please leave me alone
  local: Αφήστε με ήσυχο, παρακαλώ (man) / Αφήστε με ήσυχη, παρακαλώ (woman)
  romanised: Afíste me ísiho, parakaló (man) / Afíste me ísihi, parakaló (woman)
- id: help
  english: Help!
  local: Βοήθεια!
  romanised: Voíthia!
- id: call-police
  english: Call the police!
  local: Καλέστε την αστυνομία!
  romanised: Kaléste tin astinomía!
- id: doctor
  english: I need a doctor
  local: Χρειάζομαι γιατρό
  romanised: Hriázome yiatró
