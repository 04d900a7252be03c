import { useEffect, useState } from 'react';

const LOOK_EVERY_MS = 150;
const OPAQUE_COLOUR = /rgb\((\d+), (\d+), (\d+)\)/;

type Edge = 'top' | 'bottom';

function isDarkAt(edge: Edge) {
  const y = edge === 'top' ? 1 : innerHeight - 1;
  for (const element of document.elementsFromPoint(1, y)) {
    const { backgroundImage, backgroundColor } = getComputedStyle(element);
    const colour = OPAQUE_COLOUR.exec(backgroundImage + backgroundColor);
    if (!colour) continue;
    const [, red = 0, green = 0, blue = 0] = colour.map(Number);
    return 0.3 * red + 0.59 * green + 0.11 * blue < 128;
  }
  return false;
}

/** The colour of a system bar. `expo-status-bar` does nothing in a browser, so it goes by what is drawn under it. */
export function useInkAt(edge: Edge) {
  const [isDark, setDark] = useState(false);
  useEffect(() => {
    const timer = setInterval(() => setDark(isDarkAt(edge)), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [edge]);
  return isDark ? '#FFFFFF' : '#0F172A';
}
