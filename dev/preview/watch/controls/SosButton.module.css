.button {
  min-height: 34px;
  border: 0;
  border-radius: 17px;
  background: #c81e1e;
  color: white;
  font: 13px var(--semibold);
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}
