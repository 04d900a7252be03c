.frame {
  position: absolute;
  inset: 0;
  isolation: isolate;
  overflow: clip;
  background: #e8edf2;
}

/* Also under the tab in front: software WebGL stalls on a canvas that is shown again. */
.frame canvas {
  visibility: visible;
}

.frame[data-tiles='false'] canvas {
  opacity: 0;
}

.map {
  height: 100%;
}

.pin {
  position: absolute;
  top: 0;
  left: 0;
  transform: translate(-50%, -50%);
}

.pin[data-anchor='bottom'] {
  transform: translate(-50%, -100%);
}

.pin[data-pressable='false'] {
  pointer-events: none;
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
