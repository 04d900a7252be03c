import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { LIMITS, SECOND } from '@mitaine/contract';
import { hum, snapshot } from '@mitaine/dev/watch/sample-media';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { phoneClip } from '../../test/clips';
import { addMember, newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';
import { connectWatch } from '../../test/watch-client';
import { aContact, addTo } from '../../test/watch-settings';
import { Jobs } from '../jobs/jobs';

const server = useServer();
const bodies = messages => messages.map(({ body }) => body);

async function groupOfTwo() {
  const family = await newFamily(server);
  const mamie = await addMember(server, family, {}, { language: 'fr' });
  const mine = await threadOf(family.admin, family, 'group');
  const hers = await threadOf(mamie, family, 'group');
  return { ...family, mamie, mine, hers };
}

it('gives a thread with the child to admins, and to a member for as long as they are a contact', async () => {
  const family = await groupOfTwo();
  const { admin, mamie, watch } = family;
  const types = async user =>
    (await ok(user.get(`${family.path}/threads`))).map(({ type }) => type);
  expect(await types(admin)).toEqual(['child', 'group']);
  expect(await types(mamie)).toEqual(['group']);

  const contact = await addTo(
    family,
    'contacts',
    aContact({ userId: mamie.id }),
  );
  const hers = await threadOf(mamie, family);
  const { mediaPath } = await ok(hers.upload('voice', hum(1)));
  expect((await admin.get(`${hers.path}/messages`)).status).toBe(404);
  expect((await admin.get(mediaPath)).status).toBe(404);

  await ok(admin.delete(`${watch.path}/contacts/${contact.id}`));
  expect(await types(mamie)).toEqual(['group']);
  expect((await hers.write('Allô')).status).toBe(404);
  const phone = await connectPhone(server, mamie);
  const text = { id: 'a', threadId: hers.id, kind: 'text', body: 'Allô' };
  expect((await phone.request('message.send', text)).code).toBe('not_found');
});

it('stores a resent id once, by either way in', async () => {
  const { admin, mamie, mine } = await groupOfTwo();
  const phone = await connectPhone(server, admin);
  const herPhone = await connectPhone(server, mamie);
  const text = { id: 'once', threadId: mine.id, kind: 'text', body: 'Allô' };

  const answers = await Promise.all([
    phone.request('message.send', text),
    ...[1, 2, 3].map(() => ok(mine.write('Allô', 'once'))),
  ]);

  for (const answer of answers)
    expect(answer).toMatchObject({ ...text, state: 'sent' });
  expect(await mine.page()).toHaveLength(1);
  expect(await herPhone.received('message.new')).toMatchObject([text]);
});

it("lets nobody read or block another's message by using its id", async () => {
  const { mine, hers } = await groupOfTwo();
  await ok(mine.write('Mine', 'same'));
  const answer = await ok(hers.write('Hers', 'same'));

  expect(answer.body).toBe('Hers');
  expect(await ok(hers.write('Hers', 'same'))).toEqual(answer);
  expect(bodies(await mine.page())).toEqual(['Hers', 'Mine']);
  expect(bodies(await mine.page(`?before=${answer.id}`))).toEqual(['Mine']);
});

it('numbers racing messages with no gap, and pages them newest first', async () => {
  const { admin, mine, hers } = await groupOfTwo();
  const sent = await Promise.all(
    Array.from({ length: 25 }, (_, n) =>
      ok((n % 2 ? mine : hers).write(`${n}`)),
    ),
  );
  sent.sort((a, b) => b.sequence - a.sequence);
  expect(sent.map(({ sequence }, index) => sequence + index)).toEqual(
    Array(25).fill(25),
  );

  const first = await mine.page('?limit=10');
  const rest = await mine.page(`?before=${first[9].id}&limit=200`);
  expect(bodies([...first, ...rest])).toEqual(bodies(sent));
  expect((await admin.get(`${mine.path}/messages?limit=201`)).status).toBe(400);
  expect((await admin.get(`${mine.path}/messages?before=x`)).status).toBe(404);
});

it('gives text back exactly as typed, and refuses what it cannot keep', async () => {
  const { mine } = await groupOfTwo();
  const examples = [
    [' <b>é</b>\n👨‍👩‍👧 e\u0301 '],
    ['\uFEFFa'],
    ['⛄'.repeat(1000)],
    ['😀'.repeat(1000)],
  ];
  const typed = fc.string({ unit: 'grapheme' }).filter(text => !!text.trim());
  await fc.assert(
    fc.asyncProperty(typed, async text => {
      await ok(mine.write(text));
      expect(bodies(await mine.page('?limit=1'))).toEqual([text]);
    }),
    { numRuns: 25, examples },
  );
  for (const [text, code] of [
    [' \n', 'required'],
    ['a'.repeat(1001), 'message_too_long'],
    ['\uD83D', 'invalid'],
    [12, 'invalid'],
  ]) {
    expect((await mine.write(text)).body.fields).toEqual({ body: code });
  }
});

it('counts what is unread, and tells the sender once another phone has it', async () => {
  const { admin, mine, hers } = await groupOfTwo();
  const phone = await connectPhone(server, admin);
  const first = await ok(mine.write('Un'));
  const second = await ok(mine.write('Deux'));
  await mine.receipt(2, true);
  expect((await mine.page()).map(({ state }) => state)).toEqual([
    'sent',
    'sent',
  ]);

  await hers.receipt(1, false);
  expect(await phone.next('message.state')).toMatchObject({
    id: first.id,
    state: 'delivered',
  });
  await hers.page();
  expect((await phone.next('message.state')).id).toBe(second.id);
  expect(await hers.summary()).toMatchObject({
    unreadCount: 2,
    lastMessage: { body: 'Deux' },
  });

  await hers.receipt(1000, true);
  await ok(mine.write('Trois'));
  expect((await hers.summary()).unreadCount).toBe(1);
  expect((await mine.summary()).unreadCount).toBe(0);
});

it('shows a new member nothing from before they joined', async () => {
  const family = await groupOfTwo();
  const { mediaPath } = await ok(family.mine.upload('voice', hum(1)));
  const sam = await addMember(server, family);
  const theirs = await threadOf(sam, family, 'group');
  expect(await theirs.summary()).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });

  await ok(family.mine.write('Bienvenue'));
  expect(bodies(await theirs.page())).toEqual(['Bienvenue']);
  expect((await sam.get(mediaPath)).status).toBe(404);
});

