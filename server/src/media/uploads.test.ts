import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@mitaine/contract';
import { hum, snapshot } from '@mitaine/dev/watch/sample-media';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { addMember, newFamily } from '../../test/fixtures';
import { useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';
import { Database } from '../database/database';
import { cleanPhoto } from './photo';

const server = useServer();

/** As many uploads as one sender may have under way, each of which stops after its first bytes. */
const stall = ({ token }, method, path, field) =>
  [1, 2, 3].map(() => {
    const upload = request(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': LIMITS.photoBytes,
      },
    });
    upload
      .on('error', () => undefined)
      .write(
        `--b\r\nContent-Disposition: form-data; name="${field}"; filename="a"\r\n\r\nabc`,
      );
    return upload;
  });

/** Rises by one as each upload comes to ask for its room. */
const counted = async () =>
  (await server.sql(`select sum(points)::integer from rate_limits`))[0].sum;

const statusIn = async thread => (await thread.upload('voice', hum(20))).status;

it.each([
  ['messages', (_, thread) => ['POST', `${thread.path}/messages`, 'file']],
  ['portraits', ({ watch }) => ['PUT', `${watch.path}/photo`, 'photo']],
])(
  "holds only so much of one sender's %s, and frees those that are cut off",
  async (_, routeOf) => {
    const family = await newFamily(server);
    const mine = await threadOf(family.admin, family, 'group');
    const hers = await threadOf(
      await addMember(server, family),
      family,
      'group',
    );
    const before = await counted();
    const stalled = stall(family.admin, ...routeOf(family, mine));
    await expect.poll(counted).toBe(before + 3);

    expect(await statusIn(hers)).toBe(201);
    await expect.poll(() => statusIn(mine)).toBe(429);
    for (const upload of stalled) upload.destroy();
    await expect.poll(() => statusIn(mine)).toBe(201);
  },
);

it('keeps no room for uploads that were cut off before they were read', async () => {
  const family = await newFamily(server);
  const thread = await threadOf(family.admin, family);
  const db = server.get(Database);
  const before = await counted();

  await db.atomically(async () => {
    await sql`lock table sign_ins`.execute(db.query);
    const arrived = [];
    server.running.app.getHttpServer().on('request', one => arrived.push(one));
    const stalled = stall(
      family.admin,
      'POST',
      `${thread.path}/messages`,
      'file',
    );
    await expect.poll(() => arrived).toHaveLength(3);
    for (const upload of stalled) upload.destroy();
    await Promise.allSettled(arrived.map(one => once(one, 'close')));
  });

  await expect.poll(counted).toBe(before + 3);
  expect(await statusIn(thread)).toBe(201);
});

it('decodes one photo at a time', async () => {
  const photo = await snapshot();
  const atOnce = [];
  // Not sharp's two counters, which count a photo twice as it passes from one to the other.
  const { toBuffer } = sharp.prototype;
  let decoding = 0;
  const spy = vi
    .spyOn(sharp.prototype, 'toBuffer')
    .mockImplementation(function () {
      atOnce.push(++decoding);
      return toBuffer.call(this).finally(() => decoding--);
    });
  onTestFinished(() => spy.mockRestore());

  await Promise.all(Array.from({ length: 8 }, () => cleanPhoto(photo, 100)));

  expect(Math.max(...atOnce)).toBe(1);
});
