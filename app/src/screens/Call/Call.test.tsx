import { act, screen, waitFor } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  press,
  setUpPhone,
} from '../../../test/phone';

/** Home, for an admin who may call. `answers` is how the server acknowledges each event. */
async function openHome({ linked = true, ringing = false } = {}) {
  const phone = await setUpPhone();
  const { world, server } = phone;
  const session = (fields = {}) => ({
    id: 'call-1',
    watchId: world.watch.id,
    initiator: 'watch',
    media: 'voice',
    state: 'ringing',
    iceServers: [],
    ending: null,
    ...fields,
  });
  const heard = [];
  const answers = {
    'call.ring': session({ initiator: 'user' }),
    'call.alive': session(),
    'call.accept': session({ state: 'active', answeredAt: new Date() }),
  };
  server.io.on('connection', socket =>
    socket.onAny((name, _body, acknowledge) => {
      heard.push(name);
      acknowledge?.(answers[name] ?? {});
    }),
  );
  if (linked) {
    world
      .list(`/families/${world.familyId}/watches/${world.watch.id}/contacts`)
      .push({ id: 'me', userId: world.me.id, allowVoice: true });
  }
  if (ringing) world.list('/me/incoming-calls').push(session());
  phone.launch();
  return { ...phone, calls: phone.device.calls, session, answers, heard };
}

/** The phone's permission prompt stays up until what this returns is called. */
function holdPermission(calls) {
  let grant;
  calls.capture.mockReturnValueOnce(new Promise(resolve => (grant = resolve)));
  return () => act(async () => grant(calls.open('voice')));
}

test('an app that opens while the child calls rings, talks and reconnects', async () => {
  const { calls, heard } = await openHome({ ringing: true });
  await expectText('Incoming voice call');
  expect(calls.sound.ring).toHaveBeenCalled();
  expect(calls.capture).not.toHaveBeenCalled();

  await press('Answer');
  await waitFor(() => expect(heard).toContain('call.signal'));
  const [peer] = calls.peers;
  await act(async () => peer.listener.onConnected(true));
  await expectText(/^0:\d\d$/);
  await press('Speaker', 'switch');
  expect(calls.sound.setSpeaker.mock.calls).toEqual([[true]]);
  await act(async () => peer.listener.onConnected(false));
  await expectText('Reconnecting…');

  await press('Hang up');
  await waitFor(() => expect(heard).toContain('call.end'));
  expect(peer.close).toHaveBeenCalled();
  expect(calls.captures[0].release).toHaveBeenCalled();
});

test('hanging up while permission is asked rings nobody and closes the microphone', async () => {
  const { calls, heard } = await openHome();
  const grant = holdPermission(calls);
  await press('Call');
  await press('Hang up');
  await grant();
  expect(calls.captures[0].release).toHaveBeenCalled();
  expect(heard).not.toContain('call.ring');
});

test.each([
  ['the child hangs up', 'call.end', { state: 'missed', ending: 'cancelled' }],
  ['another phone answers', 'call.accept', { state: 'active' }],
])(
  'when %s while permission is asked, this phone lets go',
  async (_, event, fields) => {
    const { calls, heard, server, session } = await openHome({ ringing: true });
    const grant = holdPermission(calls);
    await press('Answer');
    await server.play([event, session(fields)]);
    await expectNoText('Connecting…');
    await grant();
    expect(calls.captures[0].release).toHaveBeenCalled();
    expect(heard.filter(name => /accept|end/.test(name))).toEqual([]);
  },
);

test('a call that does not go through says why, and closes the microphone', async () => {
  const { calls, answers, server, session } = await openHome();
  await press('Call');
  await expectText('Waiting for an answer…');
  await server.play([
    'call.end',
    session({ state: 'missed', ending: 'no_answer' }),
  ]);
  await expectText('Watch unavailable');

  calls.capture.mockRejectedValueOnce(new Error('Refused'));
  await press('Call again');
  await expectText('The microphone is needed');

  answers['call.ring'] = { code: 'watch_busy' };
  await press('Call again');
  await expectText('The watch is busy');

  answers['call.ring'] = { code: 'in_class' };
  await press('Call again');
  await expectText('The watch is in class mode');
  expect(calls.captures.map(one => one.release.mock.calls.length)).toEqual([
    1, 1, 1,
  ]);
});

test('when the child dialled first, that call rings in place of “busy”', async () => {
  const { answers, world, session, calls } = await openHome();
  const grant = holdPermission(calls);
  await press('Call');
  world.list('/me/incoming-calls').push(session());
  answers['call.ring'] = { code: 'watch_busy' };
  await grant();
  await expectText('Incoming voice call');
});

test('an admin with no contact is shown how to add one', async () => {
  await openHome({ linked: false });
  await screen.findByRole('button', { name: 'Set up calls' });
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  await press('Set up calls');
  expect(await screen.findByLabelText(/^Phone number/)).toBeOnTheScreen();
});
