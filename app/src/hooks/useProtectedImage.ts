import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { keys } from '../services/cache/keys';
import { MEMORY_ONLY } from '../services/cache/serverCache';

/**
 * The source for a path on the server, once it is on the phone. A file that
 * waits in the outbox is there already, and is passed through.
 */
export function useProtectedImage(path: string | null) {
  const services = useServices();
  const isOnServer = path !== null && path.startsWith('/');
  const { data: downloaded } = useQuery({
    ...MEMORY_ONLY,
    queryKey: keys.download(path),
    queryFn: isOnServer ? () => services.download(path) : skipToken,
    // What is at a path never changes.
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
  const uri = isOnServer ? downloaded : path;
  return useMemo(() => (uri ? { uri } : undefined), [uri]);
}
