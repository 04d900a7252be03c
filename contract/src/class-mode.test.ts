import fc from 'fast-check';
import { expect, it } from 'vitest';
import { comingClass, mergeWindows } from './class-mode';
import { SCHOOL_WEEK, WEEK } from './validation/calendar';

const HOURS = Array.from(
  { length: 24 },
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

const schedule = fc
  .tuple(
    fc.subarray(WEEK, { minLength: 1 }),
    fc.subarray(HOURS, { minLength: 2, maxLength: 2 }),
    fc.boolean(),
  )
  .map(([weekdays, [start, end], enabled]) => ({
    weekdays,
    start,
    end,
    enabled,
  }));

const hoursIn = spans =>
  HOURS.filter(hour =>
    spans.some(({ start, end }) => start <= hour && hour < end),
  );

it('merges schedules into windows that cover the same hours and never touch', () => {
  fc.assert(
    fc.property(
      fc.array(schedule),
      fc.constantFrom(...WEEK),
      (schedules, day) => {
        const windows = mergeWindows(schedules).filter(
          ({ weekday }) => weekday === day,
        );
        const given = schedules.filter(
          one => one.enabled && one.weekdays.includes(day),
        );
        expect(hoursIn(windows)).toEqual(hoursIn(given));
        const edges = windows.flatMap(({ start, end }) => [start, end]);
        expect(edges).toEqual([...new Set(edges)].sort());
      },
    ),
  );
});

it('finds the next class past a weekend and a week off', () => {
  const plan = {
    enabled: true,
    windows: mergeWindows([
      { weekdays: SCHOOL_WEEK, start: '08:00', end: '15:30', enabled: true },
    ]),
    daysOff: [{ firstDay: '2027-03-01', lastDay: '2027-03-05' }],
  };
  const clock = { utcOffsetMin: -300, lastChange: null, nextChange: null };
  expect(
    comingClass(plan, clock, Date.parse('2027-02-26T15:30-05:00')),
  ).toMatchObject({
    weekday: 1,
    startsAt: Date.parse('2027-03-08T08:00-05:00'),
  });
});
