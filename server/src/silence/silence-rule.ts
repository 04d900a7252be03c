import {
  isUsable,
  isWithin,
  LIMITS,
  MINUTE,
  type Fix,
  type PlacedZone,
} from '@mitaine/contract';
import { later } from '../config/clock';
import { localTime } from '../watches/local-time';
import type { Sides } from '../zones/crossing';

const TIME_TO_RECONNECT_MS = 5 * MINUTE;
const NIGHT = { fromHour: 21, untilHour: 7 };

/** A stretch of time during which watches could reach some server. */
export interface Span {
  since: Date;
  until: Date;
}

const lengthOf = ({ since, until }: Span) => until.getTime() - since.getTime();

/**
 * A watch last heard by this time has been silent for 30 minutes of our
 * listening. Undefined while no watch can be blamed. Spans come newest first.
 */
export function silentIfHeardBy(spans: Span[]): Date | undefined {
  if (!spans[0] || lengthOf(spans[0]) < TIME_TO_RECONNECT_MS) return undefined;
  let missingMs: number = LIMITS.silentWatchMs;
  for (const span of spans) {
    if (lengthOf(span) >= missingMs) return later(span.until, -missingMs);
    missingMs -= lengthOf(span);
  }
  return undefined;
}

/** The zone of the last fix, or the one that the watch was in unless that fix is clearly out of it. */
export const lastZone = (zones: PlacedZone[], fix: Fix, sides?: Sides) =>
  zones
    .toSorted((a, b) => a.radiusM - b.radiusM)
    .find(zone =>
      sides && zone.id in sides.inside
        ? isWithin(zone, fix, fix.accuracyM)
        : zone.enabled && isUsable(fix) && isWithin(zone, fix),
    );

export function isNight(at: Date, timeZone: string): boolean {
  const hour = localTime(at, timeZone).hour();
  return hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
}
