import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@mitaine/contract';
import { expect, test } from 'vitest';
import { addMember } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { HOME } from '../../test/watch-client';
import { localTime } from '../watches/local-time';
import { AlertsService } from './alerts.service';
import { wordsOf } from './words';

const server = useServer();
const SCHOOL = { zoneId: randomUUID(), details: { zoneName: 'School' } };
const PARK = { zoneId: randomUUID(), details: { zoneName: 'Park' } };
const LOW_BATTERY = { type: 'low_battery', details: { battery: 15 } };

function raise({ watch }, ...alerts) {
  const nowMs = server.clock.now().getTime();
  return server.get(AlertsService).raise(
    alerts.map(({ ageMs = 0, ...alert }) => ({
      type: 'zone_exit',
      familyId: watch.familyId,
      watchId: watch.id,
      occurredAt: new Date(nowMs - ageMs),
      position: { ...HOME, accuracyM: 10, recordedAt: server.clock.ago(ageMs) },
      ...alert,
    })),
  );
}

test('zone alerts take the location; low battery is in every feed, and pushed only with the location', async () => {
  const family = await sosFamily(server);
  const { admin, mamie, feedOf, alerts } = family;
  const phone = await connectPhone(server, mamie);

  const [exit] = await raise(family, SCHOOL, LOW_BATTERY);

  const blind = [{ type: 'low_battery', battery: 15, lat: null, lng: null }];
  expect(await feedOf(mamie)).toMatchObject(blind);
  expect(await phone.received('alert.new')).toMatchObject(blind);
  expect((await mamie.get(`${alerts}/${exit.id}`)).status).toBe(404);
  expect((await family.acknowledge(admin, exit)).status).toBe(404);
  expect(await server.pushesTo(mamie)).toEqual([]);
  const pushes = await server.pushesTo(admin);
  expect(pushes.map(push => [push.title, push.priority]).sort()).toEqual([
    ['Léa left School', 'high'],
    ['Léa’s battery is at 15%', 'normal'],
  ]);
});

test('late crossings are silent, state their real time and collapse by zone', async () => {
  const family = await sosFamily(server);

  const [, exit] = await raise(
    family,
    { ...SCHOOL, type: 'zone_enter', ageMs: HOUR },
    { ...SCHOOL, ageMs: 30 * MINUTE },
    { ...PARK, type: 'zone_enter', ageMs: 16 * MINUTE },
    { ...PARK, ageMs: 14 * MINUTE },
  );

  const pushes = await server.pushesTo(family.admin);
  expect(pushes.map(push => [push.title, push.tone]).sort()).toEqual([
    ['Léa arrived at Park', 'silent'],
    ['Léa left Park', 'alert'],
    ['Léa left School', 'silent'],
  ]);
  expect(pushes.find(push => push.data.alertId === exit.id).message).toContain(
    localTime(exit.occurredAt, 'America/Toronto').format('HH:mm'),
  );
  expect(await family.feedOf(family.admin)).toHaveLength(4);
});

test('a time is told on the watch’s clock, with its day unless that is today', () => {
  const row = {
    occurredAt: new Date('2027-01-08T02:30Z'),
    timeZone: 'America/St_Johns',
  };
  const when = (language, now) => wordsOf(row, language, new Date(now)).when;

  expect(when('en', '2027-01-08T03:29Z')).toBe('at 23:00');
  expect(when('en', '2027-01-08T03:30Z')).toBe('on January 7 at 23:00');
  expect(when('fr', '2027-01-08T03:30Z')).toBe('le 7 janvier à 23:00');
});

test('the feed pages newest first, by when each happened, with no gap among equals', async () => {
  const family = await sosFamily(server);
  const { admin, feedOf, alerts } = family;
  const [a, b, c, late] = await raise(family, SCHOOL, PARK, SCHOOL, {
    ...PARK,
    ageMs: HOUR,
  });
  const idsAt = async query => (await feedOf(admin, query)).map(({ id }) => id);

  expect(await idsAt('?limit=2')).toEqual([c.id, b.id]);
  expect(await idsAt(`?limit=2&before=${b.id}`)).toEqual([a.id, late.id]);
  expect(await idsAt(`?before=${late.id}`)).toEqual([]);
  expect((await admin.get(`${alerts}?limit=201&before=x`)).body.fields).toEqual(
    {
      limit: 'out_of_range',
      before: 'invalid',
    },
  );
});

test('each member has their own count of unread alerts', async () => {
  const family = await sosFamily(server);
  const { admin, sam, feedOf, alerts } = family;
  const unreadBy = async user => (await feedOf(user, '/summary')).unread;
  const otherPhone = await connectPhone(server, admin);
  await raise(family, SCHOOL, LOW_BATTERY);
  expect(await unreadBy(admin)).toBe(2);

  await ok(admin.post(`${alerts}/read`));
  await raise(family, { ...PARK, ageMs: HOUR });

  expect(await otherPhone.next('alerts.read')).toEqual({ familyId: family.id });
  expect(await unreadBy(admin)).toBe(1);
  expect(await unreadBy(sam)).toBe(1);
  expect(await unreadBy(await addMember(server, family))).toBe(0);
});

test('coordinates are served for 7 days and alerts for 30, even before the purge', async () => {
  const family = await sosFamily(server);
  const ages = [6.9, 7.1, 29.9, 30.1].map(days => ({
    ...PARK,
    ageMs: days * DAY,
  }));
  const rows = await raise(family, ...ages);

  const served = await family.feedOf(family.admin);

  expect(served.map(alert => alert.lat)).toEqual([HOME.lat, null, null]);
  expect(
    (await family.admin.get(`${family.alerts}/${rows[3].id}`)).status,
  ).toBe(404);
});
