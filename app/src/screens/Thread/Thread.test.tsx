import { aMembership, aUser, PASSWORD } from '@mitaine/dev/canned/records';
import { addMessage, threadsIn } from '@mitaine/dev/canned/routes/threads';
import { Refusal } from '@mitaine/dev/canned/routing';
import { screen, waitFor } from '@testing-library/react-native';
import { CLIP } from '../../../test/device';
import { expectText, fill, press, setUpPhone } from '../../../test/phone';
import { savedCache, signInAs, untilCached } from '../../../test/steps';

const SEND = 'POST /families/:familyId/threads/:threadId/messages';

async function openThread() {
  const phone = await setUpPhone();
  phone.launch();
  await press('Chats', 'tab');
  await press(/^Léa/);
  return phone;
}

async function write(text) {
  await fill('Message', text);
  await press('Send');
}

test('a message counts on the tab until its thread is opened', async () => {
  const { server, world } = await openThread();
  await fill('Message', 'Half a thought');
  await press('Back');
  await server.play(['message.new', addMessage(world, { body: 'Allô' })]);
  await screen.findByRole('tab', { name: 'Chats, 1 unread' });

  await press(/1 unread message/);

  await waitFor(() => expect(threadsIn(world)[0].readThrough).toBe(1));
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a draft outlives a change of rights, but not removal from the family', async () => {
  const { server, world } = await openThread();
  const rightsChanged = ['rights.changed', { familyId: world.familyId }];
  await fill('Message', 'Half a thought');
  await press('Back');
  world.watch.childName = 'Léonie';
  await server.play(rightsChanged);
  await untilCached(world.me, 'Léonie');
  expect(await savedCache(world.me)).toContain('Half a thought');

  world.me.memberships = [];
  await server.play(rightsChanged);
  await untilCached(world.me, '"memberships":[]');
  await waitFor(async () =>
    expect(await savedCache(world.me)).not.toContain('Half a thought'),
  );
});

test('a message whose thread has gone is not dropped without a word', async () => {
  const { server, world } = await openThread();
  server.intercept(SEND, () => {
    threadsIn(world).shift();
    throw new Refusal('not_found');
  });
  await write('See you at four');
  await press('Back');
  await expectText('Message: change not saved');
});

test('a refused message says why, blocks no other, and can be retried', async () => {
  const { server } = await openThread();
  server.intercept(SEND, () => {
    throw new Refusal('too_large');
  });
  await write('First');
  await write('Second');
  await expectText(/^Failed · .*large/);
  await expectText(/· Sent$/);

  await press(/Retry|Try again/);
  await waitFor(() => expect(screen.getAllByText(/· Sent$/).length).toBe(2));
});

test('a queued message outlives a 401, and only its author sends it', async () => {
  const { server, world, setOnline } = await openThread();
  const other = { ...aUser(), email: 'sam@example.ca' };
  other.memberships = [{ ...aMembership(other.id), familyId: world.familyId }];
  world.accounts.push({ user: other, password: PASSWORD });
  await setOnline(false);
  await write('Mine');
  world.tokens.clear();
  await setOnline(true);

  await signInAs(other);
  await press('Chats', 'tab');
  expect(await screen.findAllByText('No messages yet')).toHaveLength(2);
  await server.play();
  world.tokens.clear();
  server.io.disconnectSockets(true);
  await signInAs(world.me);

  await waitFor(() =>
    expect(threadsIn(world)[0].lastMessage).toMatchObject({
      body: 'Mine',
      senderId: world.me.id,
      sequence: 1,
    }),
  );
});

test('a refused microphone leads to the settings; a clip stops at 60 s and can be cancelled', async () => {
  const { device, server } = await openThread();
  device.audio.record.mockResolvedValueOnce('denied');
  await press('Record a voice message');
  await press('Settings');
  expect(device.links.openSettings).toHaveBeenCalled();

  await press('Record a voice message');
  const { now } = Date;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 60_000);
  await expectText('Ready to send').finally(() => clock.mockRestore());
  await expectText('1:00 / 1:00');

  await press('Cancel the recording');
  expect(device.files.discard).toHaveBeenCalledWith(CLIP);
  expect(server.received(SEND)).toEqual([]);
});

test('a member who may not write to the child is told who can change that', async () => {
  const { world, launch } = await setUpPhone();
  threadsIn(world).shift();
  launch();
  await press('Chats', 'tab');
  await expectText(/^To message Léa, ask an admin/);
});
