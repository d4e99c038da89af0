/* The fonts are subsets with ASCII and common punctuation. See FONT_LICENSE.txt. */
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('bricolage-grotesque-700.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter-600.woff2');
}

/* The colours repeat the app's theme. */
:root {
  color-scheme: light dark;
  --background: #f6f5f1;
  --surface: #ffffff;
  --surface-muted: #eceae4;
  --surface-emphasis: #16170f;
  --border: #e2dfd7;
  --text: #16170f;
  --text-secondary: #62635a;
  --primary: #16170f;
  --on-primary: #ffffff;
  --accent: #d5f65b;
  --on-accent: #16170f;
  --success: #1b6e3c;
  --success-background: #dff3e3;
  --danger: #b92a1f;
  --title-font: 'Bricolage Grotesque', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f100c;
    --surface: #1b1c17;
    --surface-muted: #282a22;
    --surface-emphasis: #262b14;
    --border: #2f3129;
    --text: #f4f4ec;
    --text-secondary: #a6a89b;
    --primary: #d5f65b;
    --on-primary: #16170f;
    --success: #7fdc9c;
    --success-background: #16301f;
    --danger: #ff9285;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 38rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 16px 12px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  font: 700 1.125rem/1.5 var(--title-font);
}

mark {
  padding: 2px 6px;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 40px 0 24px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
}

footer a {
  padding: 13px 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

h1 {
  font: 700 2rem/1.1875 var(--title-font);
  letter-spacing: -0.02em;
}

h2 {
  font: 700 1.375rem/1.18 var(--title-font);
  letter-spacing: -0.01em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  color: inherit;
  font-weight: 600;
  text-underline-offset: 3px;
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.lead {
  margin-bottom: 12px;
  color: var(--text-secondary);
  font-size: 1rem;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

form + .card {
  margin-top: 20px;
}

.emphasis {
  border-color: transparent;
  background: var(--surface-emphasis);
  color: #ffffff;
}

.emphasis h2,
.emphasis ::marker {
  color: var(--accent);
}

label {
  display: block;
  margin-bottom: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  margin-bottom: 16px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

input::placeholder {
  color: var(--text-secondary);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.code {
  font: 700 2rem/1.1875 var(--title-font);
  letter-spacing: 0.25em;
  text-align: center;
}

.error {
  margin: -8px 0 16px;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}

.success {
  padding: 20px;
  border-radius: 20px;
  background: var(--success-background);
  color: var(--success);
  font-size: 1rem;
}

.success strong {
  color: inherit;
}

.button {
  display: block;
  width: 100%;
  padding: 14px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.danger {
  background: var(--danger);
  color: var(--on-primary);
}

.plain {
  background: none;
  color: var(--text-secondary);
}

.card + form {
  margin-top: 12px;
}
