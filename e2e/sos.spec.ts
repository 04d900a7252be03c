import { PLACES } from '@mitaine/dev/plateau/places';
import {
  expect,
  markerPoint,
  openTab,
  press,
  sendFix,
  shown,
  test,
} from './harness';

test('acceptance check 5: the SOS button reaches two members; one acknowledges and the other sees who', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  const { admin, watch, child } = family;
  const mamie = await stage.addMember(
    family,
    { isEmergencyContact: true, canSeeLocation: false },
    { language: 'fr' },
  );
  const [{ phone, tray, cardOf }, mamiesPhone] = await Promise.all([
    stage.openDemoPage({ as: admin }),
    stage.openPhone({ as: mamie }),
  ]);
  await openTab(phone, 'Settings');
  await openTab(mamiesPhone, 'Réglages');

  await press(cardOf(watch), 'Press SOS');

  await expect(
    phone.getByRole('button', { name: /SOS from Léa/ }),
  ).toBeVisible();
  await tray
    .getByRole('button', { name: /SOS from Léa/ })
    .first()
    .click();
  await expect(shown(phone, '2 people alerted')).toBeVisible();

  await press(mamiesPhone, /SOS de Léa/);
  await expect(shown(mamiesPhone, /Position du SOS.*il y a/)).toBeVisible();
  const { lat, lng } = await sendFix(watch, PLACES.park);
  for (const screen of [phone, mamiesPhone]) {
    await expect
      .poll(() => markerPoint(screen, child.id))
      .toEqual({ lat, lng });
  }

  await press(mamiesPhone, 'Je m’en occupe');

  await expect(shown(phone, 'Acknowledged by Mamie')).toBeVisible();
  await expect(shown(cardOf(watch), 'Mamie got your SOS')).toBeVisible();
  await press(mamiesPhone, 'Retour');
  await openTab(mamiesPhone, 'Carte');
  await expect(shown(mamiesPhone, 'SOS de Léa')).toBeHidden();
  await expect(mamiesPhone.locator('[data-marker]')).toHaveCount(0);
  await press(mamiesPhone, 'Alertes, 1 non lue');
  await expect(shown(mamiesPhone, 'Pris en charge par Mamie')).toBeVisible();
});
