import type { StopState } from './stop-rule';

export interface StopMemory extends StopState {
  /** The oldest fix that came out of order. Until the stops are rebuilt from there, the rest is stale. */
  staleFromMs?: number;
}
