import {
  expect,
  launchByPush,
  press,
  pushOfType,
  sendFix,
  shown,
  test,
} from './harness';

test('an SOS lands in the tray and repeats; a tap opens it, from a closed app too', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch);
  const { phone, tray } = await stage.openDemoPage({ as: admin });
  const tablet = await stage.openPhone({ as: admin });

  await watch.link.send('sos', { pressedAt: new Date().toISOString() });
  await expect(tray.getByRole('listitem')).toHaveCount(1);
  await press(tray, 'Skip to the next SOS repeat');
  await expect(tray.getByRole('listitem')).toHaveCount(2);

  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  await tray.getByRole('listitem').first().click();
  await expect(shown(phone, /911/).first()).toBeVisible();

  await launchByPush(tablet, await pushOfType(stage.demo, tablet, 'sos'));
  await expect(shown(tablet, /911/).first()).toBeVisible();
});

test('Home warns for as long as notifications are off', async ({ stage }) => {
  const { admin } = await stage.newFamily();
  const { page, phone } = await stage.openDemoPage({
    as: admin,
    settings: { notificationsAllowed: false },
  });
  const warning = shown(phone, 'SOS alerts will not arrive');
  await expect(warning).toBeVisible();

  await press(phone, 'Turn on');
  await press(phone, 'Allow');
  await expect(warning).toBeHidden();

  await page.getByLabel('Allow notifications').uncheck();
  await expect(warning).toBeVisible();
});
