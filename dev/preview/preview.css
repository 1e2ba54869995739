@font-face {
  font-family: Figtree-Regular;
  src: url('../../mobile/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../../mobile/assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../mobile/assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../../mobile/assets/fonts/Figtree-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* A phone draws no scroll bars, and the app draws its own focus border on inputs. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * A phone keeps the layout of a covered screen. The stack's browser build sets `display: none`, so
 * FlashList measures each row as 0 high and then mounts every row.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
