import { expect, it } from 'vitest';
import { addMember, newFamily, signUp } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';
import {
  acknowledge,
  aContact,
  addTo,
  listOf,
} from '../../test/watch-settings';
import { ContactsService } from './contacts.service';

const server = useServer();
const add = (family, fields) => addTo(family, 'contacts', aContact(fields));
const edit = ({ admin, watch }, { id }, changes) =>
  admin.patch(`${watch.path}/contacts/${id}`, changes);
const receivesSos = async user =>
  (await ok(user.get('/me'))).memberships[0].isEmergencyContact;

it('stores a typed number in E.164, with voice alone by default', async () => {
  expect(await add(await newFamily(server), {})).toMatchObject({
    phone: '+15145550142',
    allowVoice: true,
    allowVideo: false,
    isEmergency: false,
    userId: null,
  });
});

it('names each bad field, in a partial edit too', async () => {
  const family = await newFamily(server);
  const faultsOf = async fields =>
    (await family.admin.post(`${family.watch.path}/contacts`, aContact(fields)))
      .body.fields;
  expect(await faultsOf({ name: ' ', phone: '555-0142' })).toEqual({
    name: 'required',
    phone: 'invalid_phone',
  });
  expect(await faultsOf({ allowVideo: true })).toEqual({
    allowVideo: 'video_needs_member',
  });
  expect(await faultsOf({ userId: (await signUp(server)).id })).toEqual({
    userId: 'not_a_member',
  });

  const linked = await add(family, {
    userId: family.admin.id,
    allowVideo: true,
  });
  expect(await faultsOf({ userId: family.admin.id })).toEqual({
    userId: 'member_has_contact',
  });
  expect((await edit(family, linked, { userId: null })).body.fields).toEqual({
    allowVideo: 'video_needs_member',
  });
  expect((await edit(family, linked, { phone: null })).body.fields).toEqual({
    phone: 'required',
  });
  expect(await listOf(family, 'contacts')).toEqual([linked]);
});

it('starts the contact of a member who receives SOS with voice and emergency on', async () => {
  const family = await newFamily(server);
  expect(await add(family, { userId: family.admin.id })).toMatchObject({
    allowVoice: true,
    isEmergency: true,
  });
});

it('makes a member receive SOS when their contact is marked, and not when it is renamed', async () => {
  const family = await newFamily(server);
  const mamie = await addMember(server, family);
  const contact = await add(family, { userId: mamie.id });
  expect(await receivesSos(mamie)).toBe(false);
  await ok(edit(family, contact, { isEmergency: true }));
  expect(await receivesSos(mamie)).toBe(true);

  await ok(
    family.admin.patch(`${family.path}/members/${mamie.id}`, {
      isEmergencyContact: false,
    }),
  );
  await ok(edit(family, contact, { name: 'Louise', isEmergency: true }));
  expect(await receivesSos(mamie)).toBe(false);
});

it('lists a deleted contact as being removed until the watch drops it, with no right left', async () => {
  const family = await newFamily(server);
  const { admin, watch } = family;
  const contact = await add(family, { userId: admin.id });
  const link = await connectWatch(server, watch);
  const before = await link.nextCommand('contacts');

  const answer = await admin.delete(`${watch.path}/contacts/${contact.id}`);
  expect(answer.body).toMatchObject({ removing: true, syncState: 'pending' });
  expect(
    await server.get(ContactsService).linkedTo(watch.id, admin.id),
  ).toBeUndefined();
  expect((await edit(family, contact, { name: 'Back' })).status).toBe(404);
  await acknowledge(link, before);
  expect(await listOf(family, 'contacts')).toEqual([answer.body]);

  const after = await link.nextCommand('contacts');
  expect(after.payload.contacts).toEqual([]);
  await acknowledge(link, after);
  expect(await listOf(family, 'contacts')).toEqual([]);
});

it("takes a removed member's number off the watch", async () => {
  const family = await newFamily(server);
  const mamie = await addMember(server, family);
  await add(family, { userId: mamie.id });
  await add(family, { name: 'École' });
  const link = await connectWatch(server, family.watch);
  await link.nextCommand('contacts');

  await ok(family.admin.delete(`${family.path}/members/${mamie.id}`));
  const command = await link.nextCommand('contacts');
  expect(command.payload.contacts).toMatchObject([{ name: 'École' }]);
  await acknowledge(link, command);
  expect(await listOf(family, 'contacts')).toMatchObject([{ name: 'École' }]);
});
