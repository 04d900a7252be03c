import { PLACES } from '@mitaine/dev/plateau/places';
import {
  ago,
  expect,
  fill,
  openTab,
  press,
  sendFix,
  shown,
  test,
  zoneAtNoon,
} from './harness';

async function openWithZone(stage, { name, lat, lng }, language) {
  const family = await stage.newFamily({ admin: { language } });
  const zone = { name, lat, lng, radiusM: 150 };
  await family.admin.api('POST', `${family.path}/zones`, zone);
  await sendFix(family.watch);
  const { phone, tray, cardOf } = await stage.openDemoPage({
    as: family.admin,
    timeZone: zoneAtNoon(),
  });
  return { phone, tray, watch: family.watch, card: cardOf(family.watch) };
}

test('an arrival is set, missed, made good, and deleted with its zone', async ({
  stage,
}) => {
  const { phone, tray, card, watch } = await openWithZone(
    stage,
    PLACES.school,
    'en',
  );
  await openTab(phone, 'Watch');
  await press(phone, /^Expected arrivals/);
  await press(phone, 'Add an arrival');
  await fill(phone, { 'Expected by': '08:20' });
  await press(phone, 'Save');
  await expect(
    phone.getByRole('switch', { name: 'École by 08:20' }),
  ).toBeChecked();

  await expect(async () => {
    await press(card, 'Make arrivals due now');
    await expect(
      shown(tray, 'Léa has not arrived at École').first(),
    ).toBeVisible();
  }).toPass();
  await tray.getByRole('button').first().click();
  await expect(
    shown(phone, 'Léa was not at École on time').first(),
  ).toBeVisible();
  // Together, so that none of the watch's own fixes comes between them.
  await Promise.all(
    [1, 0].map(ms => sendFix(watch, { ...PLACES.school, recordedAt: ago(ms) })),
  );
  await expect(shown(phone, /· arrived at \d\d:\d\d/).first()).toBeVisible();

  await press(phone, 'Back');
  await press(phone, 'Back');
  await press(phone, /^Zones/);
  await press(phone, /^École/);
  await press(phone, 'Delete zone');
  await expect(phone.locator('dialog')).toContainText(
    'This expected arrival goes with it: Léa by 08:20.',
  );
});

test('a watch goes silent at home and comes back, in French', async ({
  stage,
}) => {
  const { phone, tray, card } = await openWithZone(stage, PLACES.home, 'fr');
  const coverage = card.getByRole('switch', { name: 'LTE coverage' });
  await expect(shown(phone, 'En ligne')).toBeVisible();
  await coverage.click();
  await expect(shown(phone, 'En ligne')).toHaveCount(0);
  await press(card, 'Skip 30 silent minutes');
  await press(tray, /^Aucun signal de la montre de Léa/);
  await expect(shown(phone, /^Dernière position .* Maison$/)).toBeVisible();

  await coverage.click();
  await expect(shown(phone, /· de retour/)).toBeVisible({ timeout: 20_000 });
});
