.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  overflow: hidden;
  background: #e4eaee;
  color: #0b2233;
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid #0b2233;
  border-radius: 48px;
  background: #fff;
  box-shadow: 0 24px 60px rgba(11, 34, 51, 0.3);
}

.panel {
  width: 380px;
  max-height: min(868px, 100%);
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel section {
  margin-bottom: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #fff;
}

.panel h2 {
  margin: 0 0 6px;
  font-size: 14px;
}

.panel p {
  margin: 4px 0;
  color: #526675;
}

.panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

.panel button,
.panel select,
.panel input:not([type='checkbox']) {
  padding: 4px 10px;
  border: 1px solid #d8e0e6;
  border-radius: 8px;
  background: #f2f5f7;
  color: inherit;
  font: inherit;
}

.panel input:focus-visible {
  outline: auto;
}

.panel button {
  margin: 2px 6px 2px 0;
  text-align: left;
  cursor: pointer;
}
