import { DAY, LIMITS, MINUTE } from '@mitaine/contract';
import { expect, test } from 'vitest';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { sosFamily, sosPushesTo } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { HOME } from '../../test/watch-client';

const server = useServer();
const NOWHERE = { lat: null, lng: null, accuracyM: null, positionAt: null };
const nextRepeat = () => server.advance(LIMITS.sosRepeatEveryMs);

test('acceptance check 5: both emergency members are pushed, and one acknowledging stops the repeats', async () => {
  const { admin, mamie, sam, link, feedOf, acknowledge, alerts } =
    await sosFamily(server);
  const phone = await connectPhone(server, admin);

  await link.pressSos();

  const [sos] = await feedOf(admin);
  expect(sos).toMatchObject({
    type: 'sos',
    ...HOME,
    lastKnown: false,
    alertedCount: 2,
  });
  expect(await phone.next('alert.new')).toEqual(sos);
  const { familyId, watchId, id: alertId } = sos;
  const loud = {
    priority: 'high',
    tone: 'sos',
    data: { type: 'sos', familyId, watchId, alertId },
  };
  expect(await server.pushesTo(admin)).toMatchObject([
    { ...loud, title: 'SOS from Léa' },
  ]);
  expect(await server.pushesTo(mamie)).toMatchObject([
    { ...loud, title: 'SOS de Léa' },
  ]);

  await nextRepeat();
  const answer = { acknowledgedBy: mamie.id, acknowledgedByName: 'Mamie' };
  expect(await ok(acknowledge(mamie, sos))).toMatchObject(answer);
  await nextRepeat();

  expect(await ok(admin.get(`${alerts}/${sos.id}`))).toMatchObject(answer);
  expect(await phone.next('alert.changed')).toMatchObject(answer);
  expect((await link.nextCommand('sosAcknowledged')).payload).toEqual({
    byName: 'Mamie',
    pressedAt: sos.occurredAt,
  });
  expect((await server.pushesTo(admin)).map(push => push.title)).toEqual([
    'SOS from Léa',
    'SOS from Léa',
    'Mamie acknowledged Léa’s SOS',
  ]);
  expect(await server.pushesTo(mamie)).toHaveLength(2);
  expect(await server.pushesTo(sam)).toEqual([]);

  const mailsTo = async ({ email }) =>
    (await server.mailsTo(email)).filter(mail => mail.subject.includes('SOS'));
  expect(await mailsTo(admin)).toHaveLength(1);
  expect(await mailsTo(mamie)).toMatchObject([{ subject: 'SOS de Léa' }]);
  expect(await mailsTo(sam)).toEqual([]);
  const said = [(await mailsTo(admin))[0].html, await server.pushesTo(admin)];
  expect(JSON.stringify(said)).not.toMatch(/45\.53|73\.58/);
});

test('the first to acknowledge is recorded, and a plain member cannot', async () => {
  const { admin, mamie, sam, link, feedOf, acknowledge } =
    await sosFamily(server);
  await link.pressSos();
  const [sos] = await feedOf(admin);
  const other = await sosFamily(server);

  expect((await acknowledge(sam, sos)).status).toBe(403);
  expect((await other.acknowledge(other.admin, sos)).status).toBe(404);
  const [first, second] = await Promise.all(
    [admin, mamie].map(user => ok(acknowledge(user, sos))),
  );

  expect([admin.id, mamie.id]).toContain(first.acknowledgedBy);
  expect(second).toEqual(first);
});

test('only the newest SOS repeats, and acknowledging one closes the earlier ones', async () => {
  const { admin, mamie, link, feedOf, acknowledge } = await sosFamily(server);
  for (let press = 0; press < 3; press++) await link.pressSos();
  const [newest, middle] = await feedOf(admin);
  const { length: atOnce } = await sosPushesTo(server, admin);

  await nextRepeat();
  await ok(acknowledge(admin, middle));
  await nextRepeat();

  const repeats = (await sosPushesTo(server, admin)).slice(atOnce);
  expect(repeats.map(push => push.data.alertId)).toEqual([
    newest.id,
    newest.id,
  ]);
  expect((await feedOf(admin)).map(sos => sos.acknowledgedBy)).toEqual([
    null,
    admin.id,
    admin.id,
  ]);
  expect((await feedOf(admin, '/summary')).openSos).toEqual([newest]);
  expect(await server.pushesTo(mamie)).toContainEqual(
    expect.objectContaining({
      title: 'Camille s’occupe du SOS de Léa',
      message: 'Un SOS plus récent attend toujours une réponse.',
    }),
  );
});

test('an SOS at 0,0 is at the last known position, labelled with its time', async () => {
  const { admin, link, feedOf } = await sosFamily(server);
  const fix = {
    accuracyM: 10,
    source: 'gps',
    recordedAt: server.clock.ago(40 * MINUTE),
  };
  await link.sendFix({ ...fix, battery: 0 });

  await link.pressSos({ position: { ...fix, lat: 0, lng: 0 } });

  expect(await feedOf(admin, '?limit=1')).toMatchObject([
    {
      type: 'sos',
      ...HOME,
      lastKnown: true,
      positionAt: fix.recordedAt,
      battery: 0,
    },
  ]);
});

