import {
  expect,
  fill,
  openTab,
  press,
  sendFix,
  shown,
  storedOn,
  test,
} from './harness';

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
  await expect.poll(() => storedOn(theirs)).toContain(family.child.id);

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
  await expect.poll(() => storedOn(theirs)).toContain('mitaine.cache');
  await expect.poll(() => storedOn(theirs)).not.toContain(family.child.id);
});
