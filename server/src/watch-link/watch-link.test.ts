import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { SOS_LINK_PATH } from '@mitaine/contract';
import { expect, it, vi } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch, openLink } from '../../test/watch-client';
import { Heartbeat } from '../cluster/heartbeat';
import { Handshakes } from './handshakes';
import { WatchLinks } from './watch-links';

const server = useServer();
const isOnline = async ({ admin, watch }) =>
  (await admin.get(watch.path)).body.online;

it('closes a link that has the wrong secret, or says no hello', async () => {
  const { watch } = await newFamily(server);
  const impostor = await connectWatch(server, { ...watch, secret: 'guess' });
  expect(impostor.hello).toMatchObject({ code: 'bad_credentials' });
  expect(await impostor.closed).toBe(4001);

  const abrupt = await openLink(server);
  expect(await abrupt.sendFix()).toMatchObject({ code: 'hello_required' });
  expect(await abrupt.closed).toBe(4001);
});

it('handles frames sent right behind the hello', async () => {
  const { imei, secret } = (await newFamily(server)).watch;
  const link = await openLink(server);
  expect(
    await Promise.all([link.send('hello', { imei, secret }), link.sendFix()]),
  ).toMatchObject([{ type: 'ack' }, { type: 'ack' }]);
});

it('lets a watch with an SOS in ahead of a crowd, and outlives one that gives up in line', async () => {
  const { watch } = await newFamily(server);
  const line = [];
  const held = vi
    .spyOn(server.get(Handshakes), 'add')
    .mockImplementation(handshake => line.push(handshake));
  const patient = connectWatch(server, (await newFamily(server)).watch);
  const impatient = connect(new URL(server.url).port, '127.0.0.1');
  impatient.write(
    'GET /watch HTTP/1.1\r\nHost: a\r\nConnection: upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  await expect.poll(() => line).toHaveLength(2);
  impatient.resetAndDestroy();

  const link = await connectWatch(server, watch, { path: SOS_LINK_PATH });
  expect((await link.pressSos()).type).toBe('ack');
  held.mockRestore();
  for (const handshake of line) handshake();
  expect((await patient).hello.type).toBe('ack');
});

it('acknowledges again a hello that is sent again', async () => {
  const { id: pairingId, imei, secret } = (await newFamily(server)).watch;
  const link = await connectWatch(server, { imei, secret });
  expect(
    await link.send('hello', { id: link.hello.id, imei, secret }),
  ).toMatchObject({ type: 'ack', pairingId });
});

it('answers an unreadable frame with an error, and goes on', async () => {
  const link = await connectWatch(server, (await newFamily(server)).watch);
  const longId = JSON.stringify({ id: 'x'.repeat(65), type: 'status' });
  for (const message of ['{', '[]', 'null', '{"type":"status"}', longId]) {
    link.socket.send(message);
    expect(await link.next('error')).toMatchObject({
      id: null,
      code: 'malformed_frame',
    });
  }
  expect((await link.send('constructor')).code).toBe('unknown_type');
  expect((await link.sendFix()).type).toBe('ack');
});

it('closes the link on a frame over 64 KiB', async () => {
  const link = await connectWatch(server, (await newFamily(server)).watch);
  link.socket.send('x'.repeat(64 * 1024 + 1));
  expect(await link.closed).toBe(1009);
});

it('tells the family when the watch comes and goes', async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const link = await connectWatch(server, family.watch);
  expect((await phone.next('watch.status')).online).toBe(true);
  await link.close();
  expect((await phone.next('watch.status')).online).toBe(false);
  expect(await isOnline(family)).toBe(false);
});

it('keeps a watch online when its newer link replaces the older', async () => {
  const family = await newFamily(server);
  const older = await connectWatch(server, family.watch);
  const newer = await connectWatch(server, family.watch);
  expect(await older.closed).toBe(4003);
  await newer.sendFix();
  expect(await isOnline(family)).toBe(true);
});

it('takes a watch that answers no ping for offline', async () => {
  const family = await newFamily(server);
  await connectWatch(server, family.watch, { autoPong: false });
  const link = [...server.get(WatchLinks).all].find(
    ({ imei }) => imei === family.watch.imei,
  );
  link.ping();
  expect(await isOnline(family)).toBe(true);
  link.ping();
  await expect.poll(() => isOnline(family)).toBe(false);
});

it('leaves no watch online on a server that crashed', async () => {
  const family = await newFamily(server);
  const crashed = randomUUID();
  await server.sql(
    `with server as (insert into servers (id) values ($1))
     update watches set server_id = $1 where id = $2`,
    [crashed, family.watch.id],
  );
  await server.get(Heartbeat).beat();
  expect(await isOnline(family)).toBe(false);
});

it('marks its watches online again after being taken for dead', async () => {
  const family = await newFamily(server);
  await connectWatch(server, family.watch);
  await server.sql(
    'with gone as (delete from servers) update watches set server_id = null',
  );
  await server.get(Heartbeat).beat();
  expect(await isOnline(family)).toBe(true);
});
