import { DAY, MINUTE, SECOND } from '@mitaine/contract';
import { assert, integer, property } from 'fast-check';
import { ServerClock } from './serverClock';

const NOON = Date.parse('2027-01-07T12:00:00Z');
const header = time => new Date(time).toUTCString();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('however wrong the phone is, one answer brings it within a second and a round trip', () => {
  const leg = integer({ min: 0, max: 5 * SECOND });
  assert(
    property(integer({ min: -DAY, max: DAY }), leg, leg, (skew, out, back) => {
      const clock = new ServerClock();
      jest.setSystemTime(NOON + out + back + skew);
      clock.correct(header(NOON + out), NOON + skew);
      const error = Math.abs(clock.now() - (NOON + out + back));
      expect(error).toBeLessThanOrEqual(SECOND + out + back);
    }),
    { seed: 1 },
  );
});

test('an answer read long after it was sent does not set a right clock back', () => {
  const clock = new ServerClock();
  jest.setSystemTime(NOON + 30 * MINUTE);
  clock.correct(header(NOON), NOON);
  expect(clock.now()).toBe(NOON + 30 * MINUTE);
});

test('the correction holds after a restart with no network', async () => {
  jest.setSystemTime(NOON - DAY);
  new ServerClock().correct(header(NOON), Date.now());
  const restarted = new ServerClock();
  await restarted.restore();
  expect(restarted.now()).toBe(NOON);
});
