import { pairingLink } from '@mitaine/contract';
import { SPARE_LABEL } from '@mitaine/dev/canned/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHOTO } from '../../test/device';
import {
  addBackButton,
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../test/phone';
import { STORAGE_KEYS } from '../config/storage';

async function describeNewChild() {
  await press('Watch', 'tab');
  await press(/Add a watch/);
  const viewfinder = await screen.findByTestId('viewfinder');
  await act(async () =>
    fireEvent(viewfinder, 'scan', pairingLink(SPARE_LABEL)),
  );
  await fill('Child’s first name', 'Émile');
  await fill('Birth year', String(new Date().getFullYear() - 7));
}

test('the back button goes back one step, and asks before it leaves the first', async () => {
  const { device, launch } = await setUpPhone();
  const pressBack = addBackButton();
  launch();
  await describeNewChild();
  await press('Continue');
  await screen.findByRole('checkbox');

  await pressBack();
  await screen.findByDisplayValue('Émile');
  await pressBack();
  await screen.findByTestId('viewfinder');
  expect(device.dialogs.confirm).not.toHaveBeenCalled();

  await pressBack();
  expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);
});

test('an open sheet gives way to the screen that a push opens', async () => {
  const { device, world, launch } = await setUpPhone();
  launch();
  await describeNewChild();
  await press('Add a photo (optional)');
  await expectText('Choose from my photos');

  const [deliver] = device.push.onMessage.mock.lastCall;
  const data = { type: 'zone_exit', familyId: world.familyId };
  await act(async () => deliver({ data, tapped: true }));
  await screen.findByRole('heading', { name: 'Alerts' });
  // A phone draws a modal over everything, even when its own screen is hidden.
  expect(
    screen.queryAllByText('Choose from my photos', {
      includeHiddenElements: true,
    }).length,
  ).toBe(0);
});

test('signing out clears the notifications, and the photos that are in no outbox', async () => {
  const { device, server, world, launch } = await setUpPhone();
  await AsyncStorage.setItem(
    `${STORAGE_KEYS.outboxPrefix('someone-else')}1`,
    JSON.stringify({ write: { upload: { file: PHOTO } } }),
  );
  launch();
  await expectText('Online');
  expect(device.push.clearShown).not.toHaveBeenCalled();

  world.tokens.clear();
  server.io.disconnectSockets(true);
  await expectNoText('Léa');
  await waitFor(() =>
    expect(device.files.discardAllBut.mock.calls).toEqual([
      [[PHOTO]],
      [[PHOTO]],
    ]),
  );
  expect(device.push.clearShown).toHaveBeenCalled();
});
