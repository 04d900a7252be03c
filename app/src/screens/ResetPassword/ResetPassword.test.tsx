import { RESET_CODE } from '@mitaine/dev/canned/records';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';

async function askForCode() {
  const phone = await setUpPhone({ signedIn: false });
  phone.launch();
  await press('Get started');
  await fill('Email', phone.world.me.email);
  await press('Forgot your password?');
  await press('Send the code');
  return phone;
}

async function confirmWith(code) {
  await fill('Code', code);
  await press('Continue');
  await fill('New password', 'a new password');
  await press('Change the password');
}

test('a wrong code goes back to its step, and the right one signs in', async () => {
  const { world } = await askForCode();
  await confirmWith('00000000');
  await expectText('This code is incorrect or has expired.');
  await confirmWith(RESET_CODE);
  await expectText('Waiting for first position');
  expect(world.accounts[0].password).toBe('a new password');
});

test('if signing in then fails, the user still learns that the password changed', async () => {
  const { server } = await askForCode();
  server.intercept('POST /auth/login', () => 'lost');
  await confirmWith(RESET_CODE);
  await expectText(/Your password has been changed/);
});
