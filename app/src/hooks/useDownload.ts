import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { keys } from '../services/cache/keys';
import { MEMORY_ONLY } from '../services/cache/serverCache';

/**
 * The local `uri` of a path on the server, once it is on the phone. A file that
 * waits in the outbox is there already, and is passed through.
 */
export function useDownload(path: string | null) {
  const services = useServices();
  const isOnServer = path !== null && path.startsWith('/');
  const { data, isError, refetch } = useQuery({
    ...MEMORY_ONLY,
    queryKey: keys.download(isOnServer ? path : null),
    queryFn: isOnServer ? () => services.download(path) : skipToken,
    // What is at a path never changes.
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
  return {
    uri: isOnServer ? data : (path ?? undefined),
    failed: isError && !data,
    retry: () => void refetch(),
  };
}
