import { DAY, dayAfter, displaced, HOUR, MINUTE } from '@mitaine/contract';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { newFamily, pairWatch } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { anyWalk } from '../../test/walks';
import { connectWatch, HOME } from '../../test/watch-client';

const server = useServer();
const SCHOOL = displaced(HOME, 900, 0);
const moveTo = time =>
  server.advance(Date.parse(time) - server.clock.now().getTime());

/** Montréal's local time, on a day of January 2040. */
const on = (day, time) =>
  new Date(`2040-01-${day}T${time}-05:00`).toISOString();

beforeAll(() => moveTo(on(12, '12:00')));

async function child(watchFields) {
  const family = await newFamily(server, watchFields);
  const link = await connectWatch(server, family.watch);
  return {
    ...family,
    history: day =>
      ok(family.admin.get(`${family.watch.path}/history?day=${day}`)),
    stay(place, from, to, everyMs = 2 * MINUTE) {
      const sent = [];
      for (let ms = Date.parse(from); ms <= Date.parse(to); ms += everyMs) {
        sent.push(
          link.sendFix({ ...place, recordedAt: new Date(ms).toISOString() }),
        );
      }
      return Promise.all(sent);
    },
  };
}

it('lists a night at home on both days, as one stop named after its zone', async () => {
  const { admin, path, stay, history } = await child();
  await ok(
    admin.post(`${path}/zones`, { ...HOME, name: 'Home', radiusM: 100 }),
  );
  await stay(HOME, on(10, '19:00'), on(11, '07:30'));
  await stay(SCHOOL, on(11, '07:40'), on(11, '07:42'));

  for (const day of ['2040-01-10', '2040-01-11']) {
    expect((await history(day)).stops).toMatchObject([
      {
        ...HOME,
        name: 'Home',
        address: 'Near Le Plateau-Mont-Royal',
        arrivedAt: on(10, '19:00'),
        leftAt: on(11, '07:30'),
        durationMin: 750,
      },
    ]);
  }
  await admin.patch('/me', { language: 'fr' });
  expect((await history('2040-01-10')).stops[0].address).toBe(
    'Près du Plateau-Mont-Royal',
  );
});

it('keeps one stop through two silent hours at school, and labels the silence', async () => {
  const { stay, history } = await child();
  await stay(SCHOOL, on(12, '08:00'), on(12, '08:30'));
  await stay({ ...HOME, accuracyM: 900 }, on(12, '10:30'), on(12, '10:32'));
  await stay(SCHOOL, on(12, '10:34'), on(12, '10:40'));

  expect(await history('2040-01-12')).toMatchObject({
    stops: [{ leftAt: null, lastFixAt: on(12, '10:40'), durationMin: 240 }],
    silences: [
      { from: on(12, '08:30'), to: on(12, '10:30') },
      { from: on(12, '10:40'), to: null },
    ],
  });
});

it('gives the same stops and route whatever order the fixes come in', async () => {
  const { admin } = await newFamily(server);
  async function dayOf(fixes) {
    const watch = await pairWatch(server, admin);
    const link = await connectWatch(server, watch);
    const read = () => ok(admin.get(`${watch.path}/history?day=2040-01-11`));
    for (let from = 0; from < fixes.length; from += 15) {
      await Promise.all(
        fixes.slice(from, from + 15).map(({ atMs, ...fix }) =>
          link.sendFix({
            ...fix,
            recordedAt: new Date(Date.parse(on(11, '08:00')) + atMs),
          }),
        ),
      );
      await read();
    }
    const { stops, positions } = await read();
    return [...stops, ...positions].map(
      ({ id, watchId, receivedAt, durationMin, ...rest }) => rest,
    );
  }

  const lateness = fc.constantFrom(0, 0, 0, 0, 3, 20, 60);
  await fc.assert(
    fc.asyncProperty(
      anyWalk,
      fc.infiniteStream(lateness),
      async (fixes, delays) => {
        const shuffled = fixes
          .map((fix, index) => ({ fix, turn: index + delays.next().value }))
          .sort((a, b) => a.turn - b.turn)
          .map(({ fix }) => fix);
        expect(await dayOf(shuffled)).toEqual(await dayOf(fixes));
      },
    ),
    { numRuns: 12 },
  );
});

it('serves nothing older than 7 days or in the future, and refuses a date that is none', async () => {
  const { admin, watch, stay, history } = await child();
  await stay(HOME, on('05', '13:00'), on('05', '14:00'));
  expect((await history('2040-01-05')).stops).toHaveLength(1);
  await server.advance(3 * HOUR);
  for (const day of ['2040-01-04', '2040-01-05', '2040-01-13']) {
    expect(await history(day)).toEqual({
      positions: [],
      stops: [],
      silences: [],
    });
  }
  expect((await admin.get(`${watch.path}/history?day=2040-02-30`)).status).toBe(
    400,
  );
});

it.each([
  ['2040-03-11', 'America/Toronto', 23],
  ['2040-03-11', 'America/St_Johns', 23],
  ['2040-03-11', 'America/Regina', 24],
  ['2040-11-04', 'America/Toronto', 25],
  ['2040-11-04', 'America/St_Johns', 25],
  ['2040-11-04', 'America/Regina', 24],
])('gives %s in %s %i hours', async (day, timeZone, hours) => {
  await moveTo(new Date(Date.parse(day) + 3 * DAY).toISOString());
  const { stay, history } = await child({ timeZone });
  await stay(HOME, dayAfter(day, -1), dayAfter(day, 2), HOUR / 2);
  expect((await history(day)).positions).toHaveLength(2 * hours);
});
