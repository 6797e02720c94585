:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#d9d9df, #0e0e10);
}
iframe {
  width: 390px;
  height: min(844px, calc(100vh - 40px));
  border: 8px solid #3a3a3c;
  border-radius: 28px;
}
aside {
  display: grid;
  gap: 12px;
  width: 300px;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  border: 1px solid #8e8e93;
  border-radius: 8px;
}
legend {
  font-weight: 600;
}
label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
}
progress {
  width: 100%;
}
@media (max-width: 480px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