it('pushes, without the text, only to a recipient who is not looking', async () => {
  const { admin, mamie, watch, mine, hers } = await groupOfTwo();
  // Held, so that she reads in time however slow the machine.
  const checks = server
    .get(Jobs)
    .queues.find(({ options }) => options.name === 'message-unread');
  await checks.stop();
  await hers.receipt((await ok(mine.write('Seen'))).sequence, true);
  checks.start();
  await server.advance(5 * SECOND);
  expect(await server.pushesTo(mamie)).toEqual([]);

  await ok(mine.write('Secret'));
  const link = await connectWatch(server, watch);
  await link.send('message.send', {
    to: admin.id,
    kind: 'text',
    body: 'Secret',
  });
  await server.advance(5 * SECOND);

  const pushes = [await server.pushesTo(mamie), await server.pushesTo(admin)];
  expect(pushes).toMatchObject([
    [{ title: 'Famille', message: 'Camille a envoyé un message.' }],
    [
      {
        title: 'Léa',
        message: 'Léa sent a message.',
        data: { type: 'message', watchId: watch.id },
      },
    ],
  ]);
  expect(JSON.stringify(pushes)).not.toContain('Secret');
});

it('serves a photo upright, shrunk and without its EXIF, and a clip as it came', async () => {
  const { mamie, mine } = await groupOfTwo();
  const sideways = await sharp(await snapshot())
    .resize(3200)
    .withExif({ IFD0: { Make: 'Camera' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const photo = await ok(mine.upload('photo', sideways));
  const served = await sharp(await ok(mamie.get(photo.mediaPath))).metadata();
  for (const size of [photo, served]) {
    expect(size).toMatchObject({ width: 1200, height: 1600 });
  }
  expect(served.exif).toBeUndefined();

  const recording = await phoneClip(8);
  const clip = await ok(mine.upload('voice', recording));
  const { body, headers } = await mamie.get(clip.mediaPath);
  expect([clip.durationS, headers.get('content-type')]).toEqual([
    8,
    'audio/mp4',
  ]);
  expect(body).toEqual(recording);
});

it('refuses media by its content, and stores none of it', async () => {
  const { admin, mine } = await groupOfTwo();
  const photo = await snapshot();
  for (const [kind, content, status, code] of [
    ['photo', hum(1), 400, 'not_a_photo'],
    ['photo', photo.subarray(0, photo.length / 2), 400, 'not_a_photo'],
    ['photo', Buffer.alloc(LIMITS.photoBytes + 1), 413, 'too_large'],
    ['photo', Buffer.alloc(2 * LIMITS.photoBytes), 413, 'too_large'],
    ['voice', photo, 400, 'not_a_clip'],
    ['voice', hum(70), 400, 'clip_too_long'],
    ['voice', Buffer.alloc(LIMITS.voiceBytes + 1), 413, 'too_large'],
  ]) {
    expect(await mine.upload(kind, content)).toMatchObject({
      status,
      body: { code },
    });
  }
  const bare = await admin.post(`${mine.path}/messages`, {
    id: 'a',
    kind: 'photo',
  });
  expect(bare.body.fields).toEqual({ file: 'required' });
  expect(await mine.page()).toEqual([]);
});

it('leaves no text and no media readable in a dump of the database', async () => {
  const { admin, watch, mine } = await groupOfTwo();
  const secret = 'The key is under the flowerpot';
  const text = { id: 'key', kind: 'text', body: secret + '\u0001'.repeat(970) };
  const link = await connectWatch(server, watch);
  const needles = [Buffer.from(secret)];
  for (const [kind, content] of [
    ['voice', hum(2)],
    ['photo', await snapshot()],
  ]) {
    const { mediaPath } = await ok(mine.upload(kind, content));
    needles.push((await ok(admin.get(mediaPath))).subarray(3000, 3030));
  }
  await ok(
    admin.post(`${mine.path}/messages`, text, { 'Idempotency-Key': 'k' }),
  );
  await link.send('message.send', { ...text, to: admin.id });

  const { stdout: dump } = await promisify(execFile)(
    'pg_dump',
    [server.environment.DATABASE_URL],
    { maxBuffer: 2 ** 28 },
  );
  expect(dump).toContain(mine.id);
  expect(dump).toContain('COPY pgboss.');
  for (const needle of needles) {
    for (const encoding of ['utf8', 'hex', 'base64']) {
      expect(dump.includes(needle.toString(encoding))).toBe(false);
    }
  }
});
