@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('/delete-account/display-font.ttf');
}
:root {
  --primary: #0b6bcb;
  --text: #0b2233;
  --text-secondary: #526675;
  --background: #f2f5f7;
  --surface: #ffffff;
  --border: #d8e0e6;
  --danger: #b3261e;
  --danger-background: #fce4e2;
  --success: #0b6b52;
  --success-background: #dcf2e9;
  --display-font: Nunito, ui-rounded, system-ui, sans-serif;
  --gutter: max(20px, 50vw - 240px);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 24px var(--gutter) 52px;
  background:
    radial-gradient(at 0 0, #fbe6c4, transparent 60%),
    radial-gradient(at 100% 30%, #a9d2f7, transparent 70%), #eef4f8;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font: 800 1.25rem var(--display-font);
}
.brand svg {
  display: block;
  width: 40px;
}
h1 {
  margin-bottom: 8px;
  font: 800 1.875rem/1.2 var(--display-font);
}
main {
  display: grid;
  gap: 12px;
  margin-top: -28px;
  padding: 0 var(--gutter);
}
footer {
  padding: 24px var(--gutter) 40px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}
a {
  color: var(--primary);
}
.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}
.tag {
  justify-self: start;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--success-background);
  color: var(--success);
  font-size: 0.875rem;
}
.tag.danger {
  background: var(--danger-background);
  color: var(--danger);
}
ul {
  display: grid;
  gap: 4px;
  padding-left: 20px;
}
label {
  font-weight: 600;
}
.field,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  font: inherit;
}
.field {
  border: 2px solid var(--border);
  border-radius: 17px;
  color: inherit;
}
.field.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}
.field[aria-invalid='true'] {
  border-color: var(--danger);
}
:focus-visible {
  outline: 3px solid #8dbdf2;
  outline-offset: 1px;
}
.confirmation {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  font-weight: 400;
}
.confirmation input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--danger);
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
button {
  border: 0;
  border-radius: 20px;
  background: var(--primary);
  color: var(--surface);
  font: 800 1.0625rem var(--display-font);
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
button.danger {
  background: var(--danger);
}
button.secondary {
  background: none;
  color: var(--primary);
}
.link-button {
  padding: 12px;
  font: 800 1.0625rem/1.5 var(--display-font);
  text-align: center;
  text-decoration: none;
}
