import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface Props {
  afterMs: number;
  children: ReactNode;
}

/** Builds a tab at its first visit, or in spare moments before it, so that the tap is answered at once. */
export function BuiltAhead({ afterMs, children }: Props) {
  const isFocused = useIsFocused();
  const [isBuilt, setBuilt] = useState(isFocused);
  if (isFocused && !isBuilt) setBuilt(true);

  useEffect(() => {
    if (isBuilt) return;
    const build = () => startTransition(() => setBuilt(true));
    const timer = setTimeout(build, afterMs);
    return () => clearTimeout(timer);
  }, [isBuilt, afterMs]);

  return isBuilt ? children : null;
}
