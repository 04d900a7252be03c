import { DAY, HOUR, MINUTE, SECOND } from '@mitaine/contract';
import { expect, it } from 'vitest';
import { addMember, newFamily } from '../../test/fixtures';
import { connectPhone } from '../../test/phone-client';
import { useServer } from '../../test/test-server';
import { connectWatch, HOME } from '../../test/watch-client';
import { Database } from '../database/database';

const server = useServer();

async function trackedChild() {
  const family = await newFamily(server);
  const { admin, watch } = family;
  return {
    family,
    phone: await connectPhone(server, admin),
    link: await connectWatch(server, watch),
    shown: async () => (await admin.get(watch.path)).body,
    stored: () =>
      server.sql('select * from positions where watch_id = $1', [watch.id]),
  };
}

it('has committed a fix by its ack, and shows it to the family', async () => {
  const { link, phone, shown, stored } = await trackedChild();
  const ack = await link.sendFix({ id: 'one', battery: 0, accuracyM: 0 });
  expect(ack).toEqual({ type: 'ack', id: 'one' });
  expect(await stored()).toHaveLength(1);

  const position = await phone.next('position.new');
  expect(position).toMatchObject({ ...HOME, accuracyM: 0, source: 'gps' });
  expect(await shown()).toMatchObject({
    lastPosition: position,
    battery: 0,
    online: true,
  });
});

it('shows no position to a member without location, nor to a stranger', async () => {
  const { family, link } = await trackedChild();
  const caregiver = await addMember(server, family);
  const stranger = await newFamily(server);
  const phones = [
    await connectPhone(server, caregiver),
    await connectPhone(server, stranger.admin),
  ];
  await link.sendFix({ battery: 50 });

  for (const phone of phones) {
    expect(await phone.received('position.new')).toEqual([]);
  }
  expect((await caregiver.get(family.watch.path)).body).toMatchObject({
    battery: 50,
    lastPosition: null,
  });
  const throughOwnFamily = `${stranger.path}/watches/${family.watch.id}`;
  expect((await stranger.admin.get(family.watch.path)).status).toBe(404);
  expect((await stranger.admin.get(throughOwnFamily)).status).toBe(404);
});

it('gives a resent frame its ack and no second effect', async () => {
  const { link, phone, shown, stored } = await trackedChild();
  const fix = { id: 'fix', battery: 80, recordedAt: server.clock.ago(0) };
  await Promise.all([link.sendFix(fix), link.sendFix(fix)]);
  await link.send('status', { id: 'first', battery: 70 });
  await link.send('status', { battery: 60 });

  expect((await link.sendFix(fix)).type).toBe('ack');
  await link.send('status', { id: 'first', battery: 70 });
  expect((await shown()).battery).toBe(60);
  expect(await stored()).toHaveLength(1);
  expect(await phone.received('position.new')).toHaveLength(1);
});

it('knows a duplicate however its time is spelled', async () => {
  const { link, phone, stored } = await trackedChild();
  const midnight = server.clock.ago(DAY).slice(0, 10);
  const eve = server.clock.ago(2 * DAY).slice(0, 10);
  for (const recordedAt of [
    `${eve}T24:00:00.000Z`,
    `${eve}T19:00-05:00`,
    `${midnight}T00:00:00.000Z`,
    `${midnight}T00:00:00Z`,
  ]) {
    expect((await link.sendFix({ recordedAt })).type).toBe('ack');
  }
  expect(await stored()).toHaveLength(1);
  expect(await phone.received('position.new')).toMatchObject([
    { recordedAt: `${midnight}T00:00:00.000Z` },
  ]);
});

it('sees a change to the watch that commits while a batch waits for its row', async () => {
  const { family, link, shown } = await trackedChild();
  await link.sendFix({ battery: 80, recordedAt: server.clock.ago(MINUTE) });

  const db = server.get(Database);
  let answer;
  await db.atomically(async () => {
    await db.query
      .updateTable('watches')
      .set({ battery: 33 })
      .where('id', '=', family.watch.id)
      .execute();
    answer = link.sendFix();
    await expect
      .poll(() =>
        server.sql(
          "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
        ),
      )
      .not.toEqual([]);
  });
  expect((await answer).type).toBe('ack');
  expect((await shown()).battery).toBe(33);
});

