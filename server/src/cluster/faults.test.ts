import { MINUTE } from '@mitaine/contract';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { startBalancer } from '../../test/balancer';
import { newFamily } from '../../test/fixtures';
import { startFleet } from '../../test/fleet';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { startKillableServer } from '../../test/server-process';
import { useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';
import { connectWatch } from '../../test/watch-client';
import { Database } from '../database/database';
import { Bus } from './bus';

// Every fault here is logged, as it should be.
const server = useServer(() => ({ LOG_LEVEL: 'silent' }));
const servers = [server];
let balancer;
let fleet;

beforeAll(async () => {
  balancer = await startBalancer(servers);
  fleet = await startFleet(server, balancer.url, 20);
});
afterEach(() => void servers.splice(1));
afterAll(async () => {
  await fleet?.close();
  balancer?.close();
});

async function secondServer() {
  servers.push(await startKillableServer(server));
  return servers[1];
}

async function expectNothingLostOrDoubled() {
  await server.settle();
  const pushedIds = server.relay.delivered.map(push => push.data.body.alertId);
  for (const family of fleet.watches) {
    const { admin, watch, path, acked } = family;
    const fixes = await server.sql(
      'select recorded_at from positions where watch_id = $1 order by 1',
      [watch.id],
    );
    expect(fixes.map(row => row.recorded_at.toISOString())).toEqual(
      acked.fixes.toSorted(),
    );

    const presses = (await ok(admin.get(`${path}/alerts`))).filter(
      ({ type }) => type === 'sos',
    );
    expect(presses.map(sos => sos.occurredAt).reverse()).toEqual(acked.presses);
    expect(pushedIds).toContain(presses[0].id);

    const messages = await (await threadOf(admin, family)).page();
    expect(messages.map(({ body }) => body).reverse()).toEqual(acked.messages);
    await expect
      .poll(async () => (await ok(admin.get(watch.path))).online)
      .toBe(true);
  }
}

it('loses nothing when a server is killed', async () => {
  const doomed = await secondServer();
  await fleet.sendThrough(() => doomed.kill());
  await doomed.releaseJobs();
  await expectNothingLostOrDoubled();
});

it("serves again by itself after a server's database connections are cut, and drains on SIGTERM", async () => {
  const other = await secondServer();
  await fleet.sendThrough(async () => {
    const cut = await server.sql(
      `select pg_terminate_backend(pid) from pg_stat_activity
       join servers on application_name = id::text where id != $1`,
      [server.get(Database).serverId],
    );
    expect(cut.length).toBeGreaterThan(3);
  });

  // Its bus is back too: a phone on it hears of a fix that the other server took.
  const { admin, watch } = await newFamily(server);
  const link = await connectWatch(server, watch);
  await expect
    .poll(async () => {
      const phone = await connectPhone(other, admin);
      for (let fixes = 0; fixes < 3; fixes++) await link.sendFix();
      // The end of the gap drops every phone, and a dropped one gets no answer.
      if (phone.socket.disconnected) return 0;
      return (await phone.received('position.new')).length;
    })
    .toBeGreaterThan(0);

  await fleet.sendThrough(async () =>
    expect(await other.kill('SIGTERM')).toBe(0),
  );
  await other.releaseJobs();
  await expectNothingLostOrDoubled();
});

it('sends what waited once the relay and the mail server are back', async () => {
  server.relay.behave('down');
  server.mailbox.behave('down');
  await fleet.sendThrough(() => server.settle());

  server.relay.behave('ok');
  server.mailbox.mails.length = 0;
  server.mailbox.behave('ok');
  await server.advance(MINUTE / 2);
  await expectNothingLostOrDoubled();
  expect(server.mailbox.mails.map(({ to }) => to).sort()).toEqual(
    fleet.watches.map(({ admin }) => admin.email).sort(),
  );
});

it('cuts off a watch and a phone that stop reading, and serves the others meanwhile', async () => {
  const { admin, watch } = await newFamily(server);
  const link = await connectWatch(server, watch);
  const phone = await connectPhone(server, admin);
  link.socket.on('error', () => undefined).pause();
  const phoneSocket = phone.socket.io.engine.transport.ws;
  phoneSocket.pause();

  // Each is sent what gets it a long answer, until those overflow the buffers on the way.
  const badFix = JSON.stringify({ id: 'x'.repeat(64), type: 'position' });
  async function stillServed() {
    for (let frames = 0; frames < 2000; frames++) link.socket.send(badFix);
    for (let events = 0; events < 90; events++) {
      phone.socket.emit(
        'message.send',
        { ['x'.repeat(5000)]: 1 },
        () => undefined,
      );
    }
    const { online } = await ok(admin.get(watch.path));
    return [online, server.get(Bus).io.sockets.sockets.size > 0];
  }
  await fleet.sendThrough(() =>
    expect.poll(stillServed).toEqual([false, false]),
  );
  await expectNothingLostOrDoubled();
  link.socket.terminate();
  phoneSocket.terminate();
});
