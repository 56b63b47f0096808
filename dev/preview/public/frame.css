/* The page around the app: a toolbar on a narrow window, a phone outline on a wide one. */
:root {
  color-scheme: light dark;
  font-family: Inter_500Medium, system-ui, sans-serif;
}

body {
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100dvh;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* A phone draws no focus ring around a text field, and no scroll bar at rest. */
.phone input,
.phone textarea {
  outline: none;
}
.phone textarea {
  field-sizing: content;
}
.phone * {
  scrollbar-width: none;
}

.preview,
.phone,
.fill {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.preview {
  background: light-dark(#d9d9e0, #26262a);
}
.phone {
  overflow: clip;
  background: light-dark(#f2f2f7, #000);
}
.phone:has(.sheet) {
  background: light-dark(#bdbdc1, #000);
}

.panel {
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 8px;
  font-size: 11px;
  white-space: nowrap;
}
.panel strong {
  flex: 1;
  overflow: hidden;
}
.panel button {
  padding: 6px 8px;
  border-radius: 8px;
  background: light-dark(#fff, #3a3a3c);
}
.panel summary {
  cursor: pointer;
}
.scenarios {
  position: absolute;
  right: 0;
  display: grid;
  gap: 6px;
  padding: 12px;
  background: light-dark(#d9d9e0, #26262a);
}

@media (min-width: 700px) {
  .preview {
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }
  .phone {
    flex: none;
    box-sizing: border-box;
    width: 390px;
    height: min(844px, 100vh - 32px);
    padding-top: 20px;
    border-radius: 40px;
    box-shadow: 0 0 0 8px #111;
  }
  .panel {
    width: 230px;
    flex-direction: column;
    align-items: stretch;
    font-size: 13px;
  }
  .panel strong {
    flex: none;
    font-size: 20px;
  }
  .panel button {
    padding: 10px;
  }
  .scenarios {
    position: static;
    padding-inline: 0;
  }
}
