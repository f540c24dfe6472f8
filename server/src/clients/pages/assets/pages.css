/* The colors are those of the app's palettes. */
:root {
  color-scheme: light dark;
  --page: #f3f6fa;
  --card: #fff;
  --border: #d9e1eb;
  --text: #1c2a36;
  --muted: #566470;
  --header: #17488f;
  --on-header: #fff;
  --on-solid: #fff;
  --accent: #ffb627;
  --paper: #fff;
  --brand: #17488f;
  --success: #14692f;
  --warning: #7a4a00;
  --danger: #b3172b;
  --violet: #6135b0;
  --soft-neutral: #e8edf4;
  --soft-brand: #e4ecf9;
  --soft-success: #e2f4e7;
  --soft-warning: #fff2d6;
  --soft-danger: #fde9eb;
  --soft-violet: #efe8fb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0f16;
    --card: #17202b;
    --border: #2b3948;
    --text: #f1f4f8;
    --muted: #9aa8b5;
    --header: #14305c;
    --on-solid: #0a1220;
    --brand: #8db7f7;
    --success: #74d991;
    --warning: #ffd27a;
    --danger: #ff9aa5;
    --violet: #c4a8fa;
    --soft-neutral: #101822;
    --soft-brand: #172c4b;
    --soft-success: #12291b;
    --soft-warning: #2d2210;
    --soft-danger: #35151b;
    --soft-violet: #261c3d;
  }
}

.neutral {
  --tone: var(--muted);
  --soft: var(--soft-neutral);
}
.brand {
  --tone: var(--brand);
  --soft: var(--soft-brand);
}
.success {
  --tone: var(--success);
  --soft: var(--soft-success);
}
.warning {
  --tone: var(--warning);
  --soft: var(--soft-warning);
}
.danger {
  --tone: var(--danger);
  --soft: var(--soft-danger);
}
.violet {
  --tone: var(--violet);
  --soft: var(--soft-violet);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  --width: 480px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
body.wide {
  --width: 1080px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2 {
  margin-top: 8px;
  color: var(--muted);
  font-size: 0.8125rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
a {
  color: var(--brand);
}
b {
  font-weight: 600;
}
small,
dt {
  color: var(--muted);
  font-size: 0.875rem;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: var(--tone, currentColor);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  background: var(--header);
  color: var(--on-header);
}
header :is(a, small) {
  color: inherit;
}
header b {
  font-size: 1.25rem;
}
header a {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 44px;
}
.bar,
nav,
main {
  max-width: var(--width);
  margin: auto;
  padding: 12px 16px;
}
.bar {
  display: flex;
  gap: 16px;
  align-items: center;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  padding-block: 0;
}
nav a {
  border-bottom: 3px solid transparent;
  font-weight: 500;
  text-decoration: none;
}
nav a[aria-current='true'] {
  border-color: var(--accent);
}

main,
.stack {
  display: grid;
  gap: 12px;
  align-content: start;
}
.lines {
  display: grid;
  flex: 1;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}
.inline > .lines {
  flex-basis: 12.5rem;
}
.columns {
  display: grid;
  gap: 12px 16px;
}
.centered {
  justify-items: center;
  text-align: center;
}
.narrow {
  max-width: 480px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.summary {
  gap: 6px;
  padding-block: 24px;
}
.summary h1 {
  font-size: 1.75rem;
}
.summary p {
  font-size: 1.1875rem;
}
.summary svg {
  width: 72px;
  height: 72px;
  padding: 17px;
  border-radius: 50%;
  background: var(--soft);
}
.banner {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--soft);
  color: var(--tone);
}
.banner small {
  color: inherit;
}
.badge {
  max-width: 9.5rem;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--soft);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}

.rows {
  padding: 0;
  overflow: hidden;
  list-style: none;
}
.rows > * + * {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 52px;
  padding: 10px 16px;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
}
.row:has(> .end) {
  flex-wrap: wrap;
  row-gap: 4px;
}
.cells {
  flex-basis: 9rem;
}
.end {
  display: flex;
  flex: none;
  gap: 8px;
  justify-content: end;
}
dt {
  flex: 0 0 36%;
}
dd {
  white-space: pre-line;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.5rem, 1fr));
  gap: 8px;
}
.figure {
  display: grid;
  align-content: start;
  padding: 8px 12px;
  border-radius: 12px;
  text-decoration: none;
}
.figure b {
  color: var(--tone);
  font-size: 1.375rem;
}
.figure[aria-current='true'] {
  border-color: var(--tone);
  background: var(--soft);
}
a.row:is(:hover, :active),
a.figure:is(:hover, :active) {
  background: var(--soft-neutral);
}
img {
  max-width: 100%;
  max-height: 320px;
  border-radius: 12px;
  background: var(--paper);
}

form.inline {
  align-items: end;
}
label {
  display: grid;
  flex: 100 1 8.125rem;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 500;
}
input,
select,
.button {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
input,
select {
  width: 100%;
  font-weight: 400;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--soft-brand);
  color: var(--brand);
  font: inherit;
}
.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  padding-inline: 16px;
  border-color: var(--border);
  color: var(--brand);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-solid);
}
.button:is(:hover, :active) {
  filter: brightness(0.93);
}

@media (max-width: 759px) {
  .inline > .button {
    flex-grow: 1;
  }
}

@media (min-width: 760px) {
  .columns {
    grid-template-columns: 1fr 1fr;
  }
  .cells {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 16px;
    align-items: center;
  }
  .end {
    width: 12rem;
  }
  .badge {
    max-width: none;
  }
}
