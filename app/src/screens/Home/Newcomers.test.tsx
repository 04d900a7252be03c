import { SECOND } from '@mitaine/contract';
import { aMembership, aUser, PASSWORD } from '@mitaine/dev/canned/records';
import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../../test/phone';

function join({ accounts, familyId }, displayName, inMs = 30 * SECOND) {
  const createdAt = new Date(Date.now() + inMs).toISOString();
  const user = aUser({ displayName, createdAt });
  user.memberships.push(aMembership(user.id, { familyId, role: 'member' }));
  accounts.push({ user, password: PASSWORD });
}

test('when someone joins, Home offers the admin to make them a contact', async () => {
  const { launch, server, world } = await setUpPhone();
  launch();
  await expectText('Finish setting up');
  join(world, 'Sam');
  await server.play([
    'family.changed',
    { familyId: world.familyId, subject: 'members' },
  ]);
  await expectText('Sam has joined the family');

  await press('Add');
  await fill('Phone number', '438 555-0119');
  expect(screen.getByRole('radio', { name: 'Sam' })).toBeChecked();
  await press('Save');
  await expectText('Waiting for first position');
  await expectNoText('Sam has joined the family');
});

test('one who was turned down, or came before this phone, is offered only in Contacts', async () => {
  const { launch, restart, world } = await setUpPhone();
  join(world, 'Louise', -30 * SECOND);
  join(world, 'Sam');
  launch();
  await press('No thanks');
  join(world, 'Kim');
  await restart();
  await expectText('Kim has joined the family');
  expect(screen.getAllByText(/has joined/)).toHaveLength(1);

  await press('Watch', 'tab');
  await press(/^Contacts/);
  await expectText('Add Louise');
  await press(/^Add Sam/);
  expect(await screen.findByDisplayValue('Sam')).toBeOnTheScreen();
});
