import { DAY, HOUR, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, PASSWORD, signUp } from '../../test/fixtures';
import { codeOf, httpClient, ok } from '../../test/http-client';
import {
  invite,
  invitePage,
  invitesOf,
  mailedToken,
  newInvitee,
} from '../../test/invitations';
import { useServer } from '../../test/test-server';

const server = useServer();

describe('an invitation', () => {
  it('brings in the account with its address, with no flag unless granted', async () => {
    const family = await newFamily(server);
    const sam = await newInvitee(server, family, { email: ' Sam@Example.CA ' });
    const { token, path: _path, ...record } = sam.invitation;
    expect(await invitesOf(family)).toEqual([record]);
    expect(
      JSON.stringify([
        record,
        await server.sql('select i::text from invites i'),
      ]),
    ).not.toContain(token);
    expect(await ok(sam.post('/invites/check', { token }))).toMatchObject({
      inviterName: 'Camille',
      canSeeLocation: false,
    });

    const membership = await ok(sam.accept());

    expect(membership).toMatchObject({
      familyId: family.id,
      role: 'member',
      relation: 'caregiver',
      canSeeLocation: false,
      isEmergencyContact: false,
      status: 'active',
    });
    expect((await ok(sam.get('/me'))).memberships).toEqual([membership]);
    expect(await invitesOf(family)).toEqual([]);
    expect(await server.mailsTo(family.admin.email)).toContainEqual(
      expect.objectContaining({
        subject: 'Sam has joined the family',
        text: expect.stringContaining('Sam must be in that watch’s contacts'),
      }),
    );
  });

  it('grants, by the same link, what an edit has left', async () => {
    const family = await newFamily(server);
    const granted = { canSeeLocation: true, isEmergencyContact: true };
    const sam = await newInvitee(server, family, granted);
    const edit = () =>
      family.admin.patch(sam.invitation.path, { canSeeLocation: false });
    const left = { ...granted, canSeeLocation: false };

    expect(await ok(edit())).toMatchObject(left);
    expect(await ok(sam.accept())).toMatchObject(left);
    expect(await codeOf(edit())).toBe('not_found');
  });

  it('goes with the admin who last edited it', async () => {
    const family = await newFamily(server);
    const other = await addMember(server, family, { role: 'admin' });
    await ok(
      other.patch((await invite(server, family)).path, { role: 'admin' }),
    );

    await ok(family.admin.delete(`${family.path}/members/${other.id}`));

    expect(await invitesOf(family)).toEqual([]);
  });

  it('works once, even when accepted twice at once', async () => {
    const family = await newFamily(server);
    const sam = await newInvitee(server, family);
    const codes = await Promise.all([sam.accept(), sam.accept()].map(codeOf));
    expect(codes.sort()).toEqual(['invite_used', undefined]);

    await ok(family.admin.delete(`${family.path}/members/${sam.id}`));
    expect(await codeOf(sam.accept())).toBe('invite_used');
    expect((await invitePage(server, sam.invitation)).body).toContain(
      'was already used',
    );
  });

  it('refuses another account, and stays good for its own', async () => {
    const sam = await newInvitee(server, await newFamily(server));
    const other = await signUp(server);
    const { token } = sam.invitation;
    expect(await codeOf(other.post('/invites/accept', { token }))).toBe(
      'wrong_account',
    );
    expect(
      (await sam.accept(`See https://mitaine.example/invite/${token}.`)).status,
    ).toBe(201);
  });

  it('expires after 7 days, and is replaced by resending', async () => {
    const family = await newFamily(server);
    const sam = await newInvitee(server, family);
    await server.advance(7 * DAY - MINUTE);
    expect((await invitePage(server, sam.invitation)).status).toBe(200);
    await server.advance(MINUTE);
    expect(await codeOf(sam.accept())).toBe('invite_expired');
    expect((await invitePage(server, sam.invitation)).body).toContain(
      'has expired',
    );

    const resent = await ok(family.admin.post(`${sam.invitation.path}/resend`));
    expect(resent.id).toBe(sam.invitation.id);
    expect(await codeOf(sam.accept())).toBe('unknown_invite');
    expect(
      (await sam.accept(await mailedToken(server, sam.email))).status,
    ).toBe(201);
  });

  it('does not outlast the access that it grants', async () => {
    const family = await newFamily(server);
    const fields = { accessUntil: server.clock.ago(-HOUR) };
    const prompt = await newInvitee(server, family, fields);
    const late = await newInvitee(server, family, fields);
    expect(await ok(prompt.accept())).toMatchObject(fields);

    await server.advance(HOUR);
    expect(
      await server.sql('select from memberships where user_id = $1', [
        prompt.id,
      ]),
    ).toEqual([]);
    expect(await codeOf(late.accept())).toBe('invite_expired');
    expect(
      await codeOf(family.admin.post(`${late.invitation.path}/resend`)),
    ).toBe('invite_expired');
  });

  it.each([
    [
      'it is cancelled',
      (admin, _sender, sam) => admin.delete(sam.invitation.path),
    ],
    [
      'its sender is demoted',
      (admin, sender) => admin.patch(sender, { role: 'member' }),
    ],
    ['its sender is removed', (admin, sender) => admin.delete(sender)],
  ])('dies when %s', async (_when, act) => {
    const family = await newFamily(server);
    const sender = await addMember(server, family, { role: 'admin' });
    const sam = await newInvitee(server, family, {}, sender);
    const kept = await invite(server, family);

    await ok(act(family.admin, `${family.path}/members/${sender.id}`, sam));

    expect(await codeOf(sam.accept())).toBe('unknown_invite');
    expect((await invitePage(server, sam.invitation)).status).toBe(404);
    expect(await invitesOf(family)).toMatchObject([{ id: kept.id }]);
  });
});

