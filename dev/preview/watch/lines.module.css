.lines {
  display: grid;
  gap: 4px;
}

.lines li {
  padding: 4px 8px;
  border-radius: 10px;
  background: rgb(255 255 255 / 10%);
  overflow-wrap: anywhere;
}

.lines strong {
  display: block;
  font: 13px var(--semibold);
}
