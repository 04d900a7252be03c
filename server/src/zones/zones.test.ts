import { DAY, displaced, MINUTE } from '@mitaine/contract';
import { describe, expect, it, vi } from 'vitest';
import { addMember, newFamily, pairWatch } from '../../test/fixtures';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';
import { ZonesRepository } from './zones.repository';

const server = useServer();
const north = metres => displaced(HOME, metres, 0);
const draft = (fields = {}) => ({
  name: 'Home',
  ...HOME,
  radiusM: 200,
  ...fields,
});

let lastMs = 0;
/** Fixes so many metres north of home, no two in the same millisecond. */
async function walkOn(link, ...steps) {
  for (const metres of steps) {
    lastMs = Math.max(lastMs + 1, server.clock.now().getTime());
    const recordedAt = new Date(lastMs).toISOString();
    await link.sendFix({ ...north(metres), recordedAt });
  }
}
const minutesAgo = minutes =>
  new Date(server.clock.now() - minutes * MINUTE).toISOString();

async function withHome(fields = {}) {
  const family = await newFamily(server);
  const { admin, path } = family;
  const link = await connectWatch(server, family.watch);
  const add = more => ok(admin.post(`${path}/zones`, draft(more)));
  const zone = await add(fields);
  const feed = (user = admin) => ok(user.get(`${path}/alerts`));
  return {
    ...family,
    link,
    zone,
    add,
    feed,
    edit: changes => ok(admin.patch(`${path}/zones/${zone.id}`, changes)),
    walk: (...steps) => walkOn(link, ...steps),
    states: () => ok(admin.get(`${path}/zone-states`)),
    story: async () =>
      (await feed()).reverse().map(one => `${one.type} ${one.zoneName}`),
  };
}

describe('the list', () => {
  it('holds 10 zones when requests race', async () => {
    const { admin, path } = await newFamily(server);
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => admin.post(`${path}/zones`, draft())),
    );
    expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual([
      'zone_limit',
      'zone_limit',
    ]);
    expect(await ok(admin.get(`${path}/zones`))).toHaveLength(10);
  });

  it('names each bad field', async () => {
    const { admin, path, zone } = await withHome();
    const bad = { name: ' ', lat: 91, radiusM: 99, enabled: null };
    const { body } = await admin.patch(`${path}/zones/${zone.id}`, bad);
    expect(body.fields).toEqual({
      name: 'required',
      lat: 'out_of_range',
      radiusM: 'out_of_range',
      enabled: 'required',
    });
  });

  it("is edited by the family's own admins alone", async () => {
    const family = await withHome();
    const member = await addMember(server, family, { canSeeLocation: true });
    const other = await newFamily(server);
    const item = `/zones/${family.zone.id}`;
    const answers = await Promise.all([
      member.post(`${family.path}/zones`, draft()),
      member.patch(family.path + item, { enabled: false }),
      member.delete(family.path + item),
      other.admin.patch(other.path + item, { enabled: false }),
      other.admin.delete(other.path + item),
    ]);
    expect(answers.map(one => one.status)).toEqual([403, 403, 403, 404, 404]);
    expect(await ok(member.get(`${family.path}/zones`))).toEqual([family.zone]);
  });

  it('tells a member without location no place, state or crossing', async () => {
    const family = await withHome();
    const member = await addMember(server, family);
    const phone = await connectPhone(server, member);
    await family.walk(0, 400, 400);
    const { id: commandId } = await family.link.nextCommand('locate');
    await family.link.send('command.ack', { commandId });

    expect(await ok(member.get(`${family.path}/zones`))).toEqual([
      { ...family.zone, lat: null, lng: null },
    ]);
    expect((await member.get(`${family.path}/zone-states`)).status).toBe(403);
    expect(await family.feed(member)).toEqual([]);
    for (const event of ['zone.crossed', 'alert.new', 'family.changed']) {
      expect(await phone.received(event)).toEqual([]);
    }
  });
});

