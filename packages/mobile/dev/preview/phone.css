@import 'leaflet/dist/leaflet.css';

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

html,
body,
#app {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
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

/* A notch and a home bar, on the element that the safe-area library measures. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
  @media (max-height: 700px) {
    padding: 20px 0 0 !important;
  }
  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
    @media (max-width: 700px) {
      padding: 0 !important;
    }
  }
}

/* The thumb of a switch, which react-native-web paints teal. */
div:has(+ input[role='switch']) {
  background: white !important;
}

dialog {
  width: 250px;
  border: 0;
  border-radius: 16px;
  font: 14px Inter-Regular;
  text-align: center;
  h2 {
    font: 17px Inter-SemiBold;
  }
  form {
    display: flex;
    gap: 8px;
  }
  button {
    flex: 1;
    min-height: 44px;
    border: 0;
    border-radius: 10px;
    font: 15px Inter-SemiBold;
  }
}
