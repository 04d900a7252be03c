import { aMembership, aUser, PASSWORD } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fill,
  press,
  setUpPhone,
} from '../../../test/phone';

async function openMembers({ others = 1, role = 'admin' } = {}) {
  const phone = await setUpPhone();
  const { accounts, familyId, membership } = phone.world;
  membership.role = role;
  for (let index = 1; index <= others; index++) {
    const user = aUser({ displayName: `Sam ${index}` });
    user.memberships.push(
      aMembership(user.id, {
        familyId,
        role: 'member',
        relation: 'caregiver',
        canSeeLocation: false,
        isEmergencyContact: false,
      }),
    );
    accounts.push({ user, password: PASSWORD });
  }
  phone.launch();
  await press('Watch', 'tab');
  await press(/Family members/);
  await expectText('Camille (you)');
  return phone;
}

const toggle = name => screen.getByRole('switch', { name });

test('proposes both flags for a parent only, and shows a duplicate under its field', async () => {
  const { server } = await openMembers();
  await press('Invite someone');
  await fill('Email', 'alex@example.ca');
  await press('Parent', 'radio');
  await expectText(/will see where the children are.*and receive their SOS/);
  await press('Caregiver', 'radio');
  expect(toggle(/Sees the location/)).not.toBeChecked();
  expect(toggle(/Emergency contact/)).not.toBeChecked();

  server.intercept('POST /families/:familyId/invites', () => {
    throw new Refusal('already_invited', { email: 'already_invited' });
  });
  await press('Send the invitation');
  await expectText(/already has an invitation/);

  await fill('Email', 'kim@example.ca');
  await press('Send the invitation');
  await expectText('kim\u200B@example.ca');
});

test('a change of access does not look done offline, and shows in the list once saved', async () => {
  const { world, setOnline } = await openMembers();
  await press(/Sam 1/);
  await press(/Temporary access/, 'switch');
  await setOnline(false);
  await press('Save');
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();

  await setOnline(true);
  await press('Save');
  await expectText(/^Until .* at 18:00$/);
  expect(
    new Date(world.accounts[1].user.memberships[0].accessUntil).getDay(),
  ).toBe(0);
});

test('says why a full family cannot invite, and why its last emergency contact stays', async () => {
  await openMembers({ others: 7 });
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  await expectText(/8 people at most/);

  await press(/Camille \(you\)/);
  expect(toggle(/Someone must always receive SOS/)).toBeDisabled();
  expect(toggle(/Temporary access/)).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Leave/ })).toBeNull();
});

test('a member only reads the list, and can leave', async () => {
  await openMembers({ role: 'member' });
  await expectText(/Only admins can invite/);
  expect(screen.queryByRole('button', { name: /Sam 1|Invite/ })).toBeNull();

  await press('Leave the family');
  await expectText('I was invited');
  await expectNoText(/Léa/);
});

test('saving a member does not undo what another admin changed meanwhile', async () => {
  const { world } = await openMembers();
  const [sam] = world.accounts[1].user.memberships;
  await press(/Sam 1/);
  await press('Grandparent', 'radio');
  sam.isEmergencyContact = true;
  await press('Save');
  await expectText('Camille (you)');
  expect(sam).toMatchObject({
    relation: 'grandparent',
    isEmergencyContact: true,
  });
});

test('an admin who is demoted while inviting loses the form', async () => {
  const { server, world } = await openMembers();
  await press('Invite someone');
  await expectText('Send the invitation');
  world.membership.role = 'member';
  await server.play(['rights.changed', { familyId: world.familyId }]);
  await expectNoText('Send the invitation');
});
