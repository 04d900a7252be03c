import { HOUR, MINUTE } from '@mitaine/contract';
import { describe, expect, it } from 'vitest';
import { addMember, newFamily } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import {
  alertsOf,
  anArrival,
  drawSchool,
  runFor,
  SCHOOL,
} from '../../test/rounds';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';
import { addTo, advanceTo, listOf } from '../../test/watch-settings';
import { localTime } from '../watches/local-time';
import { nextTurn } from './turn';

const server = useServer();
const MONTREAL = { timeZone: 'America/Toronto' };
const today = () => localTime(server.clock.now(), MONTREAL.timeZone);

/** At 08:12, a child who is expected at school by 08:15. */
async function schoolMorning(fields = () => ({})) {
  await advanceTo(server, MONTREAL, '08:12');
  const family = await newFamily(server);
  const zone = await drawSchool(family);
  const arrival = await addTo(family, 'arrivals', anArrival(zone, fields()));
  const link = await connectWatch(server, family.watch);
  const wasAt = (place, minutesAgo = 0) =>
    link.sendFix({
      ...place,
      recordedAt: server.clock.ago(minutesAgo * MINUTE),
    });
  const arrivalPath = `${family.watch.path}/arrivals/${arrival.id}`;
  return { ...family, zone, arrival, arrivalPath, link, wasAt };
}

describe('the list', () => {
  it('keeps what an edit leaves out, and goes with its zone', async () => {
    const family = await schoolMorning();
    const { admin, arrival, zone, watch } = family;
    await ok(admin.patch(family.arrivalPath, { time: '08:30' }));
    expect(await listOf(family, 'arrivals')).toEqual([
      {
        ...anArrival(zone),
        id: arrival.id,
        watchId: watch.id,
        time: '08:30',
        enabled: true,
      },
    ]);
    await ok(admin.delete(`${family.path}/zones/${zone.id}`));
    expect(await listOf(family, 'arrivals')).toEqual([]);
  });

  it('names each bad field, another family’s zone included', async () => {
    const { admin, watch, arrivalPath } = await schoolMorning();
    const bad = { zoneId: 'school', time: '24:00', weekdays: [] };
    const { body } = await admin.post(`${watch.path}/arrivals`, bad);
    expect(Object.keys(body.fields)).toEqual(Object.keys(bad));
    const { id: zoneId } = await drawSchool(await newFamily(server));
    expect(await admin.patch(arrivalPath, { zoneId })).toMatchObject({
      status: 400,
      body: { fields: { zoneId: 'unknown_zone' } },
    });
  });

  it('holds ten, and identical ones make one alert', async () => {
    const family = await schoolMorning();
    const answers = await Promise.all(
      Array.from({ length: 10 }, () =>
        family.admin.post(
          `${family.watch.path}/arrivals`,
          anArrival(family.zone),
        ),
      ),
    );
    expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual([
      'arrival_limit',
    ]);
    await runFor(server, 3);
    expect(await alertsOf(family)).toHaveLength(1);
  });
});

