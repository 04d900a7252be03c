import { DAY, LIMITS, MINUTE, SECOND } from '@mitaine/contract';
import { anAlert, aPosition, aWatch } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  expectNoText,
  expectText,
  press,
  setUpPhone,
} from '../../../test/phone';
import { untilCached } from '../../../test/steps';
import { PIN_HEIGHT } from '../../components/child/ChildMarker';

const LOCATE = 'POST /families/:familyId/watches/:watchId/locate';

const ago = ms => new Date(Date.now() - ms).toISOString();
const map = () => screen.getByTestId('map');
const layOut = (testId, height) =>
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { height } },
  });
const watchesOf = world => world.list(`/families/${world.familyId}/watches`);

afterEach(() => jest.useRealTimers());

async function homeWithFix(ageMs = 2 * MINUTE) {
  const phone = await setUpPhone();
  const { watch } = phone.world;
  watch.lastPosition = aPosition(watch.id, {
    recordedAt: ago(ageMs),
    receivedAt: ago(ageMs),
  });
  phone.launch();
  await screen.findByTestId('map');

  async function moveTo(lat) {
    watch.lastPosition = aPosition(watch.id, { lat });
    await phone.server.play(['position.new', watch.lastPosition]);
    await waitFor(() => expect(map().props.markers[0].lat).toBe(lat));
  }
  return { ...phone, moveTo };
}

test('shows a fresh fix with its ring, accuracy, battery and link', async () => {
  await homeWithFix();
  for (const text of [/^Position from \d\d:\d\d$/, 'Online', '72%', '± 12 m']) {
    await expectText(text);
  }
  expect(map().props.circles).toMatchObject([{ lat: 45.5318, radiusM: 12 }]);
});

test('the marker turns grey with no event, once the fix is 10 minutes old', async () => {
  // The canned server's sockets need time to keep passing.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'],
  });
  await homeWithFix(LIMITS.freshFixMs - MINUTE);
  expect(screen.getByTestId('child-marker-fresh')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(MINUTE + 5 * SECOND));
  expect(screen.getByTestId('child-marker-stale')).toBeOnTheScreen();
  expect(screen.getByText(/^Last seen .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('10 min ago')).toBeOnTheScreen();
});

test('outside every zone, the place is in words, and never an earlier fix’s', async () => {
  const { server, moveTo } = await homeWithFix();
  await expectText('Montréal · 45.53180, -73.58480');

  const address = '4520, rue Fabre';
  server.intercept('GET /geo/reverse', () => ({ address, locality: 'Laval' }));
  await moveTo(45.54);
  await expectText(`Near ${address}`);

  server.intercept('GET /geo/reverse', () => new Promise(() => {}));
  await moveTo(45.55);
  expect(screen.queryByText(`Near ${address}`)).toBeNull();
});

test('Call stays when the contacts fail to load', async () => {
  const { launch } = await setUpPhone({
    routes: {
      'GET /families/:familyId/watches/:watchId/contacts': () => {
        throw new Refusal('server_error');
      },
    },
  });
  launch();
  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Video' })).toBeNull();
});

test('an older fix names its day', async () => {
  await homeWithFix(3 * DAY);
  await expectText(/^Last seen \w+ \d+ at \d\d:\d\d$/);
});

test('an offline phone keeps the position, but no longer says Online', async () => {
  const { setOnline } = await homeWithFix();
  await setOnline(false);
  await expectText(/^No connection/);
  await expectNoText('Online');
  expect(map().props.markers).toHaveLength(1);

  await press('Refresh');
  await expectText(/^This needs a connection/);
});

test('back from the background, Online waits for the server, whatever event comes first', async () => {
  const { server, world } = await homeWithFix();
  await expectText('Online');
  await waitFor(() => expect(server.io.sockets.sockets.size).toBe(1));
  await untilCached(world.me, 'Léa');
  let answer;
  server.intercept(
    'GET /families/:familyId/watches',
    handle => new Promise(resolve => (answer = () => resolve(handle()))),
  );

  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await server.play(['watch.status', { watchId: world.watch.id, battery: 9 }]);
  await expectText('9%');
  expect(screen.queryAllByText('Online').length).toBe(0);

  await waitFor(() => answer());
  await expectText('Online');
});

