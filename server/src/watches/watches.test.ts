import { DAY } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { addMember, newFamily, pairWatch } from '../../test/fixtures';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';

const server = useServer();

it("lists a family's children to a member, with no position over 7 days old", async () => {
  const family = await newFamily(server);
  await pairWatch(server, family.admin, {
    familyId: family.id,
    childName: 'Noah',
  });
  const grandparent = await addMember(server, family, { canSeeLocation: true });
  await (await connectWatch(server, family.watch)).sendFix();
  const list = async () =>
    (await grandparent.get(`${family.path}/watches`)).body;

  expect(await list()).toMatchObject([
    { childName: 'Léa', lastPosition: HOME },
    { childName: 'Noah', lastPosition: null },
  ]);
  await server.advance(7 * DAY);
  expect((await list())[0].lastPosition).toBeNull();
});

it("changes a child's details, and has the family refetch them", async () => {
  const { id, admin, watch } = await newFamily(server);
  const phone = await connectPhone(server, admin);
  const { body } = await admin.patch(watch.path, {
    timeZone: 'america/regina',
  });
  expect(body).toMatchObject({ childName: 'Léa', timeZone: 'America/Regina' });
  expect(await phone.next('family.changed')).toEqual({
    familyId: id,
    subject: 'watches',
  });
  expect((await admin.patch(watch.path, {})).body).toEqual(body);
});
