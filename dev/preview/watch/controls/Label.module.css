.back summary {
  cursor: pointer;
}

.label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 6px 0;
}

.code {
  display: flex;
  padding: 6px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: white;
  cursor: pointer;
}

.code:hover {
  border-color: var(--sky);
}
