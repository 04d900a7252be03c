import { PLACES } from '@mitaine/dev/plateau/places';
import {
  expect,
  fill,
  goOffline,
  openTab,
  press,
  relaunch,
  shown,
  storedOn,
  stay,
  test,
  zoneAtNoon,
} from './harness';

test('acceptance check 6: positions held within 50 m for 12 minutes are a stop of 12 min', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily({
    child: { timeZone: zoneAtNoon() },
  });
  await stay(watch, PLACES.school, 90, 78);
  await stay(watch, PLACES.home, 20, 0);
  const phone = await stage.openPhone({ as: admin });
  await openTab(phone, 'History');

  await expect(shown(phone, /^2 stops/)).toBeVisible();
  await expect(shown(phone, /^12\smin$/)).toBeVisible();
  await expect(shown(phone, /^No signal from/)).toBeVisible();
  await expect(shown(phone, /still there/)).toBeVisible();

  await press(phone, /12\smin/);
  await press(phone, 'Make this a safe zone');
  await fill(phone, { Name: 'School' });
  await press(phone, 'Save');
  await expect(
    phone.getByRole('button', { name: /School.*12\smin/s }),
  ).toBeVisible();

  await phone
    .getByRole('radiogroup', { name: 'Day' })
    .getByRole('radio')
    .first()
    .click();
  await expect(shown(phone, 'No movement recorded')).toBeVisible();
});

test('an open stop on a silent watch never reads "still there", and shows again offline', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily({
    child: { timeZone: zoneAtNoon() },
  });
  await stay(watch, PLACES.park, 60, 45);
  const phone = await stage.openPhone({ as: admin });
  await openTab(phone, 'History');
  await expect(shown(phone, /No signal since/)).toBeVisible();
  await expect(shown(phone, /still there/)).toHaveCount(0);

  await expect.poll(() => storedOn(phone)).toContain('lastFixAt');
  await goOffline(phone);
  const reopened = await relaunch(phone);
  await openTab(reopened, 'History');
  await expect(shown(reopened, /^15\smin$/)).toBeVisible();
});
