import { DAY, HOUR, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily, PASSWORD, signUp } from '../../test/fixtures';
import { httpClient, ok } from '../../test/http-client';
import {
  invite,
  inviteForm,
  mailedToken,
  newInvitee,
} from '../../test/invitations';
import { useServer } from '../../test/test-server';

const server = useServer();
const pageOf = ({ token }, headers = {}) =>
  httpClient(server).get(`/invite/${token}`, undefined, headers);
const send = (family, fields = {}) =>
  family.admin.post(`${family.path}/invites`, inviteForm(fields));
const pending = family => ok(family.admin.get(`${family.path}/invites`));
const codeOf = async call => (await call).body.code;

describe('an invitation', () => {
  it('brings in the account with its address, with no flag unless granted', async () => {
    const family = await newFamily(server);
    const sam = await newInvitee(server, family, { email: ' Sam@Example.CA ' });
    const { token, path: _path, ...record } = sam.invitation;
    expect(await pending(family)).toEqual([record]);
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
    expect(await pending(family)).toEqual([]);
    expect(await server.mailsTo(family.admin.email)).toContainEqual(
      expect.objectContaining({ subject: 'Sam has joined the family' }),
    );
  });

  it('is written in the invitee’s language, keeps the first name as text and names no child', async () => {
    const family = await newFamily(server);
    await ok(
      family.admin.patch('/me', { displayName: '<img/src=x>&"Zoé" Tremblay' }),
    );
    const invitation = await invite(server, family, {
      language: 'fr',
      canSeeLocation: true,
    });
    const [mail] = await server.mailsTo(invitation.email);
    const page = await ok(pageOf(invitation, { 'accept-language': 'en' }));

    expect(mail.subject).toBe(
      '<img/src=x>&"Zoé" vous invite dans sa famille sur Mitaine',
    );
    expect(mail.text).toContain(
      `${server.environment.PUBLIC_URL}/invite/${invitation.token}`,
    );
    expect(page).toContain(`href="mitaine://invite/${invitation.token}"`);
    for (const html of [mail.html, page]) {
      expect(html).toContain('&lt;img/src=x&gt;&amp;&quot;Zoé&quot;');
      expect(html).toContain(
        'Vous pourrez écrire à la famille et voir où sont les enfants.',
      );
      expect(html).not.toMatch(/<img|Léa|Tremblay|@/);
    }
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

    expect(await pending(family)).toEqual([]);
  });

  it('works once, even when accepted twice at once', async () => {
    const family = await newFamily(server);
    const sam = await newInvitee(server, family);
    const codes = await Promise.all([sam.accept(), sam.accept()].map(codeOf));
    expect(codes.sort()).toEqual(['invite_used', undefined]);

    await ok(family.admin.delete(`${family.path}/members/${sam.id}`));
    expect(await codeOf(sam.accept())).toBe('invite_used');
    expect((await pageOf(sam.invitation)).body).toContain('was already used');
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
    expect((await pageOf(sam.invitation)).status).toBe(200);
    await server.advance(MINUTE);
    expect(await codeOf(sam.accept())).toBe('invite_expired');
    expect((await pageOf(sam.invitation)).body).toContain('has expired');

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
    expect((await pageOf(sam.invitation)).status).toBe(404);
    expect(await pending(family)).toMatchObject([{ id: kept.id }]);
  });

  it('waits out an SMTP outage', async () => {
    const family = await newFamily(server);
    await server.settle();
    server.mailbox.behave('down');
    const { email } = await ok(send(family));
    expect(await server.mailsTo(email)).toEqual([]);

    server.mailbox.behave('ok');
    await server.advance(MINUTE);
    expect(await server.mailsTo(email)).toHaveLength(1);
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
      await pending(family),
      await ok(family.admin.get(`${family.path}/activity`)),
      await ok(family.admin.get('/me/export')),
      server.mailbox.mails.filter(mail => mail.to !== email),
    ];
    const toHolder = [
      await ok(pageOf({ token })),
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

describe('inviting', () => {
  it('answers a malformed or duplicate address with a field error', async () => {
    const family = await newFamily(server);
    const { email } = await ok(send(family));
    const fieldsFor = async fields => (await send(family, fields)).body.fields;

    expect(await fieldsFor({ email: 'sam@' })).toEqual({
      email: 'invalid_email',
    });
    expect(await fieldsFor({ email: email.toUpperCase() })).toEqual({
      email: 'already_invited',
    });
    expect(await fieldsFor({ email: family.admin.email })).toEqual({
      email: 'already_member',
    });
    expect(await fieldsFor({ accessUntil: server.clock.ago(1) })).toEqual({
      accessUntil: 'in_the_past',
    });
  });

  it('stops at 8 members and invitations when requests race, not counting the expired', async () => {
    const family = await newFamily(server);
    const expired = await invite(server, family);
    await server.advance(7 * DAY);
    await addMember(server, family);

    const codes = await Promise.all(
      Array.from({ length: 12 }, () => codeOf(send(family))),
    );

    expect(codes.filter(Boolean)).toEqual(Array(6).fill('member_limit'));
    expect(await codeOf(family.admin.post(`${expired.path}/resend`))).toBe(
      'member_limit',
    );
  });

  it('stops at 20 mails a day', async () => {
    const family = await newFamily(server);
    const { path, email } = await invite(server, family);
    const resend = () => family.admin.post(`${path}/resend`);
    for (let sent = 1; sent < 20; sent++) await ok(resend());

    expect((await resend()).status).toBe(429);
    expect((await send(family)).status).toBe(429);
    expect(await server.mailsTo(email)).toHaveLength(20);
    await server.advance(DAY);
    expect((await resend()).status).toBe(201);
  });
});
