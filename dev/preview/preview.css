@font-face {
  font-family: 'Fraunces';
  font-weight: 700;
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

* {
  text-rendering: geometricPrecision;
}

body {
  margin: 0;
  overflow: hidden;
  background: #dcd8cc;
}

/* The app, and each dialog that it opens, fill the phone. */
body > div {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  transform: translateZ(0);
}
body > div:empty {
  display: none;
}

input:focus,
textarea:focus {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

/* react-native-web paints its own colour on the thumb of a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  body > div,
  #panel {
    inset: max(16px, 50% - 422px) auto;
  }
  body > div {
    left: calc(50% - 384px);
    width: 390px;
    border-radius: 32px;
  }
  #panel {
    display: block;
    position: fixed;
    left: calc(50% + 40px);
    width: 344px;
    overflow-y: auto;
    font:
      13px/1.6 'Plus Jakarta Sans',
      sans-serif;
    color: #1a1d29;
  }
  #panel :is(h1, h2) {
    margin: 20px 0 6px;
    font: 700 18px Fraunces;
  }
  #panel h1 {
    font-size: 26px;
  }
  #panel p {
    margin: 4px 0;
    white-space: pre-line;
  }
  #panel code {
    padding: 2px 6px;
    border-radius: 6px;
    background: #f8f5ee;
    user-select: all;
  }
  #panel button {
    margin: 0 4px 6px 0;
    padding: 8px 12px;
    border: 0;
    border-radius: 20px;
    background: #2d4690;
    color: #fff;
    font: inherit;
    cursor: pointer;
  }
  #panel article {
    margin-bottom: 8px;
    padding: 12px;
    border-radius: 14px;
    background: #f8f5ee;
  }
}