it('has each effect once when a batch runs again on a changed watch', async () => {
  const { family, link, phone, stored } = await trackedChild();
  const { admin, watch } = family;
  await link.sendFix({ battery: 80, recordedAt: server.clock.ago(MINUTE) });
  await admin.patch(watch.path, { childName: 'Zoé' });

  expect((await link.sendFix({ battery: 10 })).type).toBe('ack');
  expect(await stored()).toHaveLength(2);
  expect(await phone.received('position.new')).toHaveLength(2);
  expect(await phone.received('alert.new')).toMatchObject([
    { type: 'low_battery', childName: 'Zoé' },
  ]);
  expect(await server.pushesTo(admin)).toHaveLength(1);
});

it('keeps nothing in mind of a batch that failed', async () => {
  const { family, link, phone, shown } = await trackedChild();
  await link.sendFix({ battery: 80, recordedAt: server.clock.ago(2 * MINUTE) });
  await server.sql(
    `alter table positions add constraint refused
     check (watch_id <> '${family.watch.id}' or accuracy_m <> 13) not valid`,
  );
  const failed = await link.sendFix({ battery: 10, accuracyM: 13 });
  expect(failed).toMatchObject({ code: 'server_error', retry: true });

  await link.sendFix({ recordedAt: server.clock.ago(MINUTE) });
  expect((await shown()).battery).toBe(80);
  expect(await phone.received('position.new')).toHaveLength(2);
});

it('never moves the marker or the battery back after a tunnel', async () => {
  const { link, phone, shown, stored } = await trackedChild();
  await Promise.all(
    [9, 2, 8, 7, 1, 6].map(minutes =>
      link.sendFix({
        recordedAt: server.clock.ago(minutes * MINUTE),
        accuracyM: minutes,
        battery: minutes,
      }),
    ),
  );
  const moves = await phone.received('position.new');
  expect(moves.map(({ accuracyM }) => accuracyM)).toEqual([9, 2, 1]);
  expect((await shown()).battery).toBe(1);
  expect(await stored()).toHaveLength(6);
});

it('refuses each bad fix with its cause, and takes the good one behind them', async () => {
  const { link, shown, stored } = await trackedChild();
  const recordedAt = server.clock.ago(40 * MINUTE);
  const answers = await Promise.all(
    [
      { recordedAt: server.clock.ago(-DAY) },
      { recordedAt: server.clock.ago(7 * DAY + MINUTE) },
      { lat: 0, lng: 0 },
      { lat: 91, battery: '5', recordedAt: '2027-01-07T10:00:00' },
      { recordedAt, firmware: 'newer' },
    ].map(link.sendFix),
  );
  expect(answers).toMatchObject([
    { code: 'fix_in_future', retry: false },
    { code: 'fix_too_old', retry: false },
    { code: 'null_island', retry: false },
    {
      code: 'invalid_frame',
      fields: {
        lat: 'out_of_range',
        battery: 'invalid',
        recordedAt: 'invalid',
      },
    },
    { type: 'ack' },
  ]);
  expect((await shown()).lastPosition.recordedAt).toBe(recordedAt);
  expect(await stored()).toHaveLength(1);
});

it('takes a seven-day backlog sent all at once, and refuses 30,000 in an hour', async () => {
  const { link, stored } = await trackedChild();
  const start = Date.parse(server.clock.ago(6 * DAY));
  const answers = await Promise.all(
    Array.from({ length: 30_000 }, (_, index) =>
      link.sendFix({
        recordedAt: new Date(start + index * 15 * SECOND).toISOString(),
      }),
    ),
  );
  expect(answers.pop()).toMatchObject({ code: 'rate_limited', retry: true });
  expect(await stored()).toHaveLength(29_999);
  expect((await link.send('status', { battery: 50 })).code).toBe(
    'rate_limited',
  );
  await server.advance(HOUR);
  expect((await link.sendFix()).type).toBe('ack');
});
