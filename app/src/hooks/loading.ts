/** Why a fetch failed, if it did, and how to try it again. */
export interface Attempt {
  error: Error | null;
  refetch: () => unknown;
}

export interface Loading extends Attempt {
  /** Cached data counts, even if refetching it has just failed. */
  isLoaded: boolean;
}

export const firstError = (attempts: Pick<Attempt, 'error'>[]) =>
  attempts.find(({ error }) => error)?.error ?? null;
