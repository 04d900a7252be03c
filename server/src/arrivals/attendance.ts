import {
  HOUR,
  isFresh,
  isUsable,
  isWithin,
  LIMITS,
  type Circle,
  type Fix,
  type LatLng,
} from '@mitaine/contract';

const AWAITED_FOR_MS = 12 * HOUR;

export type Verdict = 'arrived' | 'not_there' | 'no_position';

/** A watch's usable fixes since an hour before the arrival was due, oldest first. */
export interface Trail {
  places: LatLng[];
  endedAt: Date;
}

/** A missed arrival that the watch's next fixes may still make good. */
export interface AwaitedArrival {
  alertId: string;
  zoneId: string | null;
  dueAt: number;
  /** The last usable fix was in the zone. */
  wasInside?: boolean;
}

const counts = (fix: Fix, dueAt: number) =>
  isUsable(fix) &&
  Date.parse(fix.recordedAt) >= dueAt - LIMITS.arrivalLookBackMs;

/** Settles most arrivals without their trail. */
export const isThere = (zone: Circle, latest: Fix | null, dueAt: Date) =>
  !!latest && counts(latest, dueAt.getTime()) && isWithin(zone, latest);

/**
 * Judged on fixes and not on the zone's state, which is yesterday's if the
 * watch was off. A visit that is over takes two in a row: one is a passing bus.
 */
export function verdictOf(
  zone: Circle,
  trail: Trail | undefined,
  latest: Fix | null,
  now: Date,
): Verdict {
  const inside = trail?.places.map(place => isWithin(zone, place)) ?? [];
  if (inside.some((is, index) => is && (inside[index + 1] ?? true))) {
    return 'arrived';
  }
  const isRecent = (at: Date | string) =>
    isFresh(new Date(at).getTime(), now.getTime());
  const isElsewhere =
    (trail && isRecent(trail.endedAt)) ||
    (latest &&
      isRecent(latest.recordedAt) &&
      !isWithin(zone, latest, latest.accuracyM));
  return isElsewhere ? 'not_there' : 'no_position';
}

export const isStillAwaited = ({ dueAt }: AwaitedArrival, now: Date) =>
  now.getTime() < dueAt + AWAITED_FOR_MS;

/** Moves `awaited` on by these fixes, and answers the second in a row to lie in the zone. */
export function arrivingFix(
  awaited: AwaitedArrival,
  zone: Circle,
  fixes: Fix[],
) {
  for (const fix of fixes.filter(one => counts(one, awaited.dueAt))) {
    const inside = isWithin(zone, fix);
    if (inside && awaited.wasInside) return fix;
    awaited.wasInside = inside;
  }
  return undefined;
}
