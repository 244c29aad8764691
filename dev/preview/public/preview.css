@font-face {
  font-family: Fraunces-SemiBold;
  src: url(/fonts/Fraunces-SemiBold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url(/fonts/PlusJakartaSans-Medium.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url(/fonts/PlusJakartaSans-Bold.ttf);
}
@font-face {
  font-family: IBMPlexMono-Medium;
  src: url(/fonts/IBMPlexMono-Medium.ttf);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--color-surface-muted);
  color: var(--color-text);
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#phone {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: var(--color-background);
}
#phone * {
  scrollbar-width: none;
}
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}
/* Fields draw their own focus state. */
#app :is(input, textarea) {
  outline: none;
}
/* react-native-web draws a Material 1 switch with a teal thumb. These rules give it the iOS shape. */
#app div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
#app div:has(> input[role='switch']) > div:first-of-type {
  height: 100%;
  border-radius: 16px !important;
}
#app div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: var(--color-paper) !important;
}
#app div:has(+ input[role='switch']:checked) {
  margin-left: -29px !important;
}
/* A browser scrolls an overflow: hidden container to reveal a focused field, which shifts a sheet. */
#app [role='dialog'] > div {
  overflow: clip !important;
}
#splash {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #173b2f;
}

#status-bar,
#home-indicator {
  position: absolute;
  left: 0;
  right: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
#status-bar {
  top: 0;
  height: var(--inset-top, 0);
  justify-content: space-between;
  padding: 0 36px;
}
#status-bar::before {
  content: '9:41';
  font: 15px PlusJakartaSans-Bold;
}
#status-bar::after {
  content: '';
  width: 24px;
  height: 12px;
  border-radius: 4px;
  background: white;
}
#home-indicator {
  bottom: 0;
  height: calc(var(--inset-bottom, 0px) * 0.6);
  justify-content: center;
}
#home-indicator::after {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.date-input {
  padding: 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: 14px;
  background: var(--color-surface);
  color: var(--color-text);
  font: 17px PlusJakartaSans-Medium;
}

#panel {
  display: none;
  flex-direction: column;
  gap: 10px;
  width: 280px;
  font: 13px/18px PlusJakartaSans-Medium;
}
#panel h1 {
  margin: 0;
  font: 24px Fraunces-SemiBold;
}
#panel p {
  margin: 0 0 6px;
  color: var(--color-text-secondary);
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
#panel label span {
  text-transform: capitalize;
}
#panel select {
  width: 150px;
  padding: 8px;
  border: 1px solid var(--color-border);
  border-radius: 10px;
  background: var(--color-surface);
  font: inherit;
}
#panel a {
  padding: 11px;
  border-radius: 20px;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-family: PlusJakartaSans-Bold;
  text-align: center;
  text-decoration: none;
}

@media (min-width: 780px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #202522,
      0 24px 60px #0005;
  }
  #panel {
    display: flex;
  }
}
