import { aUser, PASSWORD } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  press,
  setUpPhone,
} from '../../../test/phone';
import { savedCache, signInAs, untilCached } from '../../../test/steps';

async function openSettings() {
  const phone = await setUpPhone();
  phone.launch();
  await press('Settings', 'tab');
  await untilCached(phone.world.me, 'Léa');
  return phone;
}

test('a language chosen offline shows at once, survives a restart and is sent once', async () => {
  const { restart, setOnline, server, world } = await openSettings();
  await setOnline(false);
  await press('Français', 'radio');
  await expectText('En attente d’envoi');

  await restart();
  await press('Réglages', 'tab');
  await expectText('En attente d’envoi');

  await setOnline(true);
  await waitFor(() => expect(world.me.language).toBe('fr'));
  await expectNoText('En attente d’envoi');
  expect(server.received('PATCH /me')).toHaveLength(1);
});

test('a refused change steps back, says so, and can be tried again', async () => {
  const { server, world } = await openSettings();
  server.intercept('PATCH /me', () => {
    throw new Refusal('forbidden');
  });
  await press('Français', 'radio');
  await expectText('Language: change not saved');
  await press(/Try again|Retry/);
  await waitFor(() => expect(world.me.language).toBe('fr'));
  await expectText('Se déconnecter');
});

test('a change that the phone cannot store says so', async () => {
  await openSettings();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('disk full'));
  await press('Français', 'radio').finally(() =>
    setItem.mockImplementation(working),
  );
  await expectText(/Free some space/);
});

test('signing out offline wipes the phone, and revokes the token once it can', async () => {
  const { setOnline, world, device } = await openSettings();
  await setOnline(false);
  await press('Sign out');
  await expectText('Get started');
  expect(await savedCache(world.me)).toBe('');
  expect(device.files.clearDownloads).toHaveBeenCalled();
  expect(world.tokens.size).toBe(1);

  await setOnline(true);
  await waitFor(() => expect(world.tokens.size).toBe(0));
});

test('a 401 signs out and keeps the outbox, which only the same user sends', async () => {
  const { setOnline, world } = await openSettings();
  const other = aUser({ email: 'alex@example.ca' });
  world.accounts.push({ user: other, password: PASSWORD });
  await setOnline(false);
  await press('Français', 'radio');
  world.tokens.clear();
  await setOnline(true);
  await expectText('Commencer');
  expect(await savedCache(world.me)).toBe('');

  await signInAs(other);
  await press('Settings');
  await press('Sign out');
  await expectText('Get started');
  expect([other.language, world.me.language]).toEqual(['en', 'en']);

  await signInAs(world.me);
  await waitFor(() => expect(world.me.language).toBe('fr'));
});