describe('a missed arrival', () => {
  it('asks for a fix first, alerts once on two servers, and is followed up once', async () => {
    const other = await server.another();
    const family = await schoolMorning();
    await runFor(server, 2);
    await family.link.nextCommand('locate');
    await family.wasAt(HOME);
    expect(await alertsOf(family)).toEqual([]);

    await runFor(server, 1);
    const [alert] = await alertsOf(family);
    expect(alert).toMatchObject({
      type: 'not_arrived',
      zoneName: 'School',
      ...HOME,
    });
    await server.settle();
    await runFor(server, 8);
    await other.stop();
    await family.wasAt(SCHOOL, 2);
    expect(await alertsOf(family)).toEqual([alert]);
    await family.wasAt(SCHOOL, 1);
    await family.wasAt(SCHOOL);

    expect(await alertsOf(family)).toEqual([
      { ...alert, resolvedAt: expect.any(String) },
    ]);
    expect(await server.pushesTo(family.admin)).toMatchObject([
      {
        title: 'Léa has not arrived at School',
        message: 'Expected at 08:15. The watch is somewhere else.',
        tone: 'alert',
        collapseKey: alert.id,
      },
      {
        title: 'Léa made it to School',
        message: 'The watch was in the zone at 08:22.',
        collapseKey: alert.id,
      },
    ]);
  });

  const ROUGH = { accuracyM: 500 };
  const NOT_THERE = [{ noRecentPosition: false }];
  const UNKNOWN = [{ noRecentPosition: true }];
  // prettier-ignore
  it.each([
    ['has just stepped in', [[HOME, 9], [SCHOOL, 0]], []],
    ['lost the signal at school', [[SCHOOL, 40]], []],
    ['came and went', [[SCHOOL, 50], [SCHOOL, 48], [HOME, 1], [HOME, 0]], []],
    ['left over an hour ago', [[SCHOOL, 70], [SCHOOL, 65], [HOME, 0]], NOT_THERE],
    ['passed in a bus', [[HOME, 9], [SCHOOL, 5], [HOME, 0]], NOT_THERE],
    ['had a watch that died at school yesterday', [[SCHOOL, 1000], [HOME, 2], [HOME, 0]], NOT_THERE],
    ['is far away by a rough fix', [[{ ...HOME, ...ROUGH }, 0]], NOT_THERE],
    ['may be there by a rough fix', [[{ ...SCHOOL, ...ROUGH }, 0]], UNKNOWN],
    ['was at home 20 minutes ago', [[HOME, 20]], UNKNOWN],
    ['was last seen there yesterday', [[SCHOOL, 1000]], UNKNOWN],
    ['never had a position', [], UNKNOWN],
  ])('is judged for a child who %s', async (_, fixes, alerts) => {
    const family = await schoolMorning();
    for (const fix of fixes) await family.wasAt(...fix);
    await runFor(server, 3);
    expect(await alertsOf(family)).toMatchObject(alerts);
  });

  it('is followed up with no crossing, in a zone that is turned off', async () => {
    const family = await schoolMorning();
    await ok(
      family.admin.patch(`${family.path}/zones/${family.zone.id}`, {
        enabled: false,
      }),
    );
    await runFor(server, 3);
    await family.wasAt(SCHOOL, 11);
    await family.wasAt(SCHOOL, 10);
    const [{ resolvedAt }] = await alertsOf(family);
    expect(localTime(resolvedAt, MONTREAL.timeZone).format('HH:mm')).toBe(
      '08:05',
    );
  });

  it('reaches those who see the location, by their language and preference', async () => {
    const family = await schoolMorning();
    const mamie = await addMember(
      server,
      family,
      { canSeeLocation: true },
      { language: 'fr' },
    );
    const sitter = await addMember(server, family, {
      isEmergencyContact: true,
    });
    await ok(
      family.admin.patch('/me', { notifications: { notArrived: false } }),
    );
    await runFor(server, 3);
    expect(await server.pushesTo(mamie)).toMatchObject([
      { title: 'Léa\u00A0: arrivée à School non confirmée' },
    ]);
    expect(await server.pushesTo(family.admin)).toEqual([]);
    expect(await alertsOf(family)).toHaveLength(1);
    expect(await server.pushesTo(sitter)).toEqual([]);
    expect(await alertsOf(family, sitter)).toEqual([]);
  });

  it('waits for the backlog after an outage, and is told once', async () => {
    const absent = await schoolMorning();
    const present = await newFamily(server);
    await addTo(present, 'arrivals', anArrival(await drawSchool(present)));
    await server.stop();
    // By the calendar, as the clocks may change meanwhile.
    server.clock.offsetMs += today().add({ days: 2, hours: 1 }).diff(today());
    await server.start();
    await runFor(server, 0);
    const link = await connectWatch(server, present.watch);
    await link.sendFix({ ...SCHOOL, recordedAt: server.clock.ago(HOUR) });
    await runFor(server, 2);
    await server.stop();
    await server.start();
    await runFor(server, 2);
    expect(await alertsOf(absent)).toHaveLength(1);
    expect(await alertsOf(present)).toEqual([]);
  });
});

describe('the calendar', () => {
  it.each([
    ['is off', () => ({ enabled: false })],
    [
      'is for another day',
      () => ({ weekdays: [(today().isoWeekday() % 7) + 1] }),
    ],
  ])('skips an arrival that %s', async (_, fields) => {
    const family = await schoolMorning(fields);
    await runFor(server, 4);
    expect(await alertsOf(family)).toEqual([]);
  });

  it('skips a day off, and not the day after', async () => {
    const family = await schoolMorning();
    const day = today().format('YYYY-MM-DD');
    await addTo(family, 'days-off', { firstDay: day, lastDay: day });
    await runFor(server, 4);
    expect(await alertsOf(family)).toEqual([]);
    expect(family.link.received.map(frame => frame.name)).not.toContain(
      'locate',
    );
    await advanceTo(server, MONTREAL, '08:13');
    await runFor(server, 2);
    expect(await alertsOf(family)).toHaveLength(1);
  });

  it('moves with the watch’s time zone', async () => {
    const family = await schoolMorning();
    const west = { timeZone: 'America/Vancouver' };
    await ok(family.admin.patch(family.watch.path, west));
    await runFor(server, 4);
    expect(await alertsOf(family)).toEqual([]);
    await advanceTo(server, west, '08:13');
    await runFor(server, 2);
    expect(await alertsOf(family)).toHaveLength(1);
  });

  // prettier-ignore
  it.each([
    ['America/Toronto', '08:15', '2027-03-13T13:15Z', '2027-03-14T12:15Z'],
    ['America/St_Johns', '08:15', '2027-11-06T10:45Z', '2027-11-07T11:45Z'],
    ['America/Regina', '08:15', '2027-03-13T14:15Z', '2027-03-14T14:15Z'],
    ['America/Toronto', '02:30', '2027-03-13T07:30Z', '2027-03-14T07:00Z'],
    ['America/Toronto', '01:30', '2027-11-07T05:30Z', '2027-11-08T06:30Z'],
  ])('in %s, keeps to %s when clocks change', (timeZone, time, last, next) => {
    const arrival = anArrival({}, { time, enabled: true });
    expect(nextTurn(arrival, timeZone, new Date(last)).dueAt).toEqual(new Date(next));
  });
});
