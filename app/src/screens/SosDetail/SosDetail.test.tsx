import { DAY, MINUTE } from '@mitaine/contract';
import { aMembership, anAlert, aWatch } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  expectNoText,
  expectText,
  press,
  setUpPhone,
} from '../../../test/phone';
import { savedCache, untilCached } from '../../../test/steps';
import { asKnown } from '../../services/api/alerts';
import { readSnapshot } from '../../services/cache/snapshot';

async function openSos(fields = {}, standing = {}) {
  const phone = await setUpPhone();
  const { world } = phone;
  const sos = anAlert(world.watch, { alertedCount: 2, ...fields });
  Object.assign(world.membership, standing);
  world.list(`/families/${world.familyId}/alerts`).push(sos);
  phone.launch();
  await press(/SOS from Léa/);
  await expectText('2 people alerted. Nobody has answered yet.');
  return { ...phone, sos };
}

test('a last known position is grey and says its age; 911 and sharing are a tap away', async () => {
  const positionAt = new Date(Date.now() - 40.5 * MINUTE).toISOString();
  const { device } = await openSos({ lastKnown: true, positionAt });

  await expectText(/Last known position before the SOS: .*40 min ago/);
  expect(screen.getByTestId('child-marker-stale')).toBeOnTheScreen();

  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('a tablet'));
  await press('Call 911');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  await expectText(/Dial 911 on a phone/);
  await press('Share position');
  expect(device.sharing.text).toHaveBeenCalledWith(
    expect.stringContaining('45.53180, -73.58480'),
  );
});

test('Call child is offered though the contacts cannot be loaded', async () => {
  const CONTACTS = 'GET /families/:familyId/watches/:watchId/contacts';
  const { world, server, launch } = await setUpPhone({
    routes: {
      [CONTACTS]: () => {
        throw new Refusal('server_error');
      },
    },
  });
  world.list(`/families/${world.familyId}/alerts`).push(anAlert(world.watch));
  launch();
  await press(/SOS from Léa/);
  await waitFor(() => expect(server.received(CONTACTS)).not.toHaveLength(0));
  await expectText('Call child');
});

test('an admin who is no contact is offered to become one, in place of the call', async () => {
  await openSos();
  await expectText('Add yourself as a contact to call');
  await expectNoText('Call child');
});

test('acknowledging offline does not look done', async () => {
  const { setOnline } = await openSos();
  await setOnline(false);
  await press('Acknowledge');
  await expectText('Your answer was not recorded.');

  await setOnline(true);
  await press('Acknowledge');
  await expectText(/Acknowledged by Camille/);
  await press('Back');
  await expectNoText(/SOS from Léa/);
});

test('a member with neither right cannot acknowledge, and learns who did', async () => {
  const { server, sos } = await openSos(
    { lat: null, lng: null, accuracyM: null, positionAt: null },
    { role: 'member', canSeeLocation: false, isEmergencyContact: false },
  );
  await expectText('The family’s emergency contacts can see it.');
  await expectNoText('Acknowledge');

  const answer = { acknowledgedAt: sos.createdAt, acknowledgedByName: 'Papa' };
  await act(() => server.play(['alert.changed', { ...sos, ...answer }]));
  await expectText(/Acknowledged by Papa/);
});

test('the saved cache forgets an alert’s position after 7 days', () => {
  const data = asKnown(anAlert({}));
  const later = Date.now() + 8 * DAY;
  const queries = [{ state: { data, dataUpdatedAt: later } }];
  const row = JSON.stringify({ clientState: { queries } });

  expect(readSnapshot(row, later).clientState.queries[0].state.data).toEqual({
    ...data,
    position: null,
  });
});

test('a new SOS closes the sheet that would hide its banner', async () => {
  const { world, server, launch } = await setUpPhone();
  const { familyId } = world;
  world
    .list(`/families/${familyId}/watches`)
    .push(aWatch(familyId, { childName: 'Noah' }));
  launch();
  await press('Watch', 'tab');
  await press('Léa');
  await screen.findByRole('button', { name: 'Close' });

  const sos = anAlert(world.watch);
  world.list(`/families/${familyId}/alerts`).push(sos);
  await server.play(['alert.new', sos]);

  await waitFor(() =>
    expect(screen.queryAllByLabelText('Close').length).toBe(0),
  );
  await expectText('SOS from Léa');
});

test('an SOS from a second family opens and is answered, though its watches do not load', async () => {
  const other = aWatch('cousins', { childName: 'Noah' });
  const { world, launch } = await setUpPhone({
    routes: {
      'GET /families/:familyId/watches': call => {
        if (call.path.includes('cousins')) throw new Refusal('server_error');
        return call.world.list(call.path);
      },
    },
  });
  world.me.memberships.push(aMembership(world.me.id, { familyId: 'cousins' }));
  world.list('/families/cousins/alerts').push(anAlert(other));
  launch();

  await press(/SOS from Noah/);
  await expectText('45.53180, -73.58480');
  await press('Acknowledge');
  await expectText(/Acknowledged by Camille/);
});

test('a removed member keeps nothing of an SOS that they had opened', async () => {
  const { server, world } = await openSos();
  world.me.memberships = [];
  await server.play(['rights.changed', { familyId: world.familyId }]);

  await untilCached(world.me, '"memberships":[]');
  expect(await savedCache(world.me)).not.toMatch(/Léa|45\.53/);
});
