import { DAY, HOUR } from '@mitaine/contract';
import { snapshot } from '@mitaine/dev/watch/sample-media';
import { beforeEach, expect, test } from 'vitest';
import { addMember, portraitForm } from '../../test/fixtures';
import { httpClient, ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { routesOf } from '../../test/rights/inventory';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { HOME } from '../../test/watch-client';
import { anAlarm } from '../../test/watch-settings';
import { entryForWrite, subjectOf } from './logged-writes';

const server = useServer();
const ZONE = { name: 'Maison', ...HOME, radiusM: 200 };
const today = () => server.clock.now().toISOString().slice(0, 10);
const logOf = ({ admin, path }, query = '') =>
  ok(admin.get(`${path}/activity${query}`));
const viewsBy = async (family, user) =>
  (await logOf(family)).filter(
    ({ action, userId }) => action === 'location_viewed' && userId === user.id,
  );

// So that no test straddles two hours.
beforeEach(() => server.advance(HOUR - (+server.clock.now() % HOUR)));

test('a person has one view an hour, however they look and on whichever server', async () => {
  const family = await sosFamily(server);
  const papi = await addMember(server, family, { canSeeLocation: true });
  const watches = `${family.path}/watches`;
  await ok(papi.get(watches));
  expect(await viewsBy(family, papi)).toEqual([]);

  await family.link.sendFix();
  await Promise.all([papi.get(watches), papi.get(watches)]);
  expect(await viewsBy(family, papi)).toMatchObject([
    { details: { history: false } },
  ]);

  await ok(papi.get(`${family.watch.path}/history?day=${today()}`));
  const other = await server.another();
  await ok(httpClient(other, papi.token).get(watches));
  await other.stop();
  expect(await viewsBy(family, papi)).toMatchObject([
    { details: { history: true } },
  ]);

  await server.advance(HOUR);
  await ok(papi.get(watches));
  expect(await viewsBy(family, papi)).toHaveLength(2);
});

test('each route that tells where the child is counts, and no other', async () => {
  const family = await sosFamily(server);
  const { admin, link, watch, path } = family;
  await link.sendFix();
  await ok(admin.post(`${path}/zones`, ZONE));
  await link.pressSos();
  await server.settle();
  await link.sendFix();
  const sos = `${path}/alerts/${(await family.feedOf(admin))[0].id}`;

  for (const [route, views] of Object.entries({
    [`${watch.path}/follow`]: 1,
    '/me/export': 1,
    [watch.path]: 1,
    [`${path}/zone-states`]: 1,
    [`${path}/alerts`]: 1,
    [`${path}/alerts/summary`]: 1,
    [sos]: 1,
    [`${sos}/positions`]: 1,
    [`${path}/zones`]: 0,
    [`${path}/members`]: 0,
  })) {
    const viewer = await addMember(server, family, { canSeeLocation: true });
    await ok(viewer.get(route));
    await ok(admin.delete(`${path}/members/${viewer.id}`));
    expect(await viewsBy(family, viewer), route).toHaveLength(views);
  }
});

test('a socket that is sent a position counts, an SOS’s too', async () => {
  const family = await sosFamily(server);
  const { admin, mamie, sam, link } = family;
  const phones = await Promise.all(
    [admin, mamie, sam].map(user => connectPhone(server, user)),
  );

  await link.sendFix();
  await phones[0].next('position.new');
  expect(await viewsBy(family, admin)).toHaveLength(1);
  expect(await viewsBy(family, mamie)).toEqual([]);

  await link.pressSos();
  await Promise.all(phones.map(phone => phone.next('alert.new')));
  await family.feedOf(sam);
  expect(await viewsBy(family, mamie)).toHaveLength(1);
  expect(await viewsBy(family, sam)).toEqual([]);
});

test('each change is logged once, with no value but a zone’s name, and a refused one is not', async () => {
  const family = await sosFamily(server);
  const { admin, sam, watch, path } = family;
  const addZone = () =>
    ok(admin.call('POST', `${path}/zones`, ZONE, { 'idempotency-key': 'k' }));

  const zone = await addZone();
  await addZone();
  await ok(admin.patch(watch.path, { classModeEnabled: false }));
  await ok(admin.patch(watch.path, { timeZone: 'America/Regina' }));
  await ok(admin.post(`${watch.path}/alarms`, anAlarm()));
  await ok(admin.put(`${watch.path}/photo`, portraitForm(await snapshot())));
  await ok(admin.post(`${watch.path}/follow`, { minutes: 0 }));
  await ok(
    admin.patch(`${path}/zones/${zone.id}`, { name: 'Chalet', lng: -73.6 }),
  );
  await ok(admin.patch(`${path}/zones/${zone.id}`, { enabled: false }));
  await ok(admin.delete(`${path}/zones/${zone.id}`));
  await admin.delete(`${path}/zones/${zone.id}`);
  await admin.patch(watch.path, { timeZone: 'Mars' });
  await sam.post(`${path}/zones`, ZONE);

  const log = (await logOf(family)).filter(entry => !entry.memberId).reverse();
  expect(log).toMatchObject([
    { action: 'watch_paired', userId: admin.id, childName: 'Léa' },
    { details: { setting: 'zones', verb: 'added', zoneName: 'Maison' } },
    { details: { verb: 'disabled', fields: ['classModeEnabled'] } },
    { details: { setting: 'watches', fields: ['timeZone'] } },
    { details: { setting: 'alarms', verb: 'added' }, watchId: watch.id },
    { details: { setting: 'photo', verb: 'changed' } },
    { action: 'follow_stopped' },
    { details: { fields: ['name', 'lng'], zoneName: 'Chalet' } },
    { details: { verb: 'disabled', zoneName: 'Chalet' } },
    {
      details: { setting: 'zones', verb: 'removed', zoneName: 'Chalet' },
      userId: admin.id,
    },
  ]);
  expect(JSON.stringify(log)).not.toMatch(/Regina|-73\./);
});

test('the only writes that the interceptor leaves out are these', () => {
  const leftOut = routesOf(server).filter(route => {
    const [method, pattern] = route.split(' ');
    const isWrite = method !== 'GET' && pattern.includes(':familyId');
    return isWrite && !entryForWrite(method, subjectOf(pattern), {});
  });
  expect(
    leftOut.map(route => route.replace('/families/:familyId', '')).sort(),
  ).toEqual([
    'DELETE /invites/:inviteId',
    'DELETE /members/:userId',
    'DELETE /watches/:watchId',
    'DELETE /zones/:zoneId',
    'PATCH /invites/:inviteId',
    'PATCH /members/:userId',
    'PATCH /zones/:zoneId',
    'POST /alerts/read',
    'POST /invites',
    'POST /invites/:inviteId/resend',
    'POST /threads/:threadId/messages',
    'POST /threads/:threadId/receipts',
    'POST /zones',
  ]);
});

test('the feed pages, newest first, and ends at 30 days', async () => {
  const family = await sosFamily(server);
  for (let made = 0; made < 3; made++)
    await ok(family.admin.post(`${family.watch.path}/locate`));
  const all = await logOf(family);

  expect(await logOf(family, `?limit=2&before=${all[0].id}`)).toEqual(
    all.slice(1, 3),
  );
  await family.link.close();
  await server.advance(30 * DAY + HOUR);
  expect(await logOf(family)).toEqual([]);
});
