import { MINUTE } from '@mitaine/contract';
import { afterEach, expect, it, vi } from 'vitest';
import { Alarms } from './alarms';
import { LocalClock } from './clock';

const SUNDAY = {
  id: 'a',
  label: 'Patin',
  time: '01:30',
  weekdays: [7],
  category: 'activity',
  enabled: true,
};

afterEach(() => vi.useRealTimers());

it('rings once in the hour that a clock change repeats, and never when off', () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-11-07T05:00Z') });
  const clock = new LocalClock();
  clock.commands.clock({
    revision: 0,
    utcOffsetMin: -240,
    lastChange: null,
    nextChange: { at: '2027-11-07T06:00Z', utcOffsetMin: -300 },
  });
  const alarms = new Alarms(clock);
  alarms.commands.alarms({
    revision: 1,
    alarms: [
      SUNDAY,
      { ...SUNDAY, time: '02:00' },
      { ...SUNDAY, time: '01:45', enabled: false },
    ],
  });

  const rang = [];
  for (let minute = 0; minute < 180; minute++) {
    vi.setSystemTime(Date.now() + MINUTE);
    alarms.tick();
    if (alarms.state().ringing.length > 0)
      rang.push(new Date().toISOString().slice(11, 16));
  }
  expect(rang).toEqual(['05:30', '07:00']);
});

it('keeps the newer state when commands cross, until it is paired anew', () => {
  const alarms = new Alarms(new LocalClock());
  alarms.commands.alarms({ revision: 2, alarms: [] });
  alarms.commands.alarms({ revision: 1, alarms: [SUNDAY] });
  expect(alarms.state().alarms).toEqual([]);

  alarms.wipe();
  alarms.commands.alarms({ revision: 1, alarms: [SUNDAY] });
  expect(alarms.state().alarms).toEqual([SUNDAY]);
});
