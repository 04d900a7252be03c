.layout {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

.strap {
  --strap: #38bdf8;

  padding: 14px 0;
  background: linear-gradient(transparent, var(--strap) 6% 94%, transparent)
    center / 58% 100% no-repeat;
}

section:nth-of-type(3n + 2) .strap {
  --strap: #2dd4bf;
}

section:nth-of-type(3n) .strap {
  --strap: #fbbf24;
}

.controls {
  display: grid;
  flex: 1 1 200px;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
