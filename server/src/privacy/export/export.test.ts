import { randomBytes } from 'node:crypto';
import { DAY, LIMITS } from '@mitaine/contract';
import { hum } from '@mitaine/dev/watch/sample-media';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { addMember, newFamily, signUp } from '../../../test/fixtures';
import { fullFamily } from '../../../test/full-family';
import { ok } from '../../../test/http-client';
import { holdsCoordinates } from '../../../test/rights/evidence';
import { IMPERSONAL_TABLES, storedRows } from '../../../test/stored-rows';
import { useServer } from '../../../test/test-server';
import { threadOf } from '../../../test/threads';
import { Sealer } from '../../crypto/sealer';
import { Database } from '../../database/database';
import { RATES } from '../../limits/rates';

/** Personal tables that the export leaves out, and why. */
const LEFT_OUT = {
  reset_codes: 'a secret',
  alert_reads: 'how far a list was read',
  read_marks: 'how far a list was read',
  setting_revisions: 'shows as each item’s syncState',
  commands: 'a copy of settings, on its way to the watch',
  handled_frames: 'guards against repeats',
  idempotency_keys: 'guards against repeats',
  socket_io_attachments: 'a copy of an event, on its way',
  'pgboss.job': 'work that waits',
  'pgboss.archive': 'work that was given up',
};

/** What shows that a row is in an export, where that is not its id. */
const MARKS = {
  follows: row => `"until":"${row.until.toISOString()}"`,
  memberships: row => row.joined_at.toISOString(),
  push_tokens: row => row.registered_at.toISOString(),
  consents: row => JSON.stringify(row.wording),
  stops: row => `"arrivedAt":"${row.arrived_at.toISOString()}"`,
  child_photos: () => '"photo":{"type":"image/jpeg","base64":"/9j/',
  message_media: () => '"media":{"type":"image/jpeg","base64":"/9j/',
};

const server = useServer();
const exportOf = user => ok(user.get('/me/export'));
const textOf = async user => JSON.stringify(await exportOf(user));
const messagesIn = threads => threads.flatMap(thread => thread.messages);

describe('a family that has used every feature', () => {
  let family;
  beforeAll(async () => {
    family = await fullFamily(server);
  });

  it('finds every row of every table in a member’s export, unless the table is declared left out', async () => {
    const stored = await storedRows(server);
    const exported =
      (await textOf(family.admin)) + (await textOf(family.relative));

    const missing = Object.keys(stored).filter(table => {
      if (IMPERSONAL_TABLES[table] ?? LEFT_OUT[table]) return false;
      const marks = stored[table].map(MARKS[table] ?? (row => row.id));
      return (
        marks.length === 0 ||
        !marks.every(mark => mark && exported.includes(mark))
      );
    });
    expect(missing).toEqual([]);
  });

  it('gives a file whose media is what the app plays', async () => {
    const { headers, body } = await family.admin.get('/me/export');

    expect(headers.get('content-disposition')).toMatch(
      /^attachment; filename="mitaine-[\d-]{10}\.json"$/,
    );
    const withMedia = messagesIn(body.families[0].threads).filter(
      ({ media }) => media,
    );
    expect(withMedia.map(({ kind }) => kind)).toEqual(['photo', 'voice']);
    for (const { media, mediaPath } of withMedia) {
      expect(media.base64).toBe(
        (await ok(family.admin.get(mediaPath))).toString('base64'),
      );
    }
  });

  it('holds no secret, and nothing private to another member', async () => {
    const { admin, relative, watch, words } = family;
    for (const [reader, other, othersWords] of [
      [admin, relative, words.relativeToChild],
      [relative, admin, words.adminToChild],
    ]) {
      const text = await textOf(reader);

      expect(text).toContain(words.relativeToFamily);
      expect(text).not.toMatch(/"\w{0,30}(hash|token|secret|password|code)":/i);
      const hidden = [
        othersWords,
        other.email,
        reader.pushToken,
        watch.secret,
        watch.pairingCode,
      ];
      expect(hidden.filter(one => text.includes(one))).toEqual([]);
    }
  });

  it('gives a newcomer without location no place, and no earlier message', async () => {
    const exported = await exportOf(await addMember(server, family));

    expect(exported.families[0].zones).toHaveLength(1);
    expect(holdsCoordinates(exported)).toBe(false);
    expect(messagesIn(exported.families[0].threads)).toEqual([]);
  });

  it('gives an emergency contact without location no place, not even an SOS’s', async () => {
    const exported = await exportOf(family.relative);

    expect(exported.families[0].alerts.map(({ type }) => type)).toContain(
      'sos',
    );
    expect(holdsCoordinates(exported)).toBe(false);
  });

  it('gives someone who has left only what they wrote', async () => {
    const { admin, relative, path, words } = family;
    await ok((await threadOf(admin, family, 'group')).write('Au revoir'));
    await ok(relative.delete(`${path}/members/${relative.id}`));

    const { families, formerThreads } = await exportOf(relative);

    expect(families).toEqual([]);
    expect(messagesIn(formerThreads)).toMatchObject([
      { body: words.relativeToFamily },
    ]);
  });
});

