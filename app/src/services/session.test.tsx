import { DAY } from '@mitaine/contract';
import { aPosition } from '@mitaine/dev/canned/records';
import { expectNoText, expectText, setUpPhone } from '../../test/phone';
import { savedCache, untilCached } from '../../test/steps';
import { SECURE_KEYS } from '../config/storage';

async function openHome(options) {
  const phone = await setUpPhone(options);
  phone.world.watch.lastPosition = aPosition(phone.world.watch.id);
  phone.launch();
  await untilCached(phone.world.me, 'Léa');
  return phone;
}

test('a token is renewed once it is a day old', async () => {
  const { server, device } = await openHome({ tokenAgeMs: 2 * DAY });
  const [renewal] = server.received('POST /auth/refresh');
  expect(await device.secureStorage.read(SECURE_KEYS.signIn)).toContain(
    renewal.answer.token,
  );
});

test('a socket that the server drops comes back, and fetches what it missed', async () => {
  const { server, world } = await openHome();
  server.io.disconnectSockets(true);
  world.watch.battery = 41;
  await expectText(/41\s?%/);
});

test('a sign-in ended elsewhere signs this phone out at once', async () => {
  const { server, world } = await openHome();
  world.tokens.clear();
  server.io.disconnectSockets(true);
  await expectText('You were signed out. Sign in again.');
});

test.each(['online', 'offline'])(
  'a member removed while %s keeps nothing of the child',
  async network => {
    const { server, world, setOnline } = await openHome();
    await setOnline(network === 'online');
    world.me.memberships = [];
    if (network === 'offline') await setOnline(true);
    else await server.play(['rights.changed', { familyId: world.familyId }]);

    await expectNoText(/Léa/);
    await untilCached(world.me, '"memberships":[]');
    expect(await savedCache(world.me)).not.toMatch(/Léa|45\.53/);
  },
);
