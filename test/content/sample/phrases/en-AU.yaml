- id: hello
  english: Hello
  local: How ya going?
- id: thanks
  english: Thank you
  local: Ta
