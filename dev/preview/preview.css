@font-face {
  font-family: 'Fraunces';
  font-weight: 700;
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
  /* Otherwise Japanese is shaped in this face first, for nothing. */
  unicode-range: U+0-2FFF, U+FB00-FB06;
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

/* The faces that iOS and Android fall back to. Unnamed, one is searched for at every keystroke. */
body .font-text {
  font-family: 'Plus Jakarta Sans', 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif !important;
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

/* A phone's switch in place of react-native-web's: a track, then a thumb, then the input. */
[data-testid='switch'] {
  width: 48px !important;
  height: 28px !important;
}
[data-testid='switch'] > :first-child {
  height: 100% !important;
  border-radius: 14px !important;
}
[data-testid='switch'] > :nth-child(2) {
  width: 22px !important;
  height: 22px !important;
  margin: 3px !important;
  left: 0 !important;
  background-color: #fff !important;
}
[data-testid='switch']:has(> :checked) > :nth-child(2) {
  left: 20px !important;
}
[data-testid='switch']:not(:has(> :focus-visible)) > :nth-child(2) {
  box-shadow: none !important;
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  body {
    --columns: 1;
    --top: max(20px, 50vh - 422px);
    --left: calc(50% - 201px - var(--columns) * 183px);
  }
  body > div {
    inset: var(--top) auto;
    left: var(--left);
    width: 390px;
    border-radius: 36px;
  }
  #app {
    box-shadow:
      0 0 0 7px #1a1d29,
      0 18px 48px #1a1d2947;
  }
  /* The window's safe area is read from this element. It keeps titles clear of the corners. */
  body > div[style*='safe-area-inset'] {
    padding-top: calc(var(--top) + 12px) !important;
  }

  #panel {
    display: grid;
    grid-template-columns: repeat(var(--columns), 330px);
    align-content: start;
    gap: 24px 36px;
    position: fixed;
    inset: 0 0 0 calc(var(--left) + 438px);
    padding-block: calc(var(--top) + 8px);
    overflow: hidden auto;
    font:
      13px/1.5 'Plus Jakarta Sans',
      sans-serif;
    color: #4a4b55;
  }
  #panel :is(h1, h2) {
    margin: 0;
    font: 700 18px/32px Fraunces;
    color: #1a1d29;
  }
  #panel h1 {
    font-size: 26px;
  }
  #panel * + section {
    margin-top: 20px;
  }
  #panel p {
    margin: 2px 0 10px;
    white-space: pre-line;
  }
  #panel strong {
    display: block;
    font-weight: 600;
    color: #1a1d29;
  }
  #panel code {
    padding: 2px 6px;
    border-radius: 6px;
    background: #f8f5ee;
    color: #1a1d29;
    user-select: all;
  }
  #panel button {
    margin: 0 4px 6px 0;
    padding: 8px 11px;
    border: 0;
    border-radius: 20px;
    background: #2d4690;
    color: #fff;
    font: inherit;
    cursor: pointer;
  }
  #panel button:hover {
    filter: brightness(1.1);
  }
  #panel :is(article, button.login) {
    box-sizing: border-box;
    width: 100%;
    margin: 0 0 6px;
    padding: 10px 14px;
    border-radius: 14px;
    background: #f8f5ee;
    color: inherit;
    text-align: left;
    overflow-wrap: anywhere;
  }
  #panel [aria-current='true'] {
    box-shadow: inset 0 0 0 2px #2d4690;
  }
  #panel article code {
    background: #ffe7a0;
    font-size: 20px;
    letter-spacing: 2px;
  }
}

@media (min-width: 1180px) {
  body {
    --columns: 2;
  }
}
