import { distanceM } from '@mitaine/contract';
import { loadAddresses } from '@mitaine/dev/demo/seed/load-addresses';
import { PLACES } from '@mitaine/dev/plateau/places';
import { expect, fill, openTab, press, sendFix, shown, test } from './harness';

test.beforeEach(({ stage }) => loadAddresses(stage.demo));

test('an address typed with a slip places a zone', async ({ stage }) => {
  const { admin, watch, path } = await stage.newFamily();
  await sendFix(watch);
  const phone = await stage.openPhone({ as: admin });
  await openTab(phone, 'Watch');
  await press(phone, /^Zones/);
  await phone.getByRole('button', { name: 'Add a zone' }).first().click();

  await fill(phone, { 'Search for an address': 'qwxz' });
  await expect(shown(phone, /^No match/)).toBeVisible();
  await fill(phone, { 'Search for an address': '505 lauirer e' });
  await press(phone, '505, avenue Laurier Est, Montréal, QC');
  await fill(phone, { Name: 'School' });
  await press(phone, 'Save');

  await expect
    .poll(async () => {
      const zones = await admin.api('GET', `${path}/zones`);
      return zones.map(zone => Math.round(distanceM(zone, PLACES.school)));
    })
    .toEqual([0]);
});

test('SOS detail gives the nearest address', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  const position = await sendFix(watch);
  // An SOS starts Follow, and this keeps the fixes that it brings at the same door.
  await watch.features.tracking.report(position);
  await watch.link.send('sos', { pressedAt: position.recordedAt, position });
  const phone = await stage.openPhone({ as: admin });
  await press(phone, /SOS from Léa/);
  await expect(shown(phone, 'Near 4695, rue Fabre')).toBeVisible();
});
