:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #1e1f22);
  --card: light-dark(#ffffff, #2b2d31);
  --fill: light-dark(#f6f5f3, #383a40);
  --border: light-dark(#e6e4e1, #3f4147);
  --field-border: light-dark(#8f8c88, #8b8f97);
  --text: light-dark(#1a1a1a, #f2f3f5);
  --secondary-text: light-dark(#666666, #b5bac1);
  --accent: #ef7725;
  --on-accent: #1a1a1a;
  --accent-text: light-dark(#b04a06, #ffa766);
  --accent-tint: light-dark(#ef77251f, #ef772529);
  --accent-border: #ef77254d;
  --success-text: light-dark(#047857, #5fdba7);
  --success-tint: light-dark(#e3f6ef, #25413c);
  --warning-text: light-dark(#92400e, #f0b232);
  --warning-tint: light-dark(#fdefd9, #463c2a);
  --error-text: light-dark(#b91c1c, #ff8a8d);
  --error-tint: light-dark(#fde8e8, #472f33);
  --shadow: 0 4px 14px #0000000d;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 0.875rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

h2 {
  font-size: 1.125rem;
  font-weight: 800;
}

a {
  color: var(--accent-text);
  font-weight: 700;
}

ul {
  list-style: none;
  padding: 0;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary-text);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
