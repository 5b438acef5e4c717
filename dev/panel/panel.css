/* A tab in the top margin, where no screen has a control. */
.dev-panel-toggle {
  position: fixed;
  top: 0;
  left: calc(50% - 28px);
  z-index: 2;
  width: 56px;
  height: 8px;
  border-radius: 0 0 6px 6px;
  background: #8888;
}

.dev-panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 1;
  width: 290px;
  padding: 20px 16px;
  overflow-y: auto;
  background: #20242b;
  color: #f0f2f5;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.dev-panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin-bottom: 18px;
}

.dev-panel legend {
  margin-bottom: 6px;
  font-weight: 700;
}

.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel :is(button, select, input) {
  padding: 4px 8px;
  border-radius: 6px;
  background: #3a414d;
}

.dev-panel :is(select, input) {
  max-width: 140px;
}
