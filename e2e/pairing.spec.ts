import { fileURLToPath } from 'node:url';
import { expect, fill, press, scan, shown, test } from './harness';

const PICTURE = fileURLToPath(
  new URL('../app/src/assets/icon.png', import.meta.url),
);
const BIRTH_YEAR = new Date().getFullYear() - 9;

async function describeLeaAndConsent(phone) {
  await fill(phone, {
    'Child’s first name': 'Léa',
    'Birth year': String(BIRTH_YEAR),
  });
  await press(phone, 'Continue');
  await phone.getByRole('checkbox').click();
  await press(phone, 'Pair the watch');
}

test('acceptance check 1: scanning a paired watch says so, and creates no watch', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  const stranger = await stage.signUp();
  const phone = await stage.openPhone({ as: stranger });

  await scan(phone, family.watch.identity);

  await expect(shown(phone, 'This watch is already paired')).toBeVisible();
  expect(await stranger.api('GET', '/me')).toMatchObject({ memberships: [] });
  expect(await family.admin.api('GET', `${family.path}/watches`)).toMatchObject(
    [{ id: family.child.id }],
  );
});

test('acceptance check 2: a valid pairing leads to Home, waiting for a first position', async ({
  stage,
}) => {
  const watch = await stage.newWatch();
  const parent = await stage.signUp();
  const phone = await stage.openPhone({ as: parent });

  await scan(phone, watch.identity);
  await describeLeaAndConsent(phone);

  await expect(shown(phone, 'Waiting for first position')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Léa' })).toBeVisible();
  const { memberships } = await parent.api('GET', '/me');
  expect(
    await parent.api('GET', `/families/${memberships[0].familyId}/watches`),
  ).toMatchObject([
    { imei: watch.identity.imei, childName: 'Léa', birthYear: BIRTH_YEAR },
  ]);
});

test('with the camera denied, a parent types the code and picks a photo', async ({
  stage,
}) => {
  const { identity } = await stage.newWatch();
  const phone = await stage.openPhone({
    as: await stage.signUp(),
    settings: { cameraAllowed: false },
  });

  await expect(shown(phone, 'no access to the camera')).toBeVisible();
  await expect(shown(phone, 'Scan the QR code')).toBeHidden();
  await fill(phone, {
    IMEI: identity.imei,
    'Pairing code': identity.pairingCode.toLowerCase(),
  });
  await press(phone, 'Continue');

  const chooser = phone.waitForEvent('filechooser');
  await press(phone, 'Add a photo (optional)');
  await press(phone, 'Choose from my photos');
  await (await chooser).setFiles(PICTURE);
  await expect(shown(phone, 'Change the photo')).toBeVisible();
  await describeLeaAndConsent(phone);

  await expect(shown(phone, 'Waiting for first position')).toBeVisible();
  const downloadedPhoto = phone.locator('img[src^="blob:"]').first();
  await expect
    .poll(() => downloadedPhoto.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('the widest IMEI fits its field on a small phone with text at 200%', async ({
  stage,
}) => {
  const phone = await stage.openPhone({
    as: await stage.signUp(),
    width: 320,
    settings: { cameraAllowed: false, largeText: true },
  });
  const field = phone.getByRole('textbox', { name: 'IMEI' });
  await field.fill('4'.repeat(15));

  await expect(field).toHaveCSS('font-size', '25px');
  expect(await field.evaluate(box => box.scrollWidth - box.clientWidth)).toBe(
    0,
  );
});
