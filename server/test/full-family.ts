import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@mitaine/contract';
import { hum, snapshot } from '@mitaine/dev/watch/sample-media';
import { LiveEvents } from '../src/realtime/live-events';
import { pairWatch, portraitForm, signUp } from './fixtures';
import { ok } from './http-client';
import { invite } from './invitations';
import { connectPhone } from './phone-client';
import { anArrival } from './rounds';
import { threadOf, watchRoutes } from './threads';
import { connectWatch } from './watch-client';
import { aContact, anAlarm, aSchedule } from './watch-settings';

let serial = 0;

/** As the app writes, so that the server keeps the answer. */
const write = (user, method, path, body) =>
  ok(user.call(method, path, body, { 'idempotency-key': randomUUID() }));

async function gather(server, unique) {
  const admin = await signUp(server, { displayName: unique('Camille') });
  const watch = await pairWatch(server, admin, { childName: unique('Léa') });
  const family = {
    id: watch.familyId,
    path: `/families/${watch.familyId}`,
    admin,
    watch,
  };
  const { email, token } = await invite(server, family);
  const relative = await signUp(server, {
    email,
    displayName: unique('Louise'),
    language: 'fr',
  });
  await write(relative, 'POST', '/invites/accept', { token });
  await write(admin, 'PATCH', `${family.path}/members/${relative.id}`, {
    isEmergencyContact: true,
  });
  await invite(server, family);
  return {
    ...family,
    relative: { ...relative, number: `+1514555${1000 + serial}` },
  };
}

async function setUp(server, { admin, relative, watch, path, place }) {
  const add = (list, draft) =>
    write(admin, 'POST', `${watch.path}/${list}`, draft);
  await ok(admin.put(`${watch.path}/photo`, portraitForm(await snapshot())));
  const zone = await write(admin, 'POST', `${path}/zones`, {
    name: 'Maison',
    ...place,
    radiusM: 150,
  });
  await add(
    'contacts',
    aContact({ name: admin.displayName, userId: admin.id }),
  );
  await add(
    'contacts',
    aContact({
      name: relative.displayName,
      phone: relative.number,
      userId: relative.id,
    }),
  );
  await add('alarms', anAlarm());
  await add('arrivals', anArrival(zone, { enabled: false }));
  await add('class-schedules', aSchedule({ enabled: false }));
  const day = server.clock.ago(-9 * DAY).slice(0, 10);
  await add('days-off', { firstDay: day, lastDay: day });
}

async function spendADay(server, { admin, relative, path, link, place }) {
  for (const minutes of [30, 20, 10, 0])
    await link.sendFix({
      ...place,
      recordedAt: server.clock.ago(minutes * MINUTE),
    });
  await link.send('status', { battery: 10 });
  await write(admin, 'POST', `${path}/sos-test`);
  await link.pressSos({ position: undefined });
  await link.nextCommand('follow');
  const sos = (await ok(admin.get(`${path}/alerts`))).find(
    ({ type }) => type === 'sos',
  );
  await write(relative, 'POST', `${path}/alerts/${sos.id}/acknowledge`);
  await write(relative, 'POST', `${path}/alerts/read`);
}

async function converse(server, family) {
  const { admin, relative, watch, words } = family;
  const withChild = await threadOf(admin, family);
  await ok(withChild.write(words.adminToChild));
  await ok(withChild.upload('voice', hum(2)));
  await ok(
    watchRoutes(server, watch).upload(admin.id, 'photo', await snapshot()),
  );
  await withChild.receipt(3, true);
  await ok((await threadOf(relative, family)).write(words.relativeToChild));
  const message = await ok(
    (await threadOf(relative, family, 'group')).write(words.relativeToFamily),
  );
  // An event this large crosses between servers by way of a table.
  server.get(LiveEvents).toUsers([admin.id], 'message.new', {
    ...message,
    watchId: watch.id,
    body: '🧤'.repeat(2000),
  });
}

async function call(server, { relative, watch, link }) {
  const phone = await connectPhone(server, relative);
  const { id: callId } = await phone.request('call.ring', {
    watchId: watch.id,
    media: 'voice',
  });
  await link.send('call.accept', { callId });
  return { phone, callId };
}

/**
 * A family that has used every feature, with its `relative` in a call on their
 * `phone`. The privacy tests fail until each new table gets a row from here.
 */
export async function fullFamily(server) {
  const unique = word => `${word}-${randomUUID().slice(0, 8)}`;
  serial++;
  const people = await gather(server, unique);
  const family = {
    ...people,
    link: await connectWatch(server, people.watch),
    place: { lat: Number(`45.5${100 + serial}17`), lng: -73.5848 },
    words: {
      adminToChild: unique('Bisou'),
      relativeToChild: unique('Secret'),
      relativeToFamily: unique('Souper'),
    },
  };
  await setUp(server, family);
  await spendADay(server, family);
  await converse(server, family);
  for (const { email } of [family.admin, family.relative])
    await ok(family.admin.post('/auth/reset', { email }));
  const inCall = await call(server, family);
  await server.settle();
  // As pg-boss does with a job that it has given up.
  await server.sql(
    `insert into pgboss.archive select * from pgboss.job
     where data ->> 'familyId' = $1 or data ->> 'watchId' = $2`,
    [family.id, family.watch.id],
  );
  return { ...family, ...inCall };
}
