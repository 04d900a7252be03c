import { aWatch } from '@mitaine/dev/canned/records';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';

const MARC = {
  id: 'marc',
  name: 'Marc',
  phone: '+14385550119',
  relation: 'relative',
  allowVoice: true,
  allowVideo: false,
  isEmergency: true,
  userId: null,
  syncState: 'synced',
  removing: false,
};

async function openContacts(contacts, role = 'admin') {
  const phone = await setUpPhone({
    routes: {
      'POST /families/:familyId/watches/:watchId/sync': () => [retry()],
    },
  });
  const { world } = phone;
  const retry = jest.fn();
  const stored = world.list(
    `/families/${world.familyId}/watches/${world.watch.id}/contacts`,
  );
  stored.push(...contacts);
  world.membership.role = role;
  phone.launch();
  await press('Watch', 'tab');
  await press(/^Contacts/);
  return { ...phone, stored, retry };
}

test('warns that a plain number gets no SOS alert, and holds the edit while offline', async () => {
  const { stored, setOnline } = await openContacts([]);
  await press('Add a contact');
  await expectText('A plain phone number does not get the SOS alert.');
  expect(screen.getByRole('switch', { name: /Video calls/ })).toBeDisabled();
  await fill('Name on the watch', 'Marc');
  await fill('Phone number', '555-0119');
  await press('Relative', 'radio');
  await press('Save');
  await expectText(/^Enter a number such as/);

  await setOnline(false);
  await fill('Phone number', '(438) 555-0119');
  await press('Save');
  await expectText('Waiting to be sent');
  await setOnline(true);
  await expectText('Sending to the watch');
  expect(stored).toMatchObject([{ phone: MARC.phone, userId: null }]);
});

test('says that a deleted contact is still on the watch, and offers Retry', async () => {
  const { retry } = await openContacts([
    { ...MARC, removing: true, syncState: 'failed' },
  ]);
  await expectText('Deleted, but still on the watch');
  await press('Retry');
  await waitFor(() => expect(retry).toHaveBeenCalledTimes(1));
});

test('is read-only for a member', async () => {
  await openContacts([{ ...MARC, syncState: 'failed' }], 'member');
  await expectText('Relative (438) 555-0119');
  await expectText('Only admins can change these settings.');
  for (const name of [/Marc/, 'Retry', 'Add a contact']) {
    expect(screen.queryByRole('button', { name })).toBeNull();
  }
});

test('an editor that opens before its list has loaded still finds its item', async () => {
  const { world, launch } = await setUpPhone();
  const family = `/families/${world.familyId}`;
  const noah = aWatch(world.familyId, { childName: 'Noah' });
  world.list(`${family}/watches`).push(noah);
  world.list(`${family}/watches/${noah.id}/contacts`).push(MARC);
  world.list(`${family}/sos-readiness`).push({
    userId: 'marc',
    displayName: 'Marc',
    calls: [
      {
        watchId: noah.id,
        childName: 'Noah',
        contactId: MARC.id,
        obstacle: 'voice_off',
      },
    ],
  });
  launch();
  await press('Watch', 'tab');
  await press(/Family members/);
  await press(/SOS readiness/);
  await press(/^Fix/);
  expect(await screen.findByDisplayValue('Marc')).toBeOnTheScreen();
});
