import { randomBytes } from 'node:crypto';
import type { ZoneState } from '@mitaine/contract';
import type { Sides } from './crossing';

export interface ZoneMemory extends Sides {
  /** Replaced whenever the family's zones are edited, which outdates every server's copy. */
  edition: string;
  /** When the watch was last asked for a confirming fix. */
  askedAt?: number;
}

export const newEdition = () => randomBytes(9).toString('base64url');

/** The zones that a watch is in, and those that it last left. */
export function zoneStatesOf(watchId: string, sides?: Sides): ZoneState[] {
  const states = (inside: boolean, times: Sides['inside'] = {}) =>
    Object.entries(times).map(([zoneId, at]) => ({
      watchId,
      zoneId,
      inside,
      changedAt: at === null ? null : new Date(at).toISOString(),
    }));
  return [...states(true, sides?.inside), ...states(false, sides?.left)];
}
