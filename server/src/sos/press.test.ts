import { DAY, HOUR, LIMITS, MINUTE } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPress } from './press';

const NOW = new Date('2027-01-07T21:05:00Z');
const at = offsetMs => new Date(NOW.getTime() + offsetMs);
const fix = (fields = {}) => ({
  lat: 45.53,
  lng: -73.58,
  accuracyM: 0,
  source: 'gps',
  recordedAt: NOW.toISOString(),
  ...fields,
});
const LAST = fix({ lat: 45.5, recordedAt: at(-HOUR).toISOString() });
const read = (fields, { id = 'a', last = LAST, now = NOW } = {}) =>
  readPress({ id, type: 'sos', fields }, last, now);

test('whatever the frame holds, it gives a possible time and a position', () => {
  const anyFix = fc
    .dictionary(fc.constantFrom(...Object.keys(LAST)), fc.jsonValue())
    .map(fix);
  const anyTime = fc.date({ noInvalidDate: true }).map(d => d.toISOString());
  const fields = fc.record({
    pressedAt: fc.oneof(fc.jsonValue(), anyTime),
    position: fc.oneof(fc.jsonValue(), anyFix),
  });
  fc.assert(
    fc.property(fields, given => {
      const { occurredAt, position, lastKnown } = read(given);
      expect(NOW - occurredAt).toBeGreaterThanOrEqual(-LIMITS.fixAheadMs);
      expect(NOW - occurredAt).toBeLessThanOrEqual(LIMITS.historyMs);
      expect(Math.abs(position.lat)).toBeLessThanOrEqual(90);
      expect(lastKnown).toBe(position === LAST);
    }),
  );
});

test.each([
  ['missing', undefined],
  ['0,0', fix({ lat: 0, lng: 0 })],
  ['out of range', fix({ lat: 91 })],
  ['dated tomorrow', fix({ recordedAt: at(DAY).toISOString() })],
])('a position that is %s gives the last known one', (_, position) => {
  expect(read({ position })).toMatchObject({ position: LAST, lastKnown: true });
});

test('a last known position of over 7 days is none', () => {
  const last = fix({ recordedAt: at(-8 * DAY).toISOString() });
  expect(read({}, { last })).toMatchObject({
    position: undefined,
    lastKnown: false,
  });
});

test('a press made out of coverage keeps its time', () => {
  const pressedAt = at(-40 * MINUTE);
  expect(read({ pressedAt: pressedAt.toISOString() }).occurredAt).toEqual(
    pressedAt,
  );
});

test('with no id nothing is a duplicate, and with no time only briefly', () => {
  expect(read({}, { id: '' }).onceKey).toBeUndefined();
  expect(read({}, { now: at(MINUTE) }).onceKey).toBe(read({}).onceKey);
  expect(read({}, { now: at(HOUR) }).onceKey).not.toBe(read({}).onceKey);
});
