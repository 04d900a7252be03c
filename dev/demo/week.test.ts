import { distanceM, LIMITS } from '@mitaine/contract';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { PLACES } from '../plateau/places';
import { TIME_ZONE } from './family';
import { placeNow, weekOfFixes } from './week';

const THURSDAY_NOON = Date.parse('2026-10-08T12:00:00-04:00');

const daysOf = fixes => [
  ...new Set(fixes.map(fix => moment.tz(fix.recordedAt, TIME_ZONE).date())),
];

test('one child has seven days, and the other an empty yesterday', () => {
  expect(daysOf(weekOfFixes('lea', THURSDAY_NOON))).toEqual([
    2, 3, 4, 5, 6, 7, 8,
  ]);
  expect(daysOf(weekOfFixes('noah', THURSDAY_NOON))).toEqual([
    2, 3, 4, 5, 6, 8,
  ]);
});

test('the live watch starts where the week ends', () => {
  const last = weekOfFixes('lea', THURSDAY_NOON).at(-1);
  expect(placeNow('lea', THURSDAY_NOON)).toBe('school');
  expect(distanceM(last, PLACES.school)).toBeLessThan(40);
});

test('every fix is in order and young enough, even in the week that has an extra hour', () => {
  const now = Date.parse('2026-11-03T23:50:00-05:00');
  const times = weekOfFixes('lea', now).map(fix => Date.parse(fix.recordedAt));

  expect(times).toEqual(times.toSorted((a, b) => a - b));
  expect(now - times[0]).toBeLessThan(LIMITS.historyMs);
  expect(times.at(-1)).toBeLessThan(now);
});
