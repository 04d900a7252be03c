import { LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { PLACES } from '@mitaine/dev/plateau/places';
import {
  ago,
  expect,
  goOffline,
  goOnline,
  markerPoint,
  press,
  relaunch,
  sendFix,
  shown,
  storedOn,
  test,
} from './harness';

const expectMarkerAt = (phone, { lat, lng }) =>
  expect.poll(() => markerPoint(phone)).toEqual({ lat, lng });

test('a fix moves the marker and the battery, live', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch, PLACES.home);
  const phone = await stage.openPhone({ as: admin });
  await expectMarkerAt(phone, PLACES.home);

  await sendFix(watch, { ...PLACES.park, battery: 42 });

  await expectMarkerAt(phone, PLACES.park);
  await expect(shown(phone, '42%')).toBeVisible();
});

test('a fix turns grey as it ages, with no new event', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch, { recordedAt: ago(2 * LIMITS.freshFixMs) });
  const phone = await stage.openPhone({ as: admin });
  await expect(phone.getByTestId('child-marker-stale')).toBeVisible();

  // The app keeps the server's time, so moving the page's clock would prove nothing.
  await sendFix(watch, { recordedAt: ago(LIMITS.freshFixMs - 6 * SECOND) });

  await expect(phone.getByTestId('child-marker-fresh')).toBeVisible();
  await expect(phone.getByTestId('child-marker-stale')).toBeVisible();
  await expect(shown(phone, /^Last seen .*\d\d:\d\d$/)).toBeVisible();
});

test('Refresh brings a new fix from the watch', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch, { recordedAt: ago(30 * MINUTE) });
  const phone = await stage.openPhone({ as: admin });
  await expect(shown(phone, 'Last seen')).toBeVisible();

  await press(phone, 'Refresh');

  await expect(shown(phone, 'Position updated.')).toBeVisible();
  await expect(phone.getByTestId('child-marker-fresh')).toBeVisible();
});

test('offline, the cached position shows under a banner, even after a relaunch', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch, PLACES.school);
  let phone = await stage.openPhone({ as: admin });
  await expectMarkerAt(phone, PLACES.school);
  // The cache is saved at most once a second.
  await expect.poll(() => storedOn(phone)).toContain('recordedAt');

  await goOffline(phone);
  await expect(shown(phone, 'No connection')).toBeVisible();
  phone = await relaunch(phone);
  await sendFix(watch, PLACES.park);

  await expect(shown(phone, 'No connection')).toBeVisible();
  await expectMarkerAt(phone, PLACES.school);

  await goOnline(phone);
  await expectMarkerAt(phone, PLACES.park);
  await expect(shown(phone, 'No connection')).toBeHidden();
});

test('when the tiles fail, the position shows under a banner', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch, PLACES.park);

  const phone = await stage.openPhone({
    as: admin,
    settings: { tilesLoad: false },
  });

  await expect(shown(phone, 'The map is not loading')).toBeVisible();
  await expectMarkerAt(phone, PLACES.park);
});
