@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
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
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

/* A device has no scroll bar gutter, and its inputs have no focus ring or intrinsic width. */
* {
  scrollbar-width: none;
}
input,
textarea {
  min-width: 0;
  outline-style: none;
}

/* A multiline input grows with its text, as it does on a device. */
textarea {
  field-sizing: content;
}

/* In a browser only, Paper stretches its progress bar to the height of the parent. */
[data-testid='progress-bar'] {
  height: auto;
}
