.dialog {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: #f8fafc;
  color: var(--ink);
  font: 14px/1.35 var(--regular);
  text-align: center;
  overflow-wrap: anywhere;
}

.dialog::backdrop {
  background: rgb(15 23 42 / 40%);
}

.body {
  display: grid;
  gap: 6px;
  padding: 20px 16px;
}

.body h2 {
  font: 17px/1.3 var(--semibold);
}

.answers {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
  padding-top: 1px;
  background: #cbd5e1;
}

.answers button {
  flex: 1 1 auto;
  min-width: 45%;
  min-height: 46px;
  border: 0;
  outline-offset: -4px;
  background: #f8fafc;
  color: #0369a1;
  font: 16px var(--regular);
  cursor: pointer;
}

.answers button:active {
  background: var(--line);
}

.answers button[type='submit'] {
  font-family: var(--semibold);
}

.answers button[data-destructive='true'] {
  color: var(--danger);
}
