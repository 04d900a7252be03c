import {
  createAccount,
  expect,
  fill,
  invite,
  markerPoint,
  newcomer,
  openTab,
  press,
  sendFix,
  shown,
  storedOn,
  test,
} from './harness';

test('an invitation from the mailbox brings a new account to the map, and removal empties its tab', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  const { lat, lng } = await sendFix(watch);
  const dominique = newcomer({ displayName: 'Dominique' });
  const { email } = dominique;
  const adminPhone = await stage.openPhone({ as: admin });
  const { page, phone, mailbox } = await stage.openDemoPage();

  await openTab(adminPhone, 'Watch');
  await press(adminPhone, /^Family members/);
  await press(adminPhone, 'Invite someone');
  await fill(adminPhone, { Email: email });
  await adminPhone.getByRole('radio', { name: /^Parent/ }).click();
  await press(adminPhone, 'Send the invitation');

  const mail = mailbox.getByRole('listitem').filter({ hasText: email });
  await mail.getByText('Alex invites you').first().click();
  await mail.getByRole('link').click();
  await createAccount(phone, dominique);
  await press(phone, 'Accept the invitation');
  expect(await markerPoint(phone)).toEqual({ lat, lng });
  await expect.poll(() => storedOn(page)).toContain(String(lat));

  await press(adminPhone, /^Dominique/);
  await press(adminPhone, 'Remove from the family');
  await press(adminPhone, 'Remove');

  await expect(
    shown(phone, 'You are no longer in Alex’s family'),
  ).toBeVisible();
  await expect(phone.getByText('Léa')).toHaveCount(0);
  await expect(phone.locator('[data-marker]')).toHaveCount(0);
  await expect.poll(() => storedOn(page)).not.toMatch(new RegExp(`Léa|${lat}`));
  await expect(shown(adminPhone, 'Alex (you)')).toBeVisible();
  await expect(adminPhone.getByText('Dominique')).toHaveCount(0);
});

test('a pasted link adds a second family, with its own rights', async ({
  stage,
}) => {
  const own = await stage.newFamily();
  const other = await stage.newFamily({ child: { childName: 'Noah' } });
  await Promise.all([sendFix(own.watch), sendFix(other.watch)]);
  const link = await invite(stage.demo, other, own.admin.email);
  const phone = await stage.openPhone({ as: own.admin });

  await openTab(phone, 'Settings');
  await press(phone, 'I was invited');
  await fill(phone, { 'Invitation link': link });
  await press(phone, 'Continue');
  await press(phone, 'Accept the invitation');

  await expect(shown(phone, 'Location is not shared with you')).toBeVisible();
  await expect(phone.locator('[data-marker]')).toHaveCount(0);
  await phone.getByRole('radio', { name: 'Léa' }).click();
  await expect(shown(phone, /^Position from/)).toBeVisible();
});
