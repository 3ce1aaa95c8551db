@import '../fonts.css';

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

/* A phone shows no scrollbar track, selects no text on drag and outlines no text field. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

input,
textarea {
  outline: none;
}

/*
 * A desktop browser reports zero for env(safe-area-inset-*). react-native-safe-area-context reads
 * its insets from the padding of this hidden element.
 */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }

  /* Tablets and the smallest phones have a plain status bar. */
  @media (max-width: 359px), (min-width: 600px) and (min-height: 600px) {
    padding: 20px 0 0 !important;
  }
}

.player {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}
