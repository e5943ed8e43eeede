/* The fonts that a phone build links, and a page that behaves like a screen. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

body > main {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

/* The system bars lie above modals. */
body > aside {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  pointer-events: none;
}
