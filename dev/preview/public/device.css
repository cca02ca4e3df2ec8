html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars that take up space nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

.street-map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.system-dialog {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 24px;
  border: 0;
  border-radius: 28px 28px 0 0;
  background: #202124;
  color: #e8eaed;
  color-scheme: dark;
  font:
    15px/1.5 system-ui,
    'Mukta-Regular';
  overflow-wrap: anywhere;

  &::backdrop {
    background: #0009;
  }

  form {
    display: grid;
    gap: 16px;
  }

  h2 {
    font-size: 20px;
    font-weight: 600;
  }

  p {
    white-space: pre-wrap;
  }

  a {
    color: #a8c7fa;
    text-decoration: underline;
  }

  img {
    max-height: 45vh;
    margin: auto;
    border-radius: 12px;
  }

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 8px 24px;
  }

  dt {
    color: #bdc1c6;
  }

  input {
    padding: 12px;
    border-radius: 8px;
    background: #3c4043;
  }

  footer {
    display: flex;
    justify-content: flex-end;
    gap: 8px;
  }

  button {
    min-height: 48px;
    padding: 0 24px;
    border-radius: 24px;
    color: #a8c7fa;
    font-weight: 600;
  }

  button:last-child {
    background: #a8c7fa;
    color: #062e6f;
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* On a phone, Text in a row overflows unless it has the class shrink or flex-1. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
