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

/*
 * A covered screen keeps its layout on a phone, but has `display: none` here. FlashList would then
 * measure every row as 0 px high, and mount all rows of a long diary or feed.
 */
div[style*='display: none']:has([data-testid='entry-row'], article) {
  display: flex !important;
  visibility: hidden;
}
