import type { WatchClock } from '@mitaine/contract';
import moment from 'moment-timezone';

/** A time zone's offset at an instant, with the changes on either side of it. */
export function watchClock(timeZone: string, at: Date): WatchClock {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`No time zone is named ${timeZone}`);
  // moment-timezone counts minutes west of UTC.
  const offsetAt = (instant: number) => 0 - zone.utcOffset(instant);
  const stretch = zone.untils.findIndex(until => until > at.getTime());
  const last = zone.untils[stretch - 1] ?? -Infinity;
  const next = zone.untils[stretch] ?? Infinity;
  return {
    utcOffsetMin: offsetAt(at.getTime()),
    lastChange: Number.isFinite(last)
      ? {
          at: new Date(last).toISOString(),
          fromUtcOffsetMin: offsetAt(last - 1),
        }
      : null,
    nextChange: Number.isFinite(next)
      ? { at: new Date(next).toISOString(), utcOffsetMin: offsetAt(next) }
      : null,
  };
}
