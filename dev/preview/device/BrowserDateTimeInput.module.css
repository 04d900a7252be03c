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

.field {
  position: relative;
}

.picker {
  position: absolute;
  inset: 0 4px 0 auto;
  width: 44px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: transparent;
  font-size: 16px;
}

.picker::-webkit-datetime-edit {
  display: none;
}

.picker::-webkit-calendar-picker-indicator {
  margin: 0;
  padding: 13px;
  cursor: pointer;
}
