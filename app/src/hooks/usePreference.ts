import { useCallback, useEffect, useState } from 'react';
import { preferences } from '../services/preferences';

/** State that survives a restart: undefined while it is read, null if it was never set. */
export function usePreference(key: string) {
  const [value, setValue] = useState<string | null>();

  useEffect(() => {
    void preferences.read(key).then(setValue);
  }, [key]);

  const remember = useCallback(
    (next: string) => {
      setValue(next);
      preferences.write(key, next);
    },
    [key],
  );
  return [value, remember] as const;
}
