body:has(.bars) {
  --inset-top: 47px;
  --inset-bottom: 24px;
}

/* A page cannot set env(safe-area-inset-*), so what asks for them is padded directly. */
body:has(.bars) [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status {
  display: flex;
  align-items: center;
  gap: 7px;
  height: var(--inset-top);
  padding: 0 30px 0 36px;
  font: 15px var(--semibold);
}

/* Drawn by CSS, so that a test looking for a time in the app never finds this one. */
.status::before {
  content: attr(data-time);
  flex: 1;
}

.home {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}
