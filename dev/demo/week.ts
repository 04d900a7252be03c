import { HOUR, LIMITS, type Fix } from '@mitaine/contract';
import moment from 'moment-timezone';
import type { PlaceName } from '../plateau/places';
import { reportIntervalMs } from '../watch/gps';
import { Walker } from '../watch/walker';
import { TIME_ZONE, type ChildKey } from './family';

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];
const FRIDAY = 5;
/** Seven dates can reach further back than the server takes. */
const OLDEST_FIX_MS = LIMITS.historyMs - HOUR;

/** When the child sets off, in local time, and for where. */
type Timetable = Record<string, PlaceName>;

interface Habits {
  schoolDay: Timetable;
  weekend: Timetable;
  /** The day on which the watch stayed switched off. */
  offDaysAgo?: number;
}

const HABITS: Record<ChildKey, Habits> = {
  lea: {
    schoolDay: { '07:38': 'school', '15:20': 'park', '16:45': 'home' },
    weekend: { '13:30': 'park', '15:40': 'home' },
  },
  noah: {
    schoolDay: { '07:42': 'school', '16:10': 'home' },
    weekend: { '10:05': 'park', '11:35': 'home' },
    offDaysAgo: 1,
  },
};

const dayOf = (nowMs: number, daysAgo: number) =>
  moment.tz(nowMs, TIME_ZONE).subtract(daysAgo, 'days').startOf('day');

function outingsOn(child: ChildKey, day: moment.Moment) {
  const { schoolDay, weekend } = HABITS[child];
  const date = day.format('YYYY-MM-DD');
  return Object.entries(day.isoWeekday() > FRIDAY ? weekend : schoolDay).map(
    ([time, to]) => ({
      atMs: moment.tz(`${date}T${time}`, TIME_ZONE).valueOf(),
      to,
    }),
  );
}

const dueAt = (outings: ReturnType<typeof outingsOn>, atMs: number) =>
  outings.findLast(outing => outing.atMs <= atMs)?.to ?? 'home';

function fixesOn(child: ChildKey, day: moment.Moment, nowMs: number): Fix[] {
  const outings = outingsOn(child, day);
  const endMs = Math.min(day.clone().add(1, 'day').valueOf(), nowMs);
  const walker = new Walker('home');
  const fixes: Fix[] = [];

  let atMs = Math.max(day.valueOf(), nowMs - OLDEST_FIX_MS);
  while (atMs < endMs) {
    walker.advance(reportIntervalMs(walker.moving));
    fixes.push(walker.fix(atMs));
    if (!walker.moving) walker.leaveFor(dueAt(outings, atMs));
    atMs += reportIntervalMs(walker.moving);
  }
  return fixes;
}

/** What the child's watch recorded over the last seven days, today included, oldest first. */
export const weekOfFixes = (child: ChildKey, nowMs: number): Fix[] =>
  DAYS_AGO.filter(daysAgo => daysAgo !== HABITS[child].offDaysAgo).flatMap(
    daysAgo => fixesOn(child, dayOf(nowMs, daysAgo), nowMs),
  );

/** Where the timetable has the child now, so that the live watch carries on from the week. */
export const placeNow = (child: ChildKey, nowMs: number): PlaceName =>
  dueAt(outingsOn(child, dayOf(nowMs, 0)), nowMs);
