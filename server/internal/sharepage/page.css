:root {
  --background: #ffffff;
  --backdrop: #f6f5f3;
  --card: #ffffff;
  --border: #e6e4e1;
  --text: #1a1a1a;
  --secondary-text: #666666;
  --accent: #ef7725;
  --accent-text: #b04a06;
  --accent-tint: rgb(239 119 37 / 12%);
  --accent-border: rgb(239 119 37 / 30%);
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e1f22;
    --backdrop: #141517;
    --card: #2b2d31;
    --border: #3f4147;
    --text: #f2f3f5;
    --secondary-text: #b5bac1;
    --accent-text: #ffa766;
    --accent-tint: rgb(239 119 37 / 16%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    500 0.875rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  background: var(--background);
}
ul {
  list-style: none;
}
strong {
  display: block;
  color: var(--text);
}

header {
  position: relative;
}
.scene svg {
  display: block;
  width: 100%;
  height: auto;
}
.brand {
  position: absolute;
  top: 14px;
  left: 18px;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 12px 6px 6px;
  border-radius: 14px;
  background: var(--card);
  font-size: 0.9375rem;
  font-weight: 800;
}
.sheet {
  position: relative;
  margin-top: -22px;
  padding: 22px 18px 28px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}

.eyebrow,
h2 {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.eyebrow {
  margin-bottom: 4px;
  color: var(--accent-text);
}
h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
h2 {
  margin: 22px 0 8px;
  color: var(--secondary-text);
}
.subtitle,
.message,
.hint,
li,
footer {
  color: var(--secondary-text);
}
.subtitle {
  margin-top: 6px;
}
.subtitle span {
  display: block;
}
.message {
  margin: 10px 0 20px;
  font-size: 0.9375rem;
}
.hint,
footer {
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}
.hint {
  margin-top: 8px;
}
footer {
  margin-top: 20px;
}

.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 5%);
}
.figures {
  display: flex;
  margin: 16px 0 12px;
  padding: 12px 0;
  text-align: center;
}
.figures li {
  flex: 1;
}
.figures li + li {
  border-left: 1px solid var(--border);
}
.figures strong {
  font-size: 1.125rem;
  font-weight: 800;
}
.rows li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
}
.rows li + li {
  border-top: 1px solid var(--border);
}
.rows strong {
  font-size: 0.9375rem;
}
.rows svg {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 11px;
  border-radius: 14px;
  background: var(--accent-tint);
  fill: none;
  stroke: var(--accent-text);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.about {
  margin-top: 16px;
  padding: 14px;
  border-color: var(--accent-border);
  background: var(--accent-tint);
  box-shadow: none;
}
.about h2 {
  margin: 0 0 4px;
  color: var(--text);
  font-size: 0.9375rem;
  letter-spacing: 0;
  text-transform: none;
}
.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: 12px;
}

.button {
  display: grid;
  flex: 1 1 0;
  place-items: center;
  min-height: 52px;
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #1a1a1a;
  font-size: 1rem;
}
.button:active {
  opacity: 0.85;
}
.button:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

@media (min-width: 560px) {
  body {
    padding: 32px;
    background: var(--backdrop);
  }
  main {
    max-width: 460px;
    margin: auto;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 24px;
  }
}
