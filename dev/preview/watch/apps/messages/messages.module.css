.person {
  align-self: end;
  width: 66px;
  margin-top: -22px;
  border: 0;
  background: var(--night);
  color: white;
  font: 11px var(--semibold);
  text-overflow: ellipsis;
}

/* Reversed, so that it opens at its end and stays there. */
.log {
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  overflow-y: auto;
  scrollbar-width: none;
}

.said {
  width: fit-content;
  max-width: 80%;
  margin: 3px 0 0 auto;
  padding: 4px 8px;
  border-radius: 10px;
  background: #1d4ed8;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.said[data-state$='read'] {
  margin-left: 0;
  background: #334155;
}

.said[data-state='refused'] {
  background: #991b1b;
}

.said small {
  display: block;
}

.said img {
  display: block;
  max-width: 110px;
  max-height: 84px;
  margin: -4px -8px;
  border-radius: inherit;
}

.reply {
  display: flex;
  gap: 3px;
  padding: 0 4px;
}

.reply input {
  flex: 1;
  min-width: 0;
  padding: 0 8px;
  border: 0;
  border-radius: 13px;
  font: 12px var(--regular);
}

.reply button {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: #0369a1;
}
