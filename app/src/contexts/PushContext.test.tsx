import { aWatch } from '@mitaine/dev/canned/records';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, press, setUpPhone } from '../../test/phone';

const ALLOWED = { allowed: true, canAsk: false, whenSilenced: 'rings' };
const DENIED = { allowed: false, canAsk: false, whenSilenced: 'off' };

const expectReport = (server, report) =>
  waitFor(() =>
    expect(server.received('PUT /me/push-tokens').at(-1)?.body).toMatchObject(
      report,
    ),
  );

test('permission is asked once, after the channels exist, and not before there is a family', async () => {
  const { device, world, server, launch, restart } = await setUpPhone();
  const memberships = world.me.memberships.splice(0);
  launch();
  await expectReport(server, { token: 'first-token', platform: 'ios' });
  expect(device.push.nameChannels).toHaveBeenCalled();
  expect(device.push.ask).not.toHaveBeenCalled();

  world.me.memberships.push(...memberships);
  await restart();
  await waitFor(() => expect(device.push.ask).toHaveBeenCalled());
  device.push.register.mockResolvedValue({ token: 'later', platform: 'ios' });
  await restart();
  // Not always the last: a report of the launch before may still be on its way.
  await waitFor(() =>
    expect(
      server.received('PUT /me/push-tokens').map(({ body }) => body.token),
    ).toContain('later'),
  );
  expect(device.push.ask).toHaveBeenCalledTimes(1);
});

test('a refusal shows on Home and is reported, until the owner comes back from the settings', async () => {
  const { device, server, launch } = await setUpPhone();
  device.push.access.mockResolvedValue(DENIED);
  launch();
  await expectText(/SOS alerts will not arrive/);
  await expectReport(server, { allowed: false, ringsWhenSilenced: false });
  await press('Turn on');
  expect(device.push.openSettings).toHaveBeenCalled();

  device.push.access.mockResolvedValue(ALLOWED);
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await expectNoText(/SOS alerts will not arrive/);
  await expectReport(server, { allowed: true, ringsWhenSilenced: true });
});

test('a phone with no token says so and keeps trying, and a new token is reported', async () => {
  const { device, server, launch } = await setUpPhone();
  device.push.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  launch();
  await expectText(/Notifications are unavailable/);

  device.push.register.mockResolvedValue({ token: 'one', platform: 'ios' });
  await expectReport(server, { token: 'one' });
  await expectNoText(/Notifications are unavailable/);

  device.push.register.mockResolvedValue({ token: 'two', platform: 'ios' });
  await act(async () => device.push.onToken.mock.lastCall[0]('two'));
  await expectReport(server, { token: 'two' });
});

test('Home says that a silenced phone will not ring, until that is read', async () => {
  const { device, launch } = await setUpPhone();
  device.push.access.mockResolvedValue({ ...ALLOWED, whenSilenced: 'never' });
  device.dialogs.confirm.mockResolvedValue(false);
  launch();
  await expectText(/will not ring while this phone is silenced/);
  await press('Details');
  await expectNoText(/will not ring while this phone is silenced/);
  expect(device.push.openSettings).not.toHaveBeenCalled();
});

test('the tap that starts the app chooses its child; one from another family opens nothing', async () => {
  const { device, world, launch } = await setUpPhone();
  const [{ familyId }] = world.me.memberships;
  const noah = aWatch(familyId, { childName: 'Noah', battery: 37 });
  world.list(`/families/${familyId}/watches`).push(noah);
  device.push.onMessage.mockImplementation(handler => {
    for (const data of [
      { type: 'from_a_later_version', familyId, watchId: noah.id },
      { type: 'zone_exit', familyId: 'left-long-ago' },
      undefined,
    ])
      handler({ data, tapped: true });
    return () => {};
  });
  launch();
  await expectText('37%');
  expect(screen.queryByRole('heading', { name: 'Alerts' })).toBeNull();
});
