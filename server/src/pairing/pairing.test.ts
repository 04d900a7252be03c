import { CONSENT_TEXT, MINUTE } from '@mitaine/contract';
import { expect, it } from 'vitest';
import {
  addMember,
  newFamily,
  pairingForm,
  signUp,
  stockWatch,
} from '../../test/fixtures';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch } from '../../test/watch-client';

const server = useServer();
const pair = (user, stock, fields) =>
  user.post('/watches/pair', pairingForm(stock, fields));
const outcomes = answers =>
  answers.map(({ body }) => body.code ?? 'paired').sort();

it('makes a family whose admin sees the child, and keeps the consent', async () => {
  const user = await signUp(server, { language: 'fr' });
  const stock = await stockWatch(server);
  const { body } = await pair(user, { ...stock, pairingCode: ' k7m 2qx' });

  expect(body).toMatchObject({ childName: 'Léa', lastPosition: null });
  expect(JSON.stringify(body)).not.toContain(stock.pairingCode);
  expect((await user.get('/me')).body.memberships).toMatchObject([
    { role: 'admin', canSeeLocation: true, isEmergencyContact: true },
  ]);
  expect(
    await server.sql('select * from consents where watch_id = $1', [body.id]),
  ).toMatchObject([{ user_id: user.id, wording: CONSENT_TEXT.fr }]);
});

it('reaches a watch and a phone that were connected before', async () => {
  const user = await signUp(server);
  const stock = await stockWatch(server);
  const phone = await connectPhone(server, user);
  const unpaired = await connectWatch(server, stock);
  expect(unpaired.hello.pairingId).toBeNull();
  expect((await unpaired.sendFix()).code).toBe('not_paired');

  const { body: watch } = await pair(user, stock);
  expect(await unpaired.closed).toBe(4002);
  await phone.next('rights.changed');
  const link = await connectWatch(server, stock);
  expect(link.hello.pairingId).toBe(watch.id);
  await link.sendFix();
  expect((await phone.next('position.new')).watchId).toBe(watch.id);
});

it('lets one of two racing pairings win, and leaves the other no family', async () => {
  const stock = await stockWatch(server);
  const users = [await signUp(server), await signUp(server)];
  const answers = await Promise.all(users.map(user => pair(user, stock)));
  expect(outcomes(answers)).toEqual(['already_paired', 'paired']);
  const loser = users[answers.findIndex(({ status }) => status === 409)];
  expect((await loser.get('/me')).body.memberships).toEqual([]);
});

it('holds a family to 8 watches when requests race', async () => {
  const { admin, id: familyId } = await newFamily(server);
  const answers = await Promise.all(
    Array.from({ length: 9 }, async () =>
      pair(admin, await stockWatch(server), { familyId }),
    ),
  );
  expect(outcomes(answers)).toEqual([
    ...Array(7).fill('paired'),
    'watch_limit',
    'watch_limit',
  ]);
});

it('adds a watch to a family only for its admin', async () => {
  const family = await newFamily(server);
  const stock = await stockWatch(server);
  const into = { familyId: family.id };
  const member = await addMember(server, family);
  expect((await pair(await signUp(server), stock, into)).status).toBe(404);
  expect((await pair(member, stock, into)).status).toBe(403);
});

it('pairs a second-hand watch only within 10 minutes of a tap on it', async () => {
  const { watch } = await newFamily(server);
  await server.sql('delete from watches where id = $1', [watch.id]);
  const buyer = await signUp(server);
  const link = await connectWatch(server, watch);
  expect((await pair(buyer, watch)).body.code).toBe('pairing_closed');

  await link.send('pairing.open', { id: 'tap' });
  await server.advance(11 * MINUTE);
  await link.send('pairing.open', { id: 'tap' });
  expect((await pair(buyer, watch)).body.code).toBe('pairing_closed');

  await link.send('pairing.open');
  const { status, body } = await pair(buyer, watch);
  expect(status).toBe(201);
  expect(body.id).not.toBe(watch.id);
});

it('allows 10 wrong codes an hour for an account, and 20 for an IMEI', async () => {
  const { imei, pairingCode } = await stockWatch(server);
  const check = async (user, code) =>
    (await user.post('/watches/check', { imei, pairingCode: code })).status;
  for (const user of [await signUp(server), await signUp(server)]) {
    expect(await check(user, pairingCode)).toBe(204);
    for (let tries = 0; tries < 10; tries++) {
      expect(await check(user, 'WRONG0')).toBe(404);
    }
    expect(await check(user, pairingCode)).toBe(429);
  }
  expect(await check(await signUp(server), pairingCode)).toBe(429);
});

it('names each bad field', async () => {
  const { body } = await pair(
    await signUp(server),
    { imei: '490154203237519', pairingCode: 'AB' },
    { childName: ' ', birthYear: 1980, timeZone: 'Mars/Base', consent: false },
  );
  expect(body.fields).toEqual({
    imei: 'invalid_imei',
    pairingCode: 'invalid_pairing_code',
    childName: 'required',
    birthYear: 'invalid_birth_year',
    timeZone: 'invalid_time_zone',
    consent: 'consent_required',
  });
});
