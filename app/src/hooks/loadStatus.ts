export type LoadStatus = 'loading' | 'failed' | 'ready';

/** Cached data is ready, even if refetching it has just failed. */
export function loadStatus(query: {
  data: unknown;
  isError: boolean;
}): LoadStatus {
  if (query.data !== undefined) return 'ready';
  return query.isError ? 'failed' : 'loading';
}
