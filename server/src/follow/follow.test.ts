import { MINUTE, SECOND } from '@mitaine/contract';
import { expect, test } from 'vitest';
import { ok } from '../../test/http-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';

const server = useServer();
const OFF = { startedAt: null, until: null, positions: [] };
const nextOrder = async link => (await link.nextCommand('follow')).payload;
const minutesOf = ({ askedAt, until }) =>
  (Date.parse(until) - Date.parse(askedAt)) / MINUTE;

async function followable() {
  const family = await sosFamily(server);
  const path = `${family.watch.path}/follow`;
  return {
    ...family,
    follow: minutes => family.admin.post(path, { minutes }),
    read: () => ok(family.admin.get(path)),
  };
}

test('the watch is told when to end, the trail survives an extension, and it ends by itself', async () => {
  const { link, follow, read } = await followable();
  await link.sendFix({ lat: 45.5 });
  await server.advance(SECOND);

  const started = await ok(follow(10));

  const order = await nextOrder(link);
  expect(order).toMatchObject({ everyS: 10, until: started.until });
  expect(minutesOf(order)).toBe(10);
  await link.sendFix({ lat: 45.51 });
  await server.advance(9 * MINUTE);
  await ok(follow(30));
  await link.sendFix({ lat: 45.52 });
  await server.advance(29 * MINUTE);
  expect(await read()).toMatchObject({
    startedAt: started.startedAt,
    positions: [{ lat: 45.51 }, { lat: 45.52 }],
  });
  await server.advance(MINUTE);
  expect(await read()).toMatchObject(OFF);
});

test('a watch that was away learns of the start, with its true end, and of the stop', async () => {
  const { link, watch, follow } = await followable();
  await link.close();
  const { until } = await ok(follow(30));
  await server.advance(10 * MINUTE);

  const back = await connectWatch(server, watch);
  expect(await nextOrder(back)).toMatchObject({ until });

  await back.close();
  expect(await ok(follow(0))).toMatchObject(OFF);
  await server.advance(10 * MINUTE);
  expect(minutesOf(await nextOrder(await connectWatch(server, watch)))).toBe(0);
});

test('an SOS starts it, for 30 minutes from the press', async () => {
  const { link, admin, read, feedOf } = await followable();

  await link.pressSos();

  const [sos] = await feedOf(admin);
  const { until } = await nextOrder(link);
  expect(Date.parse(until) - Date.parse(sos.occurredAt)).toBe(30 * MINUTE);
  expect(await read()).toMatchObject({ until });
});

test('minutes are whole, from 0 to 30', async () => {
  const { follow, read } = await followable();
  for (const minutes of [31, -1, 1.5, '10', null, undefined]) {
    const { status, body } = await follow(minutes);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['minutes']]);
  }
  expect(await read()).toMatchObject(OFF);
});
