import type { SignUpDto } from '@mitaine/contract';
import { fill, press, type Screen } from './gestures';

/** From Welcome, in English. */
export async function createAccount(
  phone: Screen,
  { displayName, email, password }: SignUpDto,
) {
  await press(phone, 'Get started');
  await press(phone, 'Create an account');
  await fill(phone, {
    'Your first name': displayName,
    Email: email,
    Password: password,
  });
  await press(phone, 'Create my account');
}

/** In the open thread. */
export async function write(phone: Screen, text: string) {
  await fill(phone, { Message: text });
  await press(phone, 'Send');
}
