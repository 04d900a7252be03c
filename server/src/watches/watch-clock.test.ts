import { DAY, nextAlarm, readClock, WEEK } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { localTime } from './local-time';
import { watchClock } from './watch-clock';

/** When a daily alarm rings, twice, on a watch that got its clock a week before. */
function twoRings(timeZone, time, from) {
  const clock = watchClock(timeZone, new Date(Date.parse(from) - 7 * DAY));
  const alarms = [{ time, weekdays: WEEK, enabled: true }];
  const first = nextAlarm(alarms, clock, Date.parse(from)).at;
  const second = nextAlarm(alarms, clock, first).at;
  return [first, second]
    .map(at => new Date(at).toISOString().slice(5, 16))
    .join(' ');
}

it.each([
  ['Montreal', '07:00', '2027-03-13', '03-13T12:00 03-14T11:00'],
  ['Montreal', '07:00', '2027-11-06', '11-06T11:00 11-07T12:00'],
  ['St_Johns', '07:00', '2027-03-13', '03-13T10:30 03-14T09:30'],
  ['St_Johns', '07:00', '2027-11-06', '11-06T09:30 11-07T10:30'],
  ['Regina', '07:00', '2027-03-13', '03-13T13:00 03-14T13:00'],
  ['Regina', '07:00', '2027-11-06', '11-06T13:00 11-07T13:00'],
  ['Vancouver', '07:00', '2027-11-06', '11-06T14:00 11-07T14:00'],
  // A skipped time rings at the jump; a repeated one rings once.
  ['Montreal', '02:30', '2027-03-14', '03-14T07:00 03-15T06:30'],
  ['Montreal', '01:30', '2027-11-07', '11-07T05:30 11-08T06:30'],
])(
  'in %s, an alarm at %s keeps its local time from %s',
  (city, time, from, rings) => {
    expect(twoRings(`America/${city}`, time, from)).toBe(rings);
  },
);

it('reads as the zone data does, for three months on either side', () => {
  const zones = ['Toronto', 'St_Johns', 'Regina', 'Vancouver', 'Halifax'].map(
    city => `America/${city}`,
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...zones, 'UTC', 'Australia/Lord_Howe'),
      fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2035, 0) }),
      fc.integer({ min: -90 * DAY, max: 90 * DAY }),
      (timeZone, sentAt, later) => {
        const { day, time } = readClock(
          watchClock(timeZone, new Date(sentAt)),
          sentAt + later,
        );
        expect(`${day} ${time}`).toBe(
          localTime(new Date(sentAt + later), timeZone).format(
            'YYYY-MM-DD HH:mm',
          ),
        );
      },
    ),
  );
});
