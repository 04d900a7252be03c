.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
  box-shadow: 0 2px 10px rgb(15 23 42 / 6%);
}

.card > header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--muted);
}

.card > header h2 {
  flex: 1;
  color: var(--navy);
  font: 15px var(--semibold);
}

.card a {
  color: #0369a1;
}

.stack {
  display: grid;
  gap: 6px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.list {
  max-height: 340px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.list > li + li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.list summary {
  display: block;
  cursor: pointer;
}

.strong {
  font-family: var(--semibold);
}

.muted {
  color: var(--muted);
}

.quote {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 10px;
  background: #f1f5f9;
  white-space: pre-wrap;
}

.chip {
  min-height: 30px;
  padding: 0 11px;
  border: 0;
  border-radius: 15px;
  background: var(--tint);
  color: var(--navy);
  font: 12px var(--semibold);
  cursor: pointer;
}

.chip:active,
.chip[aria-pressed='true'] {
  background: var(--navy);
  color: white;
}

.chip:disabled {
  background: #f1f5f9;
  color: #94a3b8;
  cursor: default;
}

.copyable {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 8px;
  border: 0;
  border-radius: 7px;
  background: #f1f5f9;
  color: inherit;
  font: 12px/18px var(--regular);
  cursor: copy;
}

.slider {
  flex: 1;
  min-width: 0;
  accent-color: var(--navy);
}

.toggle {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, white 8px, transparent 9px) 0 / 22px
    no-repeat #94a3b8;
  cursor: pointer;
  transition: background 0.15s;
}

.toggle:checked {
  background-color: var(--navy);
  background-position: 100%;
}
