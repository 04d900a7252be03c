import { DAY, MINUTE, SECOND } from '@mitaine/contract';

/** How patient the app is. What the server must agree on is in the contract's `LIMITS`. */
export const TIMING = {
  slowAfterMs: 4 * SECOND,
  requestTimeoutMs: 20 * SECOND,
  uploadTimeoutMs: 2 * MINUTE,
  firstRetryMs: SECOND / 2,
  longestRetryMs: 15 * SECOND,
  staleAfterMs: 30 * SECOND,
  renewTokenAfterMs: DAY,
  locateWithinMs: 30 * SECOND,
  typingPauseMs: SECOND / 5,
  buildTabEveryMs: SECOND / 2,
} as const;
