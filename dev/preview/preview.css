.preview {
  flex: 1;
  overflow: auto;
  scrollbar-width: none;
  background: #d9e1eb;
}
.phone {
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow: clip;
  contain: paint;
}
/* A phone draws no focus ring inside a field's frame. */
.phone :is(input, textarea) {
  outline: none;
}
/* react-native-web ignores thumbColor while a switch is on. */
.phone div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
.panel {
  display: grid;
  gap: 16px;
  align-content: start;
  padding: 16px;
  font:
    14px Roboto-Regular,
    sans-serif;
  color: #1c2a36;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 0;
  border: 1px solid #9aa8b5;
  border-radius: 12px;
  overflow-wrap: anywhere;
}
.panel legend {
  font-family: Roboto-Bold, sans-serif;
}
.panel label,
.panel p,
.panel form {
  display: flex;
  gap: 8px;
  align-items: center;
  width: 100%;
  margin: 0;
}
.panel button,
.panel select,
.panel input {
  padding: 6px 10px;
  border: 1px solid #9aa8b5;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}

@media (min-width: 800px) {
  .preview {
    display: flex;
    gap: 24px;
    align-items: center;
    justify-content: center;
  }
  .phone {
    width: 390px;
    height: min(844px, 100vh - 24px);
    border: 4px solid #1c2a36;
    border-radius: 28px;
  }
  .panel {
    width: 360px;
    max-height: calc(100vh - 32px);
    overflow: auto;
  }
}
