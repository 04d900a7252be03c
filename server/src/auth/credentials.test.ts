import { MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { PASSWORD, signUp } from '../../test/fixtures';
import { httpClient, ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';

const server = useServer();
const nobody = httpClient(server);
const NEW_PASSWORD = 'bottes et mitaines';

const logIn = (email, password = PASSWORD, phoneName = undefined) =>
  nobody.post('/auth/login', { email, password, phoneName });
const lastMailed = async (email, pattern) =>
  (await server.mailsTo(email))
    .flatMap(({ text }) => text.match(pattern) ?? [])
    .at(-1);
const linkFor = email => lastMailed(email, /\/confirm\/\S+/);

async function resetCodeFor(email) {
  await ok(nobody.post('/auth/reset', { email }));
  return lastMailed(email, /^\d{8}$/m);
}

async function secondPhone({ email, id }) {
  const { token } = await ok(logIn(email, PASSWORD, 'Pixel 8'));
  const client = httpClient(server, token);
  await ok(
    client.put('/me/push-tokens', { token: `second-${id}`, platform: 'ios' }),
  );
  return { ...client, ...(await connectPhone(server, { token })) };
}

async function expectSignedOut(phone, user) {
  await phone.closed;
  expect((await phone.get('/me')).status).toBe(401);
  expect((await user.get('/me')).status).toBe(200);
  expect(
    await server.sql('select token from push_tokens where token like $1', [
      `%${user.id}`,
    ]),
  ).toEqual([{ token: user.pushToken }]);
}

it('resends the confirmation 5 times an hour; the newest link works, and the phone hears of it', async () => {
  const user = await signUp(server);
  const phone = await connectPhone(server, user);
  const first = await linkFor(user.email);
  for (let count = 0; count < 5; count++) {
    await ok(user.post('/me/confirmation'));
    await server.settle();
  }
  expect((await user.post('/me/confirmation')).status).toBe(429);

  expect((await nobody.get(first)).status).toBe(404);
  await ok(nobody.get(await linkFor(user.email)));
  await phone.next('account.changed');
  expect((await ok(user.get('/me'))).emailConfirmed).toBe(true);
});

describe('changing the address', () => {
  it('tells the old one, voids its link and code, and asks the new one to confirm', async () => {
    const user = await signUp(server, { language: 'fr' });
    const oldLink = await linkFor(user.email);
    await ok(nobody.get(oldLink));
    const code = await resetCodeFor(user.email);
    const email = `new.${user.email}`;
    await ok(user.patch('/me', { language: 'en' }));

    expect(
      await ok(
        user.put('/me/email', {
          email: ` ${email.toUpperCase()} `,
          password: PASSWORD,
        }),
      ),
    ).toMatchObject({ email, emailConfirmed: false });

    const notice = (await server.mailsTo(user.email)).at(-1);
    expect(notice.subject).toBe('Your account’s address was changed');
    expect(notice.text).not.toContain(email);
    expect((await nobody.get(oldLink)).status).toBe(404);
    expect((await logIn(user.email)).status).toBe(401);
    await ok(nobody.get(await linkFor(email)));
    expect((await ok(logIn(email))).user.emailConfirmed).toBe(true);

    const reset = address =>
      nobody.post('/auth/reset/confirm', {
        email: address,
        code,
        password: NEW_PASSWORD,
      });
    expect((await reset(email)).status).toBe(400);
    await ok(user.put('/me/email', { email: user.email, password: PASSWORD }));
    expect((await reset(user.email)).status).toBe(400);
  });

  it('refuses a wrong password, the same address and a taken one, and mails nobody', async () => {
    const [user, other] = [await signUp(server), await signUp(server)];
    for (const [email, password, status, fields] of [
      ['free@example.ca', 'wrong', 400, { password: 'wrong_password' }],
      [user.email, PASSWORD, 400, { email: 'same_email' }],
      [other.email, PASSWORD, 409, { email: 'email_taken' }],
    ]) {
      expect(await user.put('/me/email', { email, password })).toMatchObject({
        status,
        body: { fields },
      });
    }
    expect((await ok(user.get('/me'))).email).toBe(user.email);
    expect(await server.mailsTo(user.email)).toHaveLength(1);
  });
});

it('a new password ends every other sign-in, voids the reset code and is told by mail', async () => {
  const user = await signUp(server);
  const { email } = user;
  const other = await secondPhone(user);
  const code = await resetCodeFor(email);

  await ok(
    user.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }),
  );

  await expectSignedOut(other, user);
  expect(
    (
      await nobody.post('/auth/reset/confirm', {
        email,
        code,
        password: PASSWORD,
      })
    ).status,
  ).toBe(400);
  expect((await logIn(email)).status).toBe(401);
  expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await server.mailsTo(email)).at(-1).subject).toBe(
    'Your password was changed',
  );
});

it('allows 10 wrong current passwords in 15 minutes, by whichever route', async () => {
  const user = await signUp(server);
  const change = password =>
    user.put('/me/password', { password, newPassword: NEW_PASSWORD });
  const guesses = await Promise.all(
    Array.from({ length: 7 }).flatMap(() => [
      change('wrong'),
      user.put('/me/email', { email: 'x@example.ca', password: 'wrong' }),
    ]),
  );
  expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
  expect((await change(PASSWORD)).status).toBe(429);
  await server.advance(15 * MINUTE);
  expect((await change(PASSWORD)).status).toBe(204);
});

it('lists the signed-in phones by name, and signs one out at once', async () => {
  const user = await signUp(server, { phoneName: 'iPhone' });
  const other = await secondPhone(user);
  const phones = await ok(user.get('/me/sign-ins'));
  expect(phones).toMatchObject([
    { phoneName: 'Pixel 8', current: false },
    { phoneName: 'iPhone', current: true },
  ]);
  await ok(user.delete(`/me/sign-ins/${phones[0].id}`));
  await expectSignedOut(other, user);
});
