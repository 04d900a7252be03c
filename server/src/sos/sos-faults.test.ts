import { LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { afterEach, expect, test } from 'vitest';
import { startKillableServer } from '../../test/server-process';
import { sosFamily, sosPushesTo } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import { TrackingRepository } from '../tracking/tracking.repository';

// Every fault here is logged, as it should be.
const server = useServer(() => ({ LOG_LEVEL: 'silent' }));
afterEach(() => server.relay.behave('ok'));

const nextRepeat = () => server.advance(LIMITS.sosRepeatEveryMs);

/** Unlike `pushesTo`, it waits for no job. */
const relayedTo = (...users) =>
  users.map(
    ({ pushToken }) =>
      server.relay.delivered.filter(push => push.tokens.includes(pushToken))
        .length,
  );

test('an SOS is pushed and mailed when its server is killed right after the ack', async () => {
  const { admin, mamie, watch, feedOf } = await sosFamily(server);
  await server.stop();
  const doomed = await startKillableServer(server);
  const link = await connectWatch(doomed, watch);
  // Otherwise the push could win the race against the signal.
  server.relay.behave('hang');

  const answer = await link.pressSos();
  await doomed.kill();

  expect(answer.type).toBe('ack');
  expect(relayedTo(admin, mamie)).toEqual([0, 0]);
  await expect.poll(() => server.relay.hanging.size).toBe(0);
  server.relay.behave('ok');
  await server.start();
  await doomed.releaseJobs();
  expect(await sosPushesTo(server, admin)).toHaveLength(1);
  expect(await sosPushesTo(server, mamie)).toHaveLength(1);
  expect(
    (await server.mailsTo(mamie.email)).map(mail => mail.subject),
  ).toContain('SOS de Léa');
  expect(await feedOf(admin)).toHaveLength(1);
});

test('the repeats survive a restart, and stop after the fifth', async () => {
  const { admin, link } = await sosFamily(server);
  await link.pressSos();

  const counts = [];
  for (let round = 1; round <= 7; round++) {
    await nextRepeat();
    counts.push(...relayedTo(admin));
    if (round === 2) await server.stop().then(() => server.start());
  }

  expect(counts).toEqual([2, 3, 4, 5, 6, 6, 6]);
});

test.each([
  ['is down', 'down'],
  ['answers 200 with a failure', 'fail'],
])(
  'when the relay %s past the last repeat, each phone gets one push once it is back',
  async (_, behaviour) => {
    const { admin, mamie, link } = await sosFamily(server);
    server.relay.behave(behaviour);
    await link.pressSos();
    for (let round = 0; round <= LIMITS.sosRepeats; round++) await nextRepeat();
    expect(relayedTo(admin, mamie)).toEqual([0, 0]);

    server.relay.behave('ok');
    await server.advance(5 * SECOND);
    expect(relayedTo(admin, mamie)).toEqual([1, 1]);
    await server.advance(10 * MINUTE);
    expect(relayedTo(admin, mamie)).toEqual([1, 1]);
  },
);

test('a relay that hangs for one phone delays no other, and is tried again', async () => {
  const { admin, mamie, link } = await sosFamily(server);
  server.relay.behave('hang', admin.pushToken);

  await link.pressSos();

  await expect
    .poll(() => [server.relay.hanging.size, ...relayedTo(admin, mamie)])
    .toEqual([1, 0, 1]);
  server.relay.behave('ok');
  await server.advance(5 * SECOND);
  expect(relayedTo(admin, mamie)).toEqual([1, 1]);
});

test('an SOS waits for no batch of fixes, family lock or everyday connection, nor does the hello before it', async () => {
  const { id, admin, mamie, link, watch } = await sosFamily(server);
  const db = server.get(Database);
  let queued;

  await server.get(FamiliesRepository).inTurn(id, async () => {
    await server.get(TrackingRepository).lockTracks([{ watchId: watch.id }]);
    queued = Array.from({ length: 30 }, () =>
      db.apart(() => server.get(FamiliesRepository).inTurn(id, async () => {})),
    );
    expect((await link.pressSos()).type).toBe('ack');
    await expect.poll(() => relayedTo(admin, mamie)).toEqual([1, 1]);

    const returned = await connectWatch(server, watch);
    expect((await returned.pressSos()).type).toBe('ack');
    await expect.poll(() => relayedTo(admin, mamie)).toEqual([2, 2]);
  });

  await Promise.all(queued);
  await server.settle();
  expect(
    await server.sql('select last_sos_at from watches where id = $1', [
      watch.id,
    ]),
  ).toEqual([{ last_sos_at: expect.any(Date) }]);
  expect((await admin.get(watch.path)).body.online).toBe(true);
});

test("a stuck button's presses keep their order, and hold up no other child's", async () => {
  const [stuck, other] = [await sosFamily(server), await sosFamily(server)];
  const times = Array.from({ length: 40 }, (_, press) =>
    server.clock.ago((40 - press) * SECOND),
  );

  const presses = times.map(pressedAt => stuck.link.pressSos({ pressedAt }));
  await presses[0];
  await Promise.all([other.link.pressSos(), ...presses]);

  const raised = await server.sql(
    'select watch_id = $1 as stuck, occurred_at from alerts where watch_id in ($1, $2) order by sequence',
    [stuck.watch.id, other.watch.id],
  );
  expect(raised.findIndex(sos => !sos.stuck)).toBeLessThan(times.length / 2);
  expect(
    raised.filter(sos => sos.stuck).map(sos => sos.occurred_at.toISOString()),
  ).toEqual(times);
});

test('a fix and an SOS get through once a newer server has added columns', async () => {
  const { admin, link } = await sosFamily(server);
  const alterTables = async change => {
    const tables = await server.sql(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    for (const { tablename } of tables) {
      await server.sql(`alter table ${tablename} ${change}`);
    }
  };
  // Several times, so that a connection which kept its plans is used again.
  const report = async () => {
    for (let times = 0; times < 4; times++) {
      expect((await link.sendFix()).type).toBe('ack');
      expect((await link.pressSos()).type).toBe('ack');
      await server.settle();
    }
  };

  await report();
  await alterTables('add column newer integer');
  await report();
  expect(await sosPushesTo(server, admin)).toHaveLength(8);
  await alterTables('drop column newer');
});
