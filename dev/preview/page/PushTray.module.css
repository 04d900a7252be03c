.tray {
  display: grid;
  gap: 6px;
  max-height: 240px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.tray button {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 8px;
  width: 100%;
  padding: 9px 12px;
  border: 0;
  border-radius: 12px;
  background: #f1f5f9;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.tray button > :last-child {
  grid-column: span 2;
}

.tray button[data-tone='sos'] {
  background: #fee2e2;
  color: #991b1b;
}

.tray button[data-tone='practice'] {
  background: #ccfbf1;
  color: #115e59;
}

.tray button:hover {
  filter: brightness(0.96);
}
