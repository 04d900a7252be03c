import { LIMITS } from '@mitaine/contract';
import { expect, fill, openTab, press, relaunch, shown, test } from './harness';

const RESET_CODE = new RegExp(`(?<=\\s)\\d{${LIMITS.resetCodeDigits}}\\b`);

test('Welcome speaks the language of the phone', async ({ stage }) => {
  const phone = await stage.openPhone({ language: 'fr' });
  await expect(shown(phone, 'Commencer')).toBeVisible();

  await shown(phone, 'English').click();
  await expect(shown(phone, 'Get started')).toBeVisible();
});

test('a forgotten password is reset with the code in the mailbox', async ({
  stage,
}) => {
  const { admin } = await stage.newFamily();
  const { phone, mailbox } = await stage.openDemoPage();
  const password = 'bottes de neige';

  await press(phone, 'Get started');
  await press(phone, 'Forgot your password?');
  await expect(shown(phone, 'Send the code')).toBeVisible();
  await fill(phone, { Email: admin.email });
  await press(phone, 'Send the code');

  const mail = mailbox
    .getByRole('listitem')
    .filter({ hasText: admin.email })
    .filter({ hasText: RESET_CODE });
  await mail.click();
  const [code] = RESET_CODE.exec(await mail.innerText());
  await fill(phone, { Code: code });
  await press(phone, 'Continue');
  await fill(phone, { 'New password': password });
  await press(phone, 'Change the password');

  await expect(shown(phone, 'Waiting for first position')).toBeVisible();
  await expect(stage.signIn(admin)).rejects.toThrow('wrong_credentials');
  expect(await stage.signIn({ email: admin.email, password })).toMatchObject({
    user: { id: admin.user.id },
  });
});

test('signing out asks first, and holds after a relaunch', async ({
  stage,
}) => {
  const { admin } = await stage.newFamily();
  const phone = await stage.openPhone({ as: admin });
  const dialog = phone.getByRole('alertdialog');

  await openTab(phone, 'Settings');
  await press(phone, 'Sign out');
  await press(dialog, 'Cancel');
  await press(phone, 'Sign out');
  await press(dialog, 'Sign out');

  await expect
    .poll(() => admin.api('GET', '/me').catch(String))
    .toMatch('unauthorized');
  await expect(shown(await relaunch(phone), 'Get started')).toBeVisible();
});
