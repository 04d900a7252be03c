import { LIMITS, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, pairWatch } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import {
  acknowledge,
  aContact,
  addTo,
  anAlarm,
  aSchedule,
  listOf,
} from '../../test/watch-settings';
import { Jobs } from '../jobs/jobs';

const server = useServer();
const statesOf = async (family, list) =>
  (await listOf(family, list)).map(item => item.syncState);
const stateOfSetting = async (family, name) =>
  (await listOf(family, 'sync')).find(({ id }) => id === name).syncState;

describe.each([
  ['contacts', 'contacts', aContact(), LIMITS.contactsPerWatch],
  ['class-schedules', 'classMode', aSchedule(), LIMITS.schedulesPerWatch],
  [
    'days-off',
    'classMode',
    { firstDay: '2999-03-01', lastDay: '2999-03-05' },
    LIMITS.daysOffPerWatch,
  ],
  ['alarms', 'alarms', anAlarm(), LIMITS.alarmsPerWatch],
])('%s', (list, setting, draft, limit) => {
  it('is pending, fails after 5 minutes, and is synced when the watch returns', async () => {
    const family = await newFamily(server);
    expect((await addTo(family, list, draft)).syncState).toBe('pending');
    await server.advance(4 * MINUTE);
    expect(await statesOf(family, list)).toEqual(['pending']);
    await server.advance(MINUTE);
    expect(await statesOf(family, list)).toEqual(['failed']);
    expect(await stateOfSetting(family, setting)).toBe('failed');

    const link = await connectWatch(server, family.watch);
    await acknowledge(link, await link.nextCommand(setting));
    expect(await statesOf(family, list)).toEqual(['synced']);
    expect(await stateOfSetting(family, setting)).toBe('synced');
  });

  it('keeps its limit when requests race', async () => {
    const family = await newFamily(server);
    const answers = await Promise.all(
      Array.from({ length: limit + 3 }, () =>
        family.admin.post(`${family.watch.path}/${list}`, draft),
      ),
    );
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(3);
    expect(await listOf(family, list)).toHaveLength(limit);
  });
});

it("lets a member read but not edit, and nobody reach an item by another watch's path", async () => {
  const family = await newFamily(server);
  const { id } = await addTo(family, 'alarms', anAlarm());
  const member = await addMember(server, family);
  const sibling = await pairWatch(server, family.admin, {
    familyId: family.id,
  });
  const alarms = `${family.watch.path}/alarms`;

  expect((await member.get(alarms)).body).toHaveLength(1);
  expect((await member.post(alarms, anAlarm())).status).toBe(403);
  expect((await member.patch(`${alarms}/${id}`, {})).status).toBe(403);
  expect((await member.delete(`${alarms}/${id}`)).status).toBe(403);
  expect(
    (await family.admin.delete(`${sibling.path}/alarms/${id}`)).status,
  ).toBe(404);
});

it('never takes the ack of an older state for a newer edit', async () => {
  const family = await newFamily(server);
  const other = await server.another();
  const link = await connectWatch(other, family.watch);
  await link.nextCommand('clock');
  await addTo(family, 'alarms', anAlarm());
  const edited = await addTo(family, 'alarms', anAlarm());
  await ok(
    family.admin.patch(`${family.watch.path}/alarms/${edited.id}`, {
      time: '18:00',
    }),
  );
  const sent = [];
  while (sent.length < 3) sent.push(await link.nextCommand('alarms'));
  const [first, second, third] = sent.sort(
    (a, b) => a.payload.revision - b.payload.revision,
  );
  expect(third.payload.alarms.map(({ time }) => time)).toEqual([
    '17:30',
    '18:00',
  ]);

  await acknowledge(link, second);
  await acknowledge(link, { id: 'alarms.99.never-sent' });
  expect(await statesOf(family, 'alarms')).toEqual(['synced', 'pending']);
  await acknowledge(link, third);
  await acknowledge(link, first);
  await server.advance(5 * MINUTE);
  expect(await statesOf(family, 'alarms')).toEqual(['synced', 'synced']);
  await other.stop();
});

it('gives Retry five more minutes, and tells phones of each outcome', async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const link = await connectWatch(server, family.watch);
  await link.nextCommand('clock');
  await addTo(family, 'alarms', anAlarm());
  await link.nextCommand('alarms');
  await server.advance(5 * MINUTE);
  expect(await phone.next('command.ack')).toMatchObject({
    name: 'alarms',
    state: 'failed',
  });

  await ok(family.admin.post(`${family.watch.path}/sync`));
  expect(await statesOf(family, 'alarms')).toEqual(['pending']);
  const again = await link.nextCommand('alarms');
  await server.advance(5 * MINUTE);
  expect((await phone.next('command.ack')).state).toBe('failed');

  await acknowledge(link, again);
  expect(await phone.next('command.ack')).toMatchObject({
    id: again.id,
    state: 'synced',
  });
});

it('tells that a deletion has yet to reach the watch', async () => {
  const family = await newFamily(server);
  const { id } = await addTo(family, 'alarms', anAlarm());
  const link = await connectWatch(server, family.watch);
  await acknowledge(link, await link.nextCommand('alarms'));

  expect(
    (await family.admin.delete(`${family.watch.path}/alarms/${id}`)).status,
  ).toBe(204);
  expect(await listOf(family, 'alarms')).toEqual([]);
  expect(await stateOfSetting(family, 'alarms')).toBe('pending');
  expect((await link.nextCommand('alarms')).payload.alarms).toEqual([]);
});

it('sends acknowledged settings again at each reconnection', async () => {
  const family = await newFamily(server);
  await addTo(family, 'contacts', aContact());
  const link = await connectWatch(server, family.watch);
  const command = await link.nextCommand('contacts');
  await acknowledge(link, command);

  const again = await connectWatch(server, family.watch);
  expect((await again.nextCommand('contacts')).payload).toEqual(
    command.payload,
  );
  expect(await statesOf(family, 'contacts')).toEqual(['synced']);
});

it('sends the clock again when the time zone changes, and when a change has passed', async () => {
  const family = await newFamily(server, { timeZone: 'America/Regina' });
  const link = await connectWatch(server, family.watch);
  expect((await link.nextCommand('clock')).payload).toMatchObject({
    utcOffsetMin: -360,
    nextChange: null,
  });

  const moved = await ok(
    family.admin.patch(family.watch.path, { timeZone: 'America/St_Johns' }),
  );
  expect((await link.nextCommand('clock')).payload).toMatchObject(moved.clock);
  expect(await stateOfSetting(family, 'clock')).toBe('pending');

  const { at, utcOffsetMin } = moved.clock.nextChange;
  await server.advance(Date.parse(at) - server.clock.now().getTime());
  await server
    .get(Jobs)
    .queues.find(({ options }) => options.name === 'clock-changes')
    .options.handle({});
  const { payload } = await link.nextCommand('clock');
  expect(payload).toMatchObject({ utcOffsetMin, lastChange: { at } });
  expect(payload.nextChange.utcOffsetMin).toBe(moved.clock.utcOffsetMin);
});
