import { randomUUID } from 'node:crypto';
import { inviteTokenIn } from '@mitaine/contract';
import { signUp } from './fixtures';
import { httpClient, ok } from './http-client';

export const inviteForm = (fields = {}) => ({
  email: `${randomUUID()}@example.ca`,
  role: 'member',
  relation: 'caregiver',
  language: 'en',
  ...fields,
});

export const invitesOf = ({ admin, path }) => ok(admin.get(`${path}/invites`));

/** What a browser gets at an invitation's link. */
export const invitePage = (server, { token }, headers = {}) =>
  httpClient(server).get(`/invite/${token}`, undefined, headers);

/** The token in the newest invitation mailed to this address. */
export const mailedToken = async (server, email) =>
  (await server.mailsTo(email))
    .map(mail => inviteTokenIn(mail.text))
    .findLast(Boolean);

/** A new Invite, with its `token` and the `path` of its routes. */
export async function invite(server, family, fields = {}, by = family.admin) {
  const sent = await ok(by.post(`${family.path}/invites`, inviteForm(fields)));
  const token = await mailedToken(server, sent.email);
  return { ...sent, token, path: `${family.path}/invites/${sent.id}` };
}

/** A new account that holds an `invitation` and has yet to `accept` it. */
export async function newInvitee(
  server,
  family,
  fields = {},
  by = family.admin,
) {
  const invitation = await invite(server, family, fields, by);
  const user = await signUp(server, {
    email: invitation.email,
    displayName: 'Sam',
  });
  const accept = (token = invitation.token) =>
    user.post('/invites/accept', { token });
  return { ...user, invitation, accept };
}
