import { displaced } from '@mitaine/contract';
import { PLACES } from '@mitaine/dev/plateau/places';
import {
  expect,
  openTab,
  press,
  pushesOn,
  pushOfType,
  sendFix,
  shown,
  tapPush,
  test,
} from './harness';

const AWAY = displaced(PLACES.home, 400, 0);

/** A child inside a zone of 200 m. */
async function atHome(stage) {
  const family = await stage.newFamily();
  const { lat, lng } = PLACES.home;
  await sendFix(family.watch);
  await family.admin.api('POST', `${family.path}/zones`, {
    name: 'Home',
    lat,
    lng,
    radiusM: 200,
  });
  return {
    ...family,
    alerts: () => family.admin.api('GET', `${family.path}/alerts`),
  };
}

test('acceptance check 3: two fixes 400 m away give one exit alert and one push', async ({
  stage,
}) => {
  const { admin, watch, alerts } = await atHome(stage);
  const phone = await stage.openPhone({ as: admin });
  await expect(shown(phone, 'Léa · Home')).toBeVisible();

  await Promise.all([
    sendFix(watch, AWAY),
    sendFix(watch, displaced(AWAY, 5, 0)),
  ]);
  await tapPush(phone, await pushOfType(stage.demo, phone, 'zone_exit'));

  await expect(shown(phone, 'Léa left Home').first()).toBeVisible();
  expect(await alerts()).toMatchObject([{ type: 'zone_exit' }]);
  expect(await pushesOn(stage.demo, phone)).toHaveLength(1);
});

test('acceptance check 4: fixes with 500 m accuracy outside the zone give no alert', async ({
  stage,
}) => {
  const { admin, watch, alerts } = await atHome(stage);
  await sendFix(watch, { ...AWAY, accuracyM: 500 });
  await sendFix(watch, { ...displaced(AWAY, 5, 0), accuracyM: 500 });

  const phone = await stage.openPhone({ as: admin });
  await expect(shown(phone, /±\s500\sm/)).toBeVisible();
  expect(await alerts()).toEqual([]);
});

test('acceptance check 12: a member who is no admin sees the zones read-only', async ({
  stage,
}) => {
  const member = await stage.addMember(await atHome(stage), {
    canSeeLocation: true,
  });
  const phone = await stage.openPhone({ as: member });
  await openTab(phone, 'Watch');
  await press(phone, /^Zones/);

  await expect(shown(phone, /^200\sm · Arriving and leaving/)).toBeVisible();
  await expect(shown(phone, /^Only admins/)).toBeVisible();
  await expect(phone.getByRole('switch')).toHaveCount(0);
  await expect(
    phone.getByRole('button', { name: /Add a zone|Home/ }),
  ).toHaveCount(0);
});
