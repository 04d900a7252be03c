import { LIMITS, type IsoTime } from '@mitaine/contract';
import { later } from '../config/clock';

/** An SOS lifts class mode for a while, so that the family can call and write back. */
export function classLiftedUntil(
  lastSosAt: Date | null,
  now: Date,
): IsoTime | null {
  const until = lastSosAt && later(lastSosAt, LIMITS.sosWindowMs);
  return until && until > now ? until.toISOString() : null;
}
