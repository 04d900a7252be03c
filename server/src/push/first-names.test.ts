import { SECOND } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { ok } from '../../test/http-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';

const server = useServer();

it("puts no member's last name in a push", async () => {
  const family = await sosFamily(server);
  const { admin, mamie, link, feedOf, acknowledge } = family;
  await ok(admin.patch('/me', { displayName: 'Marie-Ève Tremblay Roy' }));
  const group = await threadOf(admin, family, 'group');

  await ok(group.write('Allô'));
  await ok(admin.post(`${family.path}/sos-test`));
  await server.advance(2 * SECOND);
  await link.pressSos();
  await ok(acknowledge(admin, (await feedOf(admin))[0]));
  await server.settle();
  await ok(admin.delete(family.watch.path));

  const pushes = await server.pushesTo(mamie);
  const naming = name =>
    pushes
      .filter(({ title, message }) => (title + message).includes(name))
      .map(({ data }) => data.type);
  expect(naming('Tremblay')).toEqual([]);
  expect(naming('Marie-Ève').sort()).toEqual([
    'message',
    'sos_acknowledged',
    'sos_test',
    'watch_unpaired',
  ]);
});
