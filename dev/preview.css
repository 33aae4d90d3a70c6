html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: system-ui, sans-serif;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* A phone breaks a word that is wider than its container, and does not shrink the icon beside it. */
body [dir='auto'] {
  overflow-wrap: anywhere;
}
svg {
  flex-shrink: 0;
}

@media (min-width: 600px) {
  html {
    background: light-dark(#c9d3df, #05090f);
  }

  body {
    width: 390px;
    height: min(844px, 96vh);
    margin: auto;
    border-radius: 32px;
    /* Clips to the frame, and makes it the containing block of fixed-position modals. */
    contain: paint;
  }
}

.toast {
  position: fixed;
  z-index: 10000;
  top: 10px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 24px;
  background: light-dark(#0e1b2a, #f1f5fa);
  color: light-dark(#fff, #0b1420);
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
  pointer-events: none;
}

dialog {
  width: 248px;
  padding: 20px 16px 4px;
  border: 0;
  border-radius: 20px;
  text-align: center;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: #0007;
}
dialog p {
  font-size: 15px;
  white-space: pre-line;
}
dialog button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-top: 1px solid #8884;
  outline: none;
  background: none;
  font: inherit;
  font-weight: 600;
}
dialog button.destructive {
  color: light-dark(#b3121b, #ff8f8f);
}

.date-picker {
  min-height: 48px;
  font: inherit;
}
