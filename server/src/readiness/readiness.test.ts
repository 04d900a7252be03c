import { DAY, LIMITS, MINUTE } from '@mitaine/contract';
import { expect, test } from 'vitest';
import { ok } from '../../test/http-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { aContact } from '../../test/watch-settings';
import { RATES } from '../limits/rates';

const server = useServer();
const typesPushedTo = async user =>
  (await server.pushesTo(user)).map(({ data }) => data.type);

async function practising() {
  const family = await sosFamily(server);
  const path = `${family.path}/sos-test`;
  return {
    ...family,
    start: () => family.admin.post(path),
    confirm: (user, { id }) => user.post(`${path}/${id}/confirm`),
    latest: async () => (await ok(family.admin.get(path)))[0],
  };
}

test('readiness follows each emergency contact’s phone and their contact on the watch', async () => {
  const { admin, mamie, watch, link, path } = await sosFamily(server);
  const everyone = () => ok(admin.get(`${path}/sos-readiness`));
  const hers = async () => (await everyone())[1];
  const obstacle = async () => (await hers()).calls[0].obstacle;
  const report = state =>
    ok(
      mamie.put('/me/push-tokens', {
        token: mamie.pushToken,
        platform: 'android',
        ...state,
      }),
    );
  expect(await everyone()).toMatchObject([
    { userId: admin.id },
    { userId: mamie.id, phoneRegistered: true, notificationsAllowed: true },
  ]);

  expect(await obstacle()).toBe('no_contact');
  const contacts = `${watch.path}/contacts`;
  const { id } = await ok(admin.post(contacts, aContact({ userId: mamie.id })));
  expect(await obstacle()).toBe('not_synced');
  const { id: commandId } = await link.nextCommand('contacts');
  await link.send('command.ack', { commandId });
  expect(await obstacle()).toBeNull();
  await ok(admin.patch(`${contacts}/${id}`, { allowVoice: false }));
  expect(await obstacle()).toBe('voice_off');

  await report({ allowed: false, ringsWhenSilenced: true });
  expect(await hers()).toMatchObject({
    phoneRegistered: true,
    notificationsAllowed: false,
    ringsWhenSilenced: false,
  });
  await ok(mamie.post('/auth/logout'));
  expect(await hers()).toMatchObject({ phoneRegistered: false });
  expect(JSON.stringify(await everyone())).not.toContain(admin.pushToken);
});

test('a practice sounds as an SOS does, says what it is, and shows who confirmed', async () => {
  const { admin, mamie, sam, start, confirm, latest, feedOf } =
    await practising();

  const practice = await ok(start());

  const loud = { tone: 'sos', priority: 'high', data: { type: 'sos_test' } };
  await server.advance(LIMITS.sosRepeatEveryMs);
  expect(await server.pushesTo(admin)).toMatchObject([
    { ...loud, title: 'PRACTICE: SOS test' },
  ]);
  const title = 'EXERCICE\u00A0: test du SOS';
  expect(await server.pushesTo(mamie)).toMatchObject([{ ...loud, title }]);
  expect((await server.mailsTo(mamie.email)).map(one => one.subject)).toContain(
    title,
  );
  expect(await server.pushesTo(sam)).toEqual([]);
  expect(await feedOf(admin)).toEqual([]);

  const confirmed = await ok(confirm(mamie, practice));
  expect(confirmed.recipients.filter(one => one.confirmedAt)).toMatchObject([
    { userId: mamie.id },
  ]);
  expect(await ok(confirm(mamie, practice))).toEqual(confirmed);

  await ok(start());
  expect((await confirm(admin, practice)).status).toBe(404);
  await server.advance(31 * DAY);
  expect(await latest()).toBeUndefined();
});

test('a practice cannot acknowledge, replace or follow a real SOS', async () => {
  const { admin, mamie, link, start, confirm, latest, feedOf, acknowledge } =
    await practising();
  server.relay.behave('down');
  const practice = await ok(start());
  await server.settle();

  await link.pressSos();
  await server.settle();
  server.relay.behave('ok');
  await server.advance(MINUTE);

  expect(await typesPushedTo(mamie)).toEqual(['sos']);
  expect(Date.parse((await latest()).endsAt)).toBeLessThan(+server.clock.now());
  expect((await start()).body.code).toBe('sos_open');
  const [sos] = await feedOf(admin);
  expect((await confirm(mamie, sos)).status).toBe(404);
  expect((await acknowledge(mamie, practice)).status).toBe(404);
  await ok(confirm(mamie, practice));
  await server.advance(MINUTE);
  expect(await feedOf(admin)).toMatchObject([{ acknowledgedAt: null }]);
  expect(await typesPushedTo(mamie)).toEqual(['sos', 'sos']);
});

test('one practice too many in an hour is refused', async () => {
  const { start } = await practising();
  for (let made = 0; made < RATES.practicesPerFamily.count; made++)
    await ok(start());
  expect((await start()).status).toBe(429);
});

test('an emergency contact who leaves the app unopened for 60 days is flagged, and mailed once each time', async () => {
  const { admin, mamie, sam, path } = await sosFamily(server);
  const open = user =>
    ok(
      user.put('/me/push-tokens', {
        token: user.pushToken,
        platform: 'android',
      }),
    );
  const remindersTo = async ({ email }) =>
    (await server.mailsTo(email)).filter(({ subject }) =>
      /^(Open|Ouvrez) Mitaine/.test(subject),
    ).length;

  async function after(days) {
    await server.sql(
      `update push_tokens set registered_at = registered_at - $1 * interval '1 day'
       where user_id = any($2)`,
      [days, [admin.id, mamie.id, sam.id]],
    );
    await open(admin);
    await server.sql("insert into pgboss.job (name) values ('unused-apps')");
    const contacts = await ok(admin.get(`${path}/sos-readiness`));
    return {
      unused: contacts.map(({ appUnused }) => appUnused),
      mails: await Promise.all([admin, mamie, sam].map(remindersTo)),
    };
  }

  expect(await after(59)).toEqual({ unused: [false, false], mails: [0, 0, 0] });
  expect(await after(2)).toEqual({ unused: [false, true], mails: [0, 1, 0] });
  expect(await after(1)).toEqual({ unused: [false, true], mails: [0, 1, 0] });
  await open(mamie);
  expect(await after(1)).toEqual({ unused: [false, false], mails: [0, 1, 0] });
  expect(await after(60)).toEqual({ unused: [false, true], mails: [0, 2, 0] });
});
