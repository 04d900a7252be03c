import { displaced, LIMITS } from '@mitaine/contract';
import { scratchDatabase } from '@mitaine/dev/database';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { sosPushesTo } from '../../test/sos-family';
import { TestServer, useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';
import { connectWatch, HOME } from '../../test/watch-client';
import { MIGRATIONS } from '../database/migrations';
import { Presence } from '../watch-link/presence';

// Commands, calls and loss of rights cross servers in their own modules' tests.
const server = useServer();
let other;
beforeAll(async () => void (other = await server.another()));

it('carries positions, an SOS and messages between a watch and a phone', async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const link = await connectWatch(other, family.watch);

  const { id: threadId } = await threadOf(family.admin, family);
  await phone.request('message.send', {
    id: 'a'.repeat(21),
    threadId,
    kind: 'text',
    body: 'Allô',
  });
  expect(JSON.stringify(await link.next('message.new'))).toContain('Allô');
  await link.send('message.send', {
    to: family.admin.id,
    kind: 'text',
    body: 'Coucou',
  });
  await link.sendFix();
  await link.pressSos();

  expect(await phone.next('position.new')).toMatchObject(HOME);
  expect((await phone.next('alert.new')).type).toBe('sos');
  expect((await phone.received('message.new')).at(-1).body).toBe('Coucou');
});

it('fires each job once', async () => {
  const { admin, watch } = await newFamily(server);
  await (await connectWatch(other, watch)).pressSos();
  for (let round = 0; round < 6; round++)
    await server.advance(LIMITS.sosRepeatEveryMs);
  expect(await sosPushesTo(server, admin)).toHaveLength(6);
  const mails = await server.mailsTo(admin.email);
  expect(mails.filter(({ subject }) => subject.includes('SOS'))).toHaveLength(
    1,
  );
});

it('keeps a hopping watch online, and its zone state halfway through a crossing', async () => {
  const { admin, watch, path } = await newFamily(server);
  const before = await connectWatch(server, watch);
  await before.sendFix();
  await ok(
    admin.post(`${path}/zones`, { ...HOME, name: 'Home', radiusM: 200 }),
  );
  await before.sendFix(displaced(HOME, 400, 0));

  const after = await connectWatch(other, watch);
  await before.close();
  await after.sendFix(displaced(HOME, 420, 0));
  await server.get(Presence).idle();

  expect(await ok(admin.get(`${path}/alerts`))).toMatchObject([
    { type: 'zone_exit' },
  ]);
  expect((await ok(admin.get(watch.path))).online).toBe(true);
});

it('migrates once when two servers start together', async () => {
  await other.stop();
  const database = await scratchDatabase('test');
  const environment = { ...server.environment, DATABASE_URL: database.url };
  const twins = [new TestServer(), new TestServer()];
  onTestFinished(async () => {
    await Promise.all(twins.map(twin => twin.stop()));
    await database.drop();
  });

  await Promise.all(
    twins.map(twin => Object.assign(twin, { environment }).start()),
  );
  const applied = await twins[0].sql(
    'select name from kysely_migration order by 1',
  );
  expect(applied.map(({ name }) => name)).toEqual(
    Object.keys(MIGRATIONS).sort(),
  );
});