test('the position is given as text while the tiles fail', async () => {
  await homeWithFix();
  fireEvent(map(), 'tiles', 'failed');
  await expectText(/Last position: 45\.53180, -73\.58480/);
  fireEvent(map(), 'tiles', 'loaded');
  await expectNoText(/The map is not loading/);
});

test('where little of the map is free, the camera leaves room for the whole pin', async () => {
  await homeWithFix();
  function tipIn(height) {
    layOut('map-opening', height);
    return (map().props.covered.top + height) / 2;
  }
  expect(tipIn(400)).toBe(200);
  expect(tipIn(100)).toBe(PIN_HEIGHT);
});

test('a taller card shows less of the map, at the same scale', async () => {
  await homeWithFix();
  function radiusIn(freeHeight) {
    layOut('map-foot', Dimensions.get('window').height - freeHeight);
    return map().props.focus.radiusM;
  }
  expect([600, 300, 150, 40].map(radiusIn)).toEqual([350, 300, 150, 100]);
});

test('a card that is cut short offers the rest, until its end shows', async () => {
  await homeWithFix();
  const card = screen.getByTestId('map-card');
  const more = () => screen.queryByRole('button', { name: 'Show more' });
  fireEvent(card, 'contentSizeChange', 290, 400);
  layOut('map-card', 400);
  expect(more()).toBeNull();

  layOut('map-card', 300);
  expect(more()).toBeOnTheScreen();
  fireEvent.scroll(card, { nativeEvent: { contentOffset: { y: 100 } } });
  expect(more()).toBeNull();
});

test('the warning about notifications comes before the actions, but after them in an SOS', async () => {
  const { world, device, launch, restart } = await setUpPhone();
  device.push.access.mockResolvedValue({ allowed: false, canAsk: false });
  const first = () =>
    screen.getAllByText(/^(Notifications are off|Message$)/)[0];
  launch();
  await expectText(/^Notifications are off/);
  expect(first()).toHaveTextContent(/^Notifications are off/);

  world.list(`/families/${world.familyId}/alerts`).push(anAlert(world.watch));
  await restart();
  await expectText('SOS from Léa');
  await expectText(/^Notifications are off/);
  expect(first()).toHaveTextContent('Message');
});

test('the camera follows until the user pans, and again after re-centring', async () => {
  const { moveTo } = await homeWithFix();
  await moveTo(45.54);
  const { focus } = map().props;
  expect(focus.lat).toBe(45.54);

  fireEvent(map(), 'pan');
  await moveTo(45.55);
  expect(map().props.focus).toBe(focus);

  await press('Re-centre on Léa');
  expect(map().props.focus.lat).toBe(45.55);
  await moveTo(45.56);
  expect(map().props.focus.lat).toBe(45.56);
});

test('Refresh says what became of it', async () => {
  const { server, moveTo } = await homeWithFix();
  await press('Refresh');
  await expectText('Asking the watch…');
  await waitFor(() => expect(server.received(LOCATE)).toHaveLength(1));
  const [{ answer: command }] = server.received(LOCATE);

  await server.play(['command.ack', { ...command, state: 'failed' }]);
  await expectText(/^No new position/);
  await moveTo(45.54);
  await expectText('Position updated.');
});

test('picking another child moves the camera, even after a pan', async () => {
  const { world, launch } = await setUpPhone();
  const noah = aWatch(world.familyId, { childName: 'Noah', battery: 0 });
  noah.lastPosition = aPosition(noah.id, { lat: 46.8 });
  world.watch.lastPosition = aPosition(world.watch.id);
  watchesOf(world).push(noah);
  launch();
  fireEvent(await screen.findByTestId('map'), 'pan');
  await press('Noah', 'radio');

  await expectText('0%');
  expect(map().props.focus.lat).toBe(46.8);
});

test('a member who may not see the location is told so, and has no Refresh', async () => {
  const { world, launch } = await setUpPhone();
  Object.assign(world.membership, { role: 'member', canSeeLocation: false });
  launch();
  await expectText('Location is not shared with you');
  expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
});

test('with no watch, Home offers pairing', async () => {
  const { world, launch } = await setUpPhone();
  watchesOf(world).pop();
  launch();
  await press('Pair a watch');
  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});
