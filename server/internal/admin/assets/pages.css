.top-bar,
main {
  max-width: 68rem;
  margin: 0 auto;
  padding: 14px 18px;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

main {
  padding-bottom: 48px;
}

main > header {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-bottom: 4px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 800;
  text-decoration: none;
}

.tab-bar {
  display: flex;
  padding: 4px;
  border-radius: 22px;
}

.tab-bar a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 18px;
  color: var(--secondary-text);
  text-decoration: none;
}

.tab-bar a:hover {
  background: var(--fill);
}

.tab-bar a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent-text);
}

@media (width < 58rem) {
  html {
    scroll-padding-bottom: 96px;
  }

  main {
    padding-top: 4px;
    padding-bottom: 110px;
  }

  .tab-bar {
    position: fixed;
    z-index: 2;
    inset: auto 12px calc(12px + env(safe-area-inset-bottom));
  }

  .tab-bar a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: 7px 2px;
    font-size: 0.6875rem;
  }
}

.hero {
  display: grid;
  align-content: start;
  gap: 6px;
  min-height: 190px;
  padding: 20px 20px 16px;
  border-radius: 24px;
  background:
    url('sunset.svg') right bottom no-repeat,
    linear-gradient(110deg, #171a2b 30%, #2a2342 65%, #6b3340);
  color: #ffffff;
}

.hero strong {
  font-size: 2.875rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.hero.with-progress {
  grid-template-rows: auto auto 1fr;
  min-height: 200px;
}

.hero progress {
  align-self: end;
  margin-bottom: 2px;
  background: #ffffff33;
}

@media (width < 30rem) {
  .hero.with-progress {
    min-height: 256px;
  }
}

main.centered {
  align-content: center;
  max-width: 26rem;
  min-height: 100dvh;
  padding: 18px;
}

.coverage :is(th, td) {
  padding: 4px 3px;
  text-align: center;
}

.coverage thead th {
  padding-block: 10px;
}

.coverage th:first-child {
  padding-inline: 14px 10px;
  text-align: left;
}

.coverage :is(td, th):last-child {
  padding-right: 10px;
}

.coverage .pill {
  display: grid;
  place-items: center;
  min-width: 56px;
  min-height: 44px;
  padding: 0 6px;
  border-radius: 12px;
  text-decoration: none;
}

.coverage a.pill:hover {
  text-decoration: underline;
}

.coverage th a {
  display: grid;
  align-content: center;
  min-height: 44px;
  text-decoration: none;
}

.coverage small {
  display: block;
  font-size: 0.75rem;
  font-weight: 500;
}

.drop-zone {
  position: relative;
  border: 2px dashed var(--accent-border);
  border-radius: 24px;
}

.drop-zone.dragging {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop-zone input:focus-visible ~ .button {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.correction {
  flex-wrap: wrap;
  align-items: end;
}

.correction .row-text {
  flex: 1 1 16rem;
  align-self: center;
}

.correction form {
  display: flex;
  flex: 1 1 16rem;
  align-items: end;
  gap: 8px;
}

.correction .notice {
  flex-basis: 100%;
}

.correction .field {
  flex: 3;
  min-width: 0;
}

.correction .field.short {
  flex: 0 0 5.5rem;
}

.bar-chart {
  display: block;
  width: 100%;
  height: 140px;
  border-top: 1px solid var(--border);
  fill: var(--accent);
  /* The bars are drawn from the top left, today first. */
  rotate: 180deg;
}

.chart-axis {
  justify-content: space-between;
  margin-top: -6px;
  font-size: 0.75rem;
}
