body {
  background: #d9e2ec;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  box-shadow: 0 0 40px rgb(23 59 108 / 20%);
}

/* As on a phone, a field of many lines grows with its text. */
textarea {
  field-sizing: content;
}
