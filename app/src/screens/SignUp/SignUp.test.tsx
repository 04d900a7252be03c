import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../../test/phone';

async function signUp(email, password) {
  const phone = await setUpPhone({ signedIn: false });
  phone.launch();
  await press('Get started');
  await press('Create an account');
  await fill('Your first name', ' Alex ');
  await fill('Email', email);
  await fill('Password', password);
  await press('Create my account');
  return phone;
}

test('a new account goes on to pair a watch', async () => {
  const { world } = await signUp('Alex@example.ca', 'long enough');
  await screen.findByRole('heading', { name: /Pair/ });
  expect(world.accounts[1].user).toMatchObject({
    displayName: 'Alex',
    email: 'alex@example.ca',
    language: 'en',
  });
});

test('each bad field gets its own error, and nothing is sent', async () => {
  const { server } = await signUp('alex@', 'short');
  await expectText(/Enter an email such as/);
  await expectText('Use at least 8 characters.');
  expect(server.received('POST /auth/signup')).toEqual([]);
});

test('the server’s refusal of a field stays until the field is changed', async () => {
  await signUp('camille@example.ca', 'long enough');
  await expectText('An account already uses this email.');
  await fill('Email', 'alex@example.ca');
  await expectNoText('An account already uses this email.');
});
