/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen must keep its size: at zero height, FlashList renders every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* In a desktop window the app keeps a phone's width. The transform also confines its dialogs. */
@media (min-width: 600px) {
  html {
    background: #5d3fd3;
  }

  body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
  }
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
