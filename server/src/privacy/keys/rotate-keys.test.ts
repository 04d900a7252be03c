import { randomBytes } from 'node:crypto';
import { HOUR } from '@mitaine/contract';
import { beforeAll, expect, it } from 'vitest';
import { fullFamily } from '../../../test/full-family';
import { ok } from '../../../test/http-client';
import { storedRows } from '../../../test/stored-rows';
import { useServer } from '../../../test/test-server';
import { threadOf } from '../../../test/threads';
import { withDatabase } from '../../admin/with-database';
import { readSomeSettings } from '../../config/settings';
import { Sealer } from '../../crypto/sealer';
import { describeRotation, rotateKeys } from './rotate-keys';

const [OLD, NEW, LOST] = ['old', 'new', 'lost'].map(
  id => `${id}:${randomBytes(32).toString('base64')}`,
);
const keysOf = list =>
  readSomeSettings({ DATA_KEYS: list.join() }, ['DATA_KEYS']).DATA_KEYS;

const server = useServer(() => ({ DATA_KEYS: OLD }));

const rotate = (list, onProgress = () => undefined) =>
  withDatabase(server.environment.DATABASE_URL, async db =>
    describeRotation(
      keysOf(list),
      await rotateKeys(db, keysOf(list), onProgress),
    ),
  );

async function restartWith(...list) {
  await server.stop();
  server.environment.DATA_KEYS = list.join();
  await server.start();
}

let family, thread, before;
const contents = async () => {
  const [{ threads, watches }] = (await ok(family.admin.get('/me/export')))
    .families;
  const { messages } = threads.find(({ id }) => id === thread.id);
  return [
    ...messages.map(({ body, media }) => body ?? media),
    watches[0].photo,
  ];
};

beforeAll(async () => {
  family = await fullFamily(server);
  thread = await threadOf(family.admin, family);
  for (let count = 0; count < 20; count++) await ok(thread.write(`${count}`));
  before = await contents();

  const sealer = server.get(Sealer);
  const letter = { language: 'en', title: 'Held up', paragraphs: [] };
  await server.sql(
    `insert into pgboss.job (name, data, start_after) values ('mail', $1, now() + interval '1 hour')`,
    [
      {
        sealed: sealer
          .seal(JSON.stringify(['late@example.ca', letter]))
          .toString('base64'),
      },
    ],
  );
  await server.sql(
    'create table "Later" (at timestamptz primary key, "noteText" sealed)',
  );
  await server.sql('insert into "Later" values (now(), $1)', [
    sealer.seal('A later feature'),
  ]);
});

// These are the steps of one rotation, in order.

it('changes nothing while a running server lacks the new key', async () => {
  await expect(rotate([NEW, OLD])).rejects.toThrow(
    'a running server lacks the key new',
  );
  expect(await contents()).toEqual(before);
});

it('can be interrupted, and everything stays readable', async () => {
  await restartWith(OLD, NEW);
  const stopMidway = resealed => {
    if (resealed > 1) throw new Error('Interrupted');
  };

  await expect(rotate([NEW, OLD], stopMidway)).rejects.toThrow('Interrupted');

  expect(await contents()).toEqual(before);
});

it('keeps the old key while a server still encrypts under it', async () => {
  const report = await rotate([NEW, OLD]);
  await ok(thread.write('Under the old key'));

  expect(report).toContain('Keep every key');
  expect(report).toContain('A running server still encrypts under old');
});

it('says when the old key can go, and then nothing needs it', async () => {
  await restartWith(NEW, OLD);
  const [report] = await Promise.all([
    rotate([NEW, OLD]),
    ok(thread.write('Meanwhile')),
  ]);
  expect(report).toContain(
    'Encrypted anew under new: 1.\nYou can now remove old from DATA_KEYS.',
  );

  await restartWith(NEW);

  expect(await contents()).toEqual([
    'Meanwhile',
    'Under the old key',
    ...before,
  ]);
  expect((await storedRows(server))['"Later"']).toMatchObject([
    { noteText: 'A later feature' },
  ]);
  await server.advance(HOUR);
  expect(await server.mailsTo('late@example.ca')).toMatchObject([
    { subject: 'Held up' },
  ]);
});

it('names what is under a key that it was not given', async () => {
  await server.sql('update "Later" set "noteText" = $1', [
    new Sealer(keysOf([LOST])).seal('?'),
  ]);

  expect(await rotate([NEW])).toContain(
    '"Later"."noteText": 1 under lost, which DATA_KEYS lacks.',
  );
});
