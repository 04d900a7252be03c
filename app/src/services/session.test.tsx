import { DAY } from '@mitaine/contract';
import { aPosition, aUser } from '@mitaine/dev/canned/records';
import { waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, press, setUpPhone } from '../../test/phone';
import { savedCache, untilCached } from '../../test/steps';
import { SECURE_KEYS } from '../config/storage';
import { useServices } from '../contexts/ServicesContext';
import { useChangeMe } from '../hooks/useMe';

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

test('a removal first heard of in the answer to a waiting edit leaves nothing of the child', async () => {
  const { server, world, setOnline } = await openHome();
  await setOnline(false);
  await press('Settings', 'tab');
  await press('Français', 'radio');
  world.me.memberships = [];
  server.intercept('GET /me', async handle => {
    await untilCached(world.me, '"memberships":[]');
    return handle();
  });

  await setOnline(true);

  await waitFor(async () => {
    const saved = await savedCache(world.me);
    expect(saved).toContain('"memberships":[]');
    expect(saved).not.toMatch(/Léa|45\.53/);
  });
});

test('a temporary access ends on a phone that stays offline', async () => {
  const { world, launch, setOnline } = await setUpPhone();
  world.membership.accessUntil = new Date(Date.now() - DAY).toISOString();
  launch();
  await untilCached(world.me, 'Léa');

  await setOnline(false);

  await untilCached(world.me, '"memberships":[]');
  expect(await savedCache(world.me)).not.toContain('Léa');
});

test('a sign-out that was cut short is finished at the next start', async () => {
  const { world, device, restart } = await openHome();
  await device.secureStorage.remove(SECURE_KEYS.signIn);
  await restart();
  await expectText('Get started');
  expect(await savedCache(world.me)).toBe('');
});

test('a second sign-in ends the first, whose outbox never gets the new token', async () => {
  const { world, server, device, mount } = await setUpPhone();
  const { current } = await mount(function useBoth() {
    return { services: useServices(), changeMe: useChangeMe() };
  });
  const other = aUser({ email: 'alex@example.ca' });
  const { write } = device.secureStorage;
  device.secureStorage.write = async (key, value) => {
    if (key === SECURE_KEYS.signIn) {
      await current.changeMe({ language: 'fr' }, 'Language');
      await current.services.http.get('/me');
    }
    await write(key, value);
  };

  await current.services.beginSession({
    user: other,
    token: world.issueToken(other),
  });

  expect(server.received('PATCH /me')).toEqual([]);
  await waitFor(() => expect([...world.tokens.values()]).toEqual([other]));
});
