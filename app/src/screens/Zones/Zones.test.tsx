import { displaced, MINUTE } from '@mitaine/contract';
import { aPosition } from '@mitaine/dev/canned/records';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../../test/phone';

const PARK = { lat: 45.5318, lng: -73.5848 };

async function withZones(names) {
  const phone = await setUpPhone();
  const { familyId } = phone.world;
  const zones = phone.world.list(`/families/${familyId}/zones`);
  const flags = { notifyEnter: true, notifyExit: true, enabled: true };
  for (const name of names) {
    zones.push({ id: name, familyId, name, ...PARK, radiusM: 200, ...flags });
  }
  return { ...phone, zones };
}

async function openList(names) {
  const phone = await withZones(names);
  phone.launch();
  await press('Watch', 'tab');
  await press(/Zones/);
  return phone;
}

const spokenAction = (control, actionName) =>
  act(async () =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );

test('Home names the zone only while a fresh, usable fix bears it out', async () => {
  const { world, server, launch } = await withZones(['Park']);
  const { watch, familyId } = world;
  const recordedAt = new Date(Date.now() - 40 * MINUTE).toISOString();
  watch.lastPosition = aPosition(watch.id, { ...PARK, recordedAt });
  world.list(`/families/${familyId}/zone-states`).push({
    watchId: watch.id,
    zoneId: 'Park',
    inside: true,
    changedAt: recordedAt,
  });
  launch();
  await expectText('Zone at that time: Park');
  await expectNoText('Léa · Park');

  async function report(fix) {
    watch.lastPosition = aPosition(watch.id, fix);
    await server.play(['position.new', watch.lastPosition]);
  }
  for (const doubtful of [displaced(PARK, 400, 0), { accuracyM: 500 }]) {
    await report(PARK);
    await expectText('Léa · Park');
    await expectText(/^Since .*\d\d:\d\d · position from \d\d:\d\d$/);
    await report(doubtful);
    await expectNoText('Léa · Park');
  }
});

test('a zone needs a place, and takes its radius from a screen reader', async () => {
  const { zones } = await openList([]);
  await press('Add a zone');
  await fill('Name', 'School');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Search for an address or tap the map/,
  );

  await act(async () => screen.getByTestId('map').props.onPress(PARK));
  await press('Move with arrows');
  await press('Move north');
  await spokenAction(screen.getByRole('slider'), 'increment');
  await press('Save');
  await waitFor(() =>
    expect(zones).toMatchObject([
      { name: 'School', radiusM: 225, ...displaced(PARK, 25, 0) },
    ]),
  );
});

test('with 10 zones, Add says why not until one is deleted', async () => {
  const { zones } = await openList(['Park', ...'123456789']);
  await expectText(/up to 10 zones/);
  expect(screen.getByRole('button', { name: 'Add a zone' })).toBeDisabled();

  await spokenAction(screen.getByRole('button', { name: /Park/ }), 'gesture');
  await waitFor(() => expect(zones).toHaveLength(9));
  expect(screen.getByRole('button', { name: 'Add a zone' })).toBeEnabled();
});

test('renaming a zone does not undo another admin’s edit of it', async () => {
  const { zones } = await openList(['Park']);
  await press(/Park/);
  await fill('Name', 'Rink');
  zones[0].radiusM = 500;
  await press('Save');
  await waitFor(() => expect(zones[0].name).toBe('Rink'));
  expect(zones[0].radiusM).toBe(500);
});
