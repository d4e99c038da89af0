/* Makes the browser lay out and draw what a phone does natively. */

html {
  color-scheme: light dark;
  background: light-dark(#dcdad2, #000000);
}

#root {
  max-width: 440px;
  margin: 0 auto;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* The native stack's header insets its items. */
div:has(> div > [style*='max-width'] > h1) {
  padding-inline: 16px;
}

/* The size of the iOS switch. Its children are the track, the thumb and the input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 !important;
    background: #ffffff !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }
}
