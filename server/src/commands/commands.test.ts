import { MINUTE } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';

const server = useServer();
const locate = ({ admin, watch }) => ok(admin.post(`${watch.path}/locate`));

it('carries Refresh to a watch on another server, and its answer back', async () => {
  const family = await newFamily(server);
  const other = await server.another();
  const phone = await connectPhone(server, family.admin);
  const link = await connectWatch(other, family.watch);

  const { id, state } = await locate(family);
  expect(state).toBe('pending');
  expect((await link.nextCommand('locate')).id).toBe(id);
  await link.sendFix();
  await link.send('command.ack', { commandId: id });
  expect((await phone.next('position.new')).watchId).toBe(family.watch.id);
  expect(await phone.next('command.ack')).toMatchObject({
    id,
    state: 'synced',
  });
  await other.stop();
});

it('sends a returning watch the newest request, whose ack settles them all', async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const ids = [(await locate(family)).id, (await locate(family)).id];

  const link = await connectWatch(server, family.watch);
  expect((await link.nextCommand('locate')).id).toBe(ids[1]);
  await link.send('command.ack', { commandId: ids[1] });
  const settled = await phone.received('command.ack');
  expect(settled.map(({ id }) => id).sort()).toEqual(ids.sort());
});

it('fails a request after 5 minutes, and never sends it late', async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const { id } = await locate(family);
  await server.advance(5 * MINUTE);
  expect(await phone.next('command.ack')).toMatchObject({
    id,
    state: 'failed',
  });

  const link = await connectWatch(server, family.watch);
  const next = await locate(family);
  expect((await link.nextCommand('locate')).id).toBe(next.id);
});

it("lets no watch settle another's command", async () => {
  const family = await newFamily(server);
  const phone = await connectPhone(server, family.admin);
  const { id } = await locate(family);
  const link = await connectWatch(server, (await newFamily(server)).watch);
  for (const commandId of [id, 'no such command']) {
    expect((await link.send('command.ack', { commandId })).type).toBe('ack');
  }
  expect(await phone.received('command.ack')).toEqual([]);
});
