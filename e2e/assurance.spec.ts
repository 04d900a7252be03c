import {
  expect,
  openTab,
  press,
  pushOfType,
  sendFix,
  shown,
  tapPush,
  test,
} from './harness';

test('Follow counts down on Home and stops on the watch, and the admin sees who did it', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch);
  const phone = await stage.openPhone({ as: admin });
  const followedUntil = () => watch.view().tracking.followedUntil;

  await press(phone, 'Follow');
  await expect(shown(phone, /Following · 29.min/)).toBeVisible();
  expect(followedUntil()).not.toBeNull();

  await press(phone, 'Stop following');
  await expect(shown(phone, /Following/)).toBeHidden();
  await expect.poll(followedUntil).toBeNull();

  await openTab(phone, 'Watch');
  await press(phone, /Family members/);
  await press(phone, /Who looked/);
  await expect(shown(phone, /stopped Follow/)).toBeVisible();
  await expect(shown(phone, /viewed the position/).first()).toBeVisible();
});

test('a practice is confirmed from its push, and gives way to a real SOS', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  const mamie = await stage.addMember(
    family,
    { isEmergencyContact: true },
    { language: 'fr' },
  );
  const [phone, mamiesPhone] = await Promise.all([
    stage.openPhone({ as: family.admin }),
    stage.openPhone({ as: mamie }),
  ]);
  await openTab(phone, 'Watch');
  await press(phone, /Family members/);
  await press(phone, /SOS readiness/);
  await expect(shown(phone, 'Cannot call Léa')).toHaveCount(2);
  await expect(shown(phone, 'Notifications allowed')).toHaveCount(2);

  await press(phone, 'Send a practice SOS');
  await press(phone, 'Send');
  await tapPush(
    mamiesPhone,
    await pushOfType(stage.demo, mamiesPhone, 'sos_test'),
  );
  await press(mamiesPhone, 'J’ai reçu l’exercice');
  await expect(shown(phone, '1 of 2 has confirmed')).toBeVisible();

  await press(phone, 'Back');
  await expect(shown(phone, 'Practice: SOS test')).toBeVisible();
  family.watch.act({ feature: 'sos', type: 'press' });
  await expect(shown(phone, 'SOS from Léa')).toBeVisible();
  await expect(shown(phone, 'Practice: SOS test')).toBeHidden();
  await expect(shown(mamiesPhone, 'Un vrai SOS est en cours')).toBeVisible();
  await expect(shown(mamiesPhone, /Ceci est un exercice/)).toBeHidden();
});
