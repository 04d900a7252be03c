import { DAY, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { fromNewAddress, PASSWORD, signUp } from '../../test/fixtures';
import { httpClient } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';

const server = useServer();
const nobody = httpClient(server);
const signIn = (email, password, from = fromNewAddress()) =>
  nobody.post('/auth/login', { email, password }, from);

describe('signing up', () => {
  it('keeps the address in lower case and the password as argon2id', async () => {
    const user = await signUp(server, { email: '  Camille@Example.CA ' });
    expect(user).toMatchObject({
      email: 'camille@example.ca',
      memberships: [],
    });
    const [row] = await server.sql('select * from users where id = $1', [
      user.id,
    ]);
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    expect((await signIn('CAMILLE@example.ca', PASSWORD)).status).toBe(200);
  });

  it('names every bad field at once', async () => {
    const { status, body } = await nobody.post('/auth/signup', {
      email: 'camille',
      password: 'short',
      displayName: 'x'.repeat(61),
      constructor: 1,
    });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      email: 'invalid_email',
      password: 'password_too_short',
      displayName: 'name_too_long',
      language: 'required',
      constructor: 'unknown_field',
    });
  });

  it('refuses an address that is taken', async () => {
    const { email } = await signUp(server);
    await expect(signUp(server, { email })).rejects.toThrow(/409.*email_taken/);
  });

  it('mails a link that confirms the address', async () => {
    const user = await signUp(server, { language: 'fr' });
    const [mail] = await server.mailsTo(user.email);
    expect(user.emailConfirmed).toBe(false);
    const page = await nobody.get(/\/confirm\/\S+/.exec(mail.text)[0]);
    expect(page.body).toContain('Adresse confirmée');
    expect((await user.get('/me')).body.emailConfirmed).toBe(true);
    expect((await nobody.get('/confirm/other')).status).toBe(404);
  });
});

describe('signing in', () => {
  it('answers alike for an unknown address and a wrong password', async () => {
    const { email } = await signUp(server);
    const wrong = await signIn(email, 'not the password');
    const unknown = await signIn('nobody@example.ca', PASSWORD);
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  it('stops a guesser after 10 failures, without locking the parent out', async () => {
    const { email } = await signUp(server);
    const guesser = fromNewAddress();
    const answers = await Promise.all(
      Array.from({ length: 14 }, () => signIn(email, 'a guess', guesser)),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await signIn(email, PASSWORD, guesser)).status).toBe(429);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
    await server.advance(15 * MINUTE);
    expect((await signIn(email, PASSWORD, guesser)).status).toBe(200);
  });

  it('gives a token that lasts 90 days from its last renewal', async () => {
    const user = await signUp(server);
    await server.advance(89 * DAY);
    const { token } = (await user.post('/auth/refresh')).body;
    await server.advance(2 * DAY);
    expect((await user.get('/me')).status).toBe(401);
    await expect(connectPhone(server, user)).rejects.toThrow('unauthorized');
    expect((await httpClient(server, token).get('/me')).status).toBe(200);
  });
});

it('answers each of many requests at once as its own caller', async () => {
  const users = [await signUp(server), await signUp(server)];
  const callers = Array.from({ length: 40 }, (_, index) => users[index % 2]);
  const answers = await Promise.all(callers.map(user => user.get('/me')));
  expect(answers.map(({ body }) => body.id)).toEqual(
    callers.map(({ id }) => id),
  );
});

it('signing out ends that sign-in and its socket, and no other', async () => {
  const user = await signUp(server);
  const other = (await signIn(user.email, PASSWORD)).body;
  const phone = await connectPhone(server, user);
  await user.post('/auth/logout');
  expect(await phone.closed).toBe('io server disconnect');
  expect((await user.get('/me')).body.code).toBe('unauthorized');
  expect((await httpClient(server, other.token).get('/me')).status).toBe(200);
});

describe('resetting a password', () => {
  const confirm = (email, code) =>
    nobody.post('/auth/reset/confirm', { email, code, password: 'a new one!' });

  async function mailedCode(email) {
    await nobody.post('/auth/reset', { email });
    const mails = await server.mailsTo(email);
    return mails.flatMap(mail => /^\d{8}$/m.exec(mail.text) ?? []).at(-1);
  }

  it('works once, and ends every sign-in', async () => {
    const user = await signUp(server);
    const code = await mailedCode(user.email);
    expect((await confirm(user.email, code)).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
    expect((await signIn(user.email, PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, 'a new one!')).status).toBe(200);
    expect((await confirm(user.email, code)).body.fields).toEqual({
      code: 'wrong_code',
    });
  });

  it('refuses a code after 15 minutes', async () => {
    const { email } = await signUp(server);
    const code = await mailedCode(email);
    await server.advance(15 * MINUTE);
    expect((await confirm(email, code)).status).toBe(400);
  });

  it('allows 5 wrong tries and 5 codes an hour, for known and unknown addresses alike', async () => {
    for (const email of [(await signUp(server)).email, 'nobody@example.ca']) {
      const statuses = [];
      for (let tries = 0; tries < 6; tries++) {
        statuses.push((await nobody.post('/auth/reset', { email })).status);
      }
      for (let tries = 0; tries < 6; tries++) {
        statuses.push((await confirm(email, 'wrong')).status);
      }
      expect(statuses.join(' ')).toBe(
        '204 204 204 204 204 429 400 400 400 400 400 429',
      );
    }
  });
});
