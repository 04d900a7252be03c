import moment from 'moment-timezone';
import { Refusal } from '../http/refusal';

// Offsets come from moment-timezone, which carries its own data: Node's can be years old.

/** The zone's name as the database of zones spells it. */
export function knownTimeZone(name: string): string {
  const zone = moment.tz.zone(name);
  if (zone) return zone.name;
  throw new Refusal('invalid_input', { timeZone: 'invalid_time_zone' });
}

/** An instant, or a local date and time such as `2027-03-14 08:00`, on a watch's own clock. */
export const localTime = (time: Date | string, timeZone: string) =>
  moment.tz(time, timeZone);
