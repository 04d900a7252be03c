import { json } from 'node:stream/consumers';
import { expect, fill, openTab, press, sendFix, shown, test } from './harness';

const stored = phone =>
  phone.locator('body').evaluate(() => JSON.stringify(localStorage));

test('a sole admin exports their data and deletes their account, and the watch goes back to pairing', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  await sendFix(watch);
  const { page, phone, cardOf } = await stage.openDemoPage({ as: admin });
  const pairButton = cardOf(watch).getByRole('button', {
    name: 'Pair',
    exact: true,
  });

  await openTab(phone, 'Settings');
  await press(phone, 'Delete my account');
  await expect(
    shown(phone, 'Léa’s watch will be unpaired and wiped'),
  ).toBeVisible();
  await press(phone, 'Export my data first');
  await press(phone, 'Create the file');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(phone, 'Save'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^mitaine-.{10}\.json$/);
  expect(await json(await download.createReadStream())).toMatchObject({
    user: { email: admin.email },
    families: [
      {
        watches: [
          { childName: 'Léa', positions: [{ lat: expect.any(Number) }] },
        ],
      },
    ],
  });

  await press(phone, 'Back');
  await expect(pairButton).toBeHidden();
  await fill(phone, { 'Your password, to confirm': admin.password });
  await press(phone, 'Delete my account');
  await press(phone, 'Delete');

  await expect(
    shown(phone, 'Your account and your data were deleted.'),
  ).toBeVisible();
  await expect(pairButton).toBeVisible();
  expect(await stored(phone)).not.toContain(admin.user.id);
});

test('unpairing takes the child’s name, and empties another member’s open phone', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  await sendFix(family.watch);
  const member = await stage.addMember(
    family,
    { canSeeLocation: true },
    { language: 'fr' },
  );
  const [phone, theirs] = await Promise.all([
    stage.openPhone({ as: family.admin }),
    stage.openPhone({ as: member }),
  ]);
  await openTab(theirs, 'Historique');
  await expect.poll(() => stored(theirs)).toContain(family.child.id);

  await openTab(phone, 'Settings');
  await press(phone, /^Léa/);
  await press(phone, 'Unpair Léa’s watch');
  await fill(phone, { 'Type “Léa” to confirm': 'Léo' });
  await press(phone, 'Unpair and delete');
  await expect(shown(phone, 'This is not this child’s name.')).toBeVisible();
  await fill(phone, { 'Type “Léa” to confirm': 'lea ' });
  await press(phone, 'Unpair and delete');

  await expect(shown(phone, 'Léa’s watch was unpaired.')).toBeVisible();
  await expect(shown(theirs, 'Son SOS ne fonctionne plus.')).toBeVisible();
  await expect(
    theirs.getByRole('button', { name: 'Jumeler une montre' }),
  ).toBeVisible();
  await expect.poll(() => stored(theirs)).toContain('mitaine.cache');
  await expect.poll(() => stored(theirs)).not.toContain(family.child.id);
});
