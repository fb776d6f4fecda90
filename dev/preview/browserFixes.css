/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen must keep its size: at zero height, FlashList renders every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
