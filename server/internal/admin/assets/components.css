.card {
  background: var(--card);
  border: 1px solid var(--border);
  border-radius: 20px;
  box-shadow: var(--shadow);
}

.padded {
  padding: 14px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.section-label {
  margin: 12px 0 -4px 2px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.compact {
  min-height: 44px;
  padding: 0 14px;
  border-radius: 14px;
  font-size: 0.875rem;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button.destructive {
  border-color: transparent;
  background: var(--error-tint);
  color: var(--error-text);
}

.button.chip {
  border-radius: 999px;
}

.button.chip[aria-current] {
  border-color: var(--accent-border);
  background: var(--accent-tint);
  color: var(--accent-text);
}

.button:hover {
  filter: brightness(0.97);
}

.button:active {
  scale: 0.985;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.field :is(input, select) {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 500;
}

.pill,
.tile,
.notice {
  background: var(--tone-background, var(--fill));
  color: var(--tone-text, var(--secondary-text));
}

.accent {
  --tone-background: var(--accent-tint);
  --tone-text: var(--accent-text);
}

.success {
  --tone-background: var(--success-tint);
  --tone-text: var(--success-text);
}

.warning {
  --tone-background: var(--warning-tint);
  --tone-text: var(--warning-text);
}

.error {
  --tone-background: var(--error-tint);
  --tone-text: var(--error-text);
}

.pill {
  flex: none;
  padding: 5px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  font-weight: 600;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
}

.row.expandable {
  align-items: start;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-text {
  flex: 1;
  min-width: 0;
}

.row-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
  overflow-wrap: anywhere;
}

.row-title {
  font-size: 0.9375rem;
  font-weight: 700;
}

.error-text {
  color: var(--error-text);
}

summary {
  width: fit-content;
  padding: 12px 0;
  margin-bottom: -8px;
  color: var(--warning-text);
  font-weight: 700;
  cursor: pointer;
}

details li {
  margin-top: 6px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--fill);
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: transparent;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: linear-gradient(90deg, var(--accent), #ffc27a);
}

progress::-moz-progress-bar {
  background: linear-gradient(90deg, var(--accent), #ffc27a);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 36px 18px;
  text-align: center;
}

.empty-state p {
  max-width: 26rem;
}

.statistics {
  display: flex;
  padding: 14px 0;
  text-align: center;
}

.statistics div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: start;
  min-width: 0;
  padding: 0 4px;
}

.statistics div + div {
  border-left: 1px solid var(--border);
}

.statistics dd {
  font-size: clamp(0.875rem, 4vw, 1.125rem);
  font-weight: 800;
}

.table-scroller {
  position: relative;
  overflow-x: auto;
}

table {
  width: 100%;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

th,
td {
  padding: 10px 14px;
  text-align: right;
}

thead th {
  color: var(--secondary-text);
  font-size: 0.75rem;
}

tbody :is(th, td) {
  border-top: 1px solid var(--border);
}

th:first-child {
  position: sticky;
  z-index: 1;
  left: 0;
  background: var(--card);
  text-align: left;
}

@media (width < 30rem) {
  .actions .button {
    flex: auto;
    padding: 0 10px;
  }

  .row.expandable .tile {
    display: none;
  }
}
