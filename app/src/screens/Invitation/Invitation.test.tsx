import { aMembership } from '@mitaine/dev/canned/records';
import { Refusal } from '@mitaine/dev/canned/routing';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';
import { signInAs } from '../../../test/steps';

const refusing = code => ({
  'POST /invites/check': ({ body }) => {
    throw new Refusal(body.token === 'abc-123' ? code : 'server_error');
  },
});

test.each([
  ['invite_expired', 'This invitation has expired'],
  ['invite_used', 'This invitation was already used'],
  ['unknown_invite', 'This invitation is no longer valid'],
])('a pasted link that gets %s says so', async (code, text) => {
  const { world, launch } = await setUpPhone({ routes: refusing(code) });
  world.me.memberships = [];
  launch();
  await press('I was invited');
  await fill('Invitation link', 'https://mitaine.example/');
  await press('Continue');
  await expectText(/Paste the whole link/);

  await fill('Invitation link', ' https://mitaine.example/invite/abc-123\n');
  await press('Continue');
  await expectText(text);
});

test('a link survives signing in and switching accounts, and asks for no camera', async () => {
  const { world, device, launch } = await setUpPhone({
    signedIn: false,
    routes: refusing('wrong_account'),
  });
  world.me.memberships = [];
  device.links.initial.mockResolvedValue('mitaine://invite/abc-123');
  launch();
  await signInAs(world.me);
  await expectText(/You are signed in as camille@example.ca/);

  await press('Switch account');
  await expectText(/An invitation is waiting for you/);
  await signInAs(world.me);
  await expectText('This invitation is for another account');
  expect(device.scanner.requestAccess).not.toHaveBeenCalled();
});

test('a link outlives the app, before and after signing in, until it is answered', async () => {
  const offer = { ...aMembership('nobody'), inviterName: 'Alex' };
  const { world, device, launch, restart } = await setUpPhone({
    signedIn: false,
    routes: { 'POST /invites/check': () => offer },
  });
  world.me.memberships = [];
  device.links.initial.mockResolvedValueOnce('mitaine://invite/abc-123');
  launch();
  await expectText(/An invitation is waiting for you/);

  await restart();
  await signInAs(world.me);
  await expectText('Accept the invitation');
  await restart();
  await expectText('Accept the invitation');
  expect(device.scanner.requestAccess).not.toHaveBeenCalled();

  await press('Back');
  await restart();
  await expectText('I was invited');
});
