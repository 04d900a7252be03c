import { pairingLink } from '@mitaine/contract';
import { PASSWORD, SPARE_LABEL } from '@mitaine/dev/canned/records';
import { fireEvent, screen } from '@testing-library/react-native';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';
import { signInAs } from '../../../test/steps';

test('Welcome starts in the phone’s language, and remembers another', async () => {
  const { launch, restart } = await setUpPhone({ signedIn: false });
  launch();
  await expectText('Get started');
  await press('Français', 'radio');
  await restart();
  await expectText('Commencer');
});

test('signing in leads to the child, and lasts over a restart', async () => {
  const { launch, restart } = await setUpPhone({ signedIn: false });
  launch();
  await signInAs({ email: ' Camille@Example.ca ' });
  await expectText('Waiting for first position');
  await restart();
  await expectText('Waiting for first position');
});

test('a wrong password says so, and keeps what was typed', async () => {
  const { launch, world } = await setUpPhone({ signedIn: false });
  launch();
  await signInAs(world.me, 'not this one');
  await expectText('The email or password is incorrect.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(world.me.email);
});

test('signing in says that it needs a connection', async () => {
  const { launch, world, server } = await setUpPhone({ signedIn: false });
  server.setReachable(false);
  launch();
  await signInAs(world.me);
  await expectText(/needs a connection/);
});

test('a link that started the app opens its screen after signing in', async () => {
  const { launch, world, device } = await setUpPhone({ signedIn: false });
  device.links.initial.mockResolvedValue(pairingLink(SPARE_LABEL));
  launch();
  await signInAs(world.me);
  await screen.findByRole('heading', { name: /Pair/ });
  await press('Back');
  await expectText('Waiting for first position');
});

test('the keyboard’s return key leads to the password, then signs in', async () => {
  const { launch, world } = await setUpPhone({ signedIn: false });
  launch();
  await press('Get started');
  await fill('Email', world.me.email);
  expect(screen.getByLabelText('Email')).toHaveProp('returnKeyType', 'next');
  await fill('Password', PASSWORD);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await expectText('Waiting for first position');
});
