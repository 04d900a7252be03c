import { CONSENT_TEXT, pairingLink } from '@mitaine/contract';
import { aMembership, SPARE_LABEL } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';

const BIRTH_YEAR = new Date().getFullYear() - 7;

async function newcomer() {
  const phone = await setUpPhone();
  phone.world.me.memberships = [];
  return phone;
}

async function scan(text) {
  const viewfinder = await screen.findByTestId('viewfinder');
  await act(async () => fireEvent(viewfinder, 'scan', text));
}

async function describeChild(name) {
  await fill('Child’s first name', name);
  await fill('Birth year', String(BIRTH_YEAR));
  await press('Continue');
}

async function consent() {
  await press('I have read this and I agree', 'checkbox');
  await press('Pair the watch');
}

async function addWatch() {
  await press('Watch', 'tab');
  await press(/Add a watch/);
  await scan(pairingLink(SPARE_LABEL));
}

test('a scan, a child, a photo and consent lead to Home', async () => {
  const { server, launch } = await newcomer();
  launch();
  await scan(pairingLink(SPARE_LABEL));
  await press('Add a photo (optional)');
  await press('Choose from my photos');
  await describeChild(' Émile ');
  await expectText(CONSENT_TEXT.en);
  await consent();

  await expectText('Waiting for first position');
  await expectText('Émile');
  expect(server.received('POST /watches/pair')).toMatchObject([
    { body: { ...SPARE_LABEL, childName: 'Émile', birthYear: BIRTH_YEAR } },
  ]);
  await waitFor(() =>
    expect(
      server.received('PUT /families/:familyId/watches/:watchId/photo'),
    ).toHaveLength(1),
  );
});

test('a paired watch held before the camera is refused, and checked once', async () => {
  const { server, world, launch } = await newcomer();
  const link = pairingLink({ ...SPARE_LABEL, imei: world.watch.imei });
  launch();
  await scan(link);
  await expectText('This watch is already paired');
  await scan(link);
  await scan('https://example.ca/menu');

  await expectText('This QR code is not from a Mitaine watch.');
  expect(server.received('POST /watches/check')).toHaveLength(1);
});

test('a used watch is tried again once Pair is tapped on it', async () => {
  const { server, launch } = await newcomer();
  server.intercept('POST /watches/check', () => {
    throw new Refusal('pairing_closed');
  });
  launch();
  await scan(pairingLink(SPARE_LABEL));
  await expectText(/tap Pair on its screen/);
  await press('Retry');
  await expectText('Who will wear this watch?');
});

test('without the camera there is only manual entry, which takes grouped digits', async () => {
  const { device, launch } = await newcomer();
  device.scanner.requestAccess.mockResolvedValue(false);
  launch();
  await fill('IMEI', '490154203237519');
  await fill('Pairing code', 'k7m 2qx');
  await press('Continue');
  await expectText('Check the 15 digits of the IMEI.');
  expect(screen.queryByTestId('viewfinder')).toBeNull();
  expect(screen.queryByText('Scan the QR code')).toBeNull();

  await fill('IMEI', '49 015420 323751 8');
  await press('Continue');
  await expectText('Who will wear this watch?');
});

test('nothing is paired with a bad birth year or without consent', async () => {
  const { server, launch } = await newcomer();
  launch();
  await scan(pairingLink(SPARE_LABEL));
  await fill('Birth year', '17');
  await press('Continue');
  await expectText('This field is required.');
  await expectText(/Enter a 4-digit year/);

  await describeChild('Émile');
  await press('Pair the watch');
  await expectText('Your consent is needed to pair the watch.');
  expect(server.received('POST /watches/pair')).toEqual([]);
});

test('a second child joins the family that the admin picks, and is shown', async () => {
  const { server, world, launch } = await setUpPhone();
  const other = aMembership(world.me.id, { familyName: 'Gagnon' });
  world.me.memberships.push(other);
  launch();
  await addWatch();
  await press('Gagnon', 'radio');
  await describeChild('Noah');
  await consent();

  expect(await screen.findByRole('radio', { name: 'Noah' })).toBeChecked();
  expect(server.received('POST /watches/pair')).toMatchObject([
    { body: { familyId: other.familyId } },
  ]);
});

test('going back keeps what was typed, and leaving asks first', async () => {
  const { device, launch } = await setUpPhone();
  device.dialogs.confirm.mockResolvedValue(false);
  launch();
  await addWatch();
  await fill('Child’s first name', 'Noah');
  await press('Back');
  await press('Back');
  expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);

  await scan(pairingLink(SPARE_LABEL));
  expect(await screen.findByLabelText('Child’s first name')).toHaveDisplayValue(
    'Noah',
  );
});
