import { DAY, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily } from '../../test/fixtures';
import { codeOf, ok } from '../../test/http-client';
import { invite, inviteForm, invitePage } from '../../test/invitations';
import { useServer } from '../../test/test-server';

const server = useServer();
const send = (family, fields = {}) =>
  family.admin.post(`${family.path}/invites`, inviteForm(fields));

describe('inviting', () => {
  it('writes in the invitee’s language, keeps the first name as text and names no child', async () => {
    const family = await newFamily(server);
    await ok(
      family.admin.patch('/me', { displayName: '<img/src=x>&"Zoé" Tremblay' }),
    );
    const invitation = await invite(server, family, {
      language: 'fr',
      canSeeLocation: true,
    });
    const [mail] = await server.mailsTo(invitation.email);
    const page = await ok(
      invitePage(server, invitation, { 'accept-language': 'en' }),
    );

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
