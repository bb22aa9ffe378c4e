- id: hello
  english: Hello
  local: Hei
