import { DAY, MINUTE, type IsoTime } from './time';

/** `YYYY-MM-DD`, on a watch's calendar. */
export type LocalDay = string;
/** `HH:mm`, on a watch's clock. */
export type LocalHour = string;

/**
 * A time zone around the present, as the server knows it. Watches and phones
 * read local times from this, because their own zone data may be out of date.
 */
export interface WatchClock {
  /** Minutes to add to UTC. */
  utcOffsetMin: number;
  lastChange: { at: IsoTime; fromUtcOffsetMin: number } | null;
  nextChange: { at: IsoTime; utcOffsetMin: number } | null;
}

function stretchesOf({ utcOffsetMin, lastChange, nextChange }: WatchClock) {
  const from = lastChange ? Date.parse(lastChange.at) : -Infinity;
  const until = nextChange ? Date.parse(nextChange.at) : Infinity;
  const inMs = (minutes = utcOffsetMin) => minutes * MINUTE;
  return {
    from,
    until,
    before: inMs(lastChange?.fromUtcOffsetMin),
    during: inMs(),
    after: inMs(nextChange?.utcOffsetMin),
  };
}

/** 1 is Monday. */
export const weekdayOf = (day: LocalDay) => new Date(day).getUTCDay() || 7;

export const dayAfter = (day: LocalDay, days = 1): LocalDay =>
  new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

/** What the watch shows at an instant. */
export function readClock(clock: WatchClock, at: number) {
  const { from, until, before, during, after } = stretchesOf(clock);
  const offset = at < from ? before : at < until ? during : after;
  const shown = new Date(at + offset).toISOString();
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/**
 * The first instant at which the watch has reached a local time. So a time that
 * a clock change skips comes at the jump, and one that it repeats comes once.
 */
export function instantOn(clock: WatchClock, day: LocalDay, time: LocalHour) {
  const { from, until, before, during, after } = stretchesOf(clock);
  const shown = Date.parse(`${day}T${time}Z`);
  if (shown - before < from) return shown - before;
  if (shown - during < until) return Math.max(shown - during, from);
  return Math.max(shown - after, until);
}
