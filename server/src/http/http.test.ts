import { describe, expect, it } from 'vitest';
import {
  newFamily,
  pairingForm,
  signUp,
  stockWatch,
} from '../../test/fixtures';
import { httpClient } from '../../test/http-client';
import { useServer } from '../../test/test-server';

const server = useServer();
const nobody = httpClient(server);

it('is healthy, and describes its bodies in OpenAPI', async () => {
  expect((await nobody.get('/health')).status).toBe(200);
  expect((await nobody.get('/docs')).status).toBe(200);
  const { components } = (await nobody.get('/docs-json')).body;
  expect(components.schemas.SignUpDto).toMatchObject({
    required: ['email', 'password', 'displayName', 'language'],
    properties: { password: { minLength: 8 } },
  });
});

it('keeps an idle connection longer than the proxy does', async () => {
  const { headers } = await nobody.get('/health');
  expect(headers.get('keep-alive')).toBe('timeout=130');
});

it.each([
  ['broken JSON', '{"email":', 400, 'malformed_body'],
  ['a list', '[]', 400, 'invalid_input'],
  ['no body', undefined, 400, 'invalid_input'],
  ['a NUL', { email: 'a@example.ca', password: '\0' }, 400, 'invalid_input'],
  [
    'deep nesting',
    `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`,
    400,
    'invalid_input',
  ],
  ['over 64 KiB', { email: 'x'.repeat(64 * 1024) }, 413, 'too_large'],
])('refuses %s', async (_, body, status, code) => {
  expect(await nobody.post('/auth/login', body)).toMatchObject({
    status,
    body: { code, message: expect.any(String) },
  });
});

it('answers 404 for an unknown route and for ids that are no ids', async () => {
  const { admin, path } = await newFamily(server);
  for (const url of ['/nowhere', '/families/x/watches', `${path}/watches/x`]) {
    expect((await admin.get(url)).body.code).toBe('not_found');
  }
});

describe('Idempotency-Key', () => {
  const key = { 'idempotency-key': 'one' };

  it('gives racing repeats the first answer, and one effect', async () => {
    const user = await signUp(server);
    const form = pairingForm(await stockWatch(server));
    const answers = await Promise.all(
      Array.from({ length: 15 }, () => user.post('/watches/pair', form, key)),
    );
    for (const answer of answers) {
      expect(answer).toMatchObject({ status: 201, body: answers[0].body });
    }
    expect((await user.get('/me')).body.memberships).toHaveLength(1);
  });

  it('does not let a repeat undo a later edit', async () => {
    const user = await signUp(server);
    await user.patch('/me', { displayName: 'First' }, key);
    await user.patch('/me', { displayName: 'Second' });
    await user.patch('/me', { displayName: 'First' }, key);
    expect((await user.get('/me')).body.displayName).toBe('Second');
  });

  it('is not used up by a refusal, and cannot serve another request', async () => {
    const user = await signUp(server);
    const change = async language =>
      (await user.patch('/me', { language }, key)).status;
    expect(await change('de')).toBe(400);
    expect(await change('fr')).toBe(200);
    expect(await change('en')).toBe(409);
  });
});
