.input {
  box-sizing: border-box;
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border: 1px solid #cbd5e1;
  border-radius: 12px;
  background: white;
  color: var(--ink);
  font: 16px var(--regular);
}
