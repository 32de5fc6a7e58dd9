@font-face {
  font-family: Rubik-Regular;
  src: url(../assets/fonts/Rubik-Regular.ttf);
}
@font-face {
  font-family: Rubik-Medium;
  src: url(../assets/fonts/Rubik-Medium.ttf);
}
@font-face {
  font-family: Rubik-Bold;
  src: url(../assets/fonts/Rubik-Bold.ttf);
}
@font-face {
  font-family: Caveat-SemiBold;
  src: url(../assets/fonts/Caveat-SemiBold.ttf);
}

html {
  scrollbar-width: none;
}
body {
  margin: 0;
  background: #d9d5cb;
  color: #16233a;
  font:
    14px/1.45 Rubik-Regular,
    sans-serif;
  font-synthesis: none;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
}

/* A narrow window is the phone's screen, and the panel opens over it from a tab in the status bar. */
#phone {
  position: relative;
  display: flex;
  width: 100vw;
  height: 100vh;
  overflow: clip;
  user-select: none;
}
#phone * {
  scrollbar-width: none;
}
/* A browser scrolls a clipping box to reach a focused control. A phone does not. */
#phone [style*='overflow'] {
  overflow: clip !important;
}
#phone svg {
  flex-shrink: 0;
}
#phone :is(input, textarea) {
  outline: none;
}
#panel-toggle {
  position: fixed;
  top: 0;
  right: 12px;
  z-index: 2;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #16233a;
  color: #fffdf8;
  font: inherit;
  font-size: 12px;
  cursor: pointer;
}
@media (width < 720px) {
  #panel {
    position: fixed;
    inset: 0 0 0 auto;
    z-index: 1;
    padding: 24px 16px;
    overflow-y: auto;
    background: #d9d5cb;
  }
  #panel-toggle[aria-expanded='false'] + #panel {
    display: none;
  }
}
@media (width >= 720px) {
  #panel-toggle {
    display: none;
  }
  #root {
    padding: 24px;
  }
  #panel {
    box-sizing: border-box;
    max-height: max(568px, 100vh - 48px);
    overflow-y: auto;
  }
  #phone {
    width: 390px;
    height: clamp(568px, 100vh - 48px, 844px);
    border-radius: 40px;
    box-shadow:
      0 0 0 8px #16233a,
      0 16px 40px rgb(0 0 0 / 30%);
  }
}

#panel {
  width: 250px;
}
#panel h1,
#panel h2 {
  margin: 16px 0 6px;
  font:
    15px Rubik-Bold,
    sans-serif;
}
#panel h1 {
  margin-top: 0;
  font-size: 20px;
}
#panel p {
  margin: 6px 0;
}
#panel label {
  display: flex;
  gap: 6px;
  padding: 4px 0;
}
#panel button,
dialog button {
  display: block;
  width: 100%;
  margin: 6px 0;
  padding: 10px;
  border: 1px solid #8a857a;
  border-radius: 10px;
  background: #fffdf8;
  color: #16233a;
  font: inherit;
  cursor: pointer;
}
