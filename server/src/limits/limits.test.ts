import { HOUR, MINUTE } from '@mitaine/contract';
import { beforeAll, expect, it } from 'vitest';
import {
  fromNewAddress,
  newFamily,
  PASSWORD,
  signUp,
} from '../../test/fixtures';
import { httpClient } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { threadOf } from '../../test/threads';

const server = useServer();
let servers;
beforeAll(async () => {
  servers = [server, await server.another()];
});

let calls = 0;

/** Each call goes to the other server. */
const statusOf = async (path, body, address) =>
  (
    await httpClient(servers[calls++ % 2]).post(path, body, {
      'x-forwarded-for': address,
    })
  ).status;

const newcomer = fields => ({
  email: `newcomer${calls}@example.ca`,
  password: PASSWORD,
  displayName: 'Kim',
  language: 'fr',
  ...fields,
});

/** How many of `count` calls made at once got each status. */
async function tally(count, call) {
  const statuses = await Promise.all(
    Array.from({ length: count }, (_, index) => call(index)),
  );
  return statuses.reduce(
    (seen, status) => ({ ...seen, [status]: (seen[status] ?? 0) + 1 }),
    {},
  );
}

it('takes 60 sign-ups an hour from a whole IPv6 /64, across servers', async () => {
  const from = address => statusOf('/auth/signup', newcomer(), address);
  expect(
    await tally(64, index => from(`2001:db8:ffff:1:${index}::${index}`)),
  ).toEqual({ 201: 60, 429: 4 });
  expect(await from('2001:0DB8:FFFF:0001::1')).toBe(429);
  expect(await from('2001:db8:ffff:2::1')).toBe(201);
  await server.advance(HOUR);
  expect(await from('2001:db8:ffff:1::1')).toBe(201);
});

it('takes 100 failed logins in 15 minutes from an IPv4 address, however it is written', async () => {
  const { email } = await signUp(server);
  const guess = index =>
    statusOf(
      '/auth/login',
      { email: `guess${index}@example.ca`, password: 'wrong' },
      index % 3 ? '192.0.2.7' : '::ffff:192.0.2.7',
    );
  const asOwner = address =>
    statusOf('/auth/login', { email, password: PASSWORD }, address);
  expect(await tally(103, guess)).toEqual({ 401: 100, 429: 3 });
  expect(await asOwner('192.0.2.7')).toBe(429);
  expect(await asOwner('::ffff:192.0.2.8')).toBe(200);
  await server.advance(15 * MINUTE);
  expect(await asOwner('192.0.2.7')).toBe(200);
});

it.each([
  ['displayName', 60, undefined],
  ['displayName', 61, 'name_too_long'],
  ['password', 7, 'password_too_short'],
  ['password', 8, undefined],
  ['password', 128, undefined],
  ['password', 129, 'password_too_long'],
])(
  'answers a %s of %i characters with the fault %s',
  async (field, length, fault) => {
    const form = newcomer({
      email: `${field}${length}@example.ca`,
      [field]: '🧤'.repeat(length),
    });
    const { status, body } = await httpClient(server).post(
      '/auth/signup',
      form,
      fromNewAddress(),
    );
    expect([status, body.fields?.[field]]).toEqual([fault ? 400 : 201, fault]);
  },
);

it('takes a text of 1,000 characters, and not one more', async () => {
  const family = await newFamily(server);
  const thread = await threadOf(family.admin, family);
  expect((await thread.write('🧤'.repeat(1000))).status).toBe(201);
  expect((await thread.write('a'.repeat(1001))).body.fields).toEqual({
    body: 'message_too_long',
  });
});

it('closes a phone’s socket on a frame over 64 KiB', async () => {
  const phone = await connectPhone(server, await signUp(server));
  const send = kib =>
    phone.request('message.send', { body: 'x'.repeat(kib * 1024) });
  expect((await send(63)).code).toBe('invalid_input');
  await expect(send(64)).rejects.toThrow('disconnected');
});
