.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: #08090b;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.panel {
  display: none;
}

/* On a phone a covered screen keeps its size. Without that, its list would draw every row and lose its place. */
.phone [aria-hidden='true']:has(> * button) {
  display: flex !important;
  visibility: hidden;
}

.system-scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: #000a;
}
.system-sheet {
  display: grid;
  flex: 1;
  gap: 8px;
  padding: 20px;
  color: #111;
  background: #f4f4f4;
  border-radius: 16px 16px 0 0;
}
.system-sheet :is(h2, p) {
  margin: 0;
}
.system-sheet button {
  min-height: 44px;
  font: inherit;
}

@media (min-width: 760px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 40px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #2c313a;
    border-radius: 36px;
  }
  .panel {
    display: grid;
    gap: 8px;
    width: 260px;
    max-height: 100vh;
    overflow: auto;
    color: #d8d8dd;
    color-scheme: dark;
  }
  .panel :is(h2, p) {
    margin: 0;
    font-size: inherit;
  }
  .panel h2 {
    margin-top: 14px;
    color: #4bebd8;
  }
  .panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .panel :is(button, select) {
    padding: 5px 8px;
    font: inherit;
    color: inherit;
    background: #181b20;
    border: 1px solid #2c313a;
    border-radius: 8px;
  }
  .panel select {
    width: 180px;
  }
}
