import { aMembership, aUser, PASSWORD } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../../test/phone';
import { savedCache, untilCached } from '../../../test/steps';
import { errors, fields } from '../../locales/en';

async function openSettings(arrange = undefined) {
  const phone = await setUpPhone();
  arrange?.(phone.world);
  phone.launch();
  await press('Settings', 'tab');
  await untilCached(phone.world.me, 'Léa');
  return phone;
}

test('a sole admin is offered to hand over, even to an admin whose access would end', async () => {
  const sam = aUser({ displayName: 'Sam' });
  await openSettings(({ familyId, accounts }) => {
    sam.memberships.push(
      aMembership(sam.id, { familyId, accessUntil: '2099-01-01T00:00:00Z' }),
    );
    accounts.push({ user: sam, password: PASSWORD });
  });
  await press('Delete my account');
  await expectText(/Léa’s watch will be unpaired/);

  await press(/Make Sam an admin/);

  await expectText(/goes on without you/);
  await expectNoText(/will be unpaired/);
  expect(sam.memberships).toMatchObject([{ role: 'admin', accessUntil: null }]);
});

test('a deletion looks done only once the server agrees, and then takes the outbox too', async () => {
  const { server, world, setOnline } = await openSettings();
  const rowsOfUser = async () =>
    (await AsyncStorage.getAllKeys()).filter(key => key.includes(world.me.id));
  server.intercept('PATCH /me', () => {
    throw new Refusal('forbidden');
  });
  await press('Français', 'radio');
  await expectText('Language: change not saved');
  expect((await rowsOfUser()).join()).toContain('outbox');

  await press('Delete my account');
  await fill('Your password, to confirm', 'a guess');
  await press('Delete my account');
  await expectText(fields.wrong_password);

  await setOnline(false);
  await fill('Your password, to confirm', PASSWORD);
  await press('Delete my account');
  await expectText(errors.offline);

  await setOnline(true);
  expect(world.accounts).toHaveLength(1);
  await press('Delete my account');
  await expectText('Your account and your data were deleted.');
  await waitFor(async () => expect(await rowsOfUser()).toEqual([]));
});

test('an export that is cut short or refused is not shared', async () => {
  const { device } = await openSettings();
  device.files.downloadToShare
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValueOnce({ status: 429 });
  await press('Export my data');

  await press('Create the file');
  await expectText(/The export failed/);
  await press('Create the file');
  await expectText(errors.rate_limited);
  expect(device.sharing.file).not.toHaveBeenCalled();

  await press('Create the file');
  await expectText('Your file is ready.');
  await waitFor(() => expect(device.sharing.file).toHaveBeenCalledTimes(1));
});

test('a phone that was off during an unpairing says so, and forgets the child', async () => {
  const { world, restart, device } = await openSettings();
  world.list(`/families/${world.familyId}/watches`).length = 0;

  await restart();

  await expectText(/Léa’s watch was unpaired/);
  expect(device.files.clearDownloads).toHaveBeenCalled();
  await waitFor(async () =>
    expect(await savedCache(world.me)).not.toContain(world.watch.id),
  );
});
