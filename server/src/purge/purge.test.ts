import { DAY, SECOND } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';
import { PurgeService } from './purge.service';

const server = useServer();
const count = async table => (await server.sql(`select from ${table}`)).length;

async function purgeAfter(days) {
  await server.advance(days * DAY);
  await server.get(PurgeService).queueIfDue();
  await server.settle();
}

it('keeps places for 7 days and alerts for 30', async () => {
  const link = await connectWatch(server, (await newFamily(server)).watch);
  await Promise.all(
    Array.from({ length: 2500 }, (_, index) =>
      link.sendFix({
        recordedAt: server.clock.ago(3 * DAY - index * 30 * SECOND),
      }),
    ),
  );
  await link.sendFix();
  await link.pressSos();

  await purgeAfter(5);
  expect([await count('positions'), await count('stops')]).toEqual([1, 1]);

  await purgeAfter(3);
  expect([await count('positions'), await count('stops')]).toEqual([0, 0]);
  const kept = await server.sql('select * from watches, alerts');
  expect(kept).toHaveLength(1);
  expect(JSON.stringify(kept)).not.toContain(String(HOME.lng));

  await purgeAfter(23);
  expect(await count('alerts')).toBe(0);
  expect((await link.sendFix()).type).toBe('ack');
});

it('keeps a Follow for a day after its end, and a practice SOS for 30 days', async () => {
  const { admin, watch, path } = await newFamily(server);
  const left = async () => [
    await count('follows'),
    await count('sos_practices'),
  ];
  await server.advance(DAY);
  await ok(admin.post(`${watch.path}/follow`, { minutes: 10 }));
  await ok(admin.post(`${path}/sos-test`));

  await purgeAfter(1);
  expect(await left()).toEqual([1, 1]);
  await purgeAfter(2);
  expect(await left()).toEqual([0, 1]);
  await purgeAfter(26);
  expect(await left()).toEqual([0, 1]);
  await purgeAfter(2);
  expect(await left()).toEqual([0, 0]);
});

it('runs once a night across servers', async () => {
  const other = await server.another();
  await server.advance(2 * DAY);
  const queued = await Promise.all(
    [server, other, server].map(one => one.get(PurgeService).queueIfDue()),
  );
  expect(queued.sort()).toEqual([false, false, true]);
  await server.settle();
  await other.stop();
});

it('makes up for the nights on which no server ran', async () => {
  const link = await connectWatch(server, (await newFamily(server)).watch);
  await link.sendFix();
  await server.stop();
  server.clock.offsetMs += 9 * DAY;
  await server.start();
  await server.settle();
  expect(await count('positions')).toBe(0);
});
