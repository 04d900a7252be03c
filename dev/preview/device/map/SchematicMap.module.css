.frame {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: #e8edf2;
}

.frame[data-tiles='false'] canvas {
  opacity: 0;
}

.map {
  height: 100%;
}

.caption {
  position: absolute;
  right: 16px;
  bottom: calc(var(--covered) + 6px);
  pointer-events: none;
}

.caption,
.frame .map :global(.maplibregl-ctrl-scale) {
  color: var(--muted);
  font: 10px/14px var(--regular);
  text-size-adjust: none;
}

.frame .map :global(.maplibregl-ctrl-scale) {
  margin: 0 0 calc(var(--covered) + 6px) 16px;
  border-width: 1px;
  border-color: currentcolor;
  background: none;
}
