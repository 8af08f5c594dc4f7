/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

/* A phone draws no scroll bars, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
