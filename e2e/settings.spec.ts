import { expect, fill, openTab, press, pushesOn, shown, test } from './harness';

async function openSettings(stage, language = 'en') {
  const family = await stage.newFamily({ admin: { language } });
  const page = await stage.openDemoPage({ as: family.admin });
  await openTab(page.phone, language === 'fr' ? 'Réglages' : 'Settings');
  return { ...family, ...page, watch: family.watch };
}

test('acceptance check 11: switching to English changes the screens, then the next push and mail', async ({
  stage,
}) => {
  const { admin, watch, page, phone, mailbox } = await openSettings(
    stage,
    'fr',
  );
  async function nextBatteryPush() {
    const count = (await pushesOn(stage.demo, page)).length;
    for (const battery of [80, 12])
      await watch.link.send('status', { battery });
    await expect.poll(() => pushesOn(stage.demo, page)).toHaveLength(count + 1);
    return JSON.stringify((await pushesOn(stage.demo, page)).at(-1));
  }
  await expect(shown(phone, 'Téléphones connectés')).toBeVisible();
  expect(await nextBatteryPush()).toMatch(/\bpile\b/i);

  await phone.getByRole('radio', { name: 'English' }).click();
  await expect(shown(phone, 'Signed-in phones')).toBeVisible();
  await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect
    .poll(() => admin.api('GET', '/me'))
    .toMatchObject({ language: 'en' });

  const push = await nextBatteryPush();
  expect(push).toMatch(/ battery\b/i);
  expect(push).not.toMatch(/\bpile\b/i);
  await press(phone, 'Resend');
  await expect(
    mailbox.getByRole('listitem').filter({ hasText: admin.email }).first(),
  ).toContainText('Confirm your email address');
});

test('a mistyped address is corrected and confirmed, and a lost phone is signed out', async ({
  stage,
}) => {
  const { admin, phone, mailbox } = await openSettings(stage);
  const email = `right.${admin.email}`;
  await press(phone, 'Change email');
  await fill(phone, { 'New email': email, 'Current password': admin.password });
  await press(phone, 'Save');
  const reminder = shown(phone, `Open the link that we sent to ${email}`);
  await expect(reminder).toBeVisible();

  const mail = mailbox.getByRole('listitem').filter({ hasText: email });
  await fetch(await mail.locator('a[href*="/confirm/"]').getAttribute('href'));
  await expect(reminder).toBeHidden();

  const lost = await stage.openPhone();
  await press(lost, 'Get started');
  await fill(lost, { Email: email, Password: admin.password });
  await press(lost, 'Sign in');
  await expect(shown(lost, 'Waiting for first position')).toBeVisible();

  await press(phone, /Signed-in phones/);
  await press(phone, 'Sign out Chrome');
  await press(phone, 'Sign it out');
  await expect(shown(lost, 'You were signed out')).toBeVisible();
  await expect(shown(phone, 'No other phone')).toBeVisible();
});

test('an admin renames the child and changes their time zone', async ({
  stage,
}) => {
  const { admin, phone } = await openSettings(stage);
  await press(phone, /Profile and pairing/);
  await phone.getByRole('textbox').first().fill('Éloïse');
  await press(phone, /Eastern/);
  await phone.getByRole('radio', { name: 'Saskatchewan' }).click();
  await press(phone, 'Save');
  await expect(
    phone.getByRole('button', { name: /Éloïse.*Profile and pairing/ }),
  ).toBeVisible();

  const { memberships } = await admin.api('GET', '/me');
  await expect
    .poll(() =>
      admin.api('GET', `/families/${memberships[0].familyId}/watches`),
    )
    .toMatchObject([{ childName: 'Éloïse', timeZone: 'America/Regina' }]);
});

test('privacy information and support are there before signing up', async ({
  stage,
}) => {
  const phone = await stage.openPhone({ language: 'fr' });
  await press(phone, 'Vie privée');
  await expect(shown(phone, 'Ce que Google et Apple reçoivent')).toBeVisible();
  await expect(shown(phone, 'vieprivee@mitaine.example')).toBeVisible();
  await press(phone, 'Retour');
  await press(phone, 'Soutien');
  await expect(shown(phone, '555-0100')).toBeVisible();
});
