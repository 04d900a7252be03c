:root {
  --navy: #0d4c92;
  --sky: #0ea5e9;
  --ink: #1e293b;
  --muted: #526175;
  --line: #e2e8f0;
  --tint: #e6f0ff;
  --night: #0b1220;
  --danger: #c81e1e;
  --regular: Inter_400Regular, system-ui, sans-serif;
  --semibold: Inter_600SemiBold, system-ui, sans-serif;
}

h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
  font: inherit;
  list-style: none;
}

.large-text :is(input, textarea):not([aria-hidden]) {
  font-size: 32px;
  line-height: 46px;
}

:focus-visible {
  outline-color: var(--navy);
}

/* A phone detaches the tabs behind. A browser would draw them, and let the keyboard into them. */
div:has(+ [role='tablist']) > div > [aria-hidden='true'] {
  visibility: hidden;
}
