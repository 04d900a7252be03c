import { dayAfter, MINUTE } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import { addTo, advanceTo, aSchedule, listOf } from '../../test/watch-settings';
import { localTime } from '../watches/local-time';
import { ClassMode } from './class-mode';

const server = useServer();
const todayOf = ({ watch }) =>
  localTime(server.clock.now(), watch.timeZone).format('YYYY-MM-DD');

async function classEnd({ watch }) {
  const until = await server.get(ClassMode).until(watch.id);
  return until && localTime(until, watch.timeZone).format('HH:mm');
}

async function familyInClass() {
  const family = await newFamily(server, { timeZone: 'America/St_Johns' });
  const schedule = await addTo(family, 'class-schedules', aSchedule());
  await advanceTo(server, family.watch, '08:00');
  return { ...family, schedule };
}

it('refuses an end that is not after the start, in a partial edit too', async () => {
  const { admin, watch, schedule } = await familyInClass();
  const path = `${watch.path}/class-schedules`;
  for (const { status, body } of [
    await admin.post(path, aSchedule({ start: '09:00', end: '08:00' })),
    await admin.patch(`${path}/${schedule.id}`, { end: '08:00' }),
    await admin.patch(`${path}/${schedule.id}`, { start: '16:00' }),
  ]) {
    expect([status, body.fields]).toEqual([
      400,
      { end: 'end_not_after_start' },
    ]);
  }
});

it("merges windows for the watch, and keeps them on the watch's clock", async () => {
  const family = await familyInClass();
  await addTo(
    family,
    'class-schedules',
    aSchedule({ start: '15:00', end: '17:00' }),
  );
  await addTo(
    family,
    'class-schedules',
    aSchedule({ end: '20:00', enabled: false }),
  );
  const link = await connectWatch(server, family.watch);
  const { windows } = (await link.nextCommand('classMode')).payload;
  expect(windows).toHaveLength(7);
  expect(windows[0]).toEqual({ weekday: 1, start: '08:00', end: '17:00' });

  expect(await classEnd(family)).toBe('17:00');
  for (const time of ['17:00', '07:59']) {
    await advanceTo(server, family.watch, time);
    expect(await classEnd(family)).toBeNull();
  }
});

it('obeys the master toggle, and tells the watch', async () => {
  const family = await familyInClass();
  const link = await connectWatch(server, family.watch);
  await link.nextCommand('classMode');
  await ok(family.admin.patch(family.watch.path, { classModeEnabled: false }));
  expect((await link.nextCommand('classMode')).payload.enabled).toBe(false);
  expect(await classEnd(family)).toBeNull();
});

it('is lifted for 30 minutes by an SOS', async () => {
  const family = await familyInClass();
  const link = await connectWatch(server, family.watch);
  await link.send('sos', { pressedAt: server.clock.now().toISOString() });
  await server.advance(29 * MINUTE);
  expect(await classEnd(family)).toBeNull();
  expect(
    (await ok(family.admin.get(family.watch.path))).classLiftedUntil,
  ).not.toBeNull();
  await server.advance(MINUTE);
  expect(await classEnd(family)).toBe('15:30');
});

it("is suspended on a day off, which ends at the watch's midnight", async () => {
  const family = await familyInClass();
  const today = todayOf(family);
  const isOff = async () =>
    (await server.get(ClassMode).onDayOff([family.watch.id])).has(
      family.watch.id,
    );
  await addTo(family, 'days-off', { firstDay: today, lastDay: today });
  expect(await classEnd(family)).toBeNull();
  await advanceTo(server, family.watch, '23:59');
  expect(await isOff()).toBe(true);
  await server.advance(MINUTE);
  expect(await isOff()).toBe(false);

  const faultOf = async (firstDay, lastDay) =>
    (
      await family.admin.post(`${family.watch.path}/days-off`, {
        firstDay,
        lastDay,
      })
    ).body.fields?.lastDay;
  expect(await faultOf(today, today)).toBe('day_has_passed');
  expect(await faultOf('2999-03-05', '2999-03-01')).toBe(
    'last_day_before_first',
  );
  expect(await faultOf('2999-02-01', '2999-02-30')).toBe('invalid_date');
  expect(await faultOf(dayAfter(today), dayAfter(today))).toBeUndefined();
  expect(await listOf(family, 'days-off')).toMatchObject([
    { firstDay: dayAfter(today), label: null },
  ]);
});

it('rings the watch, but not during class, nor once the request has expired', async () => {
  const family = await familyInClass();
  const ring = () => family.admin.post(`${family.watch.path}/ring`);
  expect((await ring()).body.code).toBe('in_class');

  await advanceTo(server, family.watch, '15:30');
  await ok(ring());
  await server.advance(5 * MINUTE);
  const link = await connectWatch(server, family.watch);
  const { id } = await ok(ring());
  expect((await link.nextCommand('ring')).id).toBe(id);
});
