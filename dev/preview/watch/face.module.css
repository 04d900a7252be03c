.body {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  width: 180px;
  height: 200px;
  padding: 10px 12px;
  overflow: hidden;
  border: 5px solid var(--strap);
  border-radius: 42px;
  background: var(--night);
  box-shadow: 0 4px 12px rgb(15 23 42 / 30%);
  color: white;
  font: 12px/1.35 var(--regular);
}

:where(.body) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 13px var(--semibold);
  cursor: pointer;
}

.body button:active {
  opacity: 0.7;
}

.status {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 8px 4px;
  color: #cbd5e1;
  font-size: 11px;
}

.status > span {
  flex: 1;
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  overflow-y: auto;
  scrollbar-width: none;
}

.centered {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  text-align: center;
}

.clock {
  font: 42px/1 var(--semibold);
  font-variant-numeric: tabular-nums;
}

.apps {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
}

.apps button {
  position: relative;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}

.count {
  position: absolute;
  top: -4px;
  right: -4px;
  padding: 0 5px;
  border-radius: 9px;
  background: #c81e1e;
  color: white;
  font-size: 11px;
}

.back {
  align-self: start;
  color: #7dd3fc;
}

.title {
  font: 18px var(--semibold);
}

.dim {
  color: #cbd5e1;
}

.button {
  min-height: 34px;
  padding: 0 20px;
  border-radius: 17px;
  background: #0369a1;
}