test('an SOS is no fix: it may match the last one, and the backlog behind it is not late', async () => {
  const { admin, link, feedOf, path } = await sosFamily(server);
  const position = {
    ...HOME,
    accuracyM: 10,
    source: 'gps',
    recordedAt: server.clock.ago(5 * MINUTE),
  };
  await link.sendFix(position);

  await link.pressSos({ position, pressedAt: position.recordedAt });
  await link.pressSos();
  await link.sendFix({ lat: 45.54, recordedAt: server.clock.ago(MINUTE) });

  expect(await feedOf(admin)).toHaveLength(2);
  const [watch] = await ok(admin.get(`${path}/watches`));
  expect(watch.lastPosition.lat).toBe(45.54);
});

test('no bad field and no preference drops an SOS', async () => {
  const { admin, link, feedOf } = await sosFamily(server);
  const notifications = {
    zoneEnter: false,
    zoneExit: false,
    lowBattery: false,
    messages: false,
  };
  await ok(admin.patch('/me', { notifications }));
  const nested = '['.repeat(20_000) + ']'.repeat(20_000);

  const answer = await link.send('sos', {
    pressedAt: 'no\0on',
    position: 7,
    mood: 'scared',
  });
  link.socket.send(`{"type":"sos","pressedAt":${nested}}`);
  await link.next('ack');

  expect(answer.type).toBe('ack');
  const feed = await feedOf(admin);
  expect(feed).toMatchObject([NOWHERE, NOWHERE]);
  expect(server.clock.now() - new Date(feed[1].occurredAt)).toBeLessThan(
    MINUTE,
  );
  expect(
    (await sosPushesTo(server, admin)).map(push => push.data.alertId),
  ).toContain(feed[0].id);
});

test('it is a duplicate only if both its id and its time were seen', async () => {
  const { admin, link, feedOf } = await sosFamily(server);
  const press = { id: 'one', pressedAt: server.clock.ago(MINUTE) };

  const answers = await Promise.all([
    link.pressSos(press),
    link.pressSos(press),
  ]);
  expect(answers).toMatchObject([{ type: 'ack' }, { type: 'ack' }]);
  expect(await feedOf(admin)).toHaveLength(1);
  expect(await sosPushesTo(server, admin)).toHaveLength(1);

  await link.pressSos({ id: 'one' });
  await link.pressSos({ ...press, id: 'two' });
  expect(await feedOf(admin)).toHaveLength(3);
});

test('an emergency contact without location follows that child for 30 minutes, and nobody else does', async () => {
  const { admin, mamie, sam, link, feedOf, alerts, path } =
    await sosFamily(server);
  const mamiesPhone = await connectPhone(server, mamie);
  const samsPhone = await connectPhone(server, sam);
  await link.sendFix({ lat: 45.1, recordedAt: server.clock.ago(5 * MINUTE) });
  await link.pressSos();
  const [sos] = await feedOf(mamie);
  const trailOf = async user =>
    (await feedOf(user, `/${sos.id}/positions`)).map(fix => fix.lat);

  await link.sendFix({ lat: 45.2, recordedAt: server.clock.ago(MINUTE) });
  await link.sendFix({ lat: 45.3 });
  await server.advance(29 * MINUTE);
  await link.sendFix({ lat: 45.4 });

  expect(sos).toMatchObject(HOME);
  expect(await trailOf(mamie)).toEqual([45.3, 45.4]);
  expect(await ok(mamie.get(`${path}/watches`))).toMatchObject([
    { lastPosition: null },
  ]);
  expect((await sam.get(`${alerts}/${sos.id}/positions`)).status).toBe(403);
  expect(await feedOf(sam)).toMatchObject([NOWHERE]);
  expect(await feedOf(sam, `/${sos.id}`)).toMatchObject(NOWHERE);
  expect((await feedOf(sam, '/summary')).openSos).toMatchObject([NOWHERE]);

  await server.advance(MINUTE);
  await link.sendFix({ lat: 45.5 });

  expect(await trailOf(mamie)).toEqual([]);
  expect(await trailOf(admin)).toEqual([45.3, 45.4]);
  expect(await mamiesPhone.received('alert.new')).toMatchObject([HOME]);
  expect(await mamiesPhone.received('sos.position')).toMatchObject([
    { lat: 45.3 },
    { lat: 45.4 },
  ]);
  expect(await mamiesPhone.received('position.new')).toEqual([]);
  expect(await samsPhone.received('alert.new')).toMatchObject([NOWHERE]);
  expect(await samsPhone.received('sos.position')).toEqual([]);

  server.clock.offsetMs += 7 * DAY;
  expect(await trailOf(admin)).toEqual([]);
});
