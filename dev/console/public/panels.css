/* The parts that panels are built from. */
.controls .panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
button,
select,
input {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
button:hover {
  border-color: var(--primary);
}
button.copy {
  padding: 2px 8px;
  background: var(--background);
  font-family: ui-monospace, monospace;
  font-weight: 400;
}
p {
  margin: 0;
}
.caption,
.empty {
  color: var(--muted);
  font-size: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.row > :first-child {
  flex: 1;
}

.choice {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.choice-label {
  flex: 0 0 78px;
  font-weight: 600;
}
.choice-options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.choice button {
  padding: 3px 9px;
  border-radius: 999px;
  color: var(--muted);
  font-size: 12px;
}
.choice [aria-pressed='true'] {
  border-color: transparent;
  background: var(--error);
  color: var(--onPrimary);
}
.choice [aria-pressed='true']:first-child {
  background: var(--success);
}

.printer {
  position: sticky;
  top: -16px;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 14px 24px;
  border-radius: 16px 16px 10px 10px;
  background: linear-gradient(#374357, #1f2937);
  box-shadow: 0 6px 12px #0b122040;
  color: #e5e7eb;
}
.printer::after {
  content: '';
  position: absolute;
  inset: auto 12px 7px;
  height: 6px;
  border-radius: 3px;
  background: #05080f;
}
.printer button {
  padding: 3px 10px;
  border-color: #5b6b82;
  background: none;
  font-size: 12px;
}
.printer-status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: #4ade80;
}
.printer-status[data-has-fault='true']::before {
  background: #f87171;
}
.roll {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 0 18px;
  filter: drop-shadow(0 2px 3px #0b122033);
}
.roll .empty {
  padding: 40px 0;
  text-align: center;
}
.paper {
  padding-bottom: 6px;
  background: #fffefb;
  mask: conic-gradient(from -45deg at bottom, #0000, #000 1deg 89deg, #0000 90deg) 50% / 10px 100%;
}
.roll > :first-child:not(.empty) {
  animation: feed 0.5s ease-out;
}
.drawer-pulse {
  justify-self: center;
  margin: 4px 0;
  padding: 5px 12px;
  border-radius: 999px;
  background: var(--success);
  color: var(--onPrimary);
  font-size: 12px;
  font-weight: 600;
}
@keyframes feed {
  from {
    clip-path: inset(0 0 100%);
  }
  to {
    clip-path: inset(0);
  }
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.terminal-display {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: #0b1220;
  color: #e5e7eb;
}
.terminal-display strong {
  font-size: 26px;
  font-variant-numeric: tabular-nums;
}
.terminal-display button {
  border-color: #5b6b82;
  background: none;
  font-size: 12px;
}
.mail summary {
  cursor: pointer;
}
.mail iframe {
  width: 100%;
  height: 320px;
  margin-top: 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: #fff;
  color-scheme: light;
}
.mail a {
  margin-right: 12px;
  color: var(--primary);
}
