import { HOUR } from '@mitaine/contract';

/** Half as much again as a backlog of seven days. */
const FIXES_PER_HOUR = 30_000;

export interface Quota {
  sinceMs: number;
  count: number;
}

/** The quota after one more fix or status, or undefined if that would make 30,000 in the hour. */
export function spendQuota(
  quota: Quota | undefined,
  nowMs: number,
): Quota | undefined {
  if (!quota || nowMs - quota.sinceMs >= HOUR) {
    return { sinceMs: nowMs, count: 1 };
  }
  const count = quota.count + 1;
  return count < FIXES_PER_HOUR ? { ...quota, count } : undefined;
}
