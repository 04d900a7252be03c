import { PASSWORD } from '@mitaine/dev/canned/records';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PHOTO } from '../../../test/device';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';

async function openSetting(row) {
  const phone = await setUpPhone();
  phone.launch();
  await press('Settings', 'tab');
  await press(row);
  return phone;
}

test('a password is changed only online, and with the current one', async () => {
  const { setOnline, world } = await openSetting(/Password/);
  await fill('Current password', 'not mine');
  await fill('New password', 'bottes de neige');
  await press('Save');
  await expectText('This password is incorrect.');

  await fill('Current password', PASSWORD);
  await setOnline(false);
  await press('Save');
  await expectText(/This needs a connection/);

  await setOnline(true);
  await press('Save');
  await expectText('Your password has been changed');
  expect(world.accounts[0].password).toBe('bottes de neige');
});

test('two notifications turned off offline both stay off', async () => {
  const { setOnline, world } = await openSetting(/Zones, battery/);
  await setOnline(false);
  await press(/Low battery/, 'switch');
  await expectText('Waiting to be sent');
  await press(/Messages/, 'switch');
  await setOnline(true);
  await waitFor(() =>
    expect(world.me.notifications).toMatchObject({
      zoneEnter: true,
      zoneExit: true,
      notArrived: true,
      watchSilent: true,
      lowBattery: false,
      messages: false,
    }),
  );
});

test('a new name is saved, and shows in Settings', async () => {
  const { world } = await openSetting(/^First name$/);
  await fill('Your first name', '  Marie-Ève ');
  await press('Save');
  await expectText('Marie-Ève');
  await waitFor(() => expect(world.me.displayName).toBe('Marie-Ève'));
});

test('the child’s photo is taken with the camera, once that is allowed', async () => {
  const { device } = await openSetting(/Profile and pairing/);
  device.scanner.requestAccess.mockResolvedValueOnce(false);
  await press(/Add a photo/);
  await press(/Take a photo/);
  await expectText(/Access was denied/);

  await press(/Take a photo/);
  await press('Flip camera');
  expect(screen.getByTestId('camera').props.facing).toBe('front');
  fireEvent(screen.getByTestId('camera'), 'ready', async () => PHOTO);
  await press(/Take the photo/);
  await waitFor(() =>
    expect(device.files.attach).toHaveBeenCalledWith(
      expect.anything(),
      'photo',
      PHOTO,
    ),
  );
});