describe('a link that was passed on', () => {
  const moveAway = user =>
    user.put('/me/email', { email: `new-${user.email}`, password: PASSWORD });
  const mailed = ({ email }, pattern) =>
    server.mailbox.untilMailed(email, pattern);

  it('was in the invitee’s mail alone, and tells its holder no address', async () => {
    const family = await newFamily(server);
    const { path, email } = await invite(server, family);
    const resent = await ok(family.admin.post(`${path}/resend`));
    const token = await mailedToken(server, email);
    const holder = await signUp(server);

    const toAdmin = [
      resent,
      await invitesOf(family),
      await ok(family.admin.get(`${family.path}/activity`)),
      await ok(family.admin.get('/me/export')),
      server.mailbox.mails.filter(mail => mail.to !== email),
    ];
    const toHolder = [
      await ok(invitePage(server, { token })),
      await holder.post('/invites/check', { token }),
      await holder.post('/invites/accept', { token }),
    ];
    expect(JSON.stringify(toAdmin)).not.toContain(token);
    expect(JSON.stringify(toHolder)).not.toContain(email.split('@')[0]);
  });

  it('leaves the account in the power of the address’s owner', async () => {
    const family = await newFamily(server);
    const holder = await newInvitee(server, family);
    const { email } = holder;
    await ok(holder.accept());

    expect(await codeOf(moveAway(holder))).toBe('confirm_email_first');

    const owner = httpClient(server);
    await ok(owner.post('/auth/reset', { email }));
    const code = await mailed(holder, /^\d{8}$/m);
    const password = 'only the owner knows';
    await ok(owner.post('/auth/reset/confirm', { email, code, password }));
    expect((await holder.get(`${family.path}/watches`)).status).toBe(401);
  });

  it('cannot be used while the address is being changed', async () => {
    const holder = await newInvitee(server, await newFamily(server));
    const answers = await Promise.all([moveAway(holder), holder.accept()]);
    expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
  });

  it('is no bar to changing an address once it is confirmed', async () => {
    const sam = await newInvitee(server, await newFamily(server));
    await ok(sam.accept());
    await ok(sam.get(await mailed(sam, /\/confirm\/\S+/)));
    expect((await moveAway(sam)).status).toBe(200);
  });
});