describe('crossings', () => {
  it('tell an exit before the entry that the same fixes make', async () => {
    const { add, walk, story, states, zone } = await withHome();
    const park = await add({ name: 'Park', ...north(500) });
    await walk(500, 0, 0);
    expect(await story()).toEqual(['zone_exit Park', 'zone_enter Home']);
    const changedAt = new Date(lastMs).toISOString();
    expect(await states()).toMatchObject([
      { zoneId: zone.id, inside: true, changedAt },
      { zoneId: park.id, inside: false, changedAt },
    ]);
  });

  it('alert only in the directions that are on, and still reach Home', async () => {
    const { admin, walk, story } = await withHome({ notifyEnter: false });
    const phone = await connectPhone(server, admin);
    await walk(400, 0, 0, 400, 400);
    expect(await story()).toEqual(['zone_exit Home']);
    expect(await phone.received('zone.crossed')).toMatchObject([
      { inside: true },
      { inside: false },
    ]);
  });

  it('ignore late and repeated fixes, and keep the time of a backlog', async () => {
    const { link, feed } = await withHome();
    const times = [50, 45, 44, 42, 40].map(minutesAgo);
    const send = (metres, at) =>
      link.sendFix({ ...north(metres), recordedAt: times[at] });
    await Promise.all([send(0, 0), send(400, 3), send(400, 3)]);
    expect(await feed()).toEqual([]);
    await Promise.all([send(0, 1), send(400, 4), send(0, 2), send(10, 2)]);
    expect(await feed()).toMatchObject([
      { type: 'zone_exit', occurredAt: times[4] },
    ]);
    expect(link.received.filter(({ name }) => name === 'locate')).toEqual([]);
  });

  it('ask for a confirming fix at most once a minute', async () => {
    const { link, walk } = await withHome();
    const asked = () => link.received.filter(({ name }) => name === 'locate');
    await walk(0, 400, 0, 400, 0);
    expect(asked()).toHaveLength(1);
    await server.advance(MINUTE);
    await walk(400, 0);
    expect(asked()).toHaveLength(2);
  });

  it('read no zone from the database until one is edited', async () => {
    const { walk, edit } = await withHome();
    await walk(0);
    const reads = vi.spyOn(server.get(ZonesRepository), 'ofFamilies');
    await walk(10, 400, 400);
    expect(reads).not.toHaveBeenCalled();
    await edit({ name: 'Flat' });
    reads.mockClear();
    await walk(400, 400);
    expect(reads).toHaveBeenCalledOnce();
    reads.mockRestore();
  });

  it("keep each child's state apart", async () => {
    const { id, admin, walk, feed } = await withHome();
    await walk(0, 400);
    const noah = await pairWatch(server, admin, { familyId: id });
    await walkOn(await connectWatch(server, noah), 400, 0, 0);
    expect(await feed()).toMatchObject([
      { type: 'zone_enter', watchId: noah.id },
    ]);
  });
});

describe('an edit', () => {
  it('takes its state silently from the last usable fix', async () => {
    const { link, add, walk, story, states } = await withHome(north(5000));
    await link.sendFix({ recordedAt: minutesAgo(2) });
    await link.sendFix({
      ...north(900),
      accuracyM: 800,
      recordedAt: minutesAgo(1),
    });
    const { id } = await add({ name: 'Here' });
    expect(await states()).toMatchObject([
      { zoneId: id, inside: true, changedAt: null },
    ]);
    await walk(0, 0, 400, 400);
    expect(await story()).toEqual(['zone_exit Here']);
  });

  it('raises nothing by moving, resizing, turning off or on, or deleting', async () => {
    const { admin, path, zone, edit, walk, story, states } = await withHome();
    await walk(150);
    for (const changes of [{ radiusM: 100 }, north(100), { enabled: false }]) {
      await edit(changes);
      await walk(150, 150);
    }
    await walk(900, 900, 150);
    await edit({ enabled: true });
    await walk(150, 150);
    await ok(admin.delete(`${path}/zones/${zone.id}`));
    expect(await states()).toEqual([]);
    await walk(900, 900);
    expect(await story()).toEqual([]);
  });

  it('holds at once on another server, and a new name loses no crossing', async () => {
    const { watch, edit, story } = await withHome();
    const other = await server.another();
    const link = await connectWatch(other, watch);
    await walkOn(link, 0, 400);
    await edit(draft({ name: 'Flat' }));
    await walkOn(link, 400);
    expect(await story()).toEqual(['zone_exit Flat']);
    await other.stop();
  });
});

it('alerts every member of a low battery once, until it is charged above 30%', async () => {
  const family = await withHome();
  const member = await addMember(server, family);
  const levels = [16, 15, 14, 25, 15, 31, 15, 30, 0, 31, 0];
  await Promise.all(
    levels.map(battery => family.link.send('status', { battery })),
  );
  expect((await family.feed(member)).reverse()).toMatchObject(
    [15, 15, 0].map(battery => ({ type: 'low_battery', battery, lat: null })),
  );
});

it('serves no state older than 7 days', async () => {
  const { walk, states } = await withHome();
  await walk(400, 0, 0);
  await server.advance(7 * DAY + MINUTE);
  expect(await states()).toEqual([]);
  await walk(0);
  expect(await states()).toMatchObject([{ inside: true, changedAt: null }]);
});
