/* Makes the browser's controls look and behave as a phone's do without styles. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
