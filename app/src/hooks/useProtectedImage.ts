import { useMemo } from 'react';
import { useDownload } from './useDownload';

/** An `Image`'s source for a path that `useDownload` takes. */
export function useProtectedImage(path: string | null) {
  const { uri } = useDownload(path);
  return useMemo(() => (uri ? { uri } : undefined), [uri]);
}
