/* The app's look (LOOK.md): flat, ruled and squared off. */
@font-face {
  font-family: Mono;
  src: url(/mono.woff2) format('woff2');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --ground: #fff;
  --panel: #f1f0eb;
  --rule: #cfcdc4;
  --edge: #77756d;
  --text: #121210;
  --muted: #4a4943;
  --accent: #00456b;
  --good: #0a5423;
  --warn: #664000;
  --bad: #961400;
  --tx: #94005a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000;
    --panel: #17120c;
    --rule: #3a3024;
    --edge: #7d6c55;
    --text: #e3cfb0;
    --muted: #a8957a;
    --accent: #e0ad5c;
    --good: #93bd72;
    --warn: #f09a2e;
    --bad: #ff7a5c;
    --tx: #f563a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.45 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: var(--panel);
  border-bottom: 1px solid var(--rule);
}
nav,
main {
  max-width: 40rem;
  margin: auto;
  padding-inline: 16px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
}
nav a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 52px;
}
nav .brand {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
main {
  padding-block: 20px 48px;
}
main,
section,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
section {
  margin-top: 16px;
}

h1 {
  font-size: 1.25rem;
}
h2 {
  padding-bottom: 4px;
  border-bottom: 1px solid var(--rule);
  font-size: 1rem;
}
a {
  color: var(--accent);
}
code,
.mono {
  font-family: Mono, ui-monospace, monospace;
}
code {
  font-size: 0.875rem;
}
.command {
  padding: 12px;
  border-radius: 4px;
  background: var(--panel);
  user-select: all;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.notice {
  padding: 12px;
  border-left: 4px solid var(--good);
  background: var(--panel);
}
.error {
  color: var(--bad);
  font-size: 0.875rem;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.tag {
  flex: none;
  padding: 0 6px;
  border: 1px solid;
  border-radius: 4px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
}
.tag.good {
  color: var(--good);
}
.tag.warn {
  color: var(--warn);
}
.tag.tx {
  border-color: var(--tx);
  background: var(--tx);
  color: var(--ground);
}

ul {
  margin-top: -12px;
  padding: 0;
  list-style: none;
}
li {
  padding-block: 8px;
}
li + li {
  border-top: 1px solid var(--rule);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
.row > :first-child {
  flex: 1 1 8rem;
}
a.row {
  color: inherit;
  text-decoration: none;
}
a.row::after {
  width: 9px;
  height: 9px;
  margin-inline: 4px;
  border: solid var(--accent);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
  content: '';
}
.choices {
  display: flex;
  flex: 1 1 19rem;
  flex-wrap: wrap;
  gap: 8px;
}
.choices > * {
  flex: 1 1 auto;
}

table {
  width: 100%;
  margin-top: -8px;
  border-collapse: collapse;
  font-size: 0.875rem;
  overflow-wrap: normal;
}
th {
  color: var(--muted);
  font-weight: 400;
}
th,
td {
  padding-block: 6px;
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--rule);
}
tr > :last-child {
  text-align: right;
  white-space: nowrap;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
label {
  font-size: 0.875rem;
  font-weight: 600;
}
input,
select,
button,
.button {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: 4px;
  background: var(--ground);
  color: inherit;
  font: inherit;
}
input,
select {
  width: 100%;
}
input[aria-invalid='true'],
select[aria-invalid='true'] {
  border-color: var(--bad);
}
button,
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:active,
.button:active,
a.row:active {
  opacity: 0.6;
}
.primary,
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--ground);
}
.danger {
  color: var(--bad);
}
.primary.danger {
  border-color: var(--bad);
  background: var(--bad);
  color: var(--ground);
}
