import { addMember, newFamily } from '../fixtures';
import { httpClient, ok } from '../http-client';
import { newInvitee } from '../invitations';
import { connectPhone } from '../phone-client';
import { connectWatch } from '../watch-client';

// Spelled out, and not asked of `may`, which is what is being tested.
export const ADMIN = ['admin'];
export const WITH_LOCATION = [...ADMIN, 'withLocation'];
export const SOS_ANSWERERS = [...ADMIN, 'emergencyContact'];
export const MEMBERS = [
  ...WITH_LOCATION,
  'withoutLocation',
  'emergencyContact',
];
export const OUTSIDERS = ['stranger', 'invitee', 'removed'];
export const SIGNED_IN = [...MEMBERS, ...OUTSIDERS];
export const ANYONE = [...SIGNED_IN, 'nobody'];

async function familyOnTheMap(server) {
  const family = await newFamily(server);
  const link = await connectWatch(server, family.watch);
  await link.sendFix();
  return { ...family, server, link };
}

async function withPhone(server, joining) {
  const user = await joining;
  const phone = await connectPhone(server, user);
  const heard = [];
  phone.socket.onAny((name, payload) => heard.push({ name, payload }));
  return { ...user, phone, heard };
}

/**
 * A family with its watch's `link`, each of `ANYONE` by name with their open
 * `phone`, and the stranger's own family as `theirs`.
 */
export async function gatherPeople(server) {
  const [ours, theirs] = await Promise.all([
    familyOnTheMap(server),
    familyOnTheMap(server),
  ]);
  const people = {
    admin: ours.admin,
    withLocation: addMember(server, ours, { canSeeLocation: true }),
    withoutLocation: addMember(server, ours),
    emergencyContact: addMember(server, ours, { isEmergencyContact: true }),
    removed: addMember(server, ours, {
      role: 'admin',
      isEmergencyContact: true,
    }),
    invitee: newInvitee(server, ours, { role: 'admin' }),
    stranger: theirs.admin,
  };
  const family = { ...ours, theirs, nobody: httpClient(server) };
  for (const name of SIGNED_IN)
    family[name] = await withPhone(server, people[name]);

  // Removed with their socket open, as it would happen.
  await ok(ours.admin.delete(`${ours.path}/members/${family.removed.id}`));
  await family.removed.phone.next('rights.changed');
  family.removed.heard.length = 0;
  return family;
}

export async function dismissPeople(family) {
  for (const name of SIGNED_IN) family[name].phone.socket.close();
  await Promise.all([family.link.close(), family.theirs.link.close()]);
}
