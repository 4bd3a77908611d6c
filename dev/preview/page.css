@font-face {
  font-family: 'MPLUS1p-Regular';
  src: url('../../assets/fonts/MPLUS1p-Regular.ttf');
}
@font-face {
  font-family: 'MPLUS1p-Bold';
  src: url('../../assets/fonts/MPLUS1p-Bold.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: #cfd4e6;
}

#device {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

#notice {
  margin: 0;
  background: #000c29;
  color: #e5ecff;
  font: 11px/20px 'MPLUS1p-Regular';
  text-align: center;
}

/* The transform makes this the containing block of fixed-position toasts. */
#root {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
  transform: translateZ(0);
}

@media (min-width: 600px) {
  #device {
    width: 390px;
    height: min(844px, 96dvh);
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(0 12 41 / 30%);
  }
}