it('holds each fix of the last 7 days and each message once, however many', async () => {
  const family = await newFamily(server);
  const thread = await threadOf(family.admin, family);
  await server.sql(
    `insert into positions (watch_id, recorded_at, lat, lng, received_at, id, accuracy_m, source)
     select $1, now() - (n + 0.5) * interval '1 hour', 45, -73, now(), gen_random_uuid(), 5, 'gps'
     from generate_series(0, 200) as n`,
    [family.watch.id],
  );
  await server.sql(
    `insert into messages (thread_id, sequence, id, given_id, kind, body, delivered, created_at)
     select $1, n, n, n, 'text', $2, true, now() from generate_series(1, 400) as n`,
    [thread.id, server.get(Sealer).seal('« "Allô" \\ \n 🧤 »')],
  );

  const [{ watches, threads }] = (await exportOf(family.admin)).families;

  expect(watches[0].positions).toHaveLength((24 * LIMITS.historyMs) / DAY);
  expect(messagesIn(threads).map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 400 }, (_, index) => 400 - index),
  );
  expect(messagesIn(threads)[0].body).toBe('« "Allô" \\ \n 🧤 »');
});

it('refuses one export too many in an hour', async () => {
  const user = await signUp(server);
  for (let made = 0; made < RATES.exportsPerAccount.count; made++)
    await exportOf(user);

  expect((await user.get('/me/export')).status).toBe(429);
});

it('waits for a slow reader with no connection held, and breaks off once they are signed out', async () => {
  const CLIPS = 16;
  const family = await newFamily(server);
  const thread = await threadOf(family.admin, family);
  for (let sent = 0; sent < CLIPS; sent++)
    await ok(thread.upload('voice', hum(1)));
  await server.sql(
    'update message_media set content = $1 where thread_id = $2',
    [server.get(Sealer).seal(randomBytes(2 ** 21)), thread.id],
  );
  await server.settle();
  const reads = vi.spyOn(server.get(Sealer), 'open').mock.calls;

  const response = await fetch(`${server.url}/me/export`, {
    headers: { authorization: `Bearer ${family.admin.token}` },
  });
  let readsSoFar = 0;
  const hasPaused = () =>
    readsSoFar === (readsSoFar = reads.length) && readsSoFar > 0;
  await expect.poll(hasPaused, { interval: 300 }).toBe(true);

  expect(reads.length).toBeLessThan(CLIPS / 2);
  const connectionsInUse = () =>
    server
      .get(Database)
      .pools.reduce((sum, pool) => sum + pool.totalCount - pool.idleCount, 0);
  // The one on which the server listens to the others.
  await expect.poll(connectionsInUse).toBe(1);

  await ok(family.admin.post('/auth/logout'));
  await expect(response.text()).rejects.toThrow('terminated');
});
