@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

html {
  background: #0d0d1a;
}

body {
  /* Makes the body the containing block of fixed-position modals. */
  contain: strict;
  margin: 0;
}

#root {
  display: flex;
}

#second-tab-notice {
  position: absolute;
  inset: 0;
  align-content: center;
  padding: 32px;
  color: #f5f5f5;
  font: 16px/1.5 Inter-Regular;
  text-align: center;
  /* After a reload, the previous page holds the storage lock for a moment. */
  animation: fade-in 0.2s 0.6s backwards;
}

#second-tab-notice h1 {
  font: 20px Inter-Bold;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* A desktop shows a phone-width column. The root element is sized because useSafeAreaFrame measures it. */
@media (min-width: 800px) {
  html {
    --column-height: min(100vh - 32px, 896px);
    width: 414px;
    height: var(--column-height);
    margin: calc((100vh - var(--column-height)) / 2) auto 0;
  }

  body {
    border-radius: 24px;
    box-shadow:
      0 0 0 6px #2a2a40,
      0 24px 80px #000;
  }
}
